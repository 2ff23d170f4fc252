import { step } from './run.ts';
import { install } from './setup.ts';

await install();
const words = process.argv.slice(2).map((word) => JSON.stringify(word));
step('Phones on a bad network', ['node app/test/queue/simulation/long.ts', ...words].join(' '));
