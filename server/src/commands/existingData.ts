import { existsSync } from 'node:fs';
import { migrations } from '../migrations/index.ts';
import { refuseLostDatabase } from '../platform/db/dataFolder.ts';
import { databaseFile } from '../platform/db/sqlite.ts';
import { openStore } from '../platform/db/store.ts';
import type { Services } from '../platform/services.ts';
import { OperatorError, readSettings, type Settings } from '../platform/settings.ts';
import { servicesOf } from '../services.ts';

/** A command run in the wrong folder must say so, and not work on a new, empty database. */
export function requireDatabaseFile({ dataDir }: Settings): string {
  const file = databaseFile(dataDir);
  refuseLostDatabase(dataDir);
  if (existsSync(file)) return file;
  throw new OperatorError(`There is no database in ${dataDir}. Use the settings that the server runs with.`);
}

/** Opens the server's data for one piece of work. The server may be running. */
export async function withExistingData(work: (services: Services) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) requireDatabaseFile(settings);
  const store = await openStore(settings, migrations);
  try {
    await work(servicesOf(settings, store));
  } finally {
    await store.close();
  }
}
