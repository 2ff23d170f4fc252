import type { Branch } from '@gig/core/branches/schemas';
import { zoneOf } from '@gig/core/branches/zone';
import { forbidden, invalidField, notFound } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { oversees } from '@gig/core/permissions';
import { reportsServerMessages } from '@gig/core/reports/serverMessages';
import { MAX_STATEMENT_LINES } from '@gig/core/statements/schemas';
import { statementsServerMessages } from '@gig/core/statements/serverMessages';
import type { Reading } from '../../platform/http/context.ts';

export interface Subject extends DayRange {
  branchId: string;
  branch: Pick<Branch, 'name' | 'address'>;
  zone: string;
}

export type StatementScope = Reading & Subject;

/** A deleted branch still has its statements. */
export async function readSubject(
  { db, caller }: Reading,
  branchId: string,
  { from, to }: DayRange,
): Promise<Subject> {
  const branch = await db
    .selectFrom('branches')
    .select(['name', 'address', 'timeZone'])
    .where('orgId', '=', caller.organisation.id)
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(notFound);
  if (!oversees(caller, [branchId])) throw forbidden(reportsServerMessages.notYourBranch);
  return { branchId, branch, zone: zoneOf(branch, caller.organisation), from, to };
}

export function requireFew(lines: number): void {
  if (lines > MAX_STATEMENT_LINES)
    throw invalidField('to', statementsServerMessages.tooLong({ count: MAX_STATEMENT_LINES }));
}
