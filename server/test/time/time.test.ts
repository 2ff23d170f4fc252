import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW, weekOf } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

async function aWorker(options) {
  const company = await foundCompany(server, options);
  return { company, worker: await company.hire('worker') };
}

const minutesOf = (pieces) => pieces.map(({ minutes }) => minutes);
const hoursOnHome = async (person) => (await person.get('home')).time;
const startTimer = async (person, start, fields) =>
  (await person.post('time-entries', { start, ...fields })).items[0];
const change = async (person, { id }, changes) => (await person.patch(`time-entries/${id}`, changes)).items;

const assignTask = (company, worker, branchId) =>
  company.owner.post('tasks', { title: 'Lock the gate', branchId, assigneeIds: [worker.id] });

test('with every other module off, 09:00 to 17:30 less 30 minutes is 8 h', async () => {
  const { worker } = await aWorker({
    modules: { tasks: false, attendance: false, leave: false, branches: false },
  });
  const answer = await worker.send('POST', 'time-entries', {
    start: at('09:00'),
    end: at('17:30'),
    breakMin: 30,
  });
  assert.equal(answer.status, 201);
  const [entry] = answer.body.items;
  assert.partialDeepStrictEqual(entry, { minutes: 480, status: 'draft', groupId: entry.id, day: MONDAY });
  assert.partialDeepStrictEqual(await hoursOnHome(worker), { minutes: 480, approvedMinutes: 0 });
});

test('three 20-minute entries are 60 minutes on Home and in the week', async () => {
  const { worker } = await aWorker();
  for (const hour of ['09', '10', '11']) await log(worker, `${hour}:00`, `${hour}:20`);
  assert.equal((await hoursOnHome(worker)).minutes, 60);
  assert.deepEqual(minutesOf(await weekOf(worker)), [20, 20, 20]);
});

test('entries may touch but not overlap, and an edit never clashes with itself', async () => {
  const { worker, company } = await aWorker();
  const morning = await log(worker, '09:00', '13:00');
  await log(worker, '13:00', '17:00');
  await log(company.owner, '09:00', '13:00');
  await assert.rejects(log(worker, '11:00', '13:00'), {
    status: 409,
    code: 'overlap',
    message: /09:00 to 13:00/,
  });
  await assert.rejects(log(worker, '08:00', '18:00'), { code: 'overlap' });
  assert.deepEqual(minutesOf(await change(worker, morning, { start: at('08:00') })), [300]);
  await assert.rejects(change(worker, morning, { end: at('13:01') }), { code: 'overlap' });
});

test('of ten overlapping entries or timers sent at once, one is kept', async () => {
  const { worker } = await aWorker();
  for (const end of [at('12:00'), undefined]) {
    const sent = Array.from({ length: 10 }, () =>
      worker.send('POST', 'time-entries', { start: at('09:00'), end }),
    );
    const statuses = (await Promise.all(sent)).map(({ status }) => status).sort();
    assert.deepEqual(statuses, [201, ...Array(9).fill(409)]);
  }
});

test('an entry whose answer was lost does not overlap itself', async () => {
  const { worker } = await aWorker();
  const send = () =>
    worker.post('time-entries', { start: at('09:00'), end: at('12:00') }, { 'idempotency-key': 'first' });
  server.loseAnswer({ match: /^POST .*time-entries/, times: 1 });
  await assert.rejects(send(), TypeError);
  assert.deepEqual((await send()).items, await weekOf(worker));
  assert.equal((await weekOf(worker)).length, 1);
});

test('bad times are refused at their field', async () => {
  const { worker } = await aWorker();
  const cases = [
    ['end', { start: at('09:00'), end: at('09:00') }],
    ['end', { start: at('09:00'), end: at('08:00') }],
    ['end', { start: at('05:00'), end: at('21:01') }],
    ['end', { start: '2000-01-01T00:00:00Z', end: '2099-01-01T00:00:00Z' }],
    ['breakMin', { start: at('09:00'), end: at('10:00'), breakMin: 60 }],
    ['breakMin', { start: at('09:00'), end: at('10:00'), breakMin: -1 }],
    ['breakMin', { start: at('09:00'), end: at('10:00'), breakMin: 1.5 }],
    ['start', { start: 'nine' }],
    ['start', {}],
    ['note', { start: at('09:00'), note: 'x'.repeat(1001) }],
    ['taskId', { start: at('09:00'), taskId: randomUUID() }],
    ['branchId', { start: at('09:00'), branchId: (await (await foundCompany(server)).addBranch()).id }],
  ];
  for (const [field, body] of cases) {
    const answer = await worker.send('POST', 'time-entries', body);
    assert.deepEqual([answer.status, Object.keys(answer.body.fields)], [400, [field]]);
  }
  const { id } = await log(worker, '09:00', '10:00');
  await assert.rejects(log(worker, '11:00', '12:00', { id }), {
    fields: { id: 'This id is already in use.' },
  });
});

