import { fillSlots } from '../components/Slot';
import type { Section } from '../navigation/section';
import { attendanceSection } from '../screens/attendance/section';
import { branchesSection } from '../screens/branches/section';
import { homeSection } from '../screens/home/section';
import { leaveSection } from '../screens/leave/section';
import { paySection } from '../screens/pay/section';
import { peopleSection } from '../screens/people/section';
import { reportsSection } from '../screens/reports/section';
import { scheduleSection } from '../screens/schedule/section';
import { settingsSection } from '../screens/settings/section';
import { tasksSection } from '../screens/tasks/section';
import { timeSection } from '../screens/time/section';

/** The one list behind the tab bar, the sidebar, Home, the URLs and what is kept for use offline. */
export const sections: Section[] = [
  homeSection,
  attendanceSection,
  tasksSection,
  leaveSection,
  scheduleSection,
  timeSection,
  reportsSection,
  paySection,
  peopleSection,
  branchesSection,
  settingsSection,
];

fillSlots(
  'first',
  sections.flatMap(({ fills }) => fills ?? []),
);
