import { plusDays, type Day } from '@gig/core/days';
import { inNameOrder } from '@gig/core/names';
import { weekOf } from '@gig/core/orgs/weeks';
import { MAX_EXCEPTIONS_LISTED, type PayException, type Payroll } from '@gig/core/pay/schemas';
import { sumMinutes } from '@gig/core/time/entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Section } from '../../../components/layout';
import { Screen, type FrameProps } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/states';
import type { TableColumn, TableColumns } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { Text } from '../../../components/Text';
import { formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { useToday } from '../../../services/clock';
import { usePayroll } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { ApproveBar, ApproveSheet } from '../exceptions/approving';
import { isWeek } from '../exceptions/describe';
import { Exceptions } from '../exceptions/Exceptions';
import { StepBar } from '../StepBar';
import { GuestWeeks } from './GuestWeeks';
import { NearOvertime } from './NearOvertime';
import { opensWeek, weekColumns } from './weekColumns';

const NONE: ReadonlySet<string> = new Set();

function statusOf({ kind }: PayException): 'draft' | 'submitted' | 'rejected' {
  return kind === 'unapproved' ? 'submitted' : kind === 'rejected' ? kind : 'draft';
}

function columnsOf(hasPunches: boolean): TableColumns<PayException> {
  const { person, week, hours } = weekColumns();
  const wordStatus = (each: PayException): string => t(`time.status.${statusOf(each)}`);
  const wordCheck = (each: PayException): string => (each.week ? t(`pay.weeks.check.${each.week}`) : '');
  const status: TableColumn<PayException> = {
    key: 'status',
    title: t('time.review.filter'),
    text: wordStatus,
    draw: (each) => <Chip label={wordStatus(each)} tone={toneOf.time[statusOf(each)]} />,
    share: 1.6,
  };
  if (!hasPunches) return [person, week, status, hours];
  const check: TableColumn<PayException> = {
    key: 'check',
    title: t('pay.weeks.punches'),
    text: wordCheck,
    draw: (each) => each.week && <Chip label={wordCheck(each)} tone={toneOf.weekCheck[each.week]} />,
  };
  const punched: TableColumn<PayException> = {
    key: 'punched',
    title: t('pay.weeks.punched'),
    figure: ({ punchedMinutes }) => punchedMinutes,
    text: ({ punchedMinutes }) => formatHours(punchedMinutes),
    total: formatHours,
    share: hours.share,
  };
  return [person, week, status, check, punched, hours];
}

/** A week that its person is still filling in waits for nobody. Those that need a look come first, each oldest first. */
function weeksToDecide({ exceptions }: Payroll): PayException[] {
  const byName = inNameOrder(exceptions, ({ weekStart, displayName }) => `${weekStart} ${displayName}`);
  const weeks = byName.filter(
    (each) => isWeek(each) && each.mayDecide && !(each.kind === 'unsubmitted' && each.week === 'unfinished'),
  );
  return [
    ...weeks.filter(({ week }) => week !== 'matches'),
    ...weeks.filter(({ week }) => week === 'matches'),
  ];
}

/** Today's timer is somebody at work. */
function withoutTimersAtWork(payroll: Payroll, today: Day): Payroll {
  const exceptions = payroll.exceptions.filter(
    ({ kind, day, entries }) => kind !== 'running_timer' || day < today || entries.some(({ held }) => held),
  );
  const timers = exceptions.filter(({ kind }) => kind === 'running_timer').length;
  return { ...payroll, exceptions, exceptionCounts: { ...payroll.exceptionCounts, running_timer: timers } };
}

/** All that a manager has to settle, however old: the exceptions, and then the weeks. */
export function ToApprove({
  branchId,
  children,
  ...frame
}: FrameProps & { branchId?: string }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const today = useToday();
  // Closed dates have no exceptions, and a period may have been closed ahead of time.
  const firstOpen = organisation.closedThrough ? plusDays(organisation.closedThrough, 1) : today;
  const { to } = weekOf(organisation, firstOpen > today ? firstOpen : today);
  const scope = { to, branchId };
  const payroll = usePayroll({ ...scope, from: to });
  const [ids, setIds] = useState(NONE);
  const [isApproving, setApproving] = useState(false);

  const weeks = payroll.data ? weeksToDecide(payroll.data) : [];
  // A week's id changes with its hours, so one that changes loses its tick.
  const ticked = weeks.filter(({ id }) => ids.has(id));
  const matching = payroll.data?.matching;
  const footer =
    ticked.length > 0 ? (
      <StepBar hint={t('pay.weeks.ticked', { count: ticked.length, hours: formatHours(sumMinutes(ticked)) })}>
        <Button guarded label={t('pay.weeks.approveTicked')} onPress={() => setApproving(true)} />
      </StepBar>
    ) : (
      !!matching?.weeks && <ApproveBar scope={scope} matching={matching} />
    );

  return (
    <Screen {...frame} footer={footer}>
      {children}
      <Loaded from={payroll}>
        {(data) => (
          <>
            <Exceptions payroll={withoutTimersAtWork(data, today)} scope={scope} />
            <NearOvertime />
            <Section title={t('pay.weeks.title')}>
              {weeks.length === 0 ? (
                <EmptyState
                  icon="checkmark-done-outline"
                  tone="orange"
                  hint={t('pay.weeks.empty')}
                  action={frame.action}
                />
              ) : (
                <DataTable
                  {...opensWeek}
                  label={t('pay.weeks.title')}
                  columns={columnsOf(organisation.modules.attendance)}
                  items={weeks}
                  ticks={{ ids, onChange: setIds }}
                />
              )}
              {[data.exceptionCounts.unapproved, data.exceptionCounts.unsubmitted].some(
                (count = 0) => count > MAX_EXCEPTIONS_LISTED && weeks.length >= MAX_EXCEPTIONS_LISTED,
              ) && <Text variant="secondary">{t('pay.exceptions.unlisted')}</Text>}
            </Section>
            <GuestWeeks branchId={branchId} />
          </>
        )}
      </Loaded>
      {isApproving && <ApproveSheet scope={scope} weeks={ticked} onClose={() => setApproving(false)} />}
    </Screen>
  );
}
