import { randomUUIDv7 } from 'node:crypto';
import { DAY_MS } from '@gig/core/days';
import { startTask } from '@gig/core/tasks/rules';
import { MADE_AHEAD_MS, nextDueAfter, occurrencesBetween, type Series } from '@gig/core/tasks/series';
import { shiftInstant } from '@gig/core/zone';
import { readMembers } from '../people/queries.ts';
import { insertTask } from './rows.ts';
import type { SeriesRow } from './tables.ts';
import { announceTask, tell, type Dispatch } from './telling.ts';

/** After a longer outage, nobody could still do the rounds that were missed. */
const CATCH_UP_MS = DAY_MS;

export function toSeries({ since, nextDueAt, ...row }: SeriesRow): Series {
  return {
    ...row,
    assigneeIds: JSON.parse(row.assigneeIds) as Series['assigneeIds'],
    checklist: JSON.parse(row.checklist) as Series['checklist'],
    weekdays: JSON.parse(row.weekdays) as Series['weekdays'],
    times: JSON.parse(row.times) as Series['times'],
  };
}

/** Makes each occurrence that is due within a day and does not exist yet. */
export async function makeOccurrences(dispatch: Dispatch, seriesId: string): Promise<void> {
  const { db, now, organisation } = dispatch;
  const row = await db.selectFrom('taskSeries').selectAll().where('id', '=', seriesId).executeTakeFirst();
  if (!row || row.stoppedAt) return;
  const series = toSeries(row);
  const { title, description, branchId, priority, checklist, createdBy, orgId } = series;
  const oldest = shiftInstant(now, -CATCH_UP_MS);
  const horizon = shiftInstant(now, MADE_AHEAD_MS);
  const due = occurrencesBetween(
    series,
    organisation.timeZone,
    row.since > oldest ? row.since : oldest,
    horizon,
  );

  const members = await readMembers(db, orgId, series.assigneeIds);
  const assigneeIds = members.filter(({ status }) => status === 'active').map(({ id }) => id);
  const made = db.selectFrom('tasks').select('id').where('seriesId', '=', seriesId).limit(1);
  for (const { slot, dueAt } of due) {
    if (await made.where('slot', '=', slot).executeTakeFirst()) continue;
    const regulars = await db
      .selectFrom('taskAssignees')
      .select('memberId')
      .where('taskId', '=', made.where('slot', 'is not', null).orderBy('slot', 'desc'))
      .execute();
    const newcomers = assigneeIds.filter((id) => !regulars.some(({ memberId }) => memberId === id));
    const fields = { title, description, branchId, priority, checklist, assigneeIds, dueAt };
    const task = {
      ...startTask(orgId, fields, { memberId: createdBy, at: now, newId: randomUUIDv7 }),
      seriesId,
    };
    await insertTask(db, task, slot);
    announceTask(dispatch, task);
    // A notice for every round would bury the ones that matter.
    await tell(dispatch, 'task.assigned', task, newcomers);
  }
  await db
    .updateTable('taskSeries')
    .set({ nextDueAt: nextDueAfter(series, organisation.timeZone, horizon) })
    .where('id', '=', seriesId)
    .execute();
}
