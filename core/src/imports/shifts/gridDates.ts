import { daysBetween, eachDay, plusDays, weekdayOf, type Day, type Weekday } from '../../days.ts';
import { foldText } from '../../search.ts';
import { askDateOrder } from '../dateColumns.ts';
import { parseDate, readDate, toDay, type DateOrder, type WrittenDate } from '../dates.ts';
import { monthNamed, weekdayNamed } from '../dateWords.ts';
import { option, type Findings, type Place } from '../findings.ts';
import { importsMessages } from '../messages.ts';
import type { Cells } from '../table.ts';
import { rotaMessages as say } from './messages.ts';
import { readTimes } from './times.ts';

interface Heading {
  column: number;
  text: string;
  written: Partial<WrittenDate>;
}

/** A row that heads a grid's columns: with dates, with the days' numbers alone, or with weekdays alone. */
export interface DateRow {
  index: number;
  form: 'dates' | 'numbers' | 'weekdays';
  headings: Heading[];
}

const WEIGHTS = { dates: 3, numbers: 2, weekdays: 1 };
const FIRST_DATES_OFFERED = 4;
const LONGEST_STEP_DAYS = 62;
const DAYS_SEARCHED = 130;

export function weekdayIn(text: string): Weekday | undefined {
  return weekdayNamed(foldText(text).replace(/\.$/, ''));
}

function follows({ written: before }: Heading, { written }: Heading): boolean {
  if (written.day && before.day)
    return written.day === before.day + 1 || (written.day === 1 && before.day >= 28);
  return written.weekday === ((before.weekday ?? 0) % 7) + 1;
}

/** Numbers and weekdays must mostly follow each other, as totals and codes may look like them. */
export function readDateRow(cells: Cells, index: number): DateRow | undefined {
  const row = cells[index] ?? [];
  const found: Record<DateRow['form'], Heading[]> = { dates: [], numbers: [], weekdays: [] };
  row.forEach((text, column) => {
    // A merged heading is in each of its columns.
    if (!text || text === row[column - 1] || text.length > 40) return;
    const written = parseDate(text) ?? { weekday: weekdayIn(text) };
    if (!('day' in written)) return written.weekday && found.weekdays.push({ column, text, written });
    if (written.year || !readTimes(text))
      found[written.month ? 'dates' : 'numbers'].push({ column, text, written });
  });
  const isRun = (headings: Heading[]): boolean =>
    headings.slice(1).filter((heading, at) => follows(headings[at] as Heading, heading)).length >=
    Math.max(2, headings.length * 0.6);
  // A title may say "From 1 March to 7 March".
  const [first, second, third] = found.dates;
  const isTitle =
    !third &&
    !!second &&
    row.slice(first?.column, second.column).some((text) => text && text !== first?.text);
  if (first && !isTitle && found.dates.length >= found.numbers.length)
    return { index, form: 'dates', headings: found.dates };
  const form = (['numbers', 'weekdays'] as const).find((each) => isRun(found[each]));
  return form && { index, form, headings: found[form] };
}

/** Of a row of dates and a row of weekdays, the dates say more. */
export function worthOf({ form, headings }: DateRow): number {
  return WEIGHTS[form] * headings.length;
}

function inNearestYear(written: WrittenDate, order: DateOrder, near: Day): Day | null {
  if (written.year !== undefined) return toDay(written, order);
  const [nearest] = [-1, 0, 1]
    .flatMap((years) => toDay({ ...written, weekday: undefined, year: parseInt(near) + years }, order) ?? [])
    .sort((one, other) => Math.abs(daysBetween(near, one)) - Math.abs(daysBetween(near, other)));
  return nearest ? toDay({ ...written, year: parseInt(nearest) }, order) : null;
}

/** A row of dates, with what the rows around it add. */
export interface GridHead extends DateRow {
  title: string;
  /** The row above or below that names the weekdays, if there is one. */
  weekdays: readonly string[];
}

type PlaceOf = (index: number, column: number) => Place;

function writtenOf({ weekdays }: GridHead, { column, written }: Heading): WrittenDate {
  return { day: 0, ...written, weekday: written.weekday ?? weekdayIn(weekdays[column] ?? '') };
}

const yearIn = (title: string): number | undefined => Number(/\b20\d\d\b/.exec(title)?.[0]) || undefined;

/** A date with no year is in that of the title, or else the one nearest to today. */
function readDates(head: GridHead, order: DateOrder, today: Day): (Day | null)[] {
  let [near, year] = [today, yearIn(head.title)];
  return head.headings.map((heading) => {
    const written = writtenOf(head, heading);
    const day = inNearestYear({ ...written, year: written.year ?? year }, order, near);
    if (day) [near, year] = [day, undefined];
    return day;
  });
}

