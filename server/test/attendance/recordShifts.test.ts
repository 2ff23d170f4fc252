import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { previewPunches } from '@gig/core/attendance/preview';
import { checkIn, checkOut, grantLeave, north, punchBody, staffedSite, work } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';
import { at, MONDAY } from '../support/time.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(at('00:00', '2026-06-01')));

const [TUESDAY, WEDNESDAY] = ['2026-06-09', '2026-06-10'];
const WEEK = `from=${MONDAY}&to=2026-06-14`;
const NIGHT = { start: at('19:00'), end: at('07:00', TUESDAY) };
const OFFICE = { start: at('09:00'), end: at('17:00') };

async function site(branch = { shiftStart: '07:00' }, options = {}) {
  const firm = await staffedSite(server, { branch, ...options });
  const { owner, worker } = firm;
  return {
    ...firm,
    plan: (times, fields) =>
      owner.post('shifts', { memberId: worker.id, published: true, ...times, ...fields }),
    read: ({ id }) => owner.get(`attendance/${id}`),
    states: async () => (await owner.get(`shifts?${WEEK}`)).items.map(({ state }) => state),
    absent: async (day = MONDAY) =>
      (await owner.get(`attendance/summary?day=${day}`)).absent.map(({ id }) => id),
    figures: async (query = WEEK) => (await owner.get(`reports?${query}`)).attendance,
    log: async (query = '') => (await owner.get(`attendance/log?day=${MONDAY}${query}`)).items,
  };
}

const isLate = ({ flags }) => flags.includes('late');
const daysOf = ({ attended, expected }) => [attended, expected];

for (const [inAt, late] of [
  [at('18:55'), false],
  [at('21:00'), true],
  [at('00:30', TUESDAY), true],
]) {
  test(`at a 07:00 branch, ${inAt.slice(11, 16)} for a shift from 19:00 is ${late ? 'late' : 'on time'}, on the shift’s day`, async () => {
    const { worker, manager, branch, plan } = await site();
    const shift = await plan(NIGHT);
    const punched = await work(server, worker, inAt);
    assert.deepEqual([punched.shiftId, punched.day, isLate(punched)], [shift.id, MONDAY, late]);

    await manager.patch(`attendance/${punched.id}`, { voided: true, reason: 'To type it' });
    const typed = await manager.post('attendance', {
      memberId: worker.id,
      branchId: branch.id,
      inAt,
      reason: 'Seen',
    });
    assert.deepEqual([typed.shiftId, typed.day, isLate(typed)], [shift.id, MONDAY, late]);
  });
}

test('a corrected check-in is set against the shift of its new time', async () => {
  const { worker, manager, plan } = await site();
  const shift = await plan(NIGHT);
  const record = await work(server, worker, at('08:00', TUESDAY));
  assert.deepEqual([record.shiftId, record.unscheduled, record.day, record.flags], [null, true, TUESDAY, []]);
  const corrected = await manager.patch(`attendance/${record.id}`, {
    inAt: at('00:30', TUESDAY),
    reason: 'Log book',
  });
  assert.partialDeepStrictEqual(corrected, {
    shiftId: shift.id,
    unscheduled: false,
    day: MONDAY,
    flags: ['late'],
  });
});

test('a shift opens 4 hours early, of two the nearer start wins, and a draft counts for nothing', async () => {
  const { worker, plan } = await site();
  const morning = await plan({ start: at('07:00'), end: at('15:00') });
  const evening = await plan({ start: at('16:30'), end: at('23:00') });
  await plan({ start: at('07:00', TUESDAY), end: at('15:00', TUESDAY) }, { published: false });
  const shiftAt = async (time, day) => (await work(server, worker, at(time, day), at(time, day))).shiftId;
  assert.deepEqual(
    [
      await shiftAt('02:59'),
      await shiftAt('03:00'),
      await shiftAt('12:29'),
      await shiftAt('12:30'),
      await shiftAt('07:00', TUESDAY),
    ],
    [null, morning.id, morning.id, evening.id, null],
  );
});

