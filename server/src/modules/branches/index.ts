import type { Module } from '../../platform/module.ts';
import { serveBranches, longReads } from './routes.ts';

/** Places of work, with their geofences and managers. */
export const branchesModule: Module = {
  switchedBy: 'branches',
  routes: serveBranches,
  longReads,
  mainTables: ['branches'],
};
