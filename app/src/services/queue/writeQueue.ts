import { Refusal } from '@gig/core/errors';
import { isAlreadyDone } from '@gig/core/repeats';
import type { Instant } from '@gig/core/zone';
import { backoffMs } from '../backoff.ts';
import type { Request } from '../transport.ts';
import { NotSaved, type NewWrite, type QueuedWrite } from './queuedWrite.ts';

/** Delivered writes are kept for screens whose cached data is older than they are. */
const DELIVERED_KEPT = 100;
export const QUEUE_PREFIX = 'queue/1/';

export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface QueueSurroundings {
  storage: QueueStorage;
  /** Frees whatever storage can be spared, when a write does not fit. */
  makeRoom(): Promise<void>;
  send(request: Request): Promise<unknown>;
  now(): Instant;
  /** Runs the work after a wait, and returns the way to call it off. */
  schedule(work: () => void, ms: number): () => void;
  onChange(writes: readonly QueuedWrite[]): void;
  onSettled(write: QueuedWrite): void;
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.code !== 'unauthenticated' && error.code !== 'rate_limited';
}

/**
 * One member's writes: saved first, then sent in order, and never dropped unasked. Each is stored under a key of its
 * own and storage is read before each step, so two browser tabs cannot overwrite each other's.
 */
export class WriteQueue {
  private readonly prefix: string;
  private readonly surroundings: QueueSurroundings;
  private writes: QueuedWrite[] = [];
  private lastStep: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> | undefined;
  private isSendWanted = false;
  private cancelRetry: (() => void) | undefined;
  private failures = 0;
  private isClosed = false;

  constructor(memberId: string, surroundings: QueueSurroundings) {
    this.prefix = `${QUEUE_PREFIX}${memberId}/`;
    this.surroundings = surroundings;
  }

  read(): Promise<readonly QueuedWrite[]> {
    return this.step(async () => this.writes);
  }

  /** Resolves once the write is stored, with no wait for the network. */
  async add(write: NewWrite): Promise<void> {
    await this.step(() =>
      this.save({ ...write, position: this.highest('position') + 1, state: 'pending' }),
    ).catch((cause: unknown) => {
      throw new NotSaved('The write could not be stored.', { cause });
    });
    void this.send();
  }

  /** Sends a failed write again, with the one that it failed with and those that failed because of it. */
  async retry(key: string): Promise<void> {
    await this.step(async () => {
      const failed = this.writes.filter(({ state }) => state === 'failed');
      const cause = failed.find((write) => write.key === key)?.failedWith ?? key;
      for (const { failure, failedWith, ...write } of failed)
        if ([key, cause].includes(write.key) || failedWith === cause)
          await this.save({ ...write, state: 'pending' });
    });
    void this.send();
  }

  /** Gives a failed write a new body. It keeps its place, so that what builds on it can still follow. */
  amend(key: string, mended: Pick<QueuedWrite, 'body' | 'label'>): Promise<void> {
    return this.step(async () => {
      const write = this.writes.find((each) => each.key === key && each.state === 'failed');
      if (write) await this.save({ ...write, ...mended });
    });
  }

  discard(key: string): Promise<void> {
    return this.step(() => this.remove(key));
  }

  /** Sends what is pending, and resolves when that is done or must wait. It never rejects. */
  send(): Promise<void> {
    this.isSendWanted = true;
    this.sending ??= this.sendWhileWanted();
    return this.sending;
  }

  /** Stops sending, and forgets the server's answers. Pending and failed writes stay. */
  close(): Promise<void> {
    this.isClosed = true;
    this.cancelRetry?.();
    return this.step(() => this.forgetDelivered(0));
  }

  private async sendWhileWanted(): Promise<void> {
    do {
      this.isSendWanted = false;
      this.cancelRetry?.();
      try {
        while (await this.sendNext()) this.failures = 0;
      } catch (error) {
        const waitMs = Math.max(
          backoffMs((this.failures += 1)),
          (error as { retryAfterMs?: number }).retryAfterMs ?? 0,
        );
        if (!this.isClosed) this.cancelRetry = this.surroundings.schedule(() => void this.send(), waitMs);
      }
    } while (this.isSendWanted);
    this.sending = undefined;
  }

