import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weighCover } from '../../src/leave/cover.ts';
import { DAY, dueOver, NIGHT, person, shift } from '../calendar/support.ts';

const [FRIDAY, MONDAY, TUESDAY] = ['2026-06-12', '2026-06-15', '2026-06-16'];
const OTHERS = ['ana', 'ben', 'weekender'];

function coverOf(dates, facts, standings = {}) {
  const due = dueOver(
    { from: '2026-06-01', to: '2026-06-30' },
    { people: ['wes', ...OTHERS].map((id) => person(id)), ...facts },
  );
  const crew = {
    due,
    askerId: 'wes',
    isHere: (branchId) => branchId === 'quay',
    memberIds: new Set(OTHERS),
    standingOf: (memberId, day) => standings[`${memberId} ${day}`],
  };
  return weighCover(
    crew,
    dates.flatMap((day) => due.dutiesOn('wes', day)),
  );
}

test('the thinnest day counts only people due at work, and pending leave breaks a tie', () => {
  const weeks = [{ memberId: 'weekender', fromDate: null, weekdays: [6, 7] }];
  const standings = {
    [`ana ${MONDAY}`]: 'approved',
    [`weekender ${MONDAY}`]: 'approved',
    [`ana ${TUESDAY}`]: 'approved',
    [`ben ${TUESDAY}`]: 'pending',
  };
  assert.deepEqual(coverOf([FRIDAY, MONDAY, TUESDAY], { weeks }, standings), {
    thinnest: { day: TUESDAY, shift: null, due: 3, left: 1, alsoAsked: 1 },
    emptyCount: 0,
  });
  assert.equal(coverOf([], {}).thinnest, null);
});

test('a night is covered by those who are on shift there all through it, and not by the day’s people', () => {
  const own = [MONDAY, TUESDAY].map((day) => shift('wes', day, NIGHT));
  const weigh = (others, standings) => {
    const { thinnest, emptyCount } = coverOf(
      [MONDAY, TUESDAY],
      { shifts: [...own, shift('ana', MONDAY, NIGHT), ...others] },
      standings,
    );
    return [thinnest.day, thinnest.left, emptyCount];
  };
  const untilMidnight = shift('ben', TUESDAY, { start: '16:00', end: '00:00' });
  const fromMidnight = shift('ana', '2026-06-17', { start: '00:00', end: '08:00' });
  assert.deepEqual(weigh([shift('ben', TUESDAY, DAY)]), [TUESDAY, 0, 1]);
  assert.deepEqual(weigh([shift('ben', TUESDAY, NIGHT, 'lake')]), [TUESDAY, 0, 1]);
  assert.deepEqual(weigh([untilMidnight]), [TUESDAY, 0, 1]);
  assert.deepEqual(weigh([untilMidnight, fromMidnight]), [MONDAY, 1, 0]);
  assert.deepEqual(weigh([], { [`ana ${MONDAY}`]: 'approved' }), [MONDAY, 0, 2]);
});
