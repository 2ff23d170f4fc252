import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@gig/core/days';
import { MAX_IDS } from '@gig/core/fields';
import { checkIn, checkOut } from '../support/attendance.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany } from '../support/company.ts';
import { fullSize, HOURLY } from '../support/fullSize.ts';
import { serverForFile } from '../support/suite.ts';
import { log, NOW } from '../support/time.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(NOW));
const { usage } = server.api;

const patrol = {
  title: 'Patrol the perimeter',
  description: 'Walk the fence clockwise, and try every gate.',
  checklist: Array.from({ length: 12 }, (_, index) => ({ text: `Checkpoint ${index + 1}: scan the tag` })),
  times: HOURLY,
};
const fullSeries = { ...fullSize(), times: HOURLY };
const PAST_ROUNDS = {
  status: 409,
  code: 'limit_reached',
  message: /limit is 620 rounds of repeating tasks a day/,
};

/** How many are taken before the first refusal, and that refusal. */
async function untilRefused(send) {
  for (let taken = 0; taken < 100; taken += 1) {
    const answer = await send();
    if (answer.status >= 300) return { taken, ...answer, ...answer.body };
  }
  assert.fail('Nothing was refused.');
}

test('a free firm can patrol 25 sites hourly, and is told the limit at the 26th', async () => {
  const { owner } = await foundCompany(server);
  const { taken, code, message } = await untilRefused(() => owner.send('POST', 'task-series', patrol));
  assert.deepEqual([taken, code], [25, 'limit_reached']);
  assert.match(message, PAST_ROUNDS.message);
  assert.equal((await owner.get('task-series')).items.length, 25);
});

test('a free account gets two full-size hourly series, however many organisations it founds', async () => {
  const { owner } = await foundCompany(server);
  assert.equal((await untilRefused(() => owner.send('POST', 'task-series', fullSeries))).taken, 2);
  const { id: orgId } = await owner.post('/orgs', { name: 'Second', timeZone: 'UTC' });
  await assert.rejects(clientFor(server, { ...owner, orgId }).post('task-series', fullSeries), PAST_ROUNDS);
});

test('an organisation that is past the limit on rounds keeps them, and can change anything but add more', async () => {
  const { id, owner } = await foundCompany(server, { seats: 100 });
  const made = [];
  for (let count = 0; count < 3; count += 1) made.push(await owner.post('task-series', fullSeries));
  const small = await owner.post('task-series', { title: 'Lock up', times: ['18:00'] });
  await server.setSeats(id, 5);

  await owner.patch(`task-series/${made[0].id}`, { priority: 'high' });
  await assert.rejects(owner.patch(`task-series/${small.id}`, { times: ['06:00', '18:00'] }), PAST_ROUNDS);
  const countTasks = async () =>
    (await server.db.selectFrom('tasks').select('id').where('orgId', '=', id).execute()).length;
  const before = await countTasks();
  server.advanceClock(HOUR_MS);
  await server.runJobs();
  assert.ok((await countTasks()) >= before + 3);
  await owner.delete(`task-series/${made[1].id}`);
  await owner.patch(`task-series/${small.id}`, { times: ['06:00', '18:00'] });
});

test('past the day’s megabytes their author is refused until tomorrow, and punches and colleagues go on', async () => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const key = { 'idempotency-key': randomUUID() };
  const first = await owner.post('tasks', { title: 'Sweep' }, key);
  const refusal = await untilRefused(async () => {
    const answer = await owner.send('POST', 'task-series', fullSeries);
    if (answer.status < 300) await owner.delete(`task-series/${answer.body.id}`);
    return answer;
  });
  assert.equal(refusal.status, 429);
  assert.match(refusal.message, /limit is 22 MB of new records a day/);
  assert.equal(Number(refusal.headers.get('retry-after')), (DAY_MS - (Date.parse(NOW) % DAY_MS)) / 1000);

  assert.deepEqual(await owner.post('tasks', { title: 'Sweep' }, key), first);
  await checkIn(server, owner);
  await log(worker, '09:00', '12:00');
  server.advanceClock(DAY_MS);
  await owner.post('tasks', { title: 'Mop' });
});

test('past the day’s megabytes a queued write is refused outright, so that no punch waits behind it', async () => {
  const { id, owner } = await foundCompany(server);
  for (const key of [id, owner.user.id]) usage.megabytes.add(key, NOW, 23);
  const send = () => owner.post('tasks', { title: 'Sweep' }, { 'idempotency-key': 'kept' });
  await assert.rejects(send(), { status: 409, code: 'limit_reached', message: /22 MB .* tomorrow/ });
  server.advanceClock(DAY_MS);
  assert.equal((await send()).title, 'Sweep');
});

test('a person’s 2,001st punch of a day waits for tomorrow, and nobody else’s does', async () => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  usage.punches.add(`${worker.id} attendance`, NOW, 1999);
  const record = await checkIn(server, worker);
  await assert.rejects(checkOut(server, worker, record), { status: 429, message: /2,000 punches a day/ });
  await checkIn(server, owner);
  server.advanceClock(DAY_MS);
  await checkIn(server, worker);
});

test('past the hour’s seconds of large changes, what phones queue still passes', async () => {
  const { id, owner } = await foundCompany(server);
  usage.seconds.add(id, NOW, 21);
  await assert.rejects(owner.post('task-series', patrol), {
    status: 429,
    message: /20 seconds of large changes/,
  });
  await owner.post('tasks', { title: 'Sweep' });
  await checkIn(server, owner);
  server.advanceClock(HOUR_MS);
  await owner.post('task-series', patrol);
});

test('a week holds as many time entries as one decision can name', async () => {
  const { id: orgId, owner } = await foundCompany(server);
  await log(owner, '06:00', '07:00');
  const row = await server.db
    .selectFrom('timeEntries')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const copies = Array.from({ length: MAX_IDS - 2 }, () => randomUUID()).map((id) => ({
    ...row,
    id,
    groupId: id,
  }));
  await server.services.store.write({ orgId }, ({ db }) =>
    db.insertInto('timeEntries').values(copies).execute(),
  );
  await log(owner, '08:00', '09:00');
  await assert.rejects(log(owner, '10:00', '11:00'), { code: 'limit_reached', message: /1,000 entries/ });
});

test('the operator sees the limits and raises one while the server runs', async (t) => {
  const site = await installation(t);
  const { owner } = await foundCompany(await site.serve());
  await untilRefused(() => owner.send('POST', 'task-series', fullSeries));
  assert.match(await site.succeed(['limits', owner.email]), /^rounds +620 [^]*^megabytes +22 /m);
  assert.match((await site.run(['limits', owner.email, 'rounds', '10'])).err, /never under 620/);
  assert.match(await site.succeed(['limits', owner.email, 'rounds', '5000']), /^rounds +5,000 rounds/);
  await owner.post('task-series', fullSeries);
});
