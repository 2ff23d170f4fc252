import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { installation } from '../server/test/support/command.ts';
import { foundCompany, SITE } from '../server/test/support/company.ts';
import { busyCrew, until } from '../server/test/support/crew.ts';
import { addPhoto, filesUnder } from '../server/test/support/photos.ts';

/** With a limit of 0 on the size of its files, every write of the process fails, as on a full disk. */
function limitFiles(server, bytes) {
  execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
}

async function fillAndFree(t, server) {
  const crew = await busyCrew(t, server);
  await crew.punches(20);
  limitFiles(server, 0);
  await until(() => crew.serverErrors >= 20);
  const { owner } = crew.company;
  await assert.rejects(owner.patch('', { name: 'Never saved' }), { status: 500, code: 'server_error' });
  assert.equal((await owner.get('')).name, 'Harbour Security');

  limitFiles(server, 'unlimited');
  await crew.punches(20);
  await crew.finishAndCompare();
  return crew;
}

test('a full disk fails writes with a 5xx while reads go on, and the server recovers by itself', async (t) => {
  const server = await (await installation(t, { DATABASE_URL: undefined })).serve();
  const { workers } = await fillAndFree(t, server);
  assert.match(server.log(), /Request failed/);
  for (const secret of [String(SITE.lat), ...workers.map(({ token }) => token)]) {
    assert.ok(!server.log().includes(secret));
  }
});

test('the server also lives when its log is on that disk', async (t) => {
  const site = await installation(t, { DATABASE_URL: undefined });
  await fillAndFree(t, await site.serve({}, openSync(path.join(site.folder, 'log'), 'a')));
});

test('a photo that does not fit fails with a 5xx, leaves nothing, and is taken once there is room', async (t) => {
  const site = await installation(t, { DATABASE_URL: undefined });
  const server = await site.serve();
  const { owner } = await foundCompany(server);
  const task = await owner.post('tasks', { title: 'Patrol' });
  limitFiles(server, 0);
  await assert.rejects(addPhoto(owner, task), { status: 500 });
  assert.deepEqual(filesUnder(site.dataDir, 'files'), []);
  limitFiles(server, 'unlimited');
  await addPhoto(owner, task);
});
