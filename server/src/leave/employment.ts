import { sql, type Expression, type SqlBool } from 'kysely';

const spells = sql`select 1 from "memberSpells" as spell
  where spell."orgId" = "leaveRequests"."orgId" and spell."memberId" = "leaveRequests"."memberId"`;

export function neverLeftBefore(day: Expression<unknown>): Expression<SqlBool> {
  return sql`not exists (${spells} and spell."toDay" < ${day})`;
}

/** Leave that was booked for after somebody left counts nowhere, unless they were back by then. */
export function stillEmployed(from: Expression<unknown>, to = from): Expression<SqlBool> {
  return sql`(${neverLeftBefore(from)}
    or exists (${spells} and spell."fromDay" <= ${to} and (spell."toDay" is null or spell."toDay" >= ${from})))`;
}
