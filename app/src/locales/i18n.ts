import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { attendance } from './en/attendance';
import { accounts } from './en/accounts';
import { branches } from './en/branches';
import { common } from './en/common';
import { deletion } from './en/deletion';
import { home } from './en/home';
import { leave } from './en/leave';
import { notices } from './en/notices';
import { people } from './en/people';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { tasks } from './en/tasks';
import { time } from './en/time';

const en = {
  attendance,
  accounts,
  branches,
  common,
  deletion,
  home,
  leave,
  notices,
  people,
  reports,
  settings,
  sync,
  tasks,
  time,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; messages: Record<string, string> };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, and a name that looks like a placeholder stays a name.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For text outside components. Inside them, use `useTranslation`. */
export const t = i18next.t;
