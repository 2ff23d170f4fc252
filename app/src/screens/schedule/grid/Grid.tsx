import { eachDay, weekdayOf, type Day } from '@gig/core/days';
import { totalMinutes } from '@gig/core/schedule/warnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { Text } from '../../../components/Text';
import { formatDay, formatHours } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useBranches } from '../../../services/branches/branches';
import { useWorkCalendar } from '../../../services/calendar/workCalendar';
import { useToday, useZone } from '../../../services/clock';
import { rowsOf, type GridRow } from '../../../services/schedule/rows';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import type { PlanView } from '../board/view';
import { CoverCell } from './CoverCell';
import { DayCell, type CellContext } from './DayCell';
import { Surface } from './surface';
import type { Hand } from './useHand';

const AVATAR = 28;

interface Layout {
  days: { day: Day; date: string }[];
  today: Day;
  isMonth: boolean;
  nameWidth: number;
}

function Head({ days, today, isMonth, nameWidth }: Layout): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const holidays = useWorkCalendar()?.holidays;
  return (
    <Row gap="none" align="stretch" aria-hidden style={styles.head}>
      <View style={{ width: nameWidth }} />
      {days.map(({ day }) => {
        const holiday = holidays?.get(day);
        const ink = day === today ? 'onFill' : holiday ? 'orange' : weekdayOf(day) > 5 ? 'secondary' : 'text';
        const ground = day === today ? colors.accent : holiday && colors.tones.orange.wash;
        const weekday = formatDay(day, 'weekday');
        const lines = isMonth
          ? [weekday.charAt(0), Number(day.slice(8))]
          : [`${weekday} ${Number(day.slice(8))}`, holiday];
        return (
          <View key={day} style={[styles.date, !!ground && { backgroundColor: ground }]}>
            {lines.filter(Boolean).map((line, index) => (
              <Text
                key={index}
                variant={isMonth || index > 0 ? 'tiny' : 'label'}
                ink={ink}
                center
                numberOfLines={1}
              >
                {line}
              </Text>
            ))}
          </View>
        );
      })}
      <View style={styles.hours}>
        <Text variant="label" ink="secondary">
          {t('schedule.hours')}
        </Text>
      </View>
    </Row>
  );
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
        .filter((shift) => (kind === 'open' ? !shift.memberId : shift.memberId && !plan.needsCover(shift))),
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

function Line({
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

interface Props {
  view: PlanView;
  hand: Hand;
  search: string;
}

/** People by days, under their branches. It draws only the rows in view. */
export function Grid({ view, hand, search }: Props): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const today = useToday();
  const { data: known } = useBranches();
  const { plan, branches, range, isMonth } = view;
  const days = eachDay(range.from, range.to).map((day) => ({ day, date: formatDay(day) }));
  const layout = { days, today, isMonth, nameWidth: isDesktop && !isMonth ? 176 : 124 };
  const rows = rowsOf(plan, branches, range, search).map((row, index) => ({ row, index }));
  const context: CellContext = {
    plan,
    hand,
    isMonth,
    nameOfPlace: ({ branchId }) => known?.find(({ id }) => id === branchId)?.name ?? t('schedule.elsewhere'),
  };
  return (
    <Surface head={<Head {...layout} />} onEscape={() => hand.hold(undefined)}>
      <LongList
        items={rows}
        keyOf={({ row }) => row.id}
        drawItem={(item) => <Line {...item} view={view} layout={layout} context={context} />}
        role="group"
        aria-label={t('schedule.grid.label')}
        tabIndex={0}
        ListEmptyComponent={
          <Text variant="secondary" center style={{ padding: space.xl }}>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TARGET, paddingVertical: space.xs },
  date: { flex: 1, minWidth: 0, justifyContent: 'center', borderRadius: radius.row },
  line: { borderTopWidth: 1 },
  name: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: 2 },
  cell: { flex: 1, minWidth: 0, borderLeftWidth: 1, borderColor: 'transparent' },
  hours: { width: 96, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.sm },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
