import { eachDay, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { firstDayBearingOn, hasMinutes, sumPayMinutes, totalMinutes } from '@gig/core/pay/overtime';
import type { PayDay, PayrollRow } from '@gig/core/pay/schemas';
import { sql, type SqlBool } from 'kysely';
import { aroundDays } from '../../platform/db/planning.ts';
import type { Reading } from '../../platform/http/context.ts';
import { byMemberId, inRange } from '../people/index.ts';
import { listClosings, rulesOf, type StoredClosing } from './closings.ts';
import { readHolidays } from './holidays.ts';
import { judgeShares, netShares, readApprovedDays, readHours, type Share } from './hours.ts';
import { readPaidLeave } from './leaveDays.ts';
import { DAYS_PER_BATCH, idsOf, inBatches, isWanted, listPayees, type Payee, type Who } from './people.ts';

// A date's figures are its approved hours as they stand, less the adjustments that were made for it after it was closed.
// Each adjustment is then added in the period that pays it. So over any run of periods each minute counts once.

export interface Figures {
  row: PayrollRow;
  days: PayDay[];
}

function hasFigures(row: PayrollRow): boolean {
  const hasLeave = row.leaveDays !== 0 || Object.keys(row.leaveAdjustments).length > 0;
  const isAdjusted = hasMinutes(row.adjustments) || row.holidayAdjustmentMinutes !== 0;
  return hasMinutes(row) || isAdjusted || row.unapprovedMinutes > 0 || hasLeave;
}

/** Somebody who worked on these dates keeps their row even if it has only zeros, so that nobody overlooks them. */
export async function withoutIdle(
  { db }: Reading,
  figures: readonly Figures[],
  range: DayRange,
): Promise<Figures[]> {
  const empty = new Set(idsOf(figures.map(({ row }) => row).filter((row) => !hasFigures(row))));
  for (const [table, start] of [
    ['timeEntries', 'start'],
    ['attendance', 'inAt'],
  ] as const) {
    if (empty.size === 0) break;
    const worked = await db
      .selectFrom(table)
      .select('memberId')
      .distinct()
      .where('memberId', 'in', [...empty])
      .where(aroundDays(start, range))
      .where(inRange(range))
      .execute();
    for (const { memberId } of worked) empty.delete(memberId);
  }
  return figures.filter(({ row }) => !empty.has(row.memberId));
}

async function readUnapproved(
  { db }: Reading,
  people: readonly Payee[],
  { from, to }: DayRange,
): Promise<Map<string, number>> {
  const concerned = people.filter(({ firstOpenDay }) => firstOpenDay && firstOpenDay <= to);
  if (concerned.length === 0) return new Map();
  const sums = await db
    .selectFrom('timeEntries')
    .select(({ fn }) => ['memberId', fn.sum<number>('minutes').as('minutes')])
    .where('memberId', 'in', idsOf(concerned))
    .where((eb) => eb.between('day', from, to))
    .where(sql<SqlBool>`status != 'approved' and status != 'rejected'`)
    .groupBy('memberId')
    .execute();
  return new Map(sums.map(({ memberId, minutes }) => [memberId, minutes]));
}

async function readBranchNames({ db, caller }: Reading): Promise<Map<string | null, string>> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('orgId', '=', caller.organisation.id)
    .execute();
  return new Map(branches.map(({ id, name }) => [id, name]));
}

