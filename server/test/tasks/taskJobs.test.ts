import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { isMissed } from '@gig/core/tasks/selection';
import { lapseRounds, makeRepeatingTasks } from '../../src/modules/tasks/jobs.ts';
import { guardedSite, moveThrough, roundLines, roundsOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-12T18:00:00.000Z';
const HOURLY = Array.from({ length: 24 }, (_, hour) => `${hour}:30`);
const server = await serverForFile({ now: NOW });
const withClock = await serverForFile({ now: NOW });
beforeEach(async () => {
  server.setClock(NOW);
  await write(server, (db) => db.updateTable('taskSeries').set({ stoppedAt: NOW }));
});

const write = (at, build) => at.services.store.write({ name: 'test' }, ({ db }) => build(db).execute());
const figuresOf = async (person, from = '2026-06-12', to = '2026-06-14') =>
  (await person.get(`reports?from=${from}&to=${to}`)).tasks;

function runAt(instant) {
  server.setClock(instant);
  return server.runJobs();
}

test('a round that nobody began lapses a day after it was due, and counts as missed', async () => {
  const { owner, wes, repeat, assign } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['19:00', '20:00', '21:00'], checklist: [{ text: 'Gate' }] });
  await assign({ dueAt: '2026-06-12T18:30:00Z' });
  const [, started, ticked] = await roundsOf(wes);
  await moveThrough(wes, started, 'in_progress');
  await wes.put(`tasks/${ticked.id}/checklist/${ticked.checklist[0].id}`, { done: true });

  await runAt('2026-06-13T20:59:00Z');
  assert.equal((await wes.get('home')).tasks.today.count, 4);
  await runAt('2026-06-13T21:00:00Z');
  assert.deepEqual(await roundLines(wes), [
    '06-12 18:30 open',
    '06-12 19:00 in_progress',
    '06-12 20:00 open',
    '06-12 21:00 cancelled',
  ]);
  assert.ok(isMissed((await roundsOf(wes))[3]));
  assert.equal((await wes.get('home')).tasks.today.count, 3);
  assert.partialDeepStrictEqual(await figuresOf(owner), { total: 4, overdue: 3, byStatus: { missed: 1 } });
});

test('a round that fell due while the module was off is not missed', async () => {
  const { owner, wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['19:00', '22:00'] });
  server.setClock('2026-06-12T20:00:00Z');
  await owner.patch('', { modules: { tasks: false } });
  await runAt('2026-06-14T22:00:00Z');
  await owner.patch('', { modules: { tasks: true } });
  assert.deepEqual((await roundsOf(wes)).map(isMissed), [true, false]);
  assert.partialDeepStrictEqual(await figuresOf(owner), { total: 1, byStatus: { missed: 1 } });
});

test('a round keeps its own description when its series gets another', async () => {
  const { owner, wes, repeat } = await guardedSite(server);
  const series = await repeat({ weekdays: [5], times: ['21:00', '22:00'] });
  const [{ id, version }] = await roundsOf(wes);
  await owner.patch(`tasks/${id}`, { version, description: 'The dog is out tonight' });
  await owner.patch(`task-series/${series.id}`, { description: 'Take a torch', priority: 'high' });
  assert.deepEqual(
    (await roundsOf(wes)).map(({ description, priority }) => [description, priority]),
    [
      ['The dog is out tonight', 'high'],
      ['Take a torch', 'high'],
    ],
  );
});

test('a round that was done with no signal counts as done at the press, though it has lapsed meanwhile', async () => {
  const { owner, wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['22:00'], checklist: [{ text: 'Gate' }] });
  const [{ id, version, checklist }] = await roundsOf(wes);
  await runAt('2026-06-14T22:00:00Z');
  assert.partialDeepStrictEqual(await wes.get(`tasks/${id}`), { status: 'cancelled', lapsed: true });

  const pressed = { 'made-at': '2026-06-12T22:00:00Z' };
  await wes.patch(`tasks/${id}`, { version, status: 'in_progress' }, pressed);
  assert.equal((await wes.get('home')).tasks.today.count, 1);
  await wes.put(`tasks/${id}/checklist/${checklist[0].id}`, { done: true }, pressed);
  const done = await wes.patch(`tasks/${id}`, { version: version + 1, status: 'done' }, pressed);
  assert.partialDeepStrictEqual(done, {
    status: 'done',
    lapsed: false,
    finishedAt: '2026-06-12T22:00:00.000Z',
  });
  assert.partialDeepStrictEqual(await figuresOf(owner), { done: 1, total: 1, byStatus: { missed: 0 } });
});

