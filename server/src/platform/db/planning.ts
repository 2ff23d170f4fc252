import { DAY_MS } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { plusMs } from '@gig/core/zone';
import { sql, SqliteAdapter, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './schema.ts';

// For the few queries that statistics and indexes cannot guide. docs/speed.md has what each use gains.

export function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** A text column in a form that no index serves, so that a condition on it only filters what another has found. */
export function unindexed(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} || '')`;
}

/** Says what share of the rows lie in a range. PostgreSQL's statistics tell it that, and SQLite's do not. */
export function withLikelihood(db: Db, share: number, range: Expression<SqlBool>): Expression<SqlBool> {
  return isSqlite(db) ? sql`likelihood(${range}, ${sql.lit(share)})` : range;
}

/** The instants that fall on these days in any zone, for finding days in an index that is in order of time. */
export function aroundDays(column: string, { from, to }: DayRange): Expression<SqlBool> {
  return sql`${sql.ref(column)} > ${plusMs(from, -DAY_MS)} and ${sql.ref(column)} < ${plusMs(to, 2 * DAY_MS)}`;
}
