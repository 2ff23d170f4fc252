import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@gig/core/days';
import { checkIn } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { counts, manyPeople, upload } from '../support/imports.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T09:00:00.000Z' });
const seatsUsed = async (owner) => (await owner.get('seats')).used;

/** Makes every write fail from the moment when an import's row is as `isReached` says, as if the server had stopped. */
function stopWhen(t, isReached) {
  const { store } = server.services;
  const write = store.write.bind(store);
  return t.mock.method(store, 'write', async (lock, work) => {
    const row = await server.db.selectFrom('imports').selectAll().executeTakeFirst();
    if (row && isReached(row)) throw new Error('The server has stopped');
    return write(lock, work);
  }).mock;
}

test('two taps at once import once, and a repeated key gets the first answer', async () => {
  const { owner } = await foundCompany(server, { seats: 500 });
  const send = (headers) => upload(owner, 'people', manyPeople(120), { headers });
  const answers = await Promise.all([send(), send()]);
  assert.deepEqual(answers.map(({ created }) => created).sort(), [0, 120]);
  const headers = { 'idempotency-key': 'one' };
  assert.deepEqual(
    await upload(owner, 'people', manyPeople(130), { headers, dryRun: true }),
    counts(10, 0, 120),
  );
  for (let sent = 0; sent < 2; sent += 1)
    assert.deepEqual(await upload(owner, 'people', manyPeople(130), { headers }), counts(10, 0, 120));
  assert.equal(await seatsUsed(owner), 131);
});

test('an import that is cut short shows its progress, keeps its seats, lets punches pass, and is finished by the job', async (t) => {
  const { owner, hire } = await foundCompany(server, { seats: 122 });
  const worker = await hire('worker');
  const stopped = stopWhen(t, ({ done }) => done > 0);
  await assert.rejects(upload(owner, 'people', manyPeople(120)), { status: 500 });
  stopped.restore();

  assert.deepEqual(await owner.get('imports/progress'), {
    underWay: { kind: 'people', done: 50, total: 120 },
  });
  const turnedAway = { status: 429, reason: { code: 'imports.underWay' } };
  await assert.rejects(owner.post('members', { displayName: 'Ann Ash' }), turnedAway);
  await assert.rejects(owner.post('invites', { role: 'worker' }), turnedAway);
  await assert.rejects(upload(owner, 'people', manyPeople(120)), turnedAway);
  await checkIn(server, worker);

  server.advanceClock(MINUTE_MS / 2);
  await server.runJobs();
  assert.equal(await seatsUsed(owner), 122);
  assert.deepEqual(await owner.get('imports/progress'), { underWay: null });
  assert.deepEqual(await upload(owner, 'people', manyPeople(120)), counts(0, 0, 120));
});

test('one that is cut short before it was accepted leaves nothing', async (t) => {
  const { owner } = await foundCompany(server, { seats: 500 });
  const stopped = stopWhen(t, () => true);
  await assert.rejects(upload(owner, 'people', manyPeople(120)), { status: 500 });
  stopped.restore();
  server.advanceClock(3 * MINUTE_MS);
  await server.runJobs();
  await owner.post('members', { displayName: 'Ann Ash' });
  assert.equal(await seatsUsed(owner), 2);
});
