import { notFound } from '@gig/core/errors';
import { DEFAULT_PAY, type PaySettings } from '@gig/core/orgs/paySettings';
import { moduleNames, type Modules, type Organisation } from '@gig/core/orgs/schemas';
import type { Db } from '../../platform/db/schema.ts';
import type { OrganisationRow } from './tables.ts';

export function readOrganisationRow(db: Db, orgId: string): Promise<OrganisationRow> {
  return db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow(notFound);
}

export function toOrganisation({ modulesOffSince, ...row }: OrganisationRow): Organisation {
  const off = JSON.parse(modulesOffSince) as object;
  return {
    ...row,
    pay: { ...DEFAULT_PAY, ...(JSON.parse(row.pay) as Partial<PaySettings>) },
    formerWeeks: JSON.parse(row.formerWeeks) as Organisation['formerWeeks'],
    formerDueWeeks: JSON.parse(row.formerDueWeeks) as Organisation['formerDueWeeks'],
    modules: Object.fromEntries(moduleNames.map((name) => [name, !(name in off)])) as Modules,
  };
}
