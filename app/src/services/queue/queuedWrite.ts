import type { ErrorBody } from '@gig/core/errors';
import type { EventType } from '@gig/core/events';
import { NAME_SEPARATOR, nameOfWrite } from '@gig/core/restores/lostWrites';
import type { Answer, Route, Sent } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import type { Request } from '../api/transport.ts';

export interface WriteDetails {
  /** What the person did, in words that make sense days later: "Check-in, Fri 12 Jun, 09:00". */
  label: string;
  /** The id of the record that it makes or changes. */
  subject?: string;
  /** Subjects whose earlier writes it builds on. If one of those is refused, this fails with it. */
  dependsOn?: string[];
  /** Subjects whose earlier writes it lets go first, whatever becomes of them. Only files need it, or what needs a file. */
  after?: string[];
  /** The step whose last photo it removes. */
  emptiedStepId?: string;
  /** Whose hours it changes, when they are somebody else's. */
  forMemberId?: string;
  /** When it was first pressed, if it takes the place of a write that was refused. */
  madeAt?: Instant;
}

/** As stored on the device. Every later release must still read this shape. */
export interface QueuedWrite extends WriteDetails {
  /** Its idempotency key. */
  key: string;
  position: number;
  method: Route['method'];
  path: string;
  params: Record<string, string>;
  query?: unknown;
  body?: unknown;
  /** In place of `body`: that is a file, which is stored apart under the write's key. */
  consumes?: Route['consumes'];
  events: readonly EventType[];
  madeAt: Instant;
  state: 'pending' | 'failed' | 'delivered';
  failure?: ErrorBody;
  /** The key of the earlier write whose refusal this one failed with. */
  failedWith?: string;
  /** Counts deliveries, so that a screen can tell whether its data already shows this one. */
  receipt?: number;
  /** On a write that is pending or failed, it means that a restore took the write from the server. */
  deliveredAt?: Instant;
  answer?: unknown;
}

export type NewWrite = Omit<
  QueuedWrite,
  'position' | 'state' | 'failure' | 'failedWith' | 'receipt' | 'deliveredAt' | 'answer'
>;

export type WriteOf<R extends Route> = QueuedWrite & Sent<R> & { answer?: Answer<R> };

export function isWriteOf<R extends Route>(write: QueuedWrite, route: R): write is WriteOf<R> {
  return write.method === route.method && write.path === route.path;
}

export type LaneName = 'records' | 'files';

export function laneOf({ consumes }: QueuedWrite): LaneName {
  return consumes ? 'files' : 'records';
}

export function toRequest(
  { method, path, consumes, params, query, body, key, madeAt }: QueuedWrite,
  follows: QueuedWrite[],
  now: Instant,
): Request {
  const carriesClock = typeof body === 'object' && body !== null && 'sentAt' in body;
  return {
    route: { method, path, consumes },
    params,
    query,
    body: carriesClock ? { ...body, sentAt: now } : body,
    headers: {
      'Idempotency-Key': key,
      'Made-At': madeAt,
      ...(follows.length > 0 && { Follows: follows.map(nameOfWrite).join(NAME_SEPARATOR) }),
    },
  };
}

export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device could not store a write, so it was not sent either. */
export class NotSaved extends Error {}
