import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { north, staffedSite } from '../support/attendance.ts';
import { foundCompany, signUp } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-10T09:00:00Z';
const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

const contact = { email: 'noor@example.com', phone: '+44 7700 900123' };
const find = async (viewer, { id }) => (await viewer.get('members')).items.find((each) => each.id === id);
const blaming = (field) => (error) => error.status === 400 && field in error.fields;

/** It was founded on 1 June. */
async function established(found) {
  server.setClock('2026-06-01T08:00:00Z');
  const company = await found(server);
  server.setClock(NOW);
  return company;
}

test('a name is enough, and the details are stored as they are meant', async () => {
  const { owner } = await foundCompany(server);
  const bare = await owner.post('members', { displayName: ' Ola Berg ', email: '', phone: ' ' });
  assert.partialDeepStrictEqual(bare, {
    displayName: 'Ola Berg',
    role: 'worker',
    status: 'active',
    userId: null,
    account: 'none',
    email: null,
    phone: null,
    firstDay: '2026-06-10',
  });
  const full = { displayName: 'Noor', phone: contact.phone, payrollNumber: '00417', firstDay: '2026-07-01' };
  const added = await owner.post('members', { ...full, email: '<Noor@Example.com>' });
  assert.partialDeepStrictEqual(await find(owner, added), { ...full, email: contact.email });
  for (const wrong of [
    { displayName: ' ' },
    { email: 'noor' },
    { phone: 'none' },
    { payrollNumber: '00417' },
  ])
    await assert.rejects(
      owner.post('members', { displayName: 'X', ...wrong }),
      blaming(Object.keys(wrong)[0]),
    );
});

test('they take a seat, their invite takes no second one, and of ten for the last seat one gets it', async () => {
  const { owner } = await foundCompany(server);
  const add = (displayName) => owner.send('POST', 'members', { displayName });
  const { body: first } = await add('First');
  await add('Second');
  await owner.post('invites', { role: 'worker' });
  const answers = await Promise.all(Array.from({ length: 10 }, (_, index) => add(`Late ${index}`)));
  const refused = answers.filter(({ status }) => status !== 201);
  assert.deepEqual([refused.length, refused[0].body.message], [9, 'Seat limit reached']);

  const { code } = await owner.post('invites', { memberId: first.id });
  await (await signUp(server)).post('/invites/redeem', { code });
  assert.deepEqual(await owner.get('seats'), { used: 5, limit: 5 });
  await owner.patch(`members/${first.id}`, { status: 'deactivated' });
  assert.equal((await add('Third')).status, 201);
});

