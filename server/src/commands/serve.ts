import type { Command } from 'commander';
import { limitMemory } from '../platform/memory.ts';
import { readSettings, type Settings } from '../platform/settings.ts';
import type { RunningServer } from '../server.ts';

/** Past the time that requests get to finish. What has not been acknowledged by then, the apps send again. */
const STOP_WITHIN_MS = 15_000;

function stop(server: RunningServer): void {
  setTimeout(() => {
    console.error('Stopped without waiting any longer for the database or a timed job.');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  void server.close();
}

/** Serves until the process is told to stop. */
export async function serve(settings: Settings): Promise<RunningServer> {
  // A log on a full disk loses a line, and must not end the process.
  process.stderr.on('error', () => undefined);
  // Loaded here, so that the other commands start without it.
  const { startServer } = await import('../server.ts');
  const server = await startServer(settings);
  limitMemory();
  // Ctrl+C can arrive twice, from the terminal and from npm, and the second must not cut the first short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(server));
  console.log(`Gig Workforce is ready at ${server.url}`);
  return server;
}

export function addServe(program: Command, webDir: string): void {
  program
    .command('serve')
    .description('serve the API and the app')
    .action(async () => void (await serve({ ...readSettings(process.env), webDir })));
}
