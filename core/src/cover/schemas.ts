import * as z from 'zod';
import { plannedShift } from '../calendar/shifts.ts';
import { day, dayRange, id, instant } from '../fields.ts';
import { saying } from '../wording.ts';
import { coverMessages } from './messages.ts';

/** How many days ahead the board looks for shifts that need cover, today included. */
export const NEED_DAYS = 7;
export const MAX_NEEDS = 200;
/** For each branch, of those who are missing and of those who are still in. */
export const MAX_NAMED = 20;
export const MAX_CANDIDATES = 50;

/** When and where. */
export const shiftPlace = plannedShift
  .pick({ branchId: true, day: true, timeZone: true, start: true, end: true })
  .extend({ branchName: z.string().nullable() });
export type ShiftPlace = z.output<typeof shiftPlace>;

export const coverNeed = shiftPlace.extend({
  cause: z.enum(['open', 'on_leave', 'missing', 'left', 'offered', 'short']),
  shiftId: id.nullable().describe('Null for a named shift that is short of its number'),
  templateId: id.nullable(),
  /** Whose shift it is, or what the named shift that is short is called. */
  name: z.string().nullable(),
  people: z.int().describe('How many are needed'),
});
export type CoverNeed = z.output<typeof coverNeed>;

export const absentee = z.object({
  memberId: id,
  displayName: z.string(),
  shiftId: id.nullable().describe('Null for somebody who is due by their work week'),
  cause: z.enum(['missing', 'left', 'elsewhere']),
  since: instant,
  coverAt: instant.nullable().describe('When their stand-in is due'),
});
export type Absentee = z.output<typeof absentee>;

export const overstayer = z.object({ memberId: id, displayName: z.string(), recordId: id, since: instant });
export type Overstayer = z.output<typeof overstayer>;

export const branchCover = z.object({
  branchId: id.nullable(),
  name: z.string().nullable(),
  timeZone: z.string(),
  due: z.int().describe('The posts to fill now, those of nobody included'),
  in: z.int().describe('Of those, the ones whose person is checked in here'),
  others: z.int().describe('Checked in here, and not due now'),
  unfilled: z.int().describe('Posts that are open, short, or whose person is on leave'),
  emptySince: instant.nullable(),
  absentCount: z.int(),
  absent: z.array(absentee),
  overstayCount: z.int(),
  overstaying: z.array(overstayer).describe('Still in after their end'),
  nextStart: instant.nullable().describe('Today or tomorrow'),
});
export type BranchCover = z.output<typeof branchCover>;

export const coverBoard = z.object({
  at: instant,
  branches: z.array(branchCover).describe('Worst first'),
  needCount: z.int(),
  needs: z.array(coverNeed).describe('Soonest first'),
});
export type CoverBoard = z.output<typeof coverBoard>;

export const needQuery = dayRange.safeExtend({ memberId: id });
export type NeedQuery = z.output<typeof needQuery>;

/** A shift, or a named shift on a date. */
export const coverTarget = z
  .object({ shiftId: id.optional(), templateId: id.optional(), day: day.optional() })
  .refine(({ shiftId, templateId, day }) => !!shiftId || (!!templateId && !!day), {
    path: ['shiftId'],
    ...saying(coverMessages.chooseShift),
  });
export type CoverTarget = z.output<typeof coverTarget>;

export const candidate = z.object({
  memberId: id,
  displayName: z.string(),
  knowsBranch: z.boolean().describe('They belong to it, or have checked in there in the last 90 days'),
  weekMinutes: z.int().describe('Their shifts in that week, without this one'),
  overtime: z.boolean().describe('This shift would take them past a threshold'),
  onWorkWeek: z.boolean().describe('A shift would take the place of their work week, for that week'),
  asked: z.boolean().describe('They have asked for it'),
});
export type Candidate = z.output<typeof candidate>;

export const candidates = z.object({
  need: coverNeed.nullable().describe('Null, with nobody listed, if it needs no cover'),
  hasBegun: z.boolean(),
  items: z.array(candidate).describe('Best first'),
  leftOut: z.object({ working: z.int(), resting: z.int(), onLeave: z.int() }),
});
export type Candidates = z.output<typeof candidates>;

export const DEFAULT_ARRIVAL_MIN = 30;

export const newCover = coverTarget.safeExtend({
  memberId: id,
  arrivesInMin: z
    .int()
    .min(0)
    .max(240)
    .default(DEFAULT_ARRIVAL_MIN)
    .describe('For a shift that has begun. They are due this long from now, so that they are not late'),
});
export type NewCover = z.output<typeof newCover>;

export const relief = z.object({
  awaited: z
    .array(z.object({ displayName: z.string().nullable(), dueAt: instant }))
    .describe('Those who take over and have not checked in. No name stands for a shift that nobody covers'),
});
export type Relief = z.output<typeof relief>;