test('a night across Sunday is 2 h in one week and 6 h in the next, and is edited and deleted as one', async () => {
  const { worker } = await aWorker({ timeZone: 'Asia/Kolkata' });
  const night = { start: '2026-06-07T22:00:00+05:30', end: '2026-06-08T06:00:00+05:30' };
  const { items } = await worker.post('time-entries', night);
  assert.deepEqual(minutesOf(await weekOf(worker, '2026-06-01')), [120]);
  assert.deepEqual(minutesOf(await weekOf(worker)), [360]);

  const edited = await change(worker, items[1], { breakMin: 30, note: 'Quiet' });
  assert.deepEqual(
    edited.map(({ id, minutes, note }) => [id, minutes, note]),
    [
      [items[0].id, 120, 'Quiet'],
      [items[1].id, 330, 'Quiet'],
    ],
  );
  assert.deepEqual(await worker.delete(`time-entries/${items[1].id}`), { items: [] });
  assert.deepEqual(await weekOf(worker, '2026-06-01'), []);
});

test('a change of the organisation’s zone moves no entry, not even when it is edited', async () => {
  const { worker, company } = await aWorker();
  const entry = await log(worker, '18:00', '23:00');
  await company.owner.patch('', { timeZone: 'Asia/Dubai' });
  assert.partialDeepStrictEqual(await change(worker, entry, { breakMin: 15 }), [
    { timeZone: 'UTC', minutes: 285 },
  ]);
  assert.equal((await log(worker, '23:00', '23:30')).day, '2026-06-09');
});

test('a timer starts and stops on whole minutes, counts only once stopped, and splits at midnight', async () => {
  const { worker } = await aWorker();
  const timer = await startTimer(worker, '2026-06-08T22:00:45Z');
  assert.partialDeepStrictEqual(await hoursOnHome(worker), {
    minutes: 0,
    timer: { start: at('22:00'), end: null },
  });
  await assert.rejects(startTimer(worker, at('23:00')), { code: 'overlap' });
  assert.deepEqual(minutesOf(await change(worker, timer, { end: '2026-06-09T01:30:59Z' })), [120, 90]);
  assert.partialDeepStrictEqual(await hoursOnHome(worker), { minutes: 210, timer: null });
});

test('a timer that still runs from Sunday night is no past week to submit, until it is stopped', async () => {
  const { worker } = await aWorker();
  const timer = await startTimer(worker, at('22:00', '2026-06-07'));
  assert.deepEqual((await hoursOnHome(worker)).weeksToSubmit, { count: 0, latest: null });
  await change(worker, timer, { end: at('06:00') });
  assert.deepEqual((await hoursOnHome(worker)).weeksToSubmit, { count: 1, latest: '2026-06-01' });
});

test('a timer under a minute is dropped, also when the clock went back', async () => {
  const { worker } = await aWorker();
  for (const end of ['2026-06-08T09:00:50Z', at('08:00')])
    assert.deepEqual(await change(worker, await startTimer(worker, at('09:00')), { end }), []);
  assert.deepEqual(await weekOf(worker), []);
});

test('a timer that overlaps or is past 16 h is held, uncounted and unsubmitted, until it is fixed', async () => {
  const { worker } = await aWorker();
  await log(worker, '09:00', '10:00');
  const [clashing] = await change(worker, await startTimer(worker, at('08:00')), { end: at('12:00') });
  const [forgotten] = await change(worker, await startTimer(worker, at('13:00')), {
    end: '2026-06-11T13:00:00Z',
  });
  for (const held of [clashing, forgotten]) assert.partialDeepStrictEqual(held, { held: true, minutes: 0 });
  assert.partialDeepStrictEqual(await hoursOnHome(worker), {
    minutes: 60,
    weeksToMend: { count: 1, latest: MONDAY },
  });
  await log(worker, '20:00', '21:00');
  assert.equal((await worker.post('timesheets/submit', { weekStart: MONDAY })).items.length, 2);

  await assert.rejects(change(worker, clashing, { end: at('11:00') }), { code: 'overlap' });
  await change(worker, clashing, { start: at('10:00') });
  await change(worker, forgotten, { end: at('17:00') });
  assert.partialDeepStrictEqual(await hoursOnHome(worker), { minutes: 480, weeksToMend: { count: 0 } });
});

test('a late stop from a second device leaves the first one’s end', async () => {
  const { worker } = await aWorker();
  const timer = await startTimer(worker, at('09:00'));
  await change(worker, timer, { end: at('12:00'), onlyIfRunning: true });
  assert.deepEqual(minutesOf(await change(worker, timer, { end: at('18:00'), onlyIfRunning: true })), [180]);
});

