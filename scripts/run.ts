import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

export const toolEnv = {
  // app/.env holds the keys of a phone build, which must not reach the web app.
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Hundreds of processes and threads load the same code, and would each strip its types and compile it again.
  NODE_COMPILE_CACHE: path.join(root, 'node_modules/.cache/node'),
  PATH: path.join(root, 'node_modules/.bin') + path.delimiter + process.env.PATH,
};

/** Runs one step with its output shown, and stops everything if it fails. */
export function step(title: string, command: string, folder = '.', settings = {}): void {
  console.log(`\n▸ ${title}`);
  const env = { ...process.env, ...toolEnv, ...settings };
  const { status } = spawnSync(command, { cwd: path.join(root, folder), env, shell: true, stdio: 'inherit' });
  if (status === 0) return;
  console.error(`\n✗ ${title} failed.`);
  process.exit(status ?? 1);
}
