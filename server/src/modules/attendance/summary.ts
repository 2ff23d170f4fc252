import {
  MAX_ABSENT_NAMED,
  type DayQuery,
  type DaySummary,
  type RecordKind,
} from '@gig/core/attendance/schemas';
import { isAbsent } from '@gig/core/attendance/shiftStates';
import { openRange } from '@gig/core/attendance/standing';
import { compareText, inNameOrder } from '@gig/core/names';
import { dayIn } from '@gig/core/zone';
import { sql, type RawBuilder } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readAudience } from './audience.ts';
import { ofKind, openOnDays, visibleRecords } from './queries.ts';
import { listDutyStates } from './states.ts';

/** Each person once, with the first start that they have missed. */
async function listAbsent(reading: Reading, { day, branchId }: DayQuery): Promise<DaySummary['absent']> {
  const { nameOf, maySee } = await readAudience(reading, { from: day, to: day });
  const absent = new Map<string, DaySummary['absent'][number]>();
  for (const duty of await listDutyStates(reading, { from: day, to: day })) {
    const { memberId: id, dueAt, timeZone } = duty;
    const isShown = maySee(id, duty.branchId) && (!branchId || duty.branchId === branchId);
    if (isShown && isAbsent(duty) && !absent.has(id))
      absent.set(id, { id, displayName: nameOf(id), branchId: duty.branchId, dueAt, timeZone });
  }
  const byId = [...absent.values()].sort((one, other) => compareText(one.id, other.id));
  return inNameOrder(byId, ({ displayName }) => displayName);
}

export async function summariseDay(reading: Reading, query: DayQuery): Promise<DaySummary> {
  const records = visibleRecords(reading, query.branchId).where('voided', '=', 0);
  const today = dayIn(reading.now, reading.caller.organisation.timeZone);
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
    countOf(records.where(openOnDays(reading.now, openRange(query.day, today)))),
    listAbsent(reading, query),
  ]);
  return { ...counts, open, absentCount: absent.length, absent: absent.slice(0, MAX_ABSENT_NAMED) };
}
