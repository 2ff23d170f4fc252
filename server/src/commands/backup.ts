import { existsSync, globSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { migrations } from '../migrations/index.ts';
import { backUpSqlite } from '../platform/db/backups/embedded.ts';
import { timeStamp, withFile } from '../platform/db/backups/files.ts';
import { filesFolder } from '../platform/files.ts';
import { OperatorError, readSettings, type Settings } from '../platform/settings.ts';
import { requireDatabaseFile } from './existingData.ts';
import { copiesBeside, copyPhotos, pruneCopies, reportCopied } from './photoCopies.ts';

function chooseFile(destination: string): string {
  const found = statSync(destination, { throwIfNoEntry: false });
  if (found?.isDirectory()) return path.resolve(destination, `workforce-${timeStamp()}.sqlite`);
  if (found) throw new OperatorError(`${destination} already exists. Give a new name, or a folder.`);
  const folder = destination.endsWith('/') ? destination : path.dirname(destination);
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}.`);
  return path.resolve(destination);
}

function holdsAccounts(file: string): Promise<boolean> {
  return withFile(
    file,
    { readonly: true },
    (connection) => !!connection.prepare('select 1 from users').get(),
  );
}

/** A server on the wrong folder or database starts empty. Its nightly backups must not age out the good ones. */
async function refuseEmptyAfterFull(file: string): Promise<void> {
  if (await holdsAccounts(file)) return;
  for (const earlier of globSync('workforce-*.sqlite', { cwd: path.dirname(file) })) {
    const other = path.join(path.dirname(file), earlier);
    if (!(await holdsAccounts(other).catch(() => false))) continue;
    rmSync(file);
    throw new OperatorError(`The database holds no account, unlike ${other}. Nothing was saved.`);
  }
}

/** After the database, which is worth keeping even if this fails. */
async function backUpPhotos(settings: Settings, file: string): Promise<void> {
  const [live, copies] = [filesFolder(settings), copiesBeside(file)];
  // First, as it may make the room.
  await pruneCopies(copies, live, console.error);
  const counts = await copyPhotos(file, live, copies);
  reportCopied(counts, live, console.error);
  if (counts.missing > 0 && !existsSync(live))
    throw new OperatorError(
      `Saved ${file} without its photos, as there is no folder ${live}. Check FILES_DIR.`,
    );
}

async function backup(destination: string): Promise<void> {
  const settings = readSettings(process.env);
  const file = chooseFile(destination);
  if (settings.databaseUrl) {
    const { backUpPostgres } = await import('../platform/db/backups/postgres.ts');
    await backUpPostgres(settings.databaseUrl, file, migrations, console.error);
  } else {
    await backUpSqlite(requireDatabaseFile(settings), file, migrations, console.error);
  }
  await refuseEmptyAfterFull(file);
  await backUpPhotos(settings, file);
  console.log(`Saved ${file}`);
}

export function addBackup(program: Command): void {
  program
    .command('backup')
    .description('copy the database to one file, and new photos beside it, also while the server runs')
    .argument('<destination>', 'a new file, or a folder to put a dated file in')
    .action(backup);
}
