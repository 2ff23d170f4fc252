import { eachDay, type Day } from '@gig/core/days';
import type { TimeEntry } from '@gig/core/time/schemas';
import { totalsOf } from '@gig/core/time/weeks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GroupedList } from '../../../components/GroupedList';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, formatHours } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import type { Week } from '../../../services/time/queries';
import { piecesOf } from '../../../services/time/overlay';
import { space, TARGET } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import { entryColumns, EntryRow } from './EntryRow';

interface Props {
  week: Week;
  onAdd: ((day: Day) => void) | undefined;
  onEdit: (whole: TimeEntry) => void;
  /** The day's check-ins, for a review. */
  punchesOn?: (day: Day, hasHours: boolean) => ReactNode;
}

function DayOfWeek({ day, week, onAdd, onEdit, punchesOn }: Props & { day: Day }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isDesktop } = useLayout();
  const isToday = useToday() === day;
  const entries = week.entries.filter((entry) => entry.day === day);
  const isMixed = week.entries.some(({ status }) => status !== week.entries[0]?.status);
  const punches = punchesOn?.(day, entries.length > 0);

  const name = (
    <Text variant="rowTitle" ink={isToday ? 'accent' : entries.length > 0 ? 'text' : 'secondary'}>
      {formatDay(day)}
    </Text>
  );
  const total = entries.length > 0 && (
    <Text variant="secondary">{formatHours(totalsOf(entries).minutes)}</Text>
  );
  const add = onAdd && (
    <IconButton
      kind="plain"
      icon="add"
      label={t('time.addOn', { day: formatDay(day) })}
      onPress={() => onAdd(day)}
    />
  );
  const rows = entries.map((piece, index) => (
    <View
      key={piece.id}
      style={(index > 0 || !isDesktop) && [styles.ruled, { borderTopColor: colors.hairline }]}
    >
      <EntryRow
        piece={piece}
        pieces={piecesOf(week.around, piece.groupId)}
        showsStatus={isMixed}
        onEdit={onEdit}
      />
    </View>
  ));

  if (isDesktop) {
    return (
      <Row gap="lg" style={styles.tableRow} testID={`day:${day}`}>
        <View style={styles.dayColumn}>
          {name}
          {entries.length > 1 && total}
        </View>
        {punchesOn && <View style={styles.punchColumn}>{punches}</View>}
        <Column grow gap="none">
          {rows}
        </Column>
        <View style={styles.addColumn}>{add}</View>
      </Row>
    );
  }
  return (
    <Card shape="listCard" style={{ paddingTop: 2, paddingBottom: 2, gap: 0 }} testID={`day:${day}`}>
      <Row style={styles.dayHeader}>
        <Column grow>{name}</Column>
        {entries.length > 1 && total}
        {add}
      </Row>
      {rows}
      {!!punches && (
        <View style={[styles.ruled, styles.punchLine, { borderTopColor: colors.hairline }]}>{punches}</View>
      )}
    </Card>
  );
}

function TableHeader({ hasPunches }: { hasPunches: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={[styles.tableRow, styles.tableHeader]} aria-hidden>
      <Text variant="section" style={styles.dayColumn}>
        {t('time.columns.day')}
      </Text>
      {hasPunches && (
        <Text variant="section" style={styles.punchColumn}>
          {t('time.columns.punches')}
        </Text>
      )}
      <Row grow gap="md">
        {(['time', 'work', 'hours'] as const).map((column) => (
          <Text key={column} variant="section" style={entryColumns[column]}>
            {t(`time.columns.${column}`)}
          </Text>
        ))}
        <View style={entryColumns.mark} />
      </Row>
      <View style={styles.addColumn} />
    </Row>
  );
}

/** A card per day, or on a desktop a table. */
export function WeekDays(props: Props): ReactElement {
  const { isDesktop } = useLayout();
  const { weekStart, weekEnd } = props.week;
  const days = eachDay(weekStart, weekEnd).map((day) => <DayOfWeek key={day} day={day} {...props} />);
  if (!isDesktop) return <Column gap="sm">{days}</Column>;
  return (
    <GroupedList>
      <TableHeader hasPunches={!!props.punchesOn} />
      {days}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1 },
  dayHeader: { minHeight: TARGET, marginRight: -14 },
  punchLine: { paddingVertical: space.sm },
  tableRow: { minHeight: 52, paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.xs },
  tableHeader: { minHeight: TARGET },
  dayColumn: { width: 100 },
  punchColumn: { width: '30%', paddingVertical: space.xs },
  addColumn: { width: TARGET },
});
