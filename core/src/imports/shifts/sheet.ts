import type { Findings } from '../findings.ts';
import { headingMatcher } from '../headings.ts';
import { findHeader, type Cells } from '../table.ts';
import type { Known, Sheet } from './entries.ts';
import { findDateRow, readGrid } from './grid.ts';
import { readList, shiftHeadings } from './list.ts';

/** A list's row holds at most a date, a start and an end. */
const MOST_DATES_IN_A_ROW = 3;
const COLUMNS_SEARCHED = 3;
const matchHeading = headingMatcher(shiftHeadings);

function turned(cells: Cells, columns: number): Cells {
  return Array.from({ length: columns }, (_, column) => cells.map((row) => row[column] ?? ''));
}

/** Tells a grid of people by days from one of days by people, and both from a list. */
export function readSheet(cells: Cells, known: Known, findings: Findings): Sheet {
  const { headerRow } = findings.choices;
  const headerAt = headerRow ? headerRow - 1 : findHeader(cells, shiftHeadings).index;
  const header = cells[headerAt] ?? [];
  const fields = header.map((text) => matchHeading(text)?.field);
  const isListed = fields.includes('start') || fields.includes('date');

  const across = findDateRow(cells, headerRow);
  const isOfShifts = across && cells[across.index]?.some(known.isPerson);
  const hasManyDates = (across?.headings.length ?? 0) > MOST_DATES_IN_A_ROW;
  // Under a grid's dates may stand “Start” and “End”, once for each.
  const hasManyStarts = fields.indexOf('start') !== fields.lastIndexOf('start');
  if (across && !isOfShifts && (hasManyDates || hasManyStarts || !isListed || across.index === headerAt))
    return readGrid(cells, across, false, known, findings);

  const down = findDateRow(turned(cells, COLUMNS_SEARCHED));
  const namesAbove = down && cells.slice(0, down.headings[0]?.column).some((row) => row.some(known.isPerson));
  if (!namesAbove || (isListed && !header.some(known.isPerson))) return readList(cells, known, findings);
  return readGrid(turned(cells, Math.max(...cells.map(({ length }) => length))), down, true, known, findings);
}
