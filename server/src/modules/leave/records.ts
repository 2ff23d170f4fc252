import { randomUUIDv7 } from 'node:crypto';
import { daysOf, type CountedLeave } from '@gig/core/leave/counting';
import type { LeaveRequest, LeaveStep, LeaveType, NewLeave } from '@gig/core/leave/schemas';
import { sql } from 'kysely';
import { toBit } from '../../platform/db/columns.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { LeaveRequestRow } from './tables.ts';

// Every change to a request passes through here, so its counted days and its history cannot fall behind it.

type Stored = Pick<LeaveRequest, 'id' | 'orgId' | 'version' | 'startDate' | 'endDate' | 'days'>;

interface Step {
  kind: LeaveStep['kind'];
  comment?: string | null;
  formerType?: LeaveType;
}

interface Revision extends Step {
  fields?: Partial<Pick<LeaveRequest, 'status' | 'reviewerId' | 'comment' | 'type' | 'reason'>>;
  dates?: CountedLeave;
}

async function appendStep(
  { db, caller, now }: Writing,
  { id, orgId, version, startDate, endDate, days }: Stored,
  { kind, comment, formerType }: Step,
): Promise<void> {
  const step = { version, kind, actorId: caller.member.id, at: now, comment: comment || null };
  await db
    .insertInto('leaveSteps')
    .values({ ...step, orgId, requestId: id, startDate, endDate, days, formerType })
    .execute();
}

function toColumns(leave: CountedLeave): Pick<LeaveRequestRow, keyof CountedLeave | 'days'> {
  const { startDate, endDate, halfDay, halfDayPart = null, counted } = leave;
  return { startDate, endDate, halfDay: toBit(halfDay), halfDayPart, counted, days: daysOf(leave) };
}

/** Leave that is `recorded` is approved by the caller in the same step. */
export async function insertRequest(
  writing: Writing,
  {
    id = randomUUIDv7(),
    memberId,
    type,
    reason,
  }: Pick<NewLeave, 'id' | 'type' | 'reason'> & { memberId: string },
  dates: CountedLeave,
  step: Step & { kind: 'requested' | 'recorded' },
): Promise<string> {
  const { db, caller, now } = writing;
  const isApproved = step.kind === 'recorded';
  const row = {
    ...toColumns(dates),
    id,
    memberId,
    type,
    reason,
    orgId: caller.organisation.id,
    status: isApproved ? ('approved' as const) : ('pending' as const),
    reviewerId: isApproved ? caller.member.id : null,
    comment: step.comment || null,
    createdAt: now,
    version: 1,
  };
  await db.insertInto('leaveRequests').values(row).execute();
  await appendStep(writing, row, step);
  return id;
}

export async function reviseRequest(
  writing: Writing,
  request: Stored,
  { fields, dates, ...step }: Revision,
): Promise<void> {
  const changes = { ...fields, ...(dates && toColumns(dates)), version: request.version + 1 };
  await writing.db.updateTable('leaveRequests').set(changes).where('id', '=', request.id).execute();
  await appendStep(writing, { ...request, ...changes }, step);
}

/** As `reviseRequest`, for many requests in two statements. */
export async function storeRecounts(
  { db, caller, now }: Writing,
  recounts: readonly (CountedLeave & { id: string })[],
): Promise<void> {
  if (recounts.length === 0) return;
  // Its numbers of days are cast, as PostgreSQL takes a bound value in such a list for text.
  const rows = recounts.map((leave) => sql`(${leave.id}, ${leave.counted}, ${daysOf(leave)})`);
  await sql`update "leaveRequests"
    set counted = recount.column2, days = cast(recount.column3 as double precision), version = version + 1
    from (values ${sql.join(rows)}) as recount where id = recount.column1`.execute(db);
  await sql`insert into "leaveSteps" ("orgId", "requestId", version, kind, "actorId", at, "startDate", "endDate", days)
    select "orgId", id, version, 'recounted', ${caller.member.id}, ${now}, "startDate", "endDate", days
    from "leaveRequests" where id in (${sql.join(recounts.map(({ id }) => id))})`.execute(db);
}
