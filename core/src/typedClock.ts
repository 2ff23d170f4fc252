import type { ClockTime } from './zone.ts';

const TYPED_TIME = /^(\d{1,2})[:.,h]?(\d\d)?(?:([ap])\.?m?\.?)?$/;

/** Reads a time of day as people type it: "9", "930", "09.30", "17h30" or "5:30 pm". Anything else is null. */
export function readClockTime(typed: string): ClockTime | null {
  const [, digits, minutes = '00', half] = TYPED_TIME.exec(typed.replace(/\s/g, '').toLowerCase()) ?? [];
  if (digits === undefined || Number(minutes) > 59 || Number(digits) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(digits) % 12) + (half === 'p' ? 12 : 0) : Number(digits);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
