import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { decimalHours } from '../../src/hours.ts';
import { draftEntry, joinPieces, placeEntry, sumMinutes } from '../../src/time/entries.ts';
import { toSpan, toTypedTimes, typedTimes } from '../../src/time/form.ts';
import { findFault, findGaps, overlaps, splitByDay, workedMinutes } from '../../src/time/spans.ts';
import { inWeek, statusOfWeek, totalsOf } from '../../src/time/weeks.ts';
import { dayIn, msBetween, plusMs, toInstant } from '../../src/zone.ts';

const type = (date, start, end, more) =>
  typedTimes.parse({ date, start, end, endsNextDay: false, breakMin: '', ...more });
const night = (date, start, end, more) => type(date, start, end, { endsNextDay: true, ...more });
const hoursOf = (pieces) => pieces.map(({ minutes }) => minutes / 60);

function place(span, timeZone = 'UTC') {
  const whole = draftEntry({ id: 'entry', orgId: 'org', memberId: 'member', timeZone }, span);
  return placeEntry(whole, { neighbours: [], isStop: false, pieceId: String });
}
const save = (typed, zone = 'UTC') => place(toSpan(typed, zone), zone);

const clockChanges = [
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['Europe/Berlin', '2026-10-25T01:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['America/Havana', '2026-11-01T05:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
  ['Asia/Kolkata', '2026-06-12T18:30Z'],
];
const validSpan = fc
  .tuple(
    fc.constantFrom(...clockChanges),
    fc.integer({ min: -2000, max: 200 }),
    fc.integer({ min: 1, max: 960 }),
    fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 960 })),
  )
  .map(([[zone, change], offset, worked, breakMin]) => {
    const start = toInstant(Date.parse(change) + offset * 60_000);
    return {
      zone,
      worked,
      span: { start, end: plusMs(start, (worked + breakMin) * 60_000), breakMin },
    };
  });

for (const hostZone of ['UTC', 'Asia/Dubai', 'Europe/Berlin', 'America/Toronto', 'America/Santiago']) {
  describe(`on a device in ${hostZone}`, () => {
    test.beforeEach(() => void (process.env.TZ = hostZone));
    const runs = { seed: hostZone.length, numRuns: 300 };

    test('in Berlin, 22:00 to 06:00 is 2 h + 5 h in spring and 2 h + 7 h in autumn', () => {
      assert.deepEqual(hoursOf(save(night('2026-03-28', '22:00', '06:00'), 'Europe/Berlin')), [2, 5]);
      assert.deepEqual(hoursOf(save(night('2026-10-24', '22:00', '06:00'), 'Europe/Berlin')), [2, 7]);
    });

    test('in Santiago, a night with no midnight splits at 04:00Z', () => {
      const [first, second] = save(night('2026-09-05', '22:00', '06:00'), 'America/Santiago');
      assert.deepEqual([first.end, second.start], ['2026-09-06T04:00:00.000Z', '2026-09-06T04:00:00.000Z']);
      assert.deepEqual([first.day, second.day], ['2026-09-05', '2026-09-06']);
    });

    test('a typed time that the clocks skipped is refused at its field', () => {
      const skipped = 'The clocks skipped this time on that date.';
      assert.throws(() => save(type('2026-03-29', '02:30', '06:00'), 'Europe/Berlin'), {
        fields: { start: skipped },
      });
      assert.throws(() => save(night('2026-03-28', '22:00', '02:30'), 'Europe/Berlin'), {
        fields: { end: skipped },
      });
    });

    test('a repeated time means the first, and editing the end never moves a start in the second', () => {
      const typed = type('2026-10-25', '02:30', '06:00');
      assert.equal(toSpan(typed, 'Europe/Berlin').start, '2026-10-25T00:30:00.000Z');
      const timed = { start: '2026-10-25T01:30:00.000Z', end: '2026-10-25T04:00:00.000Z', breakMin: 0 };
      assert.deepEqual(toSpan(typed, 'Europe/Berlin', timed), { ...timed, end: '2026-10-25T05:00:00.000Z' });
    });

    test('Sunday 22:00 to Monday 06:00 is 2 h in one week and 6 h in the next', () => {
      const pieces = save(night('2026-06-07', '22:00', '06:00'), 'Asia/Kolkata');
      assert.deepEqual(
        [
          hoursOf(inWeek(pieces, { from: '2026-06-01', to: '2026-06-07' })),
          hoursOf(inWeek(pieces, { from: '2026-06-08', to: '2026-06-14' })),
        ],
        [[2], [6]],
      );
    });

    test('splitting keeps every minute, and each piece lies within its own day', async () => {
      const holds = fc.property(validSpan, ({ zone, worked, span }) => {
        const pieces = splitByDay(span, zone);
        assert.equal(sumMinutes(pieces), worked);
        for (const [index, piece] of pieces.entries()) {
          assert.ok(piece.minutes > 0 && piece.minutes === workedMinutes(piece));
          assert.deepEqual(
            [dayIn(piece.start, zone), dayIn(plusMs(piece.end, -1), zone)],
            [piece.day, piece.day],
          );
          assert.ok(piece.start >= (pieces[index - 1]?.end ?? span.start) && piece.end <= span.end);
        }
      });
      await fc.assert(holds, runs);
    });

    test('opening an entry and saving it unchanged keeps its hours', async () => {
      const holds = fc.property(validSpan, ({ zone, worked, span }) => {
        const whole = joinPieces(place(span, zone));
        const resaved = toSpan(typedTimes.parse(toTypedTimes(whole, zone)), zone, whole);
        assert.deepEqual([resaved.start, resaved.end], [whole.start, whole.end]);
        assert.equal(sumMinutes(place(resaved, zone)), worked);
      });
      await fc.assert(holds, runs);
    });
  });
}

