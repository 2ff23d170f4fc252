// For the tests that hold a rule of core and its twin in SQL together, on rows that are made up at random.
import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { plusMs } from '@gig/core/zone';
import * as fc from 'fast-check';
import { readOrganisationRow, toOrganisation } from '../../src/modules/orgs/index.ts';
import { readMembers } from '../../src/modules/people/index.ts';
import { placeInBranches } from '../../src/modules/people/placement.ts';

/** A Wednesday, 23:00 in the zone of every firm. */
export const NOW = '2026-06-10T17:30:00.000Z';
export const ZONE = 'Asia/Kolkata';
export const ALL = { limit: 1000 };

export const roles = fc.constantFrom('worker', 'manager', 'owner');
/** Stands for one of a firm's people or branches. See `personAt` and `branchAt`. */
export const place = fc.nat(59);
export const upTo = (maxLength, item) => fc.array(item, { maxLength, size: 'max' });

/** One of these hours from now, or a millisecond to either side, as twins most often differ at an edge. */
export function instantsAround(...hours) {
  return fc
    .tuple(fc.constantFrom(...hours), fc.constantFrom(-1, 0, 1))
    .map(([hour, ms]) => plusMs(NOW, hour * 3_600_000 + ms));
}

const firms = fc.record({
  usesBranches: fc.constantFrom(true, true, true, false),
  branchCount: fc.constantFrom(0, 1, 2, 3, 8),
  people: fc.array(
    fc.record({
      role: roles,
      branches: fc.oneof(fc.constant([]), upTo(2, place), upTo(30, place)),
      hadBranch: fc.boolean(),
    }),
    { minLength: 3, maxLength: 6 },
  ),
});

async function insertFirm(db, orgId, { usesBranches, branchCount, people }) {
  const modulesOffSince = JSON.stringify(usesBranches ? {} : { branches: NOW });
  const settings = { timeZone: ZONE, plan: 'free', seatLimit: 9, lateGraceMin: 0, modulesOffSince };
  await db
    .insertInto('organisations')
    .values({ id: orgId, name: 'Firm', createdAt: NOW, ...settings })
    .execute();

  const [deletedId, ...branchIds] = Array.from({ length: branchCount + 1 }, () => randomUUIDv7());
  const branch = { orgId, name: 'Branch', address: '', lat: 0, lng: 0, radiusM: 100 };
  await db
    .insertInto('branches')
    .values([deletedId, ...branchIds].map((id) => ({ ...branch, id, archived: Number(id === deletedId) })))
    .execute();

  const memberIds = people.map(() => randomUUIDv7());
  for (const [index, { role, branches, hadBranch }] of people.entries()) {
    const member = { id: memberIds[index], orgId, displayName: 'Pat', role, status: 'active' };
    await db
      .insertInto('members')
      .values({ ...member, unplaced: Number(!hadBranch) })
      .execute();
    const own = new Set(branchCount > 0 ? branches.map((at) => branchIds[at % branchCount]) : []);
    await placeInBranches(db, { ...member, branchIds: [...own], homeBranchId: null });
  }

  const organisation = toOrganisation(await readOrganisationRow(db, orgId));
  const found = await readMembers(db, orgId, memberIds);
  const members = memberIds.map((id) => found.find((member) => member.id === id));
  const recordBranchIds = [null, deletedId, ...branchIds];
  return {
    orgId,
    organisation,
    members,
    branchIds,
    recordBranchIds,
    personAt: (at) => members[at % members.length],
    personOf: (id) => members.find((member) => member.id === id),
    /** What a record may name: no branch, a deleted one, or one in use. */
    branchAt: (at) => recordBranchIds[at % recordBranchIds.length],
  };
}

/**
 * Checks one random firm after another, each beside those before it. `store` turns a value of `plans` into rows, and
 * what it returns goes to `check`, which is called once with each member as the caller.
 */
export function forRandomFirms(server, { plans = fc.constant(), store = () => {}, check, numRuns = 25 }) {
  const property = fc.asyncProperty(firms, plans, async (drawn, plan) => {
    const orgId = randomUUIDv7();
    const [firm, stored] = await server.services.store.write({ orgId }, async ({ db }) => {
      const inserted = await insertFirm(db, orgId, drawn);
      return [inserted, await store(db, inserted, plan)];
    });
    for (const member of firm.members) {
      const caller = { member, organisation: firm.organisation, modulesOffSince: {} };
      await check({ db: server.db, caller, now: NOW }, firm, stored);
    }
  });
  return fc.assert(property, { seed: 1, numRuns, unbiased: true });
}

export function assertSameIds(found, expected, message) {
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(found), idsOf(expected), message);
}
