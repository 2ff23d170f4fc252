import {
  allowanceOf,
  settleBalance,
  type Adjustment,
  type Allowance,
  type Balance,
  type BalanceQuery,
  type Balances,
} from '@gig/core/leave/allowances';
import { spanOfYear, totalDays, yearOf } from '@gig/core/leave/counting';
import { standingStatuses } from '@gig/core/leave/rules';
import { leaveTypes, type LeaveType } from '@gig/core/leave/schemas';
import { dayIn } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readVisibleMember } from '../people/index.ts';
import { readDaysUsed } from './daysUsed.ts';

/** Given members, only the allowances that can apply to them. */
export function listAllowances(db: Db, orgId: string, memberIds?: readonly string[]): Promise<Allowance[]> {
  const all = db
    .selectFrom('leaveAllowances')
    .select(['memberId', 'type', 'fromYear', 'days'])
    .where('orgId', '=', orgId);
  return (
    memberIds ? all.where((eb) => eb('memberId', 'is', null).or('memberId', 'in', memberIds)) : all
  ).execute();
}

interface Ledger {
  adjustments: Adjustment[];
  balanceOf(memberId: string, type: LeaveType, year: number): Balance;
}

/** The balances of many people over some years. */
export async function readLedger(
  db: Db,
  orgId: string,
  memberIds: readonly string[],
  wantedYears: readonly number[],
): Promise<Ledger> {
  const years = [...new Set(wantedYears)];
  const [from, to] = [`${Math.min(...years)}-01-01`, `${Math.max(...years)}-12-31`];
  const allowances = await listAllowances(db, orgId, memberIds);
  const adjustments = await db
    .selectFrom('leaveAdjustments')
    .select(['id', 'memberId', 'type', 'date', 'days', 'reason'])
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('id')
    .execute();
  const requests = db
    .selectFrom('leaveRequests')
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .where('status', 'in', standingStatuses)
    .where('startDate', '<=', to)
    .where('endDate', '>=', from);

  const used = Map.groupBy(
    await readDaysUsed(db, orgId, requests, years.map(spanOfYear)),
    ({ memberId, type, period, status }) => `${memberId} ${type} ${years[period]} ${status}`,
  );
  const adjusted = Map.groupBy(
    adjustments,
    ({ memberId, type, date }) => `${memberId} ${type} ${yearOf(date)}`,
  );
  const allowancesOf = Map.groupBy(allowances, ({ memberId }) => memberId);
  return {
    adjustments,
    balanceOf(memberId, type, year) {
      const key = `${memberId} ${type} ${year}`;
      const daysIn = (status: string): number => totalDays(used.get(`${key} ${status}`) ?? []);
      const applying = [memberId, null].flatMap((whose) => allowancesOf.get(whose) ?? []);
      return settleBalance(
        { year, type, taken: daysIn('approved'), pending: daysIn('pending') },
        allowanceOf(applying, memberId, type, year),
        totalDays(adjusted.get(key) ?? []),
      );
    },
  };
}

export async function readBalances(reading: Reading, query: BalanceQuery): Promise<Balances> {
  const { db, caller, now } = reading;
  const person = query.memberId ? await readVisibleMember(reading, query.memberId) : caller.member;
  const firstYear = query.year ?? yearOf(dayIn(now, caller.organisation.timeZone));
  const years = Array.from({ length: query.years }, (_, index) => firstYear + index);
  const { balanceOf, adjustments } = await readLedger(db, person.orgId, [person.id], years);
  return {
    items: years.flatMap((year) => leaveTypes.map((type) => balanceOf(person.id, type, year))),
    adjustments,
  };
}
