import type { FieldChange, Task, TaskEvent } from '@gig/core/tasks/schemas';
import type { Series } from '@gig/core/tasks/series';
import type { Db } from '../../platform/db/schema.ts';
import { updateTask } from './rows.ts';

// For erasure, which alone changes what was written without a new version or a line in the history.

export type WordedField = 'title' | 'description' | 'checklist';
export type Reword = (text: string, field: WordedField) => string;

type Work = Task | Series;

const wordedFields: Partial<Record<FieldChange['field'], WordedField>> = {
  title: 'title',
  description: 'description',
  checklist: 'checklist',
  requiredSteps: 'checklist',
  photoSteps: 'checklist',
};

export function isWorded({ field }: FieldChange): boolean {
  return field in wordedFields;
}

export function wordsOf({ title, description, checklist }: Work): string[] {
  return [title, description, ...checklist.map(({ text }) => text)];
}

/** Undefined if nothing changes. */
function reworded<Worded extends Work>(work: Worded, reword: Reword): Worded | undefined {
  const after = {
    ...work,
    title: reword(work.title, 'title'),
    description: reword(work.description, 'description'),
    checklist: work.checklist.map((step) => ({ ...step, text: reword(step.text, 'checklist') })),
  };
  return JSON.stringify(wordsOf(after)) === JSON.stringify(wordsOf(work)) ? undefined : after;
}

export async function rewordTask(db: Db, task: Task, reword: Reword): Promise<void> {
  const after = reworded(task, reword);
  if (after) await updateTask(db, task, after);
}

export async function rewordSeries(db: Db, series: Series, reword: Reword): Promise<void> {
  const after = reworded(series, reword);
  if (!after) return;
  await db
    .updateTable('taskSeries')
    .set({ title: after.title, description: after.description, checklist: JSON.stringify(after.checklist) })
    .where('id', '=', series.id)
    .execute();
}

function rewordChange(change: FieldChange, reword: Reword): FieldChange {
  const field = wordedFields[change.field];
  if (!field) return change;
  const [from = null, to = null] = [change.from, change.to].map((value) =>
    Array.isArray(value) ? value.map((text) => reword(text, field)) : reword(value ?? '', field),
  );
  return { ...change, from, to };
}

export async function rewordEvent(db: Db, event: TaskEvent, reword: Reword): Promise<void> {
  // A tick's text is its step's.
  const text = reword(event.text, 'checklist');
  const changes = JSON.stringify(event.changes.map((change) => rewordChange(change, reword)));
  if (text === event.text && changes === JSON.stringify(event.changes)) return;
  await db.updateTable('taskEvents').set({ text, changes }).where('id', '=', event.id).execute();
}
