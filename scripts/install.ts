import { install } from './setup.ts';

await install();
