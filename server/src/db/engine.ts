import type { Db } from './schema.ts';

/**
 * What a write must have to itself. A write for one member runs beside other members' writes,
 * and never beside one for their whole organisation.
 */
export type Lock = { orgId: string; memberId?: string } | { name: string };

/** The one seam between SQLite and PostgreSQL. */
export interface Engine {
  /** Sees committed data only. */
  reader: Db;
  /** Resolves once the work is on disk. The work must wait for nothing but its own queries. */
  transact<Result>(lock: Lock, work: (db: Db) => Promise<Result>): Promise<Result>;
  isTakenId(error: unknown): boolean;
  close(): Promise<void>;
}
