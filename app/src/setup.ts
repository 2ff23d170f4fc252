import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { config } from 'zod';
import './locales/i18n';
import { keepInstalled } from './services/device/keepInstalled';

// Zod would otherwise compile code at run time, which the content policy forbids.
config({ jitless: true });
// In a browser this takes screens that are out of view away from the keyboard and screen readers.
if (Platform.OS === 'web') enableScreens();
keepInstalled();
