import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { bundleServer } from '../../../scripts/bundle-server.ts';

// From here the bundle finds the libraries that are left out of it.
const home = path.resolve(import.meta.dirname, '../../../node_modules/.cache');
let bundling;

async function bundle() {
  mkdirSync(home, { recursive: true });
  const folder = mkdtempSync(path.join(home, 'command-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  await bundleServer(folder, {
    // These load files of their own, by path.
    external: ['better-sqlite3', 'piscina', 'sharp'],
    outExtension: { '.js': '.mjs' },
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  });
  return { entry: path.join(folder, 'cli.mjs'), compileCache: path.join(folder, 'compiled') };
}

/**
 * The command in one bundle with its libraries. It starts in a third of the time that its thousand files take, and the
 * tests start it some hundred times. Those of the demo, the npm commands and the package run it as it is shipped.
 */
export function bundledCommand() {
  return (bundling ??= bundle());
}
