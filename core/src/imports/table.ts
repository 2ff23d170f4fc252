import { foldText } from '../search.ts';
import { option, type Findings } from './findings.ts';
import { headingMatcher, type HeadingMatch, type Headings } from './headings.ts';
import { columnLetter } from './kinds.ts';
import type { ImportColumn } from './schemas.ts';
import { importsMessages as say } from './messages.ts';
import { TableRow } from './tableRow.ts';

/** A sheet's rows from the first, empty ones too. A workbook's dates read 2027-03-01, and its times 09:00. */
export type Cells = readonly (readonly string[])[];

export interface Sample<Field extends string> {
  /** The first rows below the header. */
  rows: Cells;
  /** The first filled cells of each column that has no field yet, and was not left out by choice. */
  open: string[][];
  fields: (Field | null)[];
  hasHeadings: boolean;
}

/** How the columns of one kind of file are recognised. */
export interface Layout<Field extends string> {
  headings: Headings<Field>;
  /** Gives fields to columns whose headings say nothing, by what is in them. */
  guess?(sample: Sample<Field>, findings: Findings): (Field | null)[];
  /** A row that cannot be a header, so that a file which starts with one needs no question. */
  isData?(cells: readonly string[]): boolean;
}

export interface Table<Field extends string> {
  /** As a spreadsheet numbers it, or 0 if there is none. */
  headerRow: number;
  columns: ImportColumn[];
  /** Without empty rows, totals and repeats of the header. */
  rows: TableRow<Field>[];
  has(field: Field): boolean;
  headingOf(field: Field): string;
}

const ROWS_SEARCHED = 30;
const SAMPLES = 3;
export const TOTAL =
  /^(GRAND |SUB ?)?(TOTALS?|SUM|SUMME|GESAMT|TOTAAL|HEADCOUNT)( (HOURS|STAFF|PEOPLE|EMPLOYEES|SHIFTS|SITES|COUNT))?:?( ?\d+)?$/;
const SPREADSHEET_ERROR = /^#(N\/A|NV|[A-Z/\d]+[!?]|#{2,})$/;
const STRUCK_OUT = /^(TERMINATED|INACTIVE|LEFT|LEAVER|RESIGNED|FORMER|ARCHIVED|CANCELL?ED|DELETED)$/i;
const NO_HEADING = /@|^-?\d+[.,]\d{3,}$/;