test('an entry takes the branch that it names, its task’s, or the person’s only one', async () => {
  const company = await foundCompany(server);
  const [dock, yard] = [await company.addBranch(), await company.addBranch({ name: 'Yard' })];
  const worker = await company.hire('worker', { branch: dock });
  assert.equal((await log(worker, '06:00', '07:00')).branchId, dock.id);
  assert.equal((await log(worker, '07:00', '08:00', { branchId: yard.id })).branchId, yard.id);
  await company.owner.patch(`members/${worker.id}`, { branchIds: [dock.id, yard.id] });
  assert.equal((await log(worker, '08:00', '09:00')).branchId, null);
  const task = await assignTask(company, worker, yard.id);
  assert.partialDeepStrictEqual(await log(worker, '09:00', '10:00', { taskId: task.id }), {
    branchId: yard.id,
    taskTitle: 'Lock the gate',
  });
});

test('hours worked while covering at another branch belong to that branch', async () => {
  const { worker, branch, addBranch } = await staffedSite(server);
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  const record = await checkIn(server, worker, { at: at('09:02'), ...north(5000) });
  await checkOut(server, worker, record, { at: at('16:58') });
  assert.equal((await log(worker, '09:00', '17:00')).branchId, yard.id);
  assert.equal((await log(worker, '17:00', '18:00')).branchId, branch.id);

  await checkIn(server, worker, north(5000));
  assert.equal((await worker.post('time-entries', { start: server.now() })).items[0].branchId, yard.id);
});

test('hours go against one’s own tasks, and are kept if the task was taken away while they were queued', async () => {
  const { company, worker } = await aWorker();
  const other = await company.hire('worker');
  const task = await assignTask(company, worker);
  await log(worker, '09:00', '10:30', { taskId: task.id });
  await log(company.owner, '09:00', '10:00', { taskId: task.id });
  await assert.rejects(log(other, '09:00', '10:00', { taskId: task.id }), { code: 'invalid' });
  const totalFor = async (person) => (await person.get(`time-totals?taskId=${task.id}`)).minutes;
  assert.deepEqual(await Promise.all([worker, company.owner, other].map(totalFor)), [90, 150, 0]);

  const queued = { start: at('09:00'), end: at('10:00'), taskId: task.id };
  const { items } = await other.post('time-entries', queued, { 'made-at': at('10:00') });
  assert.partialDeepStrictEqual(items, [{ minutes: 60, taskId: null, taskTitle: null }]);

  await company.owner.patch('', { modules: { tasks: false } });
  assert.partialDeepStrictEqual(await weekOf(worker), [{ taskId: task.id, taskTitle: null }]);
});

test('with the module off only writes queued before the switch are accepted', async () => {
  const { company, worker } = await aWorker();
  await company.owner.patch('', { modules: { time: false } });
  await assert.rejects(log(worker, '09:00', '10:00'), { code: 'module_off' });
  await assert.rejects(weekOf(worker), { code: 'module_off' });
  assert.equal(await hoursOnHome(worker), undefined);
  await worker.post('time-entries', { start: at('09:00'), end: at('10:00') }, { 'made-at': at('10:00') });
  await company.owner.patch('', { modules: { time: true } });
  assert.equal((await hoursOnHome(worker)).minutes, 60);
});

test('entries and their events reach only the person and those who oversee them', async (t) => {
  const company = await foundCompany(server);
  const [dock, yard] = [await company.addBranch(), await company.addBranch({ name: 'Yard' })];
  const worker = await company.hire('worker', { branch: dock });
  const colleague = await company.hire('worker', { branch: dock });
  const manager = await company.hire('manager', { branch: dock });
  const elsewhere = await company.hire('manager', { branch: yard });
  const stranger = (await foundCompany(server)).owner;
  const streams = await Promise.all([manager, colleague, elsewhere].map((person) => listen(server, person)));
  t.after(() => streams.forEach((stream) => stream.close()));

  const entry = await log(worker, '09:00', '10:00');
  assert.deepEqual((await streams[0].next('time.changed')).ids, [entry.id]);
  assert.deepEqual(await weekOf(manager), [entry]);
  for (const outsider of [colleague, elsewhere, stranger]) {
    assert.deepEqual(await weekOf(outsider), []);
    assert.deepEqual(await weekOf(outsider, MONDAY, worker), []);
    await assert.rejects(change(outsider, entry, { note: 'Mine', reason: 'Why not' }), { status: 404 });
    await assert.rejects(outsider.delete(`time-entries/${entry.id}`, { reason: 'Why not' }), { status: 404 });
    await assert.rejects(log(outsider, '11:00', '12:00', { memberId: worker.id, reason: 'Why not' }), {
      status: 404,
    });
    await assert.rejects(
      outsider.post('timesheets/submit', { weekStart: MONDAY, memberId: worker.id, reason: 'Why not' }),
      { status: 404 },
    );
  }
  await company.owner.patch('', { name: 'Renamed' });
  for (const stream of streams.slice(1)) {
    await stream.next('org.changed');
    assert.deepEqual(
      stream.events.filter(({ type }) => type === 'time.changed'),
      [],
    );
  }
});
