import type { Db } from './schema.ts';

/**
 * What a write must have to itself. A write for one member runs beside other members' writes,
 * and never beside one for their whole organisation. A named lock may take whole organisations as well.
 */
export type Lock = { orgId: string; memberId?: string } | { name: string; orgIds?: readonly string[] };

/** The one seam between SQLite and PostgreSQL. */
export interface Engine {
  /** Sees committed data only. */
  reader: Db;
  /** Resolves once the work is on disk. The work must wait for nothing but its own queries. */
  transact<Result>(lock: Lock, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Rids the files of what deleted rows left in them. False if a reader is in the way. */
  scrub(): Promise<boolean>;
  isTakenId(error: unknown): boolean;
  close(): Promise<void>;
}
