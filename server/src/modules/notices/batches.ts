import { randomUUIDv7 } from 'node:crypto';
import type { Instant } from '@gig/core/zone';
import { isSqlite } from '../../platform/db/planning.ts';
import type { Transaction } from '../../platform/db/store.ts';
import type { Services } from '../../platform/services.ts';
import { sendNotice, type NewNotice } from './send.ts';

/** More notices than this would take as long as the write that causes them. */
const FEW = 10;
const PEOPLE_PER_BATCH = 50;
const BATCHES_PER_RUN = 500;

async function sendNow(transaction: Transaction & { now: Instant }, notice: NewNotice): Promise<void> {
  const members = await transaction.db
    .selectFrom('members')
    .select(['id', 'status'])
    .where('id', 'in', notice.to)
    .execute();
  const to = members.filter(({ status }) => status === 'active').map(({ id }) => id);
  await sendNotice(transaction, { ...notice, to });
}

/** Its row goes in the same write, so it is sent once whoever gets to it first. */
async function sendBatch(transaction: Transaction, batchId: string): Promise<void> {
  const batches = transaction.db.deleteFrom('noticeBatches').where('id', '=', batchId).returningAll();
  for (const { id, memberIds, createdAt, ...notice } of await batches.execute())
    await sendNow({ ...transaction, now: createdAt }, { ...notice, to: JSON.parse(memberIds) as string[] });
}

/** Leaves out those who are not active. Many are told in writes of their own, so that SQLite's writer is not held long. */
export async function sendToActive(
  transaction: Transaction & { now: Instant },
  { to, ...notice }: NewNotice,
): Promise<void> {
  const { db, now, afterCommit } = transaction;
  const left = [...new Set(to)].filter((id) => id !== notice.actorId);
  if (left.length === 0) return;
  if (left.length <= FEW || !isSqlite(db)) return sendNow(transaction, { ...notice, to: left });
  while (left.length > 0) {
    const [id, memberIds] = [randomUUIDv7(), JSON.stringify(left.splice(0, PEOPLE_PER_BATCH))];
    await db
      .insertInto('noticeBatches')
      .values({ ...notice, id, memberIds, createdAt: now })
      .execute();
    afterCommit((next) => sendBatch(next, id));
  }
}

/** Those that a stop of the server or a failed write left behind. */
export async function sendLeftBatches({ store, now }: Services): Promise<void> {
  const left = await store.db
    .selectFrom('noticeBatches')
    .select(['id', 'orgId'])
    .where('createdAt', '<=', now())
    .orderBy('createdAt')
    .limit(BATCHES_PER_RUN)
    .execute();
  for (const { id, orgId } of left) await store.write({ orgId }, (transaction) => sendBatch(transaction, id));
}
