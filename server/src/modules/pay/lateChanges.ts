import { randomUUIDv7 } from 'node:crypto';
import { plusDays, type Day } from '@gig/core/days';
import { firstDayBearingOn, lastDayMovedBy } from '@gig/core/pay/overtime';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Writing } from '../../platform/http/context.ts';
import type { ChangedRecord } from '../../platform/module.ts';
import { byMemberId } from '../people/index.ts';
import { earliest, listClosings, rulesOf } from './closings.ts';
import { judgeShares, netShares, readHours } from './hours.ts';
import { widen } from './windows.ts';

// What happens to a closed date: its figures stay, the difference is an adjustment, and its punches are looked at again.

const ROWS_PER_INSERT = 1_000;
/** A night belongs to the date before, and a record's hours may start on it. */
const REACH_DAYS = 2;

async function lookAgain(
  { db, caller }: Writing,
  changed: readonly { memberId: string; day: Day }[],
): Promise<void> {
  const { closedThrough } = caller.organisation;
  if (!closedThrough) return;
  for (const [day, theirs] of Map.groupBy(byMemberId([...changed]), ([, rows]) =>
    earliest(rows.map(({ day }) => day)),
  )) {
    const lookFrom = day && plusDays(day, -REACH_DAYS);
    if (!lookFrom || lookFrom > closedThrough) continue;
    await db
      .updateTable('payProgress')
      .set({ lookFrom })
      .where(
        'memberId',
        'in',
        theirs.map(([memberId]) => memberId),
      )
      .where('lookFrom', '>', lookFrom)
      .execute();
  }
}

export function followRecord(writing: Writing, { before, after }: ChangedRecord): Promise<void> {
  return lookAgain(writing, before ? [before, after] : [after]);
}

/** These pieces have just become approved, or have stopped being so. */
export async function followApproval(writing: Writing, pieces: readonly TimeEntry[]): Promise<void> {
  const { db, caller } = writing;
  const { organisation } = caller;
  const { id: orgId, closedThrough } = organisation;
  await lookAgain(writing, pieces);
  const late = pieces.filter(({ day }) => closedThrough && day <= closedThrough);
  if (!closedThrough || late.length === 0) return;

  const reachOf = new Map(
    [...new Set(late.map(({ day }) => day))].map((day) => {
      const to = earliest([lastDayMovedBy(organisation, day), closedThrough]) ?? day;
      return [day, { from: firstDayBearingOn(organisation, day), to }];
    }),
  );
  const windows = widen(
    late.map(({ memberId, day }) => ({ memberId, from: day, to: day, ...reachOf.get(day) })),
    0,
  );
  const approvedOf = byMemberId(await readHours(db, 'approved', windows));
  const rulesOn = rulesOf(writing, await listClosings(writing));
  const paidFrom = plusDays(closedThrough, 1);

  const rows = [...byMemberId(late)].flatMap(([memberId, changed]) => {
    const now = approvedOf.get(memberId) ?? [];
    // No two of a person's approved pieces start together.
    const starts = new Set(changed.map(({ start }) => start));
    const before = [
      ...now.filter(({ start }) => !starts.has(start)),
      ...changed.filter(({ status }) => status !== 'approved'),
    ];
    return netShares(judgeShares(now, rulesOn), judgeShares(before, rulesOn)).map((share) => ({
      ...share,
      id: randomUUIDv7(),
      orgId,
      memberId,
      paidFrom,
    }));
  });
  while (rows.length > 0)
    await db.insertInto('payAdjustments').values(rows.splice(0, ROWS_PER_INSERT)).execute();
}
