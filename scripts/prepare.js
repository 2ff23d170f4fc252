// npm runs this for every install and pack. Only a pack needs the build, and installing from a git URL packs a
// clone on behalf of another project.
import { realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runOnNewNode } from './new-node.js';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isForThisProject = realpathSync(process.env.npm_config_local_prefix ?? '.') === realpathSync('.');

if (isPacking || !isForThisProject) {
  await runOnNewNode(fileURLToPath(new URL('build-package.ts', import.meta.url)), []);
}
