import * as z from 'zod';
import type { Day } from '../../days.ts';
import { day } from '../../fields.ts';
import { personalDetails, type Role } from '../../people/schemas.ts';
import { dateReader } from '../dateColumns.ts';
import { parseDate } from '../dates.ts';
import { option, type Findings } from '../findings.ts';
import { peopleHeadings } from '../headings.ts';
import type { ImportField } from '../kinds.ts';
import { nameIn, nameKey, type BranchFinder } from '../matching.ts';
import { importsMessages as say } from '../messages.ts';
import { noteLeftOut, shortened, type Layout, type Sample, type Table } from '../table.ts';
import type { TableRow } from '../tableRow.ts';
import { payrollNumberReader, readPhone } from './numbers.ts';

export type PersonField = ImportField<'people'>;
type Row = TableRow<PersonField>;

/** What one row says of a person. What it leaves empty is undefined, and changes nothing. */
export interface Listed {
  row: Row;
  displayName: string;
  payrollNumber?: string;
  email?: string;
  phone?: string;
  firstDay?: Day;
  role?: Role;
  branchIds: string[];
}

const ROLE_WORDS: Record<Role, RegExp> = {
  worker: /^(WORKER|EMPLOYEE|STAFF|MEMBER|USER|MITARBEITER(IN)?|TRABAJADORA?|EMPLEAD[OA])$/,
  manager: /^(MANAGER(IN)?|MGR|GERENTE)$/,
  owner: /^(OWNER)$/,
};
const PHONE = /^\+?[\d ()./-]{7,20}$/;
/** Signs that no name has, and that another alphabet's letters turn into when a file is saved in the wrong way. */
const LOST_LETTERS = /[?\ufffd\u0080-\u00a9\u00ac-\u00b3\u00b6\u00b8\u00b9\u00bc-\u00bf]|â€/;
const NO_NAME = /[@;|<>]|,.*,.*,|^[\d\s.,:/+-]+$/;
/** The product's dates begin in 2000, and long service must not stop an import. */
const firstDay = z
  .string()
  .overwrite((date) => (date < '2000' ? '2000-01-01' : date))
  .pipe(day);

/** With no headings, only what the cells themselves show is guessed, and the first other column is the name. */
function guessColumns({ open: columns, fields, hasHeadings }: Sample<PersonField>): (PersonField | null)[] {
  if (hasHeadings) return fields;
  const tests: [PersonField, (cell: string) => boolean][] = [
    ['email', (cell) => cell.includes('@')],
    ['phone', (cell) => PHONE.test(cell) && /^[+0]/.test(cell) && !parseDate(cell)],
    ['name', (cell) => !/[@\d]/.test(cell)],
  ];
  const guessed = [...fields];
  for (const [field, test] of tests) {
    const index = columns.findIndex((cells, at) => !guessed[at] && cells.length > 0 && cells.every(test));
    const isChosen = fields.some(
      (chosen) => chosen === field || (field === 'name' && chosen?.endsWith('Name')),
    );
    if (index >= 0 && !isChosen) guessed[index] = field;
  }
  const at = guessed.indexOf('name');
  const isHalf = (cells: string[] = []): boolean =>
    cells.filter((cell) => /^[^\s@\d]+$/.test(cell)).length * 2 > cells.length;
  if (at >= 0 && isHalf(columns[at]) && isHalf(columns[at + 1]))
    guessed.splice(at, 2, 'firstName', 'lastName');
  return guessed;
}

export const peopleLayout: Layout<PersonField> = { headings: peopleHeadings, guess: guessColumns };

function readName(row: Row, field: PersonField): string {
  const text = shortened(nameIn(row));
  if (LOST_LETTERS.test(text)) row.problem(field, say.lettersLost({ text }));
  else if (NO_NAME.test(text)) row.problem(field, say.notAName({ text }));
  else row.check(field, personalDetails.shape.displayName, text || ' ');
  return text;
}

/** A job title is no role, so whoever may make managers is asked about each. */
function readRole(row: Row, findings: Findings, mayMakeManagers: boolean): Role | undefined {
  const text = shortened(row.text('role'));
  const key = nameKey(text);
  const known = (Object.keys(ROLE_WORDS) as Role[]).find((role) => ROLE_WORDS[role].test(key));
  if (known || !key || !mayMakeManagers) return known;
  const options = [option('worker', say.worker), option('manager', say.manager)];
  const answer = findings.ask({
    id: `role:${key}`,
    said: say.askRole({ text }),
    options,
    place: row.place('role'),
  });
  return (answer as Role | null) ?? undefined;
}

/** A remark below a list, or a heading within it, fills one cell and stands apart. */
function withoutRemarks(
  rows: readonly Row[],
  findings: Findings,
  nameField: PersonField,
  branches: BranchFinder | null,
): Row[] {
  const isLone = ({ cells }: Row): boolean => new Set(cells.filter(Boolean)).size === 1;
  const isWide = rows.filter(isLone).length * 2 <= rows.length;
  return rows.filter((row, index) => {
    const text = shortened(nameIn(row));
    if (!isLone(row) || !text) return true;
    const standsApart = index > 0 && (rows[index - 1]?.number ?? 0) < row.number - 1;
    const isHalf = nameField !== 'name' && !(row.text('firstName') && row.text('lastName'));
    const isMerged = row.cells.filter(Boolean).length > 1;
    const isHeading = text.includes(':') || !!branches?.has(text);
    if (!isHeading && !(isWide && (standsApart || isHalf || isMerged || /\d/.test(text)))) return true;
    const answer = findings.ask({
      id: `isPerson:${row.number}`,
      said: say.askIsPerson({ text }),
      options: [option('yes', say.isPerson), option('no', say.leaveOut)],
      place: row.place(nameField),
    });
    if (answer === 'no') noteLeftOut(findings, row.number, row.cells);
    return answer !== 'no';
  });
}

/** The other half may be under a heading that is not known. */
function checkHalfNames(table: Table<PersonField>, findings: Findings): void {
  const [half, other] = (['firstName', 'lastName'] as const).filter((field) => table.has(field));
  if (!half || other || table.has('name') || table.rows.some((row) => row.text(half).includes(' '))) return;
  const said = say.askHalfNames({ heading: table.headingOf(half) });
  findings.ask({ id: 'halfNames', said, options: [option('yes', say.wholeNames)] });
}

export function readListed(
  table: Table<PersonField>,
  findings: Findings,
  { branches, mayMakeManagers }: { branches: BranchFinder | null; mayMakeManagers: boolean },
): Listed[] {
  const nameField = (['name', 'firstName', 'lastName'] as const).find((field) => table.has(field));
  if (!nameField) {
    if (table.rows.length > 0) findings.problem(null, say.noNameColumn);
    return [];
  }
  const rows = withoutRemarks(table.rows, findings, nameField, branches);
  checkHalfNames(table, findings);
  const readPayrollNumber = payrollNumberReader(rows, findings);
  const readDate = dateReader(findings, rows, ['firstDay'], firstDay);
  return rows.map((row) => ({
    row,
    displayName: readName(row, nameField),
    payrollNumber: readPayrollNumber(row),
    email: row.check('email', personalDetails.shape.email) ?? undefined,
    phone: readPhone(row),
    firstDay: readDate(row, 'firstDay'),
    role: readRole(row, findings, mayMakeManagers),
    branchIds: branches?.find(row.text('branch', ', '), row.place('branch')) ?? [],
  }));
}
