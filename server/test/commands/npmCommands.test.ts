import assert from 'node:assert/strict';
import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import manifest from '../../../package.json' with { type: 'json' };
import { installation } from '../support/command.ts';

const launcher = path.resolve(import.meta.dirname, '../../../scripts/launch.js');
const cli = new URL('../../src/cli.ts', import.meta.url);

/** The real npm, command lines, launcher and server, without the install and the web build in between. */
async function serveThrough(t, ...args) {
  const { folder, serve } = await installation(t, { npm_config_update_notifier: 'false' }, ['npm', ...args]);
  mkdirSync(path.join(folder, 'scripts'));
  symlinkSync(launcher, path.join(folder, 'scripts/launch.js'));
  mkdirSync(path.join(folder, 'node_modules/.bin'), { recursive: true });
  const command = `#!/bin/sh\nexec node scripts/launch.js scripts/serve.ts`;
  writeFileSync(path.join(folder, 'node_modules/.bin/gig-workforce'), command, { mode: 0o700 });
  writeFileSync(
    path.join(folder, 'package.json'),
    JSON.stringify({ type: 'module', scripts: manifest.scripts }),
  );
  writeFileSync(
    path.join(folder, 'scripts/serve.ts'),
    `process.argv.splice(2, 9, 'serve'); await import('${cli}');`,
  );
  const server = await serve();
  return { ...server, isUp: () => fetch(`${server.url}/health`).then(Boolean, () => false) };
}

for (const name of ['start', 'demo', 'gig-workforce'])
  test(`SIGTERM to npm run ${name} stops the server, and npm waits for it`, async (t) => {
    const server = await serveThrough(t, 'run', name);
    assert.equal(await server.stop(), 0);
    assert.equal(await server.isUp(), false);
  });

test('SIGTERM to npx stops the server too', async (t) => {
  const server = await serveThrough(t, 'exec', '--offline', '--', 'gig-workforce');
  await server.stop();
  while (await server.isUp()) await sleep(50);
});
