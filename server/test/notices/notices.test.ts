import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { MAX_STREAMS_PER_PERSON } from '@gig/core/stream/routes';
import { plusMs } from '@gig/core/zone';
import { foundCompany } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T09:00:00Z' });

async function crew() {
  const company = await foundCompany(server);
  const branch = await company.addBranch();
  const [manager, worker] = [
    await company.hire('manager', { branch }),
    await company.hire('worker', { branch }),
  ];
  const assign = (title) => manager.post('tasks', { title, branchId: branch.id, assigneeIds: [worker.id] });
  const askForLeave = () =>
    worker.post('leave-requests', { type: 'sick', startDate: '2026-06-12', endDate: '2026-06-16' });
  return { company, owner: company.owner, branch, manager, worker, assign, askForLeave };
}

const noticesOf = async (person) => (await person.get('notices')).items;
const kindsOf = async (person) => (await noticesOf(person)).map(({ kind }) => kind).sort();
const unreadOf = async (person) => (await person.get('home')).notices.unread;

test('a notice reaches its reader alone, in the words of the moment when it is read', async () => {
  const { owner, manager, worker, assign } = await crew();
  const [workers, owners] = [await listen(server, worker), await listen(server, owner)];
  const task = await assign('Lock the gates');
  await worker.patch('notice-preferences', { 'task.changed': false });
  await manager.patch(`tasks/${task.id}`, { version: task.version, title: 'Lock all gates' });

  const [notice, ...others] = await noticesOf(worker);
  assert.deepEqual(
    [notice.kind, notice.subjectId, notice.actorName, notice.task, others],
    ['task.assigned', task.id, manager.name, { title: 'Lock all gates' }, []],
  );
  assert.deepEqual((await workers.next('notice.created')).ids, [notice.id]);
  assert.deepEqual(await noticesOf(manager), []);
  await owner.patch('', { name: 'Renamed' });
  await owners.next('org.changed');
  assert.ok(!owners.events.some(({ type }) => type === 'notice.created'));
});

test('a notice goes, from the list and the count, once its reader may no longer see the subject', async () => {
  const { company, owner, manager, worker, assign, askForLeave } = await crew();
  const task = await assign('Lock the gates');
  await askForLeave();
  assert.deepEqual((await noticesOf(manager))[0].leave, {
    displayName: worker.name,
    startDate: '2026-06-12',
    endDate: '2026-06-16',
  });

  await manager.patch(`tasks/${task.id}`, { version: task.version, assigneeIds: [manager.id] });
  await owner.patch(`members/${worker.id}`, {
    branchIds: [(await company.addBranch({ name: 'Airport' })).id],
  });
  assert.deepEqual([await noticesOf(manager), await unreadOf(manager)], [[], 0]);
  assert.deepEqual([await kindsOf(worker), await unreadOf(worker)], [['task.unassigned'], 1]);
});

test('somebody taken off a task is told, under the title that they knew', async () => {
  const { manager, worker, assign } = await crew();
  const { id } = await assign('Lock up');
  await manager.patch(`tasks/${id}`, { version: 1, title: 'Lock the gates' });
  await manager.patch(`tasks/${id}`, { version: 2, assigneeIds: [] });
  const told = [{ kind: 'task.unassigned', actorName: manager.name, task: { title: 'Lock the gates' } }];
  assert.partialDeepStrictEqual(await noticesOf(worker), told);
  await manager.patch(`tasks/${id}`, { version: 3, title: 'Change the code to 4711' });
  assert.partialDeepStrictEqual(await noticesOf(worker), told);
});

test('a cancellation says that it is one', async () => {
  const { manager, worker, assign } = await crew();
  await manager.patch(`tasks/${(await assign('Lock up')).id}`, { version: 1, status: 'cancelled' });
  assert.deepEqual(await kindsOf(worker), ['task.assigned', 'task.cancelled']);
});

