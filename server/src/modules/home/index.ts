import type { Module } from '../../platform/module.ts';
import { serveHome, longReads } from './routes.ts';

/** The modules' parts of Home, as one answer. */
export const homeModule: Module = { routes: serveHome, longReads };
