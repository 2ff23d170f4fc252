import type { Command } from 'commander';
import { migrations } from '../../migrations/index.ts';
import { restoreSqlite, type Restoring } from '../../platform/db/backups/embedded.ts';
import { requireSound } from '../../platform/db/backups/files.ts';
import { filesFolder, requireFilesFolder } from '../../platform/files.ts';
import { readSettings } from '../../platform/settings.ts';
import { copiesBeside, copyPhotos, reportCopied } from '../photoCopies.ts';
import type { Preparing } from './prepare.ts';

export const REPLACE_OPTION = [
  '--replace',
  'if a database is already there, set it aside in DATA_DIR',
] as const;

export async function restore(replace: boolean, preparing: Preparing): Promise<void> {
  const { settings, source, progress } = preparing;
  requireFilesFolder(settings);
  progress(`Checking ${source} …`);
  await requireSound(source, migrations);
  const { withPrepared } = await import('./prepare.ts');
  const restoring: Restoring = {
    dataDir: settings.dataDir,
    replace,
    progress,
    withSource: (replaced, install) =>
      withPrepared(preparing, replaced, async (prepared) => {
        // By what the prepared copy names, so that the photos of whoever was erased since stay away.
        const copies = copiesBeside(source);
        reportCopied(await copyPhotos(prepared, copies, filesFolder(settings)), copies, progress);
        await install(prepared);
      }),
  };
  if (!settings.databaseUrl) return restoreSqlite(restoring);
  const { restorePostgres } = await import('../../platform/db/backups/postgres.ts');
  return restorePostgres(settings.databaseUrl, migrations, restoring);
}

export function addRestore(program: Command): void {
  program
    .command('restore')
    .description('put a backup in place, with the server stopped')
    .argument('<file>', 'a backup of either kind of database')
    .option(...REPLACE_OPTION)
    .action(async (source: string, { replace = false }: { replace?: boolean }) => {
      await restore(replace, { settings: readSettings(process.env), source, progress: console.error });
      console.log('Restored. Start the server, and phones will send again what it lacks.');
    });
}
