import type { PlannedShift } from '@gig/core/calendar/shifts';
import { standInStart } from '@gig/core/cover/posts';
import { obstacleAmong } from '@gig/core/cover/ranking';
import type { CoverNeed, NewCover } from '@gig/core/cover/schemas';
import { coverServerMessages } from '@gig/core/cover/serverMessages';
import { invalidField, Refusal } from '@gig/core/errors';
import { mayPlanPerson } from '@gig/core/schedule/permissions';
import type { Member } from '@gig/core/people/schemas';
import { dayIn, msBetween, type Instant } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readMembers } from '../people/index.ts';
import { addShift, changeShift } from '../schedule/index.ts';
import { endRequests } from './ending.ts';
import { readOutlook } from './plans.ts';
import { pendingRequests } from './queries.ts';
import { readTarget } from './target.ts';

interface Handover {
  shift: PlannedShift;
  need: CoverNeed;
  person: Member;
  start: Instant;
  comment?: string;
}

/** A shift given to somebody on leave would need cover again at once. */
async function requireNoLeave(writing: Writing, { shift, person }: Handover): Promise<void> {
  const { warningsOf } = await readOutlook(writing, [person.id], [shift.day]);
  if (obstacleAmong(warningsOf(person.id, shift)) === 'onLeave')
    throw new Refusal('overlap', coverServerMessages.onLeave({ name: person.displayName }));
}

/** The person's own request and the offer are approved, and whoever else asked is told. Says whether they had asked. */
async function settleRequests(writing: Writing, { shift, person, comment }: Handover): Promise<boolean> {
  const requests = await pendingRequests(writing.db, person.orgId)
    .selectAll()
    .where('shiftId', '=', shift.id)
    .execute();
  const own = requests.filter(({ memberId }) => memberId === person.id);
  const { offer = [], take = [] } = Object.groupBy(
    requests.filter((request) => !own.includes(request)),
    ({ kind }) => kind,
  );
  const endedBy = writing.caller.member.id;
  await endRequests(writing, own, { status: 'approved', endedBy, comment });
  await endRequests(writing, offer, { status: 'approved', endedBy });
  await endRequests(writing, take, { status: 'lapsed', lapse: 'taken', endedBy });
  return own.length > 0;
}

/**
 * An open or offered shift changes hands. Somebody who is absent keeps theirs, as their no-show or their leave is
 * counted by it, and the stand-in gets a shift of their own that names it.
 */
export async function handOver(
  writing: Writing,
  modules: Modules,
  handover: Handover,
): Promise<PlannedShift> {
  const { shift, need, person, start } = handover;
  await requireNoLeave(writing, handover);
  // First, or the change would lapse them. Whoever asked is told by their request.
  const quiet = await settleRequests(writing, handover);
  // The unpaid break goes with the larger part of the shift.
  const breakMin = msBetween(start, need.end) > msBetween(shift.start, shift.end) / 2 ? shift.breakMin : 0;
  const given = { memberId: person.id, start, end: need.end, breakMin };
  // A night that is filled after midnight would move to the next date, and leave its own short again.
  const canMove =
    (need.cause === 'open' || need.cause === 'offered') && dayIn(start, shift.timeZone) === shift.day;
  if (canMove) return changeShift(writing, modules, shift.id, given, { quiet });
  return addShift(
    writing,
    modules,
    { ...given, branchId: shift.branchId, published: true, coversId: shift.id },
    { quiet },
  );
}

export async function giveCover(writing: Writing, modules: Modules, cover: NewCover): Promise<PlannedShift> {
  const { db, caller, now } = writing;
  const target = await readTarget(writing, cover);
  const [person] = await readMembers(db, caller.organisation.id, [cover.memberId]);
  if (person?.status !== 'active' || !mayPlanPerson(caller, person) || person.id === target.shift?.memberId)
    throw invalidField('memberId', coverServerMessages.notYourPerson);
  if (!target.need) throw new Refusal('bad_transition', coverServerMessages.notNeeded);
  const { need, breakMin } = target;
  const start = standInStart(need, now, cover.arrivesInMin);
  if (start >= need.end) throw invalidField('arrivesInMin', coverServerMessages.ended);
  if (target.shift) return handOver(writing, modules, { shift: target.shift, need, person, start });

  const { branchId, templateId, end } = need;
  const lacking = { memberId: null, branchId, templateId, start: need.start, end, breakMin, published: true };
  const shift = await addShift(writing, modules, lacking, { quiet: true });
  return handOver(writing, modules, { shift, need: { ...need, cause: 'open' }, person, start });
}
