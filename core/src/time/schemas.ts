import * as z from 'zod';
import { attendanceRecord } from '../attendance/schemas.ts';
import { branchOrNone } from '../branches/schemas.ts';
import { seen } from '../edits.ts';
import { day, id, ids, instant, pagedDayRange, pageQuery, text } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { member } from '../people/schemas.ts';
import { saying } from '../wording.ts';
import { timeMessages } from './messages.ts';
import { wholeMinute } from './spans.ts';

const timeStatuses = ['draft', 'submitted', 'approved', 'rejected'] as const;
const status = z.enum(timeStatuses);
export type TimeStatus = z.output<typeof status>;

export const MAX_BREAK_MINUTES = 960;
const BREAK_RANGE = saying(timeMessages.breakRange({ count: MAX_BREAK_MINUTES }));
export const breakMin = z
  .int(saying(commonMessages.notWholeMinutes))
  .min(0, BREAK_RANGE)
  .max(MAX_BREAK_MINUTES, BREAK_RANGE);
export const note = text(1000);
export const reason = text(500);
const minute = instant.overwrite(wholeMinute);
const weekStart = day.describe('The first day of one of the organisation’s weeks');

/** One day's piece of an entry. The `groupId` is the `id` that its first piece was given. */
export const timeEntry = z.object({
  id,
  groupId: id,
  orgId: id,
  memberId: id,
  taskId: id.nullable(),
  taskTitle: z.string().nullable().describe('Null with the tasks module off'),
  branchId: id.nullable(),
  day,
  timeZone: z.string(),
  start: instant,
  end: instant.nullable().describe('Null while the timer runs'),
  breakMin: z.int(),
  minutes: z.int().describe('Less the break. Zero while running or held'),
  held: z.boolean().describe('A stopped timer that overlaps or is too long, uncounted until it is fixed'),
  note: z.string(),
  status,
  reviewedBy: id.nullable(),
  comment: z.string().describe('From the last decision, until the entry is submitted again'),
  recordId: id
    .nullable()
    .default(null)
    .describe('The attendance record that it was drafted from, or typed over before that was corrected'),
  travel: z.boolean().default(false).describe('Drafted for the way to that record’s branch'),
  edited: z
    .boolean()
    .default(false)
    .describe('Changed by hand since it was drafted, so it no longer follows its record'),
});
export type TimeEntry = z.output<typeof timeEntry>;

/** A part of a record, or of the way to it, whose draft somebody changed or deleted. Null is as far as it goes. */
export const draftSkip = z.object({
  travel: z.boolean(),
  start: instant.nullable(),
  end: instant.nullable(),
});
export type Skip = z.output<typeof draftSkip>;

export const timesheetRecord = attendanceRecord.extend({
  skips: z
    .array(draftSkip)
    .nullable()
    .describe('What is not drafted again. Null for a record that drafts no hours'),
});
export type TimesheetRecord = z.output<typeof timesheetRecord>;

const entryFields = z
  .object({
    start: minute,
    end: minute,
    breakMin,
    taskId: id.nullable(),
    branchId: id.nullable(),
    note,
    reason: reason.describe('Needed for somebody else’s hours'),
  })
  .partial();

export const newTimeEntry = entryFields.extend({
  id: id.optional(),
  memberId: id.optional(),
  start: minute,
  end: minute.nullish(),
});
export type NewTimeEntry = z.output<typeof newTimeEntry>;

export const timeEntryChanges = entryFields.extend({
  onlyIfRunning: z.boolean().optional().describe('Leaves alone a timer that was stopped on another device'),
  seen,
});
export type TimeEntryChanges = z.output<typeof timeEntryChanges>;

export const timeEntryRemoval = entryFields.pick({ reason: true }).extend({
  seen: seen.describe('The fields as they were shown. Nothing is deleted if one has changed'),
});
export type TimeEntryRemoval = z.output<typeof timeEntryRemoval>;

export const timeEntryQuery = pagedDayRange.safeExtend({ memberId: id.optional() });
export type TimeEntryQuery = z.output<typeof timeEntryQuery>;

export const submission = z.object({
  weekStart,
  memberId: id.optional(),
  reason: reason.optional(),
  seen: z
    .object({
      groupIds: ids,
      minutes: z.int(),
      weekEnd: day.optional().describe('For a week of under seven days'),
    })
    .optional()
    .describe(
      'The entries that were shown, and their total in the week. Only they are submitted, and none if it has changed',
    ),
});
export type Submission = z.output<typeof submission>;

export const decision = z.object({
  entryIds: ids.min(1, saying(timeMessages.nameEntries)),
  status: z.enum(['approved', 'rejected'], saying(timeMessages.chooseDecision)),
  comment: reason.default(''),
  withdraw: z
    .boolean()
    .optional()
    .describe(
      'Rejecting approved hours withdraws the approval only with this, or with `seen.status` approved',
    ),
  seen: z
    .object({ status, minutes: z.int() })
    .optional()
    .describe(
      'The entries’ status and total as they were shown. The decision is refused if either has changed',
    ),
});
export type Decision = z.output<typeof decision>;

/** One person's entries of one status in one week. */
export const timesheet = z.object({
  id: z.string(),
  memberId: id,
  displayName: z.string(),
  weekStart: day,
  status,
  minutes: z.int(),
  days: z.int(),
});
export type Timesheet = z.output<typeof timesheet>;

export const timesheetQuery = pageQuery.extend({
  status: z
    .enum([...timeStatuses, 'unsubmitted'])
    .default('submitted')
    .describe('`unsubmitted` is draft or rejected'),
  branchId: branchOrNone.optional(),
  from: day
    .optional()
    .describe('With a range, it lists the weeks that a report of it counts, the caller’s own too'),
  to: day.optional(),
});
export type TimesheetQuery = z.output<typeof timesheetQuery>;

export const timesheetPerson = member.pick({
  id: true,
  displayName: true,
  role: true,
  branchIds: true,
  overseenByAll: true,
  status: true,
});
export type TimesheetPerson = z.output<typeof timesheetPerson>;

export const recordedTimes = timeEntry.pick({ start: true, end: true, breakMin: true, timeZone: true });
export type RecordedTimes = z.output<typeof recordedTimes>;

export const timeEvent = z.object({
  id,
  memberId: id,
  weekStart: day,
  kind: z
    .enum([
      'added',
      'amended',
      'deleted',
      'stopped',
      'submitted',
      'approved',
      'matched',
      'rejected',
      'withdrawn',
      'waived',
      'accepted',
    ])
    .describe(
      '`matched` is an approval with all weeks that agree with their punches. `waived` leaves the record in `after` unpaid, and `accepted` lets the hours there differ from their punches',
    ),
  actorId: id,
  actorName: z.string(),
  at: instant,
  reason: z.string(),
  minutes: z.int(),
  before: recordedTimes.nullable(),
  after: recordedTimes.nullable(),
});
export type TimeEvent = z.output<typeof timeEvent>;

export const timeEventQuery = pageQuery.extend({ weekStart, memberId: id.optional() });
export type TimeEventQuery = z.output<typeof timeEventQuery>;

export const timeTotals = z.object({ minutes: z.int(), approvedMinutes: z.int() });
export type TimeTotals = z.output<typeof timeTotals>;
