import { buildWebApp, install } from './setup.ts';

await install();
await buildWebApp();
// Loaded last, as it needs the packages that were just installed.
await import('../server/src/cli.ts');
