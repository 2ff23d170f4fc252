import { attendancePersonalData } from '../attendance/personalData.ts';
import { leavePersonalData } from '../leave/personalData.ts';
import { noticesPersonalData } from '../notices/personalData.ts';
import { tasksPersonalData } from '../tasks/personalData.ts';
import { timePersonalData } from '../time/personalData.ts';
import type { PersonalData } from './personalData.ts';

/** Every module that holds something about a person, whether or not it is switched on. */
export const holdings: PersonalData[] = [
  attendancePersonalData,
  timePersonalData,
  leavePersonalData,
  tasksPersonalData,
  noticesPersonalData,
];