test('cancelling a lapsed round keeps its reason, and it is missed unless the press came before it was due', async () => {
  const { owner, manager, wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['22:00', '23:00'] });
  const [early, late] = await roundsOf(wes);
  await runAt('2026-06-16T09:00:00Z');
  const cancel = { version: 1, status: 'cancelled', note: 'The site is shut' };
  await wes.patch(`tasks/${early.id}`, cancel, { 'made-at': '2026-06-12T19:00:00Z' });
  await manager.patch(`tasks/${late.id}`, cancel);
  for (const { id } of [early, late])
    assert.partialDeepStrictEqual((await manager.get(`tasks/${id}/events`)).items.at(-1), {
      text: cancel.note,
      changes: [{ field: 'status', from: 'open', to: 'cancelled' }],
    });
  assert.partialDeepStrictEqual(await figuresOf(owner), { total: 1, byStatus: { missed: 1 } });
  assert.equal((await figuresOf(owner, '2026-06-15', '2026-06-21')).total, 0);
});

test('a lapsed round that is given a new time is open again', async () => {
  const { manager, repeat } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['22:00'] });
  const [{ id, version }] = await roundsOf(manager);
  await runAt('2026-06-14T09:00:00Z');
  const putOff = await manager.patch(`tasks/${id}`, { version, dueAt: '2026-06-15T09:00:00Z' });
  assert.partialDeepStrictEqual(putOff, { status: 'open', lapsed: false, finishedAt: null });
});

test('1 done of 5 is still 1 of 5 when an overdue one is cancelled, in the report, by branch and in the file', async () => {
  const { owner, manager, wes, assign } = await guardedSite(server);
  const tasks = [];
  for (const dueAt of [null, NOW, NOW, null, null, '2026-06-13T09:00:00Z'])
    tasks.push(await assign({ dueAt }));
  server.advanceClock(1);
  await moveThrough(wes, tasks[0], 'in_progress', 'done');
  for (const task of [tasks[1], tasks[5]]) await moveThrough(manager, task, 'cancelled');
  for (const person of [owner, manager])
    assert.partialDeepStrictEqual(await figuresOf(person), {
      done: 1,
      total: 5,
      overdue: 1,
      completionRate: 0.2,
      byStatus: { open: 3, done: 1, missed: 1 },
      byBranch: [{ done: 1, total: 5, overdue: 1 }],
    });
  const file = await owner.get('reports.csv?from=2026-06-12&to=2026-06-14');
  for (const line of [/Completion rate \(%\),20\b/, /Tasks,5\b/, /Status: missed,1\b/])
    assert.match(file, line);
});

test('a backlog lapses in short writes, in its own weeks, and another organisation has its turn between them', async () => {
  const [busy, quiet] = [await guardedSite(server), await guardedSite(server)];
  for (let count = 0; count < 3; count += 1) await busy.repeat({ times: HOURLY });
  await quiet.repeat({ times: ['22:00'] });
  server.setClock('2026-06-29T18:00:00Z');
  const turns = [];
  server.services.store.onAnnouncement(({ orgId, ids }) => turns.push({ orgId, count: ids?.length }));
  await lapseRounds(server.services);

  const ours = turns.filter(({ orgId }) => [busy.company.id, quiet.company.id].includes(orgId));
  assert.deepEqual(
    ours.filter(({ orgId }) => orgId === busy.company.id).map(({ count }) => count),
    Array(12).fill(6),
  );
  assert.ok(ours.findIndex(({ orgId }) => orgId === quiet.company.id) < 2);
  assert.equal((await figuresOf(busy.owner)).byStatus.missed, 72);
  assert.equal((await figuresOf(busy.owner, '2026-06-29', '2026-06-29')).total, 0);
});

