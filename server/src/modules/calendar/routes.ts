import { workCalendarRoutes } from '@gig/core/calendar/routes';
import type { Answer, Received, Route } from '@gig/core/route';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Writing } from '../../platform/http/context.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { asWritten } from '../../platform/longReads/threads.ts';
import { listWorkingDays } from './due.ts';
import { withDueChange, type Changed } from '../../platform/dueChanges.ts';
import { addHoliday, changeHoliday, removeHoliday } from './holidays.ts';
import { listHolidayCountries, listPublicHolidays } from './publicHolidays.ts';
import { readWorkSchedule } from './workCalendar.ts';
import { clearWorkWeek, setWorkWeek } from './workWeeks.ts';

export const longReads = {
  workingDays: asJson(listWorkingDays),
  countries: asJson(listHolidayCountries),
  publicHolidays: asJson(listPublicHolidays),
};

export function serveCalendar(api: Api): void {
  const routes = workCalendarRoutes;
  api.read(routes.read, (reading) => readWorkSchedule(reading));
  api.read(routes.workingDays, (reading, { query }) =>
    api.longReads.byCost(longReads.workingDays, reading, query),
  );
  api.read(routes.countries, (reading) =>
    asWritten(reading, api.longReads.inThread(longReads.countries, reading, {})),
  );
  api.read(routes.publicHolidays, (reading, { query }) =>
    asWritten(reading, api.longReads.inThread(longReads.publicHolidays, reading, query)),
  );

  const change = <R extends Route>(
    route: R,
    write: (writing: Writing, input: Received<R>) => Promise<Changed<Answer<R>>>,
  ): void =>
    api.writeInParts(route, (input) =>
      withDueChange(api.services.modules, (writing) => {
        writing.announce(orgChanged(writing.caller.organisation.id));
        return write(writing, input);
      }),
    );

  change(routes.setWeek, (writing, { body }) => setWorkWeek(writing, body));
  change(routes.clearWeek, (writing, { params, query }) =>
    clearWorkWeek(writing, params.memberId, query.fromDate),
  );
  change(routes.addHoliday, (writing, { body }) => addHoliday(writing, body));
  change(routes.changeHoliday, (writing, { params, body }) => changeHoliday(writing, params.id, body));
  change(routes.removeHoliday, (writing, { params }) => removeHoliday(writing, params.id));
}
