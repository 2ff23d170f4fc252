import * as z from 'zod';
import { attendanceRecord } from '../attendance/schemas.ts';
import { branchOrNone } from '../branches/schemas.ts';
import { daysBetween } from '../days.ts';
import { day, dayRange, id, instant, MAX_IDS, requiredText } from '../fields.ts';
import { leaveTypes } from '../leave/schemas.ts';
import { commonMessages } from '../messages.ts';
import { reason, timeEntry } from '../time/schemas.ts';
import { saying } from '../wording.ts';
import { payMessages } from './messages.ts';

export const MAX_PAYROLL_DAYS = 366;
/** Of each kind. `exceptionCounts` counts them all. */
export const MAX_EXCEPTIONS_LISTED = 200;
export const MAX_ENTRIES_SHOWN = 30;

export const payMinutes = z.object({
  regularMinutes: z.int(),
  overtimeMinutes: z.int(),
  doubleMinutes: z.int(),
});
export type PayMinutes = z.output<typeof payMinutes>;

const daysByType = z.partialRecord(z.enum(leaveTypes), z.number());
export type DaysByType = z.output<typeof daysByType>;

/** One person's approved hours. */
export const payrollRow = payMinutes.extend({
  memberId: id,
  displayName: z.string(),
  payrollNumber: z.string().nullable(),
  homeBranchId: id.nullable(),
  hasLeft: z.boolean(),
  unapprovedMinutes: z
    .int()
    .describe('Drafts and submitted hours of these dates, which are in no other figure'),
  holidayMinutes: z.int().describe('How many of the regular, overtime and double minutes were on a holiday'),
  leaveDays: z.number(),
  leaveByType: daysByType,
  adjustments: payMinutes.describe('For hours of closed periods that were approved or withdrawn afterwards'),
  holidayAdjustmentMinutes: z.int().describe('How much of the adjustments is for holidays'),
  leaveAdjustments: daysByType.describe('Days of closed periods that were approved or cancelled afterwards'),
});
export type PayrollRow = z.output<typeof payrollRow>;

/** One person's approved hours of one date at one branch. A row's figures are the sums of its days. */
export const payDay = payMinutes.extend({
  day,
  branchId: id.nullable(),
  branchName: z.string().nullable(),
  holiday: z.boolean(),
  adjustment: z.boolean().describe('A change to a date of a closed period. Its minutes may be negative'),
});
export type PayDay = z.output<typeof payDay>;

export const exceptionKinds = [
  'no_hours',
  'no_checkout',
  'running_timer',
  'differs',
  'open_request',
  'rejected',
  'unsubmitted',
  'unapproved',
] as const;
export type ExceptionKind = (typeof exceptionKinds)[number];

/** Names an exception in a request. */
export const exceptionRef = z.object({
  id: z.string().max(64).describe('Changes with the punches or hours that it is about'),
  memberId: id,
  day: day.describe('The working day, or the first date with such hours in the week'),
});
export type ExceptionRef = z.output<typeof exceptionRef>;

export const payException = exceptionRef.extend({
  kind: z.enum(exceptionKinds),
  displayName: z.string(),
  weekStart: day,
  mayDecide: z.boolean().describe('False for the caller’s own, unless they are an Owner'),
  minutes: z.int().describe('Logged, less breaks'),
  punchedMinutes: z
    .int()
    .describe('From check-in to check-out: of the record, the day, or the week less what other hours cover'),
  records: z
    .array(
      attendanceRecord.pick({
        id: true,
        branchId: true,
        timeZone: true,
        inAt: true,
        outAt: true,
        voided: true,
      }),
    )
    .describe('For `no_hours`, `no_checkout` and `differs`'),
  entries: z
    .array(
      timeEntry.pick({
        id: true,
        groupId: true,
        day: true,
        timeZone: true,
        start: true,
        end: true,
        breakMin: true,
        minutes: true,
        held: true,
        status: true,
      }),
    )
    .describe(`For \`differs\`, \`running_timer\` and the weeks. At most ${MAX_ENTRIES_SHOWN}`),
  week: z
    .enum(['matches', 'unfinished', 'no_punches', 'flagged', 'other_exception'])
    .optional()
    .describe('For `unsubmitted` and `unapproved`: whether it is approved with all that match, or why not'),
  requestId: id.optional().describe('For `open_request`'),
});
export type PayException = z.output<typeof payException>;

