import type { Module } from '../../platform/module.ts';
import { hasShiftsBy } from './due.ts';
import { calendarPersonalData } from './personalData.ts';
import { longReads, serveCalendar } from './routes.ts';

/** Who is due, when and where: work weeks, holidays, shifts and patterns. */
export const calendarModule: Module = {
  routes: serveCalendar,
  longReads,
  mainTables: ['shifts'],
  hasShiftsBy,
  personalData: calendarPersonalData,
};

export { listMaybeDueAt, listScheduledAt, noteReplacedShift, readDue, readDueDays } from './due.ts';
export { dueChangeInParts, followDueChange, withDueChange, type Changed } from '../../platform/dueChanges.ts';
export {
  findShift,
  gatherShifts,
  listPatterns,
  listShifts,
  listStoredShifts,
  toPattern,
  toShift,
} from './shifts.ts';
export { insertHolidays } from './holidays.ts';
export { listHolidays, listWeeks } from './workCalendar.ts';
export { readChosenPerson } from './workWeeks.ts';
