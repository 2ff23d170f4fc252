import type { Task } from '@gig/core/tasks/schemas';
import type { Section } from '../../navigation/section';
import { useOwnUnfinishedTasks } from '../../services/tasks/queries';
import type { FilterParams } from './board/TaskFilters';
import { tasksHomeParts } from './homeParts';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** `task` is the one whose detail is open beside the board. */
    'tasks.main': (FilterParams & { status?: string; task?: string }) | undefined;
    'tasks.series': undefined;
    'tasks.problem': undefined;
    'tasks.detail': { id: string };
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** In a task's detail. */
    'tasks.aboveHistory': { task: Task };
  }
}

export const tasksSection: Section = {
  name: 'tasks',
  icon: 'checkbox-outline',
  activeIcon: 'checkbox',
  tone: 'green',
  module: 'tasks',
  screens: [
    { name: 'tasks.main', path: 'tasks', component: 'TasksScreen' },
    { name: 'tasks.series', path: 'tasks/repeating', component: 'SeriesScreen', role: 'manager' },
    { name: 'tasks.problem', path: 'tasks/report', component: 'ProblemScreen' },
    { name: 'tasks.detail', path: 'tasks/:id', component: 'TaskDetailScreen' },
  ],
  count: ({ tasks }) => (tasks?.overdue ?? tasks?.today)?.count,
  home: tasksHomeParts,
  useOfflineReads: useOwnUnfinishedTasks,
};
