import type { TimeEntry } from '@gig/core/time/schemas';
import type { Option } from '../../components/PickerSheet';
import { useOwnUnfinishedTasks } from '../../services/tasks/queries';
import { useMembership } from '../../stores/session';

/** The person's unfinished tasks, and that of an entry, which may be finished by now. None with the module off. */
export function useTaskChoices(entry?: Pick<TimeEntry, 'taskId' | 'taskTitle'>): Option[] {
  const { modules } = useMembership().organisation;
  const { data: tasks = [] } = useOwnUnfinishedTasks();
  if (!modules.tasks) return [];
  const choices = tasks.map(({ id, title }) => ({ value: id, label: title }));
  const { taskId, taskTitle } = entry ?? {};
  if (!taskId || !taskTitle || choices.some(({ value }) => value === taskId)) return choices;
  return [{ value: taskId, label: taskTitle }, ...choices];
}

/** An entry that is not synced yet knows only its task's id. */
export function useTaskTitle(entry: TimeEntry): string | undefined {
  return useTaskChoices(entry).find(({ value }) => value === entry.taskId)?.label;
}
