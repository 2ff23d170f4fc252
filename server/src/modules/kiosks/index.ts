import type { Module } from '../../platform/module.ts';
import { kiosksPersonalData } from './personalData.ts';
import { longReads, serveKiosks } from './routes.ts';
import { runningKiosks } from './service.ts';

/** Shared tablets on which a branch's people punch, and their PINs. */
export const kiosksModule: Module = {
  routes: serveKiosks,
  longReads,
  belongingsOf: ({ db, caller }, branchId) => ({
    kiosks: runningKiosks(db, caller.organisation.id).select('id').where('branchId', '=', branchId),
  }),
  personalData: kiosksPersonalData,
};

export type { KioskRow, PinRow } from './tables.ts';
