import assert from 'node:assert/strict';
import { test } from 'node:test';
import { homeAmong } from '@gig/core/people/homeBranch';
import { asColleague, maySee, oversees } from '@gig/core/permissions';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import {
  addToBranch,
  overseenBranch,
  readMembers,
  removeFromBranch,
  visiblePerson,
} from '../../src/modules/people/index.ts';
import { serverForFile } from '../support/suite.ts';
import { assertSameIds, forRandomFirms, place } from '../support/twins.ts';

const server = await serverForFile();
const membersOf = ({ orgId }) => server.db.selectFrom('members').select('id').where('orgId', '=', orgId);

test('SQL shows the people whom core lets a caller see, as an overseer and as a colleague', () =>
  forRandomFirms(server, {
    numRuns: 80,
    async check({ caller }, firm) {
      for (const viewer of [caller, asColleague(caller)]) {
        assertSameIds(
          await membersOf(firm).where(visiblePerson(viewer, 'members.id')).execute(),
          firm.members.filter((person) => maySee(viewer, person)),
        );
      }
    },
  }));

test('SQL shows the records and the work that core lets a caller see, whichever branch they name', () =>
  forRandomFirms(server, {
    numRuns: 60,
    async check({ db, caller }, firm) {
      const { rows } = await sql`
        select "memberId", "branchId",
          case when ${visiblePerson(caller, 'memberId', 'branchId')} then 1 else 0 end as "isSeen",
          case when ${overseenBranch(caller, 'branchId')} then 1 else 0 end as "isOverseen"
        from (select id as "memberId" from members where "orgId" = ${firm.orgId}) as people,
          (select id as "branchId" from branches where "orgId" = ${firm.orgId} union all select null) as places
      `.execute(db);
      assert.equal(rows.length, firm.members.length * firm.recordBranchIds.length);
      for (const { memberId, branchId, isSeen, isOverseen } of rows) {
        assert.equal(!!isSeen, maySee(caller, firm.personOf(memberId), branchId));
        assert.equal(!!isOverseen, oversees(caller, [branchId]));
      }
    },
  }));

test('joining or leaving a branch gives the home branch that core would', () =>
  forRandomFirms(server, {
    plans: fc.record({ branch: place, joins: fc.boolean() }),
    async store(db, { orgId, members, branchIds }, { branch, joins }) {
      const branchId = branchIds[branch % branchIds.length];
      if (!branchId) return;
      const outside = members.filter((member) => !member.branchIds.includes(branchId)).map(({ id }) => id);
      await (joins ? addToBranch(db, orgId, branchId, outside) : removeFromBranch(db, branchId));
    },
    async check({ db, caller: { member: before } }, { orgId }) {
      const [after] = await readMembers(db, orgId, [before.id]);
      assert.equal(after.homeBranchId, homeAmong(after.branchIds, before.homeBranchId));
    },
  }));
