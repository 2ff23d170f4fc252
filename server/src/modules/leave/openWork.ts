import type { Member } from '@gig/core/people/schemas';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { OpenWork } from '../../platform/module.ts';
import { visibleRequests } from './queries.ts';
import { reviseRequest } from './records.ts';

/** Closes the requests of somebody who has left that nobody had decided. */
async function lapsePendingLeave(writing: Writing, person: Member): Promise<void> {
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

export const pendingLeave: OpenWork = {
  isOpen: sql`exists (select 1 from "leaveRequests" as asked
    where asked."memberId" = members.id and asked."orgId" = members."orgId" and asked.status = 'pending')`,
  close: lapsePendingLeave,
  closesWithModule: false,

  async describe(reading, memberId) {
    const today = dayIn(reading.now, reading.caller.organisation.timeZone);
    const pending = visibleRequests(reading, { memberId, status: 'pending' });
    const approved = visibleRequests(reading, { memberId, status: 'approved' });
    return {
      pendingLeave: await pending.select(['startDate', 'endDate']).orderBy('startDate').execute(),
      leaveAhead: await countOf(approved.where('endDate', '>', today)),
    };
  },
};
