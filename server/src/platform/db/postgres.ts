import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../settings.ts';
import type { Engine, Lock } from './engine.ts';
import { migratePostgres, MIGRATION_LOCK } from './migrate.ts';
import { postgresScrubber } from './postgresScrub.ts';
import { openRelay } from './relay.ts';
import type { Db, Tables } from './schema.ts';

const UNIQUE_VIOLATION = '23505';
const CONNECT_MS = 10_000;
/** A server that froze or lost its network gives up its locks after this long. */
const ABANDONED_WRITE_MS = 30_000;
const LOCK_WAIT_MS = 25_000;
/** An organisation's write gives up on a database that has said nothing for this long. */
const SILENCE_MS = 30_000;
/** Reads have connections of their own, so that no number of them keeps a punch waiting for one. */
const READING_CONNECTIONS = 8;
const WRITING_CONNECTIONS = 14;

/** For this transaction alone, since a pooler refuses start-up parameters and shares its sessions. */
function setting(name: string, ms: number): RawBuilder<unknown> {
  return sql`set_config(${sql.lit(name)}, ${sql.lit(String(ms))}, true)`;
}

async function acquire(db: Db, lock: Lock): Promise<void> {
  const alone = (key: string): RawBuilder<unknown> => sql`pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
  const steps = [setting('idle_in_transaction_session_timeout', ABANDONED_WRITE_MS)];
  if ('name' in lock) {
    steps.push(...[lock.name, ...(lock.orgIds?.toSorted() ?? [])].map(alone));
  } else {
    steps.push(setting('lock_timeout', LOCK_WAIT_MS));
    if (lock.memberId) steps.push(sql`pg_advisory_xact_lock_shared(hashtextextended(${lock.orgId}, 0))`);
    steps.push(alone(lock.memberId ?? lock.orgId));
  }
  await sql`select ${sql.join(steps)}`.execute(db);
}

function socketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy(new Error('The database does not answer.')));
}

function openPool(config: pg.PoolConfig): Db {
  const pool = new pg.Pool(config);
  // The pool replaces a broken connection by itself, but an unheard error would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(url: string, listenUrl = url): Promise<Engine> {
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
  const db = openPool({ ...connection, max: READING_CONNECTIONS });
  const writer = openPool({ ...connection, max: WRITING_CONNECTIONS, stream: socketWithTimeout });
  await sql`select 1`.execute(db).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}`);
  });

  // A migration or a restore, under a named lock, may rightly wait long for one answer.
  const transact: Engine['transact'] = (lock, work) =>
    ('name' in lock ? db : writer).transaction().execute(async (transaction) => {
      await acquire(transaction, lock);
      return work(transaction);
    });

  return {
    reader: db,
    migrate: (migrations) => transact(MIGRATION_LOCK, (locked) => migratePostgres(locked, migrations)),
    transact,
    scrub: postgresScrubber(connection),
    openRelay: (listener) => openRelay({ ...connection, connectionString: listenUrl }, db, listener),
    isTakenId: (error) =>
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION &&
      !!error.constraint?.endsWith('_pkey'),
    close: async () => void (await Promise.all([db.destroy(), writer.destroy()])),
  };
}
