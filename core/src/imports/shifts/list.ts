import { instant } from '../../fields.ts';
import { shiftBreak } from '../../schedule/schemas.ts';
import { readMinutes } from '../../typedClock.ts';
import { dateReader } from '../dateColumns.ts';
import { parseDate } from '../dates.ts';
import type { Findings } from '../findings.ts';
import { branchHeadings, headingMatcher, personHeadings, words } from '../headings.ts';
import type { ImportField } from '../kinds.ts';
import { nameIn } from '../matching.ts';
import type { ImportColumn } from '../schemas.ts';
import { columnsOf, readTable, shortened, type Cells, type Layout } from '../table.ts';
import type { TableRow } from '../tableRow.ts';
import { isDayOff } from './cells.ts';
import type { Entry, Known, Sheet } from './entries.ts';
import { rotaMessages as say } from './messages.ts';
import { foldCell, readTime, readTimes } from './times.ts';

type Field = ImportField<'shifts'>;

export const shiftHeadings = {
  ...personHeadings,
  branch: branchHeadings,
  date: words('date, shift date, start date, work date, datum, fecha, day, tag, día, jour'),
  endDate: words('end date, finish date'),
  start: words(
    'start time, start 1, start time 1, in 1, shift start, shift start time, scheduled start, start, starts, starts at, begin, from, time in, ' +
      'in, beginn, von, hora de inicio, inicio, entrada, desde, début',
  ),
  end: words(
    'end time, end 1, end time 1, out 1, finish time, shift end, shift end time, scheduled end, end, finish, ends, ends at, to, until, ' +
      'time out, out, ende, bis, hora de fin, fin, salida, hasta',
  ),
  times: words(
    'times, shift times, shift time, time, shift, shift code, shift name, duty, schicht, dienst, turno, horario, code, ' +
      'hours, duration, length, total hours, dauer',
  ),
  break: words(
    'unpaid break, break minutes, break min, break mins, break hours, break length, break, meal break, lunch, ' +
      'pause, descanso',
  ),
} as const;

const TIME_AFTER_DATE = /^.{6,}?[T\s]+(\d{1,2}:\d\d(:\d\d)?( ?[AP]M)?)(\.0+)?$/;
/** Up to this, a bare number may well be hours. */
const SHORTEST_BREAK_MIN = 5;

const isDate = (text: string): boolean => parseDate(text)?.year !== undefined;
const isTime = (text: string): boolean => !/^\d{1,3}$/.test(text) && !!readTime(foldCell(text));

function layoutFor(known: Known): Layout<Field> {
  const tests: [Field, (text: string) => boolean][] = [
    ['name', known.isPerson],
    ['branch', known.isBranch],
    ['date', isDate],
    ['times', (text) => !!readTimes(text)],
  ];
  return {
    headings: shiftHeadings,
    isData: (cells) => cells.some(isDate),
    guess({ open, fields: byHeading }) {
      const fields = [...byHeading];
      const freeFor = (test: (text: string) => boolean): number[] =>
        columnsOf(open, test).filter((column) => !fields[column]);
      const has = (...wanted: Field[]): boolean => wanted.some((field) => fields.includes(field));
      for (const [field, test] of tests) {
        const [only, another] = freeFor(test);
        const isNeeded = !has(field) && !(field === 'name' && has('firstName', 'lastName'));
        if (isNeeded && only !== undefined && another === undefined) fields[only] = field;
      }
      const [start, end, third] = freeFor(isTime);
      if (!has('start', 'end') && start !== undefined && end !== undefined && third === undefined)
        [fields[start], fields[end]] = ['start', 'end'];
      return fields;
    },
  };
}

/** The time in a cell that may hold a date too. A spreadsheet shows a date alone for its midnight. */
function timeIn(row: TableRow<Field>, field: 'start' | 'end'): string | undefined {
  const text = foldCell(row.text(field));
  const time = isDate(text)
    ? (TIME_AFTER_DATE.exec(text)?.[1] ?? (text.includes(':') ? text : '00:00'))
    : text;
  if (readTime(time)) return time;
  return row.problem(field, text ? say.notATime({ text: shortened(row.text(field)) }) : say.noTimes);
}

