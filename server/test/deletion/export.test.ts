import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plusDays } from '@gig/core/days';
import { exportAccount } from '../../src/modules/deletion/export.ts';
import { ITEMS_PER_PAGE } from '../../src/platform/personalData/pages.ts';
import { foundCompany, signUp, SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-08T18:00:00.000Z';
const COUNT = 2 * ITEMS_PER_PAGE + 1;
const server = await serverForFile({ now: NOW });
const { owner, hire } = await foundCompany(server, { seats: 5000 });
const manager = await hire('manager');
await manager.post('/orgs', { name: 'Second', timeZone: 'UTC' });

for (let index = 0; index < COUNT; index += 1) {
  const at = (minute) => new Date(Date.parse(NOW) - ((COUNT - index) * 10 - minute) * 60_000).toISOString();
  const punch = (minute) => ({ ...SITE, accuracyM: 9, at: at(minute), sentAt: NOW });
  const { id } = await manager.post('attendance/check-in', punch(0));
  await manager.post(`attendance/${id}/check-out`, punch(5));
  await owner.patch(`attendance/${id}`, { reason: 'Checked', inAt: at(1) });
  await manager.post('time-entries', { start: at(0), end: at(5), note: 'Line one\nline "two"' });
  const day = plusDays('2026-07-06', 7 * index);
  const leave = await manager.post('leave-requests', { type: 'other', startDate: day, endDate: day });
  await owner.patch(`leave-requests/${leave.id}`, { status: 'approved' });
  await manager.post('tasks', { title: 'Written' });
  await manager.post('tasks', { title: 'Both', assigneeIds: [manager.id] });
  await owner.post('tasks', { title: 'Assigned', assigneeIds: [manager.id] });
  await owner.post('tasks', { title: 'Neither' });
}

const download = async ({ token }) =>
  (await fetch(`${server.url}/me/export`, { headers: { authorization: `Bearer ${token}` } })).text();

test('three exports at once each hold every record once, as one indented JSON text', async () => {
  const [text, ...others] = await Promise.all([manager, manager, manager].map(download));
  assert.deepEqual(others, [text, text]);
  const exported = JSON.parse(text);
  assert.equal(text, JSON.stringify(exported, null, 2));

  const [held, second] = exported.organisations;
  const distinct = (list) => [
    held[list].length,
    new Set(held[list].map((item) => JSON.stringify(item))).size,
  ];
  for (const list of ['attendance', 'attendanceHistory', 'timeEntries', 'leaveRequests'])
    assert.deepEqual(distinct(list), [COUNT, COUNT], list);
  for (const list of ['leaveHistory', 'taskEvents'])
    assert.deepEqual(distinct(list), [2 * COUNT, 2 * COUNT], list);
  assert.deepEqual(distinct('tasks'), [3 * COUNT, 3 * COUNT]);
  assert.deepEqual([second.name, second.tasks], ['Second', []]);
});

test('an account with no organisation exports an empty list', async () => {
  const person = await signUp(server);
  assert.equal(
    await download(person),
    JSON.stringify({ exportedAt: NOW, user: person.user, organisations: [] }, null, 2),
  );
});

test('an export reads no further than its client has taken', async () => {
  const stream = await exportAccount(server.services, manager.user.id, NOW);
  const pieces = stream[Symbol.asyncIterator]();
  await pieces.next();
  await download(manager);
  await manager.post('tasks', { title: 'Made meanwhile' });
  let rest = '';
  for await (const piece of pieces) rest += piece;
  assert.match(rest, /Made meanwhile/);
});
