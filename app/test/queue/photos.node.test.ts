import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { taskRoutes } from '@gig/core/tasks/routes';
import { plusMs } from '@gig/core/zone';
import { Unreachable } from '../../src/services/api/transport.ts';
import { proofOf } from '../../src/services/photos/order.ts';
import { NotSaved } from '../../src/services/queue/queuedWrite.ts';
import { foundCompany, SITE } from '../../../server/test/support/company.ts';
import { SMALL_JPEG } from '../../../server/test/support/photos.ts';
import { startRestorable } from '../../../server/test/support/restoring.ts';
import { launchApp, photoWriteOf, sendAs, storedWrites, writeOf } from './phone.ts';

const at = (clock) => `2026-06-12T${clock}:00.000Z`;

/** A worker who has begun a round whose one step needs a photo. */
async function setUp(t) {
  const server = await startRestorable({ now: at('06:00') });
  t.after(server.remove);
  const company = await foundCompany(server);
  const wes = await company.hire('worker', { branch: await company.addBranch() });
  const checklist = [{ text: 'Lock the gate', needsPhoto: true }];
  const { id } = await company.owner.post('tasks', { title: 'Patrol', assigneeIds: [wes.id], checklist });
  const round = await wes.patch(`tasks/${id}`, { version: 1, status: 'in_progress' });

  const phone = { disk: new Map(), pictures: new Map(), isOffline: false, uploads: 0, beforeUpload() {} };
  async function send(request) {
    if (phone.isOffline) throw new Unreachable('offline');
    if (request.route.consumes) await phone.beforeUpload((phone.uploads += 1));
    return sendAs(server, wes)(request);
  }
  const { disk, pictures } = phone;
  const now = () => server.now();
  phone.open = (options) => launchApp({ memberId: wes.id, disk, pictures, now, send, ...options });
  phone.states = () => storedWrites(disk).map(({ state }) => state);
  const app = phone.open();
  const act = (route, input, details) =>
    app.queue.add(writeOf(wes, route, input, { madeAt: now(), ...details }));

  async function photograph(to, bytes = SMALL_JPEG) {
    const write = photoWriteOf(wes, to, now());
    await app.ownPictures.save(write.key, bytes);
    await app.queue.add(write);
    return write.key;
  }
  return {
    server,
    company,
    wes,
    round,
    phone,
    app,
    act,
    photograph,
    prove: (bytes) => photograph({ id, place: { stepId: round.checklist[0].id }, isProof: true }, bytes),
    finish: () =>
      act(
        taskRoutes.change,
        { params: { id }, body: { status: 'done', version: 2 } },
        { subject: id, dependsOn: [id], after: [proofOf(id)] },
      ),
    checkIn: () =>
      act(attendanceRoutes.checkIn, {
        body: { id: randomUUIDv7(), ...SITE, accuracyM: 10, at: now(), sentAt: now() },
      }),
    readRound: () => wes.get(`tasks/${id}`),
    readPhotos: async (taskId = id) => (await wes.get(`tasks/${taskId}/photos`)).items,
  };
}

test('a punch passes a slow photo, while the Done that needs it waits and keeps the time of its press', async (t) => {
  const { server, round, phone, app, act, prove, finish, checkIn, readRound } = await setUp(t);
  const [begun, slowly] = [Promise.withResolvers(), Promise.withResolvers()];
  phone.beforeUpload = () => (begun.resolve(), slowly.promise);
  server.setClock(at('07:00'));
  await prove();
  await begun.promise;
  await finish();
  await act(taskRoutes.addNote, { params: { id: round.id }, body: { text: 'Quiet' } }, { subject: round.id });
  await checkIn();
  await app.queue.sendRecords();
  assert.deepEqual(phone.states(), ['pending', 'pending', 'pending', 'delivered']);

  server.setClock(at('09:00'));
  slowly.resolve();
  await app.queue.send();
  assert.deepEqual(new Set(phone.states()), new Set(['delivered']));
  const { status, finishedAt } = await readRound();
  assert.deepEqual([status, finishedAt, phone.uploads], ['done', at('07:00'), 1]);
});

test('a Done does not wait for a photo that its task can do without', async (t) => {
  const { round, phone, app, photograph, prove, finish, readRound } = await setUp(t);
  await prove();
  await app.queue.send();
  phone.beforeUpload = () => Promise.reject(new Unreachable('offline'));
  await photograph({ id: round.id });
  await finish();
  await app.queue.send();
  assert.equal((await readRound()).status, 'done');
  assert.deepEqual(phone.states(), ['delivered', 'pending', 'delivered']);
});

