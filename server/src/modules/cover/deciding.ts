import type { ShiftRequest, ShiftRequestChange } from '@gig/core/cover/requests';
import { coverServerMessages } from '@gig/core/cover/serverMessages';
import { forbidden, Refusal } from '@gig/core/errors';
import { mayDecideFor } from '@gig/core/permissions';
import type { Member } from '@gig/core/people/schemas';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { findShift } from '../calendar/index.ts';
import { readMember } from '../people/index.ts';
import { endRequests } from './ending.ts';
import { handOver } from './giving.ts';
import { reviewRequests } from './lapsing.ts';
import { readRequest, readRequestRow } from './queries.ts';
import type { ShiftRequestRow } from './tables.ts';
import { findNeed } from './target.ts';

async function approve(
  writing: Writing,
  modules: Modules,
  request: ShiftRequestRow,
  { person, comment }: { person: Member; comment?: string },
): Promise<void> {
  if (request.kind === 'offer') throw new Refusal('bad_transition', coverServerMessages.offerNeedsTaker);
  if (request.start <= writing.now) throw new Refusal('bad_transition', coverServerMessages.begunBefore);
  const shift = await findShift(writing.db, request.orgId, request.shiftId);
  const isAsAsked =
    shift?.start === request.start && shift.end === request.end && shift.branchId === request.branchId;
  const need = isAsAsked && (await findNeed(writing, shift));
  if (!need) throw new Refusal('bad_transition', coverServerMessages.notAvailable);
  await handOver(writing, modules, { shift, need, person, start: need.start, comment });
}

/** The first decision wins. */
export async function changeRequestStatus(
  writing: Writing,
  modules: Modules,
  id: string,
  { status, comment, version }: ShiftRequestChange,
): Promise<ShiftRequest> {
  const { db, caller } = writing;
  const request = await readRequestRow(writing, id);
  const person = await readMember(db, request.memberId);
  if (status === 'cancelled') {
    if (person.id !== caller.member.id) throw forbidden(coverServerMessages.askerCancels);
  } else if (!mayDecideFor(caller, person, request.branchId)) throw forbidden(coverServerMessages.ownRequest);
  const isOutdated = version !== undefined && version !== request.version;
  if (isOutdated || request.status !== 'pending')
    throw new Refusal(isOutdated ? 'version_conflict' : 'bad_transition', coverServerMessages.alreadyEnded);

  if (status === 'approved') await approve(writing, modules, request, { person, comment });
  else {
    await endRequests(writing, [request], { status, comment, endedBy: caller.member.id });
    if (request.kind === 'offer') await reviewRequests(writing, request.orgId, request.shiftId);
  }
  return readRequest(writing, id);
}
