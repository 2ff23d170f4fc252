import { useColorScheme } from 'react-native';
import { useAppearance } from '../stores/appearance';
import { palettes, type Palette } from './palette';

export function useTheme(): { colors: Palette; isDark: boolean } {
  const system = useColorScheme();
  const chosen = useAppearance((state) => state.appearance);
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
