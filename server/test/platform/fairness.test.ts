import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { FEW_RECORDS } from '../../src/platform/longReads/cost.ts';
import { checkIn } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { until } from '../support/crew.ts';
import { addTasks, fullSize, HOURLY } from '../support/fullSize.ts';
import { ask, decide, reread } from '../support/leave.ts';
import { roundsOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const { store } = server.services;

/** Counts the answers that threads give while `work` runs, and the most that they had in hand for one organisation. */
async function watchThreads(t, owner, work) {
  await owner.get('reports?from=2026-06-01&to=2026-06-01');
  const { pool } = server.api.longReads;
  const run = pool.run.bind(pool);
  const seen = { jobs: 0, most: 0 };
  let running = 0;
  const spy = t.mock.method(pool, 'run', (job) => {
    seen.jobs += 1;
    seen.most = Math.max(seen.most, (running += 1));
    return run(job).finally(() => (running -= 1));
  });
  await work();
  spy.mock.restore();
  return seen;
}

test('another organisation’s punch does not wait behind a hundred waiting writes', async () => {
  const [busy, other] = [await foundCompany(server), await foundCompany(server)];
  let hasPunched = false;
  let doneBefore = 0;
  const writes = Array.from({ length: 100 }, () =>
    store.write({ orgId: busy.id }, async () => {
      if (hasPunched) return;
      doneBefore += 1;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }),
  );
  await checkIn(server, other.owner);
  hasPunched = true;
  await Promise.all(writes);
  assert.ok(doneBefore < 50, `It waited for ${doneBefore}.`);
});

test('another organisation’s punch passes the slow punches of one that were waiting before it', async () => {
  const done = [];
  const punch = (orgId, work) =>
    store.write({ orgId, memberId: randomUUID() }, async () => {
      await work?.();
      done.push(orgId);
    });
  const [busy, other] = [randomUUID(), randomUUID()];
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 50));
  await Promise.all([...Array.from({ length: 16 }, () => punch(busy, slowly)), punch(other)]);
  assert.ok(done.indexOf(other) < 8, `It waited for ${done.indexOf(other)}.`);
});

test('reads go to a thread by what an organisation holds, and not by its seats', async (t) => {
  const roomy = await foundCompany(server, { seats: 5000 });
  const crowded = await foundCompany(server);
  await addTasks(server, crowded.owner, FEW_RECORDS);
  const jobsFor = async ({ owner }) => (await watchThreads(t, owner, () => owner.get('home'))).jobs;
  assert.deepEqual([await jobsFor(roomy), await jobsFor(crowded)], [0, 1]);
});

test('a few large records move an organisation’s reads to a thread too', async (t) => {
  const { owner } = await foundCompany(server);
  await addTasks(server, owner, 20, fullSize());
  await owner.get('tasks');
  assert.equal((await watchThreads(t, owner, () => owner.get('tasks'))).jobs, 1);
});

test('one organisation’s reads take two of the three threads at most, and its long reports one', async (t) => {
  const { owner } = await foundCompany(server);
  await addTasks(server, owner, FEW_RECORDS);
  const mostFor = async (...paths) => {
    const readAll = () =>
      Promise.all(paths.flatMap((path) => Array.from({ length: 10 }, () => owner.get(path))));
    return (await watchThreads(t, owner, readAll)).most;
  };
  const year = 'reports?from=2026-01-01&to=2026-12-31';
  assert.equal(await mostFor(year), 1);
  assert.ok((await mostFor(year, 'tasks?limit=1000', 'home')) <= 2);
});

test('answers that nobody takes hold a bounded amount, and stop neither punches nor other organisations', async (t) => {
  const [{ id, owner, addBranch }, other] = [await foundCompany(server), await foundCompany(server)];
  // Far more than the system's own buffers take.
  const branch = await addBranch();
  await store.write({ orgId: id }, ({ db }) =>
    db
      .updateTable('branches')
      .set({ address: 'x'.repeat(19e6) })
      .where('id', '=', branch.id)
      .execute(),
  );
  const deaf = [];
  const hangUp = () => deaf.forEach((socket) => socket.destroy());
  t.after(hangUp);
  const status = async () => (await owner.send('GET', 'seats')).status;
  while ((await status()) === 200) {
    assert.ok(deaf.length < 4, 'Each holds 19 MB.');
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    deaf.push(socket);
    socket.write(
      `GET /orgs/${id}/branches HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${owner.token}\r\n\r\n`,
    );
    await once(socket, 'readable');
  }
  await assert.rejects(owner.get('home'), { status: 429, message: /too many requests under way/ });
  await checkIn(server, owner);
  await other.owner.get('home');
  hangUp();
  await until(async () => (await status()) === 200);
});

test('a page of full-size tasks ends early, and its cursors lead through all of them', async () => {
  const { owner } = await foundCompany(server);
  await addTasks(server, owner, 250, fullSize());
  const pages = [await owner.get('tasks?limit=1000')];
  while (pages.at(-1).nextCursor)
    pages.push(await owner.get(`tasks?limit=1000&cursor=${pages.at(-1).nextCursor}`));
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [50, 50, 50, 50, 50],
  );
  assert.equal(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size, 250);
});

