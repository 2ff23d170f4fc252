import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';

export const recordSubject: NoticeSubject = {
  topic: 'attendance',

  selectVisible: ({ db }) =>
    db.selectFrom('attendance').select('attendance.id').where(isSubject('attendance', 'attendance.id')),

  async describe({ db }, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const records = await db.selectFrom('attendance').select(['id', 'day']).where('id', 'in', ids).execute();
    const recordOf = new Map(records.map(({ id, ...record }) => [id, record]));
    return ids.map((id) => ({ attendance: recordOf.get(id) ?? null }));
  },
};
