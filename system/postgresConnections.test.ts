import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import { checkIn } from '../server/test/support/attendance.ts';
import { installation } from '../server/test/support/command.ts';
import { clientFor, foundCompany } from '../server/test/support/company.ts';
import { busyCrew, until } from '../server/test/support/crew.ts';
import { listen } from '../server/test/support/stream.ts';
import { startLine, startPgBouncer } from './support/between.ts';
import { startCluster } from './support/cluster.ts';

const cluster = await startCluster({ tls: true });
process.env.TEST_DATABASE_URL = cluster.url;

async function inspect(t, site) {
  const client = new pg.Client(site.env.DATABASE_URL).on('error', () => {});
  await client.connect();
  t.after(() => client.end());
  return client;
}

/** Punches on two servers, an event from one to the other, a report from a thread, and a backup. */
async function assertWorks(t, site, settings) {
  const [first, second] = await Promise.all([site.serve(settings), site.serve(settings)]);
  const crew = await busyCrew(t, first, 4);
  crew.servers = [first, second];
  const { owner } = crew.company;
  const stream = await listen(second, owner);
  await crew.punches(40);
  await crew.finishAndCompare();
  await owner.post('tasks', { title: 'Heard on the other server' });
  await stream.next('task.updated');
  await owner.get('reports?from=2026-06-01&to=2026-06-30');
  await site.succeed(['backup', 'copy.sqlite'], settings);
  assert.match((await site.run(['restore', 'copy.sqlite', '--replace'], settings)).err, /is in use/);
}

// Side by side, as some of them mostly wait.
describe('connections to PostgreSQL', { concurrency: 3 }, () => {
  test('with the database silent, /health says so and SIGTERM ends the server', async (t) => {
    const site = await installation(t);
    const line = await startLine(t, site.env.DATABASE_URL);
    const server = await site.serve({ DATABASE_URL: line.url });
    const { owner } = await foundCompany(server);
    line.silence();
    const punching = assert.rejects(checkIn(server, owner));
    const { status, body } = await clientFor(server).send('GET', '/health');
    assert.deepEqual([status, body.message], [500, 'The database does not answer.']);
    assert.equal(await server.stop(), 1);
    await punching;
  });

  test('writes that wait for one organisation’s lock leave connections for the others', async (t) => {
    const site = await installation(t);
    const server = await site.serve();
    const [locked, other] = [await foundCompany(server), await foundCompany(server)];
    const holder = await inspect(t, site);
    await holder.query('select pg_advisory_lock(hashtextextended($1, 0))', [locked.id]);
    const waiting = Array.from({ length: 40 }, () => [
      locked.owner.post('tasks', { title: 'Waits' }),
      locked.owner.post('notices/read', { ids: [] }),
    ]);
    const countWaiting = async () =>
      (
        await holder.query(
          'select 1 from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())',
        )
      ).rowCount;
    await until(async () => (await countWaiting()) >= 7);

    await checkIn(server, other.owner);
    await locked.owner.get('home');
    assert.equal(await countWaiting(), 7);
    await holder.query('select pg_advisory_unlock_all()');
    await Promise.all(waiting.flat());
  });

  test('PgBouncer in session mode needs no further setting', async (t) => {
    const site = await installation(t);
    await assertWorks(t, site, { DATABASE_URL: await startPgBouncer(t, site.env.DATABASE_URL, 'session') });
  });

  test('PgBouncer in transaction mode works with DATABASE_LISTEN_URL, which a start without it names', async (t) => {
    const site = await installation(t);
    const pooled = { DATABASE_URL: await startPgBouncer(t, site.env.DATABASE_URL, 'transaction') };
    await assert.rejects(site.serve(pooled), /set DATABASE_LISTEN_URL/);
    await assertWorks(t, site, { ...pooled, DATABASE_LISTEN_URL: site.env.DATABASE_URL });
  });

  test('with sslmode=verify-full every connection is encrypted, and a wrong authority or host is refused', async (t) => {
    const site = await installation(t);
    const secured = (host, more = `&sslrootcert=${cluster.certificate}`) => ({
      DATABASE_URL: `${site.env.DATABASE_URL.replace('127.0.0.1', host)}?sslmode=verify-full${more}`,
    });
    await assert.rejects(site.serve(secured('localhost', '')), /DATABASE_URL: self-signed certificate/);
    await assert.rejects(site.serve(secured('127.0.0.1')), /DATABASE_URL: Hostname\/IP does not match/);

    const server = await site.serve(secured('localhost'));
    const { owner } = await foundCompany(server);
    await checkIn(server, owner);
    await owner.get('reports?from=2026-06-01&to=2026-06-30');
    const { rows } = await (
      await inspect(t, site)
    ).query(`select distinct ssl from pg_stat_ssl join pg_stat_activity using (pid)
      where application_name = 'gig-workforce' and datname = current_database()`);
    assert.deepEqual(rows, [{ ssl: true }]);
  });
});
