import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { staffedSite } from '../support/attendance.ts';
import { foundCompany, signUp } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T08:00:00Z' });
const invite = (person, fields) => person.post('invites', { role: 'worker', ...fields });
const redeem = async (code) => (await signUp(server)).post('/invites/redeem', { code });
const change = (actor, person, changes) => actor.patch(`members/${person.id}`, changes);

test('of ten invites at once for the last seat, one succeeds', async () => {
  const { owner } = await foundCompany(server);
  for (let made = 0; made < 3; made += 1) await invite(owner);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => owner.send('POST', 'invites', { role: 'worker' })),
  );
  const refused = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refused.map(({ status, body }) => [status, body.code, body.message]),
    Array(9).fill([409, 'seat_limit', 'Seat limit reached']),
  );
  assert.deepEqual(await owner.get('seats'), { used: 5, limit: 5 });
  assert.equal((await owner.get('invites')).items.length, 4);
});

test('an invite lasts 7 days, and expiring or being revoked frees its seat', async () => {
  const { owner } = await foundCompany(server);
  const [kept, lapsing, revoked] = [await invite(owner), await invite(owner), await invite(owner)];
  await owner.delete(`invites/${revoked.id}`);
  await assert.rejects(redeem(revoked.code), { status: 400, code: 'invite_invalid' });
  server.advanceClock(7 * DAY_MS - 1);
  await redeem(kept.code);
  assert.equal((await owner.get('seats')).used, 3);
  server.advanceClock(1);
  await assert.rejects(redeem(lapsing.code), { code: 'invite_invalid' });
  assert.equal((await owner.get('seats')).used, 2);
});

test('a code has no look-alikes, and is taken in any case with spaces or a dash', async () => {
  const { owner, branch } = await staffedSite(server, { seats: 10 });
  for (const gap of [' ', '-', '–']) {
    const { code } = await invite(owner, { role: 'manager', branchId: branch.id });
    assert.match(code, /^[2-9A-HJKMNP-Z]{8}$/);
    const member = await redeem(` ${code.slice(0, 4).toLowerCase()}${gap}${code.slice(4)} `);
    assert.deepEqual([member.role, member.branchIds], ['manager', [branch.id]]);
  }
});

