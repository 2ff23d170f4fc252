import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { migrations } from '../server/src/migrations/index.ts';
import { attemptLimits } from '../server/src/modules/accounts/throttle.ts';
import { openStore } from '../server/src/platform/db/store.ts';
import { runJobs } from '../server/src/platform/jobs.ts';
import { readSettings } from '../server/src/platform/settings.ts';
import { servicesOf } from '../server/src/services.ts';
import { checkIn, checkOut } from '../server/test/support/attendance.ts';
import { installation } from '../server/test/support/command.ts';
import { clientFor, foundCompany } from '../server/test/support/company.ts';
import { contentsOf } from '../server/test/support/contents.ts';
import { busyCrew, readAllRecords, until } from '../server/test/support/crew.ts';
import { addPhoto, download } from '../server/test/support/photos.ts';
import { listen } from '../server/test/support/stream.ts';
import { startCluster } from './support/cluster.ts';

const cluster = await startCluster();
process.env.TEST_DATABASE_URL = cluster.url;

/** They start together on an empty database, so both try to migrate it. */
async function twoServers(t) {
  const site = await installation(t);
  const [first, second] = await Promise.all([site.serve(), site.serve()]);
  return { site, first, second };
}

async function twoStores(t, site) {
  const settings = readSettings(site.env);
  const stores = await Promise.all([openStore(settings, migrations), openStore(settings, migrations)]);
  t.after(() => Promise.all(stores.map((store) => store.close())));
  return stores;
}

test('an event made on one server reaches a stream on each, once, and only those who may read it', async (t) => {
  const { site, first, second } = await twoServers(t);
  const company = await foundCompany(first);
  const [worker, colleague] = [await company.hire('worker'), await company.hire('worker')];
  const [here, there] = [await listen(first, company.owner), await listen(second, company.owner)];
  const colleagues = await listen(second, colleague);
  const record = await checkIn(first, worker);
  await there.next('attendance.changed');
  await site.succeed(['seats', company.id, '9']);

  const punchesHeard = async (stream) => {
    await stream.next('org.changed');
    return stream.events.filter(({ type }) => type === 'attendance.changed').map(({ ids }) => ids);
  };
  assert.deepEqual(await Promise.all([here, there, colleagues].map(punchesHeard)), [
    [[record.id]],
    [[record.id]],
    [],
  ]);
});

test('announcements far past the size of a notification arrive whole, and those of a failed write never do', async (t) => {
  const [sender, receiver] = await twoStores(t, await installation(t));
  const heard = [];
  receiver.onAnnouncement((announcement) => heard.push(announcement));
  const large = (orgId) => ({
    type: 'task.updated',
    orgId,
    ids: Array(2000).fill(orgId),
    audience: 'everyone',
  });

  const failing = sender.write({ name: 'test' }, async ({ announce }) => {
    announce(large('never'));
    throw new Error('Refused');
  });
  await assert.rejects(failing, /Refused/);
  const sent = Array.from({ length: 8 }, () => large(randomUUID()));
  await Promise.all(sent.map((each) => sender.write(each, async ({ announce }) => announce(each))));
  await until(() => heard.length >= sent.length);
  assert.deepEqual(new Set(heard), new Set(sent));
});

test('deactivation, signing out and throttles hold on both servers', async (t) => {
  const { first, second } = await twoServers(t);
  const { owner, hire } = await foundCompany(first);
  const worker = await hire('worker');
  const [workers, owners] = [await listen(second, worker), await listen(second, owner)];

  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await workers.ended;
  await assert.rejects(clientFor(second, worker).get('home'), { code: 'access_removed' });
  await owner.post('/auth/logout');
  await owners.ended;
  await assert.rejects(clientFor(second, owner).get('/me'), { status: 401 });

  const allowed = attemptLimits.passwordsForAccountFromAddress;
  const guess = (_, index) =>
    clientFor(index % 2 ? first : second).send('POST', '/auth/login', {
      email: owner.email,
      password: 'not the password',
    });
  const answers = await Promise.all(Array.from({ length: allowed + 4 }, guess));
  assert.equal(answers.filter(({ status }) => status === 429).length, 4);
});

