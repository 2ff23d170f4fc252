import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, globSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { checkIn } from '../server/test/support/attendance.ts';
import { installation } from '../server/test/support/command.ts';
import { foundCompany } from '../server/test/support/company.ts';
import { addPhoto } from '../server/test/support/photos.ts';

const root = path.resolve(import.meta.dirname, '..');

/** As from an operator's own shell, which has none of what `npm run` sets for this checkout. */
function npm(cwd, ...args) {
  const own = /^(npm_(?!config_(registry|cache|nodedir))|INIT_CWD|NODE_TEST)/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !own.test(name)));
  return promisify(execFile)('npm', [...args, '--prefer-offline', '--no-audit'], {
    cwd,
    env,
    maxBuffer: 2 ** 26,
  });
}

function emptyProject(t) {
  const project = mkdtempSync(path.join(tmpdir(), 'gig-package-'));
  t.after(() => rmSync(project, { recursive: true }));
  writeFileSync(path.join(project, 'package.json'), '{}');
  return project;
}

async function requireWorking(t, project) {
  const modules = path.join(project, 'node_modules');
  for (const name of ['expo', 'react', 'react-native', 'typescript', 'esbuild', '@gig']) {
    assert.ok(!existsSync(path.join(modules, name)), `${name} was installed`);
  }
  const site = await installation(t, { DATABASE_URL: undefined }, [path.join(modules, '.bin/gig-workforce')]);
  const server = await site.serve();
  const company = await foundCompany(server, { seats: 10 });
  const { day } = await checkIn(server, await company.hire('worker'));
  const report = await company.owner.get(`reports?from=${day}&to=${day}`);
  assert.equal(report.attendance.attended, 1);
  const task = await company.owner.post('tasks', { title: 'Patrol' });
  assert.equal((await addPhoto(company.owner, task)).width, 64);
  assert.match(await site.succeed(['backup', '.']), /^Saved /);

  const page = await (await fetch(`${server.url}/attendance`, { headers: { accept: 'text/html' } })).text();
  const scripts = page.match(/(?<=<script src=")[^"]+/g);
  const code = await Promise.all(scripts.map(async (script) => (await fetch(server.url + script)).text()));
  const assets = code.join().match(/(?<=")\/(assets|_expo)\/[^"]+\.(ttf|png|js)(?=")/g);
  assert.ok(assets.some((asset) => asset.endsWith('.ttf')));
  for (const asset of assets) assert.equal((await fetch(server.url + asset)).status, 200, asset);
  assert.equal(await server.stop(), 0);
}

test('installed from npm pack, the command serves the app and takes a check-in and a photo', async (t) => {
  const project = emptyProject(t);
  await npm(root, 'pack', '--pack-destination', project);
  const [tarball] = globSync(path.join(project, '*.tgz'));
  await npm(project, 'install', tarball);
  await requireWorking(t, project);
});

test('prepared on behalf of another project, as for a git URL, a clone builds the package', async (t) => {
  const bundle = path.join(root, 'server/dist/cli.js');
  rmSync(bundle, { force: true });
  const env = { PATH: process.env.PATH, npm_command: 'install', npm_config_local_prefix: emptyProject(t) };
  await promisify(execFile)(process.execPath, ['scripts/prepare.js'], { cwd: root, env });
  assert.ok(existsSync(bundle));
});

// It installs every package and builds the web app once more, in a clone.
if (process.env.FULL_MATRIX === '1') {
  test('installed from a git URL, it does the same', async (t) => {
    const project = emptyProject(t);
    await npm(project, 'install', `git+${pathToFileURL(root)}`);
    await requireWorking(t, project);
  });
}
