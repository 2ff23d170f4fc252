import { buildWebApp } from './setup.ts';

await buildWebApp(...process.argv.slice(2));