function fits({ day, weekday }: WrittenDate, date: Day): boolean {
  return (!day || day === Number(date.slice(8))) && (!weekday || weekday === weekdayOf(date));
}

/** From a title such as "March 2027", or "Week of 1 March 2027". */
function firstDateIn(title: string, first: WrittenDate): Day | undefined {
  const words = foldText(title).split(/[^A-Z\d]+/);
  const [month, another] = new Set(words.flatMap((word) => monthNamed(word) ?? []));
  const day = first.day || words.map((word) => parseDate(word)).find((date) => date && !date.month)?.day;
  const isOneDate = first.day ? first.day === 1 : words.filter((word) => /\d/.test(word)).length === 2;
  if (!day || another || !isOneDate) return undefined;
  return toDay({ year: yearIn(title), month, day, weekday: first.weekday }, 'dayFirst') ?? undefined;
}

/** The headings give no month, so the first date is asked for. Each later one is the next that fits its heading. */
function countOnDates(head: GridHead, today: Day, place: Place, findings: Findings): (Day | null)[] | null {
  const [first, ...later] = head.headings.map((heading) => writtenOf(head, heading)) as [
    WrittenDate,
    ...WrittenDate[],
  ];
  const text = head.headings[0]?.text ?? '';
  const since = plusDays(today, first.day ? -30 : -6);
  const answer = findings.ask({
    id: `firstDate:${head.index + 1}`,
    said: say.askFirstDate({ text }),
    options: eachDay(since, plusDays(since, DAYS_SEARCHED))
      .filter((day) => fits(first, day))
      .slice(0, FIRST_DATES_OFFERED)
      .map((day) => option(day, say.date({ day }))),
    typed: 'date',
    place,
    remembered: firstDateIn(head.title, first),
  });
  if (answer === null) return null;
  const start = /^\d{4}/.test(answer) && readDate(answer, 'dayFirst');
  if (!start || !fits(first, start)) return findings.problem(place, say.firstDateUnfit({ text })) ?? null;
  let last = start;
  const next = (written: WrittenDate): Day | null => {
    const day = eachDay(plusDays(last, 1), plusDays(last, 7)).find((date) => fits(written, date));
    last = day ?? plusDays(last, 1);
    return day ?? null;
  };
  return [start, ...later.map(next)];
}

/** Columns may be in any order, but a date that is there twice, or far from the one before it, was mistyped. */
function isStray(day: Day, earlier: readonly (Day | null)[], count: number): boolean {
  const step = daysBetween(earlier.at(-1) ?? day, day);
  return earlier.includes(day) || step > LONGEST_STEP_DAYS || step < -count - 7;
}

/** For each head, its headings' dates. One that is unreadable, or waits for an answer, is undefined. */
export function dateHeads(
  heads: readonly GridHead[],
  today: Day,
  placeOf: PlaceOf,
  findings: Findings,
): (Day | undefined)[][] {
  const cells = heads.flatMap((head) => {
    if (head.form !== 'dates') return [];
    const days = {
      dayFirst: readDates(head, 'dayFirst', today),
      monthFirst: readDates(head, 'monthFirst', today),
    };
    return head.headings.map(({ text, column }, at) => ({
      text,
      place: placeOf(head.index, column),
      dayFirst: days.dayFirst[at] ?? null,
      monthFirst: days.monthFirst[at] ?? null,
    }));
  });
  const order = askDateOrder(findings, cells, (cell, each) => cell[each]);
  return heads.map((head) => {
    const places = head.headings.map(({ column }) => placeOf(head.index, column));
    const days =
      head.form === 'dates'
        ? order && readDates(head, order, today)
        : countOnDates(head, today, places[0] as Place, findings);
    return head.headings.map((heading, at) => {
      const { text, column } = heading;
      const [day, place, weekday = ''] = [days?.[at], places[at] as Place, head.weekdays[column]];
      if (day && isStray(day, days?.slice(0, at) ?? [], head.headings.length))
        findings.problem(place, say.datesOutOfOrder({ text }));
      else if (day !== null) return day;
      else if (weekdayIn(weekday) && (head.form !== 'dates' || readDate(text, order ?? 'dayFirst')))
        findings.problem(place, say.wrongWeekday({ text, weekday }));
      else findings.problem(place, importsMessages.notADate({ text }));
      return undefined;
    });
  });
}
