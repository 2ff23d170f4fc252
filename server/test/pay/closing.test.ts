import assert from 'node:assert/strict';
import { test } from 'node:test';
import { erasePerson } from '../../src/modules/deletion/erasure.ts';
import { staffedSite } from '../support/attendance.ts';
import { record } from '../support/leave.ts';
import {
  approve,
  checkNow,
  close,
  DECEMBER,
  hoursOf,
  kindsOf,
  NOVEMBER,
  NOW,
  OCTOBER,
  payrollOf,
  piecesOf,
  punch,
  refsOf,
  rowOf,
  withdraw,
  work,
} from '../support/pay.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

async function siteWith(pay = { overtime: { weeklyMin: 2400 } }) {
  const site = await staffedSite(server, { seats: 10 });
  await site.owner.patch('', { pay });
  const adjustmentsIn = async (range) =>
    hoursOf(rowOf(await payrollOf(site.owner, range), site.worker)?.adjustments);
  return { ...site, adjustmentsIn };
}

test('a period with exceptions is refused, unless they are carried', async () => {
  const { owner, worker } = await siteWith();
  await log(worker, '09:00', '17:00', { day: '2026-10-12' });
  await assert.rejects(close(owner, OCTOBER), { status: 409, code: 'unsettled' });
  assert.equal((await payrollOf(owner, OCTOBER)).closed, false);
  assert.equal((await close(owner, OCTOBER, { carry: true })).closed, true);
  await assert.rejects(close(owner, NOVEMBER), { code: 'unsettled' });
});

test('closing gives the figures that were shown, and closing twice changes nothing', async () => {
  const { owner, manager, worker } = await siteWith();
  await work(manager, worker, '2026-10-12', '2026-10-17');
  const { rows } = await payrollOf(owner, OCTOBER);
  const [closed, again] = await Promise.all([close(owner, OCTOBER), close(owner, OCTOBER)]);
  assert.deepEqual([closed.rows, again, await payrollOf(owner, OCTOBER)], [rows, closed, closed]);
});

test('only a whole period closes, in order, and before its end only by carrying', async () => {
  const { owner, manager, worker } = await siteWith();
  await assert.rejects(close(owner, { ...OCTOBER, to: '2026-10-30' }), { code: 'invalid' });
  await close(owner, { from: '2026-08-01', to: '2026-08-31' });
  await work(manager, worker, '2026-10-12', '2026-10-12');
  await assert.rejects(close(owner, NOVEMBER), {
    code: 'bad_transition',
    message: /2026-10-01 to 2026-10-31/,
  });
  // September is empty.
  await close(owner, OCTOBER);
  await assert.rejects(close(owner, DECEMBER), { code: 'unsettled' });
  await close(owner, DECEMBER, { carry: true });
  await assert.rejects(close(owner, { from: '2027-01-01', to: '2027-01-31' }, { carry: true }), {
    code: 'bad_transition',
  });
});

test('2 h more in a closed 40 h week is 2 h of overtime in the next open period, once', async () => {
  const { owner, manager, worker, adjustmentsIn } = await siteWith();
  await work(manager, worker, '2026-10-12', '2026-10-16');
  const closed = await close(owner, OCTOBER);
  await punch(server, worker, '2026-10-12', '18:00', '20:00');
  assert.deepEqual(await adjustmentsIn(NOVEMBER), [0, 0, 0]);
  await approve(
    manager,
    worker,
    (await piecesOf(worker, OCTOBER)).filter(({ status }) => status === 'draft'),
  );

  assert.deepEqual(await payrollOf(owner, OCTOBER), closed);
  assert.deepEqual(
    [await adjustmentsIn(NOVEMBER), await adjustmentsIn(DECEMBER)],
    [
      [0, 2, 0],
      [0, 0, 0],
    ],
  );
  await close(owner, NOVEMBER, { carry: true });
  assert.deepEqual(
    [await adjustmentsIn(NOVEMBER), await adjustmentsIn(DECEMBER)],
    [
      [0, 2, 0],
      [0, 0, 0],
    ],
  );
});

test('a withdrawn approval is a negative adjustment, and approving it again undoes that', async () => {
  const { owner, manager, worker, adjustmentsIn } = await siteWith();
  const [monday] = await work(manager, worker, '2026-10-12', '2026-10-17', '09:00', '16:00');
  await close(owner, OCTOBER);
  await withdraw(manager, [monday]);
  assert.deepEqual(await adjustmentsIn(NOVEMBER), [-5, -2, 0]);
  await approve(manager, worker, [monday]);
  assert.deepEqual(await payrollOf(owner, NOVEMBER).then(({ rows }) => rows), []);
});

test('late hours in a week that the closing cut move that week’s open days into overtime', async () => {
  const { owner, manager, worker } = await siteWith();
  await work(manager, worker, '2026-10-28', '2026-11-01');
  await close(owner, OCTOBER);
  await work(manager, worker, '2026-10-27', '2026-10-27', '09:00', '12:00');
  const row = rowOf(await payrollOf(owner, NOVEMBER), worker);
  assert.deepEqual(
    [hoursOf(row), hoursOf(row.adjustments)],
    [
      [5, 3, 0],
      [3, 0, 0],
    ],
  );
});

