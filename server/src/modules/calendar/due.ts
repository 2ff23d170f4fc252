import { Due } from '@gig/core/calendar/due';
import { DueDays, wholeWeeks, type DueFacts } from '@gig/core/calendar/dueDays';
import { toWorkCalendar, type MarkedDays, type WorkingDaysQuery } from '@gig/core/calendar/workSchedule';
import type { Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { Db } from '../../platform/db/schema.ts';
import type { OrgReading, Reading } from '../../platform/http/context.ts';
import { listVisibleIds, readEmployments, readHomeHistories, readVisibleMember } from '../people/index.ts';
import { listPatterns, listStoredShifts } from './shifts.ts';
import { listHolidays, listWeeks } from './workCalendar.ts';

async function readFacts(
  { db, caller: { organisation } }: OrgReading,
  asked: DayRange,
  memberIds: readonly string[] | undefined,
): Promise<Omit<DueFacts, 'shifts'>> {
  const orgId = organisation.id;
  const range = wholeWeeks(organisation, asked);
  const employmentsOf = await readEmployments(db, orgId, memberIds);
  const homes = await readHomeHistories(db, orgId, range.from, memberIds);
  const weeks = await listWeeks(db, orgId, { memberIds });
  return {
    organisation,
    range,
    people: [...homes].map(([memberId, home]) => ({
      ...home,
      memberId,
      employments: employmentsOf(memberId),
    })),
    calendar: toWorkCalendar({ weeks, holidays: await listHolidays(db, orgId, range) }),
    ...(await listPatterns(db, orgId, { ...range, memberIds })),
    replaced: await listReplaced(db, orgId, range, memberIds),
  };
}

async function listReplaced(
  db: Db,
  orgId: string,
  { from, to }: DayRange,
  memberIds: readonly string[] | undefined,
): Promise<DueFacts['replaced']> {
  if (memberIds?.length === 0) return [];
  const all = db
    .selectFrom('replacedShifts')
    .select(['memberId', 'day'])
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to);
  return (memberIds ? all.where('memberId', 'in', memberIds) : all).execute();
}

/** Who is due in a range, when and where: of everybody, or of those named. It does no access check. */
export async function readDue(
  source: OrgReading,
  range: DayRange,
  memberIds?: readonly string[],
): Promise<Due> {
  const { db } = source;
  const facts = await readFacts(source, range, memberIds);
  const orgId = facts.organisation.id;
  const shifts = await listStoredShifts(db, orgId, { ...facts.range, memberIds });
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'shiftStart', 'timeZone'])
    .where('orgId', '=', orgId)
    .execute();
  return new Due({ ...facts, shifts, branches });
}

/** As `readDue` without the times, and so cheap for a long range. */
export async function readDueDays(
  source: OrgReading,
  range: DayRange,
  memberIds?: readonly string[],
): Promise<DueDays> {
  const facts = await readFacts(source, range, memberIds);
  if (memberIds?.length === 0) return new DueDays({ ...facts, shifts: [] });
  const shifts = source.db
    .selectFrom('shifts')
    .select(['memberId', 'branchId', 'day'])
    .where('orgId', '=', facts.organisation.id)
    .where('day', '>=', facts.range.from)
    .where('day', '<=', facts.range.to)
    .where('published', '=', 1);
  return new DueDays({
    ...facts,
    shifts: await (memberIds ? shifts.where('memberId', 'in', memberIds) : shifts).execute(),
  });
}

export async function listWorkingDays(
  reading: Reading,
  { memberId, from, to }: WorkingDaysQuery,
): Promise<{ items: MarkedDays[] }> {
  const memberIds = memberId
    ? [(await readVisibleMember(reading, memberId)).id]
    : await listVisibleIds(reading);
  const { workingDays } = await readDueDays(reading, { from, to }, memberIds);
  return {
    items: memberIds.map((id) => ({
      memberId: id,
      marks: workingDays(id, { startDate: from, endDate: to }),
    })),
  };
}

/** Whoever may have a shift at these branches in a range, by a pattern or otherwise. */
export async function listScheduledAt(
  db: Db,
  orgId: string,
  branchIds: readonly string[],
  range: DayRange,
): Promise<string[]> {
  if (branchIds.length === 0) return [];
  const { patterns } = await listPatterns(db, orgId, { ...range, branchIds });
  const stored = await db
    .selectFrom('shifts')
    .select('memberId')
    .distinct()
    .where('orgId', '=', orgId)
    .where('day', '>=', range.from)
    .where('day', '<=', range.to)
    .where('branchId', 'in', branchIds)
    .execute();
  return [...patterns, ...stored].flatMap(({ memberId }) => memberId ?? []);
}

/** Those, and whoever may be due there because it is their home branch. */
export async function listMaybeDueAt(
  db: Db,
  orgId: string,
  branchIds: readonly string[],
  range: DayRange,
): Promise<string[]> {
  const wanted = new Set<string | null>(branchIds);
  const based = [...(await readHomeHistories(db, orgId, range.from))].filter(
    ([, { homeBranchId, homeChanges }]) =>
      wanted.has(homeBranchId) || homeChanges.some(({ formerBranchId }) => wanted.has(formerBranchId)),
  );
  return [...based.map(([memberId]) => memberId), ...(await listScheduledAt(db, orgId, branchIds, range))];
}

/** The date stays one that costs them leave, and its week stays one in which only their shifts are expected. */
export async function noteReplacedShift(db: Db, orgId: string, memberId: string, day: Day): Promise<void> {
  await db
    .insertInto('replacedShifts')
    .values({ orgId, memberId, day })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasShiftsBy({ db, caller }: OrgReading, day: Day): Promise<boolean> {
  const orgId = caller.organisation.id;
  const sources = [
    db
      .selectFrom('shifts')
      .select('orgId')
      .where('orgId', '=', orgId)
      .where('day', '<=', day)
      .where('published', '=', 1)
      .limit(1),
    db
      .selectFrom('shiftPatterns')
      .select('orgId')
      .where('orgId', '=', orgId)
      .where('fromDate', '<=', day)
      .limit(1),
    db
      .selectFrom('replacedShifts')
      .select('orgId')
      .where('orgId', '=', orgId)
      .where('day', '<=', day)
      .limit(1),
  ];
  for (const source of sources) if (await source.executeTakeFirst()) return true;
  return false;
}
