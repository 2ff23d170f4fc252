import type { Day } from '@gig/core/days';
import {
  addMinutes,
  hasMinutes,
  judgeMinutes,
  NO_MINUTES,
  type RulesOn,
  type Worked,
} from '@gig/core/pay/overtime';
import type { PayMinutes } from '@gig/core/pay/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import { asTable, type Window } from './windows.ts';

export interface Piece extends Worked {
  memberId: string;
  branchId: string | null;
}

/** One person's minutes of one date at one branch. */
export interface Share extends PayMinutes {
  day: Day;
  branchId: string | null;
}

const CONDITIONS = {
  approved: sql<SqlBool>`status = 'approved'`,
  waiting: sql<SqlBool>`status != 'approved' and status != 'rejected' and minutes > 0`,
};

/** The pieces dated in these windows, which must not overlap. */
export async function readHours(
  db: Db,
  which: keyof typeof CONDITIONS,
  windows: readonly Window[],
): Promise<Piece[]> {
  if (windows.length === 0) return [];
  return db
    .selectFrom(asTable(windows))
    .crossJoin('timeEntries')
    .select(['memberId', 'day', 'start', 'groupId', 'branchId', 'minutes'])
    .whereRef('memberId', '=', 'column1')
    .whereRef('day', '>=', 'column2')
    .whereRef('day', '<=', 'column3')
    .where(CONDITIONS[which])
    .execute();
}

export function judgeShares(pieces: readonly Piece[], rulesOn: RulesOn): Share[] {
  return judgeMinutes(pieces, rulesOn).map(({ piece, regularMinutes, overtimeMinutes, doubleMinutes }) => {
    return { day: piece.day, branchId: piece.branchId, regularMinutes, overtimeMinutes, doubleMinutes };
  });
}

/** One share for each date and branch that is left with any minutes. */
export function netShares(added: readonly Share[], taken: readonly Share[] = []): Share[] {
  const sums = new Map<string, Share>();
  function add(share: Share, sign: 1 | -1): void {
    const { day, branchId } = share;
    const sum = sums.get(day + branchId) ?? NO_MINUTES;
    sums.set(day + branchId, { day, branchId, ...addMinutes(sum, share, sign) });
  }
  for (const share of added) add(share, 1);
  for (const share of taken) add(share, -1);
  return [...sums.values()].filter(hasMinutes);
}