test('a closed period stays after a rename, a new holiday, late leave and other settings', async () => {
  const { owner, manager, worker, branch, adjustmentsIn } = await siteWith();
  await work(manager, worker, '2026-10-12', '2026-10-17');
  await record(manager, worker, '2026-10-05', '2026-10-06');
  const closed = await close(owner, OCTOBER);
  const { days } = await worker.get('payroll/person?day=2026-10-01');

  await worker.patch('/me', { displayName: 'Wes Okoye' });
  await owner.patch(`branches/${branch.id}`, { name: 'Quayside' });
  await owner.post('holidays', { date: '2026-10-13', name: 'Founders’ Day' });
  await record(manager, worker, '2026-10-20', '2026-10-20', { type: 'sick' });
  await owner.patch('', {
    pay: { weekStartsOn: 3, period: { kind: 'week' }, overtime: { weeklyMin: null, dailyMin: 60 } },
  });
  assert.deepEqual(await payrollOf(owner, OCTOBER), closed);
  assert.deepEqual((await worker.get('payroll/person?day=2026-10-01')).days, days);

  // What is left of the week that October ended in, and then the short week up to the new first day.
  const { items, next } = await owner.get('payroll/periods');
  const first = { from: next.from, to: next.to };
  assert.deepEqual([first, items.at(-3).to], [{ from: '2026-11-01', to: '2026-11-01' }, '2026-11-03']);
  await work(manager, worker, '2026-10-19', '2026-10-19');
  assert.deepEqual(await adjustmentsIn(first), [8, 0, 0]);
  assert.deepEqual(rowOf(await close(owner, first), worker).leaveAdjustments, { sick: 1 });
  assert.deepEqual((await payrollOf(owner, { from: '2026-11-02', to: '2026-11-03' })).rows, []);
});

test('a first closing does not pay earlier periods again, and takes what is approved for them later', async () => {
  const { owner, manager, worker, adjustmentsIn } = await siteWith();
  await work(manager, worker, '2026-03-02', '2026-03-06');
  await record(manager, worker, '2026-03-09', '2026-03-10');
  const march = { from: '2026-03-01', to: '2026-03-31' };
  assert.deepEqual((await payrollOf(owner, OCTOBER)).openBefore, march);
  assert.deepEqual((await close(owner, OCTOBER)).rows, []);

  await work(manager, worker, '2026-03-07', '2026-03-07');
  assert.deepEqual(await adjustmentsIn(NOVEMBER), [0, 8, 0]);
  const earlier = await close(owner, march);
  assert.deepEqual([earlier.paidElsewhere, hoursOf(rowOf(earlier, worker))], [true, [40, 0, 0]]);
  assert.deepEqual(rowOf(await payrollOf(owner, NOVEMBER), worker).leaveAdjustments, {});
});

test('after starting with a period, older records that are drafted and approved are paid in it', async () => {
  const { owner, manager, worker, adjustmentsIn } = await siteWith({ draftFromPunches: false });
  await work(manager, worker, '2026-03-02', '2026-03-06');
  await punch(server, worker, '2026-04-06');
  assert.equal((await owner.post('payroll/start', { from: OCTOBER.from })).next.from, OCTOBER.from);
  const shown = await payrollOf(owner, OCTOBER);
  assert.deepEqual([shown.openBefore, kindsOf(shown)], [null, ['no_hours']]);
  await owner.post('payroll/draft', { to: OCTOBER.to });
  await owner.post('payroll/approve', { to: OCTOBER.to });
  assert.deepEqual(await adjustmentsIn(OCTOBER), [8, 0, 0]);

  // Nobody else can have paid an adjustment, so it moves on when its period is passed over.
  await owner.post('payroll/start', { from: NOVEMBER.from });
  assert.deepEqual(
    [await adjustmentsIn(OCTOBER), await adjustmentsIn(NOVEMBER)],
    [
      [0, 0, 0],
      [8, 0, 0],
    ],
  );
});

test('a record of a closed period that arrives while Time is off is an exception when it is on again', async () => {
  const { owner, manager, worker } = await siteWith();
  await punch(server, worker, '2026-10-20');
  await manager.post('payroll/approve', { to: OCTOBER.to });
  await close(owner, OCTOBER);
  await checkNow(server, owner.orgId);
  await owner.patch('', { modules: { time: false } });
  const times = { inAt: at('09:00', '2026-10-22'), outAt: at('17:00', '2026-10-22') };
  await manager.post('attendance', { memberId: worker.id, ...times, reason: 'Flat battery' });
  await owner.patch('', { modules: { time: true } });
  assert.deepEqual(kindsOf(await payrollOf(owner, NOVEMBER)), ['no_hours']);
});

