import { plusDays } from '@gig/core/days';
import type { CalendarQuery } from '@gig/core/leave/schemas';
import ical, { escape, ICalEventTransparency } from 'ical-generator';
import type { Reading } from '../../platform/http/context.ts';
import { listNamesAndDates } from './calendar.ts';

const LINE_END = '\r\n';

/** A calendar must hold a component, and a time zone is one that shows nothing. */
const EMPTY_ENDING = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
  'END:VCALENDAR',
  '',
].join(LINE_END);

/** A file gets passed on, so it has names and dates alone, whoever exports it. */
export async function writeCalendarFile(reading: Reading, query: CalendarQuery): Promise<string> {
  const absences = await listNamesAndDates(reading, query);
  const stamp = new Date(reading.now);
  const partsOf = Map.groupBy(absences, ({ id }) => id);
  const calendar = ical({
    // The library escapes an event's texts, but not the calendar's.
    name: escape(`Leave at ${reading.caller.organisation.name}`, false),
    prodId: { company: 'Gig Workforce', product: 'Leave', language: 'EN' },
    events: absences.map(({ id, displayName, startDate, endDate, halfDay, halfDayPart }) => ({
      id: partsOf.get(id)?.[0]?.startDate === startDate ? id : `${id}-${startDate}`,
      stamp,
      summary: `${displayName}: on leave${halfDay ? ` (${halfDayPart ? `${halfDayPart} half` : 'half day'})` : ''}`,
      allDay: true,
      start: new Date(startDate),
      // An all-day event ends at the start of the next day.
      end: new Date(plusDays(endDate, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  });
  const text = calendar.toString() + LINE_END;
  return absences.length > 0 ? text : text.slice(0, text.lastIndexOf('END:VCALENDAR')) + EMPTY_ENDING;
}
