import { LINK_MINUTES } from '@gig/core/accounts/schemas';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { INVITE_DAYS } from '@gig/core/people/schemas';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import { SESSION_MS } from '../../modules/accounts/sessions.ts';
import type { Tables } from '../db/schema.ts';
import type { Store } from '../db/store.ts';

type Stamp = { [Table in keyof Tables]: [Table, keyof Tables[Table], aheadMs: number] }[keyof Tables];

/** Times that decide when something ends, and how far ahead a right clock puts each. */
const stamps: Stamp[] = [
  ['sessions', 'expiresAt', SESSION_MS],
  ['signInLinks', 'expiresAt', LINK_MINUTES * MINUTE_MS],
  ['invites', 'expiresAt', INVITE_DAYS * DAY_MS],
  ['deletionRequests', 'requestedAt', 0],
  ['notices', 'createdAt', 0],
  ['idempotencyKeys', 'answeredAt', 0],
];

/** After a clock that ran ahead: what it stamped would otherwise outlast its time by as much. */
export function pullBackFutureStamps(store: Store, now: Instant): Promise<void> {
  return store.write({ name: 'clock' }, async ({ db }) => {
    for (const [table, column, aheadMs] of stamps) {
      const [stamp, limit] = [sql.id(column), plusMs(now, aheadMs)];
      await sql`update ${sql.id(table)} set ${stamp} = ${limit} where ${stamp} > ${limit}`.execute(db);
    }
  });
}
