import type { Viewer } from '../permissions.ts';
import { mayManageTask } from './rules.ts';
import type { FieldChange, TaskEvent } from './schemas.ts';

// What is left to somebody who was taken off a task, or whose branch it left.

/** For this long their notes and ticks are still taken, as a phone with no signal does not know yet. */
export const LATE_REPORT_DAYS = 30;

/** The last change before which the viewer could see a task. */
export function findLastSight(viewer: Viewer, history: readonly TaskEvent[]): TaskEvent | undefined {
  const sawItBefore = ({ field, from }: FieldChange): boolean =>
    Array.isArray(from)
      ? field === 'assigneeIds' && from.includes(viewer.member.id)
      : field === 'branchId' && mayManageTask(viewer, { branchId: from });
  return history.filter(({ changes }) => changes.some(sawItBefore)).pop();
}

/** The title that they knew, if it has been changed since. */
export function findFormerTitle(viewer: Viewer, history: readonly TaskEvent[]): string | undefined {
  const lostAt = findLastSight(viewer, history)?.version ?? 0;
  const renaming = history
    .flatMap(({ version, changes }) => (version >= lostAt ? changes : []))
    .find(({ field }) => field === 'title');
  return renaming && String(renaming.from);
}
