import type { Page, PageQuery } from '@gig/core/fields';
import { listRecords } from '../../modules/attendance/queries.ts';
import { summariseDay } from '../../modules/attendance/summary.ts';
import { listBranches } from '../../modules/branches/queries.ts';
import { readHome } from '../../modules/home/queries.ts';
import type { Reading } from '../http/context.ts';
import { listAbsences } from '../../modules/leave/calendar.ts';
import { writeCalendarFile } from '../../modules/leave/calendarFile.ts';
import { readCover } from '../../modules/leave/cover.ts';
import { listRequests } from '../../modules/leave/queries.ts';
import { listNotices } from '../../modules/notices/queries.ts';
import { listMembers } from '../../modules/people/queries.ts';
import { writeAttendanceCsv, writeTimeEntriesCsv } from '../../modules/reports/recordRows.ts';
import { readReport } from '../../modules/reports/report.ts';
import { writeReportCsv } from '../../modules/reports/reportCsv.ts';
import { readAssigneeHints } from '../../modules/tasks/hints.ts';
import { listHistory as listTaskHistory } from '../../modules/tasks/history.ts';
import { countByStatus, listTasks } from '../../modules/tasks/queries.ts';
import { listSeries } from '../../modules/tasks/series.ts';
import { listHistory as listTimeHistory } from '../../modules/time/history.ts';
import { listEntries } from '../../modules/time/queries.ts';
import { listTimesheets } from '../../modules/time/timesheets.ts';

type Reader<Query, Answer> = (reading: Reading, query: Query) => Promise<Answer>;

function asJson<Query>(read: Reader<Query, unknown>): Reader<Query, string> {
  return async (reading, query) => JSON.stringify(await read(reading, query));
}

const ITEMS_PER_STEP = 50;
const LONG_PAGE_LENGTH = 750_000;

/** For items that can each hold many kilobytes: a page ends early, with its cursor, once it is long. */
function asShortPage<Query extends PageQuery>(read: Reader<Query, Page<unknown>>): Reader<Query, string> {
  return async (reading, query) => {
    const items: string[] = [];
    let cursor: string | null | undefined = query.cursor;
    for (let length = 0; cursor !== null && items.length < query.limit && length < LONG_PAGE_LENGTH;) {
      const limit = Math.min(query.limit - items.length, ITEMS_PER_STEP);
      const page: Page<unknown> = await read(reading, { ...query, limit, cursor });
      for (const item of page.items.map((each) => JSON.stringify(each))) {
        items.push(item);
        length += item.length;
      }
      cursor = page.nextCursor;
    }
    return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(cursor)}}`;
  };
}

/** The reads whose work grows with an organisation. Each answers with the text to send. */
const readers = {
  report: asJson(readReport),
  reportCsv: writeReportCsv,
  timeEntriesCsv: writeTimeEntriesCsv,
  attendanceCsv: writeAttendanceCsv,
  home: asJson<undefined>(readHome),
  members: asJson(listMembers),
  branches: asJson(listBranches),
  notices: asJson(listNotices),
  leaveRequests: asJson(listRequests),
  series: asShortPage(listSeries),
  taskHistory: asShortPage((reading, { id, ...page }: PageQuery & { id: string }) =>
    listTaskHistory(reading, id, page),
  ),
  timeHistory: asJson(listTimeHistory),
  records: asJson(listRecords),
  daySummary: asJson(summariseDay),
  tasks: asShortPage(listTasks),
  taskCounts: asJson(countByStatus),
  assigneeHints: asJson(readAssigneeHints),
  timeEntries: asJson(listEntries),
  timesheets: asJson(listTimesheets),
  calendar: asJson(async (...asked: Parameters<typeof writeCalendarFile>) => ({
    items: await listAbsences(...asked),
  })),
  cover: asJson(async (reading, requestId: string) => ({ items: await readCover(reading, requestId) })),
  calendarFile: writeCalendarFile,
};

export type ReaderName = keyof typeof readers;
export type QueryOf<Name extends ReaderName> = Parameters<(typeof readers)[Name]>[1];

export function runReader(name: ReaderName, reading: Reading, query: unknown): Promise<string> {
  return readers[name](reading, query as never);
}
