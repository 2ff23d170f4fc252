import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Section } from '../../navigation/section';
import { useOwnShifts } from '../../services/schedule/own';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'schedule.main': { day?: string; view?: string; branch?: string; shift?: string } | undefined;
    'schedule.import': undefined;
    'schedule.templates': { add?: string } | undefined;
    'schedule.patterns': { add?: string } | undefined;
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** In a shift's sheet, a manager's or the worker's own. */
    'schedule.inShift': { shift: PlannedShift; isOnLeave: boolean; onClose: () => void };
    /** In a row of a person's own list. It must hold nothing to press. */
    'schedule.onShift': { shift: PlannedShift };
    /** Over a person's own list, and over the manager's plan. */
    'schedule.aboveShifts': Record<never, never>;
  }
}

/** Planning is for managers. A person's own shifts are a screen of Attendance, so that workers get no further tab. */
export const scheduleSection: Section = {
  name: 'schedule',
  icon: 'calendar-outline',
  activeIcon: 'calendar',
  tone: 'green',
  module: 'attendance',
  role: 'manager',
  screens: [
    { name: 'schedule.main', path: 'schedule', component: 'ScheduleScreen' },
    { name: 'schedule.templates', path: 'schedule/named-shifts', component: 'TemplatesScreen' },
    { name: 'schedule.patterns', path: 'schedule/patterns', component: 'PatternsScreen' },
    { name: 'schedule.import', path: 'schedule/import', component: 'ImportScreen' },
  ],
  useOfflineReads: useOwnShifts,
};
