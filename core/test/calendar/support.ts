import { Due } from '../../src/calendar/due.ts';
import { wholeWeeks } from '../../src/calendar/dueDays.ts';
import { placeTimes } from '../../src/calendar/patterns.ts';
import { toWorkCalendar } from '../../src/calendar/workSchedule.ts';

export const DAY = { start: '07:00', end: '19:00', breakMin: 0 };
export const NIGHT = { start: '19:00', end: '07:00', breakMin: 0 };

export function person(memberId, fields) {
  const employments = [{ fromDay: '2020-01-01', toDay: null }];
  return { memberId, employments, homeBranchId: 'quay', homeChanges: [], ...fields };
}

export function shift(memberId, day, times = DAY, branchId = 'quay') {
  const placed = { timeZone: 'UTC', ...placeTimes(times, day, 'UTC') };
  return { id: `${memberId} ${day} ${times.start}`, memberId, branchId, day, published: true, ...placed };
}

export function pattern(memberId, fromDate, cycle, fields) {
  const id = '00000000-0000-7000-8000-000000000000';
  return { id, memberId, branchId: 'quay', timeZone: 'UTC', fromDate, toDate: null, cycle, ...fields };
}

/** Wes, who is at home at a quay that starts at 09:00, with whatever else is given. */
export function dueOver(range, { weeks = [], holidays = [], attendance = true, ...facts } = {}) {
  const organisation = { timeZone: 'UTC', modules: { attendance, branches: true } };
  return new Due({
    organisation,
    range: wholeWeeks(organisation, range),
    people: [person('wes')],
    calendar: toWorkCalendar({ weeks, holidays: holidays.map((date) => ({ date, name: 'Holiday' })) }),
    branches: [
      { id: 'quay', shiftStart: '09:00', timeZone: null },
      { id: 'lake', shiftStart: '08:00', timeZone: 'America/Chicago' },
    ],
    ...{ shifts: [], patterns: [], gaps: [], replaced: [] },
    ...facts,
  });
}
