import type { Member } from '@gig/core/people/schemas';
import { AppState } from 'react-native';
import { useQueues } from './useQueues';
import { newId } from '../device/newId';
import { holds } from './holds';
import { queueOf } from './writes';

/** Shorter than the wait after which another browser tab takes a write over. */
const UNDO_MS = 4000;

export interface Undoable {
  /** Does nothing once the write has been let go. */
  undo: () => Promise<void>;
  /** Resolves when it can no longer be undone. */
  ended: Promise<unknown>;
}

/**
 * For a write that the server would not take back. It is stored at once like any other, and sent a few seconds later,
 * or as soon as the app leaves the screen or another write waits behind it.
 */
export async function queueUndoable(
  member: Member,
  store: (key: string) => Promise<void>,
): Promise<Undoable> {
  const key = newId();
  let settle: (outcome: 'send' | 'undone') => void = () => undefined;
  const ended = new Promise<'send' | 'undone'>((resolve) => (settle = resolve));
  let isOpen = true;
  holds.set(key, ended);
  void ended.then((outcome) => outcome === 'send' && holds.delete(key));
  await store(key);

  function close(outcome: Promise<'send' | 'undone'> | 'send'): void {
    isOpen = false;
    clearTimeout(timer);
    leaving.remove();
    stopWatching();
    void Promise.resolve(outcome).then(settle, () => settle('send'));
  }
  const timer = setTimeout(() => close('send'), UNDO_MS);
  const leaving = AppState.addEventListener('change', () => close('send'));
  const stopWatching = useQueues.subscribe((all) => {
    const last = all[member.id]?.at(-1);
    if (last?.key !== key || last.state !== 'pending') close('send');
  });

  async function undo(): Promise<void> {
    if (!isOpen) return;
    const discarding = queueOf(member).discard(key);
    close(discarding.then(() => 'undone'));
    await discarding;
  }
  return { undo, ended };
}
