import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { record } from '../support/leave.ts';
import {
  close,
  DECEMBER,
  hoursOf,
  NOVEMBER,
  NOW,
  OCTOBER,
  payrollOf,
  punch,
  rowOf,
  work,
} from '../support/pay.ts';
import { plan } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';
import { log } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const FROM_SUNDAY = { weekStartsOn: 7, overtime: { weeklyMin: 2400 } };

async function siteWith(pay) {
  const site = await staffedSite(server, { seats: 10 });
  await site.owner.patch('', { pay });
  return site;
}

test('an organisation starts with weeks from Monday, months, and no overtime', async () => {
  const { owner } = await foundCompany(server);
  assert.deepEqual((await owner.get('')).pay, {
    weekStartsOn: 1,
    period: { kind: 'month' },
    overtime: { weeklyMin: null, dailyMin: null, doubleMin: null },
    autoBreak: null,
    travelMin: 90,
    draftFromPunches: true,
  });
});

test('a change keeps the settings that it does not name, and two Owners clash only on the same one', async () => {
  const { owner } = await foundCompany(server);
  const { pay: seen } = await owner.patch('', { pay: { overtime: { weeklyMin: 2400 } } });
  await owner.patch('', { pay: { travelMin: 30, overtime: { dailyMin: 480 } } });
  const { pay } = await owner.patch('', { pay: { ...seen, draftFromPunches: false }, seen: { pay: seen } });
  assert.deepEqual(pay, {
    ...seen,
    travelMin: 30,
    draftFromPunches: false,
    overtime: { weeklyMin: 2400, dailyMin: 480, doubleMin: null },
  });
  await assert.rejects(owner.patch('', { pay: { travelMin: 60 }, seen: { pay: seen } }), {
    code: 'version_conflict',
  });
  await assert.rejects(owner.patch('', { pay: { overtime: { doubleMin: 480 } } }), { code: 'invalid' });
});

test('8 h a day from Sunday to Friday is 40 regular and 8 overtime', async () => {
  const { owner, manager, worker } = await siteWith(FROM_SUNDAY);
  await work(manager, worker, '2026-10-11', '2026-10-16');
  assert.deepEqual(hoursOf(rowOf(await payrollOf(owner, OCTOBER), worker)), [40, 8, 0]);
});

test('with 8 and 12 a day too, five days of 13 h are 40, 20 and 5', async () => {
  const { owner, manager, worker } = await siteWith({
    weekStartsOn: 7,
    overtime: { weeklyMin: 2400, dailyMin: 480, doubleMin: 720 },
  });
  await work(manager, worker, '2026-10-12', '2026-10-16', '06:00', '19:00');
  assert.deepEqual(hoursOf(rowOf(await payrollOf(owner, OCTOBER), worker)), [40, 20, 5]);
});

test('twice a month, the period to the 15th has 40 and 0, and the next 0 and 8', async () => {
  const { owner, manager, worker } = await siteWith({ ...FROM_SUNDAY, period: { kind: 'half_month' } });
  await work(manager, worker, '2026-10-11', '2026-10-16');
  const hoursIn = async (from, to) => hoursOf(rowOf(await payrollOf(owner, { from, to }), worker));
  assert.deepEqual(await hoursIn('2026-10-01', '2026-10-15'), [40, 0, 0]);
  assert.deepEqual(await hoursIn('2026-10-16', '2026-10-31'), [0, 8, 0]);
});

test('hours are on a branch’s own holiday only if they count at that branch', async () => {
  const { owner, manager, worker, branch, addBranch } = await siteWith({});
  const south = await addBranch({ name: 'South' });
  await owner.post('holidays', { date: '2026-10-12', name: 'Regatta', branchIds: [branch.id] });
  await owner.post('holidays', { date: '2026-10-13', name: 'Fair', branchIds: [south.id] });
  await work(manager, worker, '2026-10-12', '2026-10-12', '09:00', '12:00');
  await work(manager, worker, '2026-10-13', '2026-10-13');
  assert.equal(rowOf(await payrollOf(owner, OCTOBER), worker).holidayMinutes, 180);
});

test('a row keeps unapproved hours apart, and has hours on holidays and leave by type', async () => {
  const { owner, manager, worker } = await siteWith({});
  await owner.post('holidays', { date: '2026-10-13', name: 'Founders’ Day' });
  await work(manager, worker, '2026-10-12', '2026-10-13');
  await log(worker, '09:00', '12:00', { day: '2026-10-20' });
  await record(manager, worker, '2026-10-29', '2026-11-03');
  await record(manager, worker, '2026-10-05', '2026-10-05', { type: 'sick' });
  const { regularMinutes, unapprovedMinutes, holidayMinutes, leaveDays, leaveByType } = rowOf(
    await payrollOf(owner, OCTOBER),
    worker,
  );
  assert.deepEqual(
    { regularMinutes, unapprovedMinutes, holidayMinutes, leaveDays, leaveByType },
    {
      regularMinutes: 960,
      unapprovedMinutes: 180,
      holidayMinutes: 480,
      leaveDays: 3,
      leaveByType: { annual: 2, sick: 1 },
    },
  );
});

test('somebody who has left is still paid', async () => {
  const { owner, manager, worker } = await siteWith({});
  await work(manager, worker, '2026-10-12', '2026-10-12');
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  const row = rowOf(await close(owner, OCTOBER), worker);
  assert.deepEqual([hoursOf(row), row.hasLeft], [[8, 0, 0], true]);
});

