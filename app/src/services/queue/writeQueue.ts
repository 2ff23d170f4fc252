import { Refusal } from '@gig/core/errors';
import { isAlreadyDone } from '@gig/core/repeats';
import type { Request } from '../api/transport.ts';
import { deliveryMs, KEPT_MS } from './archive.ts';
import { adoptFormerWrites, findLost, readAllDelivered, readLastDelivered, requeue } from './lostWrites.ts';
import { Lane, type LaneWork } from './lane.ts';
import {
  laneOf,
  NotSaved,
  toRequest,
  type LaneName,
  type NewWrite,
  type QueuedWrite,
} from './queuedWrite.ts';
import { failingWith, nextIn, retriedWith, waitingFor } from './dependents.ts';
import { StoredWrites, type Device } from './storedWrites.ts';

/** Delivered writes keep their answers for screens whose cached data is older than they are. */
const DELIVERED_KEPT = 100;
const ARCHIVED_TOGETHER = 25;

export interface QueueSurroundings extends Device, Pick<LaneWork, 'schedule'> {
  /** Stays the same when the person joins the organisation anew. Unknown while somebody else is signed in. */
  author(): string | undefined;
  send(request: Request): Promise<unknown>;
  /** The body of the write with this key, from the store of its own that files have. */
  readFile?(key: string): Promise<unknown>;
  onChange(writes: readonly QueuedWrite[]): void;
  onSettled(write: QueuedWrite): void;
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && !['unauthenticated', 'rate_limited', 'restored'].includes(error.code);
}

/**
 * One member's writes: saved first, then sent in order, and never dropped unasked. Storage is read before each step,
 * as two browser tabs share it. Files go in a lane of their own, so that nothing waits for one unless it needs it.
 */
export class WriteQueue {
  private readonly stored: StoredWrites;
  private readonly surroundings: QueueSurroundings;
  private lastStep: Promise<unknown> = Promise.resolve();
  private readonly lanes: Record<LaneName, Lane>;
  private checking: Promise<unknown> | undefined;
  private isClosed = false;

  constructor(memberId: string, surroundings: QueueSurroundings) {
    this.stored = new StoredWrites(memberId, surroundings);
    this.surroundings = surroundings;
    this.lanes = { records: this.openLane('records'), files: this.openLane('files') };
  }

  /** `changed` is the storage key that another tab has written to. */
  read(changed?: string): Promise<readonly QueuedWrite[]> {
    return this.step(async () => this.stored.writes, changed);
  }

  /** Resolves once the write is stored, with no wait for the network. */
  async add(write: NewWrite): Promise<void> {
    await this.step(() =>
      this.stored.save({ ...write, position: this.stored.next('position'), state: 'pending' }),
    ).catch((cause: unknown) => {
      throw new NotSaved('The write could not be stored.', { cause });
    });
    void this.send();
  }

  async retry(key: string): Promise<void> {
    await this.step(() => this.revive(retriedWith(this.stored.writes, key)));
    void this.send();
  }

  /** Gives a failed write a new body. It keeps its place, so that what builds on it can still follow. */
  amend(key: string, fixed: Pick<QueuedWrite, 'body' | 'label'>): Promise<void> {
    return this.step(async () => {
      const write = this.stored.find(key);
      if (write?.state === 'failed') await this.stored.save({ ...write, ...fixed });
    });
  }

  discard(key: string): Promise<void> {
    return this.step(() => this.stored.remove(key));
  }

  /** Sends what is pending, and resolves when that is done or must wait. It never rejects. */
  async send(): Promise<void> {
    const { records, files } = this.lanes;
    await this.sendRecords();
    if (this.stored.writes.some(({ consumes, state }) => consumes && state !== 'delivered'))
      void files.send();
    while (records.sending ?? files.sending) await (records.sending ?? files.sending);
  }

  /** As `send`, with no wait for files. */
  sendRecords(): Promise<void> {
    return this.lanes.records.send();
  }

  /** As `send`, for after a gap in the connection, in which the server may have been restored. No write waits for it. */
  async catchUp(): Promise<void> {
    this.checking ??= this.lastDelivered()
      .then((last) => findLost(this.surroundings.send, this.stored.memberId, last))
      .then(async ({ size }) => size > 0 && (await this.requeueLost()) && this.send())
      // The next gap or write asks again.
      .catch(() => undefined)
      .finally(() => (this.checking = undefined));
    await Promise.all([this.checking, this.send()]);
  }

  /** Stops sending, and forgets the server's answers. The writes stay. */
  close(): Promise<void> {
    this.isClosed = true;
    for (const lane of Object.values(this.lanes)) lane.close();
    return this.step(() => this.stored.archiveDelivered(0));
  }

  private openLane(name: LaneName): Lane {
    return new Lane({
      schedule: this.surroundings.schedule,
      hasRefused: () => this.refusedAfterRestore(name).length > 0,
      sendNext: async () => {
        const hasSent = (await this.sendNext(name)) || (await this.offerRefusedAgain(name));
        // Something in the other lane may have waited for it.
        const other = name === 'files' ? 'records' : 'files';
        if (hasSent && nextIn(other, this.stored.writes)) void this.lanes[other].send();
        return hasSent;
      },
    });
  }

