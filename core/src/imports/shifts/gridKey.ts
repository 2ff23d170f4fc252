import { codeOf, isDayOff } from './cells.ts';
import { foldCell, readTime, readTimes } from './times.ts';

const KEY_ITEM = /(?:^|[,;|\n:] ?)([^\s,;|=:]{1,12}) ?(?:=|: ) ?([^,;|\n=]+)(?=$|[,;|\n])/g;
const MAX_LENGTH = 500;

const isMeaning = (text: string): boolean => !!readTimes(text) || isDayOff(text);

/** What a row says of the codes in use: "D = 07:00-19:00" in a cell, or a code with its times in the cells beside it. */
export function readKeyRow(
  row: readonly string[],
  codes: ReadonlySet<string>,
): [code: string, meaning: string][] {
  const cells = row.filter((text) => text && text.length <= MAX_LENGTH);
  const [first = '', ...others] = cells;
  const inCells = cells.flatMap((text) => [...text.matchAll(KEY_ITEM)].map(([, ...item]) => item));
  const clockTimes = others.filter((text) => readTime(foldCell(text))).slice(0, 2);
  const beside = [first, others.find(isMeaning) ?? clockTimes.join('-')];
  // A row of shifts with no name begins with a code too.
  const isOfShifts = others.some((text) => codes.has(codeOf(text)) && !isMeaning(text));
  return [...inCells, ...(isOfShifts || isMeaning(first) ? [] : [beside])].flatMap(
    ([code = '', meaning = '']): [string, string][] =>
      codes.has(codeOf(code)) && isMeaning(meaning) ? [[codeOf(code), meaning]] : [],
  );
}
