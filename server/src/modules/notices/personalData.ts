import { sql } from 'kysely';
import { inOnePage, inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';
import { listMailedKinds, readPreferences } from './queries.ts';

/** Other people's notices hold this person's id alone, and so follow the erasure of their name. */
export const noticesPersonalData: PersonalData = {
  export(db, member) {
    const notices = db
      .selectFrom('notices')
      .select(['id', 'kind', 'subjectId', 'createdAt', 'readAt'])
      .where('memberId', '=', member.id);
    return {
      notices: inPages(notices, ['createdAt', 'id'], ({ id, ...notice }) => notice),
      noticePreferences: inOnePage(async () => [await readPreferences(db, member.id)]),
      mailedNotices: inOnePage(async () => (await listMailedKinds(db, member.id)).map((kind) => ({ kind }))),
    };
  },

  async erase(eraser, id) {
    await eraser.delete({ table: 'notices', where: sql`"memberId" = ${id}` });
    await eraser.delete({ table: 'mutedNotices', where: sql`"memberId" = ${id}`, key: ['kind'] });
    await eraser.delete({ table: 'mailedKinds', where: sql`"memberId" = ${id}`, key: ['kind'] });
  },
};
