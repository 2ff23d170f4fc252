import { plusDays } from '@gig/core/days';
import type { CalendarQuery } from '@gig/core/leave/schemas';
import { ICalEventTransparency } from 'ical-generator';
import { writeCalendar } from '../../platform/calendarFile.ts';
import type { Reading } from '../../platform/http/context.ts';
import { listNamesAndDates } from './calendar.ts';

/** A file gets passed on, so it has names and dates alone, whoever exports it. */
export async function writeCalendarFile(reading: Reading, query: CalendarQuery): Promise<string> {
  const absences = await listNamesAndDates(reading, query);
  const stamp = new Date(reading.now);
  const partsOf = Map.groupBy(absences, ({ id }) => id);
  const events = absences.map(({ id, displayName, startDate, endDate, halfDay, halfDayPart }) => ({
    id: partsOf.get(id)?.[0]?.startDate === startDate ? id : `${id}-${startDate}`,
    stamp,
    summary: `${displayName}: on leave${halfDay ? ` (${halfDayPart ? `${halfDayPart} half` : 'half day'})` : ''}`,
    allDay: true,
    start: new Date(startDate),
    // An all-day event ends at the start of the next day.
    end: new Date(plusDays(endDate, 1)),
    transparency: ICalEventTransparency.TRANSPARENT,
  }));
  return writeCalendar(`Leave at ${reading.caller.organisation.name}`, 'Leave', events);
}
