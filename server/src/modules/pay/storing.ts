import { sql, type SqlBool } from 'kysely';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { listClosings, type StoredClosing } from './closings.ts';
import { withoutIdle, workOutFigures } from './figures.ts';
import { addDays, leavePaidTo, readLeave, type LeaveFigures } from './leaveDays.ts';
import { idsOf, listPayees, MONTHS_PER_WRITE, type Payee } from './people.ts';
import { takeSteps, type Steps } from './steps.ts';

// Closing a period settles its hours in one write. The rest is stored here, a few people at a time: each one's row, with
// the names, leave and holidays of that moment.

function isLeft({ storedThrough }: Payee, { to }: StoredClosing): boolean {
  return !storedThrough || storedThrough < to;
}

/** Gives the leave that each person's row holds. */
async function storeRows(
  writing: Writing,
  closings: StoredClosing[],
  closing: StoredClosing,
  people: Payee[],
): Promise<(person: Payee) => LeaveFigures | undefined> {
  const figures = await workOutFigures(writing, closings, people, closing, { withDays: true });
  const rows = (await withoutIdle(writing, figures, closing)).map(
    ({ row: { memberId, displayName, payrollNumber, homeBranchId, ...rest }, days }) => ({
      orgId: writing.caller.organisation.id,
      memberId,
      from: closing.from,
      displayName,
      payrollNumber,
      homeBranchId,
      figures: JSON.stringify(rest),
      days: JSON.stringify(days),
    }),
  );
  if (rows.length > 0) await writing.db.insertInto('payRows').values(rows).execute();
  return (person) => figures.find(({ row }) => row.memberId === person.memberId)?.row;
}

async function storePeople(
  writing: Writing,
  closings: StoredClosing[],
  closing: StoredClosing,
  people: Payee[],
): Promise<void> {
  if (people.length === 0) return;
  const orgId = writing.caller.organisation.id;
  const leaveOf = closing.paidElsewhere
    ? await readLeave(writing, people, closing)
    : await storeRows(writing, closings, closing, people);
  const progress = people.map((person) => {
    const { leaveByType = {}, leaveAdjustments = {} } = leaveOf(person) ?? {};
    const leavePaid = addDays(addDays(leavePaidTo(person), leaveByType), leaveAdjustments);
    return {
      orgId,
      memberId: person.memberId,
      storedThrough: closing.to,
      leavePaid: JSON.stringify(leavePaid),
    };
  });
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
    const left = idsOf((await listPayees(writing, {})).filter((person) => isLeft(person, closing)));
    while (left.length > 0) {
      writing = yield;
      const people = await listPayees(writing, { memberIds: left.splice(0, MONTHS_PER_WRITE) });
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
export async function finishClosings(services: Services): Promise<void> {
  const unstored = await services.store.db
    .selectFrom('payClosings')
    .select('orgId')
    .distinct()
    .where(sql<SqlBool>`stored = 0`)
    .execute();
  for (const { orgId } of unstored) await takeSteps(services, orgId, storeClosings);
}
