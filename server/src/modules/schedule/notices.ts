import { randomUUIDv7 } from 'node:crypto';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { DAY_MS } from '@gig/core/days';
import type { NoticeKind } from '@gig/core/notices/kinds';
import { NOTICE_KEPT_DAYS } from '@gig/core/notices/schemas';
import { plusMs } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject, sendNotice } from '../notices/index.ts';
import type { ScheduleChangeRow } from './tables.ts';

type Kind = Extract<NoticeKind, `schedule.${string}`>;
type News = Pick<ScheduleChangeRow, 'memberId' | 'fromDate'> & Partial<ScheduleChangeRow>;

export interface Told {
  kind: Kind;
  news: News;
}

const NO_DETAILS = { branchId: null, toDate: null, start: null, end: null, timeZone: null };

export async function tell(writing: Writing, kind: Kind, news: News): Promise<void> {
  const { db, caller, now } = writing;
  const { id: actorId, orgId } = caller.member;
  const { memberId } = news;
  if (memberId === actorId) return;
  // What their forgotten notices told goes here, so it needs no job.
  await db
    .deleteFrom('scheduleChanges')
    .where('memberId', '=', memberId)
    .where('createdAt', '<', plusMs(now, -NOTICE_KEPT_DAYS * DAY_MS))
    .execute();
  const id = randomUUIDv7();
  await db
    .insertInto('scheduleChanges')
    .values({ ...NO_DETAILS, ...news, id, orgId, createdAt: now })
    .execute();
  await sendNotice(writing, { orgId, kind, subjectId: id, actorId, to: [memberId] });
}

function newsOf(shift: PlannedShift | undefined): News | undefined {
  if (!shift?.published || !shift.memberId) return undefined;
  const { memberId, branchId, day, start, end, timeZone } = shift;
  return { memberId, branchId, fromDate: day, toDate: day, start, end, timeZone };
}

/** For whoever gains, loses or keeps a published shift that has changed. */
export function newsOfChange(before?: PlannedShift, after?: PlannedShift): Told[] {
  const [was, is] = [newsOf(before), newsOf(after)];
  if (was && was.memberId === is?.memberId) {
    const differs = (['start', 'end', 'branchId', 'breakMin'] as const).some(
      (field) => before?.[field] !== after?.[field],
    );
    return differs ? [{ kind: 'schedule.changed', news: is }] : [];
  }
  const told = (kind: Kind, news?: News): Told[] => (news ? [{ kind, news }] : []);
  return [...told('schedule.removed', was), ...told('schedule.added', is)];
}

export async function tellOfShift(
  writing: Writing,
  before?: PlannedShift,
  after?: PlannedShift,
): Promise<void> {
  for (const { kind, news } of newsOfChange(before, after)) await tell(writing, kind, news);
}

export const scheduleSubject: NoticeSubject = {
  topic: 'schedule',

  selectVisible: ({ db }) =>
    db
      .selectFrom('scheduleChanges')
      .select('scheduleChanges.id')
      .where(isSubject('schedule', 'scheduleChanges.id')),

  async describe({ db, caller }, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const changes = await db
      .selectFrom('scheduleChanges as change')
      .leftJoin('branches', 'branches.id', 'change.branchId')
      .select(['change.id', 'fromDate', 'toDate', 'start', 'end', 'change.timeZone', 'name as branchName'])
      .where('change.id', 'in', ids)
      .execute();
    const isOther = (zone: string | null): boolean => !!zone && zone !== caller.organisation.timeZone;
    const changeOf = new Map(
      changes.map(({ id, ...change }) => [id, { ...change, isOtherZone: isOther(change.timeZone) }]),
    );
    return ids.map((id) => ({ schedule: changeOf.get(id) ?? null }));
  },
};
