import type { Day } from '@gig/core/days';
import type { FileFormat } from '@gig/core/pay/fileSchemas';
import { countExceptions, nextStepOf, submittedWeeks } from '@gig/core/pay/nextStep';
import type { Payroll, PayrollQuery } from '@gig/core/pay/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showFailure } from '../../../components/Toast';
import { formatDay } from '../../../locales/format';
import { useAttempt } from '../../../services/api/useAttempt';
import { useToday } from '../../../services/clock';
import { useDownload } from '../../../services/pay/files';
import { startPayroll } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { formatPeriod } from '../describe';
import { ApproveBar } from '../exceptions/approving';
import { StepBar } from '../StepBar';
import { CloseSheet } from './CloseSheet';

interface Props {
  payroll: Payroll;
  query: PayrollQuery;
  /** Undefined until the saved one is known. */
  format: FileFormat | undefined;
  onAllBranches: () => void;
  onShow: (day: Day) => void;
}

function DownloadBar({ payroll, query, format }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  const download = useDownload(query);
  return (
    <StepBar hint={t(payroll.paidElsewhere ? 'pay.step.paidElsewhere' : 'pay.step.closed')}>
      {!!format && format !== 'xlsx' && (
        <Button
          kind="secondary"
          label={t('pay.step.downloadDays')}
          onPress={() => void attempt(() => download('days'))}
        />
      )}
      <Button
        icon="download-outline"
        label={t('pay.step.download')}
        busy={busy || !format}
        onPress={() => format && void attempt(() => download(format))}
      />
    </StepBar>
  );
}

function EarlierBar({ payroll: { from, openBefore }, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const day = formatDay(from, 'withYear');
  return (
    <StepBar>
      <Button kind="secondary" label={t('pay.earlier.start')} onPress={() => setAsking(true)} />
      {openBefore && (
        <Button
          guarded
          label={t('pay.earlier.open', { period: formatPeriod(openBefore) })}
          onPress={() => onShow(openBefore.from)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          guarded
          title={t('pay.earlier.confirmTitle', { day })}
          message={t('pay.earlier.confirmMessage')}
          confirmLabel={t('pay.earlier.confirm')}
          onConfirm={() => {
            onShow(from);
            return startPayroll(from);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </StepBar>
  );
}

/** One main button, which says what the period needs next. */
export function NextStepBar(props: Props): ReactElement {
  const { payroll, query, onAllBranches, onShow } = props;
  const { t } = useTranslation();
  const step = nextStepOf(payroll, useMembership().organisation.modules, useToday());
  const [isClosing, setClosing] = useState(false);

  function beginClosing(): void {
    // Once it is closed it is no longer the period to run, and must stay in view for its file.
    onShow(payroll.from);
    setClosing(true);
  }

  function bar(): ReactElement {
    if (step === 'download') return <DownloadBar {...props} />;
    if (step === 'earlier') return <EarlierBar {...props} />;
    if (step === 'approve') return <ApproveBar scope={query} matching={payroll.matching} />;
    if (step === 'approveSubmitted') return <ApproveBar scope={query} weeks={submittedWeeks(payroll)} />;
    const count = countExceptions(payroll);
    if (query.branchId) {
      return (
        <StepBar hint={t('pay.step.wholeOrganisation')}>
          <Button guarded kind="secondary" label={t('pay.step.allBranches')} onPress={onAllBranches} />
        </StepBar>
      );
    }
    return (
      <StepBar hint={t(`pay.step.${step}`, { count, day: formatDay(payroll.to) })}>
        <Button
          guarded
          kind={step === 'close' ? 'primary' : 'secondary'}
          icon="lock-closed-outline"
          label={t(`pay.step.${step}Action`)}
          onPress={beginClosing}
        />
      </StepBar>
    );
  }

  return (
    <>
      {bar()}
      {isClosing && <CloseSheet payroll={payroll} onClose={() => setClosing(false)} />}
    </>
  );
}
