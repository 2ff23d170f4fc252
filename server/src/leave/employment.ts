import type { Day } from '@gig/core/days';
import type { Spell } from '@gig/core/leave/employment';
import { sql } from 'kysely';
import type { Db } from '../db/schema.ts';

/** True of a request that lies wholly before any day on which its person left. Only the others need cutting. */
export const endsBeforeLeaving = sql<boolean>`not exists (select 1 from "memberSpells" as spell
  where spell."orgId" = "leaveRequests"."orgId" and spell."memberId" = "leaveRequests"."memberId"
    and spell."toDay" < "leaveRequests"."endDate")`;

/** The day on which an approval's person left, unless they were there on its last day. */
export const leftOn = sql<Day | null>`case when status = 'approved' then (
  select max(spell."toDay") from "memberSpells" as spell
  where spell."orgId" = "leaveRequests"."orgId" and spell."memberId" = "leaveRequests"."memberId"
    and spell."fromDay" <= "leaveRequests"."endDate"
  having count(*) = count(spell."toDay") and max(spell."toDay") < "leaveRequests"."endDate") end`.as(
  'leftOn',
);

/** Gives the spells of each person whose leave may need cutting. It reads nothing if there is none. */
export async function readSpells(
  db: Db,
  orgId: string,
  leave: readonly { memberId: string }[],
): Promise<(memberId: string) => Spell[]> {
  const memberIds = [...new Set(leave.map(({ memberId }) => memberId))];
  if (memberIds.length === 0) return () => [];
  const spells = await db
    .selectFrom('memberSpells')
    .select(['memberId', 'fromDay', 'toDay'])
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .execute();
  const spellsOf = Map.groupBy(spells, ({ memberId }) => memberId);
  return (memberId) => spellsOf.get(memberId) ?? [];
}
