import type {
  Adjustment,
  Allowance,
  AllowanceChange,
  Balance,
  Balances,
  NewAdjustment,
} from '@gig/core/leave/allowances';
import { yearOf } from '@gig/core/leave/counting';
import { allowanceRoutes } from '@gig/core/leave/routes';
import type { LeaveType, LeaveSpan } from '@gig/core/leave/schemas';
import { perform, useApi, type Loadable } from '../api';

export function useBalances(memberId: string, year: number): Loadable<Balances> {
  return useApi(allowanceRoutes.balances, { query: { memberId, year, years: 1 } }, { offline: true });
}

/** One type's balance in each year that a span touches. */
export function useBalancesOver(
  memberId: string,
  type: LeaveType,
  { startDate, endDate }: LeaveSpan,
): Loadable<Balance[]> {
  const year = yearOf(startDate);
  const query = { memberId, year, years: yearOf(endDate) - year + 1 };
  const read = useApi(allowanceRoutes.balances, { query }, { offline: true });
  return { ...read, data: read.data?.items.filter((balance) => balance.type === type) };
}

export function useAllowances(): Loadable<{ items: Allowance[] }> {
  return useApi(allowanceRoutes.list, {});
}

export function setAllowance(body: AllowanceChange): Promise<Allowance> {
  return perform(allowanceRoutes.set, { body });
}

export function addAdjustment(body: NewAdjustment): Promise<Adjustment> {
  return perform(allowanceRoutes.adjust, { body });
}

export function removeAdjustment(id: string): Promise<void> {
  return perform(allowanceRoutes.removeAdjustment, { params: { id } });
}
