import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema.ts';
import { replaceMentions } from '../deletion/mentions.ts';
import type { PersonalData } from '../deletion/personalData.ts';

function requestsOf(
  db: Db,
  orgId: string,
  memberId: string,
): SelectQueryBuilder<Tables, 'leaveRequests', object> {
  return db.selectFrom('leaveRequests').where('orgId', '=', orgId).where('memberId', '=', memberId);
}

export const leavePersonalData: PersonalData = {
  async export(db, { id, orgId }) {
    const own = (table: 'leaveAllowances' | 'leaveAdjustments' | 'workWeeks'): Promise<unknown[]> =>
      db.selectFrom(table).selectAll().where('orgId', '=', orgId).where('memberId', '=', id).execute();
    const requests = await requestsOf(db, orgId, id).selectAll().orderBy('startDate').execute();
    return {
      leaveRequests: requests.map((row) => ({ ...row, halfDay: row.halfDay === 1 })),
      leaveHistory: await db
        .selectFrom('leaveSteps')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('requestId', 'in', requestsOf(db, orgId, id).select('id'))
        .orderBy('requestId')
        .orderBy('version')
        .execute(),
      leaveAllowances: await own('leaveAllowances'),
      leaveAdjustments: await own('leaveAdjustments'),
      workWeeks: await own('workWeeks'),
    };
  },

  async erase(db, { id, orgId }) {
    const requests = db.updateTable('leaveRequests').where('orgId', '=', orgId);
    // The reason on leave that they recorded for somebody else is their text too.
    const recordedByThem = db
      .selectFrom('leaveSteps')
      .select('requestId')
      .where('orgId', '=', orgId)
      .where('actorId', '=', id)
      .where('kind', '=', 'recorded');
    await requests.set({ reason: '', comment: null }).where('memberId', '=', id).execute();
    await requests.set({ reason: '' }).where('id', 'in', recordedByThem).execute();
    await requests.set({ comment: null }).where('reviewerId', '=', id).execute();
    await db
      .updateTable('leaveSteps')
      .set({ comment: null })
      .where('orgId', '=', orgId)
      .where((eb) => eb('actorId', '=', id).or('requestId', 'in', requestsOf(db, orgId, id).select('id')))
      .execute();
    await db
      .updateTable('leaveAdjustments')
      .set({ reason: '' })
      .where('orgId', '=', orgId)
      .where((eb) => eb('memberId', '=', id).or('createdBy', '=', id))
      .execute();
  },

  async eraseMentions(db, mentions) {
    await replaceMentions(db, mentions, 'leaveRequests', 'reason');
    await replaceMentions(db, mentions, 'leaveRequests', 'comment');
    await replaceMentions(db, mentions, 'leaveSteps', 'comment', ['orgId', 'requestId', 'version']);
    await replaceMentions(db, mentions, 'leaveAdjustments', 'reason');
  },
};
