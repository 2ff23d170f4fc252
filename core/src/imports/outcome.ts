import { letterOf, type Findings } from './findings.ts';
import { PREVIEW_PROBLEMS, PREVIEW_QUESTIONS, PREVIEW_ROWS } from './kinds.ts';
import type { ImportColumn, ImportPreview, ImportResult, ImportRow } from './schemas.ts';
import { shortened } from './table.ts';

/** A file as it was understood. */
export interface Understood {
  /** Left out for a file that is no table. */
  table?: { headerRow: number; columns: ImportColumn[] };
  /** Those to show, in order. */
  fields: string[];
  /** Each is counted by its outcome. */
  rows: ImportRow[];
}

const PREVIEW_NOTES = 50;

export function countOutcomes(rows: readonly ImportRow[]): ImportResult {
  const count = (...outcomes: string[]): number =>
    rows.filter((row) => outcomes.includes(row.outcome)).length;
  return { created: count('created'), updated: count('updated', 'removed'), unchanged: count('unchanged') };
}

export function inRowOrder({ problems }: Findings): Findings['problems'] {
  return [...problems].sort((one, other) => (one.place?.row ?? 0) - (other.place?.row ?? 0));
}

/** In a long file, the rows that need a look come before those that change nothing. */
function rowsToShow(rows: readonly ImportRow[]): ImportRow[] {
  const isLong = rows.length > PREVIEW_ROWS;
  const rankOf = ({ outcome }: ImportRow): number =>
    outcome === 'problem' ? 0 : !isLong ? 1 : outcome === 'unchanged' ? 3 : outcome === 'created' ? 2 : 1;
  return [...rows]
    .sort((one, other) => rankOf(one) - rankOf(other))
    .slice(0, PREVIEW_ROWS)
    .map((row) => ({
      ...row,
      values: Object.fromEntries(Object.entries(row.values).map(([field, text]) => [field, shortened(text)])),
    }));
}

export function toPreview(
  { table, fields, rows }: Understood,
  findings: Findings,
  workbook: Pick<ImportPreview, 'sheets' | 'sheet'>,
): ImportPreview {
  const questions = [...findings.questions.values()];
  const open = new Set(questions.filter(({ answer }) => answer === null).slice(0, PREVIEW_QUESTIONS));
  return {
    ...workbook,
    isReady: findings.isReady,
    headerRow: table?.headerRow ?? 0,
    columns: table?.columns ?? [],
    fields,
    rows: rowsToShow(rows),
    rowCount: rows.length,
    problems: inRowOrder(findings)
      .slice(0, PREVIEW_PROBLEMS)
      .map(({ place, said }) => ({
        ...said,
        row: place?.row ?? null,
        column: letterOf(place),
        field: place?.field ?? null,
      })),
    problemCount: findings.problems.length,
    questions: questions
      .filter((question) => question.answer !== null || open.has(question))
      .map(({ id, said, options, typed = null, examples = [], answer }) => ({
        ...said,
        id,
        options,
        typed,
        examples,
        answer,
      })),
    notes: findings.notes.slice(0, PREVIEW_NOTES),
  };
}