test('a pattern’s shift takes the check-in, and its day off or an empty work week is unscheduled and never late', async () => {
  const { owner, worker, manager } = await site();
  await owner.post('shift-patterns', {
    memberId: worker.id,
    fromDate: MONDAY,
    cycle: [{ start: '19:00', end: '07:00' }, null],
  });
  await owner.put('work-weeks', { memberId: manager.id, weekdays: [] });
  const [shift] = (await owner.get(`shifts?${WEEK}`)).items;
  assert.equal((await work(server, worker, at('18:55'), at('07:00', TUESDAY))).shiftId, shift.id);
  for (const person of [worker, manager])
    assert.partialDeepStrictEqual(await work(server, person, at('10:00', TUESDAY)), {
      unscheduled: true,
      shiftId: null,
    });
  assert.equal((await owner.get(`attendance/summary?day=${TUESDAY}`)).late, 0);
});

test('with no schedule, Tuesday 00:05 and Tuesday 22:00 at a 22:00 branch are 2 of 2', async () => {
  const { worker, figures } = await site({ shiftStart: '22:00' });
  const first = await work(server, worker, at('00:05', TUESDAY), at('06:00', TUESDAY));
  const second = await work(server, worker, at('22:00', TUESDAY), at('06:00', WEDNESDAY));
  assert.deepEqual([first.day, isLate(first), second.day, isLate(second)], [MONDAY, true, TUESDAY, false]);
  const report = await figures();
  assert.deepEqual([...daysOf(report), report.byBranch], [2, 2, []]);
});

test('at a 00:00 branch 23:55 counts for the next date, and a stored record keeps its day', async () => {
  const { owner, worker, manager, branch, read } = await site({ shiftStart: '00:00' });
  const record = await work(server, worker, at('23:55'), at('08:00', TUESDAY));
  assert.deepEqual([record.day, record.flags], [TUESDAY, []]);
  await server.services.store.write({ orgId: owner.orgId }, ({ db }) =>
    db.updateTable('attendance').set({ day: MONDAY }).where('id', '=', record.id).execute(),
  );
  await owner.patch(`branches/${branch.id}`, { shiftStart: '09:00' });
  await owner.post('holidays', { date: TUESDAY, name: 'Fair' });
  await manager.patch(`attendance/${record.id}`, { outAt: at('07:00', TUESDAY), reason: 'Left at seven' });
  assert.equal((await read(record)).day, MONDAY);
});

test('somebody who is in tonight for tomorrow is in now, and the file gives the date of their check-in', async () => {
  const { owner, worker, log } = await site({ shiftStart: '00:00' });
  const { id } = await work(server, worker, at('23:55'));
  assert.equal((await owner.get(`attendance/summary?day=${MONDAY}`)).open, 1);
  assert.equal((await log('&only=open'))[0].id, id);
  assert.ok((await owner.get(`attendance.csv?from=${TUESDAY}&to=${TUESDAY}`)).includes(`,${MONDAY},23:55,`));
});

test('in a New York firm, 07:55 at a Chicago branch that starts at 08:00 is on time, in Chicago’s zone', async () => {
  const { owner, worker, log } = await site(
    { shiftStart: '08:00', timeZone: 'America/Chicago' },
    { timeZone: 'America/New_York' },
  );
  const record = await work(server, worker, at('12:55'));
  assert.deepEqual(
    [record.timeZone, record.flags, (await log())[0].timeZone],
    ['America/Chicago', [], 'America/Chicago'],
  );
  assert.match(await owner.get(`attendance.csv?${WEEK}`), /,07:55,.*America\/Chicago/);
});

test('with the first half off, a 09:00 to 17:00 worker is on time at 13:00, and is not missing before', async () => {
  const { owner, worker, plan, states, absent } = await site();
  await plan(OFFICE);
  await grantLeave(worker, owner, MONDAY, MONDAY, { halfDay: true, halfDayPart: 'first' });
  server.setClock(at('13:10'));
  assert.deepEqual([await states(), await absent()], [['upcoming'], []]);
  server.setClock(at('13:11'));
  assert.deepEqual([await states(), await absent()], [['missing'], [worker.id]]);
  assert.equal(isLate(await checkIn(server, worker, { at: at('13:00') })), false);
});

test('with no shift end known the first half off is never late, also when it is approved afterwards', async () => {
  const { owner, worker, read } = await site({ shiftStart: '09:00' });
  const record = await work(server, worker, at('14:30'));
  assert.equal(isLate(record), true);
  await grantLeave(worker, owner, MONDAY, MONDAY, { halfDay: true, halfDayPart: 'first' });
  assert.equal(isLate(await read(record)), false);
});

