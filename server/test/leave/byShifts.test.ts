import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ask, decide, foundCrew, record, reread } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock('2027-02-22T09:00:00Z'));

// 1 March 2027 is a Monday.
const march = (date) => `2027-03-${String(date).padStart(2, '0')}`;
const DAY = { start: '07:00', end: '19:00' };

function fourOnFourOff({ manager, worker, branch }) {
  const cycle = [DAY, DAY, DAY, DAY, null, null, null, null];
  return manager.post('shift-patterns', {
    memberId: worker.id,
    branchId: branch.id,
    fromDate: march(1),
    cycle,
  });
}

function addShift({ manager, worker, branch }, date, fields) {
  const times = { start: `${march(date)}T07:00:00Z`, end: `${march(date)}T19:00:00Z` };
  return manager.post('shifts', {
    memberId: worker.id,
    branchId: branch.id,
    ...times,
    published: true,
    ...fields,
  });
}

test('on 4 on and 4 off from 1 March, leave from 3 to 10 March is 4 days, also if the 4th is a holiday', async () => {
  const crew = await foundCrew(server);
  await fourOnFourOff(crew);
  const leave = await ask(crew.worker, march(3), march(10));
  await crew.owner.post('holidays', { date: march(4), name: 'Fair' });
  assert.deepEqual((await reread(crew.worker, leave)).countedDates, [3, 4, 9, 10].map(march));
  assert.deepEqual([leave.days, (await decide(crew.manager, leave, 'approved')).days], [4, 4]);
  await assert.rejects(ask(crew.worker, march(15), march(15), { halfDay: true }), { code: 'invalid' });
});

test('approved leave follows a pattern that is given later, and a draft changes nothing', async () => {
  const crew = await foundCrew(server);
  const leave = await record(crew.manager, crew.worker, march(3), march(10));
  const draft = await addShift(crew, 6, { published: false });
  assert.equal((await reread(crew.worker, leave)).days, 6);
  await crew.manager.delete(`shifts/${draft.id}`);
  await fourOnFourOff(crew);
  const { days, history } = await reread(crew.worker, leave);
  assert.deepEqual([days, history.map(({ kind }) => kind)], [4, ['recorded', 'recounted']]);
});

test('leave still counts the shifts that it replaced once others have them, and their week stays off', async () => {
  const crew = await foundCrew(server);
  const { owner, manager, worker, colleague } = crew;
  const [given, opened] = [await addShift(crew, 2), await addShift(crew, 3)];
  const leave = await ask(worker, march(1), march(4));
  await manager.patch(`shifts/${given.id}`, { memberId: colleague.id });
  await decide(manager, leave, 'approved');
  await manager.patch(`shifts/${opened.id}`, { memberId: null });
  await owner.post('holidays', { date: march(1), name: 'Fair' });
  assert.deepEqual((await reread(worker, leave)).countedDates, [2, 3].map(march));

  server.setClock(`${march(8)}T09:00:00Z`);
  assert.equal((await manager.get(`attendance/summary?day=${march(5)}`)).absentCount, 0);
  assert.equal((await owner.get(`reports?from=${march(1)}&to=${march(7)}`)).leave.totalDays, 2);
});

test('a shift that was given away before any leave costs none, unless it had begun', async () => {
  const crew = await foundCrew(server);
  const { manager, worker, colleague } = crew;
  const [missed, swapped] = [await addShift(crew, 2), await addShift(crew, 3), await addShift(crew, 4)];
  server.setClock(`${march(2)}T07:30:00Z`);
  for (const { id } of [missed, swapped]) await manager.patch(`shifts/${id}`, { memberId: colleague.id });
  const sick = await record(manager, worker, march(2), march(5), { type: 'sick' });
  assert.deepEqual((await reread(worker, sick)).countedDates, [2, 4].map(march));
});

test('with attendance off, leave is counted by the work week, and the switch recounts it', async () => {
  const crew = await foundCrew(server);
  await fourOnFourOff(crew);
  const approved = await record(crew.manager, crew.worker, march(19), march(26));
  await crew.owner.patch('', { modules: { attendance: false } });
  const pending = await ask(crew.worker, march(3), march(10));
  const days = () =>
    Promise.all([pending, approved].map(async (leave) => (await reread(crew.worker, leave)).days));
  assert.deepEqual(await days(), [6, 6]);
  await crew.owner.patch('', { modules: { attendance: true } });
  assert.deepEqual(await days(), [4, 4]);
});

test('a new first day of the week recounts leave, as a shift decides its whole week', async () => {
  const crew = await foundCrew(server);
  await addShift(crew, 7);
  const leave = await record(crew.manager, crew.worker, march(8), march(12));
  await crew.owner.patch('', { pay: { weekStartsOn: 7 } });
  assert.deepEqual([leave.days, (await reread(crew.worker, leave)).days], [5, 0]);
});

test('the cover names the shift that would be empty, and counts a stand-in from another branch', async () => {
  const crew = await foundCrew(server);
  const { owner, manager, worker, hire, addBranch } = crew;
  const standIn = await hire('worker', { branch: await addBranch({ name: 'Yard' }) });
  for (const date of [1, 2]) await addShift(crew, date);
  await addShift({ ...crew, manager: owner, worker: standIn }, 1);
  const { id } = await ask(worker, march(1), march(7));
  const [{ thinnest, emptyCount }] = (await manager.get(`leave-requests/${id}/cover`)).items;
  assert.deepEqual(
    [thinnest.day, thinnest.shift.start, thinnest.left, emptyCount],
    [march(2), `${march(2)}T07:00:00.000Z`, 0, 1],
  );
});
