import { sql } from 'kysely';
import { OperatorError } from '../settings.ts';
import type { Engine } from './engine.ts';
import accounts from './migrations/001-accounts.ts';
import organisations from './migrations/002-organisations.ts';
import attendance from './migrations/003-attendance.ts';
import tasks from './migrations/004-tasks.ts';
import time from './migrations/005-time.ts';
import leave from './migrations/006-leave.ts';
import notices from './migrations/007-notices.ts';
import deletion from './migrations/008-deletion.ts';

/** SQL that both databases accept, in order. A released migration never changes: add another. */
const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-organisations': organisations,
  '003-attendance': attendance,
  '004-tasks': tasks,
  '005-time': time,
  '006-leave': leave,
  '007-notices': notices,
  '008-deletion': deletion,
};

/** Runs in one transaction, so a crash leaves the database as it was and two servers cannot both migrate. */
export function migrate(engine: Engine): Promise<void> {
  return engine.transact({ name: 'migrations' }, async (db) => {
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (applied.some((name) => !(name in migrations))) {
      throw new OperatorError('This database was written by a newer release. Upgrade to open it.');
    }
    for (const [name, script] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      for (const statement of script.split(/;\s*\n/).filter((part) => part.trim())) {
        await sql.raw(statement).execute(db);
      }
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
