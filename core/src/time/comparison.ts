import { MAX_RECORD_MS } from '../attendance/corrections.ts';
import { lacksStart } from '../attendance/standing.ts';
import { daysBetween, MINUTE_MS, type Day } from '../days.ts';
import { plusMs } from '../zone.ts';
import { takesTime } from './entries.ts';
import { isFinished, listPunched, stretchOf, type Punches } from './punched.ts';
import type { TimeEntry } from './schemas.ts';
import { meet, uncoveredMinutes, wholeMinute, type Stretch } from './spans.ts';

/** Hours may be this far from their punches. */
export const TOLERANCE_MINUTES = 15;

export type ComparedRecord = Punches & { day: Day };
export type ComparedEntry = Pick<
  TimeEntry,
  'groupId' | 'day' | 'start' | 'end' | 'breakMin' | 'held' | 'recordId' | 'travel' | 'edited'
>;

/**
 * `unpunched` is typed hours on a day with no record, nor a void one under them. `unfinished` is a day with a record that
 * has no check-out, and no difference in the rest of it.
 */
export type Verdict = 'match' | 'differs' | 'no_hours' | 'unpunched' | 'unfinished';

/** One working day. A night belongs to it whole. */
export interface Comparison<Row, Entry> {
  day: Day;
  records: Row[];
  entries: Entry[];
  /** Finished records that no hours cover at all. */
  withNoHours: Row[];
  /** Logged outside the punches, breaks and travel aside. */
  extraMinutes: number;
  /** Punched and not logged, in the records that have some hours. */
  missingMinutes: number;
  verdict: Verdict;
}

function verdictOf(
  compared: Omit<Comparison<ComparedRecord, ComparedEntry>, 'verdict'>,
  voided: readonly Stretch[],
): Verdict {
  const { records, entries, withNoHours, extraMinutes, missingMinutes } = compared;
  const hadRecord = (entry: ComparedEntry): boolean =>
    !!entry.recordId || (takesTime(entry) && voided.some((stretch) => meet(entry, stretch)));
  if (records.length === 0 && !entries.some(hadRecord)) return 'unpunched';
  if (Math.max(extraMinutes, missingMinutes) > TOLERANCE_MINUTES) return 'differs';
  if (!records.every(isFinished)) return 'unfinished';
  return withNoHours.length > 0 ? 'no_hours' : 'match';
}

/** All that a record with no check-out may turn out to account for. */
function reachOf({ inAt }: Punches, travelMin: number): Stretch {
  const start = wholeMinute(inAt);
  return { start: plusMs(start, -travelMin * MINUTE_MS), end: plusMs(start, MAX_RECORD_MS) };
}

/** Holds one person's hours against their punches, for each day that has either. Rejected hours count here. */
export function compareWithPunches<Row extends ComparedRecord, Entry extends ComparedEntry>(
  records: readonly Row[],
  entries: readonly Entry[],
  travelMin: number,
): Comparison<Row, Entry>[] {
  const days = new Map<Day, Omit<Comparison<Row, Entry>, 'verdict'>>();
  function on(day: Day): Omit<Comparison<Row, Entry>, 'verdict'> {
    const empty = { day, records: [], entries: [], withNoHours: [], extraMinutes: 0, missingMinutes: 0 };
    const compared = days.get(day) ?? empty;
    days.set(day, compared);
    return compared;
  }

  const punched = listPunched(records, travelMin);
  const logged = entries.filter(takesTime).sort((a, b) => (a.start < b.start ? -1 : 1));
  const accounted = punched.flatMap((each) => (each.travel ? [each.travel, each] : [each]));
  for (const record of records) if (!record.voided) on(record.day).records.push(record);

  for (const each of punched) {
    const { record, breaks } = each;
    const covering = logged.filter((entry) => meet(entry, each));
    if (covering.length > 0)
      on(record.day).missingMinutes += uncoveredMinutes(each, [...covering, ...breaks]);
    else if (lacksStart(record) || uncoveredMinutes(each, breaks) > 0)
      on(record.day).withNoHours.push(record);
  }

  const dayOfGroup = new Map<string, Day>();
  for (const entry of logged) {
    // A record that was moved to quite another day is no longer what these hours are held against.
    const source = punched.find(
      ({ record }) => record.id === entry.recordId && Math.abs(daysBetween(record.day, entry.day)) <= 1,
    );
    const worked = source ?? punched.find((each) => meet(entry, each));
    const compared = on(worked?.record.day ?? dayOfGroup.get(entry.groupId) ?? entry.day);
    dayOfGroup.set(entry.groupId, compared.day);
    compared.entries.push(entry);
    // Travel stays aside when its setting is changed later.
    if (entry.travel && !entry.edited && source) continue;
    const unknown = compared.records.filter(({ outAt }) => !outAt).map((open) => reachOf(open, travelMin));
    compared.extraMinutes += Math.max(
      0,
      uncoveredMinutes(entry, [...accounted, ...unknown]) - entry.breakMin,
    );
  }

  const voided = records.filter((record) => record.voided).map(stretchOf);
  return [...days.values()]
    .map((compared) => ({ ...compared, verdict: verdictOf(compared, voided) }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}
