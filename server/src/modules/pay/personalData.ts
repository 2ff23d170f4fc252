import { sql } from 'kysely';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';

export const payPersonalData: PersonalData = {
  export(db, { id }) {
    const rows = db.selectFrom('payRows').selectAll().where('memberId', '=', id);
    const adjustments = db.selectFrom('payAdjustments').selectAll().where('memberId', '=', id);
    const waivers = db.selectFrom('payWaivers').selectAll().where('memberId', '=', id);
    return {
      paidPeriods: inPages(rows, ['from'], ({ figures, days, ...row }) => ({
        ...row,
        ...(JSON.parse(figures) as object),
        days: JSON.parse(days) as unknown,
      })),
      payAdjustments: inPages(adjustments, ['day', 'id']),
      payWaivers: inPages(waivers, ['day', 'id']),
    };
  },

  /** The one change that a closed period ever sees. Their hours stay, under the name that the erasure gave them. */
  erase: (eraser, id) =>
    eraser.change(
      { table: 'payRows', where: sql`"memberId" = ${id}`, key: ['memberId', 'from'] },
      (db, these) =>
        db
          .updateTable('payRows')
          .set({
            displayName: db.selectFrom('members').select('displayName').where('id', '=', id),
            payrollNumber: null,
          })
          .where(these)
          .execute(),
    ),
};