test('a shift is missing after the grace and a no-show once it has ended, until a punch syncs', async () => {
  const { worker, plan, states, absent, figures } = await site();
  await plan(NIGHT);
  await plan(NIGHT, { memberId: null });
  const stateAt = async (instant) => {
    server.setClock(instant);
    const report = await figures();
    return [
      (await states()).find((state) => state !== 'open'),
      await absent(),
      report.expected,
      report.noShows,
    ];
  };
  assert.deepEqual(await stateAt(at('19:10')), ['upcoming', [], 0, 0]);
  assert.deepEqual(await stateAt(at('19:11')), ['missing', [worker.id], 1, 0]);
  assert.deepEqual(await stateAt(NIGHT.end), ['no_show', [worker.id], 1, 1]);
  const record = await checkIn(server, worker, { at: at('18:58') });
  assert.deepEqual(await stateAt(NIGHT.end), ['on_site', [], 1, 0]);
  await checkOut(server, worker, record);
  assert.deepEqual(await stateAt(NIGHT.end), ['worked', [], 1, 0]);
});

test('with no schedule nobody is absent before the branch’s start, on a Sunday or on a holiday', async () => {
  const { owner, worker, absent } = await site();
  await owner.post('holidays', { date: TUESDAY, name: 'Fair' });
  server.setClock(at('07:10'));
  assert.deepEqual(await absent(), []);
  server.setClock(at('12:00', WEDNESDAY));
  assert.deepEqual(
    [await absent('2026-06-07'), await absent(), await absent(TUESDAY), await absent('2026-06-11')],
    [[], [worker.id], [], []],
  );
});

test('a visit that was over before the shift began does not man the post', async () => {
  const { worker, plan, states } = await site();
  await plan(NIGHT);
  await work(server, worker, at('15:30'), at('15:35'));
  server.setClock(at('19:30'));
  assert.deepEqual(await states(), ['missing']);
  assert.equal(isLate(await checkIn(server, worker)), true);
});

test('cover that is given once the guard has arrived takes their record, and never makes it late', async () => {
  const { owner, worker, plan, read, states } = await site();
  const open = await plan(NIGHT, { memberId: null });
  const record = await work(server, worker, at('19:50'));
  await owner.patch(`shifts/${open.id}`, { memberId: worker.id });
  assert.deepEqual(await states(), ['on_site']);
  server.setClock(at('12:00', TUESDAY));
  await plan({ start: at('19:00', WEDNESDAY), end: at('23:00', WEDNESDAY) });
  const placed = await read(record);
  assert.deepEqual([placed.shiftId, isLate(placed)], [open.id, false]);
});

test('a rota that is filled in afterwards judges the records as if it had been there', async () => {
  const { owner, worker, read, figures } = await site();
  const punctual = await work(server, worker, at('18:55'), at('07:00', TUESDAY));
  const tardy = await work(server, worker, at('00:30', WEDNESDAY), at('07:00', WEDNESDAY));
  assert.deepEqual([isLate(punctual), isLate(tardy), tardy.day], [true, false, WEDNESDAY]);
  const cycle = [{ start: '19:00', end: '07:00' }];
  await owner.post('shift-patterns', { memberId: worker.id, fromDate: MONDAY, toDate: TUESDAY, cycle });
  const [first, second] = [await read(punctual), await read(tardy)];
  assert.deepEqual(
    [isLate(first), isLate(second), second.day, second.inAt],
    [false, true, TUESDAY, tardy.inAt],
  );
  assert.deepEqual(daysOf(await figures(`from=${MONDAY}&to=${TUESDAY}`)), [2, 2]);
});

test('a long history is placed again in parts, to its last record', async () => {
  const { owner, worker, manager, figures } = await site();
  server.setClock(at('12:00', '2026-07-01'));
  for (let date = 1; date <= 30; date += 1) {
    const day = `2026-06-${String(date).padStart(2, '0')}`;
    await manager.post('attendance', {
      memberId: worker.id,
      inAt: at('15:30', day),
      outAt: at('20:00', day),
      reason: 'Paper',
    });
  }
  const cycle = [{ start: '15:00', end: '20:00' }];
  await owner.post('shift-patterns', { memberId: worker.id, fromDate: '2026-06-01', cycle });
  assert.equal((await figures('from=2026-06-01&to=2026-06-30')).lateArrivals, 30);
});