test('a change of many tasks is made in short writes, and a repeat that arrives meanwhile gets the same answer', async (t) => {
  const { owner } = await foundCompany(server);
  await addTasks(server, owner, 100);
  const tasks = (await owner.get('tasks?limit=100')).items.map(({ id, version }) => ({ id, version }));
  const writes = t.mock.method(store, 'write');
  const key = { 'idempotency-key': randomUUID() };
  const answers = await Promise.all(
    [1, 2].map(() => owner.post('tasks/bulk', { tasks, priority: 'high' }, key)),
  );
  assert.ok(writes.mock.callCount() > 10);
  for (const answer of answers)
    assert.deepEqual(answer, { changedIds: tasks.map(({ id }) => id), skipped: [] });
  assert.ok((await owner.get('tasks?limit=100')).items.every(({ version }) => version === 2));
});

test('a change of many tasks that fails half way changes none twice when it is sent again', async (t) => {
  const { owner } = await foundCompany(server);
  await addTasks(server, owner, 20);
  const tasks = (await owner.get('tasks')).items.map(({ id, version }) => ({ id, version }));
  const send = () => owner.post('tasks/bulk', { tasks, priority: 'high' }, { 'idempotency-key': 'once' });
  failWrite(t, 1);
  await assert.rejects(send(), { status: 500 });
  await send();
  assert.ok(
    (await owner.get('tasks')).items.every(({ version, priority }) => version === 2 && priority === 'high'),
  );
});

/** Makes one of the coming writes fail, counting from 0. */
function failWrite(t, index) {
  t.mock
    .method(store, 'write')
    .mock.mockImplementationOnce(() => Promise.reject(new Error('Disk full')), index);
  t.mock.method(process.stderr, 'write', () => true);
}

async function withFullSeries() {
  const { id: orgId, owner } = await foundCompany(server, { seats: 100 });
  const { id } = await owner.post('task-series', { ...fullSize(), times: HOURLY.slice(0, 6) });
  await server.runJobs();
  return { orgId, owner, path: `task-series/${id}`, before: await roundsOf(owner) };
}

const HALF_PAST = HOURLY.slice(0, 6).map((time) => time.replace(':00', ':30'));
const onSqlite = !server.services.settings.databaseUrl;

test('an edit of a large series reaches each round once, also if it fails half way and is sent again', async (t) => {
  const { owner, path, before } = await withFullSeries();
  const edit = () => owner.patch(path, { title: 'Patrol', times: HALF_PAST }, { 'idempotency-key': 'once' });
  failWrite(t, onSqlite ? 2 : 0);
  await assert.rejects(edit(), { status: 500 });
  await server.runJobs();
  await edit();
  await server.runJobs();
  assert.equal(before.length, 6);
  assert.deepEqual(
    (await roundsOf(owner)).map(({ id, title, dueAt }) => [id, title, dueAt]),
    before.map(({ id, dueAt }) => [id, 'Patrol', dueAt.replace(':00:', ':30:')]),
  );
  for (const { id } of before) {
    const { items } = await owner.get(`tasks/${id}/events`);
    assert.deepEqual(items.map(({ kind }) => kind).sort(), ['created', 'edited']);
  }
});

test('of two edits of a large series at once, the loser changes no round', async () => {
  const { owner, path, before } = await withFullSeries();
  const seen = { title: before[0].title };
  const answers = await Promise.all(
    ['One', 'Two'].map((title) => owner.send('PATCH', path, { title, seen })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const { title } = answers.find(({ status }) => status === 200).body;
  assert.ok((await roundsOf(owner)).every((round) => round.title === title && round.version === 2));
});

test('stopping a large series cancels every round, though a limit is passed on the way', async (t) => {
  const { orgId, owner, path } = await withFullSeries();
  const write = store.write;
  const writes = t.mock.method(store, 'write', (...asked) =>
    write(...asked).finally(() => server.api.usage.seconds.add(orgId, NOW, 21)),
  );
  await owner.delete(path);
  assert.equal(writes.mock.callCount(), onSqlite ? 6 : 1);
  assert.deepEqual(
    (await roundsOf(owner)).map(({ status }) => status),
    Array(6).fill('cancelled'),
  );
});

test('a holiday reaches hundreds of pending requests in parts, and approval recounts one that it missed', async (t) => {
  const { id: orgId, owner, hire } = await foundCompany(server);
  const { id } = await ask(await hire('worker'), '2026-07-06', '2026-07-10');
  const requests = server.db.selectFrom('leaveRequests').selectAll().where('orgId', '=', orgId);
  const row = await requests.executeTakeFirst();
  const copies = Array.from({ length: 399 }, () => ({ ...row, id: randomUUID() }));
  await store.write({ orgId }, ({ db }) => db.insertInto('leaveRequests').values(copies).execute());

  await owner.post('holidays', { date: '2026-07-06', name: 'Fair' });
  assert.equal((await requests.where('days', '=', 4).execute()).length, 400);
  assert.equal((await reread(owner, { id })).version, 2);

  failWrite(t, 1);
  await assert.rejects(owner.post('holidays', { date: '2026-07-07', name: 'Gala' }), { status: 500 });
  const missed = await requests.where('days', '=', 4).executeTakeFirstOrThrow();
  assert.equal((await decide(owner, missed, 'approved')).days, 3);
});