test('23:00 to 07:00 is refused without "ends next day", and is 8 h with it', () => {
  assert.throws(() => save(type('2026-06-08', '23:00', '07:00')), { message: /Ends next day/ });
  assert.deepEqual(hoursOf(save(night('2026-06-08', '23:00', '07:00'))), [1, 7]);
});

test('the cap of 16 h applies after the break and before the split', () => {
  assert.deepEqual(hoursOf(save(night('2026-06-08', '15:00', '08:00', { breakMin: '60' }))), [8, 8]);
  assert.throws(() => save(night('2026-06-08', '15:00', '08:00', { breakMin: '59' })), {
    message: /16 hours/,
  });
});

test('the break comes off the longest piece, the first in a tie, and spills over', () => {
  const breaksOf = (start, end, breakMin) =>
    save(night('2026-06-08', start, end, { breakMin })).map((piece) => [
      piece.id,
      piece.breakMin,
      piece.minutes,
    ]);
  assert.deepEqual(breaksOf('22:00', '06:00', '30'), [
    ['entry', 0, 120],
    ['1', 30, 330],
  ]);
  assert.deepEqual(breaksOf('22:00', '02:00', '30'), [
    ['entry', 30, 90],
    ['1', 0, 120],
  ]);
  assert.deepEqual(breaksOf('22:00', '02:00', '150'), [['entry', 30, 90]]);
});

test('an entry that ends at midnight is one piece', () => {
  assert.deepEqual(hoursOf(save(night('2026-06-08', '16:00', '00:00'))), [8]);
});

test('times and breaks are read as people type them', () => {
  assert.deepEqual(
    type('2026-06-08', ' 9.00', '17:30', { breakMin: ' 30 ' }),
    type('2026-06-08', '09:00', '17:30', { breakMin: '30' }),
  );
  for (const [breakMin, message] of [
    ['half', /whole minutes/],
    ['0,5', /whole minutes/],
    ['-5', /0 to 960/],
  ])
    assert.throws(() => type('2026-06-08', '09:00', '17:00', { breakMin }), message);
});

test('three 20-minute entries are 1.00 h, and rejected hours are not counted', () => {
  const entries = ['draft', 'submitted', 'approved', 'rejected'].map((status) => ({ status, minutes: 20 }));
  assert.equal(decimalHours(totalsOf(entries).minutes), '1.00');
  assert.equal(totalsOf(entries).approvedMinutes, 20);
  assert.deepEqual([entries, entries.slice(1, 3), []].map(statusOfWeek), [
    'rejected',
    'submitted',
    undefined,
  ]);
});

const minuteOfDay = (minute) => toInstant(Date.parse('2026-06-08') + minute * 60_000);
const stretch = fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 20 })).map(([from, length]) => ({
  start: minuteOfDay(from),
  end: minuteOfDay(from + length),
  breakMin: 0,
  held: false,
  timeZone: 'UTC',
}));
const minutesIn = ({ start, end }) =>
  Array.from({ length: msBetween(start, end) / 60_000 }, (_, index) => plusMs(start, index * 60_000));

test('two entries overlap exactly when they share a minute', async () => {
  const holds = fc.property(stretch, stretch, (one, other) => {
    const isShared = minutesIn(one).some((minute) => minutesIn(other).includes(minute));
    assert.equal(findFault(one, [other])?.code, isShared ? 'overlap' : undefined);
    assert.equal(overlaps(one, { ...other, held: true }) || overlaps(one, { ...other, end: null }), false);
  });
  await fc.assert(holds, { seed: 1, numRuns: 300 });
});

test('the gaps of a shift are exactly its minutes that no entry covers', async () => {
  const holds = fc.property(stretch, fc.array(stretch, { maxLength: 4 }), (shift, logged) => {
    const covered = logged.flatMap(minutesIn);
    assert.deepEqual(
      findGaps(shift, logged).flatMap(minutesIn),
      minutesIn(shift).filter((minute) => !covered.includes(minute)),
    );
  });
  await fc.assert(holds, { seed: 2, numRuns: 300 });
});
