import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import { hasSameDates, requireStatus } from '@gig/core/leave/rules';
import { MAX_PENDING, type LeaveRequest, type NewLeave } from '@gig/core/leave/schemas';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import type { Member } from '@gig/core/people/schemas';
import { hasRole, maySee } from '@gig/core/permissions';
import { countOf } from '../../platform/db/counting.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readMembers } from '../people/index.ts';
import { readRequest, visibleRequests } from './queries.ts';
import { insertRequest, reviseRequest } from './records.ts';
import { countDates, followApproval, publish, requireFreeDates } from './steps.ts';

async function readPersonToRecord({ db, caller }: Writing, memberId: string): Promise<Member> {
  if (!hasRole(caller, 'manager')) throw forbidden(leaveServerMessages.managerRecords);
  const [person] = await readMembers(db, caller.organisation.id, [memberId]);
  if (!person || !maySee(caller, person) || person.status !== 'active')
    throw invalidField('memberId', leaveServerMessages.notYourPerson);
  return person;
}

async function requireRoomToAsk(writing: Writing): Promise<void> {
  const { id: memberId, orgId } = writing.caller.member;
  if ((await countOf(visibleRequests(writing, { memberId, status: 'pending' }))) >= MAX_PENDING.person)
    throw new Refusal('limit_reached', leaveServerMessages.tooManyPending({ count: MAX_PENDING.person }));
  const all = writing.db
    .selectFrom('leaveRequests')
    .where('orgId', '=', orgId)
    .where('status', '=', 'pending');
  if ((await countOf(all)) >= MAX_PENDING.organisation)
    throw new Refusal('limit_reached', leaveServerMessages.queueFull);
}

/** What the caller sent before under this id. */
async function findEarlier(writing: Writing, id: string): Promise<LeaveRequest | undefined> {
  const { member } = writing.caller;
  const first = await writing.db
    .selectFrom('leaveSteps')
    .select('actorId')
    .where('orgId', '=', member.orgId)
    .where('requestId', '=', id)
    .where('version', '=', 1)
    .executeTakeFirst();
  return first?.actorId === member.id ? readRequest(writing, id) : undefined;
}

async function requireUntouched(writing: Writing, earlier: LeaveRequest, person: Member): Promise<void> {
  const { member } = writing.caller;
  if (earlier.memberId !== person.id)
    throw invalidField('memberId', leaveServerMessages.recordedForAnother({ name: earlier.displayName }));
  if (person.id === member.id) return requireStatus(earlier, 'pending');
  requireStatus(earlier, 'approved');
  const byOthers = writing.db
    .selectFrom('leaveSteps')
    .where('orgId', '=', member.orgId)
    .where('requestId', '=', earlier.id)
    .where('actorId', '!=', member.id);
  if ((await countOf(byOthers)) > 0)
    throw new Refusal('version_conflict', leaveServerMessages.recordedAndChanged);
}

/** A form whose answer was lost is sent again under its id, perhaps changed. It must not run into itself. */
export async function addLeave(writing: Writing, leave: NewLeave, modules: Modules): Promise<LeaveRequest> {
  const { caller } = writing;
  const { memberId = caller.member.id, type, reason } = leave;
  const isOwn = memberId === caller.member.id;
  const person = isOwn ? caller.member : await readPersonToRecord(writing, memberId);
  const earlier = leave.id && leave.replace ? await findEarlier(writing, leave.id) : undefined;
  const isRepeat = earlier?.memberId === memberId && earlier.type === type && earlier.reason === reason;
  if (isRepeat && hasSameDates(earlier, leave)) return earlier;
  if (earlier) await requireUntouched(writing, earlier, person);

  const dates = await countDates(writing, memberId, leave);
  await requireFreeDates(writing, memberId, leave, earlier?.id);
  const kind = isOwn ? 'requested' : 'recorded';
  if (earlier) await reviseRequest(writing, earlier, { kind, dates, fields: { type, reason } });
  else if (isOwn) await requireRoomToAsk(writing);
  const id = earlier?.id ?? (await insertRequest(writing, { ...leave, memberId }, dates, { kind }));
  if (!isOwn) await followApproval(writing, modules, memberId, [dates, earlier ?? dates]);
  return publish(writing, person, id, isOwn ? 'leave.requested' : 'leave.approved', !isOwn);
}
