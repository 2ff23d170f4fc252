import type { ShiftTimes } from '@gig/core/calendar/shifts';
import { weekdayOf } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { cycleDay, teamPattern, type TeamPattern } from '@gig/core/schedule/schemas';
import { turnCycle } from '@gig/core/schedule/times';
import * as z from 'zod';
import { evenestStagger, WEEK_DAYS, type Turns } from '../../../services/schedule/cycles';
import type { PlanBranch } from '../../../services/schedule/plan';
import { OFFICE_HOURS, toTypedTimes, typedTimes, type TypedTimes } from '../shift/TimesFields';

const typedPattern = z.object({
  branchId: z.string().nullable(),
  memberIds: z.array(z.string()),
  cycle: z.array(z.int().nullable()),
  shifts: z.array(typedTimes.transform((times): z.input<typeof cycleDay> => times).pipe(cycleDay)),
  fromDate: day,
  /** Null leaves it to `staggerOf`. */
  staggerDays: z.int().nullable(),
  replace: z.boolean(),
});
export type TypedPattern = z.input<typeof typedPattern>;

/** A week is worked together unless one says otherwise. Any other cycle is spread evenly. */
export function staggerOf({
  cycle,
  memberIds,
  staggerDays,
}: Pick<TypedPattern, 'cycle' | 'memberIds' | 'staggerDays'>): number {
  if (staggerDays !== null) return staggerDays % cycle.length;
  return cycle.length === WEEK_DAYS || memberIds.length < 2 ? 0 : evenestStagger(cycle, memberIds.length);
}

/** Checks the form, and gives what is sent. Times that a named shift of the branch has are that named shift. */
export function patternForm(branches: readonly PlanBranch[]): z.ZodType<TeamPattern, TypedPattern> {
  return typedPattern
    .transform(({ shifts, ...typed }): z.input<typeof teamPattern> => {
      const templates = branches.find(({ id }) => id === typed.branchId)?.templates;
      const named = shifts.map((times): ShiftTimes => {
        const template = templates?.find(({ start, end }) => start === times.start && end === times.end);
        return template ? { ...times, templateId: template.id } : times;
      });
      const cycle = typed.cycle.map((turn) => (turn === null ? null : (named[turn] ?? null)));
      const daysIn = cycle.length === WEEK_DAYS ? weekdayOf(typed.fromDate) - 1 : 0;
      return { ...typed, cycle: turnCycle(cycle, daysIn), staggerDays: staggerOf(typed) };
    })
    .pipe(teamPattern);
}

const DAY_AND_NIGHT = [
  { start: '07:00', end: '19:00', breakMin: 0 },
  { start: '19:00', end: '07:00', breakMin: 0 },
];

/** The times that a cycle's shifts start out with: the branch's named shifts, or else usual ones. */
export function usualTimes(
  turns: Turns,
  branch: PlanBranch | undefined,
  count = Math.max(...turns.map(Number)) + 1,
): TypedTimes[] {
  const usual = turns.length === WEEK_DAYS && count === 1 ? [OFFICE_HOURS] : DAY_AND_NIGHT;
  const named = branch?.templates ?? [];
  // Of two shifts, the second is the night, also where an afternoon lies between.
  const chosen = count === 2 && named.length > 2 ? [named[0], named.at(-1)] : named;
  return Array.from({ length: count }, (_, index) =>
    toTypedTimes(chosen[index] ?? usual[index] ?? OFFICE_HOURS),
  );
}
