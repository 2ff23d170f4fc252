import { plusDays, type Day } from '../days.ts';
import type { OvertimeRules } from '../orgs/paySettings.ts';
import { weekEndOf, weekStartOf, type WeekRules } from '../orgs/weeks.ts';
import type { TimeEntry } from '../time/schemas.ts';
import type { PayMinutes } from './schemas.ts';

export type Worked = Pick<TimeEntry, 'groupId' | 'day' | 'start' | 'minutes'>;

/** What holds on a date. A closed period keeps the thresholds that it was closed with. */
export type RulesOn = (day: Day) => OvertimeRules & { weekStart: Day };

/** With the longest break, an entry ends at most this many dates after it starts. */
const ENTRY_REACH_DAYS = 2;

export const NO_MINUTES: PayMinutes = { regularMinutes: 0, overtimeMinutes: 0, doubleMinutes: 0 };

export function addMinutes(sum: PayMinutes, more: PayMinutes, sign: 1 | -1 = 1): PayMinutes {
  return {
    regularMinutes: sum.regularMinutes + sign * more.regularMinutes,
    overtimeMinutes: sum.overtimeMinutes + sign * more.overtimeMinutes,
    doubleMinutes: sum.doubleMinutes + sign * more.doubleMinutes,
  };
}

export function sumPayMinutes(parts: readonly PayMinutes[]): PayMinutes {
  const sum = { ...NO_MINUTES };
  for (const part of parts) {
    sum.regularMinutes += part.regularMinutes;
    sum.overtimeMinutes += part.overtimeMinutes;
    sum.doubleMinutes += part.doubleMinutes;
  }
  return sum;
}

export function totalMinutes({ regularMinutes, overtimeMinutes, doubleMinutes }: PayMinutes): number {
  return regularMinutes + overtimeMinutes + doubleMinutes;
}

export function hasMinutes({ regularMinutes, overtimeMinutes, doubleMinutes }: PayMinutes): boolean {
  return regularMinutes !== 0 || overtimeMinutes !== 0 || doubleMinutes !== 0;
}

export function rulesFrom(organisation: WeekRules, overtimeOn: (day: Day) => OvertimeRules): RulesOn {
  const known = new Map<Day, ReturnType<RulesOn>>();
  return (day) => {
    let rules = known.get(day);
    if (!rules) known.set(day, (rules = { ...overtimeOn(day), weekStart: weekStartOf(organisation, day) }));
    return rules;
  };
}

/** The first date whose hours can bear on this one: its week, and the working days that reach into that week. */
export function firstDayBearingOn(organisation: WeekRules, day: Day): Day {
  return plusDays(weekStartOf(organisation, day), -2 * ENTRY_REACH_DAYS);
}

/** The last date on which this one's hours can bear. */
export function lastDayMovedBy(organisation: WeekRules, day: Day): Day {
  return weekEndOf(organisation, plusDays(day, ENTRY_REACH_DAYS));
}

/** How many of these further minutes fit under the threshold. */
function under(threshold: number | null, soFar: number, minutes: number): number {
  return threshold === null ? minutes : Math.max(0, Math.min(minutes, threshold - soFar));
}

/** The date comes first, so that across zones too no date's hours change an earlier date's figures. */
function inTimeOrder(one: Worked, other: Worked): number {
  if (one.day !== other.day) return one.day < other.day ? -1 : 1;
  return one.start < other.start ? -1 : 1;
}

/**
 * Judges one person's minutes in time order. They count in the working day on which their entry started, and in the week
 * of their own date. Only regular minutes count towards the week's threshold.
 */
export function judgeMinutes<Piece extends Worked>(
  pieces: readonly Piece[],
  rulesOn: RulesOn,
): (PayMinutes & { piece: Piece; workingDay: Day })[] {
  const startedOn = new Map<string, Day>();
  const workedOn = new Map<Day, number>();
  const regularIn = new Map<Day, number>();
  return [...pieces].sort(inTimeOrder).map((piece) => {
    const { groupId, day, minutes } = piece;
    const { weeklyMin, dailyMin, doubleMin, weekStart } = rulesOn(day);
    const workingDay = startedOn.get(groupId) ?? day;
    const [thatDay, thatWeek] = [workedOn.get(workingDay) ?? 0, regularIn.get(weekStart) ?? 0];
    const single = under(doubleMin, thatDay, minutes);
    const regularMinutes = under(weeklyMin, thatWeek, under(dailyMin, thatDay, single));
    startedOn.set(groupId, workingDay);
    workedOn.set(workingDay, thatDay + minutes);
    regularIn.set(weekStart, thatWeek + regularMinutes);
    return {
      piece,
      workingDay,
      regularMinutes,
      overtimeMinutes: single - regularMinutes,
      doubleMinutes: minutes - single,
    };
  });
}
