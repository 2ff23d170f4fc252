import assert from 'node:assert/strict';
import { test } from 'node:test';
import { email } from '../src/accounts/schemas.ts';
import { redemption } from '../src/people/schemas.ts';

test('an address is read without what it was pasted in, and with a straight apostrophe', () => {
  for (const typed of [
    'O’Brien@example.com',
    "'o'brien@example.com'",
    '‘o’brien@example.com’',
    '“o’brien@example.com”.',
    '"o\'brien@example.com"',
    "<mailto:o'brien@example.com>",
  ])
    assert.equal(email.parse(typed), "o'brien@example.com", typed);
  assert.equal(email.parse("'t.hooft@example.com"), "'t.hooft@example.com");
  for (const typed of ["''", 'a@b.com, c@d.com', "'@example.com'"])
    assert.ok(!email.safeParse(typed).success, typed);
});

test('an invite code is read from whatever it was pasted with', () => {
  for (const typed of [
    'Code: ABCD-EF23',
    'code abcd ef23',
    'CODE:ABCDEF23',
    'ABCD-EF23.',
    '“abcd–ef23”',
    'Or enter the code ABCD-EF23 in the app.',
    'ABCD-EF23 is your code',
    'Join Barcode Ltd on Gig Workforce: https://example.com/join?code=ABCDEF23.',
  ])
    assert.equal(redemption.parse({ code: typed }).code, 'ABCDEF23', typed);
});
