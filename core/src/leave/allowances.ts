import * as z from 'zod';
import { seen } from '../edits.ts';
import { day, id, requiredText } from '../fields.ts';
import { saying } from '../wording.ts';
import { leaveMessages } from './messages.ts';
import { leaveType, type LeaveType, type YearShare } from './schemas.ts';

const MAX_YEARS_AT_ONCE = 3;
const YEAR_RANGE = saying(leaveMessages.yearRange);
const ALLOWANCE_RANGE = saying(leaveMessages.allowanceRange);
const ADJUSTMENT_RANGE = saying(leaveMessages.adjustmentRange);

const year = z.coerce.number<number>(YEAR_RANGE).int(YEAR_RANGE).min(2000, YEAR_RANGE).max(2099, YEAR_RANGE);
const dayCount = z.number().multipleOf(0.01, saying(leaveMessages.tooManyDecimals));

export const allowedDays = dayCount.min(0, ALLOWANCE_RANGE).max(366, ALLOWANCE_RANGE);
export const adjustedDays = dayCount
  .min(-366, ADJUSTMENT_RANGE)
  .max(366, ADJUSTMENT_RANGE)
  .refine((days) => days !== 0, saying(leaveMessages.zeroDays));

/** Holds from its year until a later one replaces it, so raising an allowance never rewrites past balances. */
export const allowance = z.object({
  memberId: id.nullable().default(null).describe('Null for the whole organisation.'),
  type: leaveType,
  fromYear: year,
  days: allowedDays.nullable().describe('Null for no allowance, or for a person the organisation’s.'),
});
export type Allowance = z.output<typeof allowance>;

export const allowanceChange = allowance.extend({ seen });
export type AllowanceChange = z.output<typeof allowanceChange>;

export const newAdjustment = z.object({
  id: id.optional(),
  memberId: id,
  type: leaveType,
  date: day,
  days: adjustedDays,
  reason: requiredText(300, leaveMessages.giveAdjustmentReason),
});
export type NewAdjustment = z.output<typeof newAdjustment>;

export const adjustment = newAdjustment.extend({ id, reason: z.string() });
export type Adjustment = z.output<typeof adjustment>;

const balance = z.object({
  year: z.int(),
  type: leaveType,
  allowed: z.number().nullable(),
  taken: z.number(),
  pending: z.number(),
  left: z.number().nullable().describe('Allowed, less taken and pending.'),
});
export type Balance = z.output<typeof balance>;

export const balances = z.object({ items: z.array(balance), adjustments: z.array(adjustment) });
export type Balances = z.output<typeof balances>;

export const balanceQuery = z.object({
  memberId: id.optional(),
  year: year.optional().describe('This year, if left out.'),
  years: z.coerce.number<number>().int().min(1).max(MAX_YEARS_AT_ONCE).default(1),
});
export type BalanceQuery = z.output<typeof balanceQuery>;

function toHundredths(days: number): number {
  return Math.round(days * 100) / 100 || 0;
}

/** What was set for this very person, or with null for the organisation. */
export function daysSetFor(
  allowances: readonly Allowance[],
  memberId: string | null,
  type: LeaveType,
  year: number,
): number | null {
  const [latest] = allowances
    .filter((each) => each.memberId === memberId && each.type === type && each.fromYear <= year)
    .sort((one, other) => other.fromYear - one.fromYear);
  return latest?.days ?? null;
}

export function allowanceOf(
  allowances: readonly Allowance[],
  memberId: string,
  type: LeaveType,
  year: number,
): number | null {
  return daysSetFor(allowances, memberId, type, year) ?? daysSetFor(allowances, null, type, year);
}

/** With no allowance there is nothing to adjust or to have left. */
export function settleBalance(
  used: Pick<Balance, 'year' | 'type' | 'taken' | 'pending'>,
  yearly: number | null,
  adjusted: number,
): Balance {
  if (yearly === null) return { ...used, allowed: null, left: null };
  const allowed = toHundredths(yearly + adjusted);
  return { ...used, allowed, left: toHundredths(allowed - used.taken - used.pending) };
}

/** What a balance would have left with `added` counted in it, in place of `replaced`. */
export function leftAfter(
  { year, left }: Balance,
  added: readonly YearShare[],
  replaced: readonly YearShare[] = [],
): number | null {
  const within = (shares: readonly YearShare[]): number =>
    shares.find((share) => share.year === year)?.days ?? 0;
  return left === null ? null : toHundredths(left - within(added) + within(replaced));
}

export function isOverdrawn(left: number | null): left is number {
  return left !== null && left < 0;
}
