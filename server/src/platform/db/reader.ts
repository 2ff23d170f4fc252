import type { Settings } from '../settings.ts';
import type { Db } from './schema.ts';

export type DatabasePlace = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** A connection for another thread, to a database that the store has already opened. On SQLite it cannot write. */
export async function openReader({ databaseUrl, dataDir }: DatabasePlace): Promise<Db> {
  return databaseUrl
    ? (await (await import('./postgres.ts')).openPostgres(databaseUrl)).reader
    : (await import('./sqlite.ts')).openSqliteReader(dataDir);
}
