import { holidayAt } from '@gig/core/calendar/holidays';
import { eachDay, weekdayOf } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../locales/format';
import { useBranches } from '../../../services/branches/branches';
import { useWorkCalendar } from '../../../services/calendar/workCalendar';
import { useToday } from '../../../services/clock';
import { rowsOf } from '../../../services/schedule/rows';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import type { PlanView } from '../board/view';
import type { CellContext } from './DayCell';
import { HOURS_WIDTH, Line, type Layout } from './Line';
import { Surface } from './surface';
import type { Hand } from './useHand';

function Head({
  days,
  today,
  isMonth,
  nameWidth,
  branches,
}: Layout & Pick<PlanView, 'branches'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const calendar = useWorkCalendar();
  return (
    <Row gap="none" align="stretch" aria-hidden style={styles.head}>
      <View style={{ width: nameWidth }} />
      {days.map(({ day }) => {
        const names = calendar ? branches.map(({ id }) => holidayAt(calendar, day, id)) : [];
        // The head stands over every branch in view.
        const holiday = names.every(Boolean) ? names[0] : undefined;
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
    hand: hand.moves,
    cutId: hand.held?.kind === 'cut' ? hand.held.shift.id : undefined,
    isMonth,
    nameOfPlace: ({ branchId }) => known?.find(({ id }) => id === branchId)?.name ?? t('schedule.elsewhere'),
  };
  return (
    <Surface head={<Head {...layout} branches={branches} />} onEscape={() => hand.hold(undefined)}>
      <LongList
        items={rows}
        keyOf={({ row }) => row.id}
        drawItem={(item) => <Line {...item} view={view} layout={layout} context={context} />}
        drawDistance={120}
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
  hours: { width: HOURS_WIDTH, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.sm },
});
