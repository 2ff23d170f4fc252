import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachDay } from '@gig/core/days';
import { MAX_EXCEPTIONS_LISTED } from '@gig/core/pay/schemas';
import { north, staffedSite } from '../support/attendance.ts';
import {
  approve,
  checkNow,
  close,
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
} from '../support/pay.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const DAY = '2026-10-12';
const { to } = OCTOBER;

async function siteWith(pay = {}) {
  const site = await staffedSite(server, { seats: 10 });
  await site.owner.patch('', { pay });
  return site;
}

async function historyOf(person, weekStart = DAY) {
  const { items } = await person.get(`timesheets/history?weekStart=${weekStart}`);
  return items.map(({ kind, actorName, minutes, reason }) => [kind, actorName, minutes, reason]);
}

test('each kind of exception is found, and none ages out', async () => {
  const { owner, manager, worker } = await siteWith({ draftFromPunches: false });
  const uncovered = await punch(server, worker, '2025-03-03');
  await punch(server, worker, '2025-03-10', '09:00', null);
  await punch(server, worker, '2025-03-17', '09:00', '13:00');
  await approve(manager, worker, [await log(worker, '08:00', '18:00', { day: '2025-03-17' })]);
  const [, , rejected] = [
    await log(worker, '09:00', '10:00', { day: '2025-04-07' }),
    await log(worker, '09:00', '11:00', { day: '2025-04-14' }),
    await log(worker, '09:00', '12:00', { day: '2025-04-21' }),
  ];
  for (const weekStart of ['2025-04-14', '2025-04-21']) await worker.post('timesheets/submit', { weekStart });
  await manager.post('timesheets/review', { entryIds: [rejected.id], status: 'rejected' });
  const timer = async (day) => (await worker.post('time-entries', { start: at('09:00', day) })).items[0];
  await worker.patch(`time-entries/${(await timer('2025-05-05')).id}`, { end: at('09:00', '2025-05-07') });
  await timer('2025-05-12');
  const missed = {
    inAt: at('09:00', '2025-02-03'),
    outAt: at('17:00', '2025-02-03'),
    reason: 'Flat battery',
  };
  const request = await worker.post('attendance-requests', missed);

  const expected = [
    ['no_hours', '2025-03-03', 0, 480],
    ['no_checkout', '2025-03-10', 0, 0],
    ['running_timer', '2025-05-05', 0, 0],
    ['running_timer', '2025-05-12', 0, 0],
    ['differs', '2025-03-17', 600, 240],
    ['open_request', '2025-02-03', 0, 0],
    ['rejected', '2025-04-21', 180, 0],
    ['unsubmitted', '2025-04-07', 60, 0],
    ['unapproved', '2025-04-14', 120, 0],
  ];
  const { exceptions } = await payrollOf(manager, OCTOBER);
  assert.deepEqual(
    exceptions.map(({ kind, day, minutes, punchedMinutes }) => [kind, day, minutes, punchedMinutes]),
    expected,
  );
  assert.deepEqual(
    [exceptions[0].records[0].id, exceptions[5].requestId, exceptions[6].entries[0].id],
    [uncovered.id, request.id, rejected.id],
  );

  assert.deepEqual((await close(owner, OCTOBER, { carry: true })).exceptions, []);
  await checkNow(server, owner.orgId);
  assert.deepEqual((await payrollOf(manager, NOVEMBER)).exceptions, exceptions);
});

test('hours differ from their punches only past 15 minutes, with breaks and travel aside', async () => {
  const { owner, manager, worker, addBranch } = await siteWith();
  const yard = await addBranch({ name: 'Yard', ...north(9000) });
  await punch(server, worker, '2026-10-12');
  await log(worker, '09:00', '17:15', { day: '2026-10-12', breakMin: 45 });
  await punch(server, worker, '2026-10-13', '07:00', '08:00', north(9000));
  await punch(server, worker, '2026-10-13', '09:00', '17:00');
  await punch(server, worker, '2026-10-14', '22:00', '06:00');
  await punch(server, worker, '2026-10-16');
  await log(worker, '17:00', '17:16', { day: '2026-10-16', branchId: yard.id });
  await approve(owner, worker, await piecesOf(worker, OCTOBER));
  const { exceptions } = await payrollOf(manager, OCTOBER);
  assert.deepEqual(
    exceptions.map(({ kind, day }) => [kind, day]),
    [['differs', '2026-10-16']],
  );
});

