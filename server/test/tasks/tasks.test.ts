import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { taskStatuses } from '@gig/core/tasks/schemas';
import { inListOrder, isSelected } from '@gig/core/tasks/selection';
import { foundCompany } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-12T18:00:00.000Z';
const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

async function crew(options) {
  const company = await foundCompany(server, { seats: 20, ...options });
  const branch = await company.addBranch();
  const [manager, wes, ana] = [
    await company.hire('manager', { branch }),
    await company.hire('worker', { branch }),
    await company.hire('worker', { branch }),
  ];
  const work = { title: 'Fix the gate', branchId: branch.id, assigneeIds: [wes.id] };
  const assign = (fields) => manager.post('tasks', { ...work, ...fields });
  const repeat = (fields) => manager.post('task-series', { ...work, ...fields });
  return { company, owner: company.owner, branch, manager, wes, ana, assign, repeat };
}

const edit = (person, task, changes, headers) =>
  person.patch(`tasks/${task.id}`, { version: task.version, ...changes }, headers);
const listed = async (person, query = {}) => (await person.get(`tasks?${new URLSearchParams(query)}`)).items;
const dueTimes = async (person) =>
  (await listed(person, { status: 'open' })).map(({ dueAt }) => dueAt.slice(5, 16));
const noticesOf = async ({ id }) =>
  (await server.db.selectFrom('notices').select('kind').where('memberId', '=', id).execute())
    .map(({ kind }) => kind)
    .sort();

test('every pair of statuses follows the table, for each role', async () => {
  const { owner, manager, wes, ana, assign } = await crew();
  const wayTo = {
    open: [],
    in_progress: ['in_progress'],
    blocked: ['blocked'],
    done: ['in_progress', 'done'],
    cancelled: ['cancelled'],
  };
  const allowed = [
    'open in_progress',
    'open blocked',
    'open cancelled',
    'in_progress blocked',
    'in_progress done',
    'blocked in_progress',
    'done in_progress',
  ];
  for (const person of [owner, manager, wes])
    for (const from of taskStatuses)
      for (const to of taskStatuses) {
        let task = await assign();
        for (const status of wayTo[from]) task = await edit(manager, task, { status });
        await assert.rejects(edit(ana, task, { status: to }), { code: 'not_found' });
        const move = edit(person, task, { status: to, note: 'As agreed' });
        if (!allowed.includes(`${from} ${to}`)) await assert.rejects(move, { code: 'bad_transition' });
        else if (from === 'done' && person === wes) await assert.rejects(move, { code: 'forbidden' });
        else
          assert.partialDeepStrictEqual(await move, {
            status: to,
            version: task.version + 1,
            finishedAt: ['done', 'cancelled'].includes(to) ? NOW : null,
          });
      }
});

test('one of a race wins, and the others read of the race even where their move is no longer allowed', async () => {
  const { owner, manager, wes, assign } = await crew();
  const task = await assign();
  const outcomes = await Promise.allSettled(
    [owner, manager, wes].map((person) => edit(person, task, { status: 'cancelled' })),
  );
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.message ?? []),
    Array(2).fill('Task changed by someone else'),
  );
});

test('notes and ticks leave the version alone, and ticks survive each other and an edit of the checklist', async () => {
  const { manager, wes, ana, assign } = await crew();
  const task = await assign({
    assigneeIds: [wes.id, ana.id],
    checklist: [{ text: 'North' }, { text: 'South' }],
  });
  await Promise.all(
    [wes, ana].map((person, index) =>
      person.put(`tasks/${task.id}/checklist/${task.checklist[index].id}`, { done: true }),
    ),
  );
  await wes.post(`tasks/${task.id}/notes`, { text: 'Rusty' });
  await assert.rejects(edit(wes, task, { title: 'Mine' }), { code: 'forbidden' });
  const { checklist } = await edit(manager, task, { checklist: [...task.checklist, { text: 'East' }] });
  assert.deepEqual(
    checklist.map(({ doneBy }) => doneBy),
    [wes.id, ana.id, null],
  );
  const { items } = await wes.get(`tasks/${task.id}/events`);
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['created', 'ticked', 'ticked', 'note', 'edited'],
  );
  assert.deepEqual(items[4].changes, [
    { field: 'checklist', from: ['North', 'South'], to: ['North', 'South', 'East'] },
  ]);
});

test('a task finished offline is finished at the press, and never in the future', async () => {
  const { wes, assign } = await crew();
  const started = async () => edit(wes, await assign(), { status: 'in_progress' });
  const [first, second] = [await started(), await started()];
  server.setClock('2026-06-13T08:00:00Z');
  const finish = async (task, at) =>
    (await edit(wes, task, { status: 'done' }, { 'Made-At': at })).finishedAt;
  assert.equal(await finish(first, '2026-06-12T19:00:00Z'), '2026-06-12T19:00:00.000Z');
  assert.equal(await finish(second, '2027-01-01T00:00:00Z'), server.now());
});

