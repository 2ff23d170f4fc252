import { Readable } from 'node:stream';
import { NO_BRANCH } from '@gig/core/branches/schemas';
import { daysBetween } from '@gig/core/days';
import { forbidden, notFound } from '@gig/core/errors';
import { oversees } from '@gig/core/permissions';
import { reportRoutes } from '@gig/core/reports/routes';
import type { RecordsQuery, ReportQuery } from '@gig/core/reports/schemas';
import { reportsServerMessages } from '@gig/core/reports/serverMessages';
import { countOf } from '../../platform/db/counting.ts';
import { requireModule } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Asking, Reading } from '../../platform/http/context.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { asWritten, joinJsonObjects } from '../../platform/longReads/threads.ts';
import { splitRange } from '../people/index.ts';
import { writeTimeEntriesCsv, writeAttendanceCsv } from './recordRows.ts';
import { readReport, sectionNames } from './report.ts';
import { writeReportCsv } from './reportCsv.ts';

const ROWS_PER_PIECE = 2_000;
const MOST_DAYS_PER_PIECE = 31;
const MOST_DAYS_IN_HALVES = 92;

export const longReads = {
  report: asJson(readReport),
  reportCsv: writeReportCsv,
  timeEntriesCsv: writeTimeEntriesCsv,
  attendanceCsv: writeAttendanceCsv,
};

async function requireBranch({ db, caller }: Reading, { branchId }: ReportQuery): Promise<void> {
  if (!branchId) return;
  requireModule(caller, 'branches');
  if (branchId !== NO_BRANCH) {
    await db
      .selectFrom('branches')
      .select('id')
      .where('orgId', '=', caller.organisation.id)
      .where('id', '=', branchId)
      .executeTakeFirstOrThrow(notFound);
  }
  if (!oversees(caller, [branchId])) throw forbidden(reportsServerMessages.notYourBranch);
}

/** A large organisation's short report is read by two threads at once. A long one leaves a thread free for lists. */
async function writeReport(api: Api, reading: Asking, query: ReportQuery): Promise<Uint8Array> {
  if (
    daysBetween(query.from, query.to) >= MOST_DAYS_IN_HALVES ||
    !(await api.longReads.costs.areHigh(reading))
  ) {
    return api.longReads.inThread(longReads.report, reading, query);
  }
  const halves = await api.longReads.inThreads(longReads.report, reading, [
    { ...query, sections: ['attendance'] },
    { ...query, sections: sectionNames.filter((name) => name !== 'attendance') },
  ]);
  return halves.reduce(joinJsonObjects);
}

/** Reads a few days at a time as the client takes them, so that five years need no more memory than those. */
async function* readInPieces(
  api: Api,
  name: 'timeEntriesCsv' | 'attendanceCsv',
  reading: Asking,
  query: RecordsQuery,
): AsyncGenerator<Uint8Array> {
  const members = reading.db.selectFrom('members').where('orgId', '=', reading.caller.organisation.id);
  const people = query.memberId ? 1 : await countOf(members);
  for (const range of splitRange(query, Math.min(Math.ceil(ROWS_PER_PIECE / people), MOST_DAYS_PER_PIECE))) {
    yield await api.longReads.inThread(longReads[name], reading, {
      ...query,
      ...range,
      continues: range.from !== query.from,
    });
  }
}

export function serveReports(api: Api): void {
  api.read(reportRoutes.read, async (reading, { query }) => {
    await requireBranch(reading, query);
    return asWritten(reading, writeReport(api, reading, query));
  });
  api.read(reportRoutes.csv, async (reading, { query }) => {
    await requireBranch(reading, query);
    return api.longReads.inThread(longReads.reportCsv, reading, query);
  });
  for (const name of ['timeEntriesCsv', 'attendanceCsv'] as const) {
    api.read(reportRoutes[name], async (reading, { query }) => {
      await requireBranch(reading, query);
      return Readable.from(readInPieces(api, name, reading, query), { highWaterMark: 1 });
    });
  }
}
