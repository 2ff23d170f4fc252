import { sql } from 'kysely';
import type { Tables } from '../../platform/db/schema.ts';
import type { Store } from '../../platform/db/store.ts';
import { eraseFilesOfMember, eraseFilesOfOrganisation } from '../../platform/files.ts';
import { forgetAnswersOf } from '../../platform/http/idempotency.ts';
import { eraseMailTo } from '../../platform/mail.ts';
import { personalDataOf } from '../../platform/module.ts';
import { Eraser } from '../../platform/personalData/eraser.ts';
import { mentionsOf, replaceMentions } from '../../platform/personalData/mentions.ts';
import type { Services } from '../../platform/services.ts';
import { listMembersOfUser, readMembersInFull } from '../people/index.ts';
import { DELETION_LOCK } from './service.ts';
import { shutOutMember, shutOutOrganisation, shutOutPerson } from './shutOut.ts';
import type { ErasureRow } from './tables.ts';

const NOT_EMPTIED = ['deletionRequests', 'erasures'];

async function eraseTraces(
  { store, settings, modules }: Services,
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
  const sought = JSON.parse(phrases) as string[];
  const mentions = sought.length > 0 && mentionsOf(sought, former.displayName);
  const keptFiles: string[] = [];
  for (const data of personalDataOf(modules)) {
    await data.erase(eraser, memberId);
    if (mentions) await data.eraseMentions?.(eraser, mentions);
    keptFiles.push(...((await data.listKeptFiles?.(store.db, memberId)) ?? []));
  }
  await eraseFilesOfMember(settings, orgId, memberId, new Set(keptFiles), eraser.signal);
  if (mentions) await replaceMentions(eraser, mentions, 'invites', 'name');
  await eraser.delete({ table: 'idempotencyKeys', where: sql`"memberId" = ${memberId}`, key: ['storedKey'] });
  // Last, as an answer that was stored meanwhile may hold what had not been reached yet.
  await forgetAnswersOf(store, orgId);
  await store.write({ orgId }, ({ db }) => db.deleteFrom('erasures').where('id', '=', id).execute());
}

async function eraseRows(
  { store, settings, modules }: Services,
  eraser: Eraser,
  orgId: string,
): Promise<void> {
  const notYet = [...NOT_EMPTIED, ...modules.flatMap(({ mainTables = [] }) => mainTables)];
  // Not every table has a key, so PostgreSQL goes by each row's place. The last write takes any row that has moved.
  const key = ['ctid'];
  for (const { name, columns } of await store.db.introspection.getTables()) {
    if (!notYet.includes(name) && columns.some((column) => column.name === 'orgId'))
      await eraser.delete({ table: name as keyof Tables, key });
  }
  // From the top down, so that no delete has rows left to cascade to.
  for (const { mainTables = [], personalData } of modules.toReversed()) {
    for (const table of mainTables) {
      await eraser.change({ table, key }, (db, these) => {
        const deleteRows = (): Promise<unknown> => db.deleteFrom(table).where(these).execute();
        return personalData?.whileDeleting?.(db, deleteRows) ?? deleteRows();
      });
    }
  }
  await eraseFilesOfOrganisation(settings, orgId, eraser.signal);
  await store.write({ orgId }, ({ db }) => db.deleteFrom('organisations').where('id', '=', orgId).execute());
}

/** Ends each erasure that has begun. It may be stopped at any point, and run on two servers at once. */
export async function finishErasures(services: Services, signal?: AbortSignal): Promise<void> {
  const { store } = services;
  // One that fails must not hold up those behind it.
  const failures: unknown[] = [];
  for (const erasure of await store.db.selectFrom('erasures').selectAll().orderBy('requestId').execute()) {
    const { orgId, memberId } = erasure;
    const eraser = new Eraser(store, orgId, signal);
    const erasing = memberId
      ? eraseTraces(services, eraser, erasure, memberId)
      : eraseRows(services, eraser, orgId);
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
export async function erasePerson(services: Services, userId: string): Promise<void> {
  const { store, settings, modules, now } = services;
  const user = await store.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  if (user.email) await eraseMailTo(settings, user.email);
  const orgIds = (await listMembersOfUser(store.db, userId)).map(({ orgId }) => orgId);
  await store.write({ ...DELETION_LOCK, orgIds }, (transaction) =>
    shutOutPerson(modules, transaction, user, now()),
  );
  await finishErasures(services);
}

/** As `erasePerson`, for somebody with no e-mail account. */
export async function eraseMember(services: Services, orgId: string, memberId: string): Promise<void> {
  const { store, modules, now } = services;
  await store.write({ ...DELETION_LOCK, orgIds: [orgId] }, async (transaction) => {
    const [member] = await readMembersInFull(transaction.db, orgId, [memberId]);
    if (member?.account === 'none' || member?.account === 'card')
      await shutOutMember(modules, transaction, member, now());
  });
  await finishErasures(services);
}

export function beginErasingOrganisation({ store, modules, now }: Services, orgId: string): Promise<void> {
  return store.write({ ...DELETION_LOCK, orgIds: [orgId] }, (transaction) =>
    shutOutOrganisation(modules, transaction, orgId, now()),
  );
}

/** As `erasePerson`. */
export async function eraseOrganisation(services: Services, orgId: string): Promise<void> {
  await beginErasingOrganisation(services, orgId);
  await finishErasures(services);
}
