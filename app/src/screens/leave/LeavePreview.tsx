import { isOverdrawn, leftAfter } from '@gig/core/leave/allowances';
import { countChosenDays, countingFor, sharesByYear, totalDays } from '@gig/core/leave/counting';
import { requireNoOverlap } from '@gig/core/leave/rules';
import {
  leaveDates,
  type LeaveDates,
  type LeaveDetail,
  type LeaveType,
  type YearShare,
} from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { joinFacts } from '../../locales/format';
import { ruleMessage } from '../../locales/i18n';
import { useToday } from '../../services/clock';
import { explain } from '../../services/http';
import { useRequestsOf } from '../../services/leave';
import { useBalancesOver, useWorkCalendar } from '../../services/leaveSettings';
import { describeDays, describeSpan } from './describe';

interface Props {
  memberId: string;
  type: LeaveType;
  /** The approval that these dates would replace. */
  replacing?: LeaveDetail;
}

function Outcome({ dates, memberId, type, replacing }: Props & { dates: LeaveDates }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const calendar = useWorkCalendar();
  const others = useRequestsOf(memberId).filter(({ id }) => id !== replacing?.id);
  const balances = useBalancesOver(memberId, type, dates);
  if (!calendar) return null;

  let shares: YearShare[];
  try {
    shares = sharesByYear(countChosenDays(dates, countingFor(calendar, memberId, replacing)));
    requireNoOverlap(dates, others);
  } catch (refusal) {
    return <Callout tone="danger" message={explain(refusal)} />;
  }

  const remaining = balances
    .filter(({ year }) => shares.some((share) => share.year === year))
    .map((balance) => ({ year: balance.year, left: leftAfter(balance, shares, replacing?.daysByYear) }));
  const isOver = remaining.some(({ left }) => isOverdrawn(left));
  const lines = remaining.map(
    ({ year, left }) =>
      left !== null &&
      t(isOverdrawn(left) ? 'leave.form.overAfter' : 'leave.form.leftAfter', {
        year,
        days: describeDays(Math.abs(left)),
      }),
  );
  const days = totalDays(shares);
  const message = joinFacts(...lines, isOver && t('leave.form.managerDecides')) || describeSpan(dates, today);
  return (
    <Callout
      tone={isOver ? 'warning' : 'info'}
      title={describeDays(days)}
      message={days === 0 ? t('leave.form.noWorkingDays') : message}
    />
  );
}

/** What the server will say to the dates in a form: their count and the balance left, or why they cannot be had. */
export function LeavePreview({
  typed,
  ...props
}: Props & { typed: Partial<LeaveDates> }): ReactElement | null {
  if (!typed.startDate || !typed.endDate) return null;
  const { data, error } = leaveDates.safeParse(typed);
  if (data) return <Outcome {...props} dates={data} />;
  return <Callout tone="danger" message={ruleMessage(error.issues[0]?.message ?? '')} />;
}
