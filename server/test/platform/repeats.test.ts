import assert from 'node:assert/strict';
import { test } from 'node:test';
import { punchBody, staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

test('a write whose answer was lost reads as done after its author is deactivated, and a new one is refused', async () => {
  const { owner, worker } = await staffedSite(server);
  const send = (key) => worker.post('attendance/check-in', punchBody(server), { 'idempotency-key': key });
  await send('first');
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  assert.deepEqual(await send('first'), { alreadyDone: true });
  await assert.rejects(send('second'), { code: 'access_removed' });
});

test('so does a manager’s after they become a worker', async () => {
  const { owner, manager } = await staffedSite(server);
  const send = (key) => manager.post('tasks', { title: 'Lock the gate' }, { 'idempotency-key': key });
  await send('first');
  await owner.patch(`members/${manager.id}`, { role: 'worker' });
  assert.deepEqual(await send('first'), { alreadyDone: true });
  await assert.rejects(send('second'), { code: 'forbidden' });
});
