import { workCalendarRoutes } from '@gig/core/calendar/routes';
import {
  cutMarks,
  isWorkingDay,
  WORKED,
  type WorkCalendar,
  type WorkingDays,
} from '@gig/core/calendar/workingDays';
import {
  toWorkCalendar,
  type Holiday,
  type HolidayChanges,
  type HolidayFields,
  type WorkSchedule,
  type WorkWeekChange,
} from '@gig/core/calendar/workSchedule';
import type { DateSpan } from '@gig/core/dateSpans';
import { daysBetween, lastOfMonth, type Day } from '@gig/core/days';
import { useMemo } from 'react';
import { useMembership } from '../../stores/session';
import { perform, useApi, type Loadable } from '../api';

export function useWorkSchedule(): Loadable<WorkSchedule> {
  return useApi(workCalendarRoutes.read, {}, { offline: true });
}

export function useWorkCalendar(): WorkCalendar | undefined {
  const { data } = useWorkSchedule();
  return useMemo(() => data && toWorkCalendar(data), [data]);
}

function yearsAround({ startDate, endDate }: DateSpan): { from: Day; to: Day } {
  return { from: `${startDate.slice(0, 4)}-01-01`, to: `${endDate.slice(0, 4)}-12-31` };
}

/** One person's, with their shifts. It reads whole years, so that choosing other dates rarely asks again. */
export function useWorkingDays(memberId: string, span: DateSpan): Loadable<WorkingDays> {
  const years = yearsAround(span);
  const read = useApi(workCalendarRoutes.workingDays, { query: { ...years, memberId } }, { offline: true });
  const marks = read.data?.items[0]?.marks;
  return { ...read, data: marks === undefined ? undefined : (_, part) => cutMarks(marks, years.from, part) };
}

export interface MonthOfWork {
  /** Everybody's, and in the viewer's own month those of their home branch. */
  holidays: ReadonlyMap<Day, string>;
  isDayOff: (memberId: string | null, day: Day) => boolean;
}

/** A month's days off, of one person or of all whom the viewer may see. For anybody else the work week stands in. */
export function useMonthOfWork(month: Day, whose: string | null | 'everybody'): MonthOfWork {
  const calendar = useWorkCalendar();
  const range = { from: month, to: lastOfMonth(month) };
  const query =
    whose === 'everybody'
      ? range
      : { ...yearsAround({ startDate: month, endDate: month }), memberId: whose ?? undefined };
  const { data } = useApi(
    workCalendarRoutes.workingDays,
    { query },
    { enabled: !!whose, offline: whose !== 'everybody' },
  );
  const marksOf = useMemo(() => new Map(data?.items.map(({ memberId, marks }) => [memberId, marks])), [data]);
  const { member, organisation } = useMembership();
  const home = whose === member.id && organisation.modules.branches && member.homeBranchId;
  const local = (home && calendar?.branchHolidays?.get(home)) || [];
  return {
    holidays: new Map([...(calendar?.holidays ?? []), ...local]),
    isDayOff(memberId, day) {
      const marks = memberId && marksOf.get(memberId);
      if (marks) return marks[daysBetween(query.from, day)] !== WORKED;
      return !!calendar && !isWorkingDay(calendar, memberId, day);
    },
  };
}

export function setWorkWeek(body: WorkWeekChange): Promise<void> {
  return perform(workCalendarRoutes.setWeek, { body });
}

export function clearWorkWeek(memberId: string, fromDate: Day): Promise<void> {
  return perform(workCalendarRoutes.clearWeek, { params: { memberId }, query: { fromDate } });
}

export function addHoliday(body: HolidayFields): Promise<Holiday> {
  return perform(workCalendarRoutes.addHoliday, { body });
}

export function changeHoliday(id: string, body: HolidayChanges): Promise<Holiday> {
  return perform(workCalendarRoutes.changeHoliday, { params: { id }, body });
}

export function removeHoliday(id: string): Promise<void> {
  return perform(workCalendarRoutes.removeHoliday, { params: { id } });
}
