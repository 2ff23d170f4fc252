import { Refusal } from '@gig/core/errors';
import { isFinished } from '@gig/core/tasks/rules';
import type { NamedTask, NamedTaskEvent } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/GroupedList';
import { Icon } from '../../../components/Icon';
import { Column, Row, Section } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { Slot } from '../../../components/Slot';
import { EmptyState, Loaded, NotLoaded } from '../../../components/states';
import { SyncMark } from '../../../components/SyncMark';
import { useTapGuard } from '../../../components/tapGuard';
import { Heading, Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { TouchableBlock } from '../../../components/Touchable';
import { formatMoment } from '../../../locales/format';
import type { Loadable } from '../../../services/api';
import { useAttempt } from '../../../services/api/useAttempt';
import { useZone } from '../../../services/clock';
import { useTaskHistory } from '../../../services/tasks/queries';
import { toggleStep } from '../../../services/tasks/writes';
import { radius, space } from '../../../theme/tokens';
import { TaskConflict } from './Conflicts';
import { HistoryEntry } from './History';
import { StatusButtons } from './StatusButtons';
import { FactChips, useTaskFacts } from '../TaskFacts';
import { assigneesLabel, iconOfStatus, useNameOf, type NameOf } from '../describe';

interface Shown {
  task: NamedTask;
  nameOf: NameOf;
}

function Summary({ task, nameOf, history = [] }: Shown & { history?: NamedTaskEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { status, priority, due, branch, repeats } = useTaskFacts(task, nameOf);
  const lastMove = history.filter(({ kind }) => kind === 'status').at(-1);
  const isBlock = lastMove?.changes.some(({ field, to }) => field === 'status' && to === 'blocked');
  return (
    <Card>
      <Heading level={2} variant="heroTitle">
        {task.title}
      </Heading>
      <Row wrap gap="xs" aria-live="polite">
        <FactChips facts={[status, priority, due, repeats]} />
        <SyncMark subject={task.id} />
      </Row>
      {!!task.description && <Text selectable>{task.description}</Text>}
      <Column gap="xs">
        <Fact label={t('tasks.fields.assigneeIds')} value={assigneesLabel(task, nameOf)} />
        {branch && <Fact label={t('tasks.fields.branchId')} value={branch.label} />}
      </Column>
      {task.lapsed && <Callout tone="info" message={t('tasks.series.lapsed')} />}
      {task.status === 'blocked' && isBlock && !!lastMove?.text && (
        <Callout tone="warning" icon={iconOfStatus.blocked} message={lastMove.text} />
      )}
      <StatusButtons task={task} />
    </Card>
  );
}

function Checklist({ task, nameOf }: Shown): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { attempt } = useAttempt(showFailure);
  // A move changes the height of what is above, so a step may slide under its second tap.
  const guard = useTapGuard();
  const [done, total] = [task.checklist.filter(({ doneAt }) => doneAt).length, task.checklist.length];
  const progress = (
    <Text variant="label" ink="secondary">
      {t('tasks.progress', { done, total })}
    </Text>
  );
  return (
    <Section title={t('tasks.fields.checklist')} trailing={progress}>
      <Card style={[{ gap: space.sm, paddingBottom: space.md }, guard]}>
        <Meter share={done / total} tone="success" />
        {task.checklist.map((step) => (
          <TouchableBlock
            key={step.id}
            role="checkbox"
            label={step.text}
            aria-checked={!!step.doneAt}
            disabled={isFinished(task.status)}
            onPress={() => void attempt(() => toggleStep(task, step))}
            style={{ flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.row }}
          >
            <Icon
              name={step.doneAt ? 'checkbox' : 'square-outline'}
              size={24}
              ink={step.doneAt ? 'success' : 'secondary'}
            />
            <Column grow gap="none">
              <Text>{step.text}</Text>
              {step.doneBy && step.doneAt && (
                <Text variant="secondary">
                  {t('tasks.history.byAt', {
                    name: nameOf(step.doneBy, task.names),
                    when: formatMoment(step.doneAt, zone),
                  })}
                </Text>
              )}
            </Column>
          </TouchableBlock>
        ))}
      </Card>
    </Section>
  );
}

export function TaskBody({ id, read }: { id: string; read: Loadable<NamedTask> }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const history = useTaskHistory(id);
  const task = read.data;
  return (
    <>
      <TaskConflict id={id} task={task} />
      {task ? (
        <>
          <Summary task={task} nameOf={nameOf} history={history.data} />
          {task.checklist.length > 0 && <Checklist task={task} nameOf={nameOf} />}
          <Slot name="tasks.aboveHistory" props={{ task }} />
          <Section title={t('tasks.history.title')}>
            <Loaded from={history}>
              {(events) => events.map((event) => <HistoryEntry key={event.id} event={event} />)}
            </Loaded>
          </Section>
        </>
      ) : read.error instanceof Refusal && read.error.code === 'not_found' ? (
        <EmptyState icon="eye-off-outline" hint={t('tasks.gone')} />
      ) : (
        <NotLoaded error={read.error} retry={read.retry} />
      )}
    </>
  );
}
