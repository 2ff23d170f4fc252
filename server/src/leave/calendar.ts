import { shiftDay } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { standingStatuses } from '@gig/core/leave/rules';
import type { Absence, CalendarQuery } from '@gig/core/leave/schemas';
import { asColleague, hasRole } from '@gig/core/permissions';
import ical, { ICalEventTransparency } from 'ical-generator';
import { sql } from 'kysely';
import { countOf } from '../db/counting.ts';
import { unindexed } from '../db/planning.ts';
import type { Reading } from '../http/context.ts';
import { stillEmployed } from './employment.ts';
import { personName, visibleRequests, type Requests } from './queries.ts';

const MAX_ABSENCES = 20_000;

function selectAbsences(reading: Reading, { from, to, branchId, pending }: CalendarQuery): Requests {
  const { caller } = reading;
  const firstDay = sql`case when "startDate" > ${from} then "startDate" else ${from} end`;
  const lastDay = sql`case when "endDate" < ${to} then "endDate" else ${to} end`;

  return visibleRequests({ ...reading, caller: asColleague(caller) }, { from, to, branchId })
    .where('status', 'in', hasRole(caller, 'manager') && pending ? standingStatuses : ['approved'])
    .where(stillEmployed(firstDay, lastDay));
}

export function countAbsences(reading: Reading, query: CalendarQuery): Promise<number> {
  return countOf(selectAbsences(reading, query));
}

/** Every list of other people's leave comes from here, so this alone decides what a colleague learns. */
export async function listAbsences(
  reading: Reading,
  query: CalendarQuery,
  limit = MAX_ABSENCES + 1,
): Promise<Absence[]> {
  const { caller } = reading;
  const isManager = hasRole(caller, 'manager');
  const rows = await selectAbsences(reading, query)
    .select(['id', 'memberId', personName, 'startDate', 'endDate', 'halfDay', 'status', 'type'])
    .orderBy(unindexed('startDate'))
    .orderBy('id')
    .limit(limit)
    .execute();
  if (rows.length > MAX_ABSENCES)
    throw invalidField('to', 'This range holds too much leave. Choose a shorter one, or one branch.');

  return rows.map((row) => ({
    ...row,
    halfDay: row.halfDay === 1,
    type: isManager || row.memberId === caller.member.id ? row.type : undefined,
  }));
}

/** A file gets passed on, so it has names and dates alone, whoever exports it. */
export async function writeCalendarFile(reading: Reading, query: CalendarQuery): Promise<string> {
  const absences = await listAbsences(reading, query);
  const stamp = new Date(reading.now);
  return ical({
    name: `Leave at ${reading.caller.organisation.name}`,
    prodId: { company: 'Gig Workforce', product: 'Leave', language: 'EN' },
    events: absences.map(({ id, displayName, startDate, endDate, halfDay }) => ({
      id,
      stamp,
      summary: `${displayName}: on leave${halfDay ? ' (half day)' : ''}`,
      allDay: true,
      start: new Date(startDate),
      // An all-day event ends at the start of the next day.
      end: new Date(shiftDay(endDate, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  }).toString();
}
