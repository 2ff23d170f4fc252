import { randomUUIDv7 } from 'node:crypto';
import { mondayOf, type Day } from '@gig/core/days';
import type { Page } from '@gig/core/fields';
import type { Member } from '@gig/core/people/schemas';
import { scopeOfPerson } from '@gig/core/permissions';
import { joinPieces, sumMinutes } from '@gig/core/time/entries';
import type { RecordedTimes, TimeEntry, TimeEvent, TimeEventQuery } from '@gig/core/time/schemas';
import { sql } from 'kysely';
import { visiblePerson } from '../access/visibility.ts';
import type { JsonText } from '../db/columns.ts';
import { countOf } from '../db/counting.ts';
import { readPage } from '../db/paging.ts';
import type { Reading, Writing } from '../http/context.ts';
import type { TimeEventRow } from './tables.ts';

type Happening = Pick<TimeEventRow, 'kind' | 'reason' | 'minutes' | 'before' | 'after'>;

async function append(
  { db, caller, now }: Writing,
  weekStart: Day,
  [first, ...others]: readonly TimeEntry[],
  happening: Happening,
): Promise<void> {
  if (!first) return;
  const { orgId, memberId } = first;
  const count = await countOf(
    db.selectFrom('timeEvents').where('memberId', '=', memberId).where('weekStart', '=', weekStart),
  );
  await db
    .insertInto('timeEvents')
    .values({
      ...happening,
      id: randomUUIDv7(),
      orgId,
      memberId,
      branchId: others.every(({ branchId }) => branchId === first.branchId) ? first.branchId : null,
      weekStart,
      position: String(count).padStart(8, '0'),
      actorId: caller.member.id,
      at: now,
    })
    .execute();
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
  for (const weekStart of new Set(pieces.map(({ day }) => mondayOf(day))))
    await append(writing, weekStart, pieces, happening);
}

/** Notes a timer that was stopped for its person. */
export async function recordStop(writing: Writing, pieces: readonly TimeEntry[]): Promise<void> {
  const happening = { reason: '', minutes: sumMinutes(pieces), before: null, after: timesOf(pieces) };
  for (const weekStart of new Set(pieces.map(({ day }) => mondayOf(day))))
    await append(writing, weekStart, pieces, { ...happening, kind: 'stopped' });
}

/** Notes a submission or a decision, once for each of one person's weeks. */
export async function recordStep(
  writing: Writing,
  entries: readonly TimeEntry[],
  kind: TimeEvent['kind'],
  reason = '',
): Promise<void> {
  for (const [weekStart, week] of Map.groupBy(entries, ({ day }) => mondayOf(day)))
    await append(writing, weekStart, week, {
      kind,
      reason,
      minutes: sumMinutes(week),
      before: null,
      after: null,
    });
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
