import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useWash } from '../theme/useWash';
import { Icon, type IconName } from './Icon';
import { Text, type Ink } from './Text';

/** A status in its tone, or with no tone a grey fact. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const backgroundColor = useWash(tone);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="chip" ink={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** A fact after its icon, quieter than a chip. */
export function IconNote({
  icon,
  label,
  ink = 'secondary',
}: {
  icon?: IconName;
  label: string;
  ink?: Ink;
}): ReactElement {
  return (
    <View style={styles.note}>
      {icon && <Icon name={icon} size={14} ink={ink} />}
      <Text variant="secondary" ink={ink} numberOfLines={2}>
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
  note: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  disc: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
