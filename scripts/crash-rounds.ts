import { step } from './run.ts';
import { install } from './setup.ts';

await install();
process.env.CRASH_ROUNDS ??= '100';
step('kill -9 under load', 'node --test --test-reporter=spec server/test/platform/durability.test.ts');
