import { covers, sharedSpan } from '../dateSpans.ts';
import { daysBetween, plusDays, type Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import { leaveMessages } from './messages.ts';
import { datesOf } from './rules.ts';
import type { LeaveDates, LeaveSpan, LeaveStatus, YearShare } from './schemas.ts';
import {
  cutMarks,
  listMarkedDates,
  markDates,
  OFF,
  WORKED,
  type Marks,
  type WorkingDays,
} from '../calendar/workingDays.ts';

/** Leave with the dates that it costs. They are stored, so that the past is never recounted. */
export interface CountedLeave extends LeaveDates {
  counted: Marks;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function spanOfYear(year: number): LeaveSpan {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Within leave that is already `decided`, the dates counted then still hold. */
export function countLeave(
  chosen: LeaveDates,
  workingDays: WorkingDays,
  memberId: string,
  decided?: CountedLeave,
): CountedLeave {
  const dates = datesOf(chosen);
  const marks = workingDays(memberId, dates);
  const kept = decided && sharedSpan(dates, decided);
  if (!kept) return { ...dates, counted: marks };
  const settled = cutMarks(decided.counted, decided.startDate, kept);
  const at = daysBetween(dates.startDate, kept.startDate);
  return { ...dates, counted: marks.slice(0, at) + settled + marks.slice(at + settled.length) };
}

/** Pending leave follows the calendar. Of approved leave, only the days from `today` on do. */
export function recountLeave(
  leave: CountedLeave & { memberId: string; status: LeaveStatus },
  workingDays: WorkingDays,
  today: Day,
): CountedLeave {
  const past = { startDate: leave.startDate, endDate: plusDays(today, -1) };
  return countLeave(
    leave,
    workingDays,
    leave.memberId,
    leave.status === 'pending' ? undefined : cutLeave(leave, past),
  );
}

/** As `countLeave`, for dates that somebody has just chosen. */
export function countChosenLeave(...chosen: Parameters<typeof countLeave>): CountedLeave {
  const leave = countLeave(...chosen);
  if (leave.halfDay && leave.counted === OFF) throw invalidField('halfDay', leaveMessages.halfDayOff);
  return leave;
}

export function daysOf({ counted, halfDay }: CountedLeave): number {
  let worked = 0;
  for (let at = counted.indexOf(WORKED); at >= 0; at = counted.indexOf(WORKED, at + 1)) worked += 1;
  return halfDay ? worked / 2 : worked;
}

/** The part of it that lies within a span. */
export function cutLeave(leave: CountedLeave, span: LeaveSpan): CountedLeave | undefined {
  const part = sharedSpan(leave, span);
  return part && { ...datesOf(leave), ...part, counted: cutMarks(leave.counted, leave.startDate, part) };
}

export function daysWithin(leave: CountedLeave, span: LeaveSpan): number {
  const part = cutLeave(leave, span);
  return part ? daysOf(part) : 0;
}

export function totalDays(parts: readonly { days: number }[]): number {
  return parts.reduce((sum, { days }) => sum + days, 0);
}

export function sharesByYear(leave: CountedLeave): YearShare[] {
  const first = yearOf(leave.startDate);
  return Array.from({ length: yearOf(leave.endDate) - first + 1 }, (_, index) => ({
    year: first + index,
    days: daysWithin(leave, spanOfYear(first + index)),
  })).filter(({ days }) => days > 0);
}

export function listCountedDates({ startDate, counted }: CountedLeave): Day[] {
  return listMarkedDates(counted, startDate);
}

/** The reverse of `listCountedDates`, for a request as the API gives it. */
export function toCountedLeave(request: LeaveDates & { countedDates: readonly Day[] }): CountedLeave {
  return { ...datesOf(request), counted: markDates(request.countedDates, request) };
}

/** Cuts sick days out of leave. What would remain with no day to count is dropped. */
export function splitBySickness(
  leave: CountedLeave,
  dates: LeaveSpan,
): { sick: CountedLeave; remains: CountedLeave[] } {
  for (const field of ['startDate', 'endDate'] as const) {
    if (!covers(leave, dates[field])) throw invalidField(field, leaveMessages.outsideLeave);
  }
  const sick = cutLeave(leave, dates);
  if (!sick || daysOf(sick) === 0) throw invalidField('startDate', leaveMessages.costsNothing);
  const remains = [
    { startDate: leave.startDate, endDate: plusDays(dates.startDate, -1) },
    { startDate: plusDays(dates.endDate, 1), endDate: leave.endDate },
  ].flatMap((span) => cutLeave(leave, span) ?? []);
  return { sick, remains: remains.filter((part) => daysOf(part) > 0) };
}
