import type { DateSpan } from '../dateSpans.ts';
import { daysBetween, plusDays, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import type { Organisation } from '../orgs/schemas.ts';
import { dueWeeksOf, weekEndOf, weekStartOf } from '../orgs/weeks.ts';
import type { Employment } from '../people/employment.ts';
import { homeOn, splitByHome, type HomeHistory } from '../people/homeBranch.ts';
import type { PatternGap, PlannedShift, ShiftPattern } from './shifts.ts';
import {
  OFF,
  WORKED,
  workingDaysOf,
  workWeekOn,
  type Marks,
  type WorkCalendar,
  type WorkingDays,
} from './workingDays.ts';

export interface DuePerson extends HomeHistory {
  memberId: string;
  employments: readonly Employment[];
}

export type DatedShift = Pick<PlannedShift, 'memberId' | 'branchId' | 'day'>;

export interface DueFacts<Shift extends DatedShift = DatedShift> {
  organisation: Organisation;
  /** Whole weeks, as `wholeWeeks` gives them. Only its dates can be asked about. */
  range: DayRange;
  people: readonly DuePerson[];
  calendar: WorkCalendar;
  /** Those that are stored and published. */
  shifts: readonly Shift[];
  patterns: readonly ShiftPattern[];
  gaps: readonly PatternGap[];
  /** The dates on which somebody's shift was given away for their leave. */
  replaced: readonly { memberId: string; day: Day }[];
}

/** One shift decides its whole week, so a range is read, and a change is followed, in whole weeks. */
export function wholeWeeks(organisation: Organisation, { from, to }: DayRange): DayRange {
  const weeks = dueWeeksOf(organisation);
  return { from: weekStartOf(weeks, from), to: weekEndOf(weeks, to) };
}

const [BY_WORK_WEEK, FREE, REPLACED, ON_SHIFT] = [0, 1, 2, 3];

/** What the schedule says of one person on each date of the range. */
interface Rota {
  states: number[];
  branchIds: (string | null)[];
}

export function groupByMember<Row extends { memberId: string | null }>(
  rows: readonly Row[],
): Map<string | null, Row[]> {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.memberId);
    if (group) group.push(row);
    else groups.set(row.memberId, [row]);
  }
  return groups;
}

/**
 * Who is due on which dates, and where. `Due` adds the times. In a week with a shift, or on a date that a pattern
 * covers, only shifts are expected of somebody. At other times their work week is, less the holidays of their home branch.
 */
export class DueDays<Shift extends DatedShift = DatedShift> {
  readonly memberIds: string[];
  protected readonly facts: DueFacts<Shift>;
  private readonly shiftsOf: Map<string | null, Shift[]>;
  private readonly patternsOf: Map<string | null, ShiftPattern[]>;
  private readonly replacedOf: Map<string | null, { day: Day }[]>;
  private readonly people: Map<string, DuePerson>;
  private readonly gapsOf = new Map<string, Set<number>>();
  private readonly places = new Map<Day, number>();
  private readonly rotas = new Map<string, Rota>();
  private readonly usualMarks = new Map<string | null, Marks>();
  private readonly length: number;
  private weekEdges: number[] | undefined;
  private byWorkWeek: ReturnType<typeof workingDaysOf> | undefined;

  constructor(facts: DueFacts<Shift>) {
    this.facts = facts;
    this.length = daysBetween(facts.range.from, facts.range.to) + 1;
    this.people = new Map(facts.people.map((person) => [person.memberId, person]));
    this.memberIds = [...this.people.keys()];
    this.shiftsOf = groupByMember(facts.shifts);
    this.patternsOf = groupByMember(facts.patterns);
    this.replacedOf = groupByMember(facts.replaced);
    for (const { patternId, day } of facts.gaps)
      this.gapsOf.set(patternId, (this.gapsOf.get(patternId) ?? new Set<number>()).add(this.placeOf(day)));
  }

  /** Only their shifts are expected of them on this date. An empty work week says that too. */
  isScheduled(memberId: string, day: Day): boolean {
    return (
      this.stateOn(memberId, day) !== BY_WORK_WEEK ||
      workWeekOn(this.facts.calendar, memberId, day).length === 0
    );
  }

  homeOn(memberId: string, day: Day): string | null {
    const person = this.people.get(memberId);
    return person && this.facts.organisation.modules.branches ? homeOn(person, day) : null;
  }

  /** The dates that leave would cost: those of `marks`, employed or not, and those of shifts that leave replaced. */
  readonly workingDays: WorkingDays = (memberId, span) => {
    const first = this.placeWithin(span.startDate);
    const usual = this.usualMarksOf(memberId).slice(first, this.placeWithin(span.endDate) + 1);
    const states = this.rotaOf(memberId)?.states;
    if (!states) return usual;
    const markAt = (mark: string, index: number): string => {
      const state = states[first + index];
      return state === BY_WORK_WEEK ? mark : state === FREE ? OFF : WORKED;
    };
    return usual.split('').map(markAt).join('');
  };

  /** The dates on which somebody is due, or with `isWanted` those on which they are due at such a branch. */
  marks(
    memberId: string,
    span: DateSpan,
    isWanted?: (branchId: string | null, isShift: boolean) => boolean,
  ): Marks {
    const [first, last] = [this.placeWithin(span.startDate), this.placeWithin(span.endDate)];
    const isDueAt = this.dueTestOf(memberId);
    const rota = this.rotaOf(memberId);
    const lastHome = this.homeOn(memberId, span.endDate);
    const hasMoved = this.people.get(memberId)?.homeChanges.some(({ day }) => day > span.startDate);
    const branchAt = (place: number): string | null =>
      rota?.branchIds[place] ??
      (hasMoved ? this.homeOn(memberId, plusDays(span.startDate, place - first)) : lastHome);
    const marks: string[] = [];
    for (let place = first; place <= last; place += 1) {
      const isDue =
        isDueAt(place) && (!isWanted || isWanted(branchAt(place), rota?.states[place] === ON_SHIFT));
      marks.push(isDue ? WORKED : OFF);
    }
    return marks.join('');
  }

