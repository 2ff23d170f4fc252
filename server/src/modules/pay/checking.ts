import { plusDays, type Day } from '@gig/core/days';
import type { TimeEntry } from '@gig/core/time/schemas';
import { prepared } from '../../platform/db/prepared.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { ChangedRecord } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { byMemberId } from '../people/index.ts';
import { earliest } from './closings.ts';
import { withoutWaived } from './exceptions.ts';
import { idsOf, listPayees, MONTHS_PER_WRITE } from './people.ts';
import { comparePunches } from './punchExceptions.ts';
import { takeSteps, type Steps } from './steps.ts';
import type { Window } from './windows.ts';

// No exception ages out, yet a read cannot compare years of punches with their hours. So a daily job notes up to which
// date each person's agree, and any change to a record or an entry moves that date back. Reads compare only the rest.

/** A night belongs to the date before, and a record's hours may start on it. */
const REACH_DAYS = 2;
/** Later dates are left to the reads, so that a day's ordinary punches and hours move nothing back. */
const RECENT_DAYS = 4;
/** The other jobs wait meanwhile. */
const ORGANISATIONS_PER_RUN = 20;
const PEOPLE_PER_LOOK = 500;

const moveBack = prepared((db, { memberId, lookFrom }: { memberId: string; lookFrom: Day }) =>
  db
    .updateTable('payChecks')
    .set({ lookFrom })
    .where('memberId', '=', memberId)
    .where('lookFrom', '>', lookFrom),
);

/** They are one person's. */
export async function checkAgain(
  { db }: Writing,
  changed: readonly Pick<TimeEntry, 'memberId' | 'day'>[],
): Promise<void> {
  const [first] = changed.toSorted((a, b) => (a.day < b.day ? -1 : 1));
  if (first) await moveBack(db, { memberId: first.memberId, lookFrom: plusDays(first.day, -REACH_DAYS) });
}

export function checkRecordAgain(writing: Writing, { before, after }: ChangedRecord): Promise<void> {
  return checkAgain(writing, before ? [before, after] : [after]);
}

/** Each person's next month to check, up to `last`. */
async function listUnchecked(writing: Writing, last: Day, memberIds: string[]): Promise<Window[]> {
  return (await listPayees(writing, { memberIds })).flatMap(({ memberId, lookFrom: from }) =>
    from && from <= last ? { memberId, from, to: earliest([plusDays(from, 30), last]) ?? last } : [],
  );
}

/** Gives the windows in which everything agreed. */
async function checkWindows(writing: Writing, windows: readonly Window[]): Promise<Window[]> {
  if (windows.length === 0) return [];
  const { db, caller } = writing;
  const { findings, obstacles } = await comparePunches(writing, windows);
  const inDoubt = byMemberId([...(await withoutWaived(writing, findings)), ...obstacles]);
  const lookFromOf = ({ memberId, to }: Window): Day =>
    earliest([plusDays(to, 1), ...(inDoubt.get(memberId) ?? []).map(({ day }) => day)]) ?? to;
  const rows = windows.map((window) => ({
    orgId: caller.organisation.id,
    memberId: window.memberId,
    lookFrom: lookFromOf(window),
  }));
  await db.deleteFrom('payChecks').where('memberId', 'in', idsOf(windows)).execute();
  await db.insertInto('payChecks').values(rows).execute();
  return windows.filter((window) => lookFromOf(window) > window.to);
}

async function* checkOrganisation(writing: Writing, today: Day): Steps<void> {
  const { id: orgId, modules } = writing.caller.organisation;
  const last = plusDays(today, -RECENT_DAYS);
  const members = writing.db.selectFrom('members').select('id as memberId').where('orgId', '=', orgId);
  const everybody = modules.time && modules.attendance ? idsOf(await members.execute()) : [];
  const left: string[] = [];
  while (everybody.length > 0) {
    left.push(...idsOf(await listUnchecked(writing, last, everybody.splice(0, PEOPLE_PER_LOOK))));
    if (everybody.length > 0) writing = yield;
  }
  while (left.length > 0) {
    writing = yield;
    const agreed = await checkWindows(
      writing,
      await listUnchecked(writing, last, left.splice(0, MONTHS_PER_WRITE)),
    );
    left.push(...idsOf(agreed.filter(({ to }) => to < last)));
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
