import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@gig/core/days';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const monday = (time) => new Date(`2026-06-08T${time}Z`).toISOString();
const tuesday = (time) => new Date(`2026-06-09T${time}Z`).toISOString();
const week = async (person) => (await person.get('attendance?from=2026-06-07&to=2026-06-14')).items;
const spans = async (person) => (await week(person)).map(({ inAt, outAt }) => [inAt, outAt]);

/** As the app sends it: the check-out names the id that the phone chose for the check-in. */
async function syncShift(worker, at, outAt, fields) {
  const id = randomUUID();
  await checkIn(server, worker, { id, at, ...fields });
  return checkOut(server, worker, { id }, { at: outAt });
}

function addCheckIn({ manager, worker, branch }, inAt) {
  return manager.post('attendance', { memberId: worker.id, branchId: branch.id, inAt, reason: 'No signal' });
}

beforeEach(() => server.setClock(monday('08:00')));

test('an offline shift and the check-in that a manager added for it are one closed record', async () => {
  for (const [at, syncedAt] of [
    [monday('07:55'), monday('17:00')],
    [monday('08:05'), monday('18:00')],
    [monday('08:00'), tuesday('09:00')],
  ]) {
    server.setClock(monday('10:00'));
    const company = await staffedSite(server);
    const { id } = await addCheckIn(company, monday('08:00'));
    server.setClock(syncedAt);
    await server.runJobs();
    const record = await syncShift(company.worker, at, monday('17:00'), north(40));
    assert.deepEqual(await week(company.worker), [record]);
    assert.partialDeepStrictEqual(record, {
      id,
      inAt: monday('08:00'),
      outAt: monday('17:00'),
      inDistanceM: 40,
    });
    assert.deepEqual([record.status, record.flags, record.needsReview], ['closed', ['edited'], false]);
    const { history } = await company.worker.get(`attendance/${id}`);
    assert.partialDeepStrictEqual(history, [
      { kind: 'added' },
      { kind: 'check_in_kept', after: { inAt: at } },
    ]);
  }
});

test('a joining check-in that was made elsewhere, or well after the manager’s time, goes to review', async () => {
  server.setClock(monday('17:00'));
  for (const [at, fields, marks] of [
    [monday('08:00'), north(600), { flags: ['outside', 'edited'] }],
    [monday('08:16'), {}, { warnings: ['synced_late', 'overlap'] }],
  ]) {
    const company = await staffedSite(server);
    await addCheckIn(company, monday('08:00'));
    const record = await syncShift(company.worker, at, monday('17:00'), fields);
    assert.partialDeepStrictEqual(record, { ...marks, inAt: monday('08:00'), needsReview: true });
  }
});

test('an earlier offline shift stays apart from the one that a manager began', async () => {
  const company = await staffedSite(server);
  server.setClock(monday('17:00'));
  await addCheckIn(company, monday('08:00'));
  await syncShift(company.worker, monday('05:00'), monday('07:00'), north(600));
  const day = await syncShift(company.worker, monday('08:05'), monday('17:00'), north(40));
  assert.deepEqual([day.inDistanceM, day.flags], [40, ['edited']]);
  assert.deepEqual(await spans(company.worker), [
    [monday('08:00'), monday('17:00')],
    [monday('05:00'), monday('07:00')],
  ]);
});

test('a refused check-in that is sent again later makes no second record, before or after the check-out', async () => {
  const { worker } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(monday('08:30'));
  const at = monday('08:30');
  await assert.rejects(checkIn(server, worker, { at }), { code: 'already_checked_in' });
  server.setClock(monday('08:40'));
  assert.deepEqual(await checkIn(server, worker, { at }), record);
  server.setClock(monday('17:00'));
  const closed = await checkOut(server, worker, record);
  await checkIn(server, worker, { at });
  assert.deepEqual(await week(worker), [closed]);
});

