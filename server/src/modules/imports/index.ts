import type { Module } from '../../platform/module.ts';
import { refuseDuringImport } from './accepting.ts';
import { longReads, serveImports } from './routes.ts';
import { settleAbandonedImports } from './storing.ts';

/** People, branches, holidays and shifts from a firm's own files. */
export const importsModule: Module = {
  routes: serveImports,
  longReads,
  jobs: [settleAbandonedImports],
  beforeWrite: refuseDuringImport,
};
