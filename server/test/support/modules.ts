import { moduleNames } from '@gig/core/orgs/schemas';

/** The 32 ways to switch five modules, from all off to all on. */
export const everyCombination = Array.from({ length: 2 ** moduleNames.length }, (_, bits) =>
  Object.fromEntries(moduleNames.map((name, place) => [name, Boolean(bits & (1 << place))])),
);
