import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { first } from './en/first';
import type { later } from './en/later';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof first & typeof later; messages: Record<string, string> };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: first } },
  initAsync: false,
  // React draws text as text, and a name that looks like a placeholder stays a name.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.warn(`No text is loaded for ${key}.`),
});

/** For text outside components. Inside them, use `useTranslation`. */
export const t = i18next.t;

export function addTexts(language: string, texts: object): void {
  i18next.addResourceBundle(language, 'translation', texts, true);
}
