import { EventEmitter } from 'node:events';
import { invalidField } from '@gig/core/errors';
import type { Announcement } from '../events/announcements.ts';
import type { Settings } from '../settings.ts';
import type { Engine, Lock } from './engine.ts';
import { migrate } from './migrate.ts';
import type { Db } from './schema.ts';

export interface Transaction {
  db: Db;
  /** Held back until the commit, and dropped if the write fails. */
  announce: (announcement: Announcement) => void;
}

export interface Store {
  /** Sees committed data only. Inside a write, use the transaction's `db`. */
  db: Db;
  /** All or nothing, and on disk when it resolves. The work must wait for nothing but its own queries. */
  write<Result>(lock: Lock, work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  scrub: Engine['scrub'];
  onAnnouncement(listener: (announcement: Announcement) => void): void;
  close(): Promise<void>;
}

export async function openStore({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Store> {
  const engine = databaseUrl
    ? (await import('./postgres.ts')).openPostgres(databaseUrl)
    : (await import('./sqlite.ts')).openSqlite(dataDir);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  const committed = new EventEmitter<{ announcement: [Announcement] }>();

  return {
    db: engine.reader,
    async write(lock, work) {
      const held: Announcement[] = [];
      const announce = (announcement: Announcement): void => void held.push(announcement);
      const result = await engine
        .transact(lock, (db) => work({ db, announce }))
        .catch((error: unknown) => {
          throw engine.isTakenId(error) ? invalidField('id', 'This id is already in use.') : error;
        });
      for (const announcement of held) committed.emit('announcement', announcement);
      return result;
    },
    scrub: () => engine.scrub(),
    onAnnouncement: (listener) => void committed.on('announcement', listener),
    close: () => engine.close(),
  };
}
