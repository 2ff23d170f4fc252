import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit } from '@gig/core/edits';
import { notFound, Refusal } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { mayManageTask } from '@gig/core/tasks/rules';
import {
  seriesMerges,
  type NewSeries,
  type Series,
  type SeriesChanges,
  type SeriesQuery,
} from '@gig/core/tasks/series';
import type { Instant } from '@gig/core/zone';
import { overseenBranch } from '../access/visibility.ts';
import { readPageByName } from '../db/paging.ts';
import type { Reading, Writing } from '../http/context.ts';
import { cancelWaiting, followEdit } from './following.ts';
import { findSeriesRow, makeOccurrences, toSeries } from './occurrences.ts';
import { checkPlacement } from './service.ts';
import type { SeriesRow } from './tables.ts';
import { announceTask, dispatchOf } from './telling.ts';

export async function listSeries({ db, caller }: Reading, query: SeriesQuery): Promise<Page<Series>> {
  let running = db
    .selectFrom('taskSeries')
    .selectAll()
    .where('orgId', '=', caller.organisation.id)
    .where('stoppedAt', 'is', null)
    .where(overseenBranch(caller, 'branchId'));
  if (query.assigneeId) running = running.where('assigneeIds', 'like', `%${query.assigneeId}%`);
  const page = await readPageByName(running, query, 'title');
  return { ...page, items: page.items.map(toSeries) };
}

async function readRunningSeries({ db, caller }: Reading, seriesId: string): Promise<Series> {
  const row = await findSeriesRow(db, seriesId);
  if (row?.orgId !== caller.organisation.id || !mayManageTask(caller, row)) throw notFound();
  if (row.stoppedAt) throw new Refusal('locked', 'This repeating task has been stopped.');
  return toSeries(row);
}

function toRow(series: Series, now: Instant): SeriesRow {
  return {
    ...series,
    assigneeIds: JSON.stringify(series.assigneeIds),
    checklist: JSON.stringify(series.checklist),
    weekdays: JSON.stringify(series.weekdays),
    times: JSON.stringify(series.times),
    since: now,
    nextDueAt: now,
    lookedAt: null,
  };
}

function withStepIds(checklist: NewSeries['checklist']): Series['checklist'] {
  return checklist.map(({ id = randomUUIDv7(), text }) => ({ id, text }));
}

/** Only managers read a series, so its assignees hear of its tasks alone. */
function announceSeries(writing: Writing, series: Series, before = series): void {
  announceTask(writing, { ...series, assigneeIds: [] }, { ...before, assigneeIds: [] });
}

export async function saveSeries(writing: Writing, before: Series, after: Series): Promise<void> {
  const { id, orgId, ...row } = toRow(after, writing.now);
  await writing.db.updateTable('taskSeries').set(row).where('id', '=', id).execute();
  announceSeries(writing, after, before);
}

export async function addSeries(writing: Writing, fields: NewSeries): Promise<Series> {
  const { db, caller, now } = writing;
  const series: Series = {
    ...fields,
    id: fields.id ?? randomUUIDv7(),
    orgId: caller.organisation.id,
    checklist: withStepIds(fields.checklist),
    createdBy: caller.member.id,
    stoppedAt: null,
  };
  await checkPlacement(writing, series);
  await db.insertInto('taskSeries').values(toRow(series, now)).execute();
  announceSeries(writing, series);
  await makeOccurrences(dispatchOf(writing), series.id);
  return series;
}

export async function changeSeries(writing: Writing, seriesId: string, sent: SeriesChanges): Promise<Series> {
  const before = await readRunningSeries(writing, seriesId);
  const changes = mergeEdit(before, sent, seriesMerges);
  const after = { ...before, ...changes, checklist: withStepIds(changes.checklist ?? before.checklist) };
  await checkPlacement(writing, after, before);
  await saveSeries(writing, before, after);
  await followEdit(writing, before, after);
  await makeOccurrences(dispatchOf(writing), seriesId);
  return after;
}

export async function stopSeries(writing: Writing, seriesId: string): Promise<void> {
  const series = await readRunningSeries(writing, seriesId);
  await saveSeries(writing, series, { ...series, stoppedAt: writing.now });
  await cancelWaiting(writing, seriesId);
}
