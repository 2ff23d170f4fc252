import { inOnePage } from '../../platform/personalData/pages.ts';
import type { Pages, PersonalData } from '../../platform/personalData/personalData.ts';

export const peoplePersonalData: PersonalData = {
  export(db, { id, orgId }) {
    const own = (table: 'homeChanges' | 'plannedMoves'): Pages =>
      inOnePage(() =>
        db.selectFrom(table).selectAll().where('orgId', '=', orgId).where('memberId', '=', id).execute(),
      );
    const signInCards = inOnePage(() =>
      db
        .selectFrom('signInCards')
        .select(['issuedBy', 'issuedAt', 'expiresAt', 'usedAt'])
        .where('orgId', '=', orgId)
        .where('memberId', '=', id)
        .orderBy('issuedAt')
        .execute(),
    );
    return { homeChanges: own('homeChanges'), plannedMoves: own('plannedMoves'), signInCards };
  },

  // These hold dates, ids and branches alone. An erasure's first write clears the name and the contact details.
  erase: async () => undefined,
};
