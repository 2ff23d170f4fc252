import { createContext, use } from 'react';
import type { Tone } from './palette';
import { useTheme } from './useTheme';

/** True inside a tinted card. */
export const OnWash = createContext(false);

/** The ground of a chip or an icon. On a tinted card its own wash would not show. */
export function useWash(tone: Tone): string {
  const { colors } = useTheme();
  return use(OnWash) ? colors.card : colors.tones[tone].wash;
}
