import { eachDay } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { usePeriod } from '../board/Period';
import type { PlanView } from '../board/view';

/** The week's days, each with the number of people that it lacks. */
export function WeekStrip({ view }: { view: PlanView | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { day: chosen, range, show } = usePeriod();
  return (
    <Row gap="none" role="tablist" aria-label={t('schedule.day.days')}>
      {eachDay(range.from, range.to).map((day) => {
        const covers = day < today ? [] : view?.branches.flatMap((branch) => view.plan.coverOf(branch, day));
        const short = covers?.reduce((sum, cover) => sum + cover.short, 0) ?? 0;
        const isChosen = day === chosen;
        const ground = isChosen ? colors.accent : day === today ? colors.tones.accent.wash : undefined;
        return (
          <TouchableBlock
            key={day}
            role="tab"
            aria-selected={isChosen}
            label={[formatDay(day, 'long'), short > 0 && t('schedule.short', { count: short })]
              .filter(Boolean)
              .join(', ')}
            onPress={() => show(day)}
            style={[styles.day, { backgroundColor: ground }]}
          >
            <Text variant="tiny" ink={isChosen ? 'onFill' : 'secondary'} maxFontSizeMultiplier={1.3}>
              {formatDay(day, 'weekday')}
            </Text>
            <Text variant="rowTitle" ink={isChosen ? 'onFill' : 'text'} maxFontSizeMultiplier={1.3}>
              {Number(day.slice(8))}
            </Text>
            <Text variant="tiny" ink={isChosen ? 'onFill' : 'orange'} maxFontSizeMultiplier={1.3}>
              {short > 0 ? `−${short}` : ' '}
            </Text>
          </TouchableBlock>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
