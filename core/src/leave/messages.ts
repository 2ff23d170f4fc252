import { format } from 'date-fns/format';
import type { Day } from '../days.ts';
import { defineMessages } from '../wording.ts';

type Decided = { reviewer: string | null; name: string };

function inWords(day: Day): string {
  return format(new Date(`${day}T12:00:00`), 'd MMM yyyy');
}

export const leaveMessages = defineMessages('leave', {
  chooseType: 'Choose a type of leave.',
  lastBeforeFirst: 'The last day must not be before the first.',
  tooLong: 'Ask for at most 2 years at a time.',
  halfDayOverDays: 'A half day is one date. Make the first and last day the same.',
  chooseHalf: 'Choose the first or the second half.',
  halfOfWholeDays: 'Choose a half only for a half day.',
  halfDayOff: 'A half day must be on a working day.',
  outsideLeave: 'Choose a day within this leave.',
  costsNothing: 'None of these days costs any leave. Choose a working day.',
  sameDates: 'These are the dates that it has already.',
  changedMeanwhile: 'This request has just changed. Look at it again.',
  pendingAgain: 'A request cannot be made pending again.',
  chooseRequest: 'Choose at least one request.',
  yearRange: 'Use a year from 2000 to 2099.',
  allowanceRange: 'Use 0 to 366 days.',
  adjustmentRange: 'Add or take away at most 366 days.',
  tooManyDecimals: 'Use at most two decimal places.',
  zeroDays: 'Enter a number of days other than 0.',
  giveAdjustmentReason: 'Give a reason, such as a carry-over.',
  tooManyToDecide: ({ count }: { count: number }) => `Decide at most ${count} at once.`,
  overlapsDay: ({ status, day }: { status: string; day: Day }) =>
    `These dates overlap ${status} leave on ${inWords(day)}.`,
  overlapsDays: ({ status, from, to }: { status: string; from: Day; to: Day }) =>
    `These dates overlap ${status} leave from ${inWords(from)} to ${inWords(to)}.`,
  stillPending: ({ name }: { name: string }) => `${name}’s request is still pending.`,
  alreadyCancelled: ({ name }: { name: string }) => `${name} has already cancelled this request.`,
  alreadyApproved: ({ reviewer, name }: Decided) => `${reviewer} has already approved ${name}’s request.`,
  alreadyRejected: ({ reviewer, name }: Decided) => `${reviewer} has already rejected ${name}’s request.`,
  commentToWithdraw: ({ reviewer, name }: Decided) =>
    `${reviewer} has already approved ${name}’s request. Add a comment to withdraw the approval.`,
});
