import { inOnePage } from '../../platform/personalData/pages.ts';
import type { Pages, PersonalData } from '../../platform/personalData/personalData.ts';

export const calendarPersonalData: PersonalData = {
  export(db, { id, orgId }) {
    const own = (table: 'workWeeks' | 'replacedShifts'): Pages =>
      inOnePage(() =>
        db.selectFrom(table).selectAll().where('orgId', '=', orgId).where('memberId', '=', id).execute(),
      );
    return { workWeeks: own('workWeeks'), replacedShifts: own('replacedShifts') };
  },

  // It holds dates alone.
  erase: async () => undefined,
};
