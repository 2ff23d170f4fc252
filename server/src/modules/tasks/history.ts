import { randomUUIDv7 } from 'node:crypto';
import type { Page, PageQuery } from '@gig/core/fields';
import type { FieldChange, NamedTaskEvent, Task, TaskEvent } from '@gig/core/tasks/schemas';
import { readPage } from '../../platform/db/paging.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { withNames } from './names.ts';
import { readVisibleTask } from './queries.ts';
import type { TaskEventRow } from './tables.ts';

type Happening = Pick<TaskEvent, 'memberId' | 'kind' | 'at'> &
  Partial<Pick<TaskEvent, 'id' | 'text' | 'changes'>>;

export async function recordEvent(
  db: Db,
  task: Task,
  { id = randomUUIDv7(), text = '', changes = [], memberId, kind, at }: Happening,
): Promise<TaskEvent> {
  const { last } = await db
    .selectFrom('taskEvents')
    .select(({ fn }) => fn.max('position').as('last'))
    .where('taskId', '=', task.id)
    .executeTakeFirstOrThrow();
  const position = String(Number(last) + 1).padStart(9, '0');
  const event = { id, taskId: task.id, memberId, kind, text, changes, version: task.version, at };
  await db
    .insertInto('taskEvents')
    .values({ ...event, orgId: task.orgId, position, changes: JSON.stringify(changes) })
    .execute();
  return event;
}

export function toTaskEvent({ orgId, position, changes, ...row }: TaskEventRow): TaskEvent {
  return { ...row, changes: JSON.parse(changes) as FieldChange[] };
}

function idsIn({ memberId, changes }: TaskEvent): (string | null)[] {
  const named = changes.filter(({ field }) => field === 'assigneeIds' || field === 'branchId');
  return [memberId, ...named.flatMap(({ from, to }) => [from, to].flat())];
}

export async function listHistory(
  reading: Reading,
  taskId: string,
  query: PageQuery,
): Promise<Page<NamedTaskEvent>> {
  const { db } = reading;
  await readVisibleTask(reading, taskId);
  const events = db.selectFrom('taskEvents').selectAll().where('taskId', '=', taskId);
  const page = await readPage(events, query, { by: ['position'] });
  return { ...page, items: await withNames(db, page.items.map(toTaskEvent), idsIn) };
}
