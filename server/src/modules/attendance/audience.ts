import type { DayRange } from '@gig/core/fields';
import type { Reading } from '../../platform/http/context.ts';
import { readReportedPlaces } from '../people/index.ts';

export interface Audience {
  nameOf(memberId: string): string;
  /** Whether the caller may know that this person is due at this branch. */
  maySee(memberId: string, branchId: string | null): boolean;
}

/** The log takes in the same duties as the caller's report does. */
export async function readAudience(reading: Reading, { from, to }: DayRange): Promise<Audience> {
  const { db, caller } = reading;
  const people = await db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('orgId', '=', caller.organisation.id)
    .execute();
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return {
    nameOf: (memberId) => names.get(memberId) ?? '',
    maySee: await readReportedPlaces({ ...reading, from, to }),
  };
}
