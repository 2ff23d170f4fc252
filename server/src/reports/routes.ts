import { Readable } from 'node:stream';
import { forbidden, notFound } from '@gig/core/errors';
import { oversees } from '@gig/core/permissions';
import { reportRoutes } from '@gig/core/reports/routes';
import type { RecordsQuery, ReportQuery } from '@gig/core/reports/schemas';
import { requireModule } from '../access/caller.ts';
import type { Api } from '../http/api.ts';
import type { Reading } from '../http/context.ts';
import { asWritten } from '../longReads/threads.ts';
import type { RecordsPiece } from './recordRows.ts';
import { splitRange } from './scope.ts';

const DAYS_PER_PIECE = 7;

async function requireBranch({ db, caller }: Reading, { branchId }: ReportQuery): Promise<void> {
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
}

/** Reads a week at a time as the client takes it, so that five years need no more memory than one week. */
async function* readInPieces(
  query: RecordsQuery,
  read: (piece: RecordsPiece) => Promise<string>,
): AsyncGenerator<string> {
  for (const range of splitRange(query, DAYS_PER_PIECE)) {
    yield await read({ ...query, ...range, continues: range.from !== query.from });
  }
}

export function serveReports(api: Api): void {
  api.read(reportRoutes.read, async (reading, { query }) => {
    await requireBranch(reading, query);
    return asWritten(reading, api.longReads.inThread('report', reading, query));
  });
  api.read(reportRoutes.csv, async (reading, { query }) => {
    await requireBranch(reading, query);
    return api.longReads.inThread('reportCsv', reading, query);
  });
  for (const name of ['timeEntriesCsv', 'attendanceCsv'] as const) {
    api.read(reportRoutes[name], async (reading, { query }) => {
      await requireBranch(reading, query);
      const pieces = readInPieces(query, (piece) => api.longReads.inThread(name, reading, piece));
      return Readable.from(pieces, { objectMode: false });
    });
  }
}
