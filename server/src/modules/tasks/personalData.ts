import { ERASED_WORDS } from '@gig/core/deletion/schemas';
import type { Task, TaskEvent } from '@gig/core/tasks/schemas';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import type { Condition } from '../../platform/personalData/eraser.ts';
import { inPages, ITEMS_PER_PAGE } from '../../platform/personalData/pages.ts';
import type { Pages, PersonalData } from '../../platform/personalData/personalData.ts';
import { toTaskEvent } from './history.ts';
import { toSeries } from './occurrences.ts';
import { selectTasks, toTask } from './queries.ts';
import { isWorded, rewordEvent, rewordSeries, rewordTask, wordsOf, type Reword } from './rewording.ts';
import { withSmallMerge } from './searchIndex.ts';

/** The events by which somebody may have put words into a task. */
function writingBy(memberId: string): Condition {
  return sql`"memberId" = ${memberId} and kind in ('created', 'edited')`;
}

/** Those that they wrote or are assigned to. Ids start with their time, so this is the order of their making. */
async function* tasksOf(db: Db, memberId: string): Pages {
  const written = db.selectFrom('taskEvents').select('taskId').distinct().where(writingBy(memberId));
  const assigned = db.selectFrom('taskAssignees').select('taskId').where('memberId', '=', memberId);
  for (let after = ''; ;) {
    const next = [
      ...(await written.where('taskId', '>', after).orderBy('taskId').limit(ITEMS_PER_PAGE).execute()),
      ...(await assigned.where('taskId', '>', after).orderBy('taskId').limit(ITEMS_PER_PAGE).execute()),
    ].map(({ taskId }) => taskId);
    if (next.length === 0) return;
    const tasks = await selectTasks(db).where('id', 'in', next).orderBy('id').limit(ITEMS_PER_PAGE).execute();
    yield tasks.map(toTask);
    after = tasks.at(-1)?.id ?? after;
  }
}

/** A title, description or step is by whoever's edit brought it in, or else by the task's creator. */
function wordsBy(memberId: string, task: Task, history: readonly TaskEvent[]): string[] {
  const authors = new Map<string, string>();
  function credit(author: string, words: string | string[] | null): void {
    for (const text of [words].flat()) if (text && !authors.has(text)) authors.set(text, author);
  }
  for (const event of history) {
    for (const { from, to } of event.changes.filter(isWorded)) {
      credit(task.createdBy, from);
      credit(event.memberId, to);
    }
  }
  credit(task.createdBy, wordsOf(task));
  return [...authors.keys()].filter((text) => authors.get(text) === memberId);
}

function erasing(words: readonly string[]): Reword {
  return (text, field) => (words.includes(text) ? ERASED_WORDS[field] : text);
}

async function isInUse(db: Db, { finishedAt, seriesId }: Task): Promise<boolean> {
  if (!finishedAt || !seriesId) return !finishedAt;
  const running = db
    .selectFrom('taskSeries')
    .select('id')
    .where('id', '=', seriesId)
    .where('stoppedAt', 'is', null);
  return !!(await running.executeTakeFirst());
}

/** Colleagues still work from an unfinished task or a running series, so those keep their present instructions. */
async function eraseInstructions(db: Db, task: Task, memberId: string): Promise<void> {
  const events = await db
    .selectFrom('taskEvents')
    .selectAll()
    .where('taskId', '=', task.id)
    .where('kind', 'in', ['edited', 'ticked', 'unticked'])
    .orderBy('position')
    .execute();
  const history = events.map(toTaskEvent);
  const inUse = (await isInUse(db, task)) ? wordsOf(task) : [];
  const erase = erasing(wordsBy(memberId, task, history).filter((text) => !inUse.includes(text)));
  await rewordTask(db, task, erase);
  for (const event of history) await rewordEvent(db, event, erase);
}

export const tasksPersonalData: PersonalData = {
  export: (db, { id }) => ({
    tasks: tasksOf(db, id),
    taskEvents: inPages(
      db.selectFrom('taskEvents').selectAll().where('memberId', '=', id),
      ['at', 'id'],
      toTaskEvent,
    ),
  }),

  async erase(eraser, id) {
    await eraser.set(
      { table: 'taskEvents', where: sql`"memberId" = ${id} and kind in ('note', 'status') and text != ''` },
      { text: '' },
    );
    const stopped: Condition = sql`"stoppedAt" is not null and "createdBy" = ${id}`;
    await eraser.change({ table: 'taskSeries', where: stopped }, async (db, these) => {
      for (const series of (await db.selectFrom('taskSeries').selectAll().where(these).execute()).map(
        toSeries,
      ))
        await rewordSeries(db, series, erasing(wordsOf(series)));
    });
    const written: Condition = sql`exists (select 1 from "taskEvents" where "taskId" = tasks.id and ${writingBy(id)})`;
    await eraser.change({ table: 'tasks', where: written }, async (db, these) => {
      for (const row of await selectTasks(db).where(these).execute())
        await eraseInstructions(db, toTask(row), id);
    });
  },

  // In the order in which words are copied, so that no new copy comes to lie behind.
  async eraseMentions(eraser, { mayBeIn, replaceIn }) {
    const where = mayBeIn('title', 'description', 'checklist');
    await eraser.change({ table: 'taskSeries', where }, async (db, these) => {
      for (const row of await db.selectFrom('taskSeries').selectAll().where(these).execute())
        await rewordSeries(db, toSeries(row), replaceIn);
    });
    await eraser.change({ table: 'tasks', where }, async (db, these) => {
      for (const row of await selectTasks(db).where(these).execute())
        await rewordTask(db, toTask(row), replaceIn);
    });
    await eraser.change({ table: 'taskEvents', where: mayBeIn('text', 'changes') }, async (db, these) => {
      for (const row of await db.selectFrom('taskEvents').selectAll().where(these).execute())
        await rewordEvent(db, toTaskEvent(row), replaceIn);
    });
  },

  stopOrganisation: (db, orgId, now) =>
    db
      .updateTable('taskSeries')
      .set({ stoppedAt: now })
      .where('orgId', '=', orgId)
      .where('stoppedAt', 'is', null)
      .execute(),

  whileDeleting: withSmallMerge,
};
