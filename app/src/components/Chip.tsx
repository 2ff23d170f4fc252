import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status in its tone, or with no tone a grey fact. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
  onWash,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** On a tinted card, where its own wash would not show. */
  onWash?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: onWash ? colors.card : colors.tones[tone].wash }]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="chip" ink={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** Draws nothing for zero. The control that it sits on says the count to screen readers. */
export function CountDisc({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.tones.danger.ink }, style]}>
      <Text variant="tiny" ink="onFill" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  disc: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
