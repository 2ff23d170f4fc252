import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@gig/core/days';
import { sql } from 'kysely';
import { beginErasingOrganisation, eraseOrganisation } from '../../src/modules/deletion/erasure.ts';
import { insertOrganisation } from '../../src/modules/joining/founding.ts';
import { inviteFirstOwner } from '../../src/modules/joining/invites.ts';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { checkIn } from '../support/attendance.ts';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { startRestorable } from '../support/restoring.ts';

const UNKNOWN = /No readable database here knows what happened after the backup/;
const NEW_PASSWORD = 'another long passphrase';

async function setUp(t) {
  const server = await startRestorable({ now: '2026-06-12T09:00:00.000Z' });
  t.after(server.remove);
  return { server, company: await foundCompany(server, { seats: 20 }) };
}

const statusOf = async (person, address = '') => (await person.send('GET', address)).status;
const signsIn = async (server, { email }, password = PASSWORD) =>
  (await clientFor(server).send('POST', '/auth/login', { email, password })).status === 200;

async function letDeletionsFallDue(server) {
  server.advanceClock(8 * DAY_MS);
  await server.runJobs();
}

test('erasures since the backup are carried over, and leave nothing in the restored database', async (t) => {
  const { server, company } = await setUp(t);
  const worker = await company.hire('worker', { name: 'Zygmunt Quill' });
  await checkIn(server, worker);
  await company.owner.post('tasks', { title: 'Call Zygmunt Quill' });
  const loner = await signUp(server, 'Xanthe Voss');
  const closing = await foundCompany(server, { name: 'Quayside Cleaners' });
  const backup = await server.backUp();
  for (const person of [worker, loner]) await person.post('/deletion-requests', { scope: 'me' });
  await closing.owner.post('/deletion-requests', { scope: 'organisation', orgId: closing.id });
  await letDeletionsFallDue(server);

  // The second restore replaces a database that knows of them only from the first.
  for (let restores = 0; restores < 2; restores += 1) {
    const said = await server.restore(backup);
    assert.match(said, /erased organisations: 1\nCarried over erased people: 2/);
    assert.doesNotMatch(said, UNKNOWN);
    const file = server.databaseUrl ? await server.backUp() : databaseFile(server.dataDir);
    const bytes = readFileSync(file, 'latin1').toLowerCase();
    for (const trace of ['zygmunt', 'xanthe', 'quayside', worker.email])
      assert.ok(!bytes.includes(trace), trace);
  }
  assert.deepEqual([await statusOf(company.owner), await statusOf(closing.owner, '/me')], [200, 200]);
});

test('deactivations, roles, sign-outs, passwords and revoked invites since the backup are carried over', async (t) => {
  const { server, company } = await setUp(t);
  const { owner } = company;
  const [leaver, signedOut, robbed] = [
    await company.hire('worker'),
    await company.hire('worker'),
    await company.hire('worker'),
  ];
  const demoted = await company.hire('manager');
  const [revoked, open] = [
    await owner.post('invites', { role: 'manager' }),
    await owner.post('invites', { role: 'worker' }),
  ];
  const thief = clientFor(
    server,
    await clientFor(server).post('/auth/login', { email: robbed.email, password: PASSWORD }),
  );
  const backup = await server.backUp();
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  await owner.patch(`members/${demoted.id}`, { role: 'worker' });
  await signedOut.post('/auth/logout');
  await robbed.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await owner.delete(`invites/${revoked.id}`);
  server.advanceClock(2 * DAY_MS);
  await server.restore(backup);

  assert.deepEqual(
    [
      await statusOf(leaver),
      await statusOf(demoted, 'seats'),
      await statusOf(signedOut),
      await statusOf(thief, '/me'),
      await statusOf(robbed),
    ],
    [403, 403, 401, 401, 200],
  );
  assert.deepEqual(
    [await signsIn(server, robbed), await signsIn(server, robbed, NEW_PASSWORD)],
    [false, true],
  );
  assert.deepEqual(
    (await owner.get('invites')).items.map(({ id }) => id),
    [open.id],
  );
  const employments = await server.db
    .selectFrom('memberSpells')
    .select('toDay')
    .where('memberId', '=', leaver.id)
    .execute();
  assert.deepEqual(employments, [{ toDay: '2026-06-12' }]);
});

test('what somebody who has left had running at the backup earns no hours up to the restore', async (t) => {
  const { server, company } = await setUp(t);
  const leaver = await company.hire('worker');
  await checkIn(server, leaver);
  await leaver.post('time-entries', { start: server.now() });
  const backup = await server.backUp();
  server.advanceClock(4 * HOUR_MS);
  await company.owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  server.advanceClock(6 * HOUR_MS);
  await server.restore(backup);
  await server.runJobs();

  assert.deepEqual(
    [
      await server.db.selectFrom('attendance').select(['status', 'outAt', 'needsReview']).execute(),
      await server.db.selectFrom('timeEntries').select(['held', 'minutes']).execute(),
    ],
    [[{ status: 'closed', outAt: null, needsReview: 1 }], [{ held: 1, minutes: 0 }]],
  );
});

