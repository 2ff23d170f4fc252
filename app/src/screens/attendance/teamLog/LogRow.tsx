import type { LogLine, LogShift } from '@gig/core/attendance/log';
import { isAbsent } from '@gig/core/attendance/shiftStates';
import type { Day } from '@gig/core/days';
import { timeIn, type Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { guardPress, useTapGuard } from '../../../components/tapGuard';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { nameOtherZone } from '../../../locales/zones';
import { go } from '../../../navigation/go';
import { radius, space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { chipsOf, formatTimes, tintOf, type Mark } from '../describe';
import { RecordChips } from '../RecordChips';
import type { Axis } from './axis';
import { ShiftBar } from './ShiftBar';

const toneOfState = {
  upcoming: 'neutral',
  open: 'neutral',
  missing: 'danger',
  no_show: 'danger',
  on_leave: 'success',
  on_site: 'success',
  worked: 'success',
} as const;

function formatPlan({ shifts, timeZone }: LogLine): string | undefined {
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first || !last) return undefined;
  const times = { from: timeIn(first.start, timeZone), to: timeIn(last.end, timeZone), count: shifts.length };
  return t('attendance.log.planned', times);
}

function explainNoRecord({ state, elsewhere }: LogShift): string {
  if (elsewhere) return t('attendance.log.elsewhere');
  if (state === 'on_site' || state === 'worked') return t('attendance.log.stayedOn');
  return isAbsent({ state }) ? t('attendance.log.absent') : '';
}

function chipsOfShifts({ shifts, record }: LogLine): Omit<Mark, 'meaning'>[] {
  const chips: (Omit<Mark, 'meaning'> | false)[] = shifts.flatMap(({ state, elsewhere, leftEarly }) => [
    !record && !elsewhere && { label: t(`attendance.log.states.${state}`), tone: toneOfState[state] },
    elsewhere && { label: t('attendance.log.otherBranch'), tone: 'warning' },
    leftEarly && { label: t('attendance.log.leftEarly'), tone: 'warning' },
  ]);
  return [...new Map(chips.flatMap((chip) => (chip ? [[chip.label, chip] as const] : []))).values()];
}

interface Props {
  line: LogLine;
  /** The day that the log shows. */
  day: Day;
  axis: Axis;
  now: Instant;
  onAdd: () => void;
}

/** A card on a phone, and one line of a table at a desk. */
export function LogRow({ line, day, axis, now, onAdd }: Props): ReactElement {
  const { isDesktop } = useLayout();
  const guard = useTapGuard();
  const { displayName, record, shifts } = line;
  const [shift] = shifts;
  const plan = formatPlan(line);
  const worked = record
    ? joinFacts(
        formatTimes(record),
        record.day !== day && formatDay(record.day),
        nameOtherZone(record.timeZone, axis.timeZone),
      )
    : shift && explainNoRecord(shift);
  const extra = chipsOfShifts(line);
  const marks = [...(record ? chipsOf(record) : []), ...extra].map(({ label }) => label);
  const label = [displayName, joinFacts(worked, plan), ...marks].join(', ');
  const isEmpty = !record && shifts.some(isAbsent);
  // A second tap would land on the record's own buttons.
  const open = record ? () => guardPress(() => go('attendance.record', { id: record.id })) : isEmpty && onAdd;

  const name = (
    <Text
      variant={isDesktop ? 'label' : 'rowTitle'}
      ink={record?.voided ? 'secondary' : 'text'}
      numberOfLines={1}
    >
      {displayName}
    </Text>
  );
  const workedText = !!worked && (
    <Text
      variant="secondary"
      ink={record && !record.voided ? 'text' : 'secondary'}
      style={[styles.times, record?.voided && styles.void]}
    >
      {worked}
    </Text>
  );
  const planText = !!plan && (
    <Text variant="secondary" style={styles.times}>
      {plan}
    </Text>
  );
  const bar = <ShiftBar line={line} axis={axis} now={now} />;
  const extraChips = extra.map((chip) => <Chip key={chip.label} {...chip} />);
  const chips = record ? (
    <RecordChips record={record}>{extraChips}</RecordChips>
  ) : (
    <Row wrap gap="xs">
      {extraChips}
    </Row>
  );

  return (
    <Card
      shape="listCard"
      tone={record ? tintOf(record) : isEmpty ? 'danger' : undefined}
      testID={record ? 'attendance-row' : 'shift-row'}
      press={
        open ? { label: record ? label : `${label}. ${t('attendance.form.add')}`, onPress: open } : undefined
      }
      style={[isDesktop ? styles.line : styles.card, guard]}
    >
      {isDesktop ? (
        <>
          <View style={columns.name}>
            {name}
            {planText}
          </View>
          <View style={columns.worked}>{workedText}</View>
          <View style={columns.bar}>{bar}</View>
          <View style={columns.chips}>{chips}</View>
        </>
      ) : (
        <>
          <Column gap="none">
            {name}
            {planText}
            {workedText}
          </Column>
          {!!shift && bar}
          {chips}
        </>
      )}
    </Card>
  );
}

/** Shared with a branch's heading, whose hours stand over the bars. */
export const columns = StyleSheet.create({
  name: { flex: 4, minWidth: 0 },
  worked: { flex: 4, minWidth: 0 },
  bar: { flex: 5 },
  chips: { flex: 4, minWidth: 0 },
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingVertical: 2,
    borderRadius: radius.row,
    boxShadow: 'none',
  },
  card: { paddingVertical: space.md, gap: space.sm },
  times: { fontVariant: ['tabular-nums'] },
  void: { textDecorationLine: 'line-through' },
});