test('search ignores case and accents beyond ASCII, and takes % and _ as text', async () => {
  const { manager, assign } = await crew();
  for (const title of ['Öl in der Straße', 'ПРОВЕРИТЬ ворота', '100% full!', 'bay_4', 'bay 14'])
    await assign({ title });
  const found = {
    'strasse öL': 'Öl in der Straße',
    проверить: 'ПРОВЕРИТЬ ворота',
    '%': '100% full!',
    '!': '100% full!',
    _: 'bay_4',
  };
  for (const [search, title] of Object.entries(found))
    assert.deepEqual(
      (await listed(manager, { search })).map((task) => task.title),
      [title],
    );
});

test('the server and a phone with no signal select and order tasks alike, and today reaches a 02:00 round', async () => {
  const { manager, branch, wes, assign } = await crew();
  for (const dueAt of [null, '2026-06-11T09:00:00Z', '2026-06-13T02:00:00Z', '2026-06-13T06:01:00Z']) {
    await assign({ dueAt });
    await assign({ dueAt, priority: 'high', assigneeIds: [], branchId: null });
    await edit(manager, await assign({ dueAt }), { status: 'cancelled' });
  }
  const all = await listed(manager);
  const filters = [
    {},
    { due: 'today' },
    { due: 'overdue' },
    { due: 'undated' },
    { assigneeId: 'none' },
    { assigneeId: wes.id },
    { branchId: branch.id },
    { from: '2026-06-13', to: '2026-06-13' },
  ];
  for (const filter of filters)
    for (const status of ['unfinished', 'cancelled']) {
      const selection = { ...filter, status };
      assert.deepEqual(
        await listed(manager, selection),
        inListOrder(
          all.filter((task) => isSelected(task, selection, NOW, 'UTC')),
          selection,
        ),
      );
    }
  assert.equal((await wes.get('home')).tasks.today.count, 3);
  assert.equal((await manager.get('home')).tasks.overdue.count, 2);
  assert.partialDeepStrictEqual(await wes.get('task-counts'), { open: 4, cancelled: 4, done: 0 });
});

test('no event, notice or answer reaches somebody who may not see the task', async () => {
  const { company, owner, manager, wes, ana, assign, repeat } = await crew();
  const elsewhere = await company.addBranch({ name: 'Airport' });
  const outsiders = [ana, await company.hire('manager', { branch: elsewhere })];
  const streams = await Promise.all([wes, ...outsiders].map((person) => listen(server, person)));
  let task = await assign({ dueAt: '2026-06-12T17:00:00Z' });
  await server.runJobs();
  await server.runJobs();
  await wes.post(`tasks/${task.id}/notes`, { text: 'Locked' });
  task = await edit(manager, task, { priority: 'high' });
  for (const status of ['blocked', 'in_progress', 'done']) task = await edit(wes, task, { status });
  await repeat({ times: ['20:00'], assigneeIds: [] });
  task = await edit(manager, task, { assigneeIds: [] });
  await manager.post(`tasks/${task.id}/notes`, { text: 'After Wes lost it' });

  await owner.patch('', { name: 'Renamed' });
  for (const stream of streams) await stream.next('org.changed').finally(stream.close);
  assert.equal(streams[0].events.filter(({ type }) => type === 'task.updated').length, 8);
  assert.deepEqual(await noticesOf(wes), [
    'task.assigned',
    'task.changed',
    'task.overdue',
    'task.unassigned',
  ]);
  assert.deepEqual(await noticesOf(manager), [
    'task.blocked',
    'task.changed',
    'task.done',
    'task.noted',
    'task.overdue',
  ]);
  for (const [index, person] of outsiders.entries()) {
    assert.deepEqual(
      streams[index + 1].events.map(({ type }) => type),
      ['org.changed'],
    );
    assert.deepEqual(await noticesOf(person), []);
    assert.deepEqual(await listed(person), []);
    await assert.rejects(person.get(`tasks/${task.id}/events`), { code: 'not_found' });
  }
  await assert.rejects(assign({ branchId: elsewhere.id }), { code: 'forbidden' });
  await assert.rejects(assign({ assigneeIds: [(await foundCompany(server)).owner.id] }), { code: 'invalid' });
});

