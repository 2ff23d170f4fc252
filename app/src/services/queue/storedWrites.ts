import { attendanceRoutes } from '@gig/core/attendance/routes';
import { countOfPunch } from '@gig/core/attendance/resending';
import type { KioskReceipt } from '@gig/core/kiosks/schemas';
import type { Instant } from '@gig/core/zone';
import {
  bundlesAmong,
  deliveryMs,
  KEPT_MS,
  oldestFirst,
  toBundle,
  trimArchive,
  type Bundle,
} from './archive.ts';
import { isWriteOf, type QueuedWrite, type QueueStorage } from './queuedWrite.ts';

export const QUEUE_PREFIX = 'queue/1/';

export interface Device {
  storage: QueueStorage;
  /** Frees whatever storage can be spared, when a write does not fit. */
  makeRoom(): Promise<void>;
  now(): Instant;
}

/** All that sending it again needs. Of the answer, that is the time which a punch was given. */
export function withoutAnswer(write: QueuedWrite): QueuedWrite {
  const { answer, ...kept } = write;
  const { countedAt: at, clockSkew } = (answer ?? {}) as Partial<KioskReceipt>;
  if (at) return { ...kept, body: { ...(write.body as object), resent: { at, clockSkew } } };
  const { checkIn, checkOut } = attendanceRoutes;
  const direction = isWriteOf(write, checkIn) ? 'in' : 'out';
  if (!(isWriteOf(write, checkIn) || isWriteOf(write, checkOut)) || !write.answer) return kept;
  const resent = write.body.resent ?? countOfPunch(write.body, direction, write.answer);
  return { ...kept, body: { ...write.body, resent } };
}

export function byReceipt(a: QueuedWrite, b: QueuedWrite): number {
  return (a.receipt ?? 0) - (b.receipt ?? 0);
}

/** One member's writes on the device. Each has a key of its own, so two browser tabs cannot overwrite each other's. */
export class StoredWrites {
  readonly memberId: string;
  readonly device: Device;
  /** In the order in which they were made. */
  writes: QueuedWrite[] = [];
  /** Everything that the device held at the last load. */
  keys: readonly string[] = [];
  private readonly prefix: string;

  constructor(memberId: string, device: Device) {
    this.memberId = memberId;
    this.device = device;
    this.prefix = `${QUEUE_PREFIX}${memberId}/`;
  }

  get bundles(): Bundle[] {
    return bundlesAmong(this.keys).filter(({ memberId }) => memberId === this.memberId);
  }

  /** In the order in which they were delivered. */
  get delivered(): QueuedWrite[] {
    return this.writes.filter(({ state }) => state === 'delivered').sort(byReceipt);
  }

  find(key: string): QueuedWrite | undefined {
    return this.writes.find((write) => write.key === key);
  }

  next(field: 'position' | 'receipt'): number {
    return (
      [...this.writes, ...this.bundles].reduce((highest, each) => Math.max(highest, each[field] ?? 0), 0) + 1
    );
  }

  /** Delivered writes are most of what is stored, and only a restore changes them, so they are read again on demand. */
  async load(isStale: (storageKey: string) => boolean = () => false): Promise<void> {
    const { storage } = this.device;
    this.keys = await storage.getAllKeys();
    const unread = new Set(this.keys.filter((key) => key.startsWith(this.prefix)));
    const known = this.delivered.filter(
      ({ key }) => !isStale(this.prefix + key) && unread.delete(this.prefix + key),
    );
    const read = unread.size > 0 ? await storage.multiGet([...unread]) : [];
    this.hold([...known, ...read.flatMap(([, value]) => (value ? [JSON.parse(value) as QueuedWrite] : []))]);
  }

  /** With storage full, `spared` are removed one by one until it fits. */
  async save(write: QueuedWrite, spared: () => string[] = () => this.spareKeys()): Promise<void> {
    await this.store(this.prefix + write.key, JSON.stringify(write), spared);
    this.hold([...this.writes.filter(({ key }) => key !== write.key), write]);
  }

  async remove(key: string): Promise<void> {
    await this.device.storage.removeItem(this.prefix + key);
    this.hold(this.writes.filter((write) => write.key !== key));
  }

  /** Moves all but the last `keep` delivered writes to the archive. With no room there, they are let go. */
  async archiveDelivered(keep: number): Promise<void> {
    await this.load(() => true);
    const { storage, now } = this.device;
    const leaving = this.delivered.reverse().slice(keep).reverse();
    const recent = leaving.filter((write) => deliveryMs(write) >= Date.parse(now()) - KEPT_MS);
    if (recent.length > 0) {
      const spared = (): string[] => oldestFirst(this.keys).map(({ key }) => key);
      await this.store(...toBundle(this.memberId, recent.map(withoutAnswer)), spared).catch(() => undefined);
    }
    for (const { key } of leaving) await this.remove(key);
    await trimArchive(storage, now());
  }

  /** Copies of what the server has, oldest first. The last one stays, as receipts count on from it. */
  private spareKeys(): string[] {
    const delivered = this.delivered.slice(0, -1).map(({ key }) => this.prefix + key);
    return [...oldestFirst(this.keys).map(({ key }) => key), ...delivered];
  }

  private async store(key: string, text: string, spared: () => string[]): Promise<void> {
    const { storage, makeRoom } = this.device;
    const attempt = (): Promise<void> => storage.setItem(key, text);
    await attempt().catch(() =>
      spared().reduce(
        (earlier, spare) => earlier.catch(() => storage.removeItem(spare).then(attempt)),
        makeRoom().then(attempt),
      ),
    );
  }

  private hold(writes: QueuedWrite[]): void {
    this.writes = writes.sort((a, b) => a.position - b.position || (a.key < b.key ? -1 : 1));
  }
}
