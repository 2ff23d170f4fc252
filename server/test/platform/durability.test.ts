import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { Agent, request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { checkIn, punchBody } from '../support/attendance.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany, SITE } from '../support/company.ts';
import { busyCrew, readAllRecords } from '../support/crew.ts';
import { listen } from '../support/stream.ts';

const rounds = Number(process.env.CRASH_ROUNDS ?? 3);

test(`${rounds} rounds of kill -9 under load lose no acknowledged punch, and store none twice`, async (t) => {
  const site = await installation(t);
  const crew = await busyCrew(t, await site.serve(), rounds > 3 ? 32 : 4);
  for (let round = 0; round < rounds; round += 1) {
    await crew.punches(1 + ((round * 97) % 300));
    await crew.servers[0].stop('SIGKILL');
    crew.servers = [await site.serve()];
  }
  await crew.finishAndCompare();
  assert.ok(crew.retries >= rounds);
  t.diagnostic(`${crew.acknowledged} punches acknowledged, and each stored once`);
});

test('SIGTERM ends streams, finishes the request in flight, and exits cleanly', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const { owner } = await foundCompany(server);
  const stream = await listen(server, owner);

  const inFlight = request(`${server.url}/orgs/${owner.orgId}/attendance/check-in`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inFlight, 'continue');
  const exited = server.stop('SIGTERM');
  await stream.ended;
  const [response] = await once(inFlight.end(JSON.stringify(punchBody(server))), 'response');
  assert.equal(response.statusCode, 201);
  const record = await json(response);

  assert.equal(await exited, 0);
  assert.deepEqual(await readAllRecords(await site.serve(), owner), [record]);
});

test("the log holds no token, password or position, and every file is its owner's alone", async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const { owner } = await foundCompany(server);
  const stranger = clientFor(server);
  await checkIn(server, owner);
  await owner.send('POST', 'attendance/check-in', { ...SITE, at: owner.password });
  await stranger.send('POST', '/auth/login', { email: owner.email, password: `${owner.password}!` });
  await stranger.send('GET', `/%zz?token=${owner.token}`);
  await stranger.post('/auth/magic-link', { email: owner.email });
  await site.succeed(['backup', site.folder]);

  const files = readdirSync(site.folder, { recursive: true });
  assert.ok(files.some((name) => name.endsWith('.sqlite')));
  for (const name of files) assert.equal(statSync(path.join(site.folder, name)).mode & 0o077, 0, name);
  await server.stop();
  for (const secret of [owner.token, owner.password, String(SITE.lat), '#token=']) {
    assert.ok(!server.log().includes(secret), secret);
  }
});
