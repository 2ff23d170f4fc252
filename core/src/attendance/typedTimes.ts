import * as z from 'zod';
import type { Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import { day, timeOnDay } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { onTheClock } from '../typedClock.ts';
import { saying } from '../wording.ts';
import { dayIn, instantAt, timeIn, type ClockTime, type Instant } from '../zone.ts';
import { attendanceMessages } from './messages.ts';
import { correctionReason, type RecordTimes } from './schemas.ts';

/** A record's times as a manager types them. The time fields bear the API's names, so its refusals land on them. */
export const timesForm = z.object({
  day,
  inAt: timeOnDay,
  outAt: z.union([z.literal(''), timeOnDay], saying(commonMessages.chooseTime({ example: '17:00' }))),
  endsNextDay: z.boolean(),
  branchId: z.string().nullable(),
  reason: correctionReason,
});
export type TimesForm = z.output<typeof timesForm>;
type TypedTimes = Omit<TimesForm, 'reason' | 'branchId'>;

export const checkOutForm = timesForm.refine(({ outAt }) => outAt !== '', {
  path: ['outAt'],
  ...saying(attendanceMessages.giveCheckOut),
});

export const missedForm = timesForm.extend({
  memberId: z.string(saying(commonMessages.choosePerson)).min(1, saying(commonMessages.choosePerson)),
});

export const reasonForm = timesForm.pick({ reason: true });

export function toTypedTimes({ inAt, outAt }: RecordTimes, zone: string): TypedTimes {
  return {
    day: dayIn(inAt, zone),
    inAt: timeIn(inAt, zone),
    outAt: outAt ? timeIn(outAt, zone) : '',
    endsNextDay: !!outAt && dayIn(outAt, zone) > dayIn(inAt, zone),
  };
}

/** A time that still reads as it did in `shown` keeps its exact instant: its seconds, and its side of a clock change. */
export function fromTypedTimes(typed: TypedTimes, zone: string, shown?: RecordTimes): RecordTimes {
  function read(field: keyof RecordTimes, date: Day, time: ClockTime): Instant {
    const before = shown?.[field];
    if (before && dayIn(before, zone) === date && timeIn(before, zone) === time) return before;
    const at = instantAt(date, time, zone);
    if (!at) throw invalidField(field, attendanceMessages.skippedTime);
    return at;
  }

  const inAt = read('inAt', ...onTheClock(typed.day, typed.inAt));
  if (typed.outAt) {
    const outAt = read('outAt', ...onTheClock(typed.day, typed.outAt, typed.endsNextDay));
    if (outAt < inAt) throw invalidField('outAt', attendanceMessages.outBeforeInTyped);
    return { inAt, outAt };
  }
  if (shown?.outAt) throw invalidField('outAt', attendanceMessages.giveCheckOutOrVoid);
  return { inAt, outAt: null };
}
