// The entry of the thread that reads reports. Each job answers with text, which is cheap to hand back.
import { workerData } from 'node:worker_threads';
import { openReader, type DatabasePlace } from '../db/reader.ts';
import { toCsv } from './csv.ts';
import {
  ATTENDANCE_HEADER,
  readAttendanceRows,
  readTimeEntryRows,
  TIME_ENTRY_HEADER,
  type RecordsScope,
} from './recordRows.ts';
import { readReport } from './report.ts';
import { toReportCsv } from './reportCsv.ts';

type Scope = RecordsScope & { continues?: boolean };

const readers = {
  report: async (scope: Scope) => JSON.stringify(await readReport(scope)),
  async reportCsv(scope: Scope) {
    const { db, caller, branchId } = scope;
    const subject = branchId
      ? await db
          .selectFrom('branches')
          .select(['id', 'name'])
          .where('id', '=', branchId)
          .executeTakeFirstOrThrow()
      : caller.organisation;
    return toReportCsv(await readReport(scope), scope, subject);
  },
  timeEntriesCsv: async (scope: Scope) =>
    toCsv(await readTimeEntryRows(scope), scope.continues ? undefined : TIME_ENTRY_HEADER),
  attendanceCsv: async (scope: Scope) =>
    toCsv(await readAttendanceRows(scope), scope.continues ? undefined : ATTENDANCE_HEADER),
};

export interface Job extends Omit<Scope, 'db'> {
  read: keyof typeof readers;
}

const database = await openReader(workerData as DatabasePlace);

/** Reads one snapshot, so that hours approved meanwhile are counted neither twice nor not at all. */
export default function runJob(job: Job): Promise<string> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => readers[job.read]({ ...job, db }));
}
