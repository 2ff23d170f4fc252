import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeEdit, settleClash } from '../../src/edits.ts';
import { mergeSteps } from '../../src/tasks/steps.ts';

/** "a b2" is step a as it was, and step b reworded. */
const steps = (words) => words.split(' ').map((text) => ({ id: text[0], text }));

test('two people’s changes to different steps both hold', () => {
  for (const [mine, theirs, merged] of [
    ['a b m', 'a b t', 'a b t m'],
    ['m a b', 'a t b', 'm a t b'],
    ['a', 'a b t', 'a t'],
    ['a2 b', 'a b3', 'a2 b3'],
    ['a2 b m', 'a2', 'a2 m'],
    ['b a', 'a b t', 'b a t'],
    ['a b m', 'b a', 'b a m'],
  ])
    assert.deepEqual(mergeSteps(steps('a b'), steps(mine), steps(theirs)), steps(merged));
});

test('a new step needs no id', () => {
  assert.deepEqual(mergeSteps(steps('a'), [...steps('a'), { text: 'New' }], steps('a t')), [
    ...steps('a t'),
    { text: 'New' },
  ]);
});

test('changes to the same step clash, and either choice keeps the steps that both added', () => {
  const merges = { checklist: mergeSteps };
  const current = { checklist: steps('a3 b t') };
  for (const [mine, ifMine] of [
    ['a2 b m', 'a2 b t m'],
    ['b m', 'b t m'],
  ]) {
    const edit = { checklist: steps(mine), seen: { checklist: steps('a b') } };
    assert.throws(() => mergeEdit(current, edit, merges), { theirs: current });
    const saved = (kept) => mergeEdit(current, settleClash(edit, current, kept, merges), merges).checklist;
    assert.deepEqual([saved(['checklist']), saved([])], [steps(ifMine), steps('a3 b t m')]);
  }
});

test('steps do not merge past the limit, or from something that is no list of steps', () => {
  const many = (name) => Array.from({ length: 26 }, (_, index) => ({ id: name + index, text: 'Step' }));
  assert.equal(mergeSteps([], many('m'), many('t')), undefined);
  assert.equal(mergeSteps([null], steps('a'), steps('b')), undefined);
});

test('a step stays required when somebody who did not see that changes another', () => {
  const [a, b] = steps('a b');
  const theirs = [{ ...a, required: true }, b];
  assert.deepEqual(mergeSteps([a, b], steps('a b2'), theirs), [theirs[0], ...steps('b2')]);
  assert.equal(mergeSteps([a, b], [b], theirs), undefined);
});
