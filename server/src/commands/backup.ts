import { existsSync, globSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { migrations } from '../migrations/index.ts';
import { backUpSqlite } from '../platform/db/backups/embedded.ts';
import { timeStamp, withFile } from '../platform/db/backups/files.ts';
import { OperatorError, readSettings } from '../platform/settings.ts';
import { requireDatabaseFile } from './existingData.ts';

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
  console.log(`Saved ${file}`);
}

export function addBackup(program: Command): void {
  program
    .command('backup')
    .description('copy the database to one file, also while the server runs')
    .argument('<destination>', 'a new file, or a folder to put a dated file in')
    .action(backup);
}
