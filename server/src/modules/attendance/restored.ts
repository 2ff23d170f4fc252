import { joinWarnings } from '@gig/core/attendance/standing';
import type { Store } from '../../platform/db/store.ts';
import { decodeRow, updateRecord } from './rows.ts';

/** What ended them may be lost, and the next check-out would then close them hours late. Gives how many there are. */
export function sendOpenRecordsToReview(store: Store): Promise<number> {
  return store.write({ name: 'restore' }, async ({ db }) => {
    const open = await db.selectFrom('attendance').selectAll().where('status', '=', 'open').execute();
    for (const stored of open.map(decodeRow)) {
      const warnings = joinWarnings(stored.warnings, ['restored']);
      await updateRecord(db, stored, { ...stored, warnings, needsReview: true });
    }
    return open.length;
  });
}
