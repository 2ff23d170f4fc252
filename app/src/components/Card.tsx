import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  shape?: 'listCard' | 'card' | 'hero';
  /** Washes the card, to mark it out from its neighbours. */
  tone?: Tone;
  /** Makes the whole card a button, so it must hold no other. */
  press?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ shape = 'card', tone, press, style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  const look: ViewStyle = {
    backgroundColor: tone ? colors.tones[tone].wash : colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius[shape],
    boxShadow: colors.shadow,
    padding: shape === 'hero' ? space.xl : space.lg,
    gap: space.md,
  };
  return press ? (
    <Touchable {...press} {...rest} style={[look, style]} />
  ) : (
    <View {...rest} style={[look, style]} />
  );
}
