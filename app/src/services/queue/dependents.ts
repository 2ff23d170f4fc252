import type { Refusal } from '@gig/core/errors';
import { laneOf, type LaneName, type QueuedWrite } from './queuedWrite.ts';

function buildsOn({ dependsOn }: QueuedWrite, { subject }: QueuedWrite): boolean {
  return !!subject && !!dependsOn?.includes(subject);
}

function sharesSubject(write: QueuedWrite, { subject }: QueuedWrite): boolean {
  return !!subject && write.subject === subject;
}

/** The first pending write of a lane, past those that wait for one in the other lane, and those behind them. */
export function nextIn(lane: LaneName, writes: readonly QueuedWrite[]): QueuedWrite | undefined {
  const passed = new Set<string | undefined>();
  return writes.find((write) => {
    if (write.state !== 'pending') return false;
    const { subject, dependsOn = [], after = [] } = write;
    const waits = [subject, ...dependsOn, ...after].some((each) => each && passed.has(each));
    if (laneOf(write) === lane && !waits) return true;
    passed.add(subject);
    return false;
  });
}

/** The refused write and the pending ones that build on it. */
export function failingWith(writes: readonly QueuedWrite[], key: string, { code }: Refusal): QueuedWrite[] {
  const chain: QueuedWrite[] = [];
  for (const write of writes) {
    const [refused] = chain;
    // A record that a restore took may come back at any moment, and what was done to it must then keep its order.
    const waits = code === 'not_found' && !!refused?.deliveredAt && sharesSubject(write, refused);
    const depends = waits || chain.some((earlier) => buildsOn(write, earlier));
    if (write.state === 'pending' && (write.key === key || depends)) chain.push(write);
  }
  return chain;
}

/** A failed write, the one that it failed with, and those that may have failed for want of it. */
export function retriedWith(writes: readonly QueuedWrite[], key: string): QueuedWrite[] {
  const failed = writes.filter(({ state }) => state === 'failed');
  const cause = failed.find((write) => write.key === key)?.failedWith ?? key;
  const chain: QueuedWrite[] = [];
  for (const write of failed) {
    const follows = chain.some(
      (earlier) => earlier.key === write.failedWith || write.after?.includes(earlier.subject ?? ''),
    );
    if (follows || [key, cause].includes(write.key) || write.failedWith === cause) chain.push(write);
  }
  return chain;
}

/** The failed writes that lacked only this one. */
export function waitingFor(writes: readonly QueuedWrite[], accepted: QueuedWrite): QueuedWrite[] {
  const lacksRecord = (write: QueuedWrite): boolean =>
    write.failure?.code === 'not_found' &&
    write.position > accepted.position &&
    sharesSubject(write, accepted);
  return writes.filter((write) => write.failedWith === accepted.key || lacksRecord(write));
}
