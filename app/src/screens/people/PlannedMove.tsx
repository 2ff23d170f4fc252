import type { Member } from '@gig/core/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { formatDay } from '../../locales/format';
import { useAttempt } from '../../services/api/useAttempt';
import { changeMember, useMembers } from '../../services/people/people';
import { useBranchNames } from './useBranchNames';

export function PlannedMove({ member: { id } }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const nameBranches = useBranchNames();
  const move = useMembers().data?.find((member) => member.id === id)?.plannedMove;
  const { attempt, error } = useAttempt();
  if (!move) return null;
  return (
    <Callout
      tone={error ? 'danger' : 'info'}
      icon="calendar-outline"
      title={error ?? undefined}
      message={t('people.plannedMove', {
        day: formatDay(move.fromDate, 'withYear'),
        branches: nameBranches(move.branchIds) ?? t('people.noBranch'),
      })}
      action={{
        label: t('people.cancelMove'),
        onPress: () => void attempt(() => changeMember(id, { plannedMove: null })),
      }}
    />
  );
}
