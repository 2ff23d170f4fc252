import { isSame } from '../edits.ts';
import { redraft, type DraftSettings, type DraftSource, type Ledger } from './drafts.ts';
import { isUntouched, takesTime } from './entries.ts';
import { isFinished, stretchOf, type Punches } from './punched.ts';
import type { Skip, TimeEntry } from './schemas.ts';
import type { Stretch } from './spans.ts';

// How drafts follow each kind of change. The ledger that is passed in holds the change already.

/**
 * The record's skips, once these drafts are no longer its to change. One that reached an end of the record speaks for
 * that end, wherever a correction moves it.
 */
function skipsAfter(record: DraftSource, drafts: readonly TimeEntry[]): Skip[] | null {
  const stretch = stretchOf(record);
  const skips = record.skips && [...record.skips];
  for (const { recordId, edited, travel, start, end } of drafts.filter(takesTime)) {
    if (!skips || recordId !== record.id || edited) continue;
    const skip = {
      travel,
      start: travel || start > stretch.start ? start : null,
      end: travel || end < stretch.end ? end : null,
    };
    if (!skips.some((other) => isSame(other, skip))) skips.push(skip);
  }
  return skips;
}

function withSkips(ledger: Ledger, recordId: string, change: (record: DraftSource) => Skip[] | null): Ledger {
  const records = ledger.records.map((record) =>
    record.id === recordId ? { ...record, skips: change(record) } : record,
  );
  return { ...ledger, records };
}

export interface RecordChange {
  /** Left out for a record that is new. */
  before?: Punches;
  after: Punches;
}

/** Where the record was and where it is, as far as it counted. */
export function stretchesOfChange({ before, after }: RecordChange): Stretch[] {
  const stretches = [before, after].flatMap((record) =>
    record && isFinished(record) ? [stretchOf(record)] : [],
  );
  return stretches.length > 1 && isSame(stretches[0], stretches[1]) ? stretches.slice(1) : stretches;
}

/** `isDrafting` says whether records draft their hours at present. One that finished earlier goes on as it began. */
export function followRecord(
  ledger: Ledger,
  change: RecordChange,
  isDrafting: boolean,
  settings: DraftSettings,
): Ledger {
  const { before, after } = change;
  const wasFinished = !!before && isFinished(before);
  const locked = ledger.entries.filter((entry) => !isUntouched(entry));
  const marked = withSkips(ledger, after.id, (record) => {
    if (wasFinished) return skipsAfter({ ...record, inAt: before.inAt, outAt: before.outAt }, locked);
    return record.skips ?? (isDrafting ? [] : null);
  });
  return { ...marked, entries: redraft(marked, stretchesOfChange(change), settings) };
}

/** Drafts all of a record that no entry covers, whenever it finished and whatever was deleted. */
export function draftAfresh(ledger: Ledger, record: Punches, settings: DraftSettings): Ledger {
  const marked = withSkips(ledger, record.id, () => []);
  return { ...marked, entries: redraft(marked, [stretchOf(record)], settings) };
}

/** For an entry that was added, changed or deleted: its pieces before and after. */
export function followEntry(
  ledger: Ledger,
  before: readonly TimeEntry[],
  after: readonly TimeEntry[],
  settings: DraftSettings,
): Ledger {
  const records = ledger.records.map((record) => ({ ...record, skips: skipsAfter(record, before) }));
  const changed = [...before, ...after].filter(takesTime);
  return { records, entries: redraft({ ...ledger, records }, changed, settings) };
}
