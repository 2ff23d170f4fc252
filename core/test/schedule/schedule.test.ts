import assert from 'node:assert/strict';
import { test } from 'node:test';
import { patternShifts } from '@gig/core/calendar/patterns';
import { mondayOf, plusDays } from '@gig/core/days';
import { firstClash } from '@gig/core/schedule/patterns';
import { overlaps, requireFitTimes } from '@gig/core/schedule/times';
import { overtimeMinutes, warningsFor } from '@gig/core/schedule/warnings';
import * as fc from 'fast-check';

const NO_OVERTIME = { weeklyMin: null, dailyMin: null, doubleMin: null };

function shift(date, start, end) {
  const day = plusDays('2027-02-28', date);
  return {
    id: day + start,
    day,
    start: `${day}T${start}:00.000Z`,
    end: `${day}T${end}:00.000Z`,
    breakMin: 0,
  };
}

function warn(proposed, shifts, { leave = [], ...overtime } = {}) {
  return warningsFor(
    proposed,
    { shifts, leave },
    { weekStartOf: mondayOf, overtime: { ...NO_OVERTIME, ...overtime } },
  );
}

test('under 11 hours of rest is a warning on either side, but not between the parts of a split shift', () => {
  const late = shift(1, '14:00', '22:00');
  assert.deepEqual(warn(shift(2, '09:00', '17:00'), [late]), []);
  assert.deepEqual(warn(shift(2, '08:59', '17:00'), [late]), [{ kind: 'rest', restMin: 659 }]);
  assert.deepEqual(warn(late, [late, shift(2, '06:00', '14:00')]), [{ kind: 'rest', restMin: 480 }]);
  assert.deepEqual(warn(late, [shift(1, '09:00', '12:00')]), []);
  assert.deepEqual(warn(late, [shift(1, '06:00', '14:00')]), [{ kind: 'rest', restMin: 0 }]);
});

test('an overlap and leave are named', () => {
  const other = shift(1, '06:00', '14:00');
  const leave = [{ startDate: '2027-03-01', endDate: '2027-03-01', halfDay: false, status: 'pending' }];
  assert.deepEqual(warn(shift(1, '13:00', '15:00'), [other], { leave }), [
    { kind: 'overlap', shiftId: other.id },
    { kind: 'leave', status: 'pending', halfDay: false },
  ]);
});

test('a shift that approved leave replaces adds no overtime and takes no rest', () => {
  const three = [1, 2, 3].map((date) => shift(date, '07:00', '19:00'));
  const early = shift(4, '04:00', '16:00');
  const kindsWith = (status) =>
    warn(early, three, {
      weeklyMin: 2400,
      leave: [{ startDate: '2027-03-03', endDate: '2027-03-03', halfDay: false, status }],
    }).map(({ kind }) => kind);
  assert.deepEqual([kindsWith('pending'), kindsWith('approved')], [['rest', 'overtime'], []]);
});

test('overtime is what the shift adds to its week, and there is none until a threshold is set', () => {
  const three = [1, 2, 3].map((date) => shift(date, '07:00', '19:00'));
  const fourth = shift(4, '07:00', '19:00');
  assert.deepEqual(warn(fourth, three), []);
  assert.deepEqual(warn(fourth, three, { weeklyMin: 2400 }), [{ kind: 'overtime', overtimeMin: 480 }]);
  assert.deepEqual(warn(shift(8, '07:00', '19:00'), three, { weeklyMin: 2400 }), []);
  const long = [1, 2, 3, 4, 5].map((date) => shift(date, '07:00', '20:00'));
  assert.equal(overtimeMinutes(long, { weeklyMin: 2400, dailyMin: 480, doubleMin: 720 }), 25 * 60);
});

test('a whole day on the clock is a shift, also when it lasts 25 hours', () => {
  const times = { start: '2027-10-30T07:00:00.000Z', end: '2027-10-31T08:00:00.000Z', breakMin: 0 };
  requireFitTimes({ ...times, timeZone: 'Europe/London' });
  assert.throws(() => requireFitTimes({ ...times, timeZone: 'UTC' }), { code: 'invalid' });
});

const clock = fc.constantFrom('00:00', '07:00', '12:00', '19:00');
const patterns = (id) =>
  fc.record({
    id: fc.constant(id.repeat(32) + '0000'),
    timeZone: fc.constantFrom('UTC', 'Asia/Tokyo', 'Pacific/Honolulu'),
    fromDate: fc.nat(10).map((days) => plusDays('2027-03-01', days)),
    toDate: fc.option(
      fc.nat(20).map((days) => plusDays('2027-03-11', days)),
      { freq: 2 },
    ),
    cycle: fc.array(fc.option(fc.record({ start: clock, end: clock }), { freq: 2 }), {
      minLength: 1,
      maxLength: 5,
    }),
  });

test('two patterns clash exactly when some of their shifts overlap', () => {
  const range = { from: '2027-03-01', to: '2027-05-15' };
  const property = fc.property(patterns('a'), patterns('b'), fc.array(fc.nat(20)), (added, held, skipped) => {
    const gaps = skipped.map((days) => ({ patternId: held.id, day: plusDays(range.from, days) }));
    const ours = patternShifts([added], [], { ...range, to: '2027-05-20' });
    const first = patternShifts([held], gaps, range).find((one) =>
      ours.some((other) => overlaps(one, other)),
    );
    assert.equal(firstClash(added, held, gaps), first?.day);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test('patterns in two zones clash if they meet in the weeks when only one’s clocks have changed', () => {
  const daily = (id, timeZone, start, end) => ({
    id,
    timeZone,
    fromDate: '2027-01-04',
    toDate: null,
    cycle: [{ start, end }],
  });
  const london = daily('a', 'Europe/London', '06:00', '14:00');
  assert.ok(firstClash(daily('b', 'America/New_York', '09:00', '12:00'), london, []));
  assert.equal(firstClash(daily('b', 'America/New_York', '10:00', '12:00'), london, []), undefined);
});
