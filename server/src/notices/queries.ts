import type { Page, PageQuery } from '@gig/core/fields';
import { optionalKinds, type Notice, type NoticePreferences } from '@gig/core/notices/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { visiblePerson } from '../access/visibility.ts';
import { readPage } from '../db/paging.ts';
import type { Db, Tables } from '../db/schema.ts';
import type { Reading } from '../http/context.ts';
import { visibleTask } from '../tasks/visibility.ts';

/** The caller's notices whose subject they may still see, in a module that is on. */
export function readableNotices({ db, caller }: Reading): SelectQueryBuilder<Tables, 'notices', object> {
  const { member, organisation } = caller;
  const task = db
    .selectFrom('tasks')
    .select('tasks.id')
    .where('tasks.id', '=', sql.ref<string>('notices.subjectId'))
    .where(visibleTask(caller));
  const leave = db
    .selectFrom('leaveRequests')
    .select('leaveRequests.id')
    .where('leaveRequests.id', '=', sql.ref<string>('notices.subjectId'))
    .where(visiblePerson(caller, 'leaveRequests.memberId'));
  const deletion = db
    .selectFrom('deletionRequests')
    .select('deletionRequests.id')
    .where('deletionRequests.id', '=', sql.ref<string>('notices.subjectId'));

  return db
    .selectFrom('notices')
    .where('notices.memberId', '=', member.id)
    .where(({ or, exists }) =>
      or([
        ...(organisation.modules.tasks ? [exists(task)] : []),
        ...(organisation.modules.leave ? [exists(leave)] : []),
        ...(member.role === 'owner' ? [exists(deletion)] : []),
      ]),
    );
}

export async function listNotices(reading: Reading, page: PageQuery): Promise<Page<Notice>> {
  const query = readableNotices(reading)
    .leftJoin('members as actor', 'actor.id', 'notices.actorId')
    .leftJoin('tasks as task', 'task.id', 'notices.subjectId')
    .leftJoin('leaveRequests as request', 'request.id', 'notices.subjectId')
    .leftJoin('members as absentee', 'absentee.id', 'request.memberId')
    .select(['notices.id', 'notices.kind', 'notices.subjectId', 'notices.createdAt', 'notices.readAt'])
    .select(['actor.displayName as actorName', 'task.title'])
    .select(['absentee.displayName', 'request.startDate', 'request.endDate']);
  const { items, nextCursor } = await readPage(query, page, {
    by: ['notices.createdAt', 'notices.id'],
    direction: 'desc',
  });
  return {
    items: items.map(({ title, displayName, startDate, endDate, ...notice }) => ({
      ...notice,
      task: title === null ? null : { title },
      leave: displayName !== null && startDate && endDate ? { displayName, startDate, endDate } : null,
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
