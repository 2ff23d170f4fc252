import assert from 'node:assert/strict';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { migrations } from '../../src/migrations/index.ts';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { openStore } from '../../src/platform/db/store.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany } from '../support/company.ts';
import { contentsOf } from '../support/contents.ts';
import { busyCrew, readAllRecords } from '../support/crew.ts';

const NEWER = /This database was written by a newer release/;

async function backUp(site, name = 'backup.sqlite') {
  const file = path.join(site.folder, name);
  await site.succeed(['backup', file]);
  return file;
}

async function usedInstallation(t) {
  const site = await installation(t);
  const server = await site.serve();
  return { site, server, company: await foundCompany(server), backup: await backUp(site) };
}

test('a backup taken under load restores whole', async (t) => {
  const [live, spare] = [await installation(t), await installation(t)];
  const crew = await busyCrew(t, await live.serve());
  await crew.punches(50);
  const before = new Map(crew.ledger);
  const backup = await backUp(live);
  await crew.finishAndCompare();
  assert.ok(crew.ledger.size > before.size);

  await spare.succeed(['restore', backup]);
  const contents = contentsOf(backup);
  const toReview = (row) =>
    row.status === 'open' ? { ...row, warnings: '["restored"]', needsReview: 1 } : row;
  const attendance = contents.attendance.map((row) => JSON.stringify(toReview(JSON.parse(row))));
  assert.deepEqual(contentsOf(await backUp(spare)), { ...contents, attendance });

  const restored = await readAllRecords(await spare.serve(), crew.company.owner);
  for (const { id, inAt, outAt } of before.values()) {
    const record = restored.find((each) => each.id === id);
    assert.deepEqual([record.inAt, outAt && record.outAt], [inAt, outAt]);
  }
  // A punch and its key are one write, so a backup of a single moment has as many of each.
  const punches = restored.length + restored.filter(({ outAt }) => outAt).length;
  assert.equal(contents.idempotencyKeys.length, punches);
});

test('restore overwrites nothing unasked, nor under a running server, and keeps what it replaces', async (t) => {
  const { site, server, company, backup } = await usedInstallation(t);
  await company.owner.patch('', { name: 'Renamed since' });
  assert.match((await site.run(['backup', backup])).err, /already exists/);
  assert.match((await site.run(['restore', backup, '--replace'])).err, /is in use/);
  await server.stop('SIGKILL');
  assert.match((await site.run(['restore', backup])).err, /already holds a database. Add --replace/);
  assert.match(await site.succeed(['seats']), /Renamed since/);

  await site.succeed(['restore', backup, '--replace']);
  assert.equal((await clientFor(await site.serve(), company.owner).get('')).name, 'Harbour Security');
  const [kept] = globSync(path.join(site.dataDir, '{replaced-*.sqlite,replaced-*/*.sqlite}'));
  assert.match(contentsOf(kept).organisations[0], /Renamed since/);
});

test('a backup that is cut short, is no database, or comes from a newer release is refused', async (t) => {
  const { site, server, backup } = await usedInstallation(t);
  await server.stop();
  const whole = readFileSync(backup);
  for (const bytes of [whole.subarray(0, whole.length / 2), Buffer.from('name,hours\n'), Buffer.alloc(0)]) {
    writeFileSync(backup, bytes);
    assert.match(
      (await site.run(['restore', backup, '--replace'])).err,
      /is damaged, or is not a Gig Workforce/,
    );
  }
  assert.match((await site.run(['restore', site.folder, '--replace'])).err, /is a folder/);
  writeFileSync(backup, whole);
  new Database(backup).exec("insert into migrations values ('999-future')").close();
  assert.match((await site.run(['restore', backup, '--replace'])).err, NEWER);
  assert.match(await site.succeed(['seats']), /Harbour Security/);
});

test('a database from a newer release is refused, and left untouched', async (t) => {
  const site = await installation(t);
  const { dataDir, env } = site;
  const store = await openStore({ dataDir, databaseUrl: env.DATABASE_URL }, migrations);
  // With one of ours missing too, a server that went ahead would try to migrate.
  await store.write({ name: 'test' }, ({ db }) =>
    db.updateTable('migrations').set({ name: '999-future' }).where('name', '=', '008-deletion').execute(),
  );
  await store.close();
  const bytes = () => !env.DATABASE_URL && readFileSync(databaseFile(dataDir));
  const before = bytes();

  for (const command of ['serve', 'seats']) assert.match((await site.run([command])).err, NEWER);
  assert.deepEqual(bytes(), before);
});
