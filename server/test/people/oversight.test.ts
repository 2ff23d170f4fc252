import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkIn, checkOut, north } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { ask, decide, foundCrew, JUNE } from '../support/leave.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

const LISTS = [
  'members',
  'leave-requests',
  `attendance?${JUNE}`,
  `time-entries?${JUNE}`,
  'timesheets',
  'notices',
  'home',
  `reports?${JUNE}`,
  `reports.csv?${JUNE}`,
  `attendance.csv?${JUNE}`,
  `time-entries.csv?${JUNE}`,
];

/** Gives somebody sick leave that is waiting, a check-in and a submitted week. */
async function keepRecords(person, branch) {
  const request = await ask(person, '2026-06-22', '2026-06-23', { type: 'sick', reason: 'Surgery' });
  const shift = await checkIn(server, person, branch && north(0, branch));
  await log(person, '09:00', '17:00', { branchId: branch?.id });
  await person.post('timesheets/submit', { weekStart: MONDAY });
  return { request, shift };
}

async function assertHidden(viewer, person, { request, shift }, lists = LISTS) {
  for (const list of lists) {
    const answer = JSON.stringify(await viewer.get(list));
    for (const secret of [person.id, request.id, shift.id, 'Surgery'])
      assert.ok(!answer.includes(secret), `${list} shows ${secret}`);
  }
  for (const address of [
    `leave-requests/${request.id}`,
    `attendance/${shift.id}`,
    `timesheets/people/${person.id}`,
    `leave-balances?year=2026&memberId=${person.id}`,
  ])
    assert.equal((await viewer.send('GET', address)).status, 404, address);
  assert.equal((await viewer.get('home')).time.weeksToApprove, 0);
}

const idsSeenBy = async (viewer) => (await viewer.get('members')).items.map(({ id }) => id).sort();
const idsOf = (...people) => people.map(({ id }) => id).sort();

async function twoBranches() {
  const crew = await foundCrew(server);
  const yard = await crew.addBranch({ name: 'Yard', ...north(9000) });
  return { ...crew, yard, otherManager: await crew.hire('manager', { branch: yard }) };
}

test('a leaver’s records stay from other managers when their only branch is deleted', async () => {
  const { owner, manager, worker, colleague, otherManager, branch } = await twoBranches();
  const records = await keepRecords(worker, branch);
  for (const { id } of [worker, colleague, manager])
    await owner.patch(`members/${id}`, { status: 'deactivated' });
  await owner.delete(`branches/${branch.id}`);
  await assertHidden(otherManager, worker, records);
  assert.equal((await owner.get(`leave-requests/${records.request.id}`)).reason, 'Surgery');
});

test('somebody whose last branch is unticked is overseen by Owners alone, whose Home says so', async () => {
  const { owner, manager, worker, otherManager, branch } = await twoBranches();
  const records = await keepRecords(worker, branch);
  await owner.patch(`members/${worker.id}`, { branchIds: [] });
  await assertHidden(otherManager, worker, records);
  await assert.rejects(decide(manager, records.request, 'approved'), { status: 404 });
  assert.deepEqual((await owner.get('home')).setup, { needsBranch: false, needsCrew: false, unplaced: 1 });

  await owner.patch('', { modules: { branches: false } });
  assert.equal((await owner.get('home')).setup, undefined);
  assert.equal((await decide(otherManager, records.request, 'approved')).status, 'approved');
});

test('deleting the last branch shows its former people to no new manager, and newcomers to all', async () => {
  const { owner, manager, worker, colleague, branch, hire, addBranch } = await foundCrew(server);
  await owner.patch(`members/${manager.id}`, { branchIds: [] });
  const records = await keepRecords(worker, branch);
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await owner.patch(`members/${colleague.id}`, { branchIds: [] });
  await owner.delete(`branches/${branch.id}`);
  const newcomer = await hire('worker');

  await assertHidden(manager, worker, records);
  assert.deepEqual(await idsSeenBy(manager), idsOf(manager, newcomer));
  assert.deepEqual((await owner.get('home')).setup, { needsBranch: true, needsCrew: false, unplaced: 2 });

  await addBranch({ placeEverybody: true });
  assert.deepEqual(await idsSeenBy(manager), idsOf(manager, newcomer, colleague));
});

