import type { Announcement } from '../events/announcements.ts';
import type { Migrations } from './migrate.ts';
import type { Db } from './schema.ts';

/**
 * What a write must have to itself. A write for one member runs beside other members' writes,
 * and never beside one for their whole organisation. A named lock may take whole organisations as well.
 */
export type Lock = { orgId: string; memberId?: string } | { name: string; orgIds?: readonly string[] };

/** Whose turn a write takes. */
export function laneOf(lock: Lock): string {
  return 'orgId' in lock ? lock.orgId : `named ${lock.name}`;
}

export interface RelayListener {
  onAnnouncements(announcements: Announcement[]): void;
  /** Some may have been missed. */
  onGap(): void;
}

export interface Relay {
  /** Called inside a write. The other servers hear it if, and only if, that write commits. */
  send(db: Db, announcements: Announcement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Scrubbing {
  /** Tries with the same purpose may take up where the last one had to stop. */
  purpose?: string;
  signal?: AbortSignal;
}

/** The one seam between SQLite and PostgreSQL. */
export interface Engine {
  /** Sees committed data only. */
  reader: Db;
  /** Runs those that the database has not had, all or none. Call it before any write. */
  migrate(migrations: Migrations): Promise<void>;
  /** Resolves once the work is on disk. The work must wait for nothing but its own queries. */
  transact<Result>(lock: Lock, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Rids the files of what deleted rows left in them. It holds nobody up, and gives false if others are in the way. */
  scrub(scrubbing?: Scrubbing): Promise<boolean>;
  /** To be awaited before a read on another thread. */
  readyForLongRead?(): Promise<void>;
  /** Only a database that several servers can share has one. */
  openRelay?(listener: RelayListener): Promise<Relay>;
  isTakenId(error: unknown): boolean;
  close(): Promise<void>;
}
