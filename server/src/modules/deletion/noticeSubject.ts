import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';

export const deletionSubject: NoticeSubject = {
  topic: 'deletion',

  selectVisible({ db, caller }) {
    const request = db
      .selectFrom('deletionRequests')
      .select('deletionRequests.id')
      .where(isSubject('deletion', 'deletionRequests.id'));
    return caller.member.role === 'owner' ? request : request.where('scope', '=', 'organisation');
  },
};
