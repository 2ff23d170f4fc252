import * as z from 'zod';
import { patternGap, plannedShift, shiftPattern } from '../calendar/shifts.ts';
import { daysBetween } from '../days.ts';
import { seen } from '../edits.ts';
import {
  clockTime,
  day,
  dayRange,
  id,
  ids,
  instant,
  MAX_PAGE_SIZE,
  pageQuery,
  requiredText,
  weekdays,
} from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { saying } from '../wording.ts';
import { scheduleMessages } from './messages.ts';
import { clockMinutes, MAX_CYCLE_DAYS, runsIntoNext } from './times.ts';

const MAX_BREAK_MIN = 720;
const MAX_NEEDED = 500;
export const MAX_TEAM = 100;
/** A month's six weeks, and a day on either side for rest. */
export const MAX_GRID_DAYS = 44;

function wholeNumber(most: number, whenOutside: ReturnType<typeof saying>): z.ZodInt {
  return z.int(whenOutside).min(0, whenOutside).max(most, whenOutside);
}

export const shiftBreak = wholeNumber(
  MAX_BREAK_MIN,
  saying(scheduleMessages.breakRange({ count: MAX_BREAK_MIN })),
);
const minute = instant.overwrite((at) => `${at.slice(0, 16)}:00.000Z`);
const homeBranchIfLeftOut = id.nullish().describe('The person’s home branch, if left out');

export { shift, type Shift } from './own.ts';

export const shiftQuery = dayRange.safeExtend({
  ...pageQuery.shape,
  limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE_SIZE),
  branchId: id.optional(),
  memberId: id.optional(),
  only: z.enum(['missed']).optional().describe('`missed` is `missing` or `no_show`'),
});
export type ShiftQuery = z.output<typeof shiftQuery>;

const shiftFields = z.object({
  start: minute,
  end: minute,
  memberId: id.nullable().describe('Null for an open shift'),
  branchId: id.nullable(),
  breakMin: shiftBreak,
  published: z.boolean(),
  templateId: id.nullable(),
});
export type ShiftFields = z.output<typeof shiftFields>;

export const newShift = shiftFields.partial({ memberId: true, templateId: true }).extend({
  id: id.optional(),
  branchId: homeBranchIfLeftOut,
  breakMin: shiftBreak.default(0),
  published: z.boolean().default(false),
});
export type NewShift = z.output<typeof newShift>;

export const shiftChanges = shiftFields.partial().extend({ seen });
export type ShiftChanges = z.output<typeof shiftChanges>;

export const shiftRemoval = z.object({
  seen: seen.describe('The fields as they were shown. Nothing is deleted if one has changed'),
});
export type ShiftRemoval = z.output<typeof shiftRemoval>;

/** The dates, and perhaps the one branch, that a manager is planning. */
export const planRange = dayRange
  .refine(({ from, to }) => daysBetween(from, to) < MAX_GRID_DAYS, {
    path: ['to'],
    ...saying(scheduleMessages.rangeTooLong({ count: MAX_GRID_DAYS })),
  })
  .safeExtend({ branchId: id.optional() });
export type PlanRange = z.output<typeof planRange>;

export const draftCount = z.object({ shifts: z.int(), people: z.int() });
export type DraftCount = z.output<typeof draftCount>;

export const weekCopy = z.object({
  weekStart: day.describe('The first of the seven dates to fill'),
  branchId: id.optional(),
});
export type WeekCopy = z.output<typeof weekCopy>;

export const copyCount = z.object({
  added: z.int(),
  skipped: z.int().describe('Copied before, or the person has another shift then'),
});
export type CopyCount = z.output<typeof copyCount>;

const clockFields = z.object({
  start: clockTime,
  end: clockTime.describe('On the next date, if it is not after `start`'),
  breakMin: shiftBreak.default(0),
});

const breakFits = (times: z.output<typeof clockFields>): boolean => times.breakMin < clockMinutes(times);
const BREAK_TOO_LONG = { path: ['breakMin'], ...saying(scheduleMessages.breakTooLong) };

/** One working day of a cycle. */
export const cycleDay = clockFields.extend({ templateId: id.optional() }).refine(breakFits, BREAK_TOO_LONG);

const CYCLE_RANGE = saying(scheduleMessages.cycleRange({ count: MAX_CYCLE_DAYS }));

const cycle = z
  .array(cycleDay.nullable())
  .min(1, { abort: true, ...CYCLE_RANGE })
  .max(MAX_CYCLE_DAYS, { abort: true, ...CYCLE_RANGE })
  .refine((days) => days.some(Boolean), saying(scheduleMessages.noShiftInCycle))
  .superRefine((days, context) =>
    days.forEach((times, index) => {
      const before = days.at(index - 1);
      if (before && times && runsIntoNext(before, times))
        context.addIssue({ code: 'custom', path: [index, 'start'], ...scheduleMessages.runsIntoNext });
    }),
  )
  .describe('For each day, its shift or null');

