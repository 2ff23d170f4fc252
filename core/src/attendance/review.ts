import { isSame, type Values } from '../edits.ts';
import { Refusal } from '../errors.ts';
import type { DayRange } from '../fields.ts';
import { attendanceMessages } from './messages.ts';
import type { StoredRecord } from './schemas.ts';
import { raisesDoubt } from './standing.ts';

// Only a decision on what was seen takes a record off the review list.

/** A doubtful record waits for however long that takes. */
export const REVIEW_RANGE: DayRange = { from: '2000-01-01', to: '2099-12-31' };

/** All that a decision rests on. The app sends it as `seen`. A punch that was kept shows in the history's length. */
export function sightOf(record: StoredRecord, historyLength: number): Values {
  const { inAt, outAt, branchId, voided, flags, warnings } = record;
  return { inAt, outAt, branchId, voided, flags, warnings, historyLength };
}

export function isAsSeen(sight: Values, seen: Values = {}): boolean {
  return Object.entries(sight).every(([name, value]) => !(name in seen) || isSame(value, seen[name]));
}

export function changedUnseen(): Refusal {
  return new Refusal('version_conflict', attendanceMessages.changedMeanwhile);
}

/** Whether a record is to review once a correction has turned `before` into `after`. */
export function isLeftToReview(before: StoredRecord, after: StoredRecord, wasSeen: boolean): boolean {
  if (after.voided) return false;
  if (before.voided) return before.needsReview || raisesDoubt(after);
  const gained = after.flags.filter((flag) => !before.flags.includes(flag));
  const warnings = after.warnings.filter((warning) => !before.warnings.includes(warning));
  if (raisesDoubt({ flags: gained, warnings })) return true;
  const isChanged = (['inAt', 'outAt', 'branchId'] as const).some((name) => before[name] !== after[name]);
  const isSettled = wasSeen && isChanged && !after.flags.includes('no_checkout');
  return before.needsReview && !isSettled;
}