/** Works out a batch of people's figures, of those with none too. It does no access check. */
export async function workOutFigures(
  reading: Reading,
  closings: readonly StoredClosing[],
  people: readonly Payee[],
  range: DayRange,
  { withDays }: { withDays: boolean },
): Promise<Figures[]> {
  if (people.length === 0) return [];
  const { db, caller } = reading;
  const { organisation } = caller;
  const { from, to } = range;
  const isInRange = (day: Day): boolean => from <= day && day <= to;
  const rulesOn = rulesOf(reading, closings);
  const first = firstDayBearingOn(organisation, from);
  const windows = people.map(({ memberId }) => ({ memberId, from: first, to }));
  const holidays = await readHolidays(reading, people, to);
  const needsPieces =
    withDays ||
    holidays.differByBranch ||
    eachDay(first, to)
      .map(rulesOn)
      .some(({ dailyMin, doubleMin }) => dailyMin ?? doubleMin);
  const approvedOf = byMemberId(
    await (needsPieces ? readHours(db, 'approved', windows) : readApprovedDays(db, windows)),
  );
  const adjustmentsOf = byMemberId(
    await db
      .selectFrom('payAdjustments')
      .selectAll()
      .where('memberId', 'in', idsOf(people))
      .where((eb) => eb.or([eb.between('day', from, to), eb.between('paidFrom', from, to)]))
      .execute(),
  );
  const unapproved = await readUnapproved(reading, people, range);
  const leaveOf = organisation.modules.leave
    ? await readPaidLeave(reading, closings, people, range)
    : undefined;
  const branchNames = withDays ? await readBranchNames(reading) : undefined;

  const onHolidays = (memberId: string, shares: Share[]): number =>
    totalMinutes(sumPayMinutes(shares.filter((share) => holidays.covers(memberId, share))));
  const toDays = (memberId: string, shares: Share[], adjustment: boolean): PayDay[] =>
    netShares(shares)
      .map((share) => ({
        ...share,
        branchName: branchNames?.get(share.branchId) ?? null,
        holiday: holidays.covers(memberId, share),
        adjustment,
      }))
      .sort((a, b) => (a.day + a.branchId < b.day + b.branchId ? -1 : 1));

  return people.map((person) => {
    const { memberId, displayName, payrollNumber, homeBranchId, hasLeft } = person;
    const adjustments = adjustmentsOf.get(memberId) ?? [];
    const standing = judgeShares(approvedOf.get(memberId) ?? [], rulesOn).filter(({ day }) => isInRange(day));
    const madeLater = adjustments.filter(({ day }) => isInRange(day));
    const own = madeLater.length > 0 ? netShares(standing, madeLater) : standing;
    const paidHere = adjustments.filter(({ paidFrom }) => isInRange(paidFrom));
    const { leaveByType = {}, leaveAdjustments = {} } = leaveOf?.(person) ?? {};
    const row = {
      memberId,
      displayName,
      payrollNumber,
      homeBranchId,
      hasLeft,
      ...sumPayMinutes(own),
      unapprovedMinutes: unapproved.get(memberId) ?? 0,
      holidayMinutes: onHolidays(memberId, own),
      leaveDays: Object.values(leaveByType).reduce((sum, days) => sum + days, 0),
      leaveByType,
      adjustments: sumPayMinutes(paidHere),
      holidayAdjustmentMinutes: onHolidays(memberId, paidHere),
      leaveAdjustments,
    };
    return {
      row,
      days: withDays ? [...toDays(memberId, paidHere, true), ...toDays(memberId, own, false)] : [],
    };
  });
}

async function readStored(reading: Reading, from: Day, who: Who, withDays: boolean): Promise<Figures[]> {
  const rows = await reading.db
    .selectFrom('payRows')
    .select(['memberId', 'displayName', 'payrollNumber', 'homeBranchId', 'figures'])
    .select((withDays ? sql.ref<string>('days') : sql.lit('[]')).as('days'))
    .where('orgId', '=', reading.caller.organisation.id)
    .where('from', '=', from)
    .where(isWanted(reading, 'memberId', who))
    .execute();
  return rows.map(({ figures, days, ...person }) => ({
    row: { ...(JSON.parse(figures) as PayrollRow), ...person },
    days: JSON.parse(days) as PayDay[],
  }));
}

export function byName(figures: readonly Figures[]): Figures[] {
  const byId = figures.toSorted((a, b) => (a.row.memberId < b.row.memberId ? -1 : 1));
  return inNameOrder(byId, ({ row }) => row.displayName);
}

/** By name, of those whom the caller sees and who have any. A closed period's are read as they were stored. */
export async function readFigures(
  reading: Reading,
  query: DayRange & Who,
  { withDays } = { withDays: true },
): Promise<Figures[]> {
  const closings = await listClosings(reading);
  const closing = closings.find(
    ({ from, to, paidElsewhere }) => from === query.from && to === query.to && !paidElsewhere,
  );
  const figures = closing ? await readStored(reading, closing.from, query, withDays) : [];
  if (closing?.stored) return byName(figures);

  const people = await listPayees(reading, query);
  const left = people.filter(({ storedThrough }) => !closing || !storedThrough || storedThrough < closing.to);
  for (const batch of inBatches(left, query, DAYS_PER_BATCH.read)) {
    const worked = await workOutFigures(reading, closings, batch, query, { withDays });
    figures.push(...(await withoutIdle(reading, worked, query)));
  }
  return byName(figures);
}
