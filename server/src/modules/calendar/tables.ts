import type { PatternGap, PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import type { DatedWeek, Holiday } from '@gig/core/calendar/workSchedule';
import type { Day } from '@gig/core/days';
import type { ClockTime } from '@gig/core/zone';
import type { Generated } from 'kysely';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

export interface ShiftRow extends Omit<PlannedShift, 'published'> {
  orgId: string;
  published: Bit;
}

export interface PatternRow extends Omit<ShiftPattern, 'cycle'> {
  orgId: string;
  cycle: JsonText;
}

export interface HolidayRow extends Omit<Holiday, 'branchIds'> {
  orgId: string;
  branchIds: JsonText;
}

/** A branch's named shift, such as Night, and how many people it needs on which weekdays. */
export interface ShiftTemplateRow {
  id: string;
  orgId: string;
  branchId: string | null;
  name: string;
  start: ClockTime;
  end: ClockTime;
  breakMin: number;
  weekdays: JsonText;
  needed: number;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    workWeeks: Omit<DatedWeek, 'weekdays'> & { orgId: string; weekdays: JsonText | null };
    holidays: HolidayRow;
    /** The dates on which somebody's shift was given away for their leave. */
    replacedShifts: { orgId: string; memberId: string; day: Day };
    shifts: ShiftRow & {
      /** It came to its person after it had begun, or when they already had leave that day. */
      givenLate: Generated<Bit>;
    };
    shiftPatterns: PatternRow;
    patternGaps: PatternGap & { orgId: string };
    shiftTemplates: ShiftTemplateRow;
  }
}
