import { defineMessages } from '../wording.ts';

export const timeMessages = defineMessages('time', {
  crossesLockedPart: 'The other part of this night is locked, so these hours must stay on their side of it.',
  farFromLockedPart:
    'The other part of this night is locked. To move this part so far, delete it and add it again.',
  changedMeanwhile: 'These hours have changed since you opened them. Look at them once more.',
  lockedApproved: 'These hours are approved. A manager must withdraw the approval before they change.',
  lockedSubmitted: 'These hours are submitted. A manager can amend or reject them.',
  tooFarAhead: 'Hours cannot end more than 24 hours from now. Check the date.',
  giveReason: 'Give a reason. It goes into their history.',
  skippedTime: 'The clocks skipped this time on that date.',
  endBeforeStart: 'The end must be after the start.',
  endBeforeStartTyped: 'The end must be after the start. Past midnight, switch on “Ends next day”.',
  notAMonday: 'A week starts on a Monday.',
  notAWeekStart: 'This organisation’s weeks do not start on that day.',
  nameEntries: 'Name the entries that you decide on.',
  chooseDecision: 'Choose approved or rejected.',
  breakTooLong: 'The break must be shorter than the entry.',
  tooLong: 'An entry can be at most 16 hours, after its break.',
  notSubmitted: 'These hours are not submitted.',
  submittedAgain: 'These hours have been submitted again. Look at them once more.',
  notApproved: 'These hours are not approved.',
  alreadyApproved: 'These hours have already been approved.',
  alreadyRejected: 'These hours have already been rejected.',
  breakRange: ({ count }: { count: number }) => `Use a break of 0 to ${count} minutes.`,
  overlap: ({ from, to }: { from: string; to: string }) => `This overlaps the entry from ${from} to ${to}.`,
});
