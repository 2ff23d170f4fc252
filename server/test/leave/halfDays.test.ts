import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ask, balanceOf, foundCrew, FRIDAY, JUNE, MONDAY, NOW, record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });
const half = (halfDayPart) => ({ halfDay: true, halfDayPart });

test('two different halves of one date are both accepted, and a half that names no part overlaps either', async () => {
  const { worker } = await foundCrew(server);
  const first = await ask(worker, FRIDAY, FRIDAY, half('first'));
  for (const fields of [half('first'), half(), {}])
    await assert.rejects(ask(worker, FRIDAY, FRIDAY, fields), { code: 'overlap' });
  const second = await ask(worker, FRIDAY, FRIDAY, { ...half('second'), type: 'unpaid' });
  assert.deepEqual(
    [first, second].map(({ halfDayPart, days }) => [halfDayPart, days]),
    [
      ['first', 0.5],
      ['second', 0.5],
    ],
  );

  assert.equal((await ask(worker, MONDAY, MONDAY, half())).halfDayPart, null);
  for (const part of ['first', 'second'])
    await assert.rejects(ask(worker, MONDAY, MONDAY, half(part)), { code: 'overlap' });
  assert.equal((await balanceOf(worker)).pending, 1);
});

test('a half is refused at its field for whole days, or if it is neither', async () => {
  const { worker } = await foundCrew(server);
  for (const fields of [{ halfDayPart: 'first' }, half('morning')])
    await assert.rejects(
      ask(worker, FRIDAY, FRIDAY, fields),
      ({ fields: faults }) => 'halfDayPart' in faults,
    );
});

test('an approved half can become the other, and stays that half when it turns into sick leave', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const { id } = await record(manager, worker, FRIDAY, FRIDAY, half('first'));
  const friday = { startDate: FRIDAY, endDate: FRIDAY };
  await manager.put(`leave-requests/${id}/dates`, { ...friday, ...half('second') });
  assert.equal((await manager.post(`leave-requests/${id}/sickness`, friday)).halfDayPart, 'second');
  assert.match(await colleague.get(`leave-calendar.ics?${JUNE}`), /on leave \(second half\)/);
});

test('somebody with both halves is one person away for a whole day', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const today = NOW.slice(0, 10);
  for (const part of ['first', 'second']) await record(manager, worker, today, today, half(part));
  const { items } = await colleague.get(`leave-calendar?${JUNE}`);
  assert.deepEqual(
    items.map(({ halfDay, halfDayPart }) => [halfDay, halfDayPart]),
    [[false, null]],
  );
  assert.equal((await manager.get('home')).leave.team.awayToday, 1);
});
