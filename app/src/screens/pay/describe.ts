import { firstOfMonth, lastOfMonth } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { decimalHours } from '@gig/core/hours';
import type { PayPeriod } from '@gig/core/pay/schemas';
import { formatDay } from '../../locales/format';
import { t } from '../../locales/i18n';

/** As it is paid: "7.50 h". */
export function formatDecimal(minutes: number): string {
  return t('common.hours', { hours: decimalHours(minutes) });
}

export function withSign(minutes: number, format: (minutes: number) => string): string {
  return (minutes > 0 ? '+' : minutes < 0 ? '−' : '') + format(Math.abs(minutes));
}

/** "October 2026", or "1 Oct – 15 Oct 2026". */
export function formatPeriod({ from, to }: DayRange): string {
  if (from === firstOfMonth(from) && to === lastOfMonth(from)) return formatDay(from, 'month');
  return t('time.range', {
    from: formatDay(from, 'dayAndMonth'),
    to: `${formatDay(to, 'dayAndMonth')} ${to.slice(0, 4)}`,
  });
}

export function formatState({ closed, paidElsewhere }: PayPeriod): string {
  return t(`pay.state.${paidElsewhere ? 'paidElsewhere' : closed ? 'closed' : 'open'}`);
}
