import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** A bar filled to a share from 0 to 1. The text beside it gives the number. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const bar = { height: space.sm, borderRadius: radius.round };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.hairline }]}>
      <View
        style={[bar, { width: `${Math.min(1, share) * 100}%`, backgroundColor: colors.tones[tone].ink }]}
      />
    </View>
  );
}
