import { Readable } from 'node:stream';
import { daysBetween, shiftDay } from '@gig/core/days';
import { forbidden, notFound } from '@gig/core/errors';
import { oversees } from '@gig/core/permissions';
import { reportRoutes } from '@gig/core/reports/routes';
import type { RecordsQuery, Report } from '@gig/core/reports/schemas';
import { requireModule } from '../access/caller.ts';
import type { Api } from '../http/api.ts';
import type { Reading } from '../http/context.ts';
import { reportThreads, type ReportThreads } from './threads.ts';
import type { Job } from './worker.ts';

const DAYS_PER_PIECE = 7;

async function admitJob(read: Job['read'], { db, caller, now }: Reading, query: RecordsQuery): Promise<Job> {
  const { branchId } = query;
  if (branchId) {
    requireModule(caller, 'branches');
    await db
      .selectFrom('branches')
      .select('id')
      .where('orgId', '=', caller.organisation.id)
      .where('id', '=', branchId)
      .executeTakeFirstOrThrow(notFound);
    if (!oversees(caller, [branchId])) throw forbidden('You can only report on your own branches.');
  }
  return { ...query, read, caller, now };
}

/** Reads a week at a time as the client takes it, so that five years need no more memory than one week. */
async function* readInPieces(threads: ReportThreads, job: Job): AsyncGenerator<string> {
  for (let from = job.from; from <= job.to; from = shiftDay(from, DAYS_PER_PIECE)) {
    const to = shiftDay(from, Math.min(DAYS_PER_PIECE - 1, daysBetween(from, job.to)));
    yield await threads.run({ ...job, from, to, continues: from !== job.from });
  }
}

export function serveReports(api: Api): void {
  const threads = reportThreads(api.services.settings);
  api.app.addHook('onClose', () => threads.close());

  api.read(reportRoutes.read, async (reading, { query }) => {
    const json = await threads.run(await admitJob('report', reading, query));
    // Sent as the thread wrote it: parsing a thousand people's figures here would hold up check-ins.
    reading.reply.type('application/json; charset=utf-8');
    return json as Report;
  });
  api.read(reportRoutes.csv, async (reading, { query }) =>
    threads.run(await admitJob('reportCsv', reading, query)),
  );
  for (const name of ['timeEntriesCsv', 'attendanceCsv'] as const) {
    api.read(reportRoutes[name], async (reading, { query }) =>
      Readable.from(readInPieces(threads, await admitJob(name, reading, query)), { objectMode: false }),
    );
  }
}
