import type { Membership } from '../accounts/schemas.ts';
import { plusMs, type Instant } from '../zone.ts';
import { mayStartBreak, pressBreak } from './breaks.ts';
import { awaitsCheckOut, findJoined, isOtherRecord, joinCheckIn } from './joining.ts';
import { judgeLateness } from './late.ts';
import type { Rota } from './placing.ts';
import { checkInRecord, checkOutRecord, takesCheckOut } from './punches.ts';
import type { AttendanceRecord, BreakPress, Punch, PunchBranch } from './schemas.ts';
import { asOf } from './standing.ts';

/** A punch made on this phone that the records at hand may not show yet. */
export interface LocalPunch {
  direction: 'in' | 'out';
  recordId: string;
  punch: Punch;
  /** What the server made of it, once it has been delivered. It may be another record than `recordId`. */
  answer?: AttendanceRecord;
}

export interface LocalBreak {
  direction?: undefined;
  recordId: string;
  press: BreakPress;
  answer?: AttendanceRecord;
}

interface Surroundings {
  membership: Membership;
  branches: readonly PunchBranch[];
  rota?: Rota;
  /** By the server's clock. */
  now: Instant;
  /** How far the server's clock is ahead of the phone's, by which the punches are dated. */
  skewMs?: number;
}

/** A person's own records as the server will have them once these punches arrive, newest first. */
export function previewPunches(
  records: readonly AttendanceRecord[],
  punches: readonly (LocalPunch | LocalBreak)[],
  { membership, branches, rota, now, skewMs = 0 }: Surroundings,
): AttendanceRecord[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  const branchOf = ({ branchId }: AttendanceRecord): PunchBranch | undefined =>
    branches.find(({ id }) => id === branchId);
  const madeAt = ({ sentAt }: Punch): Instant => plusMs(sentAt, skewMs);
  const liveRecords = (): AttendanceRecord[] => [...byId.values()].filter(({ voided }) => !voided);

  function checkIn({ recordId, punch }: LocalPunch): AttendanceRecord | undefined {
    if (byId.has(recordId)) return undefined;
    const at = madeAt(punch);
    const out = punches.find(
      (other): other is LocalPunch => other.direction === 'out' && other.recordId === recordId,
    );
    const joined = findJoined(liveRecords(), at, now);
    return joined && !(out && isOtherRecord(joined, madeAt(out.punch)))
      ? joinCheckIn(joined, branchOf(joined), punch, at)
      : judgeLateness(checkInRecord(recordId, membership, branches, punch, at, rota), liveRecords());
  }

  /** A check-in's own record may have joined another, or been voided and replaced. */
  function recordFor(recordId: string, at: Instant): AttendanceRecord | undefined {
    const named = byId.get(recordId);
    return named && !named.voided ? named : liveRecords().find((other) => awaitsCheckOut(other, at));
  }

  function checkOut({ recordId, punch }: LocalPunch): AttendanceRecord | undefined {
    const at = madeAt(punch);
    const record = recordFor(recordId, at);
    return record && takesCheckOut(record, punch, at)
      ? checkOutRecord(record, branchOf(record), punch, at)
      : undefined;
  }

  function takeBreak({ recordId, press }: LocalBreak): AttendanceRecord | undefined {
    const record = recordFor(recordId, plusMs(press.at, skewMs));
    return record && (press.action === 'end' || mayStartBreak(record))
      ? pressBreak(record, press)
      : undefined;
  }

  function previewOf(local: LocalPunch | LocalBreak): AttendanceRecord | undefined {
    if (!local.direction) return takeBreak(local);
    return local.direction === 'in' ? checkIn(local) : checkOut(local);
  }

  for (const local of punches) {
    const record = local.answer ?? previewOf(local);
    if (record) byId.set(record.id, record);
  }
  // A slow phone may have been put right since, so a record is given up only when both clocks say so.
  const earliest = plusMs(now, -Math.max(skewMs, 0));
  return [...byId.values()]
    .map((record) => asOf(record, earliest))
    .sort((a, b) => (a.inAt < b.inAt ? 1 : -1));
}
