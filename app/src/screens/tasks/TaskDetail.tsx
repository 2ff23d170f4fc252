import { mayManageTask } from '@gig/core/tasks/rules';
import { MAX_NOTE_LENGTH, type NamedTask } from '@gig/core/tasks/schemas';
import { useRef, useState, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../components/Button';
import { Input } from '../../components/form/Input';
import { Column, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { useScreenParams } from '../../navigation/go';
import { useAttempt } from '../../services/attempt';
import { useTask } from '../../services/tasks';
import { addNote } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { TaskBody } from './TaskBody';
import { TaskEditor, type Editing } from './TaskEditor';

const PANEL_WIDTH = 360;

type Scroller = ComponentRef<typeof ScrollView>;

function Composer({
  task,
  scrollRef,
}: {
  task: NamedTask;
  scrollRef: RefObject<Scroller | null>;
}): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useAttempt(showFailure);
  const [draft, setDraft] = useState('');
  const send = (): void => void (draft.trim() && attempt(post));
  async function post(): Promise<void> {
    await addNote(task, draft.trim());
    setDraft('');
    // The note joins the end of the activity, once that has been drawn.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }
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
          blurOnSubmit={false}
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
  const scrollRef = useRef<Scroller>(null);
  return (
    <Screen
      narrow
      scrollRef={scrollRef}
      title={t('tasks.task')}
      trailing={<Tools task={read.data} />}
      footer={read.data && <Composer task={read.data} scrollRef={scrollRef} />}
    >
      <TaskBody id={id} read={read} />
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
  const scrollRef = useRef<Scroller>(null);
  return (
    <Column role="complementary" aria-label={t('tasks.task')} gap="sm" style={{ width: PANEL_WIDTH }}>
      <Row>
        <Text variant="section" style={{ flexGrow: 1 }}>
          {t('tasks.task')}
        </Text>
        <Tools task={read.data} />
        <IconButton icon="close" label={t('tasks.closeDetail')} onPress={onClose} />
      </Row>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={{ gap: space.md }}
        keyboardShouldPersistTaps="handled"
      >
        <TaskBody id={id} read={read} />
      </ScrollView>
      {read.data && <Composer task={read.data} scrollRef={scrollRef} />}
    </Column>
  );
}
