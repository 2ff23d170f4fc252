import type Database from 'better-sqlite3';
import { sql } from 'kysely';
import { OperatorError } from '../settings.ts';
import type { Db } from './schema.ts';
import { withKysely } from './sqliteKysely.ts';

/**
 * A script of SQL, code, several of these in order, or one for each database.
 * On SQLite it runs with foreign keys off, so one that deletes rows must delete those that refer to them as well.
 */
export type Migration =
  string | ((db: Db) => Promise<void>) | Migration[] | { sqlite: Migration; postgres: Migration };

/** By name, in the order in which they run. */
export type Migrations = Record<string, Migration>;

interface Target {
  dialect: 'sqlite' | 'postgres';
  db: Db;
  /** Takes any number of statements. */
  runScript(script: string): unknown;
}

export const MIGRATION_LOCK = { name: 'migrations' };

/** The migrations that a database has had. One from a newer release is refused. */
export async function readApplied(db: Db, migrations: Migrations): Promise<Migrations> {
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  if (!applied.every((name) => name in migrations))
    throw new OperatorError('This database was written by a newer release. Upgrade to open it.');
  return Object.fromEntries(Object.entries(migrations).filter(([name]) => applied.includes(name)));
}

async function findPending(db: Db, migrations: Migrations): Promise<[string, Migration][]> {
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await readApplied(db, migrations);
  return Object.entries(migrations).filter(([name]) => !(name in applied));
}

async function run(target: Target, migration: Migration): Promise<void> {
  if (typeof migration === 'string') await target.runScript(migration);
  else if (typeof migration === 'function') await migration(target.db);
  else if (Array.isArray(migration)) for (const step of migration) await run(target, step);
  else await run(target, migration[target.dialect]);
}

async function apply(target: Target, pending: [string, Migration][]): Promise<void> {
  for (const [name, migration] of pending) {
    await run(target, migration);
    await target.db.insertInto('migrations').values({ name }).execute();
  }
}

/** Call it in a transaction under `MIGRATION_LOCK`, so that a crash changes nothing and two servers cannot both migrate. */
export async function migratePostgres(db: Db, migrations: Migrations): Promise<void> {
  const runScript = (script: string): Promise<unknown> => sql.raw(script).execute(db);
  await apply({ dialect: 'postgres', db, runScript }, await findPending(db, migrations));
}

/** How many rows of each table refer to one that is not there. */
function countOrphans(connection: Database.Database): Map<string, number> {
  const counts = connection.prepare<[], [string, number]>(
    'select "table", count(*) from pragma_foreign_key_check group by "table"',
  );
  return new Map(counts.raw().all());
}

/** Orphans that somebody left by hand are no reason to refuse an upgrade. */
async function withoutNewOrphans(connection: Database.Database, work: () => Promise<void>): Promise<void> {
  const before = countOrphans(connection);
  await work();
  for (const [table, count] of countOrphans(connection)) {
    if (count > (before.get(table) ?? 0))
      throw new Error(`The upgrade was undone: it left rows of ${table} that refer to nothing.`);
  }
}

/**
 * One transaction, on a connection that nothing else is using. Foreign keys are off meanwhile, as dropping a table to
 * rebuild it would otherwise delete every row that refers to it. They are checked before the commit instead.
 */
export async function migrateSqlite(connection: Database.Database, migrations: Migrations): Promise<void> {
  const db = withKysely(connection);
  const runScript = (script: string): unknown => connection.exec(script);
  // The switch does nothing inside a transaction.
  connection.pragma('foreign_keys = off');
  try {
    connection.exec('begin immediate');
    const pending = await findPending(db, migrations);
    if (pending.length > 0)
      await withoutNewOrphans(connection, () => apply({ dialect: 'sqlite', db, runScript }, pending));
    connection.exec('commit');
  } finally {
    if (connection.inTransaction) connection.exec('rollback');
    connection.pragma('foreign_keys = on');
  }
}
