import { defineMessages } from '../wording.ts';

export const attendanceMessages = defineMessages('attendance', {
  inFuture: 'This time has not come yet.',
  outBeforeIn: 'The check-out must be after the check-in.',
  outBeforeInTyped: 'The check-out must be after the check-in. Past midnight, switch on “Ends next day”.',
  tooLong: 'A record lasts at most 24 hours.',
  datedAfterSending: 'This is dated after it was sent. Check the phone’s clock.',
  changedMeanwhile: 'This record changed while you were looking at it. Check it again.',
  negativeAccuracy: 'Accuracy is a distance in metres, 0 or more.',
  giveReason: 'Give a reason. It is kept in the record’s history.',
  giveCheckOut: 'Give the check-out time.',
  giveCheckOutOrVoid: 'Give the check-out time, or void the record.',
  skippedTime: 'The clocks went forward then, so this time did not exist.',
  unchanged: 'Nothing is changed yet. Change a time or the branch, or close this form.',
  tooManyBreaks: ({ count }: { count: number }) => `A record holds at most ${count} breaks.`,
});
