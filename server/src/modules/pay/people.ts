import { NO_BRANCH } from '@gig/core/branches/schemas';
import { daysBetween, plusDays, type Day } from '@gig/core/days';
import type { PayrollRow } from '@gig/core/pay/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { JsonText } from '../../platform/db/columns.ts';
import type { Reading } from '../../platform/http/context.ts';
import { visiblePerson } from '../people/index.ts';
import { earliest } from './closings.ts';

/** Somebody is paid whole, so a branch means its own people, wherever they worked. */
export interface Who {
  branchId?: string;
  memberIds?: readonly string[];
}

export interface Payee extends Pick<
  PayrollRow,
  'memberId' | 'displayName' | 'payrollNumber' | 'homeBranchId' | 'hasLeft'
> {
  /** No exception of theirs is older, but for a missing check-out. Undefined if they have no record or open hours. */
  lookFrom: Day | undefined;
  /** Their first date with hours that are not approved. */
  firstOpenDay: Day | null;
  hasRecords: boolean;
  storedThrough: Day | null;
  leavePaid: JsonText | null;
}

/** In days of one person. A write stays short enough for a punch to wait for, and a read's memory bounded. */
export const DAYS_PER_BATCH = { write: 300, read: 40_000 };
const MAX_PEOPLE_PER_BATCH = 1_500;
/** What somebody costs who has no days to look at. */
const LEAST_DAYS = 15;

/** For a table with a `homeBranchId`. A manager sees the people whom they oversee, and no guests at their branches. */
export function isWanted(
  { caller }: Reading,
  memberColumn: string,
  { branchId, memberIds }: Who,
): Expression<SqlBool> {
  const conditions = [
    visiblePerson(caller, memberColumn),
    branchId && (branchId === NO_BRANCH ? sql`"homeBranchId" is null` : sql`"homeBranchId" = ${branchId}`),
    memberIds &&
      (memberIds.length > 0 ? sql`${sql.ref(memberColumn)} in (${sql.join(memberIds)})` : sql`false`),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

/** In order of id, with those who have left. */
export async function listPayees(reading: Reading, who: Who): Promise<Payee[]> {
  const rows = await reading.db
    .selectFrom('members')
    .leftJoin('payProgress', 'payProgress.memberId', 'members.id')
    .select([
      'id',
      'displayName',
      'payrollNumber',
      'homeBranchId',
      'status',
      'lookFrom',
      'storedThrough',
      'leavePaid',
    ])
    .select([
      sql<string | null>`(select min("inAt") from attendance where attendance."memberId" = members.id)`.as(
        'firstIn',
      ),
      sql<
        string | null
      >`(select min(start) from "timeEntries" as piece where piece."memberId" = members.id)`.as('firstStart'),
      sql<Day | null>`(select min(day) from "timeEntries" as piece
        where piece."memberId" = members.id and piece.status != 'approved')`.as('firstOpenDay'),
    ])
    .where('members.orgId', '=', reading.caller.organisation.id)
    .where(isWanted(reading, 'members.id', who))
    .orderBy('id')
    .execute();
  return rows.map(({ id, status, lookFrom, firstIn, firstStart, payrollNumber = null, ...row }) => {
    // Hours may be older than any record, as a correction can move theirs.
    const first = firstIn && earliest([firstIn, firstStart])?.slice(0, 10);
    const unchecked = first && lookFrom && lookFrom > first ? lookFrom : first;
    return {
      ...row,
      memberId: id,
      payrollNumber,
      hasLeft: status !== 'active',
      hasRecords: firstIn !== null,
      lookFrom: earliest([unchecked, row.firstOpenDay]),
    };
  });
}

/** Cuts the list so that each batch has about that many days to look at. A batch holds at least one person. */
export function inBatches(
  people: readonly Payee[],
  { from, to }: { from?: Day; to: Day },
  mostDays: number,
): Payee[][] {
  const batches: Payee[][] = [];
  let room = 0;
  for (const person of people) {
    const days = Math.max(LEAST_DAYS, daysBetween(earliest([person.lookFrom, from]) ?? to, plusDays(to, 1)));
    if (days > room || batches.at(-1)?.length === MAX_PEOPLE_PER_BATCH) {
      batches.push([]);
      room = mostDays;
    }
    batches.at(-1)?.push(person);
    room -= days;
  }
  return batches;
}

export function idsOf(people: readonly { memberId: string }[]): string[] {
  return people.map(({ memberId }) => memberId);
}
