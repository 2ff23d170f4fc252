import type {
  Adjustment,
  Allowance,
  AllowanceChange,
  Balance,
  Balances,
  NewAdjustment,
} from '@gig/core/leave/allowances';
import { yearOf } from '@gig/core/leave/counting';
import { allowanceRoutes, workCalendarRoutes } from '@gig/core/leave/routes';
import type { LeaveType, LeaveSpan } from '@gig/core/leave/schemas';
import type { WorkCalendar } from '@gig/core/leave/workingDays';
import {
  toWorkCalendar,
  type Holiday,
  type HolidayChanges,
  type HolidayFields,
  type WorkSchedule,
  type WorkWeekChange,
} from '@gig/core/leave/workSchedule';
import { perform, useApi, type Loadable } from '../api';

export function useWorkSchedule(): Loadable<WorkSchedule> {
  return useApi(workCalendarRoutes.read, {}, { offline: true });
}

export function useWorkCalendar(): WorkCalendar | undefined {
  const { data } = useWorkSchedule();
  return data && toWorkCalendar(data);
}

export function setWorkWeek(body: WorkWeekChange): Promise<void> {
  return perform(workCalendarRoutes.setWeek, { body });
}

export function clearWorkWeek(memberId: string): Promise<void> {
  return perform(workCalendarRoutes.clearWeek, { params: { memberId } });
}

export function addHoliday(body: HolidayFields): Promise<Holiday> {
  return perform(workCalendarRoutes.addHoliday, { body });
}

export function changeHoliday(id: string, body: HolidayChanges): Promise<Holiday> {
  return perform(workCalendarRoutes.changeHoliday, { params: { id }, body });
}

export function removeHoliday(id: string): Promise<void> {
  return perform(workCalendarRoutes.removeHoliday, { params: { id } });
}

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
