import { randomUUIDv7 } from 'node:crypto';
import { mondayOf } from '@gig/core/days';
import { forbidden, invalidField, notFound, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor } from '@gig/core/permissions';
import {
  draftEntry,
  findLock,
  joinPieces,
  placeEntry,
  requireReason,
  withChanges,
} from '@gig/core/time/entries';
import type { NewTimeEntry, TimeEntry, TimeEntryChanges } from '@gig/core/time/schemas';
import { inWeek, statusOfWeek, SUBMITTED } from '@gig/core/time/weeks';
import type { Writing } from '../http/context.ts';
import { readMembers, readVisibleMember } from '../people/queries.ts';
import { announceEntries, recordChange } from './history.ts';
import { changedLinks, newLinks } from './links.ts';
import { readGroup, readNeighbours, readRunningTimer, readVisibleGroup, toRow } from './queries.ts';

interface Opened {
  pieces: TimeEntry[];
  whole: TimeEntry;
  person: Member;
  isOwn: boolean;
}

async function openEntry(writing: Writing, pieceId: string): Promise<Opened> {
  const { db, caller } = writing;
  const pieces = await readVisibleGroup(writing, pieceId);
  const whole = joinPieces(pieces);
  const [person] = await readMembers(db, caller.organisation.id, whole ? [whole.memberId] : []);
  if (!whole || !person) throw notFound();
  const isOwn = person.id === caller.member.id;
  if (!isOwn && !mayDecideFor(caller, person, whole.branchId)) throw forbidden();
  return { pieces, whole, person, isOwn };
}

function requireChangeable({ pieces, isOwn }: Opened, reason: string | undefined): void {
  const lock = findLock(pieces, isOwn);
  if (lock) throw lock;
  requireReason(reason, isOwn);
}

async function replacePieces(
  writing: Writing,
  person: Member,
  before: readonly TimeEntry[],
  after: readonly TimeEntry[],
): Promise<TimeEntry[]> {
  const { db } = writing;
  if (before[0]) await db.deleteFrom('timeEntries').where('groupId', '=', before[0].groupId).execute();
  announceEntries(writing, person, [...before, ...after]);
  if (!after[0]) return [];
  await db.insertInto('timeEntries').values(after.map(toRow)).execute();
  return readGroup(writing, after[0].groupId);
}

export async function addEntry(writing: Writing, fields: NewTimeEntry): Promise<TimeEntry[]> {
  const { member, organisation } = writing.caller;
  const { id = randomUUIDv7(), memberId = member.id, reason } = fields;
  const isOwn = memberId === member.id;
  const person = isOwn ? member : await readVisibleMember(writing, memberId);
  requireReason(reason, isOwn);
  if ((await readGroup(writing, id)).length > 0) throw invalidField('id', 'This id is already in use.');
  if (!fields.end) {
    if (!isOwn) throw invalidField('end', 'Give an end. Only the person can start their timer.');
    if (await readRunningTimer(writing, memberId))
      throw new Refusal('overlap', 'A timer is already running.');
  }

  const links = await newLinks(writing, person, fields);
  const ownership = { id, orgId: organisation.id, memberId, timeZone: organisation.timeZone };
  const whole = draftEntry(ownership, { ...fields, ...links });
  const neighbours = await readNeighbours(writing, whole);
  const pieces = placeEntry(whole, { neighbours, isStop: false, pieceId: () => randomUUIDv7() });
  if (!isOwn) await recordChange(writing, [], pieces, reason);
  return replacePieces(writing, person, [], pieces);
}

export async function changeEntry(
  writing: Writing,
  pieceId: string,
  changes: TimeEntryChanges,
): Promise<TimeEntry[]> {
  const opened = await openEntry(writing, pieceId);
  const { pieces: before, person, isOwn } = opened;
  const isRunning = opened.whole.end === null;
  if (changes.onlyIfRunning && !isRunning) return before;
  requireChangeable(opened, changes.reason);

  const links = await changedLinks(writing, changes, opened.whole);
  const whole = withChanges(opened.whole, { ...changes, ...links });
  const after = placeEntry(whole, {
    neighbours: await readNeighbours(writing, whole),
    isStop: isRunning,
    pieceId: (index) => before[index]?.id ?? randomUUIDv7(),
  }).map((piece) =>
    // What a manager amends during a review stays in that review.
    statusOfWeek(inWeek(before, mondayOf(piece.day))) === 'submitted' ? { ...piece, ...SUBMITTED } : piece,
  );
  if (!isOwn || !isRunning) await recordChange(writing, before, after, changes.reason);
  return replacePieces(writing, person, before, after);
}

export async function removeEntry(
  writing: Writing,
  pieceId: string,
  reason: string | undefined,
): Promise<TimeEntry[]> {
  const opened = await openEntry(writing, pieceId);
  requireChangeable(opened, reason);
  await recordChange(writing, opened.pieces, [], reason);
  return replacePieces(writing, opened.person, opened.pieces, []);
}
