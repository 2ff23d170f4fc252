import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { chooseBranch, distanceM, flagsOfFix } from '../../src/attendance/geofence.ts';
import { isLate, nearestStart } from '../../src/attendance/late.ts';
import { previewPunches } from '../../src/attendance/preview.ts';
import { checkInRecord, checkOutRecord } from '../../src/attendance/punches.ts';
import { timeOfPunch } from '../../src/attendance/punchTime.ts';
import { isPresent, isVerified } from '../../src/attendance/standing.ts';
import { fromTypedTimes, toTypedTimes } from '../../src/attendance/typedTimes.ts';
import { HOUR_MS, plusDays } from '../../src/days.ts';
import { dayIn, msBetween, plusMs, scheduledAt } from '../../src/zone.ts';

const at = (time, day = '08') => new Date(`2026-06-${day}T${time}Z`).toISOString();
const north = (metres) => ({ lat: metres / 111_194.93, lng: 0 });
const branchAt = (id, metres, radiusM = 150) => ({
  id,
  name: id,
  ...north(metres),
  radiusM,
  shiftStart: '09:00',
});
const home = branchAt('home', 0);
const membership = {
  member: { id: 'wes', displayName: 'Wes', branchIds: ['home'] },
  organisation: { id: 'org', timeZone: 'UTC', lateGraceMin: 10 },
};
const punch = (when, fields) => ({ at: when, sentAt: when, ...north(0), accuracyM: 10, ...fields });
const recordAt = (when, fields) => checkInRecord('one', membership, [home], punch(when, fields), when);

test('zero is a coordinate: seven ten-thousandths of a degree at Greenwich are 78 m', () => {
  assert.equal(distanceM({ lat: 51.4779, lng: 0 }, { lat: 51.4786, lng: 0 }), 78);
  assert.equal(distanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }), 111);
});

test('a distance is the same both ways, and at most half way round the Earth', async () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const holds = (a, b) =>
    distanceM(a, b) === distanceM(b, a) && distanceM(a, b) <= 20_015_087 && distanceM(a, a) === 0;
  await fc.assert(fc.property(point, point, holds), { seed: 1 });
});

test('radius plus accuracy is inside, 100 m is not low, and unknown accuracy gives no allowance', () => {
  const flags = (metres, accuracyM) => flagsOfFix(home, { ...north(metres), accuracyM });
  assert.deepEqual(flags(170, 20), []);
  assert.deepEqual(flags(171, 20), ['outside']);
  assert.deepEqual(flags(250, 100), []);
  assert.deepEqual(flags(250, 100.1), ['low_accuracy']);
  assert.deepEqual(flags(150, null), ['low_accuracy']);
  assert.deepEqual(flags(151, undefined), ['outside', 'low_accuracy']);
});

test('only a good, unmocked reading at a branch is verified', () => {
  assert.equal(isVerified(recordAt(at('09:00'))), true);
  for (const fields of [{ accuracyM: 101 }, { accuracyM: null }, { mocked: true }, north(600)]) {
    assert.equal(isVerified(recordAt(at('09:00'), fields)), false);
  }
  assert.equal(isVerified(checkInRecord('one', membership, [], punch(at('09:00')), at('09:00'))), false);
});

test('a check-in goes to one’s own fence, then to any fence, then to the nearest of one’s own', () => {
  const branches = [home, branchAt('yard', 900, 1000), branchAt('neighbour', 400), branchAt('far', 5000)];
  const chosen = (metres, own = ['home', 'yard']) =>
    chooseBranch(branches, own, { ...north(metres), accuracyM: 0 })?.id;
  assert.deepEqual(
    [100, 400, 5000, 4000].map((metres) => chosen(metres)),
    ['home', 'yard', 'far', 'yard'],
  );
  assert.equal(chosen(4000, []), undefined);
});

test('a punch that arrived late is not verified', () => {
  const late = checkInRecord(
    'one',
    membership,
    [home],
    punch(at('08:00'), { sentAt: at('09:00') }),
    at('09:00'),
  );
  assert.deepEqual([late.warnings, isVerified(late)], [['synced_late'], false]);
});

