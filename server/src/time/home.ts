import type { TimeHome } from '@gig/core/time/home';
import type { Reading } from '../http/context.ts';

export async function readTimeHome(_reading: Reading): Promise<TimeHome> {
  return {};
}
