import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { compareWithPunches } from '@gig/core/time/comparison';
import { north, staffedSite } from '../support/attendance.ts';
import { SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW, weekOf } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

const [SUNDAY, TUESDAY, WEEK_BEFORE] = ['2026-06-07', '2026-06-09', '2026-06-01'];
const reason = 'As the site book has it';

const punch = (when, { lat, lng } = SITE) => ({ at: when, sentAt: NOW, lat, lng, accuracyM: 10 });
const press = (person, { id }, action, time, day) =>
  person.post(`attendance/${id}/breaks`, { action, at: at(time, day) });
const begin = (person, time, place, day) => person.post('attendance/check-in', punch(at(time, day), place));
const end = (person, { id }, time, place, day) =>
  person.post(`attendance/${id}/check-out`, punch(at(time, day), place));
const work = async (person, from, to, place, day) =>
  end(person, await begin(person, from, place, day), to, place, day);
const correct = (manager, { id }, changes) => manager.patch(`attendance/${id}`, { ...changes, reason });

const brief = ({ start, end, breakMin, travel }) =>
  [`${start.slice(11, 16)}-${end?.slice(11, 16)}`, breakMin && `less ${breakMin}`, travel && 'travel']
    .filter(Boolean)
    .join(' ');
const hoursOf = async (person, monday) => (await weekOf(person, monday)).map(brief);
const totalOf = async (person) => (await person.get('home')).time.minutes;

async function verdictsOf(person) {
  const { items } = await person.get(`timesheets/records?from=${WEEK_BEFORE}&to=${TUESDAY}`);
  return compareWithPunches(items, await weekOf(person), 90).map(({ verdict }) => verdict);
}

test('09:02 to 17:33 with a 31-minute break is 8 hours, with no further tap', async () => {
  const { worker, branch } = await staffedSite(server);
  const record = await begin(worker, '09:02');
  await press(worker, record, 'start', '12:10');
  await press(worker, record, 'start', '12:11');
  await press(worker, record, 'end', '12:41');
  await press(worker, record, 'end', '12:42');
  assert.deepEqual(await weekOf(worker), []);

  await end(worker, record, '17:33');
  const draft = {
    minutes: 480,
    breakMin: 31,
    status: 'draft',
    branchId: branch.id,
    recordId: record.id,
    edited: false,
  };
  assert.partialDeepStrictEqual(await weekOf(worker), [draft]);
  assert.deepEqual(await verdictsOf(worker), ['match']);
});

test('a check-out ends a running break, and an end that waited on another phone shortens it', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await begin(worker, '09:00');
  await press(worker, record, 'start', '12:00');
  assert.deepEqual((await end(worker, record, '17:00')).breaks, [{ start: at('12:00'), end: at('17:00') }]);
  assert.deepEqual(await hoursOf(worker), ['09:00-17:00 less 300']);
  await press(worker, record, 'end', '12:30');
  assert.deepEqual(await hoursOf(worker), ['09:00-17:00 less 30']);
  await assert.rejects(press(manager, record, 'start', '14:00'), { status: 403 });
  await correct(manager, record, { inAt: at('12:20') });
  assert.deepEqual(await hoursOf(worker), ['12:20-17:00 less 10']);
});

test('breaks stay with a check-in that joined another record and then turns out to be a shift of its own', async () => {
  const { worker, manager } = await staffedSite(server);
  const FRIDAY = NOW.slice(0, 10);
  const begun = await manager.post('attendance', { memberId: worker.id, inAt: at('09:00', FRIDAY), reason });
  const early = { id: randomUUID() };
  const joined = await worker.post('attendance/check-in', { ...early, ...punch(at('05:30', FRIDAY)) });
  assert.equal(joined.id, begun.id);
  await press(worker, early, 'start', '07:00', FRIDAY);
  await press(worker, early, 'end', '07:20', FRIDAY);
  await press(worker, early, 'start', '08:20', FRIDAY);
  await end(worker, early, '08:30', SITE, FRIDAY);
  await end(worker, begun, '17:00', SITE, FRIDAY);
  assert.deepEqual(await hoursOf(worker), ['05:30-08:30 less 30', '09:00-17:00']);
});

