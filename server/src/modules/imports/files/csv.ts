import { invalidField } from '@gig/core/errors';
import type { Headings } from '@gig/core/imports/headings';
import { MAX_ROWS } from '@gig/core/imports/kinds';
import { importsMessages } from '@gig/core/imports/messages';
import { findHeader, type Cells } from '@gig/core/imports/table';
import { CsvError, parse } from 'csv-parse/sync';

/** Of two that fit as well, the earlier is the separator: a comma is the likeliest to be inside a value. */
const SEPARATORS = ['\t', ';', '|', ','];
const ROWS_SAMPLED = 50;
const SEPARATOR_LINE = /^"?sep=(.)"?.*\n/i;

function cut(text: string, delimiter: string, rows: number): string[][] {
  const records: string[][] = parse(text, {
    delimiter,
    to: rows,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: '\n',
  });
  return records;
}

/** The headings that a separator brings out count most, and then how many rows it cuts into the same number of cells. */
function scoreOf(text: string, separator: string, headings: Headings<string>): number {
  let rows: string[][];
  try {
    rows = cut(text, separator, ROWS_SAMPLED).filter((row) => row.join('').trim());
  } catch {
    return -1;
  }
  const { fields } = findHeader(rows, headings);
  const widths = Map.groupBy(rows, (row) => row.length);
  // A single column has no separator, which only a heading can show.
  if (fields === 0) widths.delete(1);
  return fields + Math.max(0, ...[...widths.values()].map(({ length }) => length)) / (rows.length + 1);
}

/** Also for cells pasted from a spreadsheet, which have tabs between them. It stops once there are too many rows. */
export function readCsv(saved: string, headings: Headings<string>): Cells {
  // Some spreadsheets keep a number's leading zeros by writing it as ="007".
  const lines = saved.replace(/\r\n?/g, '\n').replace(/(?<=^|[\t;|,])="(\d+)"/gm, '$1');
  const stated = SEPARATOR_LINE.exec(lines)?.[1];
  const text = lines.replace(SEPARATOR_LINE, '');
  const scores = SEPARATORS.map((separator) => scoreOf(text, separator, headings));
  const separator = stated ?? SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
  try {
    return cut(withoutEmptyEnd(text), separator, MAX_ROWS + 1);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalidField('file', importsMessages.brokenQuotes({ row: Number(error.records) + 1 }));
  }
}

/** A spreadsheet may save thousands of rows of bare separators. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n \t;|,'.includes(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}
