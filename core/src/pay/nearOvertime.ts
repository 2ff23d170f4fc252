import type { OvertimeRules } from '../orgs/paySettings.ts';
import type { OvertimeWarning } from './home.ts';

/** How long before a threshold the warning comes, when no shift says what is still to be worked. */
export const NOTICE_MINUTES = { weekly: 4 * 60, daily: 60 };

export interface SoFar {
  /** Those that count towards the weekly threshold. */
  weekMinutes: number;
  /** Of the working day that they are in. Null unless they are checked in or have a timer running. */
  dayMinutes: number | null;
  plannedMinutes: number;
}

export type Nearness = Omit<OvertimeWarning, 'memberId' | 'displayName'>;

/** Somebody who is past a threshold is named for as long as they are adding to it. */
export function findNearOvertime(
  { weeklyMin, dailyMin, doubleMin }: OvertimeRules,
  { weekMinutes, dayMinutes, plannedMinutes }: SoFar,
): Nearness | undefined {
  if (weeklyMin !== null) {
    const left = weeklyMin - weekMinutes;
    const isNear =
      plannedMinutes > 0
        ? plannedMinutes > left
        : weekMinutes > 0 && left <= NOTICE_MINUTES.weekly && (left >= 0 || dayMinutes !== null);
    if (isNear)
      return { limit: 'weekly', limitMinutes: weeklyMin, workedMinutes: weekMinutes, plannedMinutes };
  }
  const limitMinutes = dailyMin ?? doubleMin;
  if (limitMinutes === null || dayMinutes === null || limitMinutes - dayMinutes > NOTICE_MINUTES.daily)
    return undefined;
  return { limit: 'daily', limitMinutes, workedMinutes: dayMinutes, plannedMinutes };
}
