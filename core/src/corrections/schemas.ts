import * as z from 'zod';
import { attendanceRecord, correctionReason } from '../attendance/schemas.ts';
import { plannedShift } from '../calendar/shifts.ts';
import { seen } from '../edits.ts';
import { day, id, instant, pageQuery, text } from '../fields.ts';
import { saying } from '../wording.ts';
import { correctionsMessages } from './messages.ts';

const status = z.enum(['pending', 'approved', 'rejected', 'cancelled']);

/** What was asked never changes, so a decision cannot be on something unseen. Asking again replaces it. */
export const attendanceRequest = z.object({
  id,
  memberId: id,
  displayName: z.string(),
  recordId: id.nullable().describe('Null for a missed shift, until its approval makes the record'),
  branchId: id.nullable(),
  day,
  timeZone: z.string(),
  inAt: instant.nullable().describe('Null leaves the record’s own'),
  outAt: instant.nullable(),
  reason: z.string(),
  status,
  createdAt: instant,
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string(),
  decidedAt: instant.nullable(),
});
export type AttendanceRequest = z.output<typeof attendanceRequest>;

export const attendanceRequestDetail = attendanceRequest.extend({
  record: attendanceRecord.nullable().describe('As it is now'),
  shifts: z.array(plannedShift).describe('The person’s published shifts of that day'),
  mayDecide: z.boolean(),
});
export type AttendanceRequestDetail = z.output<typeof attendanceRequestDetail>;

export const newAttendanceRequest = z.object({
  id: id.optional(),
  recordId: id.nullish().describe('One of the caller’s own. With none, it asks for a missed shift'),
  branchId: id
    .nullish()
    .describe('For a missed shift. Left out, it is the shift’s or the person’s home branch'),
  inAt: instant.nullish(),
  outAt: instant.nullish(),
  reason: correctionReason,
});
export type NewAttendanceRequest = z.output<typeof newAttendanceRequest>;

export const attendanceRequestDecision = z.object({
  status: z.enum(['approved', 'rejected', 'cancelled'], saying(correctionsMessages.chooseDecision)),
  comment: text(500).default(''),
  seen: seen.describe('The record as it was shown, as for a correction of it'),
});
export type AttendanceRequestDecision = z.output<typeof attendanceRequestDecision>;

export const attendanceRequestQuery = pageQuery.extend({
  memberId: id.optional(),
  status: status.optional(),
  only: z.enum(['decidable']).optional().describe('Leaves out the caller’s own, unless they are an Owner'),
});
export type AttendanceRequestQuery = z.output<typeof attendanceRequestQuery>;

export const correctionsHome = z.object({ toDecide: z.int() });
