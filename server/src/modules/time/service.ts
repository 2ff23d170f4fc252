import { randomUUIDv7 } from 'node:crypto';
import { forbidden, invalidField, notFound, Refusal } from '@gig/core/errors';
import { MAX_IDS } from '@gig/core/fields';
import { weekOf, weekStartOf } from '@gig/core/orgs/weeks';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor } from '@gig/core/permissions';
import { commonServerMessages } from '@gig/core/serverMessages';
import { keepsZone, partsOf, requireAsSeen, requireOneEntry, settleChanges } from '@gig/core/time/changes';
import {
  draftEntry,
  findLock,
  joinPieces,
  placeEntry,
  requireNotAhead,
  requireReason,
  withChanges,
} from '@gig/core/time/entries';
import type { NewTimeEntry, TimeEntry, TimeEntryChanges, TimeEntryRemoval } from '@gig/core/time/schemas';
import { timeServerMessages } from '@gig/core/time/serverMessages';
import { inWeek, statusOfWeek, SUBMITTED } from '@gig/core/time/weeks';
import { countOf } from '../../platform/db/counting.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readMembers, readVisibleMember } from '../people/index.ts';
import { followChangedEntry } from './drafting.ts';
import { announceEntries, recordChange } from './history.ts';
import { changedLinks, newLinks, readZone } from './links.ts';
import { readGroup, readNeighbours, readRunningTimer, readVisibleGroup, toRow } from './queries.ts';
import { isEarlierStop } from './stopping.ts';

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

/** An entry's id is also its first piece's. If that piece is locked, a write must show that it means the others. */
function requireOpenPartMeant({ pieces, isOwn }: Opened, pieceId: string, isMeant: boolean): void {
  const lock = findLock(
    pieces.filter(({ id }) => id === pieceId),
    isOwn,
  );
  if (lock && !isMeant) throw lock;
}

/** A week is submitted and decided in one write, which can name only so many entries. */
async function requireRoomInWeek({ db, caller }: Writing, { memberId, day }: TimeEntry): Promise<void> {
  const week = db
    .selectFrom('timeEntries')
    .where('memberId', '=', memberId)
    .where('weekStart', '=', weekStartOf(caller.organisation, day));
  if ((await countOf(week)) <= MAX_IDS) return;
  throw new Refusal('limit_reached', timeServerMessages.weekFull({ count: MAX_IDS }));
}

async function replacePieces(
  writing: Writing,
  person: Member,
  before: readonly TimeEntry[],
  after: readonly TimeEntry[],
  modules: Modules,
): Promise<TimeEntry[]> {
  const { db } = writing;
  const { organisation } = writing.caller;
  const [first] = [...before, ...after];
  const ids = before.map(({ id }) => id);
  if (ids.length > 0) await db.deleteFrom('timeEntries').where('id', 'in', ids).execute();
  if (after.length > 0)
    await db
      .insertInto('timeEntries')
      .values(after.map((piece) => toRow(piece, organisation)))
      .execute();
  await followChangedEntry(writing, person, before, after);
  for (const module of modules) await module.afterEntryChange?.(writing, [...before, ...after]);
  for (const piece of after)
    if (inWeek(before, weekOf(organisation, piece.day)).length === 0) await requireRoomInWeek(writing, piece);
  announceEntries(writing, person, [...before, ...after]);
  return first ? readGroup(writing, first.groupId) : [];
}

export async function addEntry(
  writing: Writing,
  fields: NewTimeEntry,
  modules: Modules,
): Promise<TimeEntry[]> {
  const { member, organisation } = writing.caller;
  const { id = randomUUIDv7(), memberId = member.id, reason } = fields;
  const isOwn = memberId === member.id;
  const person = isOwn ? member : await readVisibleMember(writing, memberId);
  requireReason(reason, isOwn);
  if ((await readGroup(writing, id)).length > 0) throw invalidField('id', commonServerMessages.idTaken);
  if (!fields.end) {
    if (!isOwn) throw invalidField('end', timeServerMessages.othersTimer);
    if (await readRunningTimer(writing, memberId))
      throw new Refusal('overlap', timeServerMessages.timerRunning);
  }

  const links = await newLinks(writing, person, fields);
  const ownership = {
    id,
    orgId: organisation.id,
    memberId,
    timeZone: await readZone(writing, links.branchId),
  };
  const whole = draftEntry(ownership, { ...fields, ...links });
  requireNotAhead(whole, writing.now);
  const neighbours = await readNeighbours(writing, whole);
  const pieces = placeEntry(whole, { neighbours, isStop: false, pieceId: () => randomUUIDv7() });
  if (!isOwn) await recordChange(writing, [], pieces, reason);
  return replacePieces(writing, person, [], pieces, modules);
}

export async function changeEntry(
  writing: Writing,
  pieceId: string,
  sent: TimeEntryChanges,
  modules: Modules,
): Promise<TimeEntry[]> {
  const opened = await openEntry(writing, pieceId);
  const { person, isOwn } = opened;
  const isRunning = opened.whole.end === null;
  const isStop =
    isRunning || (!!sent.onlyIfRunning && (await isEarlierStop(writing, opened.whole, sent.end)));
  if (sent.onlyIfRunning && !isStop) return opened.pieces;
  const parts = partsOf(opened.pieces, isOwn);
  const { open: before, whole: was, locked } = parts;
  const changes = settleChanges(sent, parts);
  const movesTimes = (changes.start ?? was.start) !== was.start || (changes.end ?? was.end) !== was.end;
  requireOpenPartMeant(opened, pieceId, movesTimes || sent.seen?.start === was.start);
  requireReason(changes.reason, isOwn);

  const links = await changedLinks(writing, changes, was);
  const timeZone = keepsZone(parts, links.branchId) ? was.timeZone : await readZone(writing, links.branchId);
  const whole = withChanges({ ...was, timeZone }, { ...changes, ...links });
  const after = placeEntry(whole, {
    neighbours: await readNeighbours(writing, whole),
    isStop,
    pieceId: (index) => before[index]?.id ?? randomUUIDv7(),
  }).map((piece) =>
    // What a manager amends during a review stays in that review.
    statusOfWeek(inWeek(before, weekOf(writing.caller.organisation, piece.day))) === 'submitted'
      ? { ...piece, ...SUBMITTED }
      : piece,
  );
  // A timer that is held counts nothing, and stopping it must not fail.
  if (after.some(({ held }) => !held)) requireNotAhead(whole, writing.now);
  if (locked.length > 0) requireOneEntry([...locked, ...after]);
  if (!isOwn || !isRunning) await recordChange(writing, before, after, changes.reason);
  return replacePieces(writing, person, before, after, modules);
}

export async function removeEntry(
  writing: Writing,
  pieceId: string,
  { reason, seen }: TimeEntryRemoval,
  modules: Modules,
): Promise<TimeEntry[]> {
  const opened = await openEntry(writing, pieceId);
  const { open, whole } = partsOf(opened.pieces, opened.isOwn);
  requireOpenPartMeant(opened, pieceId, seen?.start === whole.start);
  requireAsSeen(whole, seen);
  requireReason(reason, opened.isOwn);
  await recordChange(writing, open, [], reason);
  return replacePieces(writing, opened.person, open, [], modules);
}
