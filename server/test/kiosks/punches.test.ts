import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isVerified } from '@gig/core/attendance/standing';
import { DAY_MS, plusDays } from '@gig/core/days';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { givePin, startKiosk } from '../support/kiosks.ts';
import { kindsOf, payrollOf } from '../support/pay.ts';
import { serverForFile } from '../support/suite.ts';
import { at, MONDAY } from '../support/time.ts';

const server = await serverForFile({ now: at('08:00') });
const DAY = `from=${MONDAY}&to=${MONDAY}`;
const clockAt = (time) => server.setClock(at(time));

async function siteWithKiosk(options) {
  clockAt('08:00');
  const site = await staffedSite(server, { seats: 20, ...options });
  const { owner, manager, worker, branch, addBranch } = site;
  await givePin(worker);
  return {
    ...site,
    kiosk: await startKiosk(server, manager, branch),
    hilltop: await addBranch({ name: 'Hilltop', ...north(9000) }),
    records: async () => (await owner.get(`attendance?${DAY}`)).items,
  };
}

const names = async (kiosk) => (await kiosk.people()).map(({ displayName }) => displayName);
const entryOf = async (kiosk, person) => (await kiosk.people()).find(({ id }) => id === person.id);
const minutesOf = async (person) =>
  (await person.get(`time-entries?${DAY}`)).items.reduce((sum, { minutes }) => sum + minutes, 0);

test('a day at the kiosk makes a verified record that says where it came from, and drafts its hours', async () => {
  const { worker, branch, kiosk, records } = await siteWithKiosk();
  for (const [time, action] of Object.entries({ '09:02': 'in', '12:00': 'start', '12:31': 'end' })) {
    clockAt(time);
    await kiosk.punch(worker, action, north(40));
    assert.partialDeepStrictEqual(await entryOf(kiosk, worker), {
      inAt: at('09:02'),
      isOnBreak: action === 'start',
    });
  }
  clockAt('17:33');
  await kiosk.punch(worker, 'out');

  const [record] = await records();
  assert.partialDeepStrictEqual(record, {
    branchId: branch.id,
    inKioskId: kiosk.id,
    outKioskId: kiosk.id,
    inDistanceM: 40,
    outAt: at('17:33'),
    breaks: [{ start: at('12:00'), end: at('12:31') }],
  });
  assert.ok(isVerified(record));
  assert.equal(await minutesOf(worker), 8 * 60);
});

test('a tablet that has been carried to another branch punches at its own, outside the fence', async () => {
  const { worker, branch, kiosk, hilltop, records } = await siteWithKiosk();
  await kiosk.punch(worker, 'in', { lat: hilltop.lat, lng: hilltop.lng });
  assert.partialDeepStrictEqual((await records())[0], { branchId: branch.id, flags: ['outside'] });
});

test('a phone cannot say that it is a kiosk', async () => {
  const { worker, branch, kiosk } = await siteWithKiosk();
  const record = await checkIn(server, worker, { kiosk: { id: kiosk.id, branchId: branch.id } });
  assert.equal(record.inKioskId, null);
});

test('a punch made offline is kept with its time, and each one sends the record to review as unchecked', async () => {
  const { manager, worker, kiosk, records } = await siteWithKiosk();
  const { pass } = await entryOf(kiosk, worker);
  clockAt('18:00');
  for (const [time, action] of Object.entries({
    '09:00': 'in',
    '12:00': 'start',
    '12:30': 'end',
    '17:00': 'out',
  })) {
    await kiosk.press(worker, action, { pass, at: at(time) });
    const [record] = await records();
    assert.deepEqual([record.warnings, record.needsReview], [['synced_late', 'unchecked'], true]);
    await manager.post(`attendance/${record.id}/review`, {});
  }
  assert.partialDeepStrictEqual(await records(), [{ inAt: at('09:00'), outAt: at('17:00') }]);
});

test('a PIN that was checked just before the signal went still counts when the punch syncs', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  const { pass } = await kiosk.enterPin(worker);
  clockAt('15:00');
  await kiosk.press(worker, 'in', { pass, at: at('08:01') });
  assert.partialDeepStrictEqual(await records(), [{ warnings: ['synced_late'], needsReview: false }]);
});

