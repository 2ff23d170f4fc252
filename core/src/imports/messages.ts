import { formatDay } from '../dayText.ts';
import { defineMessages } from '../wording.ts';

const figure = (count: number): string => count.toLocaleString('en');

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
  dayFirst: ({ day }: { day: string }) => `${formatDay(day, 'withYear')} (day first)`,
  monthFirst: ({ day }: { day: string }) => `${formatDay(day, 'withYear')} (month first)`,
  askUnknownBranch: ({ name }: { name: string }) => `No branch is called “${name}”. Which is meant?`,
  askWhichBranch: ({ name }: { name: string }) => `More than one branch is called “${name}”. Which is meant?`,
  askNoBranches: ({ name }: { name: string }) =>
    `The file names branches, such as “${name}”, and there are none yet. Import the branches first, or go on with none.`,
  noBranch: 'No branch',

  noNameColumn: 'No column holds the name. Choose the one that does.',
  notAName: ({ text }: { text: string }) =>
    `“${text}” does not look like a name. Check the columns of this row.`,
  lettersLost: ({ text }: { text: string }) =>
    `Letters of “${text}” were lost when the file was saved. Save it as .xlsx, or as “CSV UTF-8”.`,
  digitsLost: ({ text }: { text: string }) =>
    `The spreadsheet has shortened this number to ${text}. Format the column as text, and save it again.`,
  repeats: ({ text, row }: { text: string; row: number }) => `“${text}” is in row ${row} too.`,
  numberOfAnother: ({ name }: { name: string }) => `This payroll number belongs to ${name}.`,
  numberTaken: 'Somebody else has this payroll number.',
  ownerChangesManagers: 'Only an Owner can change a manager or an Owner.',
  workersOnly: 'Only an Owner can make somebody a manager or an Owner.',
  notYourBranch: 'You do not manage this branch.',
  needsBranch: 'Name one of your branches for this person.',
  firstDayAfterLeaving: 'The first day cannot be after the day on which they first left.',
  hasLeft: ({ row, name }: { row: number; name: string }) =>
    `Row ${row}: ${name} has been deactivated, and stays so. Reactivate them under People.`,
  staysOwner: ({ row, name }: { row: number; name: string }) => `Row ${row}: ${name} stays an Owner.`,
  branchesOff: 'Branches are switched off, so the column that names them is left out.',
  notAPayrollNumber: ({ text }: { text: string }) =>
    `“${text}” has no digit, unlike the other payroll numbers.`,
  askThousands: ({ text }: { text: string }) =>
    `A spreadsheet may have put the mark in the payroll number ${text}. How is it written?`,
  askHalfNames: ({ heading }: { heading: string }) =>
    `The names are read from “${heading}” alone. Choose the column with the other half, or say that there is none.`,
  wholeNames: 'There is none',
  askIsPerson: ({ text }: { text: string }) => `Is “${text}” a person?`,
  isPerson: 'Yes, import them',
  leaveOut: 'No, leave this row out',
  askMarked: ({ text }: { text: string }) => `Import the rows that say “${text}”?`,
  leaveThemOut: 'No, leave them out',
  askRole: ({ text }: { text: string }) => `Which role does “${text}” stand for?`,
  worker: 'Worker',
  manager: 'Manager',
  askWho: ({ row, name }: { row: number; name: string }) => `Who is ${name} in row ${row}?`,
  somebodyNew: 'Somebody new',
  askTwoPeople: ({ name, row, earlier }: { name: string; row: number; earlier: number }) =>
    `${name} is in row ${earlier} and in row ${row}. Is that one person, or two?`,
  onePerson: 'One person',
  twoPeople: 'Two people',

  noPositionColumn: 'No columns hold the latitude and the longitude. Choose those that do.',
  noPosition: 'Give both the latitude and the longitude.',
  notDegrees: ({ text }: { text: string }) => `“${text}” is not a number of degrees, such as 47.3891.`,
  notAPosition: ({ text }: { text: string }) => `“${text}” is not a position, such as 47.3891, 8.5212.`,
  notARadius: ({ text }: { text: string }) => `“${text}” is not a number of metres.`,
  tooManyBranches: ({ count }: { count: number }) =>
    `A manager can have at most ${figure(count)} branches. Ask an Owner to import these.`,
  askLatitude: ({ first, second }: { first: string; second: string }) =>
    `Which column is which: is ${first} the latitude, or is ${second}?`,
  point: ({ lat, lng }: { lat: string; lng: string }) => `Latitude ${lat}, longitude ${lng}`,
  askRenamed: ({ name, former }: { name: string; former: string }) =>
    `“${name}” is at the very place of “${former}”. Is it that branch with a new name?`,
  renamed: 'Yes, rename it',
  anotherBranch: 'No, add another',
});
