import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterEach, test } from 'node:test';
import { accountRoutes } from '@gig/core/accounts/routes';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import { Refusal } from '@gig/core/errors';
import { timeRoutes } from '@gig/core/time/routes';
import { NotSaved } from '../../src/services/queue/queuedWrite.ts';
import { Throttled } from '../../src/services/api/transport.ts';
import { foundCompany, SITE } from '../../../server/test/support/company.ts';
import { launchApp, sendAs, storedWrites, writeOf } from './phone.ts';
import { serverForFile } from '../../../server/test/support/suite.ts';

const NOW = '2026-06-12T18:00:00.000Z';
const IN_AT = '2026-06-12T09:00:00.000Z';
const OUT_AT = '2026-06-12T17:00:00.000Z';
const TODAY = 'from=2026-06-12&to=2026-06-12';

const server = await serverForFile({ now: NOW });
const company = await foundCompany(server, { seats: 100 });
afterEach(() => server.heal());

async function workerWithPhone(role = 'worker') {
  const worker = await company.hire(role);
  const disk = new Map();
  const launch = (options) =>
    launchApp({ memberId: worker.id, disk, now: server.now, send: sendAs(server, worker), ...options });
  return { worker, disk, launch, states: () => storedWrites(disk).map(({ state }) => state) };
}

function shiftOf(worker, inAt = IN_AT, outAt = OUT_AT) {
  const id = randomUUIDv7();
  const punch = (at) => ({ ...SITE, accuracyM: 10, at, sentAt: at });
  return [
    writeOf(
      worker,
      attendanceRoutes.checkIn,
      { body: { id, ...punch(inAt) } },
      { subject: id, madeAt: inAt },
    ),
    writeOf(
      worker,
      attendanceRoutes.checkOut,
      { params: { id }, body: punch(outAt) },
      { subject: id, dependsOn: [id], madeAt: outAt },
    ),
  ];
}

function hoursOf(worker, start = IN_AT, end = OUT_AT) {
  return writeOf(worker, timeRoutes.add, { body: { id: randomUUIDv7(), start, end } }, { madeAt: NOW });
}

async function shiftsOf(worker) {
  return (await worker.get(`attendance?${TODAY}`)).items.map(({ inAt, outAt }) => [inAt, outAt]);
}

async function queueOffline(launch, writes) {
  const { queue } = launch({ send: () => Promise.reject(new Error('No network')) });
  for (const write of writes) await queue.add(write);
  await queue.send();
}

test('a check-in that is sent three times is one record', async () => {
  const { worker, launch, states } = await workerWithPhone();
  await queueOffline(launch, shiftOf(worker).slice(0, 1));
  server.loseAnswer({ match: /check-in/, times: 2 });
  const { queue } = launch();
  for (const expected of ['pending', 'pending', 'delivered']) {
    await queue.send();
    assert.deepEqual(states(), [expected]);
  }
  assert.deepEqual(await shiftsOf(worker), [[IN_AT, null]]);
});

test('a time entry whose answer was lost does not overlap itself', async () => {
  const { worker, launch, states } = await workerWithPhone();
  await queueOffline(launch, [hoursOf(worker)]);
  server.loseAnswer({ match: /time-entries/, times: 1 });
  await launch().queue.send();
  assert.deepEqual(states(), ['pending']);
  await launch().queue.send();
  assert.deepEqual(states(), ['delivered']);
  assert.equal((await worker.get(`time-entries?${TODAY}`)).items.length, 1);
});

test('an app that is killed at any step of sending delivers once at its next start', async () => {
  const killedAt = new Set();
  for (let lastStep = 1, wasKilled = true; wasKilled; lastStep += 1) {
    const { worker, launch, states } = await workerWithPhone();
    await queueOffline(launch, shiftOf(worker));
    let steps = 0;
    const run = launch({ atStep: (step) => (steps += 1) === lastStep && killedAt.add(step) && run.kill() });
    await run.outlast(run.queue.send());
    wasKilled = run.isDead();
    await launch().queue.send();
    assert.deepEqual(states(), ['delivered', 'delivered']);
    assert.deepEqual(await shiftsOf(worker), [[IN_AT, OUT_AT]]);
  }
  for (const step of ['before send', 'after send', 'before save', 'after save'])
    assert.ok(killedAt.has(step));
});

