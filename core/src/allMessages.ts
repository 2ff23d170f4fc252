import { accountsMessages } from './accounts/messages.ts';
import { accountsServerMessages } from './accounts/serverMessages.ts';
import { attendanceMessages } from './attendance/messages.ts';
import { attendanceServerMessages } from './attendance/serverMessages.ts';
import { branchesMessages } from './branches/messages.ts';
import { branchesServerMessages } from './branches/serverMessages.ts';
import { correctionsMessages } from './corrections/messages.ts';
import { correctionsServerMessages } from './corrections/serverMessages.ts';
import { calendarMessages, holidayMessages } from './calendar/messages.ts';
import { coverServerMessages } from './cover/serverMessages.ts';
import { coverMessages } from './cover/messages.ts';
import { deletionMessages } from './deletion/messages.ts';
import { deletionServerMessages } from './deletion/serverMessages.ts';
import { holidayImportMessages } from './imports/holidays/messages.ts';
import { importsMessages } from './imports/messages.ts';
import { rotaMessages } from './imports/shifts/messages.ts';
import { kiosksMessages } from './kiosks/messages.ts';
import { kiosksServerMessages } from './kiosks/serverMessages.ts';
import { leaveMessages } from './leave/messages.ts';
import { leaveServerMessages } from './leave/serverMessages.ts';
import { commonMessages } from './messages.ts';
import { noticesMessages } from './notices/messages.ts';
import { noticeTitles } from './notices/words.ts';
import { orgsMessages } from './orgs/messages.ts';
import { orgsServerMessages } from './orgs/serverMessages.ts';
import { payMessages } from './pay/messages.ts';
import { payServerMessages } from './pay/serverMessages.ts';
import { peopleMessages } from './people/messages.ts';
import { peopleServerMessages } from './people/serverMessages.ts';
import { photosMessages } from './photos/messages.ts';
import { photosServerMessages } from './photos/serverMessages.ts';
import { reportsServerMessages } from './reports/serverMessages.ts';
import { scheduleMessages } from './schedule/messages.ts';
import { scheduleServerMessages } from './schedule/serverMessages.ts';
import { commonServerMessages } from './serverMessages.ts';
import { statementsMessages } from './statements/messages.ts';
import { statementsServerMessages, statementWords } from './statements/serverMessages.ts';
import { streamServerMessages } from './stream/serverMessages.ts';
import { tasksMessages } from './tasks/messages.ts';
import { tasksServerMessages } from './tasks/serverMessages.ts';
import { timeMessages } from './time/messages.ts';
import { timeServerMessages } from './time/serverMessages.ts';

/** Every message by its module, which is what a translation has to cover. */
export const allMessages = {
  accounts: { ...accountsMessages, ...accountsServerMessages },
  attendance: { ...attendanceMessages, ...attendanceServerMessages },
  branches: { ...branchesMessages, ...branchesServerMessages },
  calendar: calendarMessages,
  common: { ...commonMessages, ...commonServerMessages },
  corrections: { ...correctionsMessages, ...correctionsServerMessages },
  cover: { ...coverMessages, ...coverServerMessages },
  deletion: { ...deletionMessages, ...deletionServerMessages },
  imports: importsMessages,
  holidays: holidayImportMessages,
  shifts: rotaMessages,
  kiosks: { ...kiosksMessages, ...kiosksServerMessages },
  leave: { ...leaveMessages, ...leaveServerMessages, ...holidayMessages },
  notices: { ...noticesMessages, ...noticeTitles },
  orgs: { ...orgsMessages, ...orgsServerMessages },
  pay: { ...payMessages, ...payServerMessages },
  people: { ...peopleMessages, ...peopleServerMessages },
  photos: { ...photosMessages, ...photosServerMessages },
  reports: reportsServerMessages,
  schedule: { ...scheduleMessages, ...scheduleServerMessages },
  statements: { ...statementsMessages, ...statementsServerMessages, ...statementWords },
  stream: streamServerMessages,
  tasks: { ...tasksMessages, ...tasksServerMessages },
  time: { ...timeMessages, ...timeServerMessages },
};
