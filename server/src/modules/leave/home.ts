import { countPeople } from '@gig/core/leave/cover';
import type { LeaveHome } from '@gig/core/leave/home';
import type { LeaveQuery } from '@gig/core/leave/schemas';
import { hasRole } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { countForBadge } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { listAbsences } from './calendar.ts';
import { visibleRequests } from './queries.ts';

const MAX_NAMED = 5;

export async function readLeaveHome(reading: Reading): Promise<LeaveHome> {
  const { db, caller, now } = reading;
  const today = dayIn(now, caller.organisation.timeZone);
  const listOwn = (filter: Partial<LeaveQuery>): Promise<NonNullable<LeaveHome['next']>[]> =>
    visibleRequests(reading, { ...filter, memberId: caller.member.id })
      .select(['startDate', 'endDate', 'status'])
      .orderBy('startDate')
      .execute();

  const pending = await listOwn({ status: 'pending' });
  const [next = null] = pending.length > 0 ? pending : await listOwn({ status: 'approved', from: today });
  const own = { pending: pending.length, next };
  if (!hasRole(caller, 'manager')) return own;

  const away = await listAbsences(reading, { from: today, to: today });
  const toDecide = await countForBadge(
    db,
    visibleRequests(reading, { status: 'pending', only: 'decidable' }),
  );
  return {
    ...own,
    team: { toDecide, awayToday: countPeople(away, 'approved'), away: away.slice(0, MAX_NAMED) },
  };
}
