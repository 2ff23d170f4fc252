import type { Command } from 'commander';
import { restoreSqlite } from '../db/backups/embedded.ts';
import { requireSound } from '../db/backups/files.ts';
import { readSettings, type Settings } from '../settings.ts';

export const REPLACE_OPTION = [
  '--replace',
  'if a database is already there, set it aside in DATA_DIR',
] as const;

export async function restore(
  { databaseUrl, dataDir }: Settings,
  source: string,
  replace = false,
): Promise<void> {
  console.error(`Checking ${source} …`);
  await requireSound(source);
  const restoring = { source, dataDir, replace, progress: console.error };
  if (!databaseUrl) return restoreSqlite(restoring);
  const { restorePostgres } = await import('../db/backups/postgres.ts');
  return restorePostgres(databaseUrl, restoring);
}

export function addRestore(program: Command): void {
  program
    .command('restore')
    .description('put a backup in place, with the server stopped')
    .argument('<file>', 'a backup of either kind of database')
    .option(...REPLACE_OPTION)
    .action(async (file: string, { replace }: { replace?: boolean }) => {
      await restore(readSettings(process.env), file, replace);
      console.log('Restored. Start the server.');
    });
}
