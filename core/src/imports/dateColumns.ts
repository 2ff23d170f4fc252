import type * as z from 'zod';
import type { Day } from '../days.ts';
import { day } from '../fields.ts';
import { readDate, settleOrder, type DateOrder } from './dates.ts';
import { option, type Findings, type Place } from './findings.ts';
import { importsMessages as say } from './messages.ts';
import { shortened } from './table.ts';
import type { TableRow } from './tableRow.ts';

/** The order that a file's dates show, or else the answer to a question. Null while that is open. */
export function askDateOrder<Cell extends { text: string; place: Place }>(
  findings: Findings,
  cells: readonly Cell[],
  read: (cell: Cell, order: DateOrder) => Day | null = ({ text }, order) => readDate(text, order),
): DateOrder | null {
  const settled = settleOrder(cells, read);
  if ('order' in settled) return settled.order;
  const { unclear, dayFirst, monthFirst } = settled;
  return findings.ask({
    id: 'dateOrder',
    said: say.askDateOrder({ text: unclear.text }),
    options: [
      option('dayFirst', say.dayFirst({ day: dayFirst })),
      option('monthFirst', say.monthFirst({ day: monthFirst })),
    ],
    place: unclear.place,
  }) as DateOrder | null;
}

/** Reads these columns' dates in one order. It gives nothing for a cell that is empty, no date, or still in question. */
export function dateReader<Field extends string>(
  findings: Findings,
  rows: readonly TableRow<Field>[],
  fields: readonly NoInfer<Field>[],
  rule: z.ZodType<Day> = day,
): (row: TableRow<Field>, field: Field) => Day | undefined {
  const cells = rows.flatMap((row) =>
    fields.map((field) => ({ text: row.text(field), place: row.place(field) })),
  );
  const order = askDateOrder(
    findings,
    cells.filter(({ text }) => text),
  );
  return (row, field) => {
    const text = row.text(field);
    if (!text) return undefined;
    const date = readDate(text, order ?? 'dayFirst');
    if (!date) return row.problem(field, say.notADate({ text: shortened(text) }));
    return order || date === readDate(text, 'monthFirst') ? row.check(field, rule, date) : undefined;
  };
}
