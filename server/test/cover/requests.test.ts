import assert from 'node:assert/strict';
import { test } from 'node:test';
import { north } from '../support/attendance.ts';
import { coverNotices, guardedSite, june } from '../support/cover.ts';
import { record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: june('00:00', 8) });

const DAY = [june('07:00', 10), june('19:00', 10)];
const ask = (person, shift, more) =>
  person.post('shift-requests', { shiftId: shift.id, kind: 'take', ...more });
const offer = (person, shift) => ask(person, shift, { kind: 'offer' });
const settle = (person, { id, version }, status, comment) =>
  person.patch(`shift-requests/${id}`, { status, version, comment });
const available = async (person) =>
  (await person.get('available-shifts')).items.map(({ shiftId }) => shiftId);
const told = async (person) => (await coverNotices(person)).map(({ kind }) => kind);
const holderOf = async (manager) =>
  (await manager.get('shifts?from=2026-06-10&to=2026-06-10')).items.map(({ memberId }) => memberId);

async function outcome(person) {
  const [{ status, lapse }] = (await person.get('shift-requests')).items;
  return lapse ?? status;
}

test('when two ask for an open shift and both are approved at once, one gets it and the other is told', async () => {
  const { owner, manager, guards, plan } = await guardedSite(server, ['Ana', 'Ben']);
  const shift = await plan(null, ...DAY);
  assert.deepEqual(await available(guards[0]), [shift.id]);
  const requests = [await ask(guards[0], shift), await ask(guards[1], shift)];
  assert.equal((await ask(guards[0], shift)).id, requests[0].id);
  assert.deepEqual(await available(guards[0]), []);
  assert.deepEqual(await told(manager), ['cover.asked', 'cover.asked']);
  assert.equal((await manager.get('home')).cover.toDecide, 2);

  const results = await Promise.allSettled([
    settle(manager, requests[0], 'approved'),
    settle(owner, requests[1], 'approved'),
  ]);
  const [winner, loser] = results[0].status === 'fulfilled' ? guards : guards.toReversed();
  assert.equal(results.find(({ reason }) => reason).reason.code, 'version_conflict');
  assert.deepEqual(await holderOf(manager), [winner.id]);
  assert.deepEqual([await outcome(winner), await told(winner)], ['approved', ['cover.approved']]);
  assert.deepEqual([await outcome(loser), await told(loser)], ['taken', ['cover.taken']]);
});

test('an offered shift of a pattern stays its person’s until a manager gives it to a colleague', async () => {
  const {
    manager,
    branch,
    guards: [ana, ben],
  } = await guardedSite(server, ['Ana', 'Ben']);
  const cycle = [{ start: '07:00', end: '19:00' }];
  await manager.post('shift-patterns', {
    memberId: ana.id,
    branchId: branch.id,
    fromDate: '2026-06-09',
    cycle,
  });
  const [shift] = (await ana.get('shifts?from=2026-06-10&to=2026-06-10')).items;
  await assert.rejects(ask(ben, shift), { status: 404 });
  await assert.rejects(offer(ben, shift), { status: 404 });

  const offered = await offer(ana, shift);
  await assert.rejects(settle(manager, offered, 'approved'), { code: 'bad_transition' });
  assert.equal((await ben.get('available-shifts')).items[0].holderName, 'Ana');
  const request = await ask(ben, shift);
  assert.deepEqual(await holderOf(manager), [ana.id]);

  const approved = await settle(manager, request, 'approved', 'Thanks');
  assert.deepEqual(
    [approved.holderName, approved.endedByName, approved.comment, approved.version],
    ['Ana', 'Mina Patel', 'Thanks', 2],
  );
  assert.deepEqual(await holderOf(manager), [ben.id]);
  assert.deepEqual(await told(ana), ['cover.approved']);
});

const meanwhile = {
  changed: ({ manager }, shift) => manager.patch(`shifts/${shift.id}`, { end: june('21:00', 10) }),
  removed: ({ manager }, shift) => manager.delete(`shifts/${shift.id}`, {}),
  taken: ({ manager, guards }, shift) => manager.patch(`shifts/${shift.id}`, { memberId: guards[1].id }),
  async begun() {
    server.setClock(DAY[0]);
    await server.runJobs();
  },
};

for (const [lapse, happen] of Object.entries(meanwhile)) {
  test(`a request lapses, and its person is told, when the shift is ${lapse} meanwhile`, async () => {
    const site = await guardedSite(server, ['Ana', 'Ben']);
    const [ana] = site.guards;
    const shift = await site.plan(null, ...DAY);
    const { id } = await ask(ana, shift);
    await happen(site, shift);
    assert.equal(await outcome(ana), lapse);
    assert.equal((await told(ana)).length, 1);
    await assert.rejects(settle(site.manager, { id }, 'approved'), { code: 'bad_transition' });
  });
}

test('a shift that has begun cannot be approved, though the job has not run, nor asked for', async () => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const shift = await plan(null, ...DAY);
  const request = await ask(ana, shift);
  server.setClock(june('07:01', 10));
  await assert.rejects(settle(manager, request, 'approved'), { code: 'bad_transition' });
  await assert.rejects(ask(ben, shift), { code: 'bad_transition' });
});

