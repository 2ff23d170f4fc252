import { DAY_MS } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
import type { QueuedWrite, QueueStorage } from './queuedWrite.ts';

// Delivered writes that no screen needs any more, kept in case the server is restored. They lie in bundles, whose
// keys say all that is needed from day to day, so a queue opens and sends without reading them.

export const KEPT_MS = 14 * DAY_MS;
/** For everybody who uses the device. */
const MAX_CHARACTERS = 1_000_000;
const PREFIX = 'sent/1/';

export interface Bundle {
  key: string;
  memberId: string;
  /** The highest of its writes'. */
  receipt: number;
  position: number;
  /** When the last of them was delivered. */
  ms: number;
  characters: number;
}

/** Each member's from the oldest to the newest. */
export function bundlesAmong(keys: readonly string[]): Bundle[] {
  return keys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => {
      const [memberId = '', ...numbers] = key.slice(PREFIX.length).split('/');
      const [receipt = 0, position = 0, ms = 0, characters = 0] = numbers.map(Number);
      return { key, memberId, receipt, position, ms, characters };
    })
    .sort((a, b) => a.receipt - b.receipt);
}

/** The first release did not note the moment. */
export function deliveryMs({ deliveredAt, madeAt }: QueuedWrite): number {
  return Date.parse(deliveredAt ?? madeAt);
}

/** Gives the key and the text to store. */
export function toBundle(memberId: string, writes: readonly QueuedWrite[]): [string, string] {
  const text = JSON.stringify(writes);
  const highest = (of: (write: QueuedWrite) => number): number => Math.max(...writes.map(of));
  const numbers = [
    highest((write) => write.receipt ?? 0),
    highest((write) => write.position),
    highest(deliveryMs),
  ];
  return [PREFIX + [memberId, ...numbers, text.length].join('/'), text];
}

export async function readBundle(storage: QueueStorage, { key }: Bundle): Promise<QueuedWrite[]> {
  const [found] = await storage.multiGet([key]);
  return JSON.parse(found?.[1] ?? '[]') as QueuedWrite[];
}

export function oldestFirst(keys: readonly string[]): Bundle[] {
  return bundlesAmong(keys).sort((a, b) => a.ms - b.ms);
}

/** Drops what is too old or too much, also of people who have signed out. */
export async function trimArchive(storage: QueueStorage, now: Instant): Promise<void> {
  let room = MAX_CHARACTERS;
  for (const { key, ms, characters } of oldestFirst(await storage.getAllKeys()).reverse()) {
    room -= characters;
    if (room < 0 || ms < Date.parse(now) - KEPT_MS) await storage.removeItem(key);
  }
}
