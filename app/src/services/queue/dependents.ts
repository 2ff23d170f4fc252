import type { Refusal } from '@gig/core/errors';
import type { QueuedWrite } from './queuedWrite.ts';

function buildsOn({ dependsOn }: QueuedWrite, { subject }: QueuedWrite): boolean {
  return !!subject && !!dependsOn?.includes(subject);
}

function sharesSubject(write: QueuedWrite, { subject }: QueuedWrite): boolean {
  return !!subject && write.subject === subject;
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

/** The failed writes that lacked only this one. */
export function waitingFor(writes: readonly QueuedWrite[], accepted: QueuedWrite): QueuedWrite[] {
  const lacksRecord = (write: QueuedWrite): boolean =>
    write.failure?.code === 'not_found' &&
    write.position > accepted.position &&
    sharesSubject(write, accepted);
  return writes.filter((write) => write.failedWith === accepted.key || lacksRecord(write));
}
