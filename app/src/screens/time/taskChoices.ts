import type { TimeEntry } from '@gig/core/time/schemas';
import type { Option } from '../../components/PickerSheet';
import { useMembership } from '../../stores/session';

/** The task of an entry. None with the module off. */
export function useTaskChoices(entry?: Pick<TimeEntry, 'taskId' | 'taskTitle'>): Option[] {
  const { modules } = useMembership().organisation;
  return modules.tasks && entry?.taskId && entry.taskTitle
    ? [{ value: entry.taskId, label: entry.taskTitle }]
    : [];
}

/** An entry that is not synced yet knows only its task's id. */
export function useTaskTitle(entry: TimeEntry): string | undefined {
  return useTaskChoices(entry).find(({ value }) => value === entry.taskId)?.label;
}
