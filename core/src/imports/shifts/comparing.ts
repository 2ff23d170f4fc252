import { byStart, plannedMinutes, type PlannedShift } from '../../calendar/shifts.ts';
import type { Day } from '../../days.ts';
import { isSame } from '../../edits.ts';
import { scheduleMessages } from '../../schedule/messages.ts';
import { clockSpanOf } from '../../schedule/times.ts';
import type { Message } from '../../wording.ts';
import type { Instant } from '../../zone.ts';
import type { Findings } from '../findings.ts';
import { groupsBy } from '../matching.ts';
import type { ImportRow } from '../schemas.ts';
import { rotaMessages as say } from './messages.ts';
import { isSameSpot, pairUp, spanPlacer, type Pair, type Reach } from './pairing.ts';
import { writeTimes } from './times.ts';
import type { Wish } from './wishes.ts';

export interface ShiftChange {
  before?: PlannedShift;
  after?: PlannedShift;
}

/** What becomes of one shift. With `before` and `after` the same, nothing. */
export interface Verdict extends ShiftChange {
  wish: Wish;
  isRefused?: boolean;
}

/** What is known of some people's shifts around the file's dates. */
export interface Standing extends Reach {
  now: Instant;
  /** The caller, unless they may plan their own past. */
  restrictedId: string | null;
  shifts: readonly PlannedShift[];
  isWorked(shift: PlannedShift): boolean;
  isCovered(shift: PlannedShift): boolean;
  isOnLeave(memberId: string, day: Day): boolean;
  nameOfBranch(branchId: string | null): string;
  newId(): string;
}

/** A person's shifts, or a branch's open ones, are compared together. */
export function holderOf({ memberId, branchId }: Pick<PlannedShift, 'memberId' | 'branchId'>): string {
  return memberId ?? `open ${branchId}`;
}

const timesOf = (shift: PlannedShift): string => writeTimes([clockSpanOf(shift)]);

/** The shift as the file would have it. What the file does not say stays, and nothing goes back to being a draft. */
function shiftFor(
  { wish, held, wanted }: Pair,
  standing: Standing,
  asDrafts: boolean,
): PlannedShift | undefined {
  if (!wanted) return undefined;
  const { memberId, day } = wish;
  const isThere = !!held && isSameSpot(held, wanted);
  const template = wanted.branchId === wish.branchId ? wish.template : undefined;
  const keptBreak = held && held.breakMin < plannedMinutes({ ...wanted, breakMin: 0 }) ? held.breakMin : 0;
  return {
    ...wanted,
    id: held?.id ?? standing.newId(),
    memberId,
    day,
    breakMin: wish.breakMin ?? (isThere ? held.breakMin : (template?.breakMin ?? keptBreak)),
    published: !asDrafts || !!held?.published,
    templateId: isThere ? held.templateId : (template?.id ?? null),
    patternId: held?.patternId ?? null,
    coversId: held?.coversId ?? null,
  };
}

/** Why the file may not change this shift, as that would rewrite what has happened or been agreed. */
function reasonToKeep({ wish, before, after }: Verdict, standing: Standing): Message | undefined {
  const { memberId, name, day } = wish;
  const hasBegun = (shift?: PlannedShift): boolean => !!shift && shift.start < standing.now;
  if (memberId && memberId === standing.restrictedId && (hasBegun(before) || hasBegun(after)))
    return say.ownBegun({ day });
  if (!before?.published) return undefined;
  const shift = (): Parameters<typeof say.staysWorked>[0] => ({ name, day, times: timesOf(before) });
  if (standing.isWorked(before)) return say.staysWorked(shift());
  if (standing.isCovered(before)) return say.staysCovered(shift());
  return !after && memberId && standing.isOnLeave(memberId, day) ? say.staysOnLeave(shift()) : undefined;
}

