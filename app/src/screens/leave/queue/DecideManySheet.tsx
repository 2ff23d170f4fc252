import type { DecisionResults, LeaveRequest } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Halves } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { joinFacts } from '../../../locales/format';
import { wordMessage } from '../../../locales/messages';
import { useAttempt } from '../../../services/api/useAttempt';
import { useToday } from '../../../services/clock';
import { decideMany } from '../../../services/leave/requests';
import { describeSpan } from '../describe';
import { CommentInput, type Verdict } from '../request/RequestActions';

export interface Batch {
  requests: readonly LeaveRequest[];
  status: Verdict;
}

type Props = Batch & { onClose: () => void };

function SkippedSheet({ requests, status, items, skipped, onClose }: Props & DecisionResults): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Sheet
      title={t('leave.queue.skipped', { count: skipped.length })}
      subtitle={t(`leave.queue.done.${status}`, { count: items.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <GroupedList>
        {skipped.map(({ id, ...why }) => {
          const request = requests.find((each) => each.id === id);
          return (
            <ListRow
              key={id}
              icon="alert-circle-outline"
              tone="warning"
              title={joinFacts(request?.displayName, request && describeSpan(request, today))}
            >
              <Text variant="secondary">{wordMessage(why)}</Text>
            </ListRow>
          );
        })}
      </GroupedList>
    </Sheet>
  );
}

export function DecideManySheet({ onDecided, ...props }: Props & { onDecided: () => void }): ReactElement {
  const { requests, status, onClose } = props;
  const { t } = useTranslation();
  const { attempt, busy, error } = useAttempt();
  const [comment, setComment] = useState('');
  const [results, setResults] = useState<DecisionResults>();
  const overCount = requests.filter(({ overAllowance }) => overAllowance).length;

  async function decide(): Promise<void> {
    const seen = requests.map(({ id, version }) => ({ id, version }));
    const answer = await decideMany({ requests: seen, status, comment });
    onDecided();
    if (answer.skipped.length > 0) return setResults(answer);
    onClose();
    showToast({ title: t(`leave.queue.done.${status}`, { count: answer.items.length }) });
  }

  if (results) return <SkippedSheet {...props} {...results} />;
  const footer = (
    <Halves>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button
        kind={status === 'rejected' ? 'danger' : 'primary'}
        label={t(status === 'approved' ? 'leave.sheet.approve' : 'leave.sheet.reject')}
        guarded
        busy={busy}
        onPress={() => void attempt(decide)}
      />
    </Halves>
  );
  return (
    <Sheet
      title={t(`leave.queue.${status}`, { count: requests.length })}
      dirty={comment !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Text>{[...new Set(requests.map(({ displayName }) => displayName))].join(', ')}</Text>
      {status === 'approved' && overCount > 0 && (
        <Callout tone="warning" message={t('leave.queue.someOver', { count: overCount })} />
      )}
      <CommentInput value={comment} onChange={setComment} />
      {!!error && <Callout tone="danger" message={error} />}
    </Sheet>
  );
}
