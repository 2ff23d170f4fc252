import type { DayRange } from '@gig/core/fields';
import { decimalHours } from '@gig/core/hours';
import {
  allMinutesToPay,
  holidayMinutesToPay,
  leaveDaysToPay,
  minutesToPay,
  rates,
  type ColumnKey,
  type Rate,
} from '@gig/core/pay/fileColumns';
import type { PayFileSettings } from '@gig/core/pay/fileSchemas';
import type { PayDay, PayrollRow } from '@gig/core/pay/schemas';
import type { Sheet, Value } from '../../../platform/xlsx.ts';

export function toHours(minutes: number): number {
  return Number(decimalHours(minutes));
}

/** A member has one name, of which the last word serves as the last name. */
function splitName(displayName: string): { first: string; last: string } {
  const words = displayName.split(/\s+/);
  return { first: words.slice(0, -1).join(' '), last: words.at(-1) ?? '' };
}

function valuesOf(
  row: PayrollRow,
  { from, to }: DayRange,
  keys: readonly ColumnKey[],
): Record<ColumnKey, Value> {
  const { first, last } = splitName(row.displayName);
  // No choice of columns may lose an adjustment.
  const hours = (rate: Rate): number =>
    toHours(keys.includes(`${rate}Adjustment`) ? row[`${rate}Minutes`] : minutesToPay(row, rate));
  return {
    payrollNumber: row.payrollNumber,
    name: row.displayName,
    regular: hours('regular'),
    overtime: hours('overtime'),
    double: hours('double'),
    regularAdjustment: toHours(row.adjustments.regularMinutes),
    overtimeAdjustment: toHours(row.adjustments.overtimeMinutes),
    doubleAdjustment: toHours(row.adjustments.doubleMinutes),
    holiday: toHours(holidayMinutesToPay(row)),
    annual: leaveDaysToPay(row, ['annual']),
    sick: leaveDaysToPay(row, ['sick']),
    unpaid: leaveDaysToPay(row, ['unpaid']),
    other: leaveDaysToPay(row, ['other']),
    from: new Date(from),
    to: new Date(to),
    total: toHours(allMinutesToPay(row)),
    firstName: first,
    lastName: last,
    memberId: row.memberId,
  };
}

export function sheetOfPeople(
  people: readonly PayrollRow[],
  period: DayRange,
  columns: PayFileSettings['columns'],
): Sheet {
  const keys = columns.map(({ key }) => key);
  return {
    titles: columns.map(({ title }) => title),
    rows: people.map((row) => valuesOf(row, period, keys)).map((values) => keys.map((key) => values[key])),
  };
}

const DAY_TITLES = [
  'Payroll number',
  'Name',
  'Date',
  'Branch',
  'Regular hours',
  'Overtime hours',
  'Double hours',
  'Holiday',
  'Adjustment',
];

/** Its hours are not rounded where the format can hold them, so that a person's days add up to their row. */
export function sheetOfDays(people: readonly { row: PayrollRow; days: readonly PayDay[] }[]): Sheet {
  const rows = people.flatMap(({ row, days }) =>
    days.map((day) => [
      row.payrollNumber,
      row.displayName,
      new Date(day.day),
      day.branchName,
      ...rates.map((rate) => day[`${rate}Minutes`] / 60),
      day.holiday ? 'yes' : null,
      day.adjustment ? 'yes' : null,
    ]),
  );
  return { titles: DAY_TITLES, rows };
}
