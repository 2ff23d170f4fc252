import type { Day } from '@gig/core/days';
import { unindexed } from '../../platform/db/planning.ts';
import type { Reading } from '../../platform/http/context.ts';
import { toFinding, type Finding } from './findings.ts';
import { idsOf, type Payee } from './people.ts';

/** Requests for a missed shift or other times that wait for a decision. */
export async function findInRequests(
  { db, caller }: Reading,
  people: readonly Payee[],
  to: Day,
): Promise<Finding[]> {
  if (!caller.organisation.modules.attendance || people.length === 0) return [];
  const requests = await db
    .selectFrom('attendanceRequests')
    .select(['id', 'memberId', 'day'])
    .where('orgId', '=', caller.organisation.id)
    .where('status', '=', 'pending')
    .where(unindexed('memberId'), 'in', idsOf(people))
    .where('day', '<=', to)
    .execute();
  return requests.map(({ id, memberId, day }) =>
    toFinding({ kind: 'open_request', memberId, day, requestId: id }, id),
  );
}
