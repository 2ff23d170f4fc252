import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listProblems } from '../../src/modules/tasks/index.ts';
import { SITE } from '../support/company.ts';
import { bellOf, guardedSite, moveThrough } from '../support/rounds.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-12T18:00:00.000Z';
const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

const report = (person, fields, headers) =>
  person.post('tasks/problems', { text: 'The gate is off its hinge', ...fields }, headers);
const idsOf = async (person, query = '') => (await person.get(`tasks?${query}`)).items.map(({ id }) => id);

test('a problem is an unassigned task at the reporter’s branch, and its managers are told', async () => {
  const { owner, branch, manager, wes, ana, assign } = await guardedSite(server);
  await assign({ assigneeIds: [] });
  const problem = await report(wes, { text: 'Gate broken\nThe top hinge has gone.', priority: 'high' });
  assert.partialDeepStrictEqual(problem, {
    title: 'Gate broken',
    description: 'The top hinge has gone.',
    status: 'open',
    priority: 'high',
    branchId: branch.id,
    reportedBy: wes.id,
  });
  assert.deepEqual(problem.assigneeIds, []);
  assert.deepEqual([await bellOf(manager), await bellOf(owner)], [['task.reported'], []]);
  assert.deepEqual(await idsOf(manager, 'only=problems'), [problem.id]);
  assert.equal((await manager.get('home')).tasks.problemCount, 1);
  await assert.rejects(ana.get(`tasks/${problem.id}`), { code: 'not_found' });
});

test('the reporter follows it live and adds notes, but neither moves nor ticks it', async (t) => {
  const { manager, wes, ana } = await guardedSite(server);
  const { id, version } = await report(wes);
  const stream = await listen(server, wes);
  t.after(stream.close);
  const task = await manager.patch(`tasks/${id}`, {
    version,
    assigneeIds: [ana.id],
    checklist: [{ text: 'Weld' }],
  });
  await stream.next('task.updated');
  assert.equal((await manager.get('home')).tasks.problemCount, 0);
  await wes.post(`tasks/${id}/notes`, { text: 'It is the north one' });
  await assert.rejects(moveThrough(wes, task, 'in_progress'), { code: 'forbidden' });
  await assert.rejects(wes.put(`tasks/${id}/checklist/${task.checklist[0].id}`, { done: true }), {
    code: 'forbidden',
  });
  await moveThrough(ana, task, 'in_progress', 'done');
  assert.deepEqual(await idsOf(wes, 'status=done'), [id]);
  assert.deepEqual(await bellOf(wes), ['task.changed', 'task.changed', 'task.done']);
});

test('one that syncs tomorrow is dated by its press, at the branch where they were then checked in', async () => {
  const { company, owner, wes } = await guardedSite(server);
  const yard = await company.addBranch({ name: 'Yard', lat: SITE.lat + 1 });
  const shift = { inAt: '2026-06-12T09:00:00Z', outAt: '2026-06-12T17:00:00Z', reason: 'Cover' };
  await owner.post('attendance', { ...shift, memberId: wes.id, branchId: yard.id });
  server.setClock('2026-06-13T08:00:00Z');
  const madeAt = '2026-06-12T16:00:00.000Z';
  const problem = await report(wes, {}, { 'Made-At': madeAt });
  assert.deepEqual([problem.branchId, problem.createdAt], [yard.id, madeAt]);
  assert.deepEqual(await bellOf(owner), ['task.reported'], 'nobody else runs the yard');

  const [caller] = (await owner.get('/me')).memberships;
  const on = (day) => listProblems({ db: server.db, caller, branchId: yard.id, from: day, to: day });
  assert.deepEqual([await on('2026-06-12'), await on('2026-06-13')], [[problem], []]);
});

test('it is not lost to a branch that was deleted meanwhile, and has no branch with that module off', async () => {
  const { company, owner, branch, wes } = await guardedSite(server);
  const yard = await company.addBranch({ name: 'Yard' });
  await owner.delete(`branches/${yard.id}`);
  assert.equal((await report(wes, { branchId: yard.id })).branchId, branch.id);
  await owner.patch('', { modules: { branches: false } });
  assert.equal((await report(wes, { branchId: branch.id })).branchId, null);
});

test('words that are too many for a title are kept whole, and none are refused', async () => {
  const { wes } = await guardedSite(server);
  for (const text of ['Water is coming in. '.repeat(20).trim(), '💧'.repeat(200)]) {
    const { title, description } = await report(wes, { text });
    assert.ok(title.length <= 120 && title.isWellFormed() && title.endsWith('…'));
    assert.equal(description, text);
  }
  await assert.rejects(report(wes, { text: ' ' }), { fields: { text: 'Say what is wrong.' } });
});

test('the Owner hears of it while the branch’s only manager has not joined', async () => {
  const { owner, branch, manager, wes } = await guardedSite(server);
  await owner.patch(`members/${manager.id}`, { status: 'deactivated' });
  await owner.post('members', { displayName: 'Not In Yet', role: 'manager', branchIds: [branch.id] });
  await report(wes);
  assert.deepEqual(await bellOf(owner), ['task.reported']);
});