test('a pass proves nothing of another person, another kiosk or a later hour, nor once it is altered', async () => {
  const { manager, worker, branch, hire, kiosk, records } = await siteWithKiosk();
  const [colleague, third] = [await hire('worker', { branch }), await hire('worker', { branch })];
  const { pass } = await kiosk.enterPin(worker);
  await kiosk.press(colleague, 'in', { pass });
  await kiosk.press(third, 'in', { pass: (await entryOf(kiosk, third)).pass.replace('listed', 'checked') });
  await givePin(manager);
  const second = await startKiosk(server, manager, branch);
  await second.press(manager, 'in', { pass: (await kiosk.enterPin(manager)).pass });
  clockAt('09:00');
  await kiosk.press(worker, 'in', { pass });
  assert.deepEqual(
    (await records()).map(({ warnings }) => warnings),
    Array(4).fill(['unchecked']),
  );
});

test('a punch that is sent twice is stored once', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  const send = (action) => kiosk.press(worker, action, {}, { 'idempotency-key': action });
  const [first, second] = await Promise.all([send('in'), send('in')]);
  assert.deepEqual(first, second);
  await Promise.all([send('out'), send('out')]);
  const [record, ...others] = await records();
  assert.deepEqual([(await worker.get(`attendance/${record.id}`)).history, others], [[], []]);
});

test('a record that a phone began ends at the kiosk, and the other way round', async () => {
  const { owner, worker, kiosk, records } = await siteWithKiosk();
  await checkIn(server, worker);
  clockAt('12:00');
  assert.equal((await kiosk.enterPin(worker)).inAt, at('08:00'));
  await kiosk.punch(worker, 'out');
  clockAt('13:00');
  const id = randomUUID();
  await kiosk.punch(worker, 'in', { id });
  clockAt('17:00');
  await checkOut(server, worker, { id });
  assert.deepEqual(
    (await records()).map(({ inKioskId, outKioskId, warnings }) => [inKioskId, outKioskId, warnings]),
    [
      [kiosk.id, null, []],
      [null, kiosk.id, []],
    ],
  );
  const lines = (await owner.get(`attendance.csv?${DAY}`)).trim().split('\r\n');
  assert.deepEqual(
    lines.map((line) => line.split(',').at(-1)),
    ['Kiosk', 'out', 'in'],
  );
});

test('checking in and out on both the phone and the kiosk makes one record, with the others in its history', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  const record = await checkIn(server, worker);
  clockAt('08:02');
  await kiosk.punch(worker, 'in');
  clockAt('16:00');
  await checkOut(server, worker, record);
  clockAt('16:05');
  await kiosk.punch(worker, 'out');
  assert.partialDeepStrictEqual(await records(), [{ inAt: at('08:00'), outAt: at('16:00') }]);
  const { history } = await worker.get(`attendance/${record.id}`);
  assert.deepEqual(
    [(await records()).length, history.map(({ kind, reading }) => [kind, reading.kioskId])],
    [1, ['check_in_kept', 'check_out_kept'].map((kind) => [kind, kiosk.id])],
  );
});

test('an offline check-out ends the record that ran then, and not one that the phone has begun since', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  clockAt('14:00');
  await checkIn(server, worker);
  await kiosk.press(worker, 'in', { at: at('08:00') });
  await kiosk.press(worker, 'out', { at: at('12:00') });
  assert.deepEqual(
    (await records()).map(({ inAt, outAt }) => [inAt, outAt]),
    [
      [at('14:00'), null],
      [at('08:00'), at('12:00')],
    ],
  );
});

test('a check-out with no check-in is kept for a manager, and makes no hours', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  clockAt('18:00');
  await assert.rejects(kiosk.press(worker, 'start', { at: at('12:00') }), { code: 'bad_transition' });
  await kiosk.press(worker, 'out', { at: at('17:00') });
  assert.partialDeepStrictEqual(await records(), [
    { inAt: at('17:00'), outAt: at('17:00'), warnings: ['no_checkin'], needsReview: true },
  ]);
  assert.equal(await minutesOf(worker), 0);
});

