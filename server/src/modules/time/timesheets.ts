import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { Member } from '@gig/core/people/schemas';
import { hasRole, maySee, overseesAll } from '@gig/core/permissions';
import type { Timesheet, TimesheetQuery, TimeStatus } from '@gig/core/time/schemas';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { countForBadge } from '../../platform/db/counting.ts';
import { readPage } from '../../platform/db/paging.ts';
import type { Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { amongOwnBranches, madeForBranch, notOfOwners, readMembers, visiblePerson } from '../people/index.ts';
import { notRunning, visibleEntry } from './queries.ts';

type Weeks = SelectQueryBuilder<Tables, 'timeEntries', Pick<Timesheet, 'weekStart' | 'memberId'>>;

/** The weeks in which the caller has entries of this status to decide on, or those that a report of a range counts. */
function selectWeeks(
  { db, caller }: Reading,
  { status, from, to }: Pick<TimesheetQuery, 'status' | 'from' | 'to'>,
): Weeks {
  let weeks = db
    .selectFrom('timeEntries')
    .select(['weekStart', 'memberId'])
    .where('orgId', '=', caller.organisation.id)
    .where('status', 'in', status === 'unsubmitted' ? ['draft', 'rejected'] : [status])
    .where(visiblePerson(caller, 'timeEntries.memberId', 'timeEntries.branchId'))
    .groupBy(['weekStart', 'memberId']);
  if (status === 'draft' || status === 'unsubmitted') weeks = weeks.where(notRunning);
  if (from)
    weeks = weeks.where('weekStart', '>=', weekStartOf(caller.organisation, from)).where('day', '>=', from);
  if (to) weeks = weeks.where('weekStart', '<=', to).where('day', '<=', to);
  return from || to || hasRole(caller, 'owner') ? weeks : weeks.where('memberId', '!=', caller.member.id);
}

export async function countWeeksToApprove(reading: Reading): Promise<number> {
  const { db, caller } = reading;
  if (!hasRole(caller, 'manager')) return 0;
  if (overseesAll(caller)) return countForBadge(db, selectWeeks(reading, { status: 'submitted' }));
  // A manager's people and branches are read apart, as each has a small index of what waits.
  const waiting = db
    .selectFrom('timeEntries')
    .select(['weekStart', 'memberId'])
    .where(sql<SqlBool>`status = 'submitted'`)
    .where('memberId', '!=', caller.member.id);
  const weeks = waiting
    .where(visiblePerson(caller, 'timeEntries.memberId'))
    .union(
      waiting
        .where(amongOwnBranches(caller, 'timeEntries.branchId'))
        .where(notOfOwners(caller, 'timeEntries.memberId')),
    );
  return countForBadge(db, db.selectFrom(weeks.as('weeks')));
}

export async function listTimesheets(reading: Reading, query: TimesheetQuery): Promise<Page<Timesheet>> {
  const { status, branchId } = query;
  let weeks = selectWeeks(reading, query).select(({ fn }) => [
    fn.max<TimeStatus>('status').as('leading'),
    fn.sum<number>('minutes').as('minutes'),
    fn.count<number>('day').distinct().as('days'),
    sql<string>`(select "displayName" from members where members.id = "memberId")`.as('displayName'),
  ]);
  if (branchId) weeks = weeks.where(madeForBranch('timeEntries', branchId));
  const direction = status === 'submitted' ? 'asc' : 'desc';
  const page = await readPage(weeks, query, { by: ['weekStart', 'memberId'], direction });
  const items = page.items.map(({ leading, ...week }) => ({
    ...week,
    id: `${week.memberId}/${week.weekStart}`,
    status: leading,
  }));
  return { ...page, items };
}

/** Somebody whom the caller oversees, or who has logged hours at one of the caller's branches. */
export async function readTimesheetPerson(reading: Reading, memberId: string): Promise<Member> {
  const { db, caller } = reading;
  const [person] = await readMembers(db, caller.organisation.id, [memberId]);
  if (!person) throw notFound();
  if (!maySee(caller, person)) {
    await db
      .selectFrom('timeEntries')
      .select('id')
      .where('memberId', '=', memberId)
      .where(visibleEntry(reading))
      .limit(1)
      .executeTakeFirstOrThrow(notFound);
  }
  return person;
}
