import { sql } from 'kysely';
import { OperatorError } from '../settings.ts';
import type { Engine } from './engine.ts';
import { isSqlite } from './planning.ts';
import type { Db } from './schema.ts';
import accounts from './migrations/001-accounts.ts';
import organisations from './migrations/002-organisations.ts';
import attendance from './migrations/003-attendance.ts';
import tasks from './migrations/004-tasks.ts';
import time from './migrations/005-time.ts';
import leave from './migrations/006-leave.ts';
import notices from './migrations/007-notices.ts';
import deletion from './migrations/008-deletion.ts';
import reports from './migrations/009-reports.ts';
import taskSearch from './migrations/010-task-search.ts';
import homeBranches from './migrations/011-home-branches.ts';
import backToReview from './migrations/012-back-to-review.ts';
import lapsing from './migrations/013-lapsing.ts';
import countedDays from './migrations/014-counted-days.ts';
import searchFolding from './migrations/015-search-folding.ts';
import erasure from './migrations/016-erasure.ts';
import limits from './migrations/017-limits.ts';
import clocks from './migrations/018-clocks.ts';

/** SQL that both databases accept, each one's own, or code. */
type Step = string | Record<'sqlite' | 'postgres', string> | ((db: Db) => Promise<void>);

/** In order. A released migration never changes: add another. */
const migrations: Record<string, Step | Step[]> = {
  '001-accounts': accounts,
  '002-organisations': organisations,
  '003-attendance': attendance,
  '004-tasks': tasks,
  '005-time': time,
  '006-leave': leave,
  '007-notices': notices,
  '008-deletion': deletion,
  '009-reports': reports,
  '010-task-search': { sqlite: taskSearch, postgres: '' },
  '011-home-branches': homeBranches,
  '012-back-to-review': backToReview,
  '013-lapsing': lapsing,
  '014-counted-days': countedDays,
  '015-search-folding': searchFolding,
  '016-erasure': erasure,
  '017-limits': limits,
  '018-clocks': clocks,
};

export const MIGRATION_LOCK = { name: 'migrations' };

/** The migrations that a database has had. One from a newer release is refused. */
export async function readApplied(db: Db): Promise<string[]> {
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
export async function applyMigrations(db: Db, wanted = Object.keys(migrations)): Promise<void> {
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await readApplied(db);
  for (const [name, migration] of Object.entries(migrations)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    for (const step of [migration].flat()) await runStep(db, step);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** Runs in one transaction, so a crash leaves the database as it was and two servers cannot both migrate. */
export function migrate(engine: Engine): Promise<void> {
  return engine.transact(MIGRATION_LOCK, (db) => applyMigrations(db));
}
