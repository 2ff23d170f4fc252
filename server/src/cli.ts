import path from 'node:path';
import { Command } from 'commander';
import { startServer } from './server.ts';
import { OperatorError, readSettings, type Settings } from './settings.ts';

const webDir = path.resolve(import.meta.dirname, '../../app/dist');

async function serve(settings: Settings): Promise<void> {
  const server = await startServer({ ...settings, webDir });
  console.log(`Gig Workforce is ready at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

const program = new Command('gig-workforce').description(
  'GPS attendance, tasks, time and leave for crews on site',
);

program
  .command('serve')
  .description('serve the API and the app')
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
