import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../settings.ts';
import type { Engine, Lock } from './engine.ts';
import { postgresScrubber } from './postgresScrub.ts';
import { openRelay } from './relay.ts';
import type { Db, Tables } from './schema.ts';

const UNIQUE_VIOLATION = '23505';
const CONNECT_MS = 10_000;
/** A server that froze or lost its network gives up its locks after this long. */
const ABANDONED_WRITE_MS = 30_000;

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

export async function openPostgres(url: string): Promise<Engine> {
  // Counts and sums would otherwise arrive as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const connection: pg.ClientConfig = {
    connectionString: url,
    types,
    application_name: 'gig-workforce',
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_MS,
  };
  const pool = new pg.Pool({ ...connection, idle_in_transaction_session_timeout: ABANDONED_WRITE_MS });
  // The pool replaces a broken connection by itself, but an unheard error would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  await pool.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}`);
  });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    reader: db,
    transact: (lock, work) =>
      db.transaction().execute(async (transaction) => {
        await acquire(transaction, lock);
        return work(transaction);
      }),
    scrub: postgresScrubber(connection),
    openRelay: (listener) => openRelay(connection, listener),
    isTakenId: (error) =>
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION &&
      !!error.constraint?.endsWith('_pkey'),
    close: () => db.destroy(),
  };
}
