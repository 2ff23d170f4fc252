import { Refusal } from '@gig/core/errors';
import { draftEntry, joinPieces, placeEntry, withChanges, type Ownership } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type { TimeEntry } from '@gig/core/time/schemas';
import { inWeek, isSubmittable, SUBMITTED } from '@gig/core/time/weeks';
import { isWriteOf, type QueuedWrite, type WriteOf } from './queue/queuedWrite.ts';

/** Whose entries these are, and who wrote the queue. */
export interface Ledger extends Omit<Ownership, 'id'> {
  writerId: string;
}

export function piecesOf(entries: readonly TimeEntry[], groupId: string): TimeEntry[] {
  return entries.filter((entry) => entry.groupId === groupId);
}

/** What the server is expected to store. Throws the rule that it would refuse with. */
export function foresee(whole: TimeEntry, entries: readonly TimeEntry[], isStop = false): TimeEntry[] {
  const neighbours = entries.filter(({ groupId }) => groupId !== whole.groupId);
  return placeEntry(whole, { neighbours, isStop, pieceId: (index) => `${whole.groupId}/${index}` });
}

function replacing(entries: readonly TimeEntry[], groupId: string, pieces: TimeEntry[]): TimeEntry[] {
  return [...entries.filter((entry) => entry.groupId !== groupId), ...pieces];
}

function afterChange(
  entries: TimeEntry[],
  { params: { id }, body }: WriteOf<typeof timeRoutes.change>,
  { writerId, ...ownership }: Ledger,
): TimeEntry[] {
  const known = joinPieces(piecesOf(entries, id));
  const isRunning = known?.end === null;
  if (body.onlyIfRunning && !isRunning) return entries;
  // An entry that is moved here from another week. Only a change to somebody else's has a reason.
  const isOwnMove = !body.reason && ownership.memberId === writerId;
  const whole = known ?? (isOwnMove && body.start && draftEntry({ ...ownership, id }, { start: body.start }));
  return whole ? replacing(entries, id, foresee(withChanges(whole, body), entries, isRunning)) : entries;
}

function afterWrite(entries: TimeEntry[], write: QueuedWrite, ledger: Ledger): TimeEntry[] {
  const { writerId, ...ownership } = ledger;
  const isTheirs = ({ memberId = writerId }: { memberId?: string }): boolean => memberId === ledger.memberId;

  if (isWriteOf(write, timeRoutes.add)) {
    const { id } = write.body;
    // It is there already if only the answer was lost.
    if (!id || !isTheirs(write.body) || piecesOf(entries, id).length > 0) return entries;
    return [
      ...entries,
      ...(write.answer?.items ?? foresee(draftEntry({ ...ownership, id }, write.body), entries)),
    ];
  }
  if (isWriteOf(write, timeRoutes.change)) {
    return write.answer
      ? replacing(entries, write.params.id, write.answer.items.filter(isTheirs))
      : afterChange(entries, write, ledger);
  }
  if (isWriteOf(write, timeRoutes.remove)) return replacing(entries, write.params.id, []);
  if (isWriteOf(write, timeRoutes.submit) && isTheirs(write.body)) {
    const locked = inWeek(entries, write.body.weekStart).filter(isSubmittable);
    return entries.map((entry) => (locked.includes(entry) ? { ...entry, ...SUBMITTED } : entry));
  }
  return entries;
}

/** One person's entries, in order, as they will be once these writes have arrived. */
export function layOver(
  entries: readonly TimeEntry[],
  writes: readonly QueuedWrite[],
  ledger: Ledger,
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
