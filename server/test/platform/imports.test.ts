import { globSync } from 'node:fs';
import { test } from 'node:test';
import { build } from 'esbuild';
import { root } from '../../../scripts/run.ts';
import { assertNoCircle } from '../support/circles.ts';

// ESLint's rule for this takes as long as all its others together.
test('no imports of values run in a circle in core, the server, the scripts or the benchmark', async () => {
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: globSync('{core/src,server/src,scripts,bench}/**/*.ts', { cwd: root }),
    outdir: 'unwritten',
    write: false,
    metafile: true,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    logLevel: 'error',
  });
  const { inputs } = metafile;
  assertNoCircle(Object.keys(inputs), (file) => inputs[file]?.imports.map(({ path }) => path) ?? []);
});
