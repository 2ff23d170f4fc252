import { step } from './run.ts';
import { install } from './setup.ts';

await install();
step('SQLite’s statistics', 'node bench/statistics.ts');
