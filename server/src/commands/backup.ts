import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { backUpSqlite } from '../db/backups/embedded.ts';
import { timeStamp } from '../db/backups/files.ts';
import { OperatorError, readSettings } from '../settings.ts';
import { requireDatabaseFile } from './existingData.ts';

function chooseFile(destination: string): string {
  const found = statSync(destination, { throwIfNoEntry: false });
  if (found?.isDirectory()) return path.resolve(destination, `workforce-${timeStamp()}.sqlite`);
  if (found) throw new OperatorError(`${destination} already exists. Give a new name, or a folder.`);
  const folder = destination.endsWith('/') ? destination : path.dirname(destination);
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}.`);
  return path.resolve(destination);
}

async function backup(destination: string): Promise<void> {
  const settings = readSettings(process.env);
  const file = chooseFile(destination);
  if (settings.databaseUrl) {
    const { backUpPostgres } = await import('../db/backups/postgres.ts');
    await backUpPostgres(settings.databaseUrl, file, console.error);
  } else {
    await backUpSqlite(requireDatabaseFile(settings), file, console.error);
  }
  console.log(`Saved ${file}`);
}

export function addBackup(program: Command): void {
  program
    .command('backup')
    .description('copy the database to one file, also while the server runs')
    .argument('<destination>', 'a new file, or a folder to put a dated file in')
    .action(backup);
}
