import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialled } from '../../src/people/phone.ts';

test('a number is dialled without what people write around it', () => {
  for (const [noted, number] of [
    ['07700 900123', '07700900123'],
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['(212) 555.0100 ext. 12', '2125550100'],
    ['030/1234567', '0301234567'],
    ['07700 900123 / 07700 900456', '07700900123'],
    ['Mum (home): 07700 900123 (after 6)', '07700900123'],
    ['٠٧٧٠٠ ٩٠٠١٢٣', '07700900123'],
  ])
    assert.equal(dialled(noted), number, noted);
});
