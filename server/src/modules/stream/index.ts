import type { Module } from '../../platform/module.ts';
import { serveEvents } from './routes.ts';

/** Live events, sent to those who may read their records. */
export const streamModule: Module = { routes: serveEvents };
