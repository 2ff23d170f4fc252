import { foldText } from '../../search.ts';
import type { Findings, Place } from '../findings.ts';
import { nameIn } from '../matching.ts';
import { noteLeftOut, TOTAL, type Cells } from '../table.ts';
import { codeOf, isDayOff } from './cells.ts';
import { dayJoiner, isUnderADate } from './dayColumns.ts';
import type { Entry, Known, Sheet } from './entries.ts';
import { distinctCells, FIGURE, matchSide, readColumns, type Side } from './gridColumns.ts';
import { dateHeads, readDateRow, weekdayIn, worthOf, type DateRow, type GridHead } from './gridDates.ts';
import { readKeyRow } from './gridKey.ts';
import { rotaMessages as say } from './messages.ts';
import { readTimes } from './times.ts';

const ROWS_SEARCHED = 30;

/** The row near the top that heads the most dates. */
export function findDateRow(cells: Cells, chosen?: number): DateRow | undefined {
  if (chosen) return readDateRow(cells, chosen - 1);
  const rows = cells.slice(0, ROWS_SEARCHED).flatMap((_, index) => readDateRow(cells, index) ?? []);
  const best = Math.max(...rows.map(worthOf));
  // The first week of several may be a short one.
  const [like] = rows.filter((row) => worthOf(row) === best);
  const isLike = ({ form, headings }: DateRow): boolean => form === like?.form && headings.length > 1;
  return rows.find(isLike) ?? like;
}

/** A sheet may hold one week, or one branch, under another. */
function findHeads(cells: Cells, first: DateRow, known: Known): GridHead[] {
  const later = cells.flatMap((row, index) => {
    const side = row.slice(0, first.headings[0]?.column);
    if (index <= first.index || side.some((text) => known.isPerson(text) || TOTAL.test(foldText(text))))
      return [];
    const found = readDateRow(cells, index);
    return found?.form === first.form && (found.headings.length > 1 || row.some(matchSide)) ? found : [];
  });
  return [first, ...later].map((head, at, all) => {
    const above = cells.slice(Math.max(head.index - 3, (all[at - 1]?.index ?? -1) + 1), head.index);
    const side = cells[head.index]?.slice(0, head.headings[0]?.column) ?? [];
    const beside = [head.index - 1, head.index + 1].find(
      (index) => readDateRow(cells, index)?.form === 'weekdays',
    );
    const titles = [...above, side].filter(
      (row) => !row.some(known.isPerson) && distinctCells(row).length <= 3,
    );
    return { ...head, title: distinctCells(titles.flat()).join(' '), weekdays: cells[beside ?? -1] ?? [] };
  });
}

/** A row of weekdays, or of "Start" and "End". */
function isSubheading(name: string, texts: readonly string[]): boolean {
  const isHeading = (text: string): boolean =>
    !!weekdayIn(text) || ((!name || !!matchSide(name)) && text.split('\n').every(isUnderADate));
  return texts.some(Boolean) && texts.every((text) => !text || isHeading(text));
}

/** People by days. With `isTurned`, the cells were turned, as the file has days by people. */
export function readGrid(
  cells: Cells,
  first: DateRow,
  isTurned: boolean,
  known: Known,
  findings: Findings,
): Sheet {
  const placeOf = (index: number, column: number, field = 'date'): Place =>
    isTurned ? { row: column + 1, column: index, field } : { row: index + 1, column, field };
  const heads = findHeads(cells, first, known);
  const days = dateHeads(heads, known.today, placeOf, findings);
  const { width, sides, undatedUnder, shown } = readColumns(cells, first, known, findings);
  const [entries, key] = [[] as Entry[], new Map<string, string>()];
  const sheet = {
    isGrid: true,
    entries,
    key,
    table: isTurned ? undefined : { headerRow: first.index + 1, columns: shown },
  };
  const nameColumn =
    sides.get('name') ?? sides.get('lastName') ?? sides.get('firstName') ?? sides.get('payrollNumber');
  if (nameColumn === undefined) {
    findings.problem(null, say.noNames);
    return sheet;
  }

  const textOf = (row: readonly string[], side: Side): string =>
    row[sides.get(side) ?? -1]?.replace(/\n/g, ' ') ?? '';
  const names = cells.map((row) => nameIn({ text: (side) => textOf(row, side) }));
  const joinDay = dayJoiner(cells, first, width);
  const textsOf = (row: readonly string[], head: DateRow): string[] =>
    head.headings.map(({ column }) => joinDay(row, column));
  const peoplesRows = cells.filter((_, index) => known.isPerson(names[index] ?? ''));
  const codes = new Set(distinctCells(peoplesRows.flatMap((row) => textsOf(row, first))).map(codeOf));
  const isShift = (text: string): boolean =>
    !!text &&
    !FIGURE.test(text) &&
    !isDayOff(text) &&
    (codes.has(codeOf(text)) || readTimes(text)?.rest === '');

  // A branch's name alone in a row stands over its people.
  let [at, section, undated] = [-1, '', [] as number[]];
  for (const [index, row] of cells.entries()) {
    const [only = '', another] = distinctCells(row);
    const [name = '', payrollNumber] = [names[index], textOf(row, 'payrollNumber')];
    const next = heads[at + 1];
    if (next?.index === index) {
      [at, section] = [at + 1, row.find(known.isBranch) ?? section];
      undated = undatedUnder(next);
      continue;
    }
    const head = heads[at];
    const texts = head ? textsOf(row, head) : [];
    if (!known.isPerson(name)) {
      const items = readKeyRow(row, codes);
      for (const [code, meaning] of items) key.set(code, meaning);
      if (!another && known.isBranch(only)) section = only;
      if (!only || !head || items.length > 0 || (!another && only === section) || isSubheading(name, texts))
        continue;
      const isTotal =
        TOTAL.test(foldText(only)) || (!payrollNumber && texts.every((text) => !text || FIGURE.test(text)));
      if (isTotal || (!another && !isShift(only))) {
        noteLeftOut(findings, index + 1, row);
        continue;
      }
    }
    if (!head) continue;
    const line = {
      name,
      payrollNumber,
      namePlace: placeOf(index, nameColumn, 'name'),
      branch: textOf(row, 'branch') || section,
      branchPlace: placeOf(index, sides.get('branch') ?? nameColumn, 'branch'),
    };
    head.headings.forEach(({ column }, date) => {
      if (shown[column]?.field === null && at === 0) return;
      entries.push({
        line,
        place: placeOf(index, column, 'times'),
        day: days[at]?.[date],
        text: texts[date] ?? '',
      });
    });
    for (const column of undated.filter((each) => isShift(row[each] ?? ''))) {
      findings.problem(placeOf(head.index, column), say.undatedColumn);
      undated = undated.filter((each) => each !== column);
    }
  }
  return sheet;
}
