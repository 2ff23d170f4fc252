import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { tablesOf, withFile } from './backups/files.ts';
import { isDamage } from './dataFolder.ts';
import { migrateSqlite, type Migrations } from './migrate.ts';
import type { Db } from './schema.ts';
import { databaseFile } from './sqlite.ts';
import { withKysely } from './sqliteKysely.ts';

const GLANCE_EVERY_MS = 1000;
const READ_EVERY_MS = 60_000;
/** Reading a large file rests this many times as long as it took. */
const REST_FACTOR = 100;
/** Time enough to read a small file. The verdict on a large one comes with a later answer. */
const FIRST_READ_WAIT_MS = 500;
/** A table or its file is missing, or a page is corrupt. */
const POSTGRES_DAMAGE = /^(42P01|58P01|XX00[12])$/;

export interface DamageWatch {
  /** Says what is damaged, if anything. It rejects if the database cannot be asked. */
  findDamage(): Promise<string | undefined>;
  close(): Promise<void>;
}

function listTables(migrations: Migrations): Promise<string[]> {
  return withFile(':memory:', {}, async (connection) => {
    await migrateSqlite(connection, migrations);
    return tablesOf(connection);
  });
}

/** Reads the first row of each table. */
async function glanceAt(db: Db, tables: readonly string[]): Promise<string | undefined> {
  const firstRows = tables.map(
    (table) => sql`(select count(*) from (select * from ${sql.id(table)} limit 1) as first)`,
  );
  try {
    await sql`select ${sql.join(firstRows, sql` + `)}`.execute(db);
    return undefined;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (isDamage(error) || code === 'SQLITE_ERROR' || POSTGRES_DAMAGE.test(code)) return message;
    throw error;
  }
}

/** Each question costs one small query. The embedded database is also read whole, now and then, on a thread. */
export function watchForDamage({ settings, store }: Services): DamageWatch {
  const file = databaseFile(settings.dataDir);
  // At the start, as replaying the migrations would hold up punches.
  const tables = listTables(store.migrations);
  let glance: { at: number; damage: Promise<string | undefined> } | undefined;
  let reader: Worker | undefined;
  let firstRead: Promise<unknown> | undefined;
  let nextReadAt = 0;
  let deepDamage: string | undefined;

  async function readWhole(): Promise<void> {
    const begun = performance.now();
    nextReadAt = Infinity;
    // It lies beside this file in the sources, and beside its chunk in the bundle.
    const entry = path.join(import.meta.dirname, `checkWorker${path.extname(import.meta.filename)}`);
    reader = new Worker(entry, { workerData: file });
    deepDamage = await once(reader, 'message').then(
      ([damage]) => damage as string | undefined,
      (error: NodeJS.ErrnoException) => error.message ?? error.code,
    );
    nextReadAt = performance.now() + Math.max(READ_EVERY_MS, REST_FACTOR * (performance.now() - begun));
  }

  async function glanceNow(): Promise<string | undefined> {
    const names = await tables;
    if (settings.databaseUrl) return glanceAt(store.db, names);
    // On a connection of its own, as the server's have the pages in memory.
    return withFile(file, { readonly: true }, (connection) => glanceAt(withKysely(connection), names)).catch(
      (error: unknown) => {
        if (error instanceof Database.SqliteError) return error.message;
        throw error;
      },
    );
  }

  return {
    async findDamage() {
      await sql`select 1`.execute(store.db);
      if (!settings.databaseUrl && performance.now() >= nextReadAt) {
        const reading = readWhole();
        firstRead ??= Promise.race([reading, sleep(FIRST_READ_WAIT_MS, undefined, { ref: false })]);
      }
      await firstRead;
      // Those who ask at once share one glance.
      if (!glance || performance.now() - glance.at >= GLANCE_EVERY_MS)
        glance = { damage: glanceNow(), at: performance.now() };
      const damage = (await glance.damage) ?? deepDamage;
      return (
        damage && `${settings.databaseUrl ? 'The database at DATABASE_URL' : file} is damaged: ${damage}`
      );
    },
    close: async () => void (await reader?.terminate()),
  };
}
