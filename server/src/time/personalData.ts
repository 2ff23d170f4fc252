import { sql } from 'kysely';
import { replaceMentions } from '../deletion/mentions.ts';
import type { PersonalData } from '../deletion/personalData.ts';
import { toTimeEvent } from './history.ts';

export const timePersonalData: PersonalData = {
  async export(db, { id }) {
    const [entries, events] = await Promise.all([
      db.selectFrom('timeEntries').selectAll().where('memberId', '=', id).orderBy('start').execute(),
      db
        .selectFrom('timeEvents')
        .selectAll()
        .where('memberId', '=', id)
        .orderBy('weekStart')
        .orderBy('position')
        .execute(),
    ]);
    return {
      timeEntries: entries.map((row) => ({ ...row, held: row.held === 1 })),
      timeHistory: events.map(toTimeEvent),
    };
  },

  async erase(db, { id, orgId }) {
    await db.updateTable('timeEntries').set({ note: '', comment: '' }).where('memberId', '=', id).execute();
    await db.updateTable('timeEvents').set({ reason: '' }).where('memberId', '=', id).execute();

    // What they wrote on others' hours. An edited entry keeps its comment but not its reviewer, so the history finds it.
    const theirWords = sql`select 1 from "timeEvents" as said
      where said."memberId" = "timeEntries"."memberId" and said."actorId" = ${id} and said.reason = comment`;
    await db
      .updateTable('timeEntries')
      .set({ comment: '' })
      .where('orgId', '=', orgId)
      .where('comment', '!=', '')
      .where(sql<boolean>`exists (${theirWords})`)
      .execute();
    await db
      .updateTable('timeEvents')
      .set({ reason: '' })
      .where('orgId', '=', orgId)
      .where('actorId', '=', id)
      .execute();
  },

  async eraseMentions(db, mentions) {
    await replaceMentions(db, mentions, 'timeEntries', 'note');
    await replaceMentions(db, mentions, 'timeEntries', 'comment');
    await replaceMentions(db, mentions, 'timeEvents', 'reason');
  },
};
