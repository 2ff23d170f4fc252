import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { beginDueErasures, completeErasures, erasureJob } from '../../src/modules/deletion/job.ts';
import { checkIn } from '../support/attendance.ts';
import { clientFor, foundCompany, signUp } from '../support/company.ts';
import { createScratchData, startStandIn } from '../support/standIn.ts';
import { placesHolding } from '../support/traces.ts';

const NOW = '2026-06-08T18:00:00Z';
const isEmbedded = !process.env.TEST_DATABASE_URL;

/** A server that can be started again on its data. */
async function restartable(t) {
  const { remove, ...data } = await createScratchData();
  const start = (now) => startStandIn({ now, scratch: { ...data, remove() {} } });
  const site = { server: await start(NOW), data };
  site.restart = async () => {
    await site.server.close();
    site.server = await start(site.server.now());
  };
  t.after(() => site.server.close().then(remove));
  return site;
}

const write = (server, work) => server.services.store.write({ name: 'test' }, ({ db }) => work(db));
const statuses = async ({ db }) =>
  (await db.selectFrom('deletionRequests').select('status').execute()).map(({ status }) => status);

/** Copies of one real record, each with a position of its own. */
async function addRecords(server, people, count) {
  const model = await checkIn(server, people[0]);
  const row = await server.db
    .selectFrom('attendance')
    .selectAll()
    .where('id', '=', model.id)
    .executeTakeFirst();
  await write(server, async (db) => {
    for (let made = 0; made < count; made += 100) {
      const rows = Array.from({ length: 100 }, (_, index) => {
        const { id: memberId, name } = people[index % people.length];
        return { ...row, id: randomUUIDv7(), memberId, status: 'closed', editReason: `Said of ${name}` };
      });
      await db.insertInto('attendance').values(rows).execute();
      // Rows that grow, as at a check-out, are moved about in their pages and leave copies there.
      for (const [index] of rows.entries()) {
        const flags = JSON.stringify(Array(1 + (index % 7)).fill('clock_skew'));
        await db
          .updateTable('attendance')
          .set({ flags })
          .where('id', '=', rows[(index * 37) % 100].id)
          .execute();
      }
    }
  });
}

/** Stops the erasure after this many of its writes, as a stop of the server does. */
async function eraseUntilStopped({ services }, writes) {
  const stopping = new AbortController();
  const store = {
    ...services.store,
    write: (lock, work) => services.store.write(lock, work).finally(() => (writes -= 1) || stopping.abort()),
  };
  await assert.rejects(completeErasures({ ...services, store }, stopping.signal), { name: 'AbortError' });
}

async function askAndWait(server, person, body = { scope: 'me' }) {
  await person.post('/deletion-requests', body);
  server.advanceClock(7 * DAY_MS);
  await beginDueErasures(server.services);
}

test('a person’s erasure that is stopped half-way keeps them out, ends after a restart, and leaves no copy in any page', async (t) => {
  const site = await restartable(t);
  const { owner, hire } = await foundCompany(site.server);
  const person = await hire('worker', { name: 'Odile Marchbanks' });
  await addRecords(site.server, [person, owner], 3000);
  await askAndWait(site.server, person);
  await eraseUntilStopped(site.server, 3);
  await assert.rejects(person.get('home'), { status: 401 });
  assert.notDeepEqual(await placesHolding(site.server, ['Marchbanks']), []);
  assert.deepEqual(await statuses(site.server), ['received']);

  await site.restart();
  await site.server.runJobs();
  assert.deepEqual(await placesHolding(site.server, ['Marchbanks', person.email]), []);
  assert.deepEqual(await statuses(site.server), ['done']);
  const kept = site.server.db
    .selectFrom('attendance')
    .select('id')
    .where('editReason', '=', 'Said of Olivia Hart');
  assert.equal((await kept.execute()).length, 1500);
});

