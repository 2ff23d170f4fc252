import { mayManageTask } from '@gig/core/tasks/rules';
import { MAX_NOTE_LENGTH, type NamedTask } from '@gig/core/tasks/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Input } from '../../../components/form/Input';
import { Column, Row } from '../../../components/layout';
import { useBackInSheet } from '../../../components/leavingPage';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showFailure, showToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useScreenParams } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { useTask } from '../../../services/tasks/queries';
import { addNote } from '../../../services/tasks/writes';
import { isStarted, useNoteDraft, type NoteDraft } from '../../../services/tasks/noteDrafts';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { AddPhotoButton, MAX_PICKED, PhotoStrip, saveWithPhotos, viewDrafts, withPicked } from '../../photos';
import { TaskBody } from './TaskBody';
import { TaskEditor, type Editing } from '../editor/TaskEditor';

const PANEL_WIDTH = 360;

type Scroller = ComponentRef<typeof ScrollView>;

/** The field for a note. It is undefined while there is no task to write about. */
function useComposer(
  id: string,
  task: NamedTask | undefined,
  scrollRef: RefObject<Scroller | null>,
): ReactElement | undefined {
  const { t } = useTranslation();
  const { attempt } = useAttempt(showFailure);
  const [draft, setDraft] = useNoteDraft(id);
  const hasDraft = isStarted(draft);
  const question = useLeaveGuard(hasDraft, () => setDraft(undefined));
  const subject = task ?? draft?.task;
  if (!subject) return undefined;

  const send = (): void => void (draft && hasDraft && attempt(() => post(draft)));
  async function post(typed: NoteDraft): Promise<void> {
    const text = typed.text.trim();
    // With no words there is no note, and the photos go on the task.
    await saveWithPhotos(typed.photos, async () => ({
      id,
      title: typed.task.title,
      place: { noteId: text ? await addNote(typed.task, text) : undefined },
    }));
    setDraft(undefined);
    if (!task) showToast({ title: t('tasks.conflict.noted') });
    // The note joins the end of the activity, once that has been drawn.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }
  const label = t('tasks.history.note');
  const photos = draft?.photos ?? [];
  const onChange = (changed: NoteDraft['photos']): void => setDraft({ photos: changed, task: subject });
  return (
    <>
      <PhotoStrip photos={viewDrafts({ photos, onChange })} size={48} />
      <Row>
        <AddPhotoButton
          label={t('photos.addToNote')}
          room={MAX_PICKED - photos.length}
          onPicked={(pictures) => onChange(withPicked(photos, pictures))}
        />
        <Column grow>
          <Input
            label={label}
            placeholder={label}
            value={draft?.text ?? ''}
            onChangeText={(text) => setDraft({ text, task: subject })}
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
          disabled={!hasDraft}
          onPress={send}
        />
        {question}
      </Row>
    </>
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
      {editing && <TaskEditor {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function DetailPage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const read = useTask(id);
  const scrollRef = useRef<Scroller>(null);
  const composer = useComposer(id, read.data, scrollRef);
  return (
    <Screen
      narrow
      scrollRef={scrollRef}
      title={t('tasks.task')}
      trailing={<Tools task={read.data} />}
      footer={composer}
    >
      <TaskBody id={id} read={read} />
    </Screen>
  );
}

export function TaskDetailScreen(): ReactElement {
  const [{ id }] = useScreenParams<'tasks.detail'>();
  return <DetailPage key={id} id={id} />;
}

interface PanelProps {
  id: string;
  onClose: () => void;
}

/** The same detail, beside a desktop's board or list. */
export function TaskPanel({ id, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const read = useTask(id);
  const scrollRef = useRef<Scroller>(null);
  const composer = useComposer(id, read.data, scrollRef);
  // The panel is no screen of its own, so a browser's Back would take it away unasked.
  const [draft] = useNoteDraft(id);
  useBackInSheet(useIsFocused() && isStarted(draft), onClose);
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
      {composer}
    </Column>
  );
}
