import { MAX_COUNTED } from '@gig/core/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from './schema.ts';

export async function countOf<Schema, Table extends keyof Schema>(
  rows: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const row = await rows.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (row as { count: number }).count;
}

/** Stops at `MAX_COUNTED`, so that a badge costs the same however much has piled up. */
export async function countForBadge<Schema, Table extends keyof Schema>(
  db: Db,
  rows: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const counted = rows.select(sql.lit(1).as('found')).limit(MAX_COUNTED);
  const result = await sql<{ count: number }>`select count(*) as count from ${counted} as counted`.execute(
    db,
  );
  return result.rows[0]?.count ?? 0;
}
