import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { hasRole } from '@gig/core/permissions';
import { mayPlanAt, maySeeShift } from '@gig/core/schedule/permissions';
import { plannableShift, visibleShift } from '../../src/modules/schedule/access.ts';
import { serverForFile } from '../support/suite.ts';
import { assertSameIds, forRandomFirms, NOW, ZONE } from '../support/twins.ts';

const server = await serverForFile();

test('SQL shows the shifts that core lets a caller see, and those that it lets them plan', () =>
  forRandomFirms(server, {
    async store(db, { orgId, members, recordBranchIds }) {
      const times = { day: '2026-06-10', timeZone: ZONE, start: NOW, end: NOW, breakMin: 0 };
      const rows = [null, ...members.map(({ id }) => id)].flatMap((memberId) =>
        recordBranchIds.flatMap((branchId) =>
          [0, 1].map((published) => ({ id: randomUUIDv7(), orgId, memberId, branchId, published, ...times })),
        ),
      );
      await db.insertInto('shifts').values(rows).execute();
      return rows;
    },
    async check({ db, caller }, firm, rows) {
      const shifts = db.selectFrom('shifts').select('id').where('orgId', '=', firm.orgId);
      const holderOf = ({ memberId }) => firm.personOf(memberId) ?? null;
      assertSameIds(
        await shifts.where(visibleShift(caller)).execute(),
        rows.filter((row) => maySeeShift(caller, row, holderOf(row))),
      );
      if (!hasRole(caller, 'manager')) return;
      assertSameIds(
        await shifts.where(plannableShift(caller)).execute(),
        rows.filter((row) => mayPlanAt(caller, row.branchId, holderOf(row))),
      );
    },
  }));
