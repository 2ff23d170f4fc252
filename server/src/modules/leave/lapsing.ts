import type { Member } from '@gig/core/people/schemas';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import { reviseRequest } from './records.ts';

/** Closes the requests of somebody who has left that nobody had decided. */
export async function lapsePendingLeave(writing: Writing, person: Member): Promise<void> {
  const pending = await writing.db
    .selectFrom('leaveRequests')
    .select(['id', 'orgId', 'version', 'startDate', 'endDate', 'days'])
    .where('memberId', '=', person.id)
    .where('orgId', '=', person.orgId)
    .where('status', '=', 'pending')
    .execute();
  for (const request of pending)
    await reviseRequest(writing, request, { kind: 'lapsed', fields: { status: 'cancelled' } });
  const ids = pending.map(({ id }) => id);
  if (ids.length > 0)
    writing.announce({
      type: 'leave.changed',
      orgId: person.orgId,
      ids,
      audience: personAndOverseers(person),
    });
}
