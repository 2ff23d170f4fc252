import { sql, type RawBuilder } from 'kysely';

/**
 * A text column in a form that no index serves. SQLite does not know how many rows share a value, and would otherwise
 * read a whole organisation through one index where a few people's rows lie ready in another.
 */
export function unindexed(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} || '')`;
}
