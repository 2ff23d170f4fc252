import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { eachDay, plusDays } from '../../src/days.ts';
import { allowanceOf, leftAfter, settleBalance } from '../../src/leave/allowances.ts';
import {
  countLeave,
  daysOf,
  listCountedDates,
  sharesByYear,
  splitBySickness,
  toCountedLeave,
  totalDays,
} from '../../src/leave/counting.ts';
import { employedParts } from '../../src/people/employment.ts';
import { newLeave, recordedLeave } from '../../src/leave/schemas.ts';
import { isWorkingDay, workingDaysOf } from '../../src/calendar/workingDays.ts';

const untouched = { weeks: new Map(), holidays: new Map() };
const count = (span, calendar = untouched) =>
  countLeave({ halfDay: false, ...span }, workingDaysOf(calendar, span), 'wes');

const anyCase = fc
  .record({
    offset: fc.nat(3000),
    length: fc.nat(730),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    holidays: fc.array(fc.nat(730)),
    cuts: fc.array(fc.nat(), { minLength: 2, maxLength: 12 }),
  })
  .map(({ offset, length, weekdays, holidays, cuts }) => {
    const dayAt = (index) => plusDays('2023-01-01', offset + index);
    return {
      whole: { startDate: dayAt(0), endDate: dayAt(length) },
      cuts: cuts.map((cut) => dayAt(cut % (length + 1))).sort(),
      calendar: {
        ...untouched,
        weeks: new Map([['wes', [{ fromDate: null, weekdays }]]]),
        holidays: new Map(holidays.map((index) => [dayAt(index), 'Holiday'])),
      },
    };
  });

test('the days of a request equal the sum of its parts over any split of the range', async () => {
  await fc.assert(
    fc.property(anyCase, ({ whole, cuts, calendar }) => {
      const starts = [...new Set([whole.startDate, ...cuts])];
      const parts = starts.map((startDate, index) => ({
        startDate,
        endDate: index + 1 < starts.length ? plusDays(starts[index + 1], -1) : whole.endDate,
      }));
      const counted = count(whole, calendar);
      assert.equal(
        totalDays(parts.map((part) => ({ days: daysOf(count(part, calendar)) }))),
        daysOf(counted),
      );
      assert.equal(totalDays(sharesByYear(counted)), daysOf(counted));
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('sickness within leave neither loses nor adds a day', async () => {
  await fc.assert(
    fc.property(anyCase, ({ whole, cuts, calendar }) => {
      const sick = { startDate: cuts[0], endDate: cuts[1] };
      fc.pre(daysOf(count(sick, calendar)) > 0);
      const split = splitBySickness(count(whole, calendar), sick);
      assert.ok(split.remains.every((part) => daysOf(part) > 0));
      assert.deepEqual(
        [split.sick, ...split.remains].flatMap(listCountedDates).sort(),
        eachDay(whole.startDate, whole.endDate).filter((day) => isWorkingDay(calendar, 'wes', day)),
      );
    }),
    { seed: 4, numRuns: 100 },
  );
});

test('any seven days in a row hold as many working days as the work week has', async () => {
  await fc.assert(
    fc.property(anyCase, ({ whole: { startDate }, calendar }) => {
      const week = count(
        { startDate, endDate: plusDays(startDate, 6) },
        { ...calendar, holidays: new Map() },
      );
      assert.equal(daysOf(week), calendar.weeks.get('wes')[0].weekdays.length);
    }),
    { seed: 4 },
  );
});

test('the counted dates are the working days, at both ends of the century, and survive the API’s form', () => {
  const holidays = new Map(['2099-12-31', '2000-01-03', '2000-01-04'].map((day) => [day, 'Holiday']));
  const calendar = { ...untouched, holidays };
  for (const [startDate, endDate] of [
    ['2000-01-01', '2001-12-31'],
    ['2098-01-01', '2099-12-31'],
  ]) {
    const leave = count({ startDate, endDate }, calendar);
    const countedDates = eachDay(startDate, endDate).filter((day) => isWorkingDay(calendar, 'wes', day));
    assert.deepEqual(listCountedDates(leave), countedDates);
    assert.deepEqual(toCountedLeave({ ...leave, countedDates }), leave);
  }
});

test('leave counts up to the day of leaving and from the day of coming back, each day once', () => {
  const employments = [
    { fromDay: '2026-06-20', toDay: null },
    { fromDay: '2026-06-05', toDay: '2026-06-10' },
    { fromDay: '2026-06-10', toDay: '2026-06-12' },
  ];
  assert.deepEqual(employedParts({ startDate: '2026-06-01', endDate: '2026-06-30' }, employments), [
    { startDate: '2026-06-01', endDate: '2026-06-12' },
    { startDate: '2026-06-20', endDate: '2026-06-30' },
  ]);
  assert.deepEqual(employedParts({ startDate: '2026-06-13', endDate: '2026-06-19' }, employments), []);
});

test('a form names the field at fault', () => {
  const faults = (schema, input) => schema.safeParse(input).error.issues.map(({ path }) => path[0]);
  const leave = { type: 'annual', startDate: '2026-06-12', endDate: '2026-06-16' };
  assert.deepEqual(faults(newLeave, { ...leave, endDate: '2026-06-11' }), ['endDate']);
  assert.deepEqual(faults(newLeave, { ...leave, startDate: '2026-02-30' }), ['startDate']);
  assert.deepEqual(faults(newLeave, { ...leave, endDate: '2028-06-12' }), ['endDate']);
  assert.deepEqual(faults(recordedLeave, { ...leave, endDate: '' }), ['endDate', 'memberId']);
});

test('an allowance holds from its year on, and a person’s own comes before the organisation’s', () => {
  const allowances = [
    { memberId: null, type: 'annual', fromYear: 2025, days: 20 },
    { memberId: null, type: 'annual', fromYear: 2027, days: 25 },
    { memberId: 'wes', type: 'annual', fromYear: 2026, days: 0 },
    { memberId: 'wes', type: 'annual', fromYear: 2028, days: null },
  ];
  const years = [2024, 2025, 2026, 2027, 2028];
  assert.deepEqual(
    years.map((year) => allowanceOf(allowances, 'wes', 'annual', year)),
    [null, 20, 0, 0, 25],
  );
  assert.equal(allowanceOf(allowances, 'wes', 'sick', 2026), null);
});

test('a balance with fractions of a day stays exact', () => {
  const balance = settleBalance({ year: 2026, type: 'annual', taken: 3, pending: 0.5 }, 5.6, 0.1);
  assert.deepEqual([balance.allowed, balance.left], [5.7, 2.2]);
  assert.equal(
    leftAfter(balance, [
      { year: 2026, days: 3 },
      { year: 2027, days: 9 },
    ]),
    -0.8,
  );
});