test('a timed job that two servers run together is done once', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const { owner } = await foundCompany(server);
  const record = await checkIn(server, owner);
  const stores = await twoStores(t, site);
  const closings = [];
  stores[0].onAnnouncement((announcement) => closings.push(announcement));

  const now = () => new Date(Date.now() + 17 * 3_600_000).toISOString();
  await Promise.all(
    stores.map((store) => runJobs(servicesOf(readSettings(site.env), store, now), assert.ifError)),
  );
  await owner.patch('', { name: 'Marker' });
  await until(() => closings.some(({ type }) => type === 'org.changed'));
  assert.deepEqual(
    closings.filter(({ type }) => type === 'attendance.changed').map(({ ids }) => ids),
    [[record.id]],
  );
  assert.deepEqual((await readAllRecords(server, owner))[0].flags, ['no_checkout']);
});

test('killing either server under load loses no acknowledged write', async (t) => {
  const { site, first, second } = await twoServers(t);
  const crew = await busyCrew(t, first, 8);
  crew.servers = [first, second];
  for (const index of [0, 1]) {
    await crew.punches(60);
    await crew.servers[index].stop('SIGKILL');
    await crew.punches(60);
    crew.servers[index] = await site.serve();
  }
  await crew.finishAndCompare();
});

test('a crash of the database loses no acknowledged write, and ends streams so that clients catch up', async (t) => {
  const { first, second } = await twoServers(t);
  const crew = await busyCrew(t, first, 8);
  crew.servers = [first, second];
  const { owner } = crew.company;
  const stream = await listen(second, owner);
  await crew.punches(100);

  cluster.crash();
  await stream.ended;
  assert.equal((await clientFor(first).send('GET', '/health')).status, 500);
  cluster.start();
  await crew.punches(100);
  await crew.finishAndCompare();

  // As the app does: a stream that ends is opened again.
  await until(async () => {
    const again = await listen(second, owner);
    await checkOut(first, owner, await checkIn(first, owner));
    return Promise.race([again.next('attendance.changed'), again.ended]).finally(again.close);
  });
});

test('the move from SQLite keeps every row, photo and sign-in, and waits for the server to stop', async (t) => {
  const site = await installation(t);
  const embedded = { DATABASE_URL: undefined };
  const old = await site.serve(embedded);
  const crew = await busyCrew(t, old);
  await crew.company.addBranch({ name: 'Café "Ünï" \\ 東京 🚧', lat: 0.1 + 0.2, lng: -1e-7 });
  await crew.punches(50);
  await crew.finishAndCompare();
  const { owner } = crew.company;
  const task = await owner.post('tasks', { title: 'Patrol' });
  const photo = await addPhoto(owner, task);
  assert.match((await site.run(['move-to-postgres'])).err, /is in use/);
  await old.stop('SIGKILL');

  const early = await site.serve();
  await until(() => early.log().includes('run: gig-workforce move-to-postgres --replace'));
  await early.stop();
  const shared = { FILES_DIR: path.join(site.folder, 'shared') };
  mkdirSync(shared.FILES_DIR);
  await site.succeed(['move-to-postgres', '--replace'], shared);
  await site.succeed(['backup', 'before.sqlite'], embedded);
  await site.succeed(['backup', 'after.sqlite']);
  const [before, moved] = ['before.sqlite', 'after.sqlite'].map((name) =>
    contentsOf(path.join(site.folder, name)),
  );
  assert.deepEqual(moved, before);
  assert.match((await site.run(['move-to-postgres'])).err, /already holds a database/);
  crew.servers = [await site.serve(shared)];
  await crew.finishAndCompare();

  const another = await site.serve({ ...shared, DATA_DIR: path.join(site.folder, 'another') });
  const added = await addPhoto(clientFor(crew.servers[0], owner), task);
  for (const { id } of [photo, added])
    assert.equal((await download(another, owner, `tasks/${task.id}/photos/${id}`)).status, 200);
});
