import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readClockTime } from '../src/typedClock.ts';

test('a time is read however it is typed', () => {
  const spellings = {
    '09:00': ['9', '09', '900', '9:', ' 9 am', '9h'],
    '09:30': ['930', '0930', '9.30', '9,30', '9:30', '09 30', '9h30', '9:30 A.M.'],
    '17:30': ['1730', '17.30', '5:30 pm', '530p'],
    '00:00': ['0', '0000', '12 am'],
    '12:00': ['12', '12pm'],
  };
  for (const [time, typed] of Object.entries(spellings))
    for (const each of typed) assert.equal(readClockTime(each), time, each);
});

test('what could mean two times, or none, is not guessed at', () => {
  for (const typed of ['', '9.5', '9:3', '24:00', '2500', '9:60', '93', '13 pm', '09300', 'nine'])
    assert.equal(readClockTime(typed), null, typed);
});
