import { isAbsent } from '@gig/core/attendance/shiftStates';
import { WORKED } from '@gig/core/calendar/workingDays';
import { eachDay, plusDays } from '@gig/core/days';
import { hasRole } from '@gig/core/permissions';
import { AttendanceTally } from '@gig/core/reports/attendanceTally';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { People, ReportScope } from '../../../platform/module.ts';
import { byMemberId, inRange, listRoleChanges, madeInScope, splitRange } from '../../people/index.ts';
import { listDutyStates } from '../states.ts';
import type { Expectation } from './expectation.ts';
import { countInto, type MemberLists } from './memberLists.ts';

const DAYS_PER_QUERY = 31;

const isFirstOfDay = sql<SqlBool>`coalesce((select earlier.day from attendance as earlier
  where earlier."memberId" = attendance."memberId" and earlier."inAt" < attendance."inAt" and earlier.voided = 0
  order by earlier."inAt" desc limit 1), '') != attendance.day`;

/** Gives the tally with everybody absent when due, and who is ever due in it. */
async function startTally(
  scope: ReportScope,
  people: People,
  { due, isCounted, today }: Expectation,
): Promise<{ tally: AttendanceTally; dueIds: string[] }> {
  const { organisation } = scope.caller;
  const changesOf = byMemberId(await listRoleChanges(scope.db, organisation.id, scope.from));
  const span = { startDate: scope.from, endDate: scope.to };
  const tally = new AttendanceTally(scope, today.to, organisation);
  const isWhole = !scope.branchId && hasRole(scope.caller, 'owner');
  const dueIds: string[] = [];
  for (const { memberId, role } of people) {
    const marks = due.marks(
      memberId,
      span,
      isWhole ? undefined : (branchId) => isCounted(memberId, branchId),
    );
    if (marks.includes(WORKED)) dueIds.push(memberId);
    tally.expect({
      memberId,
      due: marks,
      isScheduled: (day) => due.isScheduled(memberId, day),
      isWorkerNow: role === 'worker',
      roleChanges: changesOf.get(memberId) ?? [],
    });
  }
  return { tally, dueIds };
}

/** Marks who attended on each day. Returns how often each person was late. */
async function markAttended(
  scope: ReportScope,
  lists: MemberLists,
  tally: AttendanceTally,
  mayBeElsewhere: readonly string[],
): Promise<Map<string, number>> {
  const { db, caller, branchId } = scope;
  const madeHere = madeInScope(scope, 'attendance');
  // A day counts at the branch of its first check-in alone, so it is no absence where the person was due.
  const hasOthers = mayBeElsewhere.length > 0;
  const counted = hasOthers
    ? sql<SqlBool>`(${madeHere} or "memberId" in (${sql.join(mayBeElsewhere)}))`
    : madeHere;
  const list = (condition: Expression<unknown>): RawBuilder<string | null> =>
    sql`${lists.column} filter (where ${condition})`;
  const attending = branchId
    ? list(sql`${madeHere} and ${isFirstOfDay}`)
    : hasOthers
      ? list(madeHere)
      : lists.column;
  const lateOf = new Map<string, number>();
  for (const range of splitRange(scope, DAYS_PER_QUERY)) {
    const days = await db
      .selectFrom('attendance')
      .select([
        'day',
        attending.as('attended'),
        (hasOthers ? list(sql`${madeHere} is not true`) : sql<null>`null`).as('elsewhere'),
        list(sql`late = 1 and ${madeHere}`).as('late'),
      ])
      .where('orgId', '=', caller.organisation.id)
      .where(inRange(range))
      .where(counted)
      .where(sql<SqlBool>`voided = 0`)
      .groupBy('day')
      .execute();
    for (const { day, attended, elsewhere, late } of days) {
      tally.attendElsewhere(day, lists.idsIn(elsewhere));
      tally.attend(day, lists.idsIn(attended));
      countInto(lateOf, lists.idsIn(late));
    }
  }
  return lateOf;
}

/** Last night and today, it depends on the hour whether somebody has been due yet. The log's own answer decides. */
async function excuseNotYetDue(
  scope: ReportScope,
  tally: AttendanceTally,
  dueIds: string[],
  { today }: Expectation,
): Promise<void> {
  const recent = eachDay(plusDays(today.from, -1), today.to).filter(
    (day) => scope.from <= day && day <= scope.to,
  );
  const [from, to] = [recent[0], recent.at(-1)];
  if (!from || !to) return;
  const memberIds = dueIds.filter((memberId) => recent.some((day) => tally.isAbsent(memberId, day)));
  const duties = await listDutyStates(scope, { from, to }, memberIds);
  const absences = new Set(duties.filter(isAbsent).map(({ memberId, day }) => memberId + day));
  const stayedOn = new Set(
    duties.filter(({ records }) => records.length > 0).map(({ memberId, day }) => memberId + day),
  );
  tally.excuse(
    (memberId, day) => day >= from && !absences.has(memberId + day) && !stayedOn.has(memberId + day),
  );
}

/** The days attended and expected, and how often each person was late. */
export async function tallyDays(
  scope: ReportScope,
  people: People,
  lists: MemberLists,
  expectation: Expectation,
): Promise<{ tally: AttendanceTally; lateOf: Map<string, number> }> {
  const { tally, dueIds } = await startTally(scope, people, expectation);
  // With no branch chosen, every record of those whom the caller oversees is in the report anyway.
  const mayBeElsewhere = scope.branchId ? dueIds : dueIds.filter((id) => !expectation.isCounted(id, null));
  const lateOf = await markAttended(scope, lists, tally, mayBeElsewhere);
  await excuseNotYetDue(scope, tally, dueIds, expectation);
  return { tally, lateOf };
}
