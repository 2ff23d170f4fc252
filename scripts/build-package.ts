import { existsSync } from 'node:fs';
import path from 'node:path';
import { bundleServer } from './bundle-server.ts';
import { root } from './run.ts';
import { buildWebApp, install } from './setup.ts';

// For a git URL, npm has just installed the packages in its clone.
const justInstalled =
  process.env.npm_command !== 'pack' && existsSync(path.join(root, 'node_modules/esbuild'));
if (!justInstalled) await install();
await buildWebApp();
await bundleServer();
