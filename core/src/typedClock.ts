import { plusDays, type Day } from './days.ts';
import { inPlainDigits } from './typedText.ts';
import type { ClockTime } from './zone.ts';

/** The midnight at which a date ends. */
export const DAY_END = '24:00';

const TYPED_TIME = /^(\d{1,2})[:.,h]?(?:(\d\d)(?:[:.]([0-5]\d))?)?(?:([ap])\.?m?\.?)?$/;

const squeeze = (typed: string): string => inPlainDigits(typed).replace(/\s/g, '').toLowerCase();

/**
 * Reads a time of day as people type it: "9", "930", "09.30", "17h30", "09:00:00", "5:30 pm" or "24:00". Seconds are
 * left off. Anything else is null.
 */
export function readClockTime(typed: string): ClockTime | null {
  const [, digits, minutes = '00', seconds = '00', half] = TYPED_TIME.exec(squeeze(typed)) ?? [];
  if (digits === undefined || Number(minutes) > 59) return null;
  if (!half && digits + minutes + seconds === '240000') return DAY_END;
  if (Number(digits) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(digits) % 12) + (half === 'p' ? 12 : 0) : Number(digits);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** The date and time that a clock shows at `time` on `day`, or on the day after. 24:00 ends `day` either way. */
export function onTheClock(day: Day, time: ClockTime, isNextDay = false): [Day, ClockTime] {
  return time === DAY_END ? [plusDays(day, 1), '00:00'] : [plusDays(day, isNextDay ? 1 : 0), time];
}

const MINUTES = /^(-?\d+)(?:m(?:in(?:ute)?s?)?\.?)?$/;
const HOURS_AND_MINUTES = /^(\d*):([0-5]\d)(?::00)?$/;
const WITH_HOURS = /^(\d+|\d*[.,]\d+)h(?:(?:ou)?rs?)?(?:([0-5]?\d)(?:m(?:in(?:ute)?s?)?)?)?$/;

/** Reads a length in minutes: "30", "30 min", "0:30", "1h30" or "1.5 h". "1.00" and "1 30" are unclear, and null. */
export function readMinutes(typed: string): number | null {
  if (/\d\s+\d/.test(inPlainDigits(typed))) return null;
  const plain = squeeze(typed);
  if (MINUTES.test(plain)) return parseInt(plain, 10);
  const [, hours, minutes = '0'] = HOURS_AND_MINUTES.exec(plain) ?? WITH_HOURS.exec(plain) ?? [];
  return hours === undefined ? null : Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
}
