import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { MAX_INSTRUCTION_PHOTOS, MAX_PHOTOS_PER_TASK } from '@gig/core/photos/limits';
import sharp from 'sharp';
import { clientFor, foundCompany } from '../support/company.ts';
import { addPhoto, canvas, download, filesUnder } from '../support/photos.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-08T18:00:00.000Z';
const server = await serverForFile({ now: NOW });

async function site() {
  const company = await foundCompany(server);
  const [worker, colleague] = [await company.hire('worker'), await company.hire('worker')];
  const work = { title: 'Patrol', assigneeIds: [worker.id], checklist: [{ text: 'Gate' }] };
  const task = await company.owner.post('tasks', work);
  const files = () => filesUnder(server.services.settings.dataDir, 'files', company.id);
  return { ...company, worker, colleague, work, task, files };
}

const listed = async (person, task) => (await person.get(`tasks/${task.id}/photos`)).items;
const fetched = (person, task, { id }, query = '') =>
  download(server, person, `tasks/${task.id}/photos/${id}${query}`);
const remove = (person, task, { id }) => person.delete(`tasks/${task.id}/photos/${id}`);

async function finish(person, task) {
  const started = await person.patch(`tasks/${task.id}`, { status: 'in_progress', version: task.version });
  return person.patch(`tasks/${task.id}`, { status: 'done', version: started.version });
}

test('a photo is on disk at its answer, shrunk, with a thumbnail, and its manager hears of it', async (t) => {
  const { owner, worker, task, files } = await site();
  const stream = await listen(server, owner);
  t.after(stream.close);
  const photo = await addPhoto(worker, task, { file: await canvas(3200, 2400).jpeg().toBuffer() });
  assert.equal(files().length, 2);
  assert.partialDeepStrictEqual(photo, { kind: 'task', width: 1600, height: 1200, addedBy: worker.id });
  assert.deepEqual((await stream.next('task.updated')).ids, [task.id]);
  assert.deepEqual(await owner.get(`tasks/${task.id}/photos`), {
    items: [photo],
    names: { [worker.id]: worker.name },
  });

  const [full, small] = [
    await fetched(owner, task, photo),
    await fetched(owner, task, photo, '?size=thumbnail'),
  ];
  assert.equal(full.type, 'image/jpeg');
  assert.equal(full.bytes.length + small.bytes.length, photo.bytes);
  assert.partialDeepStrictEqual(await sharp(small.bytes).metadata(), { width: 400, height: 300 });
  assert.equal((await owner.get(`tasks/${task.id}`)).version, task.version);
});

test('a photo is stored upright, with no position or other metadata', async () => {
  const { worker, task } = await site();
  const tagged = await canvas(64, 48)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Telltale' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const sent = await sharp(tagged).metadata();
  assert.ok(sent.exif && sent.xmp && sent.icc);
  const comment = Buffer.from('\xff\xfe\x00\x0aTelltale', 'latin1');
  const file = Buffer.concat([tagged.subarray(0, 2), comment, tagged.subarray(2), Buffer.from('Telltale')]);

  const photo = await addPhoto(worker, task, { file });
  assert.deepEqual([photo.width, photo.height], [48, 64]);
  for (const size of ['full', 'thumbnail']) {
    const { bytes } = await fetched(worker, task, photo, `?size=${size}`);
    const { exif, xmp, iptc, icc, orientation } = await sharp(bytes).metadata();
    assert.deepEqual([exif, xmp, iptc, icc, orientation].filter(Boolean), []);
    assert.ok(!bytes.includes('Telltale'));
  }
});

test('a PNG or a WebP becomes a JPEG, on white', async () => {
  const { worker, task } = await site();
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } });
  for (const format of ['png', 'webp']) {
    const photo = await addPhoto(worker, task, { file: await clear.clone().toFormat(format).toBuffer() });
    const stored = sharp((await fetched(worker, task, photo)).bytes);
    assert.equal((await stored.metadata()).format, 'jpeg');
    assert.equal((await stored.raw().toBuffer())[0], 255);
  }
});

