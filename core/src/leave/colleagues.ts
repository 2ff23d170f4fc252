import { plusDays, type Day } from '../days.ts';
import type { Instant } from '../zone.ts';
import type { Absence } from './schemas.ts';
import { WORKED, type WorkingDays } from '../calendar/workingDays.ts';

export type Approval = Omit<Absence, 'type'> & { createdAt: Instant };

export function worksBetween(workingDays: WorkingDays, memberId: string, after: Day, before: Day): boolean {
  const gap = { startDate: plusDays(after, 1), endDate: plusDays(before, -1) };
  return gap.startDate <= gap.endDate && workingDays(memberId, gap).includes(WORKED);
}

/**
 * Leave as a colleague sees it. Entries with no working day between them are one, under the id of the oldest, since a
 * holiday in three pieces would give away the sickness in it.
 */
export function joinForColleagues(approvals: readonly Approval[], workingDays: WorkingDays): Absence[] {
  const runs: Approval[] = [];
  const latestOf = new Map<string, Approval>();
  for (const piece of [...approvals].sort((one, other) => (one.startDate < other.startDate ? -1 : 1))) {
    const run = latestOf.get(piece.memberId);
    if (!run || worksBetween(workingDays, piece.memberId, run.endDate, piece.startDate)) {
      const begun = { ...piece };
      runs.push(begun);
      latestOf.set(piece.memberId, begun);
      continue;
    }
    const { id, createdAt } = piece.createdAt + piece.id < run.createdAt + run.id ? piece : run;
    // The two halves of one date are a whole day.
    const halfDay = run.halfDay && piece.halfDay && run.endDate !== piece.startDate;
    const halfDayPart = halfDay && run.halfDayPart === piece.halfDayPart ? piece.halfDayPart : null;
    Object.assign(run, { id, createdAt, endDate: piece.endDate, halfDay, halfDayPart });
  }
  return runs.map(({ createdAt, ...run }) => run);
}