test('photos wait for the problem and the note that they belong to, and two tabs store each once', async (t) => {
  const { phone, app, act, photograph, readPhotos } = await setUp(t);
  const [id, noteId] = [randomUUIDv7(), randomUUIDv7()];
  phone.isOffline = true;
  await act(taskRoutes.reportProblem, { body: { id, text: 'A leak' } }, { subject: id });
  await photograph({ id, isNew: true });
  await act(taskRoutes.addNote, { params: { id }, body: { id: noteId, text: 'Worse' } }, { subject: id });
  await photograph({ id, place: { noteId } });
  await app.queue.send();
  app.kill();

  phone.isOffline = false;
  await Promise.all([phone.open().queue.send(), phone.open().queue.send()]);
  assert.deepEqual((await readPhotos(id)).map(({ kind }) => kind).sort(), ['note', 'task']);
  assert.deepEqual(new Set(phone.states()), new Set(['delivered']));
  assert.ok([...phone.disk.values()].every((text) => text.length < 2000));
});

test('a refused photo keeps its picture however old, and the Done that needed it is refused in plain sight', async (t) => {
  const { server, phone, app, prove, finish } = await setUp(t);
  const key = await prove(Buffer.from('No picture'));
  await finish();
  await app.queue.send();
  assert.deepEqual(
    storedWrites(phone.disk).map(({ failure }) => failure.reason.code),
    ['photos.notAPicture', 'tasks.stepsMissing'],
  );
  server.setClock(plusMs(server.now(), 60 * DAY_MS));
  await app.ownPictures.trim(0);
  assert.ok(phone.pictures.has(key));
});

test('retrying a refused photo also sends the Done that needed it, with the time of its press', async (t) => {
  const { server, phone, app, prove, finish, readRound } = await setUp(t);
  server.setClock(at('07:00'));
  const key = await prove(Buffer.from('No picture'));
  await finish();
  await app.queue.send();
  server.setClock(at('09:00'));
  phone.pictures.set(key, SMALL_JPEG);
  await app.queue.retry(key);
  await app.queue.send();
  const { status, finishedAt } = await readRound();
  assert.deepEqual([status, finishedAt], ['done', at('07:00')]);
});

test('after a restore, a photo that has left the phone takes no other with it', async (t) => {
  const { server, phone, app, prove, finish, readRound } = await setUp(t);
  const backup = await server.backUp();
  const gone = await prove();
  await prove();
  await finish();
  await app.queue.send();
  phone.pictures.delete(gone);
  await server.restore(backup);
  await app.queue.catchUp();
  assert.deepEqual(phone.states(), ['failed', 'delivered', 'delivered']);
  assert.equal((await readRound()).status, 'done');
});

test('after a restore, a photo is sent again before the Done that needs it', async (t) => {
  const { server, phone, app, prove, finish, readRound, readPhotos } = await setUp(t);
  const backup = await server.backUp();
  const key = await prove();
  await app.queue.send();
  await server.restore(backup);
  await finish();
  await app.queue.send();
  assert.deepEqual(
    [(await readRound()).status, (await readPhotos()).map(({ id }) => id), phone.states()],
    ['done', [key], ['delivered', 'delivered']],
  );
});

test('on a full phone sent pictures make room, and an unsent one never does, whoever took it', async (t) => {
  const { server, round, phone, app, photograph } = await setUp(t);
  const sent = await photograph({ id: round.id });
  await app.queue.send();
  phone.isOffline = true;
  const unsent = await photograph({ id: round.id });
  await app.queue.close();
  server.setClock(plusMs(server.now(), 5 * MINUTE_MS));

  const next = phone.open({ memberId: randomUUIDv7(), isFull: () => phone.pictures.size >= 2 });
  const [first, second] = [1, 2].map(() => photoWriteOf({}, round, server.now()).key);
  await next.ownPictures.save(first, SMALL_JPEG);
  await assert.rejects(next.ownPictures.save(second, SMALL_JPEG), NotSaved);
  assert.deepEqual([...phone.pictures.keys()], [unsent, first]);
  await assert.rejects(next.ownPictures.read(sent), /no longer on this device/);
});

test('a sent picture is kept for 14 days', async (t) => {
  const { server, round, phone, app, photograph } = await setUp(t);
  await photograph({ id: round.id });
  await app.queue.send();
  for (const [days, kept] of [
    [14, 1],
    [15, 0],
  ]) {
    server.setClock(plusMs(at('06:00'), days * DAY_MS));
    await app.ownPictures.trim();
    assert.equal(phone.pictures.size, kept);
  }
});
