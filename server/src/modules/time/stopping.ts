import { randomUUIDv7 } from 'node:crypto';
import type { Member } from '@gig/core/people/schemas';
import { placeEntry } from '@gig/core/time/entries';
import type { RecordedTimes, TimeEntry } from '@gig/core/time/schemas';
import { wholeMinute } from '@gig/core/time/spans';
import type { Instant } from '@gig/core/zone';
import type { Reading, Writing } from '../../platform/http/context.ts';
import type { Ending } from '../../platform/module.ts';
import { followChangedEntry } from './drafting.ts';
import { announceEntries, recordStop } from './history.ts';
import { readNeighbours, readRunningTimer, toRow } from './queries.ts';

/** For somebody who can no longer stop it. With an end that is not known, it is held, and counts nothing until fixed. */
export async function stopTimerOf(
  writing: Writing,
  person: Member,
  { at, isLatestPossible }: Ending,
): Promise<void> {
  const { db, caller } = writing;
  const timer = await readRunningTimer(writing, person.id);
  if (!timer) return;
  const whole = { ...timer, end: wholeMinute(at) };
  const neighbours = await readNeighbours(writing, whole);
  const placed = placeEntry(whole, { neighbours, isStop: true, pieceId: () => randomUUIDv7() });
  const pieces = isLatestPossible && placed.length > 0 ? [{ ...whole, held: true }] : placed;

  await db.deleteFrom('timeEntries').where('id', '=', timer.id).execute();
  if (pieces.length > 0)
    await db
      .insertInto('timeEntries')
      .values(pieces.map((piece) => toRow(piece, caller.organisation)))
      .execute();
  await followChangedEntry(writing, person, [], pieces);
  await recordStop(writing, pieces);
  announceEntries(writing, person, [timer, ...pieces]);
}

/** Whether the person's own stop, which waited on their phone, came before the one that was made for them. */
export async function isEarlierStop(
  { db }: Reading,
  whole: TimeEntry,
  end: Instant | undefined,
): Promise<boolean> {
  if (!end || !whole.end || end >= whole.end || whole.status !== 'draft') return false;
  const stops = await db
    .selectFrom('timeEvents')
    .select('after')
    .where('memberId', '=', whole.memberId)
    .where('kind', '=', 'stopped')
    .execute();
  return stops
    .map(({ after }) => JSON.parse(after ?? '{}') as Partial<RecordedTimes>)
    .some((times) => times.start === whole.start && times.end === whole.end);
}