test('a check-out with no check-in is not late, and holds pay up until a manager gives it a start', async () => {
  const { owner, manager, worker, kiosk, records } = await siteWithKiosk({ branch: { shiftStart: '09:00' } });
  const june = { from: '2026-06-01', to: '2026-06-30' };
  const exceptions = async () => kindsOf(await payrollOf(owner, june));
  clockAt('17:00');
  await kiosk.punch(worker, 'out');
  await owner.post('payroll/draft', june);
  const [{ id, flags }] = await records();
  assert.deepEqual([flags, await exceptions()], [[], ['no_hours']]);
  await manager.patch(`attendance/${id}`, { inAt: at('10:00'), reason: 'Forgot' });
  assert.ok((await records())[0].flags.includes('late'));
  assert.deepEqual([await minutesOf(worker), await exceptions()], [7 * 60, ['unsubmitted']]);
});

test('a check-in on the morning after a forgotten check-out begins a record of its own, also from offline', async () => {
  const tuesday = plusDays(MONDAY, 1);
  for (const syncsAt of ['08:00', '09:00', '16:00']) {
    const { owner, worker, kiosk } = await siteWithKiosk();
    clockAt('18:00');
    await kiosk.punch(worker, 'in');
    server.setClock(at(syncsAt, tuesday));
    await kiosk.press(worker, 'in', { at: at('08:00', tuesday) });
    server.setClock(at('17:00', tuesday));
    await kiosk.punch(worker, 'out');
    assert.partialDeepStrictEqual((await owner.get(`attendance?from=${MONDAY}&to=${tuesday}`)).items, [
      { inAt: at('08:00', tuesday), outAt: at('17:00', tuesday) },
      { inAt: at('18:00'), outAt: null, flags: ['no_checkout'], needsReview: true },
    ]);
  }
});

test('a tablet whose clock is an hour slow has its punches and breaks put right', async () => {
  const { worker, kiosk, records } = await siteWithKiosk();
  await kiosk.punch(worker, 'in', { at: at('07:00'), sentAt: at('07:00') });
  clockAt('12:00');
  await kiosk.punch(worker, 'start', { at: at('11:00'), sentAt: at('11:00') });
  const [{ inAt, breaks, warnings }] = await records();
  assert.deepEqual([inAt, breaks[0].start, warnings], [at('08:00'), at('12:00'), ['clock_skew']]);
});

test('it lists its branch’s people and today’s stand-ins, and an Owner only once they have a PIN', async () => {
  const { owner, branch, hire, hilltop, kiosk } = await siteWithKiosk();
  const standIn = await hire('worker', { branch: hilltop, name: 'Bo Stand' });
  const stranger = await hire('worker', { branch: hilltop, name: 'Cy Far' });
  await owner.patch(`members/${owner.id}`, { branchIds: [branch.id] });
  await hire('worker', { branch, name: 'Wes Amari' });
  const shift = { branchId: branch.id, start: at('10:00'), end: at('18:00'), published: true };
  await owner.post('shifts', { ...shift, memberId: standIn.id });
  assert.deepEqual(await names(kiosk), ['Bo Stand', 'Mina Patel', 'Wes Amari', 'Wes Amari']);
  assert.deepEqual(
    (await kiosk.people()).map(({ note }) => note),
    [undefined, undefined, '#1', '#2'],
  );
  await assert.rejects(kiosk.press(stranger, 'in'), { status: 404 });
  await assert.rejects(kiosk.press(owner, 'in'), { status: 404 });

  await givePin(owner);
  clockAt('19:00');
  assert.deepEqual(await names(kiosk), ['Mina Patel', 'Olivia Hart', 'Wes Amari', 'Wes Amari']);
});

test('somebody who has moved keeps the punches that were waiting, and can check out, and then is gone', async () => {
  const { owner, worker, branch, hilltop, kiosk, records } = await siteWithKiosk();
  const { pass } = await entryOf(kiosk, worker);
  clockAt('12:00');
  await owner.patch(`members/${worker.id}`, { branchIds: [hilltop.id] });
  await kiosk.press(worker, 'in', { pass, at: at('09:00') });
  await kiosk.punch(worker, 'out');
  assert.partialDeepStrictEqual(await records(), [{ branchId: branch.id, outAt: at('12:00') }]);
  assert.deepEqual(await names(kiosk), ['Mina Patel']);
  await assert.rejects(kiosk.enterPin(worker), { status: 404 });
  server.advanceClock(31 * DAY_MS);
  await assert.rejects(kiosk.press(worker, 'in', { pass }), { status: 404 });
});

