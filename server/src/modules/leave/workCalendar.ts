import type { Membership } from '@gig/core/accounts/schemas';
import type { Weekday } from '@gig/core/days';
import {
  DEFAULT_WORK_WEEK,
  workingDaysOf,
  type WorkCalendar,
  type WorkingDays,
} from '@gig/core/leave/workingDays';
import { toWorkCalendar, type WorkSchedule } from '@gig/core/leave/workSchedule';
import type { Db } from '../../platform/db/schema.ts';
import { visiblePerson } from '../people/index.ts';

/** Given a viewer, it has the own weeks only of people whom they may see. */
export async function readWorkSchedule(db: Db, orgId: string, viewer?: Membership): Promise<WorkSchedule> {
  let weeks = db.selectFrom('workWeeks').select(['memberId', 'weekdays']).where('orgId', '=', orgId);
  if (viewer)
    weeks = weeks.where((eb) => eb('memberId', 'is', null).or(visiblePerson(viewer, 'workWeeks.memberId')));

  const schedule: WorkSchedule = {
    weekdays: [...DEFAULT_WORK_WEEK],
    personalWeeks: [],
    holidays: await db
      .selectFrom('holidays')
      .select(['id', 'date', 'name'])
      .where('orgId', '=', orgId)
      .orderBy('date')
      .execute(),
  };
  for (const row of await weeks.execute()) {
    const weekdays = JSON.parse(row.weekdays) as Weekday[];
    if (row.memberId) schedule.personalWeeks.push({ memberId: row.memberId, weekdays });
    else schedule.weekdays = weekdays;
  }
  return schedule;
}

/** Everybody's work week and the holidays, in two queries. */
export async function readWorkCalendar(db: Db, orgId: string): Promise<WorkCalendar> {
  return toWorkCalendar(await readWorkSchedule(db, orgId));
}

export async function readWorkingDays(db: Db, orgId: string): Promise<WorkingDays> {
  return workingDaysOf(await readWorkCalendar(db, orgId));
}