test('an organisation’s erasure that is stopped half-way lets nobody in, and ends after a restart', async (t) => {
  const site = await restartable(t);
  const { id: orgId, owner, hire } = await foundCompany(site.server);
  const worker = await hire('worker');
  await owner.post('task-series', { title: 'Round', times: ['06:00'] });
  await addRecords(site.server, [worker], 1000);
  await owner.post('/deletion-requests', { scope: 'organisation', orgId });
  site.server.advanceClock(7 * DAY_MS);
  const { code } = await owner.post('invites', { role: 'worker' });
  await beginDueErasures(site.server.services);
  await eraseUntilStopped(site.server, 3);

  await assert.rejects(owner.get(''), { status: 404 });
  await assert.rejects(checkIn(site.server, worker), { status: 404 });
  await assert.rejects((await signUp(site.server)).post('/invites/redeem', { code }), {
    code: 'invite_invalid',
  });
  assert.deepEqual((await owner.get('/me')).memberships, []);
  assert.deepEqual((await owner.get('/deletion-requests')).items, []);

  await site.restart();
  await site.server.runJobs();
  assert.deepEqual(await placesHolding(site.server, [orgId, 'Said of']), []);
  assert.deepEqual(await statuses(site.server), ['done']);
});

async function openLongReader({ dataDir, databaseUrl }) {
  if (!databaseUrl) {
    const reader = new Database(databaseFile(dataDir), { readonly: true });
    reader.exec('begin; select count(*) from users');
    return () => reader.close();
  }
  const reader = new pg.Client(databaseUrl);
  await reader.connect();
  await reader.query('begin isolation level repeatable read; select count(*) from users');
  return () => reader.end();
}

test('a long reader delays the scrub, which says so once, writes nothing meanwhile, and ends afterwards', async (t) => {
  const { server, data } = await restartable(t);
  const { owner } = await foundCompany(server);
  await owner.post('tasks', { title: 'Grease the winch' });
  const person = await signUp(server, 'Odile Marchbanks');
  const endReader = await openLongReader(data);
  await askAndWait(server, person);
  const logged = [];
  const run = erasureJob(
    server.services,
    { warn: (line) => logged.push(line) },
    new AbortController().signal,
  );
  const logBytes = () => (isEmbedded ? statSync(`${databaseFile(data.dataDir)}-wal`).size : 0);

  const before = logBytes();
  await run();
  if (isEmbedded) await run();
  assert.deepEqual([logBytes(), logged.length, await statuses(server)], [before, 1, ['received']]);
  await endReader();
  await run();
  assert.deepEqual([logged.length, await statuses(server)], [2, ['done']]);
  assert.deepEqual(await placesHolding(server, ['Marchbanks']), []);
});

test('a scrub beside steady writes harms no row, and clears pages that were freed without being zeroed', async (t) => {
  const site = await restartable(t);
  const { server } = site;
  const { owner, hire } = await foundCompany(server);
  await addRecords(server, [await hire('worker', { name: 'Odile Marchbanks' }), owner], 3000);
  await write(server, async (db) => {
    if (isEmbedded) await sql`pragma secure_delete = off`.execute(db);
    await db.deleteFrom('attendance').where('editReason', 'like', '%Marchbanks').execute();
    if (isEmbedded) await sql`pragma secure_delete = on`.execute(db);
  });

  let isScrubbed;
  const scrubbing = server.services.store.scrub().then((outcome) => (isScrubbed = outcome));
  let made = 0;
  for (; isScrubbed === undefined && made < 150; made += 1)
    await owner.post('tasks', { title: `Task ${made}` });
  await scrubbing;
  assert.equal(isScrubbed || (await server.services.store.scrub()), true);

  assert.deepEqual(await placesHolding(server, ['Said of Odile']), []);
  await site.restart();
  const { items } = await clientFor(site.server, owner).get('tasks?search=task&limit=1000');
  assert.equal(items.length, made);
  assert.equal((await site.server.db.selectFrom('attendance').select('id').execute()).length, 1501);
  if (isEmbedded)
    assert.deepEqual((await sql`pragma integrity_check`.execute(site.server.db)).rows, [
      { integrity_check: 'ok' },
    ]);
});
