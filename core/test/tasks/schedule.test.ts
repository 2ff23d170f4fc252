import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY_MS } from '../../src/days.ts';
import { nextOccurrences, occurrencesBetween, withFirstDay } from '../../src/tasks/schedule.ts';
import { plusMs } from '../../src/zone.ts';

const ZONE = 'Europe/London';
const WEDNESDAY = '2027-01-13T12:00:00.000Z';
const MONDAYS = { weekdays: [1], times: ['09:00'], everyWeeks: 1, monthDay: null, startsOn: null };

function next(fields, count, after = WEDNESDAY) {
  const repeat = withFirstDay({ ...MONDAYS, ...fields }, ZONE, after);
  return nextOccurrences(repeat, ZONE, after, count).map(({ slot }) => slot);
}
const days = (...given) => next(...given).map((slot) => slot.slice(0, 10));

test('the 31st is a short month’s last day, and the 31st again after it', () => {
  assert.deepEqual(days({ monthDay: 31 }, 4), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  assert.deepEqual(days({ monthDay: 30 }, 2, '2028-02-01T00:00:00.000Z'), ['2028-02-29', '2028-03-30']);
  assert.deepEqual(next({ monthDay: 31, times: ['02:00+1'] }, 2), ['2027-02-01 02:00', '2027-03-01 02:00']);
});

test('weeks are counted from the next round, or from the week of the first date', () => {
  assert.deepEqual(days({ everyWeeks: 2 }, 3), ['2027-01-18', '2027-02-01', '2027-02-15']);
  assert.deepEqual(days({ everyWeeks: 3, weekdays: [1, 5] }, 3), ['2027-01-15', '2027-02-01', '2027-02-05']);
  assert.deepEqual(days({ everyWeeks: 2, weekdays: [3] }, 2), ['2027-01-20', '2027-02-03']);
  assert.deepEqual(days({ everyWeeks: 2, startsOn: '2026-12-28' }, 2), ['2027-01-25', '2027-02-08']);
  assert.deepEqual(days({ everyWeeks: 52, startsOn: '2030-01-07' }, 2), ['2030-01-07', '2031-01-06']);
});

test('the rounds that the form previews are the ones that are made', () => {
  const repeat = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    times: fc.subarray(['00:30', '01:30', '22:00', '02:00+1', '11:00+1'], { minLength: 1 }),
    everyWeeks: fc.integer({ min: 1, max: 4 }),
    monthDay: fc.constantFrom(null, null, 1, 28, 31),
    startsOn: fc.constantFrom('2026-11-04', '2027-03-27'),
  });
  fc.assert(
    fc.property(repeat, fc.nat(90 * 4), (schedule, quarters) => {
      const after = plusMs(WEDNESDAY, (quarters * DAY_MS) / 4);
      const made = occurrencesBetween(schedule, ZONE, after, plusMs(after, 220 * DAY_MS));
      assert.deepEqual(nextOccurrences(schedule, ZONE, after, 4), made.slice(0, 4));
    }),
    { numRuns: 40 },
  );
});
