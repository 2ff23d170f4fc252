import type { Day } from '@gig/core/days';
import { payOf } from '@gig/core/orgs/paySettings';
import type { Shift } from '@gig/core/schedule/schemas';
import { totalsOf } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { GroupedList } from '../../../components/GroupedList';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, formatHours } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { piecesOf } from '../../../services/time/overlay';
import type { Week } from '../../../services/time/queries';
import { useShiftsOfWeek } from '../../../services/time/shifts';
import { useMembership } from '../../../stores/session';
import { space, TARGET } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import type { EntryStart } from '../entry/EntrySheet';
import { dayLinesOf, type DayLine } from './dayLines';
import { DayPunches } from './DayPunches';
import { DayShifts } from './DayShifts';
import { EntryRow } from './EntryRow';

interface Props {
  memberId: string;
  week: Week;
  mayAdd: boolean;
  onOpen: (start: EntryStart) => void;
  /** Drawn in place of a week with no shift, record or hours. */
  whenEmpty?: ReactElement;
}

/** Each is left out while the week has nothing for it. */
interface Columns {
  hasShifts: boolean;
  hasPunches: boolean;
}

function DayOfWeek({
  line,
  shifts,
  week,
  mayAdd,
  onOpen,
  hasShifts,
  hasPunches,
}: Props & Columns & { line: DayLine; shifts: Shift[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isDesktop } = useLayout();
  const { day, entries } = line;
  const isToday = useToday() === day;
  const isMixed = week.entries.some(({ status }) => status !== week.entries[0]?.status);
  const ruled = [styles.ruled, { borderTopColor: colors.hairline }];

  const name = (
    <Text variant="rowTitle" ink={isToday ? 'accent' : entries.length > 0 ? 'text' : 'secondary'}>
      {formatDay(day)}
    </Text>
  );
  const total = entries.length > 1 && (
    <Text variant="secondary">{formatHours(totalsOf(entries.flat()).minutes)}</Text>
  );
  const add = mayAdd && (
    <IconButton
      kind="plain"
      icon="add"
      label={t('time.addOn', { day: formatDay(day) })}
      onPress={() => onOpen({ date: day })}
    />
  );
  const planned = shifts.length > 0 && <DayShifts shifts={shifts} />;
  const punches = (hasPunches ? line.comparisons : []).map((compared) => (
    <DayPunches key={compared.day} day={day} compared={compared} onOpen={mayAdd ? onOpen : undefined} />
  ));
  const hours = entries.map(
    ([first, ...rest], index) =>
      first && (
        <View key={first.groupId} style={(index > 0 || !isDesktop) && ruled}>
          <EntryRow
            day={day}
            inWeek={[first, ...rest]}
            pieces={piecesOf(week.around, first.groupId)}
            showsStatus={isMixed}
            onEdit={(entry) => onOpen({ date: entry.day, entry })}
          />
        </View>
      ),
  );

  if (isDesktop) {
    return (
      <Row gap="lg" style={styles.tableRow} testID={`day:${day}`}>
        <View style={styles.dayColumn}>
          {name}
          {total}
        </View>
        {hasShifts && <View style={styles.shiftColumn}>{planned}</View>}
        {hasPunches && <View style={styles.punchColumn}>{punches}</View>}
        <View style={styles.hoursColumn}>{hours}</View>
        <View style={styles.addColumn}>{add}</View>
      </Row>
    );
  }
  return (
    <Card shape="listCard" style={{ paddingTop: 2, paddingBottom: 2, gap: 0 }} testID={`day:${day}`}>
      <Row style={styles.dayHeader}>
        <Column grow>{name}</Column>
        {total}
        {add}
      </Row>
      {(planned || punches.length > 0) && (
        <View style={[ruled, styles.beside]}>
          {planned}
          {punches}
        </View>
      )}
      {hours}
    </Card>
  );
}

function TableHeader({ hasShifts, hasPunches }: Columns): ReactElement {
  const { t } = useTranslation();
  const heading = (column: 'day' | 'shift' | 'punch' | 'hours'): ReactElement => (
    <Text variant="section" style={styles[`${column}Column`]}>
      {t(`time.columns.${column}`)}
    </Text>
  );
  return (
    <Row gap="lg" style={[styles.tableRow, styles.tableHeader]} aria-hidden>
      {heading('day')}
      {hasShifts && heading('shift')}
      {hasPunches && heading('punch')}
      {heading('hours')}
      <View style={styles.addColumn} />
    </Row>
  );
}

/** Each day's shift, punches and hours: a card on a phone, and a line of a table on a desktop. */
export function WeekDays(props: Props): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { member, organisation } = useMembership();
  const { memberId, week, whenEmpty } = props;
  const shifts = useShiftsOfWeek(week, memberId);
  const lines = dayLinesOf(week, payOf(organisation).travelMin);
  const hasRecords = lines.some(({ comparisons }) => comparisons.some(({ records }) => records.length > 0));
  // A reviewer is told that there was no check-in. Somebody who never checks in need not be.
  const hasPunches = !!week.records && (hasRecords || memberId !== member.id);
  const columns = { hasShifts: shifts.length > 0, hasPunches };
  if (whenEmpty && !week.isPartial && !hasRecords && shifts.length + week.entries.length === 0)
    return whenEmpty;

  const shiftsOn = (day: Day): Shift[] => shifts.filter((shift) => shift.day === day);
  const days = lines.map((line) => (
    <DayOfWeek key={line.day} {...props} {...columns} line={line} shifts={shiftsOn(line.day)} />
  ));
  return (
    <>
      {week.retryRecords && memberId !== member.id && (
        <Callout
          tone="warning"
          message={t('time.punches.failed')}
          action={{ label: t('common.retry'), onPress: week.retryRecords }}
        />
      )}
      {isDesktop ? (
        <GroupedList>
          <TableHeader {...columns} />
          {days}
        </GroupedList>
      ) : (
        <Column gap="sm">{days}</Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1 },
  dayHeader: { minHeight: TARGET, marginRight: -14 },
  beside: { paddingVertical: space.sm, gap: space.xs },
  tableRow: { minHeight: 52, paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.xs },
  tableHeader: { minHeight: TARGET },
  dayColumn: { width: 100 },
  shiftColumn: { flex: 2, minWidth: 0, paddingVertical: space.xs },
  punchColumn: { flex: 2.6, minWidth: 0, paddingVertical: space.xs },
  hoursColumn: { flex: 3.4, minWidth: 0 },
  addColumn: { width: TARGET },
});