test('a code is used once, also by two people at once, and a member does not use it up', async () => {
  const { owner } = await foundCompany(server);
  const { code } = await invite(owner);
  await assert.rejects(owner.post('/invites/redeem', { code }), { code: 'invite_invalid' });
  const rivals = [await signUp(server), await signUp(server)];
  const answers = await Promise.all(rivals.map((rival) => rival.send('POST', '/invites/redeem', { code })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);
});

test('an invite needs a branch only once there is one and the module is on', async () => {
  const { owner, addBranch } = await foundCompany(server);
  assert.equal((await invite(owner)).branchId, null);
  await addBranch();
  await assert.rejects(invite(owner), { fields: { branchId: 'Choose a branch.' } });
  const foreign = await (await foundCompany(server)).addBranch();
  await assert.rejects(invite(owner, { branchId: foreign.id }), { code: 'invalid' });
  await owner.patch('', { modules: { branches: false } });
  assert.equal((await invite(owner)).branchId, null);
});

test('a manager invites only workers to their own branches, and sees no other codes', async () => {
  const { owner, manager, worker, branch, addBranch } = await staffedSite(server, { seats: 10 });
  const other = await addBranch({ name: 'Hilltop' });
  const own = await invite(manager, { branchId: branch.id });
  await assert.rejects(invite(manager, { role: 'manager', branchId: branch.id }), { code: 'forbidden' });
  await assert.rejects(invite(manager, { branchId: other.id }), { code: 'forbidden' });
  await assert.rejects(invite(worker, { branchId: branch.id }), { code: 'forbidden' });
  const senior = await invite(owner, { role: 'manager', branchId: branch.id });
  await invite(owner, { branchId: other.id });
  assert.deepEqual((await manager.get('invites')).items, [own]);
  await assert.rejects(manager.delete(`invites/${senior.id}`), { code: 'not_found' });
  await change(owner, manager, { branchIds: [] });
  await assert.rejects(invite(manager), { code: 'forbidden' });
});

test('a manager sees and changes only the workers of their own branches', async () => {
  const { owner, manager, worker, branch, addBranch, hire } = await staffedSite(server, { seats: 10 });
  const other = await addBranch({ name: 'Hilltop' });
  const stranger = await hire('worker', { branch: other });
  const listed = async (person, query = '') =>
    (await person.get(`members${query}`)).items.map(({ id }) => id).sort();
  assert.deepEqual(await listed(manager), [manager.id, worker.id].sort());
  assert.deepEqual(await listed(worker), [worker.id]);
  assert.deepEqual(await listed(owner, `?role=worker&branchId=${other.id}`), [stranger.id]);

  for (const person of [stranger, owner])
    await assert.rejects(change(manager, person, { status: 'deactivated' }), { code: 'not_found' });
  const beyondThem = [
    [worker, { role: 'manager' }],
    [worker, { branchIds: [other.id] }],
    [manager, { branchIds: [branch.id, other.id] }],
  ];
  for (const [person, changes] of beyondThem)
    await assert.rejects(change(manager, person, changes), { code: 'forbidden' });

  await owner.patch('', { modules: { branches: false } });
  await assert.rejects(change(manager, stranger, { branchIds: [branch.id] }), { code: 'module_off' });
  assert.equal((await change(manager, stranger, { status: 'deactivated' })).status, 'deactivated');
});

test('deactivating ends access and frees a seat, and reactivating needs one', async () => {
  const { owner, hire } = await foundCompany(server, { seats: 2 });
  const worker = await hire('worker');
  await change(owner, worker, { status: 'deactivated' });
  await assert.rejects(worker.get('home'), { status: 403, message: 'Access removed' });
  const { code } = await invite(owner);
  await assert.rejects(change(owner, worker, { status: 'active' }), { code: 'seat_limit' });
  assert.equal((await worker.post('/invites/redeem', { code })).id, worker.id);
});

test('somebody who is deactivated cannot return with a code that they made', async () => {
  const { owner, hire } = await foundCompany(server);
  const partner = await hire('owner');
  const { code } = await invite(partner, { role: 'owner' });
  await change(owner, partner, { status: 'deactivated' });
  await assert.rejects(partner.post('/invites/redeem', { code }), { code: 'invite_invalid' });
});

test('a demotion revokes the open invites that the person could no longer make', async () => {
  const { owner, hire } = await foundCompany(server);
  const partner = await hire('owner');
  for (const role of ['owner', 'manager', 'worker']) await invite(partner, { role });
  const openRoles = async () => (await owner.get('invites')).items.map(({ role }) => role);
  await change(owner, partner, { role: 'manager' });
  assert.deepEqual(await openRoles(), ['worker']);
  await change(owner, partner, { role: 'worker' });
  assert.deepEqual(await openRoles(), []);
});

test('the last Owner stays until they hand over, also when two step down at once', async () => {
  const { owner, hire } = await foundCompany(server);
  for (const changes of [{ role: 'manager' }, { status: 'deactivated' }])
    await assert.rejects(change(owner, owner, changes), { code: 'last_owner' });
  const heir = await hire('worker');
  await change(owner, heir, { role: 'owner' });
  const outcomes = await Promise.allSettled(
    [owner, heir].map((person) => change(person, person, { role: 'manager' })),
  );
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ['last_owner'],
  );
});

test('the seat limit cannot be raised through the API', async () => {
  const { owner } = await foundCompany(server);
  await owner.send('PATCH', '', { seatLimit: 99, plan: 'paid' });
  assert.equal((await owner.get('seats')).limit, 5);
});

test('Home leads a new Owner to a site and a crew, and then says no more', async () => {
  const { owner, addBranch } = await foundCompany(server);
  assert.deepEqual((await owner.get('home')).setup, { needsBranch: true, needsCrew: true, unplaced: 0 });
  const branch = await addBranch();
  assert.deepEqual((await owner.get('home')).setup, { needsBranch: false, needsCrew: true, unplaced: 0 });
  await invite(owner, { branchId: branch.id });
  assert.equal((await owner.get('home')).setup, undefined);
});
