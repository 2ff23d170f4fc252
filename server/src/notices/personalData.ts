import type { PersonalData } from '../deletion/personalData.ts';
import { readPreferences } from './queries.ts';

/** Other people's notices hold this person's id alone, and so follow the erasure of their name. */
export const noticesPersonalData: PersonalData = {
  async export(db, member) {
    const notices = await db
      .selectFrom('notices')
      .select(['kind', 'subjectId', 'createdAt', 'readAt'])
      .where('memberId', '=', member.id)
      .orderBy('createdAt')
      .execute();
    return { notices, noticePreferences: [await readPreferences(db, member.id)] };
  },

  async erase(db, member) {
    await db.deleteFrom('notices').where('memberId', '=', member.id).execute();
    await db.deleteFrom('mutedNotices').where('memberId', '=', member.id).execute();
  },
};