test('a break that was pressed after a manager’s guess at the end counts once the real check-out is used', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await begin(worker, '09:00');
  await correct(manager, record, { outAt: at('12:00') });
  await press(worker, record, 'start', '13:00');
  await press(worker, record, 'end', '13:30');
  await end(worker, record, '17:00');
  assert.deepEqual(await hoursOf(worker), ['09:00-12:00']);
  await correct(manager, record, { outAt: at('17:00') });
  assert.deepEqual(await hoursOf(worker), ['09:00-17:00 less 30']);
});

test('a draft fills only what a timer leaves, whether it stops before the check-out or after', async () => {
  const { worker } = await staffedSite(server);
  const start = async (time, day) => (await worker.post('time-entries', { start: at(time, day) })).items[0];
  await worker.patch(`time-entries/${(await start('10:00')).id}`, { end: at('12:00') });
  await work(worker, '09:00', '17:00');
  assert.deepEqual(await hoursOf(worker), ['09:00-10:00', '10:00-12:00', '12:00-17:00']);
  assert.equal(await totalOf(worker), 480);

  const timer = await start('15:00', TUESDAY);
  await work(worker, '09:00', '17:00', SITE, TUESDAY);
  await worker.patch(`time-entries/${timer.id}`, { end: at('17:05', TUESDAY) });
  assert.deepEqual((await hoursOf(worker)).slice(3), ['09:00-15:00', '15:00-17:05']);
});

test('typed hours take the place of untouched drafts, and give it back when deleted', async () => {
  const { worker } = await staffedSite(server);
  await work(worker, '09:00', '17:00');
  const typed = await log(worker, '09:00', '17:00', { breakMin: 30 });
  assert.equal(await totalOf(worker), 450);
  assert.deepEqual(await verdictsOf(worker), ['match']);
  await worker.delete(`time-entries/${typed.id}`);
  assert.deepEqual(await hoursOf(worker), ['09:00-17:00']);

  await worker.post('timesheets/submit', { weekStart: MONDAY });
  await assert.rejects(log(worker, '10:00', '11:00'), { code: 'overlap' });
});

test('untouched drafts follow a correction, a void and a restore', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await work(worker, '09:00', '17:00');
  const [{ id }] = await weekOf(worker);
  await correct(manager, record, { inAt: at('08:30'), outAt: at('16:00') });
  assert.partialDeepStrictEqual(await weekOf(worker), [{ id, minutes: 450 }]);
  await correct(manager, record, { voided: true });
  assert.deepEqual(await weekOf(worker), []);
  await correct(manager, record, { voided: false });
  assert.equal(await totalOf(worker), 450);

  await correct(manager, record, { inAt: at('09:00', WEEK_BEFORE), outAt: at('12:00', WEEK_BEFORE) });
  assert.deepEqual([await hoursOf(worker, WEEK_BEFORE), await hoursOf(worker)], [['09:00-12:00'], []]);
  await correct(manager, record, { inAt: at('00:00'), outAt: at('20:00') });
  assert.deepEqual(await hoursOf(worker), ['00:00-16:00', '16:00-20:00']);
});

for (const how of ['edited', 'submitted', 'approved']) {
  test(`${how} hours stay when their record changes, and then differ from it`, async () => {
    const { worker, manager } = await staffedSite(server);
    const record = await work(worker, '09:00', '17:00');
    const [{ id }] = await weekOf(worker);
    if (how === 'edited') await worker.patch(`time-entries/${id}`, { end: at('16:50') });
    else await worker.post('timesheets/submit', { weekStart: MONDAY });
    if (how === 'approved') await manager.post('timesheets/review', { entryIds: [id], status: 'approved' });
    const kept = await weekOf(worker);
    assert.deepEqual([kept.length, await verdictsOf(worker)], [1, ['match']]);

    for (const changes of [
      { outAt: at('19:00') },
      { inAt: at('07:00'), outAt: at('12:00') },
      { voided: true },
      { voided: false },
    ]) {
      await correct(manager, record, changes);
      assert.deepEqual([await weekOf(worker), await verdictsOf(worker)], [kept, ['differs']]);
    }
  });
}

