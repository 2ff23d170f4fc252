import { eachDay, weekdayOf, type Day } from '../days.ts';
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
  const awayOn = absencesByDay(others, first, last);
  const dueByWeekday = [1, 2, 3, 4, 5, 6, 7].map(
    (weekday) => new Set(colleagueIds.filter((id) => workWeekOf(calendar, id).includes(weekday))),
  );
  return dates
    .map((day) => {
      const due = dueByWeekday[weekdayOf(day) - 1] ?? new Set();
      const missed = (awayOn.get(day) ?? []).filter(({ memberId }) => due.has(memberId));
      const away = missed.filter(({ status }) => status === 'approved').length;
      return { day, due: due.size + 1, left: due.size - away, alsoAsked: missed.length - away };
    })
    .reduce((thinnest, next) =>
      (next.left - thinnest.left || thinnest.alsoAsked - next.alsoAsked) < 0 ? next : thinnest,
    );
}
