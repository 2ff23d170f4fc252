import type { DecisionResults, Decisions } from '@gig/core/leave/schemas';
import { UNFINISHED, type NextPart } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { decideMany } from './service.ts';

const REQUESTS_PER_PART = 3;

export function decideInParts(
  { requests, ...change }: Decisions,
  modules: Modules,
): NextPart<DecisionResults> {
  const results: DecisionResults = { items: [], skipped: [] };
  const left = [...requests];
  return async (writing) => {
    const { items, skipped } = await decideMany(
      writing,
      {
        ...change,
        requests: left.splice(0, REQUESTS_PER_PART),
      },
      modules,
    );
    results.items.push(...items);
    results.skipped.push(...skipped);
    return left.length > 0 ? UNFINISHED : results;
  };
}
