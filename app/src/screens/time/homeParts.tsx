import type { Home } from '@gig/core/home/routes';
import { totalsOf } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../components/KeyFigure';
import { formatHours } from '../../locales/format';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { useHome } from '../../services/home';
import { useWeek } from '../../services/time';
import type { Chore, HomeParts } from '../home/parts';
import { RunningTimerCard } from './TimerCard';
import { useTimer } from './useTimer';
import { useWeekStart } from './weeks';

function RunningTimer(): ReactElement | null {
  const timer = useTimer();
  return timer.running && <RunningTimerCard timer={timer} entry={timer.running} />;
}

function HoursThisWeek(): ReactElement {
  const { t } = useTranslation();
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
      figure={formatHours(minutes)}
      name={t('time.home.hours')}
      period={t('time.week.approved', { hours: formatHours(approvedMinutes) })}
      onPress={() => go('time.main', {})}
    />
  );
}

function chores({ time }: Home): Chore[] {
  if (!time) return [];
  const ownWeeks = ({ count, latest }: typeof time.weeksToMend): Pick<Chore, 'count' | 'onPress'> => ({
    count,
    onPress: () => go('time.main', { week: latest ?? undefined }),
  });
  return [
    {
      title: t('time.home.toApprove'),
      icon: 'time-outline',
      tone: 'orange',
      count: time.weeksToApprove,
      onPress: () => go('time.review'),
    },
    { title: t('time.home.toMend'), icon: 'create-outline', tone: 'danger', ...ownWeeks(time.weeksToMend) },
    {
      title: t('time.home.toSubmit'),
      icon: 'paper-plane-outline',
      tone: 'orange',
      ...ownWeeks(time.weeksToSubmit),
    },
  ];
}

export const timeHomeParts: HomeParts = {
  module: 'time',
  Lead: RunningTimer,
  Figures: HoursThisWeek,
  chores,
};
