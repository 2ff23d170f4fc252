import { forbidden, invalidField } from '@gig/core/errors';
import { ON_INSTRUCTIONS, placePhoto, type Placement } from '@gig/core/photos/rules';
import type { PhotoPlace } from '@gig/core/photos/schemas';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import { mayManageTask } from '@gig/core/tasks/rules';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../../platform/db/store.ts';
import type { Reading } from '../../platform/http/context.ts';
import { announceTask, readTaskToReportOn, type SeriesRow } from '../tasks/index.ts';
import { readManagedSeries, type Holder } from './queries.ts';

/** Where the caller may put a photo. */
export interface Target {
  place: Holder & Placement;
  /** No phone's clock dates the photo before this. */
  earliest: Instant;
  announce(transaction: Transaction): Promise<void> | void;
}

async function requireOwnNote({ db, caller }: Reading, taskId: string, id: string): Promise<void> {
  const note = await db
    .selectFrom('taskEvents')
    .select('id')
    .where((where) => where.and({ id, taskId, memberId: caller.member.id }))
    .executeTakeFirst();
  if (!note) throw invalidField('noteId', photosServerMessages.notYourNote);
}

/** As for a note: also on a finished task, or one that the caller lately lost, as the photo may have waited on a phone. */
export async function onTask(reading: Reading, taskId: string, wanted: PhotoPlace): Promise<Target> {
  const task = await readTaskToReportOn(reading, taskId);
  const placement = placePhoto(task, wanted);
  if (placement.kind === 'instructions' && !mayManageTask(reading.caller, task))
    throw forbidden(photosServerMessages.managerInstructs);
  if (placement.noteId) await requireOwnNote(reading, taskId, placement.noteId);
  return {
    place: { taskId, seriesId: null, ...placement },
    earliest: task.createdAt,
    announce: (transaction) => announceTask(transaction, task),
  };
}

/** Reaches its managers, and whoever is on one of its unfinished rounds. */
export async function announceSeries(
  { db, announce }: Transaction,
  { id, orgId, branchId }: SeriesRow,
): Promise<void> {
  const crew = await db
    .selectFrom('tasks')
    .innerJoin('taskAssignees', 'taskAssignees.taskId', 'tasks.id')
    .select('memberId')
    .distinct()
    .where('tasks.orgId', '=', orgId)
    .where('finishedAt', 'is', null)
    .where('seriesId', '=', id)
    .execute();
  const memberIds = crew.map(({ memberId }) => memberId);
  announce({ type: 'task.updated', orgId, ids: [id], audience: { memberIds, overseersOf: [branchId] } });
}

export async function onSeries(reading: Reading, seriesId: string): Promise<Target> {
  const series = await readManagedSeries(reading, seriesId);
  return {
    place: { taskId: null, seriesId, ...ON_INSTRUCTIONS },
    earliest: reading.now,
    announce: (transaction) => announceSeries(transaction, series),
  };
}