test('a rough reading goes to one’s own branch, unless that is out of all reach', () => {
  const branches = [home, branchAt('neighbour', 3000), branchAt('far', 50_000)];
  const chosen = (metres, accuracyM, own = ['home']) =>
    chooseBranch(branches, own, { ...north(metres), accuracyM })?.id;
  assert.deepEqual(
    [chosen(2000, 1600), chosen(3000, 1600), chosen(3000, 100), chosen(50_000, 1600), chosen(3000, 1600, [])],
    ['home', 'home', 'neighbour', 'far', 'neighbour'],
  );
});

test('yesterday’s shift is not the present one, and a night is for a few hours after it', () => {
  const shift = (inAt, outAt) => ({ ...recordAt(inAt), outAt, status: 'closed' });
  assert.equal(isPresent(shift(at('09:00'), at('17:00')), at('23:59')), true);
  assert.equal(isPresent(shift(at('09:00'), at('17:00')), at('07:00', '09')), false);
  assert.equal(isPresent(shift(at('22:00'), at('06:00', '09')), at('07:00', '09')), true);
  assert.equal(isPresent(shift(at('22:00'), at('06:00', '09')), at('21:00', '09')), false);
});

test('lateness is judged against the nearest start, to the second', () => {
  const late = (inAt, shiftStart, timeZone = 'UTC') =>
    isLate({ inAt, shiftStart, timeZone, lateGraceMin: 10 }, []);
  assert.equal(late(at('09:10:00'), '09:00'), false);
  assert.equal(late(at('09:10:01'), '09:00'), true);
  assert.equal(late(at('00:30'), '22:00'), true);
  assert.equal(late(at('23:50'), '00:00'), false);
  assert.equal(late(at('03:45'), '09:00', 'Asia/Kolkata'), true);
  assert.equal(late('2026-03-29T07:10:01.000Z', '09:00', 'Europe/Berlin'), true);
  assert.equal(late(at('15:00'), null), false);
});

test('the nearest start is the nearest of three days’, the earlier in a tie, also around a change of the clocks', async () => {
  const zones = fc.constantFrom('UTC', 'Europe/Berlin', 'Australia/Lord_Howe', 'America/St_Johns');
  const starts = fc.constantFrom('00:00', '02:30', '09:00', '23:30');
  const holds = (zone, shiftStart, halfHours) => {
    const inAt = plusMs('2026-03-26T00:00:00.000Z', (halfHours * HOUR_MS) / 2);
    const [nearest] = [-1, 0, 1]
      .map((days) => scheduledAt(plusDays(dayIn(inAt, zone), days), shiftStart, zone))
      .sort((one, other) => Math.abs(msBetween(one, inAt)) - Math.abs(msBetween(other, inAt)));
    return nearestStart(inAt, shiftStart, zone) === nearest;
  };
  await fc.assert(fc.property(zones, starts, fc.nat(12 * 48), holds), { seed: 1, numRuns: 2000 });
});

test('only the first check-in for a start can be late', () => {
  const lateAfter = (inAt, outAt) => isLate(recordAt(at('13:00')), [{ inAt, outAt }]);
  assert.equal(lateAfter(at('09:00'), at('12:00')), false);
  assert.equal(lateAfter(at('08:55'), null), false);
  assert.equal(lateAfter(at('07:00'), at('08:59')), true);
  assert.equal(lateAfter(at('09:00', '07'), null), true);
  assert.equal(lateAfter(at('14:00'), at('15:00')), true);
});

test('a wrong clock shifts a fresh or future punch, and leaves an older one', () => {
  const settle = (made, sent) => timeOfPunch({ at: at(made), sentAt: at(sent) }, at('12:00'));
  assert.deepEqual(settle('11:55', '11:55'), { at: at('11:55'), phoneAt: null, warnings: [] });
  assert.deepEqual(settle('11:54:59', '12:00').warnings, ['synced_late']);
  assert.deepEqual(settle('09:58', '10:00'), {
    at: at('11:58'),
    phoneAt: at('09:58'),
    warnings: ['clock_skew'],
  });
  assert.deepEqual(settle('13:00', '14:00'), {
    at: at('11:00'),
    phoneAt: at('13:00'),
    warnings: ['clock_skew', 'synced_late'],
  });
  assert.equal(settle('09:00', '14:00').at, at('09:00'));
  assert.equal(settle('09:00', '10:00').at, at('09:00'));
  assert.equal(settle('12:05', '12:00').at, at('12:05'));
  assert.throws(() => settle('12:05:01', '12:00'), { code: 'invalid' });
});

