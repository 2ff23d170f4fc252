import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../../core/src/days.ts';
import { checkIn, checkOut } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { ask, foundCrew, record, reread } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, weekOf } from '../support/time.ts';

const server = await serverForFile();

/** A worker who has been in, with a timer running, from 09:00 until now at 12:00, and has asked for leave. */
async function atWork() {
  server.setClock(at('09:00'));
  const crew = await foundCrew(server);
  const { worker } = crew;
  const shift = await checkIn(server, worker);
  const [timer] = (await worker.post('time-entries', { start: at('09:00') })).items;
  const request = await ask(worker, '2026-06-22', '2026-06-23');
  server.setClock(at('12:00'));
  return { ...crew, shift, timer, request };
}

const CLOSED_FOR_REVIEW = { status: 'closed', outAt: null, flags: ['no_checkout'], needsReview: true };

async function assertSettled({ manager, worker, shift, request }, entry) {
  assert.partialDeepStrictEqual(await manager.get(`attendance/${shift.id}`), CLOSED_FOR_REVIEW);
  assert.partialDeepStrictEqual(await weekOf(manager, undefined, worker), [entry]);
  const { status, history } = await reread(manager, request);
  assert.deepEqual([status, history.at(-1).kind], ['cancelled', 'lapsed']);
  const { attendance, leave } = await manager.get('home');
  assert.deepEqual([attendance.team.checkedIn, attendance.team.toReview, leave.team.toDecide], [0, 1, 0]);
}

test('deactivating lists all that is open, and settles it in that step', async () => {
  const crew = await atWork();
  const { manager, worker, colleague } = crew;
  await record(manager, worker, '2026-07-06');
  await log(worker, '09:00', '10:00', { day: '2026-06-01' });
  const staying = await checkIn(server, colleague);
  assert.deepEqual(await manager.get(`members/${worker.id}/open`), {
    checkedInAt: at('09:00'),
    timerStart: at('09:00'),
    unapprovedWeeks: 1,
    pendingLeave: [{ startDate: '2026-06-22', endDate: '2026-06-23' }],
    leaveAhead: 1,
    invites: 0,
  });

  for (let times = 0; times < 2; times += 1)
    await manager.patch(`members/${worker.id}`, { status: 'deactivated' });
  assert.equal((await checkOut(server, colleague, staying)).flags.length, 0);
  await assertSettled(crew, { end: at('12:00'), minutes: 180, held: false });
  const history = await manager.get(`timesheets/history?weekStart=2026-06-08&memberId=${worker.id}`);
  assert.deepEqual(
    history.items.map(({ kind }) => kind),
    ['stopped'],
  );
});

test('erasure settles the same', async () => {
  const crew = await atWork();
  server.setClock(new Date(Date.parse(at('12:00')) - 7 * DAY_MS).toISOString());
  await crew.worker.post('/deletion-requests', { scope: 'me' });
  server.setClock(at('12:00'));
  await server.runJobs();
  await assertSettled(crew, { end: at('12:00'), minutes: 180 });
});

test('what an earlier release left running for a leaver is settled, and the timer is held as its end is not known', async () => {
  const crew = await atWork();
  await server.services.store.write({ orgId: crew.id }, async ({ db }) => {
    await db.updateTable('members').set({ status: 'deactivated' }).where('id', '=', crew.worker.id).execute();
    await db
      .updateTable('memberSpells')
      .set({ toDay: '2026-06-08' })
      .where('memberId', '=', crew.worker.id)
      .execute();
  });
  server.advanceClock(2 * HOUR_MS);
  await server.runJobs();
  await assertSettled(crew, { end: at('14:00'), minutes: 0, held: true });
});

test('switching Attendance and Time off ends what runs in them, and the Owner can count it first', async () => {
  const { owner, manager, worker, shift, request } = await atWork();
  assert.deepEqual(await owner.get('running'), { checkedIn: 1, timers: 1 });
  await owner.patch('', { modules: { attendance: false } });
  assert.deepEqual(await owner.get('running'), { checkedIn: 0, timers: 1 });
  await owner.patch('', { modules: { time: false } });
  server.advanceClock(HOUR_MS);
  await owner.patch('', { modules: { attendance: true, time: true } });

  assert.partialDeepStrictEqual(await manager.get(`attendance/${shift.id}`), CLOSED_FOR_REVIEW);
  assert.partialDeepStrictEqual(await weekOf(worker), [{ end: at('12:00'), minutes: 180 }]);
  assert.equal((await reread(worker, request)).status, 'pending');
  assert.equal((await checkIn(server, worker)).status, 'open');
});

test('switching a module off ends what runs for a whole crew before it answers, in several writes', async (t) => {
  const company = await foundCompany(server, { seats: 20 });
  for (let hired = 0; hired < 15; hired += 1) await checkIn(server, await company.hire('worker'));
  const writes = t.mock.method(server.services.store, 'write');
  await company.owner.patch('', { modules: { attendance: false } });
  // Three for the crew, and one more to follow who is now due.
  assert.equal(writes.mock.callCount(), 4);
  assert.deepEqual(await company.owner.get('running'), { checkedIn: 0, timers: 0 });
});

test('a check-out and a stop that waited on the phone take the place of those made for it', async () => {
  const { owner, worker, shift, timer } = await atWork();
  await owner.patch('', { modules: { attendance: false, time: false } });
  const queued = { 'made-at': at('11:00') };
  const punch = { at: at('11:00'), sentAt: server.now(), lat: shift.inLat, lng: shift.inLng, accuracyM: 10 };
  assert.partialDeepStrictEqual(await worker.post(`attendance/${shift.id}/check-out`, punch, queued), {
    outAt: at('11:00'),
    needsReview: false,
  });
  const stop = (end) =>
    worker.patch(`time-entries/${timer.id}`, { end: at(end), onlyIfRunning: true }, queued);
  assert.equal((await stop('11:00')).items[0].minutes, 120);
  assert.equal((await stop('10:00')).items[0].minutes, 120);
});

test('a timer whose start arrives after Time was switched off is stopped at that moment', async () => {
  const { owner, colleague } = await atWork();
  await owner.patch('', { modules: { time: false } });
  server.advanceClock(HOUR_MS);
  await colleague.post('time-entries', { start: at('11:00') }, { 'made-at': at('11:00') });
  await server.runJobs();
  await owner.patch('', { modules: { time: true } });
  assert.partialDeepStrictEqual(await weekOf(colleague), [{ end: at('12:00'), minutes: 60 }]);
});

test('everybody is told that the organisation is to be deleted, until that is withdrawn', async () => {
  const { id, owner, worker } = await atWork();
  const request = await owner.post('/deletion-requests', { scope: 'organisation', orgId: id });
  assert.equal((await worker.get('home')).deletionDueAt, request.dueAt);
  const kinds = async () => (await worker.get('notices')).items.map(({ kind }) => kind);
  assert.deepEqual(await kinds(), ['deletion.coming']);
  await owner.delete(`/deletion-requests/${request.id}`);
  assert.equal((await worker.get('home')).deletionDueAt, undefined);
  assert.deepEqual(await kinds(), []);
});