const filled = (cells: readonly string[]): string[] => cells.filter(Boolean);
const hasContent = (cells: readonly string[]): boolean => cells.some((cell) => /[^\s`=_*-]/.test(cell));

/** A title may be merged across the table, so only different values count. */
const widthOf = (cells: readonly string[]): number => new Set(filled(cells)).size;

/** The row that names the most fields, from 0, and how many. A title that names one is too narrow to count. */
export function findHeader(cells: Cells, headings: Headings<string>): { index: number; fields: number } {
  const match = headingMatcher(headings);
  const top = cells.slice(0, ROWS_SEARCHED);
  const widest = Math.max(0, ...top.map(widthOf));
  let best = { index: -1, fields: 0 };
  top.forEach((row, index) => {
    const fields = new Set(row.flatMap((cell) => match(cell)?.field ?? [])).size;
    const isWide = widthOf(row) * 2 > widest;
    const isLikely = fields > 1 || (isWide && !row.some((cell) => NO_HEADING.test(cell)));
    if (fields > best.fields && isLikely) best = { index, fields };
  });
  return best;
}

/** A branch called Depot, or the role Worker, reads like a heading. A real one does not come again in its column. */
function isSureHeader(cells: Cells, index: number, layout: Layout<string>): boolean {
  const header = cells[index];
  if (!header || layout.isData?.(header)) return false;
  const match = headingMatcher(layout.headings);
  const named = header.flatMap((cell, column) => (match(cell) ? column : []));
  if (named.length > 2 || named.some((column) => /NAME|NOM|DAT/.test(foldText(header[column] ?? ''))))
    return true;
  const below = cells.slice(index + 1, index + ROWS_SEARCHED).filter((row) => row.join() !== header.join());
  const comesAgain = below.some((row) => named.some((column) => row[column] === header[column]));
  return !comesAgain && named.length * 2 > widthOf(header);
}

/** Gives the header's number, and the index of the first row after it. */
function locate(
  cells: Cells,
  layout: Layout<string>,
  findings: Findings,
): { headerRow: number; from: number } {
  const { index: likely } = findHeader(cells, layout.headings);
  const found = findings.choices.headerRow ?? (isSureHeader(cells, likely, layout) ? likely + 1 : undefined);
  if (found) return { headerRow: found, from: found };
  const top = cells.slice(0, ROWS_SEARCHED);
  const widest = Math.max(...top.map(widthOf));
  const from = top.findIndex((row) => hasContent(row) && widthOf(row) > Math.min(widest - 1, widest / 2));
  if (from < 0) return { headerRow: 0, from: 0 };
  const answer =
    found === 0 || layout.isData?.(cells[from] ?? [])
      ? 'data'
      : findings.ask({
          id: 'firstRow',
          said: say.askFirstRow({ row: from + 1 }),
          options: [option('data', say.firstRowIsData), option('header', say.firstRowIsHeader)],
          examples: examplesOf(cells.slice(from)),
        });
  if (answer === 'header') return { headerRow: from + 1, from: from + 1 };
  top.slice(0, from).forEach((row, index) => hasContent(row) && noteLeftOut(findings, index + 1, row));
  return { headerRow: 0, from };
}

/** The columns in which most cells pass a test. */
export function columnsOf(columns: Cells, test: (cell: string) => boolean): number[] {
  return columns.flatMap((cells, index) => (cells.filter(test).length * 2 > cells.length ? index : []));
}

export function examplesOf(rows: Cells): string[][] {
  return rows
    .filter(hasContent)
    .slice(0, SAMPLES)
    .map((row) => row.slice(0, 12).map(shortened));
}

/** For showing what is in a cell, which may be of any length. */
export function shortened(text: string): string {
  return text.length > 300 ? `${text.slice(0, 300)}…` : text;
}

export function noteLeftOut(findings: Findings, row: number, cells: readonly string[]): void {
  findings.note(say.rowLeftOut({ row, text: shortened(filled(cells)[0] ?? '') }));
}

/** Each field goes to the column whose heading fits it best. Two that fit as well get a question. */
function fieldsByHeading<Field extends string>(
  header: readonly string[],
  matches: (HeadingMatch<Field> | undefined)[],
  findings: Findings,
): (Field | null)[] {
  const fields = matches.map((): Field | null => null);
  for (const field of new Set(matches.flatMap((match) => match?.field ?? []))) {
    const rank = Math.min(...matches.map((match) => (match?.field === field ? match.rank : Infinity)));
    const rivals = matches.flatMap((match, index) =>
      match?.field === field && match.rank === rank ? index : [],
    );
    const [first = 0] = rivals;
    const answer =
      rivals.length > 1 &&
      findings.ask({
        id: `column:${field}`,
        said: say.askColumn({ heading: header[first] ?? '' }),
        options: rivals.map(columnLetter).map((letter) => option(letter, say.column({ letter }))),
      });
    fields[rivals.find((index) => columnLetter(index) === answer) ?? first] = field;
  }
  return fields;
}

function chooseFields<Field extends string>(
  header: readonly string[],
  rows: Cells,
  columns: string[][],
  layout: Layout<Field>,
  findings: Findings,
): (Field | null)[] {
  const match = headingMatcher(layout.headings);
  const chosen = columns.map((_, index) => findings.choices.columns?.[columnLetter(index)]);
  const isField = (name: string | null | undefined): name is Field =>
    Object.hasOwn(layout.headings, name ?? '');
  const matches = chosen.map((choice, index): HeadingMatch<Field> | undefined => {
    if (choice !== undefined) return isField(choice) ? { field: choice, rank: -1 } : undefined;
    const found = match(header[index] ?? '');
    // An empty "Mobile" gives way to a "Phone" that is filled in.
    return found && columns[index]?.length === 0 ? { ...found, rank: found.rank + 1000 + index } : found;
  });
  const fields = fieldsByHeading(header, matches, findings);
  const open = columns.map((cells, index) => (fields[index] || chosen[index] === null ? [] : cells));
  return layout.guess?.({ rows, open, fields, hasHeadings: header.some(match) }, findings) ?? fields;
}

/** An export lists leavers and cancelled shifts too, and says so only in a column that is not read. */
function isStruckOut(
  row: readonly string[],
  number: number,
  fields: readonly unknown[],
  findings: Findings,
): boolean {
  const column = row.findIndex((cell, index) => !fields[index] && STRUCK_OUT.test(cell));
  const text = row[column];
  if (!text) return false;
  const answer = findings.ask({
    id: `marked:${foldText(text)}`,
    said: say.askMarked({ text }),
    options: [option('leaveOut', say.leaveThemOut), option('import', say.isPerson)],
    place: { row: number, column },
  });
  return answer === 'leaveOut';
}

/** Finds the header and the columns. Rows that would be misread, such as one whose cells have shifted, are problems. */
export function readTable<Field extends string>(
  cells: Cells,
  layout: Layout<Field>,
  findings: Findings,
): Table<Field> {
  const { headerRow, from } = locate(cells, layout, findings);
  const header = cells[headerRow - 1] ?? [];
  const match = headingMatcher(layout.headings);
  const body = cells
    .map((row, index) => ({ row, number: index + 1 }))
    .filter(({ row, number }) => {
      if (number <= from || !hasContent(row) || row.join() === header.join()) return false;
      const words = filled(row).filter((cell) => !/^-?\d/.test(cell));
      const isTotal = new Set(words).size === 1 && TOTAL.test(foldText(words[0] ?? ''));
      if (isTotal) noteLeftOut(findings, number, row);
      return !isTotal;
    });
  const width = body.reduce((most, { row }) => Math.max(most, row.length), header.length);
  const samples = Array.from({ length: width }, (): string[] => []);
  for (const { row } of body)
    row.forEach(
      (cell, index) => cell && (samples[index]?.length ?? 0) < ROWS_SEARCHED && samples[index]?.push(cell),
    );
  const top = body.slice(0, ROWS_SEARCHED).map(({ row }) => row);
  const fields = chooseFields(header, top, samples, layout, findings);
  const columnOf = new Map(fields.flatMap((field, index) => (field ? [[field, index] as const] : [])));

  const rows = body.flatMap(({ row, number }) => {
    const isUnread = columnOf.size > 0 && !fields.some((field, column) => field && row[column]);
    if (isUnread || isStruckOut(row, number, fields, findings)) {
      noteLeftOut(findings, number, row);
      return [];
    }
    const named = filled(row.slice(0, 3)).every(match) ? row.filter(match).length : 0;
    if (headerRow > 0 && named > 1) findings.problem({ row: number }, say.secondHeader);
    else if (headerRow > 0 && filled(row.slice(header.length)).length > 0)
      findings.problem({ row: number, column: header.length }, say.tooManyCells);
    for (const [field, column] of columnOf) {
      const value = row[column] ?? '';
      if (SPREADSHEET_ERROR.test(value))
        findings.problem({ row: number, column, field }, say.spreadsheetError({ value }));
    }
    return new TableRow(number, row, columnOf, findings);
  });
  if (rows.length === 0) findings.problem(null, say.noRows);
  return {
    headerRow,
    rows,
    columns: fields.map((field, index) => ({
      letter: columnLetter(index),
      heading: shortened(header[index] ?? ''),
      field,
      samples: samples[index]?.slice(0, SAMPLES).map(shortened) ?? [],
    })),
    has: (field) => columnOf.has(field),
    headingOf: (field) => header[columnOf.get(field) ?? -1] ?? '',
  };
}
