import type { Organisation } from '@gig/core/orgs/schemas';
import type { Db } from '../db/schema.ts';

type Limited = Pick<Organisation, 'id' | 'seatLimit'>;

/** What one organisation may ask of a server that others share, by the names that the operator's command takes. */
export const limits = {
  rounds: { base: 500, perSeat: 24 },
  megabytes: { base: 20, perSeat: 0.5 },
  punches: { base: 2_000, perSeat: 0 },
  photos: { base: 0, perSeat: 200 },
  seconds: { base: 20, perSeat: 0 },
};

export type LimitName = keyof typeof limits;
export const limitNames = Object.keys(limits) as LimitName[];

export function usualLimit({ seatLimit }: Limited, name: LimitName): number {
  return Math.floor(limits[name].base + limits[name].perSeat * seatLimit);
}

export async function readLimit(db: Db, organisation: Limited, name: LimitName): Promise<number> {
  const raised = await db
    .selectFrom('orgLimits')
    .select('value')
    .where('orgId', '=', organisation.id)
    .where('name', '=', name)
    .executeTakeFirst();
  return Math.max(raised?.value ?? 0, usualLimit(organisation, name));
}

/** The limit, if `amount` is past it. Nothing is read while it is within the usual one. */
export async function findPassedLimit(
  db: Db,
  organisation: Limited,
  name: LimitName,
  amount: number,
): Promise<number | undefined> {
  if (amount <= usualLimit(organisation, name)) return undefined;
  const limit = await readLimit(db, organisation, name);
  return amount > limit ? limit : undefined;
}
