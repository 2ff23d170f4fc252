import { sql } from 'kysely';
import { eraseMailTo } from '../accounts/mail.ts';
import type { Tables } from '../../platform/db/schema.ts';
import type { Store } from '../../platform/db/store.ts';
import { forgetAnswersOf } from '../../platform/http/idempotency.ts';
import { listMembersOfUser } from '../people/queries.ts';
import type { Services } from '../../platform/services.ts';
import { withSmallMerge } from '../tasks/searchIndex.ts';
import { Eraser } from './eraser.ts';
import { holdings } from './holdings.ts';
import { mentionsOf, replaceMentions } from './mentions.ts';
import { DELETION_LOCK } from './service.ts';
import { shutOutOrganisation, shutOutPerson } from './shutOut.ts';
import type { ErasureRow } from './tables.ts';

/** Tables that others point at, in the order in which they can go with nothing left to cascade to. */
const DELETED_LAST = ['attendance', 'leaveRequests', 'tasks', 'taskSeries', 'members', 'branches'];
const NOT_EMPTIED = ['deletionRequests', 'erasures'];

async function eraseTraces(
  store: Store,
  eraser: Eraser,
  erasure: ErasureRow,
  memberId: string,
): Promise<void> {
  const { id, orgId, phrases } = erasure;
  const former = await store.db
    .selectFrom('members')
    .select('displayName')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!former) return;
  const mentions = mentionsOf(JSON.parse(phrases) as string[], former.displayName);
  for (const holding of holdings) {
    await holding.erase(eraser, memberId);
    await holding.eraseMentions?.(eraser, mentions);
  }
  await replaceMentions(eraser, mentions, 'invites', 'name');
  await eraser.delete({ table: 'idempotencyKeys', where: sql`"memberId" = ${memberId}`, key: ['storedKey'] });
  // Last, as an answer that was stored meanwhile may hold what had not been reached yet.
  await forgetAnswersOf(store, orgId);
  await store.write({ orgId }, ({ db }) => db.deleteFrom('erasures').where('id', '=', id).execute());
}

async function eraseRows(store: Store, eraser: Eraser, orgId: string): Promise<void> {
  const tables = (await store.db.introspection.getTables())
    .filter(
      ({ name, columns }) => !NOT_EMPTIED.includes(name) && columns.some((column) => column.name === 'orgId'),
    )
    .map(({ name }) => name as keyof Tables)
    .sort((a, b) => DELETED_LAST.indexOf(a) - DELETED_LAST.indexOf(b));
  // Not every table has a key, so PostgreSQL goes by each row's place. The last write takes any row that has moved.
  for (const table of tables) {
    const rows = { table, key: ['ctid'] };
    if (table !== 'tasks') await eraser.delete(rows);
    else
      await eraser.change(rows, (db, these) =>
        withSmallMerge(db, () => db.deleteFrom(table).where(these).execute()),
      );
  }
  await store.write({ orgId }, ({ db }) => db.deleteFrom('organisations').where('id', '=', orgId).execute());
}

/** Ends each erasure that has begun. It may be stopped at any point, and run on two servers at once. */
export async function finishErasures(store: Store, signal?: AbortSignal): Promise<void> {
  // One that fails must not hold up those behind it.
  const failures: unknown[] = [];
  for (const erasure of await store.db.selectFrom('erasures').selectAll().orderBy('requestId').execute()) {
    const { orgId, memberId } = erasure;
    const eraser = new Eraser(store, orgId, signal);
    const erasing = memberId
      ? eraseTraces(store, eraser, erasure, memberId)
      : eraseRows(store, eraser, orgId);
    await erasing.catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

/** Marks requests `done`. False if the files cannot be scrubbed yet: they then stay `received`, for the next try. */
export async function scrubAfterErasures(store: Store, signal?: AbortSignal): Promise<boolean> {
  const erased = await store.db
    .selectFrom('deletionRequests')
    .select('id')
    .where((where) => where.and({ status: 'received', userId: null, orgId: null }))
    .where('id', 'not in', store.db.selectFrom('erasures').select('requestId'))
    .orderBy('id')
    .execute();
  if (erased.length === 0) return true;
  const ids = erased.map(({ id }) => id);
  if (!(await store.scrub({ purpose: ids.join(), signal }))) return false;
  await store.write(DELETION_LOCK, ({ db }) =>
    db.updateTable('deletionRequests').set({ status: 'done' }).where('id', 'in', ids).execute(),
  );
  return true;
}

/** Erases at once, asked for or not. An id that is unknown changes nothing. */
export async function erasePerson({ store, settings, now }: Services, userId: string): Promise<void> {
  const user = await store.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  await eraseMailTo(settings, user.email);
  const orgIds = (await listMembersOfUser(store.db, userId)).map(({ orgId }) => orgId);
  await store.write({ ...DELETION_LOCK, orgIds }, (transaction) => shutOutPerson(transaction, user, now()));
  await finishErasures(store);
}

export function beginErasingOrganisation({ store, now }: Services, orgId: string): Promise<void> {
  return store.write({ ...DELETION_LOCK, orgIds: [orgId] }, (transaction) =>
    shutOutOrganisation(transaction, orgId, now()),
  );
}

/** As `erasePerson`. */
export async function eraseOrganisation(services: Services, orgId: string): Promise<void> {
  await beginErasingOrganisation(services, orgId);
  await finishErasures(services.store);
}
