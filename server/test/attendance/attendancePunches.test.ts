import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { checkIn, checkOut, north, punchBody, staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const monday = (time) => new Date(`2026-06-08T${time}Z`).toISOString();
const tuesday = (time) => new Date(`2026-06-09T${time}Z`).toISOString();
const week = async (person, more = '') =>
  (await person.get(`attendance?from=2026-06-07&to=2026-06-14${more}`)).items;
const NINE = { branch: { shiftStart: '09:00' } };

beforeEach(() => server.setClock(monday('08:00')));

test('the server measures both punches against the branch, and flags either', async () => {
  const { worker, branch } = await staffedSite(server);
  const record = await checkIn(server, worker, {
    ...north(80),
    accuracyM: 20,
    flags: ['late'],
    inDistanceM: 0,
  });
  assert.partialDeepStrictEqual(record, {
    branchId: branch.id,
    inDistanceM: 80,
    status: 'open',
    needsReview: false,
  });
  assert.deepEqual([record.flags, record.warnings], [[], []]);

  server.setClock(monday('16:00'));
  const closed = await checkOut(server, worker, record, { ...north(600), accuracyM: 100.5, mocked: true });
  assert.partialDeepStrictEqual(closed, {
    outAt: monday('16:00'),
    outDistanceM: 600,
    status: 'closed',
    needsReview: true,
  });
  assert.deepEqual([closed.flags, closed.warnings], [['outside', 'low_accuracy'], ['mock_location']]);
  assert.deepEqual(await week(worker), [closed]);
});

test('covering at another branch is no fault, and that branch’s manager sees the record', async () => {
  const company = await staffedSite(server);
  const depot = await company.addBranch({ name: 'Depot', ...north(5000) });
  const other = await company.hire('manager', { branch: depot });
  const record = await checkIn(server, company.worker, { ...north(5170), accuracyM: 20.5 });
  assert.deepEqual([record.branchName, record.flags], ['Depot', []]);
  assert.deepEqual(await week(other), [record]);
  assert.deepEqual(await week(company.manager), [record]);
});

test('with the branches module off there is a position, but no geofence and no lateness', async () => {
  const { owner, worker } = await staffedSite(server, NINE);
  await owner.patch('', { modules: { branches: false } });
  server.setClock(monday('11:00'));
  const record = await checkIn(server, worker, north(9000));
  assert.deepEqual(
    [record.branchId, record.inDistanceM, record.flags, record.inLat],
    [null, null, [], north(9000).lat],
  );
});

test('moving a pin, a shift start or the zone leaves history as it was', async () => {
  const { owner, worker, branch } = await staffedSite(server, { ...NINE, timeZone: 'Asia/Kolkata' });
  server.setClock(monday('03:45'));
  const record = await checkIn(server, worker);
  assert.deepEqual(record.flags, ['late']);
  await owner.patch(`branches/${branch.id}`, { ...north(5000), shiftStart: '10:00' });
  await owner.patch('', { timeZone: 'America/Toronto' });
  assert.deepEqual(await week(worker), [record]);
});

test('a check-in sent three times is one record, and other presses at once are refused', async () => {
  const { worker, manager } = await staffedSite(server);
  const send = (person, key) =>
    person.send('POST', 'attendance/check-in', punchBody(server), { 'idempotency-key': key });
  const repeats = await Promise.all([1, 2, 3].map(() => send(worker, 'one')));
  assert.deepEqual(
    repeats.map(({ body }) => body),
    Array(3).fill((await week(worker))[0]),
  );
  assert.equal((await week(worker)).length, 1);

  const presses = await Promise.all(['a', 'b', 'c'].map((key) => send(manager, key)));
  assert.deepEqual(presses.map(({ body }) => body.code ?? body.status).sort(), [
    'already_checked_in',
    'already_checked_in',
    'open',
  ]);
});

test('a return from lunch is not late, and a night shift is one record on its first day', async () => {
  const { worker } = await staffedSite(server, NINE);
  for (const [from, to] of [
    [monday('09:10'), monday('12:00')],
    [monday('13:00'), monday('17:00')],
    [monday('18:05'), tuesday('07:10')],
  ]) {
    server.setClock(from);
    const record = await checkIn(server, worker);
    server.setClock(to);
    assert.deepEqual((await checkOut(server, worker, record)).flags, []);
  }
  assert.deepEqual(
    (await week(worker)).map(({ day }) => day),
    Array(3).fill('2026-06-08'),
  );
  server.setClock(tuesday('09:10:01'));
  assert.deepEqual((await checkIn(server, worker)).flags, ['late']);
});

test('a record left open for over 16 hours is closed on every read and write, with no timer', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(tuesday('00:00'));
  assert.equal((await week(worker))[0].status, 'open');

  server.setClock(tuesday('08:00'));
  const closed = { ...record, status: 'closed', flags: ['no_checkout'], needsReview: true };
  assert.deepEqual(await week(worker), [closed]);
  assert.deepEqual((await worker.get('home')).attendance.recent, [closed]);
  assert.deepEqual(await week(manager, '&only=review'), [closed]);
  assert.deepEqual((await manager.get('home')).attendance.team, { checkedIn: 0, latest: [], toReview: 1 });

  const next = await checkIn(server, worker);
  assert.deepEqual(await week(worker), [next, closed]);
});

