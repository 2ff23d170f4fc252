import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  allow,
  ask,
  balanceOf,
  decide,
  foundCrew,
  FRIDAY,
  MONDAY,
  NOW,
  record,
  reread,
  SATURDAY,
  TUESDAY,
} from '../support/leave.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });

test('a new work week or holiday recounts pending requests, and approved ones that are ahead', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  const pending = await ask(worker, FRIDAY, TUESDAY);
  const approved = await record(manager, colleague, FRIDAY, TUESDAY);
  const days = async () => [(await reread(owner, pending)).days, (await reread(owner, approved)).days];

  const stream = await listen(server, worker);
  await owner.put('work-weeks', { weekdays: [6, 5, 4, 3, 2, 1] });
  assert.deepEqual((await stream.next('leave.changed')).ids, [pending.id]);
  assert.deepEqual(await days(), [4, 4]);
  await owner.put('work-weeks', { memberId: worker.id, weekdays: [6, 7] });
  assert.deepEqual(await days(), [2, 4]);
  const holiday = await owner.post('holidays', { date: SATURDAY, name: 'Harbour Day' });
  assert.deepEqual(await days(), [1, 3]);
  await owner.put(`holidays/${holiday.id}`, { date: MONDAY, name: 'Harbour Day' });
  await owner.delete(`work-weeks/${worker.id}`);
  assert.deepEqual((await reread(owner, pending)).countedDates, [FRIDAY, SATURDAY, TUESDAY]);
  await owner.delete(`holidays/${holiday.id}`);
  assert.deepEqual([(await balanceOf(worker)).pending, (await balanceOf(colleague)).taken], [4, 4]);

  await assert.rejects(decide(manager, pending, 'approved', { version: pending.version }), {
    code: 'version_conflict',
  });
  assert.equal((await reread(owner, pending)).history.at(-1).kind, 'recounted');
});

test('the work calendar is the Owner’s, and works with leave switched off', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server, { modules: { leave: false } });
  const other = await foundCrew(server);
  await assert.rejects(ask(worker), { code: 'module_off' });
  await assert.rejects(manager.put('work-weeks', { weekdays: [1] }), { code: 'forbidden' });
  for (const body of [{ weekdays: [0] }, { weekdays: [1], memberId: other.worker.id }])
    await assert.rejects(owner.put('work-weeks', body), { code: 'invalid' });

  await owner.put('work-weeks', { memberId: worker.id, weekdays: [7, 6, 7] });
  const holiday = await owner.post('holidays', { date: MONDAY, name: ' Fair ' });
  await assert.rejects(owner.post('holidays', { date: MONDAY, name: 'Again' }), {
    fields: { date: 'This date is a holiday already: Fair.' },
  });
  await assert.rejects(other.owner.delete(`holidays/${holiday.id}`), { code: 'not_found' });
  assert.deepEqual(await worker.get('work-calendar'), {
    weekdays: [1, 2, 3, 4, 5],
    personalWeeks: [{ memberId: worker.id, weekdays: [6, 7] }],
    weeks: [{ memberId: worker.id, fromDate: '2026-06-08', weekdays: [6, 7] }],
    holidays: [holiday],
  });
  assert.deepEqual((await colleague.get('work-calendar')).personalWeeks, []);
});

test('a balance is the allowance and that year’s adjustments, less what is taken and pending', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  const adjust = (date, days, fields) =>
    owner.post('leave-adjustments', {
      memberId: worker.id,
      type: 'annual',
      date,
      days,
      reason: 'Carry-over',
      ...fields,
    });
  await record(manager, worker, FRIDAY, TUESDAY);
  await ask(worker, '2026-07-01', '2026-07-01', { halfDay: true });
  assert.deepEqual(await balanceOf(worker), { allowed: null, taken: 3, pending: 0.5, left: null });
  await assert.rejects(adjust('2026-01-01', 2), /no allowance in 2026/);

  await assert.rejects(allow(manager, 20), { code: 'forbidden' });
  await allow(owner, 20);
  await allow(owner, 11.2, { memberId: worker.id });
  const carryOver = await adjust('2026-01-01', 2.5);
  await adjust('2027-01-01', -1);
  await assert.rejects(adjust('2026-01-01', 1, { reason: ' ' }), { code: 'invalid' });
  assert.deepEqual(await balanceOf(worker), { allowed: 13.7, taken: 3, pending: 0.5, left: 10.2 });
  assert.deepEqual((await worker.get('leave-balances')).adjustments, [carryOver]);
  assert.equal((await balanceOf(worker, 'annual', 2027)).left, 10.2);
  assert.equal((await balanceOf(colleague)).left, 20);

  await owner.delete(`leave-adjustments/${carryOver.id}`);
  await allow(owner, null, { memberId: worker.id });
  assert.equal((await balanceOf(worker)).allowed, 20);
});

test('going over an allowance is marked for both sides, and the manager may still approve', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  await allow(owner, 2);
  assert.equal((await ask(colleague, FRIDAY, MONDAY)).overAllowance, false);
  const request = await ask(worker, FRIDAY, TUESDAY);
  assert.deepEqual([request.overAllowance, (await reread(manager, request)).overAllowance], [true, true]);
  await decide(manager, request, 'approved');
  assert.equal((await balanceOf(worker)).left, -1);
});
