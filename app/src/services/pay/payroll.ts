import type { Day } from '@gig/core/days';
import type { OvertimeWarning } from '@gig/core/pay/home';
import { payRoutes } from '@gig/core/pay/routes';
import type {
  Closing,
  ExceptionRef,
  PayPeriods,
  Payroll,
  PayrollQuery,
  PersonalPay,
  Selection,
  Settling,
} from '@gig/core/pay/schemas';
import { useMembership } from '../../stores/session';
import { perform, useApi, type Loadable } from '../api';

export function usePayroll(query: PayrollQuery): Loadable<Payroll> {
  return useApi(payRoutes.read, { query });
}

export function usePayPeriods(): Loadable<PayPeriods> {
  return useApi(payRoutes.periods, {});
}

/** The period that holds `day`. A person's own is kept for use offline. */
export function usePersonalPay(memberId: string, day: Day): Loadable<PersonalPay> {
  const offline = useMembership().member.id === memberId;
  return useApi(payRoutes.person, { query: { memberId, day } }, { offline });
}

export function useNearOvertime(): Loadable<{ items: OvertimeWarning[] }> {
  return useApi(payRoutes.nearOvertime, {});
}

function toBody({ to, branchId, exceptions }: Selection): Selection {
  const refs = exceptions?.map(({ id, memberId, day }): ExceptionRef => ({ id, memberId, day }));
  return { to, branchId, exceptions: refs };
}

/** With no exceptions named, all weeks that match their punches. */
export function approveWeeks(selection: Selection, comment?: string): Promise<Settling> {
  return perform(payRoutes.approve, { body: { ...toBody(selection), comment } });
}

export function draftMissingHours(selection: Selection): Promise<Settling> {
  return perform(payRoutes.draft, { body: toBody(selection) });
}

export function waiveExceptions(selection: Selection, count: number, reason: string): Promise<Settling> {
  return perform(payRoutes.waive, { body: { ...toBody(selection), count, reason } });
}

export function closePeriod(body: Closing): Promise<Payroll> {
  return perform(payRoutes.close, { body });
}

export function startPayroll(from: Day): Promise<PayPeriods> {
  return perform(payRoutes.start, { body: { from } });
}
