import type { Member } from '@gig/core/people/schemas';
import { unfinishedStatuses } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { showToast } from '../../../components/Toast';
import { handOverAll } from '../../../services/tasks/bulk';
import { useTaskCounts } from '../../../services/tasks/queries';
import { useSeries } from '../../../services/tasks/series';
import { useMembership } from '../../../stores/session';
import { NewAssigneesSheet } from './ReassignSheet';

export function HandOverOffer({
  member,
}: {
  member: Pick<Member, 'id' | 'displayName'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const [isOpen, setOpen] = useState(false);
  const counts = useTaskCounts({ assigneeId: member.id });
  const tasks = unfinishedStatuses.reduce((sum, status) => sum + (counts?.[status] ?? 0), 0);
  const series = useSeries(member.id).data?.length ?? 0;
  if (!modules.tasks || tasks + series === 0) return null;

  async function give(assigneeIds: string[]): Promise<void> {
    await handOverAll({ fromMemberId: member.id, assigneeIds });
    setOpen(false);
    showToast({ tone: 'success', title: t('tasks.handOver.done') });
  }

  const label = t('tasks.handOver.action');
  return (
    <>
      <Callout
        tone="info"
        message={t('tasks.handOver.message', { name: member.displayName, tasks, series })}
        action={{ label, onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <NewAssigneesSheet
          title={label}
          subtitle={member.displayName}
          fromMemberId={member.id}
          onChoose={give}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
