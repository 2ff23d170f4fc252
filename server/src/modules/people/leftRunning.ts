import { plusDays } from '@gig/core/days';
import type { Member } from '@gig/core/people/schemas';
import { startOfDay, type Instant } from '@gig/core/zone';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { readEmployments } from './employment.ts';
import { actingFor, settleLeaver } from './leaving.ts';
import { cancelPlannedMove } from './moves.ts';
import { readMembers } from './queries.ts';

// What runs on though nobody can end it: its person has left, or its module is off.

/** Keeps each write short, so that check-ins do not wait behind it. */
const PEOPLE_PER_WRITE = 6;

function isOff(module: string): Expression<SqlBool> {
  return sql`members."orgId" in (select id from organisations where "modulesOffSince" like ${`%"${module}"%`})`;
}

function selectStranded(
  db: Db,
  modules: Modules,
): SelectQueryBuilder<Tables, 'members', { id: string; orgId: string }> {
  const cases = modules.flatMap(({ openWork, switchedBy }) => {
    if (!openWork) return [];
    const reasons = [
      sql`members.status = 'deactivated'`,
      openWork.closesWithModule && switchedBy && isOff(switchedBy),
    ];
    return sql`((${sql.join(reasons.filter(Boolean), sql` or `)}) and ${openWork.isOpen})`;
  });
  return db
    .selectFrom('members')
    .select(['id', 'orgId'])
    .where(sql<SqlBool>`(${sql.join(cases, sql` or `)})`);
}

/** Only the day of somebody's leaving is stored. */
async function endOfLastDay({ db, caller, now }: Writing, { id, orgId }: Member): Promise<Instant> {
  const lastDay = (await readEmployments(db, orgId, [id]))(id).findLast(({ toDay }) => toDay)?.toDay;
  const end = lastDay ? startOfDay(plusDays(lastDay, 1), caller.organisation.timeZone) : now;
  return end < now ? end : now;
}

/** For somebody whose leaving is learnt of afterwards. */
export async function settleFormerMember(modules: Modules, writing: Writing, person: Member): Promise<void> {
  await cancelPlannedMove(writing.db, person);
  await settleLeaver(modules, writing, person, {
    at: await endOfLastDay(writing, person),
    isLatestPossible: true,
  });
}

/** Settles some people, and says whether there may be more. */
async function settleStranded(
  modules: Modules,
  transaction: Transaction,
  orgId: string,
  now: Instant,
  actor?: Member,
): Promise<boolean> {
  const { db } = transaction;
  const found = await selectStranded(db, modules)
    .where('orgId', '=', orgId)
    .limit(PEOPLE_PER_WRITE)
    .execute();
  for (const person of await readMembers(
    db,
    orgId,
    found.map(({ id }) => id),
  )) {
    const writing = await actingFor(transaction, actor ?? person, now);
    const offSince = writing.caller.modulesOffSince;
    if (person.status !== 'active') await settleFormerMember(modules, writing, person);
    for (const { openWork, switchedBy } of modules) {
      const at = switchedBy && offSince[switchedBy];
      if (at && openWork?.closesWithModule) await openWork.close(writing, person, { at }, modules);
    }
  }
  return found.length === PEOPLE_PER_WRITE;
}

export function settleAfterSwitchingOff(writing: Writing, modules: Modules): Promise<boolean> {
  const { member } = writing.caller;
  return settleStranded(modules, writing, member.orgId, writing.now, member);
}

/** A queued write can arrive after its module was switched off, and an older database or a backup can hold anything. */
export async function settleWhatWasLeftRunning({ store, modules, now }: Services): Promise<void> {
  // An organisation with no Owner is being erased.
  const owned = sql<SqlBool>`exists (select 1 from members as boss
    where boss."orgId" = members."orgId" and boss.role = 'owner' and boss.status = 'active')`;
  const stranded = await selectStranded(store.db, modules).where(owned).execute();
  for (const orgId of new Set(stranded.map((person) => person.orgId))) {
    while (await store.write({ orgId }, (transaction) => settleStranded(modules, transaction, orgId, now())));
  }
}
