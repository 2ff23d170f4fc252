import { sql } from 'kysely';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';
import { toPattern, toShift } from '../calendar/index.ts';

/** Shifts hold no free text or position, and stay as dates and hours do. A draft is not yet the person's. */
export const schedulePersonalData: PersonalData = {
  export(db, { id }) {
    const shifts = db.selectFrom('shifts').selectAll().where('memberId', '=', id).where('published', '=', 1);
    const patterns = db.selectFrom('shiftPatterns').where('memberId', '=', id);
    const gaps = db
      .selectFrom('patternGaps')
      .select(['patternId', 'day'])
      .where('patternId', 'in', patterns.select('id'));
    const changes = db.selectFrom('scheduleChanges').selectAll().where('memberId', '=', id);
    return {
      shifts: inPages(shifts, ['day', 'id'], toShift),
      shiftPatterns: inPages(patterns.selectAll(), ['fromDate', 'id'], toPattern),
      patternGaps: inPages(gaps, ['patternId', 'day']),
      scheduleChanges: inPages(changes, ['createdAt', 'id']),
    };
  },

  erase: (eraser, id) => eraser.delete({ table: 'scheduleChanges', where: sql`"memberId" = ${id}` }),

  eraseMentions: (eraser, mentions) => replaceMentions(eraser, mentions, 'shiftTemplates', 'name'),
};
