import path from 'node:path';
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { holdNewSpace } from './platform/memory.ts';
import { OperatorError, SETTINGS_HELP } from './platform/settings.ts';

// The same from server/src in a checkout and from server/dist in the package.
const webDir = path.resolve(import.meta.dirname, '../../app/dist');

// Whatever the command writes holds people's records.
process.umask(0o077);

/** Never the whole error, since a database's can hold a row's values. */
function explain(error: NodeJS.ErrnoException): string | undefined {
  if (error instanceof OperatorError || error.syscall) return error.message;
  const fromDatabase = error.code?.startsWith('SQLITE_') || 'severity' in error;
  return fromDatabase ? `The database says: ${error.message}.` : error.stack;
}

const program = new Command('gig-workforce')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see what it takes.')
  .addHelpText('after', SETTINGS_HELP);

holdNewSpace();
const { addCommands } = await import('./commands/all.ts');
addCommands(program, webDir);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error as NodeJS.ErrnoException));
  process.exit(1);
}
