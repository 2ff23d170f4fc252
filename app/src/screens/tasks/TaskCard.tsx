import { allowedMoves, isFinished } from '@gig/core/tasks/rules';
import type { NamedTask, TaskStatus } from '@gig/core/tasks/schemas';
import { isMissed } from '@gig/core/tasks/selection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { SyncMark } from '../../components/SyncMark';
import { useTapGuard } from '../../components/tapGuard';
import { Text } from '../../components/Text';
import { TouchableBlock } from '../../components/Touchable';
import { joinFacts } from '../../locales/format';
import { useMembership } from '../../stores/session';
import { radius, space } from '../../theme/tokens';
import { toneOf } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { FactChips, FactNotes, useTaskFacts } from './TaskFacts';
import { useMove } from './useMove';
import { iconOfStatus, moveLabel, type NameOf } from './describe';

function NextStep({ task, status }: { task: NamedTask; status: TaskStatus }): ReactElement {
  const { t } = useTranslation();
  const { move, question } = useMove({ isInList: true });
  const action = moveLabel(task.status, status);
  return (
    <>
      <Button
        guarded
        size="small"
        kind={status === 'done' ? 'primary' : 'soft'}
        icon={iconOfStatus[status]}
        label={action}
        spokenLabel={t('tasks.actionOn', { action, title: task.title })}
        onPress={() => move(task, status)}
      />
      {question}
    </>
  );
}

interface Props {
  task: NamedTask;
  nameOf: NameOf;
  onPress: () => void;
  /** Given while many are being selected. */
  checked?: boolean;
  /** Its detail is open beside it. */
  current?: boolean;
  /** A `lane` of the board is narrow and says the status already. A `row` has the width of a desktop. */
  shape?: 'card' | 'lane' | 'row';
}

export function TaskCard({ task, nameOf, onPress, checked, current, shape = 'card' }: Props): ReactElement {
  const { colors } = useTheme();
  const membership = useMembership();
  // After Mark done, this card may slide under the second tap.
  const guard = useTapGuard();
  const facts = useTaskFacts(task, nameOf);
  const { priority, due, assignees, branch, progress, repeats, timing, passed, problem } = facts;
  const [isSelecting, isInLane, isRow] = [checked !== undefined, shape === 'lane', shape === 'row'];
  const isOwnToMove = !isFinished(task.status) && task.assigneeIds.includes(membership.member.id);
  const [next] = isOwnToMove && !isSelecting && !isInLane ? allowedMoves(membership, task) : [];
  const chips = isInLane
    ? [isMissed(task) ? facts.status : undefined, problem, timing, passed]
    : [task.status === 'open' ? undefined : facts.status, problem, priority, due, timing, passed];
  const notes = [...(isInLane ? [due, priority] : []), assignees, branch, progress, repeats];

  return (
    <Card
      shape="listCard"
      testID={`task:${task.title}`}
      tone={task.status === 'in_progress' && !isInLane ? 'accent' : undefined}
      style={[
        styles.card,
        isRow && styles.rowCard,
        (current || checked) && { borderColor: colors.accent },
        guard,
      ]}
    >
      <TouchableBlock
        label={task.title}
        hint={joinFacts(...Object.values(facts).map((fact) => fact?.label))}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={checked}
        onPress={onPress}
        style={[styles.body, isRow && styles.rowBody]}
      >
        {isSelecting ? (
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={22}
            ink={checked ? 'accent' : 'secondary'}
          />
        ) : (
          !isInLane && <Icon name={iconOfStatus[task.status]} size={22} ink={toneOf.task[task.status]} />
        )}
        <Column grow gap="sm" style={isRow && styles.columns}>
          <Column gap="none" grow={isRow}>
            <Text variant="rowTitle" numberOfLines={isInLane ? 3 : 2} style={isInLane && styles.laneTitle}>
              {task.title}
            </Text>
            {!!task.description && !isInLane && (
              <Text variant="secondary" numberOfLines={1}>
                {task.description}
              </Text>
            )}
          </Column>
          {chips.some(Boolean) && (
            <Row wrap gap="xs" style={isRow && styles.rowChips}>
              <FactChips facts={chips} />
            </Row>
          )}
          {notes.some(Boolean) && (
            <Row wrap style={StyleSheet.flatten([styles.notes, isRow && styles.rowNotes])}>
              <FactNotes facts={notes} />
            </Row>
          )}
          <SyncMark subject={task.id} />
        </Column>
      </TouchableBlock>
      {next && (
        <Column style={isRow ? styles.rowStep : styles.step}>
          <NextStep task={task} status={next} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.listCard },
  notes: { columnGap: space.md, rowGap: space.xs },
  step: { padding: space.md, paddingTop: 0 },
  laneTitle: { fontSize: 14, lineHeight: 18 },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  rowBody: { flex: 1, minHeight: 60, alignItems: 'center' },
  columns: { flexDirection: 'row', alignItems: 'center' },
  rowChips: { maxWidth: '34%', justifyContent: 'flex-end' },
  rowNotes: { width: '27%', paddingLeft: space.md },
  rowStep: { width: 140, paddingRight: space.md },
});
