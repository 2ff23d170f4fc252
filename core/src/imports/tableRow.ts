import type * as z from 'zod';
import { messageOfIssue } from '../errors.ts';
import type { Message } from '../wording.ts';
import type { Findings, Place } from './findings.ts';

/** What people put in a cell to say that it is empty. */
const NOTHING = /^([-‐-―]+|[nN][/.][aA]\.?|NULL)$/;

/** A row below the header. Its cells are read by their column's field. */
export class TableRow<Field extends string> {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  readonly cells: readonly string[];
  private readonly columnOf: ReadonlyMap<Field, number>;
  private readonly findings: Findings;

  constructor(
    number: number,
    cells: readonly string[],
    columnOf: ReadonlyMap<Field, number>,
    findings: Findings,
  ) {
    this.number = number;
    this.cells = cells;
    this.columnOf = columnOf;
    this.findings = findings;
  }

  /** Empty if no column holds the field. */
  text(field: Field, betweenLines = ' '): string {
    const cell = this.cells[this.columnOf.get(field) ?? -1] ?? '';
    return NOTHING.test(cell) ? '' : cell.replace(/,?\n/g, betweenLines);
  }

  place(field: Field): Place {
    return { row: this.number, column: this.columnOf.get(field), field };
  }

  problem(field: Field, said: Message): undefined {
    this.findings.problem(this.place(field), said);
  }

  /** Holds a value to the rule of the form that would take it. Undefined if it is empty, or breaks the rule. */
  check<Value>(field: Field, rule: z.ZodType<Value>, value: unknown = this.text(field)): Value | undefined {
    if (value === '') return undefined;
    const { data, error } = rule.safeParse(value);
    return error?.issues[0] ? this.problem(field, messageOfIssue(error.issues[0])) : data;
  }
}