test('a Wi-Fi login page, a stray 204, 401, 408, 429 and 5xx leave the write waiting, with a growing pause', async () => {
  const { worker, launch, states } = await workerWithPhone();
  await queueOffline(launch, shiftOf(worker));
  await launch({ send: sendAs(server, { token: 'expired' }) }).queue.send();
  const { queue, waits } = launch();
  for (const answer of [
    { html: '<h1>Log in</h1>' },
    ...[408, 429, 500, 502, 404, 204].map((status) => ({ status })),
  ]) {
    server.fail({ ...answer, times: 1 });
    await queue.send();
    assert.deepEqual(states(), ['pending', 'pending']);
  }
  assert.ok(waits[0] <= 1000 && waits[5] >= 15_000 && waits[5] <= 30_000);
  await queue.send();
  assert.deepEqual(await shiftsOf(worker), [[IN_AT, OUT_AT]]);
});

test("the server's own 204 counts as done", async () => {
  const send = sendAs(server, await company.hire('worker'));
  assert.equal(await send({ route: accountRoutes.signOut }), undefined);
  await assert.rejects(send({ route: accountRoutes.signOut }), Refusal);
});

test('the queue waits as long as a throttling server asks', async () => {
  const { worker, launch } = await workerWithPhone();
  await queueOffline(launch, [hoursOf(worker)]);
  const refusal = Object.assign(new Throttled('rate_limited', 'Slow down.'), { retryAfterMs: 90_000 });
  const { queue, waits } = launch({ send: () => Promise.reject(refusal) });
  await queue.send();
  assert.deepEqual(waits, [90_000]);
});

test('a refusal fails the write and those that depend on it, and the rest go on', async () => {
  const { worker, disk, launch, states } = await workerWithPhone();
  const [checkIn, checkOut] = shiftOf(worker);
  await queueOffline(launch, [checkIn, checkOut, hoursOf(worker)]);
  const deliver = sendAs(server, worker);
  const refuseCheckIn = (request) =>
    request.route.path === checkIn.path
      ? Promise.reject(Refusal.from({ code: 'forbidden', message: 'Not now.' }))
      : deliver(request);
  await launch({ send: refuseCheckIn }).queue.send();
  assert.deepEqual(states(), ['failed', 'failed', 'delivered']);
  assert.equal(storedWrites(disk)[1].failure.message, 'Not now.');

  // The check-out is of no use without its check-in, so retrying either sends both.
  const { queue } = launch();
  await queue.retry(checkOut.key);
  await queue.send();
  assert.deepEqual(await shiftsOf(worker), [[IN_AT, OUT_AT]]);
});

test('closing the queue forgets the answers, and keeps what is pending or failed', async () => {
  const { worker, disk, launch, states } = await workerWithPhone();
  await queueOffline(launch, [hoursOf(worker), hoursOf(worker)]);
  await launch().queue.send();
  await queueOffline(launch, shiftOf(worker).slice(0, 1));
  await launch().queue.close();
  assert.deepEqual(states(), ['failed', 'pending']);
  assert.equal(storedWrites(disk)[0].failure.code, 'overlap');
});

test('another person on the same phone neither sees nor sends the queue', async () => {
  const { worker, disk, launch, states } = await workerWithPhone();
  await queueOffline(launch, shiftOf(worker));
  const other = await company.hire('worker');
  const { queue } = launchApp({ memberId: other.id, disk, now: server.now, send: sendAs(server, other) });
  await queue.send();
  assert.deepEqual(await queue.read(), []);
  assert.deepEqual(states(), ['pending', 'pending']);
});

