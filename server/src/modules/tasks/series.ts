import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit } from '@gig/core/edits';
import { notFound, Refusal } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { mayManageTask } from '@gig/core/tasks/rules';
import { withFirstDay } from '@gig/core/tasks/schedule';
import {
  seriesMerges,
  type NewSeries,
  type Series,
  type SeriesChanges,
  type SeriesQuery,
} from '@gig/core/tasks/series';
import { tasksServerMessages } from '@gig/core/tasks/serverMessages';
import { wordingOf } from '@gig/core/tasks/steps';
import type { Instant } from '@gig/core/zone';
import { toBit } from '../../platform/db/columns.ts';
import { readPageByName } from '../../platform/db/paging.ts';
import { UNFINISHED, type NextPart, type Reading, type Writing } from '../../platform/http/context.ts';
import type { Usage } from '../../platform/limits/usage.ts';
import { overseenBranch } from '../people/index.ts';
import { cancelWaiting, followEdit } from './following.ts';
import { announceTask, dispatchOf } from './notify.ts';
import { findSeriesRow, makeOccurrences, toSeries } from './occurrences.ts';
import { readZone } from './places.ts';
import { handRoundsOver } from './shiftChanges.ts';
import { admitRounds, weeklyRoundsOf } from './roundLimit.ts';
import { checkPlacement } from './service.ts';
import type { SeriesRow } from './tables.ts';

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
  if (row.stoppedAt) throw new Refusal('locked', tasksServerMessages.seriesStopped);
  return toSeries(row);
}

function toRow(series: Series, now: Instant): SeriesRow {
  return {
    ...series,
    assigneeIds: JSON.stringify(series.assigneeIds),
    checklist: JSON.stringify(series.checklist),
    weekdays: JSON.stringify(series.weekdays),
    times: JSON.stringify(series.times),
    toOnShift: toBit(series.toOnShift),
    since: now,
    nextDueAt: now,
    lookedAt: null,
    weeklyRounds: weeklyRoundsOf(series),
  };
}

function withStepIds(checklist: NewSeries['checklist']): Series['checklist'] {
  return checklist.map(({ id = randomUUIDv7(), ...step }) => ({ id, ...wordingOf(step) }));
}

async function firstDayOf({ db, caller, now }: Writing, series: NewSeries): Promise<Series['startsOn']> {
  return withFirstDay(series, await readZone(db, caller.organisation, series.branchId), now).startsOn;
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

export async function addSeries(writing: Writing, fields: NewSeries, usage: Usage): Promise<Series> {
  const { db, caller, now } = writing;
  const series: Series = {
    ...fields,
    id: fields.id ?? randomUUIDv7(),
    orgId: caller.organisation.id,
    checklist: withStepIds(fields.checklist),
    startsOn: await firstDayOf(writing, fields),
    createdBy: caller.member.id,
    stoppedAt: null,
  };
  await checkPlacement(writing, series);
  await admitRounds(usage, writing, series);
  await db.insertInto('taskSeries').values(toRow(series, now)).execute();
  announceSeries(writing, series);
  await makeOccurrences(dispatchOf(writing), series.id);
  return series;
}

/** The series itself changes after its rounds, so an edit that failed half way can be sent again. */
export function changeSeries(seriesId: string, sent: SeriesChanges, usage: Usage): NextPart<Series> {
  const editedIds = new Set<string>();
  let changes: Partial<Series> | undefined;
  let saved: Series | undefined;
  return async (writing) => {
    if (saved) return (await handRoundsOver(writing, saved)) ? saved : UNFINISHED;
    const before = await readRunningSeries(writing, seriesId);
    if (!changes) {
      const { checklist, ...merged } = mergeEdit(before, sent, seriesMerges);
      changes = { ...merged, ...(checklist && { checklist: withStepIds(checklist) }) };
      const startsOn = await firstDayOf(writing, { ...before, ...changes });
      if (startsOn) changes.startsOn = startsOn;
      await checkPlacement(writing, { ...before, ...changes }, before);
      await admitRounds(usage, writing, { ...before, ...changes }, before);
    }
    const after = { ...before, ...changes };
    if (!(await followEdit(writing, before, after, editedIds))) return UNFINISHED;
    await saveSeries(writing, before, after);
    await makeOccurrences(dispatchOf(writing), seriesId);
    saved = after;
    return before.toOnShift || after.toOnShift ? UNFINISHED : after;
  };
}

export function stopSeries(seriesId: string): NextPart<void> {
  return async (writing) => {
    const series = await readRunningSeries(writing, seriesId);
    if (!(await cancelWaiting(writing, series))) return UNFINISHED;
    return saveSeries(writing, series, { ...series, stoppedAt: writing.now });
  };
}
