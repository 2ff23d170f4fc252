import { randomUUIDv7 } from 'node:crypto';
import type { RecordDetail, RecordEvent } from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { asOf } from '@gig/core/attendance/standing';
import { Refusal } from '@gig/core/errors';
import { mayDecideFor } from '@gig/core/permissions';
import type { JsonText } from '../../platform/db/columns.ts';
import { countOf } from '../../platform/db/counting.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { readVisibleMember } from '../people/index.ts';
import { readStoredRecord } from './queries.ts';

type State = RecordEvent['after'];

export type NewEvent = Pick<RecordEvent, 'kind' | 'after'> &
  Partial<Pick<RecordEvent, 'id' | 'reason' | 'before' | 'reading'>> & { isMoved?: boolean };

const MAX_EVENTS = 200;
/** Lower, so that a worker's punches can never use up the room for a manager's corrections. */
const MAX_EVENTS_FOR_PUNCH = 50;

export function countEvents(db: Db, recordId: string, kind?: RecordEvent['kind']): Promise<number> {
  const events = db.selectFrom('attendanceEvents').where('recordId', '=', recordId);
  return countOf(kind ? events.where('kind', '=', kind) : events);
}

/** The only write to a history, erasure aside. */
export async function appendEvent(
  { db, caller, now }: Writing,
  recordId: string,
  { id = randomUUIDv7(), kind, reason = '', before, after, reading, isMoved }: NewEvent,
): Promise<void> {
  const position = await countEvents(db, recordId);
  if (position >= (reading ? MAX_EVENTS_FOR_PUNCH : MAX_EVENTS)) {
    throw new Refusal('locked', attendanceServerMessages.changedTooOften);
  }
  const stateText = ({ inAt, outAt, branchName }: State): JsonText =>
    JSON.stringify({ inAt, outAt, branchName: isMoved ? branchName : undefined });
  await db
    .insertInto('attendanceEvents')
    .values({
      id,
      orgId: caller.organisation.id,
      recordId,
      position,
      kind,
      memberId: caller.member.id,
      at: now,
      reason,
      before: before ? stateText(before) : null,
      after: stateText(after),
      reading: reading ? JSON.stringify(reading) : null,
    })
    .execute();
}

export async function listEvents(
  db: Db,
  of: { recordId: string } | { memberId: string },
): Promise<(RecordEvent & { recordId: string })[]> {
  const events = db
    .selectFrom('attendanceEvents as events')
    .innerJoin('attendance', 'attendance.id', 'events.recordId')
    .innerJoin('members', 'members.id', 'events.memberId')
    .select([
      'events.id',
      'recordId',
      'kind',
      'events.memberId',
      'displayName',
      'at',
      'reason',
      'before',
      'after',
      'reading',
    ])
    .orderBy('recordId')
    .orderBy('position');
  const chosen =
    'recordId' in of
      ? events.where('recordId', '=', of.recordId)
      : events.where('attendance.memberId', '=', of.memberId);
  return (await chosen.execute()).map((row) => ({
    ...row,
    before: JSON.parse(row.before ?? 'null') as RecordEvent['before'],
    after: JSON.parse(row.after) as RecordEvent['after'],
    reading: JSON.parse(row.reading ?? 'null') as RecordEvent['reading'],
  }));
}

export async function readRecordDetail(reading: Reading, id: string): Promise<RecordDetail> {
  const record = asOf(await readStoredRecord(reading, id), reading.now);
  const person = await readVisibleMember(reading, record.memberId, record.branchId);
  const history = (await listEvents(reading.db, { recordId: id })).map(({ recordId, ...event }) => event);
  return { ...record, history, mayCorrect: mayDecideFor(reading.caller, person, record.branchId) };
}
