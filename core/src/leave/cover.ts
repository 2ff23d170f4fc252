import type { Due, Duty } from '../calendar/due.ts';
import { WORKED } from '../calendar/workingDays.ts';
import { daysBetween, eachDay, type Day } from '../days.ts';
import type { Absence, Cover, ThinnestDay } from './schemas.ts';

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

/** Somebody with both halves of a date is one person. */
export function countPeople(absences: readonly Absence[], status: Absence['status']): number {
  return new Set(absences.filter((each) => each.status === status).map(({ memberId }) => memberId)).size;
}

/** One branch, or the whole team, without the person who asks. Half a day away counts as away. */
export interface Crew {
  due: Due;
  isHere: (branchId: string | null) => boolean;
  /** Its own people, who count on the days of their work week. Anybody else counts by a shift here. */
  memberIds: ReadonlySet<string>;
  askerId: string;
  standingOf: (memberId: string, day: Day) => 'approved' | 'pending' | undefined;
}

function tally(
  { standingOf }: Crew,
  day: Day,
  memberIds: readonly string[],
  shift: ThinnestDay['shift'],
): ThinnestDay {
  const standings = memberIds.map((memberId) => standingOf(memberId, day));
  const count = (standing: string): number => standings.filter((each) => each === standing).length;
  return {
    day,
    shift,
    due: memberIds.length + 1,
    left: memberIds.length - count('approved'),
    alsoAsked: count('pending'),
  };
}

/** The crew is thinnest at the shift's start, or just as somebody else's ends. */
function weighShift(
  crew: Crew,
  { day, start, end, timeZone }: Duty & NonNullable<ThinnestDay['shift']>,
): ThinnestDay[] {
  const others = crew.due.shiftsAround(
    day,
    (other) =>
      other.start < end &&
      other.end > start &&
      other.memberId !== crew.askerId &&
      crew.isHere(other.branchId),
  );
  const moments = new Set([start, ...others.map((other) => other.end).filter((at) => at < end)]);
  return [...moments].map((at) => {
    const present = others.filter((other) => other.start <= at && at < other.end);
    const dayOf = new Map(present.map((other) => [other.memberId, other.day]));
    const standingOf = (memberId: string): ReturnType<Crew['standingOf']> =>
      crew.standingOf(memberId, dayOf.get(memberId) ?? day);
    return tally({ ...crew, standingOf }, day, [...dayOf.keys()], { start, end, timeZone });
  });
}

function weighDays(crew: Crew, dates: readonly Day[]): ThinnestDay[] {
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate) return [];
  const { due, isHere, memberIds, askerId } = crew;
  const people = due.memberIds
    .filter((id) => id !== askerId)
    .map((id) => ({
      id,
      marks: due.marks(id, { startDate, endDate }, (branchId, isShift) =>
        isShift ? isHere(branchId) : memberIds.has(id),
      ),
    }));
  return dates.map((day) => {
    const at = daysBetween(startDate, day);
    return tally(
      crew,
      day,
      people.filter(({ marks }) => marks[at] === WORKED).map(({ id }) => id),
      null,
    );
  });
}

function thinnerOf(one: ThinnestDay, other: ThinnestDay): ThinnestDay {
  const order = other.left - one.left || one.alsoAsked - other.alsoAsked || daysBetween(one.day, other.day);
  return order < 0 ? other : one;
}

/** Of the duties that somebody would miss, in order: the first with the fewest others at work, and how many have nobody. */
export function weighCover(crew: Crew, duties: readonly Duty[]): Pick<Cover, 'thinnest' | 'emptyCount'> {
  const days = weighDays(
    crew,
    duties.filter(({ shiftId }) => !shiftId).map(({ day }) => day),
  );
  const shifts = duties.flatMap(({ start, end, ...duty }) =>
    start && end && crew.isHere(duty.branchId)
      ? weighShift(crew, { ...duty, start, end }).reduce(thinnerOf)
      : [],
  );
  const all = [...days, ...shifts];
  return {
    thinnest: all.length > 0 ? all.reduce(thinnerOf) : null,
    emptyCount: all.filter(({ left }) => left === 0).length,
  };
}
