import { Refusal } from '../errors.ts';
import { minutesOf, wholeMinute, type Stretch } from '../minutes.ts';
import { msBetween, plusMs, type Instant } from '../zone.ts';
import { attendanceMessages } from './messages.ts';
import type { Break, BreakPress, StoredRecord } from './schemas.ts';

const MAX_BREAKS = 20;

/** A record that an earlier release stored on a phone has no such field. */
type WithBreaks = Partial<Pick<StoredRecord, 'breaks'>>;

export function runningBreak({ breaks = [] }: WithBreaks): Break | undefined {
  return breaks.find(({ end }) => end === null);
}

export function mayStartBreak({ breaks = [] }: WithBreaks): boolean {
  return breaks.length < MAX_BREAKS;
}

/** Ends the break that was running at that moment, also one that a later check-out has ended since. */
export function endBreak({ breaks = [] }: WithBreaks, at: Instant): Break[] {
  return breaks.map(({ start, end }) => ({ start, end: start <= at && (!end || at < end) ? at : end }));
}

function startBreak({ breaks = [], outAt }: WithBreaks & Pick<StoredRecord, 'outAt'>, at: Instant): Break[] {
  const earlier = breaks.filter(({ start }) => start <= at);
  const later = breaks.slice(earlier.length);
  const isKnown = earlier.some(({ start, end }) => start === at || !end || at < end);
  if (isKnown) return breaks;
  if (!mayStartBreak({ breaks }))
    throw new Refusal('limit_reached', attendanceMessages.tooManyBreaks({ count: MAX_BREAKS }));
  // One that is pressed after the record's end is kept, as a check-out that is still on its way may move that end.
  const end = later[0]?.start ?? (outAt && at < outAt ? outAt : null);
  return [...earlier, { start: at, end }, ...later];
}

/** When a press arrives makes no difference, and neither does a second one of the same kind. */
export function pressBreak<Row extends StoredRecord>(record: Row, press: BreakPress): Row {
  const at = plusMs(press.at, press.earlierSkewMs ?? msBetween(record.inPhoneAt ?? record.inAt, record.inAt));
  return { ...record, breaks: press.action === 'start' ? startBreak(record, at) : endBreak(record, at) };
}

type Timed = WithBreaks & Pick<StoredRecord, 'inAt' | 'outAt'>;

/** A finished record's breaks in whole minutes, as far as they lie within its times, which may have been corrected. */
export function breaksOf({ breaks = [], inAt, outAt }: Timed): Stretch[] {
  if (!outAt) return [];
  return breaks
    .map(({ start, end }) => ({
      start: wholeMinute(start > inAt ? start : inAt),
      end: wholeMinute(end && end < outAt ? end : outAt),
    }))
    .filter(({ start, end }) => start < end);
}

export function minutesOfBreaks(record: Timed): number {
  return breaksOf(record).reduce((sum, each) => sum + minutesOf(each), 0);
}
