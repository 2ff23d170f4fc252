import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDate, settleOrder } from '../../src/imports/dates.ts';

test('a date is read however people and spreadsheets spell it', () => {
  const spellings = [
    ...['2027-03-16', '2027/3/16', '20270316', '2027-03-16 00:00:00', '2027-03-16T00:00:00Z', '46462'],
    ...['16.03.2027', '16/3/27', '16-03-2027', '16-Mar-27', '16 MARCH 2027', 'March 16th, 2027'],
    ...['Tue 16/03/2027', 'Tuesday, the 16th of March 2027', 'Di, 16. März 2027', 'mar. 16 de marzo de 2027'],
    ...['１６/０３/２０２７', '\u200e16/03/2027\u00a0', '16/03/2027 12:00 AM'],
  ];
  for (const text of spellings) assert.equal(readDate(text, 'dayFirst'), '2027-03-16', text);
  assert.equal(readDate('3/16/2027', 'monthFirst'), '2027-03-16');
  assert.equal(readDate('2027-03-04', 'monthFirst'), '2027-03-04');
});

test('what is no date, lacks a part, or is on another weekday is not read', () => {
  const texts = ['', '31/02/2027', '29.02.2027', '16/13/2027', '16/03', '16', 'March 2027', '2027-03', '417'];
  for (const text of [...texts, 'Mon 16/03/2027', '16/03/202', 'about 16/03/2027', '1-3 March 2027', '07:00'])
    assert.equal(readDate(text, 'dayFirst'), null, text);
});

test('one date that can be read only one way settles a file’s order, and without one it is unclear', () => {
  assert.deepEqual(settleOrder(['01/03/2027', '13/03/2027'], readDate), { order: 'dayFirst' });
  assert.deepEqual(settleOrder(['3/1/2027', '', '3/13/2027'], readDate), { order: 'monthFirst' });
  assert.deepEqual(settleOrder(['Mon 03/01/2027'], readDate), { order: 'monthFirst' });
  assert.deepEqual(settleOrder(['2027-03-01', '03/03/2027'], readDate), { order: 'dayFirst' });
  assert.deepEqual(settleOrder(['03/03/2027', '04/03/2027'], readDate), {
    unclear: '04/03/2027',
    dayFirst: '2027-03-04',
    monthFirst: '2027-04-03',
  });
});