test('an id that a client reuses for another kind of thing shows nothing of the first', async () => {
  const { company, manager, worker, assign } = await crew();
  const task = await assign('Lock the gates');
  await company.addBranch({ id: worker.id, name: 'Airport' });
  assert.equal((await manager.get(`tasks/${task.id}`)).names[worker.id], worker.name);

  await manager.patch(`tasks/${task.id}`, { version: task.version, assigneeIds: [] });
  await worker.post('leave-requests', {
    id: task.id,
    type: 'sick',
    startDate: '2026-06-12',
    endDate: '2026-06-12',
  });
  await manager.patch(`leave-requests/${task.id}`, { status: 'approved' });
  assert.deepEqual(
    (await noticesOf(worker)).map(({ kind, task }) => [kind, task]),
    [
      ['leave.approved', null],
      ['task.unassigned', { title: 'Lock the gates' }],
    ],
  );
});

test('notices of a module that is off appear nowhere, and return with it', async () => {
  const { owner, manager, worker, assign, askForLeave } = await crew();
  await assign('Lock the gates');
  await manager.patch(`leave-requests/${(await askForLeave()).id}`, { status: 'approved' });
  for (const [tasks, leave, kinds] of [
    [false, true, ['leave.approved']],
    [true, false, ['task.assigned']],
    [false, false, []],
    [true, true, ['leave.approved', 'task.assigned']],
  ]) {
    await owner.patch('', { modules: { tasks, leave } });
    assert.deepEqual((await noticesOf(worker)).map(({ kind }) => kind).sort(), kinds);
    assert.equal(await unreadOf(worker), kinds.length);
  }
});

test('notices page newest first, and only their reader can mark them read', async () => {
  const { manager, worker, assign } = await crew();
  for (const title of ['First', 'Second', 'Third']) {
    server.advanceClock(1000);
    await assign(title);
  }
  const first = await worker.get('notices?limit=2');
  const rest = await worker.get(`notices?limit=2&cursor=${first.nextCursor}`);
  const [third, second, oldest] = [...first.items, ...rest.items];
  assert.deepEqual(
    [third, second, oldest].map(({ task }) => task.title),
    ['Third', 'Second', 'First'],
  );

  await manager.post('notices/read', { ids: [third.id] });
  await worker.post('notices/read', { ids: [] });
  assert.equal(await unreadOf(worker), 3);
  await worker.post('notices/read', { through: second.createdAt });
  assert.equal(await unreadOf(worker), 1);
  await worker.post('notices/read', { ids: [third.id] });
  assert.equal(await unreadOf(worker), 0);
  await assert.rejects(worker.post('notices/read', {}), { code: 'invalid' });
});

test('a kind that is switched off is not sent to that person, and the others still are', async () => {
  const { manager, worker, assign } = await crew();
  const preferences = await worker.patch('notice-preferences', { 'task.assigned': false });
  assert.deepEqual([preferences['task.assigned'], preferences['task.noted']], [false, true]);
  assert.equal((await manager.get('notice-preferences'))['task.assigned'], true);
  const task = await assign('Unannounced');
  await manager.post(`tasks/${task.id}/notes`, { text: 'Bring the keys' });
  await worker.patch('notice-preferences', { 'task.assigned': true });
  assert.deepEqual(
    (await noticesOf(worker)).map(({ kind }) => kind),
    ['task.noted'],
  );
  await assert.rejects(worker.patch('notice-preferences', { 'deletion.requested': false }), {
    code: 'invalid',
  });
});

test('a person may hold 20 streams, and is refused one more until one closes', async () => {
  const { manager, worker } = await crew();
  const streams = [];
  while (streams.length < MAX_STREAMS_PER_PERSON) streams.push(await listen(server, worker));
  const refused = await worker.send('GET', `/events?orgId=${worker.orgId}`);
  assert.deepEqual(
    [refused.status, refused.body.code, refused.headers.get('retry-after')],
    [429, 'rate_limited', '15'],
  );
  assert.equal((await listen(server, manager)).response.status, 200);
  streams[0].close();
  while ((await listen(server, worker)).response.status !== 200);
});

test('notices are forgotten after 90 days', async () => {
  const { worker, assign } = await crew();
  await assign('Old');
  const sentAt = server.now();
  server.advanceClock(2 * DAY_MS);
  await worker.get('/me');
  for (const [ms, count] of [
    [90 * DAY_MS, 1],
    [90 * DAY_MS + 1, 0],
  ]) {
    server.setClock(plusMs(sentAt, ms));
    await server.runJobs();
    assert.equal((await noticesOf(worker)).length, count);
  }
});
