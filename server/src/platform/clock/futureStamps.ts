import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Tables } from '../db/schema.ts';
import type { Store } from '../db/store.ts';

/** A stored time that decides when something ends, and how far ahead a right clock puts it. */
export type Stamp = { [Table in keyof Tables]: [Table, keyof Tables[Table], aheadMs: number] }[keyof Tables];

const answerStamp: Stamp = ['idempotencyKeys', 'answeredAt', 0];

/** After a clock that ran ahead: what it stamped would otherwise outlast its time by as much. */
export function pullBackFutureStamps(store: Store, stamps: readonly Stamp[], now: Instant): Promise<void> {
  return store.write({ name: 'clock' }, async ({ db }) => {
    for (const [table, column, aheadMs] of [...stamps, answerStamp]) {
      const [stamp, limit] = [sql.id(column), plusMs(now, aheadMs)];
      await sql`update ${sql.id(table)} set ${stamp} = ${limit} where ${stamp} > ${limit}`.execute(db);
    }
  });
}
