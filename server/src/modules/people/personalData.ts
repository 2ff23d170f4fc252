import { inOnePage } from '../../platform/personalData/pages.ts';
import type { Pages, PersonalData } from '../../platform/personalData/personalData.ts';

export const peoplePersonalData: PersonalData = {
  export(db, { id, orgId }) {
    const own = (table: 'homeChanges' | 'plannedMoves'): Pages =>
      inOnePage(() =>
        db.selectFrom(table).selectAll().where('orgId', '=', orgId).where('memberId', '=', id).execute(),
      );
    return { homeChanges: own('homeChanges'), plannedMoves: own('plannedMoves') };
  },

  // It holds dates and branches alone.
  erase: async () => undefined,
};
