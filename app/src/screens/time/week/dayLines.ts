import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { eachDay, type Day } from '@gig/core/days';
import { compareWithPunches, type Comparison } from '@gig/core/time/comparison';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Week } from '../../../services/time/queries';

export type DayComparison = Comparison<AttendanceRecord, TimeEntry>;

export interface DayLine {
  day: Day;
  /** The day's own, after that of a night which began in the week before. */
  comparisons: DayComparison[];
  /** For each entry, its pieces in this week. A night is one entry, on the day that it was worked for. */
  entries: TimeEntry[][];
}

export function dayLinesOf(
  { weekStart, weekEnd, entries, around, records = [] }: Week,
  travelMin: number,
): DayLine[] {
  const comparisons = compareWithPunches(records, around, travelMin);
  const lines = eachDay(weekStart, weekEnd).map((day): DayLine => ({
    day,
    comparisons: comparisons.filter((compared) => compared.day === day),
    entries: [],
  }));
  for (const piece of entries) {
    const pieces = entries.filter(({ groupId }) => groupId === piece.groupId);
    const compared = comparisons.find((each) => each.entries.includes(piece));
    const line = lines.find(({ day }) => day === compared?.day) ?? lines.find(({ day }) => day === piece.day);
    if (!line || pieces[0] !== piece) continue;
    line.entries.push(pieces);
    if (compared && !line.comparisons.includes(compared)) line.comparisons.unshift(compared);
  }
  return lines;
}

/** The week's finished records that nobody would be paid for. */
export function countWithNoHours(week: Week): number {
  return compareWithPunches(week.records ?? [], week.around, 0)
    .filter(({ day }) => day >= week.weekStart && day <= week.weekEnd)
    .reduce((sum, { withNoHours }) => sum + withNoHours.length, 0);
}
