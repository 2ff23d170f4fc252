import { sql } from 'kysely';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';
import { toTimeEvent } from './history.ts';

export const timePersonalData: PersonalData = {
  export(db, { id }) {
    const entries = db.selectFrom('timeEntries').selectAll().where('memberId', '=', id);
    const events = db.selectFrom('timeEvents').selectAll().where('memberId', '=', id);
    return {
      timeEntries: inPages(entries, ['start', 'id'], (row) => ({
        ...row,
        held: row.held === 1,
        travel: row.travel === 1,
        edited: row.edited === 1,
      })),
      timeHistory: inPages(events, ['weekStart', 'position', 'id'], toTimeEvent),
    };
  },

  async erase(eraser, id) {
    await eraser.set({ table: 'timeEntries', where: sql`"memberId" = ${id}` }, { note: '', comment: '' });

    // What they wrote on others' hours. An edited entry keeps its comment but not its reviewer, so the history finds it.
    await eraser.change(
      { table: 'timeEvents', where: sql`"actorId" = ${id} and reason != ''` },
      async (db, these) => {
        const remarks = db.selectFrom('timeEvents').select(['memberId', 'reason']).distinct().where(these);
        for (const { memberId, reason } of await remarks.execute()) {
          const theirs = db
            .updateTable('timeEntries')
            .where('memberId', '=', memberId)
            .where('comment', '=', reason);
          await theirs.set({ comment: '' }).execute();
        }
      },
    );
    await eraser.set(
      { table: 'timeEvents', where: sql`reason != '' and ("memberId" = ${id} or "actorId" = ${id})` },
      { reason: '' },
    );
  },

  async eraseMentions(eraser, mentions) {
    await replaceMentions(eraser, mentions, 'timeEntries', 'note');
    await replaceMentions(eraser, mentions, 'timeEntries', 'comment');
    await replaceMentions(eraser, mentions, 'timeEvents', 'reason');
  },
};
