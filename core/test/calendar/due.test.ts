import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { patternCovers, patternShifts } from '../../src/calendar/patterns.ts';
import { eachDay, mondayOf, plusDays, weekdayOf } from '../../src/days.ts';
import { DAY, dueOver, NIGHT, pattern, person, shift } from './support.ts';

// 1 March 2027 is a Monday.
const march = (date) => plusDays('2027-03-01', date - 1);
const MARCH = { from: march(1), to: march(31) };
const FORTNIGHT = { startDate: march(1), endDate: march(14) };
const FOUR_ON_FOUR_OFF = [DAY, DAY, DAY, DAY, null, null, null, null];
const marksWith = (facts) => dueOver(MARCH, facts).marks('wes', FORTNIGHT);

test('with nothing set up, people are due from Monday to Friday at their branch’s start', () => {
  const due = dueOver(MARCH, { holidays: [march(3)] });
  assert.equal(due.marks('wes', FORTNIGHT), '11011001111100');
  assert.deepEqual(due.dutiesOn('wes', march(1)), [
    {
      day: march(1),
      shiftId: null,
      branchId: 'quay',
      timeZone: 'UTC',
      start: '2027-03-01T09:00:00.000Z',
      end: null,
    },
  ]);
  assert.deepEqual(due.dutiesOn('wes', march(6)), []);
  assert.throws(() => due.dutiesOn('wes', '2027-05-01'), RangeError);
});

test('one shift stands for its whole week, also on a holiday, unless attendance is off', () => {
  const facts = { shifts: [shift('wes', march(6), NIGHT)], holidays: [march(6)] };
  assert.equal(marksWith(facts), '00000101111100');
  assert.equal(marksWith({ ...facts, attendance: false }), '11111001111100');
});

test('a pattern stands for the dates that it covers, and for the rest of a week in which it has a shift', () => {
  assert.equal(marksWith({ patterns: [pattern('wes', march(3), FOUR_ON_FOUR_OFF)] }), '00111100001111');
  const ending = pattern('wes', march(3), FOUR_ON_FOUR_OFF, { toDate: march(9) });
  assert.equal(marksWith({ patterns: [ending] }), '00111100011100');
});

test('an empty work week means only when scheduled', () => {
  const weeks = [{ memberId: 'wes', fromDate: march(3), weekdays: [] }];
  assert.equal(marksWith({ weeks, shifts: [shift('wes', march(13))] }), '11000000000010');
  assert.deepEqual(
    [2, 3].map((date) => dueOver(MARCH, { weeks }).isScheduled('wes', march(date))),
    [false, true],
  );
});

test('a shift that leave replaced is not due, but costs leave and keeps its week scheduled', () => {
  const due = dueOver(MARCH, { replaced: [{ memberId: 'wes', day: march(2) }] });
  assert.equal(due.marks('wes', FORTNIGHT), '00000001111100');
  assert.equal(due.workingDays('wes', FORTNIGHT), '01000001111100');
});

test('on the day of leaving only a shift is due, and nothing is before joining', () => {
  const people = [person('wes', { employments: [{ fromDay: march(2), toDay: march(10) }] })];
  assert.equal(marksWith({ people }), '01111001100000');
  assert.equal(
    marksWith({ people, shifts: [10, 11].map((date) => shift('wes', march(date))) }),
    '01111000010000',
  );
});

test('somebody is due at the home that they had on that date, on its clock', () => {
  const homeChanges = [{ day: march(3), formerBranchId: 'lake' }];
  const due = dueOver(MARCH, {
    people: [person('wes', { homeChanges })],
    shifts: [shift('wes', march(9), DAY, 'lake')],
  });
  assert.equal(
    due.marks('wes', FORTNIGHT, (branchId) => branchId === 'lake'),
    '11000000100000',
  );
  assert.equal(due.dutiesOn('wes', march(2))[0].start, '2027-03-02T14:00:00.000Z');
});

test('the marks of a range, and the duties of each date, follow the rule as it is worded', () => {
  const date = fc.integer({ min: -6, max: 35 }).map(march);
  const week = fc.record({
    memberId: fc.constantFrom(null, 'wes'),
    fromDate: date,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  });
  const plans = fc.record({
    weeks: fc.uniqueArray(week, { selector: ({ fromDate }) => fromDate, maxLength: 4 }),
    holidays: fc.uniqueArray(date, { maxLength: 4 }),
    shifts: fc.uniqueArray(date, { maxLength: 2 }).map((days) => days.map((day) => shift('wes', day, NIGHT))),
    patterns: fc.array(
      fc
        .tuple(date, fc.array(fc.constantFrom(DAY, null), { minLength: 1 }), fc.option(date))
        .map(([fromDate, cycle, toDate]) => pattern('wes', fromDate, cycle, { toDate })),
      { maxLength: 1 },
    ),
    gaps: fc.array(
      date.map((day) => ({ patternId: pattern().id, day })),
      { maxLength: 5 },
    ),
  });
  fc.assert(
    fc.property(plans, (plan) => {
      const due = dueOver(MARCH, plan);
      const marks = due.marks('wes', { startDate: MARCH.from, endDate: MARCH.to });
      const all = [
        ...plan.shifts,
        ...patternShifts(plan.patterns, plan.gaps, { from: march(-6), to: march(35) }),
      ];
      eachDay(MARCH.from, MARCH.to).forEach((day, place) => {
        const latest = (whose) =>
          plan.weeks
            .filter(({ memberId, fromDate }) => memberId === whose && fromDate <= day)
            .sort((one, other) => one.fromDate.localeCompare(other.fromDate))
            .at(-1)?.weekdays;
        const isUsual =
          (latest('wes') ?? latest(null) ?? [1, 2, 3, 4, 5]).includes(weekdayOf(day)) &&
          !plan.holidays.includes(day);
        const isScheduled =
          all.some((each) => mondayOf(each.day) === mondayOf(day)) ||
          plan.patterns.some((each) => patternCovers(each, day));
        const expected = isScheduled ? all.filter((each) => each.day === day).length : Number(isUsual);
        assert.equal(due.dutiesOn('wes', day).length, expected, day);
        assert.equal(marks[place], expected > 0 ? '1' : '0', day);
      });
    }),
    { seed: 4, numRuns: 200 },
  );
});
