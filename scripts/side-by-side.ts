import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { root, toolEnv } from './run.ts';

export interface Stage {
  title: string;
  command: string;
  folder?: string;
  settings?: Record<string, string>;
  /** How many cores it keeps busy, on average. One, if left out. */
  cores?: number;
  /** An earlier stage that must pass first. */
  needs?: Stage;
}

interface Result {
  passed: boolean;
  seconds: number;
  output: string;
}

const hasProcessGroups = process.platform !== 'win32';
/** As Node, Jest and Playwright print it. */
const PASSED_TESTS = /^(?:ℹ pass (\d+)$|Tests:.* (\d+) passed| +(\d+) passed \()/m;

const coresOf = (stage: Stage): number => stage.cores ?? 1;
const secondsSince = (start: number): number => Math.round((performance.now() - start) / 1000);

/** Signals a stage's shell and all that it started. */
function signal(pid: number | undefined, name: NodeJS.Signals): void {
  try {
    if (pid) process.kill(hasProcessGroups ? -pid : pid, name);
  } catch {
    // They have all ended.
  }
}

async function run({ title, command, folder = '.', settings }: Stage): Promise<Result> {
  const start = performance.now();
  // A file, as a pipe would stay open for as long as any process that the stage leaves behind.
  const log = path.join(mkdtempSync(path.join(tmpdir(), 'gig-stage-')), 'log');
  const descriptor = openSync(log, 'a');
  const child = spawn(command, {
    cwd: path.join(root, folder),
    env: { ...process.env, ...toolEnv, ...settings },
    shell: true,
    detached: hasProcessGroups,
    stdio: ['ignore', descriptor, descriptor],
  });
  closeSync(descriptor);

  function takeOutput(): string {
    const output = readFileSync(log, 'utf8').trimEnd();
    rmSync(path.dirname(log), { recursive: true });
    return output;
  }
  function interrupt(): void {
    signal(child.pid, 'SIGINT');
    console.log(`\n✗ ${title} was interrupted\n${takeOutput()}`);
  }
  process.on('exit', interrupt);
  const [code] = await once(child, 'exit');
  process.off('exit', interrupt);
  signal(child.pid, 'SIGKILL');
  return { passed: code === 0, seconds: secondsSince(start), output: takeOutput() };
}

function headline({ title }: Stage, result: Result | undefined): string {
  if (!result) return `- ${title.padEnd(44)} not run`;
  const tests = PASSED_TESTS.exec(stripVTControlCharacters(result.output))?.slice(1).join('');
  const time = `${result.seconds} s`.padStart(7);
  return `${result.passed ? '✓' : '✗'} ${title.padEnd(44)} ${time}${tests ? `${tests.padStart(7)} passed` : ''}`;
}

function show(stage: Stage, result: Result): void {
  console.log(`\n${headline(stage, result)}\n${result.output}`.trimEnd());
}

/**
 * Starts the stages in their order, as cores come free, and says whether all passed. One that fails holds up only
 * those that need it, and its output comes last, above the table of times.
 */
export async function runSideBySide(stages: Stage[], cores = availableParallelism()): Promise<boolean> {
  const start = performance.now();
  const waiting = new Set(stages);
  const running = new Map<Stage, Promise<void>>();
  const results = new Map<Stage, Result>();
  process.setMaxListeners(0);
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => process.exit(1));

  async function follow(stage: Stage): Promise<void> {
    console.log(`▸ ${stage.title}`);
    const result = await run(stage);
    running.delete(stage);
    results.set(stage, result);
    if (result.passed) show(stage, result);
    else console.log(`\n${headline(stage, result)}`);
  }

  function startWhatFits(): void {
    for (const stage of waiting) {
      if (stage.needs && !results.get(stage.needs)?.passed) continue;
      const busy = [...running.keys()].reduce((sum, each) => sum + coresOf(each), 0);
      // Later stages wait too, or a wide one would never get its turn.
      if (busy > 0 && busy + coresOf(stage) > cores) return;
      waiting.delete(stage);
      running.set(stage, follow(stage));
    }
  }

  for (startWhatFits(); running.size > 0; startWhatFits()) await Promise.race(running.values());

  for (const [stage, result] of results) if (!result.passed) show(stage, result);
  const passed = stages.every((stage) => results.get(stage)?.passed);
  console.log(`\n${stages.map((stage) => headline(stage, results.get(stage))).join('\n')}`);
  console.log(`\n${passed ? 'Passed' : 'Failed'} in ${secondsSince(start)} s, on ${cores} cores.`);
  return passed;
}
