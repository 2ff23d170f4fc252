import type { LogKind } from '@gig/core/attendance/log';
import type { DaySummary } from '@gig/core/attendance/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const cards = [
  { kind: undefined, figure: 'attended', tone: 'accent' },
  { kind: 'open', figure: 'open', tone: 'success' },
  { kind: 'late', figure: 'late', tone: 'warning' },
  { kind: 'flagged', figure: 'flagged', tone: 'danger' },
] as const;

interface Props {
  summary: DaySummary | undefined;
  only: LogKind | undefined;
  onChange: (only: LogKind | undefined) => void;
}

/** The day's figures. Each also narrows the log to what it counts. */
export function DayCounts({ summary, only, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="tablist" align="stretch">
      {cards.map(({ kind, figure, tone }) => {
        const label = t(`attendance.log.counts.${kind ?? 'all'}`);
        const count = summary?.[figure];
        const isChosen = kind === only;
        const { ink, wash } = colors.tones[tone];
        return (
          <Touchable
            key={figure}
            role="tab"
            aria-selected={isChosen}
            label={count === undefined ? label : t('common.withCount', { label, figure: count })}
            onPress={() => onChange(kind)}
            style={[
              styles.card,
              {
                backgroundColor: isChosen ? wash : colors.card,
                borderColor: isChosen ? ink : colors.hairline,
              },
            ]}
          >
            <Text variant="chip" ink={isChosen ? tone : 'secondary'} center>
              {label}
            </Text>
            <Text variant="figure" ink={count ? tone : 'secondary'}>
              {count ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    // The name is read first, and the figure drawn first.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.listCard,
    borderWidth: 1,
  },
});
