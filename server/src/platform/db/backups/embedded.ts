import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../../settings.ts';
import { claimDataFolder, isDamage, noteDatabase } from '../dataFolder.ts';
import type { Migrations } from '../migrate.ts';
import { databaseFile } from '../sqlite.ts';
import { requireSound, snapshot, timeStamp, writeWhole, type Progress } from './files.ts';

export interface Restoring {
  dataDir: string;
  /** Whether a database that is already there may be set aside. */
  replace: boolean;
  progress: Progress;
  /** Hands over the file to put in place, given the one that holds what it replaces. */
  withSource(replaced: string | undefined, install: (source: string) => Promise<void>): Promise<void>;
}

export async function backUpSqlite(
  database: string,
  target: string,
  migrations: Migrations,
  progress: Progress,
): Promise<void> {
  await writeWhole(target, async (draft) => {
    progress('Copying the database …');
    await snapshot(database, draft).catch((error: unknown) => {
      throw isDamage(error) ? new OperatorError(`${database} is damaged (${error.message}).`) : error;
    });
    progress('Checking the copy …');
    await requireSound(draft, migrations, database);
  });
}

export async function restoreSqlite({ withSource, dataDir, replace, progress }: Restoring): Promise<void> {
  using _claim = claimDataFolder(dataDir);
  const database = databaseFile(dataDir);
  const present = (): string[] => ['', '-wal', '-shm'].map((end) => database + end).filter(existsSync);
  if (present().length > 0 && !replace) {
    throw new OperatorError(`${dataDir} already holds a database. Add --replace to set it aside.`);
  }
  await writeWhole(database, async (draft) => {
    progress('Copying the database …');
    await withSource(existsSync(database) ? database : undefined, (source) => snapshot(source, draft));
    if (present().length === 0) return;
    // Moved as it is, since it may be damaged.
    const aside = path.join(dataDir, `replaced-${timeStamp()}`);
    mkdirSync(aside, { mode: 0o700 });
    for (const file of present()) renameSync(file, path.join(aside, path.basename(file)));
    progress(`What was there is kept in ${aside}`);
  });
  noteDatabase(dataDir);
}
