import { plusDays, weekdayOf, type Day } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import type { DayRange } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { weekStartOf, type WeekRules } from '../orgs/weeks.ts';
import { sumMinutes } from './entries.ts';
import { timeMessages } from './messages.ts';
import type { Decision, Submission, TimeEntry, TimeStatus, TimeTotals } from './schemas.ts';

/** What needs doing first stands for the week. */
const STATUS_PRECEDENCE: TimeStatus[] = ['rejected', 'draft', 'submitted', 'approved'];

function changedMeanwhile(): Refusal {
  return new Refusal('bad_transition', timeMessages.changedMeanwhile);
}

export function inWeek(entries: readonly TimeEntry[], { from, to }: DayRange): TimeEntry[] {
  return entries.filter(({ day }) => day >= from && day <= to);
}

export function requireWeekStart(organisation: WeekRules, day: Day): void {
  const start = weekStartOf(organisation, day);
  if (start === day) return;
  throw invalidField(
    'weekStart',
    weekdayOf(start) === 1 ? timeMessages.notAMonday : timeMessages.notAWeekStart,
  );
}

/** The dates that the person saw as the week. They hold even if its first day has been changed since. */
export function weekAsSeen({ weekStart, seen }: Pick<Submission, 'weekStart' | 'seen'>): DayRange {
  const seventh = plusDays(weekStart, 6);
  return { from: weekStart, to: seen?.weekEnd && seen.weekEnd < seventh ? seen.weekEnd : seventh };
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

function piecesOf(week: readonly TimeEntry[], groupIds: readonly string[]): TimeEntry[] {
  const wanted = new Set(groupIds);
  return week.filter(({ groupId }) => wanted.has(groupId));
}

/** It names entries and not pieces, as a piece that is not synced yet has no id. */
export function shownForSubmission(week: readonly TimeEntry[]): NonNullable<Submission['seen']> {
  const groupIds = [...new Set(week.filter(isSubmittable).map(({ groupId }) => groupId))];
  return { groupIds, minutes: sumMinutes(piecesOf(week, groupIds)) };
}

export function entriesToSubmit(week: readonly TimeEntry[], { seen }: Pick<Submission, 'seen'>): TimeEntry[] {
  if (!seen) return week.filter(isSubmittable);
  const shown = piecesOf(week, seen.groupIds);
  if (sumMinutes(shown) !== seen.minutes) throw changedMeanwhile();
  return shown.filter(isSubmittable);
}

export const SUBMITTED = { status: 'submitted', reviewedBy: null, comment: '' } as const;

/** Submitted hours are approved or rejected. Rejecting approved ones withdraws the approval, if that was asked for. */
export function checkDecision(
  entries: readonly TimeEntry[],
  { status, comment, seen, withdraw }: Decision,
): void {
  if (withdraw && status !== 'rejected') throw invalidField('withdraw', commonMessages.withdrawalRejects);
  const expected =
    status === 'rejected' && (withdraw ?? seen?.status === 'approved') ? 'approved' : 'submitted';
  for (const entry of entries) {
    if (entry.status === expected && (!seen || seen.status === expected)) continue;
    const message = {
      draft: timeMessages.notSubmitted,
      submitted: seen ? timeMessages.submittedAgain : timeMessages.notApproved,
      approved: timeMessages.alreadyApproved,
      rejected: timeMessages.alreadyRejected,
    }[entry.status];
    throw new Refusal('bad_transition', message);
  }
  if (seen && seen.minutes !== sumMinutes(entries)) throw changedMeanwhile();
  if (!comment && entries.some((entry) => entry.status === 'approved')) {
    throw invalidField('comment', commonMessages.withdrawalNeedsComment);
  }
}