  private async sendNext(): Promise<boolean> {
    const write = (await this.read()).find(({ state }) => state === 'pending');
    if (!write || this.isClosed) return false;
    let answer: unknown;
    try {
      answer = await this.surroundings.send(this.toRequest(write));
    } catch (error) {
      if (!isFinal(error)) throw error;
      await this.step(() => this.fail(write.key, error));
      return true;
    }
    await this.step(() => this.deliver(write, answer));
    return true;
  }

  private toRequest({ method, path, params, body, key, madeAt }: QueuedWrite): Request {
    const carriesClock = typeof body === 'object' && body !== null && 'sentAt' in body;
    return {
      route: { method, path },
      params,
      body: carriesClock ? { ...body, sentAt: this.surroundings.now() } : body,
      headers: { 'Idempotency-Key': key, 'Made-At': madeAt },
    };
  }

  private async deliver(write: QueuedWrite, answer: unknown): Promise<void> {
    const byAnotherTab = this.writes.find(({ key, state }) => key === write.key && state === 'delivered');
    const delivered: QueuedWrite = byAnotherTab ?? {
      ...write,
      state: 'delivered',
      receipt: this.highest('receipt') + 1,
      // Without the record, screens go on showing what they expect until they have read it again.
      answer: isAlreadyDone(answer) ? undefined : answer,
    };
    // With no room for the answer, the write is let go: the server has it, and those behind it must not wait.
    await this.save(delivered).catch(() => this.remove(write.key));
    await this.forgetDelivered(this.isClosed ? 0 : DELIVERED_KEPT);
    this.surroundings.onSettled(delivered);
  }

  private async fail(key: string, refusal: Refusal): Promise<void> {
    // Last first: if the app dies half-way, no dependent is left to be sent without the write that it builds on.
    for (const write of this.pendingWithDependents(key).reverse()) {
      const failedWith = write.key === key ? undefined : key;
      const failed: QueuedWrite = { ...write, state: 'failed', failure: refusal.toBody(), failedWith };
      await this.save(failed);
      this.surroundings.onSettled(failed);
    }
  }

  private pendingWithDependents(key: string): QueuedWrite[] {
    const chain: QueuedWrite[] = [];
    for (const write of this.writes) {
      const depends = chain.some(({ subject }) => subject && write.dependsOn?.includes(subject));
      if (write.state === 'pending' && (write.key === key || depends)) chain.push(write);
    }
    return chain;
  }

  private async forgetDelivered(keep: number): Promise<void> {
    const oldest = this.highest('receipt') - keep;
    for (const { key, receipt } of this.writes)
      if (receipt !== undefined && receipt <= oldest) await this.remove(key);
  }

  private highest(field: 'position' | 'receipt'): number {
    return this.writes.reduce((highest, write) => Math.max(highest, write[field] ?? 0), 0);
  }

  private async save(write: QueuedWrite): Promise<void> {
    const { storage, makeRoom } = this.surroundings;
    const store = (): Promise<void> => storage.setItem(this.prefix + write.key, JSON.stringify(write));
    await store().catch(() => makeRoom().then(store));
    this.hold([...this.writes.filter(({ key }) => key !== write.key), write]);
  }

  private async remove(key: string): Promise<void> {
    await this.surroundings.storage.removeItem(this.prefix + key);
    this.hold(this.writes.filter((write) => write.key !== key));
  }

  private hold(writes: QueuedWrite[]): void {
    this.writes = writes.sort((a, b) => a.position - b.position || (a.key < b.key ? -1 : 1));
  }

  /** Delivered writes are most of what is stored, and never change, so each is read only once. */
  private async load(): Promise<void> {
    const { storage } = this.surroundings;
    const stored = (await storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const unread = new Set(stored.map((key) => key.slice(this.prefix.length)));
    const known = this.writes.filter(({ key, state }) => state === 'delivered' && unread.delete(key));
    const read = unread.size > 0 ? await storage.multiGet([...unread].map((key) => this.prefix + key)) : [];
    this.hold([...known, ...read.flatMap(([, value]) => (value ? [JSON.parse(value) as QueuedWrite] : []))]);
  }

  /** Runs after every earlier step, on what storage holds now. */
  private step<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastStep.then(async () => {
      await this.load();
      return work().finally(() => this.surroundings.onChange(this.writes));
    });
    this.lastStep = result.catch(() => undefined);
    return result;
  }
}
