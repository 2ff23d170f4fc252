import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import { DAY_MS, HOUR_MS } from '@gig/core/days';
import { taskRoutes } from '@gig/core/tasks/routes';
import { timeRoutes } from '@gig/core/time/routes';
import { plusMs } from '@gig/core/zone';
import { trimArchive } from '../../src/services/queue/archive.ts';
import { authorOf } from '../../src/services/queue/lostWrites.ts';
import { clientFor, foundCompany, SITE } from '../../../server/test/support/company.ts';
import { launchApp, sendAs, storedWrites, writeOf } from './phone.ts';
import { startRestorable } from '../../../server/test/support/restoring.ts';

const at = (clock) => `2026-06-12T${clock}:00.000Z`;
const bundlesOn = (disk) => [...disk.keys()].filter((key) => key.startsWith('sent/'));

async function setUp(t) {
  const server = await startRestorable({ now: at('06:00') });
  t.after(server.remove);
  const company = await foundCompany(server, { seats: 100 });

  function phoneOf(person, { skewMs = 0, disk = new Map() } = {}) {
    const sent = [];
    const phone = { disk, sent, skewMs, states: () => storedWrites(disk).map(({ state }) => state) };
    const now = () => plusMs(server.now(), phone.skewMs);
    const send = (request) => (sent.push(request), sendAs(server, person)(request));
    const author = authorOf(person.orgId, person.email);
    phone.open = (options) => launchApp({ memberId: person.id, author, disk, now, send, ...options });
    phone.act = async (route, input, details, { queue } = phone.open()) => {
      await queue.add(writeOf(person, route, input, { madeAt: now(), ...details }));
      await queue.send();
    };
    const punch = (clock) => (
      server.setClock(at(clock)),
      { ...SITE, accuracyM: 10, at: now(), sentAt: now() }
    );
    phone.checkIn = async (clock, id = randomUUIDv7()) => {
      await phone.act(attendanceRoutes.checkIn, { body: { id, ...punch(clock) } }, { subject: id });
      return id;
    };
    phone.checkOut = (clock, id) =>
      phone.act(
        attendanceRoutes.checkOut,
        { params: { id }, body: punch(clock) },
        { subject: id, dependsOn: [id] },
      );
    phone.note = ({ id }, text, run) =>
      phone.act(taskRoutes.addNote, { params: { id }, body: { text } }, { subject: id }, run);
    phone.catchUp = () => phone.open().queue.catchUp();
    return phone;
  }

  const recordsOf = async ({ id }) =>
    (await company.owner.get(`attendance?from=2026-06-12&to=2026-06-12&memberId=${id}`)).items.reverse();
  const shiftsOf = async (person) =>
    (await recordsOf(person)).map(({ inAt, outAt }) => `${inAt.slice(11, 16)}-${outAt?.slice(11, 16)}`);
  const notesOn = async ({ id }) => {
    const events = server.db
      .selectFrom('taskEvents')
      .select('text')
      .where('taskId', '=', id)
      .where('kind', '=', 'note');
    return (await events.orderBy('position').execute()).map(({ text }) => text);
  };
  const worker = await company.hire('worker');
  const task = await company.owner.post('tasks', { title: 'Rounds', assigneeIds: [worker.id] });
  return { server, company, worker, task, phone: phoneOf(worker), phoneOf, recordsOf, shiftsOf, notesOn };
}

const numbers = (from, to) => Array.from({ length: to - from }, (_, index) => String(from + index));

test('a check-out that reaches the restored server first waits for the punches that the restore took', async (t) => {
  const { server, worker, phone, recordsOf, shiftsOf } = await setUp(t);
  const morning = await phone.checkIn('08:00');
  const backup = await server.backUp();
  await phone.checkOut('12:00', morning);
  const afternoon = await phone.checkIn('14:00');
  await server.restore(backup);

  await phone.checkOut('18:00', afternoon);
  assert.deepEqual(await shiftsOf(worker), ['08:00-12:00', '14:00-18:00']);
  assert.deepEqual(phone.states(), Array(4).fill('delivered'));
  assert.deepEqual(
    (await recordsOf(worker)).map(({ flags, warnings, needsReview }) => [flags, warnings, needsReview]),
    [
      [[], ['synced_late', 'restored'], true],
      [[], ['synced_late'], false],
    ],
  );
});

