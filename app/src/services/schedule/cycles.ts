import type { ShiftPattern, ShiftTimes } from '@gig/core/calendar/shifts';
import { weekdayOf } from '@gig/core/days';
import { compareText } from '@gig/core/names';
import { turnCycle } from '@gig/core/schedule/times';

export const WEEK_DAYS = 7;

/** For each day of a cycle, which of its shifts is worked: 0 is the first, and null a day off. */
export type Turns = (number | null)[];

/** A cycle of seven days begins on Monday. */
export const readyCycles = {
  week: [0, 0, 0, 0, 0, null, null],
  fourOnFourOff: [0, 0, 0, 0, null, null, null, null],
  daysAndNights: [0, 0, 1, 1, null, null, null, null],
} satisfies Record<string, Turns>;

/** How many days each of a team should run behind the one before, to spread them most evenly over the shifts. */
export function evenestStagger(turns: Turns, people: number): number {
  const crowding = turns.map((_, staggerDays) => {
    const counts = new Map<string, number>();
    for (let person = 0; person < people; person++)
      turns.forEach((turn, day) => {
        const post = `${turn} ${(day + person * staggerDays) % turns.length}`;
        if (turn !== null) counts.set(post, (counts.get(post) ?? 0) + 1);
      });
    return [...counts.values()].reduce((sum, count) => sum + count * count, 0);
  });
  // Of equals the largest up to half the cycle, which keeps crews together.
  return crowding.slice(0, Math.floor(turns.length / 2) + 1).lastIndexOf(Math.min(...crowding));
}

type Cycle = ShiftPattern['cycle'];

/** People who work one cycle at one branch, each perhaps at another point of it. */
export interface Team {
  id: string;
  branchId: string | null;
  timeZone: string;
  /** A week from Monday, or any other cycle from its earliest shift. */
  cycle: Cycle;
  patterns: ShiftPattern[];
}

const keyOfDay = (times: ShiftTimes | null): string => (times ? times.start + times.end : 'off');
const keyOfCycle = (cycle: Cycle): string => cycle.map(keyOfDay).join();

function fromItsBeginning({ cycle, fromDate }: ShiftPattern): Cycle {
  if (cycle.length === WEEK_DAYS) return turnCycle(cycle, 1 - weekdayOf(fromDate));
  const turned = cycle.map((_, days) => turnCycle(cycle, days));
  return turned.reduce((best, next) => (compareText(keyOfCycle(next), keyOfCycle(best)) < 0 ? next : best));
}

export function teamsOf(patterns: readonly ShiftPattern[]): Team[] {
  const teams = new Map<string, Team>();
  for (const pattern of patterns) {
    const { branchId, timeZone, toDate } = pattern;
    const cycle = fromItsBeginning(pattern);
    const id = [branchId, toDate, keyOfCycle(cycle)].join();
    const team = teams.get(id) ?? { id, branchId, timeZone, cycle, patterns: [] };
    team.patterns.push(pattern);
    teams.set(id, team);
  }
  return [...teams.values()];
}

/** Days on end that are alike, such as two nights. */
export function runsOf(cycle: Cycle): { times: ShiftTimes | null; days: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  for (const times of cycle) {
    const last = runs.at(-1);
    if (last && keyOfDay(last.times) === keyOfDay(times)) last.days++;
    else runs.push({ times, days: 1 });
  }
  return runs;
}
