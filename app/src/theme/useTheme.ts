import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { useAppearance } from '../stores/appearance';
import { palettes, type Palette } from './palette';

// Every text and icon asks for the theme. They share one listener, as a browser is slow to add thousands.
const followers = new Set<() => void>();
Appearance.addChangeListener(() => followers.forEach((tell) => tell()));

function followSystem(tell: () => void): () => void {
  followers.add(tell);
  return () => followers.delete(tell);
}

export function useTheme(): { colors: Palette; isDark: boolean } {
  const system = useSyncExternalStore(followSystem, Appearance.getColorScheme);
  const chosen = useAppearance((state) => state.appearance);
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
