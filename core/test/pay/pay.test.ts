import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { eachDay, plusDays, weekdayOf } from '../../src/days.ts';
import { DEFAULT_PAY, periodKinds } from '../../src/orgs/paySettings.ts';
import { keepingWeeks, plusWeeks, weekOf } from '../../src/orgs/weeks.ts';
import { findNearOvertime } from '../../src/pay/nearOvertime.ts';
import { judgeMinutes, rulesFrom, sumPayMinutes } from '../../src/pay/overtime.ts';
import { periodOf } from '../../src/pay/periods.ts';

const firm = (pay, rest) => ({ pay: { ...DEFAULT_PAY, ...pay }, ...rest });
const piece = (day, hours, groupId = day, time = '06:00') => ({
  day,
  groupId,
  start: `${day}T${time}`,
  minutes: hours * 60,
});
const datesOf = ({ from, to }) => [from, to];

function judged(pieces, { weekly = null, daily = null, double = null }, weekStartsOn = 1) {
  const rules = {
    weeklyMin: weekly && weekly * 60,
    dailyMin: daily && daily * 60,
    doubleMin: double && double * 60,
  };
  return judgeMinutes(
    pieces,
    rulesFrom(firm({ weekStartsOn }), () => rules),
  );
}
const hoursOf = (parts) => Object.values(sumPayMinutes(parts)).map((minutes) => minutes / 60);

test('with no threshold every minute is regular', () => {
  const week = eachDay('2026-10-12', '2026-10-18').map((day) => piece(day, 16));
  assert.deepEqual(hoursOf(judged(week, {})), [112, 0, 0]);
});

test('daily overtime does not count towards the week', () => {
  const week = eachDay('2026-10-12', '2026-10-15').map((day) => piece(day, 12));
  assert.deepEqual(hoursOf(judged([...week, piece('2026-10-16', 8)], { weekly: 40, daily: 8 })), [40, 16, 0]);
});

test('double time needs no daily overtime', () => {
  assert.deepEqual(hoursOf(judged([piece('2026-10-12', 14)], { double: 12 })), [12, 0, 2]);
});

test('a night counts in the working day on which it started, and in the week of each date', () => {
  const week = eachDay('2026-10-12', '2026-10-16').map((day) => piece(day, 8));
  const night = [piece('2026-10-18', 5, 'night', '19:00'), piece('2026-10-19', 7, 'night', '00:00')];
  const next = piece('2026-10-19', 5, 'next', '19:00');
  const parts = judged([next, ...night, ...week], { weekly: 40, daily: 8 });
  assert.deepEqual(
    parts.slice(5).map((part) => hoursOf([part])),
    [
      [0, 5, 0],
      [3, 4, 0],
      [5, 0, 0],
    ],
  );
});

test('each kind of period is cut as its name says', () => {
  const cut = (period, day, pay) => datesOf(periodOf(firm({ period, ...pay }), day));
  assert.deepEqual(cut({ kind: 'week' }, '2026-10-14', { weekStartsOn: 7 }), ['2026-10-11', '2026-10-17']);
  assert.deepEqual(cut({ kind: 'two_weeks', firstDay: '2026-10-11' }, '2026-10-10'), [
    '2026-09-27',
    '2026-10-10',
  ]);
  assert.deepEqual(cut({ kind: 'half_month' }, '2028-02-16'), ['2028-02-16', '2028-02-29']);
  assert.deepEqual(cut({ kind: 'month' }, '2026-02-28'), ['2026-02-01', '2026-02-28']);
  assert.deepEqual(cut({ kind: 'month', firstDay: '2026-01-26' }, '2026-03-25'), [
    '2026-02-26',
    '2026-03-25',
  ]);
});

test('an organisation from before pay settings has weeks from Monday', () => {
  assert.deepEqual(datesOf(weekOf({}, '2026-10-11')), ['2026-10-05', '2026-10-11']);
});

test('one short week leads to a new first day', () => {
  const formerWeeks = keepingWeeks(firm({}), 7, '2026-10-07');
  const changed = firm({ weekStartsOn: 7 }, { formerWeeks });
  assert.deepEqual(
    [0, 1, 2].map((weeks) => plusWeeks(changed, '2026-10-11', weeks)),
    ['2026-10-05', '2026-10-12', '2026-10-18'],
  );
  assert.deepEqual(keepingWeeks(changed, 1, '2026-10-07'), []);
});

test('through any changes of settings and closings, each date is in one week and one period, and none is recut', () => {
  const days = eachDay('2026-09-01', '2027-02-28');
  const step = fc.record({
    weekStartsOn: fc.integer({ min: 1, max: 7 }),
    period: fc.record({
      kind: fc.constantFrom(...periodKinds),
      firstDay: fc.constantFrom(undefined, '2026-10-08'),
    }),
    submittedDays: fc.nat(12),
    closes: fc.boolean(),
  });
  function assertTiles(cutOf) {
    for (const day of days) {
      const { from, to } = cutOf(day);
      assert.ok(from <= day && day <= to);
      assert.deepEqual(
        [datesOf(cutOf(from)), datesOf(cutOf(to))],
        [
          [from, to],
          [from, to],
        ],
      );
    }
  }
  const property = fc.property(fc.array(step, { maxLength: 5 }), (steps) => {
    const closings = [{ from: '2000-01-01', to: '2026-09-30', paidElsewhere: true }];
    let [organisation, submitted] = [firm({}, { closedThrough: '2026-09-30' }), '2026-10-01'];
    for (const { submittedDays, closes, ...pay } of steps) {
      submitted = plusDays(submitted, submittedDays);
      const keptWeeks = () => days.filter((day) => day <= submitted).map((day) => weekOf(organisation, day));
      const kept = keptWeeks();
      const formerWeeks = keepingWeeks(organisation, pay.weekStartsOn, submitted);
      organisation = { ...organisation, ...firm(pay), formerWeeks };
      assert.deepEqual(keptWeeks(), kept);
      assert.equal(weekdayOf(plusWeeks(organisation, submitted, 2)), pay.weekStartsOn);
      if (!closes) continue;
      closings.push(periodOf(organisation, plusDays(organisation.closedThrough, 1)));
      organisation.closedThrough = closings.at(-1).to;
    }
    assertTiles((day) => weekOf(organisation, day));
    assertTiles((day) => periodOf(organisation, day, closings));
  });
  fc.assert(property, { seed: 16, numRuns: 30 });
});

test('the warning comes when shifts will pass the week’s threshold, or with none in its last hours', () => {
  const rules = { weeklyMin: 2400, dailyMin: 600, doubleMin: null };
  const limit = (weekHours, plannedHours, dayHours = null) =>
    findNearOvertime(rules, {
      weekMinutes: weekHours * 60,
      plannedMinutes: plannedHours * 60,
      dayMinutes: dayHours && dayHours * 60,
    })?.limit;
  assert.deepEqual(
    [limit(16, 25), limit(37, 3), limit(36, 0), limit(35, 0)],
    ['weekly', undefined, 'weekly', undefined],
  );
  assert.deepEqual(
    [limit(44, 0), limit(44, 0, 1), limit(9, 0, 9), limit(8, 0, 8)],
    [undefined, 'weekly', 'daily', undefined],
  );
});
