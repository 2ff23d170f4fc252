import { step } from './run.ts';
import { install } from './setup.ts';

await install();
const words = process.argv.slice(2).map((word) => JSON.stringify(word));
step('Phones on a bad network', ['node server/test/support/simulation/long.ts', ...words].join(' '));
