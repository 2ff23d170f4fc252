import type { Page } from '@gig/core/fields';
import type { TimeEntryQuery, TimesheetRecord } from '@gig/core/time/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { listRecords } from '../attendance/index.ts';
import { readSkips } from './ledger.ts';

/** The records beside somebody's hours, with what a phone needs to work their drafts out as the server will. */
export async function listTimesheetRecords(
  reading: Reading,
  query: TimeEntryQuery,
): Promise<Page<TimesheetRecord>> {
  const { db, caller } = reading;
  const none = { items: [], nextCursor: null };
  const page = caller.organisation.modules.attendance
    ? await listRecords(reading, { ...query, voided: 'include' })
    : none;
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return none;
  const drafted = await db
    .selectFrom('draftedRecords')
    .select(['recordId', 'skips'])
    .where('recordId', 'in', ids)
    .execute();
  const skipsOf = new Map(drafted.map(({ recordId, skips }) => [recordId, readSkips(skips)]));
  return {
    ...page,
    items: page.items.map((record) => ({ ...record, skips: skipsOf.get(record.id) ?? null })),
  };
}
