import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/db/schema.ts';

/** Earlier answers have no date, so their day starts now. */
async function dateAnswers(db: Db, json: RawBuilder<unknown>): Promise<void> {
  await sql`update "idempotencyKeys"
    set "recordId" = ${json} ->> 'id', "answeredAt" = ${new Date().toISOString()}`.execute(db);
}

export default [
  `
alter table "idempotencyKeys" add column "recordId" text;
alter table "idempotencyKeys" add column "answeredAt" text;
`,
  {
    sqlite: (db: Db) => dateAnswers(db, sql`answer`),
    // PostgreSQL refuses JSON that holds half of a surrogate pair.
    postgres: (db: Db) => dateAnswers(db, sql`replace(answer, '\\ud', '\\u0')::json`),
  },
  `create index kept_answers on "idempotencyKeys" ("answeredAt", "orgId") where "answeredAt" is not null`,
  // Deleting a member would otherwise read every notice. The other two give an export its order.
  `
create index notices_by_actor on notices ("actorId") where "actorId" is not null;
drop index task_events_by_member;
create index task_events_by_member on "taskEvents" ("memberId", at, id);
create index tasks_by_writer on "taskEvents" ("memberId", "taskId") where kind in ('created', 'edited');

create table erasures (
  id text primary key,
  "requestId" text not null,
  "orgId" text not null references organisations (id) on delete cascade,
  "memberId" text,
  phrases text not null
);
`,
];
