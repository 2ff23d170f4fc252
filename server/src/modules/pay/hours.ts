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
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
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

function selectHours(
  db: Db,
  which: keyof typeof CONDITIONS,
  windows: readonly Window[],
): SelectQueryBuilder<Tables, 'timeEntries', object> {
  return db
    .selectFrom(asTable(windows))
    .crossJoin('timeEntries')
    .where(sql<SqlBool>`"memberId" = column1 and day between column2 and column3`)
    .where(CONDITIONS[which]) as SelectQueryBuilder<Tables, 'timeEntries', object>;
}

/** The pieces dated in these windows, which must not overlap. */
export async function readHours(
  db: Db,
  which: keyof typeof CONDITIONS,
  windows: readonly Window[],
): Promise<Piece[]> {
  if (windows.length === 0) return [];
  return selectHours(db, which, windows)
    .select(['memberId', 'day', 'start', 'groupId', 'branchId', 'minutes'])
    .execute();
}

/** With no daily threshold, neither the entry nor the time of day changes a sum, and reading without them takes half the time. */
export async function readApprovedDays(db: Db, windows: readonly Window[]): Promise<Piece[]> {
  const days = await selectHours(db, 'approved', windows).select(['memberId', 'day', 'minutes']).execute();
  return days.map(({ memberId, day, minutes }) => ({
    memberId,
    day,
    minutes,
    start: day,
    groupId: day,
    branchId: null,
  }));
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
