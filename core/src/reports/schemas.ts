import * as z from 'zod';
import { branchOrNone } from '../branches/schemas.ts';
import { day, dayRange, id } from '../fields.ts';
import { leaveTypes } from '../leave/schemas.ts';

export const reportQuery = dayRange.safeExtend({ branchId: branchOrNone.optional() });
export type ReportQuery = z.output<typeof reportQuery>;

export const recordsQuery = reportQuery.safeExtend({ memberId: id.optional() });
export type RecordsQuery = z.output<typeof recordsQuery>;

/** From 0 to 1, and null with nothing to count. */
const rate = z.number().nullable();
const person = z.object({ memberId: id, displayName: z.string() });

/** `missed` is cancelled after it fell due. */
export const countedTaskStatuses = ['open', 'in_progress', 'blocked', 'done', 'missed'] as const;
const taskCounts = z.object({ done: z.int(), total: z.int(), overdue: z.int() });

const taskReport = taskCounts.extend({
  completionRate: rate,
  byStatus: z.record(z.enum(countedTaskStatuses), z.int()),
  /** Empty with the branches module off. */
  byBranch: z.array(taskCounts.extend({ branchId: id.nullable(), name: z.string().nullable() })),
});
export type TaskReport = z.output<typeof taskReport>;

const days = z.object({ attended: z.int(), expected: z.int() });
const attendanceCounts = days.extend({
  lateArrivals: z.int(),
  missingCheckOuts: z.int(),
  noShows: z.int().describe('Shifts that ended with no check-in received and no approved leave'),
  leftEarly: z.int().describe('Shifts whose last check-out came before the end by more than the grace'),
});

const plannedAndWorked = z.object({
  plannedMinutes: z.int().describe('Of the shifts that were worked or missed, less unpaid breaks and leave'),
  workedMinutes: z
    .int()
    .describe('Of scheduled people’s finished records, less the breaks that they pressed'),
});

const attendanceReport = attendanceCounts.extend({
  attendanceRate: rate,
  byPeriod: z.array(days.extend({ from: day, to: day })),
  byMember: z.array(person.extend(attendanceCounts.shape)),
  /** Empty with no schedule. */
  byBranch: z.array(
    plannedAndWorked.extend({
      branchId: id.nullable(),
      name: z.string().nullable(),
      noShows: z.int(),
      leftEarly: z.int(),
    }),
  ),
});
export type AttendanceReport = z.output<typeof attendanceReport>;

const progressToPay = z.object({
  approvedMinutes: z.int(),
  /** One for each person and week with a draft or rejected entry. */
  unsubmittedWeeks: z.int(),
  /** One for each person and week with an entry that waits for a decision. */
  unapprovedWeeks: z.int(),
});

const timeReport = progressToPay.extend({
  totalMinutes: z.int(),
  byMember: z.array(person.extend({ minutes: z.int(), ...progressToPay.shape })),
  byBranch: z
    .array(
      z.object({
        branchId: id.nullable(),
        name: z.string().nullable(),
        minutes: z.int(),
        approvedMinutes: z.int(),
      }),
    )
    .describe('Empty with the branches module off'),
});
export type TimeReport = z.output<typeof timeReport>;

const daysByType = z.record(z.enum(leaveTypes), z.number());

const leaveReport = z.object({
  totalDays: z.number(),
  byType: daysByType,
  byMember: z.array(person.extend({ days: z.number(), byType: daysByType })),
});
export type LeaveReport = z.output<typeof leaveReport>;

/** Has a key only for a module that is on. */
export const report = z
  .object({ tasks: taskReport, attendance: attendanceReport, time: timeReport, leave: leaveReport })
  .partial();
export type Report = z.output<typeof report>;
