import { patternShifts } from '@gig/core/calendar/patterns';
import type { PatternGap, PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import { plusDays } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { day as dayRule, type DayRange, type Page } from '@gig/core/fields';
import { compareText } from '@gig/core/names';
import { hasRole } from '@gig/core/permissions';
import { OWN_DAYS_AHEAD } from '@gig/core/schedule/own';
import { LAST_DAY } from '@gig/core/schedule/patterns';
import type { PatternQuery, Shift, ShiftQuery } from '@gig/core/schedule/schemas';
import { commonServerMessages } from '@gig/core/serverMessages';
import { dayIn } from '@gig/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import { readCursor, readPage, writeCursor } from '../../platform/db/paging.ts';
import type { Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { withStates } from '../attendance/index.ts';
import { listShifts, toPattern, toShift } from '../calendar/index.ts';
import { visiblePerson } from '../people/index.ts';
import { visibleShift } from './access.ts';
import { distinct } from './changes.ts';

const MOST_DAYS_AT_ONCE = 32;

type Filter = DayRange & { memberId?: string; branchId?: string };
type Rows<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

export function visibleShifts({ db, caller, now }: Reading, filter: Filter): Rows<'shifts'> {
  let shifts = db
    .selectFrom('shifts')
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', filter.from)
    .where('day', '<=', filter.to)
    .where(visibleShift(caller));
  if (filter.memberId) shifts = shifts.where('memberId', '=', filter.memberId);
  if (filter.branchId) shifts = shifts.where('branchId', '=', filter.branchId);
  // Nobody can ask for an open shift that is over.
  return hasRole(caller, 'manager')
    ? shifts
    : shifts.where((eb) => eb('memberId', 'is not', null).or('end', '>', now));
}

export function visiblePatterns({ db, caller }: Reading, filter: Filter): Rows<'shiftPatterns'> {
  let patterns = db
    .selectFrom('shiftPatterns')
    .where('orgId', '=', caller.organisation.id)
    .where('fromDate', '<=', filter.to)
    .where((eb) => eb('toDate', 'is', null).or('toDate', '>=', filter.from))
    .where(visiblePerson(caller, 'shiftPatterns.memberId', 'shiftPatterns.branchId'));
  if (filter.memberId) patterns = patterns.where('memberId', '=', filter.memberId);
  return filter.branchId ? patterns.where('branchId', '=', filter.branchId) : patterns;
}

export function listGaps(
  { db, caller }: Reading,
  { from, to }: DayRange,
  patterns: Rows<'shiftPatterns'>,
): Promise<PatternGap[]> {
  return db
    .selectFrom('patternGaps')
    .select(['patternId', 'day'])
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('patternId', 'in', patterns.select('id'))
    .execute();
}

/** With their names and states. It does no access check. */
export async function toShifts(reading: Reading, shifts: readonly PlannedShift[]): Promise<Shift[]> {
  if (shifts.length === 0) return [];
  const { db, caller } = reading;
  const memberIds = distinct(shifts.map(({ memberId }) => memberId));
  const people = db.selectFrom('members').select(['id', 'displayName as name']).where('id', 'in', memberIds);
  const branches = db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('orgId', '=', caller.organisation.id);
  const named = [...(memberIds.length > 0 ? await people.execute() : []), ...(await branches.execute())];
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  const outcomes = await withStates(reading, shifts);
  return outcomes.map(({ dueAt: _, dueUntil: __, records: ___, ...shift }) => ({
    ...shift,
    displayName: names.get(shift.memberId) ?? null,
    branchName: names.get(shift.branchId) ?? null,
  }));
}

const keyOf = ({ day, start, id }: PlannedShift): string[] => [day, start, id];

/** Earliest first, a few dates at a time, so that a page costs the same however long the range is. */
async function* walkShifts(reading: Reading, filter: Filter): AsyncGenerator<PlannedShift[]> {
  const chosen = visiblePatterns(reading, filter);
  const patterns = (await chosen.selectAll().execute()).map(toPattern);
  for (let from = filter.from, days = 2; from <= filter.to; days = Math.min(days * 2, MOST_DAYS_AT_ONCE)) {
    const range = { from, to: [plusDays(from, days - 1), filter.to].sort()[0] as string };
    const stored = await visibleShifts(reading, { ...filter, ...range })
      .selectAll()
      .execute();
    const gaps = patterns.length > 0 ? await listGaps(reading, range, chosen) : [];
    yield [...stored.map(toShift), ...patternShifts(patterns, gaps, range)].sort(
      (one, other) =>
        compareText(one.day, other.day) ||
        compareText(one.start, other.start) ||
        compareText(one.id, other.id),
    );
    from = plusDays(range.to, 1);
  }
}

async function onlyMissed(reading: Reading, shifts: PlannedShift[]): Promise<PlannedShift[]> {
  const outcomes = await withStates(reading, shifts);
  const missed = outcomes.filter(({ state }) => state === 'missing' || state === 'no_show');
  const ids = new Set(missed.map(({ id }) => id));
  return shifts.filter(({ id }) => ids.has(id));
}

export async function listVisibleShifts(reading: Reading, query: ShiftQuery): Promise<Page<Shift>> {
  const { limit, cursor, only } = query;
  const last = cursor ? readCursor(cursor, 3) : [query.from];
  const [day = ''] = last;
  if (!dayRule.safeParse(day).success || day < query.from)
    throw invalidField('cursor', commonServerMessages.foreignCursor);
  const tomorrow = plusDays(dayIn(reading.now, 'UTC'), 1);
  const to = only && tomorrow < query.to ? tomorrow : query.to;

  const found: PlannedShift[] = [];
  for await (const shifts of walkShifts(reading, { ...query, from: day, to })) {
    const later = cursor ? shifts.filter((shift) => keyOf(shift).join() > last.join()) : shifts;
    found.push(...(only ? await onlyMissed(reading, later) : later).slice(0, limit + 1));
    if (found.length > limit) break;
  }
  const end = found.length > limit && found[limit - 1];
  return {
    items: await toShifts(reading, found.slice(0, limit)),
    nextCursor: end ? writeCursor(keyOf(end)) : null,
  };
}

export function listOwnShifts(
  { db, caller, now }: Reading,
  daysAhead = OWN_DAYS_AHEAD,
): Promise<PlannedShift[]> {
  const { member, organisation } = caller;
  const today = dayIn(now, organisation.timeZone);
  const range = { from: plusDays(today, -1), to: plusDays(today, daysAhead) };
  return listShifts(db, organisation.id, { ...range, memberIds: [member.id] });
}

export async function listRunningPatterns(
  reading: Reading,
  query: PatternQuery,
): Promise<Page<ShiftPattern>> {
  const from = dayIn(reading.now, reading.caller.organisation.timeZone);
  const running = visiblePatterns(reading, { ...query, from, to: LAST_DAY }).selectAll();
  const page = await readPage(running, query, { by: ['id'] });
  return { ...page, items: page.items.map(toPattern) };
}
