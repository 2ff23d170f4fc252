import { holidayFields } from '../../calendar/workSchedule.ts';
import type { Day } from '../../days.ts';
import { dateReader } from '../dateColumns.ts';
import { parseDate } from '../dates.ts';
import type { Findings, Place } from '../findings.ts';
import { branchHeadings, words } from '../headings.ts';
import type { ImportField } from '../kinds.ts';
import { BranchFinder, type KnownBranch } from '../matching.ts';
import type { Understood } from '../outcome.ts';
import { weekdayNamed } from '../dateWords.ts';
import { foldText } from '../../search.ts';
import { columnsOf, readTable, type Cells, type Layout } from '../table.ts';
import { holidayImportMessages as say } from './messages.ts';

type Field = ImportField<'holidays'>;

/** A holiday as a file gives it. It has no dates while they are unreadable or in question. */
export interface ListedHoliday {
  place: Place;
  name: string;
  dates?: { from: Day; to: Day };
  /** The date as it is written, to show while it has none. */
  text?: string;
  /** Left out where the file does not say. Empty for all. */
  branchIds?: string[];
}

export const holidayHeadings = {
  date: words(
    'observed date, date observed, holiday date, date, dates, start date, first day, from, start, datum, fecha, von',
  ),
  endDate: words('end date, last day, last date, to, until, end, bis, hasta'),
  name: words(
    'holiday name, name, holiday, public holiday, bank holiday, holidays, title, subject, summary, event, occasion, ' +
      'description, feiertag, bezeichnung, festivo, nombre, jour férié',
  ),
  branch: branchHeadings,
} as const;

const EVERYWHERE = /^(all( (branches|sites|locations))?|every(body|one|where)|alle|todos|todas)$/i;
const isDate = (text: string): boolean => parseDate(text)?.month !== undefined;
const isWording = (text: string): boolean => !parseDate(text) && !weekdayNamed(foldText(text));

const layout: Layout<Field> = {
  headings: holidayHeadings,
  isData: (cells) => cells.some(isDate),
  guess({ open, fields: byHeading }) {
    const fields = [...byHeading];
    for (const [field, test] of [
      ['date', isDate],
      ['name', isWording],
    ] as const) {
      const free = columnsOf(open, test).filter((column) => !fields[column]);
      // Of two columns of dates, the second may be the last day or another year.
      const [first] = field === 'name' || free.length === 1 ? free : [];
      if (first !== undefined && !fields.includes(field)) fields[first] = field;
    }
    return fields;
  },
};

export function readHolidayTable(
  cells: Cells,
  branches: readonly KnownBranch[],
  findings: Findings,
): { table: Understood['table']; listed: ListedHoliday[] } {
  const { headerRow, columns, rows, has } = readTable(cells, layout, findings);
  const table = { headerRow, columns };
  if (!has('date')) {
    if (rows.length > 0) findings.problem(null, say.noDates);
    return { table, listed: [] };
  }
  const dateIn = dateReader(findings, rows, ['date', 'endDate']);
  const finder = new BranchFinder(branches, findings);
  const listed = rows.map((row): ListedHoliday => {
    const [text, where] = [row.text('date'), row.text('branch', ', ')];
    const from = text ? dateIn(row, 'date') : row.problem('date', say.noDate);
    const to = row.text('endDate') ? dateIn(row, 'endDate') : from;
    const name = row.text('name') ? row.check('name', holidayFields.shape.name) : say.unnamed.message;
    const branchIds = !where
      ? undefined
      : EVERYWHERE.test(where)
        ? []
        : finder.find(where, row.place('branch'));
    const dates = from && to && name && branchIds !== null ? { from, to } : undefined;
    return {
      place: row.place('date'),
      name: name ?? row.text('name'),
      text,
      dates,
      branchIds: branchIds ?? undefined,
    };
  });
  return { table, listed };
}
