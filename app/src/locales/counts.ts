import { MAX_COUNTED } from '@gig/core/fields';

/** For a count that the server stops early. */
export function formatCount(count: number): string {
  return count < MAX_COUNTED ? String(count) : `${MAX_COUNTED - 1}+`;
}
