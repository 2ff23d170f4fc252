import { sql } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inPages, rowsInPages } from '../../platform/personalData/pages.ts';
import type { Pages, PersonalData } from '../../platform/personalData/personalData.ts';
import { listEvents } from './history.ts';
import { recordsOf, withNames } from './queries.ts';
import { decodeRow } from './rows.ts';

const IN_ORDER = ['inAt', 'attendance.id'];

async function* historyOf(db: Db, memberId: string): Pages {
  for await (const records of rowsInPages(recordsOf(db, memberId).select(['id', 'inAt']), IN_ORDER))
    for (const { id } of records) yield await listEvents(db, { recordId: id });
}

export const attendancePersonalData: PersonalData = {
  export: (db, { id }) => ({
    attendance: inPages(withNames(recordsOf(db, id)), IN_ORDER, decodeRow),
    attendanceHistory: historyOf(db, id),
  }),

  async erase(eraser, id) {
    // A reason that they wrote on somebody else's record goes too, unless a later one has replaced it.
    const theirReason = sql`select 1 from "attendanceEvents" as said
      where said."recordId" = attendance.id and said."memberId" = ${id} and said.reason = "editReason"`;
    await eraser.set(
      { table: 'attendance', where: sql`"editReason" is not null and exists (${theirReason})` },
      { editReason: null },
    );
    await eraser.set(
      { table: 'attendance', where: sql`"memberId" = ${id}` },
      { inLat: null, inLng: null, outLat: null, outLng: null, editReason: null },
    );
    const whoseRecord = sql`select "memberId" from attendance where attendance.id = "recordId"`;
    await eraser.set(
      { table: 'attendanceEvents', where: sql`"memberId" = ${id} or (${whoseRecord}) = ${id}` },
      { reason: '', reading: null },
    );
  },

  async eraseMentions(eraser, mentions) {
    await replaceMentions(eraser, mentions, 'attendance', 'editReason');
    await replaceMentions(eraser, mentions, 'attendanceEvents', 'reason');
  },
};
