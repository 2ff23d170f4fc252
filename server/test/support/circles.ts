import assert from 'node:assert/strict';

/** Fails at the first circle of imports, and names its files. */
export function assertNoCircle(files, importsOf) {
  const cleared = new Set();
  function follow(file, trail) {
    assert.ok(!trail.includes(file), [...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (!cleared.has(file)) for (const next of importsOf(file)) follow(next, [...trail, file]);
    cleared.add(file);
  }
  for (const file of files) follow(file, []);
}
