import type { StoredRecord } from '../attendance/schemas.ts';
import { isVerified, withFlags } from '../attendance/standing.ts';

export type Evidence = 'verified' | 'sentLater' | 'corrected' | 'unverified';

/** What stands behind a record's place and times. Coming late takes nothing from that. */
export function evidenceOf(record: StoredRecord): Evidence {
  if (record.flags.includes('edited')) return 'corrected';
  const placed = { ...record, flags: withFlags(record.flags, { late: false }) };
  if (isVerified(placed)) return 'verified';
  const warnings = record.warnings.filter((warning) => warning !== 'synced_late');
  return isVerified({ ...placed, warnings }) ? 'sentLater' : 'unverified';
}
