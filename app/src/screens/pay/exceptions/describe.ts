import type { ExceptionKind, PayException } from '@gig/core/pay/schemas';
import type { IconName } from '../../../components/Icon';
import { formatDay, formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { now } from '../../../services/clock';
import type { Tone } from '../../../theme/palette';
import { formatTimes, formatWeek } from '../../time';

export const lookOfKind: Record<ExceptionKind, { icon: IconName; tone: Tone }> = {
  no_hours: { icon: 'time-outline', tone: 'danger' },
  no_checkout: { icon: 'log-out-outline', tone: 'danger' },
  running_timer: { icon: 'stopwatch-outline', tone: 'warning' },
  differs: { icon: 'git-compare-outline', tone: 'warning' },
  open_request: { icon: 'chatbubble-ellipses-outline', tone: 'violet' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  unsubmitted: { icon: 'create-outline', tone: 'neutral' },
  unapproved: { icon: 'hourglass-outline', tone: 'info' },
};

export function isWeek({ kind }: Pick<PayException, 'kind'>): boolean {
  return kind === 'unsubmitted' || kind === 'unapproved' || kind === 'rejected';
}

/** When it was, and then what is known of it. */
export function describeException(exception: PayException): string[] {
  const { kind, day, weekStart, minutes, punchedMinutes, records, entries } = exception;
  if (isWeek(exception)) return [formatWeek(weekStart), formatHours(minutes)];
  const facts = {
    no_hours: [formatHours(punchedMinutes)],
    differs: [
      t('pay.exceptions.logged', { hours: formatHours(minutes) }),
      t('pay.exceptions.punched', { hours: formatHours(punchedMinutes) }),
    ],
  };
  const spans =
    kind === 'running_timer'
      ? entries
      : records.map(({ inAt, outAt, timeZone }) => ({ start: inAt, end: outAt, timeZone }));
  return [
    // None ages out, so it may be from another year.
    formatDay(day, now().startsWith(day.slice(0, 4)) ? 'short' : 'withYear'),
    ...(kind === 'differs' ? [] : spans.map(formatTimes)),
    ...(kind === 'no_hours' || kind === 'differs' ? facts[kind] : []),
  ];
}
