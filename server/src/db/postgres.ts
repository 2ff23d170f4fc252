import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine, Lock } from './engine.ts';
import type { Db, Tables } from './schema.ts';

const UNIQUE_VIOLATION = '23505';

async function acquire(db: Db, lock: Lock): Promise<void> {
  if ('orgId' in lock && lock.memberId) {
    await sql`select pg_advisory_xact_lock_shared(hashtextextended(${lock.orgId}, 0)),
      pg_advisory_xact_lock(hashtextextended(${lock.memberId}, 0))`.execute(db);
  } else {
    await sql`select pg_advisory_xact_lock(hashtextextended(${'orgId' in lock ? lock.orgId : lock.name}, 0))`.execute(
      db,
    );
  }
  if ('name' in lock) for (const orgId of lock.orgIds?.toSorted() ?? []) await acquire(db, { orgId });
}

export function openPostgres(url: string): Engine {
  // Counts and sums would otherwise arrive as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types });
  // The pool replaces a broken connection by itself, but an unheard error would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    reader: db,
    transact: (lock, work) =>
      db.transaction().execute(async (transaction) => {
        await acquire(transaction, lock);
        return work(transaction);
      }),
    async scrub() {
      await sql`vacuum`.execute(db);
      return true;
    },
    isTakenId: (error) =>
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION &&
      !!error.constraint?.endsWith('_pkey'),
    close: () => db.destroy(),
  };
}
