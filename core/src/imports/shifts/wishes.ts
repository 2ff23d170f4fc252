import { daysBetween, plusDays, type Day } from '../../days.ts';
import { Refusal } from '../../errors.ts';
import { scheduleMessages } from '../../schedule/messages.ts';
import type { ShiftTemplate } from '../../schedule/schemas.ts';
import { clockSpanOf } from '../../schedule/times.ts';
import type { Message } from '../../wording.ts';
import { dayIn } from '../../zone.ts';
import type { Findings, Place } from '../findings.ts';
import { BranchFinder, groupsBy, type KnownBranch } from '../matching.ts';
import type { ImportRow } from '../schemas.ts';
import { CellReader, type ShiftCode } from './cells.ts';
import type { Entry, Line, Sheet } from './entries.ts';
import { rotaMessages as say } from './messages.ts';
import { LEFT_OUT, OPEN, type PersonFinder } from './people.ts';
import { writeTimes, type Times } from './times.ts';

export interface Site {
  branchId: string | null;
  timeZone: string;
}

export interface Firm {
  today: Day;
  /** None while the module is off. */
  branches: readonly KnownBranch[];
  templates: readonly ShiftTemplate[];
  codes: readonly ShiftCode[];
  /** At the branch that is named, or else at the person's own. It throws a refusal where the caller may not plan. */
  siteOf(branchId: string | undefined, memberId: string | null): Site;
}

/** A shift that the file asks for, or a date that it gives somebody off. */
export interface Wish extends Site {
  place: Place;
  /** Null for an open shift. */
  memberId: string | null;
  name: string;
  day: Day;
  /** Null for no shift. */
  times: Times | null;
  /** The cell is empty, which says less than a word for a day off. */
  isBlank: boolean;
  isBranchNamed: boolean;
  breakMin?: number;
  template?: ShiftTemplate;
}

/** Further off than this, a year was mistyped or misread. */
const FURTHEST_DAYS = 5 * 366;

/** Settles who, where and when for each entry. One with a problem or an open question is among the `unsettled`. */
export function readWishes(
  { entries, key, isGrid }: Sheet,
  people: PersonFinder,
  firm: Firm,
  findings: Findings,
): { wishes: Wish[]; unsettled: ImportRow[]; learnt: ShiftCode[] } {
  const branches = new BranchFinder(firm.branches, findings);
  const reader = new CellReader(firm, isGrid ? entries.map(({ text }) => text) : null, key, findings);
  const templates = groupsBy(firm.templates, (template) => template.branchId + writeTimes([template]));
  const isFar = new Map<Day, boolean>();

  function readLine(
    line: Line,
    hasShifts: boolean,
  ): { memberId: string | null; name: string; branchId?: string } | typeof LEFT_OUT | undefined {
    if (!hasShifts && !line.name && !line.payrollNumber) return LEFT_OUT;
    const person = people.find(line, isGrid);
    if (person === LEFT_OUT) return person;
    const named = line.branch && firm.branches.length > 0 ? branches.find(line.branch, line.branchPlace) : [];
    if (named && named.length > 1) return void findings.problem(line.branchPlace, say.oneBranch);
    if (!person || !named) return undefined;
    const branchId = named[0] ?? findings.choices.branchIds?.[0];
    if (person === OPEN) return { memberId: null, name: say.open.message, branchId };
    return { memberId: person.id, name: person.displayName, branchId };
  }

  function readEntry(
    entry: Entry,
    who: Pick<Wish, 'memberId' | 'name'> & { branchId?: string },
  ): Wish[] | undefined {
    const { place, instants, endDay } = entry;
    const cell = reader.split(entry.text);
    const namedId = cell.branchId ?? who.branchId;
    const site = firm.siteOf(namedId, who.memberId);
    const exact = instants && { ...instants, timeZone: site.timeZone };
    const day = exact ? dayIn(exact.start, site.timeZone) : entry.day;
    const shifts = exact ? [clockSpanOf(exact)] : reader.shiftsIn(cell, site.branchId, place);
    if (!day || !shifts) return undefined;
    if (!isFar.has(day)) {
      isFar.set(day, Math.abs(daysBetween(firm.today, day)) > FURTHEST_DAYS);
      if (isFar.get(day)) findings.problem({ ...place, field: 'date' }, say.farDate({ day }));
    }
    if (isFar.get(day)) return undefined;
    const last = shifts.at(-1);
    const ends = exact ? dayIn(exact.end, site.timeZone) : endDay;
    // Some write the one date on both ends of a night.
    if (last && ends && ends !== plusDays(day, Number(last.end <= last.start)) && (exact || ends !== day))
      return void findings.problem(place, ends <= day ? scheduleMessages.endBeforeStart : say.otherEndDate);
    const wish = { ...who, ...site, place, day, isBranchNamed: !!namedId, isBlank: !entry.text && !exact };
    if (shifts.length === 0) return [{ ...wish, times: null }];
    return shifts.map(({ start, end }, index) => {
      const alike = templates.get(site.branchId + writeTimes([{ start, end }]));
      const template = alike?.find((each) => shifts.includes(each)) ?? alike?.[0];
      const breakMin = index === 0 ? (entry.breakMin ?? cell.breakMin) : undefined;
      return { ...wish, times: { start, end }, breakMin, template };
    });
  }

  const withShifts = new Set(
    entries.filter(({ text, instants }) => text || instants).map(({ line }) => line),
  );
  const lines = new Map<Line, ReturnType<typeof readLine>>();
  const [wishes, unsettled] = [[] as Wish[], [] as ImportRow[]];
  for (const entry of entries) {
    const { line, place, day = '', text } = entry;
    if (!lines.has(line)) lines.set(line, readLine(line, withShifts.has(line)));
    const who = lines.get(line);
    if (who === LEFT_OUT) continue;
    let read: Wish[] | undefined;
    try {
      read = who && readEntry(entry, who);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (text || !isGrid)
        findings.problem(line.branch ? line.branchPlace : place, {
          message: error.message,
          reason: error.reason,
        } as Message);
    }
    if (read) wishes.push(...read);
    else if (text || !isGrid) {
      const values = { name: who?.name ?? line.name, date: day, times: text, branch: line.branch };
      unsettled.push({ row: place.row, outcome: 'problem', values, changed: [] });
    }
  }
  return { wishes, unsettled, learnt: reader.learnt };
}
