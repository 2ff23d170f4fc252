import type { LogLine, LogQuery, LogShift } from '@gig/core/attendance/log';
import { openRange } from '@gig/core/attendance/standing';
import { invalidField } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { compareText, inNameOrder, orderOfName } from '@gig/core/names';
import { commonServerMessages } from '@gig/core/serverMessages';
import { dayIn, type Instant } from '@gig/core/zone';
import type { Reading } from '../../platform/http/context.ts';
import { readAudience } from './audience.ts';
import { ofKind, visibleRecords, withNames } from './queries.ts';
import { fromRow } from './rows.ts';
import { listDutyStates } from './states.ts';

/** A line before its record is read in full, which is done for one page only. */
interface Outline extends Omit<LogLine, 'record' | 'branchName'> {
  inAt: Instant | null;
}

async function outlineLog(reading: Reading, { day, branchId, only }: LogQuery): Promise<Outline[]> {
  const { modules, timeZone } = reading.caller.organisation;
  const { from, to } =
    only === 'open' ? openRange(day, dayIn(reading.now, timeZone)) : { from: day, to: day };
  let chosen = visibleRecords(reading, branchId).where('day', '>=', from).where('day', '<=', to);
  if (only) chosen = chosen.where(ofKind(reading, only));
  const records = await chosen.select(['id', 'memberId', 'branchId', 'timeZone', 'inAt']).execute();
  const shifts = await listDutyStates(reading, { from, to });
  const { nameOf, maySee } = await readAudience(reading, { from, to });

  const placeOf = (id: string | null): string | null => (modules.branches ? id : null);
  const lines = new Map<string, Outline>();
  for (const record of records) {
    const displayName = nameOf(record.memberId);
    lines.set(record.id, { ...record, branchId: placeOf(record.branchId), displayName, shifts: [] });
  }
  for (const shift of shifts) {
    const { shiftId: id, memberId, start, end, state } = shift;
    if (!id || !start || !end || !maySee(memberId, shift.branchId)) continue;
    const place = placeOf(shift.branchId);
    const isHere = shift.records.some((record) => !place || record.branchId === place);
    const elsewhere = shift.records.length > 0 && !isHere;
    const shown: LogShift = {
      id,
      start,
      end,
      state,
      elsewhere,
      leftEarly: shift.leftEarly,
    };
    const worked = shift.records.flatMap((record) => lines.get(record.id) ?? []);
    for (const line of worked)
      line.shifts.push({ ...shown, leftEarly: shown.leftEarly && line === worked.at(-1) });
    const hasLine = worked.some((line) => !place || line.branchId === place);
    if (only || hasLine || (branchId && shift.branchId !== branchId)) continue;
    const displayName = nameOf(memberId);
    lines.set(id, {
      id,
      memberId,
      displayName,
      branchId: place,
      timeZone: shift.timeZone,
      inAt: null,
      shifts: [shown],
    });
  }
  return [...lines.values()];
}

/** Shifts in the order of the day, and after them the other records, newest first. */
function compareInBranch(one: Outline, other: Outline): number {
  const [first, second] = [one.shifts[0], other.shifts[0]];
  if (!first !== !second) return first ? -1 : 1;
  if (!first || !second) return compareText(`${other.inAt}${other.id}`, `${one.inAt}${one.id}`);
  return (
    compareText(first.start, second.start) ||
    compareText(orderOfName(one.displayName), orderOfName(other.displayName)) ||
    compareText(`${one.memberId}${one.inAt}`, `${other.memberId}${other.inAt}`)
  );
}

/** One day, branch by branch. The order is worked out here, so a cursor is the number of lines before its page. */
export async function readLog(reading: Reading, query: LogQuery): Promise<Page<LogLine>> {
  const { db, caller, now } = reading;
  const skipped = Number(query.cursor ?? 0);
  if (!Number.isInteger(skipped) || skipped < 0)
    throw invalidField('cursor', commonServerMessages.foreignCursor);
  const linesAt = Map.groupBy(await outlineLog(reading, query), ({ branchId }) => branchId);
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('orgId', '=', caller.organisation.id)
    .orderBy('id')
    .execute();
  const places = [...inNameOrder(branches, ({ name }) => name), { id: null, name: null }];
  const lines = places.flatMap(({ id, name }) =>
    (linesAt.get(id) ?? []).sort(compareInBranch).map((line) => ({ line, branchName: name })),
  );

  const page = lines.slice(skipped, skipped + query.limit);
  const ids = page.flatMap(({ line }) => (line.inAt ? line.id : []));
  const rows =
    ids.length > 0 ? await withNames(db.selectFrom('attendance').where('id', 'in', ids)).execute() : [];
  const recordOf = new Map(rows.map((row) => [row.id, fromRow(row, now)]));
  return {
    items: page.map(({ line: { inAt: _, ...line }, branchName }) => ({
      ...line,
      branchName,
      record: recordOf.get(line.id) ?? null,
    })),
    nextCursor: skipped + page.length < lines.length ? String(skipped + page.length) : null,
  };
}
