import type { Day } from '@gig/core/days';
import { formatMoment } from '@gig/core/dayText';
import type { Message } from '@gig/core/wording';
import { dayIn, timeIn, type Instant } from '@gig/core/zone';
import type { Picture } from '../../platform/xlsx.ts';

// What the page and the spreadsheet are both made from, so that they cannot differ.

/** A string is a user's text or a time. The others are written in each file's own way. */
export type Cell = string | Message | { day: Day } | { minutes: number } | { count: number } | null;

export interface Table {
  title: Message;
  note?: Message;
  columns: Message[];
  rows: Cell[][];
  /** Left out for a table that both files hold. */
  onlyIn?: 'page' | 'spreadsheet';
}

export type Fact = [label: Message, value: Cell];

export interface Statement {
  site: string;
  heading: Fact[];
  totals: Fact[];
  tables: Table[];
  /** Each with its task, date and time. */
  photos: (Picture & { cells: Cell[] })[];
}

/** Its time alone, unless it is on another date than the row's. */
export function timeOn(day: Day, at: Instant, zone: string): string {
  return dayIn(at, zone) === day ? timeIn(at, zone) : formatMoment(at, zone);
}

/** A row's date and time. */
export function dayAndTime(at: Instant, zone: string): Cell[] {
  return [{ day: dayIn(at, zone) }, timeIn(at, zone)];
}
