import type { Command } from 'commander';
import { migrations } from '../migrations/index.ts';
import { requireSound } from '../platform/db/backups/files.ts';
import { claimDataFolder } from '../platform/db/dataFolder.ts';
import { filesFolder, requireFilesFolder } from '../platform/files.ts';
import { OperatorError, readSettings } from '../platform/settings.ts';
import { requireDatabaseFile } from './existingData.ts';
import { copyPhotos, reportCopied } from './photoCopies.ts';
import { REPLACE_OPTION } from './restore/command.ts';

async function move({ replace = false }: { replace?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) throw new OperatorError('Set DATABASE_URL to the database to move to.');
  const file = requireDatabaseFile(settings);
  requireFilesFolder(settings);
  // A server that kept running would take writes that the move has already passed.
  using _claim = claimDataFolder(settings.dataDir);
  console.error(`Checking ${file} …`);
  await requireSound(file, migrations);
  const local = filesFolder({ dataDir: settings.dataDir });
  reportCopied(await copyPhotos(file, local, filesFolder(settings)), local, console.error);
  const { restorePostgres } = await import('../platform/db/backups/postgres.ts');
  // Nothing is lost in a move, so the file goes over as it is.
  await restorePostgres(settings.databaseUrl, migrations, {
    dataDir: settings.dataDir,
    replace,
    progress: console.error,
    withSource: (_replaced, install) => install(file),
  });
  console.log(`Moved. Start the server with DATABASE_URL set, and delete ${file} once all is well.`);
}

export function addMove(program: Command): void {
  program
    .command('move-to-postgres')
    .description(
      'copy the embedded database in DATA_DIR to DATABASE_URL, and its photos to FILES_DIR, with the server stopped',
    )
    .option(...REPLACE_OPTION)
    .action(move);
}
