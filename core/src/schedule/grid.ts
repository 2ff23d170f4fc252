import { patternShifts, placeTimes } from '../calendar/patterns.ts';
import { byStart, type PlannedShift, type ShiftPattern } from '../calendar/shifts.ts';
import { weekdayOf, type Day } from '../days.ts';
import type { FilledPost, ScheduleGrid, ShiftTemplate } from './schemas.ts';

export function patternsOf({ patterns, cycles }: ScheduleGrid): ShiftPattern[] {
  return patterns.map((pattern) => ({ ...pattern, cycle: cycles[pattern.cycle] ?? [] }));
}

/** Those that no pattern makes, or that were changed since one did. */
export function storedShiftsOf(grid: ScheduleGrid): PlannedShift[] {
  return grid.groups.flatMap(({ shifts, ...shared }) =>
    shifts.map((shift) => ({ ...shared, patternId: null, coversId: null, ...shift })),
  );
}

/** All of its shifts, earliest first. */
export function shiftsOf(grid: ScheduleGrid): PlannedShift[] {
  return [...storedShiftsOf(grid), ...patternShifts(patternsOf(grid), grid.gaps, grid)].sort(byStart);
}

export function neededOn(template: ShiftTemplate, day: Day): number {
  return template.weekdays.includes(weekdayOf(day)) ? template.needed : 0;
}

/** The shifts that stand for a named shift on a date: at its branch, and made from it or at its times. */
export function shiftsFor<Shift extends FilledPost>(
  template: ShiftTemplate,
  day: Day,
  zone: string,
  shifts: readonly Shift[],
): Shift[] {
  const { start, end } = placeTimes(template, day, zone);
  return shifts.filter(
    (shift) =>
      shift.day === day &&
      shift.branchId === template.branchId &&
      (shift.templateId === template.id || (shift.start === start && shift.end === end)),
  );
}
