import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Lapse } from '@gig/core/cover/requests';
import type { Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange, MoreToDo, OpenWork } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { findShift } from '../calendar/index.ts';
import { endRequests, type Stamped } from './ending.ts';
import { isPending, pendingRequests } from './queries.ts';
import type { ShiftRequestRow } from './tables.ts';

/** Each may send a notice, and punches wait behind the write. */
const REQUESTS_PER_WRITE = 20;
const WRITES_PER_RUN = 100;

/** Why a request can no longer be granted as it was made. `isOffered` says that the shift's person offers it. */
function lapseOf(
  request: ShiftRequestRow,
  shift: PlannedShift | undefined,
  isOffered: boolean,
  now: Instant,
): Lapse | undefined {
  if (!shift?.published) return 'removed';
  if (shift.start !== request.start || shift.end !== request.end || shift.branchId !== request.branchId)
    return 'changed';
  if (request.kind === 'offer') {
    if (shift.memberId !== request.memberId) return 'changed';
  } else if (shift.memberId && !isOffered) {
    return shift.memberId === request.holderId ? 'withdrawn' : 'taken';
  }
  return shift.start <= now ? 'begun' : undefined;
}

/** Sets a shift's pending requests against the shift as it is now, and ends those that it has outdated. */
export async function reviewRequests(transaction: Stamped, orgId: string, shiftId: string): Promise<number> {
  const { db, now } = transaction;
  const requests = await pendingRequests(db, orgId).selectAll().where('shiftId', '=', shiftId).execute();
  const shift = await findShift(db, orgId, shiftId);
  const isOffered = requests.some(({ kind, memberId }) => kind === 'offer' && memberId === shift?.memberId);
  // A manager gave it to them in the schedule.
  const isGranted = ({ kind, memberId }: ShiftRequestRow): boolean =>
    kind === 'take' && !!shift?.published && memberId === shift.memberId;
  await endRequests(transaction, requests.filter(isGranted), { status: 'approved' });
  const waiting = requests.filter((request) => !isGranted(request));
  for (const [lapse, lapsed] of Map.groupBy(waiting, (request) => lapseOf(request, shift, isOffered, now)))
    if (lapse) await endRequests(transaction, lapsed, { status: 'lapsed', lapse });
  return requests.length;
}

/** It goes by branch and date, as an open shift has no person. */
export async function reviewAfterChange(
  writing: Writing,
  { branchIds, from, to }: DueChange,
): Promise<MoreToDo | void> {
  const orgId = writing.caller.organisation.id;
  let touched = pendingRequests(writing.db, orgId).select('shiftId').distinct().where('day', '>=', from);
  if (to) touched = touched.where('day', '<=', to);
  if (branchIds?.length)
    touched = touched.where((eb) => eb('branchId', 'is', null).or('branchId', 'in', branchIds));
  const shiftIds = (await touched.execute()).map(({ shiftId }) => shiftId);
  const reviewSome: MoreToDo = async (part) => {
    for (let count = 0; count < REQUESTS_PER_WRITE && shiftIds.length > 0;)
      count += Math.max(1, await reviewRequests(part, orgId, shiftIds.pop() as string));
    return shiftIds.length > 0 ? reviewSome : undefined;
  };
  return reviewSome(writing);
}

export async function lapseBegunRequests({ store, now }: Services): Promise<void> {
  const begun = await store.db
    .selectFrom('shiftRequests')
    .select(['orgId', 'shiftId'])
    .distinct()
    .where(isPending)
    .where('start', '<=', now())
    .limit(WRITES_PER_RUN)
    .execute();
  for (const { orgId, shiftId } of begun)
    await store.write({ orgId }, (transaction) =>
      reviewRequests({ ...transaction, now: now() }, orgId, shiftId),
    );
}

export const pendingShiftRequests: OpenWork = {
  isOpen: sql`exists (select 1 from "shiftRequests" where "shiftRequests"."memberId" = members.id and ${isPending})`,
  closesWithModule: false,
  describe: async () => ({}),

  async close(writing, { id, orgId }) {
    const requests = await pendingRequests(writing.db, orgId)
      .selectAll()
      .where('memberId', '=', id)
      .execute();
    await endRequests(writing, requests, { status: 'lapsed', lapse: 'left' });
    for (const { kind, shiftId } of requests)
      if (kind === 'offer') await reviewRequests(writing, orgId, shiftId);
  },
};
