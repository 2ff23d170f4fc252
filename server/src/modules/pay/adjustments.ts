import { randomUUIDv7 } from 'node:crypto';
import { plusDays } from '@gig/core/days';
import { firstDayBearingOn, lastDayMovedBy } from '@gig/core/pay/overtime';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Writing } from '../../platform/http/context.ts';
import { byMemberId } from '../people/index.ts';
import { earliest, listClosings, rulesOf } from './closings.ts';
import { judgeShares, netShares, readHours } from './hours.ts';
import { widen } from './windows.ts';

const ROWS_PER_INSERT = 1_000;

/** These pieces have just become approved, or have stopped being so. What that changes on closed dates is an adjustment. */
export async function storeAdjustments(writing: Writing, pieces: readonly TimeEntry[]): Promise<void> {
  const { db, caller } = writing;
  const { organisation } = caller;
  const { id: orgId, closedThrough } = organisation;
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
