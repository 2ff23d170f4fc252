import { isFinished } from '@gig/core/tasks/rules';
import type { Task, TaskSelection } from '@gig/core/tasks/schemas';
import { useState } from 'react';
import { readAllTasks } from '../../../services/tasks/bulk';

export interface Selection {
  /** Undefined unless the person is selecting. Each is as it was when selected, so no later change is overwritten. */
  tasks: Task[] | undefined;
  toggle: (task: Task) => void;
  /** Also those that the list has not loaded yet. */
  selectAll: () => Promise<void>;
  start: () => void;
  stop: () => void;
}

/** Some unfinished tasks among those `shown`. It empties when the filters change, so it holds nothing out of view. */
export function useSelection(shown: TaskSelection): Selection {
  const view = JSON.stringify(shown);
  const [held, setHeld] = useState<{ view: string; tasks: Task[] }>();
  if (held && held.view !== view) setHeld(isFinished(shown.status) ? undefined : { view, tasks: [] });
  const tasks = held?.tasks ?? [];
  return {
    tasks: held?.tasks,
    toggle(task) {
      const others = tasks.filter(({ id }) => id !== task.id);
      setHeld({ view, tasks: others.length < tasks.length ? others : [...tasks, task] });
    },
    async selectAll() {
      const all = await readAllTasks(shown);
      setHeld((latest) => (latest?.view === view ? { view, tasks: all } : latest));
    },
    start: () => setHeld({ view, tasks: [] }),
    stop: () => setHeld(undefined),
  };
}
