import type { Page, PageQuery } from '@gig/core/fields';
import { noticeKinds, type NoticeKind } from '@gig/core/notices/kinds';
import {
  noSubject,
  optionalKinds,
  topicOf,
  type Notice,
  type NoticePreferences,
  type NoticeTopic,
} from '@gig/core/notices/schemas';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { switchedOn, type Modules, type NoticeSubject } from '../../platform/module.ts';

/** Clients choose ids, so the same one may name a task and a leave request. The kind says which is meant. */
export function isSubject(topic: NoticeTopic, idColumn: string): Expression<SqlBool> {
  return sql`(${sql.ref(idColumn)} = notices."subjectId" and notices.kind like ${sql.lit(`${topic}.%`)})`;
}

function subjectsOf(modules: Modules): NoticeSubject[] {
  return modules.flatMap(({ noticeSubject }) => noticeSubject ?? []);
}

/** The caller's notices whose subject they may still see, or which say that they no longer do, in a module that is on. */
export function readableNotices(
  reading: Reading,
  modules: Modules,
): SelectQueryBuilder<Tables, 'notices', object> {
  const { db, caller } = reading;
  const subjects = subjectsOf(switchedOn(modules, caller.organisation));
  return db
    .selectFrom('notices')
    .where('notices.memberId', '=', caller.member.id)
    .where(({ or, exists }) => or(subjects.map(({ selectVisible }) => exists(selectVisible(reading)))));
}

export async function listNotices(
  reading: Reading,
  page: PageQuery,
  modules: Modules,
  onlyIds?: readonly string[],
): Promise<Page<Notice>> {
  const readable = readableNotices(reading, modules);
  const query = (onlyIds ? readable.where('notices.id', 'in', onlyIds) : readable)
    .leftJoin('members as actor', 'actor.id', 'notices.actorId')
    .select(['notices.id', 'notices.kind', 'notices.subjectId', 'notices.createdAt', 'notices.readAt'])
    .select('actor.displayName as actorName');
  const { items, nextCursor } = await readPage(query, page, {
    by: ['notices.createdAt', 'notices.id'],
    direction: 'desc',
  });
  const notices = items.map((row): Notice => ({ ...row, ...noSubject }));
  for (const { topic, describe } of subjectsOf(modules)) {
    const own = notices.filter(({ kind }) => topicOf(kind) === topic);
    if (!describe || own.length === 0) continue;
    const details = await describe(reading, own);
    own.forEach((notice, index) => Object.assign(notice, details[index]));
  }
  return { items: notices, nextCursor };
}

export async function readPreferences(db: Db, memberId: string): Promise<NoticePreferences> {
  const muted = await db.selectFrom('mutedNotices').select('kind').where('memberId', '=', memberId).execute();
  return Object.fromEntries(
    optionalKinds.map((kind) => [kind, !muted.some((row) => row.kind === kind)]),
  ) as NoticePreferences;
}

export async function listMailedKinds(db: Db, memberId: string): Promise<NoticeKind[]> {
  const chosen = await db.selectFrom('mailedKinds').select('kind').where('memberId', '=', memberId).execute();
  return noticeKinds.filter((kind) => chosen.some((row) => row.kind === kind));
}
