import type { DateSpan } from '../dateSpans.ts';
import { plusDays, type Day } from '../days.ts';

/** It stays while it is one of theirs. Otherwise the first of their branches takes over. */
export function homeAmong(branchIds: readonly string[], wanted: string | null): string | null {
  return wanted !== null && branchIds.includes(wanted) ? wanted : (branchIds[0] ?? null);
}

export interface HomeChange {
  day: Day;
  /** The home branch until the day before. */
  formerBranchId: string | null;
}

export interface HomeHistory {
  /** The one that the last of the changes led to. */
  homeBranchId: string | null;
  /** Earliest first. */
  homeChanges: readonly HomeChange[];
}

export function homeOn({ homeBranchId, homeChanges }: HomeHistory, day: Day): string | null {
  const next = homeChanges.find((change) => change.day > day);
  return next ? next.formerBranchId : homeBranchId;
}

/** A span, cut wherever the home branch changed. */
export function splitByHome(
  history: HomeHistory,
  span: DateSpan,
): (DateSpan & { branchId: string | null })[] {
  const moves = history.homeChanges.filter(({ day }) => span.startDate < day && day <= span.endDate);
  return [span.startDate, ...moves.map(({ day }) => day)].map((startDate, index) => {
    const next = moves[index];
    return {
      startDate,
      endDate: next ? plusDays(next.day, -1) : span.endDate,
      branchId: homeOn(history, startDate),
    };
  });
}
