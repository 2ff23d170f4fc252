import assert from 'node:assert/strict';
import {
  closeSync,
  mkdirSync,
  openSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany } from '../support/company.ts';
import { startStandIn } from '../support/standIn.ts';

const healthOf = async (server) => (await clientFor(server).send('GET', '/health')).status;

async function untilUnhealthy(server) {
  while ((await healthOf(server)) === 200) await sleep(50);
  assert.equal(await healthOf(server), 500);
}

async function usedInstallation(t, settings = { DATABASE_URL: undefined }) {
  const site = await installation(t, settings);
  const server = await site.serve();
  const company = await foundCompany(server);
  const backups = path.join(site.folder, 'backups');
  mkdirSync(backups);
  await site.succeed(['backup', backups]);
  return { site, server, company, backups, file: databaseFile(site.dataDir) };
}

function overwritePage(file, choice) {
  const connection = new Database(file);
  const page = connection.prepare(`select pgoffset, pgsize from dbstat where ${choice}`).get();
  connection.pragma('wal_checkpoint(TRUNCATE)');
  connection.close();
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, Buffer.alloc(page.pgsize, 0xff), 0, page.pgsize, page.pgoffset);
  closeSync(descriptor);
}

test('a database file that is empty, garbage or gone neither starts nor is backed up, and a restore mends it', async (t) => {
  const { site, server, backups, file } = await usedInstallation(t);
  await server.stop('SIGKILL');
  const log = () => statSync(`${file}-wal`).size;
  const logBefore = log();
  async function assertRefused(fault) {
    for (const command of [['serve'], ['seats'], ['backup', backups]]) {
      const { code, err } = await site.run(command);
      assert.deepEqual([code, err.slice(0, file.length + 1 + fault.length)], [1, `${file} ${fault}`]);
    }
  }
  truncateSync(file);
  await assertRefused('is empty');
  assert.equal(log(), logBefore);
  for (const end of ['', '-wal', '-shm']) rmSync(file + end);
  await assertRefused('is missing');
  writeFileSync(file, 'garbage'.repeat(999));
  await assertRefused('is damaged');

  const [backup, ...others] = readdirSync(backups);
  assert.deepEqual(others, []);
  await site.succeed(['restore', path.join(backups, backup), '--replace']);
  assert.match(await site.succeed(['seats']), /Harbour Security/);
});

test('a database with no account is not backed up beside one that had some', async (t) => {
  const { backups } = await usedInstallation(t, {});
  const empty = await installation(t);
  await empty.serve();
  assert.match((await empty.run(['backup', backups])).err, /holds no account/);
  assert.equal(readdirSync(backups).length, 1);
  await empty.succeed(['backup', empty.folder]);
});

test('garbage in the lock file neither refuses the start nor lets a second server in', async (t) => {
  const site = await installation(t, { DATABASE_URL: undefined });
  const garble = () => writeFileSync(path.join(site.dataDir, 'in-use.lock'), 'garbage'.repeat(999));
  mkdirSync(site.dataDir);
  garble();
  assert.equal(await healthOf(await site.serve()), 200);
  garble();
  assert.match((await site.run(['serve'])).err, /is in use/);
});

test('a table that is damaged under a running server fails /health and the backup, which name the file', async (t) => {
  const { site, server, backups, file } = await usedInstallation(t);
  assert.equal(await healthOf(server), 200);
  overwritePage(file, "name = 'members'");
  await untilUnhealthy(server);
  await server.stop();
  assert.ok(server.log().includes(`${file} is damaged`));
  assert.ok((await site.run(['backup', backups])).err.includes(`${file} is damaged`));
});

test('damage deep inside a table fails /health too', async (t) => {
  const { site, server, company, file } = await usedInstallation(t);
  for (let count = 0; count < 12; count += 1)
    await company.owner.post('tasks', { title: 'Rounds', description: 'x'.repeat(1500) });
  await server.stop();
  overwritePage(file, "name = 'tasks' and path = '/002/'");
  await untilUnhealthy(await site.serve());
});

test('a table that has gone fails /health, on either database', async (t) => {
  const server = await startStandIn();
  t.after(server.close);
  await server.services.store.write({ name: 'fault' }, ({ db }) =>
    sql`drop table "attendanceEvents"`.execute(db),
  );
  assert.equal(await healthOf(server), 500);
});
