import { plusDays, type Day } from '@gig/core/days';
import { invalidField, Refusal } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { periodOf } from '@gig/core/pay/periods';
import type { Closing, PayPeriod, PayPeriods, Payroll, PayStart } from '@gig/core/pay/schemas';
import { payServerMessages } from '@gig/core/pay/serverMessages';
import { toBit } from '../../platform/db/columns.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import { EARLIEST_DAY, findOpenBefore, listClosings, listPeriods, todayOf } from './closings.ts';
import { findExceptions } from './exceptions.ts';
import { byName, readFigures, type Figures } from './figures.ts';
import { standingOf } from './payroll.ts';
import { DAYS_PER_BATCH, idsOf, inBatches, listPayees } from './people.ts';
import type { Steps } from './steps.ts';
import { storeClosings } from './storing.ts';

/** Their rows are read in a few milliseconds. */
const PEOPLE_PER_READ = 40;

/** With no `to`, any period that starts on that date. */
async function requirePeriod(writing: Writing, { from, to }: { from: Day; to?: Day }): Promise<PayPeriod> {
  const period = periodOf(writing.caller.organisation, from, await listClosings(writing));
  if (period.from !== from || period.to !== (to ?? period.to))
    throw invalidField(
      period.from === from ? 'to' : 'from',
      payServerMessages.notAPeriod({ from: period.from, to: period.to }),
    );
  if (!period.closed && from > todayOf(writing))
    throw new Refusal('bad_transition', payServerMessages.notBegun);
  return period;
}

/** Whether it is still open. Only the first closing takes what came before it as paid, unasked. */
async function checkClosing(writing: Writing, closing: Closing): Promise<boolean> {
  if ((await requirePeriod(writing, closing)).closed) return false;
  const skipped = writing.caller.organisation.closedThrough && (await findOpenBefore(writing, closing.from));
  if (skipped) throw new Refusal('bad_transition', payServerMessages.closeEarlier(skipped));
  if (!closing.carry && closing.to >= todayOf(writing))
    throw new Refusal('unsettled', payServerMessages.notEnded);
  return true;
}

/** From this write on, whatever is approved or withdrawn up to the last of these dates is an adjustment. */
async function closeDates(
  { db, caller, now, announce }: Writing,
  from: Day,
  period?: DayRange,
): Promise<void> {
  const { id: orgId, closedThrough, pay } = caller.organisation;
  const before = { from: closedThrough ? plusDays(closedThrough, 1) : EARLIEST_DAY, to: plusDays(from, -1) };
  const shared = { orgId, closedAt: now, overtime: JSON.stringify(pay.overtime), stored: toBit(false) };
  const rows = [
    ...(before.from < from ? [{ ...shared, ...before, paidElsewhere: toBit(true) }] : []),
    ...(period ? [{ ...shared, from, to: period.to, paidElsewhere: toBit(false) }] : []),
  ];
  if (rows.length === 0) return;
  await db.insertInto('payClosings').values(rows).execute();
  if (before.from < from) {
    // Nobody else can have paid these.
    await db
      .updateTable('payAdjustments')
      .set({ paidFrom: from })
      .where('orgId', '=', orgId)
      .where('paidFrom', '=', before.from)
      .execute();
  }
  await db
    .updateTable('organisations')
    .set({ closedThrough: (period ?? before).to })
    .where('id', '=', orgId)
    .execute();
  announce(orgChanged(orgId));
}

/** An exception that arises after its person was looked at is carried, like one that arises a moment after the closing. */
export async function* closePeriod(writing: Writing, closing: Closing): Steps<Payroll> {
  const { from, to, carry } = closing;
  const batches = inBatches(await listPayees(writing, {}), { to }, DAYS_PER_BATCH.write).map(idsOf);
  if ((await checkClosing(writing, closing)) && !carry) {
    for (const memberIds of batches) {
      writing = yield;
      const findings = await findExceptions(writing, await listPayees(writing, { memberIds }), to);
      if (findings.length > 0) throw new Refusal('unsettled', payServerMessages.unsettled);
    }
  }
  if (await checkClosing(writing, closing)) await closeDates(writing, from, closing);
  writing = yield* storeClosings(yield);

  const figures: Figures[] = [];
  const everybody = idsOf(await listPayees(writing, {}));
  while (everybody.length > 0) {
    writing = yield;
    figures.push(
      ...(await readFigures(
        writing,
        { from, to, memberIds: everybody.splice(0, PEOPLE_PER_READ) },
        { withDays: false },
      )),
    );
  }
  const rows = byName(figures).map(({ row }) => row);
  return { ...standingOf(writing, await listClosings(writing), closing), rows };
}

export async function* startPayroll(writing: Writing, { from }: PayStart): Steps<PayPeriods> {
  if (!(await requirePeriod(writing, { from })).closed) await closeDates(writing, from);
  return listPeriods(yield* storeClosings(yield));
}
