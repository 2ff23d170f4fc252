import { plusDays, weekdayOf, type Day, type Weekday } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { payOf } from './paySettings.ts';
import type { Organisation } from './schemas.ts';

// When the first day changes, earlier weeks stay as they were cut, and one short week leads to the new first day.
// So step from week to week with these functions, and never by seven days.

/** What decides an organisation's weeks. A phone may hold one from the last release, which has neither. */
export type WeekRules = Partial<Pick<Organisation, 'pay' | 'formerWeeks'>>;

/** The weeks in which one shift sets the work week aside. Past ones are never recut, unlike those of hours. */
export function dueWeeksOf({ pay, formerDueWeeks }: Organisation): WeekRules {
  return { pay, formerWeeks: formerDueWeeks };
}

export function weekOf(organisation: WeekRules, day: Day): DayRange {
  const { formerWeeks = [] } = organisation;
  const earlier = formerWeeks.filter(({ through }) => through < day);
  const startsOn = formerWeeks[earlier.length]?.startsOn ?? payOf(organisation).weekStartsOn;
  const start = plusDays(day, -((weekdayOf(day) - startsOn + 7) % 7));
  const changedAfter = earlier[earlier.length - 1]?.through;
  return {
    from: changedAfter && start <= changedAfter ? plusDays(changedAfter, 1) : start,
    to: plusDays(start, 6),
  };
}

export function weekStartOf(organisation: WeekRules, day: Day): Day {
  return weekOf(organisation, day).from;
}

export function weekEndOf(organisation: WeekRules, day: Day): Day {
  return weekOf(organisation, day).to;
}

/** The first day of the week that is this many later, or earlier if negative. */
export function plusWeeks(organisation: WeekRules, day: Day, weeks: number): Day {
  let week = weekOf(organisation, day);
  for (let left = Math.abs(weeks); left > 0; left--)
    week = weekOf(organisation, weeks > 0 ? plusDays(week.to, 1) : plusDays(week.from, -1));
  return week.from;
}

/** The `formerWeeks` to store with a new first day, so that the week of `lastKept` and all before it stay as they are. */
export function keepingWeeks(
  organisation: WeekRules,
  startsOn: Weekday,
  lastKept: Day | null,
): Organisation['formerWeeks'] {
  if (!lastKept) return [];
  const through = weekEndOf(organisation, lastKept);
  const { formerWeeks = [] } = organisation;
  const earlier = formerWeeks.filter((former) => former.through < through);
  const kept = formerWeeks[earlier.length]?.startsOn ?? payOf(organisation).weekStartsOn;
  return kept === startsOn ? earlier : [...earlier, { through, startsOn: kept }];
}
