import { formatDay } from '../../dayText.ts';
import { defineMessages } from '../../wording.ts';

type Text = { text: string };
type Count = { count: number };
type Whose = { name: string; day: string; times: string };

const shiftOf = ({ name, day, times }: Whose): string => `${name}’s shift on ${formatDay(day)}, ${times},`;

export const rotaMessages = defineMessages('shifts', {
  noRota:
    'No shifts were found. A rota has names down the side and dates across the top. A list has columns for name, date, start and end.',
  noNames: 'No column holds the names. Choose it under the columns.',
  noDate: 'Give the date.',
  noTimes: 'Give the start and the end.',
  secondShift: 'This column holds a second shift. Give each shift a row of its own.',
  undatedColumn: 'This column has shifts, and no date above it.',
  datesOutOfOrder: ({ text }: Text) => `“${text}” does not follow on from the date before it.`,
  wrongWeekday: ({ text, weekday }: Text & { weekday: string }) => `${text} is not on a “${weekday}”.`,
  firstDateUnfit: ({ text }: Text) => `The first date must fit its heading, “${text}”.`,
  farDate: ({ day }: { day: string }) =>
    `${formatDay(day, 'withYear')} is years away. Write dates as 2027-03-25.`,
  otherEndDate: 'A shift ends on the date that it starts, or on the next if it runs past midnight.',
  notTimes: ({ text }: Text) => `“${text}” cannot be read as a shift. Write it as 07:00-19:00.`,
  notATime: ({ text }: Text) => `“${text}” is not a time. Write it as 07:00.`,
  notABreak: ({ text }: Text) => `“${text}” is not a clear length. Write a break as 30 min.`,
  oneBranch: 'A shift is at one branch. Name only that.',
  otherNumber: ({ name, number }: { name: string; number: string }) =>
    `The payroll number ${number} is not that of ${name}.`,
  overlapsRow: ({ row }: { row: number }) => `This overlaps the same person’s shift in row ${row}.`,
  tooManyShifts: ({ count }: Count) =>
    `A file may have at most ${count.toLocaleString('en')} shifts. Import it in several parts.`,
  tooManyDays: ({ count }: Count) => `A file’s dates may span at most ${count} days.`,
  tooManyCodes: ({ count }: Count) =>
    `This has over ${count} different words where shifts should be. Check that the columns are read rightly.`,

  askCode: ({ text }: Text) => `What does “${text}” mean?`,
  askCodeAt: ({ text, name }: Text & { name: string }) => `What does “${text}” mean at ${name}?`,
  askTimes: ({ text }: Text) => `Which times are meant by “${text}”?`,
  askDate: ({ text }: Text) =>
    `The spreadsheet has turned a shift into the date “${text}”. Which times were typed? If they differ from cell to cell, write them as 07:00-19:00 in the file.`,
  dayOff: 'No shift',
  askFirstDate: ({ text }: Text) => `Which date is the column “${text}”?`,
  date: ({ day }: { day: string }) => formatDay(day, 'withYear'),
  askPerson: ({ name }: { name: string }) =>
    `None of your people is called “${name}”. Who is meant? Somebody new must be added first.`,
  askNamesake: ({ name, row }: { name: string; row: number }) =>
    `More than one person is called “${name}”. Who is meant in row ${row}?`,
  askNameless: 'Some shifts have no name. Whose are they?',
  byRow: 'It differs from row to row',
  personAbove: 'Those of the name above',
  openShifts: 'Nobody: they are open shifts',
  leaveOut: 'Leave them out',
  askEnded: ({ count }: Count) =>
    `${count === 1 ? '1 new shift has' : `${count} new shifts have`} ended already, and would count as missed with no check-in. Import the past too?`,
  importEnded: 'Yes, import them',

  open: 'Open shift',
  removes: ({ count }: Count) =>
    `This removes ${count === 1 ? '1 shift' : `${count} shifts`} that the file does not have. The rows show which.`,
  readAs: ({ text, name }: Text & { name: string }) => `“${text}” is read as ${name}.`,
  booksNoLeave: ({ text }: Text) => `“${text}” is read as no shift. It books no leave.`,
  onLeave: (shift: Whose) => `${shiftOf(shift)} falls in their approved leave.`,
  changesBranch: ({ branch, ...shift }: Whose & { branch: string }) =>
    `${shiftOf(shift)} is taken away from ${branch}.`,
  staysWorked: (shift: Whose) => `${shiftOf(shift)} stays as it is: it has been worked.`,
  staysCovered: (shift: Whose) => `${shiftOf(shift)} stays as it is: somebody covers it.`,
  staysOnLeave: (shift: Whose) => `${shiftOf(shift)} stays as it is: their leave is counted by it.`,
  ownBegun: ({ day }: { day: string }) =>
    `Your own shift on ${formatDay(day)} is left as it is: once it has begun, somebody else must plan it.`,
});
