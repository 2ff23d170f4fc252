import type { Day } from '../days.ts';
import type { Modules } from '../orgs/schemas.ts';
import type { PayException, Payroll } from './schemas.ts';

export type NextStep = 'download' | 'earlier' | 'approve' | 'approveSubmitted' | 'settle' | 'wait' | 'close';

export function countExceptions({ exceptionCounts }: Payroll): number {
  return Object.values(exceptionCounts).reduce((sum, count) => sum + count, 0);
}

export function submittedWeeks({ exceptions }: Payroll): PayException[] {
  return exceptions.filter(({ kind, week }) => kind === 'unapproved' && week === 'no_punches');
}

/** What the Owner does next with a period. */
export function nextStepOf(payroll: Payroll, modules: Modules, today: Day): NextStep {
  if (payroll.closed) return 'download';
  if (payroll.openBefore) return 'earlier';
  if (payroll.matching.weeks > 0) return 'approve';
  // Where nobody punches, no week can match, and a person's own word is all there is to go by.
  if (!modules.attendance && submittedWeeks(payroll).length > 0) return 'approveSubmitted';
  if (countExceptions(payroll) > 0) return 'settle';
  return payroll.to >= today ? 'wait' : 'close';
}