test('a manager adds only workers, to their own branches, and by default to their only one', async () => {
  const { manager, worker, branch, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Yard', ...north(5000) });
  const displayName = 'Noor Haddad';
  await assert.rejects(worker.post('members', { displayName }), { status: 403 });
  await assert.rejects(manager.post('members', { displayName, role: 'manager' }), { status: 403 });
  await assert.rejects(manager.post('members', { displayName, branchIds: [other.id] }), { status: 403 });
  assert.deepEqual((await manager.post('members', { displayName })).branchIds, [branch.id]);
});

test('somebody with no account is scheduled, assigned and paid, and keeps it all on joining', async () => {
  const { owner, manager, branch } = await established(staffedSite);
  const added = await manager.post('members', {
    displayName: 'Alexandra Okonkwo-Reyes',
    payrollNumber: '007',
    firstDay: '2026-06-01',
  });
  const memberId = added.id;
  const day = { start: '2026-06-02T09:00:00Z', end: '2026-06-02T17:00:00Z' };
  await manager.post('shifts', {
    memberId,
    branchId: branch.id,
    start: '2026-06-11T09:00:00Z',
    end: '2026-06-11T17:00:00Z',
    published: true,
  });
  await manager.post('tasks', { title: 'Lock up', branchId: branch.id, assigneeIds: [memberId] });
  await manager.post('attendance', {
    memberId,
    branchId: branch.id,
    inAt: day.start,
    outAt: day.end,
    reason: 'No phone',
  });
  await manager.post('timesheets/submit', { memberId, weekStart: '2026-06-01', reason: 'No phone' });
  const { items } = await manager.get(`time-entries?memberId=${memberId}&from=2026-06-01&to=2026-06-07`);
  await manager.post('timesheets/review', { entryIds: items.map(({ id }) => id), status: 'approved' });
  const paid = async () =>
    (await owner.get('payroll?from=2026-06-01&to=2026-06-07')).rows.find((row) => row.memberId === memberId);
  const before = await paid();
  assert.partialDeepStrictEqual(before, { regularMinutes: 480, displayName: added.displayName });

  const { code } = await manager.post('invites', { memberId });
  const alex = await signUp(server, 'alex');
  assert.partialDeepStrictEqual(await alex.post('/invites/look-up', { code }), {
    name: added.displayName,
    branchName: 'Dockside',
  });
  const joined = await alex.post('/invites/redeem', { code });
  assert.partialDeepStrictEqual(joined, { id: memberId, userId: alex.user.id, branchIds: [branch.id] });
  const own = async (path) => (await alex.get(`/orgs/${added.orgId}/${path}`)).items.length;
  assert.deepEqual([await own('tasks'), await own('shifts?from=2026-06-11&to=2026-06-11')], [1, 1]);
  assert.deepEqual(await paid(), before);
  assert.partialDeepStrictEqual(await find(manager, added), { account: 'email', firstDay: '2026-06-01' });
});

test('the employer’s name outlasts joining and the person’s own renaming, and a manager changes it', async () => {
  const { owner, manager, worker, branch } = await staffedSite(server);
  const { code } = await manager.post('invites', {
    role: 'worker',
    branchId: branch.id,
    name: 'Alexandra Reyes',
  });
  const alex = await signUp(server, 'alex');
  const joined = await alex.post('/invites/redeem', { code });
  await alex.patch('/me', { displayName: 'al' });
  assert.equal((await find(owner, joined)).displayName, 'Alexandra Reyes');

  await worker.patch('/me', { displayName: 'wes' });
  assert.equal((await find(owner, worker)).displayName, 'wes');
  await assert.rejects(worker.patch(`members/${worker.id}`, { displayName: 'W' }), { status: 403 });
  await manager.patch(`members/${worker.id}`, { displayName: 'Wesley Amari' });
  await worker.patch('/me', { displayName: 'w' });
  assert.equal((await find(owner, worker)).displayName, 'Wesley Amari');
  const stale = { displayName: 'Wes A', seen: { displayName: 'wes' } };
  await assert.rejects(owner.patch(`members/${worker.id}`, stale), { code: 'version_conflict' });
});

test('contact details reach the person and those who oversee them, and nobody else', async () => {
  const { owner, manager, worker, branch, addBranch, hire } = await staffedSite(server, { seats: 9 });
  const colleague = await hire('worker', { branch });
  const otherManager = await hire('manager', { branch: await addBranch({ name: 'Yard', ...north(5000) }) });
  await manager.patch(`members/${worker.id}`, contact);
  await owner.patch(`members/${owner.id}`, { phone: '020 7946 0000' });
  for (const viewer of [owner, manager, worker])
    assert.partialDeepStrictEqual(await find(viewer, worker), contact);
  for (const viewer of [colleague, otherManager]) {
    const seen = await Promise.all(['members', 'home', '/me', '/me/export'].map((path) => viewer.get(path)));
    assert.doesNotMatch(JSON.stringify(seen), /900123|noor@|7946/);
  }
  assert.doesNotMatch(JSON.stringify(await manager.get('members')), /7946/);
});

test('nobody is expected before their first day, which can be corrected but not past their leaving', async () => {
  server.setClock('2026-06-01T08:00:00Z');
  const { owner } = await foundCompany(server);
  const { id } = await owner.post('members', { displayName: 'Noor', firstDay: '2026-06-04' });
  for (const status of ['deactivated', 'active']) await owner.patch(`members/${id}`, { status });
  server.setClock(NOW);
  const expected = async () => (await owner.get('reports?from=2026-06-01&to=2026-06-05')).attendance.expected;
  assert.equal(await expected(), 2);
  await owner.patch(`members/${id}`, { firstDay: '2026-06-01' });
  assert.equal(await expected(), 5);
  await owner.patch(`members/${id}`, { status: 'deactivated' });
  await assert.rejects(owner.patch(`members/${id}`, { firstDay: '2026-06-11' }), blaming('firstDay'));
});

test('a first day from before somebody was added is kept, and makes them absent on no earlier day', async () => {
  const { owner } = await established(foundCompany);
  const added = await owner.post('members', { displayName: 'Noor', firstDay: '2019-03-04' });
  assert.equal(added.firstDay, '2019-03-04');
  const expected = async () => (await owner.get('reports?from=2026-06-01&to=2026-06-09')).attendance.expected;
  assert.equal(await expected(), 0);
  assert.equal((await owner.patch(`members/${added.id}`, { firstDay: '2018-03-05' })).firstDay, '2018-03-05');
  assert.equal(await expected(), 0);
});

test('an Owner who has not joined cannot take over', async () => {
  const { owner } = await foundCompany(server);
  await owner.post('members', { displayName: 'Heir', role: 'owner' });
  await assert.rejects(owner.patch(`members/${owner.id}`, { role: 'manager' }), { code: 'last_owner' });
  await assert.rejects(owner.post('/deletion-requests', { scope: 'me' }), { code: 'last_owner' });
});
