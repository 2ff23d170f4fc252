import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PHOTOS_PER_EXPORT_PART } from '@gig/core/photos/limits';
import { unzipSync } from 'fflate';
import { eraseOrganisation, erasePerson } from '../../src/modules/deletion/index.ts';
import { foundCompany } from '../support/company.ts';
import { addPhoto, download, filesUnder } from '../support/photos.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T18:00:00.000Z' });
const folder = path.join(server.services.settings.dataDir, 'files');

async function site() {
  const company = await foundCompany(server);
  const manager = await company.hire('manager');
  return { ...company, manager, task: await manager.post('tasks', { title: 'Patrol' }) };
}

test('an export lists a person’s own photos, and gives their files in parts, also once they have left', async () => {
  const { id: orgId, owner, manager, task } = await site();
  assert.deepEqual(await manager.get('/me/export/photos'), { parts: 0 });
  const photo = await addPhoto(manager, task);
  await addPhoto(owner, task);
  const { bytes } = await download(server, owner, `tasks/${task.id}/photos/${photo.id}`);
  await owner.patch(`members/${manager.id}`, { status: 'deactivated' });
  const unzip = async (part) =>
    unzipSync((await download(server, manager, `/me/export/photos.zip?part=${part}`)).bytes);

  assert.deepEqual((await manager.get('/me/export')).organisations[0].photos, [photo]);
  assert.deepEqual({ ...(await unzip(1)) }, { [`${photo.id}.jpg`]: new Uint8Array(bytes) });

  const row = await server.db.selectFrom('photos').selectAll().where('id', '=', photo.id).executeTakeFirst();
  const copies = Array.from({ length: PHOTOS_PER_EXPORT_PART }, () => ({ ...row, id: randomUUID() }));
  await server.services.store.write({ orgId }, ({ db }) => db.insertInto('photos').values(copies).execute());
  assert.deepEqual(await manager.get('/me/export/photos'), { parts: 2 });
  assert.equal(Object.keys({ ...(await unzip(1)), ...(await unzip(2)) }).length, PHOTOS_PER_EXPORT_PART + 1);
});

test('erasing a person deletes their photos and stray files at once, and keeps instructions that are in use', async () => {
  const { id: orgId, owner, manager, task } = await site();
  const ended = await manager.post('tasks', { title: 'Sweep' });
  await addPhoto(manager, ended, { instructions: true });
  await manager.patch(`tasks/${ended.id}`, { status: 'cancelled', version: ended.version });
  await addPhoto(manager, task);
  const kept = [await addPhoto(manager, task, { instructions: true }), await addPhoto(owner, task)];
  writeFileSync(path.join(folder, orgId, manager.id, `${randomUUID()}.jpg`), 'left by a crash');

  await erasePerson(server.services, manager.user.id);
  assert.equal(filesUnder(folder, orgId).length, 2 * kept.length);
  assert.deepEqual(new Set((await owner.get(`tasks/${task.id}/photos`)).items), new Set(kept));
  assert.deepEqual((await owner.get(`tasks/${ended.id}/photos`)).items, []);
  for (const { id } of kept)
    assert.equal((await download(server, owner, `tasks/${task.id}/photos/${id}`)).status, 200);
});

test('erasing an organisation deletes its folder, and no other', async () => {
  const [erased, other] = [await site(), await site()];
  for (const { manager, task } of [erased, other]) await addPhoto(manager, task);
  await eraseOrganisation(server.services, erased.id);
  assert.equal(existsSync(path.join(folder, erased.id)), false);
  assert.equal(filesUnder(folder, other.id).length, 2);
});
