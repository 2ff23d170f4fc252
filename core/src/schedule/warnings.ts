import { plannedMinutes, type PlannedShift } from '../calendar/shifts.ts';
import { covers } from '../dateSpans.ts';
import { MINUTE_MS, type Day } from '../days.ts';
import { payOf, type OvertimeRules } from '../orgs/paySettings.ts';
import type { Organisation } from '../orgs/schemas.ts';
import { weekStartOf } from '../orgs/weeks.ts';
import { msBetween } from '../zone.ts';
import type { PlannedLeave } from './schemas.ts';
import { overlaps } from './times.ts';

export const REST_MIN = 11 * 60;

/** A shift as it is, or as it would be. */
export type Proposed = Pick<PlannedShift, 'id' | 'day' | 'start' | 'end' | 'breakMin'>;

/** One person's plan, over the weeks in question and a day on either side. */
export interface PersonPlan {
  shifts: readonly Proposed[];
  leave: readonly Pick<PlannedLeave, 'startDate' | 'endDate' | 'halfDay' | 'status'>[];
}

export interface HoursRules {
  weekStartOf(day: Day): Day;
  overtime: OvertimeRules;
}

export function hoursRulesOf(organisation: Organisation): HoursRules {
  return { weekStartOf: (day) => weekStartOf(organisation, day), overtime: payOf(organisation).overtime };
}

/** The server refuses an overlap. A manager may pass the others. */
export type ShiftWarning =
  | { kind: 'overlap'; shiftId: string }
  | { kind: 'leave'; status: PlannedLeave['status']; halfDay: boolean }
  | { kind: 'rest'; restMin: number }
  | { kind: 'overtime'; overtimeMin: number };

/** Less breaks. */
export function totalMinutes(shifts: readonly Proposed[]): number {
  return shifts.reduce((sum, shift) => sum + plannedMinutes(shift), 0);
}

/** By approved leave, of which two halves make a whole. A shift on such a date adds no hours and takes no rest. */
export function isWholeDayOff(leave: PersonPlan['leave'], day: Day): boolean {
  const approved = leave.filter((each) => each.status === 'approved' && covers(each, day));
  return approved.length > 1 || approved.some(({ halfDay }) => !halfDay);
}

/** Of one person's shifts in one week. As in pay, minutes over a day's threshold do not count towards the week's. */
export function overtimeMinutes(week: readonly Proposed[], overtime: HoursRules['overtime']): number {
  const dailyMin = overtime.dailyMin ?? overtime.doubleMin ?? Infinity;
  const ofDay = new Map<Day, number>();
  for (const shift of week) ofDay.set(shift.day, (ofDay.get(shift.day) ?? 0) + plannedMinutes(shift));
  const regular = [...ofDay.values()].reduce((sum, minutes) => sum + Math.min(minutes, dailyMin), 0);
  return totalMinutes(week) - Math.min(regular, overtime.weeklyMin ?? Infinity);
}

/** The shortest break between it and the shifts of other dates. A split shift's parts are one working day. */
export function shortestRest(shift: Proposed, others: readonly Proposed[]): number {
  const rests = others
    .filter((other) => other.day !== shift.day || totalMinutes([shift, other]) > 24 * 60 - REST_MIN)
    .filter((other) => !overlaps(shift, other))
    .map((other) => Math.max(msBetween(other.end, shift.start), msBetween(shift.end, other.start)));
  return Math.min(...rests) / MINUTE_MS;
}

/** What speaks against this person working this shift. Their plan may already hold it. */
export function warningsFor(shift: Proposed, plan: PersonPlan, rules: HoursRules): ShiftWarning[] {
  const warnings: ShiftWarning[] = [];
  const others = plan.shifts.filter(({ id }) => id !== shift.id);

  const clash = others.find((other) => overlaps(shift, other));
  if (clash) warnings.push({ kind: 'overlap', shiftId: clash.id });

  const leave = plan.leave.find((each) => covers(each, shift.day));
  if (leave) warnings.push({ kind: 'leave', status: leave.status, halfDay: leave.halfDay });

  const toWork = others.filter(({ day }) => !isWholeDayOff(plan.leave, day));
  const restMin = shortestRest(shift, toWork);
  if (restMin < REST_MIN) warnings.push({ kind: 'rest', restMin });

  const overtimeMin = addedOvertime(shift, toWork, rules);
  if (overtimeMin > 0) warnings.push({ kind: 'overtime', overtimeMin });
  return warnings;
}

function addedOvertime(shift: Proposed, others: readonly Proposed[], rules: HoursRules): number {
  const weekStart = rules.weekStartOf(shift.day);
  const week = others.filter(({ day }) => rules.weekStartOf(day) === weekStart);
  return overtimeMinutes([...week, shift], rules.overtime) - overtimeMinutes(week, rules.overtime);
}
