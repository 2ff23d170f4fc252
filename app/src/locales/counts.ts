import { MAX_COUNTED } from '@gig/core/fields';

/** For a count that the server stops at `limit`. */
export function formatCount(count: number, limit: number = MAX_COUNTED): string {
  return count < limit ? String(count) : `${limit - 1}+`;
}