test('approved hours differ once their record is corrected or voided, also in a closed period', async () => {
  const { owner, manager, worker } = await siteWith();
  const records = [await punch(server, worker, DAY), await punch(server, worker, '2026-10-20')];
  await manager.post('payroll/approve', { to });
  await close(owner, OCTOBER);
  await checkNow(server, owner.orgId);
  await manager.patch(`attendance/${records[1].id}`, {
    outAt: at('12:00', '2026-10-20'),
    reason: 'Left early',
  });
  assert.deepEqual(kindsOf(await payrollOf(owner, NOVEMBER)), ['differs']);
  await manager.patch(`attendance/${records[0].id}`, { voided: true, reason: 'Not here' });
  assert.deepEqual(kindsOf(await payrollOf(owner, NOVEMBER)), ['differs', 'differs']);
});

test('typed hours differ once the record under them is moved to another day or voided, so no shift is paid twice', async () => {
  const { owner, manager, worker } = await siteWith();
  const [far, near, open] = [
    await punch(server, worker, '2026-10-05'),
    await punch(server, worker, '2026-10-20'),
    await punch(server, worker, '2026-10-27', '08:55', null),
  ];
  for (const { day } of [far, near, open]) await log(worker, '09:00', '17:00', { day, breakMin: 30 });
  await approve(manager, worker, await piecesOf(worker, OCTOBER));
  await checkNow(server, owner.orgId);
  const correct = ({ id }, changes) => manager.patch(`attendance/${id}`, { ...changes, reason: 'Wrong day' });
  await correct(far, { inAt: at('09:00', '2026-10-13'), outAt: at('17:00', '2026-10-13') });
  await correct(near, { inAt: at('09:00', '2026-10-21'), outAt: at('17:00', '2026-10-21') });
  await correct(open, { voided: true });
  const { exceptions } = await payrollOf(owner, OCTOBER);
  assert.deepEqual(
    exceptions.filter(({ kind }) => kind === 'differs').map(({ day }) => day),
    ['2026-10-05', '2026-10-21', '2026-10-27'],
  );
});

test('waiving a record with no check-out does not hide the hours that another record of that day lacks', async () => {
  const { manager, worker } = await siteWith();
  await punch(server, worker, DAY, '06:00', '14:00');
  const [draft] = await piecesOf(worker, OCTOBER);
  await worker.patch(`time-entries/${draft.id}`, { end: at('07:00', DAY) });
  await punch(server, worker, DAY, '14:01', null);
  await approve(manager, worker, [draft]);
  const exceptions = refsOf((await payrollOf(manager, OCTOBER)).exceptions.slice(0, 1));
  await manager.post('payroll/waive', { to, exceptions, reason: 'Tapped by mistake' });
  assert.deepEqual(kindsOf(await payrollOf(manager, OCTOBER)), ['differs']);
});

