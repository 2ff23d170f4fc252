import type { Module } from '../../platform/module.ts';

/** Who is due, when and where: work weeks, holidays, shifts and patterns. */
export const calendarModule: Module = {
  routes: () => undefined,
  mainTables: ['shifts'],
};

export { findShift, listPatterns, listShifts, listStoredShifts, toPattern, toShift } from './shifts.ts';