test('somebody who has left keeps their last day, with nothing left running, and gets no later one', async () => {
  const { owner, worker, kiosk, records } = await siteWithKiosk();
  const { pass } = await entryOf(kiosk, worker);
  clockAt('18:00');
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await assert.rejects(kiosk.enterPin(worker), { status: 404 });
  await kiosk.press(worker, 'in', { pass, at: at('09:00') });
  assert.equal((await records())[0].status, 'closed');
  await kiosk.press(worker, 'out', { pass, at: at('17:00') });
  assert.partialDeepStrictEqual(await records(), [{ outAt: at('17:00'), needsReview: true }]);
  server.advanceClock(DAY_MS);
  await assert.rejects(kiosk.press(worker, 'in', { pass }), { message: /no longer works here/ });
});

test('a revoked kiosk lists nobody and checks no PIN, and delivers only what it made before, for 14 days', async () => {
  const { manager, worker, kiosk, records } = await siteWithKiosk();
  const { pass } = await entryOf(kiosk, worker);
  const REVOKED = { code: 'access_removed' };
  clockAt('12:00');
  await manager.post(`kiosks/${kiosk.id}/revoke`, {});
  clockAt('18:00');
  await manager.post(`kiosks/${kiosk.id}/revoke`, {});
  await assert.rejects(kiosk.people(), REVOKED);
  await assert.rejects(kiosk.enterPin(worker), REVOKED);
  await kiosk.press(worker, 'in', { pass, at: at('09:00') });
  await assert.rejects(kiosk.press(worker, 'out', { pass, at: at('17:00') }), REVOKED);
  assert.partialDeepStrictEqual(await records(), [{ inAt: at('09:00'), outAt: null }]);
  server.advanceClock(14 * DAY_MS);
  await assert.rejects(kiosk.press(worker, 'out', { pass, at: at('11:00') }), REVOKED);
});

test('a kiosk that is revoked as lost delivers nothing', async () => {
  const { manager, worker, kiosk } = await siteWithKiosk();
  clockAt('12:00');
  await manager.post(`kiosks/${kiosk.id}/revoke`, { isLost: true });
  await assert.rejects(kiosk.press(worker, 'in', { at: at('09:00') }), { code: 'access_removed' });
});

test('with attendance off it takes only what was waiting, and can still be revoked', async () => {
  const { owner, manager, worker, kiosk } = await siteWithKiosk();
  clockAt('12:00');
  await owner.patch('', { modules: { attendance: false } });
  clockAt('13:00');
  await assert.rejects(kiosk.people(), { code: 'module_off' });
  await kiosk.press(worker, 'in', { at: at('09:00') }, { 'made-at': at('09:00') });
  await assert.rejects(kiosk.press(worker, 'out', {}, { 'made-at': at('13:00') }), { code: 'module_off' });
  assert.equal((await manager.get('kiosks')).items.length, 1);
  await manager.post(`kiosks/${kiosk.id}/revoke`, {});
});

test('one person’s daily limit refuses their punch outright, so that the queue goes on to the next person', async () => {
  const { manager, worker, kiosk } = await siteWithKiosk();
  server.api.usage.punches.add(`${worker.id} attendance`, server.now(), 1e6);
  await assert.rejects(kiosk.press(worker, 'in'), { status: 409, code: 'limit_reached' });
  await kiosk.press(manager, 'in');
});

test('a kiosk outlasts the manager who set it up, says when it was last heard, and keeps its branch from being deleted', async () => {
  const { owner, manager, hilltop, kiosk } = await siteWithKiosk();
  await owner.patch(`members/${manager.id}`, { status: 'deactivated' });
  clockAt('09:00');
  assert.deepEqual(await names(kiosk), ['Wes Amari']);
  assert.equal((await owner.get('kiosks')).items[0].heardAt, at('09:00'));

  const { id } = await startKiosk(server, owner, hilltop);
  await assert.rejects(owner.delete(`branches/${hilltop.id}`), { message: /still has kiosks/ });
  await owner.post(`kiosks/${id}/revoke`, {});
  await owner.delete(`branches/${hilltop.id}`);
});
