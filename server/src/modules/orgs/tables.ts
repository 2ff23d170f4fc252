import type { Organisation } from '@gig/core/orgs/schemas';
import type { JsonText } from '../../platform/db/columns.ts';

export interface OrganisationRow extends Omit<Organisation, 'modules'> {
  /** When each module that is off was switched off, so that a write queued before then is still accepted. */
  modulesOffSince: JsonText;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    organisations: OrganisationRow;
    formerZones: { orgId: string; timeZone: string };
  }
}
