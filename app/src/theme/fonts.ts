import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const isBrowser = Platform.OS === 'web';
const withFallback = (name: string): string => (isBrowser ? `${name}, system-ui, sans-serif` : name);

export const fontFamily = {
  regular: withFallback('InterMedium'),
  bold: withFallback('InterBold'),
  heavy: withFallback('InterExtraBold'),
};

const files = {
  InterMedium: { uri: Inter_500Medium, display: FontDisplay.SWAP },
  InterBold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
  InterExtraBold: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
};

/** A phone has the fonts with it. A browser on a weak signal shows text first, and swaps them in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(files);
  return isBrowser || loaded || error !== null;
}