test('a refused check-in joins the record that a manager began, also once the person has checked out of it', async () => {
  const company = await staffedSite(server);
  const { worker } = company;
  const record = await addCheckIn(company, monday('08:00'));
  const at = monday('07:58');
  await assert.rejects(checkIn(server, worker, { at }), { code: 'already_checked_in' });
  server.setClock(monday('17:00'));
  await checkOut(server, worker, record, { accuracyM: 300 });
  await syncShift(worker, monday('05:00'), monday('07:00'), north(600));
  const joined = await checkIn(server, worker, { at, ...north(40) });
  assert.deepEqual(
    [joined.id, joined.inDistanceM, joined.flags],
    [record.id, 40, ['low_accuracy', 'edited']],
  );
  assert.deepEqual(await spans(worker), [
    [monday('08:00'), monday('17:00')],
    [monday('05:00'), monday('07:00')],
  ]);
});

test('a refused check-in that was made just before the other device’s makes no second record', async () => {
  const { worker } = await staffedSite(server);
  const record = await checkIn(server, worker);
  const at = monday('07:57');
  await assert.rejects(checkIn(server, worker, { at }), { code: 'already_checked_in' });
  server.setClock(monday('08:10'));
  await checkIn(server, worker, { at });
  assert.deepEqual(await week(worker), [record]);

  await syncShift(worker, at, monday('07:59'));
  assert.deepEqual((await week(worker))[0], record);
});

test('the next day’s offline shift is not swallowed by a record left open on another device', async () => {
  const { worker, manager } = await staffedSite(server);
  server.setClock(monday('17:00'));
  await checkIn(server, worker);
  server.setClock(tuesday('08:30'));
  const id = randomUUID();
  await checkIn(server, worker, { id, at: tuesday('08:00'), mocked: true });
  server.setClock(tuesday('17:00'));
  await assert.rejects(checkOut(server, manager, { id }), { code: 'not_found' });
  const record = await checkOut(server, worker, { id }, { at: tuesday('16:00') });
  assert.partialDeepStrictEqual(record, { id, warnings: ['mock_location'], needsReview: true });
  assert.deepEqual(await spans(worker), [
    [tuesday('08:00'), tuesday('16:00')],
    [monday('17:00'), null],
  ]);
});

test('an offline check-out is applied to a record whose check-in was corrected, however late it syncs', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  await manager.patch(`attendance/${record.id}`, { inAt: monday('07:30'), reason: 'Was at the gate' });
  server.setClock(tuesday('09:00'));
  await server.runJobs();
  const closed = await checkOut(server, worker, record, { at: monday('17:00') });
  assert.deepEqual([closed.outAt, closed.flags, closed.needsReview], [monday('17:00'), ['edited'], false]);
});

test('an offline check-out of a voided record ends the one that replaced it', async () => {
  const company = await staffedSite(server);
  const record = await checkIn(server, company.worker);
  await company.manager.patch(`attendance/${record.id}`, { voided: true, reason: 'Wrong site' });
  await addCheckIn(company, monday('07:30'));
  server.setClock(monday('18:00'));
  await checkOut(server, company.worker, record, { at: monday('17:00') });
  assert.deepEqual(await spans(company.worker), [[monday('07:30'), monday('17:00')]]);
});

test('a late check-out that runs into a later record goes to review', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(tuesday('09:00'));
  await server.runJobs();
  const evening = { inAt: monday('16:00'), outAt: monday('20:00') };
  await manager.post('attendance', { memberId: worker.id, ...evening, reason: 'Covered' });
  const closed = await checkOut(server, worker, record, { at: monday('17:00') });
  assert.deepEqual([closed.warnings, closed.needsReview], [['synced_late', 'overlap'], true]);
});

test('a phone that stays 12 hours fast has its true times, also when it syncs the next day', async () => {
  const { worker } = await staffedSite(server);
  assert.equal((await worker.get('home')).attendance.now, monday('08:00'));
  const record = await checkIn(server, worker, { at: monday('20:00'), sentAt: monday('20:00') });
  server.setClock(tuesday('09:00'));
  await checkOut(server, worker, record, { at: tuesday('05:00'), sentAt: tuesday('21:00') });
  assert.deepEqual(await spans(worker), [[monday('08:00'), monday('17:00')]]);

  const offline = (await staffedSite(server)).worker;
  const clock = { sentAt: tuesday('21:00'), earlierSkewMs: -12 * HOUR_MS };
  const begun = await checkIn(server, offline, { ...clock, at: monday('20:00') });
  await checkOut(server, offline, begun, { ...clock, at: tuesday('05:00') });
  assert.deepEqual(await spans(offline), [[monday('08:00'), monday('17:00')]]);
});
