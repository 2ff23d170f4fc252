import type { Membership } from '@gig/core/accounts/schemas';
import { weekSetFor, workWeekOn } from '@gig/core/calendar/workingDays';
import {
  toWorkCalendar,
  type DatedWeek,
  type Holiday,
  type WorkSchedule,
} from '@gig/core/calendar/workSchedule';
import type { Weekday } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { visiblePerson } from '../people/index.ts';
import type { HolidayRow } from './tables.ts';

/** The organisation's, and the own weeks of those named or of those whom a viewer may see. */
export async function listWeeks(
  db: Db,
  orgId: string,
  { memberIds, viewer }: { memberIds?: readonly string[]; viewer?: Membership },
): Promise<DatedWeek[]> {
  let weeks = db
    .selectFrom('workWeeks')
    .select(['memberId', 'fromDate', 'weekdays'])
    .where('orgId', '=', orgId);
  if (memberIds)
    weeks = weeks.where(({ eb, fn }) => eb(fn.coalesce('memberId', sql.lit('')), 'in', ['', ...memberIds]));
  if (viewer)
    weeks = weeks.where((eb) => eb('memberId', 'is', null).or(visiblePerson(viewer, 'workWeeks.memberId')));
  return (await weeks.execute()).map(({ weekdays, ...week }) => ({
    ...week,
    weekdays: weekdays === null ? null : (JSON.parse(weekdays) as Weekday[]),
  }));
}

export function toHoliday({ id, date, name, branchIds }: HolidayRow): Holiday {
  return { id, date, name, branchIds: JSON.parse(branchIds) as string[] };
}

export async function listHolidays(db: Db, orgId: string, range?: DayRange): Promise<Holiday[]> {
  const all = db.selectFrom('holidays').selectAll().where('orgId', '=', orgId).orderBy('date');
  const chosen = range ? all.where('date', '>=', range.from).where('date', '<=', range.to) : all;
  return (await chosen.execute()).map(toHoliday);
}

export async function readWorkSchedule({ db, caller, now }: Reading): Promise<WorkSchedule> {
  const { id: orgId, timeZone } = caller.organisation;
  const today = dayIn(now, timeZone);
  const calendar = toWorkCalendar({ weeks: await listWeeks(db, orgId, { viewer: caller }), holidays: [] });
  return {
    weekdays: [...workWeekOn(calendar, null, today)],
    personalWeeks: [...calendar.weeks.keys()].flatMap((memberId) => {
      const weekdays = weekSetFor(calendar, memberId, today);
      return memberId && weekdays ? { memberId, weekdays } : [];
    }),
    weeks: [...calendar.weeks.values()].flat(),
    holidays: await listHolidays(db, orgId),
  };
}
