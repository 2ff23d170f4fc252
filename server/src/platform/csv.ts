import { stringify, type Options } from 'csv-stringify/sync';

export type Cell = string | number | null | undefined;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. Given `header`, it starts a file. */
export function toCsv(rows: (Cell | Date)[][], header?: string[], style?: Options): string {
  return stringify(header ? [header, ...rows] : rows, {
    bom: header !== undefined,
    escape_formulas: true,
    record_delimiter: 'windows',
    // A lone line break is not the record delimiter, and would otherwise go unquoted.
    quoted_match: /[\r\n;\t]/,
    ...style,
  });
}
