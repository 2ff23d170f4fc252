import type { Module } from '../../platform/module.ts';
import { readFirstSteps } from './firstSteps.ts';
import { serveHome, longReads } from './routes.ts';

/** The modules' parts of Home, as one answer, and a new Owner's first steps. */
export const homeModule: Module = {
  routes: serveHome,
  longReads,
  home: async (reading) => ({ firstSteps: await readFirstSteps(reading) }),
};
