import { MAX_HOLIDAY_NAME, MAX_HOLIDAYS } from '@gig/core/calendar/workSchedule';
import { plusDays, type Day } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { day as validDay } from '@gig/core/fields';
import { option, type Findings } from '@gig/core/imports/findings';
import { holidayImportMessages as say } from '@gig/core/imports/holidays/messages';
import type { ListedHoliday } from '@gig/core/imports/holidays/table';
import { holidayMessages } from '@gig/core/calendar/messages';
import { dayIn, timeIn } from '@gig/core/zone';
import ICAL from 'ical.js';

/** Calendars have rules that begin in 1601. */
const MAX_OCCURRENCES = 1000;
const MAX_STEPS = 50_000;
const MAX_EVENTS = 2 * MAX_HOLIDAYS;

interface Listed {
  event: ICAL.Event;
  name: string;
  /** The line on which it begins. */
  row: number;
}

function parseEvents(text: string): Listed[] {
  // A space before a line's continuation belongs to its text.
  const lines = text
    .split(/\r\n?|\n/)
    .map((line, index, all) => (/^\s+\S/.test(all[index + 1] ?? '') ? line : line.trimEnd()));
  const rows = lines.flatMap((line, index) => (/^BEGIN:VEVENT/i.test(line) ? index + 1 : []));
  if (rows.length > MAX_EVENTS)
    throw invalidField('file', holidayMessages.tooManyHolidays({ count: MAX_HOLIDAYS }));
  try {
    const parsed = ICAL.parse(lines.filter((line) => line.trim()).join('\r\n')) as unknown[];
    const calendars = (Array.isArray(parsed[0]) ? parsed : [parsed]) as unknown[][];
    const parts = calendars.flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'));
    const exceptions = Map.groupBy(
      parts.filter((part) => part.hasProperty('recurrence-id')),
      (part) => part.getFirstPropertyValue('uid'),
    );
    return parts.map((part, index) => {
      const own = part.hasProperty('rrule') ? exceptions.get(part.getFirstPropertyValue('uid')) : undefined;
      const event = new ICAL.Event(part, { exceptions: own ?? [] });
      const name = (event.summary ?? '')
        .replace(/[\s\0]+/g, ' ')
        .trim()
        .slice(0, MAX_HOLIDAY_NAME)
        .toWellFormed();
      return { event, name: name || say.unnamed.message, row: rows[index] ?? 1 };
    });
  } catch {
    throw invalidField('file', say.brokenCalendar);
  }
}

/** As it is written, unless that is a time in UTC, which some programs make of a local midnight. */
function wallClockOf(time: ICAL.Time, zone: string): [Day, string] {
  const [day = '', clock = '00:00'] = time.toString().slice(0, 16).split('T');
  const isConverted =
    !time.isDate && time.zone === ICAL.Timezone.utcTimezone && !['00:00', '23:59'].includes(clock);
  const at = `${day}T${clock}:00.000Z`;
  return isConverted ? [dayIn(at, zone), timeIn(at, zone)] : [day, clock];
}

/** An end at midnight is on the date after the last. */
function datesOf(start: ICAL.Time, end: ICAL.Time, zone: string): { from: Day; to: Day; isWhole: boolean } {
  const [[from, opens], [last, closes]] = [wallClockOf(start, zone), wallClockOf(end, zone)];
  const to = closes === '00:00' && last > from ? plusDays(last, -1) : last;
  return { from, to, isWhole: opens === '00:00' && ['00:00', '23:59'].includes(closes) };
}

const isCancelled = ({ component }: ICAL.Event): boolean =>
  String(component.getFirstPropertyValue('status')).toUpperCase() === 'CANCELLED';

/** A rule without end is followed from this year to the next, or over the years of the file's other events. */
export function readCalendarFile(
  text: string,
  today: Day,
  zone: string,
  findings: Findings,
): ListedHoliday[] {
  const all = parseEvents(text).filter(({ event }) => !isCancelled(event));
  // Google's calendars of public holidays also hold days such as Valentine's.
  const observances = new Set(all.filter(({ event }) => /^Observance\b/.test(event.description ?? '')));
  const [observance] = observances;
  if (observance) findings.note(say.observances({ count: observances.size, name: observance.name }));
  const ruled = new Set(all.filter(({ event }) => event.isRecurring()).map(({ event }) => event.uid));
  const events = all.filter(
    (each) => !observances.has(each) && !(each.event.isRecurrenceException() && ruled.has(each.event.uid)),
  );

  const years = [parseInt(today), parseInt(today) + 1];
  const listed: ListedHoliday[] = [];
  let stepsLeft = MAX_STEPS;

  function add({ name, row }: Listed, start: ICAL.Time, end: ICAL.Time): void {
    const { isWhole, ...dates } = datesOf(start, end, zone);
    const place = { row, field: 'date' };
    if (!validDay.safeParse(dates.from).success || !validDay.safeParse(dates.to).success) return;
    const options = [option('whole', say.wholeDays), option('leaveOut', say.leaveOut)];
    const answer = isWhole
      ? 'whole'
      : findings.ask({ id: 'partDays', said: say.askPartDays({ name }), options, place });
    if (answer !== 'leaveOut')
      listed.push({ place, name, text: dates.from, dates: answer ? dates : undefined });
  }

  function addOnce(each: Listed): void {
    const { startDate, endDate, component } = each.event;
    // The library would carry 30 February over into March.
    const written = component.getFirstProperty('dtstart')?.toJSON() as string[];
    if (!String(written[3]).startsWith(startDate.toString().slice(0, 10))) throw new RangeError(each.name);
    add(each, startDate, endDate);
    years.push(startDate.year);
  }

  function addRepeats(each: Listed): void {
    const { event, name, row } = each;
    const rules = event.component.getAllProperties('rrule').map((rule) => rule.getFirstValue() as ICAL.Recur);
    const isYearly = ({ freq, interval }: ICAL.Recur): boolean =>
      freq === 'YEARLY' || (freq === 'MONTHLY' && interval === 12);
    if (
      !rules.every(
        (rule) =>
          isYearly(rule) ||
          (rule.isFinite() && rule.freq === 'DAILY' && Object.keys(rule.parts).length === 0),
      )
    )
      return findings.problem({ row }, say.notYearly({ name }));
    const [first, last] = [Math.min(...years), Math.max(...years)];
    const occurrences = event.iterator();
    for (let count = 0, next = occurrences.next(); next && next.year <= last; next = occurrences.next()) {
      if ((count += 1) > MAX_OCCURRENCES || (stepsLeft -= 1) < 0)
        return findings.problem({ row }, say.notYearly({ name }));
      if (next.year < first) continue;
      const { startDate, endDate, item } = event.getOccurrenceDetails(next);
      if (!isCancelled(item)) add(each, startDate, endDate);
    }
  }

  const { once = [], repeating = [] } = Object.groupBy(events, ({ event }) =>
    event.isRecurring() ? 'repeating' : 'once',
  );
  for (const each of [...once, ...repeating]) {
    try {
      (each.event.isRecurring() ? addRepeats : addOnce)(each);
    } catch {
      findings.problem({ row: each.row }, say.brokenEvent({ name: each.name }));
    }
  }
  if (repeating.length > 0) findings.note(say.repeatsUntil({ year: Math.max(...years) }));
  if (listed.length === 0 && findings.isReady) findings.problem(null, say.noEvents);
  return listed.sort((one, other) => (one.text ?? '').localeCompare(other.text ?? ''));
}