export const payPeriod = z.object({
  from: day,
  to: day,
  closed: z.boolean(),
  closedAt: instant.nullable(),
  paidElsewhere: z.boolean().describe('It was closed along with a later one, or by starting after it'),
});
export type PayPeriod = z.output<typeof payPeriod>;

export const payPeriods = z.object({
  items: z.array(payPeriod).describe('Newest first, from today’s'),
  next: payPeriod.describe(
    'The one to run: the first that is open, or with none closed the last that has ended',
  ),
});
export type PayPeriods = z.output<typeof payPeriods>;

export const payroll = payPeriod.extend({
  isPeriod: z.boolean().describe('The dates are exactly one pay period, so they can be closed'),
  rows: z
    .array(payrollRow)
    .describe('By name: everybody with a figure, hours or a record on these dates, also those who left'),
  exceptions: z
    .array(payException)
    .describe(
      `All up to \`to\`, however old; none for closed dates, whose exceptions are in the next open period. At most ${MAX_EXCEPTIONS_LISTED} of a kind, with weeks that match last`,
    ),
  exceptionCounts: z.partialRecord(z.enum(exceptionKinds), z.int()),
  matching: z
    .object({ weeks: z.int(), minutes: z.int() })
    .describe('What approving all that match would approve'),
  openBefore: z
    .object({ from: day, to: day })
    .nullable()
    .describe(
      'For an Owner: the oldest open period before these dates that has hours or records. Close it first, or start here',
    ),
});
export type Payroll = z.output<typeof payroll>;

export const payrollQuery = dayRange
  .safeExtend({ branchId: branchOrNone.optional().describe('The people whose home branch it is') })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_PAYROLL_DAYS, {
    path: ['to'],
    ...saying(payMessages.rangeTooLong),
  });
export type PayrollQuery = z.output<typeof payrollQuery>;

export const personalPayQuery = z.object({
  day: day.optional().describe('Any date of the period. Today if left out'),
  memberId: id.optional(),
});
export type PersonalPayQuery = z.output<typeof personalPayQuery>;

/** One person's period. Once it is closed, `row` and `days` are what was paid. */
export const personalPay = payPeriod.extend({
  row: payrollRow,
  days: z.array(payDay),
  expected: payMinutes.describe('The figures if all the drafts and submitted hours are approved'),
  exceptions: z.array(payException),
});
export type PersonalPay = z.output<typeof personalPay>;

export const closing = dayRange.safeExtend({
  carry: z
    .boolean()
    .optional()
    .describe('Leaves the exceptions, and any days still to come, to the next period'),
});
export type Closing = z.output<typeof closing>;

export const payStart = z.object({ from: day.describe('The first day of a period') });
export type PayStart = z.output<typeof payStart>;

const exceptions = z
  .array(exceptionRef)
  .max(MAX_IDS, saying(commonMessages.tooManyChosen({ count: MAX_IDS })));

/** The exceptions up to `to` that the caller decides on. */
const selection = z.object({ to: day, branchId: branchOrNone.optional() });
export type Selection = z.output<typeof selection> & { exceptions?: ExceptionRef[] };

export const bulkApproval = selection.extend({
  exceptions: exceptions
    .optional()
    .describe('Weeks that are unsubmitted, unapproved or rejected. If left out, all that match'),
  comment: reason.default(''),
});
export type BulkApproval = z.output<typeof bulkApproval>;

export const bulkDrafting = selection.extend({
  exceptions: exceptions
    .optional()
    .describe('Of the kinds `no_hours` and `differs`. If left out, all `no_hours`'),
});
export type BulkDrafting = z.output<typeof bulkDrafting>;

export const waiver = selection
  .extend({
    exceptions: exceptions
      .optional()
      .describe('Of the kinds `no_hours`, `no_checkout` and `differs`. If left out, all `no_hours`'),
    count: z
      .int()
      .optional()
      .describe('Needed without `exceptions`: how many were shown. Nothing is waived if there are more now'),
    reason: requiredText(500, payMessages.giveReason),
  })
  .refine(({ exceptions: named, count }) => named !== undefined || count !== undefined, {
    path: ['count'],
    ...saying(commonMessages.required),
  });
export type Waiver = z.output<typeof waiver>;

export const settling = z.object({
  settled: z.int().describe('How many exceptions were dealt with'),
  skipped: z.int().describe('Named ones that had changed or gone, or are not the caller’s to decide'),
});
export type Settling = z.output<typeof settling>;
