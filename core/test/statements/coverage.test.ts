import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findCoverage, toPosts } from '../../src/statements/coverage.ts';

const at = (hours) => new Date(Date.UTC(2026, 5, 1) + hours * 3_600_000).toISOString();
const LATER = at(100);

function shift(id, memberId, from, to, more = {}) {
  return {
    id,
    memberId,
    day: '2026-06-01',
    start: at(from),
    end: at(to),
    breakMin: 0,
    coversId: null,
    ...more,
  };
}

function stay(memberId, from, to) {
  return { memberId, start: at(from), end: at(to) };
}

function cover(shifts, stays, now = LATER) {
  const all = findCoverage(toPosts(shifts), stays, now);
  return {
    planned: all.reduce((sum, { plannedMinutes }) => sum + plannedMinutes, 0) / 60,
    gaps: all.flatMap(({ gaps }) => gaps.map(({ start, end, minutes }) => [start, end, minutes / 60])),
  };
}

test('coming late and leaving early are gaps, and time outside the shift fills none', () => {
  assert.deepEqual(
    cover([shift('a', 'ann', 8, 16), shift('b', 'bo', 19, 31)], [stay('ann', 6, 15), stay('bo', 20, 33)]),
    {
      planned: 20,
      gaps: [
        [at(15), at(16), 1],
        [at(19), at(20), 1],
      ],
    },
  );
});

test('a stand-in’s shift is the same post, which was empty until they came', () => {
  const shifts = [shift('a', 'ann', 19, 31), shift('b', 'bo', 20, 31, { coversId: 'a' })];
  assert.deepEqual(cover(shifts, [stay('bo', 20, 31)]), { planned: 12, gaps: [[at(19), at(20), 1]] });
});

test('one person fills one post, their own first, and a colleague who stays on fills another', () => {
  const shifts = [shift('a', 'ann', 8, 16), shift('b', 'bo', 9, 16), shift('c', null, 16, 20)];
  assert.deepEqual(cover(shifts, [stay('bo', 9, 18), stay('bo', 10, 12)]).gaps, [
    [at(8), at(16), 8],
    [at(18), at(20), 2],
  ]);
});

test('an unpaid break is not planned, and checking out for it leaves no gap', () => {
  const day = [shift('a', 'ann', 8, 16, { breakMin: 30 })];
  assert.deepEqual(cover(day, [stay('ann', 8, 12), stay('ann', 12.5, 16)]), { planned: 7.5, gaps: [] });
  assert.deepEqual(cover(day, [stay('ann', 8.5, 16)]).gaps, [[at(8), at(8.5), 0.5]]);
  assert.deepEqual(cover(day, []).gaps, [[at(8), at(16), 7.5]]);
});

test('a shift counts as far as it has run', () => {
  assert.deepEqual(cover([shift('a', 'ann', 8, 16), shift('b', 'bo', 16, 24)], [], at(10)), {
    planned: 2,
    gaps: [[at(8), at(10), 2]],
  });
});

test('the gaps add up to what an hour-by-hour count of heads lacks', () => {
  const stretch = fc.record({
    who: fc.constantFrom('a', 'b', 'c'),
    from: fc.nat(20),
    hours: fc.integer({ min: 1, max: 8 }),
  });
  const holds =
    (hour) =>
    ({ from, hours }) =>
      from <= hour && hour < from + hours;
  const property = fc.property(fc.array(stretch), fc.array(stretch), (planned, there) => {
    let lacking = 0;
    for (let hour = 0; hour < 30; hour += 1) {
      const heads = new Set(there.filter(holds(hour)).map(({ who }) => who)).size;
      lacking += Math.max(0, planned.filter(holds(hour)).length - heads);
    }
    const { gaps } = cover(
      planned.map(({ who, from, hours }, index) => shift(`${index}`, who, from, from + hours)),
      there.map(({ who, from, hours }) => stay(who, from, from + hours)),
    );
    assert.equal(
      gaps.reduce((sum, gap) => sum + gap[2], 0),
      lacking,
    );
  });
  fc.assert(property, { seed: 1 });
});
