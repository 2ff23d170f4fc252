import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';
import { log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const WEEK = `from=${MONDAY}&to=2026-06-14`;

test('hours count at the branch where they were worked, or else at home, and the branches add up to the total', async () => {
  const { owner, manager, worker, hire, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Hilltop' });
  const approved = await log(worker, '09:00', '10:00', { branchId: null });
  const rejected = await log(worker, '10:00', '10:30');
  await log(worker, '11:00', '13:00', { branchId: other.id });
  await log(await hire('worker', { branch: other }), '09:00', '13:00');
  await log(owner, '09:00', '17:00');
  await worker.post('timesheets/submit', { weekStart: MONDAY });
  await owner.post('timesheets/review', { entryIds: [approved.id], status: 'approved' });
  await owner.post('timesheets/review', { entryIds: [rejected.id], status: 'rejected' });

  async function hoursOf(person) {
    const { totalMinutes, byBranch } = (await person.get(`reports?${WEEK}`)).time;
    return [
      totalMinutes / 60,
      ...byBranch.map((row) => [row.name, row.minutes / 60, row.approvedMinutes / 60]),
    ];
  }
  assert.deepEqual(await hoursOf(owner), [15, ['Dockside', 1, 1], ['Hilltop', 6, 0], [null, 8, 0]]);
  assert.deepEqual(await hoursOf(manager), [3, ['Dockside', 1, 1], ['Hilltop', 2, 0]]);
  assert.match(
    await owner.get(`reports.csv?${WEEK}`),
    new RegExp(`Time,${other.id},Hilltop,Branch hours,6.00`),
  );
  await owner.patch('', { modules: { branches: false } });
  assert.deepEqual(await hoursOf(owner), [15]);
});