for (const [where, prepare] of Object.entries({
  'in no branch': () => undefined,
  'in the manager’s branch': ({ owner, branch }) =>
    owner.patch(`members/${owner.id}`, { branchIds: [branch.id] }),
  'with Branches off': ({ owner }) => owner.patch('', { modules: { branches: false } }),
})) {
  test(`a manager sees only the name and dates of the leave of an Owner ${where}`, async () => {
    const crew = await foundCrew(server);
    const { owner, manager, branch } = crew;
    await prepare(crew);
    const stream = await listen(server, manager);
    const records = await keepRecords(owner, branch);
    await owner.patch('', { name: 'Harbour Guards' });
    await stream.next('org.changed');
    stream.close();
    assert.deepEqual(
      stream.events.map(({ type }) => type),
      ['org.changed'],
    );

    const ofBranch = LISTS.filter((list) => /reports|csv/.test(list)).map(
      (list) => `${list}&branchId=${branch.id}`,
    );
    await assertHidden(
      manager,
      owner,
      records,
      where === 'with Branches off' ? LISTS : [...LISTS, ...ofBranch],
    );
    const calendar = async () => (await manager.get(`leave-calendar?${JUNE}&pending=include`)).items;
    assert.deepEqual(await calendar(), []);

    await decide(owner, records.request, 'approved');
    const [{ displayName, startDate, endDate, type }] = await calendar();
    assert.deepEqual(
      [displayName, startDate, endDate, type],
      [owner.name, '2026-06-22', '2026-06-23', undefined],
    );
    await assert.rejects(decide(manager, records.request, 'rejected'), { status: 404 });
  });
}

test('managers oversee all others until the first branch, which can take everybody in', async () => {
  for (const placeEverybody of [false, true]) {
    const { owner, hire, addBranch } = await foundCompany(server);
    const [manager, worker] = [await hire('manager'), await hire('worker')];
    await manager.post('invites', { role: 'worker' });
    assert.deepEqual(await idsSeenBy(manager), idsOf(manager, worker));
    assert.equal((await owner.get('home')).setup.unplaced, 0);

    const branch = await addBranch({ placeEverybody });
    assert.deepEqual(await idsSeenBy(manager), placeEverybody ? idsOf(manager, worker) : idsOf(manager));
    const invited = (await manager.get('invites')).items.map(({ branchId }) => branchId);
    assert.deepEqual(invited, placeEverybody ? [branch.id] : []);
    assert.equal((await owner.get('home')).setup?.unplaced, placeEverybody ? undefined : 2);
    for (const person of [worker, owner]) {
      const [{ member }] = (await person.get('/me')).memberships;
      assert.equal(member.homeBranchId, placeEverybody ? branch.id : null);
    }
  }
});

test('a manager cannot gain people who have no branch by adding a branch', async () => {
  const { owner, manager, worker } = await foundCrew(server);
  await owner.patch(`members/${worker.id}`, { branchIds: [] });
  await assert.rejects(manager.post('branches', { name: 'Net', ...north(0), placeEverybody: true }), {
    code: 'forbidden',
  });
});

test('what names no branch counts at the home branch, so the branches add up to the total', async () => {
  const { owner, manager, worker, branch, yard } = await twoBranches();
  await owner.patch('', { modules: { branches: false } });
  await checkIn(server, worker);
  await owner.patch('', { modules: { branches: true } });
  await owner.patch(`members/${worker.id}`, { branchIds: [yard.id, branch.id] });
  await log(worker, '09:00', '17:00', { branchId: null });
  await log(worker, '18:00', '20:00', { branchId: yard.id });
  await decide(manager, await ask(worker, '2026-06-22', '2026-06-23'), 'approved');

  async function figuresOf(site) {
    const query = `${JUNE}${site ? `&branchId=${site.id}` : ''}`;
    const { time, leave, attendance } = await owner.get(`reports?${query}`);
    const rowsIn = async (file) => (await owner.get(`${file}?${query}`)).trim().split('\n').length - 1;
    const day = await owner.get(`attendance/summary?day=2026-06-15${site ? `&branchId=${site.id}` : ''}`);
    return [
      time.totalMinutes,
      leave.totalDays,
      attendance.attended,
      await rowsIn('time-entries.csv'),
      await rowsIn('attendance.csv'),
      attendance.expected,
      day.absentCount,
      (await owner.get(`attendance?${query}`)).items.length,
    ];
  }
  const [whole, dock, other] = [await figuresOf(), await figuresOf(branch), await figuresOf(yard)];
  assert.deepEqual(
    [dock.slice(0, 5), other.slice(0, 5)],
    [
      [480, 2, 1, 1, 1],
      [120, 0, 0, 1, 0],
    ],
  );
  assert.deepEqual(
    dock.map((figure, index) => figure + other[index]),
    whole,
  );
  assert.match(await owner.get(`time-entries.csv?${JUNE}`), /480,Dockside/);

  await owner.patch(`members/${worker.id}`, { homeBranchId: yard.id, fromDate: '2026-06-01' });
  assert.deepEqual((await figuresOf(yard)).slice(0, 5), [600, 2, 1, 2, 1]);
});

