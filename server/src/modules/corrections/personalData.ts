import { sql } from 'kysely';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';
import { requestsOf, withNames } from './queries.ts';

/** One that waits stays open after an erasure, as the hours in it may still be owed. */
export const correctionsPersonalData: PersonalData = {
  export: (db, { id }) => ({
    attendanceRequests: inPages(withNames(requestsOf(db, id)), ['createdAt', 'id'], (request) => request),
  }),

  async erase(eraser, id) {
    await eraser.set(
      { table: 'attendanceRequests', where: sql`"memberId" = ${id}` },
      { reason: '', comment: '' },
    );
    await eraser.set({ table: 'attendanceRequests', where: sql`"reviewerId" = ${id}` }, { comment: '' });
  },

  async eraseMentions(eraser, mentions) {
    await replaceMentions(eraser, mentions, 'attendanceRequests', 'reason');
    await replaceMentions(eraser, mentions, 'attendanceRequests', 'comment');
  },
};
