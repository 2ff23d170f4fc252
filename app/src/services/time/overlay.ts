import { Refusal } from '@gig/core/errors';
import { openPieces, partsOf, requireOneEntry, settleChanges } from '@gig/core/time/changes';
import { draftEntry, placeEntry, withChanges, type Ownership } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type { TimeEntry, TimeEntryChanges } from '@gig/core/time/schemas';
import { entriesToSubmit, inWeek, SUBMITTED, weekAsSeen } from '@gig/core/time/weeks';
import { isWriteOf, type QueuedWrite, type WriteOf } from '../queue/queuedWrite.ts';

/** Whose entries these are, and who wrote the queue. */
export interface OverlayContext extends Omit<Ownership, 'id'> {
  writerId: string;
}

export function piecesOf(entries: readonly TimeEntry[], groupId: string): TimeEntry[] {
  return entries.filter((entry) => entry.groupId === groupId);
}

/** What the server is expected to store. Throws the rule that it would refuse with. */
export function previewEntry(whole: TimeEntry, entries: readonly TimeEntry[], isStop = false): TimeEntry[] {
  const neighbours = entries.filter(({ groupId }) => groupId !== whole.groupId);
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
  entries: TimeEntry[],
  { params: { id }, body }: WriteOf<typeof timeRoutes.change>,
  { writerId, ...ownership }: OverlayContext,
): TimeEntry[] {
  const pieces = piecesOf(entries, id);
  const isRunning = pieces[0]?.end === null;
  const isOwn = ownership.memberId === writerId;
  if (body.onlyIfRunning && !isRunning) return entries;
  if (pieces.length === 0) {
    // An entry that is moved here from another week. Only a change to somebody else's has a reason.
    const { start, ...fields } = fieldsAfter(body);
    if (!isOwn || body.reason || !start) return entries;
    return [...entries, ...previewEntry(draftEntry({ ...ownership, id }, { ...fields, start }), entries)];
  }
  const parts = partsOf(pieces, isOwn);
  const changed = previewEntry(withChanges(parts.whole, settleChanges(body, parts)), entries, isRunning);
  if (parts.locked.length > 0) requireOneEntry([...parts.locked, ...changed]);
  return replacing(entries, id, [...parts.locked, ...changed]);
}

function afterWrite(entries: TimeEntry[], write: QueuedWrite, ledger: OverlayContext): TimeEntry[] {
  const { writerId, ...ownership } = ledger;
  const isTheirs = ({ memberId = writerId }: { memberId?: string }): boolean => memberId === ledger.memberId;

  if (isWriteOf(write, timeRoutes.add)) {
    const { id } = write.body;
    // It is there already if only the answer was lost.
    if (!id || !isTheirs(write.body) || piecesOf(entries, id).length > 0) return entries;
    return [
      ...entries,
      ...(write.answer?.items ?? previewEntry(draftEntry({ ...ownership, id }, write.body), entries)),
    ];
  }
  if (isWriteOf(write, timeRoutes.change)) {
    return write.answer
      ? replacing(entries, write.params.id, write.answer.items.filter(isTheirs))
      : afterChange(entries, write, ledger);
  }
  if (isWriteOf(write, timeRoutes.remove)) {
    const removed = openPieces(piecesOf(entries, write.params.id), ledger.memberId === writerId);
    return entries.filter((entry) => !removed.includes(entry));
  }
  if (isWriteOf(write, timeRoutes.submit) && isTheirs(write.body)) {
    const locked = entriesToSubmit(inWeek(entries, weekAsSeen(write.body)), write.body);
    return entries.map((entry) => (locked.includes(entry) ? { ...entry, ...SUBMITTED } : entry));
  }
  return entries;
}

/** One person's entries, in order, as they will be once these writes have arrived. */
export function layOver(
  entries: readonly TimeEntry[],
  writes: readonly QueuedWrite[],
  ledger: OverlayContext,
): TimeEntry[] {
  let result = [...entries];
  for (const write of writes) {
    try {
      result = afterWrite(result, write, ledger);
    } catch (error) {
      // A write that the server will refuse must not be counted. It stays listed among the unsent.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return result.sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}