test('what counts at no branch is reported as such, to Owners, and makes up the total', async () => {
  const { owner, manager, worker, colleague, branch } = await foundCrew(server);
  await owner.patch(`members/${colleague.id}`, { branchIds: [], fromDate: '2026-06-01' });
  await log(worker, '09:00', '10:00', { branchId: null });
  await log(owner, '09:00', '11:00', { branchId: null });
  await log(colleague, '09:00', '13:00', { branchId: null });
  await decide(owner, await ask(owner, '2026-06-22', '2026-06-23'), 'approved');
  await owner.post('tasks', { title: 'Order salt' });

  async function figuresOf(filter) {
    const { time, leave, attendance, tasks } = await owner.get(`reports?${JUNE}${filter}`);
    const file = await owner.get(`time-entries.csv?${JUNE}${filter}`);
    const weeks = await owner.get(`timesheets?status=unsubmitted&${JUNE}${filter}`);
    const rows = file.trim().split('\n').length - 1;
    return [time.totalMinutes, leave.totalDays, attendance.expected, tasks.total, rows, weeks.items.length];
  }
  assert.deepEqual(await figuresOf(`&branchId=${branch.id}`), [60, 0, 1, 0, 1, 1]);
  assert.deepEqual(await figuresOf('&branchId=none'), [360, 2, 1, 1, 2, 2]);
  assert.deepEqual(await figuresOf(''), [420, 2, 2, 1, 3, 3]);
  assert.match(await owner.get(`reports.csv?${JUNE}&branchId=none`), /Report,,No branch,From/);
  await assert.rejects(manager.get(`reports?${JUNE}&branchId=none`), { code: 'forbidden' });
});

test('an Owner who is in a branch does not keep its manager from deleting it', async () => {
  const { hire, addBranch } = await foundCompany(server);
  const manager = await hire('manager');
  const { id } = await addBranch({ placeEverybody: true });
  assert.equal((await manager.delete(`branches/${id}`)).archived, true);
});

test('two people’s moves of a pin clash, and never mix into a third place', async () => {
  const { owner, manager, branch } = await foundCrew(server);
  const pin = { lat: branch.lat, lng: branch.lng };
  const move = (by, to) => by.patch(`branches/${branch.id}`, { pin: { ...pin, ...to }, seen: { pin } });
  assert.equal((await move(owner, { lat: 51.6 })).lat, 51.6);
  await assert.rejects(move(manager, { lng: -0.2 }), { theirs: { pin: { ...pin, lat: 51.6 } } });
});

test('a day worked at two branches counts once, where it began', async () => {
  const { owner, worker, branch, yard } = await twoBranches();
  for (const site of [yard, branch]) {
    const shift = await checkIn(server, worker, north(0, site));
    server.advanceClock(60_000);
    await checkOut(server, worker, shift, north(0, site));
    server.advanceClock(60_000);
  }
  const daysAt = async ({ id }) => {
    const { attended, expected } = (await owner.get(`reports?${JUNE}&branchId=${id}`)).attendance;
    return [attended, expected];
  };
  // The one day expected at the home branch is the colleague's.
  assert.deepEqual(
    [await daysAt(yard), await daysAt(branch)],
    [
      [1, 1],
      [0, 1],
    ],
  );
});

test('a home branch is always one of the person’s own', async () => {
  const { owner, manager, otherManager, worker, branch, yard } = await twoBranches();
  const change = (changes, by = owner) => by.patch(`members/${worker.id}`, changes);
  assert.equal(worker.member.homeBranchId, branch.id);
  await assert.rejects(change({ homeBranchId: yard.id }), { code: 'invalid' });
  assert.equal((await change({ branchIds: [yard.id, branch.id] })).homeBranchId, branch.id);
  await assert.rejects(change({ homeBranchId: yard.id }, otherManager), { code: 'forbidden' });
  assert.equal((await change({ branchIds: [yard.id] }, manager)).homeBranchId, yard.id);
  assert.equal((await change({ branchIds: [] })).homeBranchId, null);

  const homeOfManager = async () => (await manager.get('/me')).memberships[0].member.homeBranchId;
  await owner.patch(`branches/${yard.id}`, { managerIds: [manager.id] });
  assert.equal(await homeOfManager(), branch.id);
  await owner.patch(`branches/${branch.id}`, { managerIds: [] });
  assert.equal(await homeOfManager(), yard.id);
});

test('two people’s changes to one person, or one branch, merge as sets or are shown as a clash', async () => {
  const { owner, manager, otherManager, worker, branch, yard, addBranch } = await twoBranches();
  const gate = await addBranch({ name: 'Gate' });
  const seen = { branchIds: [branch.id], role: 'worker' };
  await owner.patch(`members/${worker.id}`, { branchIds: [branch.id, yard.id], role: 'manager', seen });
  assert.deepEqual(
    (await owner.patch(`members/${worker.id}`, { branchIds: [gate.id], seen })).branchIds,
    idsOf(yard, gate),
  );
  await assert.rejects(owner.patch(`members/${worker.id}`, { role: 'owner', seen }), {
    theirs: { role: 'manager' },
  });

  const opened = { managerIds: [manager.id], radiusM: 150 };
  await owner.patch(`branches/${branch.id}`, {
    managerIds: [manager.id, otherManager.id],
    radiusM: 200,
    seen: opened,
  });
  const merged = await owner.patch(`branches/${branch.id}`, { managerIds: [owner.id], seen: opened });
  assert.deepEqual([merged.managerIds, merged.radiusM], [idsOf(owner, otherManager), 200]);
  await assert.rejects(owner.patch(`branches/${branch.id}`, { radiusM: 90, seen: opened }), {
    theirs: { radiusM: 200 },
  });
});
