import { MINUTE_MS } from '../days.ts';
import { msBetween, type Instant } from '../zone.ts';
import { takesTime } from './entries.ts';
import type { TimeEntry } from './schemas.ts';
import { findGaps, overlaps, wholeMinute, type WorkSpan } from './spans.ts';

/** The walk from the gate to pressing Start is no part to log. */
const LEAST_GAP_MS = 5 * MINUTE_MS;

/** A finished attendance record. */
export interface FinishedRecord {
  inAt: Instant;
  outAt: Instant;
  branchId: string | null;
}

export interface PartToLog {
  kind: 'whole' | 'timer' | 'gap';
  span: WorkSpan;
  /** The running timer that saving this part stops. */
  entry?: TimeEntry;
}

export function isFinished<Row extends { outAt: Instant | null; voided: boolean }>(
  record: Row,
): record is Row & { outAt: Instant } {
  return record.outAt !== null && !record.voided;
}

function spanOf({ inAt, outAt }: FinishedRecord): WorkSpan {
  return { start: wholeMinute(inAt), end: wholeMinute(outAt), breakMin: 0 };
}

function isWorthLogging({ start, end }: Pick<WorkSpan, 'start' | 'end'>): boolean {
  return msBetween(start, end) >= LEAST_GAP_MS;
}

/** Somebody worked this shift, and no entry would pay them for any of it. */
export function hasNoHours(record: FinishedRecord, logged: readonly TimeEntry[]): boolean {
  const span = spanOf(record);
  return isWorthLogging(span) && !logged.some((entry) => overlaps(span, entry));
}

/** What of a shift is still to log: a running timer to stop, and whatever no entry covers. */
export function partsToLog(
  record: FinishedRecord,
  logged: readonly TimeEntry[],
  timer: TimeEntry | null,
): PartToLog[] {
  const span = spanOf(record);
  const stopped = timer && timer.start < span.end ? [{ ...timer, end: span.end }] : [];
  const covering = [...logged, ...stopped].filter((entry) => overlaps(span, entry));
  if (covering.length === 0) return [{ kind: 'whole', span }];
  return [
    ...stopped.map((span): PartToLog => ({ kind: 'timer', span, entry: timer ?? undefined })),
    ...findGaps(span, covering.filter(takesTime))
      .filter(isWorthLogging)
      .map((gap): PartToLog => ({ kind: 'gap', span: { ...gap, breakMin: 0 } })),
  ];
}
