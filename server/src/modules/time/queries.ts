import { DAY_MS, type Day } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import type { DayRange, Page } from '@gig/core/fields';
import { weekStartOf, type WeekRules } from '@gig/core/orgs/weeks';
import type { TimeEntry, TimeEntryQuery, TimeTotals } from '@gig/core/time/schemas';
import { totalsOf } from '@gig/core/time/weeks';
import { plusMs } from '@gig/core/zone';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { toBit } from '../../platform/db/columns.ts';
import { readPage } from '../../platform/db/paging.ts';
import { aroundDays } from '../../platform/db/planning.ts';
import type { Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { inRange, visiblePerson } from '../people/index.ts';
import type { TimeEntryRow } from './tables.ts';

/** No piece is this long, which lets a search by start find every piece that covers an instant. */
export const LONGER_THAN_A_PIECE_MS = 2 * DAY_MS;

type RowWithTask = TimeEntryRow & { taskTitle: string | null };
type EntrySelection = SelectQueryBuilder<Tables, 'timeEntries', RowWithTask>;

export function visibleEntry({ caller }: Reading): Expression<SqlBool> {
  return sql`("timeEntries"."orgId" = ${caller.organisation.id}
    and ${visiblePerson(caller, 'timeEntries.memberId', 'timeEntries.branchId')})`;
}

/** A running timer cannot be submitted. The minutes come first, as the indexes hold them and not the end. */
export const notRunning = sql<SqlBool>`(minutes > 0 or "end" is not null)`;

/** The twin of core's `isUntouched`. */
export const untouched = sql<SqlBool>`("recordId" is not null and edited = 0 and status = 'draft')`;

function selectEntries({ db, caller }: Reading): EntrySelection {
  const taskTitle = caller.organisation.modules.tasks
    ? sql<string | null>`(select title from tasks where tasks.id = "taskId")`
    : sql<null>`null`;
  return db.selectFrom('timeEntries').selectAll().select(taskTitle.as('taskTitle'));
}

export function toEntry({ weekStart, held, travel, edited, ...row }: RowWithTask): TimeEntry {
  return { ...row, held: held === 1, travel: travel === 1, edited: edited === 1 };
}

export function toRow(
  { taskTitle, held, travel, edited, ...entry }: TimeEntry,
  organisation: WeekRules,
): TimeEntryRow {
  return {
    ...entry,
    weekStart: weekStartOf(organisation, entry.day),
    held: toBit(held),
    travel: toBit(travel),
    edited: toBit(edited),
  };
}

async function readInOrder(selection: EntrySelection): Promise<TimeEntry[]> {
  return (await selection.execute()).map(toEntry).sort((a, b) => a.start.localeCompare(b.start));
}

export async function listEntries(reading: Reading, query: TimeEntryQuery): Promise<Page<TimeEntry>> {
  const { caller } = reading;
  const memberId = query.memberId ?? (caller.member.role === 'worker' ? caller.member.id : undefined);
  let entries = selectEntries(reading)
    .where(visibleEntry(reading))
    .where('day', '>=', query.from)
    .where('day', '<=', query.to);
  if (memberId) entries = entries.where('memberId', '=', memberId).where(aroundDays('start', query));
  const page = await readPage(entries, query, { by: ['day', 'start', 'id'] });
  return { ...page, items: page.items.map(toEntry) };
}

export function readEntries(reading: Reading, ids: readonly string[]): Promise<TimeEntry[]> {
  if (ids.length === 0) return Promise.resolve([]);
  return readInOrder(selectEntries(reading).where(visibleEntry(reading)).where('id', 'in', ids));
}

/** It does no access check. */
export function readGroup(reading: Reading, groupId: string): Promise<TimeEntry[]> {
  return readInOrder(selectEntries(reading).where('groupId', '=', groupId));
}

/** By the id of a piece, or by the entry's own, which outlives its first piece. */
export async function readVisibleGroup(reading: Reading, id: string): Promise<TimeEntry[]> {
  const [piece] = await readInOrder(
    selectEntries(reading)
      .where(visibleEntry(reading))
      .where((eb) => eb('id', '=', id).or('groupId', '=', id)),
  );
  if (!piece) throw notFound();
  return readGroup(reading, piece.groupId);
}

export function readWeek(reading: Reading, memberId: string, weekStart: Day): Promise<TimeEntry[]> {
  return readInOrder(
    selectEntries(reading)
      .where(visibleEntry(reading))
      .where('memberId', '=', memberId)
      .where('weekStart', '=', weekStart),
  );
}

export function readDays(reading: Reading, memberId: string, days: DayRange): Promise<TimeEntry[]> {
  return readInOrder(
    selectEntries(reading)
      .where(visibleEntry(reading))
      .where('memberId', '=', memberId)
      .where(aroundDays('start', days))
      .where(inRange(days)),
  );
}

export async function readRunningTimer(reading: Reading, memberId: string): Promise<TimeEntry | null> {
  const [timer] = await readInOrder(
    selectEntries(reading).where('memberId', '=', memberId).where('end', 'is', null),
  );
  return timer ?? null;
}

/** The person's first other entry that this one would run into, whoever may see it. Untouched drafts give way. */
export async function readNeighbours(
  reading: Reading,
  { memberId, groupId, start, end }: TimeEntry,
): Promise<TimeEntry[]> {
  if (end === null) return [];
  return readInOrder(
    selectEntries(reading)
      .where('memberId', '=', memberId)
      .where('start', '>', plusMs(start, -LONGER_THAN_A_PIECE_MS))
      .where('start', '<', end)
      .where('end', '>', start)
      .where('held', '=', 0)
      .where(sql<SqlBool>`not ${untouched}`)
      .where('groupId', '!=', groupId)
      .orderBy('start')
      .limit(1),
  );
}

export async function readTaskTotals(reading: Reading, taskId: string): Promise<TimeTotals> {
  const sums = await reading.db
    .selectFrom('timeEntries')
    .select(({ fn }) => ['status', fn.sum<number>('minutes').as('minutes')])
    .where(visibleEntry(reading))
    .where('taskId', '=', taskId)
    .groupBy('status')
    .execute();
  return totalsOf(sums);
}
