import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit } from '@gig/core/edits';
import { forbidden } from '@gig/core/errors';
import {
  DEFAULT_LATE_GRACE_MIN,
  FREE_SEATS,
  MAX_ORGANISATIONS,
  moduleNames,
  type NewOrganisation,
  type Organisation,
  type OrganisationChanges,
} from '@gig/core/orgs/schemas';
import type { Instant } from '@gig/core/zone';
import { mayFoundOrganisations } from '../accounts/admission.ts';
import { readUser } from '../accounts/service.ts';
import type { Db } from '../../platform/db/schema.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Caller, Writing } from '../../platform/http/context.ts';
import { settleStranded } from '../people/leftRunning.ts';
import { enrol } from '../people/membership.ts';
import { listMembersOfUser } from '../people/queries.ts';
import type { Services } from '../../platform/services.ts';
import { readOrganisationRow, toOrganisation } from './queries.ts';
import type { OrganisationRow } from './tables.ts';
import { rememberFormerZone } from './zones.ts';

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
    const memberships = await listMembersOfUser(db, userId);
    // The app names the id, so that sending the form again after a lost answer makes no second organisation.
    if (memberships.some(({ orgId, status }) => orgId === id && status === 'active')) {
      return toOrganisation(await readOrganisationRow(db, id));
    }
    if (memberships.length >= MAX_ORGANISATIONS) {
      throw forbidden(`One account can be in at most ${MAX_ORGANISATIONS} organisations.`);
    }
    if (!(await mayFoundOrganisations(db, settings))) {
      throw forbidden('On this server, its operator adds organisations. Ask them for an invite code.');
    }
    const row = await insertOrganisation(db, { id, name, timeZone }, now());
    await enrol(db, row, await readUser(db, userId), { role: 'owner', branchIds: [] }, row.createdAt);
    return toOrganisation(row);
  });
}

export async function changeOrganisation(
  { db, caller, now, announce }: Writing,
  edit: OrganisationChanges,
): Promise<Organisation> {
  const row = await readOrganisationRow(db, caller.organisation.id);
  const { modules = {}, ...settings } = mergeEdit(row, edit);
  const offSince = JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'];
  for (const name of moduleNames) {
    if (modules[name] === true) delete offSince[name];
    if (modules[name] === false) offSince[name] ??= now;
  }
  const changes = { ...settings, modulesOffSince: JSON.stringify(offSince) };
  await db.updateTable('organisations').set(changes).where('id', '=', row.id).execute();
  if (settings.timeZone) await rememberFormerZone(db, row.id, row.timeZone);
  if (modules.attendance === false || modules.time === false)
    await settleStranded({ db, announce }, row.id, now, caller.member);
  announce(orgChanged(row.id));
  return toOrganisation({ ...row, ...changes });
}