test('a series of long rounds is made a few at a time, and whole by the next run', async () => {
  const { wes, repeat } = await guardedSite(server);
  await repeat({ times: HOURLY, description: 'Look closely. '.repeat(280) });
  assert.equal((await roundsOf(wes)).length, 5);
  await server.runJobs();
  assert.equal((await roundsOf(wes)).length, 24);
});

test('a series that cannot be read is reported, and holds up no other', async () => {
  const { wes, repeat } = await guardedSite(server);
  const broken = await repeat({ times: ['19:00'] });
  await repeat({ times: ['20:00'] });
  await write(server, (db) => db.updateTable('taskSeries').set({ times: '[' }).where('id', '=', broken.id));
  server.advanceClock(DAY_MS);
  await assert.rejects(makeRepeatingTasks(server.services), SyntaxError);
  assert.deepEqual(await roundLines(wes), ['06-12 19:00 open', '06-12 20:00 open', '06-13 20:00 open']);
});

test('no round is made for a time when the module was off', async () => {
  const { owner, wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [1], times: ['09:00', '15:00'] });
  await owner.patch('', { modules: { tasks: false } });
  await runAt('2026-06-15T08:00:00Z');
  await runAt('2026-06-15T10:00:00Z');
  await owner.patch('', { modules: { tasks: true } });
  await server.runJobs();
  assert.deepEqual(await roundLines(wes), ['06-15 15:00 open']);
});

for (const ahead of ['2026-06-20T18:00:00Z', '2027-06-12T18:00:00Z'])
  test(`after a run at ${ahead} and then the right time, rounds go on and nothing false is left`, async () => {
    const runWithClockAt = async (instant) => {
      withClock.setClock(instant);
      await withClock.services.clock.check(withClock.services.store, () => undefined);
      await withClock.runJobs();
    };
    await runWithClockAt(NOW);
    const { owner, manager, wes, ana, repeat } = await guardedSite(withClock);
    const series = await repeat({ times: ['22:00'] });
    await runWithClockAt(ahead);
    await repeat({ times: ['23:00'], assigneeIds: [ana.id] });
    await runWithClockAt('2026-06-12T18:00:03Z');

    assert.deepEqual(await roundLines(manager), ['06-12 22:00 open', '06-12 23:00 open']);
    assert.equal((await figuresOf(owner)).total, 2);
    for (const person of [wes, ana]) {
      const [{ id }] = await roundsOf(person);
      const { items } = await person.get('notices');
      assert.deepEqual(
        items.map(({ kind, subjectId }) => [kind, subjectId]),
        [['task.assigned', id]],
      );
    }
    withClock.setClock('2026-06-12T22:00:00Z');
    await makeRepeatingTasks(withClock.services);
    assert.deepEqual(await roundLines(wes), ['06-12 22:00 open', '06-13 22:00 open']);
    await manager.delete(`task-series/${series.id}`);
  });

test('a round of a false future that somebody worked on is kept, and is not made twice', async () => {
  const { wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [6], times: ['20:00', '22:00'] });
  server.setClock('2026-06-20T18:00:00Z');
  await makeRepeatingTasks(server.services);
  await wes.post(`tasks/${(await roundsOf(wes))[0].id}/notes`, { text: 'Lamp is out' });
  await runAt(NOW);
  assert.deepEqual(await roundLines(wes), ['06-20 20:00 open']);
  await runAt('2026-06-20T18:00:00Z');
  assert.deepEqual(await roundLines(wes), ['06-20 20:00 open', '06-20 22:00 open']);
});

test('Home shows the first five of a person’s own and of a manager’s overdue, in the order of their lists', async () => {
  const { branch, manager, wes, assign } = await guardedSite(server);
  for (let hour = 17; hour > 10; hour -= 1)
    await assign({ dueAt: `2026-06-12T${hour}:00:00Z`, branchId: hour % 2 ? branch.id : null });
  const { items } = await manager.get('tasks?due=overdue&limit=5');
  assert.deepEqual((await manager.get('home')).tasks.overdue, { items, count: 7 });
  assert.deepEqual((await wes.get('home')).tasks.today, { items, count: 7 });
});
