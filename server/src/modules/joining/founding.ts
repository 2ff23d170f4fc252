import { randomUUIDv7 } from 'node:crypto';
import { forbidden } from '@gig/core/errors';
import {
  DEFAULT_LATE_GRACE_MIN,
  FREE_SEATS,
  MAX_ORGANISATIONS,
  type NewOrganisation,
  type Organisation,
} from '@gig/core/orgs/schemas';
import { orgsServerMessages } from '@gig/core/orgs/serverMessages';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Services } from '../../platform/services.ts';
import { mayFoundOrganisations, requireEmailAccount } from '../accounts/index.ts';
import { toOrganisation, readOrganisationRow, type OrganisationRow } from '../orgs/index.ts';
import { listMembersOfUser, enrol } from '../people/index.ts';

export async function insertOrganisation(
  db: Db,
  { id, name, timeZone }: Required<NewOrganisation>,
  now: Instant,
): Promise<OrganisationRow> {
  const row: OrganisationRow = {
    id,
    name,
    timeZone,
    plan: 'free',
    seatLimit: FREE_SEATS,
    modulesOffSince: '{}',
    lateGraceMin: DEFAULT_LATE_GRACE_MIN,
    pay: '{}',
    formerWeeks: '[]',
    formerDueWeeks: '[]',
    closedThrough: null,
    createdAt: now,
  };
  await db.insertInto('organisations').values(row).execute();
  return row;
}

export function createOrganisation(
  { store, settings, now }: Services,
  userId: string,
  { id = randomUUIDv7(), name, timeZone }: NewOrganisation,
): Promise<Organisation> {
  return store.write({ orgId: id }, async ({ db }) => {
    const user = await requireEmailAccount(db, userId);
    const memberships = await listMembersOfUser(db, userId);
    // The app names the id, so that sending the form again after a lost answer makes no second organisation.
    if (memberships.some(({ orgId, status }) => orgId === id && status === 'active')) {
      return toOrganisation(await readOrganisationRow(db, id));
    }
    if (memberships.length >= MAX_ORGANISATIONS) {
      throw forbidden(orgsServerMessages.tooMany({ count: MAX_ORGANISATIONS }));
    }
    if (!(await mayFoundOrganisations(db, settings))) {
      throw forbidden(orgsServerMessages.operatorAdds);
    }
    const row = await insertOrganisation(db, { id, name, timeZone }, now());
    await enrol(db, row, user, { role: 'owner', branchIds: [] }, row.createdAt);
    return toOrganisation(row);
  });
}
