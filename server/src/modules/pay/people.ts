import { NO_BRANCH } from '@gig/core/branches/schemas';
import { daysBetween, type Day } from '@gig/core/days';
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
  /** Before this date their hours agree with their punches. Null if they have no record at all. */
  lookFrom: Day | null;
  /** Their first date with hours that are not approved. */
  firstOpenDay: Day | null;
  storedThrough: Day | null;
  leavePaid: JsonText | null;
}

/** In days of one person. A write stays short enough for a punch to wait for, and a read's memory bounded. */
export const DAYS_PER_BATCH = { write: 160, read: 40_000 };
/** For work that covers at most a month of each person. */
export const MONTHS_PER_WRITE = 10;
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

/** For somebody who was never checked. Hours may be older than any record, as a correction can move theirs. */
const firstPunchOrHours = sql<Day | null>`(
  select substr(case when hours < punch then hours else punch end, 1, 10) from (select
    (select min("inAt") from attendance where attendance."memberId" = members.id) as punch,
    (select min(start) from "timeEntries" as piece where piece."memberId" = members.id) as hours) as firsts)`;

const firstOpenDay = sql<Day | null>`(select min(day) from "timeEntries" as piece
  where piece."memberId" = members.id and piece.status != 'approved')`;

/** In order of id, with those who have left. */
export async function listPayees(reading: Reading, who: Who): Promise<Payee[]> {
  const rows = await reading.db
    .selectFrom('members')
    .leftJoin('payProgress', 'payProgress.memberId', 'members.id')
    .leftJoin('payChecks', 'payChecks.memberId', 'members.id')
    .select([
      'id as memberId',
      'displayName',
      'payrollNumber',
      'homeBranchId',
      'status',
      'storedThrough',
      'leavePaid',
    ])
    .select(({ fn }) => [
      fn.coalesce('lookFrom', firstPunchOrHours).as('lookFrom'),
      firstOpenDay.as('firstOpenDay'),
    ])
    .where('members.orgId', '=', reading.caller.organisation.id)
    .where(isWanted(reading, 'members.id', who))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    payrollNumber: row.payrollNumber ?? null,
    hasLeft: row.status !== 'active',
  }));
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
    const first = earliest([person.lookFrom, person.firstOpenDay, from]) ?? to;
    const days = Math.max(LEAST_DAYS, daysBetween(first, to) + 1);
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
