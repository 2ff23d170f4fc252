import { sql } from 'kysely';
import { OperatorError } from '../settings.ts';
import type { Engine } from './engine.ts';
import { isSqlite } from './planning.ts';
import type { Db } from './schema.ts';

/** SQL that both databases accept, each one's own, or code. */
type Step = string | Record<'sqlite' | 'postgres', string> | ((db: Db) => Promise<void>);

/** By name, in the order in which they run. */
export type Migrations = Record<string, Step | Step[]>;

export const MIGRATION_LOCK = { name: 'migrations' };

/** The migrations that a database has had. One from a newer release is refused. */
export async function readApplied(db: Db, migrations: Migrations): Promise<string[]> {
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  if (applied.every((name) => name in migrations)) return applied;
  throw new OperatorError('This database was written by a newer release. Upgrade to open it.');
}

async function runStep(db: Db, step: Step): Promise<void> {
  if (typeof step === 'function') return step(db);
  const script = typeof step === 'string' ? step : step[isSqlite(db) ? 'sqlite' : 'postgres'];
  for (const statement of script.split(/;\s*\n/).filter((part) => part.trim())) {
    await sql.raw(statement).execute(db);
  }
}

/** Brings a database up to this release, or to the older one whose migrations are `wanted`. */
export async function applyMigrations(
  db: Db,
  migrations: Migrations,
  wanted = Object.keys(migrations),
): Promise<void> {
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await readApplied(db, migrations);
  for (const [name, migration] of Object.entries(migrations)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    for (const step of [migration].flat()) await runStep(db, step);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** Runs in one transaction, so a crash leaves the database as it was and two servers cannot both migrate. */
export function migrate(engine: Engine, migrations: Migrations): Promise<void> {
  return engine.transact(MIGRATION_LOCK, (db) => applyMigrations(db, migrations));
}
