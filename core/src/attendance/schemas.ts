import * as z from 'zod';
import { latitude, longitude } from '../branches/schemas.ts';
import { seen } from '../edits.ts';
import { day, id, instant, pagedDayRange, requiredText } from '../fields.ts';
import { saying } from '../wording.ts';
import { attendanceMessages } from './messages.ts';

export const flagNames = ['outside', 'low_accuracy', 'no_checkout', 'late', 'edited'] as const;
export type Flag = (typeof flagNames)[number];

export const warningNames = [
  'clock_skew',
  'mock_location',
  'synced_late',
  'overlap',
  'restored',
  'long_shift',
  'long_break',
  'unchecked',
  'no_checkin',
] as const;
export type Warning = (typeof warningNames)[number];

const measure = z.number().nullable();
/** Unlike `instant` in a request, it may have been shifted by a wrong clock to any year. */
const recordedAt = z.iso.datetime();

export const recordBreak = z.object({
  start: recordedAt,
  end: recordedAt.nullable().describe('Null while it runs. It ends with its record at the latest'),
});
export type Break = z.output<typeof recordBreak>;

export const attendanceRecord = z.object({
  id,
  orgId: id,
  memberId: id,
  displayName: z.string(),
  branchId: id.nullable(),
  branchName: z.string().nullable(),
  day: z.iso
    .date()
    .describe('The first date of its shift, or the date of the start that it was for, or its own'),
  timeZone: z.string().describe('Its branch’s zone when the record was made'),
  // The defaults let a phone open the records that it stored under an earlier release.
  shiftId: id.nullable().default(null).describe('The published shift that it belongs to'),
  dueAt: recordedAt
    .nullable()
    .default(null)
    .describe('That shift’s start, or its middle with the first half off'),
  dueUntil: recordedAt
    .nullable()
    .default(null)
    .describe('That shift’s end, or the end of those that follow it back to back'),
  unscheduled: z
    .boolean()
    .default(false)
    .describe('A scheduled person’s check-in with no shift. It is never late'),
  excused: z
    .boolean()
    .default(false)
    .describe('Never late: the person had leave, or got the shift after checking in'),
  shiftStart: z.string().nullable().describe('The branch’s shift start when the record was made'),
  lateGraceMin: z.int(),
  inAt: recordedAt,
  inLat: measure,
  inLng: measure,
  inAccuracyM: measure,
  inDistanceM: measure,
  inPhoneAt: instant.nullable().describe('What the phone’s clock said, if that clock was off'),
  inKioskId: id.nullable().default(null).describe('The kiosk at which the check-in was made'),
  outAt: recordedAt.nullable(),
  outLat: measure,
  outLng: measure,
  outAccuracyM: measure,
  outDistanceM: measure,
  outPhoneAt: instant.nullable(),
  outKioskId: id.nullable().default(null),
  breaks: z.array(recordBreak).default([]),
  flags: z.array(z.enum(flagNames)),
  warnings: z.array(z.enum(warningNames)),
  needsReview: z.boolean(),
  voided: z.boolean(),
  editReason: z.string().nullable(),
  status: z.enum(['open', 'closed']),
});
export type AttendanceRecord = z.output<typeof attendanceRecord>;

/** A record without the names that are looked up for it. */
export type StoredRecord = Omit<AttendanceRecord, 'displayName' | 'branchName'>;

/** What a punch needs to know of a branch. */
export const punchBranch = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  shiftStart: z.string().nullable(),
  timeZone: z.string().nullable().default(null),
});
export type PunchBranch = z.output<typeof punchBranch>;

export const firstCounting = z.object({ at: instant, clockSkew: z.boolean() });

export const punch = z.object({
  at: instant.describe('When the button was pressed, by the phone’s clock'),
  sentAt: instant.describe('The phone’s clock at sending'),
  earlierSkewMs: z
    .number()
    .optional()
    .describe('How far the server’s clock was ahead of the phone’s, when last compared before the press'),
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0, saying(attendanceMessages.negativeAccuracy)).nullish(),
  mocked: z.boolean().optional(),
  resent: firstCounting
    .optional()
    .describe('For a punch that a restore took from the server: how it was counted the first time'),
});
/** Only the server adds `kiosk`, to a punch that came from one. */
export type Punch = z.output<typeof punch> & { kiosk?: { id: string; branchId: string } };
export type Fix = Pick<Punch, 'lat' | 'lng' | 'accuracyM' | 'mocked'>;

