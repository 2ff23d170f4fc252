import { foldText } from '../../search.ts';
import type { Cells } from '../table.ts';
import { distinctCells, FIGURE } from './gridColumns.ts';
import type { DateRow } from './gridDates.ts';
import { foldCell, readTime } from './times.ts';

const HOURS = /^(TOTAL|(TOTAL |PAID )?(HOURS|HRS)|STD|STUNDEN|HORAS)$/;
const BREAK = /^((UNPAID |MEAL )?BREAK|LUNCH|PAUSE)\b/;
const TIMES = /^((START|END|FINISH|IN|OUT|FROM|TO|SHIFT|VON|BIS)( ?\d)?|[MTWFS])$/;
/** No break is a minute or two, so such a number is of hours. */
const FEW_HOURS = /^[0-4]([.,]\d+)?$/;

/** A heading for one of the columns of a date. */
export function isUnderADate(text: string): boolean {
  return [TIMES, HOURS, BREAK].some((heading) => heading.test(foldText(text)));
}

function joinTimes(parts: readonly string[]): string {
  const [start = '', end = '', again = '', until = ''] = parts;
  const [from, to, resumes, ends] = parts.map((text) => readTime(foldCell(text)));
  if (!from || !to)
    return distinctCells([start, ...parts.slice(1).filter((text) => !FIGURE.test(text))]).join('\n');
  return resumes && ends ? `${start}-${end}, ${again}-${until}` : `${start}-${end}`;
}

/** A date may head several columns: one or two starts and ends, a break, the hours. This makes one cell of them. */
export function dayJoiner(
  cells: Cells,
  head: DateRow,
  width: number,
): (row: readonly string[], column: number) => string {
  if (width === 1) return (row, column) => row[column] ?? '';
  const first = head.headings[0]?.column ?? 0;
  const offsets = Array.from({ length: width }, (_, offset) => offset);
  // A row of weekdays may stand between the dates and these headings.
  const isHeaded = (offset: number, heading: RegExp): boolean =>
    [1, 2].some((rows) => heading.test(foldText(cells[head.index + rows]?.[first + offset] ?? '')));
  const breakAt = offsets.find((offset) => offset > 0 && isHeaded(offset, BREAK));
  const timesAt = offsets.filter(
    (offset) => offset === 0 || (offset !== breakAt && !isHeaded(offset, HOURS)),
  );
  return (row, column) => {
    const times = joinTimes(timesAt.map((offset) => row[column + offset] ?? ''));
    const length = breakAt === undefined ? '' : (row[column + breakAt] ?? '');
    if (!/\d-|-\d/.test(times) || !/^\d/.test(length)) return times;
    return `${times} (break ${length}${FEW_HOURS.test(length) ? ' h' : ''})`;
  };
}
