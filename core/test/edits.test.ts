import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { editBetween, mergeEdit, mergeSets, settleClash } from '../src/edits.ts';

const opened = { name: 'Dock', grace: 10, people: ['ana', 'bo'] };

test('an edit holds only what changed, and what was seen there', () => {
  assert.deepEqual(editBetween(opened, { ...opened, grace: 5 }), { grace: 5, seen: { grace: 10 } });
});

test('a field that both changed is refused with their value, unless both chose the same', () => {
  const edit = editBetween(opened, { name: 'Quay', grace: 5 });
  assert.throws(() => mergeEdit({ ...opened, name: 'Pier' }, edit), {
    code: 'version_conflict',
    theirs: { name: 'Pier' },
  });
  assert.deepEqual(mergeEdit({ ...opened, name: 'Quay' }, edit), { name: 'Quay', grace: 5 });
});

test('after a clash either value can be kept, and the other changes go with it', () => {
  const [edit, current] = [editBetween(opened, { name: 'Quay', grace: 5 }), { ...opened, name: 'Pier' }];
  const saved = (kept) => mergeEdit(current, settleClash(edit, { name: 'Pier' }, kept));
  assert.deepEqual([saved(['name']), saved([])], [{ name: 'Quay', grace: 5 }, { grace: 5 }]);
});

test('in a merged list, each person’s additions and removals both hold', () => {
  const list = fc.uniqueArray(fc.nat(7));
  const holds = fc.property(list, list, list, (seen, mine, theirs) => {
    const merged = mergeSets(seen, mine, theirs);
    for (let item = 0; item <= 7; item += 1) {
      const decider = mine.includes(item) === seen.includes(item) ? theirs : mine;
      assert.equal(merged.includes(item), decider.includes(item));
    }
  });
  fc.assert(holds, { seed: 12 });
});
