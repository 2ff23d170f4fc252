import { setImmediate } from 'node:timers/promises';
import { formerMemberName } from '@gig/core/deletion/schemas';
import type { Member } from '@gig/core/people/schemas';
import { foldText } from '@gig/core/search';
import type { Instant } from '@gig/core/zone';
import { sql, type TableMetadata } from 'kysely';
import type { Db } from '../db/schema.ts';
import type { Transaction } from '../db/store.ts';
import { orgChanged } from '../events/announcements.ts';
import { readOrganisationRow } from '../orgs/queries.ts';
import { recordSpell, revokeInvitesMadeBy } from '../people/membership.ts';
import { listMembersOfUser } from '../people/queries.ts';
import type { MemberRow } from '../people/tables.ts';
import { holdings } from './holdings.ts';
import { mentionsOf, replaceMentions } from './mentions.ts';

/** Tables that many others point at, in the order in which they can go. */
const DELETED_LAST = ['tasks', 'taskSeries', 'members', 'branches'];
const ROWS_PER_STEP = 200;

/** Nothing ties an expired invite to whom it was meant for, so all of those lose their name. */
async function eraseFromInvites(db: Db, { id, orgId, displayName }: Member, now: Instant): Promise<void> {
  await db
    .updateTable('invites')
    .set({ name: '' })
    .where('orgId', '=', orgId)
    .where((invite) => invite('usedBy', '=', id).or('name', '=', displayName).or('expiresAt', '<=', now))
    .execute();
}

/** A name of one word may be any word, and a name that a colleague shares may mean the colleague. */
function isTheirsAlone({ id, displayName }: Member, members: readonly MemberRow[]): boolean {
  const isShared = members.some(
    (other) => other.id !== id && foldText(other.displayName) === foldText(displayName),
  );
  return !isShared && /\s/.test(displayName);
}

async function eraseMember(db: Db, member: Member, email: string, now: Instant): Promise<void> {
  const { orgId } = member;
  const members = await db.selectFrom('members').selectAll().where('orgId', '=', orgId).execute();
  const displayName = formerMemberName(members.filter(({ userId }) => !userId).length + 1);
  const phrases = isTheirsAlone(member, members) ? [email, member.displayName] : [email];
  const mentions = mentionsOf(orgId, phrases, displayName);

  for (const holding of holdings) {
    await holding.erase(db, member);
    await holding.eraseMentions?.(db, mentions);
  }
  await revokeInvitesMadeBy(db, member);
  await eraseFromInvites(db, member, now);
  await replaceMentions(db, mentions, 'invites', 'name');
  await db
    .deleteFrom('idempotencyKeys')
    .where('orgId', '=', orgId)
    .where('memberId', '=', member.id)
    .execute();

  const former = { userId: null, displayName, status: 'deactivated' } as const;
  await db.updateTable('members').set(former).where('id', '=', member.id).execute();
  await recordSpell(db, await readOrganisationRow(db, orgId), { ...member, ...former }, now);
}

export async function erasePerson(
  { db, announce }: Transaction,
  user: { id: string; email: string },
  now: Instant,
): Promise<void> {
  for (const member of await listMembersOfUser(db, user.id)) {
    await eraseMember(db, member, user.email, now);
    announce(orgChanged(member.orgId));
  }
  await db.deleteFrom('signInLinks').where('email', '=', user.email).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}

/** SQLite works on this thread, so reads and streams get their turn between the steps. */
async function emptyTable(db: Db, { name, columns }: TableMetadata, orgId: string): Promise<void> {
  const table = sql.table(name);
  if (columns.some((column) => column.name === 'id')) {
    const { rows } = await sql<{ id: string }>`select id from ${table} where "orgId" = ${orgId}`.execute(db);
    while (rows.length > 0) {
      const ids = rows.splice(-ROWS_PER_STEP).map(({ id }) => id);
      await sql`delete from ${table} where id in (${sql.join(ids)})`.execute(db);
      await setImmediate();
    }
  }
  await sql`delete from ${table} where "orgId" = ${orgId}`.execute(db);
}

/**
 * Deleting the organisation's own row would cascade to all the rest, but by searching each large table once for every
 * member. Emptying those tables first makes it one pass.
 */
export async function eraseOrganisation({ db, announce }: Transaction, orgId: string): Promise<void> {
  const tables = (await db.introspection.getTables())
    .filter(
      ({ name, columns }) => name !== 'deletionRequests' && columns.some((column) => column.name === 'orgId'),
    )
    .sort((a, b) => DELETED_LAST.indexOf(a.name) - DELETED_LAST.indexOf(b.name));
  for (const table of tables) await emptyTable(db, table, orgId);
  await db.deleteFrom('organisations').where('id', '=', orgId).execute();
  announce(orgChanged(orgId));
}
