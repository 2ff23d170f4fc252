import { eventTypes, HEARTBEAT_MS, type EventData, type EventType } from '@gig/core/events';
import { streamRoutes } from '@gig/core/stream/routes';
import { EventEmitter } from 'eventemitter3';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { useConnection } from '../../stores/connection';
import { backoffMs } from '../api/backoff';
import { serverUrl } from '../device/serverUrl';

const SILENCE_MS = 2 * HEARTBEAT_MS + 5000;
const STEADY_MS = 5000;
const LONGEST_HOLD_MS = 1000;

/**
 * The server's events, and news of the connection: `opened`, `dropped`, and `uncovered` for a read that was made
 * with no stream to report later changes to it.
 */
export const streamEvents = new EventEmitter<
  Record<EventType, [EventData]> & Record<'opened' | 'dropped' | 'uncovered', []>
>();

function whileConnecting(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(release, LONGEST_HOLD_MS);
    const unsubscribe = useConnection.subscribe(({ stream }) => stream !== 'connecting' && release());
    function release(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Holds a read briefly while the stream connects. An answer asked for after that can miss no change,
 * so opening the app needs no second round of reads.
 */
export async function whenStreamSettled(): Promise<void> {
  if (useConnection.getState().stream === 'connecting') await whileConnecting();
  if (useConnection.getState().stream !== 'live') streamEvents.emit('uncovered');
}

async function readEvents(
  orgId: string,
  token: string,
  connection: AbortController,
  onHeard: () => void,
): Promise<void> {
  let watchdog = setTimeout(() => connection.abort(), SILENCE_MS);
  try {
    const response = await fetch(`${serverUrl}${streamRoutes.listen.path}?orgId=${orgId}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: connection.signal,
    });
    if (!response.body || !response.headers.get('content-type')?.startsWith(streamRoutes.listen.produces))
      return;
    const parser = createParser({
      onEvent({ event, data }) {
        const type = eventTypes.find((known) => known === event);
        if (type) streamEvents.emit(type, JSON.parse(data) as EventData);
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => connection.abort(), SILENCE_MS);
      onHeard();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    connection.abort();
  }
}

/** Keeps the organisation's stream open, reconnecting with backoff. Returns the way to stop. */
export function followStream(orgId: string, token: string): () => void {
  let connection: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function connect(): Promise<void> {
    connection = new AbortController();
    let openedAt: number | undefined;
    // It counts as open from its first bytes, as a proxy that buffers passes on the headers alone.
    await readEvents(orgId, token, connection, () => {
      if (stopped || openedAt !== undefined) return;
      openedAt = Date.now();
      useConnection.setState({ stream: 'live' });
      streamEvents.emit('opened');
    }).catch(() => undefined);
    // One that opens and closes at once must back off too.
    if (openedAt !== undefined && Date.now() - openedAt > STEADY_MS) failures = 0;
    if (stopped) return;
    const wasDropped = useConnection.getState().stream === 'dropped';
    useConnection.setState({ stream: 'dropped' });
    if (!wasDropped) streamEvents.emit('dropped');
    retry = setTimeout(connect, backoffMs((failures += 1)));
  }

  useConnection.setState({ stream: 'connecting' });
  void connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    connection.abort();
  };
}
