import { replaceMentions } from '../deletion/mentions.ts';
import type { PersonalData } from '../deletion/personalData.ts';
import { listEvents } from './history.ts';
import { recordsOf, withNames } from './queries.ts';
import { decodeRow } from './rows.ts';

export const attendancePersonalData: PersonalData = {
  async export(db, member) {
    return {
      attendance: (await withNames(recordsOf(db, member.id)).orderBy('inAt').execute()).map(decodeRow),
      attendanceHistory: await listEvents(db, { memberId: member.id }),
    };
  },

  async erase(db, { id, orgId }) {
    const theirRecords = recordsOf(db, id).select('id');
    const theirEvents = db
      .selectFrom('attendanceEvents')
      .where('orgId', '=', orgId)
      .where('memberId', '=', id);
    // A reason that they wrote on somebody else's record goes too, unless a later one has replaced it.
    await db
      .updateTable('attendance')
      .set({ editReason: null })
      .where((eb) =>
        eb(
          eb.refTuple('id', 'editReason'),
          'in',
          theirEvents.select(['recordId', 'reason']).$asTuple('recordId', 'reason'),
        ),
      )
      .execute();
    await db
      .updateTable('attendance')
      .set({ inLat: null, inLng: null, outLat: null, outLng: null, editReason: null })
      .where('memberId', '=', id)
      .execute();
    await db
      .updateTable('attendanceEvents')
      .set({ reason: '', reading: null })
      .where('orgId', '=', orgId)
      .where((eb) => eb.or([eb('memberId', '=', id), eb('recordId', 'in', theirRecords)]))
      .execute();
  },

  async eraseMentions(db, mentions) {
    await replaceMentions(db, mentions, 'attendance', 'editReason');
    await replaceMentions(db, mentions, 'attendanceEvents', 'reason');
  },
};