test('two tabs that add and send at once lose nothing and store nothing twice', async () => {
  const { worker, launch, states } = await workerWithPhone();
  const tabs = [launch().queue, launch().queue];
  await Promise.all([tabs[0].add(hoursOf(worker)), tabs[1].add(hoursOf(worker, OUT_AT, NOW))]);
  await Promise.all(tabs.map((queue) => queue.send()));
  assert.deepEqual(states(), ['delivered', 'delivered']);
  assert.equal((await worker.get(`time-entries?${TODAY}`)).items.length, 2);
});

test('with storage full, a write takes the cache’s room, or else is refused and never sent', async () => {
  const { worker, launch, states } = await workerWithPhone();
  const { queue } = launch({ isFull: () => true });
  await assert.rejects(queue.add(hoursOf(worker)), NotSaved);
  await queue.send();
  assert.deepEqual([states(), (await worker.get(`time-entries?${TODAY}`)).items], [[], []]);

  let hasCache = true;
  const roomy = launch({ isFull: () => hasCache, makeRoom: () => (hasCache = false) }).queue;
  await roomy.add(hoursOf(worker));
  await roomy.send();
  assert.deepEqual(states(), ['delivered']);
});

test('storage that fills up after writes were queued does not hold them back', async () => {
  const { worker, launch, states } = await workerWithPhone();
  await queueOffline(launch, shiftOf(worker));
  await launch({ isFull: () => true }).queue.send();
  assert.deepEqual([states(), await shiftsOf(worker)], [[], [[IN_AT, OUT_AT]]]);
});

// Phones keep a queue across updates. Never edit a fixture: when the stored shape changes, add another.
test('a queue that release 0.1.0 stored still opens and is delivered', async () => {
  // It holds a write of every kind, and one of those takes a manager.
  const { worker, disk, launch, states } = await workerWithPhone('manager');
  const task = await company.owner.post('tasks', { title: 'Lock the gates', assigneeIds: [worker.id] });
  const stored = readFileSync(new URL('fixtures/queue-0.1.0.json', import.meta.url), 'utf8')
    .replaceAll('MEMBER_ID', worker.id)
    .replaceAll('ORG_ID', worker.orgId)
    .replaceAll('TASK_ID', task.id);
  for (const [key, value] of Object.entries(JSON.parse(stored))) disk.set(key, JSON.stringify(value));

  await launch().queue.send();
  assert.deepEqual(states(), ['failed', ...Array(12).fill('delivered')]);
  const own = async (list) => (await worker.get(`${list}?${TODAY}&memberId=${worker.id}`)).items;
  assert.deepEqual(
    (await own('attendance')).map(({ inAt, outAt }) => [inAt, outAt]),
    [[IN_AT, OUT_AT]],
  );
  assert.deepEqual((await own('time-entries')).map(({ minutes, status }) => `${minutes} ${status}`).sort(), [
    '20 submitted',
    '450 submitted',
  ]);
  assert.ok((await worker.get('tasks/019eba10-0000-7000-8000-0000000000c1')).checklist[0].doneAt);
  assert.equal((await worker.get(`tasks/${task.id}`)).status, 'in_progress');
});

test('a write whose answer was lost and that is repeated weeks later is delivered, and stored once', async (t) => {
  t.after(() => server.setClock(NOW));
  const { worker, disk, launch } = await workerWithPhone();
  const writes = [...shiftOf(worker), hoursOf(worker)];
  const first = launch().queue;
  for (const write of writes) await first.add(write);
  await first.send();
  disk.clear();
  await queueOffline(launch, writes);

  server.advanceClock(21 * 24 * 3_600_000);
  await server.runJobs();
  await launch().queue.send();
  assert.deepEqual(
    storedWrites(disk).map(({ state, answer }) => [state, answer]),
    Array(3).fill(['delivered', undefined]),
  );
  assert.deepEqual(await shiftsOf(worker), [[IN_AT, OUT_AT]]);
  assert.equal((await worker.get(`time-entries?${TODAY}`)).items.length, 1);
});
