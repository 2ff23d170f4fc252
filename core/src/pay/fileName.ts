import type { DayRange } from '../fields.ts';
import type { CsvLayout } from './fileSchemas.ts';
import type { PeriodRules } from './periods.ts';

const LONGEST_PLACE = 40;

interface Subject extends DayRange {
  /** Left out for the whole organisation, and null for those with no branch. */
  branchName?: string | null;
  /** Left out for the spreadsheet. */
  layout?: CsvLayout;
}

/** Keeps the letters of any script, and nothing that a file system or a header reads as more than a letter. */
function asPartOfName(name: string): string {
  const words = name.split(/[^A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+/).filter(Boolean);
  return words.join('-').slice(0, LONGEST_PLACE) || 'branch';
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
