import { daysBetween, eachDay, weekdayOf, type Day } from '../days.ts';
import type { Absence, ThinnestDay } from './schemas.ts';
import { workWeekOf, type WorkCalendar } from './workingDays.ts';

/** Who is away on each date from `from` to `to`. */
export function absencesByDay(absences: readonly Absence[], from: Day, to: Day): Map<Day, Absence[]> {
  const days = eachDay(from, to);
  const indexOf = new Map(days.map((day, index) => [day, index]));
  const lists = days.map((): Absence[] => []);
  for (const absence of absences) {
    if (absence.endDate < from || absence.startDate > to) continue;
    const last = indexOf.get(absence.endDate) ?? days.length - 1;
    for (let index = indexOf.get(absence.startDate) ?? 0; index <= last; index += 1)
      lists[index]?.push(absence);
  }
  return new Map(days.map((day, index) => [day, lists[index] ?? []]));
}

function runningTotals(changes: Int32Array): Int32Array {
  let total = 0;
  return changes.map((change) => (total += change));
}

/**
 * Of the dates that one person would be away, in order, the first with the fewest colleagues at work.
 * `others` is those colleagues' leave, and half a day away counts as away.
 */
export function findThinnestDay(
  dates: readonly Day[],
  colleagueIds: readonly string[],
  others: readonly Absence[],
  calendar: WorkCalendar,
): ThinnestDay | null {
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return null;
  const colleagues = new Set(colleagueIds);
  // Where each absence begins and ends, by weekday, so that a long one costs no more than a short one.
  const length = daysBetween(first, last) + 2;
  const weekdays = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    due: colleagueIds.filter((id) => workWeekOf(calendar, id).includes(weekday)).length,
    approved: new Int32Array(length),
    pending: new Int32Array(length),
  }));
  for (const { memberId, startDate, endDate, status } of others) {
    if (!colleagues.has(memberId) || endDate < first || startDate > last) continue;
    const begins = Math.max(0, daysBetween(first, startDate));
    const ends = Math.min(length - 1, daysBetween(first, endDate) + 1);
    for (const weekday of workWeekOf(calendar, memberId)) {
      const changes = weekdays[weekday - 1]?.[status === 'approved' ? 'approved' : 'pending'];
      if (!changes) continue;
      changes[begins] = (changes[begins] ?? 0) + 1;
      changes[ends] = (changes[ends] ?? 0) - 1;
    }
  }
  const totals = weekdays.map(({ due, approved, pending }) => ({
    due,
    away: runningTotals(approved),
    asked: runningTotals(pending),
  }));
  return dates
    .map((day) => {
      const { due = 0, away, asked } = totals[weekdayOf(day) - 1] ?? {};
      const at = daysBetween(first, day);
      return { day, due: due + 1, left: due - (away?.[at] ?? 0), alsoAsked: asked?.[at] ?? 0 };
    })
    .reduce((thinnest, next) =>
      (next.left - thinnest.left || thinnest.alsoAsked - next.alsoAsked) < 0 ? next : thinnest,
    );
}
