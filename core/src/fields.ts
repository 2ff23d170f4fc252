import * as z from 'zod';
import { daysBetween } from './days.ts';
import { commonMessages } from './messages.ts';
import { DAY_END, readClockTime, readMinutes } from './typedClock.ts';
import { inPlainDigits, isBlank } from './typedText.ts';
import { saying, type Message } from './wording.ts';

export { asItLooks } from './typedText.ts';

const whenMissing = saying(commonMessages.required);

z.config({
  customError: (issue) =>
    issue.code === 'invalid_type' && issue.input === undefined ? whenMissing.error(issue) : undefined,
});

export const MAX_PAGE_SIZE = 1000;
/** The count on a tab or a badge stops here, and stands for this many or more. */
export const MAX_COUNTED = 1000;
export const MAX_IDS = 1000;
const MAX_RANGE_DAYS = 5 * 365 + 2;

const inKnownYears = (value: string): boolean => value >= '2000' && value < '2100';
const UNKNOWN_YEAR = saying(commonMessages.unknownYear);

export const id = z.guid(saying(commonMessages.notAnId)).toLowerCase();

export const ids = z
  .array(id)
  .max(MAX_IDS, saying(commonMessages.tooManyChosen({ count: MAX_IDS })))
  .overwrite((list) => [...new Set(list)]);

const ISO_INSTANT = /^([\d-]{10})[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;
const IN_UTC_WITH_MS = /\.\d{3}Z$/;

/** ISO 8601 may leave out the seconds, and an offset's colon or minutes. The check below knows only the full form. */
function inFullForm(sent: string): string {
  const [, date, time, seconds = ':00', hours, minutes = '00'] = ISO_INSTANT.exec(sent) ?? [];
  return date ? `${date}T${time}${seconds.replace(',', '.')}${hours ? `${hours}:${minutes}` : 'Z'}` : sent;
}

/** Takes any offset and gives UTC with milliseconds, so that instants sort as text. */
export const instant = z
  .string()
  .overwrite(inFullForm)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      ...saying(commonMessages.notAnInstant),
    }),
  )
  .overwrite((value) => (IN_UTC_WITH_MS.test(value) ? value : new Date(value).toISOString()))
  .refine(inKnownYears, UNKNOWN_YEAR);

export const day = z.iso
  .date({
    abort: true,
    ...saying((input) => (input ? commonMessages.notADate : commonMessages.chooseDate)),
  })
  .refine(inKnownYears, { abort: true, ...UNKNOWN_YEAR });

const WEEKDAY_RANGE = saying(commonMessages.weekdayRange);

export const anyWeekdays = z
  .array(z.int(WEEKDAY_RANGE).min(1, WEEKDAY_RANGE).max(7, WEEKDAY_RANGE))
  .max(7, saying(commonMessages.tooManyWeekdays))
  .overwrite((chosen) => [...new Set(chosen)].sort());

export const weekdays = anyWeekdays.min(1, saying(commonMessages.chooseWeekday));

/** A time on a given date, which may be the 24:00 that ends it. `onTheClock` places it. */
export const timeOnDay = z
  .string()
  .overwrite((typed) => readClockTime(typed) ?? typed)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, saying(commonMessages.chooseTime({ example: '09:00' })));

/** A time that comes round every day, so that 24:00 is 00:00. */
export const clockTime = timeOnDay.overwrite((time) => (time === DAY_END ? '00:00' : time));

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((typed) => (isBlank(typed) ? '' : typed.trim()))
    .max(maxLength, saying(commonMessages.tooLong({ count: maxLength })))
    .refine((value) => !value.includes('\0'), saying(commonMessages.controlCharacter));
}

export function requiredText(maxLength: number, whenEmpty: Message): z.ZodString {
  return text(maxLength).min(1, saying(whenEmpty));
}

/** Reads a number as people type it: with spaces, a decimal comma or an Arabic keypad. Anything else is NaN. */
export function parseTypedNumber(typed: string): number {
  const plain = inPlainDigits(typed).replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** The form twin of a number field: the same limits, applied to what was typed. */
export function typedNumber<Rule extends z.ZodType<unknown, number>>(
  rule: Rule,
): z.ZodType<z.output<Rule>, string> {
  return z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.number(saying(commonMessages.notANumber)))
    .pipe(rule);
}

/** As `typedNumber`, for a length in minutes. */
export function typedMinutes<Rule extends z.ZodType<unknown, number>>(
  rule: Rule,
): z.ZodType<z.output<Rule>, string> {
  const minutes = z.number(saying(commonMessages.notALength));
  return z.string().transform(readMinutes).pipe(minutes).pipe(rule);
}

export const pageQuery = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, saying(commonMessages.pageTooLarge({ count: MAX_PAGE_SIZE })))
    .default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function itemsOf<Item extends z.ZodType>(item: Item): z.ZodType<{ items: z.output<Item>[] }> {
  return z.object({ items: z.array(item) });
}

const inclusiveDays = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...saying(commonMessages.endBeforeStart) });

/** For a list, whose pages bound it. Add to a range with `safeExtend`, which keeps the checks. */
export const pagedDayRange = inclusiveDays.safeExtend(pageQuery.shape);

/** For what is read whole, such as a report or a calendar. */
export const dayRange = inclusiveDays.refine(({ from, to }) => daysBetween(from, to) < MAX_RANGE_DAYS, {
  path: ['to'],
  ...saying(commonMessages.rangeTooLong),
});
export type DayRange = z.output<typeof dayRange>;
