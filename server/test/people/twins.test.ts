import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachDay } from '@gig/core/days';
import { homeAmong } from '@gig/core/people/homeBranch';
import { asColleague, maySee, oversees } from '@gig/core/permissions';
import { AttendanceTally } from '@gig/core/reports/attendanceTally';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import {
  addToBranch,
  listRoleChanges,
  overseenBranch,
  readMembers,
  removeFromBranch,
  visiblePerson,
  wasWorkerOn,
} from '../../src/modules/people/index.ts';
import { serverForFile } from '../support/suite.ts';
import { assertSameIds, forRandomFirms, place, roles, upTo } from '../support/twins.ts';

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

test('somebody was a worker on the same days for the day’s summary as for the report', () => {
  const days = eachDay('2026-06-01', '2026-06-04');
  const everyDay = {
    weeks: new Map([[null, [{ fromDate: null, weekdays: [1, 2, 3, 4, 5, 6, 7] }]]]),
    holidays: new Map(),
  };
  return forRandomFirms(server, {
    numRuns: 15,
    plans: upTo(10, fc.record({ person: place, day: fc.constantFrom(...days), formerRole: roles })),
    async store(db, { orgId, personAt }, changes) {
      for (const { person, ...change } of changes) {
        const row = { ...change, orgId, memberId: personAt(person).id };
        await db
          .insertInto('roleChanges')
          .values(row)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
    },
    async check({ db, caller: { member } }, firm) {
      const tally = new AttendanceTally({ from: days[0], to: days.at(-1) }, days.at(-1), everyDay);
      const changes = await listRoleChanges(db, firm.orgId, days[0]);
      tally.expect({
        memberId: member.id,
        isWorkerNow: member.role === 'worker',
        roleChanges: changes.filter(({ memberId }) => memberId === member.id),
        employments: [{ fromDay: days[0], toDay: null }],
        onLeave: [],
      });
      for (const { from: day, expected } of tally.count().byPeriod) {
        const found = await membersOf(firm).where('id', '=', member.id).where(wasWorkerOn(day)).execute();
        assert.equal(found.length, expected, day);
      }
    },
  });
});