function judge(pair: Pair, standing: Standing, findings: Findings): Verdict | [] {
  const { wish, held: before } = pair;
  const { memberId, name, day, place } = wish;
  const after = shiftFor(pair, standing, !!findings.choices.asDrafts);
  const verdict = { wish, before, after };
  const asItIs = before ? { wish, before, after: before } : ([] as []);
  if (before && (isSame(before, after) || !standing.isChangeable(before))) return asItIs;
  const reason = reasonToKeep(verdict, standing);
  if (reason) {
    findings.note(reason);
    return asItIs;
  }
  if (!after) return verdict;
  if (plannedMinutes(after) <= 0) {
    findings.problem(
      place,
      after.end > after.start ? scheduleMessages.breakTooLong : scheduleMessages.endBeforeStart,
    );
    return { ...verdict, isRefused: true };
  }
  if (!before && memberId && standing.isOnLeave(memberId, day))
    findings.note(say.onLeave({ name, day, times: timesOf(after) }));
  if (before?.branchId && before.branchId !== after.branchId)
    findings.note(
      say.changesBranch({
        name,
        day,
        times: timesOf(before),
        branch: standing.nameOfBranch(before.branchId),
      }),
    );
  return verdict;
}

/** What the file does to the shifts of these people, in the order of its cells. */
export function compareShifts(wishes: readonly Wish[], standing: Standing, findings: Findings): Verdict[] {
  const slotOf = (each: Wish | PlannedShift): string => holderOf(each) + each.day;
  const held = groupsBy(standing.shifts, slotOf);
  const placeOf = spanPlacer();
  return [...groupsBy(wishes, slotOf)]
    .flatMap(([slot, theirs]) => pairUp(theirs, held.get(slot) ?? [], standing, placeOf))
    .flatMap((pair) => judge(pair, standing, findings));
}

/** Every two shifts of one person that would overlap, of which the file makes or moves at least one. */
export function listClashes(
  verdicts: readonly Verdict[],
  shifts: readonly PlannedShift[],
): { verdict: Verdict; other: PlannedShift; otherRow?: number }[] {
  const verdictOf = new Map(verdicts.map((verdict) => [(verdict.after ?? verdict.before)?.id, verdict]));
  const final = [
    ...shifts.filter(({ id }) => !verdictOf.has(id)),
    ...verdicts.flatMap(({ after }) => after ?? []),
  ];
  return [...groupsBy(final, ({ memberId }) => memberId).values()].flatMap((theirs) => {
    let latest: PlannedShift | undefined;
    return theirs.sort(byStart).flatMap((shift) => {
      const earlier = latest;
      if (!earlier || shift.end > earlier.end) latest = shift;
      if (!earlier || earlier.end <= shift.start) return [];
      const [verdict] = [shift, earlier]
        .flatMap(({ id }) => verdictOf.get(id) ?? [])
        .filter(({ before, after }) => before !== after);
      const other = verdict?.after === shift ? earlier : shift;
      return verdict ? { verdict, other, otherRow: verdictOf.get(other.id)?.wish.place.row } : [];
    });
  });
}

export function toRow(
  { wish, before, after, isRefused }: Verdict,
  nameOfBranch: Standing['nameOfBranch'],
): ImportRow {
  const shift = (after ?? before) as PlannedShift;
  const isUpdate = !!before && !!after && before !== after;
  const isRetimed = isUpdate && (before.start !== after.start || before.end !== after.end);
  const changed = isUpdate
    ? [
        isRetimed && 'times',
        before.branchId !== after.branchId && 'branch',
        before.breakMin !== after.breakMin && 'break',
      ]
    : [];
  return {
    row: wish.place.row,
    outcome: isRefused
      ? 'problem'
      : !before
        ? 'created'
        : !after
          ? 'removed'
          : isUpdate
            ? 'updated'
            : 'unchanged',
    values: {
      name: wish.name,
      date: shift.day,
      times: timesOf(shift),
      branch: nameOfBranch(shift.branchId),
      break: shift.breakMin ? String(shift.breakMin) : '',
      was: isRetimed ? timesOf(before) : '',
    },
    changed: changed.filter((field) => field !== false),
  };
}
