import { plusDays, weekdayOf, type Day, type Weekday } from '../days.ts';
import { foldText } from '../search.ts';
import { monthNamed, weekdayNamed } from './dateWords.ts';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What a cell says of a date. With no month, it holds a day's number alone. */
export interface WrittenDate {
  year?: number;
  month?: number;
  day: number;
  weekday?: Weekday;
  /** Both are numbers, so that they swap places if the month comes first. */
  maySwap?: boolean;
}

const MAX_LENGTH = 60;
const TIME_AFTER = /[T\s,]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([AP]\.?M\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/;
const FILLERS = new Set(['ST', 'ND', 'RD', 'ER', 'OF', 'THE', 'DE', 'DEL']);
/** A spreadsheet counts days from here. Only 1954 to 2099 are taken, so that other numbers are no dates. */
const SERIAL = { zero: '1899-12-30', least: 20_000, most: 73_050 };

function fullYear(digits: string): number {
  if (digits.length === 4) return Number(digits);
  return digits.length === 2 ? Number(digits) + (Number(digits) < 70 ? 2000 : 1900) : NaN;
}

function fromDigits(digits: string): WrittenDate | null {
  if (digits.length <= 2) return { day: Number(digits) };
  if (digits.length === 8) return fromNumbers([digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)]);
  const isSerial = Number(digits) >= SERIAL.least && Number(digits) <= SERIAL.most;
  return isSerial ? fromNumbers(plusDays(SERIAL.zero, Number(digits)).split('-')) : null;
}

function fromNumbers([first = '', second, third]: string[]): WrittenDate | null {
  if (second === undefined) return fromDigits(first);
  if (first.length === 4) return { year: Number(first), month: Number(second), day: Number(third) };
  const year = third === undefined ? undefined : fullYear(third);
  return { year, month: Number(second), day: Number(first), maySwap: true };
}

function besideMonth(month: number, [first = '', second, third]: string[]): WrittenDate | null {
  if (third !== undefined) return null;
  if (first.length === 4) return { year: Number(first), month, day: Number(second) };
  return { year: second === undefined ? undefined : fullYear(second), month, day: Number(first) };
}

/** Takes "2027-03-01", "1/3/27", "Mon 1st March", "March 1, 2027" and a spreadsheet's 46447. A time after it is left off. */
export function parseDate(text: string): WrittenDate | null {
  if (text.length > MAX_LENGTH) return null;
  const plain = foldText(text)
    .trim()
    .replace(TIME_AFTER, '')
    .replace(/^(\d{5})[.,]0+$/, '$1')
    .replace(/(\d)TH\b/, '$1');
  if (/[^A-Z\d\s.,/()'-]/.test(plain)) return null;
  const numbers = plain.match(/\d+/g) ?? [];
  const words = (plain.match(/[A-Z]+/g) ?? []).filter((word) => !FILLERS.has(word));
  if (numbers.length === 0 || numbers.length > 3) return null;
  // "Mar" is also Spanish and French for Tuesday, so the month is the last word that can be one.
  const monthAt = numbers.length === 3 ? -1 : words.map((word) => !!monthNamed(word)).lastIndexOf(true);
  const month = monthNamed(words[monthAt] ?? '');
  const [other, ...more] = words.filter((_, index) => index !== monthAt);
  const weekday = other === undefined ? undefined : weekdayNamed(other);
  if (more.length > 0 || (other !== undefined && !weekday)) return null;
  const written = month ? besideMonth(month, numbers) : fromNumbers(numbers);
  return written && written.day >= 1 && written.day <= 31 ? { ...written, weekday } : null;
}

/** Null if a part is missing, if there is no such date, or if it is not on the weekday that was written. */
export function toDay(written: WrittenDate, order: DateOrder): Day | null {
  const { year = NaN, month = NaN, day, weekday, maySwap } = written;
  const [ofYear, ofMonth] = maySwap && order === 'monthFirst' ? [day, month] : [month, day];
  const date = new Date(Date.UTC(year, ofYear - 1, ofMonth));
  if (date.getUTCFullYear() !== year || date.getUTCMonth() !== ofYear - 1) return null;
  const found = date.toISOString().slice(0, 10);
  return !weekday || weekdayOf(found) === weekday ? found : null;
}

export function readDate(text: string, order: DateOrder): Day | null {
  const written = parseDate(text);
  return written && toDay(written, order);
}

/**
 * The order that a file's dates show: that of the first one which can only be read one way. Without such a one, it
 * gives the first that reads as two dates, to ask about.
 */
export function settleOrder<Cell>(
  cells: readonly Cell[],
  read: (cell: Cell, order: DateOrder) => Day | null,
): { order: DateOrder } | { unclear: Cell; dayFirst: Day; monthFirst: Day } {
  let open: { unclear: Cell; dayFirst: Day; monthFirst: Day } | undefined;
  for (const cell of new Set(cells)) {
    const [dayFirst, monthFirst] = [read(cell, 'dayFirst'), read(cell, 'monthFirst')];
    if (dayFirst === monthFirst) continue;
    if (!dayFirst || !monthFirst) return { order: dayFirst ? 'dayFirst' : 'monthFirst' };
    open ??= { unclear: cell, dayFirst, monthFirst };
  }
  return open ?? { order: 'dayFirst' };
}
