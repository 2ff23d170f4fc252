import {
  MAX_ABSENT_NAMED,
  type DayQuery,
  type DaySummary,
  type RecordKind,
} from '@gig/core/attendance/schemas';
import { openRange } from '@gig/core/attendance/standing';
import { inNameOrder } from '@gig/core/names';
import { sql, type RawBuilder } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { approvedLeave } from '../leave/index.ts';
import { atHomeIn, visiblePerson, wasWorkerOn } from '../people/index.ts';
import { ofKind, openOnDays, visibleRecords } from './queries.ts';

/** Workers who were employed that day and have no record at any branch, nor a night shift that is still open. */
async function listAbsent(reading: Reading, { day, branchId }: DayQuery): Promise<DaySummary['absent']> {
  const { db, caller, now } = reading;
  const orgId = caller.organisation.id;
  const dayBefore = openRange(day).from;
  const attending = db.selectFrom('attendance').select('memberId').where('orgId', '=', orgId);
  const employed = db
    .selectFrom('memberSpells')
    .select('memberId')
    .where('orgId', '=', orgId)
    .where('fromDay', '<=', day)
    .where((eb) => eb.or([eb('toDay', 'is', null), eb('toDay', '>', day)]));
  const onLeave = approvedLeave(reading, { from: day, to: day }).select('memberId').where('halfDay', '=', 0);

  let workers = db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('orgId', '=', orgId)
    .where(wasWorkerOn(day))
    .where(visiblePerson(caller, 'members.id'))
    .where('id', 'in', employed)
    .where('id', 'not in', attending.where('day', '=', day).where('voided', '=', 0))
    .where('id', 'not in', attending.where(openOnDays(now, { from: dayBefore, to: dayBefore })));
  if (caller.organisation.modules.leave) workers = workers.where('id', 'not in', onLeave);
  if (branchId) workers = workers.where(atHomeIn('members.id', branchId, day));
  return inNameOrder(await workers.orderBy('id').execute(), ({ displayName }) => displayName);
}

export async function summariseDay(reading: Reading, query: DayQuery): Promise<DaySummary> {
  const records = visibleRecords(reading, query.branchId).where('voided', '=', 0);
  const countKind = (kind: RecordKind): RawBuilder<number> =>
    sql`count(*) filter (where ${ofKind(reading, kind)})`;
  const [counts, open, absent] = await Promise.all([
    records
      .select([
        sql<number>`count(distinct "memberId")`.as('attended'),
        countKind('late').as('late'),
        countKind('flagged').as('flagged'),
      ])
      .where('day', '=', query.day)
      .executeTakeFirstOrThrow(),
    countOf(records.where(openOnDays(reading.now, openRange(query.day)))),
    listAbsent(reading, query),
  ]);
  return { ...counts, open, absentCount: absent.length, absent: absent.slice(0, MAX_ABSENT_NAMED) };
}
