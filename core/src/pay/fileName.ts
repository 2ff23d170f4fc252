import type { DayRange } from '../fields.ts';
import { asPartOfName } from '../fileNames.ts';
import type { CsvLayout } from './fileSchemas.ts';
import type { PeriodRules } from './periods.ts';

interface Subject extends DayRange {
  /** Left out for the whole organisation, and null for those with no branch. */
  branchName?: string | null;
  /** Left out for the spreadsheet. */
  layout?: CsvLayout;
}

/** Such as `pay-2026-10-01-to-2026-10-31-Quay-Offices.xlsx`. One whose figures can still change says so. */
export function payFileName(
  { closedThrough }: PeriodRules,
  { from, to, branchName, layout }: Subject,
): string {
  const parts = [
    `pay-${from}-to-${to}`,
    branchName === undefined ? 'everybody' : asPartOfName(branchName ?? 'no branch'),
    layout !== 'people' && layout,
    !(closedThrough && to <= closedThrough) && 'not-closed',
  ];
  return `${parts.filter(Boolean).join('-')}.${layout ? 'csv' : 'xlsx'}`;
}