test('a closing that was cut short keeps its hours, and the job stores the rest', async (t) => {
  const { owner, manager, worker, adjustmentsIn } = await siteWith();
  await work(manager, worker, '2026-10-12', '2026-10-16');
  const { rows } = await payrollOf(owner, OCTOBER);
  const { store } = server.services;
  const writes = t.mock.method(store, 'write');
  writes.mock.mockImplementationOnce(() => Promise.reject(new Error('The server stopped')), 1);
  await assert.rejects(close(owner, OCTOBER, { carry: true }), { status: 500 });
  writes.mock.restore();

  await work(manager, worker, '2026-10-17', '2026-10-17');
  assert.deepEqual((await payrollOf(owner, OCTOBER)).rows, rows);
  await server.runJobs();
  await worker.patch('/me', { displayName: 'Wes Okoye' });
  await owner.post('holidays', { date: '2026-10-13', name: 'Founders’ Day' });
  assert.deepEqual(
    [(await payrollOf(owner, OCTOBER)).rows, await adjustmentsIn(NOVEMBER)],
    [rows, [0, 8, 0]],
  );
});

test('an erasure takes the name and number out of a closed period, and leaves its hours', async () => {
  const { owner, manager, worker } = await siteWith();
  await owner.patch(`members/${worker.id}`, { payrollNumber: 'E-17' });
  await work(manager, worker, '2026-10-12', '2026-10-16');
  const row = rowOf(await close(owner, OCTOBER), worker);
  assert.equal(row.payrollNumber, 'E-17');
  assert.match(JSON.stringify(await worker.get('/me/export')), /"paidPeriods":\[\{.*"regularMinutes":2400/);
  await erasePerson(server.services, worker.user.id);
  assert.deepEqual(rowOf(await payrollOf(owner, OCTOBER), worker), {
    ...row,
    displayName: 'Former member 1',
    payrollNumber: null,
  });
});

test('a read of several periods has the leave and the leave adjustments of each', async () => {
  const { owner, manager, worker } = await siteWith();
  const leaveIn = async ({ from }, { to }) => {
    const { leaveByType, leaveAdjustments } = rowOf(await payrollOf(owner, { from, to }), worker);
    return [leaveByType, leaveAdjustments];
  };
  await record(manager, worker, '2026-10-05', '2026-10-06');
  await close(owner, OCTOBER);
  await record(manager, worker, '2026-10-20', '2026-10-20', { type: 'sick' });
  assert.deepEqual(await leaveIn(OCTOBER, NOVEMBER), [{ annual: 2 }, { sick: 1 }]);

  await close(owner, NOVEMBER);
  await record(manager, worker, '2026-10-21', '2026-10-21', { type: 'sick' });
  await record(manager, worker, '2026-12-01', '2026-12-01');
  assert.deepEqual(await leaveIn(OCTOBER, NOVEMBER), [{ annual: 2 }, { sick: 1 }]);
  assert.deepEqual(await leaveIn(NOVEMBER, DECEMBER), [{ annual: 1 }, { sick: 2 }]);
  assert.deepEqual(await leaveIn(OCTOBER, DECEMBER), [{ annual: 3 }, { sick: 2 }]);
  assert.deepEqual(await leaveIn({ from: '2026-10-15' }, DECEMBER), [{ annual: 1, sick: 2 }, {}]);
});

test('correcting a record that never drafted drafts it, unless it has hours, was waived or was paid elsewhere', async () => {
  const { owner, manager, worker } = await siteWith({ draftFromPunches: false });
  const days = ['2026-09-29', '2026-11-02', '2026-11-03', '2026-11-04', '2026-11-05', '2026-11-06'];
  const records = [];
  for (const day of days) records.push(await punch(server, worker, day));
  const [, bare, logged, waived, asked, untouched] = records;
  await owner.patch('', { pay: { draftFromPunches: true } });
  await close(owner, OCTOBER, { carry: true });
  await log(worker, '10:00', '11:00', { day: logged.day });
  const { exceptions } = await payrollOf(owner, NOVEMBER);
  const reason = 'As the site book has it';
  await owner.post('payroll/waive', {
    to: NOVEMBER.to,
    exceptions: refsOf(exceptions.filter(({ kind, day }) => kind === 'no_hours' && day === waived.day)),
    reason,
  });

  const endAt = ({ id, day }, time) => manager.patch(`attendance/${id}`, { outAt: at(time, day), reason });
  for (const each of records.slice(0, 4)) await endAt(each, '18:00');
  await endAt(waived, '18:30');
  await endAt(untouched, '17:00');
  const request = await worker.post('attendance-requests', {
    recordId: asked.id,
    outAt: at('16:00', asked.day),
    reason,
  });
  await manager.patch(`attendance-requests/${request.id}`, { status: 'approved' });
  const pieces = () => piecesOf(worker, { from: days[0], to: NOVEMBER.to });
  const hours = async () => (await pieces()).map(({ day, minutes }) => [day, minutes / 60]).sort();
  const others = [
    [logged.day, 1],
    [asked.day, 7],
  ];
  assert.deepEqual(await hours(), [[bare.day, 9], ...others]);

  await worker.delete(`time-entries/${(await pieces()).find(({ day }) => day === bare.day).id}`);
  await endAt(bare, '17:30');
  assert.deepEqual(await hours(), others);
});
