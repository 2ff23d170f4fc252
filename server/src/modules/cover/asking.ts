import { randomUUIDv7 } from 'node:crypto';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { obstacleAmong } from '@gig/core/cover/ranking';
import {
  ASKING_DAYS,
  MAX_ASKING_FOR_ONE,
  MAX_AVAILABLE,
  MAX_PENDING_EACH,
  type AvailableShift,
  type NewShiftRequest,
  type ShiftRequest,
} from '@gig/core/cover/requests';
import { coverServerMessages } from '@gig/core/cover/serverMessages';
import { Refusal } from '@gig/core/errors';
import { compareText } from '@gig/core/names';
import { maySeeShift } from '@gig/core/schedule/permissions';
import type { ShiftWarning } from '@gig/core/schedule/warnings';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { findShift } from '../calendar/index.ts';
import { sendNotice } from '../notices/index.ts';
import { readMember } from '../people/index.ts';
import { announceRequest } from './ending.ts';
import { listManagersToTell } from './managers.ts';
import { placeOf, readNames, readPlaces } from './places.ts';
import { readOutlook } from './plans.ts';
import { listOpenOrStandIn } from './posts.ts';
import { pendingRequests, readRequest } from './queries.ts';
import type { ShiftRequestRow } from './tables.ts';
import { findNeed } from './target.ts';

/** Short rest is for the manager to weigh. */
function isFree(warnings: readonly ShiftWarning[]): boolean {
  const obstacle = obstacleAmong(warnings);
  return obstacle !== 'working' && obstacle !== 'onLeave';
}

/** Whoever would see a shift if it were open may ask for it. */
function isWithinReach({ caller }: Reading, { branchId }: Pick<PlannedShift, 'branchId'>): boolean {
  return maySeeShift(caller, { branchId, published: true }, null);
}

export async function listAvailable(reading: Reading): Promise<{ items: AvailableShift[] }> {
  const { db, caller, now } = reading;
  const { id: memberId, orgId } = caller.member;
  const places = await readPlaces(reading);
  const range = places.daysAround(ASKING_DAYS);
  const requests = await pendingRequests(db, orgId)
    .selectAll()
    .where((eb) => eb('kind', '=', 'offer').or('memberId', '=', memberId))
    .where('day', '<=', range.to)
    .execute();
  const requested = new Set(
    requests.filter((request) => request.memberId === memberId).map(({ shiftId }) => shiftId),
  );
  const offered = requests.map((request) => ({ ...request, id: request.shiftId }));
  const openOrStandIn = await listOpenOrStandIn(reading, range);
  const coveredIds = new Set(openOrStandIn.map(({ coversId }) => coversId));
  const open = openOrStandIn.filter((shift) => !shift.memberId && !coveredIds.has(shift.id));
  const shifts = [...open, ...offered].filter(
    (shift) => shift.start > now && !requested.has(shift.id) && isWithinReach(reading, shift),
  );
  const { warningsOf } = await readOutlook(
    reading,
    [memberId],
    shifts.map(({ day }) => day),
  );
  const free = shifts
    .sort((one, other) => compareText(one.start, other.start))
    .values()
    .filter((shift) => isFree(warningsOf(memberId, shift)))
    .take(MAX_AVAILABLE)
    .toArray();
  const names = await readNames(
    db,
    free.map((shift) => shift.memberId),
  );
  return {
    items: free.map((shift) => ({
      ...placeOf(shift),
      shiftId: shift.id,
      branchName: places.nameOf(shift.branchId),
      holderName: names.get(shift.memberId) ?? null,
    })),
  };
}

async function requireAskable(
  writing: Writing,
  shift: PlannedShift,
  pending: ShiftRequestRow[],
): Promise<void> {
  const memberId = writing.caller.member.id;
  if (shift.memberId === memberId || (shift.start > writing.now && !(await findNeed(writing, shift))))
    throw new Refusal('bad_transition', coverServerMessages.notAvailable);
  if (pending.length >= MAX_ASKING_FOR_ONE)
    throw new Refusal('limit_reached', coverServerMessages.enoughAsked);
  const { warningsOf } = await readOutlook(writing, [memberId], [shift.day]);
  if (!isFree(warningsOf(memberId, shift))) throw new Refusal('overlap', coverServerMessages.notFree);
}

async function requireOfferable(writing: Writing, shift: PlannedShift): Promise<void> {
  const memberId = writing.caller.member.id;
  const { warningsOf } = await readOutlook(writing, [memberId], [shift.day]);
  if (shift.memberId !== memberId || obstacleAmong(warningsOf(memberId, shift)) === 'onLeave')
    throw new Refusal('bad_transition', coverServerMessages.notYours);
}

/** Asking again gives the request that is waiting. */
export async function requestShift(
  writing: Writing,
  { shiftId, kind, seen }: NewShiftRequest,
): Promise<ShiftRequest> {
  const { db, caller, now } = writing;
  const { id: memberId, orgId } = caller.member;
  const shift = await findShift(db, orgId, shiftId);
  const pending = await pendingRequests(db, orgId).selectAll().where('shiftId', '=', shiftId).execute();
  // A colleague's shift is seen only while they offer it.
  const isListed = !shift?.memberId || pending.some((request) => request.kind === 'offer');
  if (!shift?.published || !(shift.memberId === memberId || (isListed && isWithinReach(writing, shift))))
    throw new Refusal('not_found', coverServerMessages.notAvailable);
  const earlier = pending.find((request) => request.memberId === memberId && request.kind === kind);
  if (earlier) return readRequest(writing, earlier.id);

  await (kind === 'take' ? requireAskable(writing, shift, pending) : requireOfferable(writing, shift));
  if (seen && (seen.start !== shift.start || seen.end !== shift.end))
    throw new Refusal('version_conflict', coverServerMessages.timesChanged);
  if (shift.start <= now) throw new Refusal('bad_transition', coverServerMessages.begun);
  if ((await countOf(pendingRequests(db, orgId).where('memberId', '=', memberId))) >= MAX_PENDING_EACH)
    throw new Refusal('limit_reached', coverServerMessages.tooManyPending({ count: MAX_PENDING_EACH }));

  const request: ShiftRequestRow = {
    ...placeOf(shift),
    id: randomUUIDv7(),
    orgId,
    kind,
    shiftId,
    memberId,
    holderId: kind === 'take' ? shift.memberId : null,
    breakMin: shift.breakMin,
    status: 'pending',
    lapse: null,
    comment: null,
    createdAt: now,
    endedAt: null,
    endedBy: null,
    version: 1,
  };
  await db.insertInto('shiftRequests').values(request).execute();
  announceRequest(writing, request);
  const holder = shift.memberId ? await readMember(db, shift.memberId) : caller.member;
  const to = await listManagersToTell(db, caller.organisation, caller.member, shift.branchId, holder);
  const notice = kind === 'take' ? 'cover.asked' : 'cover.offered';
  await sendNotice(writing, { orgId, kind: notice, subjectId: request.id, actorId: memberId, to });
  return readRequest(writing, request.id);
}
