import { config } from 'zod';
import './locales/i18n';
import { keepInstalled } from './services/device/keepInstalled';

// Zod would otherwise compile code at run time, which the content policy forbids.
config({ jitless: true });
keepInstalled();
