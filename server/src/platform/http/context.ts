import type { Membership } from '@gig/core/accounts/schemas';
import type { ModuleName } from '@gig/core/orgs/schemas';
import type { Instant } from '@gig/core/zone';
import type { FastifyReply } from 'fastify';
import type { Db } from '../db/schema.ts';
import type { Transaction } from '../db/store.ts';

export interface Session {
  tokenHash: string;
  userId: string;
  expiresAt: Instant;
  /** Set on a sign-in by link, which may replace a forgotten password for a short while. */
  linkUsedAt: Instant | null;
}

/** An active member of the organisation that a request names. */
export interface Caller extends Membership {
  modulesOffSince: Partial<Record<ModuleName, Instant>>;
}

/** What a timed job can give too, as it has no caller. Any `Reading` is one. */
export interface OrgReading {
  db: Db;
  caller: Pick<Caller, 'organisation'>;
}

export interface Reading {
  db: Db;
  caller: Caller;
  now: Instant;
}

/** A read on the main thread, with its request. */
export interface Asking extends Reading {
  reply: FastifyReply;
  /** Lets the organisation's next read begin, as this one goes on elsewhere. */
  stepAside: () => void;
}

/** A request whose file has not been read yet. Its `db` is in no transaction. */
export interface Uploading extends Asking {
  /** As for `Writing`. */
  madeAt: Instant | undefined;
  /** Takes in the file. Few are in memory at once, so keep nothing of the bytes once `use` has ended. */
  receive<Result>(use: (bytes: Uint8Array) => Promise<Result>): Promise<Result>;
  /** Makes the request's write at once, for a route that has more to do before it answers. */
  write<Answer>(next: NextPart<Answer>): Promise<Answer>;
  /** For tidying up once the request has been carried out or refused. After a failure, a commit may yet go through. */
  afterwards(tidy: () => Promise<void>): void;
}

/** What a part of a long write answers while more parts are to come. */
export const UNFINISHED = Symbol('unfinished');

/** Does the next part of a long write, in a transaction of its own. */
export type NextPart<Answer> = (writing: Writing) => Promise<Answer | typeof UNFINISHED>;

export interface Writing extends Reading, Transaction {
  /** When the person pressed the button, by their own clock, if the write came through a queue. */
  madeAt: Instant | undefined;
}
