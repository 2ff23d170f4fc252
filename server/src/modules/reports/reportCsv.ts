import { NO_BRANCH } from '@gig/core/branches/schemas';
import { decimalHours } from '@gig/core/hours';
import { wholePercent } from '@gig/core/reports/rates';
import type {
  AttendanceReport,
  LeaveReport,
  ReportQuery,
  TaskReport,
  TimeReport,
} from '@gig/core/reports/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { toCsv, type Cell } from './csv.ts';
import { readReport } from './report.ts';

const HEADER = ['Module', 'Id', 'Name', 'Figure', 'Value'];
const NO_BRANCH_NAME = 'No branch';
const TOTAL = [null, 'Total'];

type Figures = Record<string, Cell>;

function lines(subject: Cell[], figures: Figures): Cell[][] {
  return Object.entries(figures).map((figure) => [...subject, ...figure]);
}

function percent(rate: number | null): Cell {
  return rate === null ? null : wholePercent(rate);
}

function labelled(prefix: string, counts: Record<string, number>): Figures {
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [`${prefix}: ${name.replace('_', ' ')}`, count]),
  );
}

function taskLines(tasks: TaskReport): Cell[][] {
  const counts = ({ done, total, overdue }: Pick<TaskReport, 'done' | 'total' | 'overdue'>): Figures => ({
    Done: done,
    Tasks: total,
    Overdue: overdue,
  });
  return [
    ...lines(TOTAL, {
      'Completion rate (%)': percent(tasks.completionRate),
      ...counts(tasks),
      ...labelled('Status', tasks.byStatus),
    }),
    ...tasks.byBranch.flatMap((row) => lines([row.branchId, row.name ?? NO_BRANCH_NAME], counts(row))),
  ];
}

function attendanceLines(attendance: AttendanceReport): Cell[][] {
  const counts = (row: AttendanceReport | AttendanceReport['byMember'][number]): Figures => ({
    'Days attended': row.attended,
    'Days expected': row.expected,
    'Late arrivals': row.lateArrivals,
    'Missing check-outs': row.missingCheckOuts,
  });
  return [
    ...lines(TOTAL, { 'Attendance rate (%)': percent(attendance.attendanceRate), ...counts(attendance) }),
    ...attendance.byMember.flatMap((row) => lines([row.memberId, row.displayName], counts(row))),
  ];
}

function timeLines(time: TimeReport): Cell[][] {
  const counts = (minutes: number, row: TimeReport | TimeReport['byMember'][number]): Figures => ({
    Hours: decimalHours(minutes),
    'Approved hours': decimalHours(row.approvedMinutes),
    'Weeks not submitted': row.unsubmittedWeeks,
    'Weeks to approve': row.unapprovedWeeks,
  });
  return [
    ...lines(TOTAL, counts(time.totalMinutes, time)),
    ...time.byMember.flatMap((row) => lines([row.memberId, row.displayName], counts(row.minutes, row))),
  ];
}

function leaveLines(leave: LeaveReport): Cell[][] {
  return [
    ...lines(TOTAL, { Days: leave.totalDays, ...labelled('Days', leave.byType) }),
    ...leave.byMember.flatMap((row) =>
      lines([row.memberId, row.displayName], { Days: row.days, ...labelled('Days', row.byType) }),
    ),
  ];
}

async function readSubject({ db, caller }: Reading, branchId: string | undefined): Promise<Cell[]> {
  if (branchId === NO_BRANCH) return [null, NO_BRANCH_NAME];
  const { id, name } = branchId
    ? await db
        .selectFrom('branches')
        .select(['id', 'name'])
        .where('id', '=', branchId)
        .executeTakeFirstOrThrow()
    : caller.organisation;
  return [id, name];
}

/** One figure on each row, so that the file is a single table whichever modules are on. */
export async function writeReportCsv(reading: Reading, query: ReportQuery): Promise<string> {
  const { from, to, branchId } = query;
  const { tasks, attendance, time, leave } = await readReport(reading, query);
  const sections = {
    Report: lines(await readSubject(reading, branchId), { From: from, To: to }),
    Tasks: tasks && taskLines(tasks),
    Attendance: attendance && attendanceLines(attendance),
    Time: time && timeLines(time),
    Leave: leave && leaveLines(leave),
  };
  return toCsv(
    Object.entries(sections).flatMap(([module, rows = []]) => rows.map((row) => [module, ...row])),
    HEADER,
  );
}
