import type { Module } from '../../platform/module.ts';
import { serveOrgs } from './routes.ts';

/** An organisation's settings, switches and time zone. */
export const orgsModule: Module = { routes: serveOrgs };

export { readOrganisationRow, toOrganisation } from './queries.ts';
export type { OrganisationRow } from './tables.ts';
export { readClockRules, rememberZone } from './zones.ts';
