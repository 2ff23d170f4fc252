import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(at('07:00')));

const WEEK = `from=${MONDAY}&to=2026-06-14`;
const june = (date) => `2026-06-${String(date).padStart(2, '0')}`;
const report = (person, query = WEEK) => person.get(`reports?${query}`);
const daysOf = ({ attendance }) => [attendance.attended, attendance.expected];

async function attend(person, dates, { start = '09:00', end = '17:00', ...fix } = {}) {
  for (const date of dates) {
    server.setClock(at(start, june(date)));
    const record = await checkIn(server, person, fix);
    server.setClock(at(end, june(date)));
    await checkOut(server, person, record, fix);
  }
}

async function takeLeave(person, approver, startDate, endDate, fields) {
  const { id } = await person.post('leave-requests', { type: 'annual', startDate, endDate, ...fields });
  await approver.patch(`leave-requests/${id}`, { status: 'approved' });
}

async function linesOf(person, path) {
  return (await person.get(path)).split('\r\n').slice(0, -1);
}

test('A attends 4 days with 1 on leave and B attends 3 of 5: 7 of 9', async () => {
  const { owner, manager, worker: a, hire, branch } = await staffedSite(server);
  const b = await hire('worker', { branch });
  await takeLeave(a, owner, june(12), june(12));
  await takeLeave(b, owner, june(12), june(12), { halfDay: true });
  await attend(a, [8, 9, 10, 11]);
  await attend(b, [8, 9, 10]);
  await attend(b, [10], { start: '18:00', end: '20:00' });
  await attend(manager, [11]);
  server.setClock(NOW);
  const { attendance } = await report(owner);
  assert.deepEqual([attendance.attended, attendance.expected, attendance.attendanceRate], [7, 9, 7 / 9]);
  assert.deepEqual(
    attendance.byPeriod.map(({ attended, expected }) => `${attended}/${expected}`),
    ['2/2', '2/2', '2/2', '1/2', '0/1', '0/0', '0/0'],
  );
  const { byPeriod } = (await report(owner, 'from=2026-01-15&to=2026-12-31')).attendance;
  assert.deepEqual(byPeriod[5], { from: june(1), to: june(30), attended: 7, expected: 9 });
  await owner.patch('', { modules: { leave: false } });
  assert.deepEqual(daysOf(await report(owner)), [7, 10]);
});

test('days are expected from joining until the day of deactivation and up to today, and any other day adds to both sides', async () => {
  server.setClock(at('07:00', june(9)));
  const { owner, worker } = await staffedSite(server);
  const setStatus = (status) => owner.patch(`members/${worker.id}`, { status });
  await attend(worker, [9]);
  assert.deepEqual(daysOf(await report(owner)), [1, 1]);
  server.setClock(at('12:00', june(10)));
  for (const status of ['deactivated', 'active', 'deactivated']) await setStatus(status);
  server.setClock(at('07:00', june(13)));
  assert.deepEqual(daysOf(await report(owner)), [1, 1]);
  await setStatus('active');
  await attend(worker, [13]);
  assert.deepEqual(daysOf(await report(owner)), [2, 2]);
});

test('a promotion or demotion leaves the days before it as they were, in the report and in the log', async () => {
  const { owner, manager, worker } = await staffedSite(server);
  await attend(worker, [8]);
  await attend(manager, [8]);
  server.setClock(at('07:00', june(10)));
  await owner.patch(`members/${worker.id}`, { role: 'manager' });
  for (const role of ['owner', 'worker']) await owner.patch(`members/${manager.id}`, { role });
  await attend(worker, [10]);
  server.setClock(NOW);

  const { byMember } = (await report(owner)).attendance;
  assert.deepEqual(
    byMember.map(({ memberId, attended, expected }) => [memberId, attended, expected]),
    [
      [manager.id, 0, 3],
      [worker.id, 1, 2],
    ],
  );
  const absentOn = async (date) =>
    (await owner.get(`attendance/summary?day=${june(date)}`)).absent.map(({ id }) => id);
  assert.deepEqual([await absentOn(9), await absentOn(11)], [[worker.id], [manager.id]]);
});

