import { randomUUIDv7 } from 'node:crypto';
import type { Day } from '@gig/core/days';
import type { Page } from '@gig/core/fields';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { Member } from '@gig/core/people/schemas';
import { scopeOfPerson } from '@gig/core/permissions';
import { joinPieces, sumMinutes } from '@gig/core/time/entries';
import type { RecordedTimes, TimeEntry, TimeEvent, TimeEventQuery } from '@gig/core/time/schemas';
import { requireWeekStart } from '@gig/core/time/weeks';
import { sql } from 'kysely';
import type { JsonText } from '../../platform/db/columns.ts';
import { readPage } from '../../platform/db/paging.ts';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { visiblePerson } from '../people/index.ts';
import type { TimeEventRow } from './tables.ts';

type Happening = Pick<TimeEventRow, 'kind' | 'reason' | 'minutes' | 'before' | 'after'>;

/** What happened to some of one person's entries, for the history of one of their weeks. */
interface Line extends Happening {
  weekStart: Day;
  entries: readonly Pick<TimeEntry, 'orgId' | 'memberId' | 'branchId'>[];
}

/** At most one line for each person's week. It takes two statements, as a decision may cover a thousand weeks. */
async function append({ db, caller, now }: Writing, lines: readonly Line[]): Promise<void> {
  const rows = lines.flatMap(({ entries: [first, ...others], ...line }) => {
    if (!first) return [];
    const { orgId, memberId } = first;
    const branchId = others.every((other) => other.branchId === first.branchId) ? first.branchId : null;
    return { ...line, id: randomUUIDv7(), orgId, memberId, branchId, actorId: caller.member.id, at: now };
  });
  if (rows.length === 0) return;
  const weeks = sql.join(rows.map(({ memberId, weekStart }) => sql`(${memberId}, ${weekStart})`));
  const counted = await sql<{ memberId: string; weekStart: Day; count: number }>`
    select column1 as "memberId", column2 as "weekStart",
      (select count(*) from "timeEvents" where "memberId" = column1 and "weekStart" = column2) as count
    from (values ${weeks}) as weeks`.execute(db);
  const counts = new Map(counted.rows.map(({ memberId, weekStart, count }) => [memberId + weekStart, count]));
  const placed = rows.map((row) => ({
    ...row,
    position: String(counts.get(row.memberId + row.weekStart)).padStart(8, '0'),
  }));
  await db.insertInto('timeEvents').values(placed).execute();
}

function inEachWeek({ caller }: Writing, entries: readonly TimeEntry[], happening: Happening): Line[] {
  const days = new Set(entries.map(({ day }) => day));
  const weekStarts = new Set([...days].map((day) => weekStartOf(caller.organisation, day)));
  return [...weekStarts].map((weekStart) => ({ ...happening, weekStart, entries }));
}

function timesOf(pieces: readonly TimeEntry[]): JsonText | null {
  const whole = joinPieces(pieces);
  if (!whole) return null;
  const { start, end, breakMin, timeZone } = whole;
  return JSON.stringify({ start, end, breakMin, timeZone } satisfies RecordedTimes);
}

/** Notes an added, amended or deleted entry in every week that it touches. */
export async function recordChange(
  writing: Writing,
  before: readonly TimeEntry[],
  after: readonly TimeEntry[],
  reason = '',
): Promise<void> {
  const pieces = [...before, ...after];
  const happening: Happening = {
    kind: before.length === 0 ? 'added' : after.length === 0 ? 'deleted' : 'amended',
    reason,
    minutes: sumMinutes(after.length > 0 ? after : before),
    before: timesOf(before),
    after: timesOf(after),
  };
  await append(writing, inEachWeek(writing, pieces, happening));
}

/** Notes a timer that was stopped for its person. */
export async function recordStop(writing: Writing, pieces: readonly TimeEntry[]): Promise<void> {
  const happening = { reason: '', minutes: sumMinutes(pieces), before: null, after: timesOf(pieces) };
  await append(writing, inEachWeek(writing, pieces, { ...happening, kind: 'stopped' }));
}

/** Notes a submission or a decision, once for each person's week. */
export async function recordStep(
  writing: Writing,
  entries: readonly TimeEntry[],
  kind: TimeEvent['kind'],
  reason = '',
): Promise<void> {
  const weeks = Map.groupBy(
    entries,
    ({ memberId, day }) => memberId + weekStartOf(writing.caller.organisation, day),
  );
  const lines = [...weeks.values()].flatMap((week) =>
    inEachWeek(writing, week, { kind, reason, minutes: sumMinutes(week), before: null, after: null }),
  );
  await append(writing, lines);
}

/** A record that was left unpaid, or a day's hours that were accepted though they differ from their punches. */
export interface Excuse extends Pick<TimeEvent, 'minutes' | 'reason'> {
  kind: 'waived' | 'accepted';
  day: Day;
  times: RecordedTimes | null;
}

export async function recordExcuse(
  writing: Writing,
  person: Member,
  { day, times, ...excuse }: Excuse,
): Promise<void> {
  const { id: memberId, orgId } = person;
  const weekStart = weekStartOf(writing.caller.organisation, day);
  const line = { ...excuse, weekStart, before: null, after: times && JSON.stringify(times) };
  await append(writing, [{ ...line, entries: [{ orgId, memberId, branchId: null }] }]);
  writing.announce({ type: 'time.changed', orgId, ids: [memberId], audience: personAndOverseers(person) });
}

/** Tells the person, and whoever oversees them or the branch of one of these entries. */
export function announceEntries({ announce }: Writing, person: Member, entries: readonly TimeEntry[]): void {
  if (entries.length === 0) return;
  const overseersOf = scopeOfPerson(person, ...entries.map(({ branchId }) => branchId));
  announce({
    type: 'time.changed',
    orgId: person.orgId,
    ids: [...new Set(entries.map(({ id }) => id))],
    audience: { memberIds: [person.id], overseersOf },
  });
}

export function toTimeEvent({
  orgId,
  branchId,
  position,
  before,
  after,
  ...row
}: TimeEventRow): Omit<TimeEvent, 'actorName'> {
  const read = (times: JsonText | null): RecordedTimes | null =>
    JSON.parse(times ?? 'null') as RecordedTimes | null;
  return { ...row, before: read(before), after: read(after) };
}

export async function listHistory({ db, caller }: Reading, query: TimeEventQuery): Promise<Page<TimeEvent>> {
  requireWeekStart(caller.organisation, query.weekStart);
  const events = db
    .selectFrom('timeEvents')
    .selectAll()
    .select(sql<string>`(select "displayName" from members where members.id = "actorId")`.as('actorName'))
    .where('orgId', '=', caller.organisation.id)
    .where('memberId', '=', query.memberId ?? caller.member.id)
    .where('weekStart', '=', query.weekStart)
    .where(visiblePerson(caller, 'timeEvents.memberId', 'timeEvents.branchId'));
  const page = await readPage(events, query, { by: ['position'], direction: 'desc' });
  return { ...page, items: page.items.map((row) => ({ ...toTimeEvent(row), actorName: row.actorName })) };
}
