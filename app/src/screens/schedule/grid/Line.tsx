import { eachDay, type Day } from '@gig/core/days';
import { totalMinutes } from '@gig/core/schedule/warnings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatHours } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useZone } from '../../../services/clock';
import type { GridRow } from '../../../services/schedule/rows';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import type { PlanView } from '../board/view';
import { CoverCell } from './CoverCell';
import { DayCell, type CellContext } from './DayCell';

const AVATAR = 28;
export const HOURS_WIDTH = 96;

export interface Layout {
  days: { day: Day; date: string }[];
  today: Day;
  isMonth: boolean;
  nameWidth: number;
}

function Name({
  row: { kind, branch, person },
  hasPicture,
}: {
  row: GridRow;
  hasPicture: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const zoneName = nameOtherZone(branch.zone, useZone());
  if (kind === 'heading')
    return (
      <Column grow gap="none">
        <Text variant="rowTitle" numberOfLines={2}>
          {branch.name}
        </Text>
        {!!zoneName && <Text variant="secondary">{zoneName}</Text>}
      </Column>
    );
  return (
    <>
      {hasPicture &&
        (person ? (
          <Avatar name={person.displayName} size={AVATAR} />
        ) : (
          <IconSquare name="hand-right-outline" tone="neutral" size={AVATAR} round />
        ))}
      <Text variant={person ? 'label' : 'secondary'} numberOfLines={2}>
        {person?.displayName ?? t('schedule.openShifts')}
      </Text>
    </>
  );
}

function Hours({
  view: { plan, range },
  row: { kind, branch, person },
}: {
  view: PlanView;
  row: GridRow;
}): ReactElement {
  const { t } = useTranslation();
  const ofBranch = (): number =>
    totalMinutes(
      eachDay(range.from, range.to)
        .flatMap((day) => plan.shiftsAt(branch.id, day))
        .filter((shift) => (kind === 'open' ? !shift.memberId : shift.memberId && !plan.isOnLeave(shift))),
    );
  const { minutes, overtimeMin } = person
    ? plan.hoursOf(person.id, range)
    : { minutes: ofBranch(), overtimeMin: 0 };
  return (
    <View style={styles.hours}>
      {minutes > 0 && (
        <Text variant={kind === 'open' ? 'secondary' : 'label'} style={styles.figure}>
          {formatHours(minutes)}
        </Text>
      )}
      {overtimeMin > 0 && (
        <Text variant="tiny" ink="warning" style={styles.figure}>
          {t('schedule.over', { length: formatHours(overtimeMin) })}
        </Text>
      )}
    </View>
  );
}

interface LineProps {
  view: PlanView;
  layout: Layout;
  context: CellContext;
  row: GridRow;
  index: number;
}

function FreshLine({
  view,
  layout: { days, today, isMonth, nameWidth },
  context,
  row,
  index,
}: LineProps): ReactElement {
  const { colors } = useTheme();
  const { isDesktop } = useLayout();
  const { kind, branch, person } = row;
  const look = {
    borderColor: colors.hairline,
    backgroundColor: kind === 'heading' ? colors.inset : undefined,
  };
  return (
    <Row gap="none" align="stretch" style={[styles.line, look]}>
      <Row style={[styles.name, { width: nameWidth }]}>
        <Name row={row} hasPicture={isDesktop && !isMonth} />
      </Row>
      {days.map(({ day, date }, column) => {
        const place = { date, row: index, column };
        const startsWeek = !isMonth || column === 0 || view.plan.rules.weekStartOf(day) === day;
        return (
          <View key={column} style={[styles.cell, startsWeek && { borderColor: colors.hairline }]}>
            {kind === 'heading' ? (
              <CoverCell
                {...place}
                plan={view.plan}
                onAdd={view.onAdd}
                branch={branch}
                day={day}
                isPast={day < today}
                isMonth={isMonth}
              />
            ) : (
              <DayCell
                {...place}
                context={context}
                spot={{ branch, day, memberId: person?.id ?? null }}
                takesShifts={person?.mayPlan ?? true}
              />
            )}
          </View>
        );
      })}
      <Hours view={view} row={row} />
    </Row>
  );
}

/** All that a person's row shows. */
function factsOf({ view: { plan }, layout, context, row, index }: LineProps, memberId: string): string {
  const shifts = plan.shiftsOf(memberId);
  const notes = shifts.map((shift) => [context.nameOfPlace(shift), plan.isCovered(shift)]);
  const isCut = shifts.some(({ id }) => id === context.cutId) && context.cutId;
  return JSON.stringify([
    index,
    row,
    layout,
    shifts,
    notes,
    isCut,
    plan.leaveOf(memberId),
    plan.rules.overtime,
  ]);
}

/** Every change makes a new plan, and touches few of the people in view. */
export const Line = memo(FreshLine, (before, after) => {
  const memberId = after.row.person?.id;
  return (
    !!memberId && before.row.id === after.row.id && factsOf(before, memberId) === factsOf(after, memberId)
  );
});

const styles = StyleSheet.create({
  line: { borderTopWidth: 1 },
  name: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: 2 },
  cell: { flex: 1, minWidth: 0, borderLeftWidth: 1, borderColor: 'transparent' },
  hours: { width: HOURS_WIDTH, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.sm },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
