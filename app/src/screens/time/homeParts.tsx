import type { Home } from '@gig/core/home/routes';
import { hasRole } from '@gig/core/permissions';
import { totalsOf } from '@gig/core/time/weeks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { KeyFigure } from '../../components/KeyFigure';
import { formatHours } from '../../locales/format';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { PendingAction, HomeParts } from '../../navigation/section';
import { useToday } from '../../services/clock';
import { useHome } from '../../services/home';
import { useWeek } from '../../services/time/queries';
import { useMembership } from '../../stores/session';
import { EntrySheet } from './entry/EntrySheet';
import { RunningTimerCard, TimerCard } from './timer/TimerCard';
import { useTimer } from './timer/useTimer';
import { useWeekStart } from './weeks';

function LogFromHome(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <TimerCard />
      <Button kind="soft" icon="add" label={t('time.add')} onPress={() => setAdding(true)} />
      {isAdding && <EntrySheet person={member} date={today} onClose={() => setAdding(false)} />}
    </>
  );
}

/** With attendance on, Home leads with checking in, and shows only a timer that runs. */
function Lead(): ReactElement | null {
  const timer = useTimer();
  if (!useMembership().organisation.modules.attendance) return <LogFromHome />;
  return timer.running && <RunningTimerCard timer={timer} entry={timer.running} />;
}

function HoursThisWeek(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { tasks, attendance, leave } = membership.organisation.modules;
  const weekStart = useWeekStart();
  const { data, unseen } = useHome();
  const home = data?.time;
  // Home's own total serves, at no further request, unless it lacks a queued write or is last week's.
  const needsWeek =
    home?.weekStart !== weekStart || unseen.some(({ events }) => events.includes('time.changed'));
  const week = useWeek(weekStart, undefined, needsWeek).data;
  const isHomeBetter = home?.weekStart === weekStart && (!needsWeek || !week || week.isPartial);
  const { minutes, approvedMinutes } = isHomeBetter ? home : totalsOf(week?.entries ?? []);
  return (
    <KeyFigure
      icon="time-outline"
      tone="orange"
      across={tasks || attendance || leave ? undefined : 1}
      figure={formatHours(minutes)}
      name={t(hasRole(membership, 'manager') ? 'time.home.ownHours' : 'time.home.hours')}
      period={t('time.week.approved', { hours: formatHours(approvedMinutes) })}
      onPress={() => go('time.main', {})}
    />
  );
}

function pendingActions({ time, pay }: Home): PendingAction[] {
  if (!time) return [];
  const ownWeeks = (
    list: 'toMend' | 'toSubmit',
    { count, latest }: typeof time.weeksToMend,
  ): Pick<PendingAction, 'count' | 'onPress'> => ({
    count,
    onPress: () => go('time.main', { week: latest ?? undefined, list: count > 1 ? list : undefined }),
  });
  return [
    {
      title: t('time.home.toApprove'),
      icon: 'time-outline',
      tone: 'orange',
      count: time.weeksToApprove,
      onPress: () => go('time.review'),
    },
    {
      title: t('pay.nearOvertime'),
      icon: 'trending-up-outline',
      tone: 'warning',
      count: pay?.nearOvertimeCount ?? 0,
      onPress: () => go('time.review'),
    },
    {
      title: t('time.home.toCorrect'),
      icon: 'create-outline',
      tone: 'danger',
      ...ownWeeks('toMend', time.weeksToMend),
    },
    {
      title: t('time.home.toSubmit'),
      icon: 'paper-plane-outline',
      tone: 'orange',
      ...ownWeeks('toSubmit', time.weeksToSubmit),
    },
  ];
}

export const timeHomeParts: HomeParts = {
  order: 40,
  Lead,
  Figures: HoursThisWeek,
  pendingActions,
};
