import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './schema.ts';

export function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/**
 * A text column in a form that no index serves. SQLite does not know how many rows share a value, and would otherwise
 * read a whole organisation through one index where a few people's rows lie ready in another.
 */
export function unindexed(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} || '')`;
}
