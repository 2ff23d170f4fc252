import type { Migrations } from '../platform/db/migrate.ts';
import accounts from './001-accounts.ts';
import organisations from './002-organisations.ts';
import attendance from './003-attendance.ts';
import tasks from './004-tasks.ts';
import time from './005-time.ts';
import leave from './006-leave.ts';
import notices from './007-notices.ts';
import deletion from './008-deletion.ts';
import reports from './009-reports.ts';
import taskSearch from './010-task-search.ts';
import homeBranches from './011-home-branches.ts';
import backToReview from './012-back-to-review.ts';
import lapsing from './013-lapsing.ts';
import countedDays from './014-counted-days.ts';
import searchFolding from './015-search-folding.ts';
import erasure from './016-erasure.ts';
import limits from './017-limits.ts';
import clocks from './018-clocks.ts';
import shortScans from './019-short-scans.ts';
import indexes from './020-indexes.ts';
import shifts from './021-shifts.ts';
import branchZones from './022-branch-zones.ts';
import datedCalendar from './023-dated-calendar.ts';
import recordShifts from './024-record-shifts.ts';
import schedule from './025-schedule.ts';
import cover from './026-cover.ts';
import drafts from './027-drafts.ts';
import attendanceRequests from './028-attendance-requests.ts';
import pay from './029-pay.ts';
import payFiles from './030-pay-files.ts';
import noticeMail from './031-notice-mail.ts';
import people from './032-people.ts';
import signInCards from './033-sign-in-cards.ts';
import kiosks from './034-kiosks.ts';
import imports from './035-imports.ts';
import branchHolidays from './036-branch-holidays.ts';
import photos from './037-photos.ts';
import proofOfWork from './038-proof-of-work.ts';
import noticeBatches from './039-notice-batches.ts';

/**
 * In order. A released migration never changes: add another. So that live code cannot change one either, it imports no
 * rule and no table's type: it has its own copy of what it needs, and writes its queries as SQL.
 */
export const migrations: Migrations = {
  '001-accounts': accounts,
  '002-organisations': organisations,
  '003-attendance': attendance,
  '004-tasks': tasks,
  '005-time': time,
  '006-leave': leave,
  '007-notices': notices,
  '008-deletion': deletion,
  '009-reports': reports,
  '010-task-search': { sqlite: taskSearch, postgres: [] },
  '011-home-branches': homeBranches,
  '012-back-to-review': backToReview,
  '013-lapsing': lapsing,
  '014-counted-days': countedDays,
  '015-search-folding': searchFolding,
  '016-erasure': erasure,
  '017-limits': limits,
  '018-clocks': clocks,
  '019-short-scans': shortScans,
  '020-indexes': indexes,
  '021-shifts': shifts,
  '022-branch-zones': branchZones,
  '023-dated-calendar': datedCalendar,
  '024-record-shifts': recordShifts,
  '025-schedule': schedule,
  '026-cover': cover,
  '027-drafts': drafts,
  '028-attendance-requests': attendanceRequests,
  '029-pay': pay,
  '030-pay-files': payFiles,
  '031-notice-mail': noticeMail,
  '032-people': people,
  '033-sign-in-cards': signInCards,
  '034-kiosks': kiosks,
  '035-imports': imports,
  '036-branch-holidays': branchHolidays,
  '037-photos': photos,
  '038-proof-of-work': proofOfWork,
  '039-notice-batches': noticeBatches,
};
