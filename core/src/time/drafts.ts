import type { StoredRecord } from '../attendance/schemas.ts';
import { MINUTE_MS } from '../days.ts';
import { payOf, type PaySettings } from '../orgs/paySettings.ts';
import type { Organisation } from '../orgs/schemas.ts';
import { plusMs, type Instant } from '../zone.ts';
import { withAutoBreak } from './autoBreak.ts';
import { draftEntry, isUntouched, takesTime } from './entries.ts';
import { listPunched, stretchOf, type Punched, type Punches } from './punched.ts';
import type { Skip, TimeEntry } from './schemas.ts';
import { findGaps, MAX_ENTRY_MINUTES, meet, splitByDay, uncoveredMinutes, type Stretch } from './spans.ts';

// Untouched drafts are a function of a person's records and their other entries, and are worked out afresh whenever
// either changes. So the order in which punches and edits arrive makes no difference.

export interface DraftSource extends Punches, Pick<StoredRecord, 'orgId' | 'memberId' | 'timeZone'> {
  /** What is not to be drafted again. Null for a record that drafts nothing at all. */
  skips: Skip[] | null;
}

/** What is known of one person around some time. */
export interface Ledger {
  records: readonly DraftSource[];
  entries: readonly TimeEntry[];
}

export type DraftSettings = Pick<PaySettings, 'travelMin' | 'autoBreak'>;

/** Whether a record that finishes now drafts its hours. */
export function isDrafting(organisation: Organisation): boolean {
  return organisation.modules.time && payOf(organisation).draftFromPunches;
}

/** Above twice any minute's number. */
const NEXT_TRY = 2 ** 28;

/** The phone and the server give a draft the same id, so it can be edited or submitted before its check-out syncs. */
function draftId(recordId: string, minute: number, isTravel: boolean, taken: ReadonlySet<string>): string {
  for (let key = 2 * minute + Number(isTravel); ; key += NEXT_TRY) {
    const digits = ((parseInt(recordId.slice(24, 32), 16) ^ key) >>> 0).toString(16).padStart(8, '0');
    const id = recordId.slice(0, 24) + digits + recordId.slice(32);
    if (!taken.has(id)) return id;
  }
}

function upToLongestEntry({ start, end }: Stretch): Stretch[] {
  const cut = plusMs(start, MAX_ENTRY_MINUTES * MINUTE_MS);
  return cut < end ? [{ start, end: cut }, ...upToLongestEntry({ start: cut, end })] : [{ start, end }];
}

interface Part extends Stretch {
  travel: boolean;
  breaks: readonly Stretch[];
}

function draftPart(
  record: DraftSource,
  part: Part,
  covered: readonly Stretch[],
  taken: ReadonlySet<string>,
): TimeEntry[] {
  const { id: recordId, orgId, memberId, branchId, timeZone, skips } = record;
  const { travel, breaks } = part;
  const skipped = (skips ?? [])
    .filter((skip) => skip.travel === travel)
    .map(({ start, end }) => ({ start: start ?? part.start, end: end ?? part.end }));
  // The first keeps its id when the check-in is corrected.
  const idAt = (start: Instant): string =>
    draftId(recordId, start === part.start ? 1 : Date.parse(start) / MINUTE_MS, travel, taken);

  return findGaps(part, [...covered, ...skipped])
    .flatMap(upToLongestEntry)
    .flatMap((gap) => {
      const whole = draftEntry({ id: idAt(gap.start), orgId, memberId, timeZone }, { ...gap, branchId });
      return splitByDay({ ...gap, breakMin: 0 }, timeZone).map((piece) => {
        const minutes = uncoveredMinutes(piece, breaks);
        const breakMin = piece.minutes - minutes;
        return { ...whole, ...piece, id: idAt(piece.start), breakMin, minutes, recordId, travel };
      });
    })
    .filter(({ minutes }) => minutes > 0);
}

function partsOf({ start, end, breaks, travel }: Punched<DraftSource>): Part[] {
  const work = { start, end, breaks, travel: false };
  return travel ? [{ ...travel, breaks: [], travel: true }, work] : [work];
}

/** The stretches that a change can bear on: all that is joined to it by no gap longer than travel may be. */
export function findReach(
  { records, entries }: Ledger,
  changed: readonly Stretch[],
  { travelMin }: DraftSettings,
): Stretch[] {
  const stretches = [...changed, ...records.map(stretchOf), ...entries.filter(takesTime)];
  const chains: Stretch[] = [];
  for (const { start, end } of stretches.sort((a, b) => (a.start < b.start ? -1 : 1))) {
    const last = chains[chains.length - 1];
    if (!last || start > plusMs(last.end, travelMin * MINUTE_MS)) chains.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return chains.filter((chain) => changed.some(({ start }) => chain.start <= start && start <= chain.end));
}

/** The person's entries, with the untouched drafts around these changes as they should now be. */
export function redraft(ledger: Ledger, changed: readonly Stretch[], settings: DraftSettings): TimeEntry[] {
  const reach = findReach(ledger, changed, settings);
  const isReached = (at: Instant): boolean => reach.some(({ start, end }) => start <= at && at <= end);
  const sourceIds = new Set(ledger.records.filter(({ skips }) => skips).map(({ id }) => id));
  const byHand = ledger.entries.filter(takesTime).filter((entry) => !isUntouched(entry));
  const kept = ledger.entries.filter((entry) => {
    if (!isUntouched(entry) || !takesTime(entry) || !isReached(entry.start)) return true;
    // A phone may hold a draft without its record.
    return !sourceIds.has(entry.recordId ?? '') && !byHand.some((other) => meet(entry, other));
  });

  const taken = new Set(kept.map(({ id }) => id));
  const covered: Stretch[] = kept.filter(takesTime);
  const drafts: TimeEntry[] = [];
  for (const punched of listPunched(ledger.records, settings.travelMin)) {
    if (!punched.record.skips || !isReached(punched.start)) continue;
    for (const part of partsOf(punched)) {
      drafts.push(...draftPart(punched.record, part, covered, taken));
      // Of two records that overlap, the earlier has the minutes that they share.
      covered.push(part);
    }
  }

  const { autoBreak } = settings;
  const placed = autoBreak ? withAutoBreak(drafts, kept.filter(takesTime), autoBreak) : drafts;
  return [...kept, ...stayingInGroups(placed, ledger.entries, kept)];
}

/** The open piece of a night stays one entry with its locked piece. */
function stayingInGroups(
  drafts: readonly TimeEntry[],
  before: readonly TimeEntry[],
  kept: readonly TimeEntry[],
): TimeEntry[] {
  const keptGroups = new Set(kept.map(({ groupId }) => groupId));
  const groupOf = new Map(before.map(({ id, groupId }) => [id, groupId]));
  return drafts.map((draft) => {
    const groupId = groupOf.get(draft.id);
    return groupId && keptGroups.has(groupId) ? { ...draft, groupId } : draft;
  });
}
