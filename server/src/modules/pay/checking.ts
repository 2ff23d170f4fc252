import { plusDays, type Day } from '@gig/core/days';
import type { TimeEntry } from '@gig/core/time/schemas';
import { prepared } from '../../platform/db/prepared.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { ChangedRecord } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { byMemberId } from '../people/index.ts';
import { earliest } from './closings.ts';
import { withoutWaived } from './exceptions.ts';
import { DAYS_PER_BATCH, idsOf, inBatches, listPayees, type Payee } from './people.ts';
import { comparePunches } from './punchExceptions.ts';
import { takeSteps, type Steps } from './steps.ts';

// No exception ages out, yet a read cannot compare years of punches with their hours. So a daily job notes up to which
// date each person's agree, and any change to a record or an entry moves that date back. Reads compare only the rest.

/** A night belongs to the date before, and a record's hours may start on it. */
const REACH_DAYS = 2;
/** Later dates are left to the reads, so that a day's ordinary punches and hours move nothing back. */
const RECENT_DAYS = 4;
/** The other jobs wait meanwhile. */
const ORGANISATIONS_PER_RUN = 20;

const moveBack = prepared((db, { memberId, lookFrom }: { memberId: string; lookFrom: Day }) =>
  db.updateTable('payChecks').set({ lookFrom }).where('memberId', '=', memberId).where('lookFrom', '>', lookFrom),
);

/** They are one person's. */
export async function checkAgain({ db }: Writing, changed: readonly Pick<TimeEntry, 'memberId' | 'day'>[]): Promise<void> {
  const [first] = changed.toSorted((a, b) => (a.day < b.day ? -1 : 1));
  if (first) await moveBack(db, { memberId: first.memberId, lookFrom: plusDays(first.day, -REACH_DAYS) });
}

export function checkRecordAgain(writing: Writing, { before, after }: ChangedRecord): Promise<void> {
  return checkAgain(writing, before ? [before, after] : [after]);
}

async function listUnchecked(writing: Writing, to: Day, memberIds?: string[]): Promise<Payee[]> {
  return (await listPayees(writing, { memberIds })).filter(({ lookFrom }) => lookFrom && lookFrom <= to);
}

async function checkPeople(writing: Writing, people: readonly Payee[], to: Day): Promise<void> {
  if (people.length === 0) return;
  const { db, caller } = writing;
  const { findings, obstacles } = await comparePunches(writing, people, to);
  const inDoubt = byMemberId([...(await withoutWaived(writing, findings)), ...obstacles]);
  const next = plusDays(to, 1);
  const rows = people.map(({ memberId }) => ({
    orgId: caller.organisation.id,
    memberId,
    lookFrom: earliest([next, ...(inDoubt.get(memberId) ?? []).map(({ day }) => day)]) ?? next,
  }));
  await db.deleteFrom('payChecks').where('memberId', 'in', idsOf(people)).execute();
  await db.insertInto('payChecks').values(rows).execute();
}

async function* checkOrganisation(writing: Writing, today: Day): Steps<void> {
  const { id: orgId, modules } = writing.caller.organisation;
  const to = plusDays(today, -RECENT_DAYS);
  const people = modules.time && modules.attendance ? await listUnchecked(writing, to) : [];
  for (const batch of inBatches(people, { to }, DAYS_PER_BATCH.write)) {
    writing = yield;
    await checkPeople(writing, await listUnchecked(writing, to, idsOf(batch)), to);
  }
  await writing.db
    .insertInto('payCheckDays')
    .values({ orgId, day: today })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ day: today }))
    .execute();
}

export async function checkPunches(services: Services): Promise<void> {
  const today = services.now().slice(0, 10);
  const due = await services.store.db
    .selectFrom('organisations')
    .leftJoin('payCheckDays', 'payCheckDays.orgId', 'organisations.id')
    .select('id')
    .where((eb) => eb('day', 'is', null).or('day', '!=', today))
    .limit(ORGANISATIONS_PER_RUN)
    .execute();
  for (const { id } of due) await takeSteps(services, id, (writing) => checkOrganisation(writing, today));
}
