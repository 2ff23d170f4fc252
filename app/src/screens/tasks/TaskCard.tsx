import { allowedMoves, isFinished } from '@gig/core/tasks/rules';
import type { NamedTask } from '@gig/core/tasks/schemas';
import { isOverdue } from '@gig/core/tasks/selection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useAttempt } from '../../services/attempt';
import { useNow } from '../../services/clock';
import { queueEdit } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { toneOf } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { assigneesLabel, dueLabel, iconOfStatus, moveLabel, type NameOf } from './wording';

interface Shown {
  task: NamedTask;
  nameOf: NameOf;
}

export function TaskChips({ task, nameOf, withStatus }: Shown & { withStatus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { organisation, member } = useMembership();
  const now = useNow();
  const due = dueLabel(task, now, organisation.timeZone);
  const [done, total] = [task.checklist.filter(({ doneAt }) => doneAt).length, task.checklist.length];
  return (
    <Row wrap gap="xs">
      {withStatus && <Chip label={t(`tasks.status.${task.status}`)} tone={toneOf.task[task.status]} />}
      {task.priority !== 'normal' && (
        <Chip
          icon="flag-outline"
          label={t(`tasks.priority.${task.priority}`)}
          tone={toneOf.priority[task.priority]}
        />
      )}
      {due && <Chip icon="time-outline" label={due} tone={isOverdue(task, now) ? 'danger' : 'neutral'} />}
      {task.branchId && organisation.modules.branches && (
        <Chip icon="business-outline" label={nameOf(task.branchId, task.names)} />
      )}
      {task.assigneeIds.join() !== member.id && (
        <Chip icon="person-outline" label={assigneesLabel(task, nameOf)} />
      )}
      {total > 0 && (
        <Chip
          icon="list-outline"
          label={t('tasks.progress', { done, total })}
          tone={done === total ? 'success' : 'neutral'}
        />
      )}
      {task.seriesId && <Chip icon="repeat-outline" label={t('tasks.repeats')} />}
      <SyncMark subject={task.id} />
    </Row>
  );
}

function NextStep({ task }: { task: NamedTask }): ReactElement | null {
  const { t } = useTranslation();
  const membership = useMembership();
  const { attempt } = useAttempt(showFailure);
  const [status] = allowedMoves(membership, task);
  if (!status || isFinished(task.status) || !task.assigneeIds.includes(membership.member.id)) return null;
  const action = moveLabel(task.status, status);
  return (
    <Column style={styles.step}>
      <Button
        size="small"
        kind={status === 'done' ? 'primary' : 'soft'}
        label={action}
        spokenLabel={t('tasks.actionOn', { action, title: task.title })}
        onPress={() => void attempt(() => queueEdit(task, { status }))}
      />
    </Column>
  );
}

export interface CardProps extends Shown {
  onPress: () => void;
  /** Given while many are being selected. */
  checked?: boolean;
  /** Its detail is open beside it. */
  current?: boolean;
  /** In a column of the board, which says the status already. */
  compact?: boolean;
}

export function TaskCard({ task, nameOf, onPress, checked, current, compact }: CardProps): ReactElement {
  const { colors } = useTheme();
  const isSelecting = checked !== undefined;
  return (
    <Card
      shape="listCard"
      testID={`task:${task.title}`}
      tone={task.status === 'in_progress' && !compact ? 'accent' : undefined}
      style={[styles.card, (current || checked) && { borderColor: colors.accent }]}
    >
      <Touchable
        label={task.title}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={checked}
        onPress={onPress}
        style={styles.body}
      >
        {isSelecting ? (
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={24}
            ink={checked ? 'accent' : 'secondary'}
          />
        ) : (
          !compact && <Icon name={iconOfStatus[task.status]} size={24} ink={toneOf.task[task.status]} />
        )}
        <Column grow gap="xs">
          <Text variant="rowTitle" numberOfLines={2}>
            {task.title}
          </Text>
          {!!task.description && (
            <Text variant="secondary" numberOfLines={1}>
              {task.description}
            </Text>
          )}
          <TaskChips task={task} nameOf={nameOf} withStatus={!compact && task.status !== 'open'} />
        </Column>
      </Touchable>
      {!isSelecting && !compact && <NextStep task={task} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  body: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  step: { paddingRight: space.md },
});
