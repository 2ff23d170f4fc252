import { Refusal } from '@gig/core/errors';
import { isFinished, mayManageTask } from '@gig/core/tasks/rules';
import { MAX_NOTE_LENGTH, type NamedTask } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Input } from '../../components/form/Input';
import { Icon } from '../../components/Icon';
import { Column, Row, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded, NotLoaded } from '../../components/states';
import { Heading, Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { formatMoment } from '../../locales/format';
import { useScreenParams } from '../../navigation/go';
import type { Loadable } from '../../services/api';
import { useAttempt } from '../../services/attempt';
import { useZone } from '../../services/clock';
import { useTask, useTaskHistory } from '../../services/tasks';
import { addNote, toggleStep } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { TaskTime } from '../time/TaskTime';
import { TaskConflict } from './Conflicts';
import { HistoryEntry } from './History';
import { StatusButtons } from './StatusButtons';
import { TaskChips } from './TaskCard';
import { TaskEditor, type Editing } from './TaskEditor';
import { useNameOf, type NameOf } from './wording';

const PANEL_WIDTH = 380;

function Checklist({ task, nameOf }: { task: NamedTask; nameOf: NameOf }): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { attempt } = useAttempt(showFailure);
  return (
    <Section title={t('tasks.fields.checklist')}>
      <Card style={{ gap: space.xs, paddingVertical: space.sm }}>
        {task.checklist.map((step) => (
          <Touchable
            key={step.id}
            role="checkbox"
            label={step.text}
            aria-checked={!!step.doneAt}
            disabled={isFinished(task.status)}
            onPress={() => void attempt(() => toggleStep(task, step))}
            style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}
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
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

function Body({ id, read }: { id: string; read: Loadable<NamedTask> }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const history = useTaskHistory(id);
  const task = read.data;
  return (
    <>
      <TaskConflict id={id} task={task} />
      {task ? (
        <>
          <Card>
            <Heading level={2} variant="heroTitle">
              {task.title}
            </Heading>
            {!!task.description && <Text selectable>{task.description}</Text>}
            <TaskChips task={task} nameOf={nameOf} withStatus />
            <StatusButtons task={task} />
          </Card>
          {task.checklist.length > 0 && <Checklist task={task} nameOf={nameOf} />}
          <TaskTime task={task} />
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

function Composer({ task }: { task: NamedTask }): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useAttempt(showFailure);
  const [draft, setDraft] = useState('');
  const send = (): void =>
    void (draft.trim() && attempt(() => addNote(task, draft.trim()).then(() => setDraft(''))));
  const label = t('tasks.history.note');
  return (
    <Row>
      <Column grow>
        <Input
          label={label}
          placeholder={label}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          returnKeyType="send"
          maxLength={MAX_NOTE_LENGTH}
        />
      </Column>
      <IconButton
        kind="primary"
        icon="send-outline"
        label={t('tasks.history.send')}
        disabled={!draft.trim()}
        onPress={send}
      />
    </Row>
  );
}

function Tools({ task }: { task: NamedTask | undefined }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const [editing, setEditing] = useState<Editing>();
  return (
    <>
      {task && mayManageTask(membership, task) && (
        <>
          <IconButton
            icon="copy-outline"
            label={t('tasks.duplicate')}
            onPress={() => setEditing({ copyOf: task })}
          />
          <IconButton icon="create-outline" label={t('tasks.edit')} onPress={() => setEditing({ task })} />
        </>
      )}
      {editing && (
        <TaskEditor {...editing} latestVersion={task?.version} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

function DetailPage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const read = useTask(id);
  return (
    <Screen
      narrow
      title={t('tasks.task')}
      trailing={<Tools task={read.data} />}
      footer={read.data && <Composer task={read.data} />}
    >
      <Body id={id} read={read} />
    </Screen>
  );
}

export function TaskDetailScreen(): ReactElement {
  const [{ id }] = useScreenParams<'tasks.detail'>();
  return <DetailPage key={id} id={id} />;
}

/** The same detail, beside a desktop's board or list. */
export function TaskPanel({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const read = useTask(id);
  return (
    <Column role="complementary" aria-label={t('tasks.task')} gap="sm" style={{ width: PANEL_WIDTH }}>
      <Row style={{ justifyContent: 'flex-end' }}>
        <Tools task={read.data} />
        <IconButton icon="close" label={t('tasks.closeDetail')} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={{ gap: space.md }} keyboardShouldPersistTaps="handled">
        <Body id={id} read={read} />
      </ScrollView>
      {read.data && <Composer task={read.data} />}
    </Column>
  );
}
