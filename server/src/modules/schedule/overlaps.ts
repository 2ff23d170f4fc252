import { patternShifts } from '@gig/core/calendar/patterns';
import type { PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import { plusDays, type Day } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { firstClash, LAST_DAY, REACH_DAYS } from '@gig/core/schedule/patterns';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import { overlaps } from '@gig/core/schedule/times';
import type { Reading } from '../../platform/http/context.ts';
import { listPatterns, listShifts, listStoredShifts } from '../calendar/index.ts';
import { readMember } from '../people/index.ts';

// One person's shifts never overlap: not drafts, and not those that a pattern will make in some later year.

export const MAX_PATTERNS = 10;

/** The dates whose shifts could overlap one on these. */
export function withinReach(from: Day, to: Day): DayRange {
  return { from: plusDays(from, -REACH_DAYS), to: plusDays(to, REACH_DAYS) };
}

async function overlapOn({ db }: Reading, memberId: string, day: Day, field: string): Promise<Refusal> {
  const message = scheduleServerMessages.overlap({ name: (await readMember(db, memberId)).displayName, day });
  return new Refusal('overlap', message, { [field]: message });
}

export async function findOverlap(
  { db, caller }: Reading,
  shift: PlannedShift,
): Promise<PlannedShift | undefined> {
  if (!shift.memberId) return undefined;
  const nearby = { ...withinReach(shift.day, shift.day), memberIds: [shift.memberId], withDrafts: true };
  const theirs = await listShifts(db, caller.organisation.id, nearby);
  return theirs.find((other) => other.id !== shift.id && overlaps(shift, other));
}

export async function requireNoOverlap(reading: Reading, shift: PlannedShift): Promise<void> {
  const other = await findOverlap(reading, shift);
  if (other?.memberId) throw await overlapOn(reading, other.memberId, other.day, 'start');
}

function meets(pattern: ShiftPattern, shift: PlannedShift): boolean {
  const days = shift.timeZone === pattern.timeZone ? 1 : REACH_DAYS;
  const nearby = { from: plusDays(shift.day, -days), to: plusDays(shift.day, days) };
  return patternShifts([pattern], [], nearby).some((made) => overlaps(made, shift));
}

/** For a new pattern, before it is stored. `replaced` holds their patterns that it cuts short, as they will be. */
export async function requirePatternFits(
  reading: Reading,
  pattern: ShiftPattern,
  replaced: readonly ShiftPattern[],
): Promise<void> {
  const { db, caller } = reading;
  const { memberId, fromDate, toDate } = pattern;
  const theirs = { ...withinReach(fromDate, toDate ?? LAST_DAY), memberIds: [memberId], withDrafts: true };
  const { patterns: present, gaps } = await listPatterns(db, caller.organisation.id, theirs);
  const patterns = present
    .map((held) => replaced.find(({ id }) => id === held.id) ?? held)
    .filter((held) => held.fromDate <= (held.toDate ?? LAST_DAY));
  if (patterns.length >= MAX_PATTERNS)
    throw new Refusal('limit_reached', scheduleServerMessages.tooManyPatterns({ count: MAX_PATTERNS }));
  const stored = await listStoredShifts(db, caller.organisation.id, theirs);
  const [day] = [
    ...patterns.flatMap((held) => firstClash(pattern, held, gaps) ?? []),
    ...stored.filter((shift) => meets(pattern, shift)).map((shift) => shift.day),
  ].sort();
  if (day) throw await overlapOn(reading, memberId, day, 'cycle');
}
