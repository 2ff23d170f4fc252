import * as z from 'zod';
import { isSame, type Merge, type Values } from '../edits.ts';
import { invalidField } from '../errors.ts';
import { day } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { saying } from '../wording.ts';
import { orgsMessages } from './messages.ts';

function minutesFrom(least: number, most: number): z.ZodInt {
  const range = saying(orgsMessages.minutesRange({ least, count: most }));
  return z.int(saying(commonMessages.notWholeMinutes)).min(least, range).max(most, range);
}

const WEEKDAY_RANGE = saying(commonMessages.weekdayRange);

export const periodKinds = ['week', 'two_weeks', 'half_month', 'month'] as const;
export type PeriodKind = (typeof periodKinds)[number];

/** Each threshold is null until it is set. */
export const overtimeRules = z.object({
  weeklyMin: minutesFrom(1, 7 * 24 * 60).nullable(),
  dailyMin: minutesFrom(1, 24 * 60).nullable(),
  doubleMin: minutesFrom(1, 24 * 60)
    .nullable()
    .describe('Minutes in a working day after which time is double'),
});
export type OvertimeRules = z.output<typeof overtimeRules>;

const periodSetting = z.object({
  kind: z.enum(periodKinds, saying(orgsMessages.choosePeriod)),
  firstDay: day
    .optional()
    .describe(
      'The first day of any one period. Without it, weeks are the organisation’s and months start on the 1st. `half_month` ignores it',
    ),
});

const autoBreakSetting = z.object({ afterMin: minutesFrom(1, 960), breakMin: minutesFrom(1, 240) });

export const paySettings = z.object({
  weekStartsOn: z
    .int(WEEKDAY_RANGE)
    .min(1, WEEKDAY_RANGE)
    .max(7, WEEKDAY_RANGE)
    .describe('1 is Monday and 7 is Sunday'),
  period: z.object({ kind: z.enum(periodKinds), firstDay: day.optional() }),
  overtime: overtimeRules,
  autoBreak: z.object({ afterMin: z.int(), breakMin: z.int() }).nullable(),
  travelMin: minutesFrom(0, 480).describe('The longest gap between two branches that is drafted as travel'),
  draftFromPunches: z.boolean(),
});
export type PaySettings = z.output<typeof paySettings>;

export const DEFAULT_PAY: PaySettings = {
  weekStartsOn: 1,
  period: { kind: 'month' },
  overtime: { weeklyMin: null, dailyMin: null, doubleMin: null },
  autoBreak: null,
  travelMin: 90,
  draftFromPunches: true,
};

export const payChanges = paySettings
  .extend({
    period: periodSetting,
    overtime: overtimeRules.partial(),
    autoBreak: autoBreakSetting.nullable(),
  })
  .partial();
export type PayChanges = z.output<typeof payChanges>;

/** A phone may still hold an organisation as the last release sent it, with no settings. */
export function payOf(organisation: { pay?: PaySettings }): PaySettings {
  return organisation.pay ?? DEFAULT_PAY;
}

/** Throws if the settings do not fit together. */
export function withPayChanges(pay: PaySettings, changes: PayChanges): PaySettings {
  const changed = { ...pay, ...changes, overtime: { ...pay.overtime, ...changes.overtime } };
  const { dailyMin, doubleMin } = changed.overtime;
  if (dailyMin !== null && doubleMin !== null && doubleMin <= dailyMin)
    throw invalidField('pay.overtime.doubleMin', orgsMessages.doubleAfterOvertime);
  if (changed.autoBreak && changed.autoBreak.breakMin >= changed.autoBreak.afterMin)
    throw invalidField('pay.autoBreak.breakMin', orgsMessages.breakTooLong);
  const { kind, firstDay } = changed.period;
  if (kind === 'month' && firstDay && firstDay.slice(8) > '28')
    throw invalidField('pay.period.firstDay', orgsMessages.notInEveryMonth);
  return changed;
}

/** Two Owners' changes to different settings both stand. */
export const mergePay: Merge<PayChanges> = (seen, mine, theirs, winner) => {
  const [before, stored] = [(seen ?? {}) as Values, theirs as Values];
  const changed = Object.entries(mine).filter(([name, value]) => !isSame(value, before[name]));
  const agreed = changed.filter(
    ([name, value]) => !(name in before) || isSame(stored[name], before[name]) || isSame(stored[name], value),
  );
  if (agreed.length < changed.length && !winner) return undefined;
  return Object.fromEntries(winner === 'mine' ? changed : agreed);
};