test('a change to many leaves out those that changed meanwhile or cannot be cancelled', async () => {
  const { manager, assign } = await crew();
  const [open, stale] = [await assign(), await assign()];
  const started = await edit(manager, await assign(), { status: 'in_progress' });
  await edit(manager, stale, { priority: 'low' });
  const { changedIds, skipped } = await manager.post('tasks/bulk', {
    tasks: [open, stale, started],
    status: 'cancelled',
  });
  assert.deepEqual(changedIds, [open.id]);
  assert.deepEqual(
    skipped.map(({ code }) => code),
    ['version_conflict', 'bad_transition'],
  );
});

test('a leaver’s unfinished tasks and series are handed over, and finished ones stay theirs', async () => {
  const { manager, wes, ana, assign, repeat } = await crew();
  await assign({ assigneeIds: [wes.id, manager.id] });
  await edit(manager, await assign(), { status: 'cancelled' });
  await repeat({ times: ['20:00'] });
  await manager.patch(`members/${wes.id}`, { status: 'deactivated' });
  assert.deepEqual(await manager.post('tasks/hand-over', { fromMemberId: wes.id, assigneeIds: [ana.id] }), {
    tasks: 2,
    series: 1,
    hasMore: false,
  });
  assert.deepEqual((await manager.get('assignee-hints')).unfinished, { [ana.id]: 2, [manager.id]: 1 });
  assert.equal((await listed(manager, { assigneeId: wes.id })).length, 1);
});

test('each occurrence is made once, a day ahead, at its local time across a clock change', async () => {
  server.setClock('2026-03-27T12:00:00Z');
  const { wes, repeat } = await crew({ timeZone: 'Europe/Berlin' });
  await repeat({ times: ['9:00', '02:30'], weekdays: [6, 7] });
  assert.deepEqual(await dueTimes(wes), ['03-28T01:30', '03-28T08:00']);
  server.setClock('2026-03-29T01:00:00Z');
  await Promise.all([server.runJobs(), server.runJobs()]);
  assert.deepEqual(await dueTimes(wes), ['03-28T01:30', '03-28T08:00', '03-29T01:30', '03-29T07:00']);
});

test('a series keeps its branch in use, follows its edits, and makes nothing once stopped', async () => {
  const { company, owner } = await crew();
  const yard = await company.addBranch({ name: 'Yard' });
  const { id } = await owner.post('task-series', { title: 'Round', branchId: yard.id, times: ['20:00'] });
  await assert.rejects(owner.delete(`branches/${yard.id}`), {
    code: 'branch_in_use',
    message: /repeating tasks/,
  });
  for (const time of ['21:00', '20:00']) {
    await owner.patch(`task-series/${id}`, { times: [time] });
    assert.deepEqual(await dueTimes(owner), [`06-12T${time}`]);
  }
  await owner.delete(`task-series/${id}`);
  server.setClock('2026-06-14T18:00:00Z');
  await server.runJobs();
  assert.deepEqual(await dueTimes(owner), []);
});

test('an occurrence keeps its stand-in and its own step when the series is edited', async () => {
  const { company, branch, manager, wes, ana, repeat } = await crew();
  const dan = await company.hire('worker', { branch });
  const series = await repeat({
    times: ['20:00'],
    assigneeIds: [wes.id, dan.id],
    checklist: [{ text: 'Gate' }, { text: 'Shed' }],
  });
  const [round] = await listed(manager);
  await edit(manager, round, {
    assigneeIds: [ana.id, dan.id],
    checklist: [...series.checklist, { text: 'Skip' }],
  });
  await manager.patch(`task-series/${series.id}`, {
    assigneeIds: [wes.id, manager.id],
    checklist: [series.checklist[0], { text: 'Roof' }],
  });
  const [{ assigneeIds, checklist }] = await listed(manager);
  assert.deepEqual(assigneeIds, [ana.id, manager.id].sort());
  assert.deepEqual(
    checklist.map(({ text }) => text),
    ['Gate', 'Roof', 'Skip'],
  );
});

test('somebody who joins a series between occurrences is told of their first, and of no later one', async () => {
  const { manager, ana, repeat } = await crew();
  const { id } = await repeat({ times: ['20:00', '21:00'], weekdays: [5] });
  server.setClock('2026-06-15T12:00:00Z');
  await manager.patch(`task-series/${id}`, { assigneeIds: [ana.id] });
  server.setClock('2026-06-19T12:00:00Z');
  await server.runJobs();
  assert.deepEqual(await dueTimes(ana), ['06-19T20:00', '06-19T21:00']);
  assert.deepEqual(await noticesOf(ana), ['task.assigned']);
});

test('a hint is given only while its module is on', async () => {
  const { manager } = await crew({ modules: { attendance: false, leave: false } });
  assert.deepEqual(await manager.get('assignee-hints?day=2026-06-12'), { unfinished: {} });
});
