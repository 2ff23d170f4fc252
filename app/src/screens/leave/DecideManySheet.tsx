import type { LeaveRequest } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { ruleMessage } from '../../locales/i18n';
import { decideMany } from '../../services/leave';
import { CommentInput, type Verdict } from './RequestActions';

export interface Batch {
  requests: readonly LeaveRequest[];
  status: Verdict;
}

export function DecideManySheet({
  requests,
  status,
  onDecided,
  onClose,
}: Batch & { onDecided: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [comment, setComment] = useState('');
  const title = t(`leave.queue.${status}`, { count: requests.length });
  const overCount = requests.filter(({ overAllowance }) => overAllowance).length;

  async function decide(): Promise<void> {
    const seen = requests.map(({ id, version }) => ({ id, version }));
    const { items, skipped } = await decideMany({ requests: seen, status, comment });
    const [first] = skipped;
    onDecided();
    showToast({
      title: t(`leave.queue.done.${status}`, { count: items.length }),
      message: first && t('leave.queue.skipped', { count: skipped.length, why: ruleMessage(first.message) }),
      tone: first ? 'warning' : 'success',
    });
  }

  return (
    <ConfirmSheet
      title={title}
      message={[...new Set(requests.map(({ displayName }) => displayName))].join(', ')}
      confirmLabel={t(status === 'approved' ? 'leave.sheet.approve' : 'leave.sheet.reject')}
      danger={status === 'rejected'}
      onConfirm={decide}
      onClose={onClose}
    >
      {status === 'approved' && overCount > 0 && (
        <Callout tone="warning" message={t('leave.queue.someOver', { count: overCount })} />
      )}
      <CommentInput value={comment} onChange={setComment} />
    </ConfirmSheet>
  );
}
