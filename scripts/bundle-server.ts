import { globSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { root } from './run.ts';

/** Node runs no TypeScript under node_modules, so the package holds a bundle of the server and core. */
export async function bundleServer(
  outdir = path.join(root, 'server/dist'),
  options?: BuildOptions,
): Promise<void> {
  const { build } = await import('esbuild');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    // A thread's entry is looked for beside the code that starts it.
    entryPoints: globSync(['server/src/cli.ts', 'server/src/**/*Worker.ts'], { cwd: root }),
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
    ...options,
  });
}
