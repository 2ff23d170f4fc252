import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_COUNTED } from '@gig/core/fields';
import { sql } from 'kysely';
import { memberLists } from '../../src/modules/attendance/report/memberLists.ts';
import { checkIn, checkOut, staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(at('09:00')));

const titlesOf = async (person, query) =>
  (await person.get(`tasks?${query}`)).items.map(({ title }) => title);

test('a large organisation gets from the threads what a small one gets without, refusals included', async (t) => {
  const { owner, manager, worker, branch } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(NOW);
  await checkOut(server, worker, record, { at: at('17:00') });
  await log(worker, '09:00', '17:00');
  await worker.post('timesheets/submit', { weekStart: MONDAY });
  await manager.post('tasks', { title: 'Check the gate', branchId: branch.id, assigneeIds: [worker.id] });
  await worker.post('leave-requests', { type: 'annual', startDate: '2026-06-22', endDate: '2026-06-23' });

  const june = 'from=2026-06-01&to=2026-06-30';
  const ranged = [
    'reports',
    'attendance',
    'attendance.csv',
    'time-entries',
    'time-entries.csv',
    'leave-calendar.ics',
  ];
  const paths = [
    ...ranged.map((path) => `${path}?${june}`),
    `leave-calendar?${june}&pending=include`,
    `attendance/summary?day=${MONDAY}`,
    'timesheets?status=submitted',
    'tasks?search=gate',
    'tasks?cursor=astray',
    'task-counts',
    'assignee-hints',
    'home',
    'members',
    'branches',
    'notices',
    'leave-requests',
    'task-series',
    `timesheets/history?weekStart=${MONDAY}&memberId=${worker.id}`,
  ];
  async function readAll() {
    const answers = await Promise.all(
      [owner, manager].flatMap((person) => paths.map((path) => person.send('GET', path))),
    );
    return answers.map(({ status, headers, body }) => [status, headers.get('content-type'), body]);
  }

  const attendanceAlone = { attendance: true, tasks: false, time: false, leave: false };
  for (const modules of [{}, { attendance: false }, attendanceAlone]) {
    await owner.patch('', { modules });
    const small = await readAll();
    if (modules !== attendanceAlone) {
      assert.equal(small[0][2].time.totalMinutes, 480);
      assert.equal(small[paths.indexOf('tasks?cursor=astray')][2].code, 'invalid');
    }
    const large = t.mock.method(server.api.longReads.costs, 'areHigh', async () => true);
    assert.deepEqual(await readAll(), small);
    large.mock.restore();
  }
});

test('a list of members keeps apart those whose ids end alike', async () => {
  const ids = ['0000000a', '0000000b'].map((start) => `${start}-0000-7000-8000-000000000001`);
  const lists = memberLists([...ids, crypto.randomUUID()]);
  const { rows } = await sql`select ${lists.column} as list
    from (select ${ids[0]} as "memberId" union all select ${ids[1]}) as records`.execute(server.db);
  assert.deepEqual(lists.idsIn(rows[0].list).sort(), ids);
});

test('a tab’s count stops at 1,000, also when a manager’s tasks are counted in parts', async () => {
  const { id, owner, manager, branch, addBranch } = await staffedSite(server);
  const elsewhere = await addBranch({ name: 'Hilltop' });
  await owner.post('tasks', { title: 'Theirs alone', branchId: elsewhere.id });
  const first = await manager.post('tasks', {
    title: 'Round',
    branchId: branch.id,
    assigneeIds: [manager.id],
  });
  assert.equal((await manager.get('task-counts')).open, 1);

  const { assigneeIds, checklist, lapsed, passed, ...row } = first;
  const copies = Array.from({ length: MAX_COUNTED }, () => ({ ...row, id: crypto.randomUUID() }));
  await server.services.store.write({ orgId: id }, ({ db }) =>
    db.insertInto('tasks').values(copies).execute(),
  );
  for (const person of [owner, manager]) assert.equal((await person.get('task-counts')).open, MAX_COUNTED);
});

test('a word is found at any depth of a long description, and across the end of its indexed start', async () => {
  const { owner } = await staffedSite(server);
  await owner.post('tasks', {
    title: 'Long',
    description: `${'é'.repeat(190)} extinguisher ${'字'.repeat(3000)} ladder`,
  });
  await owner.post('tasks', { title: 'Short' });
  for (const search of ['extinguisher', 'ladder long'])
    assert.deepEqual(await titlesOf(owner, `search=${search}`), ['Long']);
});

test('a task is among the unassigned exactly while it has no assignee', async () => {
  const { owner, worker } = await staffedSite(server);
  let task = await owner.post('tasks', { title: 'Sweep' });
  for (const assigneeIds of [[worker.id], []]) {
    task = await owner.patch(`tasks/${task.id}`, { version: task.version, assigneeIds });
    assert.deepEqual(await titlesOf(owner, 'assigneeId=none'), assigneeIds.length > 0 ? [] : ['Sweep']);
  }
});

test('somebody who loses their last branch is seen by no other manager', async () => {
  const { owner, manager, hire, addBranch } = await staffedSite(server);
  const branch = await addBranch({ name: 'Hilltop' });
  const other = await hire('manager', { branch });
  const isSeen = async () => (await manager.get('members')).items.some(({ id }) => id === other.id);
  const setManagers = (managerIds) => owner.patch(`branches/${branch.id}`, { managerIds });

  assert.equal(await isSeen(), false);
  await setManagers([]);
  assert.equal(await isSeen(), false);
  await setManagers([other.id]);
  assert.equal(await isSeen(), false);
  await owner.patch(`members/${other.id}`, { status: 'deactivated' });
  await owner.delete(`branches/${branch.id}`);
  assert.equal(await isSeen(), false);
});
