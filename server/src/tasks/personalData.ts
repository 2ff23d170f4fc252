import { ERASED_WORDS } from '@gig/core/deletion/schemas';
import type { Member } from '@gig/core/people/schemas';
import type { Task, TaskEvent } from '@gig/core/tasks/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema.ts';
import type { PersonalData } from '../deletion/personalData.ts';
import { toTaskEvent } from './history.ts';
import { toSeries } from './occurrences.ts';
import { selectTasks, toTask } from './queries.ts';
import { isWorded, rewordEvent, rewordSeries, rewordTask, wordsOf, type Reword } from './rewording.ts';

/** The tasks that may hold words of theirs: those that they created or edited. */
export function tasksWrittenBy(
  db: Db,
  { id }: Member,
): SelectQueryBuilder<Tables, 'taskEvents', { taskId: string }> {
  return db
    .selectFrom('taskEvents')
    .select('taskId')
    .where('memberId', '=', id)
    .where('kind', 'in', ['created', 'edited']);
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

/** Colleagues still work from an unfinished task or a running series, so those keep their present instructions. */
async function eraseInstructions(db: Db, member: Member): Promise<void> {
  const seriesRows = await db
    .selectFrom('taskSeries')
    .selectAll()
    .where('orgId', '=', member.orgId)
    .execute();
  const runningIds = new Set(seriesRows.filter(({ stoppedAt }) => !stoppedAt).map(({ id }) => id));
  for (const series of seriesRows.map(toSeries)) {
    if (series.stoppedAt && series.createdBy === member.id)
      await rewordSeries(db, series, erasing(wordsOf(series)));
  }

  const tasks = await selectTasks(db).where('id', 'in', tasksWrittenBy(db, member)).execute();
  const events = await db
    .selectFrom('taskEvents')
    .selectAll()
    .where('taskId', 'in', tasksWrittenBy(db, member))
    .where('kind', 'in', ['edited', 'ticked', 'unticked'])
    .orderBy('position')
    .execute();
  const historyOf = Map.groupBy(events.map(toTaskEvent), ({ taskId }) => taskId);
  for (const task of tasks.map(toTask)) {
    const history = historyOf.get(task.id) ?? [];
    const inUse = !task.finishedAt || (task.seriesId && runningIds.has(task.seriesId)) ? wordsOf(task) : [];
    const erase = erasing(wordsBy(member.id, task, history).filter((text) => !inUse.includes(text)));
    await rewordTask(db, task, erase);
    for (const event of history) await rewordEvent(db, event, erase);
  }
}

export const tasksPersonalData: PersonalData = {
  async export(db, member) {
    const assigned = db.selectFrom('taskAssignees').select('taskId').where('memberId', '=', member.id);
    const tasks = await selectTasks(db)
      .where('id', 'in', tasksWrittenBy(db, member).unionAll(assigned))
      .orderBy('createdAt')
      .execute();
    const events = await db
      .selectFrom('taskEvents')
      .selectAll()
      .where('memberId', '=', member.id)
      .orderBy('at')
      .execute();
    return { tasks: tasks.map(toTask), taskEvents: events.map(toTaskEvent) };
  },

  async erase(db, member) {
    await db
      .updateTable('taskEvents')
      .set({ text: '' })
      .where('memberId', '=', member.id)
      .where('kind', 'in', ['note', 'status'])
      .execute();
    await eraseInstructions(db, member);
  },

  async eraseMentions(db, { orgId, mayBeIn, replaceIn }) {
    const inWork = mayBeIn('title', 'description', 'checklist');
    for (const row of await selectTasks(db).where('orgId', '=', orgId).where(inWork).execute())
      await rewordTask(db, toTask(row), replaceIn);
    const series = db.selectFrom('taskSeries').selectAll().where('orgId', '=', orgId).where(inWork);
    for (const row of await series.execute()) await rewordSeries(db, toSeries(row), replaceIn);
    const events = db.selectFrom('taskEvents').selectAll().where('orgId', '=', orgId);
    for (const row of await events.where(mayBeIn('text', 'changes')).execute())
      await rewordEvent(db, toTaskEvent(row), replaceIn);
  },
};
