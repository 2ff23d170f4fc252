import type { Page, PageQuery } from '@gig/core/fields';
import {
  optionalKinds,
  type Notice,
  type NoticePreferences,
  type NoticeTopic,
} from '@gig/core/notices/schemas';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { visiblePerson } from '../access/visibility.ts';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readFormerTitles } from '../tasks/lostSight.ts';
import { visibleTask } from '../tasks/visibility.ts';

/** Clients choose ids, so the same one may name a task and a leave request. The kind says which is meant. */
function isSubject(topic: NoticeTopic, idColumn: string): Expression<SqlBool> {
  return sql`(${sql.ref(idColumn)} = notices."subjectId" and notices.kind like ${sql.lit(`${topic}.%`)})`;
}

/** The caller's notices whose subject they may still see, or which say that they no longer do, in a module that is on. */
export function readableNotices({ db, caller }: Reading): SelectQueryBuilder<Tables, 'notices', object> {
  const { member, organisation } = caller;
  const task = db
    .selectFrom('tasks')
    .select('tasks.id')
    .where(isSubject('task', 'tasks.id'))
    .where(sql<SqlBool>`(notices.kind = 'task.unassigned' or ${visibleTask(caller)})`);
  const leave = db
    .selectFrom('leaveRequests')
    .select('leaveRequests.id')
    .where(isSubject('leave', 'leaveRequests.id'))
    .where(visiblePerson(caller, 'leaveRequests.memberId'));
  const attendance = db
    .selectFrom('attendance')
    .select('attendance.id')
    .where(isSubject('attendance', 'attendance.id'));
  const deletion = db
    .selectFrom('deletionRequests')
    .select('deletionRequests.id')
    .where(isSubject('deletion', 'deletionRequests.id'));

  return db
    .selectFrom('notices')
    .where('notices.memberId', '=', member.id)
    .where(({ or, exists }) =>
      or([
        ...(organisation.modules.tasks ? [exists(task)] : []),
        ...(organisation.modules.leave ? [exists(leave)] : []),
        ...(organisation.modules.attendance ? [exists(attendance)] : []),
        exists(member.role === 'owner' ? deletion : deletion.where('scope', '=', 'organisation')),
      ]),
    );
}

export async function listNotices(reading: Reading, page: PageQuery): Promise<Page<Notice>> {
  const query = readableNotices(reading)
    .leftJoin('members as actor', 'actor.id', 'notices.actorId')
    .leftJoin('tasks as task', (join) => join.on(isSubject('task', 'task.id')))
    .leftJoin('leaveRequests as request', (join) => join.on(isSubject('leave', 'request.id')))
    .leftJoin('members as absentee', 'absentee.id', 'request.memberId')
    .leftJoin('attendance as record', (join) => join.on(isSubject('attendance', 'record.id')))
    .select(['notices.id', 'notices.kind', 'notices.subjectId', 'notices.createdAt', 'notices.readAt'])
    .select(['actor.displayName as actorName', 'task.title', 'record.day'])
    .select(['absentee.displayName', 'request.startDate', 'request.endDate']);
  const { items, nextCursor } = await readPage(query, page, {
    by: ['notices.createdAt', 'notices.id'],
    direction: 'desc',
  });
  const lostIds = items.filter(({ kind }) => kind === 'task.unassigned').map(({ subjectId }) => subjectId);
  const formerTitles = await readFormerTitles(reading, lostIds);
  const titleIn = ({ kind, subjectId }: Pick<Notice, 'kind' | 'subjectId'>, present: string): string =>
    (kind === 'task.unassigned' && formerTitles.get(subjectId)) || present;
  return {
    items: items.map(({ title, displayName, startDate, endDate, day, ...notice }) => ({
      ...notice,
      task: title === null ? null : { title: titleIn(notice, title) },
      leave: displayName !== null && startDate && endDate ? { displayName, startDate, endDate } : null,
      attendance: day === null ? null : { day },
    })),
    nextCursor,
  };
}

export async function readPreferences(db: Db, memberId: string): Promise<NoticePreferences> {
  const muted = await db.selectFrom('mutedNotices').select('kind').where('memberId', '=', memberId).execute();
  return Object.fromEntries(
    optionalKinds.map((kind) => [kind, !muted.some((row) => row.kind === kind)]),
  ) as NoticePreferences;
}
