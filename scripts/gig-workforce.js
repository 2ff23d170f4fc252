#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runOnNewNode } from './new-node.js';

// A checkout runs its sources. The package has only the bundle.
const entries = ['./serve.ts', '../server/dist/cli.js'].map((name) => new URL(name, import.meta.url));
await runOnNewNode(fileURLToPath(entries.find(existsSync)), process.argv.slice(2));
