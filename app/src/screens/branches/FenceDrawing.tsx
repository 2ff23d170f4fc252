import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CIRCLE_OPACITY, type Fence } from './fenceView';

const SQUARE = 24;
const SQUARES_IN_RADIUS = 4;
const STEPS_M = [25, 50, 100];
const WIDEST_STEP_M = 250;
const LINE_OFFSETS = Array.from({ length: 33 }, (_, index) => (index - 16) * SQUARE);
const PIN_SIZE = 26;

/** The circle to scale on a grid, for when there is no map. */
export function FenceDrawing({ point, radiusM }: Fence): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const step = STEPS_M.find((metres) => radiusM <= metres * SQUARES_IN_RADIUS) ?? WIDEST_STEP_M;
  const size = (2 * radiusM * SQUARE) / step;
  const circle = { position: 'absolute', width: size, height: size, borderRadius: size / 2 } as const;
  const line = { position: 'absolute', backgroundColor: colors.inputBorder, opacity: 0.16 } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('branches.drawing', { radius: radiusM, step })}
      style={[styles.ground, { backgroundColor: colors.page }]}
    >
      {LINE_OFFSETS.flatMap((offset) => [
        <View key={`x${offset}`} style={[line, styles.down, { transform: [{ translateX: offset }] }]} />,
        <View key={`y${offset}`} style={[line, styles.across, { transform: [{ translateY: offset }] }]} />,
      ])}
      <View style={[circle, { backgroundColor: colors.accent, opacity: CIRCLE_OPACITY }]} />
      <View
        style={[
          circle,
          { borderColor: colors.accent, borderWidth: 2, borderStyle: point ? 'solid' : 'dashed' },
        ]}
      />
      <View style={{ marginBottom: PIN_SIZE }}>
        <Icon name={point ? 'location' : 'location-outline'} size={PIN_SIZE} ink="accent" />
      </View>
      <Text variant="chip" style={[styles.corner, { top: space.sm }]}>
        {point ? t('branches.radiusFact', { radius: radiusM }) : t('branches.noPin')}
      </Text>
      <View style={[styles.corner, { bottom: space.md }]}>
        <Text variant="tiny" ink="secondary">
          {t('branches.scale', { step })}
        </Text>
        <View style={[styles.scaleBar, { borderColor: colors.secondary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  down: { width: 1, height: '100%' },
  across: { width: '100%', height: 1 },
  corner: { position: 'absolute', left: space.md },
  scaleBar: { width: SQUARE, height: 6, borderWidth: 2, borderTopWidth: 0 },
});
