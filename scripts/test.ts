import { parseArgs } from 'node:util';
import { startCluster } from '../system/support/cluster.ts';
import { install } from './setup.ts';
import { runSideBySide } from './side-by-side.ts';
import { groups, stagesOf } from './stages.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'full-matrix': { type: 'boolean' } },
});
const [name = 'checks', ...extra] = positionals;
const wanted = groups.filter((group) => name === group || name === 'all');
if (wanted.length === 0 || extra.length > 0) {
  console.error(`Name one of: ${groups.join(', ')}, all.`);
  process.exit(1);
}
if (values['full-matrix']) process.env.FULL_MATRIX = '1';

await install();
const postgres = wanted.includes('system') ? await startCluster() : undefined;
process.exitCode = (await runSideBySide(stagesOf(wanted, postgres?.url))) ? 0 : 1;
