import * as z from 'zod';
import { id, instant, pageQuery } from '../fields.ts';
import { attendanceRecord, dayQuery } from './schemas.ts';
import { shiftStates } from './shiftStates.ts';

export const logKinds = ['open', 'late', 'flagged'] as const;
export type LogKind = (typeof logKinds)[number];

export const logQuery = dayQuery.extend({ ...pageQuery.shape, only: z.enum(logKinds).optional() });
export type LogQuery = z.output<typeof logQuery>;

export const logShift = z.object({
  id,
  start: instant,
  end: instant,
  state: z.enum(shiftStates),
  leftEarly: z.boolean(),
  elsewhere: z.boolean().describe('It was planned at one branch, and worked only at others'),
});
export type LogShift = z.output<typeof logShift>;

/** A record with the shifts that it worked, or a shift that has no record at its branch. */
export const logLine = z.object({
  id: id.describe('The record’s, or else the shift’s'),
  memberId: id,
  displayName: z.string(),
  branchId: id.nullable(),
  branchName: z.string().nullable(),
  timeZone: z.string(),
  shifts: z.array(logShift),
  record: attendanceRecord.nullable(),
});
export type LogLine = z.output<typeof logLine>;
