import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffedSite } from '../support/attendance.ts';
import { foundCompany, SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ googleMapsBrowserKey: 'browser-key' });

test('a radius is 150 m unless set, and runs from 50 to 1000', async () => {
  const { addBranch } = await foundCompany(server);
  assert.equal((await addBranch()).radiusM, 150);
  for (const radiusM of [50, 1000]) assert.equal((await addBranch({ radiusM })).radiusM, radiusM);
  for (const radiusM of [49, 1001])
    await assert.rejects(addBranch({ radiusM }), { fields: { radiusM: 'Use a radius of 50 to 1000 m.' } });
});

test('a change leaves the other fields as they were', async () => {
  const { owner, addBranch } = await foundCompany(server);
  const branch = await addBranch({ radiusM: 300, shiftStart: '9.00' });
  assert.deepEqual(await owner.patch(`branches/${branch.id}`, { lng: 0 }), {
    ...branch,
    lng: 0,
    shiftStart: '09:00',
  });
  assert.equal((await owner.patch(`branches/${branch.id}`, { shiftStart: null })).shiftStart, null);
});

test('a branch’s managers and a manager’s branches are one relation', async () => {
  const { owner, manager, worker, branch, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Hilltop', managerIds: [manager.id] });
  await owner.patch(`branches/${branch.id}`, { managerIds: [] });
  assert.deepEqual((await manager.get('/me')).memberships[0].member.branchIds, [other.id]);
  await owner.patch(`members/${manager.id}`, { branchIds: [branch.id] });
  assert.deepEqual(
    (await owner.get('branches')).items.map(({ managerIds }) => managerIds),
    [[manager.id], []],
  );
  const outsider = (await foundCompany(server)).owner;
  for (const { id } of [worker, outsider])
    await assert.rejects(addBranch({ managerIds: [id] }), { code: 'invalid' });
});

test('a manager edits their own branches, manages one that they add, and chooses no managers', async () => {
  const { manager, worker, branch, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Hilltop' });
  assert.equal((await manager.patch(`branches/${branch.id}`, { name: 'Quay' })).name, 'Quay');
  await assert.rejects(manager.patch(`branches/${other.id}`, { name: 'Mine' }), { code: 'forbidden' });
  await assert.rejects(manager.delete(`branches/${other.id}`), { code: 'forbidden' });
  await assert.rejects(manager.patch(`branches/${branch.id}`, { managerIds: [] }), { code: 'forbidden' });
  await assert.rejects(worker.post('branches', { name: 'Home', ...SITE }), { code: 'forbidden' });
  const added = await manager.post('branches', { name: 'Annex', ...SITE });
  assert.deepEqual(added.managerIds, [manager.id]);
  await manager.delete(`branches/${added.id}`);
});

test('deleting is blocked while people, invites or open tasks belong to a branch, and then archives it', async () => {
  const { owner, addBranch, hire } = await foundCompany(server);
  const branch = await addBranch();
  const worker = await hire('worker', { branch });
  const invite = await owner.post('invites', { role: 'worker', branchId: branch.id });
  const task = await owner.post('tasks', { title: 'Lock the gate', branchId: branch.id });
  const remove = () => owner.delete(`branches/${branch.id}`);

  await assert.rejects(remove(), {
    status: 409,
    code: 'branch_in_use',
    message: /people, open invites and open tasks/,
  });
  await owner.patch(`members/${worker.id}`, { branchIds: [] });
  await owner.delete(`invites/${invite.id}`);
  await assert.rejects(remove(), { message: /still has open tasks/ });
  await owner.patch('', { modules: { tasks: false } });
  await assert.rejects(remove(), { message: /open tasks\. Tasks is switched off/ });
  await owner.patch('', { modules: { tasks: true } });
  await owner.patch(`tasks/${task.id}`, { version: task.version, status: 'cancelled' });
  const deleted = { ...branch, archived: true, deletedOn: server.now().slice(0, 10) };
  assert.deepEqual(await remove(), deleted);

  assert.deepEqual((await owner.get('branches')).items, []);
  assert.deepEqual((await owner.get('branches?archived=include')).items, [deleted]);
  await assert.rejects(owner.patch(`members/${worker.id}`, { branchIds: [branch.id] }), { code: 'invalid' });
});

test('the browser’s map key goes to members only', async () => {
  const [{ owner }, { owner: outsider }] = [await foundCompany(server), await foundCompany(server)];
  assert.deepEqual(await owner.get('map-settings'), { browserKey: 'browser-key' });
  await assert.rejects(outsider.get(`/orgs/${owner.orgId}/map-settings`), { code: 'not_found' });
});
