import type { Day } from '@gig/core/days';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { TimeHome } from '@gig/core/time/home';
import { totalsOf } from '@gig/core/time/weeks';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import { readRunningTimer, readWeek } from './queries.ts';
import { countWeeksToApprove } from './timesheets.ts';

function readUnsubmittedWeeks({ db, caller }: Reading): Promise<{ weekStart: Day; faults: number }[]> {
  return (
    db
      .selectFrom('timeEntries')
      .select([
        'weekStart',
        sql<number>`sum(case when status = 'rejected' then 1 else held end)`.as('faults'),
      ])
      .where('memberId', '=', caller.member.id)
      .where(sql<boolean>`status in ('draft', 'rejected')`)
      // A timer that still runs is a draft too, but cannot be submitted.
      .where('end', 'is not', null)
      .groupBy('weekStart')
      .orderBy('weekStart', 'desc')
      .execute()
  );
}

function summarise(weeks: Day[]): TimeHome['weeksToMend'] {
  return { count: weeks.length, latest: weeks[0] ?? null };
}

export async function readTimeHome(reading: Reading): Promise<TimeHome> {
  const { member, organisation } = reading.caller;
  const weekStart = weekStartOf(organisation, dayIn(reading.now, organisation.timeZone));
  const [week, timer, unsubmitted, weeksToApprove] = await Promise.all([
    readWeek(reading, member.id, weekStart),
    readRunningTimer(reading, member.id),
    readUnsubmittedWeeks(reading),
    countWeeksToApprove(reading),
  ]);
  const toMend = unsubmitted.filter(({ faults }) => faults > 0).map((open) => open.weekStart);
  const toSubmit = unsubmitted
    .filter((open) => open.faults === 0 && open.weekStart < weekStart)
    .map((open) => open.weekStart);
  return {
    ...totalsOf(week),
    weekStart,
    timer,
    weeksToMend: summarise(toMend),
    weeksToSubmit: summarise(toSubmit),
    countedWeeks: { toMend, toSubmit },
    weeksToApprove,
  };
}
