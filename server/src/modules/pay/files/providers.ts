import { Refusal } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { minutesToPay, rates } from '@gig/core/pay/fileColumns';
import type { PayFileSettings } from '@gig/core/pay/fileSchemas';
import type { PayrollRow } from '@gig/core/pay/schemas';
import { payServerMessages } from '@gig/core/pay/serverMessages';
import type { Reading } from '../../../platform/http/context.ts';
import type { Sheet } from '../../../platform/xlsx.ts';
import { sheetOfPeople, toHours } from './sheets.ts';

// docs/pay-files.md gives the source of each layout.

const GUSTO_COLUMNS: PayFileSettings['columns'] = [
  { key: 'lastName', title: 'last_name' },
  { key: 'firstName', title: 'first_name' },
  { key: 'payrollNumber', title: 'gusto_employee_id' },
  { key: 'regular', title: 'regular_hours' },
  { key: 'overtime', title: 'overtime_hours' },
  { key: 'double', title: 'double_overtime_hours' },
];

const ADP_TITLES = [
  'Co Code',
  'Batch ID',
  'File #',
  'Reg Hours',
  'O/T Hours',
  'Hours 3 Code',
  'Hours 3 Amount',
];

/** A row of zeros would wipe what was typed for that person at the provider. */
function withHours(people: readonly PayrollRow[]): PayrollRow[] {
  return people.filter((row) => rates.some((rate) => minutesToPay(row, rate) !== 0));
}

export function sheetForGusto(people: readonly PayrollRow[], period: DayRange): Sheet {
  return sheetOfPeople(withHours(people), period, GUSTO_COLUMNS);
}

/** ADP knows people by number alone, so one that was missing when the period closed is taken from today. */
async function readNumbering({ db, caller }: Reading): Promise<(row: PayrollRow) => string | null> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'payrollNumber'])
    .where('orgId', '=', caller.organisation.id)
    .where('erased', '=', 0)
    .execute();
  const numbers = new Map(members.map(({ id, payrollNumber }) => [id, payrollNumber]));
  return ({ memberId, displayName, payrollNumber }) => {
    const number = payrollNumber ?? numbers.get(memberId);
    // Somebody who was erased can no longer be given one, and must not block the others' file.
    if (number || !numbers.has(memberId)) return number ?? null;
    throw new Refusal('invalid', payServerMessages.needsPayrollNumber({ name: displayName }));
  };
}

export async function sheetForAdp(
  reading: Reading,
  people: readonly PayrollRow[],
  period: DayRange,
  { adpCompanyCode, adpDoubleCode }: PayFileSettings,
): Promise<Sheet> {
  if (!adpCompanyCode) throw new Refusal('invalid', payServerMessages.needsCompanyCode);
  const numberOf = await readNumbering(reading);
  const batch = period.to.replaceAll('-', '');
  const rows = withHours(people).map((row) => {
    const double = toHours(minutesToPay(row, 'double'));
    if (double && !adpDoubleCode) throw new Refusal('invalid', payServerMessages.needsDoubleCode);
    return [
      adpCompanyCode,
      batch,
      numberOf(row),
      toHours(minutesToPay(row, 'regular')),
      toHours(minutesToPay(row, 'overtime')),
      ...(double ? [adpDoubleCode, double] : [null, null]),
    ];
  });
  return { titles: ADP_TITLES, rows };
}
