import type { PayException, Payroll, Selection, Settling } from '@gig/core/pay/schemas';
import { sumMinutes } from '@gig/core/time/entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { showFailure, showToast } from '../../../components/Toast';
import { formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { useAttempt } from '../../../services/api/useAttempt';
import { approveWeeks } from '../../../services/pay/payroll';
import { WeekStepSheet } from '../../time';
import { StepBar } from '../StepBar';

export function showOutcome(
  done: 'approved' | 'drafted' | 'waived' | 'accepted',
  { settled, skipped }: Settling,
): void {
  if (settled === 0) return showFailure(t('pay.fix.unchanged'));
  showToast({
    title: t(`pay.fix.${done}`, { count: settled }),
    message: skipped > 0 ? t('pay.fix.skipped', { count: skipped }) : undefined,
  });
}

interface BarProps {
  scope: Selection;
  /** One of the two: all that match their punches, or these. */
  matching?: Payroll['matching'];
  weeks?: PayException[];
}

/** Approves in one press weeks that leave nothing to look at. */
export function ApproveBar({ scope, matching, weeks = [] }: BarProps): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  const which = matching ? 'matching' : 'submitted';
  const { weeks: count, minutes } = matching ?? { weeks: weeks.length, minutes: sumMinutes(weeks) };
  async function approve(): Promise<void> {
    showOutcome('approved', await approveWeeks({ ...scope, exceptions: matching ? undefined : weeks }));
  }
  return (
    <StepBar hint={t(`pay.approve.${which}`, { count, hours: formatHours(minutes) })}>
      <Button
        guarded
        icon="checkmark-done-outline"
        label={t(`pay.approve.${which}Action`)}
        busy={busy}
        onPress={() => void attempt(approve)}
      />
    </StepBar>
  );
}

interface SheetProps {
  scope: Selection;
  weeks: PayException[];
  onClose: () => void;
}

/** Approves the weeks as they were when it opened, after saying what is odd about them. */
export function ApproveSheet({ scope, weeks: chosen, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [weeks] = useState(chosen);
  const countOf = (isMeant: (week: PayException) => boolean): number => weeks.filter(isMeant).length;
  const cautions = {
    rejected: countOf(({ kind }) => kind === 'rejected'),
    unsubmitted: countOf(({ kind }) => kind === 'unsubmitted'),
    unmatched: countOf(({ week }) => week === 'flagged' || week === 'other_exception'),
  };
  const message = (['rejected', 'unmatched', 'unsubmitted'] as const)
    .filter((name) => cautions[name] > 0)
    .map((name) => t(`pay.approve.caution.${name}`, { count: cautions[name] }))
    .join(' ');
  return (
    <WeekStepSheet
      title={t('pay.approve.title', { count: weeks.length })}
      subtitle={formatHours(sumMinutes(weeks))}
      message={t('time.review.approve.message')}
      confirmLabel={t('time.review.approve.confirm')}
      asks="optionalComment"
      onConfirm={async (comment) =>
        showOutcome('approved', await approveWeeks({ ...scope, exceptions: weeks }, comment))
      }
      onClose={onClose}
    >
      {!!message && <Callout tone="warning" message={message} />}
    </WeekStepSheet>
  );
}
