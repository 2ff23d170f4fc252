import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromTypedTimes } from '../../src/attendance/typedTimes.ts';
import { typedTimes } from '../../src/time/form.ts';
import { hasNoHours, partsToLog } from '../../src/time/partsToLog.ts';

const at = (time) => `2026-06-08T${time}:00.000Z`;
const shift = (from, to) => ({ inAt: at(from), outAt: at(to), branchId: null });
const entry = (from, to, fields) => ({ start: at(from), end: at(to), held: false, ...fields });
const DAY = shift('09:00', '17:00');

test('a shift has no hours until an entry that counts covers some of it', () => {
  assert.equal(hasNoHours(DAY, [entry('06:00', '09:00'), entry('17:00', '18:00')]), true);
  assert.equal(hasNoHours(DAY, [entry('09:00', '17:00', { held: true })]), true);
  assert.equal(hasNoHours(DAY, [entry('09:30', '12:00')]), false);
});

test('checking in and straight out again is no shift to log', () => {
  assert.equal(hasNoHours(shift('09:00', '09:04'), []), false);
});

test('only gaps of 5 minutes or more are left to log', () => {
  assert.deepEqual(partsToLog(DAY, [entry('09:04', '16:55')], null), [
    { kind: 'gap', span: { start: at('16:55'), end: at('17:00'), breakMin: 0 } },
  ]);
});

test('a break may be typed with its unit', () => {
  const times = { date: '2026-06-08', start: '09:00', end: '17:00', endsNextDay: false };
  for (const breakMin of ['30', ' 30 ', '30m', '30 min', '30 Minutes'])
    assert.equal(typedTimes.parse({ ...times, breakMin }).breakMin, 30);
  assert.equal(typedTimes.safeParse({ ...times, breakMin: 'an hour' }).success, false);
});

test('a check-out before its check-in points to the switch for nights', () => {
  const night = { day: '2026-06-08', inAt: '22:00', outAt: '06:00', endsNextDay: false };
  assert.throws(() => fromTypedTimes(night, 'UTC'), /Ends next day/);
  assert.equal(fromTypedTimes({ ...night, endsNextDay: true }, 'UTC').outAt, '2026-06-09T06:00:00.000Z');
});
