import { timeRoutes } from '@gig/core/time/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { listHistory } from './history.ts';
import { listEntries, readTaskTotals } from './queries.ts';
import { listTimesheetRecords } from './records.ts';
import { reviewEntries, submitWeek } from './review.ts';
import { addEntry, changeEntry, removeEntry } from './service.ts';
import { listTimesheets, readTimesheetPerson } from './timesheets.ts';

export const longReads = {
  timeEntries: asJson(listEntries),
  timesheets: asJson(listTimesheets),
  timesheetRecords: asJson(listTimesheetRecords),
  timeHistory: asJson(listHistory),
};

/** Far more than a real week holds, and stored in a few milliseconds. */
const ENTRIES_WITHOUT_REST = 200;
/** Each further entry holds the writer for under a hundredth of this. */
const REST_PER_ENTRY_MS = 10;

function restAfter({ items }: { items: unknown[] }): number {
  return (items.length - ENTRIES_WITHOUT_REST) * REST_PER_ENTRY_MS;
}

export function serveTime(api: Api): void {
  const { modules } = api.services;
  api.read(timeRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.timeEntries, reading, query),
  );
  api.read(timeRoutes.taskTotals, (reading, { query }) => readTaskTotals(reading, query.taskId));
  api.read(timeRoutes.timesheets, (reading, { query }) =>
    api.longReads.byCost(longReads.timesheets, reading, query),
  );
  api.read(timeRoutes.records, (reading, { query }) =>
    api.longReads.byCost(longReads.timesheetRecords, reading, query),
  );
  api.read(timeRoutes.history, (reading, { query }) =>
    api.longReads.byCost(longReads.timeHistory, reading, query),
  );
  api.read(timeRoutes.person, async (reading, { params }) => {
    const { id, displayName, role, branchIds, overseenByAll, status } = await readTimesheetPerson(
      reading,
      params.id,
    );
    return { id, displayName, role, branchIds, overseenByAll, status };
  });

  api.write(timeRoutes.add, async (writing, { body }) => ({ items: await addEntry(writing, body, modules) }));
  api.write(timeRoutes.change, async (writing, { params, body }) => ({
    items: await changeEntry(writing, params.id, body, modules),
  }));
  api.write(timeRoutes.remove, async (writing, { params, body }) => ({
    items: await removeEntry(writing, params.id, body, modules),
  }));
  api.writePaced(
    timeRoutes.submit,
    async (writing, { body }) => ({ items: await submitWeek(writing, body) }),
    restAfter,
  );
  api.writePaced(
    timeRoutes.review,
    async (writing, { body }) => ({ items: await reviewEntries(writing, body, modules) }),
    restAfter,
  );
}
