import { sql } from 'kysely';
import type { Db } from '../platform/db/schema.ts';

const DAY_MS = 86_400_000;
const IDS_AT_ONCE = 1000;

interface Listed {
  id: string;
  startDate: string;
  endDate: string;
  days: string | null;
}

function toMarks({ startDate, endDate, days }: Listed): string {
  const placeOf = (day: string): number => (Date.parse(day) - Date.parse(startDate)) / DAY_MS;
  const marks = Array<string>(placeOf(endDate) + 1).fill('0');
  for (const day of days?.split(',') ?? []) marks[placeOf(day)] = '1';
  return marks.join('');
}

/** The dates that a request counts were a row each, and become one character each. */
async function markCountedDays(db: Db): Promise<void> {
  const { rows } = await sql<Listed>`select id, "startDate", "endDate",
    (select string_agg(day, ',') from "leaveDays" where "requestId" = "leaveRequests".id) as days
    from "leaveRequests"`.execute(db);
  for (const [marks, alike] of Map.groupBy(rows, toMarks)) {
    for (let at = 0; at < alike.length; at += IDS_AT_ONCE) {
      const ids = alike.slice(at, at + IDS_AT_ONCE).map(({ id }) => id);
      await sql`update "leaveRequests" set counted = ${marks} where id in (${sql.join(ids)})`.execute(db);
    }
  }
}

export default [
  `
alter table "leaveRequests" add column counted text not null default '';
alter table "leaveSteps" add column "formerType" text;
`,
  markCountedDays,
  'drop table "leaveDays"',
];