  isDueOn(memberId: string, day: Day): boolean {
    return this.dueTestOf(memberId)(this.placeWithin(day));
  }

  private dueTestOf(memberId: string): (place: number) => boolean {
    const states = this.rotaOf(memberId)?.states;
    const usual = this.usualMarksOf(memberId);
    const employed = (this.people.get(memberId)?.employments ?? []).map(({ fromDay, toDay }) => ({
      joinedAt: this.placeOf(fromDay),
      leftAt: toDay ? this.placeOf(toDay) : Infinity,
    }));
    return (place) => {
      const state = states?.[place];
      if (state ? state !== ON_SHIFT : usual[place] !== WORKED) return false;
      // Their access ends during their last day, so only a shift that stayed theirs is expected then.
      for (const { joinedAt, leftAt } of employed)
        if (joinedAt <= place && (state ? place <= leftAt : place < leftAt)) return true;
      return false;
    };
  }

  /** The whole range, by the work week and the holidays alone. People with the same week and home share one. */
  private usualMarksOf(memberId: string): Marks {
    const { calendar, range, organisation } = this.facts;
    const person =
      calendar.branchHolidays?.size && organisation.modules.branches && this.people.get(memberId);
    const isOwn = calendar.weeks.has(memberId) || (person && person.homeChanges.length > 0);
    const key = isOwn ? memberId : person ? person.homeBranchId : null;
    const known = this.usualMarks.get(key);
    if (known) return known;
    const span = { startDate: range.from, endDate: range.to };
    this.byWorkWeek ??= workingDaysOf(calendar, span);
    const shared = this.byWorkWeek(memberId, span);
    const marks = person ? this.lessBranchHolidays(shared, splitByHome(person, span)) : shared;
    this.usualMarks.set(key, marks);
    return marks;
  }

  private lessBranchHolidays(usual: Marks, homes: ReturnType<typeof splitByHome>): Marks {
    const marks = usual.split('');
    for (const { branchId, startDate, endDate } of homes)
      for (const day of this.facts.calendar.branchHolidays?.get(branchId ?? '')?.keys() ?? [])
        if (startDate <= day && day <= endDate) marks[this.placeOf(day)] = OFF;
    return marks.join('');
  }

  private stateOn(memberId: string, day: Day): number {
    const place = this.placeWithin(day);
    return this.rotaOf(memberId)?.states[place] ?? BY_WORK_WEEK;
  }

  /** Nothing for somebody whom the schedule never names, or while attendance is off. */
  private rotaOf(memberId: string): Rota | undefined {
    const known = this.rotas.get(memberId);
    if (known) return known;
    const isNamed =
      this.shiftsOf.has(memberId) || this.patternsOf.has(memberId) || this.replacedOf.has(memberId);
    if (!isNamed || !this.facts.organisation.modules.attendance) return undefined;
    const rota = this.layOut(memberId);
    this.rotas.set(memberId, rota);
    return rota;
  }

  private layOut(memberId: string): Rota {
    const states = Array<number>(this.length).fill(BY_WORK_WEEK);
    const branchIds = Array<string | null>(this.length).fill(null);
    const raise = (place: number, state: number, branchId: string | null = null): void => {
      if (state <= (states[place] ?? state)) return;
      states[place] = state;
      branchIds[place] = branchId;
    };
    for (const { day, branchId } of this.shiftsOf.get(memberId) ?? [])
      raise(this.placeOf(day), ON_SHIFT, branchId);
    for (const { day } of this.replacedOf.get(memberId) ?? []) raise(this.placeOf(day), REPLACED);
    for (const { id, branchId, fromDate, toDate, cycle } of this.patternsOf.get(memberId) ?? []) {
      const start = this.placeOf(fromDate);
      const last = Math.min(this.length - 1, toDate ? this.placeOf(toDate) : Infinity);
      const gaps = this.gapsOf.get(id);
      for (let place = Math.max(0, start); place <= last; place += 1) {
        if (cycle[(place - start) % cycle.length] && !gaps?.has(place)) raise(place, ON_SHIFT, branchId);
        else raise(place, FREE);
      }
    }
    let start = 0;
    for (const end of (this.weekEdges ??= this.listWeekEdges())) {
      if (states.slice(start, end).some((state) => state > FREE))
        for (let place = start; place < end; place += 1) raise(place, FREE);
      start = end;
    }
    return { states, branchIds };
  }

  /** The place after each week's last date. */
  private listWeekEdges(): number[] {
    const { organisation, range } = this.facts;
    const edges: number[] = [];
    for (let start = range.from; start <= range.to; edges.push(this.placeOf(start)))
      start = plusDays(weekEndOf(dueWeeksOf(organisation), start), 1);
    return edges;
  }

  private placeOf(day: Day): number {
    const known = this.places.get(day);
    if (known !== undefined) return known;
    const place = daysBetween(this.facts.range.from, day);
    this.places.set(day, place);
    return place;
  }

  /** Outside its range it knows no shifts, and would answer wrongly. */
  private placeWithin(day: Day): number {
    const place = this.placeOf(day);
    if (place < 0 || place >= this.length) throw new RangeError(`${day} is outside the range that was read`);
    return place;
  }
}
