import { placeTimes } from '@gig/core/calendar/patterns';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import { day } from '@gig/core/fields';
import type { ShiftFields, ShiftTemplate } from '@gig/core/schedule/schemas';
import { clockSpanOf } from '@gig/core/schedule/times';
import * as z from 'zod';
import type { PlanBranch } from '../../../services/schedule/plan';
import { OFFICE_HOURS, toTypedTimes, typedTimes } from './TimesFields';

export const shiftForm = typedTimes.extend({
  memberId: z.string().nullable(),
  branchId: z.string().nullable(),
  day,
  published: z.boolean(),
});
export type TypedShift = z.input<typeof shiftForm>;

/** Where a shift is put: a branch's date, for somebody or open. */
export interface Spot {
  branch: PlanBranch;
  day: Day;
  memberId: string | null;
}

export function blankShift({ branch, day, memberId }: Spot, template?: ShiftTemplate): TypedShift {
  const times = toTypedTimes(template ?? branch.templates[0] ?? OFFICE_HOURS);
  return { ...times, day, memberId, branchId: branch.id, published: false };
}

export function toTypedShift(shift: PlannedShift, branchId: string | null): TypedShift {
  const { day, memberId, breakMin, published } = shift;
  return { ...toTypedTimes({ ...clockSpanOf(shift), breakMin }), day, memberId, branchId, published };
}

/** What the form comes to. With `before`, whatever was not touched stays exactly as it is stored. */
export function toShiftFields(
  { day, start, end, ...rest }: z.output<typeof shiftForm>,
  branch: PlanBranch,
  before?: { shift: PlannedShift; placeId: string | null },
): ShiftFields {
  const stays = before?.placeId === branch.id ? before.shift : undefined;
  const was = stays && clockSpanOf(stays);
  const isSameTime = stays?.day === day && was?.start === start && was.end === end;
  const span = isSameTime ? stays : placeTimes({ start, end }, day, stays?.timeZone ?? branch.zone);
  // A Night that ends an hour early is still the Night.
  const keepsName = was && (was.start === start || was.end === end);
  const named = branch.templates.find((template) => template.start === start && template.end === end);
  return {
    ...rest,
    start: span.start,
    end: span.end,
    branchId: stays ? stays.branchId : branch.id,
    templateId: (isSameTime ? undefined : named?.id) ?? (keepsName ? stays.templateId : null),
  };
}
