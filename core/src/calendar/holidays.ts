import type { Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import { holidayMessages } from './messages.ts';
import type { WorkCalendar } from './workingDays.ts';
import { MAX_HOLIDAYS, type Holiday } from './workSchedule.ts';

/** Each branch that a holiday names counts once. Every device loads them all. */
export const MAX_BRANCH_HOLIDAYS = 10_000;

/** The name of the holiday that is kept at a branch on a date, if there is one. */
export function holidayAt(calendar: WorkCalendar, day: Day, branchId: string | null): string | undefined {
  const own = branchId ? calendar.branchHolidays?.get(branchId)?.get(day) : undefined;
  return own ?? calendar.holidays.get(day);
}

type Kept = Pick<Holiday, 'date' | 'branchIds'>;

/** A date is a holiday only once at each branch. */
export function holidaysClash(one: Kept, other: Kept): boolean {
  if (one.date !== other.date) return false;
  const isForAll = one.branchIds.length === 0 || other.branchIds.length === 0;
  return isForAll || one.branchIds.some((id) => other.branchIds.includes(id));
}

export function requireRoomForHolidays(all: readonly Kept[]): void {
  if (all.length > MAX_HOLIDAYS)
    throw invalidField('date', holidayMessages.tooManyHolidays({ count: MAX_HOLIDAYS }));
  if (all.reduce((sum, { branchIds }) => sum + branchIds.length, 0) > MAX_BRANCH_HOLIDAYS)
    throw invalidField('branchIds', holidayMessages.tooManyBranchHolidays({ count: MAX_BRANCH_HOLIDAYS }));
}
