import { leftEarly, outcomeOfShift } from '@gig/core/attendance/shiftStates';
import { plannedMinutes, type PlannedShift } from '@gig/core/calendar/shifts';
import { WORKED } from '@gig/core/calendar/workingDays';
import { eachDay, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import { sql, type RawBuilder } from 'kysely';
import { isSqlite } from '../../../platform/db/planning.ts';
import type { Db } from '../../../platform/db/schema.ts';
import type { ReportScope } from '../../../platform/module.ts';
import { listShifts } from '../../calendar/index.ts';
import { countedBranch, inRange, madeInScope, splitRange } from '../../people/index.ts';
import { readPresence } from '../states.ts';
import type { Expectation } from './expectation.ts';

const SHIFTS_PER_QUERY = 30_000;
const MOST_DAYS_PER_QUERY = 31;

type BranchFigures = Omit<AttendanceReport['byBranch'][number], 'branchId' | 'name'>;

export interface ShiftFigures {
  byBranch: Map<string | null, BranchFigures>;
  /** A member's id for each. */
  noShows: string[];
  leftEarly: string[];
  /** Shifts that a record of another date worked, as when somebody stays on past midnight. */
  stayedOn: { memberId: string; day: Day }[];
}

function figuresAt({ byBranch }: ShiftFigures, branchId: string | null): BranchFigures {
  const figures = byBranch.get(branchId) ?? { plannedMinutes: 0, workedMinutes: 0, noShows: 0, leftEarly: 0 };
  byBranch.set(branchId, figures);
  return figures;
}

/** In whole minutes as the clock showed them, like a record's length on screen. */
function minuteOf(db: Db, column: string): RawBuilder<number> {
  const at = sql.ref(column);
  return isSqlite(db)
    ? sql`(unixepoch(${at}) / 60)`
    : sql`floor(extract(epoch from ${at}::timestamptz) / 60)`;
}

/** Adds up the hours worked. Gives the shifts that have a record which ran to their end, as nearly all do. */
async function readWorked(scope: ReportScope, range: DayRange, figures: ShiftFigures): Promise<Set<string>> {
  const { db, caller } = scope;
  const { id: orgId, lateGraceMin, modules } = caller.organisation;
  const [inAt, outAt, end] = ['inAt', 'outAt', 'dueUntil'].map((column) => minuteOf(db, column));
  const place = modules.branches ? countedBranch('attendance') : sql<null>`nullif("orgId", "orgId")`;
  const ranToEnd = sql`"outAt" >= "dueUntil" or ("outAt" > "dueAt" and ${end} - ${outAt} < ${sql.lit(lateGraceMin)})`;
  const rows = await db
    .selectFrom('attendance')
    .select([
      place.as('place'),
      sql<number>`cast(sum(${outAt} - ${inAt} - "breakMin") as integer)`.as('minutes'),
      sql<string | null>`string_agg("shiftId", ',') filter (where ${ranToEnd})`.as('shiftIds'),
    ])
    .where('orgId', '=', orgId)
    .where(inRange(range))
    .where(sql<boolean>`voided = 0 and "outAt" is not null and ("shiftId" is not null or unscheduled = 1)`)
    .where(madeInScope(scope, 'attendance'))
    .groupBy('place')
    .execute();
  for (const row of rows) figuresAt(figures, row.place).workedMinutes += row.minutes;
  return new Set(rows.flatMap(({ shiftIds }) => shiftIds?.split(',') ?? []));
}

type DueShift = PlannedShift & { memberId: string };

async function listCounted(
  scope: ReportScope,
  range: DayRange,
  { due, isCounted }: Expectation,
): Promise<DueShift[]> {
  const { id: orgId, modules } = scope.caller.organisation;
  const placeOfDay = new Map(eachDay(range.from, range.to).map((day, place) => [day, place]));
  const marksOf = new Map<string, string>();
  const counted: DueShift[] = [];
  for (const shift of await listShifts(scope.db, orgId, range)) {
    const { memberId, day } = shift;
    if (!memberId) continue;
    const branchId = modules.branches ? (shift.branchId ?? due.homeOn(memberId, day)) : null;
    if (!isCounted(memberId, branchId)) continue;
    // A pattern may reach beyond its person's employment.
    const marks = marksOf.get(memberId) ?? due.marks(memberId, { startDate: range.from, endDate: range.to });
    marksOf.set(memberId, marks);
    if (marks[placeOfDay.get(day) ?? -1] === WORKED)
      counted.push(Object.assign(shift, { memberId, branchId }));
  }
  return counted;
}

async function countRange(
  scope: ReportScope,
  range: DayRange,
  expectation: Expectation,
  figures: ShiftFigures,
): Promise<void> {
  const { caller, now } = scope;
  const graceMin = caller.organisation.lateGraceMin;
  const plan = (shift: DueShift): void => {
    const off = expectation.offOn(shift.memberId, shift.day);
    const share = off === 'whole' ? 0 : off ? 0.5 : 1;
    figuresAt(figures, shift.branchId).plannedMinutes += Math.round(plannedMinutes(shift) * share);
  };

  const complete = await readWorked(scope, range, figures);
  const unsettled: DueShift[] = [];
  for (const shift of await listCounted(scope, range, expectation)) {
    if (complete.has(shift.id)) plan(shift);
    else unsettled.push(shift);
  }
  for (const [day, shifts] of Map.groupBy(unsettled, (shift) => shift.day)) {
    const presence = await readPresence(
      scope,
      { from: day, to: day },
      shifts.map(({ memberId }) => memberId),
    );
    for (const shift of shifts) {
      const { memberId, branchId } = shift;
      const records = presence.get(memberId) ?? [];
      const outcome = outcomeOfShift(shift, {
        records,
        off: expectation.offOn(memberId, day),
        now,
        graceMin,
      });
      if (outcome.state === 'worked' || outcome.state === 'no_show') plan(shift);
      if (outcome.records.length > 0) figures.stayedOn.push({ memberId, day });
      const kind = outcome.state === 'no_show' ? 'noShows' : leftEarly(outcome, now, graceMin) && 'leftEarly';
      if (!kind) continue;
      figures[kind].push(memberId);
      figuresAt(figures, branchId)[kind] += 1;
    }
  }
}

async function hasSchedule({ db, caller, from, to }: ReportScope): Promise<boolean> {
  const orgId = caller.organisation.id;
  const shifts = db
    .selectFrom('shifts')
    .select('day')
    .where('orgId', '=', orgId)
    .where(inRange({ from, to }))
    .where('published', '=', 1);
  const patterns = db
    .selectFrom('shiftPatterns')
    .select('id')
    .where('orgId', '=', orgId)
    .where('fromDate', '<=', to)
    .where((eb) => eb('toDate', 'is', null).or('toDate', '>=', from));
  return !!((await shifts.limit(1).executeTakeFirst()) ?? (await patterns.limit(1).executeTakeFirst()));
}

/** What became of the shifts so far. With no schedule it reads no record. */
export async function readShiftFigures(scope: ReportScope, expectation: Expectation): Promise<ShiftFigures> {
  const figures: ShiftFigures = { byBranch: new Map(), noShows: [], leftEarly: [], stayedOn: [] };
  if (!(await hasSchedule(scope))) return figures;
  const { due, today } = expectation;
  const days = Math.min(MOST_DAYS_PER_QUERY, Math.ceil(SHIFTS_PER_QUERY / due.memberIds.length));
  for (const range of splitRange({ from: scope.from, to: scope.to < today.to ? scope.to : today.to }, days))
    await countRange(scope, range, expectation, figures);
  return figures;
}
