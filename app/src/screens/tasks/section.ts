import type { Section } from '../../navigation/screens';
import { TasksScreen } from './TasksScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'tasks.main': undefined;
  }
}

export const tasksSection: Section = {
  name: 'tasks',
  icon: 'checkbox-outline',
  activeIcon: 'checkbox',
  tone: 'green',
  module: 'tasks',
  screens: [{ name: 'tasks.main', path: 'tasks', component: TasksScreen }],
};
