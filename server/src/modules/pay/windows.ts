import type { Break } from '@gig/core/attendance/schemas';
import { plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { PayException } from '@gig/core/pay/schemas';
import type { ComparedEntry, ComparedRecord } from '@gig/core/time/comparison';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';

/** Some dates of one person. */
export interface Window extends DayRange {
  memberId: string;
}

export type PayRecord = ComparedRecord & PayException['records'][number] & { memberId: string };
export type PayEntry = ComparedEntry & PayException['entries'][number] & { memberId: string };

/** A table to join: the person, and the two ends. An instant sorts after its own date, so the ends bound instants too. */
export function asTable(
  windows: readonly Window[],
): AliasedRawBuilder<{ column1: string; column2: Day; column3: Day }, 'wanted'> {
  const rows = windows.map(({ memberId, from, to }) => sql`(${memberId}, ${from}, ${to})`);
  return sql<{ column1: string; column2: Day; column3: Day }>`(values ${sql.join(rows)})`.as('wanted');
}

/** `plusDays` for thousands of people, who share a few dates. */
export function shifter(days: number): (day: Day) => Day {
  const known = new Map<Day, Day>();
  return (day) => {
    let shifted = known.get(day);
    if (!shifted) known.set(day, (shifted = plusDays(day, days)));
    return shifted;
  };
}

/** Widens each by that many days at both ends, and joins those that then meet. */
export function widen(windows: readonly Window[], days: number): Window[] {
  const [earlier, later] = [shifter(-days), shifter(days)];
  const joined: Window[] = [];
  for (const theirs of Map.groupBy(windows, ({ memberId }) => memberId).values()) {
    let last: Window | undefined;
    for (const { memberId, from, to } of theirs.toSorted((a, b) => (a.from < b.from ? -1 : 1))) {
      if (!last || last.to < earlier(from))
        joined.push((last = { memberId, from: earlier(from), to: later(to) }));
      else if (last.to < later(to)) last.to = later(to);
    }
  }
  return joined;
}

/** Those that begin from the start of `from` until the start of `to`, in UTC. The windows must not overlap. */
export async function readRecords(db: Db, windows: readonly Window[]): Promise<PayRecord[]> {
  if (windows.length === 0) return [];
  const rows = await db
    .selectFrom(asTable(windows))
    .crossJoin('attendance')
    .select(['id', 'memberId', 'branchId', 'day', 'timeZone', 'inAt', 'outAt', 'voided', 'breaks'])
    .whereRef('memberId', '=', 'column1')
    .whereRef('inAt', '>', 'column2')
    .whereRef('inAt', '<', 'column3')
    .execute();
  return rows.map((row) => ({ ...row, voided: row.voided === 1, breaks: JSON.parse(row.breaks) as Break[] }));
}

/** As `readRecords`. */
export async function readPieces(db: Db, windows: readonly Window[]): Promise<PayEntry[]> {
  if (windows.length === 0) return [];
  const rows = await db
    .selectFrom(asTable(windows))
    .crossJoin('timeEntries')
    .select(['id', 'groupId', 'memberId', 'day', 'timeZone', 'start', 'end', 'breakMin', 'minutes', 'status'])
    .select(['held', 'recordId', 'travel', 'edited'])
    .whereRef('memberId', '=', 'column1')
    .whereRef('start', '>', 'column2')
    .whereRef('start', '<', 'column3')
    .execute();
  return rows.map((row) => ({
    ...row,
    held: row.held === 1,
    travel: row.travel === 1,
    edited: row.edited === 1,
  }));
}
