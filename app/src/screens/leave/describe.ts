import type { Day } from '@gig/core/days';
import { leaveTypes, type LeaveDates, type LeaveType, type LeaveSpan } from '@gig/core/leave/schemas';
import type { Choice } from '../../components/Capsules';
import type { IconName } from '../../components/Icon';
import { formatDayRange } from '../../locales/format';
import { t } from '../../locales/i18n';
import type { Tone } from '../../theme/palette';

export const lookOfType: Record<LeaveType, { icon: IconName; tone: Tone }> = {
  annual: { icon: 'sunny-outline', tone: 'blue' },
  sick: { icon: 'medkit-outline', tone: 'pink' },
  unpaid: { icon: 'wallet-outline', tone: 'orange' },
  other: { icon: 'calendar-outline', tone: 'violet' },
};

export function typeChoices(): Choice<LeaveType>[] {
  return leaveTypes.map((value) => ({ value, label: t(`leave.types.${value}`) }));
}

export function describeDays(count: number): string {
  return t('leave.days', { count });
}

export function describeHalf({ halfDay, halfDayPart }: LeaveDates): string | undefined {
  if (halfDayPart) return t(`leave.halves.${halfDayPart}`);
  return halfDay ? t('leave.halfDay') : undefined;
}

/** Names the year of anything outside today's. */
export function describeSpan({ startDate, endDate }: LeaveSpan, today: Day): string {
  const year = startDate.slice(0, 4);
  const range = formatDayRange(startDate, endDate);
  return endDate.startsWith(year) && !today.startsWith(year) ? `${range} ${year}` : range;
}