test('punches, breaks and an edit that are sent again give the hours that they gave before', async (t) => {
  const { server, worker, phone } = await setUp(t);
  const backup = await server.backUp();
  const id = await phone.checkIn('08:00');
  for (const [action, clock] of [
    ['start', '10:00'],
    ['end', '10:20'],
  ])
    await phone.act(attendanceRoutes.break, { params: { id }, body: { action, at: at(clock) } });
  await phone.checkOut('12:00', id);
  await phone.checkOut('18:00', await phone.checkIn('14:00'));
  const hours = async () => (await worker.get('time-entries?from=2026-06-12&to=2026-06-12')).items;
  await phone.act(timeRoutes.change, { params: { id: (await hours())[1].id }, body: { breakMin: 15 } });
  const before = await hours();
  assert.partialDeepStrictEqual(before, [{ minutes: 220 }, { minutes: 225 }]);

  await server.restore(backup);
  await phone.catchUp();
  assert.deepEqual(await hours(), before);
});

test('with no phone to say that it ended at noon, a record that was open at the backup goes to review', async (t) => {
  const { server, company, worker, phone, phoneOf } = await setUp(t);
  const id = await phone.checkIn('08:00');
  const backup = await server.backUp();
  await phone.checkOut('12:00', id);
  assert.match(await server.restore(backup), /go to review: 1/);

  await phoneOf(worker).checkOut('18:00', id);
  const { items } = await company.owner.get('attendance?from=2026-06-12&to=2026-06-12&only=review');
  assert.deepEqual(
    items.map(({ outAt, warnings }) => [outAt, warnings]),
    [[at('18:00'), ['restored']]],
  );
});

test('a phone with nothing new to send finds the loss by itself, and sends only what the backup lacks', async (t) => {
  const { server, worker, task, phone, shiftsOf, notesOn } = await setUp(t);
  await phone.note(task, 'Before');
  const backup = await server.backUp();
  await phone.checkOut('17:00', await phone.checkIn('09:00'));
  phone.sent.length = 0;
  await phone.catchUp();
  assert.equal(phone.sent.length, 1);

  // The shift is by then older than a record may stay open.
  server.advanceClock(2 * DAY_MS);
  await server.restore(backup);
  await phone.catchUp();
  assert.deepEqual([await shiftsOf(worker), await notesOn(task)], [['09:00-17:00'], ['Before']]);
  assert.equal(phone.sent.filter(({ headers }) => headers).length, 2);
});

test('a punch that is sent again is counted as it was, whatever the phone’s clock said then or says now', async (t) => {
  const { server, company, phoneOf, recordsOf } = await setUp(t);
  const people = [];
  for (const [skewMs, laterSkewMs] of [
    [-HOUR_MS, -HOUR_MS],
    [2 * HOUR_MS, 0],
    [0, 3 * HOUR_MS],
  ]) {
    const person = await company.hire('worker');
    people.push({ person, phone: phoneOf(person, { skewMs }), laterSkewMs });
  }
  const backup = await server.backUp();
  for (const { phone } of people) await phone.checkOut('17:00', await phone.checkIn('09:00'));
  const read = () => Promise.all(people.map(async ({ person }) => (await recordsOf(person))[0]));
  const before = await read();

  server.setClock(at('17:30'));
  for (let restores = 0; restores < 2; restores += 1) {
    await server.restore(backup);
    for (const { phone, laterSkewMs } of people)
      await Object.assign(phone, { skewMs: laterSkewMs }).catchUp();
    assert.deepEqual(
      await read(),
      before.map((record) => ({ ...record, warnings: [...record.warnings, 'synced_late'] })),
    );
  }
});

