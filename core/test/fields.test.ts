import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayName, email } from '../src/accounts/schemas.ts';
import { splitPoint } from '../src/branches/position.ts';
import { day, instant, parseTypedNumber } from '../src/fields.ts';
import { redemption } from '../src/people/schemas.ts';

const messageFor = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

test('an instant is read in each way that ISO 8601 writes an offset', () => {
  for (const sent of [
    '2026-06-12T09:00:00+05:30',
    '2026-06-12T09:00+05:30',
    '2026-06-12T09:00:00+0530',
    '2026-06-11T22:30:00-05',
    '2026-06-12 03:30:00.000000+00:00',
    '2026-06-12t03:30:00,0z',
  ]) {
    assert.equal(instant.parse(sent), '2026-06-12T03:30:00.000Z', sent);
  }
});

test('an instant with no offset, or on a date that does not exist, is refused', () => {
  for (const sent of ['2026-06-12T09:00:00', '2026-06-12', '2026-02-30T09:00Z', '2026-06-12T25:00+01'])
    assert.match(messageFor(instant, sent), /with its offset/, sent);
});

test('a date in another spelling is refused with the one to use', () => {
  assert.equal(messageFor(day, ''), 'Choose a date.');
  for (const typed of ['12/06/2026', '2026-02-30']) assert.match(messageFor(day, typed), /2026-06-12/);
});

test('an address, a code and a position that were pasted from a chat are read as they look', () => {
  assert.equal(email.parse('\u202aWes＠Example.com\u202c\u00a0'), 'wes@example.com');
  for (const code of [
    '\u200eabcd–2345\u200e',
    'ＡＢＣＤ 2345',
    'Join us: https://work.example/join?code=ABCD2345',
  ])
    assert.deepEqual(redemption.parse({ code }), { code: 'ABCD2345' });
  assert.deepEqual(splitPoint('\u202a51.5074, -0.1278\u202c'), { lat: '51.5074', lng: '-0.1278' });
});

test('a number is read from an Arabic or a full-width keypad', () => {
  assert.deepEqual(['٣٠', '۱۲٫۵', '３０', ' 1,5 '].map(parseTypedNumber), [30, 12.5, 30, 1.5]);
});

test('text with nothing to see is empty, and marks within a name are kept', () => {
  assert.equal(messageFor(displayName, ' \u200b\u200e '), 'Enter your name.');
  assert.equal(displayName.parse(' علی\u200cرضا '), 'علی\u200cرضا');
});
