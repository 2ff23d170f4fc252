import type { Module } from '../../platform/module.ts';
import { serveReports, longReads } from './routes.ts';

/** The modules' report sections as one answer or file, and the files of records. */
export const reportsModule: Module = { routes: serveReports, longReads };
