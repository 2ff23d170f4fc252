import { fork, type ChildProcess } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@gig/core/errors';
import { Lanes } from '../../platform/db/lanes.ts';
import type { Outcome, Picture } from './pictureWorker.ts';

/** It lies beside this file in the sources, and beside its chunk in the bundle. */
const ENTRY = path.join(import.meta.dirname, `pictureWorker${path.extname(import.meta.filename)}`);
const IDLE_MS = 60_000;
/** On a core that it shares with a busy server, this leaves it about a sixth. */
const NICENESS = 7;
const LOWEST_PRIORITY = 19;
const BUSY_SHARE = 0.5;
/** Some twenty times what taking in and storing a photo costs the main thread. */
const REST_MS = { each: 120, perMb: 200 };

function startProcess(): ChildProcess {
  const child = fork(ENTRY, {
    serialization: 'advanced',
    execArgv: ['--expose-gc', '--max-semi-space-size=1'],
    // It reads strangers' files, so it is not told the server's passwords. These make glibc give back what is freed.
    env: { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(2 ** 17) },
    stdio: ['pipe', 'ignore', 'inherit', 'ipc'],
  });
  // A failure is reported to whoever waits for an answer. Unheard, it would end the server.
  for (const emitter of [child, child.stdin]) emitter?.on('error', () => undefined);
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICENESS, LOWEST_PRIORITY));
  return child;
}

function ask(child: ChildProcess, file: Uint8Array): Promise<Outcome> {
  const { promise, resolve, reject } = Promise.withResolvers<Outcome>();
  const onExit = (code: number | null, signal: string | null): void =>
    reject(new Error(`The process that checks pictures ended (${signal ?? code}).`));
  child.on('message', resolve).on('exit', onExit).on('error', reject).send(file.length);
  // As a message, it would be copied twice on this thread.
  child.stdin?.write(file);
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

  /** While the server is busy it rests after each, so that photos take a small share of the time of check-ins. */
  reencode(file: Uint8Array): Promise<Picture> {
    const restMs = REST_MS.each + (REST_MS.perMb * file.length) / 1e6;
    const start = performance.eventLoopUtilization();
    const rest = (): Promise<void> | undefined =>
      performance.eventLoopUtilization(start).utilization > BUSY_SHARE ? sleep(restMs) : undefined;
    return this.turns.run('', () => this.askProcess(file), rest);
  }

  private async askProcess(file: Uint8Array): Promise<Picture> {
    if (this.isClosed) throw new Error('The server is stopping.');
    clearTimeout(this.idle);
    if (!this.child?.connected) this.child = startProcess();
    const outcome = await ask(this.child, file);
    this.idle = setTimeout(() => this.stop(), IDLE_MS).unref();
    if ('picture' in outcome) return outcome.picture;
    if (outcome.isLast) this.stop();
    throw Refusal.from(outcome.refusal);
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