const patternFields = z
  .object({
    branchId: homeBranchIfLeftOut,
    fromDate: day,
    toDate: day.nullish(),
    cycle,
    replace: z.boolean().optional().describe('Stops their other patterns from `fromDate`'),
  })
  .refine(({ fromDate, toDate }) => !toDate || fromDate <= toDate, {
    path: ['toDate'],
    ...saying(commonMessages.endBeforeStart),
  });

export const newPattern = patternFields.safeExtend({ memberId: id });
export type NewPattern = z.output<typeof newPattern>;

export const teamPattern = patternFields.safeExtend({
  memberIds: ids
    .min(1, saying(scheduleMessages.choosePeople))
    .max(MAX_TEAM, saying(commonMessages.tooManyChosen({ count: MAX_TEAM }))),
  staggerDays: wholeNumber(MAX_CYCLE_DAYS, saying(scheduleMessages.staggerRange({ count: MAX_CYCLE_DAYS })))
    .default(0)
    .describe(
      'Each person’s cycle runs this many days behind that of the one before. All begin on `fromDate`',
    ),
});
export type TeamPattern = z.output<typeof teamPattern>;

export const patternStop = z.object({ fromDate: day.describe('The first date with no shift') });

export const patternQuery = pageQuery.extend({ memberId: id.optional(), branchId: id.optional() });
export type PatternQuery = z.output<typeof patternQuery>;

/** A branch's named shift, such as Night. */
export const shiftTemplate = z.object({
  id,
  branchId: id.nullable(),
  name: z.string(),
  start: z.string(),
  end: z.string(),
  breakMin: z.int(),
  weekdays: z.array(z.int()).describe('On which it is needed. 1 is Monday'),
  needed: z.int().describe('People'),
});
export type ShiftTemplate = z.output<typeof shiftTemplate>;

export const templateFields = z.object({
  name: requiredText(40, scheduleMessages.enterName),
  start: clockTime,
  end: clockTime,
  breakMin: shiftBreak,
  weekdays,
  needed: wholeNumber(MAX_NEEDED, saying(scheduleMessages.neededRange({ count: MAX_NEEDED }))),
});

export const newTemplate = templateFields
  .extend({
    id: id.optional(),
    branchId: id.nullish(),
    breakMin: shiftBreak.default(0),
    weekdays: weekdays.default([1, 2, 3, 4, 5, 6, 7]),
    needed: templateFields.shape.needed.default(1),
  })
  .refine(breakFits, BREAK_TOO_LONG);
export type NewTemplate = z.output<typeof newTemplate>;

export const templateChanges = templateFields.partial().extend({ seen });
export type TemplateChanges = z.output<typeof templateChanges>;

export const plannedLeave = z.object({
  memberId: id,
  startDate: day,
  endDate: day,
  halfDay: z.boolean(),
  halfDayPart: z.enum(['first', 'second']).nullable(),
  status: z.enum(['approved', 'pending']),
});
export type PlannedLeave = z.output<typeof plannedLeave>;

export const plannedPerson = z.object({
  id,
  displayName: z.string(),
  homeBranchId: id.nullable(),
  mayPlan: z.boolean().describe('False for somebody who has left, or only covers at the caller’s branch'),
});
export type PlannedPerson = z.output<typeof plannedPerson>;

const ownToShift = { id: true, memberId: true, patternId: true, coversId: true } as const;

/** Shifts at one place and time, which a crew has many of. */
export const shiftGroup = plannedShift.omit(ownToShift).extend({
  shifts: z.array(plannedShift.pick(ownToShift).partial({ patternId: true, coversId: true })),
});
export type ShiftGroup = z.output<typeof shiftGroup>;

export const filledPost = plannedShift.pick({
  branchId: true,
  day: true,
  start: true,
  end: true,
  templateId: true,
  coversId: true,
});
export type FilledPost = z.output<typeof filledPost>;

/** What the planning screen draws. Patterns are sent as they are stored, and `shiftsOf` works out their shifts. */
export const scheduleGrid = z.object({
  from: day,
  to: day,
  people: z.array(plannedPerson).describe('By name'),
  groups: z.array(shiftGroup).describe('The shifts other than those that `patterns` make'),
  patterns: z.array(shiftPattern.extend({ cycle: z.int().describe('Its place in `cycles`') })),
  cycles: z.array(shiftPattern.shape.cycle),
  gaps: z.array(patternGap),
  leave: z.array(plannedLeave),
  filled: z.array(filledPost).describe('For a manager: the posts at their branches that Owners fill'),
});
export type ScheduleGrid = z.output<typeof scheduleGrid>;
