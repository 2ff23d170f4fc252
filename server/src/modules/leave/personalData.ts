import { sql } from 'kysely';
import type { Condition } from '../../platform/personalData/eraser.ts';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inOnePage, inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';

const STEP_KEY = ['orgId', 'requestId', 'version'];

export const leavePersonalData: PersonalData = {
  export(db, { id, orgId }) {
    const theirs: Condition = sql`"orgId" = ${orgId} and "memberId" = ${id}`;
    const requests = db.selectFrom('leaveRequests').where(theirs);
    const steps = db
      .selectFrom('leaveSteps')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('requestId', 'in', requests.select('id'));
    return {
      leaveRequests: inPages(requests.selectAll(), ['startDate', 'id'], (row) => ({
        ...row,
        halfDay: row.halfDay === 1,
      })),
      leaveHistory: inPages(steps, ['requestId', 'version']),
      leaveAllowances: inOnePage(() => db.selectFrom('leaveAllowances').selectAll().where(theirs).execute()),
      leaveAdjustments: inPages(db.selectFrom('leaveAdjustments').selectAll().where(theirs), ['date', 'id']),
    };
  },

  async erase(eraser, id) {
    const table = 'leaveRequests';
    // The reason on leave that they recorded for somebody else is their text too.
    const recordedByThem = sql`select 1 from "leaveSteps" as step where step."orgId" = "leaveRequests"."orgId"
      and step."requestId" = "leaveRequests".id and step."actorId" || '' = ${id} and step.kind = 'recorded'`;
    await eraser.set({ table, where: sql`"memberId" = ${id}` }, { reason: '', comment: null });
    await eraser.set({ table, where: sql`exists (${recordedByThem})` }, { reason: '' });
    await eraser.set({ table, where: sql`"reviewerId" = ${id}` }, { comment: null });

    const whoseRequest = sql`select "memberId" from "leaveRequests" where "leaveRequests".id = "requestId"`;
    await eraser.set(
      { table: 'leaveSteps', key: STEP_KEY, where: sql`"actorId" = ${id} or (${whoseRequest}) = ${id}` },
      { comment: null },
    );
    await eraser.set(
      { table: 'leaveAdjustments', where: sql`"memberId" = ${id} or "createdBy" = ${id}` },
      { reason: '' },
    );
  },

  async eraseMentions(eraser, mentions) {
    await replaceMentions(eraser, mentions, 'leaveRequests', 'reason');
    await replaceMentions(eraser, mentions, 'leaveRequests', 'comment');
    await replaceMentions(eraser, mentions, 'leaveSteps', 'comment', STEP_KEY);
    await replaceMentions(eraser, mentions, 'leaveAdjustments', 'reason');
  },
};