test('the timed job stores the closing and tells the manager’s screen', async () => {
  const { worker, manager } = await staffedSite(server);
  const { id } = await checkIn(server, worker);
  const stream = await listen(server, manager);
  server.setClock(tuesday('00:01'));
  await server.runJobs();
  assert.deepEqual((await stream.next('attendance.changed')).ids, [id]);
  stream.close();
  const row = await server.db.selectFrom('attendance').selectAll().where('id', '=', id).executeTakeFirst();
  assert.partialDeepStrictEqual(row, { status: 'closed', outAt: null, flags: '["no_checkout"]' });
});

test('a check-out made in time but synced after the auto-close clears no_checkout', async () => {
  const { worker } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(tuesday('08:00'));
  await server.runJobs();
  const closed = await checkOut(server, worker, record, { at: monday('17:00') });
  assert.deepEqual(
    [closed.outAt, closed.flags, closed.warnings, closed.needsReview],
    [monday('17:00'), [], ['synced_late'], false],
  );
});

test('a check-out after 16 hours, or on a corrected record, is kept in the history', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(tuesday('01:00'));
  assert.partialDeepStrictEqual(await checkOut(server, worker, record), {
    outAt: null,
    flags: ['no_checkout'],
  });
  await manager.patch(`attendance/${record.id}`, { outAt: monday('16:00'), reason: 'Left at four' });
  await checkOut(server, worker, record, { at: monday('17:00'), ...north(40) });

  const { outAt, needsReview, history } = await manager.get(`attendance/${record.id}`);
  assert.deepEqual([outAt, needsReview], [monday('16:00'), true]);
  assert.deepEqual(
    history.map(({ kind, after, reading }) => [kind, after.outAt, reading?.distanceM]),
    [
      ['check_out_kept', tuesday('01:00'), 0],
      ['corrected', monday('16:00'), undefined],
      ['check_out_kept', monday('17:00'), 40],
    ],
  );
});

test('a check-in that syncs after a newer one is kept, takes its check-out, and the day counts once', async () => {
  const { worker, manager } = await staffedSite(server, NINE);
  server.setClock(monday('13:00'));
  const newer = await checkIn(server, worker);
  assert.deepEqual(newer.flags, ['late']);
  const older = await checkIn(server, worker, { at: monday('08:55') });
  assert.deepEqual([older.status, older.warnings], ['closed', ['synced_late', 'overlap']]);
  const finished = await checkOut(server, worker, older, { at: monday('12:00') });
  assert.deepEqual([finished.outAt, finished.flags], [monday('12:00'), []]);

  assert.deepEqual(await week(worker), [{ ...newer, flags: [] }, finished]);
  assert.partialDeepStrictEqual(await manager.get('attendance/summary?day=2026-06-08'), {
    attended: 1,
    open: 1,
    late: 0,
    flagged: 1,
  });
});

test('a late check-in meets a manager’s record, and days of offline punches meet nothing', async () => {
  const { worker, manager } = await staffedSite(server);
  server.setClock('2026-06-11T08:00:00Z');
  await manager.post('attendance', {
    memberId: worker.id,
    inAt: tuesday('08:00'),
    outAt: tuesday('16:00'),
    reason: 'No signal',
  });
  const warnings = [];
  for (const [at, outAt] of [
    [monday('08:00'), monday('12:00')],
    [monday('12:00'), monday('16:00')],
    [tuesday('08:05'), tuesday('16:00')],
  ]) {
    const record = await checkOut(server, worker, await checkIn(server, worker, { at }), { at: outAt });
    assert.deepEqual([record.inAt, record.outAt, record.flags], [at, outAt, []]);
    warnings.push(record.warnings.includes('overlap'));
  }
  assert.deepEqual(warnings, [false, false, true]);
});

test('a phone whose clock is set back cannot hide a late arrival', async () => {
  const { worker } = await staffedSite(server, NINE);
  server.setClock(monday('09:40'));
  const record = await checkIn(server, worker, { at: monday('08:55'), sentAt: monday('08:55') });
  assert.deepEqual(
    [record.inAt, record.inPhoneAt, record.flags, record.warnings],
    [monday('09:40'), monday('08:55'), ['late'], ['clock_skew']],
  );
});

test('a punch queued before the module was switched off is still accepted', async () => {
  const { owner, worker } = await staffedSite(server);
  server.setClock(monday('09:00'));
  await owner.patch('', { modules: { attendance: false } });
  await assert.rejects(checkIn(server, worker), { code: 'module_off' });
  const at = monday('08:30');
  assert.equal(
    (await worker.post('attendance/check-in', punchBody(server, { at }), { 'made-at': at })).inAt,
    at,
  );
});

test('a bad punch is refused at its field, an odd one is taken, and nobody checks out for another', async () => {
  const { worker, manager } = await staffedSite(server);
  for (const fields of [
    { lat: 91 },
    { lng: '0' },
    { accuracyM: -1 },
    { at: 'noon' },
    { at: monday('08:05:01') },
  ]) {
    await assert.rejects(checkIn(server, worker, fields), (error) => Object.keys(fields)[0] in error.fields);
  }
  await checkIn(server, worker, {
    at: '2000-01-01T00:00:00Z',
    sentAt: '2099-01-01T00:00:00Z',
    accuracyM: 1e300,
    lat: 0,
  });
  const record = await checkIn(server, worker, { accuracyM: null });
  assert.deepEqual(record.flags, ['low_accuracy']);
  await assert.rejects(checkOut(server, manager, record), { code: 'forbidden' });
  await assert.rejects(checkOut(server, (await foundCompany(server)).owner, record), { code: 'not_found' });
});
