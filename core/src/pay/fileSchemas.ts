import * as z from 'zod';
import { daysBetween } from '../days.ts';
import { seen } from '../edits.ts';
import { requiredText, text } from '../fields.ts';
import { saying } from '../wording.ts';
import { columnKeys, columnTitles, standardColumnKeys } from './fileColumns.ts';
import { payMessages } from './messages.ts';
import { payrollQuery } from './schemas.ts';

/** No period is longer. */
const MAX_FILE_DAYS = 31;

export const fileFormats = ['xlsx', 'csv', 'gusto', 'adp'] as const;
export type FileFormat = (typeof fileFormats)[number];
export const separators = ['comma', 'semicolon', 'tab'] as const;
export const decimalMarks = ['point', 'comma'] as const;

const columnKey = z.enum(columnKeys);

export const payFileSettings = z.object({
  format: z.enum(fileFormats).describe('What Download gives in the app'),
  separator: z.enum(separators),
  decimalMark: z.enum(decimalMarks),
  columns: z
    .array(z.object({ key: columnKey, title: z.string() }))
    .describe('In order. An adjustment with no column of its own is added to its hours'),
  adpCompanyCode: z.string(),
  adpDoubleCode: z.string().describe('The hours code that ADP has for double time'),
});
export type PayFileSettings = z.output<typeof payFileSettings>;

export const DEFAULT_FILE_SETTINGS: PayFileSettings = {
  format: 'xlsx',
  separator: 'comma',
  decimalMark: 'point',
  columns: standardColumnKeys.map((key) => ({ key, title: columnTitles[key] })),
  adpCompanyCode: '',
  adpDoubleCode: '',
};

const adpCode = text(3).regex(/^\w*$/, saying(payMessages.lettersAndDigits));

export const payFileForm = payFileSettings.extend({
  columns: z
    .array(z.object({ key: columnKey, title: requiredText(60, payMessages.enterTitle) }))
    .min(1, saying(payMessages.chooseColumn))
    .max(columnKeys.length)
    .refine((all) => new Set(all.map(({ key }) => key)).size === all.length, saying(payMessages.columnTwice)),
  adpCompanyCode: adpCode,
  adpDoubleCode: adpCode,
});

export const payFileChanges = payFileForm.extend({ seen }).partial();
export type PayFileChanges = z.output<typeof payFileChanges>;

export const payFileQuery = payrollQuery.refine(({ from, to }) => daysBetween(from, to) < MAX_FILE_DAYS, {
  path: ['to'],
  ...saying(payMessages.fileTooLong({ count: MAX_FILE_DAYS })),
});
export type PayFileQuery = z.output<typeof payFileQuery>;

export const payCsvQuery = payFileQuery.safeExtend({
  layout: z
    .enum(['people', 'days', 'gusto', 'adp'])
    .default('people')
    .describe('The first two are the sheets of the .xlsx file. The others always have commas and points'),
  separator: z.enum(separators).optional().describe('The saved one if left out'),
  decimalMark: z.enum(decimalMarks).optional().describe('The saved one if left out'),
});
export type PayCsvQuery = z.output<typeof payCsvQuery>;
export type CsvLayout = PayCsvQuery['layout'];
