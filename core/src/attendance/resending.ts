import type { AttendanceRecord, Punch } from './schemas.ts';

/** How the server counted a punch, read from its answer. A check-out that was only kept for a manager has none. */
export function countOfPunch(
  { at }: Punch,
  direction: 'in' | 'out',
  record: AttendanceRecord,
): Punch['resent'] {
  const countedAt = record[`${direction}At`];
  const clockSkew = record[`${direction}PhoneAt`] === at;
  return countedAt && (clockSkew || countedAt === at) ? { at: countedAt, clockSkew } : undefined;
}
