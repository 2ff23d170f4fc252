import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { grantableRoles } from '@gig/core/people/invites';
import { hasRole, mayEditPerson } from '@gig/core/permissions';
import * as fc from 'fast-check';
import { listInvites } from '../../src/modules/joining/invites.ts';
import { serverForFile } from '../support/suite.ts';
import { ALL, assertSameIds, forRandomFirms, place, roles, upTo } from '../support/twins.ts';

const server = await serverForFile();

test('a manager is shown the invites of those whom core lets them invite and then edit', () =>
  forRandomFirms(server, {
    plans: upTo(10, fc.record({ role: roles, branch: place })),
    async store(db, { orgId, branchIds }, plans) {
      const invites = plans.map(({ role, branch }) => {
        const [id, branchId] = [randomUUIDv7(), branchIds[branch % (branchIds.length + 1)] ?? null];
        return { id, code: id, orgId, role, branchId, name: '', expiresAt: '2099-01-01T00:00:00.000Z' };
      });
      for (const invite of invites) await db.insertInto('invites').values(invite).execute();
      return invites;
    },
    async check(reading, firm, invites) {
      const { caller } = reading;
      if (!hasRole(caller, 'manager')) return;
      const overseenByAll = firm.branchIds.length === 0;
      const isTheirs = ({ id, role, branchId }) =>
        grantableRoles(caller).includes(role) &&
        mayEditPerson(caller, { id, role, branchIds: branchId ? [branchId] : [], overseenByAll });
      assertSameIds((await listInvites(reading, ALL)).items, invites.filter(isTheirs));
    },
  }));