test('a manager sees the whole figures of their own people, and of no Owner or guest', async () => {
  const { owner, manager, worker, branch, addBranch, hire } = await siteWith({});
  const other = await addBranch({ name: 'Hilltop', lat: 52 });
  const guest = await hire('worker', { branch: other, name: 'Gus Ferro' });
  await log(guest, '09:00', '12:00', { day: '2026-10-12', branchId: branch.id });
  await log(worker, '09:00', '12:00', { day: '2026-10-12', branchId: other.id });
  await work(owner, owner, '2026-10-12', '2026-10-12');
  const namesFor = async (viewer, filter) =>
    (await payrollOf(viewer, { ...OCTOBER, ...filter })).rows.map(({ displayName }) => displayName);
  for (const isClosed of [false, true]) {
    if (isClosed) await close(owner, OCTOBER, { carry: true });
    assert.deepEqual(await namesFor(owner), ['Gus Ferro', 'Olivia Hart', 'Wes Amari']);
    assert.deepEqual(await namesFor(owner, { branchId: other.id }), ['Gus Ferro']);
    assert.deepEqual(await namesFor(manager), ['Wes Amari']);
  }
});

test('a worker sees what is approved, what is expected, and later what was paid', async () => {
  const { owner, manager, worker } = await siteWith(FROM_SUNDAY);
  await work(manager, worker, '2026-10-11', '2026-10-15');
  await log(worker, '09:00', '12:00', { day: '2026-10-16' });
  const open = await worker.get('payroll/person?day=2026-10-20');
  assert.deepEqual(
    [
      open.from,
      open.closed,
      hoursOf(open.row),
      hoursOf(open.expected),
      open.exceptions.map(({ kind }) => kind),
    ],
    [OCTOBER.from, false, [40, 0, 0], [40, 3, 0], ['unsubmitted']],
  );
  await close(owner, OCTOBER, { carry: true });
  const paid = await worker.get('payroll/person?day=2026-10-20');
  assert.deepEqual([paid.closed, paid.row, paid.days], [true, open.row, open.days]);
  assert.deepEqual(
    paid.days.map(({ branchName }) => branchName),
    Array(5).fill('Dockside'),
  );
});

test('the periods are listed from today’s back to the first hours, with the one to run', async () => {
  const { owner, manager, worker } = await siteWith({});
  const listed = async () => {
    const { items, next } = await worker.get('payroll/periods');
    return [items.map(({ from, closed }) => (closed ? `${from} closed` : from)), next.from];
  };
  assert.deepEqual(await listed(), [[DECEMBER.from], DECEMBER.from]);
  await work(manager, worker, '2026-09-14', '2026-09-14');
  assert.deepEqual(await listed(), [['2026-12-01', '2026-11-01', '2026-10-01', '2026-09-01'], NOVEMBER.from]);
  await close(owner, OCTOBER);
  assert.deepEqual(await listed(), [
    ['2026-12-01', '2026-11-01', '2026-10-01 closed', '2026-09-01 closed'],
    NOVEMBER.from,
  ]);
});

test('a manager is warned of who is about to cross into overtime, counting the time on the clock', async () => {
  const { owner, manager, worker } = await siteWith({});
  for (const day of ['2026-12-07', '2026-12-08', '2026-12-09']) await log(worker, '07:00', '18:00', { day });
  assert.equal((await manager.get('home')).pay, undefined);
  await owner.patch('', { pay: { overtime: { weeklyMin: 2400 } } });
  assert.deepEqual((await manager.get('home')).pay, { nearOvertimeCount: 0, nearOvertime: [] });

  await punch(server, worker, '2026-12-10', '08:00', null);
  await log(worker, '09:00', '10:00', { day: '2026-12-10' });
  const warning = {
    memberId: worker.id,
    displayName: worker.name,
    limit: 'weekly',
    limitMinutes: 2400,
    workedMinutes: 37 * 60,
    plannedMinutes: 0,
  };
  assert.deepEqual((await manager.get('home')).pay, { nearOvertimeCount: 1, nearOvertime: [warning] });
  assert.deepEqual((await manager.get('payroll/near-overtime')).items, [warning]);
  assert.equal((await worker.get('home')).pay, undefined);
});

test('the warning comes early when the shifts still to come will pass the threshold', async () => {
  const { manager, worker } = await siteWith({ overtime: { weeklyMin: 2400 } });
  for (const day of ['2026-12-07', '2026-12-08']) await log(worker, '07:00', '19:00', { day });
  const near = async () =>
    (await manager.get('payroll/near-overtime')).items.map(({ workedMinutes, plannedMinutes }) => [
      workedMinutes / 60,
      plannedMinutes / 60,
    ]);
  await plan(manager, worker, '2026-12-11');
  assert.deepEqual(await near(), []);
  await plan(manager, worker, '2026-12-12');
  assert.deepEqual(await near(), [[24, 24]]);
});

test('pay works with every other module off', async () => {
  const modules = { attendance: false, tasks: false, leave: false, branches: false };
  const { owner, hire } = await foundCompany(server, { modules });
  const worker = await hire('worker');
  await log(worker, '09:00', '17:00', { day: '2026-10-12' });
  const { exceptions } = await payrollOf(owner, OCTOBER);
  assert.deepEqual(
    exceptions.map(({ kind, week }) => [kind, week]),
    [['unsubmitted', 'no_punches']],
  );
  await owner.post('payroll/approve', { to: OCTOBER.to, exceptions });
  assert.deepEqual(hoursOf(rowOf(await close(owner, OCTOBER), worker)), [8, 0, 0]);
});
