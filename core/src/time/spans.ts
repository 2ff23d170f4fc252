import { plusDays, type Day } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import { meet, minutesOf, type Stretch } from '../minutes.ts';
import { dayIn, msBetween, startOfDay, timeIn, type Instant } from '../zone.ts';
import { timeMessages } from './messages.ts';

export { meet, wholeMinute, type Stretch } from '../minutes.ts';

export const MAX_ENTRY_MINUTES = 16 * 60;

export interface WorkSpan extends Stretch {
  breakMin: number;
}

export interface DayPiece extends WorkSpan {
  day: Day;
  minutes: number;
}

/** What a span may run into. */
export interface Neighbour {
  start: Instant;
  end: Instant | null;
  held: boolean;
  timeZone: string;
}

export function workedMinutes(span: WorkSpan): number {
  return minutesOf(span) - span.breakMin;
}

/** Entries that only touch do not overlap. Running and held timers take up no time yet. */
export function overlaps(span: Stretch, other: Neighbour): boolean {
  return other.end !== null && !other.held && meet(span, { start: other.start, end: other.end });
}

/** The first rule that the span breaks. */
export function findFault(span: WorkSpan, neighbours: readonly Neighbour[]): Refusal | undefined {
  if (span.end <= span.start) return invalidField('end', timeMessages.endBeforeStart);
  const minutes = workedMinutes(span);
  if (minutes <= 0) return invalidField('breakMin', timeMessages.breakTooLong);
  if (minutes > MAX_ENTRY_MINUTES) return invalidField('end', timeMessages.tooLong);

  const clash = neighbours.find((other) => overlaps(span, other));
  if (!clash?.end) return undefined;
  const message = timeMessages.overlap({
    from: timeIn(clash.start, clash.timeZone),
    to: timeIn(clash.end, clash.timeZone),
  });
  return new Refusal('overlap', message, { start: message });
}

/** Cuts at each midnight. The break comes off the longest piece and spills over; an empty piece is dropped. */
export function splitByDay({ start, end, breakMin }: WorkSpan, zone: string): DayPiece[] {
  const pieces: DayPiece[] = [];
  for (let day = dayIn(start, zone), from = start; from < end; day = plusDays(day, 1)) {
    const midnight = startOfDay(plusDays(day, 1), zone);
    // Where the clocks go back across midnight, a date returns after the next one has begun.
    if (midnight <= from) continue;
    const piece = { start: from, end: midnight < end ? midnight : end, breakMin: 0 };
    pieces.push({ ...piece, day, minutes: workedMinutes(piece) });
    from = piece.end;
  }

  let breakLeft = breakMin;
  for (const piece of [...pieces].sort((a, b) => b.minutes - a.minutes || msBetween(b.start, a.start))) {
    piece.breakMin = Math.min(breakLeft, piece.minutes);
    piece.minutes -= piece.breakMin;
    breakLeft -= piece.breakMin;
  }
  return pieces.filter(({ minutes }) => minutes > 0);
}

/** The parts of a stretch that none of the others covers, in order. */
export function findGaps(stretch: Stretch, others: readonly Stretch[]): Stretch[] {
  const covering = others
    .filter((other) => other.start < other.end && meet(stretch, other))
    .sort((a, b) => (a.start < b.start ? -1 : 1));
  const gaps = [];
  let from = stretch.start;
  for (const { start, end } of covering) {
    gaps.push({ start: from, end: start });
    if (end > from) from = end;
  }
  return [...gaps, { start: from, end: stretch.end }].filter(({ start, end }) => start < end);
}

export function uncoveredMinutes(stretch: Stretch, others: readonly Stretch[]): number {
  return findGaps(stretch, others).reduce((sum, gap) => sum + minutesOf(gap), 0);
}
