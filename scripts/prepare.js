// npm runs this for every install and pack. Only a pack needs the build, and installing from a git URL packs a
// clone on behalf of another project.
import { realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runOnNewNode } from './new-node.js';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isForThisProject = realpathSync(process.env.npm_config_local_prefix ?? '.') === realpathSync('.');

// npm would leave a global install from git as a link to a clone that it then deletes.
if (!isPacking && !isForThisProject && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this globally from git. Run npm pack GIT_URL and install that file, or use --prefix FOLDER without --global.',
  );
  process.exit(1);
}
if (isPacking || !isForThisProject) {
  await runOnNewNode(fileURLToPath(new URL('build-package.ts', import.meta.url)), []);
}
