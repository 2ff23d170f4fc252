import type { Running } from '@gig/core/orgs/schemas';
import type { OpenThings } from '@gig/core/people/schemas';
import { dayIn } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import { recordsOf, stillOpen } from '../attendance/queries.ts';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { visibleRequests } from '../leave/queries.ts';
import { readRunningTimer } from '../time/queries.ts';
import { hasTimer } from './leftRunning.ts';
import { readVisibleMember } from './queries.ts';

async function countUnapprovedWeeks({ db }: Reading, memberId: string): Promise<number> {
  const weeks = await db
    .selectFrom('timeEntries')
    .select('weekStart')
    .distinct()
    .where('memberId', '=', memberId)
    .where(sql<SqlBool>`status != 'approved' and "end" is not null`)
    .execute();
  return weeks.length;
}

/** What deactivating somebody would settle or leave behind, in the modules that are on. */
export async function readOpenThings(reading: Reading, personId: string): Promise<OpenThings> {
  const { db, caller, now } = reading;
  const { modules, timeZone } = caller.organisation;
  const { id: memberId, orgId } = await readVisibleMember(reading, personId);
  const record = recordsOf(db, memberId).select('inAt').where(stillOpen(now));
  const pending = visibleRequests(reading, { memberId, status: 'pending' });
  const ahead = visibleRequests(reading, { memberId, status: 'approved' }).where(
    'endDate',
    '>',
    dayIn(now, timeZone),
  );
  const invites = db
    .selectFrom('invites')
    .where('orgId', '=', orgId)
    .where('createdBy', '=', memberId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now);
  return {
    checkedInAt: (modules.attendance && (await record.executeTakeFirst())?.inAt) || null,
    timerStart: (modules.time && (await readRunningTimer(reading, memberId))?.start) || null,
    unapprovedWeeks: modules.time ? await countUnapprovedWeeks(reading, memberId) : 0,
    pendingLeave: modules.leave
      ? await pending.select(['startDate', 'endDate']).orderBy('startDate').execute()
      : [],
    leaveAhead: modules.leave ? await countOf(ahead) : 0,
    invites: await countOf(invites),
  };
}

export async function countRunning({ db, caller, now }: Reading): Promise<Running> {
  const orgId = caller.organisation.id;
  return {
    checkedIn: await countOf(db.selectFrom('attendance').where('orgId', '=', orgId).where(stillOpen(now))),
    timers: await countOf(db.selectFrom('members').where('orgId', '=', orgId).where(hasTimer)),
  };
}
