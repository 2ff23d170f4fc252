import { randomUUIDv7 } from 'node:crypto';
import type { Branch } from '@gig/core/branches/schemas';
import { hasRole } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import { rememberZone } from '../orgs/index.ts';
import { addToBranch, keepingFormerHomes } from '../people/index.ts';

// For many branches at once. Whoever calls these has checked rights, announces the change, and follows starts and zones.

type Details = Pick<Branch, 'name' | 'address' | 'lat' | 'lng' | 'radiusM' | 'shiftStart' | 'timeZone'>;

async function rememberZones({ db, caller }: Writing, branches: readonly Partial<Details>[]): Promise<void> {
  for (const zone of new Set(branches.flatMap(({ timeZone }) => timeZone ?? [])))
    await rememberZone(db, caller.organisation.id, zone);
}

/** A manager manages those that they add. */
export async function insertBranches(writing: Writing, branches: readonly Details[]): Promise<void> {
  if (branches.length === 0) return;
  const { db, caller, now } = writing;
  const { id: orgId, timeZone } = caller.organisation;
  const rows = branches.map((each) => ({
    ...each,
    id: randomUUIDv7(),
    orgId,
    archived: 0 as const,
    deletedOn: null,
  }));
  await db.insertInto('branches').values(rows).execute();
  await rememberZones(writing, branches);
  if (hasRole(caller, 'owner')) return;
  const memberIds = [caller.member.id];
  await keepingFormerHomes(db, { orgId, fromDate: dayIn(now, timeZone), memberIds }, async () => {
    for (const { id } of rows) await addToBranch(db, orgId, id, memberIds);
  });
}

export async function updateBranches(
  writing: Writing,
  branches: readonly { id: string; changes: Partial<Details> }[],
): Promise<void> {
  for (const { id, changes } of branches)
    await writing.db.updateTable('branches').set(changes).where('id', '=', id).execute();
  await rememberZones(
    writing,
    branches.map(({ changes }) => changes),
  );
}
