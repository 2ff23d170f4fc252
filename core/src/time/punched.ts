import { breaksOf } from '../attendance/breaks.ts';
import type { StoredRecord } from '../attendance/schemas.ts';
import { MINUTE_MS } from '../days.ts';
import { msBetween, type Instant } from '../zone.ts';
import { wholeMinute, type Stretch } from './spans.ts';

// The time that a person's records account for, in whole minutes as the clock showed them.

export type Punches = Pick<StoredRecord, 'id' | 'branchId' | 'inAt' | 'outAt' | 'voided' | 'breaks'>;

export interface Punched<Row> extends Stretch {
  record: Row;
  breaks: Stretch[];
  /** The way here from the record before. */
  travel: Stretch | undefined;
}

export function isFinished<Row extends Pick<Punches, 'outAt' | 'voided'>>(
  record: Row,
): record is Row & { outAt: Instant } {
  return record.outAt !== null && !record.voided;
}

export function stretchOf({ inAt, outAt }: Pick<Punches, 'inAt' | 'outAt'>): Stretch {
  return { start: wholeMinute(inAt), end: wholeMinute(outAt ?? inAt) };
}

function travelTo(
  to: Stretch,
  branchId: string | null,
  from: Punched<Punches>,
  maxMin: number,
): Stretch | undefined {
  const isMove = !!branchId && !!from.record.branchId && branchId !== from.record.branchId;
  const gapMin = msBetween(from.end, to.start) / MINUTE_MS;
  return isMove && gapMin > 0 && gapMin <= maxMin ? { start: from.end, end: to.start } : undefined;
}

/** One person's finished records, in an order that does not depend on when they arrived. */
export function listPunched<Row extends Punches>(records: readonly Row[], travelMin: number): Punched<Row>[] {
  const finished = records.filter(isFinished).sort((a, b) => (a.inAt + a.id < b.inAt + b.id ? -1 : 1));
  let lastLeft: Punched<Row> | undefined;
  return finished.map((record) => {
    const stretch = stretchOf(record);
    const travel = lastLeft && travelTo(stretch, record.branchId, lastLeft, travelMin);
    const punched = { ...stretch, record, breaks: breaksOf(record), travel };
    if (!lastLeft || punched.end >= lastLeft.end) lastLeft = punched;
    return punched;
  });
}
