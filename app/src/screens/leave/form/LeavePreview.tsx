import { isOverdrawn, leftAfter } from '@gig/core/leave/allowances';
import {
  countChosenLeave,
  daysOf,
  sharesByYear,
  splitBySickness,
  toCountedLeave,
  totalDays,
} from '@gig/core/leave/counting';
import { requireNoOverlap } from '@gig/core/leave/rules';
import {
  leaveDates,
  sickness,
  type LeaveRequest,
  type LeaveSpan,
  type LeaveDates,
  type LeaveDetail,
  type LeaveType,
  type YearShare,
} from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { joinFacts } from '../../../locales/format';
import { wordFirstIssue } from '../../../locales/messages';
import { useWorkingDays } from '../../../services/calendar/workCalendar';
import { useToday } from '../../../services/clock';
import { explain } from '../../../services/api/http';
import { useRequestsOf } from '../../../services/leave/requests';
import { useBalancesOver } from '../../../services/leave/settings';
import { describeDays, describeHalf, describeSpan } from '../describe';

interface Props {
  memberId: string;
  type: LeaveType;
  /** The request that these dates would replace. */
  replacing?: LeaveRequest | LeaveDetail;
}

function Outcome({ dates, memberId, type, replacing }: Props & { dates: LeaveDates }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: workingDays, error } = useWorkingDays(memberId, dates);
  const others = useRequestsOf(memberId).filter(({ id }) => id !== replacing?.id);
  const balances = useBalancesOver(memberId, type, dates);
  if (!workingDays) return error && <Callout tone="warning" message={t('leave.form.uncounted')} />;

  let shares: YearShare[];
  try {
    const decided = replacing && 'countedDates' in replacing ? toCountedLeave(replacing) : undefined;
    shares = sharesByYear(countChosenLeave(dates, workingDays, memberId, decided));
    requireNoOverlap(dates, others);
  } catch (refusal) {
    return <Callout tone="danger" message={explain(refusal)} />;
  }

  const givenBack = replacing?.type === type ? replacing.daysByYear : [];
  const remaining = (balances.data ?? [])
    .filter(({ year }) => shares.some((share) => share.year === year))
    .map((balance) => ({ year: balance.year, left: leftAfter(balance, shares, givenBack) }));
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
  const isUnknown = !balances.data && !!balances.error;
  const message =
    joinFacts(...lines, isOver && t('leave.form.managerDecides'), isUnknown && t('leave.balance.failed')) ||
    joinFacts(describeSpan(dates, today), dates.halfDayPart && describeHalf(dates));
  return (
    <Callout
      tone={isOver || isUnknown ? 'warning' : 'info'}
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
  return <Callout tone="danger" message={wordFirstIssue(error)} />;
}

/** How many days the sickness gives back, and what stays of the leave. */
export function SicknessPreview({
  typed,
  request,
}: {
  typed: Partial<LeaveSpan>;
  request: LeaveDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!typed.startDate || !typed.endDate) return null;
  const { data, error } = sickness.safeParse(typed);
  if (!data) return <Callout tone="danger" message={wordFirstIssue(error)} />;
  let days: number;
  try {
    days = daysOf(splitBySickness(toCountedLeave(request), data).sick);
  } catch (refusal) {
    return <Callout tone="danger" message={explain(refusal)} />;
  }
  const left = request.days - days;
  return (
    <Callout
      tone={left > 0 ? 'info' : 'warning'}
      title={t('leave.sheet.sickDays', { count: days })}
      message={left > 0 ? t('leave.sheet.staysApproved', { count: left }) : t('leave.sheet.allSick')}
    />
  );
}
