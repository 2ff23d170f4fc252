import * as z from 'zod';
import { id, instant, pageQuery, text } from '../fields.ts';
import { shiftPlace } from './schemas.ts';

export const MAX_PENDING_EACH = 20;
export const MAX_ASKING_FOR_ONE = 20;
/** How far ahead shifts are listed to ask for. */
export const ASKING_DAYS = 42;
export const MAX_AVAILABLE = 100;

const kind = z.enum(['take', 'offer']).describe('To be given a shift, or to have a colleague take one’s own');
const status = z.enum(['pending', 'approved', 'rejected', 'cancelled', 'lapsed']);
export type ShiftRequestStatus = z.output<typeof status>;

/** Why a request lapsed. `taken` says that somebody else has the shift. */
const lapse = z.enum(['taken', 'changed', 'removed', 'begun', 'withdrawn', 'left']);
export type Lapse = z.output<typeof lapse>;

/** A request has two steps at most, so its history is its own fields: who asked when, and who ended it when. */
export const shiftRequest = shiftPlace.extend({
  id,
  kind,
  shiftId: id,
  memberId: id,
  displayName: z.string(),
  holderName: z.string().nullable().describe('Who offered the shift that is asked for'),
  status,
  lapse: lapse.nullable(),
  comment: z.string().nullable(),
  warnings: z
    .array(z.enum(['overlap', 'leave', 'rest', 'overtime']))
    .describe('While it waits: what speaks against giving it'),
  createdAt: instant,
  endedAt: instant.nullable(),
  endedByName: z.string().nullable(),
  version: z.int(),
});
export type ShiftRequest = z.output<typeof shiftRequest>;

export const newShiftRequest = z.object({
  shiftId: id,
  kind,
  seen: z
    .object({ start: instant, end: instant })
    .optional()
    .describe('Refused if the times are others by now'),
});
export type NewShiftRequest = z.output<typeof newShiftRequest>;

export const shiftRequestChange = z.object({
  status: status.extract(['approved', 'rejected', 'cancelled']),
  comment: text(500).optional(),
  version: z.int().optional(),
});
export type ShiftRequestChange = z.output<typeof shiftRequestChange>;

export const shiftRequestQuery = pageQuery.extend({
  only: z.enum(['pending', 'ended']).optional(),
  memberId: id.optional(),
  shiftId: id.optional(),
});
export type ShiftRequestQuery = z.output<typeof shiftRequestQuery>;

export const availableShift = shiftPlace.extend({
  shiftId: id,
  holderName: z.string().nullable().describe('Who offers it. Null for an open shift'),
});
export type AvailableShift = z.output<typeof availableShift>;
