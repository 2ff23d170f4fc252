import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';
import { visibleRequests } from './queries.ts';

export const requestSubject: NoticeSubject = {
  topic: 'correction',

  selectVisible: (reading) =>
    visibleRequests(reading)
      .select('attendanceRequests.id')
      .where(isSubject('correction', 'attendanceRequests.id')),

  async describe({ db }, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const requests = await db
      .selectFrom('attendanceRequests')
      .select(['id', 'day'])
      .where('id', 'in', ids)
      .execute();
    const requestOf = new Map(requests.map(({ id, ...request }) => [id, request]));
    return ids.map((id) => ({ attendance: requestOf.get(id) ?? null }));
  },
};
