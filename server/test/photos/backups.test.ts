import assert from 'node:assert/strict';
import { mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { erasePerson } from '../../src/modules/deletion/index.ts';
import { copiesBeside, copyPhotos } from '../../src/commands/photoCopies.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany } from '../support/company.ts';
import { addPhoto, download, filesUnder } from '../support/photos.ts';
import { startRestorable } from '../support/restoring.ts';

async function withPhoto(server) {
  const company = await foundCompany(server);
  const task = await company.owner.post('tasks', { title: 'Patrol' });
  const photo = await addPhoto(company.owner, task);
  return { ...company, task, address: `tasks/${task.id}/photos/${photo.id}` };
}

test('a backup copies only new photos, keeps each while a backup names it, and restores them to an empty server', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const { owner, task, address } = await withPhoto(server);
  const { bytes } = await download(server, owner, address);
  const folder = path.join(site.folder, 'backups');
  const copies = () => filesUnder(folder, 'gig-workforce-files');
  const backUp = async (name) => (await site.run(['backup', path.join(folder, name)])).err;
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'notes.txt'), 'Not a backup, and no reason to stop.');

  assert.match(await backUp('monday'), /Photos copied: 1\. Already there: 0\./);
  const first = copies().map((file) => [file, statSync(file).ino]);
  const second = await addPhoto(owner, task);
  assert.match(await backUp('tuesday'), /Photos copied: 1\. Already there: 1\./);
  for (const [file, ino] of first) assert.equal(statSync(file).ino, ino);

  await owner.delete(`tasks/${task.id}/photos/${second.id}`);
  renameSync(path.join(folder, 'tuesday'), path.join(folder, 'keep this one'));
  await backUp('wednesday');
  assert.equal(copies().length, 4);
  rmSync(path.join(folder, 'keep this one'));
  assert.match(await backUp('thursday'), /no backup here has them any more: 1/);
  assert.equal(copies().length, 2);

  const elsewhere = await installation(t);
  await elsewhere.succeed(['restore', path.join(folder, 'thursday')]);
  assert.deepEqual((await download(await elsewhere.serve(), owner, address)).bytes, bytes);
});

test('FILES_DIR holds the photos, must exist, and a backup or a restore that misses them says so', async (t) => {
  const site = await installation(t);
  const shared = { FILES_DIR: path.join(site.folder, 'shared') };
  await assert.rejects(site.serve(shared), /There is no folder .*shared/);
  mkdirSync(shared.FILES_DIR);
  const server = await site.serve(shared);
  const { owner, task } = await withPhoto(server);
  assert.deepEqual([filesUnder(shared.FILES_DIR).length, filesUnder(site.dataDir, 'files')], [2, []]);

  const file = path.join(site.folder, 'backup.sqlite');
  const { code, err } = await site.run(['backup', file]);
  assert.equal(code, 1);
  assert.match(err, /without its photos.*FILES_DIR/);
  const elsewhere = await installation(t);
  const restored = await elsewhere.run(['restore', file]);
  assert.equal(restored.code, 0);
  assert.match(restored.err, /Photos whose files are not in .*: 1/);

  // As when the shared disk is away: the phone keeps the photo and tries again.
  renameSync(shared.FILES_DIR, `${shared.FILES_DIR}-away`);
  await assert.rejects(addPhoto(owner, task), { status: 500 });
  renameSync(`${shared.FILES_DIR}-away`, shared.FILES_DIR);
  await addPhoto(owner, task);
});

test('a photo that was answered outlasts a kill', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const { owner, task, address } = await withPhoto(server);
  await server.stop('SIGKILL');
  const again = await site.serve();
  assert.equal((await download(again, owner, address)).status, 200);
  await addPhoto(clientFor(again, owner), task);
  assert.equal(await again.stop(), 0);
});

test('a restore brings back no photo of somebody who was erased since, and takes a lost one again', async (t) => {
  const server = await startRestorable();
  t.after(() => server.remove());
  const { id: orgId, owner, hire, task, address } = await withPhoto(server);
  const manager = await hire('manager');
  await addPhoto(manager, task);
  const live = path.join(server.dataDir, 'files');
  const backup = await server.backUp();
  await copyPhotos(backup, live, copiesBeside(backup));
  const later = await addPhoto(owner, task);
  await erasePerson(server.services, manager.user.id);

  await server.restore(backup);
  assert.deepEqual(filesUnder(live, orgId, manager.id), []);
  assert.equal((await owner.get(`tasks/${task.id}/photos`)).items.length, 1);
  assert.equal((await download(server, owner, address)).status, 200);
  await addPhoto(owner, task, { id: later.id });
  assert.equal((await download(server, owner, `tasks/${task.id}/photos/${later.id}`)).status, 200);
});
