import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { assertNoCircle } from '../../../server/test/support/circles.ts';
import { first } from '../../src/locales/en/first.ts';
import { later } from '../../src/locales/en/later.ts';
import { firstFiles, importsOf, keyPatternsIn, read, sourceFiles } from './source.ts';

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' ? prefix + name : keysOf(text, `${prefix}${name}.`),
  );

const firstPatterns = firstFiles().flatMap(keyPatternsIn);
const isNeededFirst = (key) => firstPatterns.some((pattern) => pattern.test(key));

test('no text that Home, the frame or the ways in can show waits for the later screens', () => {
  assert.deepEqual(keysOf(later).filter(isNeededFirst), [], 'Move these to their module’s first.ts.');
});

test('the first file holds no other text', () => {
  const needless = keysOf(first).filter((key) => !isNeededFirst(key));
  assert.deepEqual(needless, [], 'Move these to their module’s later.ts.');
});

test('every screen that is named has one file of that name, which exports it', () => {
  const named = sourceFiles.flatMap(
    (file) => read(file).match(/(?<=(component: '|Screen name="))\w+Screen\b/g) ?? [],
  );
  assert.ok(named.includes('TasksScreen') && named.includes('AccessRemovedScreen'));
  for (const name of named) {
    const files = sourceFiles.filter((file) => path.basename(file) === `${name}.tsx`);
    assert.equal(files.length, 1, `${name} has ${files.length} files.`);
    assert.ok(read(files[0]).includes(`export function ${name}(`), `${files[0]} does not export ${name}.`);
  }
});

test('no imports run in a circle, counting types and lazy imports', () => {
  assertNoCircle(sourceFiles, importsOf);
});