function timesIn(row: TableRow<Field>): string | undefined {
  const [start, end] = [row.text('start'), row.text('end')];
  if (!start && !end)
    return row.text('times') || (row.cells.some(isDayOff) ? '-' : row.problem('start', say.noTimes));
  if ((isDayOff(start) || readTimes(start)) && (!end || end === start)) return start;
  const times = [timeIn(row, 'start'), timeIn(row, 'end')];
  return times.includes(undefined) ? undefined : times.join('-');
}

function breakIn(row: TableRow<Field>, heading: string): number | undefined {
  const text = row.text('break').replace(/^(\d+)[.,]0+$/, '$1');
  if (!text) return undefined;
  const isBare = /^\d+([.,]\d+)?$/.test(text);
  const isHours = /\b(h|hrs?|hours?|std)\b/i.test(heading);
  const minutes = readMinutes(isBare && isHours ? `${text} h` : text);
  const mayBeHours = isBare && !isHours && !/min/i.test(heading) && !!minutes && minutes < SHORTEST_BREAK_MIN;
  if (minutes === null || mayBeHours) return row.problem('break', say.notABreak({ text: shortened(text) }));
  return row.check('break', shiftBreak, minutes);
}

/** "Start 2" would be left out like any unknown column, and its shifts with it. */
function checkSecondShifts(columns: readonly ImportColumn[], headerRow: number, findings: Findings): void {
  const match = headingMatcher(shiftHeadings);
  columns.forEach(({ letter, heading, field, samples }, column) => {
    const isDropped = !field && samples.length > 0 && findings.choices.columns?.[letter] !== null;
    if (isDropped && /2/.test(heading) && match(heading.replace(/2(nd)?/, ''))?.field === 'start')
      findings.problem({ row: headerRow, column }, say.secondShift);
  });
}

/** One shift a row. */
export function readList(cells: Cells, known: Known, findings: Findings): Sheet {
  const { headerRow, columns, rows, has, headingOf } = readTable(cells, layoutFor(known), findings);
  const sheet = { isGrid: false, table: { headerRow, columns }, key: new Map<string, string>() };
  const hasNames = (['name', 'firstName', 'lastName', 'payrollNumber'] as const).some(has);
  const hasTimes = has('times') || has('start');
  if (rows.length === 0) return { ...sheet, entries: [] };
  if (!hasTimes || !(has('date') || has('start'))) findings.problem(null, say.noRota);
  else if (!hasNames) findings.problem(null, say.noNames);
  if (!hasNames || !hasTimes) return { ...sheet, entries: [] };

  checkSecondShifts(columns, headerRow, findings);
  const dateIn = dateReader(findings, rows, ['date', 'endDate', 'start', 'end']);
  const dayOf = (row: TableRow<Field>, field: Field, time: Field): string | undefined =>
    dateIn(row, isDate(row.text(time)) ? time : field);
  const entries = rows.map((row): Entry => {
    const line = {
      name: nameIn(row),
      payrollNumber: row.text('payrollNumber'),
      namePlace: row.place(has('name') ? 'name' : has('lastName') ? 'lastName' : 'payrollNumber'),
      branch: row.text('branch'),
      branchPlace: row.place('branch'),
    };
    const place = { ...row.place(row.text('start') ? 'start' : 'times'), field: 'times' };
    const breakMin = breakIn(row, headingOf('break'));
    const [start, end] = (['start', 'end'] as const).map((field) =>
      row.text(field).length > 16 ? instant.safeParse(row.text(field)).data : undefined,
    );
    if (start && end)
      return { line, place, breakMin, day: start.slice(0, 10), text: '', instants: { start, end } };
    if (!row.text('date') && !isDate(row.text('start'))) row.problem('date', say.noDate);
    const [day, text] = [dayOf(row, 'date', 'start'), timesIn(row)];
    return {
      line,
      place,
      breakMin,
      day: text && day,
      endDay: dayOf(row, 'endDate', 'end'),
      text: text ?? '',
    };
  });
  return { ...sheet, entries };
}
