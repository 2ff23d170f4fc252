import { sharedSpan } from '@gig/core/dateSpans';
import { daysWithin, totalDays } from '@gig/core/leave/counting';
import { employedParts } from '@gig/core/people/employment';
import type { LeaveStatus, LeaveType, LeaveSpan } from '@gig/core/leave/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { neverLeftBefore, readEmployments } from '../people/index.ts';

/** True of a request that lies wholly before any day on which its person left. Only the others need cutting. */
export const endsBeforeLeaving = neverLeftBefore('leaveRequests', 'endDate');

export interface DaysUsed {
  memberId: string;
  type: LeaveType;
  status: LeaveStatus;
  /** Which of the periods. */
  period: number;
  days: number;
}

/**
 * The days that these requests cost in each period, less those after somebody left. Balances and reports both count by
 * it. The database sums the requests that lie within one period, and only the rest are cut here.
 */
export async function readDaysUsed(
  db: Db,
  orgId: string,
  requests: SelectQueryBuilder<Tables, 'leaveRequests', object>,
  periods: readonly LeaveSpan[],
  /** For some people, the only dates that count. */
  onlyWithin: ReadonlyMap<string, readonly LeaveSpan[]> = new Map(),
): Promise<DaysUsed[]> {
  const cases = periods.map(
    ({ startDate, endDate }, index) =>
      sql`when "startDate" >= ${startDate} and "endDate" <= ${endDate} then ${sql.lit(index)}`,
  );
  const isUnbounded =
    onlyWithin.size > 0 ? sql`"memberId" not in (${sql.join([...onlyWithin.keys()])})` : sql`true`;
  const wholePeriod = sql<
    number | null
  >`case when ${endsBeforeLeaving} and ${isUnbounded} then case ${sql.join(cases, sql` `)} end end`;
  const placed = requests.select(['memberId', 'type', 'status', 'days', wholePeriod.as('period')]);
  const whole = await db
    .selectFrom(placed.as('placed'))
    .select(({ fn }) => ['memberId', 'type', 'status', 'period', fn.sum<number>('days').as('days')])
    .groupBy(['memberId', 'type', 'status', 'period'])
    .execute();
  const sums = whole.filter((sum): sum is DaysUsed => sum.period !== null);
  if (sums.length === whole.length) return sums;

  const toCut = await requests
    .select(['memberId', 'type', 'status', 'startDate', 'endDate', 'halfDay', 'counted'])
    .where(wholePeriod, 'is', null)
    .execute();
  const employmentsOf = await readEmployments(
    db,
    orgId,
    toCut.map(({ memberId }) => memberId),
  );
  const cut = toCut.flatMap(({ memberId, type, status, ...row }) => {
    const leave = { ...row, halfDay: row.halfDay === 1 };
    return periods.flatMap((span, period) => {
      const within = sharedSpan(leave, span);
      if (!within) return [];
      const parts = (onlyWithin.get(memberId) ?? [within])
        .flatMap((bound) => sharedSpan(within, bound) ?? [])
        .flatMap((part) => employedParts(part, employmentsOf(memberId)));
      const days = totalDays(parts.map((part) => ({ days: daysWithin(leave, part) })));
      return { memberId, type, status, period, days };
    });
  });
  return [...sums, ...cut];
}