test('withdrawing an offer ends the requests for it', async () => {
  const {
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const shift = await plan(ana, ...DAY);
  const offered = await offer(ana, shift);
  await ask(ben, shift);
  await settle(ana, offered, 'cancelled');
  assert.deepEqual(
    [await outcome(ana), await outcome(ben), await available(ben)],
    ['cancelled', 'withdrawn', []],
  );
});

test('a leaver’s requests end, and a shift that they offered can still go to whoever asked', async () => {
  const {
    owner,
    manager,
    guards: [ana, ben, cy],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  const shift = await plan(ana, ...DAY);
  await offer(ana, shift);
  const [bens, cys] = [await ask(ben, shift), await ask(cy, shift)];
  for (const { id } of [ana, cy]) await owner.patch(`members/${id}`, { status: 'deactivated' });

  assert.deepEqual(
    (await manager.get('shift-requests?only=pending')).items.map(({ id }) => id),
    [bens.id],
  );
  await assert.rejects(settle(manager, cys, 'approved'), { status: 409 });
  await settle(manager, bens, 'approved');
  assert.deepEqual(await holderOf(manager), [ben.id]);
});

test('somebody who offered a shift and then went on leave keeps that day of leave', async () => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const shift = await plan(ana, ...DAY);
  await offer(ana, shift);
  const request = await ask(ben, shift);
  const leave = await record(manager, ana, '2026-06-10', '2026-06-10');
  await settle(manager, request, 'approved');
  assert.equal((await manager.get(`leave-requests/${leave.id}`)).days, 1);
  assert.equal((await manager.get('cover')).needCount, 0);
});

test('one cannot ask for a draft, another branch’s shift, other times than one saw, or while not free', async () => {
  const {
    manager,
    guards: [ana],
    plan,
    addBranch,
  } = await guardedSite(server, ['Ana']);
  const mill = await addBranch({ name: 'Mill', ...north(9000) });
  for (const more of [{ published: false }, { branchId: mill.id }])
    await assert.rejects(ask(ana, await plan(null, ...DAY, more)), { status: 404 });
  const shift = await plan(null, ...DAY);
  await assert.rejects(ask(ana, shift, { seen: { start: DAY[0], end: june('15:00', 10) } }), {
    code: 'version_conflict',
  });

  const request = await ask(ana, shift);
  await plan(ana, june('18:00', 10), june('22:00', 10));
  assert.deepEqual((await manager.get('shift-requests')).items[0].warnings.slice(0, 1), ['overlap']);
  await assert.rejects(settle(manager, request, 'approved'), { code: 'overlap' });
  assert.equal(await outcome(ana), 'pending');
  await settle(manager, request, 'rejected', 'You work that evening');
  assert.deepEqual([await told(ana), await available(ana)], [['cover.rejected'], []]);
  await assert.rejects(ask(ana, shift), { code: 'overlap' });
});

test('a manager does not decide their own request, and only its person withdraws one', async () => {
  const { owner, manager, plan } = await guardedSite(server, []);
  const request = await ask(manager, await plan(null, ...DAY));
  assert.deepEqual(await told(owner), ['cover.asked']);
  await assert.rejects(settle(manager, request, 'approved'), { status: 403 });
  await assert.rejects(settle(owner, request, 'cancelled'), { status: 403 });
});

test('a draft neither hides an open shift from its person nor shows in their request, and the manager is warned', async () => {
  const { manager, guards, plan } = await guardedSite(server, ['Ana']);
  const shift = await plan(null, ...DAY);
  await plan(guards[0], ...DAY, { published: false });
  assert.deepEqual(await available(guards[0]), [shift.id]);
  const request = await ask(guards[0], shift);
  assert.deepEqual(request.warnings, []);
  assert.deepEqual((await manager.get('shift-requests')).items[0].warnings, ['overlap']);
  await assert.rejects(settle(manager, request, 'approved'), { code: 'overlap' });
  assert.equal(await outcome(guards[0]), 'pending');
});

test('a leaver’s shift that already has cover cannot be asked for', async () => {
  const { owner, manager, guards, plan } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  const [ana, ben, cy] = guards;
  const shift = await plan(ana, ...DAY);
  await record(manager, ana, '2026-06-10');
  await manager.post('cover', { shiftId: shift.id, memberId: ben.id });
  await owner.patch(`members/${ana.id}`, { status: 'deactivated' });
  assert.deepEqual(await available(cy), []);
  await assert.rejects(ask(cy, shift), { code: 'bad_transition' });
});

test('an Owner is told of a request for their own shift, which no manager sees', async () => {
  const { owner, manager, guards, plan } = await guardedSite(server, ['Ana']);
  const shift = await plan(owner, ...DAY);
  await offer(owner, shift);
  await ask(guards[0], shift);
  assert.deepEqual([await told(owner), await told(manager)], [['cover.asked'], []]);
});
