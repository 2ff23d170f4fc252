import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { compareWithPunches } from '../../src/time/comparison.ts';
import { draftEntry, placeEntry, sumMinutes } from '../../src/time/entries.ts';
import { followRecord } from '../../src/time/following.ts';
import { dayIn, plusMs } from '../../src/zone.ts';

const timeZone = 'Europe/London';
// The clocks go back in the night that follows.
const minute = (count) => plusMs('2026-10-24T05:00:00.000Z', count * 60_000);
const at = (time) => `2026-06-08T${time}:00.000Z`;

function record(number, inAt, outAt, fields) {
  const id = `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;
  const blank = { branchId: 'yard', voided: false, breaks: [], skips: null };
  return {
    ...blank,
    id,
    orgId: 'org',
    memberId: 'wes',
    timeZone,
    day: dayIn(inAt, timeZone),
    inAt,
    outAt,
    ...fields,
  };
}

function typed(from, to, breakMin = 0) {
  const whole = draftEntry({ id: from, timeZone }, { start: at(from), end: at(to), breakMin });
  return placeEntry(whole, { neighbours: [], isStop: false })[0];
}

function synced(records, settings) {
  return records
    .reduce(
      (ledger, after) =>
        followRecord({ ...ledger, records: [...ledger.records, after] }, { after }, true, settings),
      { records: [], entries: [] },
    )
    .entries.sort((a, b) => a.start.localeCompare(b.start));
}

test('any records give the same drafts in any order, which hold each minute once and match their punches', () => {
  const stop = fc.record({
    from: fc.nat(1800),
    length: fc.nat(500),
    branchId: fc.constantFrom('yard', 'site'),
    rest: fc.constantFrom(0, 0, 20),
    place: fc.nat(),
  });
  const autoBreaks = fc.constantFrom(null, { afterMin: 360, breakMin: 30 });
  const holds = fc.property(
    fc.array(stop, { minLength: 1, maxLength: 7 }),
    autoBreaks,
    (stops, autoBreak) => {
      const records = stops.map(({ from, length, branchId, rest, place }, index) => {
        const breaks = [{ start: minute(from + 10), end: minute(from + 10 + rest) }];
        return record(index, minute(from + 0.5), minute(from + length + 0.7), { branchId, breaks, place });
      });
      const settings = { travelMin: 90, autoBreak };
      const entries = synced(records, settings);
      assert.deepEqual(
        synced(
          records.toSorted((a, b) => a.place - b.place),
          settings,
        ),
        entries,
      );
      assert.equal(new Set(entries.map(({ id }) => id)).size, entries.length);
      assert.ok(
        entries.every(({ start, minutes }, index) => minutes > 0 && !(entries[index - 1]?.end > start)),
      );
      for (const { extraMinutes } of compareWithPunches(records, entries, 90)) assert.equal(extraMinutes, 0);

      const worked = new Set();
      const claimed = new Set();
      for (const [, { from, length, rest }] of [...stops.entries()].sort(
        (a, b) => a[1].from - b[1].from || a[0] - b[0],
      )) {
        for (let count = from; count < from + length; count++) {
          if (!claimed.has(count) && (count < from + 10 || count >= from + 10 + rest)) worked.add(count);
          claimed.add(count);
        }
      }
      if (!autoBreak) assert.equal(sumMinutes(entries.filter(({ travel }) => !travel)), worked.size);
    },
  );
  fc.assert(holds, { seed: 16, numRuns: 500 });
});

test('hours differ from their punches by over 15 minutes either way, breaks and travel aside', () => {
  const day = [record(1, at('09:00'), at('17:00'))];
  const lunch = [record(1, at('09:00'), at('17:00'), { breaks: [{ start: at('12:00'), end: at('13:00') }] })];
  const twoStops = (branchId) => [
    record(1, at('09:00'), at('12:00')),
    record(2, at('13:00'), at('17:00'), { branchId }),
  ];
  const cases = [
    ['match', day, [typed('08:45', '17:00')]],
    ['differs', day, [typed('08:44', '17:00')]],
    ['differs', day, [typed('09:00', '16:44')]],
    ['match', day, [typed('09:00', '17:00', 60)]],
    ['match', lunch, [typed('09:00', '12:00'), typed('13:00', '17:00')]],
    ['match', twoStops('site'), [typed('09:00', '17:00')]],
    ['differs', twoStops('yard'), [typed('09:00', '17:00')]],
    ['match', twoStops('yard'), [typed('09:00', '17:00', 60)]],
    ['differs', [record(1, at('08:00'), at('12:00'))], [typed('08:00', '12:00'), typed('13:00', '19:00')]],
    ['no_hours', twoStops('yard'), [typed('09:00', '12:00')]],
    ['no_hours', [record(1, at('09:00'), at('09:01'))], [{ ...typed('09:00', '17:00'), held: true }]],
    ['unfinished', [record(1, at('09:00'), null)], [typed('09:00', '17:00')]],
    ['unfinished', [...day, record(2, at('18:00'), null)], [typed('09:00', '20:00')]],
    ['differs', [...day, record(2, at('18:00'), null)], [typed('09:00', '10:00')]],
    ['differs', [...day, record(2, at('18:00'), null)], [typed('05:00', '17:00')]],
    ['differs', [record(1, at('09:00'), at('17:00'), { voided: true })], [typed('09:00', '17:00')]],
    ['unpunched', [], [typed('09:00', '17:00')]],
  ];
  for (const [index, [verdict, records, entries]] of cases.entries())
    assert.partialDeepStrictEqual(compareWithPunches(records, entries, 90), [{ verdict }], `Case ${index}`);
});
