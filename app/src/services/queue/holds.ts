import { notFound } from '@gig/core/errors';
import type { Request } from '../api/transport';

/** Stored writes that wait while they can be undone, by key. Only in memory: the next launch sends them at once. */
export const holds = new Map<string, Promise<'send' | 'undone'>>();

export async function whenReleased({ headers }: Request): Promise<void> {
  const outcome = await holds.get(headers?.['Idempotency-Key'] ?? '');
  // It has left the queue, so this marks nothing as failed.
  if (outcome === 'undone') throw notFound();
}