test('a worker who leaves and comes back as a manager keeps the days before', async () => {
  const { owner, worker, branch } = await staffedSite(server);
  await attend(worker, [8]);
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  server.setClock(at('07:00', june(10)));
  const { code } = await owner.post('invites', { role: 'manager', branchId: branch.id });
  await worker.post('/invites/redeem', { code });
  await attend(worker, [11]);
  assert.deepEqual(daysOf(await report(owner)), [1, 1]);
});

test('late arrivals and missing check-outs are counted with no timer, and a voided record is not', async () => {
  const { owner, worker } = await staffedSite(server, { branch: { shiftStart: '09:00' } });
  server.setClock(at('09:30'));
  const record = await checkIn(server, worker);
  const counts = async () => {
    const { attendance } = await report(owner);
    return [attendance.attended, attendance.lateArrivals, attendance.missingCheckOuts];
  };
  assert.deepEqual(await counts(), [1, 1, 0]);
  server.setClock(NOW);
  assert.deepEqual(await counts(), [1, 1, 1]);
  assert.equal(
    (await linesOf(owner, `attendance.csv?${WEEK}`))[1],
    `${worker.id},Wes Amari,${MONDAY},09:30,,,Dockside,0,10,,,no_checkout late,,,UTC,`,
  );
  await owner.patch(`attendance/${record.id}`, { voided: true, reason: 'Pressed by mistake' });
  assert.deepEqual(await counts(), [0, 0, 0]);
  assert.equal((await linesOf(owner, `attendance.csv?${WEEK}`)).length, 1);
});

test('2026-12-21 to 2027-01-08 is 9 days in December and 6 in January', async () => {
  const { owner, worker } = await staffedSite(server);
  await takeLeave(worker, owner, '2026-12-21', '2027-01-08');
  await worker.post('leave-requests', { type: 'sick', startDate: '2026-12-01', endDate: '2026-12-01' });
  const december = (await report(owner, 'from=2026-12-01&to=2026-12-31')).leave;
  const january = (await report(owner, 'from=2027-01-01&to=2027-01-31')).leave;
  assert.deepEqual([december.totalDays, january.totalDays, january.byMember[0].days], [9, 6, 6]);
  assert.deepEqual(december.byType, { annual: 9, sick: 0, unpaid: 0, other: 0 });
});

test('leave that was booked for after somebody left is not leave taken', async () => {
  const { owner, worker } = await staffedSite(server);
  await takeLeave(worker, owner, june(1), june(1));
  await takeLeave(worker, owner, june(9), june(19));
  server.setClock(at('12:00', june(10)));
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  assert.equal((await report(owner, 'from=2026-06-01&to=2026-06-30')).leave.totalDays, 3);
});

test('leave between leaving and coming back counts in no report, balance or calendar', async () => {
  const { owner, worker } = await staffedSite(server);
  await takeLeave(worker, owner, june(9), june(23));
  for (const [date, status] of [
    [10, 'deactivated'],
    [22, 'active'],
  ]) {
    server.setClock(at('12:00', june(date)));
    await owner.patch(`members/${worker.id}`, { status });
  }
  const absences = async (from, to) =>
    (await owner.get(`leave-calendar?from=${june(from)}&to=${june(to)}`)).items.length;
  assert.equal((await report(owner, 'from=2026-06-01&to=2026-06-30')).leave.totalDays, 4);
  assert.equal((await owner.get(`leave-balances?memberId=${worker.id}`)).items[0].taken, 4);
  assert.deepEqual([await absences(8, 14), await absences(15, 21), await absences(22, 28)], [1, 0, 1]);
});

