import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@gig/core/days';
import { plusMs } from '@gig/core/zone';
import { sql } from 'kysely';
import { ROWS_PER_WRITE } from '../../src/platform/db/forgetting.ts';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const { store, settings } = server.services;

const insert = (table, count, rowAt) =>
  store.write({ name: 'test' }, ({ db }) =>
    db
      .insertInto(table)
      .values(Array.from({ length: count }, (_, index) => rowAt(index)))
      .execute(),
  );

test('a punch is answered without waiting for a long write that arrived with it', async () => {
  const punch = Promise.withResolvers();
  const long = store.write({ orgId: 'busy' }, () =>
    Promise.race([punch.promise, sleep(10_000, 'It waited.', { ref: false })]),
  );
  punch.resolve(store.write({ orgId: 'other', memberId: 'one' }, async () => 'It went first.'));
  assert.equal(await long, 'It went first.');
});

test('old sign-ins, links and attempts are forgotten a hundred at a time', async (t) => {
  const { owner } = await foundCompany(server);
  const { id: userId } = await server.db.selectFrom('users').select('id').executeTakeFirst();
  const long = '2020-01-01T00:00:00.000Z';
  const old = {
    sessions: () => ({ tokenHash: randomUUID(), userId, expiresAt: long }),
    signInLinks: () => ({ tokenHash: randomUUID(), email: owner.email, expiresAt: long }),
    attempts: () => ({ keyHash: randomUUID(), count: 1, resetAt: long }),
  };
  const rowsOf = (table) =>
    server.db
      .selectFrom(table)
      .selectAll()
      .orderBy(sql`1`)
      .execute();
  const kept = await Promise.all(Object.keys(old).map(rowsOf));
  for (const [table, row] of Object.entries(old)) await insert(table, 2.5 * ROWS_PER_WRITE, row);

  const writes = t.mock.method(store, 'write');
  await server.runJobs();
  for (const table of Object.keys(old))
    assert.equal(writes.mock.calls.filter((call) => call.arguments[0].name === table).length, 3, table);
  assert.deepEqual(await Promise.all(Object.keys(old).map(rowsOf)), kept);
});

test('a week of very many entries is stored whole, and the next decision waits out its rest', async () => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  await log(worker, '01:00', '01:01');
  const row = await server.db
    .selectFrom('timeEntries')
    .selectAll()
    .where('orgId', '=', owner.orgId)
    .executeTakeFirst();
  await insert('timeEntries', 249, (index) => {
    const [id, start] = [randomUUID(), plusMs(row.end, index * MINUTE_MS)];
    return { ...row, id, groupId: id, start, end: plusMs(start, MINUTE_MS) };
  });

  const begun = performance.now();
  const { items } = await worker.post('timesheets/submit', { weekStart: MONDAY });
  const decided = await owner.post('timesheets/review', {
    entryIds: items.map(({ id }) => id),
    status: 'approved',
  });
  assert.ok(performance.now() - begun >= 500, 'Fifty entries too many earn half a second.');
  assert.deepEqual(
    decided.items.map(({ status }) => status),
    Array(250).fill('approved'),
  );
});

test('the search index keeps up with long texts, though each write merges only a little of it', async () => {
  const { owner } = await foundCompany(server, { seats: 100 });
  const descriptions = Array.from({ length: 30 }, () => randomBytes(3000).toString('base64'));
  for (const description of descriptions) await owner.post('tasks', { title: 'Round', description });
  for (const description of [descriptions[0], descriptions.at(-1)])
    assert.equal(
      (await owner.get(`tasks?search=${encodeURIComponent(description.slice(0, 12))}`)).items.length,
      1,
    );
  if (settings.databaseUrl) return;
  const { rows } = await sql`select distinct segid from "searchIndex_idx"`.execute(server.db);
  assert.ok(rows.length < 12, `It is in ${rows.length} pieces.`);
});
