import { randomUUIDv7 } from 'node:crypto';
import { DAY_MS } from '@gig/core/days';
import { startTask } from '@gig/core/tasks/rules';
import { nextOccurrences, occurrencesBetween, type Occurrence } from '@gig/core/tasks/schedule';
import { MADE_AHEAD_MS, type Series } from '@gig/core/tasks/series';
import { plusMs } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import { readMembers } from '../people/index.ts';
import { announceTask, tell, type Dispatch } from './notify.ts';
import { readRoundCrews } from './onShift.ts';
import { insertTask } from './rows.ts';
import type { SeriesRow } from './tables.ts';
import { readZone } from './places.ts';

/** After a longer outage, nobody could still do the rounds that were missed. */
const CATCH_UP_MS = DAY_MS;
const CHARACTERS_PER_WRITE = 30_000;
/** What a round's own rows cost beside its text, and what each person on it adds, as characters. */
const ROUND_COST = 850;
const ASSIGNEE_COST = 250;
const LIKELY_ON_SHIFT = 10;

export function toSeries({ since, nextDueAt, lookedAt, weeklyRounds, ...row }: SeriesRow): Series {
  return {
    ...row,
    toOnShift: row.toOnShift === 1,
    assigneeIds: JSON.parse(row.assigneeIds) as Series['assigneeIds'],
    checklist: JSON.parse(row.checklist) as Series['checklist'],
    weekdays: JSON.parse(row.weekdays) as Series['weekdays'],
    times: JSON.parse(row.times) as Series['times'],
  };
}

export function findSeriesRow(db: Db, seriesId: string): Promise<SeriesRow | undefined> {
  return db.selectFrom('taskSeries').selectAll().where('id', '=', seriesId).executeTakeFirst();
}

/** As many as keep no check-in waiting: a day's worth of plain rounds, or one of the largest. */
export function roundsPerWrite({ description, checklist, assigneeIds, toOnShift }: Series): number {
  const people = assigneeIds.length + (toOnShift ? LIKELY_ON_SHIFT : 0);
  const cost = ROUND_COST + description.length + JSON.stringify(checklist).length + people * ASSIGNEE_COST;
  return Math.max(1, Math.floor(CHARACTERS_PER_WRITE / cost));
}

async function listUnmade(db: Db, seriesId: string, wanted: Occurrence[]): Promise<Occurrence[]> {
  if (wanted.length === 0) return [];
  const made = await db
    .selectFrom('tasks')
    .select('slot')
    .where('seriesId', '=', seriesId)
    .where(
      'slot',
      'in',
      wanted.map(({ slot }) => slot),
    )
    .execute();
  return wanted.filter(({ slot }) => !made.some((round) => round.slot === slot));
}

async function listOnLatestRound(db: Db, seriesId: string): Promise<string[]> {
  const latest = db
    .selectFrom('tasks')
    .select('id')
    .where('seriesId', '=', seriesId)
    .where('slot', 'is not', null)
    .orderBy('slot', 'desc')
    .limit(1);
  const rows = await db.selectFrom('taskAssignees').select('memberId').where('taskId', '=', latest).execute();
  return rows.map(({ memberId }) => memberId);
}

async function makeRounds(dispatch: Dispatch, series: Series, occurrences: Occurrence[]): Promise<void> {
  const { db, now } = dispatch;
  const {
    id: seriesId,
    title,
    description,
    branchId,
    priority,
    windowMin,
    checklist,
    createdBy,
    orgId,
  } = series;
  const members = await readMembers(db, orgId, series.assigneeIds);
  const assigneeIds = members.filter(({ status }) => status === 'active').map(({ id }) => id);
  const regulars = await listOnLatestRound(db, seriesId);
  const newcomers = assigneeIds.filter((id) => !regulars.includes(id));
  const crewAt = await readRoundCrews(
    dispatch,
    series,
    occurrences.map(({ dueAt }) => dueAt),
  );
  for (const [index, { slot, dueAt }] of occurrences.entries()) {
    const onShiftIds = crewAt(dueAt);
    const people = { assigneeIds: [...assigneeIds, ...onShiftIds] };
    const fields = { title, description, branchId, priority, windowMin, checklist, ...people, dueAt };
    const task = {
      ...startTask(orgId, fields, { memberId: createdBy, at: now, newId: randomUUIDv7 }),
      seriesId,
    };
    await insertTask(db, task, { slot, onShiftIds: JSON.stringify(onShiftIds) });
    announceTask(dispatch, task);
    // A notice for every round would bury the ones that matter.
    if (index === 0) await tell(dispatch, 'task.assigned', task, newcomers);
  }
}

/** Makes the earliest occurrences that are due within a day and do not exist yet. True if more are left for the job. */
export async function makeOccurrences(dispatch: Dispatch, seriesId: string): Promise<boolean> {
  const { db, now } = dispatch;
  const row = await findSeriesRow(db, seriesId);
  if (!row || row.stoppedAt) return false;
  const series = toSeries(row);
  const timeZone = await readZone(db, dispatch.organisation, series.branchId);
  const oldest = plusMs(now, -CATCH_UP_MS);
  const horizon = plusMs(now, MADE_AHEAD_MS);
  const due = occurrencesBetween(series, timeZone, row.since > oldest ? row.since : oldest, horizon);
  const left = await listUnmade(db, seriesId, due);
  if (left.length > 0) await makeRounds(dispatch, series, left.splice(0, roundsPerWrite(series)));

  const next = left[0] ?? nextOccurrences(series, timeZone, horizon, 1)[0];
  await db
    .updateTable('taskSeries')
    .set({ nextDueAt: next?.dueAt ?? horizon })
    .where('id', '=', seriesId)
    .execute();
  return left.length > 0;
}
