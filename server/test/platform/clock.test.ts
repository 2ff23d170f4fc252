import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gig/core/days';
import { ANSWER_KEPT_HOURS } from '@gig/core/repeats';
import { plusMs } from '@gig/core/zone';
import { afterStep, totalMs } from '../../src/platform/clock/jumps.ts';
import { checkIn, checkOut, staffedSite } from '../support/attendance.ts';
import { clientFor } from '../support/company.ts';
import { startStandIn } from '../support/standIn.ts';

const NOW = '2026-06-08T09:00:00.000Z';

/** A server that watches its clock, as a running one does. */
async function watchedServer(t) {
  const server = await startStandIn({ now: NOW });
  t.after(() => server.close());
  const log = [];
  const check = () => server.services.clock.check(server.services.store, (line) => log.push(line));
  async function runAt(ms) {
    server.setClock(plusMs(NOW, ms));
    await check();
    await server.runJobs();
  }
  async function runFor(ms) {
    for (let left = ms; left > 0; left -= 10 * MINUTE_MS) {
      server.advanceClock(10 * MINUTE_MS);
      await check();
    }
    await server.runJobs();
  }
  await check();
  return { server, log, runAt, runFor, ...(await staffedSite(server)) };
}

const askToDelete = (owner) =>
  owner.post('/deletion-requests', { scope: 'organisation', orgId: owner.orgId });
const guess = (server, { email }) => clientFor(server).send('POST', '/auth/login', { email, password: 'no' });

for (const days of [8, 365]) {
  test(`a moment at ${days} days ahead is logged, and erases, closes, lapses and ends nothing`, async (t) => {
    const { server, log, runAt, owner, manager, worker, branch } = await watchedServer(t);
    const work = { branchId: branch.id, assigneeIds: [worker.id] };
    await manager.post('tasks', { ...work, title: 'Gate', dueAt: plusMs(NOW, 3 * HOUR_MS) });
    await manager.post('task-series', { ...work, title: 'Round', times: ['20:00'] });
    const record = await checkIn(server, worker);
    await askToDelete(owner);
    const tasksOf = async () =>
      (await manager.get('tasks')).items.map(({ dueAt, status }) => [dueAt, status]);
    const before = await tasksOf();

    await runAt(days * DAY_MS);
    assert.equal((await worker.send('GET', '/me')).status, 200);
    for (let tries = 0; tries < 11; tries += 1) await guess(server, worker);
    await runAt(MINUTE_MS);

    assert.match(log[0], /^The clock reads 202.*, and last read 2026-06-08T09:00.*held for a day\.$/);
    assert.equal(log.length, 2);
    assert.deepEqual(await worker.get(`attendance/${record.id}`).then(({ status }) => status), 'open');
    assert.deepEqual(await tasksOf(), before);
    const notices = await server.db.selectFrom('notices').select('kind').execute();
    assert.ok(!notices.some(({ kind }) => kind === 'task.overdue'));
    assert.equal((await guess(server, worker)).status, 401);
  });
}

test('repeating tasks go on the day after a wrong clock', async (t) => {
  const { runAt, runFor, manager, branch } = await watchedServer(t);
  await manager.post('task-series', { title: 'Round', branchId: branch.id, times: ['20:00'] });
  await runAt(8 * DAY_MS);
  await runAt(MINUTE_MS);
  await runFor(DAY_MS);
  const dueTimes = (await manager.get('tasks')).items.map(({ dueAt }) => dueAt);
  assert.ok(dueTimes.includes('2026-06-09T20:00:00.000Z'), dueTimes.join());
});

test('after a real outage, an erasure that fell due waits until the server has run for a day', async (t) => {
  const { runAt, runFor, owner } = await watchedServer(t);
  await askToDelete(owner);
  await runAt(8 * DAY_MS);
  await runFor(23 * HOUR_MS);
  assert.equal((await owner.send('GET', '')).status, 200);
  await runFor(HOUR_MS);
  assert.equal((await owner.send('GET', '')).status, 404);
});

test('a punch from a phone with the right time is stored at that time, also before the jump is logged', async (t) => {
  const { server, worker } = await watchedServer(t);
  const record = await checkIn(server, worker);
  server.advanceClock(8 * DAY_MS);
  const at = plusMs(NOW, MINUTE_MS);
  const { outAt, flags, warnings } = await checkOut(server, worker, record, { at, sentAt: at });
  assert.deepEqual({ outAt, flags, warnings }, { outAt: at, flags: [], warnings: [] });
});

test('a server that comes back from an outage on a wrong clock stores punches at the phones’ time', async (t) => {
  for (const days of [8, -365]) {
    const { server, runAt, worker, manager } = await watchedServer(t);
    const record = await checkIn(server, worker);
    await runAt(days * DAY_MS);
    const at = plusMs(NOW, 3 * HOUR_MS);
    const ended = await checkOut(server, worker, record, { at, sentAt: at });
    const begun = await checkIn(server, manager, { at, sentAt: at });
    assert.deepEqual([ended.outAt, ended.needsReview, begun.inAt, begun.needsReview], [at, false, at, false]);
  }
});

test('after an outage of a few hours, a phone that is set back into it is still found out', async (t) => {
  const { server, runAt, worker } = await watchedServer(t);
  await runAt(3 * HOUR_MS);
  const at = plusMs(NOW, HOUR_MS);
  const { inAt, warnings } = await checkIn(server, worker, { at, sentAt: at });
  assert.deepEqual([inAt, warnings], [server.now(), ['clock_skew']]);
});

test('an answer that was kept under a clock that ran ahead is forgotten in its usual time', async (t) => {
  const { server, runAt, runFor, manager } = await watchedServer(t);
  await runAt(365 * DAY_MS);
  await manager.post('tasks', { title: 'Gate' }, { 'idempotency-key': randomUUID() });
  await runAt(0);
  await runFor(ANSWER_KEPT_HOURS * HOUR_MS);
  assert.deepEqual(await server.db.selectFrom('idempotencyKeys').select('answer').execute(), [
    { answer: '' },
  ]);
});

test('a deletion asked for on a clock that is behind keeps its whole week', async (t) => {
  const { runAt, owner } = await watchedServer(t);
  await runAt(-365 * DAY_MS);
  await askToDelete(owner);
  await runAt(MINUTE_MS);
  assert.equal((await owner.send('GET', '')).status, 200);
});

test('an invite and a deletion from a clock that ran ahead last their usual time', async (t) => {
  const { runAt, owner, branch } = await watchedServer(t);
  await runAt(365 * DAY_MS);
  await owner.post('invites', { role: 'worker', branchId: branch.id });
  await askToDelete(owner);
  await runAt(0);
  const [[invite], [request]] = [await owner.get('invites'), await owner.get('/deletion-requests')].map(
    ({ items }) => items,
  );
  const inAWeek = plusMs(NOW, 7 * DAY_MS);
  assert.deepEqual([invite.expiresAt, request.dueAt], [inAWeek, inAWeek]);
});

test('a server that runs only by day still comes to believe its clock', () => {
  let jumps = [];
  for (let day = 0; day < 60; day += 1) {
    jumps = afterStep(jumps, 16 * HOUR_MS);
    for (let minutes = 0; minutes < 8 * 60; minutes += 1) jumps = afterStep(jumps, MINUTE_MS);
  }
  assert.equal(totalMs(jumps), 2 * 16 * HOUR_MS);
});