test('a deleted draft does not come back, and the record’s other draft still follows it', async () => {
  const { worker, manager } = await staffedSite(server);
  const typed = await log(worker, '10:00', '12:00');
  const record = await work(worker, '09:00', '17:00');
  await worker.delete(`time-entries/${(await weekOf(worker))[0].id}`);
  await correct(manager, record, { inAt: at('08:00'), outAt: at('18:00') });
  assert.deepEqual(await hoursOf(worker), ['10:00-12:00', '12:00-18:00']);
  await worker.delete(`time-entries/${typed.id}`);
  await worker.delete(`time-entries/${(await weekOf(worker))[0].id}`);
  for (const voided of [true, false]) await correct(manager, record, { voided });
  assert.deepEqual([await weekOf(worker), await verdictsOf(worker)], [[], ['no_hours']]);
});

test('a day of four stops with travel and an automatic break is 9.33 hours, in whichever order it syncs', async () => {
  const { owner, worker, branch: yard, addBranch, hire } = await staffedSite(server);
  const [one, other] = [
    await addBranch({ name: 'One', ...north(5000) }),
    await addBranch({ name: 'Other', ...north(9000) }),
  ];
  await owner.patch('', { pay: { autoBreak: { afterMin: 360, breakMin: 30 } } });
  const stops = [
    ['06:55', '07:20', yard],
    ['07:50', '11:30', one],
    ['12:20', '16:00', other],
    ['16:25', '16:45', yard],
  ];
  const late = await hire('worker', { branch: yard });
  for (const stop of stops) await work(worker, ...stop);
  for (const index of [3, 0, 2, 1]) await work(late, ...stops[index]);

  assert.equal(await totalOf(worker), 560);
  assert.deepEqual(await hoursOf(worker), [
    '06:55-07:20',
    '07:20-07:50 travel',
    '07:50-11:30',
    '11:30-12:20 travel',
    '12:20-16:00 less 30',
    '16:00-16:25 travel',
    '16:25-16:45',
  ]);
  assert.deepEqual(await hoursOf(late), await hoursOf(worker));
  assert.deepEqual(await verdictsOf(worker), ['match']);

  // Somebody who worked through it takes the break out, and it goes to no other draft.
  await worker.patch(`time-entries/${(await weekOf(worker))[4].id}`, { breakMin: 0 });
  assert.equal(await totalOf(worker), 590);
});

