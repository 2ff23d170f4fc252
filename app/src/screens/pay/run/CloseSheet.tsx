import { allMinutesToPay } from '@gig/core/pay/fileColumns';
import { countExceptions } from '@gig/core/pay/nextStep';
import type { Payroll } from '@gig/core/pay/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Fact } from '../../../components/GroupedList';
import { Column } from '../../../components/layout';
import { showToast } from '../../../components/Toast';
import { formatDay } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { closePeriod } from '../../../services/pay/payroll';
import { formatDecimal, formatPeriod } from '../describe';

const PEOPLE_NAMED = 5;

export function CloseSheet({ payroll, onClose }: { payroll: Payroll; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { from, to, rows, exceptions } = payroll;
  const isEarly = to >= useToday();
  const count = countExceptions(payroll);
  // What arrives while this is open must refuse the closing, and not be carried unseen.
  const [carry] = useState(isEarly || count > 0);
  const minutes = rows.reduce((sum, row) => sum + allMinutesToPay(row), 0);
  const waiting = [
    ...new Map(exceptions.map(({ memberId, displayName }) => [memberId, displayName])).values(),
  ];
  const names = waiting.slice(0, PEOPLE_NAMED).join(', ');
  const unnumbered = rows.filter(({ payrollNumber }) => !payrollNumber).length;

  async function close(): Promise<void> {
    await closePeriod({ from, to, carry });
    showToast({ title: t('pay.close.done', { period: formatPeriod(payroll) }) });
  }

  return (
    <ConfirmSheet
      guarded
      danger={carry}
      title={t('pay.close.title', { period: formatPeriod(payroll) })}
      message={t('pay.close.message')}
      confirmLabel={t(carry ? 'pay.close.carry' : 'pay.close.confirm')}
      onConfirm={close}
      onClose={onClose}
    >
      <Column gap="sm">
        <Fact label={t('pay.close.people')} value={String(rows.length)} />
        <Fact label={t('pay.close.hours')} value={formatDecimal(minutes)} />
      </Column>
      {count > 0 && (
        <Callout
          tone="warning"
          title={t('pay.close.exceptions', { count })}
          message={t(waiting.length > PEOPLE_NAMED ? 'pay.close.waitingAndOthers' : 'pay.close.waiting', {
            names,
          })}
        />
      )}
      {isEarly && <Callout tone="warning" message={t('pay.close.early', { day: formatDay(to) })} />}
      {unnumbered > 0 && unnumbered < rows.length && (
        <Callout tone="info" message={t('pay.close.unnumbered', { count: unnumbered })} />
      )}
    </ConfirmSheet>
  );
}
