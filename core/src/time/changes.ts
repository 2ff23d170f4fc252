import { isSame, mergeEdit, type Values } from '../edits.ts';
import { notFound, Refusal } from '../errors.ts';
import { findLock, joinPieces } from './entries.ts';
import { timeMessages } from './messages.ts';
import { MAX_BREAK_MINUTES, type TimeEntry, type TimeEntryChanges } from './schemas.ts';
import { findFault } from './spans.ts';

// A night across two weeks can be locked in one and open in the other. A change is then to the open part alone.

export interface EntryParts {
  open: TimeEntry[];
  locked: TimeEntry[];
  /** The open pieces, joined. */
  whole: TimeEntry;
}

export type EditedFields = Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'taskId' | 'branchId' | 'note'>;

export function editedFieldsOf({ start, end, breakMin, taskId, branchId, note }: TimeEntry): EditedFields {
  return { start, end, breakMin, taskId, branchId, note };
}

export function openPieces(pieces: readonly TimeEntry[], isOwn: boolean): TimeEntry[] {
  return pieces.filter((piece) => !findLock([piece], isOwn));
}

/** Throws the lock if no piece is open. */
export function partsOf(pieces: readonly TimeEntry[], isOwn: boolean): EntryParts {
  const open = openPieces(pieces, isOwn);
  const whole = joinPieces(open);
  if (!whole) throw findLock(pieces, isOwn) ?? notFound();
  return { open, whole, locked: pieces.filter((piece) => !open.includes(piece)) };
}

/** Times that are given for the whole night, with its locked end as it is, mean the rest of it. */
function lessLockedPart(changes: TimeEntryChanges, { whole, locked }: EntryParts): TimeEntryChanges {
  const fixed = joinPieces(locked);
  const edge = fixed && (fixed.start < whole.start ? 'start' : 'end');
  if (!edge || changes[edge] !== fixed[edge]) return changes;
  const breakMin = changes.breakMin && Math.max(0, changes.breakMin - fixed.breakMin);
  return { ...changes, [edge]: undefined, breakMin };
}

/** The changes to make to the open part. Throws if they clash with somebody else's, or reach into the locked part. */
export function settleChanges(sent: TimeEntryChanges, parts: EntryParts): TimeEntryChanges {
  const changes = mergeEdit(editedFieldsOf(parts.whole), lessLockedPart(sent, parts));
  const fixed = joinPieces(parts.locked);
  if (!fixed?.end) return changes;
  const times = [changes.start, changes.end].filter((at) => at !== undefined);
  const { start, end } = fixed;
  if (times.every((at) => (start < parts.whole.start ? at >= end : at <= start))) return changes;
  throw new Refusal('locked', timeMessages.crossesLockedPart);
}

/** An entry takes the zone of a branch that it is moved to, unless a locked piece holds it to the one that they share. */
export function keepsZone({ whole, locked }: EntryParts, branchId: string | null): boolean {
  return branchId === whole.branchId || locked.length > 0;
}

/** Both parts must still make one entry, as they are changed together once both are open. */
export function requireOneEntry(pieces: readonly TimeEntry[]): void {
  const {
    start,
    end,
    breakMin = 0,
  } = joinPieces([...pieces].sort((a, b) => (a.start < b.start ? -1 : 1))) ?? {};
  if (!start || !end) return;
  const fault = findFault({ start, end, breakMin }, []);
  if (fault) throw fault;
  if (breakMin > MAX_BREAK_MINUTES) throw new Refusal('locked', timeMessages.farFromLockedPart);
}

/** Nobody deletes other hours than those that they were asked about. */
export function requireAsSeen(whole: TimeEntry, seen: Values = {}): void {
  const current: Values = editedFieldsOf(whole);
  if (Object.keys(current).every((name) => !(name in seen) || isSame(current[name], seen[name]))) return;
  throw new Refusal('version_conflict', timeMessages.changedMeanwhile);
}
