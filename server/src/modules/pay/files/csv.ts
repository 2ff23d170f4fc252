import type { PayFileSettings } from '@gig/core/pay/fileSchemas';
import { toCsv } from '../../../platform/csv.ts';
import type { Sheet } from '../../../platform/xlsx.ts';

const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t' };

interface Style extends Pick<PayFileSettings, 'separator' | 'decimalMark'> {
  /** A spreadsheet needs a byte-order mark, which another program may take for part of the first title. */
  isForSpreadsheet: boolean;
}

export function sheetToCsv(
  { titles, rows }: Sheet,
  { separator, decimalMark, isForSpreadsheet }: Style,
): string {
  return toCsv(rows, titles, {
    bom: isForSpreadsheet,
    delimiter: DELIMITERS[separator],
    quoted_string: isForSpreadsheet,
    cast: {
      date: (date) => date.toISOString().slice(0, 10),
      // A negative adjustment is a number, and no formula.
      number: (figure) => ({
        value: figure.toFixed(2).replace('.', decimalMark === 'comma' ? ',' : '.'),
        escape_formulas: false,
      }),
    },
  });
}
