/** A colour for text or a glyph, and the pale ground that it reads on. */
export interface Swatch {
  ink: string;
  wash: string;
}

const light = {
  page: '#fafafa',
  welcomePage: '#eff6ff',
  card: '#ffffff',
  inset: '#f4f4f5',
  hairline: '#ececec',
  inputBorder: '#808b9d',
  text: '#0f172a',
  secondary: '#5b6779',
  accent: '#4f46e5',
  /** Text on the accent, or on any tone's ink. */
  onFill: '#ffffff',
  hover: 'rgba(15, 23, 42, 0.04)',
  backdrop: 'rgba(15, 23, 42, 0.38)',
  shadow: '0 2px 8px rgba(15, 23, 42, 0.04)',
  raisedShadow: '0 6px 24px rgba(15, 23, 42, 0.12)',
  tones: {
    neutral: { ink: '#5b6779', wash: '#f4f4f5' },
    accent: { ink: '#4f46e5', wash: '#eef0ff' },
    success: { ink: '#047857', wash: '#ecfdf5' },
    warning: { ink: '#b45309', wash: '#fffbeb' },
    danger: { ink: '#b91c1c', wash: '#fef2f2' },
    info: { ink: '#1d4ed8', wash: '#eff6ff' },
    violet: { ink: '#6d28d9', wash: '#eef0ff' },
    green: { ink: '#15803d', wash: '#ecfdf5' },
    orange: { ink: '#c2410c', wash: '#fff7ed' },
    pink: { ink: '#be185d', wash: '#fdf2f8' },
    blue: { ink: '#0369a1', wash: '#eff6ff' },
    yellow: { ink: '#a16207', wash: '#fefce8' },
  } satisfies Record<string, Swatch>,
};

export type Palette = typeof light;

/** The first six carry a meaning. The hues after them only tell icon squares apart. */
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  page: '#0b0d12',
  welcomePage: '#0b0d12',
  card: '#15171f',
  inset: '#1c1f29',
  hairline: '#23262f',
  inputBorder: '#8391a7',
  text: '#f1f5f9',
  secondary: '#94a3b8',
  accent: '#818cf8',
  onFill: '#0b0d12',
  hover: 'rgba(255, 255, 255, 0.05)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  raisedShadow: '0 6px 24px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { ink: '#94a3b8', wash: '#1c1f29' },
    accent: { ink: '#a5b4fc', wash: '#1e1f3a' },
    success: { ink: '#6ee7b7', wash: '#142a2b' },
    warning: { ink: '#fcd34d', wash: '#342a1c' },
    danger: { ink: '#fca5a5', wash: '#311920' },
    info: { ink: '#93c5fd', wash: '#1a263d' },
    violet: { ink: '#c4b5fd', wash: '#24273d' },
    green: { ink: '#86efac', wash: '#172c27' },
    orange: { ink: '#fdba74', wash: '#312622' },
    pink: { ink: '#f9a8d4', wash: '#302231' },
    blue: { ink: '#7dd3fc', wash: '#192b39' },
    yellow: { ink: '#fde047', wash: '#302d1e' },
  },
};

export const palettes = { light, dark };
