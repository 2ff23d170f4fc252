import type { HolidayCountry, PublicHoliday } from '@gig/core/calendar/publicHolidays';
import { workCalendarRoutes } from '@gig/core/calendar/routes';
import { importRoutes } from '@gig/core/imports/routes';
import type { ImportResult } from '@gig/core/imports/schemas';
import { perform, useApi, type Loadable } from '../api';

export function useHolidayCountries(): Loadable<{ items: HolidayCountry[] }> {
  return useApi(workCalendarRoutes.countries, {});
}

export function usePublicHolidays(place: string, year: number): Loadable<{ items: PublicHoliday[] }> {
  return useApi(workCalendarRoutes.publicHolidays, { query: { place, year } });
}

/** They go in as pasted cells would: all or none, and none twice. */
export function addHolidays(holidays: readonly PublicHoliday[], branchIds: string[]): Promise<ImportResult> {
  const rows = ['date\tname', ...holidays.map(({ date, name }) => `${date}\t${name}`)];
  return perform(importRoutes.holidays, {
    query: { choices: JSON.stringify({ branchIds }) },
    body: new TextEncoder().encode(rows.join('\n')),
  });
}
