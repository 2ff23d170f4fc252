import { hasRole } from '@gig/core/permissions';
import type { Module } from '../../platform/module.ts';
import { countOverseen } from './queries.ts';
import { serveBranches, longReads } from './routes.ts';

/** Places of work, with their geofences and managers. */
export const branchesModule: Module = {
  switchedBy: 'branches',
  routes: serveBranches,
  longReads,
  mainTables: ['branches'],
  home: async (reading) =>
    hasRole(reading.caller, 'manager') ? { branchCount: await countOverseen(reading) } : {},
};

export { insertBranches, updateBranches } from './many.ts';
