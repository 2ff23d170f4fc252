import { sql } from 'kysely';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';

export const coverPersonalData: PersonalData = {
  export: (db, { id }) => ({
    shiftRequests: inPages(db.selectFrom('shiftRequests').selectAll().where('memberId', '=', id), [
      'start',
      'id',
    ]),
    missedStarts: inPages(db.selectFrom('missedStarts').selectAll().where('memberId', '=', id), [
      'start',
      'id',
    ]),
  }),

  async erase(eraser, id) {
    await eraser.set(
      { table: 'shiftRequests', where: sql`"memberId" = ${id} or "endedBy" = ${id}` },
      { comment: null },
    );
    await eraser.delete({ table: 'missedStarts', where: sql`"memberId" = ${id}` });
  },

  eraseMentions: (eraser, mentions) => replaceMentions(eraser, mentions, 'shiftRequests', 'comment'),
};
