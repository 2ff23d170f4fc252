import { plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { leaveTypes } from '@gig/core/leave/schemas';
import type { DaysByType, PayrollRow } from '@gig/core/pay/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { approvedLeave, readDaysUsed } from '../leave/index.ts';
import { byMemberId } from '../people/index.ts';
import { EARLIEST_DAY } from './closings.ts';
import { idsOf, type Payee } from './people.ts';

/** Leaves out a type with no days. */
export function addDays(sum: DaysByType, more: DaysByType, sign: 1 | -1 = 1): DaysByType {
  const total: DaysByType = {};
  for (const type of leaveTypes) {
    const days = (sum[type] ?? 0) + sign * (more[type] ?? 0);
    if (days !== 0) total[type] = days;
  }
  return total;
}

export type LeaveFigures = Pick<PayrollRow, 'leaveByType' | 'leaveAdjustments'>;

export function leavePaidTo({ leavePaid }: Payee): DaysByType {
  return JSON.parse(leavePaid ?? '{}') as DaysByType;
}

/**
 * Gives each person's approved leave in the range, counted as Reports count it. `withLate` adds how far their leave
 * before the range is now from what the closed periods held.
 */
export async function readLeave(
  reading: Reading,
  people: readonly Payee[],
  { from, to }: DayRange,
  withLate = false,
): Promise<(person: Payee) => LeaveFigures> {
  const { db, caller } = reading;
  const spans = [{ startDate: from, endDate: to }];
  if (withLate) spans.push({ startDate: EARLIEST_DAY, endDate: plusDays(from, -1) });
  const requests = approvedLeave(reading, { from: withLate ? EARLIEST_DAY : from, to }).where(
    'memberId',
    'in',
    idsOf(people),
  );
  const usedBy = byMemberId(await readDaysUsed(db, caller.organisation.id, requests, spans));
  return (person) => {
    const daysIn = (span: number): DaysByType =>
      (usedBy.get(person.memberId) ?? [])
        .filter(({ period }) => period === span)
        .reduce<DaysByType>((sum, { type, days }) => addDays(sum, { [type]: days }), {});
    return {
      leaveByType: daysIn(0),
      leaveAdjustments: withLate ? addDays(daysIn(1), leavePaidTo(person), -1) : {},
    };
  };
}
