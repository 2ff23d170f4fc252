import { zoneOf } from '../branches/zone.ts';
import { plusDays, type Day } from '../days.ts';
import { scheduledAt, type ClockTime, type Instant } from '../zone.ts';
import { DueDays, groupByMember, type DueFacts } from './dueDays.ts';
import { patternShifts } from './patterns.ts';
import { byStart, type PlannedShift } from './shifts.ts';

/** Work that is expected of somebody: a shift, or a day of their work week. */
export interface Duty {
  day: Day;
  shiftId: string | null;
  /** The shift's, or else the home branch on that date. */
  branchId: string | null;
  timeZone: string;
  /** With no shift, the branch's start, if it has one. */
  start: Instant | null;
  end: Instant | null;
}

export interface DueBranch {
  id: string;
  shiftStart: ClockTime | null;
  timeZone: string | null;
}

const byFirstStart = ([one]: PlannedShift[], [other]: PlannedShift[]): number =>
  one && other ? byStart(one, other) : 0;

/** Who is due, when and where. It knows nothing of roles, nor of leave, which is taken from what it says. */
export class Due extends DueDays<PlannedShift> {
  private readonly branches: Map<string | null, DueBranch>;
  private readonly shiftsByDay = new Map<Day, Map<string | null, PlannedShift[]>>();
  private readonly starts = new Map<string, Instant>();

  constructor(facts: DueFacts<PlannedShift> & { branches: readonly DueBranch[] }) {
    super(facts);
    this.branches = new Map(facts.branches.map((branch) => [branch.id, branch]));
  }

  /** Earliest first, and none on a day off. */
  dutiesOn(memberId: string, day: Day): Duty[] {
    if (!this.isDueOn(memberId, day)) return [];
    const homeId = this.homeOn(memberId, day);
    if (this.isScheduled(memberId, day)) {
      const shifts = this.shiftsOn(day).get(memberId) ?? [];
      return shifts.map(({ id: shiftId, branchId, timeZone, start, end }) => {
        return { day, shiftId, branchId: branchId ?? homeId, timeZone, start, end };
      });
    }
    const home = this.branches.get(homeId);
    const timeZone = zoneOf(home, this.facts.organisation);
    const start = home?.shiftStart ? this.placeStart(day, home.shiftStart, timeZone) : null;
    return [{ day, shiftId: null, branchId: homeId, timeZone, start, end: null }];
  }

  /** Everybody's wanted shifts of this date and of those beside it, which must be in the range too. */
  shiftsAround(
    day: Day,
    isWanted: (shift: PlannedShift) => boolean,
  ): (PlannedShift & { memberId: string })[] {
    return [-1, 0, 1]
      .flatMap((days) => [...this.shiftsOn(plusDays(day, days)).values()].sort(byFirstStart).flat())
      .filter(
        (shift): shift is PlannedShift & { memberId: string } =>
          isWanted(shift) && !!shift.memberId && this.isDueOn(shift.memberId, shift.day),
      );
  }

  private shiftsOn(day: Day): Map<string | null, PlannedShift[]> {
    const known = this.shiftsByDay.get(day);
    if (known) return known;
    const { shifts, patterns, gaps } = this.facts;
    const isThatDay = (dated: { day: Day }): boolean => dated.day === day;
    const all = [
      ...shifts.filter(isThatDay),
      ...patternShifts(patterns, gaps.filter(isThatDay), { from: day, to: day }),
    ];
    const found = groupByMember(all);
    for (const own of found.values()) if (own.length > 1) own.sort(byStart);
    this.shiftsByDay.set(day, found);
    return found;
  }

  /** A branch's people share one, and placing it on the clock is the costly part. */
  private placeStart(day: Day, time: ClockTime, zone: string): Instant {
    const start = this.starts.get(day + time + zone) ?? scheduledAt(day, time, zone);
    this.starts.set(day + time + zone, start);
    return start;
  }
}
