import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';
import { overseenBranch, visiblePerson } from '../people/index.ts';
import { isVisibleRequest } from './queries.ts';

/** A missed start, or a request for a shift. */
export const coverSubject: NoticeSubject = {
  topic: 'cover',

  selectVisible: ({ db, caller }) =>
    db
      .selectFrom('missedStarts')
      .select('missedStarts.id')
      .where(isSubject('cover', 'missedStarts.id'))
      .where(overseenBranch(caller, 'missedStarts.branchId'))
      .where(visiblePerson(caller, 'missedStarts.memberId', 'missedStarts.branchId'))
      .unionAll(
        db
          .selectFrom('shiftRequests')
          .select('shiftRequests.id')
          .where(isSubject('cover', 'shiftRequests.id'))
          .where(isVisibleRequest(caller)),
      ),

  async describe({ db, caller }, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const columns = ['id', 'memberId', 'branchId', 'start', 'timeZone'] as const;
    const subjects = db
      .selectFrom('missedStarts')
      .select(columns)
      .where('id', 'in', ids)
      .unionAll(db.selectFrom('shiftRequests').select(columns).where('id', 'in', ids));
    const rows = await db
      .selectFrom(subjects.as('subject'))
      .innerJoin('members', 'members.id', 'subject.memberId')
      .leftJoin('branches', 'branches.id', 'subject.branchId')
      .select([
        'subject.id',
        'displayName',
        'branches.name as branchName',
        'subject.start',
        'subject.timeZone',
      ])
      .execute();
    const subjectOf = new Map(
      rows.map(({ id, ...subject }) => [
        id,
        { ...subject, isOtherZone: subject.timeZone !== caller.organisation.timeZone },
      ]),
    );
    return ids.map((id) => ({ cover: subjectOf.get(id) ?? null }));
  },
};
