import type { Payroll } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { formatDay } from '../../../locales/format';
import { formatPeriod } from '../describe';

/** Asked before any exception is settled, or old hours could be approved into a period that nobody will pay. */
export function EarlierHours({ period: { from, openBefore } }: { period: Payroll }): ReactElement | null {
  const { t } = useTranslation();
  if (!openBefore) return null;
  return (
    <Callout
      tone="info"
      icon="help-circle-outline"
      title={t('pay.earlier.question', { day: formatDay(from, 'withYear') })}
      message={t('pay.earlier.message', { period: formatPeriod(openBefore) })}
    />
  );
}
