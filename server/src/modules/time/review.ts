import { forbidden, notFound } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { weekOf } from '@gig/core/orgs/weeks';
import { mayDecideFor } from '@gig/core/permissions';
import { requireReason } from '@gig/core/time/entries';
import type { Decision, Submission, TimeEntry, TimeStatus } from '@gig/core/time/schemas';
import { timeServerMessages } from '@gig/core/time/serverMessages';
import {
  checkDecision,
  entriesToSubmit,
  requireWeekStart,
  SUBMITTED,
  weekAsSeen,
} from '@gig/core/time/weeks';
import { sql } from 'kysely';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readMembers } from '../people/index.ts';
import { announceEntries, recordStep } from './history.ts';
import { readDays, readEntries } from './queries.ts';
import { readTimesheetPerson } from './timesheets.ts';

async function mark(
  { db }: Writing,
  entries: readonly TimeEntry[],
  marks: Pick<TimeEntry, 'status' | 'reviewedBy' | 'comment'>,
): Promise<TimeEntry[]> {
  const ids = entries.map(({ id }) => id);
  if (ids.length > 0) await db.updateTable('timeEntries').set(marks).where('id', 'in', ids).execute();
  return entries.map((entry) => ({ ...entry, ...marks }));
}

/** One that waited on a phone, or names what it saw, may be of a week as it was cut before the first day changed. */
function weekToSubmit({ caller, madeAt }: Writing, submission: Submission): DayRange {
  if (submission.seen) return weekAsSeen(submission);
  const week = weekOf(caller.organisation, submission.weekStart);
  if (week.from === submission.weekStart) return week;
  if (!madeAt) requireWeekStart(caller.organisation, submission.weekStart);
  return weekAsSeen(submission);
}

export async function submitWeek(writing: Writing, submission: Submission): Promise<TimeEntry[]> {
  const { member } = writing.caller;
  const { memberId = member.id, reason } = submission;
  const week = weekToSubmit(writing, submission);
  const person = await readTimesheetPerson(writing, memberId);
  requireReason(reason, memberId === member.id);

  const entries = entriesToSubmit(await readDays(writing, memberId, week), submission);
  await recordStep(writing, entries, 'submitted', reason);
  announceEntries(writing, person, entries);
  return mark(writing, entries, SUBMITTED);
}

async function followApprovals(writing: Writing, modules: Modules, pieces: TimeEntry[]): Promise<void> {
  for (const module of modules) await module.afterApprovalChange?.(writing, pieces);
}

export async function reviewEntries(
  writing: Writing,
  decision: Decision,
  modules: Modules,
): Promise<TimeEntry[]> {
  const { db, caller } = writing;
  const { entryIds, status, comment } = decision;
  const entries = await readEntries(writing, entryIds);
  if (entries.length < entryIds.length) throw notFound();
  const byPerson = Map.groupBy(entries, ({ memberId }) => memberId);
  const people = await readMembers(db, caller.organisation.id, [...byPerson.keys()]);
  const weeks = people.map((person) => ({ person, theirs: byPerson.get(person.id) ?? [] }));
  if (
    !weeks.every(({ person, theirs }) =>
      theirs.every(({ branchId }) => mayDecideFor(caller, person, branchId)),
    )
  ) {
    throw forbidden(timeServerMessages.ownHours);
  }
  checkDecision(entries, decision);

  for (const [was, some] of Map.groupBy(entries, (entry) => entry.status))
    await recordStep(writing, some, was === 'approved' ? 'withdrawn' : status, comment);
  for (const { person, theirs } of weeks) announceEntries(writing, person, theirs);
  const decided = await mark(writing, entries, { status, reviewedBy: caller.member.id, comment });
  if (status === 'approved' || entries.some((entry) => entry.status === 'approved'))
    await followApprovals(writing, modules, decided);
  return decided;
}

/** One person's finished pieces of one status, on some days of a week. */
export interface WaitingWeek extends DayRange {
  memberId: string;
  status: TimeStatus;
}

/** Submits whatever is not submitted, and approves it all. The caller must have checked that they may. */
export async function approveWeeks(
  writing: Writing,
  weeks: readonly WaitingWeek[],
  { kind, comment }: { kind: 'approved' | 'matched'; comment: string },
  modules: Modules,
): Promise<void> {
  if (weeks.length === 0) return;
  const { db, caller } = writing;
  const wanted = weeks.map(({ memberId, status, from, to }) => sql`(${memberId}, ${status}, ${from}, ${to})`);
  const { rows } = await sql<{ id: string }>`select id from (values ${sql.join(wanted)}) as wanted
    cross join "timeEntries" where "memberId" = column1 and status = column2 and day between column3 and column4
      and status != 'approved' and minutes > 0`.execute(db);
  const entries = await readEntries(
    writing,
    rows.map(({ id }) => id),
  );

  await recordStep(
    writing,
    entries.filter(({ status }) => status !== 'submitted'),
    'submitted',
  );
  await recordStep(writing, entries, kind, comment);
  const byPerson = Map.groupBy(entries, ({ memberId }) => memberId);
  for (const person of await readMembers(db, caller.organisation.id, [...byPerson.keys()]))
    announceEntries(writing, person, byPerson.get(person.id) ?? []);
  const approved = await mark(writing, entries, {
    status: 'approved',
    reviewedBy: caller.member.id,
    comment,
  });
  await followApprovals(writing, modules, approved);
}