test('a shift that is moved, swapped or deleted after the check-in lets go of its record', async () => {
  const { owner, worker, branch, hire, plan, read, states } = await site();
  const other = await hire('worker', { branch });
  await plan({ start: at('09:00', WEDNESDAY), end: at('17:00', WEDNESDAY) });
  const shift = await plan(OFFICE);
  const record = await work(server, worker, at('10:00'));
  const after = async (change) => {
    await change;
    const stored = await read(record);
    return [stored.shiftId, isLate(stored), stored.unscheduled, stored.inAt];
  };
  const change = (fields) => after(owner.patch(`shifts/${shift.id}`, fields));
  assert.deepEqual(await change({ end: at('18:00') }), [shift.id, true, false, record.inAt]);
  assert.deepEqual(await change({ start: at('10:00') }), [shift.id, false, false, record.inAt]);
  assert.deepEqual(await change({ start: at('08:00') }), [shift.id, false, false, record.inAt]);
  assert.deepEqual(await change({ memberId: other.id }), [null, false, true, record.inAt]);
  assert.equal((await states())[0], 'missing');
  await change({ memberId: worker.id });
  assert.deepEqual(await after(owner.delete(`shifts/${shift.id}`, {})), [null, false, true, record.inAt]);
});

test('one record works two shifts back to back, across midnight too, and is not a long shift', async () => {
  const { worker, plan, states, figures, absent } = await site();
  await plan({ start: at('17:00'), end: at('00:00', TUESDAY) });
  await plan({ start: at('00:00', TUESDAY), end: at('07:00', TUESDAY) });
  const record = await work(server, worker, at('16:55'));
  server.setClock(at('03:00', TUESDAY));
  assert.deepEqual(
    [await states(), await absent(TUESDAY), daysOf(await figures())],
    [['on_site', 'on_site'], [], [2, 2]],
  );
  server.setClock(at('07:00', TUESDAY));
  assert.deepEqual((await checkOut(server, worker, record)).warnings, []);
  server.setClock(at('12:00', '2026-06-20'));
  const report = await figures();
  assert.deepEqual(
    [await states(), daysOf(report), report.noShows, report.leftEarly],
    [['worked', 'worked'], [2, 2], 0, 0],
  );
  assert.partialDeepStrictEqual(report.byBranch, [{ plannedMinutes: 840, workedMinutes: 845 }]);
});

test('a handover of a few minutes is not the second shift', async () => {
  const { worker, plan, states } = await site();
  await plan({ start: at('07:00'), end: at('15:00') });
  await plan({ start: at('15:00'), end: at('23:00') });
  await work(server, worker, at('07:00'), at('15:20'));
  assert.deepEqual(await states(), ['worked', 'missing']);
});

test('one shift under two records is late once at most, and left early only by its last check-out', async () => {
  const { worker, plan, figures, log } = await site();
  await plan(OFFICE, { breakMin: 60 });
  await work(server, worker, at('09:20'), at('12:00'));
  assert.equal((await figures()).leftEarly, 0);
  assert.equal(isLate(await work(server, worker, at('13:00'), at('16:00'))), false);
  server.setClock(at('17:00'));
  assert.partialDeepStrictEqual(await figures(), {
    lateArrivals: 1,
    leftEarly: 1,
    byBranch: [{ name: 'Dockside', plannedMinutes: 420, workedMinutes: 340, leftEarly: 1 }],
  });
  assert.deepEqual(
    (await log()).map(({ shifts }) => shifts[0].leftEarly),
    [false, true],
  );
});

