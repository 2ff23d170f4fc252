import { defineMessages } from '../wording.ts';

type Dates = { from: string; to: string };

export const payServerMessages = defineMessages('pay', {
  notAPeriod: ({ from, to }: Dates) => `Choose one pay period, such as ${from} to ${to}.`,
  needsCompanyCode: 'Enter your ADP company code under File options.',
  needsDoubleCode: 'This period has double time. Enter its ADP hours code under File options.',
  needsPayrollNumber: ({ name }: { name: string }) =>
    `ADP finds people by their payroll number, and ${name} has none. Add it under People.`,
  notBegun: 'This period has not begun.',
  notEnded: 'This period has not ended. Wait, or carry its remaining days forward.',
  closeEarlier: ({ from, to }: Dates) => `Close ${from} to ${to} first, as it has hours, records or leave.`,
  unsettled: 'This period has exceptions. Settle them, or carry them forward.',
  moreThanShown: 'More records have arrived. Look at them before you waive them.',
});
