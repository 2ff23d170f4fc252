import type { TextStyle } from 'react-native';
import { fontFamily } from './fonts';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export type Space = keyof typeof space;

export const radius = {
  row: 8,
  control: 12,
  listCard: 14,
  card: 18,
  hero: 20,
  sheet: 24,
  round: 999,
} as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;

export const typeScale = {
  heroFigure: { fontFamily: fontFamily.heavy, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  pageTitle: { fontFamily: fontFamily.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamily.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heroTitle: { fontFamily: fontFamily.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fontFamily.bold, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: fontFamily.heavy,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  // Safari zooms the page in on any input with smaller text.
  input: { fontFamily: fontFamily.regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;