test('a timer that still runs is no week to submit', async () => {
  const { owner, worker } = await staffedSite(server);
  await worker.post('time-entries', { start: at('22:00', june(7)) });
  assert.equal((await report(owner, `from=${june(1)}&to=${june(7)}`)).time.unsubmittedWeeks, 0);
});

test('a day within approved leave is no absence, also when it joined the work week afterwards', async () => {
  const { owner, worker } = await staffedSite(server);
  await takeLeave(worker, owner, june(12), june(16));
  server.setClock(at('12:00', june(17)));
  await owner.put('work-weeks', { weekdays: [1, 2, 3, 4, 5, 6, 7], fromDate: MONDAY });
  const figures = await report(owner, `from=${june(12)}&to=${june(17)}`);
  assert.deepEqual([...daysOf(figures), figures.leave.totalDays], [0, 1, 3]);
});

test('three 20-minute entries are 1.00 h in Reports and in the CSV', async () => {
  const { owner, worker } = await staffedSite(server);
  server.setClock(NOW);
  for (const hour of ['09', '10', '11']) await log(worker, `${hour}:00`, `${hour}:20`);
  assert.equal((await report(owner)).time.totalMinutes, 60);
  const lines = await linesOf(owner, `reports.csv?${WEEK}`);
  assert.ok(lines.includes('Time,,Total,Hours,1.00'));
  assert.ok(lines.includes(`Time,${worker.id},Wes Amari,Hours,1.00`));
});

test('hours leave out rejected entries, show what holds up pay, and stay when somebody leaves', async () => {
  const { owner, manager, worker } = await staffedSite(server, { timeZone: 'Asia/Kolkata' });
  server.setClock(NOW);
  const approved = await log(worker, '03:30', '12:00', { breakMin: 30 });
  const rejected = await log(worker, '03:30', '04:30', { day: june(9) });
  await log(worker, '03:30', '05:30', { day: june(10) });
  await log(worker, '03:30', '04:00', { day: june(1) });
  await worker.post('timesheets/submit', { weekStart: MONDAY });
  await manager.post('timesheets/review', { entryIds: [approved.id], status: 'approved' });
  await manager.post('timesheets/review', {
    entryIds: [rejected.id],
    status: 'rejected',
    comment: 'Day off',
  });
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });

  const month = 'from=2026-06-01&to=2026-06-30';
  assert.deepEqual((await report(owner, month)).time.byMember, [
    {
      memberId: worker.id,
      displayName: 'Wes Amari',
      minutes: 630,
      approvedMinutes: 480,
      unsubmittedWeeks: 2,
      unapprovedWeeks: 1,
    },
  ]);
  const lines = await linesOf(owner, `time-entries.csv?${month}&memberId=${worker.id}`);
  assert.deepEqual(
    lines.slice(1).map((line) => Number(line.split(',')[6])),
    [30, 480, 0, 120],
  );
  assert.equal(
    lines[2],
    `${worker.id},Wes Amari,${MONDAY},09:00,17:30,30,480,Dockside,,approved,Mina Patel,Asia/Kolkata`,
  );
  assert.equal((await linesOf(owner, `time-entries.csv?${month}&memberId=${manager.id}`)).length, 1);
});

test('completion counts the tasks that were alive in the range, and no cancelled ones', async () => {
  server.setClock(at('07:00', june(1)));
  const { owner } = await foundCompany(server);
  async function add(statuses, dueAt) {
    let task = await owner.post('tasks', { title: 'Round', dueAt });
    for (const status of statuses)
      task = await owner.patch(`tasks/${task.id}`, { version: task.version, status });
  }
  await add(['in_progress', 'done']);
  await add([], at('12:00', june(2)));
  server.setClock(NOW);
  await add(['in_progress', 'done'], at('12:00'));
  await add(['blocked']);
  await add(['cancelled']);
  server.setClock(at('00:00', june(15)));
  await add([]);
  const { done, total, completionRate, overdue } = (await report(owner)).tasks;
  assert.deepEqual([done, total, completionRate, overdue], [1, 3, 1 / 3, 1]);
});

