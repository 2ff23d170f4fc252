import { daysBetween, eachDay, firstOfMonth, mondayOf, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import type { LeaveSpan } from '../leave/schemas.ts';
import { WORKED, workingDaysOf, type WorkCalendar, type WorkingDays } from '../calendar/workingDays.ts';
import type { Role } from '../people/schemas.ts';
import type { AttendanceReport } from './schemas.ts';

const MOST_DAYS_BY_DAY = 31;
const MOST_DAYS_BY_WEEK = 120;

const [NO_WORKER, OFF, ABSENT, ATTENDED] = [-1, 0, 1, 2];

export interface RoleChange {
  day: Day;
  /** The role until the day before. */
  formerRole: Role;
}

export interface WorkerDays {
  memberId: string;
  /** From joining to deactivation, both days included. They may overlap. */
  employments: readonly { fromDay: Day; toDay: Day | null }[];
  onLeave: readonly LeaveSpan[];
  isWorkerNow: boolean;
  /** Earliest first. */
  roleChanges: readonly RoleChange[];
}

interface Counts {
  attended: number;
  expected: number;
}

/** Counts days attended and days expected, for each worker and for each period of the range. */
export class AttendanceTally {
  private readonly workingDays: WorkingDays;
  private readonly from: Day;
  private readonly today: Day;
  private readonly days: Day[];
  private readonly places = new Map<Day, number>();
  private readonly marksOf = new Map<string, Int8Array>();
  private readonly dueDaysOfWeek = new Map<string, Int8Array>();

  constructor({ from, to }: DayRange, today: Day, calendar: WorkCalendar) {
    this.workingDays = workingDaysOf(calendar, { startDate: from, endDate: to });
    this.from = from;
    this.today = today;
    this.days = eachDay(from, to);
  }

  expect({ memberId, employments, onLeave, isWorkerNow, roleChanges }: WorkerDays): void {
    const marks = new Int8Array(this.days.length);
    const dueDays = this.dueDays(memberId);
    for (const { fromDay, toDay } of employments) {
      const [start, end] = this.placesOf(fromDay, toDay ?? this.today);
      marks.set(dueDays.subarray(start, end), start);
    }
    for (const { startDate, endDate } of onLeave) marks.fill(OFF, ...this.placesOf(startDate, endDate));
    let since = 0;
    for (const { day, formerRole } of roleChanges) {
      const [until] = this.placesOf(day, day);
      if (formerRole !== 'worker') marks.fill(NO_WORKER, since, until);
      since = until;
    }
    if (!isWorkerNow) marks.fill(NO_WORKER, since);
    this.marksOf.set(memberId, marks);
  }

  /** Only those given to `expect` count, once each. A day on which they were not due adds to both sides. */
  attend(day: Day, memberIds: readonly string[]): void {
    this.mark(day, memberIds, ATTENDED);
  }

  /** The day counts in another branch's tally, so on neither side of this one. */
  attendElsewhere(day: Day, memberIds: readonly string[]): void {
    this.mark(day, memberIds, OFF);
  }

  count(): { byPeriod: AttendanceReport['byPeriod']; byWorker: Map<string, Counts> } {
    const byPeriod: AttendanceReport['byPeriod'] = [];
    const periodOfPlace = this.days.map((day) => this.periodOf(day, byPeriod));
    const byWorker = new Map<string, Counts>();
    for (const [memberId, marks] of this.marksOf) {
      const counts = { attended: 0, expected: 0 };
      periodOfPlace.forEach((period, place) => {
        if (marks[place] === OFF || marks[place] === NO_WORKER) return;
        const came = marks[place] === ATTENDED ? 1 : 0;
        counts.expected += 1;
        counts.attended += came;
        period.expected += 1;
        period.attended += came;
      });
      byWorker.set(memberId, counts);
    }
    return { byPeriod, byWorker };
  }

  private mark(day: Day, memberIds: readonly string[], mark: number): void {
    const place = this.placeOf(day);
    for (const memberId of memberIds) {
      const marks = this.marksOf.get(memberId);
      if (marks && marks[place] !== NO_WORKER) marks[place] = mark;
    }
  }

  /** Where these days start and stop within the range, as `slice` takes it. */
  private placesOf(first: Day, last: Day): [number, number] {
    const within = (place: number): number => Math.min(this.days.length, Math.max(0, place));
    return [within(this.placeOf(first)), within(this.placeOf(last) + 1)];
  }

  private placeOf(day: Day): number {
    const place = this.places.get(day) ?? daysBetween(this.from, day);
    this.places.set(day, place);
    return place;
  }

  private dueDays(memberId: string): Int8Array {
    const week = this.workingDays(memberId, { startDate: this.from, endDate: this.days.at(-1) ?? this.from });
    const marks =
      this.dueDaysOfWeek.get(week) ??
      Int8Array.from(this.days, (day, place) => (day <= this.today && week[place] === WORKED ? ABSENT : OFF));
    this.dueDaysOfWeek.set(week, marks);
    return marks;
  }

  /** Days must come in order. A longer range is charted by week, and then by month. */
  private periodOf(day: Day, periods: AttendanceReport['byPeriod']): Counts {
    const { length } = this.days;
    const start =
      length <= MOST_DAYS_BY_DAY ? day : length <= MOST_DAYS_BY_WEEK ? mondayOf(day) : firstOfMonth(day);
    const latest = periods.at(-1);
    if (latest && start !== day) return Object.assign(latest, { to: day });
    const period = { from: day, to: day, attended: 0, expected: 0 };
    periods.push(period);
    return period;
  }
}
