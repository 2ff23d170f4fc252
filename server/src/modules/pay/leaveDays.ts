import { plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { leaveTypes } from '@gig/core/leave/schemas';
import type { DaysByType, PayrollRow } from '@gig/core/pay/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { approvedLeave, readDaysUsed } from '../leave/index.ts';
import { byMemberId } from '../people/index.ts';
import { EARLIEST_DAY, type StoredClosing } from './closings.ts';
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

/** Late leave goes to the period after the last one that is stored. */
function takesLateLeave(closings: readonly StoredClosing[], from: Day): boolean {
  return closings.findLast(({ stored }) => stored)?.to === plusDays(from, -1);
}

/**
 * As `readLeave`, with closed periods as they were stored, and the adjustments of each period that begins in the range.
 * Stored leave has no dates, so a range that begins inside a closed period is read as it stands, or days would count twice.
 */
export async function readPaidLeave(
  reading: Reading,
  closings: readonly StoredClosing[],
  people: readonly Payee[],
  range: DayRange,
): Promise<(person: Payee) => LeaveFigures> {
  const met = closings.filter(({ from, to }) => from <= range.to && range.from <= to);
  if (met[0]?.from !== range.from || met.some(({ stored, paidElsewhere }) => !stored || paidElsewhere))
    return readLeave(reading, people, range, takesLateLeave(closings, range.from));

  const storedOf = byMemberId(
    await reading.db
      .selectFrom('payRows')
      .select(['memberId', 'from', 'figures'])
      .where('memberId', 'in', idsOf(people))
      .where((eb) => eb.between('from', range.from, range.to))
      .execute(),
  );
  const lastWhole = met.findLast(({ to }) => to <= range.to);
  const rest = { from: lastWhole ? plusDays(lastWhole.to, 1) : range.from, to: range.to };
  const restOf =
    rest.from <= rest.to
      ? await readLeave(reading, people, rest, takesLateLeave(closings, rest.from))
      : undefined;
  return (person) => {
    let { leaveByType = {}, leaveAdjustments = {} } = restOf?.(person) ?? {};
    for (const { from, figures } of storedOf.get(person.memberId) ?? []) {
      const stored = JSON.parse(figures) as LeaveFigures;
      if (from < rest.from) leaveByType = addDays(leaveByType, stored.leaveByType);
      leaveAdjustments = addDays(leaveAdjustments, stored.leaveAdjustments);
    }
    return { leaveByType, leaveAdjustments };
  };
}
