import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { settingNames } from '../../src/platform/settings.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany } from '../support/company.ts';

const refusal = (err) => ({ code: 1, out: '', err });

test('--help names every command, and it and the manual name every setting', async (t) => {
  const help = await (await installation(t)).succeed(['--help']);
  for (const name of ['serve', 'seats', 'sign-in-link', 'backup', 'restore', 'move-to-postgres']) {
    assert.match(help, new RegExp(`^  ${name} `, 'm'));
  }
  const manual = readFileSync(path.resolve(import.meta.dirname, '../../../docs/operating.md'), 'utf8');
  for (const name of settingNames) assert.ok(help.includes(name) && manual.includes(`\`${name}\``), name);
});

test('bad settings are each named in a line', async (t) => {
  const site = await installation(t, { PORT: 'eighty', PUBLIC_URL: 'work.example.com' });
  assert.deepEqual(
    await site.run(['serve']),
    refusal('PORT must be a whole number from 0 to 65535.\nPUBLIC_URL must start with https:// or http://.'),
  );
  const withRawPassword = { DATABASE_URL: 'postgres://gig:a/b@127.0.0.1/gig', PORT: '', PUBLIC_URL: '' };
  assert.match(
    (await site.run(['serve'], withRawPassword)).err,
    /^DATABASE_URL is not a valid URL\..*%2F.*$/,
  );
});

test('a busy port, a data folder in use and a database that is not there are each explained', async (t) => {
  const site = await installation(t, { DATABASE_URL: undefined });
  const server = await site.serve();
  const { port } = new URL(server.url);
  assert.deepEqual(
    await site.run(['serve'], { PORT: port, DATA_DIR: 'other' }),
    refusal(`Port ${port} is in use. Stop what is using it, or set PORT to another.`),
  );
  assert.deepEqual(
    await site.run(['serve']),
    refusal(`The data folder ${site.dataDir} is in use. Stop the server that is using it first.`),
  );
  assert.match(
    (await site.run(['seats'], { DATA_DIR: 'mistyped' })).err,
    /^There is no database in .*mistyped/,
  );
  assert.ok(!existsSync(path.join(site.folder, 'mistyped')));

  await server.stop();
  assert.deepEqual(
    await site.run(['serve'], { DATABASE_URL: `postgres://gig:secret@127.0.0.1:${port}/gig` }),
    refusal(`Cannot use the database at DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}`),
  );
});

test('seats raises the limit of a running server, and never guesses between organisations', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const [ours, namesake] = [await foundCompany(server), await foundCompany(server)];
  const invite = () => ours.owner.post('invites', { role: 'worker' });
  await Promise.all([1, 2, 3, 4].map(invite));
  await assert.rejects(invite(), { code: 'seat_limit' });

  assert.match((await site.run(['seats', ' harbour SECURITY', '6'])).err, /^Several organisations match/);
  assert.match((await site.run(['seats', ours.id, '4'])).err, /^5 seats are in use/);
  assert.match((await site.run(['seats', ours.id, '6.5'])).err, /Give a whole number/);
  await site.succeed(['seats', ours.owner.email.toUpperCase(), '6']);
  await invite();
  assert.equal((await ours.owner.get('')).plan, 'paid');
  assert.deepEqual((await site.succeed(['seats'])).split('\n'), [
    `${ours.id}  6 of 6 seats  Harbour Security`,
    `${namesake.id}  1 of 5 seats  Harbour Security`,
  ]);
});

test('a printed link signs in somebody who is locked out, once', async (t) => {
  const site = await installation(t, { PUBLIC_URL: 'https://work.example.com/' });
  const server = await site.serve();
  const { owner } = await foundCompany(server);
  const link = new URL(await site.succeed(['sign-in-link', owner.email.toUpperCase()]));
  assert.equal(link.origin, 'https://work.example.com');

  const verify = () =>
    clientFor(server).post('/auth/magic-link/verify', { token: link.hash.replace('#token=', '') });
  assert.equal((await verify()).user.id, owner.user.id);
  await assert.rejects(verify(), { status: 401 });
  assert.deepEqual(
    await site.run(['sign-in-link', 'nobody@example.com']),
    refusal('Nobody has signed up as nobody@example.com.'),
  );
});
