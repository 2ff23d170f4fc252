import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTimes, writeTimes } from '../../src/imports/shifts/times.ts';

const readingsOf = (text) => readTimes(text)?.readings.map(writeTimes);

test('times are read however a rota writes them', () => {
  const spellings = {
    '09:00-17:30': [
      '9am-5:30pm',
      '9 AM – 5.30 P.M.',
      '0900-1730',
      '9-17:30',
      '9h-17h30',
      '9.00 bis 17.30 Uhr',
      '9a-5:30p',
      '9-5:30pm',
      '09:00:00 to 17:30:00',
    ],
    '19:00-07:00': ['19-7', '7pm-7', '7-7am', '1900 - 0700'],
    '13:00-17:00': ['1-5pm', '13—17'],
    '16:00-00:00': ['16-24', '16:00-00:00', '4pm-midnight'],
    '12:00-20:00': ['noon-8pm', '12-8pm'],
    '02:00-10:00': ['02:00-10:00', '2am-10'],
    '09:00-12:00, 13:00-17:00': ['9-12, 1-5'],
    '08:00-12:00': ['8-12'],
    '07:00-11:00, 15:00-19:00': ['7-11, 15-19', '07:00-11:00/15:00-19:00', '7-11am & 3-7pm', '7-11\n15-19'],
  };
  for (const [times, texts] of Object.entries(spellings))
    for (const text of texts)
      assert.deepEqual([readingsOf(text), readTimes(text)?.rest], [[times], ''], text);
});

test('times that may be on a 12-hour clock have more than one reading', () => {
  assert.deepEqual(readingsOf('9-5'), ['09:00-17:00', '21:00-05:00', '09:00-05:00']);
  assert.deepEqual(readingsOf('2-10'), ['02:00-10:00', '14:00-22:00']);
  assert.deepEqual(readingsOf('7-7'), ['07:00-19:00', '19:00-07:00', '07:00-07:00']);
});

test('what else a cell says is kept apart, and a date or a wrong time is no shift', () => {
  assert.equal(readTimes('07:00-19:00 (Old Mill)').rest, 'OLD MILL');
  for (const text of [
    '',
    'D',
    '07:00',
    '25:00-19:00',
    '7:60-9',
    '2027-03-01',
    '01-03-2027',
    '7-',
    '19-23, 1:00-0:30',
  ])
    assert.equal(readTimes(text), null, text);
});
