import type { ShiftWarning } from '../schedule/warnings.ts';
import type { Candidate, Candidates } from './schemas.ts';

/** Why somebody is not offered for a shift. Overtime and leave that is only asked for leave the choice to the manager. */
export function obstacleAmong(warnings: readonly ShiftWarning[]): keyof Candidates['leftOut'] | undefined {
  if (warnings.some((warning) => warning.kind === 'leave' && warning.status === 'approved')) return 'onLeave';
  if (warnings.some(({ kind }) => kind === 'overlap')) return 'working';
  return warnings.some(({ kind }) => kind === 'rest') ? 'resting' : undefined;
}

/** Those on a work week come last, as a shift would take them off it. */
export function bestFirst(one: Candidate, other: Candidate): number {
  return (
    Number(other.asked) - Number(one.asked) ||
    Number(one.onWorkWeek) - Number(other.onWorkWeek) ||
    Number(other.knowsBranch) - Number(one.knowsBranch) ||
    one.weekMinutes - other.weekMinutes
  );
}
