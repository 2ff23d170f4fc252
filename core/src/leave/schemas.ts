import * as z from 'zod';
import { daysBetween } from '../days.ts';
import { seen } from '../edits.ts';
import { day, dayRange, id, instant, pageQuery, requiredText, text } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { receivedMessage, saying } from '../wording.ts';
import { leaveMessages } from './messages.ts';

const MAX_REQUEST_DAYS = 2 * 365 + 1;
const MAX_NOTE_LENGTH = 1000;
export const MAX_DECIDED_AT_ONCE = 100;
/** A change of the work week recounts every pending request. */
export const MAX_PENDING = { person: 100, organisation: 3000 };

export const leaveTypes = ['annual', 'sick', 'unpaid', 'other'] as const;
export const leaveType = z.enum(leaveTypes, saying(leaveMessages.chooseType));
export type LeaveType = z.output<typeof leaveType>;

const leaveStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type LeaveStatus = z.output<typeof leaveStatus>;

const halfDayPart = z.enum(['first', 'second'], saying(leaveMessages.chooseHalf));
export type HalfDayPart = z.output<typeof halfDayPart>;

export const yearShare = z.object({ year: z.int(), days: z.number() });
export type YearShare = z.output<typeof yearShare>;

export const leaveRequest = z.object({
  id,
  orgId: id,
  memberId: id,
  displayName: z.string(),
  type: leaveType,
  startDate: day,
  endDate: day,
  halfDay: z.boolean(),
  halfDayPart: halfDayPart
    .nullable()
    .default(null)
    .describe('Null for whole days, and for a half that names no part.'),
  days: z.number(),
  daysByYear: z.array(yearShare),
  reason: z.string(),
  status: leaveStatus,
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string().nullable(),
  overAllowance: z.boolean().describe('It is pending, and takes the person past an allowance.'),
  leftOn: day.nullable().describe('The day on which the person left, if it is approved for days after that.'),
  createdAt: instant,
  version: z.int(),
});
export type LeaveRequest = z.output<typeof leaveRequest>;

/** One line of a request's history, with the dates and count that it left behind. */
const leaveStep = z.object({
  version: z.int(),
  kind: z.enum([
    'requested',
    'recorded',
    'approved',
    'rejected',
    'cancelled',
    'withdrawn',
    'changed',
    'recounted',
    'turned_sick',
    'lapsed',
  ]),
  actorId: id,
  actorName: z.string(),
  at: instant,
  comment: z.string().nullable(),
  startDate: day,
  endDate: day,
  days: z.number(),
  formerType: leaveType.nullable().describe('The type that it had, if this step changed it.'),
});
export type LeaveStep = z.output<typeof leaveStep>;

export const leaveDetail = leaveRequest.extend({ countedDates: z.array(day), history: z.array(leaveStep) });
export type LeaveDetail = z.output<typeof leaveDetail>;

const span = z
  .object({ startDate: day, endDate: day })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    ...saying(leaveMessages.lastBeforeFirst),
  })
  .refine(({ startDate, endDate }) => daysBetween(startDate, endDate) < MAX_REQUEST_DAYS, {
    path: ['endDate'],
    ...saying(leaveMessages.tooLong),
  });
export type LeaveSpan = z.output<typeof span>;

export const leaveDates = span
  .safeExtend({ halfDay: z.boolean().default(false), halfDayPart: halfDayPart.nullish() })
  .refine(({ startDate, endDate, halfDay }) => !halfDay || startDate === endDate, {
    path: ['halfDay'],
    ...saying(leaveMessages.halfDayOverDays),
  })
  .refine((dates) => dates.halfDay || !dates.halfDayPart, {
    path: ['halfDayPart'],
    ...saying(leaveMessages.halfOfWholeDays),
  });
export type LeaveDates = z.output<typeof leaveDates>;

const comment = text(MAX_NOTE_LENGTH).nullish();
const version = z.int().optional().describe('The version that was seen. A later one refuses the change.');

export const newLeave = leaveDates.safeExtend({
  id: id.optional(),
  replace: z
    .boolean()
    .optional()
    .describe('Replaces what the caller sent under this `id` before, unless somebody else has acted on it.'),
  type: leaveType,
  reason: text(MAX_NOTE_LENGTH).default(''),
  memberId: id.optional().describe('Somebody else, whose leave a manager records. It is approved at once.'),
});
export type NewLeave = z.output<typeof newLeave>;

