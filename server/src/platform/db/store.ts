import { EventEmitter } from 'node:events';
import { invalidField } from '@gig/core/errors';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { Announcement } from '../events/announcements.ts';
import type { Settings } from '../settings.ts';
import type { Engine, Lock, Relay } from './engine.ts';
import { MIGRATION_LOCK, type Migrations } from './migrate.ts';
import type { Db } from './schema.ts';
import { installStatistics } from './statistics.ts';
import { inTurns } from './turns.ts';

export interface Transaction {
  db: Db;
  /** Held back until the commit, and dropped if the write fails. */
  announce: (announcement: Announcement) => void;
  /**
   * A write of its own, between this one's commit and its answer. It may fail, or the server may stop first, so this
   * one must store enough for a job to do the same.
   */
  afterCommit: (work: (next: Transaction) => Promise<void>) => void;
}

export interface Store {
  /** Sees committed data only. Inside a write, use the transaction's `db`. */
  db: Db;
  /** What the database has been brought up to. */
  migrations: Migrations;
  /** All or nothing, and on disk when it resolves. The work must wait for nothing but its own queries. */
  write<Result>(lock: Lock, work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  scrub: Engine['scrub'];
  readyForLongRead: Engine['readyForLongRead'];
  onAnnouncement(listener: (announcement: Announcement) => void): void;
  /** Announcements from other servers may have been missed. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}

export async function openStore(
  {
    databaseUrl,
    databaseListenUrl,
    dataDir,
  }: Pick<Settings, 'databaseUrl' | 'databaseListenUrl' | 'dataDir'>,
  migrations: Migrations,
): Promise<Store> {
  const engine = databaseUrl
    ? await (await import('./postgres.ts')).openPostgres(databaseUrl, databaseListenUrl)
    : (await import('./sqlite.ts')).openSqlite(dataDir);
  const committed = new EventEmitter<{ announcement: [Announcement]; gap: [] }>();
  const publish = (announcements: Announcement[]): void => {
    for (const announcement of announcements) committed.emit('announcement', announcement);
  };
  let relay: Relay | undefined;
  try {
    relay = await engine.openRelay?.({ onAnnouncements: publish, onGap: () => committed.emit('gap') });
    await engine.migrate(migrations);
    if (!databaseUrl) await engine.transact(MIGRATION_LOCK, installStatistics);
  } catch (error) {
    await relay?.close();
    await engine.close();
    throw error;
  }

  const transact = inTurns(engine, !databaseUrl);
  const write: Store['write'] = async (lock, work) => {
    const held: Announcement[] = [];
    const announce = (announcement: Announcement): void => void held.push(announcement);
    const later: Parameters<Transaction['afterCommit']>[0][] = [];
    const result = await transact(lock, async (db) => {
      const worked = await work({ db, announce, afterCommit: (next) => void later.push(next) });
      if (relay && held.length > 0) await relay.send(db, held);
      return worked;
    }).catch((error: unknown) => {
      throw engine.isTakenId(error) ? invalidField('id', commonServerMessages.idTaken) : error;
    });
    publish(held);
    for (const next of later) await write(lock, next).catch(() => undefined);
    return result;
  };
  return {
    db: engine.reader,
    migrations,
    write,
    scrub: engine.scrub,
    readyForLongRead: engine.readyForLongRead,
    onAnnouncement: (listener) => void committed.on('announcement', listener),
    onGap: (listener) => void committed.on('gap', listener),
    async close() {
      await relay?.close();
      await engine.close();
    },
  };
}
