import type { Cell, CellObject } from 'write-excel-file/universal-single-thread';

/** A number is hours or days, to two places. A string is text, whatever it looks like. */
export type Value = string | number | Date | null;
export type ValueOrCount = Value | { count: number };

export interface Sheet<Held = Value> {
  titles: string[];
  rows: Held[][];
  /** One for each row, shown after its last cell. */
  pictures?: Picture[];
}

export interface Picture {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** In pixels, 96 to the inch. A row's height is in points, 72 to the inch. */
const [PICTURE_HEIGHT, PICTURE_ROW_HEIGHT] = [320, 250];
const [LEAST_WIDTH, MOST_WIDTH] = [12, 40];
/** A zip file notes its time by the local clock. With always the same one, the same figures give the same bytes. */
const PACKED_AT = new Date(2000, 0, 1);

function toCell(value: ValueOrCount): CellObject | null {
  if (typeof value === 'number') return { value, format: '0.00' };
  // With the format of text, a number such as 007 also survives being edited.
  if (typeof value === 'string') return { value, type: String, format: '@' };
  return value && (value instanceof Date ? { value, format: 'yyyy-mm-dd' } : { value: value.count });
}

function inTallRow(cell: CellObject | null): Cell {
  return { ...cell, height: PICTURE_ROW_HEIGHT, alignVertical: 'top' };
}

function widthOf({ titles, rows }: Sheet<ValueOrCount>, column: number): number {
  const longest = [titles, ...rows].reduce((most, { [column]: value }) => {
    return typeof value === 'string' ? Math.max(most, value.length + 2) : most;
  }, LEAST_WIDTH);
  return Math.min(longest, MOST_WIDTH);
}

export async function toXlsx(sheets: Record<string, Sheet<ValueOrCount>>): Promise<Uint8Array> {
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
        ...sheet.rows.map((row) =>
          row.map((value) => (sheet.pictures ? inTallRow(toCell(value)) : toCell(value))),
        ),
      ],
      images: sheet.pictures?.map(({ jpeg, width, height }, row) => ({
        content: jpeg.slice().buffer,
        contentType: 'image/jpeg',
        width: Math.round((width * PICTURE_HEIGHT) / height),
        height: PICTURE_HEIGHT,
        dpi: 96,
        anchor: { row: row + 2, column: sheet.titles.length + 1 },
      })),
    })),
  );
  return zipSync(unzipSync(new Uint8Array(await workbook.toArrayBuffer())), { mtime: PACKED_AT });
}
