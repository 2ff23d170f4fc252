import { plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { leaveTypes } from '@gig/core/leave/schemas';
import type { DaysByType } from '@gig/core/pay/schemas';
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

export function leavePaidTo({ leavePaid }: Payee): DaysByType {
  return JSON.parse(leavePaid ?? '{}') as DaysByType;
}

/** Gives each person's approved leave in the range, counted as Reports count it. */
export async function readLeave(
  reading: Reading,
  people: readonly Payee[],
  range: DayRange,
): Promise<(person: Payee) => DaysByType> {
  const { db, caller } = reading;
  const requests = approvedLeave(reading, range).where('memberId', 'in', idsOf(people));
  const used = byMemberId(
    await readDaysUsed(db, caller.organisation.id, requests, [{ startDate: range.from, endDate: range.to }]),
  );
  return ({ memberId }) =>
    (used.get(memberId) ?? []).reduce<DaysByType>(
      (sum, { type, days }) => addDays(sum, { [type]: days }),
      {},
    );
}

/** Gives how far each person's leave before the first open period is now from what the closed ones held. */
export async function readLateLeave(
  reading: Reading,
  people: readonly Payee[],
  { from }: DayRange,
): Promise<(person: Payee) => DaysByType> {
  const leaveOf = await readLeave(reading, people, { from: EARLIEST_DAY, to: plusDays(from, -1) });
  return (person) => addDays(leaveOf(person), leavePaidTo(person), -1);
}