test('a check-in at another branch works the shift, and counts where it was made', async () => {
  const { owner, worker, manager, branch, addBranch, hire, plan, figures, log } = await site();
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  const visitor = await hire('worker', { branch: yard, name: 'Vera Lund' });
  const shift = await plan(OFFICE, { memberId: visitor.id, branchId: branch.id });
  await grantLeave(worker, owner, MONDAY);
  server.setClock(at('09:30'));
  assert.partialDeepStrictEqual(await manager.get(`attendance/summary?day=${MONDAY}`), {
    absent: [{ id: visitor.id }],
  });
  const record = await work(server, visitor, at('09:30'), at('17:00'), north(5000));
  assert.deepEqual([record.shiftId, record.branchId, isLate(record)], [shift.id, yard.id, true]);
  assert.deepEqual(
    (await log()).map(({ branchName, record, shifts }) => [branchName, !!record, shifts[0].elsewhere]),
    [
      ['Dockside', false, true],
      ['Yard', true, true],
    ],
  );
  const [atDock, atYard] = [
    await figures(`${WEEK}&branchId=${branch.id}`),
    await figures(`${WEEK}&branchId=${yard.id}`),
  ];
  assert.deepEqual(
    [daysOf(atDock), daysOf(atYard)],
    [
      [0, 0],
      [1, 1],
    ],
  );
  assert.deepEqual([atDock.byBranch[0].plannedMinutes, atYard.byBranch[0].workedMinutes], [480, 450]);
  assert.deepEqual(daysOf((await manager.get(`reports?${WEEK}`)).attendance), [0, 0]);
  assert.deepEqual(
    (await manager.get(`attendance/log?day=${MONDAY}`)).items.map(({ record }) => record),
    [null],
  );
});

test('just outside the fence of their shift’s branch, a visitor is booked there and not at home', async () => {
  const { worker, addBranch, plan } = await site();
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  await plan(OFFICE, { branchId: yard.id });
  assert.partialDeepStrictEqual(await work(server, worker, at('09:00'), null, north(5400)), {
    branchId: yard.id,
    flags: ['outside'],
  });
});

test('in at 17:00 and out at 08:00 is a long shift to review, until a shift or a correction explains it', async () => {
  const { owner, worker, manager, plan, read } = await site({});
  const record = await work(server, worker, at('17:00'), at('08:00', TUESDAY));
  const marks = ({ warnings, needsReview }) => [warnings, needsReview];
  assert.deepEqual(marks(record), [['long_shift'], true]);
  const shift = await plan({ start: at('17:00'), end: at('06:01', TUESDAY) });
  assert.deepEqual(marks(await read(record)), [[], false]);
  await owner.patch(`shifts/${shift.id}`, { end: at('06:00', TUESDAY) });
  assert.deepEqual(marks(await read(record)), [['long_shift'], true]);
  const corrected = await manager.patch(`attendance/${record.id}`, {
    outAt: at('06:00', TUESDAY),
    reason: 'Forgot',
  });
  assert.deepEqual(marks(corrected), [[], false]);
});

test('the log goes branch by branch, shifts first, a page at a time', async () => {
  const { owner, worker, manager, addBranch, plan, log } = await site();
  const annex = await addBranch({ name: 'Annex', ...north(5000) });
  await plan(NIGHT);
  await plan(OFFICE, { memberId: owner.id, branchId: annex.id });
  await work(server, manager, at('08:00'));
  const lines = await log();
  assert.deepEqual(
    lines.map(({ memberId }) => memberId),
    [owner.id, worker.id, manager.id],
  );
  const { nextCursor } = await owner.get(`attendance/log?day=${MONDAY}&limit=2`);
  assert.deepEqual(await log(`&cursor=${nextCursor}`), lines.slice(2));
  assert.deepEqual(await log('&only=open'), lines.slice(2));
  assert.deepEqual(await log(`&branchId=${annex.id}`), lines.slice(0, 1));
  assert.deepEqual((await manager.get(`attendance/log?day=${MONDAY}`)).items, lines.slice(1));
  await assert.rejects(log('&cursor=x'), { code: 'invalid' });
});

test('a phone with no signal previews the record that the server then makes', async () => {
  const { owner, worker, plan } = await site();
  await plan(NIGHT);
  await grantLeave(worker, owner, MONDAY, MONDAY, { halfDay: true, halfDayPart: 'first' });
  server.setClock(at('12:00', '2026-06-05'));
  const { sites: branches, rota } = (await worker.get('home')).attendance;
  const [membership] = (await worker.get('/me')).memberships;
  for (const inAt of [at('01:30', TUESDAY), at('09:00', TUESDAY)]) {
    const record = await work(server, worker, inAt);
    const punches = [{ direction: 'in', recordId: record.id, punch: punchBody(server) }];
    assert.deepEqual(previewPunches([], punches, { membership, branches, rota, now: inAt }), [record]);
    await checkOut(server, worker, record);
  }
});