test('travel is a gap of up to 90 minutes between two branches, and a pressed break spares the automatic one', async () => {
  const { owner, worker, branch, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Other', ...north(5000) });
  await owner.patch('', { pay: { autoBreak: { afterMin: 120, breakMin: 30 } } });
  await work(worker, '05:00', '07:00', branch);
  await work(worker, '07:10', '08:00', branch);
  const record = await work(worker, '09:30', '10:00', other);
  await work(worker, '11:31', '12:00', branch);
  await press(worker, record, 'start', '09:55');
  assert.deepEqual(await hoursOf(worker), [
    '05:00-07:00',
    '07:10-08:00',
    '08:00-09:30 travel',
    '09:30-10:00 less 5',
    '11:31-12:00',
  ]);
});

test('a stop of under a minute still drafts the way to it, and its hours once it is corrected', async () => {
  const { worker, manager, branch, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Other', ...north(5000) });
  const first = await work(worker, '17:00', '17:00', branch, NOW.slice(0, 10));
  await work(worker, '17:30', '17:30', other, NOW.slice(0, 10));
  await correct(manager, first, { inAt: at('16:00', NOW.slice(0, 10)) });
  assert.deepEqual(await hoursOf(worker), ['16:00-17:00', '17:00-17:30 travel']);
});

test('records that overlap pay each minute once', async () => {
  const { worker, manager } = await staffedSite(server);
  await manager.post('attendance', { memberId: worker.id, inAt: at('12:00'), outAt: at('18:00'), reason });
  await work(worker, '09:00', '17:00');
  assert.deepEqual(await hoursOf(worker), ['09:00-17:00', '17:00-18:00']);
});

test('the open piece of a night follows a correction while the submitted one stays', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await begin(worker, '22:00', SITE, SUNDAY);
  await press(worker, record, 'start', '23:00', SUNDAY);
  await press(worker, record, 'end', '23:20', SUNDAY);
  await end(worker, record, '06:00');
  const [sunday] = (await worker.post('timesheets/submit', { weekStart: WEEK_BEFORE })).items;
  await correct(manager, record, { inAt: at('21:00', SUNDAY), outAt: at('07:00') });
  assert.deepEqual(await hoursOf(worker, WEEK_BEFORE), ['22:00-00:00 less 20']);
  assert.partialDeepStrictEqual(await weekOf(worker), [{ groupId: sunday.groupId, minutes: 420 }]);
});

test('a record that finished while drafting was off stays undrafted, whatever is done near it', async () => {
  const { owner, worker, manager } = await staffedSite(server);
  await owner.patch('', { pay: { draftFromPunches: false } });
  const record = await work(worker, '09:00', '17:00');
  await owner.patch('', { pay: { draftFromPunches: true }, modules: { time: false } });
  await work(worker, '07:00', '08:00');
  await owner.patch('', { modules: { time: true } });
  await log(worker, '10:00', '11:00');
  await correct(manager, record, { outAt: at('17:30') });
  await work(worker, '18:00', '19:00');
  assert.deepEqual(await hoursOf(worker), ['10:00-11:00', '18:00-19:00']);
});

test('hours take their branch’s zone, also when they are moved to it', async () => {
  const { worker, addBranch } = await staffedSite(server);
  const chicago = await addBranch({ name: 'Chicago', timeZone: 'America/Chicago', ...north(5000) });
  const inChicago = { timeZone: 'America/Chicago', day: SUNDAY, branchId: chicago.id };
  assert.partialDeepStrictEqual(await log(worker, '01:00', '02:00', { branchId: chicago.id }), inChicago);
  const { id } = await log(worker, '03:00', '04:00');
  assert.partialDeepStrictEqual((await worker.patch(`time-entries/${id}`, { branchId: chicago.id })).items, [
    inChicago,
  ]);
});

test('a check-out does not fail when its draft’s id is taken', async () => {
  const { worker, manager } = await staffedSite(server);
  const id = randomUUID();
  const record = await manager.post('attendance', {
    id,
    memberId: worker.id,
    inAt: at('09:00'),
    outAt: at('10:00'),
    reason,
  });
  const [draft] = await weekOf(worker);
  await correct(manager, record, { voided: true });
  await log(manager, '09:00', '10:00', { id: draft.id });
  await correct(manager, record, { voided: false });
  assert.deepEqual(await verdictsOf(worker), ['no_hours']);
});

test('a break whose end was forgotten goes to review, so its week is not approved with those that match', async (t) => {
  const { worker, owner } = await staffedSite(server);
  const record = await begin(worker, '09:00');
  await press(worker, record, 'start', '12:00');
  assert.partialDeepStrictEqual(await end(worker, record, '17:00'), {
    warnings: ['long_break'],
    needsReview: true,
  });
  server.setClock('2026-06-20T09:00:00Z');
  t.after(() => server.setClock(NOW));
  const approveAll = async () => {
    await owner.post('payroll/approve', { from: '2026-06-01', to: '2026-06-30' });
    return (await worker.get('time-entries?from=2026-06-01&to=2026-06-30')).items.map(({ status }) => status);
  };
  assert.deepEqual(await approveAll(), ['draft']);
  await owner.post(`attendance/${record.id}/review`, {});
  assert.deepEqual(await approveAll(), ['approved']);
});