test('a request for deletion that was withdrawn since the backup stays withdrawn, and a new one stands', async (t) => {
  const { server, company } = await setUp(t);
  const worker = await company.hire('worker');
  const request = await company.owner.post('/deletion-requests', {
    scope: 'organisation',
    orgId: company.id,
  });
  const backup = await server.backUp();
  await company.owner.delete(`/deletion-requests/${request.id}`);
  await worker.post('/deletion-requests', { scope: 'me' });
  await server.restore(backup);
  await letDeletionsFallDue(server);
  assert.deepEqual([await statusOf(company.owner), await statusOf(worker)], [200, 401]);
});

test('the last Owner stays if the one who took over joined after the backup', async (t) => {
  const { server, company } = await setUp(t);
  const backup = await server.backUp();
  await (await company.hire('owner')).patch(`members/${company.owner.id}`, { status: 'deactivated' });
  assert.match(await server.restore(backup), /Olivia Hart was deactivated after the backup, and is back/);
  assert.equal(await statusOf(company.owner), 200);
});

test('after too old a backup, restoring a newer one erases nobody whom the older one lacked', async (t) => {
  const { server, company } = await setUp(t);
  const erased = await company.hire('worker');
  const older = await server.backUp();
  const [joiner, other] = [await company.hire('worker'), await foundCompany(server)];
  const newer = await server.backUp();
  await joiner.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await erased.post('/deletion-requests', { scope: 'me' });
  await letDeletionsFallDue(server);

  await server.restore(older);
  assert.doesNotMatch(await server.restore(newer), UNKNOWN);
  assert.deepEqual(
    [await statusOf(joiner), await statusOf(other.owner), await statusOf(erased)],
    [200, 200, 401],
  );
  assert.equal(await signsIn(server, joiner), false);
});

test('a new installation, or a spare with an older copy, ends nothing in the backup that replaces it', async (t) => {
  const [{ server: live, company }, { server: spare }] = [await setUp(t), await setUp(t)];
  const worker = await company.hire('worker');
  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  assert.match(await spare.restore(await live.backUp()), UNKNOWN);

  live.advanceClock(DAY_MS);
  await company.owner.patch(`members/${worker.id}`, { status: 'active' }, { 'idempotency-key': 'back' });
  await worker.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  assert.match(await spare.restore(await live.backUp()), UNKNOWN);
  assert.deepEqual(
    [await statusOf(clientFor(spare, worker)), await signsIn(spare, worker, NEW_PASSWORD)],
    [200, true],
  );
});

test('rows that a fault took from the replaced database are not taken for erasures', async (t) => {
  const { server } = await setUp(t);
  const { owner, id } = await foundCompany(server);
  const backup = await server.backUp();
  await server.services.store.write({ name: 'fault' }, ({ db }) =>
    sql`delete from organisations where id = ${id}`.execute(db),
  );
  assert.match(await server.restore(backup), /no sign of an erasure, and are back: 1/);
  assert.equal(await statusOf(owner), 200);
});

test('where the replaced database cannot be read, the restore says what has not been carried over', async (t) => {
  const { server, company } = await setUp(t);
  await company.owner.post('/deletion-requests', { scope: 'organisation', orgId: company.id });
  const backup = await server.backUp();
  if (server.databaseUrl) await sql`drop schema public cascade; create schema public`.execute(server.db);
  const said = await server.restore(
    backup,
    () => server.databaseUrl || writeFileSync(databaseFile(server.dataDir), 'garbage'.repeat(999)),
  );
  assert.match(said, UNKNOWN);
  assert.match(said, /unless withdrawn again: 1/);
  assert.equal(await statusOf(company.owner), 200);
});

test('a database that an earlier restore set aside is not taken to know what followed that restore', async (t) => {
  const { server, company } = await setUp(t);
  const worker = await company.hire('worker');
  const backup = await server.backUp();
  assert.doesNotMatch(await server.restore(backup), /Repeat any/);
  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  if (server.databaseUrl) await sql`drop schema public cascade; create schema public`.execute(server.db);
  const said = await server.restore(
    backup,
    () => server.databaseUrl || writeFileSync(databaseFile(server.dataDir), ''),
  );
  assert.match(said, /knows nothing after the restore that set it aside\. Repeat any erasure, deactivation/);
});

test('an organisation that awaited its Owner at the backup stays removed, and only one that is stuck is named', async (t) => {
  const { server } = await setUp(t);
  const add = (name, id = randomUUID()) =>
    server.services.store.write({ orgId: id }, async ({ db }) => {
      await insertOrganisation(db, { id, name, timeZone: 'Europe/London' }, server.now());
      return inviteFirstOwner(db, id, server.now());
    });
  const [removed, joined] = [await add('Removed'), await add('Joined'), await add('Waiting')];
  const halfErased = await foundCompany(server, { name: 'Half erased' });
  await beginErasingOrganisation(server.services, halfErased.id);
  const backup = await server.backUp();
  await (await signUp(server, 'Xanthe Voss')).post('/invites/redeem', { code: joined.code });
  await eraseOrganisation(server.services, removed.orgId);

  const said = await server.restore(backup);
  assert.deepEqual(said.match(/.*no Owner.*/g), [
    'Joined had no Owner yet at the backup, and its code no longer works. Remove it, and add it again.',
  ]);
  assert.deepEqual(
    await server.db.selectFrom('organisations').where('id', '=', removed.orgId).selectAll().execute(),
    [],
  );
});
