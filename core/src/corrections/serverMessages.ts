import { defineMessages } from '../wording.ts';

export const correctionsServerMessages = defineMessages('corrections', {
  overlap: 'You have another record at these times. Ask for that one to be changed.',
  tooManyWaiting: ({ count }: { count: number }) => `${count} of your requests are waiting already.`,
  othersRecord: 'You can only ask about your own records. Correct this one instead.',
  othersRequest: 'Only the person who asked can cancel a request. Reject it instead.',
  alreadyApproved: 'This request has been approved already.',
  alreadyRejected: 'This request has been rejected already.',
  alreadyCancelled: 'This request was cancelled, or replaced by a newer one.',
  voidRecord: 'This record is void. Restore it first, or reject the request.',
});
