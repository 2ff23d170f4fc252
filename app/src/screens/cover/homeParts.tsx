import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { NotLoaded } from '../../components/states';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useCoverBoard } from '../../services/cover/board';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { Board } from './Board';

function Sites(): ReactElement | null {
  const { data, error, retry } = useCoverBoard();
  const home = useHome();
  if (data) return <Board brief board={data} onFind={(target) => go('home.cover', target)} />;
  // With no connection at all, the frame has said so already.
  return error && !home.error ? <NotLoaded error={error} retry={retry} /> : null;
}

function Overview(): ReactElement | null {
  const membership = useMembership();
  return hasRole(membership, 'manager') && membership.organisation.modules.attendance ? <Sites /> : null;
}

export const coverHomeParts: HomeParts = {
  order: 15,
  Overview,
  pendingActions: ({ cover }) => [
    {
      title: t('cover.toDecide'),
      count: cover?.toDecide ?? 0,
      icon: 'swap-horizontal-outline',
      tone: 'violet',
      onPress: () => go('home.shiftRequests', { tab: 'pending' }),
    },
  ],
};
