import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actionsFor, NOT_IN, standingAfter } from '@gig/core/kiosks/standing';

const at = (time, day = '08') => `2026-06-${day}T${time}:00.000Z`;

test('presses that are still on the tablet decide what it offers next', () => {
  const offered = (...actions) => {
    const presses = actions.map((action) => ({ action, at: at('09:00') }));
    return actionsFor(standingAfter(NOT_IN, presses, at('10:00')), at('10:00'));
  };
  assert.deepEqual(offered(), ['in']);
  assert.deepEqual(offered('in'), ['out', 'start']);
  assert.deepEqual(offered('in', 'start'), ['end', 'out']);
  assert.deepEqual(offered('in', 'start', 'out'), ['in']);
});

test('a forgotten check-out lapses after 16 hours, also offline, and the next check-in begins anew', () => {
  const forgot = { inAt: at('09:00'), isOnBreak: true };
  assert.deepEqual(standingAfter(forgot, [], at('08:00', '09')), NOT_IN);
  assert.deepEqual(standingAfter(forgot, [{ action: 'in', at: at('08:00', '09') }], at('09:00', '09')), {
    inAt: at('08:00', '09'),
    dueUntil: null,
    isOnBreak: false,
  });
});

test('two hours past their shift, somebody can say that they forgot, by checking in anew', () => {
  const standing = { inAt: at('09:00'), dueUntil: at('13:00'), isOnBreak: false };
  assert.deepEqual(actionsFor(standing, at('14:59')), ['out', 'start']);
  assert.deepEqual(actionsFor(standing, at('15:00')), ['out', 'start', 'in']);
  const anew = standingAfter(standing, [{ action: 'in', at: at('18:00') }], at('18:01'));
  assert.deepEqual([anew.inAt, actionsFor(anew, at('18:01'))], [at('18:00'), ['out', 'start']]);
});