export const newCheckIn = punch.extend({ id: id.optional() });
export type NewCheckIn = z.output<typeof newCheckIn> & Punch;

/** About three centuries, which is more than any two clocks that give known years can differ. */
const MAX_SKEW_MS = 1e13;

export const breakPress = punch.pick({ at: true }).extend({
  action: z.enum(['start', 'end']),
  earlierSkewMs: z.number().min(-MAX_SKEW_MS).max(MAX_SKEW_MS).optional().describe('As for a punch'),
});
export type BreakPress = z.output<typeof breakPress>;

export const correctionReason = requiredText(500, attendanceMessages.giveReason);

const seenOfRecord = seen.describe(
  'Any of `inAt`, `outAt`, `branchId`, `voided`, `flags`, `warnings` and `historyLength`, as they were read. If one has changed since, accepting, voiding and restoring answer 409 version_conflict. So does correcting that same field, with its value in `theirs`; any other correction is stored and leaves the record to review.',
);

export const correction = z.object({
  reason: correctionReason,
  inAt: instant.optional(),
  outAt: instant.optional(),
  branchId: id.nullish(),
  voided: z.boolean().optional(),
  seen: seenOfRecord,
});
export type Correction = z.output<typeof correction>;

export const acceptance = z.object({ seen: seenOfRecord });
export type Acceptance = z.output<typeof acceptance>;

export const missedRecord = z.object({
  id: id.optional(),
  memberId: id,
  branchId: id.nullish(),
  inAt: instant,
  outAt: instant.nullish(),
  reason: correctionReason,
});
export type MissedRecord = z.output<typeof missedRecord>;

const recordKinds = ['open', 'late', 'flagged', 'review'] as const;
export type RecordKind = (typeof recordKinds)[number];

export const recordQuery = pagedDayRange.safeExtend({
  branchId: id.optional(),
  memberId: id.optional(),
  only: z.enum(recordKinds).optional(),
  voided: z.enum(['include']).optional(),
});
export type RecordQuery = z.output<typeof recordQuery>;

const recordTimes = z.object({ inAt: recordedAt, outAt: recordedAt.nullable() });
export type RecordTimes = z.output<typeof recordTimes>;

export const recordState = recordTimes.extend({
  branchName: z.string().nullable().optional().describe('Only where a correction changed the branch'),
});

export const recordEvent = z.object({
  id,
  kind: z.enum(['added', 'corrected', 'voided', 'restored', 'reviewed', 'check_in_kept', 'check_out_kept']),
  memberId: id,
  displayName: z.string(),
  at: instant,
  reason: z.string(),
  before: recordState.nullable(),
  after: recordState.describe('For a kept punch, the times that applying it would give'),
  reading: z
    .object({
      lat: z.number(),
      lng: z.number(),
      accuracyM: measure,
      distanceM: measure,
      mocked: z.boolean().optional(),
      kioskId: id.optional(),
    })
    .nullable()
    .describe('Where a kept punch was made'),
});
export type RecordEvent = z.output<typeof recordEvent>;

export const recordDetail = attendanceRecord.extend({
  history: z.array(recordEvent),
  mayCorrect: z.boolean(),
});
export type RecordDetail = z.output<typeof recordDetail>;

export const MAX_ABSENT_NAMED = 200;

export const dayQuery = z.object({ day, branchId: id.optional() });
export type DayQuery = z.output<typeof dayQuery>;

export const daySummary = z.object({
  attended: z.int().describe('People, each counted once'),
  open: z.int().describe('Still checked in, for this day, the night before or tonight'),
  late: z.int(),
  flagged: z.int(),
  absentCount: z
    .int()
    .describe('People who were due by now, with no check-in received and no approved leave'),
  absent: z.array(
    z.object({
      id,
      displayName: z.string(),
      branchId: id.nullable().describe('Where they were due'),
      dueAt: instant.nullable(),
      timeZone: z.string(),
    }),
  ),
});
export type DaySummary = z.output<typeof daySummary>;
