import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromTypedTimes, timesForm } from '../src/attendance/typedTimes.ts';
import { clockTime } from '../src/fields.ts';
import { taskForm } from '../src/tasks/form.ts';
import { toSpan, typedTimes } from '../src/time/form.ts';
import { readClockTime } from '../src/typedClock.ts';

test('a time is read however it is typed', () => {
  const spellings = {
    '09:00': ['9', '09', '900', '9:', ' 9 am', '9h', '09:00:00', '9:00:00 AM', '٠٩:٠٠', '۹', '０９：００'],
    '24:00': ['24:00', '2400', '24', '24:00:00'],
    '09:30': ['930', '0930', '9.30', '9,30', '9:30', '09 30', '9h30', '9:30 A.M.'],
    '17:30': ['1730', '17.30', '5:30 pm', '530p'],
    '00:00': ['0', '0000', '12 am'],
    '12:00': ['12', '12pm'],
  };
  for (const [time, typed] of Object.entries(spellings))
    for (const each of typed) assert.equal(readClockTime(each), time, each);
});

test('what could mean two times, or none, is not guessed at', () => {
  for (const typed of [
    '',
    '9.5',
    '9:3',
    '24:01',
    '24:00:01',
    '24 pm',
    '2500',
    '9:60',
    '93',
    '13 pm',
    '09300',
    'nine',
  ])
    assert.equal(readClockTime(typed), null, typed);
});

const hours = (fields) => ({
  date: '2026-06-08',
  start: '16:00',
  end: '23:00',
  endsNextDay: false,
  breakMin: '',
  ...fields,
});

test('24:00 is the midnight that ends the date, in hours, in a record and as a due time', () => {
  const midnight = '2026-06-09T00:00:00.000Z';
  for (const endsNextDay of [false, true]) {
    assert.equal(toSpan(typedTimes.parse(hours({ end: '24:00', endsNextDay })), 'UTC').end, midnight);
    const record = {
      day: '2026-06-08',
      inAt: '١٦:٠٠',
      outAt: '24:00',
      endsNextDay,
      branchId: null,
      reason: 'Forgot',
    };
    assert.equal(fromTypedTimes(timesForm.parse(record), 'UTC').outAt, midnight);
  }
  const task = {
    title: 'Lock up',
    description: '',
    branchId: null,
    assigneeIds: [],
    priority: 'normal',
    checklist: [],
    repeats: false,
    weekdays: [],
    times: [],
  };
  assert.equal(
    taskForm(() => 'UTC').parse({ ...task, toOnShift: false, dueDay: '2026-06-08', dueTime: '24:00' }).dueAt,
    midnight,
  );
});

test('the API reads a time of day as a form does', () => {
  assert.deepEqual(
    ['24:00', '09:00:00', '٩:٣٠', '２２：００'].map((sent) => clockTime.parse(sent)),
    ['00:00', '09:00', '09:30', '22:00'],
  );
});

test('a break is read in minutes or in hours and minutes, and one that could be either is asked about', () => {
  const read = (breakMin) => typedTimes.safeParse(hours({ breakMin }));
  const spellings = {
    0: ['', '0'],
    30: ['30', '30 min', '٣٠', '0:30', '00:30:00', '0,5 h'],
    90: ['1:30', '1h30', '1 h 30 min', '1.5 hours'],
  };
  for (const [minutes, typed] of Object.entries(spellings))
    for (const each of typed) assert.equal(read(each).data?.breakMin, Number(minutes), each);
  for (const typed of ['1.00', '1,00', '0.5', '1.30', '1 30', '0:75'])
    assert.match(read(typed).error.issues[0].message, /hours and minutes, such as 1:00/, typed);
});
