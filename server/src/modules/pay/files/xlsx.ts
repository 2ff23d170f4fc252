import type { Cell } from 'write-excel-file/universal-single-thread';
import type { Sheet, Value } from './sheets.ts';

const [LEAST_WIDTH, MOST_WIDTH] = [12, 40];
/** A zip file notes its time by the local clock. With always the same one, the same figures give the same bytes. */
const PACKED_AT = new Date(2000, 0, 1);

function toCell(value: Value): Cell {
  if (typeof value === 'number') return { value, format: '0.00' };
  // With the format of text, a number such as 007 also survives being edited.
  if (typeof value === 'string') return { value, type: String, format: '@' };
  return value && { value, format: 'yyyy-mm-dd' };
}

function widthOf({ titles, rows }: Sheet, column: number): number {
  const longest = [titles, ...rows].reduce((most, { [column]: value }) => {
    return typeof value === 'string' ? Math.max(most, value.length + 2) : most;
  }, LEAST_WIDTH);
  return Math.min(longest, MOST_WIDTH);
}

export async function toXlsx(sheets: Record<string, Sheet>): Promise<Uint8Array> {
  // Only the thread that writes such a file pays for these.
  const { default: writeXlsx } = await import('write-excel-file/universal-single-thread');
  const { unzipSync, zipSync } = await import('fflate');
  const workbook = writeXlsx(
    Object.entries(sheets).map(([name, sheet]) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: sheet.titles.map((_, column) => ({ width: widthOf(sheet, column) })),
      data: [
        sheet.titles.map((value, column): Cell => {
          const isFigure = typeof (sheet.rows[0]?.[column] ?? '') !== 'string';
          return { value, type: String, fontWeight: 'bold', align: isFigure ? 'right' : 'left' };
        }),
        ...sheet.rows.map((row) => row.map(toCell)),
      ],
    })),
  );
  return zipSync(unzipSync(new Uint8Array(await workbook.toArrayBuffer())), { mtime: PACKED_AT });
}
