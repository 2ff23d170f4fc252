import type { DayRange } from '../fields.ts';
import { asPartOfName } from '../fileNames.ts';

export function statementFileName(
  branchName: string,
  { from, to }: DayRange,
  ending: 'html' | 'xlsx',
): string {
  return `statement-${from}-to-${to}-${asPartOfName(branchName)}.${ending}`;
}
