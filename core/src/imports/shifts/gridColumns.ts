import type { Findings } from '../findings.ts';
import { branchHeadings, headingMatcher, personHeadings } from '../headings.ts';
import { columnLetter } from '../kinds.ts';
import type { ImportColumn } from '../schemas.ts';
import { shortened, type Cells } from '../table.ts';
import type { Known } from './entries.ts';
import type { DateRow } from './gridDates.ts';

const sideHeadings = { ...personHeadings, branch: branchHeadings };
export type Side = keyof typeof sideHeadings;
export const matchSide = headingMatcher<Side>(sideHeadings);

export const FIGURE = /^\d+([.,:]\d+)?%?$/;
const ROWS_SAMPLED = 30;
const SAMPLES = 3;

export interface GridColumns {
  /** How many columns each date heads. */
  width: number;
  sides: Map<Side, number>;
  /** Those that are neither under one of the dates, nor a side, nor left out by choice. */
  undatedUnder(head: DateRow): number[];
  shown: ImportColumn[];
}

export const distinctCells = (row: readonly string[]): string[] => [...new Set(row.filter(Boolean))];

/** By choice or by their headings, which may be in the row above or below the dates. */
function sidesByHeading(
  cells: Cells,
  head: DateRow,
  columns: number[],
  findings: Findings,
): Map<Side, number> {
  const matches = columns.flatMap((column) => {
    const chosen = findings.choices.columns?.[columnLetter(column)];
    if (chosen) return Object.hasOwn(sideHeadings, chosen) ? { field: chosen as Side, rank: -1, column } : [];
    const [match] = [0, -1, 1].flatMap((rows) => matchSide(cells[head.index + rows]?.[column] ?? '') ?? []);
    return match ? { ...match, column } : [];
  });
  const bestLast = matches.sort((one, other) => other.rank - one.rank || other.column - one.column);
  return new Map(bestLast.map(({ field, column }) => [field, column]));
}

/** What the columns beside a grid's dates hold. With no heading, their cells tell. */
export function readColumns(cells: Cells, first: DateRow, known: Known, findings: Findings): GridColumns {
  const { headings, index } = first;
  const gaps = headings.slice(1).map(({ column }, at) => column - (headings[at]?.column ?? 0));
  const width = gaps.length > 0 ? Math.min(...gaps) : 1;
  const all = Array.from({ length: Math.max(...cells.map(({ length }) => length)) }, (_, column) => column);
  const isDated = (head: DateRow, at: number): boolean =>
    head.headings.some(({ column }) => column <= at && at < column + width);
  const kept = all.filter((column) => findings.choices.columns?.[columnLetter(column)] !== null);
  const sides = sidesByHeading(
    cells,
    first,
    kept.filter((column) => !isDated(first, column)),
    findings,
  );
  const undatedUnder = (head: DateRow): number[] =>
    kept.filter((column) => !isDated(head, column) && ![...sides.values()].includes(column));

  const body = cells.slice(index + 1, index + 1 + ROWS_SAMPLED);
  const giveToMost = (side: Side, test: (text: string) => boolean): void => {
    const free = undatedUnder(first);
    const counts = free.map((column) => body.filter((row) => row[column] && test(row[column])).length);
    const column = free[counts.indexOf(Math.max(1, ...counts))];
    if (column !== undefined && !sides.has(side)) sides.set(side, column);
  };
  if (!sides.has('firstName') && !sides.has('lastName')) giveToMost('name', known.isPerson);
  if ([...sides.keys()].every((side) => side === 'branch')) giveToMost('name', (text) => !FIGURE.test(text));
  giveToMost('branch', known.isBranch);

  const sideAt = new Map([...sides].map(([side, column]) => [column, side]));
  const shown = all.map((column) => ({
    letter: columnLetter(column),
    heading: shortened(cells[index]?.[column] ?? ''),
    field: isDated(first, column) && kept.includes(column) ? 'times' : (sideAt.get(column) ?? null),
    samples: distinctCells(body.map((row) => row[column] ?? ''))
      .slice(0, SAMPLES)
      .map(shortened),
  }));
  return { width, sides, undatedUnder, shown };
}