test('hours that are deleted, typed or withdrawn after the daily check are compared again', async () => {
  const { owner, manager, worker } = await siteWith();
  for (const day of ['2026-10-05', DAY, '2026-10-26']) await punch(server, worker, day);
  const unpunched = await log(worker, '09:00', '10:00', { day: '2026-10-07' });
  await approve(manager, worker, [unpunched]);
  const afterCheck = async (change) => {
    await checkNow(server, owner.orgId);
    await change();
    return (await payrollOf(manager, OCTOBER)).exceptions.map(({ kind, week }) => week ?? kind);
  };
  const last = (await piecesOf(worker, OCTOBER)).at(-1);
  assert.deepEqual(await afterCheck(() => worker.delete(`time-entries/${last.id}`, {})), [
    'no_hours',
    'matches',
    'matches',
  ]);
  assert.deepEqual(await afterCheck(() => log(worker, '17:00', '19:00', { day: DAY })), [
    'no_hours',
    'differs',
    'other_exception',
    'matches',
  ]);
  const resubmit = () =>
    withdraw(manager, [unpunched]).then(() => worker.post('timesheets/submit', { weekStart: '2026-10-05' }));
  assert.deepEqual(await afterCheck(resubmit), ['no_hours', 'differs', 'other_exception', 'no_punches']);
});

test('a difference is accepted with a reason, and returns when the times change again', async () => {
  const { manager, worker } = await siteWith();
  const record = await punch(server, worker, DAY, '09:00', '13:00');
  const entry = await log(worker, '08:00', '18:00', { day: DAY });
  const differing = async () =>
    (await payrollOf(manager, OCTOBER)).exceptions.filter(({ kind }) => kind === 'differs');
  const waiver = { to, exceptions: refsOf(await differing()), reason: 'Worked off site' };
  await assert.rejects(manager.post('payroll/waive', { ...waiver, reason: ' ' }), { code: 'invalid' });
  assert.deepEqual(await manager.post('payroll/waive', waiver), { settled: 1, skipped: 0 });
  assert.deepEqual(await manager.post('payroll/waive', waiver), { settled: 0, skipped: 1 });
  assert.deepEqual(await historyOf(worker), [['accepted', manager.name, 600, 'Worked off site']]);

  await approve(manager, worker, [entry]);
  assert.deepEqual(await differing(), []);
  await manager.patch(`attendance/${record.id}`, { outAt: at('12:00', DAY), reason: 'Left at noon' });
  assert.equal((await differing()).length, 1);
});

test('past records with no hours are drafted or waived together, and none unseen', async () => {
  const { owner, manager, worker } = await siteWith({ draftFromPunches: false });
  for (const day of eachDay('2026-10-01', '2026-10-24')) await punch(server, worker, day);
  const { exceptions } = await payrollOf(manager, OCTOBER);
  assert.deepEqual(await manager.post('payroll/draft', { to, exceptions: refsOf(exceptions.slice(0, 12)) }), {
    settled: 12,
    skipped: 0,
  });

  await punch(server, worker, '2026-10-26');
  await assert.rejects(manager.post('payroll/waive', { to, count: 12, reason: 'Paid by hand' }), {
    code: 'version_conflict',
  });
  assert.equal((await manager.post('payroll/waive', { to, count: 13, reason: 'Paid by hand' })).settled, 13);
  assert.deepEqual(await historyOf(worker, '2026-10-26'), [['waived', manager.name, 480, 'Paid by hand']]);
  assert.equal((await manager.post('payroll/draft', { to })).settled, 0);
  await manager.post('payroll/approve', { to });
  assert.deepEqual(hoursOf(rowOf(await close(owner, OCTOBER), worker)), [96, 0, 0]);
});

test('all that match are submitted and approved in one step, the history says so, and twice changes nothing', async () => {
  const { owner, manager, worker } = await siteWith();
  for (const day of [DAY, '2026-10-13', '2026-10-30', '2026-11-01']) await punch(server, worker, day);
  await punch(server, worker, '2026-10-20', '22:00', '06:00');
  await worker.post('timesheets/submit', { weekStart: '2026-10-19' });
  // With drafts and submitted hours, it is still one week.
  await punch(server, worker, '2026-10-22');
  assert.deepEqual((await payrollOf(manager, OCTOBER)).matching, { weeks: 3, minutes: 5 * 480 });

  assert.deepEqual(await manager.post('payroll/approve', { to }), { settled: 3, skipped: 0 });
  assert.deepEqual(await manager.post('payroll/approve', { to }), { settled: 0, skipped: 0 });
  assert.deepEqual(await historyOf(worker), [
    ['matched', manager.name, 960, ''],
    ['submitted', manager.name, 960, ''],
  ]);
  assert.deepEqual(hoursOf(rowOf(await close(owner, OCTOBER), worker)), [40, 0, 0]);
  assert.deepEqual(
    (await piecesOf(worker, NOVEMBER)).map(({ status }) => status),
    ['draft'],
  );
});

