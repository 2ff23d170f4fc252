import * as z from 'zod';
import type { Duty } from '../calendar/due.ts';
import type { PlannedShift } from '../calendar/shifts.ts';
import { HOUR_MS, MINUTE_MS, plusDays } from '../days.ts';
import { instant } from '../fields.ts';
import { msBetween, scheduledAt, startOfDay, type Instant } from '../zone.ts';
import { attendanceRecord, type StoredRecord } from './schemas.ts';
import { dueSpan, type PartOff } from '../leave/timeOff.ts';

// A shift's state is never stored. It is read from the records, so a punch that syncs later changes it by itself.

export const shiftStates = [
  'upcoming',
  'open',
  'missing',
  'on_site',
  'worked',
  'no_show',
  'on_leave',
] as const;
export type ShiftState = (typeof shiftStates)[number];

export const shiftRecord = attendanceRecord
  .pick({ id: true, branchId: true, inAt: true, outAt: true, status: true })
  .extend({ late: z.boolean() });
export type ShiftRecord = z.output<typeof shiftRecord>;

/** What has become of a shift. */
export const shiftOutcome = z.object({
  state: z.enum(shiftStates),
  dueAt: instant.describe('Its start, or its middle with the first half off'),
  dueUntil: instant.describe('Its end, or its middle with the second half off'),
  records: z.array(shiftRecord).describe('Those that worked it, at whichever branch, earliest first'),
});
export type ShiftOutcome = z.output<typeof shiftOutcome>;

/** A record that is not void, as it stands now. */
export type Presence = ShiftRecord & Pick<StoredRecord, 'day' | 'shiftId' | 'dueUntil'>;

type JudgedShift = Pick<PlannedShift, 'id' | 'memberId' | 'start' | 'end' | 'published'>;

/** A check-in may come this long before its start. */
export const OPENS_EARLY_MS = 4 * HOUR_MS;
/** With no schedule, a check-in this long after the branch's start still counts for that start's date. */
export const COUNTS_AFTER_START_MS = 8 * HOUR_MS;
/** Staying on for less than this is a handover, and not the next shift. */
export const HANDOVER_MS = HOUR_MS;

/** A record works the shift that it belongs to, unless it was over before that began, and any other that it runs through. */
function worksShift(record: Presence, { id, start, end }: JudgedShift, now: Instant): boolean {
  const { inAt, outAt, dueUntil } = record;
  if (record.shiftId === id) return !outAt || outAt > start;
  if (inAt >= end || (outAt && outAt <= start)) return false;
  // One that is still open long after its own shift was more likely forgotten.
  if (!outAt) return record.status === 'open' && now >= start && (!dueUntil || dueUntil > start);
  const sharedMs = msBetween(inAt > start ? inAt : start, outAt < end ? outAt : end);
  return sharedMs >= Math.min(HANDOVER_MS, msBetween(start, end) / 2);
}

export interface Circumstances {
  /** The person's, earliest first. */
  records: readonly Presence[];
  off: PartOff | undefined;
  now: Instant;
  graceMin: number;
}

function stateOfRecords(records: readonly ShiftRecord[], off: PartOff | undefined): ShiftState | undefined {
  if (records.length > 0) return records.some(({ status }) => status === 'open') ? 'on_site' : 'worked';
  return off === 'whole' ? 'on_leave' : undefined;
}

function toShiftRecord({ id, branchId, inAt, outAt, status, late }: Presence): ShiftRecord {
  return { id, branchId, inAt, outAt, status, late };
}

function stateByClock(dueAt: Instant, end: Instant, { now, graceMin }: Circumstances): ShiftState {
  if (now >= end) return 'no_show';
  return msBetween(dueAt, now) > graceMin * MINUTE_MS ? 'missing' : 'upcoming';
}

/** Nobody is judged by a draft. */
export function outcomeOfShift(shift: JudgedShift, circumstances: Circumstances): ShiftOutcome {
  const { off, now } = circumstances;
  const { dueAt, dueUntil } = dueSpan(shift, off);
  if (!shift.memberId) return { state: 'open', dueAt, dueUntil, records: [] };
  const worked = shift.published
    ? circumstances.records.filter((record) => worksShift(record, shift, now))
    : [];
  const state =
    stateOfRecords(worked, off) ??
    (shift.published ? stateByClock(dueAt, shift.end, circumstances) : 'upcoming');
  return { state, dueAt, dueUntil, records: worked.map(toShiftRecord) };
}

/** A day of the work week has no known end, and perhaps no start. */
export interface DutyOutcome extends Pick<ShiftOutcome, 'state' | 'records'> {
  dueAt: Instant | null;
  dueUntil: Instant | null;
}

function stateOfDay(
  { day, timeZone, start }: Duty,
  { records, off, now, graceMin }: Circumstances,
): ShiftState {
  const isStillTheirDay = !!start && msBetween(start, now) <= COUNTS_AFTER_START_MS;
  if (!isStillTheirDay && now >= startOfDay(plusDays(day, 1), timeZone)) return 'no_show';
  if (records.some((record) => record.status === 'open' && record.day < day)) return 'upcoming';
  // With no end known, a half day off has no middle to be back by.
  const mayComeLater = off === 'first' || off === 'either';
  if (!start)
    return now >= scheduledAt(day, mayComeLater ? '12:00' : '00:00', timeZone) ? 'missing' : 'upcoming';
  const isDue = mayComeLater ? !isStillTheirDay && now > start : msBetween(start, now) > graceMin * MINUTE_MS;
  return isDue ? 'missing' : 'upcoming';
}

export function outcomeOfDuty(memberId: string, duty: Duty, circumstances: Circumstances): DutyOutcome {
  const { shiftId: id, start, end } = duty;
  if (id && start && end) return outcomeOfShift({ id, memberId, start, end, published: true }, circumstances);
  const { off } = circumstances;
  const worked = circumstances.records.filter(({ day }) => day === duty.day);
  const dueAt = off === 'first' || off === 'either' ? null : start;
  const state = stateOfRecords(worked, off) ?? stateOfDay(duty, circumstances);
  return { state, dueAt, dueUntil: null, records: worked.map(toShiftRecord) };
}

/** They were due by now, and no check-in has been received. */
export function isAbsent({ state }: Pick<DutyOutcome, 'state'>): boolean {
  return state === 'missing' || state === 'no_show';
}

/** The last check-out came before the end by more than the grace. Until the end, it may be for a break. */
export function leftEarly(
  { state, records, dueUntil }: DutyOutcome,
  { off, now, graceMin }: Circumstances,
): boolean {
  if (state !== 'worked' || !dueUntil || now < dueUntil || off === 'whole') return false;
  return records.every(({ outAt }) => !!outAt && msBetween(outAt, dueUntil) > graceMin * MINUTE_MS);
}
