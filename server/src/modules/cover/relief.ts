import { awaitedRelief, isHandoverTime } from '@gig/core/cover/relief';
import { MAX_NAMED, type Relief } from '@gig/core/cover/schemas';
import { plusDays } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import type { Reading } from '../../platform/http/context.ts';
import { withStates } from '../attendance/index.ts';
import { findShift, listShifts } from '../calendar/index.ts';
import { readNames } from './places.ts';

/** It says nothing at other times, so that it is no way to follow a colleague's day. */
export async function readRelief(reading: Reading, shiftId: string): Promise<Relief> {
  const { db, caller, now } = reading;
  const { id: memberId, orgId } = caller.member;
  const worked = await findShift(db, orgId, shiftId);
  if (!worked?.published || worked.memberId !== memberId) throw notFound();
  const range = { from: worked.day, to: plusDays(worked.day, 2) };
  // Shifts that follow back to back are one watch, which ends with the last.
  const last = (await listShifts(db, orgId, { ...range, memberIds: [memberId] })).reduce(
    (own, next) => (next.start === own.end ? next : own),
    worked,
  );
  if (!isHandoverTime(last.end, now)) return { awaited: [] };

  const shifts = (
    await listShifts(db, orgId, { ...range, branchIds: last.branchId ? [last.branchId] : undefined })
  ).filter(({ branchId, end }) => branchId === last.branchId && end > last.end);
  const posts = (await withStates(reading, shifts)).map((shift) => ({ ...shift, shiftId: shift.id }));
  const awaited = awaitedRelief(last, posts).slice(0, MAX_NAMED);
  const names = await readNames(
    db,
    awaited.map((post) => post.memberId),
  );
  return {
    awaited: awaited.map(({ memberId, state, dueAt }) => ({
      displayName: (state !== 'on_leave' && names.get(memberId)) || null,
      dueAt,
    })),
  };
}
