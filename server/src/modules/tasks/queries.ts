import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { isFinished, maySeeTask } from '@gig/core/tasks/rules';
import {
  taskStatuses,
  type NamedTask,
  type Task,
  type TaskCounts,
  type TaskFilter,
  type TaskQuery,
  type TaskSelection,
} from '@gig/core/tasks/schemas';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Bit } from '../../platform/db/columns.ts';
import { countForBadge } from '../../platform/db/counting.ts';
import { readPage, selectPage, type PageOrder } from '../../platform/db/paging.ts';
import { isSqlite } from '../../platform/db/planning.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { withNames } from './names.ts';
import { findLikelyTasks } from './searchIndex.ts';
import { selectedParts, selectedTasks, statusOf } from './selection.ts';
import { readPhotoStepIds } from './stepPhotos.ts';
import type { TaskRow } from './tables.ts';
import { readPlaces } from './places.ts';

type Tasks<Row> = SelectQueryBuilder<Tables, 'tasks', Row>;

interface SelectedRow extends TaskRow {
  seriesId: string | null;
  lapsed: Bit;
  passed: Bit;
  checklist: string;
  assigneeList: string | null;
  sortKey: string;
}

const assigneeList = sql<string | null>`(select string_agg("memberId", ',')
  from "taskAssignees" where "taskId" = tasks.id)`.as('assigneeList');

export function selectTasks(db: Db): Tasks<SelectedRow> {
  return db
    .selectFrom('tasks')
    .select(['id', 'orgId', 'branchId', 'title', 'description', 'priority', 'dueAt', 'status', 'checklist'])
    .select([
      'seriesId',
      'windowMin',
      'lapsed',
      'passed',
      'reportedBy',
      'createdBy',
      'createdAt',
      'finishedAt',
      'updatedAt',
      'version',
      'sortKey',
      assigneeList,
    ]);
}

export function toTask({ assigneeList, checklist, sortKey, ...row }: SelectedRow): Task {
  return {
    ...row,
    lapsed: row.lapsed === 1,
    passed: row.passed === 1,
    assigneeIds: assigneeList?.split(',').sort() ?? [],
    checklist: JSON.parse(checklist) as Task['checklist'],
  };
}

/** Any task of the caller's organisation. It does no other access check. */
export async function findTask({ db, caller }: Reading, taskId: string): Promise<Task | undefined> {
  const row = await selectTasks(db).where('id', '=', taskId).executeTakeFirst();
  return row?.orgId === caller.organisation.id ? toTask(row) : undefined;
}

/** A task that the caller may see. Any other is not found. */
export async function readVisibleTask(reading: Reading, taskId: string): Promise<Task> {
  const task = await findTask(reading, taskId);
  if (!task || !maySeeTask(reading.caller, task)) throw notFound();
  return task;
}

function idsIn({ createdBy, branchId, assigneeIds, checklist }: Task): (string | null)[] {
  return [createdBy, branchId, ...assigneeIds, ...checklist.map(({ doneBy }) => doneBy)];
}

async function name(db: Db, tasks: Task[]): Promise<NamedTask[]> {
  const named = await withNames(db, tasks, idsIn);
  const places = await readPlaces(
    db,
    tasks.map(({ branchId }) => branchId),
  );
  const stepIds = await readPhotoStepIds(db, tasks);
  return named.map((task) => ({ ...task, ...places.get(task.branchId), photoStepIds: stepIds.get(task.id) }));
}

export function nameTasks(db: Db, rows: SelectedRow[]): Promise<NamedTask[]> {
  return name(db, rows.map(toTask));
}

export async function readNamedTask(reading: Reading, taskId: string): Promise<NamedTask> {
  const [task] = await name(reading.db, [await readVisibleTask(reading, taskId)]);
  return task as NamedTask;
}

function unionOf<Row>(parts: Tasks<Row>[]): Tasks<Row> {
  return parts.reduce((all, part) => all.unionAll(part));
}

export async function listTasks(reading: Reading, query: TaskQuery): Promise<Page<NamedTask>> {
  const { db } = reading;
  const parts = selectedParts(reading, query, 'listed', await findLikelyTasks(db, query.search));
  const order: PageOrder = { by: ['sortKey', 'id'], direction: isFinished(query.status) ? 'desc' : 'asc' };
  const from = (tasks: Tasks<SelectedRow>): Tasks<SelectedRow> =>
    db.selectFrom(tasks.as('tasks')).selectAll().$castTo<SelectedRow>() as Tasks<SelectedRow>;
  // It is null in every row, but PostgreSQL takes the order from their index only if it is named.
  const ordered = (tasks: Tasks<SelectedRow>): Tasks<SelectedRow> =>
    statusOf(query) === 'unfinished' ? tasks.orderBy('finishedAt') : tasks;
  // SQLite merges the parts as it reads them. PostgreSQL would sort them whole, so each is cut to a page first.
  const pieces = parts
    .map((part) => selectTasks(db).where(part))
    .map((part) => (isSqlite(db) ? part : from(selectPage(ordered(part), query, order))));
  const page = await readPage(ordered(from(unionOf(pieces))), query, order);
  return { ...page, items: await nameTasks(db, page.items) };
}

export function countTasks(reading: Reading, selection: TaskSelection): Promise<number> {
  const { db } = reading;
  // Asking for the list's order keeps a search on the indexes that hold the words.
  const isSearch = !!selection.search;
  const rows = db.selectFrom('tasks').select(isSearch ? 'sortKey' : 'orgId');
  const parts = selectedParts(reading, selection, 'any').map((part) => rows.where(part));
  const tasks = db.selectFrom(unionOf(parts).as('tasks'));
  return countForBadge(db, isSearch ? tasks.select('sortKey').orderBy('sortKey') : tasks);
}

async function countAmongFew(
  reading: Reading,
  filter: TaskFilter,
  few: Expression<SqlBool>,
): Promise<TaskCounts> {
  const tasks = await reading.db
    .selectFrom('tasks')
    .select('status')
    .where(selectedTasks(reading, filter, few))
    .execute();
  const counts = taskStatuses.map((status) => [
    status,
    tasks.filter((task) => task.status === status).length,
  ]);
  return Object.fromEntries(counts) as TaskCounts;
}

export async function countByStatus(reading: Reading, filter: TaskFilter): Promise<TaskCounts> {
  const likely = await findLikelyTasks(reading.db, filter.search);
  if (likely) return countAmongFew(reading, filter, likely);
  // One count for each status, since each is a range of an index and grouping is not.
  const counts = [];
  for (const status of taskStatuses) counts.push([status, await countTasks(reading, { ...filter, status })]);
  return Object.fromEntries(counts) as TaskCounts;
}
