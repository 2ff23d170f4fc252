import path from 'node:path';
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { addSeats } from './commands/seats.ts';
import { addServe } from './commands/serve.ts';
import { OperatorError, SETTINGS_HELP } from './settings.ts';

// The same from server/src in a checkout and from server/dist in the package.
const webDir = path.resolve(import.meta.dirname, '../../app/dist');

// Whatever the command writes holds people's records.
process.umask(0o077);

const program = new Command('gig-workforce')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see what it takes.')
  .addHelpText('after', SETTINGS_HELP);

addServe(program, webDir);
addSeats(program);

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call names its file or address, which is all that an operator needs.
  if (!(error instanceof OperatorError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exit(1);
}
