import { attendanceRoutes } from '@gig/core/attendance/routes';
import { Refusal } from '@gig/core/errors';
import { payOf } from '@gig/core/orgs/paySettings';
import type { Organisation } from '@gig/core/orgs/schemas';
import { keepsZone, openPieces, partsOf, requireOneEntry, settleChanges } from '@gig/core/time/changes';
import { isDrafting, type DraftSource, type Ledger } from '@gig/core/time/drafts';
import { draftEntry, isUntouched, placeEntry, withChanges } from '@gig/core/time/entries';
import { followEntry, followRecord } from '@gig/core/time/following';
import { isFinished } from '@gig/core/time/punched';
import { timeRoutes } from '@gig/core/time/routes';
import type { NewTimeEntry, TimeEntry, TimeEntryChanges } from '@gig/core/time/schemas';
import { entriesToSubmit, inWeek, SUBMITTED, weekAsSeen } from '@gig/core/time/weeks';
import { isWriteOf, type QueuedWrite, type WriteOf } from '../queue/queuedWrite.ts';

/** Whose entries these are, and who wrote the queue. */
export interface OverlayContext {
  organisation: Organisation;
  memberId: string;
  writerId: string;
  zoneOfBranch: (branchId: string | null | undefined) => string;
}

function newEntry(
  id: string,
  fields: NewTimeEntry,
  { organisation, memberId, zoneOfBranch }: OverlayContext,
): TimeEntry {
  return draftEntry(
    { id, orgId: organisation.id, memberId, timeZone: zoneOfBranch(fields.branchId) },
    fields,
  );
}

export function piecesOf(entries: readonly TimeEntry[], groupId: string): TimeEntry[] {
  return entries.filter((entry) => entry.groupId === groupId);
}

/** What the server is expected to store. Throws the rule that it would refuse with. */
export function previewEntry(whole: TimeEntry, entries: readonly TimeEntry[], isStop = false): TimeEntry[] {
  const neighbours = entries.filter((other) => other.groupId !== whole.groupId && !isUntouched(other));
  return placeEntry(whole, { neighbours, isStop, pieceId: (index) => `${whole.groupId}/${index}` });
}

function replacing(entries: readonly TimeEntry[], groupId: string, pieces: TimeEntry[]): TimeEntry[] {
  return [...entries.filter((entry) => entry.groupId !== groupId), ...pieces];
}

/** The entry that a change leaves. The app sends every field in `seen`, so none is missing. */
export function fieldsAfter({ seen, ...changes }: TimeEntryChanges): TimeEntryChanges {
  return {
    ...seen,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
}

function afterChange(
  entries: readonly TimeEntry[],
  { params: { id }, body }: WriteOf<typeof timeRoutes.change>,
  context: OverlayContext,
): readonly TimeEntry[] {
  const pieces = piecesOf(entries, id);
  const isRunning = pieces[0]?.end === null;
  const isOwn = context.memberId === context.writerId;
  if (body.onlyIfRunning && !isRunning) return entries;
  if (pieces.length === 0) {
    // An entry that is moved here from another week. Only a change to somebody else's has a reason.
    const { start, ...fields } = fieldsAfter(body);
    if (!isOwn || body.reason || !start) return entries;
    return [...entries, ...previewEntry(newEntry(id, { ...fields, start }, context), entries)];
  }
  const parts = partsOf(pieces, isOwn);
  const whole = withChanges(parts.whole, settleChanges(body, parts));
  const timeZone = keepsZone(parts, whole.branchId) ? whole.timeZone : context.zoneOfBranch(whole.branchId);
  const changed = previewEntry({ ...whole, timeZone }, entries, isRunning);
  if (parts.locked.length > 0) requireOneEntry([...parts.locked, ...changed]);
  return replacing(entries, id, [...parts.locked, ...changed]);
}

function entriesAfter(
  entries: readonly TimeEntry[],
  write: QueuedWrite,
  context: OverlayContext,
): readonly TimeEntry[] {
  const { writerId } = context;
  const isTheirs = ({ memberId = writerId }: { memberId?: string }): boolean => memberId === context.memberId;

  if (isWriteOf(write, timeRoutes.add)) {
    const { id } = write.body;
    // It is there already if only the answer was lost.
    if (!id || !isTheirs(write.body) || piecesOf(entries, id).length > 0) return entries;
    return [...entries, ...(write.answer?.items ?? previewEntry(newEntry(id, write.body, context), entries))];
  }
  if (isWriteOf(write, timeRoutes.change)) {
    return write.answer
      ? replacing(entries, write.params.id, write.answer.items.filter(isTheirs))
      : afterChange(entries, write, context);
  }
  if (isWriteOf(write, timeRoutes.remove)) {
    const removed = openPieces(piecesOf(entries, write.params.id), context.memberId === writerId);
    return entries.filter((entry) => !removed.includes(entry));
  }
  if (isWriteOf(write, timeRoutes.submit) && isTheirs(write.body)) {
    const locked = entriesToSubmit(inWeek(entries, weekAsSeen(write.body)), write.body);
    return entries.map((entry) => (locked.includes(entry) ? { ...entry, ...SUBMITTED } : entry));
  }
  return entries;
}

/** The finished record that a check-out or a break went to. It may be another than the one that it names. */
function recordOf(write: QueuedWrite, records: readonly DraftSource[]): DraftSource | undefined {
  if (!isWriteOf(write, attendanceRoutes.checkOut) && !isWriteOf(write, attendanceRoutes.break))
    return undefined;
  const id = write.answer?.id ?? write.params.id;
  const finished = records.filter(isFinished);
  return finished.find((record) => record.id === id) ?? finished.find(({ outAt }) => outAt === write.body.at);
}

function afterWrite(ledger: Ledger, write: QueuedWrite, context: OverlayContext): Ledger {
  const { organisation } = context;
  const record = recordOf(write, ledger.records);
  if (record) {
    const drafts = isWriteOf(write, attendanceRoutes.checkOut) && isDrafting(organisation);
    return followRecord(ledger, { after: record }, drafts, payOf(organisation));
  }
  const entries = entriesAfter(ledger.entries, write, context);
  if (entries === ledger.entries || isWriteOf(write, timeRoutes.submit)) return { ...ledger, entries };
  const before = ledger.entries.filter((entry) => !entries.includes(entry));
  const after = entries.filter((entry) => !ledger.entries.includes(entry));
  return followEntry({ ...ledger, entries }, before, after, payOf(organisation));
}

/** One person's entries, in order, as they will be once these writes have arrived. The records show them already. */
export function layOver(
  ledger: Ledger,
  writes: readonly QueuedWrite[],
  context: OverlayContext,
): TimeEntry[] {
  let result = ledger;
  for (const write of writes) {
    try {
      result = afterWrite(result, write, context);
    } catch (error) {
      // A write that the server will refuse must not be counted. It stays listed among the unsent.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return [...result.entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}
