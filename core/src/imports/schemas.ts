import * as z from 'zod';
import { ids, text } from '../fields.ts';
import { receivedMessage } from '../wording.ts';
import { importKinds, MAX_COLUMNS, MAX_ROWS } from './kinds.ts';

/** What the person has chosen and answered. It is sent again, whole, with each preview and with the import. */
export const importChoices = z
  .object({
    sheet: z.int().min(0).describe('Of a workbook, from 0.'),
    headerRow: z
      .int()
      .min(0)
      .max(MAX_ROWS)
      .describe('As a spreadsheet numbers it. 0 says that there is none.'),
    columns: z
      .record(z.string().regex(/^[A-Z]{1,2}$/), z.string().max(40).nullable())
      .refine((columns) => Object.keys(columns).length <= MAX_COLUMNS)
      .describe('A field for each column letter that was guessed wrong. Null leaves the column out.'),
    answers: z.record(z.string().max(300), text(200)).describe('By the questions’ ids.'),
    branchIds: ids.describe('For rows that name no branch. For holidays, none means all.'),
    asDrafts: z.boolean().describe('New shifts are published, unless this is true.'),
  })
  .partial();
export type ImportChoices = z.output<typeof importChoices>;

function fromJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return json;
  }
}

export const importQuery = z.object({
  fileName: text(255).default('').describe('Pasted cells need none.'),
  dryRun: z.stringbool().default(false).describe('Answers as the import would, and changes nothing.'),
  preview: z
    .stringbool()
    .default(false)
    .describe('A dry run that answers with `preview`, also for a file with problems or questions.'),
  choices: z
    .string()
    .transform(fromJson)
    .pipe(importChoices)
    .optional()
    .describe('JSON, with any of `sheet`, `headerRow`, `columns`, `answers`, `branchIds` and `asDrafts`.'),
});
export type ImportQuery = z.output<typeof importQuery>;

export const importColumn = z.object({
  letter: z.string(),
  heading: z.string(),
  field: z.string().nullable().describe('Null if the column is left out.'),
  samples: z.array(z.string()).describe('Its first few cells, as they are in the file.'),
});
export type ImportColumn = z.output<typeof importColumn>;

export const importOutcomes = ['created', 'updated', 'removed', 'unchanged', 'problem'] as const;

export const importRow = z.object({
  row: z.int().describe('As a spreadsheet numbers it. A row of a rota may give several of these.'),
  outcome: z.enum(importOutcomes),
  values: z
    .record(z.string(), z.string())
    .describe(
      'By field, as understood: dates as 2026-06-12, times as 09:00. An unreadable cell is as typed.',
    ),
  changed: z.array(z.string()).describe('The fields that an update changes.'),
});
export type ImportRow = z.output<typeof importRow>;

export const importProblem = receivedMessage.extend({
  row: z.int().nullable().describe('Null for a problem of the whole file, such as the seat limit.'),
  column: z.string().nullable().describe('Its letter.'),
  field: z.string().nullable(),
});
export type ImportProblem = z.output<typeof importProblem>;

export const importOption = receivedMessage.extend({ value: z.string() });
export type ImportOption = z.output<typeof importOption>;

export const importQuestion = receivedMessage.extend({
  id: z.string().describe('Its key in `choices.answers`.'),
  options: z.array(importOption),
  typed: z
    .enum(['times', 'date', 'text'])
    .nullable()
    .describe(
      'Besides the options, the answer may be typed: any text, a date, or times such as `07:00-19:00`.',
    ),
  examples: z.array(z.array(z.string())).describe('Rows of the file that show what is meant.'),
  answer: z.string().nullable().describe('Null while it is open.'),
});
export type ImportQuestion = z.output<typeof importQuestion>;

export const importPreview = z.object({
  isReady: z.boolean().describe('It has no problem and no open question, and so can be imported.'),
  sheets: z.array(z.string()).describe('The names of a workbook’s sheets. Empty for other files.'),
  sheet: z.int(),
  headerRow: z.int().describe('0 if there is none.'),
  columns: z.array(importColumn),
  fields: z.array(z.string()).describe('Those that the rows have values for, in the order to show them.'),
  rows: z.array(importRow).describe('The first few hundred, with those that have a problem first.'),
  rowCount: z.int(),
  problems: z.array(importProblem),
  problemCount: z.int(),
  questions: z.array(importQuestion).describe('An answer may bring further ones.'),
  notes: z.array(receivedMessage).describe('Worth knowing, and no obstacle, such as a row that is left out.'),
});
export type ImportPreview = z.output<typeof importPreview>;

export const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  preview: importPreview.optional(),
});
export type ImportResult = z.output<typeof importResult>;

export const importProgress = z.object({
  underWay: z
    .object({ kind: z.enum(importKinds), done: z.int(), total: z.int() })
    .nullable()
    .describe('Null while a file is still being checked, and once it is stored.'),
});
export type ImportProgress = z.output<typeof importProgress>;
