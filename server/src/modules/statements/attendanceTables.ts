import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { PostCoverage } from '@gig/core/statements/coverage';
import type { StatementSummary } from '@gig/core/statements/schemas';
import { statementWords as words } from '@gig/core/statements/serverMessages';
import { evidenceOf } from '@gig/core/statements/visits';
import { compareText } from '@gig/core/names';
import { dayIn } from '@gig/core/zone';
import { sumOf } from '../people/index.ts';
import { minutesOnSite, type AttendancePart } from './attendance.ts';
import { dayAndTime, timeOn, type Cell, type Fact, type Table } from './layout.ts';
import type { StatementScope } from './scope.ts';

type Totals = NonNullable<StatementSummary['attendance']>;

function hoursOf(coverage: readonly PostCoverage[]): Pick<Totals, 'plannedMinutes' | 'coveredMinutes'> {
  const plannedMinutes = sumOf(coverage, 'plannedMinutes');
  return {
    plannedMinutes,
    coveredMinutes:
      plannedMinutes -
      sumOf(
        coverage.flatMap(({ gaps }) => gaps),
        'minutes',
      ),
  };
}

export function totalAttendance({ coverage, visits }: AttendancePart): Totals {
  return {
    ...hoursOf(coverage),
    gaps: coverage.flatMap(({ gaps }) => gaps).length,
    visits: visits.length,
    onSiteMinutes: visits.reduce((sum, visit) => sum + minutesOnSite(visit), 0),
  };
}

function hoursCells(coverage: readonly PostCoverage[]): Cell[] {
  const { plannedMinutes, coveredMinutes } = hoursOf(coverage);
  return [plannedMinutes, coveredMinutes, plannedMinutes - coveredMinutes].map((minutes) => ({ minutes }));
}

const HOURS_COLUMNS = [words.planned, words.covered, words.uncovered];

/** A branch with no shifts has nothing planned, which is not to read as nothing covered. */
export function attendanceFacts(part: AttendancePart): Fact[] {
  const { visits, onSiteMinutes } = totalAttendance(part);
  const hours = hoursCells(part.coverage);
  const ofPlan = HOURS_COLUMNS.map((label, index): Fact => [label, hours[index] ?? null]);
  return [
    ...(part.coverage.length > 0 ? ofPlan : []),
    [words.visits, { count: visits }],
    [words.onSite, { minutes: onSiteMinutes }],
  ];
}

/** Those within the grace for lateness are one line, so that they do not bury the others. */
function gapRows({ caller, zone }: StatementScope, coverage: readonly PostCoverage[]): Cell[][] {
  const graceMin = caller.organisation.lateGraceMin;
  const gaps = coverage
    .flatMap((each) => each.gaps)
    .sort((one, other) => compareText(one.start, other.start));
  const { short = [], long = [] } = Object.groupBy(gaps, ({ minutes }) =>
    minutes > graceMin ? 'long' : 'short',
  );
  const rows = long.map(({ start, end, minutes }): Cell[] => [
    ...dayAndTime(start, zone),
    timeOn(dayIn(start, zone), end, zone),
    { minutes },
  ]);
  if (short.length === 0) return rows;
  const label = words.shortGaps({ count: short.length, minutes: graceMin });
  return [...rows, [label, null, null, { minutes: sumOf(short, 'minutes') }]];
}

function visitRow(visit: AttendanceRecord): Cell[] {
  const { inAt, outAt, timeZone, status } = visit;
  const unfinished = status === 'open' ? words.stillThere : words.noCheckOut;
  return [
    ...dayAndTime(inAt, timeZone),
    outAt ? timeOn(dayIn(inAt, timeZone), outAt, timeZone) : unfinished,
    visit.displayName,
    words[evidenceOf(visit)],
    outAt ? { minutes: minutesOnSite(visit) } : null,
  ];
}

export function attendanceTables(scope: StatementScope, { coverage, visits }: AttendancePart): Table[] {
  const days = [...Map.groupBy(coverage, ({ post }) => post.day)].sort(([one], [other]) =>
    compareText(one, other),
  );
  return [
    {
      title: words.cover,
      note: words.coverNote,
      columns: [words.date, ...HOURS_COLUMNS],
      rows: days.map(([day, ofDay]) => [{ day }, ...hoursCells(ofDay)]),
    },
    {
      title: words.gaps,
      note: words.gapsNote,
      columns: [words.date, words.from, words.to, words.uncovered],
      rows: gapRows(scope, coverage),
    },
    {
      title: words.visits,
      note: words.visitsNote,
      columns: [words.date, words.in, words.out, words.name, words.evidence, words.onSite],
      rows: visits.map(visitRow),
    },
  ];
}
