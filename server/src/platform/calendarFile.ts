import ical, { escape, type ICalEventData } from 'ical-generator';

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

export function writeCalendar(name: string, product: string, events: ICalEventData[]): string {
  const calendar = ical({
    // The library escapes an event's texts, but not the calendar's.
    name: escape(name, false),
    prodId: { company: 'Gig Workforce', product, language: 'EN' },
    events,
  });
  const text = calendar.toString() + LINE_END;
  return events.length > 0 ? text : text.slice(0, text.lastIndexOf('END:VCALENDAR')) + EMPTY_ENDING;
}
