import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { invalidField, Refusal } from '@gig/core/errors';
import { MAX_CELLS, MAX_UNPACKED_MB } from '@gig/core/imports/kinds';
import { importsMessages } from '@gig/core/imports/messages';
import { unzipSync } from 'fflate';
import { formatValue, readXlsx, type Cell, type Sheet } from 'hucre';
import { requireExtent } from './limits.ts';

export interface NamedSheet {
  name: string;
  cells: string[][];
}

/** A time with no date is stored as one on the spreadsheet's first day, in 1899 or 1904. */
const FIRST_REAL_DATE = Date.UTC(1904, 0, 3);
/** Pads with zeros, as 00000 shows 417 as 00417, or groups a phone number's digits. */
const PADS_DIGITS = /^[-+()"\\ ]*0[-()"\\ 0#]*0$/;

function dateAsText(date: Date): string {
  const ms = Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
  const [day, time] = new Date(ms).toISOString().slice(0, 16).split('T');
  if (ms < FIRST_REAL_DATE) return time ?? '';
  return ms % DAY_MS === 0 ? (day ?? '') : `${day} ${time}`;
}

/** As the sheet shows it, but with a number's every digit and dates in one form. */
function asText({ value, style }: Cell): string {
  if (value instanceof Date) return dateAsText(value);
  if (typeof value !== 'number') return String(value ?? '');
  const format = style?.numFmt ?? '';
  if (Number.isInteger(value) && PADS_DIGITS.test(format)) return formatValue(value, format);
  return String(Number(value.toPrecision(15)));
}

function cellsOf({ cells: stored = new Map<string, Cell>(), merges = [] }: Sheet): string[][] {
  const placeOf = (key: string): number[] => key.split(',').map(Number);
  let [height, width] = [0, 0];
  for (const [key, { value }] of stored) {
    const [row = 0, column = 0] = placeOf(key);
    if ((value ?? '') !== '') [height, width] = [Math.max(height, row + 1), Math.max(width, column + 1)];
  }
  requireExtent(height, width);
  const cells = Array.from({ length: height }, () => Array<string>(width).fill(''));
  for (const [key, cell] of stored) {
    const [row = 0, column = 0] = placeOf(key);
    cells[row]?.fill(asText(cell), column, column + 1);
  }
  // A branch that is written once, across the rows of its people, belongs to each of them.
  let rowsLeft = MAX_CELLS;
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if ((rowsLeft -= Math.min(endRow + 1, height) - startRow) < 0) break;
    const text = cells[startRow]?.[startCol] ?? '';
    for (const row of cells.slice(startRow, endRow + 1)) row.fill(text, startCol, endCol + 1);
  }
  return cells;
}

/** From the archive's list of contents, so nothing is unpacked. The reader holds each part to its stated size. */
function requireUnpackedSize(bytes: Uint8Array): void {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  if (size > MAX_UNPACKED_MB * 1e6)
    throw new Refusal('too_large', importsMessages.tooLargeUnpacked({ count: MAX_UNPACKED_MB }));
}

/** Its sheets that are not hidden. */
export async function readWorkbook(bytes: Uint8Array): Promise<NamedSheet[]> {
  try {
    requireUnpackedSize(bytes);
    const { sheets } = await readXlsx(bytes, {
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
      readStyles: true,
      sparse: true,
      maxDecompressedBytes: MAX_UNPACKED_MB * 1e6,
    });
    let cellsLeft = 2 * MAX_CELLS;
    return sheets.map((sheet) => {
      const cells = cellsOf(sheet);
      if ((cellsLeft -= cells.length * (cells[0]?.length ?? 0)) < 0)
        throw new Refusal('too_large', importsMessages.tooManyInAll({ count: MAX_CELLS }));
      return { name: sheet.name, cells };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : invalidField('file', importsMessages.unreadable);
  }
}
