import type { Account } from '@gig/core/accounts/schemas';
import type { Db } from '../../platform/db/schema.ts';
import { readUser } from '../accounts/index.ts';
import { toOrganisation, readOrganisationRow, readClockRules } from '../orgs/index.ts';
import { listMembersOfUser } from './queries.ts';

/** An account with each organisation that it belongs to. */
export async function readAccount(db: Db, userId: string): Promise<Omit<Account, 'sessionId'>> {
  const reading = (await listMembersOfUser(db, userId)).map(async (member) => ({
    member,
    organisation: toOrganisation(await readOrganisationRow(db, member.orgId)),
  }));
  const memberships = await Promise.all(reading);
  const organisations = memberships.map(({ organisation }) => organisation);
  return {
    memberships,
    user: await readUser(db, userId),
    clockRules: await readClockRules(db, organisations),
  };
}
