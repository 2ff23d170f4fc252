import type { Day } from '@gig/core/days';
import type { Employment } from '@gig/core/leave/employment';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';

/** True of a request that lies wholly before any day on which its person left. Only the others need cutting. */
export const endsBeforeLeaving = sql<boolean>`not exists (select 1 from "memberSpells" as employment
  where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId"
    and employment."toDay" < "leaveRequests"."endDate")`;

/** The day on which an approval's person left, unless they were there on its last day. */
export const leftOn = sql<Day | null>`case when status = 'approved' then (
  select max(employment."toDay") from "memberSpells" as employment
  where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId"
    and employment."fromDay" <= "leaveRequests"."endDate"
  having count(*) = count(employment."toDay") and max(employment."toDay") < "leaveRequests"."endDate") end`.as(
  'leftOn',
);

/** Gives the employments of each person whose leave may need cutting. It reads nothing if there is none. */
export async function readEmployments(
  db: Db,
  orgId: string,
  leave: readonly { memberId: string }[],
): Promise<(memberId: string) => Employment[]> {
  const memberIds = [...new Set(leave.map(({ memberId }) => memberId))];
  if (memberIds.length === 0) return () => [];
  const employments = await db
    .selectFrom('memberSpells')
    .select(['memberId', 'fromDay', 'toDay'])
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .execute();
  const employmentsOf = Map.groupBy(employments, ({ memberId }) => memberId);
  return (memberId) => employmentsOf.get(memberId) ?? [];
}
