import type { ViewStyle } from 'react-native';
import type { Palette, Tone } from '../../theme/palette';
import { radius } from '../../theme/tokens';

/** A published shift is filled, and a draft is a dashed outline. */
export function shiftLook(colors: Palette, tone: Tone, published = true): ViewStyle {
  const { ink, wash } = colors.tones[tone];
  return {
    borderRadius: radius.row,
    borderWidth: 1,
    borderStyle: published ? 'solid' : 'dashed',
    borderColor: published ? `${ink}33` : ink,
    backgroundColor: published ? wash : colors.card,
  };
}
