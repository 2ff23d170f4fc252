import type { Organisation } from '@gig/core/orgs/schemas';
import type { Generated } from 'kysely';
import type { JsonText } from '../../platform/db/columns.ts';

export interface OrganisationRow extends Omit<
  Organisation,
  'modules' | 'pay' | 'formerWeeks' | 'formerDueWeeks'
> {
  /** When each module that is off was switched off, so that a write queued before then is still accepted. */
  modulesOffSince: JsonText;
  /** Whatever it leaves out is as in `DEFAULT_PAY`. */
  pay: JsonText;
  formerWeeks: JsonText;
  formerDueWeeks: JsonText;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    organisations: Omit<OrganisationRow, 'pay' | 'formerWeeks' | 'formerDueWeeks'> &
      Record<'pay' | 'formerWeeks' | 'formerDueWeeks', Generated<JsonText>>;
    formerZones: { orgId: string; timeZone: string };
  }
}
