import { backoffMs } from '../api/backoff.ts';

/** What another phone has to send first can take days, so it is waited for with longer pauses than a network. */
const RESTORE_BACKOFF_FACTOR = 5;

export interface LaneWork {
  /** Sends one write, and says whether there was one. It throws if that must be tried again. */
  sendNext(): Promise<boolean>;
  /** Whether a write is left that the server may accept later. */
  hasRefused(): boolean;
  /** Runs the work after a wait, and returns the way to call it off. */
  schedule(work: () => void, ms: number): () => void;
}

/** Sends one write at a time until none is left, and tries again by itself after a failure. */
export class Lane {
  private readonly work: LaneWork;
  private cancelRetry: (() => void) | undefined;
  private isSendWanted = false;
  private failures = 0;
  private fruitlessOffers = 0;
  private isClosed = false;
  /** Set while it sends. */
  sending: Promise<void> | undefined;

  constructor(work: LaneWork) {
    this.work = work;
  }

  /** Resolves when all is sent or must wait. It never rejects. */
  send(): Promise<void> {
    this.isSendWanted = true;
    this.sending ??= this.sendWhileWanted();
    return this.sending;
  }

  close(): void {
    this.isClosed = true;
    this.cancelRetry?.();
  }

  private async sendWhileWanted(): Promise<void> {
    do {
      this.isSendWanted = false;
      this.cancelRetry?.();
      let waitMs: number | undefined;
      try {
        while (await this.work.sendNext()) this.failures = 0;
        if (this.work.hasRefused()) waitMs = RESTORE_BACKOFF_FACTOR * backoffMs((this.fruitlessOffers += 1));
      } catch (error) {
        waitMs = Math.max(
          backoffMs((this.failures += 1)),
          (error as { retryAfterMs?: number }).retryAfterMs ?? 0,
        );
      }
      if (waitMs && !this.isClosed) this.cancelRetry = this.work.schedule(() => void this.send(), waitMs);
    } while (this.isSendWanted);
    this.sending = undefined;
  }
}
