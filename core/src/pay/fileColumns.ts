import { leaveTypes, type LeaveType } from '../leave/schemas.ts';
import { totalMinutes } from './overtime.ts';
import type { PayrollRow } from './schemas.ts';

/** Every column that the file of people can have, with the title that it has until it is renamed. */
export const columnTitles = {
  payrollNumber: 'Payroll number',
  name: 'Name',
  regular: 'Regular hours',
  overtime: 'Overtime hours',
  double: 'Double hours',
  regularAdjustment: 'Regular adjustment',
  overtimeAdjustment: 'Overtime adjustment',
  doubleAdjustment: 'Double adjustment',
  holiday: 'Of which on holidays',
  annual: 'Annual leave days',
  sick: 'Sick leave days',
  unpaid: 'Unpaid leave days',
  other: 'Other leave days',
  from: 'From',
  to: 'To',
  total: 'Total hours',
  firstName: 'First name',
  lastName: 'Last name',
  memberId: 'Member id',
};
export type ColumnKey = keyof typeof columnTitles;
export const columnKeys = Object.keys(columnTitles) as [ColumnKey, ...ColumnKey[]];

const EXTRA: ColumnKey[] = ['total', 'firstName', 'lastName', 'memberId'];
export const standardColumnKeys = columnKeys.filter((key) => !EXTRA.includes(key));

export const rates = ['regular', 'overtime', 'double'] as const;
export type Rate = (typeof rates)[number];

/** Of every kind, with the adjustments. */
export function allMinutesToPay(row: PayrollRow): number {
  return totalMinutes(row) + totalMinutes(row.adjustments);
}

/** With its adjustment. */
export function minutesToPay(row: PayrollRow, rate: Rate): number {
  return row[`${rate}Minutes`] + row.adjustments[`${rate}Minutes`];
}

export function holidayMinutesToPay(row: PayrollRow): number {
  return row.holidayMinutes + row.holidayAdjustmentMinutes;
}

/** With what was approved or cancelled for closed periods. */
export function leaveDaysToPay(row: PayrollRow, types: readonly LeaveType[] = leaveTypes): number {
  return types.reduce(
    (sum, type) => sum + (row.leaveByType[type] ?? 0) + (row.leaveAdjustments[type] ?? 0),
    0,
  );
}

/** The figures that somebody has and a file of these columns would not show. */
export function findLeftOut(keys: readonly ColumnKey[], rows: readonly PayrollRow[]): ColumnKey[] {
  const held: ColumnKey[] = [
    ...rates.filter((rate) => !keys.includes('total') && rows.some((row) => minutesToPay(row, rate) !== 0)),
    ...(rows.some((row) => holidayMinutesToPay(row) !== 0) ? (['holiday'] as const) : []),
    ...leaveTypes.filter((type) => rows.some((row) => leaveDaysToPay(row, [type]) !== 0)),
  ];
  return held.filter((key) => !keys.includes(key));
}
