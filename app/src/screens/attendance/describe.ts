import { isLongShift } from '@gig/core/attendance/longShift';
import type { AttendanceRecord, RecordTimes } from '@gig/core/attendance/schemas';
import { isVerified } from '@gig/core/attendance/standing';
import { wholeMinute } from '@gig/core/time/spans';
import { dayIn, msBetween, timeIn } from '@gig/core/zone';
import { formatDay, formatElapsed, joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { now } from '../../services/clock';
import type { Tone } from '../../theme/palette';
import { toneOf } from '../../theme/tones';

export function formatDistance(metres: number): string {
  // Metres up to the largest radius and beyond, so that a reading near the fence is never rounded across it.
  return metres < 2000
    ? t('attendance.metres', { metres: Math.ceil(metres) })
    : t('attendance.kilometres', { kilometres: (metres / 1000).toFixed(1) });
}

export function formatSpan({ inAt, outAt }: RecordTimes, zone: string): string {
  const from = timeIn(inAt, zone);
  if (!outAt) return t('attendance.times.unfinished', { from });
  const isSameDay = dayIn(inAt, zone) === dayIn(outAt, zone);
  return t(isSameDay ? 'attendance.times.sameDay' : 'attendance.times.nextDay', {
    from,
    to: timeIn(outAt, zone),
  });
}

/** In whole minutes as the clock showed them, so that it agrees with the two times beside it. */
export function formatLength({ inAt, outAt }: RecordTimes): string | null {
  return outAt && formatElapsed(msBetween(wholeMinute(inAt), wholeMinute(outAt)));
}

export function formatTimes(record: AttendanceRecord): string {
  const { inAt, status, timeZone } = record;
  // Screens give the day that a record counts for, which may not be the date of its check-in.
  const date = dayIn(inAt, timeZone);
  const otherDate = date !== record.day && t('attendance.times.inOn', { day: formatDay(date) });
  if (status === 'open')
    return joinFacts(t('attendance.times.open', { from: timeIn(inAt, timeZone) }), otherDate);
  return joinFacts(formatSpan(record, timeZone), formatLength(record), otherDate);
}

export interface Mark {
  label: string;
  tone: Tone;
  meaning: string;
}

export function marksOf(record: AttendanceRecord): Mark[] {
  const { flags, warnings, dueAt, shiftStart, timeZone } = record;
  const shift = { start: dueAt ? timeIn(dueAt, timeZone) : (shiftStart ?? ''), grace: record.lateGraceMin };
  return [
    ...flags.map((flag) => ({
      label: t(`attendance.flags.${flag}`),
      tone: toneOf.flag[flag],
      meaning: t(`attendance.meanings.${flag}`, shift),
    })),
    ...warnings.map((warning) => ({
      label: t(`attendance.warnings.${warning}`),
      tone: toneOf.warning[warning],
      meaning: t(`attendance.meanings.${warning}`),
    })),
  ];
}

/** A punch that is still on the phone has been checked by nobody. */
export function chipsOf(record: AttendanceRecord, isUnsent = false): Omit<Mark, 'meaning'>[] {
  if (record.voided) return [{ label: t('attendance.voided'), tone: 'neutral' }];
  const runsLong = record.status === 'open' && isLongShift(record, now());
  const chips: Omit<Mark, 'meaning'>[] =
    isVerified(record) && !isUnsent && !runsLong
      ? [{ label: t('attendance.verified'), tone: 'success' }]
      : marksOf(record);
  if (record.unscheduled) chips.push({ label: t('attendance.unscheduled'), tone: 'neutral' });
  if (record.inKioskId || record.outKioskId) chips.push({ label: t('attendance.kiosk'), tone: 'neutral' });
  return chips;
}

/** A flagged record is washed in the tone of its gravest mark. */
export function tintOf(record: AttendanceRecord): Tone | undefined {
  const tones = chipsOf(record).map(({ tone }) => tone);
  return (['danger', 'warning', 'info'] as const).find((tone) => tones.includes(tone));
}