test('a check-out dated before its check-in ends the record where it began', () => {
  const { outAt, outPhoneAt, warnings } = checkOutRecord(
    recordAt(at('09:00')),
    home,
    punch(at('08:58')),
    at('09:01'),
  );
  assert.deepEqual([outAt, outPhoneAt, warnings], [at('09:00'), at('08:58'), ['clock_skew']]);
});

test('with no network, Monday’s forgotten record closes and Tuesday’s punches stand on their own', () => {
  const local = (direction, recordId, when) => ({ direction, recordId, punch: punch(when) });
  const punches = [
    local('in', 'monday', at('08:00')),
    local('in', 'tuesday', at('09:30', '09')),
    local('out', 'tuesday', at('12:00', '09')),
  ];
  const preview = (count, now) =>
    previewPunches([], punches.slice(0, count), { membership, branches: [home], now }).map(
      ({ status, outAt, flags }) => [status, outAt, flags],
    );
  assert.deepEqual(preview(1, at('00:00', '09')), [['open', null, []]]);
  assert.deepEqual(preview(1, at('08:00', '09')), [['closed', null, ['no_checkout']]]);
  assert.deepEqual(preview(3, at('13:00', '09')), [
    ['closed', at('12:00', '09'), ['late']],
    ['closed', null, ['no_checkout']],
  ]);
});

test('a queued check-in that the server already has is not shown twice', () => {
  const known = { ...recordAt(at('09:00')), flags: ['edited'] };
  const queued = [{ direction: 'in', recordId: known.id, punch: punch(at('09:00')) }];
  assert.deepEqual(previewPunches([known], queued, { membership, branches: [home], now: at('10:00') }), [
    known,
  ]);
});

test('queued punches end the record that a manager began, at each stage of their delivery', () => {
  const added = { ...recordAt(at('08:00')), id: 'added', inLat: null, inLng: null, flags: ['edited'] };
  const queuedIn = { direction: 'in', recordId: 'own', punch: punch(at('07:55')) };
  const queuedOut = { direction: 'out', recordId: 'own', punch: punch(at('17:00')) };
  for (const queue of [[queuedIn, queuedOut], [{ ...queuedIn, answer: added }, queuedOut], [queuedOut]]) {
    const shown = previewPunches([added], queue, { membership, branches: [home], now: at('17:00') });
    assert.deepEqual(
      shown.map(({ id, inAt, outAt }) => [id, inAt, outAt]),
      [['added', at('08:00'), at('17:00')]],
    );
  }
});

test('a queued check-in does not join a record that was closed early', () => {
  const closed = { ...recordAt(at('08:00')), status: 'closed', flags: ['no_checkout'] };
  const queue = [{ direction: 'in', recordId: 'again', punch: punch(at('09:00')) }];
  const [newest] = previewPunches([closed], queue, { membership, branches: [home], now: at('09:00') });
  assert.deepEqual([newest.id, newest.status], ['again', 'open']);
});

test('a phone that is 12 hours fast shows its check-out at the true time', () => {
  const queue = [{ direction: 'out', recordId: 'one', punch: punch(at('05:00', '09')) }];
  const surroundings = { membership, branches: [home], now: at('17:00'), skewMs: -12 * 3_600_000 };
  assert.equal(previewPunches([recordAt(at('08:00'))], queue, surroundings)[0].outAt, at('17:00'));
});

test('a phone that was 12 hours slow and has been put right still offers the check-out', () => {
  const surroundings = { membership, branches: [home], now: at('05:00', '09'), skewMs: 12 * 3_600_000 };
  assert.equal(previewPunches([recordAt(at('08:00'))], [], surroundings)[0].status, 'open');
});

test('a time that a manager leaves alone keeps its instant, and one that the clocks skipped is refused', () => {
  const zone = 'Europe/Berlin';
  const shown = { inAt: '2026-10-24T20:00:41.000Z', outAt: '2026-10-25T01:30:00.000Z' };
  const typed = toTypedTimes(shown, zone);
  assert.deepEqual(typed, { day: '2026-10-24', inAt: '22:00', outAt: '02:30', endsNextDay: true });
  assert.deepEqual(fromTypedTimes(typed, zone, shown), shown);
  assert.throws(() => fromTypedTimes({ ...typed, outAt: '' }, zone, shown), /void the record/);
  assert.throws(
    () => fromTypedTimes({ ...typed, day: '2026-03-28' }, zone),
    (error) => 'outAt' in error.fields,
  );
});
