import { holidaysClash } from '../../calendar/holidays.ts';
import { holidayMessages } from '../../calendar/messages.ts';
import { MAX_HOLIDAYS, type Holiday } from '../../calendar/workSchedule.ts';
import { daysBetween, eachDay, type Day } from '../../days.ts';
import { commonMessages } from '../../messages.ts';
import type { Findings } from '../findings.ts';
import { groupsBy, nameKey } from '../matching.ts';
import type { ImportRow } from '../schemas.ts';
import { holidayImportMessages as say } from './messages.ts';
import type { ListedHoliday } from './table.ts';

const MAX_DAYS = 31;
/** A holiday of the same name that is further off than this is another one. */
const FURTHEST_MOVE_DAYS = 31;

type Wanted = Omit<Holiday, 'id'> & { row: number };

/** One for each date. Where the file has a date twice at one branch, the first stands. */
function listWanted(listed: readonly ListedHoliday[], findings: Findings): Wanted[] {
  const chosen = findings.choices.branchIds?.length ? findings.choices.branchIds : undefined;
  const byDate = new Map<Day, Wanted[]>();
  for (const { place, name, dates, branchIds = chosen } of listed) {
    if (!dates) continue;
    const length = daysBetween(dates.from, dates.to) + 1;
    if (length < 1 || length > MAX_DAYS) {
      findings.problem(place, length < 1 ? commonMessages.endBeforeStart : say.tooLong({ count: MAX_DAYS }));
      continue;
    }
    for (const date of eachDay(dates.from, dates.to)) {
      const wanted = { row: place.row, date, name, branchIds: branchIds ?? [] };
      const others = byDate.get(date) ?? [];
      const kept = others.find((other) => covers(other, wanted));
      if (kept && nameKey(kept.name) !== nameKey(name))
        findings.note(say.twice({ day: date, name, kept: kept.name }));
      if (kept) continue;
      const more = wanted.branchIds.filter((id) => !others.some((other) => other.branchIds.includes(id)));
      if (wanted.branchIds.length === 0) byDate.set(date, [wanted]);
      else if (more.length > 0) byDate.set(date, [...others, { ...wanted, branchIds: more }]);
    }
    if (byDate.size > MAX_HOLIDAYS) {
      findings.problem(null, holidayMessages.tooManyHolidays({ count: MAX_HOLIDAYS }));
      return [];
    }
  }
  return [...byDate.values()].flat();
}

function covers(held: Pick<Holiday, 'branchIds'>, { branchIds }: Pick<Holiday, 'branchIds'>): boolean {
  return (
    held.branchIds.length === 0 ||
    (branchIds.length > 0 && branchIds.every((id) => held.branchIds.includes(id)))
  );
}

/** The date's holidays with this one among them. One that everybody has is never narrowed to some branches. */
function withHoliday(
  held: readonly Holiday[],
  { date, name, branchIds }: Wanted,
  newId: () => string,
): Holiday[] {
  if (branchIds.length === 0) return [{ id: held[0]?.id ?? newId(), date, name, branchIds }];
  if (held.some((each) => each.branchIds.length === 0)) return [...held];
  const namesake = held.find((each) => each.name === name);
  const others = held
    .filter((each) => each !== namesake)
    .map((each) => ({ ...each, branchIds: each.branchIds.filter((id) => !branchIds.includes(id)) }))
    .filter((each) => each.branchIds.length > 0);
  const joined = [...new Set([...(namesake?.branchIds ?? []), ...branchIds])];
  return [...others, { id: namesake?.id ?? newId(), date, name, branchIds: joined }];
}

/** Gives each date that changes with all the holidays that it is to have. A file removes none, but may move one. */
export function compareHolidays(
  listed: readonly ListedHoliday[],
  holidays: readonly Holiday[],
  { newId, nameBranches }: { newId: () => string; nameBranches: (branchIds: readonly string[]) => string },
  findings: Findings,
): { rows: ImportRow[]; changed: Map<Day, Holiday[]> } {
  const all = listWanted(listed, findings);
  const dates = new Set(all.map(({ date }) => date));
  const heldOn = groupsBy(holidays, ({ date }) => date);
  const keyOf = ({ date, name, branchIds }: Omit<Holiday, 'id'>): string =>
    [date.slice(0, 4), nameKey(name), ...[...branchIds].sort()].join();
  const [heldAlike, wantedAlike] = [groupsBy(holidays, keyOf), groupsBy(all, keyOf)];
  const changed = new Map<Day, Holiday[]>();
  const on = (date: Day): Holiday[] => changed.get(date) ?? heldOn.get(date) ?? [];

  function findMoved(wanted: Wanted): Holiday | undefined {
    const [held, another] = heldAlike.get(keyOf(wanted)) ?? [];
    const isOnly =
      !another && wantedAlike.get(keyOf(wanted))?.length === 1 && wanted.name !== say.unnamed.message;
    const isNear = held && Math.abs(daysBetween(held.date, wanted.date)) <= FURTHEST_MOVE_DAYS;
    return isOnly && isNear && !dates.has(held.date) ? held : undefined;
  }

  const rows = all.map((wanted): ImportRow => {
    const { row, date, name, branchIds } = wanted;
    const values = { date, name, branch: nameBranches(branchIds) };
    const met = on(date).filter((held) => holidaysClash(held, wanted));
    const whole = met.find((held) => covers(held, wanted));
    const isRenamed = met.some((held) => held.name !== name) && name !== say.unnamed.message;
    if (whole && (!isRenamed || whole.branchIds.length < Math.min(1, branchIds.length)))
      return { row, outcome: 'unchanged', values: { ...values, name: whole.name }, changed: [] };
    const moved = met.length === 0 ? findMoved(wanted) : undefined;
    if (moved)
      changed.set(
        moved.date,
        on(moved.date).filter(({ id }) => id !== moved.id),
      );
    changed.set(date, withHoliday(on(date), wanted, moved ? () => moved.id : newId));
    const fields = [moved && 'date', isRenamed && 'name', met.length > 0 && !whole && 'branch'].filter(
      (field) => typeof field === 'string',
    );
    return { row, outcome: fields.length > 0 ? 'updated' : 'created', values, changed: fields };
  });
  const unsettled = listed
    .filter(({ place }) => findings.isUnsettled(place.row) && !rows.some(({ row }) => row === place.row))
    .map(({ place, name, text = '' }): ImportRow => ({
      row: place.row,
      outcome: 'problem',
      values: { date: text, name },
      changed: [],
    }));
  return { rows: [...rows, ...unsettled].sort((one, other) => one.row - other.row), changed };
}
