import type { PlannedShift, ShiftTimes } from '@gig/core/calendar/shifts';
import type { Weekday } from '@gig/core/days';
import type { PlannedLeave, ShiftTemplate } from '@gig/core/schedule/schemas';
import { clockSpanOf } from '@gig/core/schedule/times';
import type { ShiftWarning } from '@gig/core/schedule/warnings';
import type { IconName } from '../../components/Icon';
import { formatHours, formatWeekday } from '../../locales/format';
import { t } from '../../locales/i18n';
import type { Cover, Plan } from '../../services/schedule/plan';
import type { Tone } from '../../theme/palette';

type Times = Pick<ShiftTimes, 'start' | 'end'> & { templateId?: string | null };

export const formatTimes = ({ start, end }: Times): string => `${start}–${end}`;

/** Its times on its own branch's clock. */
export function timesOf(shift: PlannedShift): Times {
  return { ...clockSpanOf(shift), templateId: shift.templateId };
}

/** The named shift that these times were made from, or else one at the same times. */
export function templateOf(times: Times, templates: readonly ShiftTemplate[]): ShiftTemplate | undefined {
  return (
    templates.find(({ id }) => id === times.templateId) ??
    templates.find(({ start, end }) => start === times.start && end === times.end)
  );
}

/** For a square too small for times: a name's first letter, or the hour of the start. */
export function letterOf(times: Times, templates: readonly ShiftTemplate[]): string {
  return Array.from(templateOf(times, templates)?.name ?? '')[0] ?? String(Number(times.start.slice(0, 2)));
}

/** Mornings, afternoons and nights each have one colour at every branch. */
export function toneOfTimes({ start }: Times): Tone {
  if (start < '04:00' || start >= '18:00') return 'violet';
  return start < '12:00' ? 'green' : 'blue';
}

export function iconOfTimes(times: Times): IconName {
  return toneOfTimes(times) === 'violet' ? 'moon-outline' : 'sunny-outline';
}

export function describeWeekdays(weekdays: readonly Weekday[]): string {
  return weekdays.length === 7 ? t('schedule.everyDay') : weekdays.map(formatWeekday).join(', ');
}

export function nameOfHolder(plan: Plan | undefined, memberId: string | null): string {
  return memberId
    ? (plan?.personOf(memberId)?.displayName ?? t('schedule.somebody'))
    : t('schedule.openShift');
}

export function describeLeave({ status, halfDay }: Pick<PlannedLeave, 'status' | 'halfDay'>): string {
  return t(`schedule.leave.${halfDay && status === 'approved' ? 'half' : status}`);
}

export function describeWarning(warning: ShiftWarning): string {
  switch (warning.kind) {
    case 'overlap':
      return t('schedule.warnings.overlap');
    case 'leave':
      return describeLeave(warning);
    case 'rest':
      if (warning.restMin === 0) return t('schedule.warnings.noRest');
      return t('schedule.warnings.rest', { length: formatHours(warning.restMin) });
    case 'overtime':
      return t('schedule.warnings.overtime', { length: formatHours(warning.overtimeMin) });
  }
}

/** "Covered" or "Needs cover", for the shift of somebody who is away. */
export function describeAbsence(plan: Plan, shift: PlannedShift): { label: string; tone: Tone } | undefined {
  if (plan.isCovered(shift)) return { label: t('schedule.covered'), tone: 'neutral' };
  return plan.isOnLeave(shift) ? { label: t('schedule.needsCover'), tone: 'danger' } : undefined;
}

export function describeCover({ template, planned, needed }: Cover): string {
  return t('schedule.cover', { name: template.name, planned, needed });
}
