import { leftEarly, outcomeOfShift } from '@gig/core/attendance/shiftStates';
import { patternShifts } from '@gig/core/calendar/patterns';
import type { PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import { MINUTE_MS, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { dueSpan } from '@gig/core/leave/timeOff';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import type { Instant } from '@gig/core/zone';
import { sql, type RawBuilder } from 'kysely';
import { isSqlite } from '../../../platform/db/planning.ts';
import type { Db } from '../../../platform/db/schema.ts';
import type { ReportScope } from '../../../platform/module.ts';
import { findShift, listPatterns, listStoredShifts } from '../../calendar/index.ts';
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
  const known = byBranch.get(branchId);
  if (known) return known;
  const figures = { plannedMinutes: 0, workedMinutes: 0, noShows: 0, leftEarly: 0 };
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
  const complete = new Set<string>();
  for (const { shiftIds } of rows) for (const id of shiftIds?.split(',') ?? []) complete.add(id);
  return complete;
}

type DueShift = PlannedShift & { memberId: string };

/** Where a shift counts, as in `Due`. */
function branchOf(
  { caller }: ReportScope,
  { due }: Expectation,
  { memberId, branchId, day }: DueShift,
): string | null {
  return caller.organisation.modules.branches ? (branchId ?? due.homeOn(memberId, day)) : null;
}

/**
 * The shifts that were not simply worked to their end, one date's at a time: each is judged as the log judges it.
 * Gives those that were worked or missed.
 */
async function judgeUnsettled(
  scope: ReportScope,
  { due, offOn }: Expectation,
  [day, shifts]: [Day, DueShift[]],
  figures: ShiftFigures,
): Promise<DueShift[]> {
  const { caller, now } = scope;
  const graceMin = caller.organisation.lateGraceMin;
  const presence = await readPresence(
    scope,
    shifts,
    { from: day, to: day },
    shifts.map(({ memberId }) => memberId),
  );
  return shifts.filter((shift) => {
    const { memberId, branchId } = shift;
    // A pattern may reach beyond its person's employment.
    if (!due.isDueOn(memberId, day)) return false;
    const circumstances = { records: presence.get(memberId) ?? [], off: offOn(memberId, day), now, graceMin };
    const outcome = outcomeOfShift(shift, circumstances);
    if (outcome.records.length > 0) figures.stayedOn.push({ memberId, day });
    const kind = outcome.state === 'no_show' ? 'noShows' : leftEarly(outcome, circumstances) && 'leftEarly';
    if (kind) {
      figures[kind].push(memberId);
      figuresAt(figures, branchId)[kind] += 1;
    }
    return outcome.state === 'worked' || outcome.state === 'no_show';
  });
}

/** The stand-ins' shifts that fill time for which somebody else was due. That time was planned once. */
async function listRepeats(
  { db, caller }: ReportScope,
  { offOn }: Expectation,
  shifts: readonly PlannedShift[],
): Promise<Set<string>> {
  const repeats = new Set<string>();
  const standIns = shifts.filter((shift): shift is PlannedShift & { coversId: string } => !!shift.coversId);
  if (standIns.length === 0) return repeats;
  const coveredIds = new Set(standIns.map(({ coversId }) => coversId));
  const known = new Map(shifts.filter(({ id }) => coveredIds.has(id)).map((shift) => [shift.id, shift]));
  for (const { id, coversId, start, end } of standIns) {
    // A night that is covered after midnight may be of the date before these.
    const covered = known.get(coversId) ?? (await findShift(db, caller.organisation.id, coversId));
    if (!covered?.memberId) continue;
    const off = offOn(covered.memberId, covered.day);
    const { dueAt, dueUntil } = dueSpan(covered, off);
    if (off !== 'whole' && start < dueUntil && dueAt < end) repeats.add(id);
  }
  return repeats;
}

async function countShifts(
  scope: ReportScope,
  expectation: Expectation,
  shifts: readonly PlannedShift[],
  complete: ReadonlySet<string>,
  figures: ShiftFigures,
): Promise<void> {
  const { offOn, isCounted } = expectation;
  // Shifts share a few starts and ends, and reading one is the costly part.
  const times = new Map<Instant, number>();
  const minutesAt = (at: Instant): number =>
    times.get(at) ?? (times.set(at, Date.parse(at) / MINUTE_MS).get(at) as number);
  const repeats = await listRepeats(scope, expectation, shifts);
  const plan = ({ id, memberId, branchId, day, start, end, breakMin, coversId }: DueShift): void => {
    if (coversId && repeats.has(id)) return;
    const minutes = minutesAt(end) - minutesAt(start) - breakMin;
    figuresAt(figures, branchId).plannedMinutes += offOn(memberId, day) ? Math.round(minutes / 2) : minutes;
  };

  const unsettled: DueShift[] = [];
  for (const shift of shifts.filter((each): each is DueShift => !!each.memberId)) {
    shift.branchId = branchOf(scope, expectation, shift);
    if (!isCounted(shift.memberId, shift.branchId) || offOn(shift.memberId, shift.day) === 'whole') continue;
    if (complete.has(shift.id)) plan(shift);
    else unsettled.push(shift);
  }
  for (const ofDay of Map.groupBy(unsettled, ({ day }) => day))
    (await judgeUnsettled(scope, expectation, ofDay, figures)).forEach(plan);
}

/** The first date of the range on which the organisation has a published shift or a pattern, if it has any. */
async function findFirstScheduled(
  { db, caller }: ReportScope,
  range: DayRange,
  patterns: readonly ShiftPattern[],
): Promise<Day | undefined> {
  const stored = await db
    .selectFrom('shifts')
    .select('day')
    .where('orgId', '=', caller.organisation.id)
    .where(inRange(range))
    .where('published', '=', 1)
    .orderBy('day')
    .limit(1)
    .execute();
  return [...stored.map(({ day }) => day), ...patterns.map(({ fromDate }) => fromDate)].sort()[0];
}

/** What became of the shifts so far. It reads no record from before the schedule began. */
export async function readShiftFigures(scope: ReportScope, expectation: Expectation): Promise<ShiftFigures> {
  const { db, caller, from, to } = scope;
  const { due, today, isCounted } = expectation;
  const figures: ShiftFigures = { byBranch: new Map(), noShows: [], leftEarly: [], stayedOn: [] };
  const { id: orgId, modules } = caller.organisation;
  const { patterns, gaps } = await listPatterns(db, orgId, { from, to });
  const first = await findFirstScheduled(scope, { from, to }, patterns);
  if (!first) return figures;

  const mayCount = patterns.filter(
    ({ memberId, branchId }) => !modules.branches || !branchId || isCounted(memberId, branchId),
  );
  // The rest of a shift's week is scheduled too.
  const start = weekStartOf(caller.organisation, first);
  const scheduled = { from: start > from ? start : from, to: to < today.to ? to : today.to };
  const days = Math.min(MOST_DAYS_PER_QUERY, Math.ceil(SHIFTS_PER_QUERY / due.memberIds.length));
  for (const range of splitRange(scheduled, days)) {
    const gapsThen = gaps.filter(({ day }) => range.from <= day && day <= range.to);
    const stored = await listStoredShifts(db, orgId, range);
    const shifts = stored.concat(patternShifts(mayCount, gapsThen, range));
    await countShifts(scope, expectation, shifts, await readWorked(scope, range, figures), figures);
  }
  return figures;
}