test('a week’s punched time reads beside its hours, with a night over its end and a shift that is approved already', async () => {
  const { manager, worker } = await siteWith();
  await punch(server, worker, DAY);
  await approve(manager, worker, await piecesOf(worker, OCTOBER));
  await punch(server, worker, '2026-10-18', '19:00', '07:00');
  const { exceptions } = await payrollOf(manager, OCTOBER);
  assert.deepEqual(
    exceptions.map(({ minutes, punchedMinutes }) => [minutes / 60, punchedMinutes / 60]),
    [
      [5, 5],
      [7, 7],
    ],
  );
});

test('a week that is unfinished, flagged, unpunched or in doubt does not match, and is approved by ticking it', async () => {
  const { owner, manager, worker } = await siteWith();
  await punch(server, worker, '2026-10-05', '09:00', '17:00', north(900));
  await punch(server, worker, '2026-10-12');
  await log(worker, '09:00', '10:00', { day: '2026-10-15' });
  await punch(server, worker, '2026-10-19');
  await punch(server, worker, '2026-10-20', '09:00', null);
  await punch(server, worker, '2026-12-08');
  await punch(server, manager, '2026-10-26');
  const range = { from: OCTOBER.from, to: '2026-12-31' };
  assert.equal((await manager.post('payroll/approve', { to: range.to })).settled, 0);

  const weeks = (await payrollOf(manager, range)).exceptions.filter(({ week }) => week);
  assert.deepEqual(
    weeks.map(({ week, mayDecide }) => [week, mayDecide]),
    [
      ['flagged', true],
      ['no_punches', true],
      ['other_exception', true],
      ['unfinished', true],
      ['matches', false],
    ],
  );
  await log(worker, '09:00', '10:00', { day: '2026-10-16' });
  assert.deepEqual(
    await manager.post('payroll/approve', { to: range.to, exceptions: refsOf(weeks), comment: 'Checked' }),
    { settled: 3, skipped: 2 },
  );
  assert.deepEqual(await historyOf(worker, '2026-10-05'), [
    ['approved', manager.name, 480, 'Checked'],
    ['submitted', manager.name, 480, ''],
  ]);
  assert.deepEqual((await payrollOf(owner, range)).exceptionCounts, { no_checkout: 1, unsubmitted: 2 });
});

test('more exceptions than are listed are all counted, drafted and approved', async () => {
  const { owner, worker } = await siteWith({ draftFromPunches: false });
  const { id } = await punch(server, worker, DAY);
  const row = await server.db.selectFrom('attendance').selectAll().where('id', '=', id).executeTakeFirst();
  const copies = eachDay('2025-10-13', '2026-10-11').map((day) => ({
    ...row,
    id: crypto.randomUUID(),
    day,
    inAt: at('09:00', day),
    outAt: at('17:00', day),
  }));
  await server.services.store.write({ orgId: row.orgId }, ({ db }) =>
    db.insertInto('attendance').values(copies).execute(),
  );

  const { exceptions, exceptionCounts } = await payrollOf(owner, OCTOBER);
  assert.deepEqual([exceptions.length, exceptionCounts], [MAX_EXCEPTIONS_LISTED, { no_hours: 365 }]);
  assert.equal((await owner.post('payroll/draft', { to })).settled, 365);
  assert.equal((await owner.post('payroll/approve', { to })).settled, 53);
  assert.deepEqual((await payrollOf(owner, OCTOBER)).exceptions, []);
});
