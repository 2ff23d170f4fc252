import { fork, type ChildProcess } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { Refusal } from '@gig/core/errors';
import { Lanes } from '../../platform/db/lanes.ts';
import type { Outcome, Picture } from './pictureWorker.ts';

/** It lies beside this file in the sources, and beside its chunk in the bundle. */
const ENTRY = path.join(import.meta.dirname, `pictureWorker${path.extname(import.meta.filename)}`);
const IDLE_MS = 60_000;
/** On a core that it shares with a busy server, this leaves it about a sixth. */
const NICENESS = 7;
const LOWEST_PRIORITY = 19;

function startProcess(): ChildProcess {
  const child = fork(ENTRY, {
    serialization: 'advanced',
    execArgv: [],
    // It reads strangers' files, so it is not told the server's passwords. With one arena, glibc reuses what is freed.
    env: { MALLOC_ARENA_MAX: '1', NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // A failure is reported to whoever waits for an answer. Unheard, it would end the server.
  child.on('error', () => undefined);
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICENESS, LOWEST_PRIORITY));
  return child;
}

function ask(child: ChildProcess, file: Uint8Array): Promise<Outcome> {
  const { promise, resolve, reject } = Promise.withResolvers<Outcome>();
  const onExit = (code: number | null, signal: string | null): void =>
    reject(new Error(`The process that checks pictures ended (${signal ?? code}).`));
  child.on('message', resolve).on('exit', onExit).on('error', reject).send(file);
  return promise.finally(() => child.off('message', resolve).off('exit', onExit).off('error', reject));
}

/**
 * Checks and re-encodes pictures, one at a time, in a process that runs only while it is needed. Unlike a thread it
 * gives way to check-ins, gives all its memory back, and does not take the server with it if a file crashes it.
 */
export class Pictures {
  private readonly turns = new Lanes(1);
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private isClosed = false;

  reencode(file: Uint8Array): Promise<Picture> {
    return this.turns.run('', async () => {
      if (this.isClosed) throw new Error('The server is stopping.');
      clearTimeout(this.idle);
      if (!this.child?.connected) this.child = startProcess();
      const outcome = await ask(this.child, file);
      this.idle = setTimeout(() => this.stop(), IDLE_MS).unref();
      if ('picture' in outcome) return outcome.picture;
      if (outcome.isLast) this.stop();
      throw Refusal.from(outcome.refusal);
    });
  }

  close(): void {
    this.isClosed = true;
    this.stop();
  }

  private stop(): void {
    clearTimeout(this.idle);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
