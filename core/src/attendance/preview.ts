import type { Membership } from '../accounts/schemas.ts';
import type { Instant } from '../zone.ts';
import { judgeLateness } from './late.ts';
import { checkInRecord, checkOutRecord, takesCheckOut } from './punches.ts';
import type { AttendanceRecord, Punch, Site } from './schemas.ts';
import { asOf } from './standing.ts';

/** A punch made on this phone that the records at hand may not show yet. */
export interface LocalPunch {
  direction: 'in' | 'out';
  recordId: string;
  punch: Punch;
  /** What the server made of it, once it has been delivered. */
  answer?: AttendanceRecord;
}

interface Surroundings {
  membership: Membership;
  sites: readonly Site[];
  now: Instant;
}

/** A person's own records as the server will have them once these punches arrive, newest first. */
export function previewPunches(
  records: readonly AttendanceRecord[],
  punches: readonly LocalPunch[],
  { membership, sites, now }: Surroundings,
): AttendanceRecord[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { direction, recordId, punch, answer } of punches) {
    const known = byId.get(recordId);
    if (answer) {
      byId.set(recordId, answer);
    } else if (direction === 'in' && !known) {
      const others = [...byId.values()].filter(({ voided }) => !voided);
      byId.set(
        recordId,
        judgeLateness(checkInRecord(recordId, membership, sites, punch, punch.sentAt), others),
      );
    } else if (direction === 'out' && known && takesCheckOut(known, punch, punch.sentAt)) {
      const site = sites.find(({ id }) => id === known.branchId);
      byId.set(recordId, checkOutRecord(known, site, punch, punch.sentAt));
    }
  }
  return [...byId.values()].map((record) => asOf(record, now)).sort((a, b) => (a.inAt < b.inAt ? 1 : -1));
}
