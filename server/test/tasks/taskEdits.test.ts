import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { editBetween, settleClash } from '@gig/core/edits';
import { fieldsOf, moveOf, renewChanges } from '@gig/core/tasks/edits';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-12T08:00:00Z' });
const CONFLICT = { code: 'version_conflict', message: 'Task changed by someone else' };

async function crew() {
  const company = await foundCompany(server);
  const branch = await company.addBranch();
  const [manager, wes, ana] = [
    await company.hire('manager', { branch }),
    await company.hire('worker', { branch }),
    await company.hire('worker', { branch }),
  ];
  const work = { title: 'Fix the gate', branchId: branch.id, assigneeIds: [wes.id] };
  const assign = (fields) => manager.post('tasks', { ...work, ...fields });
  return { company, owner: company.owner, manager, wes, ana, assign };
}

const send = (person, task, body) => person.patch(`tasks/${task.id}`, body);
/** As the editor sends it. */
const edit = (person, task, fields) =>
  send(person, task, { ...editBetween(fieldsOf(task), fields), version: task.version });
const tick = (person, task, index, done = true) =>
  person.put(`tasks/${task.id}/checklist/${task.checklist[index].id}`, { done });
const historyOf = async (person, task) => (await person.get(`tasks/${task.id}/events`)).items;

test('edits of different fields both hold, and a body with only a version still loses', async () => {
  const { owner, manager, assign } = await crew();
  const task = await assign();
  await edit(owner, task, { description: 'East side' });
  assert.partialDeepStrictEqual(await edit(manager, task, { priority: 'high' }), {
    description: 'East side',
    priority: 'high',
    version: 3,
  });
  for (const seen of [undefined, { priority: 'high' }])
    await assert.rejects(send(manager, task, { version: 1, title: 'Mine', priority: 'low', seen }), CONFLICT);
});

test('a guessed version that equals the real one overwrites no text', async () => {
  const { owner, manager, assign } = await crew();
  const task = await assign();
  await edit(owner, task, { description: 'Theirs' });
  await assert.rejects(edit(manager, { ...task, version: 2 }, { description: 'Mine' }), {
    ...CONFLICT,
    theirs: { description: 'Theirs' },
  });
  assert.equal((await owner.get(`tasks/${task.id}`)).description, 'Theirs');
});

test('a move needs both the version and the status that the person saw', async () => {
  const { manager, wes, assign } = await crew();
  const task = await assign();
  await edit(manager, task, { priority: 'high' });
  await assert.rejects(send(wes, task, moveOf(task, 'in_progress')), CONFLICT);
  const guessed = { ...task, status: 'in_progress', version: 2 };
  await assert.rejects(send(wes, task, moveOf(guessed, 'blocked')), CONFLICT);
  await assert.rejects(edit(wes, task, { title: 'Mine' }), { code: 'forbidden' });
});

test('two people each add a step and a person, and all stay, with the tick', async () => {
  const { owner, manager, wes, ana, assign } = await crew();
  const task = await assign({ checklist: [{ text: 'Gate' }] });
  const adding = (text, { id }) => ({
    checklist: [...fieldsOf(task).checklist, { text }],
    assigneeIds: [wes.id, id],
  });
  await tick(wes, await edit(owner, task, adding('Shed', ana)), 1);
  const { checklist, assigneeIds } = await edit(manager, task, adding('Roof', manager));
  assert.deepEqual(
    checklist.map(({ text, doneBy }) => [text, doneBy]),
    [
      ['Gate', null],
      ['Shed', wes.id],
      ['Roof', null],
    ],
  );
  assert.deepEqual(assigneeIds, [wes.id, ana.id, manager.id].sort());
});

test('a refused edit from the first release’s queue shows the other text before it replaces it', async () => {
  const { owner, manager, assign } = await crew();
  const task = await edit(owner, await assign(), { description: 'Theirs' });
  const { changes, theirs } = renewChanges(task, { version: 1, description: 'Mine' });
  assert.deepEqual(theirs, { description: 'Theirs' });
  assert.equal(
    (await send(manager, task, settleClash(changes, theirs, ['description']))).description,
    'Mine',
  );
});

test('the note and tick of somebody who was taken off a task reach it, and show them nothing', async () => {
  const { manager, wes, ana, assign } = await crew();
  const task = await assign({ checklist: [{ text: 'Gate' }, { text: 'Shed' }] });
  const note = (person, headers) => person.post(`tasks/${task.id}/notes`, { text: 'Wire is live' }, headers);
  await assert.rejects(note(ana), { code: 'not_found' });
  const writtenAt = server.now();
  server.advanceClock(60_000);
  await edit(manager, task, { assigneeIds: [ana.id] });
  await tick(ana, task, 1);

  await note(wes, { 'Made-At': writtenAt });
  assert.deepEqual(
    [await tick(wes, task, 0), await tick(wes, task, 1, false)],
    Array(2).fill({ id: task.id }),
  );
  assert.partialDeepStrictEqual(await historyOf(ana, task), [
    { kind: 'note', memberId: wes.id, text: 'Wire is live', at: writtenAt },
  ]);
  assert.deepEqual(
    (await ana.get(`tasks/${task.id}`)).checklist.map(({ doneBy }) => doneBy),
    [wes.id, ana.id],
  );
  assert.equal((await ana.get('notices')).items[0].kind, 'task.noted');

  await note(ana);
  assert.deepEqual(
    (await wes.get('notices')).items.map(({ kind }) => kind),
    ['task.unassigned'],
  );
  await assert.rejects(wes.get(`tasks/${task.id}`), { code: 'not_found' });
  await assert.rejects(historyOf(wes, task), { code: 'not_found' });
  await assert.rejects(send(wes, task, { version: 2, status: 'in_progress' }), { code: 'not_found' });
  server.advanceClock(30 * DAY_MS);
  await note(wes);
  server.advanceClock(1);
  await assert.rejects(note(wes), { code: 'not_found' });
});

test('a manager’s note reaches a task that has left their branch', async () => {
  const { company, owner, manager, assign } = await crew();
  const task = await assign();
  await edit(owner, task, { branchId: (await company.addBranch({ name: 'Airport' })).id });
  await manager.post(`tasks/${task.id}/notes`, { text: 'Key is with me' });
  assert.equal((await historyOf(owner, task)).at(-1).text, 'Key is with me');
  await assert.rejects(historyOf(manager, task), { code: 'not_found' });
});

test('reassigning many keeps co-assignees, and leaves out done tasks and other people’s', async () => {
  const { manager, wes, ana, assign } = await crew();
  const [shared, others] = [
    await assign({ assigneeIds: [wes.id, manager.id] }),
    await assign({ assigneeIds: [] }),
  ];
  let done = await assign();
  for (const status of ['in_progress', 'done']) done = await send(wes, done, moveOf(done, status));
  const { changedIds, skipped } = await manager.post('tasks/bulk', {
    tasks: [shared, others, done],
    fromMemberId: wes.id,
    assigneeIds: [ana.id],
  });
  assert.deepEqual(changedIds, [shared.id]);
  assert.deepEqual(
    skipped.map(({ id, message }) => [id, message]),
    [
      [others.id, 'The person to replace is not on this task.'],
      [done.id, 'This task is done.'],
    ],
  );
  assert.deepEqual((await manager.get(`tasks/${shared.id}`)).assigneeIds, [ana.id, manager.id].sort());
});
