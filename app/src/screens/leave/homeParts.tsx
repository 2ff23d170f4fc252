import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { KeyFigure } from '../../components/KeyFigure';
import { Section } from '../../components/layout';
import { formatCount } from '../../locales/counts';
import { t as translate } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useToday } from '../../services/clock';
import { useHome } from '../../services/home';
import { AbsenceList } from './calendar/AbsenceList';
import { describeSpan } from './describe';
import { openRequest } from './openRequest';

function openQueue(): void {
  go('leave.main', { tab: 'pending' });
}

function PendingFigure(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const leave = useHome().data?.leave;
  if (!leave) return null;
  const { team, next } = leave;
  const count = team ? team.toDecide : leave.pending;
  const dates = !team && next && describeSpan(next, today);
  const waiting = count > 0 ? dates || t('leave.home.waiting') : undefined;
  return (
    <KeyFigure
      icon="airplane-outline"
      tone="blue"
      figure={formatCount(count)}
      name={t('leave.home.pending')}
      period={waiting ?? (dates ? t('leave.home.next', { dates }) : t('leave.home.nothingWaiting'))}
      onPress={team ? openQueue : () => go('leave.main')}
    />
  );
}

function AwayToday(): ReactElement | null {
  const { t } = useTranslation();
  const team = useHome().data?.leave?.team;
  if (!team || team.awayToday === 0) return null;
  const count = team.awayToday - team.away.length;
  return (
    <Section title={t('leave.home.awayToday')}>
      <AbsenceList absences={team.away} onOpen={openRequest} />
      {count > 0 && (
        <Button
          kind="plain"
          label={t('leave.calendar.andMore', { count })}
          onPress={() => go('leave.calendar')}
        />
      )}
    </Section>
  );
}

export const leaveHomeParts: HomeParts = {
  order: 50,
  Figures: PendingFigure,
  List: AwayToday,
  pendingActions: ({ leave }) => [
    {
      title: translate('leave.home.toDecide'),
      count: leave?.team?.toDecide ?? 0,
      icon: 'airplane-outline',
      tone: 'blue',
      onPress: openQueue,
    },
  ],
};
