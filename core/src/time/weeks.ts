import { mondayOf, type Day } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import { sumMinutes } from './entries.ts';
import type { Decision, TimeEntry, TimeStatus, TimeTotals } from './schemas.ts';

/** What needs doing first stands for the week. */
const STATUS_PRECEDENCE: TimeStatus[] = ['rejected', 'draft', 'submitted', 'approved'];

export function inWeek(entries: readonly TimeEntry[], weekStart: Day): TimeEntry[] {
  return entries.filter(({ day }) => mondayOf(day) === weekStart);
}

export function totalsOf(entries: readonly Pick<TimeEntry, 'status' | 'minutes'>[]): TimeTotals {
  return {
    minutes: sumMinutes(entries.filter(({ status }) => status !== 'rejected')),
    approvedMinutes: sumMinutes(entries.filter(({ status }) => status === 'approved')),
  };
}

export function statusOfWeek(entries: readonly TimeEntry[]): TimeStatus | undefined {
  return STATUS_PRECEDENCE.find((status) => entries.some((entry) => entry.status === status));
}

export function isSubmittable({ status, end, held }: TimeEntry): boolean {
  return (status === 'draft' || status === 'rejected') && end !== null && !held;
}

export const SUBMITTED = { status: 'submitted', reviewedBy: null, comment: '' } as const;

/** Submitted hours are approved or rejected. Rejecting approved ones withdraws the approval. */
export function checkDecision(entries: readonly TimeEntry[], { status, comment, seen }: Decision): void {
  for (const entry of entries) {
    const isOpen = entry.status === 'submitted' || (entry.status === 'approved' && status === 'rejected');
    if (isOpen && (!seen || seen.status === entry.status)) continue;
    const message = {
      draft: 'These hours are not submitted.',
      submitted: 'These hours have been submitted again. Look at them once more.',
      approved: 'These hours have already been approved.',
      rejected: 'These hours have already been rejected.',
    }[entry.status];
    throw new Refusal('bad_transition', message);
  }
  if (seen && seen.minutes !== sumMinutes(entries)) {
    throw new Refusal(
      'bad_transition',
      'These hours have changed since you opened them. Look at them once more.',
    );
  }
  if (!comment && entries.some((entry) => entry.status === 'approved')) {
    throw invalidField('comment', 'Say why the approval is withdrawn.');
  }
}
