import { buildWebApp, install } from './setup.ts';

await install();
if (['serve', 'demo'].includes(process.argv[2] ?? '')) await buildWebApp();
// Loaded last, as it needs the packages that were just installed.
await import('../server/src/cli.ts');
