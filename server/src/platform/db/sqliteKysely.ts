import type Database from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteQueryCompiler, type QueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { directRunners } from './prepared.ts';
import type { Db, Tables } from './schema.ts';

const KEPT_SQL_LENGTH = 200_000;

/**
 * SQLite plans most queries again at each new value of a bare parameter, and never for one behind a plus. So a partial
 * index serves only a query that has its condition written out, and not bound.
 */
class PlannedOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return '+?';
  }
}

class PlannedOnceDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PlannedOnceCompiler();
  }
}

export function withKysely(connection: Database.Database): Db {
  const statements = new LRUCache<string, Database.Statement>({
    // A compiled statement takes some 40 times its text, outside the heap, and one that lists 1,000 ids is long.
    maxSize: KEPT_SQL_LENGTH,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  const db = new Kysely<Tables>({ dialect: new PlannedOnceDialect({ database }) });
  directRunners.set(db, (sql, parameters) => {
    const statement = statements.memo(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  });
  return db;
}
