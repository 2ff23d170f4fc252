import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../../settings.ts';
import { migratePostgres, migrateSqlite, MIGRATION_LOCK, readApplied, type Migrations } from '../migrate.ts';
import { openPostgres } from '../postgres.ts';
import { IN_USE_LOCK } from '../relay.ts';
import type { Db } from '../schema.ts';
import { withKysely } from '../sqliteKysely.ts';
import type { Restoring } from './embedded.ts';
import { requireSound, tablesOf, timeStamp, withFile, writeWhole, type Progress } from './files.ts';

// A backup of PostgreSQL is a SQLite file too, so any backup restores to either database.

const BATCH_ROWS = 5_000;

async function isSetUp(db: Db): Promise<boolean> {
  const { rows } = await sql`select 1 where to_regclass('migrations') is not null`.execute(db);
  return rows.length > 0;
}

/** A copy waits on files between queries, for longer than a request's write may. */
async function allowPauses(db: Db): Promise<void> {
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
}

/** All but the generated ones, which each database works out for itself. */
function writtenColumns(connection: Database.Database, table: string): string[] {
  return connection.prepare<[string], string>('select name from pragma_table_info(?)').pluck().all(table);
}

async function exportTable(from: Db, to: Database.Database, table: string): Promise<number> {
  const columns = writtenColumns(to, table);
  const insert = to.prepare(`insert into "${table}" values (${columns.map((name) => `:${name}`).join()})`);
  await sql`declare exported no scroll cursor for select * from ${sql.id(table)}`.execute(from);
  let count = 0;
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_ROWS)} from exported`.execute(from);
    if (rows.length === 0) break;
    for (const row of rows) insert.run(row);
    count += rows.length;
  }
  await sql`close exported`.execute(from);
  return count;
}

/** Writes all that `from` sees to a new file, and returns the names of the tables. */
async function exportAll(
  from: Db,
  target: string,
  migrations: Migrations,
  progress: Progress,
): Promise<string[]> {
  const applied = await readApplied(from, migrations);
  let tables: string[] = [];
  await writeWhole(target, async (draft) => {
    await withFile(draft, {}, async (to) => {
      to.pragma('journal_mode = off');
      await migrateSqlite(to, applied);
      to.exec('pragma foreign_keys = off; begin');
      tables = tablesOf(to);
      for (const table of tables) progress(`Copied ${table}: ${await exportTable(from, to, table)} rows`);
      to.exec('commit');
    });
    progress('Checking the copy …');
    await requireSound(draft, migrations, 'The copy');
  });
  return tables;
}

async function importTable(from: Database.Database, to: Db, table: string): Promise<number> {
  const rows = from.prepare(`select * from "${table}" order by rowid`).iterate();
  const columns = sql.join(writtenColumns(from, table).map((name) => sql.id(name)));
  let batch: unknown[] = [];
  let count = 0;
  const send = async (): Promise<void> => {
    const values = sql`json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(batch)})`;
    await sql`insert into ${sql.id(table)} (${columns}) select ${columns} from ${values}`.execute(to);
    count += batch.length;
    batch = [];
  };
  for (const row of rows) if (batch.push(row) === BATCH_ROWS) await send();
  await send();
  await sql`analyze ${sql.id(table)}`.execute(to);
  return count;
}

export async function backUpPostgres(
  url: string,
  target: string,
  migrations: Migrations,
  progress: Progress,
): Promise<void> {
  const engine = await openPostgres(url);
  await engine.reader
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      await allowPauses(db);
      if (!(await isSetUp(db))) throw new OperatorError('The database at DATABASE_URL is empty.');
      await exportAll(db, target, migrations, progress);
    })
    .finally(() => engine.close());
}

async function setAside(
  db: Db,
  migrations: Migrations,
  { dataDir, replace, progress }: Restoring,
): Promise<string> {
  if (!replace) {
    throw new OperatorError('DATABASE_URL already holds a database. Add --replace to set it aside.');
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const aside = path.join(dataDir, `replaced-${timeStamp()}.sqlite`);
  const tables = await exportAll(db, aside, migrations, () => undefined).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new OperatorError(
      `The database at DATABASE_URL cannot be read, and so not kept: ${error.message}. Restore into a new one.`,
    );
  });
  progress(`What was there is kept in ${aside}`);
  await sql`drop table ${sql.join([...tables, 'migrations'].map((table) => sql.id(table)))}`.execute(db);
  return aside;
}

function importAll(source: string, db: Db, migrations: Migrations, progress: Progress): Promise<void> {
  return withFile(source, { readonly: true }, async (from) => {
    from.exec('begin');
    await migratePostgres(db, await readApplied(withKysely(from), migrations));
    for (const table of tablesOf(from))
      progress(`Copied ${table}: ${await importTable(from, db, table)} rows`);
  });
}

/** One transaction, so a failure leaves PostgreSQL as it was. */
export async function restorePostgres(
  url: string,
  migrations: Migrations,
  restoring: Restoring,
): Promise<void> {
  const engine = await openPostgres(url);
  await engine
    .transact(MIGRATION_LOCK, async (db) => {
      await allowPauses(db);
      const { rows } = await sql`select 1 where pg_try_advisory_xact_lock(${sql.raw(IN_USE_LOCK)})`.execute(
        db,
      );
      if (rows.length === 0) {
        throw new OperatorError('The database at DATABASE_URL is in use. Stop every server first.');
      }
      const replaced = (await isSetUp(db)) ? await setAside(db, migrations, restoring) : undefined;
      await restoring.withSource(replaced, (source) => importAll(source, db, migrations, restoring.progress));
    })
    .finally(() => engine.close());
}
