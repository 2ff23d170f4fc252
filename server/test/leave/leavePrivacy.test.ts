import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillPath } from '../../../core/src/route.ts';
import { leavePersonalData } from '../../src/modules/leave/personalData.ts';
import {
  allow,
  ask,
  decide,
  foundCrew,
  FRIDAY,
  JUNE,
  MONDAY,
  NOW,
  record,
  reread,
  TUESDAY,
} from '../support/leave.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { eraseFrom, exportOf } from '../support/traces.ts';

const server = await serverForFile({ now: NOW });

test('a worker gets no colleague’s type or reason from any route, event or file', async () => {
  const { id, worker, colleague, manager, owner } = await foundCrew(server);
  const stream = await listen(server, worker);
  const request = await ask(colleague, '2026-06-08', TUESDAY, { type: 'sick', reason: 'Secret surgery' });
  await decide(manager, request, 'approved', { comment: 'Secret wishes' });
  await ask(colleague, '2026-06-22', '2026-06-22', { type: 'sick', reason: 'Secret check-up' });
  await owner.patch('', { name: 'Harbour Guards' });
  await stream.next('org.changed');
  stream.close();
  assert.deepEqual(
    stream.events.filter(({ type }) => type !== 'org.changed'),
    [{ type: 'leave.changed', orgId: id, ids: [request.id] }],
  );

  const reads = server.api.routes.filter(
    ({ route }) => route.method === 'GET' && route.path.startsWith('/orgs/:org'),
  );
  const answered = new Set();
  for (const { route } of reads) {
    for (const about of ['', `&memberId=${colleague.id}`]) {
      const path = fillPath(route.path, { org: id, id: request.id, memberId: colleague.id });
      const { status, body } = await worker.send('GET', `${path}?${JUNE}&pending=include${about}`);
      if (status === 200) answered.add(route.path.split('/').at(-1));
      // Their own balances name every type.
      if (route.path.endsWith('leave-balances') && !about)
        assert.ok(body.items.every(({ taken }) => taken === 0));
      else assert.doesNotMatch(JSON.stringify(body), /sick|secret/i, route.path);
    }
  }
  for (const name of ['home', 'leave-requests', 'leave-calendar', 'leave-calendar.ics'])
    assert.ok(answered.has(name), name);
  await assert.rejects(decide(worker, request, 'cancelled'), { code: 'not_found' });
  assert.deepEqual((await worker.get(`leave-calendar?${JUNE}&pending=include`)).items, [
    {
      id: request.id,
      memberId: colleague.id,
      displayName: 'Cara Diaz',
      startDate: '2026-06-08',
      endDate: TUESDAY,
      halfDay: false,
      halfDayPart: null,
      status: 'approved',
    },
  ]);
});

test('the calendar and its events stay within a branch, and managers can add pending requests', async () => {
  const { worker, colleague, manager, owner, branch, addBranch, hire } = await foundCrew(server);
  const uptown = await addBranch({ name: 'Uptown' });
  const outsider = await hire('worker', { branch: uptown });
  const stream = await listen(server, outsider);
  await record(manager, worker, FRIDAY, FRIDAY, { type: 'unpaid' });
  await ask(colleague, MONDAY);
  await owner.patch('', { name: 'Harbour Guards' });
  await stream.next('org.changed');
  stream.close();
  assert.ok(stream.events.every(({ type }) => type === 'org.changed'));

  const seenBy = async (person, query = '') =>
    (await person.get(`leave-calendar?${JUNE}&pending=include${query}`)).items.map(
      ({ type, status }) => `${status} ${type}`,
    );
  assert.deepEqual(await seenBy(outsider, `&branchId=${branch.id}`), []);
  assert.deepEqual(await seenBy(manager), ['approved unpaid', 'pending annual']);
  assert.deepEqual(await seenBy(owner, `&branchId=${uptown.id}`), []);
  await assert.rejects(owner.get('leave-calendar?from=2020-01-01&to=2026-01-01'), { code: 'invalid' });
});

test('the calendar file has an all-day event for each approval, and a name stays text in it', async () => {
  const { manager, branch, hire, colleague } = await foundCrew(server);
  await record(manager, await hire('worker', { branch, name: 'Lee; Jo, Jr' }), FRIDAY, TUESDAY, {
    type: 'sick',
  });
  await ask(colleague);
  const { headers, body } = await manager.send('GET', `leave-calendar.ics?${JUNE}`);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.deepEqual(
    body.split('\r\n').filter((line) => /^(DTSTART|DTEND|SUMMARY|DESCRIPTION)/.test(line)),
    ['DTSTART;VALUE=DATE:20260612', 'DTEND;VALUE=DATE:20260617', 'SUMMARY:Lee\\; Jo\\, Jr: on leave'],
  );
});

test('erasing a person removes text by and about them, and keeps the dates', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  const own = await decide(owner, await ask(manager, FRIDAY, TUESDAY, { reason: 'Secret' }), 'approved', {
    comment: 'Secret',
  });
  const decided = await decide(
    manager,
    await ask(colleague, FRIDAY, FRIDAY, { reason: 'Wedding' }),
    'approved',
    { comment: 'Secret' },
  );
  const recorded = await record(manager, worker, MONDAY, MONDAY, { reason: 'Secret' });
  await allow(owner, 20);
  await owner.post('leave-adjustments', {
    memberId: manager.id,
    type: 'annual',
    date: FRIDAY,
    days: 1,
    reason: 'Secret',
  });
  const exported = () => exportOf(server, leavePersonalData, manager.member);
  const before = await exported();
  assert.deepEqual(
    [before.leaveRequests.length, before.leaveHistory.length, before.leaveAdjustments[0].reason],
    [1, 2, 'Secret'],
  );

  await eraseFrom(server, leavePersonalData, manager.member);
  const after = await Promise.all([own, decided, recorded].map((request) => reread(owner, request)));
  assert.doesNotMatch(JSON.stringify([after, await exported()]), /Secret/);
  assert.deepEqual([after[0].days, after[1].reason], [3, 'Wedding']);
});
