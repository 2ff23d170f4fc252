import { step } from './run.ts';
import { buildWebApp, install } from './setup.ts';

await install();
await buildWebApp();
step('Taking the pictures in docs/images', 'playwright test --config e2e/screenshots');
