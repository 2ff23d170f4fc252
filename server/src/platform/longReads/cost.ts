import { HOUR_MS } from '@gig/core/days';
import { sql, type SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepared } from '../db/prepared.ts';
import type { Db, Tables } from '../db/schema.ts';
import type { Reading } from '../http/context.ts';

/** Up to here, a read of all of them takes less time than starting a thread for it would. */
export const FEW_RECORDS = 500;
const SHORT_ANSWER_LENGTH = 200_000;
const REMEMBERED_ORGANISATIONS = 10_000;

function selectCount(
  db: Db,
  orgId: string,
  tables: readonly string[],
): SelectQueryBuilder<Tables, never, { count: number }> {
  const counts = tables.map(
    (table) => sql`(select count(*) from
      (select 1 from ${sql.id(table)} where "orgId" = ${orgId} limit ${FEW_RECORDS}) as counted)`,
  );
  return db.selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('count'));
}

/** Knows whose reads can take long: organisations that hold many records, or a few large ones. */
export class Costs {
  private readonly costly = new LRUCache<string, true>({ max: REMEMBERED_ORGANISATIONS, ttl: HOUR_MS });
  private readonly countRecords: (db: Db, values: { orgId: string }) => Promise<{ count: number }[]>;

  constructor(tables: readonly string[]) {
    this.countRecords = prepared((db, { orgId }: { orgId: string }) => selectCount(db, orgId, tables));
  }

  async areHigh({ db, caller }: Reading): Promise<boolean> {
    const orgId = caller.organisation.id;
    if (this.costly.has(orgId)) return true;
    const [records] = await this.countRecords(db, { orgId });
    if (!records || records.count < FEW_RECORDS) return false;
    this.costly.set(orgId, true);
    return true;
  }

  noteAnswer({ caller }: Reading, length: number): void {
    if (length > SHORT_ANSWER_LENGTH) this.costly.set(caller.organisation.id, true);
  }
}
