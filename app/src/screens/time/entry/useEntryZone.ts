import type { EntryForm } from '@gig/core/time/form';
import type { TimeEntry, TimesheetPerson } from '@gig/core/time/schemas';
import { useZoneOfBranch } from '../../../services/branches/branches';
import { useOwnUnfinishedTasks } from '../../../services/tasks/queries';
import type { Week } from '../../../services/time/queries';

export type ZoneOfForm = (typed: Pick<EntryForm, 'date' | 'taskId' | 'branchId'>) => string;

/** The zone that the form's times are on: that of the chosen branch, or of the one that the server is likely to give. */
export function useEntryZone(
  person: TimesheetPerson,
  entry: TimeEntry | undefined,
  week: Week | undefined,
): ZoneOfForm {
  const zoneOfBranch = useZoneOfBranch();
  const { data: tasks = [] } = useOwnUnfinishedTasks();
  return ({ date, taskId, branchId }) => {
    if (entry) return branchId === entry.branchId ? entry.timeZone : zoneOfBranch(branchId);
    return zoneOfBranch(
      branchId ??
        tasks.find(({ id }) => id === taskId)?.branchId ??
        week?.records?.find(({ day, voided }) => day === date && !voided)?.branchId ??
        (person.branchIds.length === 1 ? person.branchIds[0] : null),
    );
  };
}
