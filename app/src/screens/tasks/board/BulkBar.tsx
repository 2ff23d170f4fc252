import { priorities, type Priority, type Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { formatCount } from '../../../locales/counts';
import { useAttempt } from '../../../services/api/useAttempt';
import { ReassignSheet } from '../reassign/ReassignSheet';
import { useChangeMany } from '../reassign/useChangeMany';

interface Props {
  tasks: readonly Task[];
  /** How many can be selected. */
  total: number | undefined;
  /** The person whose tasks are shown. */
  assigneeId?: string;
  onSelectAll: () => Promise<void>;
  onDone: () => void;
}

export function BulkBar({ tasks, total, assigneeId, onSelectAll, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  const [asked, setAsked] = useState<'reassign' | 'reprioritise' | 'cancel'>();
  const { apply, report } = useChangeMany(tasks, onDone);
  const close = (): void => setAsked(undefined);
  return (
    <Row wrap style={{ justifyContent: 'space-between' }}>
      <Row>
        <Text variant="rowTitle" aria-live="polite">
          {t('tasks.bulk.selected', { count: tasks.length })}
        </Text>
        {!!total && total !== tasks.length && (
          <Button
            size="small"
            kind="plain"
            label={t('tasks.bulk.all', { figure: formatCount(total) })}
            busy={busy}
            onPress={() => void attempt(onSelectAll)}
          />
        )}
      </Row>
      <Row wrap>
        {(['reassign', 'reprioritise', 'cancel'] as const).map((action) => (
          <Button
            key={action}
            size="small"
            kind={action === 'cancel' ? 'softDanger' : 'soft'}
            label={t(`tasks.bulk.${action}`)}
            disabled={tasks.length === 0 || busy}
            onPress={() => setAsked(action)}
          />
        ))}
      </Row>
      {report}
      {asked === 'reassign' && (
        <ReassignSheet tasks={tasks} suggestedId={assigneeId} onDone={onDone} onClose={close} />
      )}
      {asked === 'reprioritise' && (
        <PickerSheet
          title={t('tasks.bulk.reprioritise')}
          options={priorities.map((value) => ({ value, label: t(`tasks.priority.${value}`) }))}
          selected={[]}
          onChange={([priority]) => void attempt(() => apply({ priority: priority as Priority }))}
          onClose={close}
        />
      )}
      {asked === 'cancel' && (
        <ConfirmSheet
          danger
          title={t('tasks.bulk.tasks', { count: tasks.length })}
          message={t('tasks.bulk.cancelWarning')}
          confirmLabel={t('tasks.bulk.cancel')}
          cancelLabel={t('tasks.bulk.keep')}
          onConfirm={() => apply({ status: 'cancelled' })}
          onClose={close}
        />
      )}
    </Row>
  );
}
