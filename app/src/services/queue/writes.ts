import type { Account } from '@gig/core/accounts/schemas';
import { Refusal } from '@gig/core/errors';
import { commonMessages } from '@gig/core/messages';
import type { Member } from '@gig/core/people/schemas';
import type { Route, Sent } from '@gig/core/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useConnection } from '../../stores/connection';
import { useQueues } from './useQueues';
import { currentMembership, useMembership, useSession } from '../../stores/session';
import { dropStoredCache, refresh } from '../api/cache';
import { now } from '../clock';
import { newId } from '../device/newId';
import { onStoredElsewhere } from '../device/otherTabs';
import { send } from '../api/http';
import { whenReleased } from './holds';
import { trimArchive } from './archive';
import { authorOf } from './lostWrites';
import type { QueuedWrite, WriteDetails } from './queuedWrite';
import { QUEUE_PREFIX } from './storedWrites';
import { WriteQueue } from './writeQueue';

/** How long a form stays open for the server's verdict, before leaving its write to the queue. */
const FORM_WAIT_MS = 2500;
/** The tab that made a write sends it. Another takes over after this long, in case that one was closed. */
const TAKE_OVER_MS = 5000;
const NO_WRITES: readonly QueuedWrite[] = [];

const queues = new Map<string, WriteQueue>();

type FileReader = (key: string) => Promise<unknown>;
/** The store of files loads with the later screens, and hands in the way to read it. */
export let readFilesWith: (read: FileReader) => void;
const fileReader = new Promise<FileReader>((resolve) => (readFilesWith = resolve));

export function queueOf(member: Pick<Member, 'id' | 'userId' | 'orgId'>): WriteQueue {
  const queue =
    queues.get(member.id) ??
    new WriteQueue(member.id, {
      storage: AsyncStorage,
      makeRoom: dropStoredCache,
      now,
      author() {
        const user = useSession.getState().account?.user;
        return user?.id === member.userId ? authorOf(member.orgId, user.email ?? member.id) : undefined;
      },
      async send(request) {
        await whenReleased(request);
        // One person's writes never go out under another's sign-in.
        if (useSession.getState().account?.user.id !== member.userId)
          throw new Refusal('unauthenticated', commonMessages.signInNeeded);
        return send(request);
      },
      readFile: async (key) => (await fileReader)(key),
      schedule(work, ms) {
        const timer = setTimeout(work, ms);
        return () => clearTimeout(timer);
      },
      onChange: (writes) =>
        useQueues.setState((all) => ({ [member.id]: replaceEqualDeep(all[member.id], writes) })),
      onSettled: (write) => refresh(write.events),
    });
  queues.set(member.id, queue);
  return queue;
}

/** Starts sending for each of the person's organisations, not only the one on screen. */
export function openQueues(account: Account | null): void {
  for (const { member } of account?.memberships ?? [])
    if (!queues.has(member.id)) void queueOf(member).catchUp();
  trimArchive(AsyncStorage, now()).catch(() => undefined);
}

export function sendQueuesNow(): void {
  for (const queue of queues.values()) void queue.catchUp();
}

export async function closeQueues(): Promise<void> {
  const closing = [...queues.values()].map((queue) => queue.close());
  queues.clear();
  await Promise.all(closing);
}

let takeOver: ReturnType<typeof setTimeout> | undefined;
onStoredElsewhere((key) => {
  if (!key.startsWith(QUEUE_PREFIX)) return;
  for (const queue of queues.values()) void queue.read(key);
  clearTimeout(takeOver);
  takeOver = setTimeout(() => queues.forEach((queue) => void queue.send()), TAKE_OVER_MS);
});

export async function latestReceipt(member: Member): Promise<number> {
  const writes = useQueues.getState()[member.id] ?? (await queueOf(member).read());
  return Math.max(0, ...writes.map(({ receipt }) => receipt ?? 0));
}

function currentMember(): Member {
  const membership = currentMembership();
  if (!membership) throw new Refusal('unauthenticated', commonMessages.signInNeeded);
  return membership.member;
}

/**
 * The one path for a write that must work offline. Resolves once it is stored; throws `NotSaved` if it cannot be.
 * A file must already be in its own store, under `key`.
 */
export async function queueWrite<R extends Route & { queued: true }>(
  { method, path, consumes, events = [] }: R,
  input: Sent<R>,
  details: WriteDetails,
  key: string = newId(),
): Promise<void> {
  const member = currentMember();
  const { params, query, body } = input as { params?: object; query?: unknown; body?: unknown };
  await queueOf(member).add({
    ...details,
    key,
    method,
    path,
    params: { ...params, org: member.orgId },
    query,
    ...(consumes ? { consumes } : { body }),
    events,
    madeAt: details.madeAt ?? now(),
  });
}

/**
 * As `queueWrite`, for a form. A refusal that comes promptly is thrown and leaves nothing in the queue,
 * since the form still holds what was typed.
 */
export async function submitWrite<R extends Route & { queued: true }>(
  route: R,
  input: Sent<R>,
  details: WriteDetails,
): Promise<'delivered' | 'pending'> {
  const key = newId();
  const queue = queueOf(currentMember());
  await queueWrite(route, input, details, key);
  const waitMs = useConnection.getState().trouble ? 0 : FORM_WAIT_MS;
  await Promise.race([queue.sendRecords(), new Promise((resolve) => setTimeout(resolve, waitMs))]);
  const outcome = (await queue.read()).find((write) => write.key === key);
  if (!outcome?.failure) return outcome?.state === 'pending' ? 'pending' : 'delivered';
  await queue.discard(key);
  throw Refusal.from(outcome.failure);
}

function useOwnWrites(): readonly QueuedWrite[] {
  const { member } = useMembership();
  return useQueues((all) => all[member.id] ?? NO_WRITES);
}

/** Pending writes, and those delivered after the receipt that an answer was stamped with. */
export function useUnseenWrites(seenReceipt = 0): readonly QueuedWrite[] {
  return useOwnWrites().filter(({ state, receipt = 0 }) =>
    state === 'delivered' ? receipt > seenReceipt : state === 'pending',
  );
}

/** Pending and failed writes. */
export function useUnsentWrites(): readonly QueuedWrite[] {
  return useOwnWrites().filter(({ state }) => state !== 'delivered');
}
