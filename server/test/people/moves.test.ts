import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock('2026-06-01T07:00:00Z'));

const WEEK = 'from=2026-06-01&to=2026-06-05';
const move = (mover, person, branch, fields) =>
  mover.patch(`members/${person.id}`, { branchIds: [branch.id], ...fields });
const listed = async (viewer, { id }) =>
  (await viewer.get('members')).items.find((member) => member.id === id);

async function twoSites() {
  const site = await staffedSite(server, { seats: 9 });
  const yard = await site.addBranch({ name: 'Yard', ...north(5000) });
  return { ...site, yard, yardManager: await site.hire('manager', { branch: yard }) };
}

async function leaveDays(viewer, branch) {
  return (await viewer.get(`reports?${WEEK}${branch ? `&branchId=${branch.id}` : ''}`)).leave.totalDays;
}

test('after a move in July, the old branch keeps 1 of 3, 2 days of leave and the hours, and the new one has nothing', async () => {
  const { owner, manager, worker, branch, yard, yardManager } = await twoSites();
  await owner.patch('', { pay: { draftFromPunches: false } });
  server.setClock('2026-06-01T09:00:00Z');
  const punch = await checkIn(server, worker);
  server.setClock('2026-06-01T17:00:00Z');
  await checkOut(server, worker, punch);
  await worker.post('time-entries', {
    start: '2026-06-01T09:00:00Z',
    end: '2026-06-01T17:00:00Z',
    branchId: null,
  });
  await record(manager, worker, '2026-06-02', '2026-06-03');
  server.setClock('2026-07-01T09:00:00Z');
  await move(owner, worker, yard);

  const figuresOf = async (viewer, filter = '') => {
    const { attendance, time, leave } = await viewer.get(`reports?${WEEK}${filter}`);
    const file = await viewer.get(`time-entries.csv?${WEEK}${filter}`);
    return [
      `${attendance.attended} of ${attendance.expected}`,
      leave.totalDays,
      time.totalMinutes,
      /Dockside/.test(file),
      /Yard/.test(file),
    ];
  };
  const [kept, nothing] = [
    ['1 of 3', 2, 480, true, false],
    ['0 of 0', 0, 0, false, false],
  ];
  assert.deepEqual(await figuresOf(owner), kept);
  assert.deepEqual(await figuresOf(owner, `&branchId=${branch.id}`), kept);
  assert.deepEqual(await figuresOf(manager), kept);
  assert.deepEqual(await figuresOf(owner, `&branchId=${yard.id}`), nothing);
  assert.deepEqual(await figuresOf(owner, '&branchId=none'), nothing);
  assert.deepEqual(await figuresOf(yardManager), nothing);
});

test('an earlier first day cuts leave between the branches, and can be corrected', async () => {
  const { owner, manager, worker, branch, yard, yardManager } = await twoSites();
  await record(manager, worker, '2026-06-01', '2026-06-05');
  server.setClock('2026-06-20T09:00:00Z');
  const split = async () => [await leaveDays(owner, branch), await leaveDays(owner, yard)];
  await move(owner, worker, yard, { fromDate: '2026-06-04' });
  assert.deepEqual(await split(), [3, 2]);
  assert.deepEqual(
    [await leaveDays(manager), await leaveDays(yardManager), await leaveDays(owner)],
    [3, 2, 5],
  );

  await assert.rejects(
    move(yardManager, worker, yard, { fromDate: '2026-06-02' }),
    ({ fields }) => 'fromDate' in fields,
  );
  await move(owner, worker, yard, { fromDate: '2026-06-02' });
  assert.deepEqual(await split(), [1, 4]);
  await move(owner, worker, branch, { fromDate: '2026-06-02' });
  assert.deepEqual(await split(), [5, 0]);
});

test('a later first day changes nothing until it comes, and can be called off', async () => {
  const { owner, manager, worker, hire, branch, yard, yardManager } = await twoSites();
  const stayer = await hire('worker', { branch });
  await record(manager, worker, '2026-06-01', '2026-06-05');
  for (const person of [worker, stayer]) await move(owner, person, yard, { fromDate: '2026-06-04' });
  await owner.patch(`members/${stayer.id}`, { plannedMove: null });
  await server.runJobs();
  const { branchIds, plannedMove } = await listed(manager, worker);
  assert.deepEqual(
    [branchIds, plannedMove],
    [[branch.id], { fromDate: '2026-06-04', branchIds: [yard.id], homeBranchId: yard.id }],
  );
  assert.equal(await listed(yardManager, worker), undefined);
  assert.deepEqual([await leaveDays(owner, branch), await leaveDays(owner, yard)], [3, 2]);

  server.setClock('2026-06-05T09:00:00Z');
  await server.runJobs();
  assert.equal((await listed(yardManager, worker)).plannedMove, undefined);
  assert.deepEqual(
    [await listed(manager, worker), (await listed(manager, stayer)).branchIds],
    [undefined, [branch.id]],
  );
  assert.deepEqual([await leaveDays(owner, branch), await leaveDays(owner, yard)], [3, 2]);
});

test('a deleted branch keeps the figures of its time, also of somebody who left from it', async () => {
  const { owner, manager, worker, branch } = await twoSites();
  await record(manager, worker, '2026-06-02', '2026-06-03');
  server.setClock('2026-06-20T09:00:00Z');
  for (const { id } of [worker, manager]) await owner.patch(`members/${id}`, { status: 'deactivated' });
  assert.equal((await owner.delete(`branches/${branch.id}`)).deletedOn, '2026-06-20');
  assert.deepEqual([await leaveDays(owner, branch), await leaveDays(owner, { id: 'none' })], [2, 0]);
});

test('somebody’s last day is expected neither in Reports nor in the day’s summary', async () => {
  const { owner, worker } = await staffedSite(server);
  server.setClock('2026-06-02T10:00:00Z');
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  server.setClock('2026-06-04T10:00:00Z');
  const { byPeriod } = (await owner.get(`reports?${WEEK}`)).attendance;
  const absent = [];
  for (const { from } of byPeriod)
    absent.push((await owner.get(`attendance/summary?day=${from}`)).absentCount);
  assert.deepEqual(
    [byPeriod.map(({ expected }) => expected), absent],
    [
      [1, 0, 0, 0, 0],
      [1, 0, 0, 0, 0],
    ],
  );
});
