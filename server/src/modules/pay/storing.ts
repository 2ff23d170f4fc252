import { plusDays, type Day } from '@gig/core/days';
import type { DaysByType } from '@gig/core/pay/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { UNFINISHED, type Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { findCaller, listOwnerIds, byMemberId } from '../people/index.ts';
import { earliest, EARLIEST_DAY, listClosings, type StoredClosing } from './closings.ts';
import { findExceptions } from './exceptions.ts';
import { hasFigures, workOutFigures } from './figures.ts';
import type { Finding } from './findings.ts';
import { addDays, leavePaidTo, readLeave } from './leaveDays.ts';
import { DAYS_PER_BATCH, idsOf, inBatches, listPayees, type Payee } from './people.ts';
import { inSteps, type Steps } from './steps.ts';

// Closing a period settles its hours in one write. The rest is stored here, a few people at a time: each one's row, with
// the names, leave and holidays of that moment, and how far their punches need no further look.

function isLeft({ storedThrough }: Payee, { to }: StoredClosing): boolean {
  return !storedThrough || storedThrough < to;
}

/** A missing check-out is found by an index, whatever its age. */
function firstDayToLookAt(findings: readonly Finding[], to: Day): Day {
  const days = findings.filter(({ kind }) => kind !== 'no_checkout').map(({ day }) => day);
  return earliest(days) ?? plusDays(to, 1);
}

/** Gives the leave that each person's row holds. */
async function storeRows(
  writing: Writing,
  closings: StoredClosing[],
  closing: StoredClosing,
  people: Payee[],
  concerned: Set<string>,
): Promise<(person: Payee) => DaysByType> {
  const figures = await workOutFigures(writing, closings, people, closing, { withDays: true });
  const rows = figures
    .filter(({ row }) => hasFigures(row) || concerned.has(row.memberId))
    .map(({ row: { memberId, displayName, payrollNumber, homeBranchId, ...rest }, days }) => ({
      orgId: writing.caller.organisation.id,
      memberId,
      from: closing.from,
      displayName,
      payrollNumber,
      homeBranchId,
      figures: JSON.stringify(rest),
      days: JSON.stringify(days),
    }));
  if (rows.length > 0) await writing.db.insertInto('payRows').values(rows).execute();
  const leave = new Map(
    figures.map(({ row }) => [row.memberId, addDays(row.leaveByType, row.leaveAdjustments)]),
  );
  return ({ memberId }) => leave.get(memberId) ?? {};
}

async function storePeople(
  writing: Writing,
  closings: StoredClosing[],
  closing: StoredClosing,
  people: Payee[],
): Promise<void> {
  if (people.length === 0) return;
  const { id: orgId, modules } = writing.caller.organisation;
  const findingsOf = byMemberId(await findExceptions(writing, people, closing.to));
  const leaveOf = closing.paidElsewhere
    ? await readLeave(writing, people, closing)
    : await storeRows(writing, closings, closing, people, new Set(findingsOf.keys()));
  const progress = people.map((person) => ({
    orgId,
    memberId: person.memberId,
    storedThrough: closing.to,
    // With attendance off, no punch was looked at.
    lookFrom: modules.attendance
      ? firstDayToLookAt(findingsOf.get(person.memberId) ?? [], closing.to)
      : (person.lookFrom ?? EARLIEST_DAY),
    leavePaid: JSON.stringify(addDays(leavePaidTo(person), leaveOf(person))),
  }));
  await writing.db.deleteFrom('payProgress').where('memberId', 'in', idsOf(people)).execute();
  await writing.db.insertInto('payProgress').values(progress).execute();
}

/** It goes on from wherever it was stopped, and may run twice at once. Gives the last transaction. */
export async function* storeClosings(writing: Writing): Steps<Writing> {
  const orgId = writing.caller.organisation.id;
  for (;;) {
    const closings = await listClosings(writing);
    const closing = closings.find(({ stored }) => !stored);
    if (!closing) return writing;
    const left = (await listPayees(writing, {})).filter((person) => isLeft(person, closing));
    for (const batch of inBatches(
      left,
      closing.paidElsewhere ? { to: closing.to } : closing,
      DAYS_PER_BATCH.write,
    )) {
      writing = yield;
      const people = await listPayees(writing, { memberIds: idsOf(batch) });
      await storePeople(
        writing,
        closings,
        closing,
        people.filter((person) => isLeft(person, closing)),
      );
    }
    await writing.db
      .updateTable('payClosings')
      .set({ stored: 1 })
      .where('orgId', '=', orgId)
      .where('from', '=', closing.from)
      .execute();
    writing.announce(orgChanged(orgId));
    writing = yield;
  }
}

/** For a closing that a restart or a lost sign-in cut short. */
export async function finishClosings({ store, now }: Services): Promise<void> {
  const unstored = await store.db
    .selectFrom('payClosings')
    .select('orgId')
    .distinct()
    .where(sql<SqlBool>`stored = 0`)
    .execute();
  for (const { orgId } of unstored) {
    const next = inSteps(storeClosings);
    const takeStep = async (transaction: Transaction): Promise<boolean> => {
      // An organisation with no Owner is being erased.
      const [ownerId = ''] = await listOwnerIds(transaction.db, orgId);
      const caller = await findCaller(transaction.db, orgId, ownerId);
      return (
        !!caller && (await next({ ...transaction, caller, now: now(), madeAt: undefined })) === UNFINISHED
      );
    };
    while (await store.write({ orgId }, takeStep));
  }
}