test('what is no picture, or is past a limit, is refused clearly and leaves nothing', async () => {
  const { worker, task, files } = await site();
  const whole = await canvas(800, 600).jpeg().toBuffer();
  /** A small file whose header claims this size. */
  async function claiming(width, height, progressive) {
    const file = await canvas().jpeg({ progressive }).toBuffer();
    const frame = file.indexOf(Buffer.of(0xff, progressive ? 0xc2 : 0xc0));
    file.writeUInt16BE(height, frame + 5);
    file.writeUInt16BE(width, frame + 7);
    return file;
  }
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const unreadable = [Buffer.alloc(0), Buffer.from('%PDF-1.7'), Buffer.from(svg), whole.subarray(0, 1500)];
  for (const file of [...unreadable, await canvas().gif().toBuffer()])
    await assert.rejects(addPhoto(worker, task, { file }), { code: 'invalid', message: /not a picture/ });
  for (const [file, message] of [
    [Buffer.alloc(10_000_001), /10 MB/],
    [await claiming(60_000, 60_000), /50 megapixels/],
    [await claiming(5000, 4000, true), /12 megapixels/],
    [await canvas(3000, 3000).png().toBuffer(), /8 megapixels/],
    [await claiming(30_000, 10), /20000 pixels a side/],
  ])
    await assert.rejects(addPhoto(worker, task, { file }), { code: 'too_large', message });
  assert.deepEqual([await listed(worker, task), files()], [[], []]);
});

test('a repeat stores once, with or without a key, and also when several arrive together', async () => {
  const { owner, worker, task, files } = await site();
  const id = randomUUID();
  const keyed = { 'idempotency-key': id };
  const answers = await Promise.all(
    [{}, {}, keyed, keyed].map((headers) => addPhoto(worker, task, { id, headers })),
  );
  answers.push(await addPhoto(worker, task, { id, file: await canvas(9, 9).jpeg().toBuffer() }));
  for (const answer of answers) assert.deepEqual([answer], await listed(worker, task));
  assert.equal(files().length, 2);

  await remove(owner, task, { id });
  await addPhoto(worker, task, { id, headers: keyed });
  assert.deepEqual(await listed(worker, task), []);
});

test('nobody takes over a photo’s id, in its organisation or in another', async () => {
  const [ours, theirs] = [await site(), await site()];
  const photo = await addPhoto(ours.worker, ours.task);
  const another = await ours.owner.post('tasks', ours.work);
  for (const [person, task] of [
    [ours.owner, ours.task],
    [ours.worker, another],
    [theirs.worker, theirs.task],
  ])
    await assert.rejects(addPhoto(person, task, { id: photo.id }), { code: 'invalid' });
  assert.deepEqual(await listed(ours.worker, ours.task), [photo]);
});

test('a photo goes on a step, on one’s own note, or for a manager on the instructions', async () => {
  const { owner, worker, task } = await site();
  const stepId = task.checklist[0].id;
  const { id: noteId } = await worker.post(`tasks/${task.id}/notes`, { text: 'Lock broken' });
  assert.partialDeepStrictEqual(await addPhoto(worker, task, { stepId }), { kind: 'step', stepId });
  assert.partialDeepStrictEqual(await addPhoto(worker, task, { noteId }), { kind: 'note', noteId });
  assert.equal((await addPhoto(owner, task, { instructions: true })).kind, 'instructions');
  const stepGone = await addPhoto(worker, task, { stepId: randomUUID() });
  assert.partialDeepStrictEqual(stepGone, { kind: 'task', stepId: null });

  await assert.rejects(addPhoto(worker, task, { instructions: true }), { code: 'forbidden' });
  await assert.rejects(addPhoto(owner, task, { noteId }), { code: 'invalid' });
  await assert.rejects(addPhoto(worker, task, { stepId, noteId }), { code: 'invalid' });
});

test('a photo is seen by exactly those who see its task, as that changes', async () => {
  const { owner, worker, colleague, task } = await site();
  const photo = await addPhoto(worker, task);
  const statuses = (person) =>
    Promise.all(
      ['', '/photos', `/photos/${photo.id}`].map(
        async (end) => (await person.send('GET', `tasks/${task.id}${end}`)).status,
      ),
    );
  assert.deepEqual(await statuses(colleague), [404, 404, 404]);
  await owner.patch(`tasks/${task.id}`, { assigneeIds: [colleague.id], version: task.version });
  assert.deepEqual(await statuses(colleague), [200, 200, 200]);
  assert.deepEqual(await statuses(worker), [404, 404, 404]);
});

test('a problem’s reporter adds its photos, and sees those of whoever mends it', async () => {
  const { owner, worker, colleague } = await site();
  const problem = await worker.post('tasks/problems', { text: 'The gate is broken' });
  const photos = [await addPhoto(worker, problem), await addPhoto(owner, problem)];
  assert.deepEqual(new Set(await listed(worker, problem)), new Set(photos));
  assert.equal((await fetched(colleague, problem, photos[0])).status, 404);
});

