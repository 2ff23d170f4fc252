import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { noticeRoutes } from '@gig/core/notices/routes';
import type { Notice } from '@gig/core/notices/schemas';
import { EventEmitter } from 'eventemitter3';
import { call } from '../api/http';
import { streamEvents } from '../stream/stream';

/** Notices that arrive within this time make one message. */
const BURST_MS = 150;
/** Others may have arrived by the time that the list is read. */
const SPARE_ROWS = 10;

export interface PushMessage {
  /** Newest first. */
  notices: [Notice, ...Notice[]];
}

/** How notices reach a person. A push vendor would be a second implementation of it. */
export interface PushGateway {
  /** From now on, messages are this member's. */
  register(memberId: string): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Raises notices from the event stream while the app is open. It has no token to store. */
function createLocalPushGateway(): PushGateway {
  const messages = new EventEmitter<{ message: [PushMessage] }>();
  let registered: string | undefined;
  let arrived = new Set<string>();

  async function raise(): Promise<void> {
    const [ids, memberId] = [arrived, registered];
    arrived = new Set();
    const limit = Math.min(MAX_PAGE_SIZE, ids.size + SPARE_ROWS);
    // If they cannot be read now, the bell has them later.
    const page = await call(noticeRoutes.list, { query: { limit } }).catch(() => undefined);
    const [newest, ...older] = page?.items.filter(({ id }) => ids.has(id)) ?? [];
    if (newest && memberId === registered) messages.emit('message', { notices: [newest, ...older] });
  }

  streamEvents.on('notice.created', ({ ids }) => {
    if (!registered) return;
    if (arrived.size === 0) setTimeout(raise, BURST_MS);
    for (const id of ids) arrived.add(id);
  });

  return {
    async register(memberId) {
      registered = memberId;
    },
    onMessage(handler) {
      messages.on('message', handler);
      return () => void messages.off('message', handler);
    },
  };
}

export const pushGateway = createLocalPushGateway();
