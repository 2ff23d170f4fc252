import { eventTypes } from '@gig/core/events';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, type Trouble } from '../../stores/connection';
import { useMembership, useSession } from '../../stores/session';
import { refreshAccount } from '../session/session';
import { markCacheStale, refresh, refreshAll } from '../api/cache';
import { sendQueuesNow } from '../queue/writes';
import { followStream, streamEvents } from './stream';

const POLL_MS = 15_000;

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
  let stopStream: (() => void) | undefined;
  let hasGap = false;
  let troubleAtLastPoll: Trouble | null = null;

  function noteGap(): void {
    hasGap = true;
  }

  function onOpened(): void {
    if (hasGap) catchUp();
    else void refreshAccount();
    hasGap = false;
  }

  function reconnect(): void {
    stopStream?.();
    stopStream = followStream(orgId, token);
    sendQueuesNow();
  }

  function rest(): void {
    noteGap();
    stopStream?.();
    stopStream = undefined;
    useConnection.setState({ stream: 'resting' });
  }

  function onAppState(state: string | null | undefined): void {
    // iOS is "inactive" under a permission prompt, which is no reason to let go.
    const isInView = state !== 'background';
    focusManager.setFocused(isInView);
    if (!isInView) rest();
    else if (!stopStream) reconnect();
  }

  function onNetwork(isConnected: boolean | undefined): void {
    const { stream, trouble } = useConnection.getState();
    if (isConnected === false) useConnection.setState({ trouble: { kind: 'offline' } });
    else if (stopStream && (stream === 'dropped' || trouble)) {
      noteGap();
      reconnect();
    } else sendQueuesNow();
  }

  function poll(): void {
    const { stream, trouble } = useConnection.getState();
    if (stream === 'resting') return;
    // A whole round did not meet the fault again, so it was that of a screen which the person has left.
    if (trouble?.kind === 'server' && trouble === troubleAtLastPoll)
      useConnection.setState({ trouble: null });
    troubleAtLastPoll = trouble;
    if (stream !== 'live' || trouble) catchUp();
  }

  streamEvents.on('opened', onOpened).on('dropped', noteGap).on('uncovered', noteGap);
  const foreground = AppState.addEventListener('change', onAppState);
  const network = addNetworkStateListener(({ isConnected }) => onNetwork(isConnected));
  const polling = setInterval(poll, POLL_MS);
  onAppState(AppState.currentState);

  return () => {
    streamEvents.off('opened', onOpened).off('dropped', noteGap).off('uncovered', noteGap);
    foreground.remove();
    network.remove();
    clearInterval(polling);
    stopStream?.();
    useConnection.setState(useConnection.getInitialState());
    void markCacheStale();
  };
}

/** Follows the organisation by its stream while the app is in view, and by polling while the stream is down. */
export function useLiveUpdates(): void {
  const orgId = useMembership().organisation.id;
  const token = useSession((session) => session.token);
  useEffect(() => (token ? stayCurrent(orgId, token) : undefined), [orgId, token]);
}
