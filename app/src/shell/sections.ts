import { attendanceSection } from '../screens/attendance/section';
import { branchesSection } from '../screens/branches/section';
import { homeSection } from '../screens/home/section';
import { leaveSection } from '../screens/leave/section';
import { peopleSection } from '../screens/people/section';
import { reportsSection } from '../screens/reports/section';
import { settingsSection } from '../screens/settings/section';
import { tasksSection } from '../screens/tasks/section';
import { timeSection } from '../screens/time/section';
import type { Section } from '../navigation/routes';

/** The one list behind the tab bar, the sidebar, Home's tiles and the URLs. */
export const sections: Section[] = [
  homeSection,
  attendanceSection,
  tasksSection,
  leaveSection,
  timeSection,
  reportsSection,
  peopleSection,
  branchesSection,
  settingsSection,
];
