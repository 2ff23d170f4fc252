import { randomUUIDv7 } from 'node:crypto';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { DayRange } from '@gig/core/fields';
import type { Findings } from '@gig/core/imports/findings';
import { holderOf, listClashes, type Standing, type Verdict } from '@gig/core/imports/shifts/comparing';
import { rotaMessages as say } from '@gig/core/imports/shifts/messages';
import type { Wish } from '@gig/core/imports/shifts/wishes';
import type { Member } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import { mayPlanAt } from '@gig/core/schedule/permissions';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import type { Message } from '@gig/core/wording';
import type { Reading } from '../../../platform/http/context.ts';
import { gatherShifts, toShift } from '../../calendar/index.ts';
import { readTimeOff } from '../../leave/index.ts';
import { MAX_ON_A_DATE, withinReach } from '../../schedule/index.ts';

/** The shifts that these wishes may meet, and what has become of them. */
export async function readStanding(
  reading: Reading,
  wishes: readonly Wish[],
  range: DayRange,
  people: ReadonlyMap<string, Member>,
): Promise<Omit<Standing, 'branchIds' | 'nameOfBranch'>> {
  const { db, caller, now } = reading;
  const orgId = caller.organisation.id;
  const { from, to } = withinReach(range.from, range.to);
  const memberIds = [...new Set(wishes.flatMap(({ memberId }) => memberId ?? []))];
  const stored = db
    .selectFrom('shifts')
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to);
  const hasOpen = wishes.some(({ memberId }) => !memberId);
  const open = hasOpen ? await stored.selectAll().where('memberId', 'is', null).execute() : [];
  const covers = await stored.select('coversId').where('coversId', 'is not', null).execute();
  const records =
    memberIds.length === 0
      ? []
      : await db
          .selectFrom('attendance')
          .select('shiftId')
          .where('memberId', 'in', memberIds)
          .where('inAt', '>=', from)
          .where('inAt', '<=', to)
          .execute();
  const [covered, worked] = [
    new Set(covers.map(({ coversId }) => coversId)),
    new Set(records.map(({ shiftId }) => shiftId)),
  ];
  const timeOff = await readTimeOff(reading, range, memberIds);
  return {
    now,
    restrictedId: hasRole(caller, 'owner') ? null : caller.member.id,
    shifts: [
      ...(await gatherShifts(db, orgId, { from, to, memberIds, withDrafts: true })),
      ...open.map(toShift),
    ],
    isChangeable: ({ memberId, branchId, coversId }) =>
      !coversId && mayPlanAt(caller, branchId, people.get(memberId ?? '') ?? null),
    isWorked: ({ id }) => worked.has(id),
    isCovered: ({ id }) => covered.has(id),
    isOnLeave: (memberId, day) => !!timeOff(memberId, day),
    newId: randomUUIDv7,
  };
}

/** The rules of a shift that is added by hand: no overlap, and only so many on a date. */
export function checkRoom(
  verdicts: readonly Verdict[],
  shifts: readonly PlannedShift[],
  findings: Findings,
): void {
  const refuse = (verdict: Verdict, said: Message): void => {
    if (!verdict.isRefused) findings.problem(verdict.wish.place, said);
    verdict.isRefused = true;
  };
  const { overlap, dayFull, tooManyOpen } = scheduleServerMessages;
  for (const { verdict, other, otherRow } of listClashes(verdicts, shifts)) {
    const { name, place } = verdict.wish;
    refuse(
      verdict,
      otherRow && otherRow !== place.row
        ? say.overlapsRow({ row: otherRow })
        : overlap({ name, day: other.day }),
    );
  }
  const counts = new Map<string, number>();
  const count = (shift: PlannedShift, more: number): number => {
    const key = holderOf(shift) + shift.day;
    return counts.set(key, (counts.get(key) ?? 0) + more).get(key) ?? 0;
  };
  for (const shift of shifts) count(shift, 1);
  for (const { before, after } of verdicts) if (before && !after) count(before, -1);
  for (const verdict of verdicts) {
    const { before, after } = verdict;
    const most = after?.memberId ? MAX_ON_A_DATE.person : MAX_ON_A_DATE.open;
    if (after && !before && count(after, 1) > most)
      refuse(verdict, (after.memberId ? dayFull : tooManyOpen)({ count: most }));
  }
}
