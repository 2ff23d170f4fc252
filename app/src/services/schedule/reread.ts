import type { Route } from '@gig/core/route';
import { queryClient } from '../api/cache';

/** Settles once what shows of this route was asked for after now. For a write whose result the next tap builds on. */
export function reread({ path }: Route): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === path });
}
