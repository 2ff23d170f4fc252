import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { bundledCommand } from './bundledCommand.ts';
import { createScratchData } from './standIn.ts';

/**
 * The command as an operator runs it, in processes of its own, on throw-away data that goes when the test ends.
 * `settings` are added to its environment. A setting that is undefined is left out.
 */
export async function installation(t, settings = {}, commandLine) {
  const { entry, compileCache } = await bundledCommand();
  const [program, ...lead] = commandLine ?? [process.execPath, entry];
  const { dataDir: folder, databaseUrl, remove } = await createScratchData();
  const dataDir = path.join(folder, 'data');
  const env = {
    PATH: process.env.PATH,
    NODE_COMPILE_CACHE: compileCache,
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    ...settings,
  };
  const stops = [];
  t.after(async () => {
    await Promise.all(stops.map((stop) => stop('SIGKILL')));
    await remove();
  });

  const run = (args, more) =>
    new Promise((resolve) =>
      execFile(program, [...lead, ...args], { env: { ...env, ...more }, cwd: folder }, (error, out, err) =>
        resolve({ code: error?.code ?? 0, out: out.trim(), err: err.trim() }),
      ),
    );

  async function succeed(args, more) {
    const { code, out, err } = await run(args, more);
    if (code !== 0) throw new Error(`${args.join(' ')} failed: ${err}`);
    return out;
  }

  async function serve(more, errorOutput = 'pipe') {
    const child = spawn(program, [...lead, 'serve'], {
      env: { ...env, ...more },
      cwd: folder,
      stdio: ['ignore', 'pipe', errorOutput],
    });
    const exited = once(child, 'exit').then(([code]) => code);
    const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
    stops.push(stop);
    let log = '';
    child.stderr?.on('data', (text) => (log += text));
    const url = await new Promise((resolve, reject) => {
      child.stdout.on('data', (text) => {
        log += text;
        const ready = /ready at (\S+)/.exec(log);
        if (ready) resolve(ready[1]);
      });
      child.on('close', () => reject(new Error(`The server ended: ${log}`)));
    });
    return {
      url,
      pid: child.pid,
      stop,
      log: () => log,
      now: () => new Date().toISOString(),
      setSeats: (orgId, seats) => succeed(['seats', orgId, String(seats)]),
    };
  }

  return { folder, dataDir, env, run, succeed, serve };
}
