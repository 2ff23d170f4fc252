import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';
import { visiblePerson } from '../people/index.ts';

export const leaveSubject: NoticeSubject = {
  topic: 'leave',

  selectVisible: ({ db, caller }) =>
    db
      .selectFrom('leaveRequests')
      .select('leaveRequests.id')
      .where(isSubject('leave', 'leaveRequests.id'))
      .where(visiblePerson(caller, 'leaveRequests.memberId')),

  async describe({ db }, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const requests = await db
      .selectFrom('leaveRequests')
      .innerJoin('members', 'members.id', 'memberId')
      .select(['leaveRequests.id', 'displayName', 'startDate', 'endDate'])
      .where('leaveRequests.id', 'in', ids)
      .execute();
    const leaveOf = new Map(requests.map(({ id, ...leave }) => [id, leave]));
    return ids.map((id) => ({ leave: leaveOf.get(id) ?? null }));
  },
};
