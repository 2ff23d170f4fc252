import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { timingOf } from '@gig/core/tasks/proof';
import { listRounds, readTaskFigures } from '../../src/modules/tasks/index.ts';
import { addPhoto } from '../support/photos.ts';
import { bellOf, guardedSite, moveThrough, roundsOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';

const EVENING = '2026-06-12T18:00:00.000Z';
const server = await serverForFile({ now: EVENING });
beforeEach(() => server.setClock(EVENING));

const edit = (person, task, changes, madeAt) =>
  person.patch(`tasks/${task.id}`, { version: task.version, ...changes }, madeAt && { 'Made-At': madeAt });
const tick = (person, task, place) =>
  person.put(`tasks/${task.id}/checklist/${task.checklist[place].id}`, { done: true });
const historyOf = async (person, task) => (await person.get(`tasks/${task.id}/events`)).items;

/** Started and done with no signal. */
async function finishAt(person, task, madeAt) {
  return edit(
    person,
    await edit(person, task, { status: 'in_progress' }, madeAt),
    { status: 'done' },
    madeAt,
  );
}

test('a worker cannot finish until each required step is ticked, and other steps may stay', async () => {
  const { wes, assign } = await guardedSite(server);
  const checklist = [
    { text: 'Lock the gate', required: true },
    { text: 'Sweep', required: false },
  ];
  const task = await moveThrough(wes, await assign({ checklist }), 'in_progress');
  await assert.rejects(edit(wes, task, { status: 'done', note: 'Trust me' }), {
    code: 'bad_transition',
    reason: { code: 'tasks.stepsMissing', params: { count: 1 } },
  });
  await assert.rejects(edit(wes, task, { status: 'done', checklist: [] }), { code: 'forbidden' });
  await tick(wes, task, 0);
  assert.partialDeepStrictEqual(await edit(wes, task, { status: 'done' }), { status: 'done', passed: false });
});

test('once a task is done, only a manager can untick a required step', async () => {
  const { manager, wes, assign } = await guardedSite(server);
  const task = await assign({ checklist: [{ text: 'Lock the gate', required: true }] });
  await tick(wes, task, 0);
  await moveThrough(wes, task, 'in_progress', 'done');
  const untick = (person) =>
    person.put(`tasks/${task.id}/checklist/${task.checklist[0].id}`, { done: false });
  await assert.rejects(untick(wes), { code: 'forbidden' });
  assert.equal((await untick(manager)).checklist[0].doneAt, null);
});

test('a step that needs a photo needs one of its own, and lists say which steps have one', async () => {
  const { wes, assign } = await guardedSite(server);
  const made = await assign({ checklist: [{ text: 'Show the lock', needsPhoto: true }, { text: 'Sweep' }] });
  const task = await moveThrough(wes, made, 'in_progress');
  const [lock, sweep] = task.checklist.map(({ id }) => id);
  await tick(wes, task, 0);
  for (const place of [{}, { stepId: sweep }]) await addPhoto(wes, task, place);
  await assert.rejects(edit(wes, task, { status: 'done' }), { code: 'bad_transition' });
  await addPhoto(wes, task, { stepId: lock });
  assert.deepEqual((await wes.get('tasks')).items[0].photoStepIds.sort(), [lock, sweep].sort());
  assert.partialDeepStrictEqual(await edit(wes, task, { status: 'done' }), { status: 'done', passed: false });
});

test('a manager passes a missing step only with a reason, which the history keeps', async () => {
  const { manager, wes, assign } = await guardedSite(server);
  const made = await assign({ checklist: [{ text: 'Show the lock', needsPhoto: true }] });
  const task = await moveThrough(wes, made, 'in_progress');
  await assert.rejects(edit(manager, task, { status: 'done', note: ' ' }), {
    fields: { note: 'Say why it can be done without them.' },
  });
  const done = await edit(manager, task, { status: 'done', note: 'Camera broken' });
  assert.equal((await wes.get(`tasks/${task.id}`)).passed, true);
  assert.partialDeepStrictEqual((await historyOf(wes, task)).at(-1), {
    kind: 'status',
    text: 'Camera broken',
  });
  assert.equal((await moveThrough(manager, done, 'in_progress')).passed, false);
});

test('making a series’ step required, and giving it a window, reaches its waiting rounds and their history', async () => {
  const { manager, wes, repeat } = await guardedSite(server);
  const { id, checklist } = await repeat({ times: ['22:00'], checklist: [{ text: 'Roof' }] });
  await manager.patch(`task-series/${id}`, {
    checklist: [{ ...checklist[0], required: true }],
    windowMin: 30,
  });
  const [round] = await roundsOf(wes);
  assert.partialDeepStrictEqual(round, { windowMin: 30, checklist: [{ text: 'Roof', required: true }] });
  assert.deepEqual((await historyOf(wes, round)).at(-1).changes, [
    { field: 'windowMin', from: null, to: '30' },
    { field: 'requiredSteps', from: [], to: ['Roof'] },
  ]);
});

test('a round is early, on time or late by its press, also when that arrives after it has lapsed', async () => {
  const { wes, repeat } = await guardedSite(server);
  const presses = ['21:29:59', '21:30:00', '22:00:59', '22:01:00'];
  for (const title of presses) await repeat({ title, weekdays: [5], times: ['22:00'], windowMin: 30 });
  const rounds = (await roundsOf(wes)).sort((a, b) => a.title.localeCompare(b.title));
  server.setClock('2026-06-13T23:00:00Z');
  await server.runJobs();
  const timings = [];
  for (const round of rounds)
    timings.push(timingOf(await finishAt(wes, round, `2026-06-12T${round.title}Z`)));
  assert.deepEqual(timings, ['early', 'on_time', 'on_time', 'late']);
});

test('a Done that is applied again after a manager’s later edit keeps its press, and the history its order', async () => {
  const { manager, wes, assign } = await guardedSite(server);
  const task = await assign({ dueAt: '2026-06-12T22:00:00Z', windowMin: 30 });
  server.setClock('2026-06-13T08:00:00Z');
  const done = await finishAt(wes, await edit(manager, task, { priority: 'high' }), '2026-06-12T21:45:00Z');
  assert.deepEqual([timingOf(done), done.updatedAt], ['on_time', '2026-06-13T08:00:00.000Z']);
});

test('a worker who cancels gives a reason, and the branch’s managers are told beside its creator', async () => {
  const { owner, branch, manager, wes } = await guardedSite(server);
  const task = await owner.post('tasks', { title: 'Patrol', branchId: branch.id, assigneeIds: [wes.id] });
  await assert.rejects(edit(wes, task, { status: 'cancelled' }), {
    fields: { note: 'Say why you are cancelling it.' },
  });
  await edit(wes, task, { status: 'cancelled', note: 'The yard is flooded' });
  assert.deepEqual([await bellOf(manager), await bellOf(owner)], [['task.cancelled'], ['task.cancelled']]);
});

test('a cancel with no reason from the queue of the last release is taken, and the managers are told', async () => {
  const { manager, wes, assign } = await guardedSite(server);
  const move = { status: 'cancelled', note: '', seen: { status: 'open' } };
  assert.equal((await edit(wes, await assign(), move, EVENING)).status, 'cancelled');
  assert.deepEqual(await bellOf(manager), ['task.cancelled']);
});

test('a round’s creator hears of no routine Start or Done, but of one outside its window and of other tasks', async () => {
  const { manager, wes, ana, repeat, assign } = await guardedSite(server);
  await repeat({ times: ['18:15', '22:00'], windowMin: 30, assigneeIds: [wes.id, ana.id] });
  const [soon, later] = await roundsOf(wes);
  await moveThrough(wes, soon, 'in_progress', 'done');
  assert.deepEqual(await bellOf(manager), []);
  assert.deepEqual(await bellOf(ana), ['task.assigned', 'task.changed', 'task.done']);
  await moveThrough(wes, later, 'in_progress', 'done');
  assert.deepEqual(await bellOf(manager), ['task.done']);
  await moveThrough(wes, await assign(), 'in_progress', 'done');
  assert.deepEqual(await bellOf(manager), ['task.changed', 'task.done', 'task.done']);
});

test('a task brings its branch’s address, as that is now', async () => {
  const { owner, branch, wes, assign } = await guardedSite(server);
  const { id } = await assign();
  await owner.patch(`branches/${branch.id}`, { address: '2 Mill Lane' });
  assert.equal((await wes.get(`tasks/${id}`)).address, '2 Mill Lane');
});

test('a branch’s rounds of a range are each judged as the report counts them', async () => {
  const { owner, branch, manager, wes, repeat } = await guardedSite(server);
  const times = ['19:00', '19:30', '20:00', '20:30', '21:00', '21:30', '23:30'];
  await repeat({ weekdays: [5], times, windowMin: 15 });
  const [onTime, early, late, calledOff, missed] = await roundsOf(wes);
  await moveThrough(manager, calledOff, 'cancelled');
  server.setClock('2026-06-12T22:00:00Z');
  for (const round of [onTime, early]) await finishAt(wes, round, '2026-06-12T18:50:00Z');
  await moveThrough(wes, late, 'in_progress', 'done');
  await edit(wes, missed, { status: 'cancelled', note: 'No time' });

  const [caller] = (await owner.get('/me')).memberships;
  const range = { branchId: branch.id, from: '2026-06-12', to: '2026-06-12' };
  const scope = { db: server.db, caller, now: server.now(), ...range };
  assert.deepEqual(
    (await listRounds(scope)).map(({ outcome }) => outcome),
    ['done', 'early', 'late', 'missed', 'overdue', 'to_come'],
  );
  assert.partialDeepStrictEqual(await readTaskFigures(scope), {
    done: 3,
    total: 6,
    overdue: 1,
    byStatus: { missed: 1 },
  });
  assert.deepEqual(await listRounds({ ...scope, from: '2026-06-13', to: '2026-06-13' }), []);
});
