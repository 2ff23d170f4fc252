import { daysBetween, eachDay, firstOfMonth, mondayOf, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import type { Span } from '../leave/schemas.ts';
import { isWorkingDay, workWeekOf, type WorkCalendar } from '../leave/workingDays.ts';
import type { AttendanceReport } from './schemas.ts';

const MOST_DAYS_BY_DAY = 31;
const MOST_DAYS_BY_WEEK = 120;

const [OFF, ABSENT, ATTENDED] = [0, 1, 2];

export interface WorkerDays {
  memberId: string;
  /** From joining to deactivation, both days included. They may overlap. */
  spells: readonly { fromDay: Day; toDay: Day | null }[];
  onLeave: readonly Span[];
  /** A day may repeat. */
  attended: readonly Day[];
}

interface Counts {
  attended: number;
  expected: number;
}

/** Counts days attended and days expected, for each worker who is added and for each period of the range. */
export class AttendanceTally {
  readonly periods: AttendanceReport['byPeriod'] = [];
  private readonly calendar: WorkCalendar;
  private readonly from: Day;
  private readonly today: Day;
  private readonly days: Day[];
  private readonly placeOfDay: Map<Day, number>;
  private readonly periodOfPlace: Counts[];
  private readonly dueDaysOfWeek = new Map<string, Uint8Array>();

  constructor({ from, to }: DayRange, today: Day, calendar: WorkCalendar) {
    this.calendar = calendar;
    this.from = from;
    this.today = today;
    this.days = eachDay(from, to);
    this.placeOfDay = new Map(this.days.map((day, place) => [day, place]));
    this.periodOfPlace = this.days.map((day) => this.periodOf(day));
  }

  add({ memberId, spells, onLeave, attended }: WorkerDays): Counts {
    const marks = new Uint8Array(this.days.length);
    const dueDays = this.dueDays(memberId);
    for (const { fromDay, toDay } of spells) {
      const [start, end] = this.placesOf(fromDay, toDay ?? this.today);
      marks.set(dueDays.subarray(start, end), start);
    }
    for (const { startDate, endDate } of onLeave) marks.fill(OFF, ...this.placesOf(startDate, endDate));
    // Any other day that was attended adds to both sides.
    for (const day of attended) {
      const place = this.placeOfDay.get(day);
      if (place !== undefined) marks[place] = ATTENDED;
    }

    const counts = { attended: 0, expected: 0 };
    this.periodOfPlace.forEach((period, place) => {
      if (marks[place] === OFF) return;
      const came = marks[place] === ATTENDED ? 1 : 0;
      counts.expected += 1;
      counts.attended += came;
      period.expected += 1;
      period.attended += came;
    });
    return counts;
  }

  /** Where these days start and stop within the range, as `slice` takes it. */
  private placesOf(first: Day, last: Day): [number, number] {
    const within = (place: number): number => Math.min(this.days.length, Math.max(0, place));
    return [within(daysBetween(this.from, first)), within(daysBetween(this.from, last) + 1)];
  }

  private dueDays(memberId: string): Uint8Array {
    const week = workWeekOf(this.calendar, memberId).join();
    const marks =
      this.dueDaysOfWeek.get(week) ??
      Uint8Array.from(this.days, (day) =>
        day <= this.today && isWorkingDay(this.calendar, memberId, day) ? ABSENT : OFF,
      );
    this.dueDaysOfWeek.set(week, marks);
    return marks;
  }

  /** Days must come in order. A longer range is charted by week, and then by month. */
  private periodOf(day: Day): Counts {
    const { length } = this.days;
    const start =
      length <= MOST_DAYS_BY_DAY ? day : length <= MOST_DAYS_BY_WEEK ? mondayOf(day) : firstOfMonth(day);
    const latest = this.periods.at(-1);
    if (latest && start !== day) return Object.assign(latest, { to: day });
    const period = { from: day, to: day, attended: 0, expected: 0 };
    this.periods.push(period);
    return period;
  }
}
