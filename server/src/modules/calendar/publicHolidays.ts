import { calendarMessages } from '@gig/core/calendar/messages';
import type { HolidayCountry, PublicHoliday, PublicHolidayQuery } from '@gig/core/calendar/publicHolidays';
import { MAX_HOLIDAY_NAME } from '@gig/core/calendar/workSchedule';
import { HOUR_MS, plusDays, type Day } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { compareText, inNameOrder } from '@gig/core/names';
import type Holidays from 'date-holidays';
import type { Reading } from '../../platform/http/context.ts';

// The data takes 40 MB, so these run only on a reading thread, which ends when it is not used.

const LANGUAGE = 'en';
const SHORTEST_DAY_HOURS = 23;

async function loadLibrary(): Promise<typeof Holidays> {
  return (await import('date-holidays')).default;
}

function namesOf(codes: Record<string, string> | undefined): { code: string; name: string }[] {
  const named = Object.entries(codes ?? {}).map(([code, name]) => ({ code, name }));
  return inNameOrder(named, ({ name }) => name);
}

function regionsOf(holidays: Holidays, country: string): HolidayCountry['regions'] {
  return namesOf(holidays.getStates(country, LANGUAGE)).flatMap((state) => [
    { code: `${country}.${state.code}`, name: state.name },
    ...namesOf(holidays.getRegions(country, state.code, LANGUAGE)).map(({ code, name }) => ({
      code: `${country}.${state.code}.${code}`,
      name: `${state.name}: ${name}`,
    })),
  ]);
}

export async function listHolidayCountries(): Promise<{ items: HolidayCountry[] }> {
  const Library = await loadLibrary();
  const items = namesOf(new Library().getCountries(LANGUAGE)).map((country) => {
    const holidays = new Library(country.code);
    return { ...country, regions: regionsOf(holidays, country.code), timeZones: holidays.getTimezones() };
  });
  return { items };
}

/** One for each date. */
export async function listPublicHolidays(
  _reading: Reading,
  { place, year }: PublicHolidayQuery,
): Promise<{ items: PublicHoliday[] }> {
  const Library = await loadLibrary();
  const all = new Library();
  const [country = '', state, region] = place.split('.');
  // The library would fall back on the country for a region that it does not know.
  const isKnown =
    Object.hasOwn(all.getCountries(), country) &&
    (place === country || regionsOf(all, country).some(({ code }) => code === place));
  if (!isKnown) throw invalidField('place', calendarMessages.unknownPlace);
  const holidays = new Library({ country, state, region }, { types: ['public', 'bank', 'optional'] });

  const found = new Map<Day, PublicHoliday>();
  for (const { date: first, start, end, name, type } of holidays.getHolidays(year, LANGUAGE)) {
    const hours = (end.getTime() - start.getTime()) / HOUR_MS;
    const isGeneral = type === 'public' && hours >= SHORTEST_DAY_HOURS;
    for (let index = 0; index < Math.max(1, Math.round(hours / 24)); index += 1) {
      const date = plusDays(first.slice(0, 10), index);
      if (!found.get(date)?.isGeneral)
        found.set(date, { date, name: name.slice(0, MAX_HOLIDAY_NAME), isGeneral });
    }
  }
  return { items: [...found.values()].sort((one, other) => compareText(one.date, other.date)) };
}