test('hundreds of writes come back in order after a sign-out, with two tabs sending and a second restore half-way', async (t) => {
  const { server, worker, task, phone, notesOn } = await setUp(t);
  const run = phone.open();
  for (const text of numbers(0, 10)) await phone.note(task, text, run);
  const older = await server.backUp();
  for (const text of numbers(10, 40)) await phone.note(task, text, run);
  const newer = await server.backUp();
  for (const text of numbers(40, 230)) await phone.note(task, text, run);
  assert.ok(phone.states().length < 125);
  await run.queue.close();
  assert.deepEqual(phone.states(), []);

  await server.restore(newer);
  let sends = 0;
  const cutOff = (request) =>
    (sends += 1) > 150 ? Promise.reject(new Error('No network')) : sendAs(server, worker)(request);
  await phone.open({ send: cutOff }).queue.catchUp();
  assert.ok(phone.states().includes('pending'));
  await server.restore(older);
  await Promise.all([phone.catchUp(), phone.note(task, '230')]);
  await phone.catchUp();
  assert.deepEqual(await notesOn(task), numbers(0, 231));
});

test('an app that is killed at any step of sending again finishes at its next start', async (t) => {
  const { server, company, phoneOf, shiftsOf } = await setUp(t);
  const people = [];
  // One for each step.
  for (let count = 0; count < 60; count += 1) people.push(await company.hire('worker'));
  const backup = await server.backUp();
  const phones = people.map((person) => phoneOf(person));
  for (const phone of phones) {
    const id = await phone.checkIn('09:00');
    await phone.open().queue.close();
    await phone.checkOut('12:00', id);
  }
  await server.restore(backup);

  let wasKilled;
  for (const [index, phone] of phones.entries()) {
    let steps = 0;
    const run = phone.open({ atStep: () => (steps += 1) === index + 1 && run.kill() });
    await run.outlast(run.queue.catchUp());
    wasKilled = run.isDead();
    await phone.checkOut('18:00', await phone.checkIn('14:00'));
    assert.deepEqual(await shiftsOf(people[index]), ['09:00-12:00', '14:00-18:00']);
  }
  assert.equal(wasKilled, false);
});

test('what builds on another phone’s write shows as failed until that phone has sent it again, and then follows', async (t) => {
  const { server, company, worker, phone, phoneOf, notesOn } = await setUp(t);
  const backup = await server.backUp();
  const managers = phoneOf(company.owner);
  const task = { id: randomUUIDv7(), title: 'Mend the fence', assigneeIds: [worker.id] };
  await managers.act(taskRoutes.add, { body: task }, { subject: task.id });
  const move = { params: { id: task.id }, body: { status: 'in_progress', version: 1 } };
  await phone.act(taskRoutes.change, move, { subject: task.id, dependsOn: [task.id] });
  await phone.note(task, 'Half done');
  await server.restore(backup);

  await phone.note(task, 'Done');
  await phone.note(task, 'Really');
  const run = phone.open();
  await run.queue.send();
  assert.deepEqual([phone.states(), run.waits.length], [Array(4).fill('failed'), 1]);
  await managers.catchUp();
  await run.queue.send();
  assert.deepEqual(await notesOn(task), ['Half done', 'Done', 'Really']);
  assert.equal((await worker.get(`tasks/${task.id}`)).status, 'in_progress');
});

test('a sign-in that is newer than the backup has ended, and the next one sends what was lost', async (t) => {
  const { server, worker, phoneOf, shiftsOf } = await setUp(t);
  const backup = await server.backUp();
  const signIn = () =>
    clientFor(server).post('/auth/login', { email: worker.email, password: worker.password });
  const phone = phoneOf({ ...worker, ...(await signIn()) });
  await phone.checkOut('17:00', await phone.checkIn('09:00'));
  await server.restore(backup);

  const { queue } = phone.open();
  await queue.catchUp();
  await queue.close();
  assert.deepEqual(await shiftsOf(worker), []);
  await phoneOf({ ...worker, ...(await signIn()) }, { disk: phone.disk }).catchUp();
  assert.deepEqual(await shiftsOf(worker), ['09:00-17:00']);
});

async function joinAgain(server, company, { email, password, name }) {
  const { token } = await clientFor(server).post('/auth/signup', { email, password, displayName: name });
  const { code } = await company.owner.post('invites', { role: 'worker' });
  const { id, orgId } = await clientFor(server, { token }).post('/invites/redeem', { code });
  return { token, id, orgId, email };
}

