import { Refusal } from '@gig/core/errors';
import { photosMessages } from '@gig/core/photos/messages';
import type { Instant } from '@gig/core/zone';
import { KEPT_MS } from '../queue/archive.ts';
import { NotSaved, type QueuedWrite, type QueueStorage } from '../queue/queuedWrite.ts';
import { QUEUE_PREFIX } from '../queue/storedWrites.ts';

/** For everybody who uses the device. */
const MAX_SENT_KEPT = 100;
/** A picture is stored a moment before the write that sends it, and is not spare in between. */
const SETTLING_MS = 60_000;

export interface PictureStore {
  save(id: string, bytes: Uint8Array): Promise<unknown>;
  read(id: string): Promise<Uint8Array | undefined>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

/** A version 7 id begins with the time at which it was made. */
function madeMs(id: string): number {
  return parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
}

/**
 * The pictures taken on this device, each under the key of the write that sends it. An unsent one is never dropped.
 * A sent one is kept a while, to be sent again if the server is restored.
 */
export class OwnPictures {
  private readonly store: PictureStore;
  private readonly queues: QueueStorage;
  private readonly now: () => Instant;

  constructor(store: PictureStore, queues: QueueStorage, now: () => Instant) {
    this.store = store;
    this.queues = queues;
    this.now = now;
  }

  /** With the device full, sent ones make room. Throws `NotSaved` if that is not enough. */
  async save(id: string, bytes: Uint8Array): Promise<void> {
    const attempt = (): Promise<unknown> => this.store.save(id, bytes);
    try {
      await attempt().catch(() => this.trim(0).then(attempt));
    } catch (cause) {
      await this.store.remove(id).catch(() => undefined);
      throw new NotSaved('The picture could not be stored.', { cause });
    }
  }

  async read(id: string): Promise<Uint8Array> {
    const bytes = await this.store.read(id);
    if (!bytes) throw new Refusal('invalid', photosMessages.notOnDevice);
    return bytes;
  }

  /** Drops the sent ones that are too old or too many, also of people who have signed out. */
  async trim(most = MAX_SENT_KEPT): Promise<void> {
    const ids = await this.store.ids();
    const unsent = await this.unsentAmong(new Set(ids));
    const nowMs = Date.parse(this.now());
    const newestFirst = ids.filter((id) => !unsent.has(id)).sort((a, b) => (a < b ? 1 : -1));
    for (const [place, id] of newestFirst.entries()) {
      const ageMs = Math.abs(nowMs - madeMs(id));
      if (ageMs > KEPT_MS || (place >= most && ageMs > SETTLING_MS)) await this.store.remove(id);
    }
  }

  private async unsentAmong(ids: Set<string>): Promise<Set<string>> {
    const keys = (await this.queues.getAllKeys()).filter(
      (key) => key.startsWith(QUEUE_PREFIX) && ids.has(key.slice(key.lastIndexOf('/') + 1)),
    );
    const stored = keys.length > 0 ? await this.queues.multiGet(keys) : [];
    const writes = stored.flatMap(([, text]) => (text ? [JSON.parse(text) as QueuedWrite] : []));
    return new Set(writes.filter(({ state }) => state !== 'delivered').map(({ key }) => key));
  }
}
