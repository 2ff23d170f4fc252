import path from 'node:path';
import { runOnNewNode } from './new-node.js';

const [entry, ...args] = process.argv.slice(2);
await runOnNewNode(path.resolve(entry), args);