test('a photo that waited on a phone is taken after its task was finished or lost, and keeps its time', async (t) => {
  t.after(() => server.setClock(NOW));
  const { owner, worker, task } = await site();
  const done = await finish(owner, task);
  await owner.patch(`tasks/${task.id}`, { assigneeIds: [], version: done.version });
  server.setClock('2026-06-09T08:00:00.000Z');
  const addedAt = async (madeAt) =>
    (await addPhoto(worker, task, { headers: { 'made-at': madeAt } })).addedAt;
  assert.equal(await addedAt('2026-06-08T22:00:00.000Z'), '2026-06-08T22:00:00.000Z');
  assert.equal(await addedAt('2020-01-01T00:00:00.000Z'), NOW);
  assert.equal(await addedAt('2030-01-01T00:00:00.000Z'), server.now());
});

test('a worker removes their own photo, but not a colleague’s, nor a step’s once the task is done', async () => {
  const { owner, worker, task, files } = await site();
  const [own, theirs] = [await addPhoto(worker, task), await addPhoto(owner, task)];
  const proof = await addPhoto(worker, task, { stepId: task.checklist[0].id });
  await finish(worker, task);
  for (const photo of [theirs, proof])
    await assert.rejects(remove(worker, task, photo), { code: 'forbidden' });
  for (const photo of [own, own]) await remove(worker, task, photo);
  assert.equal((await fetched(owner, task, own)).status, 404);
  await remove(owner, task, proof);

  await server.runJobs();
  assert.deepEqual([await listed(owner, task), files().length], [[theirs], 2]);
});

test('every round shows its series’ photo from the one copy, and its people hear of a change', async (t) => {
  const { owner, worker, work, files } = await site();
  const series = await owner.post('task-series', { ...work, times: ['20:00', '22:00'] });
  const rounds = (await worker.get('tasks')).items.filter(({ seriesId }) => seriesId);
  const stream = await listen(server, worker);
  t.after(stream.close);
  const photo = await addPhoto(owner, series);
  await stream.next('task.updated');
  assert.deepEqual([rounds.length, files().length], [2, 2]);
  for (const round of rounds) {
    assert.deepEqual(await listed(worker, round), [photo]);
    assert.equal((await fetched(worker, round, photo)).status, 200);
  }
  await assert.rejects(remove(owner, rounds[0], photo), { message: /repeating task/ });
  await owner.delete(`task-series/${series.id}/photos/${photo.id}`);
  assert.deepEqual(await listed(worker, rounds[1]), []);
});

test('the counts hold in a race: 10 photos on the instructions, and 100 on a task', async () => {
  const { owner, task, files } = await site();
  async function countRefused(count, query) {
    const sent = await Promise.allSettled(Array.from({ length: count }, () => addPhoto(owner, task, query)));
    return sent.filter(({ reason }) => reason?.code === 'limit_reached').length;
  }
  assert.equal(await countRefused(MAX_INSTRUCTION_PHOTOS + 2, { instructions: true }), 2);
  assert.equal(await countRefused(45), 0);
  assert.equal(await countRefused(48), 3);
  assert.equal(files().length, 2 * MAX_PHOTOS_PER_TASK);
});

test('an organisation has 200 MB a seat, which a removal frees and the operator can raise', async () => {
  const { id: orgId, owner, task } = await site();
  const write = (work) => server.services.store.write({ orgId }, ({ db }) => work(db).execute());
  const first = await addPhoto(owner, task);
  assert.deepEqual(await owner.get('photo-settings'), { keepDays: null, usedMb: 0.1, limitMb: 1000 });
  await write((db) =>
    db
      .updateTable('photoStores')
      .set({ bytes: 1e9 - 2 })
      .where('orgId', '=', orgId),
  );
  await assert.rejects(addPhoto(owner, task), { code: 'limit_reached', message: /1,000 MB/ });
  await remove(owner, task, first);
  await addPhoto(owner, task);
  await assert.rejects(addPhoto(owner, task), { code: 'limit_reached' });
  const second = await owner.post('/orgs', { name: 'Another free one', timeZone: 'UTC' });
  const there = clientFor(server, { token: owner.token, orgId: second.id });
  await assert.rejects(addPhoto(there, await there.post('tasks', { title: 'Patrol' })), {
    code: 'limit_reached',
  });
  await write((db) => db.insertInto('orgLimits').values({ orgId, name: 'photos', value: 5000 }));
  await addPhoto(owner, task);
});

test('a photo whose file has gone says so', async () => {
  const { owner, task, files } = await site();
  const photo = await addPhoto(owner, task);
  for (const file of files()) rmSync(file);
  await assert.rejects(owner.get(`tasks/${task.id}/photos/${photo.id}`), { status: 404, message: /missing/ });
});