  private async sendNext(lane: LaneName): Promise<boolean> {
    const { send, author } = this.surroundings;
    // Before the write is chosen: read after it, they might reflect a requeuing that the choice had missed.
    const follows = await this.lastDelivered();
    const name = lane === 'records' && author();
    if (this.isClosed) return false;
    if (name) await adoptFormerWrites(send, this.stored, name, (work) => this.step(work));
    const write = nextIn(lane, await this.read());
    if (!write) return false;
    const refusal = await this.offer(write, follows);
    if (refusal) await this.step(() => this.fail(write.key, refusal));
    return true;
  }

  /** These were accepted once, so what they now lack may be a write that another phone has yet to send again. */
  private refusedAfterRestore(lane: LaneName): QueuedWrite[] {
    const keptFrom = Date.parse(this.surroundings.now()) - KEPT_MS;
    return this.stored.writes.filter(
      (write) =>
        laneOf(write) === lane &&
        write.state === 'failed' &&
        write.deliveredAt &&
        !write.failedWith &&
        deliveryMs(write) >= keptFrom,
    );
  }

  /** They go on showing as failed meanwhile. Says whether anything changed. */
  private async offerRefusedAgain(lane: LaneName): Promise<boolean> {
    for (const write of this.refusedAfterRestore(lane)) {
      if (this.isClosed) break;
      const follows = await this.lastDelivered();
      // A new write does not wait behind them.
      if (nextIn(lane, this.stored.writes) || !(await this.offer(write, follows))) return true;
    }
    return false;
  }

  /** Gives the server's refusal, if that is final. */
  private async offer(write: QueuedWrite, follows: QueuedWrite[]): Promise<Refusal | undefined> {
    let answer: unknown;
    try {
      const { send, readFile, now } = this.surroundings;
      const body = write.consumes ? await readFile?.(write.key) : write.body;
      answer = await send(toRequest({ ...write, body }, follows, now()));
    } catch (error) {
      if (isFinal(error)) return error;
      if (error instanceof Refusal && error.code === 'restored' && (await this.requeueLost()))
        return undefined;
      throw error;
    }
    await this.step(() => this.deliver(write, answer));
    return undefined;
  }

  private lastDelivered(): Promise<QueuedWrite[]> {
    return this.step(() => readLastDelivered(this.stored));
  }

  private async requeueLost(): Promise<boolean> {
    const delivered = await this.step(() => readAllDelivered(this.stored));
    const lost = await findLost(this.surroundings.send, this.stored.memberId, delivered);
    await this.step(() => requeue(this.stored, lost));
    return lost.size > 0;
  }

  private async deliver({ failure, failedWith, ...write }: QueuedWrite, answer: unknown): Promise<void> {
    const { stored } = this;
    if (failure) await this.revive(waitingFor(stored.writes, write));
    const byAnotherTab = stored.delivered.find(({ key }) => key === write.key);
    const delivered: QueuedWrite = byAnotherTab ?? {
      ...write,
      state: 'delivered',
      receipt: stored.next('receipt'),
      deliveredAt: this.surroundings.now(),
      // Without the record, screens go on showing what they expect until they have read it again.
      answer: isAlreadyDone(answer) ? undefined : answer,
    };
    // With no room for the answer, the write is let go: the server has it, and those behind it must not wait.
    await stored.save(delivered).catch(() => stored.remove(write.key));
    this.surroundings.onSettled(delivered);
    if (this.isClosed) await stored.archiveDelivered(0);
    else if (stored.delivered.length >= DELIVERED_KEPT + ARCHIVED_TOGETHER)
      await stored.archiveDelivered(DELIVERED_KEPT);
  }

  private async fail(key: string, refusal: Refusal): Promise<void> {
    // Last first: if the app dies half-way, no dependent is left to be sent without the write that it builds on.
    for (const write of failingWith(this.stored.writes, key, refusal).reverse()) {
      const failedWith = write.key === key ? undefined : key;
      const failed: QueuedWrite = { ...write, state: 'failed', failure: refusal.toBody(), failedWith };
      await this.stored.save(failed);
      this.surroundings.onSettled(failed);
    }
  }

  private async revive(failed: readonly QueuedWrite[]): Promise<void> {
    for (const { failure, failedWith, ...write } of failed)
      await this.stored.save({ ...write, state: 'pending' });
  }

  /** Runs after every earlier step, on what storage holds now. */
  private step<Result>(work: () => Promise<Result>, changed?: string): Promise<Result> {
    const result = this.lastStep.then(async () => {
      await this.stored.load((key) => key === changed);
      return work().finally(() => this.surroundings.onChange(this.stored.writes));
    });
    this.lastStep = result.catch(() => undefined);
    return result;
  }
}
