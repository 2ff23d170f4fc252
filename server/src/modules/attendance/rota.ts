import { shiftAt, type Rota } from '@gig/core/attendance/placing';
import { DueDays, wholeWeeks, type DueFacts } from '@gig/core/calendar/dueDays';
import { patternShiftId, patternShifts } from '@gig/core/calendar/patterns';
import type { PatternGap, PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import { toWorkCalendar, type DatedWeek } from '@gig/core/calendar/workSchedule';
import { eachDay, HOUR_MS, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { PartOff } from '@gig/core/leave/timeOff';
import { compareText } from '@gig/core/names';
import type { Organisation } from '@gig/core/orgs/schemas';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepared } from '../../platform/db/prepared.ts';
import type { OrgReading } from '../../platform/http/context.ts';

// A check-in has time for one query, so one person's calendar is read here from all of its tables at once.

type Fact =
  | { kind: 'shift'; id: string; branchId: string | null; day: Day; first: Instant; last: Instant }
  | {
      kind: 'pattern';
      id: string;
      branchId: string | null;
      day: Day;
      first: string;
      last: Day | null;
      detail: string;
    }
  | { kind: 'gap'; id: string; day: Day }
  | { kind: 'replaced'; day: Day }
  | { kind: 'week'; id: string | null; day: Day | null; detail: string | null }
  | { kind: 'leave'; day: Day; last: Day; detail: PartOff };

/** A day's length, and the most that a zone is ahead of UTC. */
const REACH_MS = 38 * HOUR_MS;

const selectFacts = prepared((db, values: DayRange & { orgId: string; memberId: string }) => {
  const { orgId, memberId, from, to } = values;
  const patterns = sql`"shiftPatterns"."memberId" = ${memberId} and "fromDate" <= ${to} and coalesce("toDate", ${to}) >= ${from}`;
  const facts = sql<Fact>`
    select 'shift' as kind, id, "branchId", day, start as first, "end" as last, null as detail from shifts
      where "memberId" = ${memberId} and day between ${from} and ${to} and published = 1
    union all select 'pattern', id, "branchId", "fromDate", "timeZone", "toDate", cycle from "shiftPatterns"
      where ${patterns}
    union all select 'gap', "patternId", null, day, null, null, null from "patternGaps"
      where "patternId" in (select id from "shiftPatterns" where ${patterns}) and day between ${from} and ${to}
    union all select 'replaced', null, null, day, null, null, null from "replacedShifts"
      where "orgId" = ${orgId} and "memberId" = ${memberId} and day between ${from} and ${to}
    union all select 'week', "memberId", null, "fromDate", null, null, weekdays from "workWeeks"
      where "orgId" = ${orgId} and coalesce("memberId", '') in ('', ${memberId})
    union all select 'leave', null, null, "startDate", null, "endDate",
        case when "halfDay" = 1 then coalesce("halfDayPart", 'either') else 'whole' end from "leaveRequests"
      where "memberId" = ${memberId} and "orgId" = ${orgId} and status = 'approved' and "endDate" >= ${from} and "startDate" <= ${to}`;
  return { compile: () => facts.compile(db) };
});

/** A crew checks in on the same few cycles, and laying one out costs more than the query does. */
const laidOut = new LRUCache<string, PlannedShift[]>({
  maxSize: 5000,
  sizeCalculation: ({ length }) => length + 1,
});

function shiftsOfPattern(
  pattern: ShiftPattern & { cycleText: string },
  gaps: readonly PatternGap[],
  range: DayRange,
): Rota['shifts'] {
  const { id: patternId, branchId, cycleText, fromDate, toDate, timeZone } = pattern;
  const key = `${range.from}${range.to}${fromDate}${toDate}${timeZone}${cycleText}`;
  const known = laidOut.get(key);
  const shifts = known ?? patternShifts([pattern], [], range);
  if (!known) laidOut.set(key, shifts);
  return shifts
    .filter(({ day }) => !gaps.some((gap) => gap.patternId === patternId && gap.day === day))
    .map(({ day, start, end }) => ({ id: patternShiftId(patternId, day), branchId, day, start, end }));
}

type Schedule = Pick<DueFacts, 'shifts' | 'patterns' | 'gaps' | 'replaced'> & { weeks: DatedWeek[] };

interface Calendar extends Omit<Rota, 'scheduledDays'> {
  schedule: Schedule;
}

async function readCalendar(
  { db, caller }: OrgReading,
  memberId: string,
  range: DayRange,
): Promise<Calendar> {
  const { organisation } = caller;
  const facts = await selectFacts(db, {
    orgId: organisation.id,
    memberId,
    ...wholeWeeks(organisation, range),
  });
  const ofKind = <Kind extends Fact['kind']>(kind: Kind): Extract<Fact, { kind: Kind }>[] =>
    facts.filter((fact): fact is Extract<Fact, { kind: Kind }> => fact.kind === kind);

  const stored = ofKind('shift').map(({ id, branchId, day, first: start, last: end }) => ({
    id,
    memberId,
    branchId,
    day,
    start,
    end,
  }));
  const patterns = ofKind('pattern').map(
    ({ id, branchId, day: fromDate, first: timeZone, last: toDate, detail }) => {
      return {
        id,
        memberId,
        branchId,
        timeZone,
        fromDate,
        toDate,
        cycleText: detail,
        cycle: JSON.parse(detail) as ShiftPattern['cycle'],
      };
    },
  );
  const gaps = ofKind('gap').map(({ id: patternId, day }) => ({ patternId, day }));
  const replaced = ofKind('replaced').map(({ day }) => ({ memberId, day }));
  const weeks = ofKind('week').map(({ id, day, detail }) => {
    return { memberId: id, fromDate: day, weekdays: JSON.parse(detail ?? 'null') as DatedWeek['weekdays'] };
  });
  const leave = organisation.modules.leave ? ofKind('leave') : [];
  return {
    shifts: [...stored, ...patterns.flatMap((pattern) => shiftsOfPattern(pattern, gaps, range))]
      .filter(({ day }) => range.from <= day && day <= range.to)
      .map(({ id, branchId, day, start, end }) => ({ id, branchId, day, start, end }))
      .sort((one, other) => compareText(one.start, other.start)),
    leave: leave.map(({ day, last, detail }) => ({ startDate: day, endDate: last, part: detail })),
    schedule: { shifts: stored, patterns, gaps, replaced, weeks },
  };
}

function listScheduledDays(
  organisation: Organisation,
  memberId: string,
  range: DayRange,
  schedule: Schedule,
): Day[] {
  if (Object.values(schedule).every(({ length }) => length === 0)) return [];
  const due = new DueDays({
    ...schedule,
    // Records are judged by the schedule also while attendance is off, as they return with it.
    organisation: { ...organisation, modules: { ...organisation.modules, attendance: true } },
    range: wholeWeeks(organisation, range),
    people: [],
    calendar: toWorkCalendar({ weeks: schedule.weeks, holidays: [] }),
  });
  return eachDay(range.from, range.to).filter((day) => due.isScheduled(memberId, day));
}

/** What is expected of somebody in a range. It does no access check. */
export async function readRota(reading: OrgReading, memberId: string, range: DayRange): Promise<Rota> {
  const { schedule, ...known } = await readCalendar(reading, memberId, range);
  return {
    ...known,
    scheduledDays: listScheduledDays(reading.caller.organisation, memberId, range, schedule),
  };
}

/** The dates of the shifts that check-ins between two moments could work, in whatever zone those are. */
export function datesAround(first: Instant, last: Instant): DayRange {
  return { from: plusMs(first, -REACH_MS).slice(0, 10), to: plusMs(last, REACH_MS).slice(0, 10) };
}

/** As much as places one check-in. */
export async function readRotaAt(reading: OrgReading, memberId: string, at: Instant): Promise<Rota> {
  const range = datesAround(at, at);
  const { schedule, ...known } = await readCalendar(reading, memberId, range);
  const { organisation } = reading.caller;
  return {
    ...known,
    scheduledDays: shiftAt(known, at) ? [] : listScheduledDays(organisation, memberId, range, schedule),
  };
}
