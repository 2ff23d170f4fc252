import * as z from 'zod';
import { day, parseTypedNumber, typedMinutes } from '../fields.ts';
import { payChanges, periodKinds, type PaySettings } from '../orgs/paySettings.ts';
import { saying } from '../wording.ts';
import { payMessages } from './messages.ts';

/** Typed as hours and stored as minutes. Left empty, the rule is off. */
function optionalHours(most: number): z.ZodType<number | null, string> {
  const range = saying(payMessages.hoursRange({ count: most }));
  return z
    .string()
    .transform((typed) => (typed.trim() ? Math.round(parseTypedNumber(typed) * 60) : null))
    .refine((minutes) => minutes === null || (minutes > 0 && minutes <= most * 60), range);
}

const typedFields = z.object({
  weekStartsOn: z.string().transform(Number),
  kind: z.enum(periodKinds),
  firstDay: z.literal('').or(day),
  weeklyMin: optionalHours(7 * 24),
  dailyMin: optionalHours(24),
  doubleMin: optionalHours(24),
  afterMin: optionalHours(16),
  breakMin: typedMinutes(payChanges.shape.autoBreak.unwrap().unwrap().shape.breakMin),
  travelMin: typedMinutes(payChanges.shape.travelMin.unwrap()),
  draftFromPunches: z.boolean(),
});
export type TypedPaySettings = z.input<typeof typedFields>;

export const paySettingsForm = typedFields.transform(
  ({ kind, firstDay, weeklyMin, dailyMin, doubleMin, afterMin, breakMin, ...rest }): PaySettings => ({
    ...rest,
    period: firstDay ? { kind, firstDay } : { kind },
    overtime: { weeklyMin, dailyMin, doubleMin },
    autoBreak: afterMin ? { afterMin, breakMin } : null,
  }),
);

const USUAL_BREAK_MIN = 30;

function toTypedHours(minutes: number | null | undefined): string {
  return minutes ? String(Number((minutes / 60).toFixed(2))) : '';
}

export function toTypedPaySettings(pay: PaySettings): TypedPaySettings {
  return {
    weekStartsOn: String(pay.weekStartsOn),
    kind: pay.period.kind,
    firstDay: pay.period.firstDay ?? '',
    weeklyMin: toTypedHours(pay.overtime.weeklyMin),
    dailyMin: toTypedHours(pay.overtime.dailyMin),
    doubleMin: toTypedHours(pay.overtime.doubleMin),
    afterMin: toTypedHours(pay.autoBreak?.afterMin),
    breakMin: String(pay.autoBreak?.breakMin ?? USUAL_BREAK_MIN),
    travelMin: String(pay.travelMin),
    draftFromPunches: pay.draftFromPunches,
  };
}