export const recordedLeave = newLeave.safeExtend({ memberId: z.guid(saying(commonMessages.choosePerson)) });

export const statusChange = z.object({
  status: leaveStatus,
  comment,
  version,
  withdraw: z
    .boolean()
    .optional()
    .describe('Rejecting approved leave withdraws it only with this, or with the approval’s own `version`.'),
});
export type StatusChange = z.output<typeof statusChange>;

export const withdrawal = z.object({
  comment: requiredText(MAX_NOTE_LENGTH, commonMessages.withdrawalNeedsComment),
});

export const dateChange = leaveDates.safeExtend({
  comment,
  version,
  seen: seen.describe(
    '`dates`: the `startDate`, `endDate`, `halfDay` and `halfDayPart` that were seen. Others refuse the change.',
  ),
});
export type DateChange = z.output<typeof dateChange>;

export const sickness = span.safeExtend({ comment, version });
export type Sickness = z.output<typeof sickness>;

export const decisions = z.object({
  requests: z
    .array(z.object({ id, version }))
    .min(1, saying(leaveMessages.chooseRequest))
    .max(MAX_DECIDED_AT_ONCE, saying(leaveMessages.tooManyToDecide({ count: MAX_DECIDED_AT_ONCE }))),
  status: leaveStatus.extract(['approved', 'rejected']),
  comment,
});
export type Decisions = z.output<typeof decisions>;

export const decisionResults = z.object({
  items: z.array(leaveRequest),
  skipped: z.array(z.object({ id, ...receivedMessage.shape })),
});
export type DecisionResults = z.output<typeof decisionResults>;

export const leaveQuery = pageQuery.extend({
  status: leaveStatus.optional(),
  memberId: id.optional(),
  branchId: id.optional(),
  from: day.optional().describe('Leave that ends on or after this day.'),
  to: day.optional().describe('Leave that starts on or before this day.'),
  endedBefore: day.optional(),
  only: z.enum(['decidable']).optional().describe('Leaves out what the caller may not decide.'),
  order: z.enum(['soonest', 'latest']).default('soonest'),
});
export type LeaveQuery = z.output<typeof leaveQuery>;

export const branchChoice = z.object({ branchId: id.optional() });

/** `taken` is approved leave that has ended, and `approved` the rest. */
export const queueCounts = z.record(z.enum([...leaveStatus.options, 'taken']), z.int());
export type QueueCounts = z.output<typeof queueCounts>;

export const calendarRange = dayRange.safeExtend(branchChoice.shape);
export const calendarQuery = calendarRange.safeExtend({ pending: z.enum(['include']).optional() });
export type CalendarQuery = z.output<typeof calendarQuery>;

/** Never has a reason. It has a type only for those who may read the request; for others, adjoining leave is one. */
export const absence = z.object({
  id,
  memberId: id,
  displayName: z.string(),
  startDate: day,
  endDate: day,
  halfDay: z.boolean(),
  halfDayPart: halfDayPart.nullable().default(null),
  status: leaveStatus,
  type: leaveType.optional(),
});
export type Absence = z.output<typeof absence>;

const thinnestDay = z.object({
  day,
  shift: z
    .object({ start: instant, end: instant, timeZone: z.string() })
    .nullable()
    .describe('The person’s own, if they are scheduled.'),
  due: z.int().describe('People who are due that day, or at the thinnest moment of that shift.'),
  left: z.int().describe('Those of them still at work with this request approved.'),
  alsoAsked: z.int().describe('Those of the people left who have asked for this day too.'),
});
export type ThinnestDay = z.output<typeof thinnestDay>;

/** For one of the person's branches, or with no branch for the whole team. */
export const cover = z.object({
  branchId: id.nullable(),
  branchName: z.string().nullable(),
  thinnest: thinnestDay.nullable(),
  emptyCount: z.int().describe('How many of their shifts or days would have nobody left.'),
  others: z.array(absence).describe('The first few of `otherCount`.'),
  otherCount: z.int(),
});
export type Cover = z.output<typeof cover>;
