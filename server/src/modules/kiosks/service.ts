import { randomUUIDv7 } from 'node:crypto';
import { forbidden, notFound, Refusal } from '@gig/core/errors';
import {
  MAX_KIOSKS_OF_A_BRANCH,
  type Kiosk,
  type NewKiosk,
  type StartedKiosk,
} from '@gig/core/kiosks/schemas';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import { inNameOrder } from '@gig/core/names';
import { oversees } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import { toBit } from '../../platform/db/columns.ts';
import { countOf } from '../../platform/db/counting.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { hashToken, newToken } from '../../platform/http/tokens.ts';
import { overseenBranch, requireOpenBranches } from '../people/index.ts';
import type { KioskRow } from './tables.ts';

export function runningKiosks(db: Db, orgId: string): SelectQueryBuilder<Tables, 'kiosks', object> {
  return db.selectFrom('kiosks').where('kiosks.orgId', '=', orgId).where('revokedAt', 'is', null);
}

function overseenKiosks({ db, caller }: Reading): SelectQueryBuilder<Tables, 'kiosks' | 'branches', Kiosk> {
  return runningKiosks(db, caller.organisation.id)
    .innerJoin('branches', 'branches.id', 'branchId')
    .select(['kiosks.id', 'branchId', 'branches.name as branchName', 'kiosks.name', 'createdAt', 'heardAt'])
    .where(overseenBranch(caller, 'kiosks.branchId'));
}

export async function listKiosks(reading: Reading): Promise<{ items: Kiosk[] }> {
  const kiosks = await overseenKiosks(reading).orderBy('kiosks.id').execute();
  return { items: inNameOrder(kiosks, ({ branchName, name }) => `${branchName} ${name}`) };
}

export async function addKiosk(writing: Writing, { branchId, name }: NewKiosk): Promise<StartedKiosk> {
  const { db, caller, now, announce } = writing;
  const orgId = caller.organisation.id;
  await requireOpenBranches(db, orgId, [branchId], 'branchId');
  if (!oversees(caller, [branchId])) throw forbidden(kiosksServerMessages.notYourBranch);
  if ((await countOf(runningKiosks(db, orgId).where('branchId', '=', branchId))) >= MAX_KIOSKS_OF_A_BRANCH)
    throw new Refusal('limit_reached', kiosksServerMessages.tooMany({ count: MAX_KIOSKS_OF_A_BRANCH }));

  const [id, token] = [randomUUIDv7(), newToken()];
  await db
    .insertInto('kiosks')
    .values({
      id,
      orgId,
      branchId,
      name,
      tokenHash: hashToken(token),
      passKey: newToken(),
      createdBy: caller.member.id,
      createdAt: now,
      heardAt: now,
      revokedAt: null,
      isLost: 0,
    })
    .execute();
  announce(orgChanged(orgId));
  return { ...(await overseenKiosks(writing).where('kiosks.id', '=', id).executeTakeFirstOrThrow()), token };
}

/** A second time changes nothing, except to say that it is lost after all. */
export async function endKiosk(
  { db, announce }: Transaction,
  { id, orgId, revokedAt, isLost }: KioskRow,
  now: Instant,
  isLostNow = false,
): Promise<void> {
  await db
    .updateTable('kiosks')
    .set({ revokedAt: revokedAt ?? now, isLost: toBit(!!isLost || isLostNow) })
    .where('id', '=', id)
    .execute();
  announce(orgChanged(orgId));
}

export async function revokeKiosk(writing: Writing, id: string, isLost: boolean): Promise<void> {
  const { db, caller, now } = writing;
  const kiosk = await db
    .selectFrom('kiosks')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', caller.organisation.id)
    .where(overseenBranch(caller, 'kiosks.branchId'))
    .executeTakeFirstOrThrow(notFound);
  await endKiosk(writing, kiosk, now, isLost);
}
