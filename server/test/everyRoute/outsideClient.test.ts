import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clientFor, signUp, SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-12T03:45:00Z' });
const ALL_TIME = 'from=2000-01-01&to=2099-12-31';

/** Sends the least that a route needs, under an id of its own choosing. */
async function create(client, path, body) {
  const id = randomUUID();
  const answer = await client.send('POST', path, { ...body, id: id.toUpperCase() });
  const created = answer.body.items?.[0] ?? answer.body;
  assert.deepEqual([answer.status, created.id], [201, id], `${path}: ${JSON.stringify(answer.body)}`);
  return created;
}

test('a client that sends minimal bodies, its own ids and its own offsets does a whole day’s work', async () => {
  const [founder, joiner] = [await signUp(server), await signUp(server)];
  const { id: orgId } = await create(founder, '/orgs', { name: 'Harbour', timeZone: 'Asia/Kolkata' });
  const [owner, worker] = [founder, joiner].map(({ token }) => clientFor(server, { token, orgId }));
  const branch = await create(owner, 'branches', { name: 'Dock', address: '1 Quay Road', ...SITE });
  const { code } = await create(owner, 'invites', { role: 'worker', branchId: branch.id });
  const member = await joiner.post('/invites/redeem', { code });
  await create(owner, 'holidays', { date: '2026-08-15', name: 'Independence Day' });

  const task = await create(owner, 'tasks', {
    title: 'Round',
    assigneeIds: [member.id],
    dueAt: '2026-06-12T17:00+0530',
  });
  assert.equal(task.dueAt, '2026-06-12T11:30:00.000Z');
  await create(worker, `tasks/${task.id}/notes`, { text: 'On my way' });

  const punch = { at: '2026-06-12T07:45:00+04', sentAt: '2026-06-11T23:45:00-04:00', ...SITE, accuracyM: 5 };
  const record = await create(worker, 'attendance/check-in', punch);
  assert.partialDeepStrictEqual(record, { inAt: '2026-06-12T03:45:00.000Z', day: '2026-06-12' });
  assert.deepEqual([record.flags, record.warnings], [[], []]);
  const entry = await create(worker, 'time-entries', {
    start: '2026-06-11T09:00+05:30',
    end: '2026-06-11T12:00Z',
  });
  assert.equal(entry.minutes, 510);
  await create(worker, 'leave-requests', { type: 'annual', startDate: '2026-06-19', endDate: '2026-06-23' });
  await create(worker, '/deletion-requests', { scope: 'me' });

  for (const list of [`attendance?${ALL_TIME}`, `time-entries?${ALL_TIME}`, 'tasks', 'leave-requests']) {
    for (const reader of [owner, worker]) {
      const { items, nextCursor } = await reader.get(list);
      assert.deepEqual([items.length, nextCursor], [1, null], list);
    }
  }
  for (const whole of ['reports', 'leave-calendar'])
    await assert.rejects(owner.get(`${whole}?${ALL_TIME}`), { code: 'invalid' });
});
