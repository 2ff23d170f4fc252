import { WORKED, type Marks } from '../calendar/workingDays.ts';
import { daysBetween, eachDay, firstOfMonth, plusDays, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { weekStartOf, type WeekRules } from '../orgs/weeks.ts';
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
  /** The dates of the range on which they are due. */
  due: Marks;
  /** A shift is expected of anybody, and a work week of workers alone. */
  isScheduled: (day: Day) => boolean;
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
  private readonly weeks: WeekRules;
  private readonly from: Day;
  private readonly lastDue: Day;
  private readonly days: Day[];
  private readonly places = new Map<Day, number>();
  private readonly marksOf = new Map<string, Int8Array>();

  /** Nobody is expected after `lastDue`. */
  constructor({ from, to }: DayRange, lastDue: Day, weeks: WeekRules) {
    this.weeks = weeks;
    this.from = from;
    this.lastDue = lastDue;
    this.days = eachDay(from, to);
  }

  expect({ memberId, due, isScheduled, isWorkerNow, roleChanges }: WorkerDays): void {
    const marks = new Int8Array(this.days.length);
    const dueUntil = this.placeWithin(plusDays(this.lastDue, 1));
    for (let place = 0; place < dueUntil; place += 1) if (due[place] === WORKED) marks[place] = ABSENT;
    const leaveOut = (since: number, until: number): void =>
      this.days.slice(since, until).forEach((day, index) => {
        if (!isScheduled(day)) marks[since + index] = NO_WORKER;
      });
    let since = 0;
    for (const { day, formerRole } of roleChanges) {
      const until = this.placeWithin(day);
      if (formerRole !== 'worker') leaveOut(since, until);
      since = until;
    }
    if (!isWorkerNow) leaveOut(since, marks.length);
    this.marksOf.set(memberId, marks);
  }

  /** Takes days with no attendance off the expected ones, such as those of leave. */
  excuse(isExcused: (memberId: string, day: Day) => boolean): void {
    for (const [memberId, marks] of this.marksOf) {
      for (let place = marks.indexOf(ABSENT); place >= 0; place = marks.indexOf(ABSENT, place + 1))
        if (isExcused(memberId, this.days[place] as Day)) marks[place] = OFF;
    }
  }

  isAbsent(memberId: string, day: Day): boolean {
    return this.marksOf.get(memberId)?.[this.placeOf(day)] === ABSENT;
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

  /** As `slice` takes it. */
  private placeWithin(day: Day): number {
    return Math.min(this.days.length, Math.max(0, this.placeOf(day)));
  }

  private placeOf(day: Day): number {
    const place = this.places.get(day) ?? daysBetween(this.from, day);
    this.places.set(day, place);
    return place;
  }

  /** Days must come in order. A longer range is charted by week, and then by month. */
  private periodOf(day: Day, periods: AttendanceReport['byPeriod']): Counts {
    const { length } = this.days;
    const start =
      length <= MOST_DAYS_BY_DAY
        ? day
        : length <= MOST_DAYS_BY_WEEK
          ? weekStartOf(this.weeks, day)
          : firstOfMonth(day);
    const latest = periods.at(-1);
    if (latest && start !== day) return Object.assign(latest, { to: day });
    const period = { from: day, to: day, attended: 0, expected: 0 };
    periods.push(period);
    return period;
  }
}
