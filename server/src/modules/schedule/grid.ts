import type { ShiftPattern } from '@gig/core/calendar/shifts';
import type { DayRange } from '@gig/core/fields';
import { compareText, orderOfName } from '@gig/core/names';
import { hasRole } from '@gig/core/permissions';
import type {
  PlannedLeave,
  PlannedPerson,
  PlanRange,
  ScheduleGrid,
  ShiftGroup,
} from '@gig/core/schedule/schemas';
import type { PersonPlan } from '@gig/core/schedule/warnings';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Bit } from '../../platform/db/columns.ts';
import type { Reading } from '../../platform/http/context.ts';
import { listShifts } from '../calendar/index.ts';
import { visibleRequests } from '../leave/index.ts';
import { personInBranch, visiblePerson } from '../people/index.ts';
import { distinct } from './changes.ts';
import { listFilledPosts } from './filledPosts.ts';
import { listGaps, visiblePatterns, visibleShifts } from './queries.ts';

/** Approved and pending, of the people whom the caller oversees. */
async function listLeave(reading: Reading, range: PlanRange): Promise<PlannedLeave[]> {
  if (!reading.caller.organisation.modules.leave) return [];
  const leave: PlannedLeave[] = [];
  for (const status of ['approved', 'pending'] as const) {
    const rows = await visibleRequests(reading, { ...range, status })
      .select(['memberId', 'startDate', 'endDate', 'halfDay', 'halfDayPart'])
      .execute();
    for (const row of rows) leave.push({ ...row, halfDay: row.halfDay === 1, status });
  }
  return leave;
}

/** Those whom the caller may plan here, and whoever else has one of the shifts. */
async function listPeople(
  { db, caller }: Reading,
  branchId: string | undefined,
  holderIds: string[],
): Promise<PlannedPerson[]> {
  const mayPlan = sql<SqlBool>`(status = 'active' and ${visiblePerson(caller, 'members.id')})`;
  const members = db
    .selectFrom('members')
    .select(['id', 'displayName', 'homeBranchId'])
    .select(sql<Bit>`case when ${mayPlan} then 1 else 0 end`.as('mayPlan'))
    .where('orgId', '=', caller.organisation.id);
  const own = members.where(mayPlan);
  const rows = await (branchId ? own.where(personInBranch('members.id', branchId)) : own).execute();
  const listed = new Set(rows.map(({ id }) => id));
  const otherIds = holderIds.filter((id) => !listed.has(id));
  if (otherIds.length > 0) rows.push(...(await members.where('id', 'in', otherIds).execute()));
  return rows
    .map((row) => ({ person: { ...row, mayPlan: row.mayPlan === 1 }, order: orderOfName(row.displayName) }))
    .sort((one, other) => compareText(one.order, other.order) || compareText(one.person.id, other.person.id))
    .map(({ person }) => person);
}

/** A branch's plan holds its people's shifts elsewhere too, as those count for their hours and rest. */
function concerns(table: string, branchId: string | undefined): Expression<SqlBool> {
  if (!branchId) return sql`true`;
  return sql`(${sql.ref(`${table}.branchId`)} = ${branchId} or ${personInBranch(`${table}.memberId`, branchId)})`;
}

const SHARED = [
  'day',
  'branchId',
  'start',
  'end',
  'timeZone',
  'breakMin',
  'published',
  'templateId',
] as const;

/** Grouped by the database, as making a row for each shift would be most of the read's time. */
async function listGroups(reading: Reading, { branchId, ...range }: PlanRange): Promise<ShiftGroup[]> {
  const list = sql<string>`string_agg(id || ' ' || coalesce("memberId", '') || ' ' || coalesce("patternId", '')
    || ' ' || coalesce("coversId", ''), ',')`;
  const rows = await visibleShifts(reading, range)
    .where(concerns('shifts', branchId))
    .select([...SHARED, list.as('shifts')])
    .groupBy([...SHARED])
    .execute();
  return rows.map((row) => ({
    ...row,
    published: row.published === 1,
    shifts: row.shifts.split(',').map((listed) => {
      const [id = '', memberId, patternId, coversId] = listed.split(' ');
      return {
        id,
        memberId: memberId || null,
        patternId: patternId || undefined,
        coversId: coversId || undefined,
      };
    }),
  }));
}

export async function readGrid(reading: Reading, { from, to, branchId }: PlanRange): Promise<ScheduleGrid> {
  const range = { from, to };
  const groups = await listGroups(reading, { from, to, branchId });
  const chosen = visiblePatterns(reading, range).where(concerns('shiftPatterns', branchId));
  const rows = await chosen
    .select(['id', 'memberId', 'branchId', 'timeZone', 'fromDate', 'toDate', 'cycle'])
    .execute();
  const cycles = distinct(rows.map(({ cycle }) => cycle));
  const placeOfCycle = new Map(cycles.map((cycle, place) => [cycle, place]));
  const holderIds = distinct(
    [...groups.flatMap(({ shifts }) => shifts), ...rows].map(({ memberId }) => memberId),
  );
  return {
    ...range,
    people: await listPeople(reading, branchId, holderIds),
    groups,
    patterns: rows.map((row) => ({ ...row, cycle: placeOfCycle.get(row.cycle) ?? 0 })),
    cycles: cycles.map((cycle) => JSON.parse(cycle) as ShiftPattern['cycle']),
    gaps: await listGaps(reading, range, chosen),
    leave: await listLeave(reading, { ...range, branchId }),
    filled: await listFilledPosts(reading, { ...range, branchId }, groups),
  };
}

/** Each person's shifts and leave, for `warningsFor`. Drafts count for a manager, and it does no other access check. */
export async function readPlans(
  reading: Reading,
  range: DayRange,
  memberIds: readonly string[],
): Promise<Map<string, PersonPlan>> {
  const selection = { ...range, memberIds, withDrafts: hasRole(reading.caller, 'manager') };
  const shifts = await listShifts(reading.db, reading.caller.organisation.id, selection);
  const shiftsOf = Map.groupBy(shifts, ({ memberId }) => memberId);
  const leaveOf = Map.groupBy(await listLeave(reading, range), ({ memberId }) => memberId);
  return new Map(
    memberIds.map((id) => [id, { shifts: shiftsOf.get(id) ?? [], leave: leaveOf.get(id) ?? [] }]),
  );
}
