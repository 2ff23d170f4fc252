import { Appearance } from 'react-native';
import { create } from 'zustand';
import { useAppearance } from '../stores/appearance';
import { palettes, type Palette } from './palette';

// Every text and icon asks for the theme. They share one listener, as a browser is slow to add thousands, and never
// ask the system themselves: Chromium drops the event for a change that was read first.
const useSystemIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useSystemIsDark.setState(colorScheme === 'dark', true));

export function useTheme(): { colors: Palette; isDark: boolean } {
  const systemIsDark = useSystemIsDark();
  const chosen = useAppearance((state) => state.appearance);
  const isDark = chosen === 'system' ? systemIsDark : chosen === 'dark';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
