import { eventTypes } from '@gig/core/events';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connection';
import { useMembership, useSession } from '../stores/session';
import { refreshAccount } from './account';
import { refresh, refreshAll } from './cache';
import { sendQueuesNow } from './queue/writes';
import { followStream, streamEvents } from './stream';

const POLL_MS = 15_000;
/** A stream that opens this soon was waited for by the first reads. */
const PROMPT_OPEN_MS = 900;

/** After any gap, nothing on screen can be trusted to be current. */
export function catchUp(): void {
  sendQueuesNow();
  void refreshAccount();
  refreshAll();
}

for (const type of eventTypes) streamEvents.on(type, () => refresh([type]));
streamEvents.on('org.changed', () => void refreshAccount());
// A stream also ends when its reader loses access, and this finds that out.
streamEvents.on('dropped', () => void refreshAccount());

function stayCurrent(orgId: string, token: string): () => void {
  let firstOpenDeadline = Date.now() + PROMPT_OPEN_MS;
  let stopStream: (() => void) | undefined = followStream(orgId, token);

  function onOpened(): void {
    if (Date.now() < firstOpenDeadline) void refreshAccount();
    else catchUp();
    firstOpenDeadline = 0;
  }

  function restartStream(isWanted: boolean): void {
    firstOpenDeadline = 0;
    stopStream?.();
    stopStream = isWanted ? followStream(orgId, token) : undefined;
  }

  streamEvents.on('opened', onOpened);
  const foreground = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a permission prompt, which is no reason to let go.
    const isWanted = state !== 'background';
    if (isWanted !== !!stopStream) restartStream(isWanted);
  });
  const network = addNetworkStateListener(({ isConnected }) => {
    if (!isConnected) return;
    sendQueuesNow();
    const { stream, trouble } = useConnection.getState();
    if (stopStream && (stream === 'dropped' || trouble)) restartStream(true);
  });
  const poll = setInterval(() => {
    const { stream, trouble } = useConnection.getState();
    if (stopStream && (stream !== 'live' || trouble)) catchUp();
  }, POLL_MS);

  return () => {
    streamEvents.off('opened', onOpened);
    foreground.remove();
    network.remove();
    clearInterval(poll);
    stopStream?.();
  };
}

/** Follows the organisation by its stream while the app is in view, and by polling while the stream is down. */
export function useLiveUpdates(): void {
  const orgId = useMembership().organisation.id;
  const token = useSession((session) => session.token);
  useEffect(() => (token ? stayCurrent(orgId, token) : undefined), [orgId, token]);
}
