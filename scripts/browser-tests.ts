import { step } from './run.ts';
import { buildWebApp, install } from './setup.ts';

await install();
await buildWebApp();
step(
  'Browser tests',
  ['playwright test', ...process.argv.slice(2).map((word) => JSON.stringify(word))].join(' '),
);
