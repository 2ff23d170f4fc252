// Runs a TypeScript entry point on a new enough Node. It is plain JavaScript so that an old Node can run it.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ownNodeHome = fileURLToPath(new URL('../.node', import.meta.url));

function provideNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 24 || (major === 24 && minor >= 16)) return process.execPath;

  const ownNode = path.join(ownNodeHome, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  if (!existsSync(ownNode)) {
    console.log(`Node ${process.versions.node} is too old. Fetching Node 24 into .node …`);
    const packages = ['-c', 'conda-forge', 'nodejs>=24.16,<25'];
    spawnSync('micromamba', ['create', '-y', '-q', '-p', ownNodeHome, ...packages], { stdio: 'inherit' });
  }
  if (existsSync(ownNode)) return ownNode;
  console.error(
    'Install Node 24.16 or later (https://nodejs.org), or micromamba to have it fetched, and try again.',
  );
  process.exit(1);
}

const node = provideNode();
const child = spawn(node, process.argv.slice(2), {
  stdio: 'inherit',
  env: { ...process.env, PATH: path.dirname(node) + path.delimiter + process.env.PATH },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