test('a branch’s report has its own people and those who covered there, and a manager sees no more', async () => {
  const { owner, manager, worker: both, branch, addBranch, hire } = await staffedSite(server);
  await owner.patch('', { pay: { draftFromPunches: false } });
  const far = north(5000);
  const other = await addBranch({ name: 'Hilltop', ...far });
  const visitor = await hire('worker', { branch: other, name: 'Vic' });
  await owner.patch(`members/${both.id}`, { branchIds: [branch.id, other.id] });
  await attend(both, [8], far);
  await attend(visitor, [8]);
  await attend(visitor, [9], far);
  server.setClock(NOW);
  await log(both, '09:00', '10:00', { branchId: null });
  await log(both, '10:00', '12:00', { branchId: other.id });
  await log(visitor, '09:00', '13:00', { branchId: branch.id });
  await log(visitor, '13:00', '21:00');
  for (const person of [both, visitor]) await takeLeave(person, owner, june(12), june(12));
  await owner.post('tasks', { title: 'Sweep', branchId: other.id });

  async function figures(person, filter = '') {
    const all = await report(person, WEEK + filter);
    const rows = (await linesOf(person, `time-entries.csv?${WEEK}${filter}`)).slice(1);
    assert.equal(
      rows.reduce((sum, row) => sum + Number(row.split(',')[6]), 0),
      all.time.totalMinutes,
    );
    return [...daysOf(all), all.time.totalMinutes / 60, all.leave.totalDays, all.tasks.total];
  }
  assert.deepEqual(await figures(owner), [3, 8, 15, 2, 1]);
  assert.deepEqual(await figures(owner, `&branchId=${branch.id}`), [1, 4, 5, 1, 0]);
  assert.deepEqual(await figures(owner, `&branchId=${other.id}`), [2, 4, 10, 1, 1]);
  assert.deepEqual(await figures(manager), [2, 5, 7, 1, 0]);
  await assert.rejects(report(manager, `${WEEK}&branchId=${other.id}`), { code: 'forbidden' });
  await assert.rejects(report(both), { code: 'forbidden' });
  const { owner: outsider } = await foundCompany(server);
  await assert.rejects(report(outsider, `${WEEK}&branchId=${other.id}`), { code: 'not_found' });
  assert.deepEqual(await figures(outsider), [0, 0, 0, 0, 0]);
});

test('a module that is off is in neither the report nor its CSV, and a rate of nothing is null', async () => {
  const { owner } = await foundCompany(server, { modules: { time: false, leave: false } });
  const { tasks, attendance, ...rest } = await report(owner);
  assert.deepEqual([tasks.completionRate, attendance.attendanceRate, rest], [null, null, {}]);
  const modules = new Set((await linesOf(owner, `reports.csv?${WEEK}`)).map((line) => line.split(',')[0]));
  assert.deepEqual([...modules], ['Module', 'Report', 'Tasks', 'Attendance']);
  await assert.rejects(owner.get(`time-entries.csv?${WEEK}`), { code: 'module_off' });
  await assert.rejects(report(owner, 'from=2020-01-01&to=2026-01-01'), { code: 'invalid' });
});

test('every CSV starts with one byte-order mark, and keeps a formula as text', async () => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker', { name: '=SUM(1,2) "Zoë"' });
  await attend(worker, [8]);
  await log(worker, '09:00', '10:00');
  for (const file of ['reports', 'time-entries', 'attendance']) {
    const response = await fetch(
      `${server.url}/orgs/${owner.orgId}/${file}.csv?from=2026-01-01&to=2026-12-31`,
      { headers: { authorization: `Bearer ${owner.token}` } },
    );
    const text = Buffer.from(await response.arrayBuffer()).toString();
    assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.equal(text.lastIndexOf('\uFEFF'), 0);
    assert.ok(text.includes(`,"'=SUM(1,2) ""Zoë""",`), text);
  }
});