test('somebody who joined after the backup joins again, and their punches follow them and nobody else', async (t) => {
  const { server, company, phoneOf, shiftsOf } = await setUp(t);
  const backup = await server.backUp();
  const newcomer = await company.hire('worker');
  const phone = phoneOf(newcomer);
  await phone.checkOut('12:00', await phone.checkIn('09:00'));
  const afternoon = await phone.checkIn('14:00');
  assert.match(await server.restore(backup), /need a new invite or card: 1/);
  await phone.checkOut('18:00', afternoon);
  await phone.open().queue.close();

  const colleague = await company.hire('worker');
  await phoneOf(colleague, phone).catchUp();
  const returned = await joinAgain(server, company, newcomer);
  await phoneOf(returned, phone).catchUp();
  assert.deepEqual(
    [await shiftsOf(colleague), await shiftsOf(returned)],
    [[], ['09:00-12:00', '14:00-18:00']],
  );
  assert.ok(![...phone.disk].join().includes(newcomer.id));
});

test('the phone of somebody who was erased brings nothing back, even if they join again', async (t) => {
  const { server, company, worker, phone, phoneOf, shiftsOf } = await setUp(t);
  const backup = await server.backUp();
  await phone.checkOut('17:00', await phone.checkIn('09:00'));
  await worker.post('/deletion-requests', { scope: 'me' });
  server.advanceClock(8 * DAY_MS);
  await server.runJobs();
  await server.restore(backup);

  await phone.catchUp();
  await phone.open().queue.close();
  const returned = await joinAgain(server, company, worker);
  await phoneOf(returned, phone).catchUp();
  assert.deepEqual([await shiftsOf(worker), await shiftsOf(returned), [...phone.disk]], [[], [], []]);
});

test('somebody who was deactivated since the backup sees the lost punches as not accepted', async (t) => {
  const { server, company, worker, phone } = await setUp(t);
  const backup = await server.backUp();
  await phone.checkOut('17:00', await phone.checkIn('09:00'));
  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await server.restore(backup);
  await phone.catchUp();
  assert.deepEqual(
    storedWrites(phone.disk).map(({ failure }) => failure.code),
    ['access_removed', 'access_removed'],
  );
});

test('delivered writes are kept for 14 days and within a million characters, and give way to a new write', async (t) => {
  const { server, task, phone, notesOn } = await setUp(t);
  const { disk } = phone;
  const used = (keys) => keys.reduce((sum, key) => sum + disk.get(key).length, 0);
  const run = phone.open();
  for (const text of numbers(0, 190)) await phone.note(task, text, run);
  await run.queue.close();
  // Other people's, on a shared device.
  for (const index of numbers(0, 10))
    disk.set(`sent/1/other/${index}/1/${Date.parse(at('05:00'))}/100000`, 'x'.repeat(100_000));
  await phone.open().queue.close();
  assert.ok(used(bundlesOn(disk)) <= 1_000_000 && bundlesOn(disk).some((key) => key.includes('other')));

  const capacity = used([...disk.keys()]);
  const bundles = bundlesOn(disk).length;
  await phone.note(
    task,
    'New',
    phone.open({ isFull: (value) => used([...disk.keys()]) + value.length > capacity }),
  );
  assert.deepEqual([(await notesOn(task)).at(-1), bundlesOn(disk).length], ['New', bundles - 1]);

  const storage = { getAllKeys: async () => [...disk.keys()], removeItem: async (key) => disk.delete(key) };
  await trimArchive(storage, plusMs(server.now(), 14 * DAY_MS));
  assert.ok(bundlesOn(disk).length > 0);
  await trimArchive(storage, plusMs(server.now(), 14 * DAY_MS + 1));
  assert.deepEqual(bundlesOn(disk), []);
});

test('writes that release 0.1.0 had delivered are sent again too', async (t) => {
  const { server, worker, phone, shiftsOf } = await setUp(t);
  const backup = await server.backUp();
  await phone.checkOut('17:00', await phone.checkIn('09:00'));
  for (const [key, value] of phone.disk) {
    if (key.startsWith('queue/'))
      phone.disk.set(key, JSON.stringify({ ...JSON.parse(value), deliveredAt: undefined }));
    else phone.disk.delete(key);
  }
  await server.restore(backup);
  await phone.catchUp();
  assert.deepEqual(await shiftsOf(worker), ['09:00-17:00']);
});
