import { Refusal } from '@gig/core/errors';
import { findLostWrites, MAX_WRITES_ASKED, nameOfWrite } from '@gig/core/restores/lostWrites';
import type { Answer } from '@gig/core/route';
import type { Request } from '../api/transport.ts';
import { readBundle } from './archive.ts';
import type { QueuedWrite } from './queuedWrite.ts';
import { byReceipt, StoredWrites, withoutAnswer } from './storedWrites.ts';

// After a restore the server lacks writes that it had acknowledged. These find them, and make them pending again.

type Send = (request: Request) => Promise<unknown>;
type Step = (work: () => Promise<void>) => Promise<void>;

const AUTHOR_PREFIX = 'author/1/';
/** Puts a former member's writes before any of the present one's. */
const FORMER_OFFSET = 1e9;
/** Making room for one lost write must not cost another. */
const NOTHING_SPARED = (): string[] => [];

function ask(send: Send, memberId: string, names: string[]): Promise<Answer<typeof findLostWrites>> {
  return send({ route: findLostWrites, body: { memberId, names } }) as Promise<Answer<typeof findLostWrites>>;
}

/** Gives the keys of those that the server does not hold. */
export async function findLost(
  send: Send,
  memberId: string,
  writes: readonly QueuedWrite[],
): Promise<Set<string>> {
  const lost: QueuedWrite[] = [];
  for (let start = 0; start < writes.length; start += MAX_WRITES_ASKED) {
    const asked = writes.slice(start, start + MAX_WRITES_ASKED);
    const answer = await ask(send, memberId, asked.map(nameOfWrite));
    lost.push(...asked.filter((_, place) => answer.lost.includes(place)));
  }
  return new Set(lost.map(({ key }) => key));
}

/**
 * Of each lane, the last to be delivered and the last to be made, which are nearly always one. A backup is one moment,
 * so a server that holds these holds all that came before.
 */
export async function readLastDelivered(stored: StoredWrites): Promise<QueuedWrite[]> {
  let { delivered } = stored;
  const newest = delivered.length === 0 && stored.bundles.pop();
  if (newest) delivered = await readBundle(stored.device.storage, newest);
  const lanes = [delivered.filter(({ consumes }) => !consumes), delivered.filter(({ consumes }) => consumes)];
  const lasts = lanes.flatMap((lane) => [
    ...lane.slice(-1),
    ...lane.sort((a, b) => a.position - b.position).slice(-1),
  ]);
  return [...new Set(lasts)];
}

export async function readAllDelivered(stored: StoredWrites): Promise<QueuedWrite[]> {
  await stored.load(() => true);
  const archived = await Promise.all(
    stored.bundles.map((bundle) => readBundle(stored.device.storage, bundle)),
  );
  return [...archived.flat(), ...stored.delivered].sort(byReceipt);
}

function pendingAgain(write: QueuedWrite): QueuedWrite {
  return { ...withoutAnswer(write), state: 'pending', deliveredAt: write.deliveredAt ?? write.madeAt };
}

/**
 * Oldest first: if the app dies half-way, its last delivered write is still one that the server lacks, so nothing is
 * accepted from it until this has been finished.
 */
export async function requeue(stored: StoredWrites, lost: ReadonlySet<string>): Promise<void> {
  const { storage } = stored.device;
  await stored.load(() => true);
  for (const bundle of stored.bundles) {
    const archived = await readBundle(storage, bundle);
    const kept = archived.filter(({ key }) => !lost.has(key));
    if (kept.length === archived.length) continue;
    for (const write of archived)
      if (lost.has(write.key) && !stored.find(write.key))
        await stored.save(pendingAgain(write), NOTHING_SPARED);
    await (kept.length > 0
      ? storage.setItem(bundle.key, JSON.stringify(kept))
      : storage.removeItem(bundle.key));
  }
  for (const write of stored.delivered)
    if (lost.has(write.key)) await stored.save(pendingAgain(write), NOTHING_SPARED);
}

/** Tells one person in one organisation from another, and leaves no address on a device that they sign out of. */
export function authorOf(orgId: string, email: string): string {
  let digest = 0;
  for (const letter of `${orgId} ${email}`)
    digest = (digest * 65_599 + (letter.codePointAt(0) ?? 0)) % 2 ** 36;
  return digest.toString(36);
}

async function moveWrites(former: StoredWrites, stored: StoredWrites): Promise<void> {
  const delivered = await readAllDelivered(former);
  const unsent = former.writes.filter(({ state }) => state !== 'delivered');
  for (const write of [...unsent, ...delivered.map(pendingAgain)]) {
    if (stored.find(write.key)) continue;
    const moved = JSON.parse(
      JSON.stringify(write).split(former.memberId).join(stored.memberId),
    ) as QueuedWrite;
    // The restored server refused everything from a member whom it did not know.
    const again = write.failure?.code === 'not_found' && ({ state: 'pending', failure: undefined } as const);
    await stored.save({ ...moved, ...again, position: write.position - FORMER_OFFSET }, NOTHING_SPARED);
  }
  for (const { key } of former.writes) await former.remove(key);
}

/**
 * Somebody who joined after the backup must join again, and is then a new member. Their writes follow them. Those of
 * a member who was erased do not: the server still knows that member, and says that they are not the caller.
 */
export async function adoptFormerWrites(
  send: Send,
  stored: StoredWrites,
  author: string,
  step: Step,
): Promise<void> {
  const { storage } = stored.device;
  const prefix = `${AUTHOR_PREFIX}${author}/`;
  const own = prefix + stored.memberId;
  if (stored.writes.length > 0 && !stored.keys.includes(own))
    await storage.setItem(own, '1').catch(() => undefined);

  for (const mark of stored.keys.filter((key) => key.startsWith(prefix) && key !== own)) {
    const former = new StoredWrites(mark.slice(prefix.length), stored.device);
    const answer = await ask(send, former.memberId, []).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
    });
    await step(async () => {
      await former.load();
      if (answer?.isMemberLost) await moveWrites(former, stored);
      for (const { key } of former.bundles) await storage.removeItem(key);
      await storage.removeItem(mark);
    });
  }
}
