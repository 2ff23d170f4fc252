// Plain JavaScript, so that an old Node can run it.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const PARENT_CHECK_MS = 100;
const ownNodeHome = fileURLToPath(new URL('../.node', import.meta.url));

/**
 * Left alone, glibc raises this size after each large block, and then keeps such blocks once they are freed: 30 MB or more
 * in a busy server. It reads the setting only when a program starts.
 */
const SERVER_ENV = { MALLOC_MMAP_THRESHOLD_: '131072' };

function isNewEnough() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 16);
}

function provideNode() {
  const ownNode = path.join(ownNodeHome, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  if (!existsSync(ownNode)) {
    console.error(`Node ${process.versions.node} is too old. Fetching Node 24 into ${ownNodeHome} …`);
    const packages = ['-c', 'conda-forge', 'nodejs>=24.16,<25'];
    spawnSync('micromamba', ['create', '-y', '-q', '-p', ownNodeHome, ...packages], { stdio: 'inherit' });
  }
  if (existsSync(ownNode)) return ownNode;
  console.error(
    'Install Node 24.16 or later (https://nodejs.org), or micromamba to have it fetched, and try again.',
  );
  process.exit(1);
}

/** npx passes a signal to a shell of its own, which ends without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

/** Runs an entry point in this process if its Node is new enough, and otherwise on one that is. */
export async function runOnNewNode(entry, args) {
  const env = { ...(args[0] === 'serve' && process.platform === 'linux' && SERVER_ENV), ...process.env };
  if (process.env.npm_command === 'exec') stopWithParent();
  if (isNewEnough()) {
    // It stays the same process, so whatever started it can still stop it.
    if (Object.keys(env).some((name) => !(name in process.env)))
      process.execve(
        process.execPath,
        [process.execPath, ...process.execArgv, ...process.argv.slice(1)],
        env,
      );
    process.argv = [process.execPath, entry, ...args];
    await import(pathToFileURL(entry).href);
    return;
  }
  const node = provideNode();
  const child = spawn(node, [entry, ...args], {
    stdio: 'inherit',
    env: { ...env, PATH: path.dirname(node) + path.delimiter + process.env.PATH },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
