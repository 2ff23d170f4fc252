import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { OnWash } from '../theme/useWash';
import { TouchableBlock, type TouchableProps } from './Touchable';

interface Props {
  children: ReactNode;
  shape?: 'listCard' | 'card' | 'hero';
  /** Washes the card, to mark it out from its neighbours. */
  tone?: Tone;
  /** Makes the whole card a button, so it must hold no other. */
  press?: Pick<TouchableProps, 'label' | 'onPress' | 'role' | 'aria-checked'>;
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
  // In a browser, the inline padding would otherwise win over a style sheet's paddingVertical.
  const merged = StyleSheet.flatten([look, style]);
  return (
    <OnWash value={!!tone}>
      {press ? <TouchableBlock {...press} {...rest} style={merged} /> : <View {...rest} style={merged} />}
    </OnWash>
  );
}
