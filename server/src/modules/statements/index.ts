import type { Module } from '../../platform/module.ts';
import { longReads, serveStatements } from './routes.ts';

/** What was done at one branch, in a form that is fit to send to its client. */
export const statementsModule: Module = { routes: serveStatements, longReads };
