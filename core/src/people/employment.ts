import type { DateSpan } from '../dateSpans.ts';
import { plusDays, type Day } from '../days.ts';

/** From joining to deactivation, both days included. */
export interface Employment {
  fromDay: Day;
  toDay: Day | null;
}

/** The parts of leave that count. What was booked for after somebody left does not, unless they were back by then. */
export function employedParts(leave: DateSpan, employments: readonly Employment[]): DateSpan[] {
  const parts: DateSpan[] = [];
  const inOrder = [...employments].sort((one, other) => one.fromDay.localeCompare(other.fromDay));
  if (inOrder.length === 0) return [{ startDate: leave.startDate, endDate: leave.endDate }];
  inOrder.forEach(({ fromDay, toDay }, index) => {
    // Leave from before they first joined is a record that was brought along.
    const startDate = index > 0 && fromDay > leave.startDate ? fromDay : leave.startDate;
    const endDate = toDay && toDay < leave.endDate ? toDay : leave.endDate;
    if (endDate < startDate) return;
    const last = parts.at(-1);
    if (!last || plusDays(last.endDate, 1) < startDate) parts.push({ startDate, endDate });
    else if (endDate > last.endDate) last.endDate = endDate;
  });
  return parts;
}
