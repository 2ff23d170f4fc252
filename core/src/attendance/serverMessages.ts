import { defineMessages } from '../wording.ts';

export const attendanceServerMessages = defineMessages('attendance', {
  ownRecord: 'Another manager or an Owner must correct or review your own attendance.',
  overlap: 'These times overlap another record of this person. Correct or void that one first.',
  branchesOff: 'Switch Branches on to change a record’s branch.',
  personHasLeft: 'This person has left, so give their check-out too.',
  personCheckedIn: 'This person is already checked in.',
  changedTooOften: 'This record has been changed too many times.',
  alreadyCheckedIn: 'You are already checked in.',
  notCheckedIn: 'A break needs a check-in, and none has been received.',
  othersBreak: 'You can only take a break in your own record.',
  othersCheckOut: 'You can only check yourself out. Correct the record instead.',
});
