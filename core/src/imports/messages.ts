import { defineMessages } from '../wording.ts';

const figure = (count: number): string => count.toLocaleString('en');
const inWords = (day: string): string =>
  new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const importsMessages = defineMessages('imports', {
  unreadable: 'This is no CSV or .xlsx file. Save it as one of those, with no password, and try again.',
  brokenQuotes: ({ row }: { row: number }) =>
    `Row ${row} has a quotation mark that is out of place, or never closed.`,
  tooLargeUnpacked: ({ count }: { count: number }) =>
    `This workbook holds more than ${count} MB once unpacked. Copy the one sheet into a new workbook.`,
  tooManyRows: ({ count }: { count: number }) =>
    `A file may have at most ${figure(count)} rows. Import it in several parts.`,
  tooManyColumns: ({ count }: { count: number }) => `A file may have at most ${count} columns.`,
  tooManyCells: 'This row has more cells than the header. A value with a comma in it needs quotation marks.',
  tooManyInAll: ({ count }: { count: number }) =>
    `A sheet may have at most ${figure(count)} cells. Delete the rows and columns that are not needed.`,
  underWay: 'An import is being saved. Try again in a moment.',
  interrupted: 'The import was interrupted, and nothing was changed. Try again.',
  noRows: 'This file has no rows to import.',
  secondHeader:
    'This looks like a second header. Import one table at a time, or choose this row as the header.',
  spreadsheetError: ({ value }: { value: string }) => `This cell holds the spreadsheet error ${value}.`,
  notADate: ({ text }: { text: string }) => `“${text}” is not a date. Write it as 2027-03-25.`,
  seatLimit: ({ count, needed, free }: { count: number; needed: number; free: number }) =>
    `Seat limit reached: this goes ${figure(count)} over. It adds ${figure(needed)}, and the free seats are ${figure(free)}.`,

  place: ({ row, letter, heading }: { row: number; letter: string | null; heading: string }) =>
    `Row ${row}${letter ? `, column ${letter}` : ''}${heading ? ` (${heading})` : ''}:`,
  examples: ({ rows }: { rows: string[] }) => `In the file: ${rows.join(' / ')}.`,
  howToAnswer: ({ id, answers }: { id: string; answers: string[] }) =>
    `Answer it as “${id}” in choices.answers: ${answers.join('; ')}.`,

  rowLeftOut: ({ row, text }: { row: number; text: string }) => `Row ${row} (“${text}”) is left out.`,
  oneSheet: ({ name }: { name: string }) => `Only the sheet “${name}” is read.`,

  named: ({ name, facts }: { name: string; facts: string[] }) => [name, ...facts].join(' · '),
  askSheet: 'Which sheet is to be imported?',
  askFirstRow: ({ row }: { row: number }) => `No header was found. Is row ${row} one of the rows to import?`,
  firstRowIsData: 'Yes, import it',
  firstRowIsHeader: 'No, it is the header',
  askColumn: ({ heading }: { heading: string }) => `More than one column could be “${heading}”. Which is it?`,
  column: ({ letter }: { letter: string }) => `Column ${letter}`,
  askDateOrder: ({ text }: { text: string }) =>
    `Which date is ${text}: does the day or the month come first?`,
  dayFirst: ({ day }: { day: string }) => `${inWords(day)} (day first)`,
  monthFirst: ({ day }: { day: string }) => `${inWords(day)} (month first)`,
  askUnknownBranch: ({ name }: { name: string }) => `No branch is called “${name}”. Which is meant?`,
  askWhichBranch: ({ name }: { name: string }) => `More than one branch is called “${name}”. Which is meant?`,
  askNoBranches: ({ name }: { name: string }) =>
    `The file names branches, such as “${name}”, and there are none yet. Import the branches first, or go on with none.`,
  noBranch: 'No branch',
});
