import { newProblem, priorities, type TaskSelection } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChipsField, TextField } from '../../../components/form/fields';
import { Submit } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { go } from '../../../navigation/go';
import type { DraftPhoto } from '../../../services/photos/uploads';
import { reportProblem } from '../../../services/tasks/problems';
import { useTasks, useWithOwnWrites } from '../../../services/tasks/queries';
import { useConnection } from '../../../stores/connection';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { PhotosField, saveWithPhotos } from '../../photos';
import { useNameOf } from '../describe';
import { TaskCard } from '../TaskCard';

const PROBLEMS: TaskSelection = { only: 'problems' };
const REPORTS_SHOWN = 10;
const problemForm = newProblem.pick({ text: true, priority: true });

function OwnReports(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useMembership();
  const nameOf = useNameOf();
  const { data, unseen } = useTasks(PROBLEMS);
  // With no list at hand, the unsent ones still show.
  const unsent = useWithOwnWrites([], unseen, PROBLEMS);
  const reports = (data ?? unsent ?? [])
    .filter(({ reportedBy }) => reportedBy === member.id)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    .slice(0, REPORTS_SHOWN);
  if (reports.length === 0) return null;
  return (
    <Section title={t('tasks.report.yours')}>
      {reports.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          nameOf={nameOf}
          onPress={() => go('tasks.detail', { id: task.id })}
        />
      ))}
    </Section>
  );
}

export function ProblemScreen(): ReactElement {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState<readonly DraftPhoto[]>([]);
  const form = useForm(problemForm, { text: '', priority: 'normal' }, async (problem) => {
    await saveWithPhotos(photos, async () => ({ ...(await reportProblem(problem)), isNew: true }));
    clear();
    const isOffline = !!useConnection.getState().trouble;
    showToast({ title: t(isOffline ? 'tasks.report.saved' : 'tasks.report.sent') });
  });
  function clear(): void {
    form.reset();
    setPhotos([]);
  }
  const text = useWatch({ control: form.control, name: 'text' });
  const question = useLeaveGuard(!!text.trim() || photos.length > 0, clear);

  return (
    <Screen narrow title={t('tasks.reportProblem')} subtitle={t('tasks.report.subtitle')}>
      <Card style={{ gap: space.lg }}>
        <TextField form={form} name="text" label={t('tasks.report.text')} multiline />
        <PhotosField photos={photos} onChange={setPhotos} />
        <ChipsField
          form={form}
          name="priority"
          label={t('tasks.report.urgency')}
          choices={priorities.map((value) => ({ value, label: t(`tasks.report.urgencies.${value}`) }))}
        />
        <Submit guarded form={form} submitLabel={t('tasks.report.send')} />
      </Card>
      <OwnReports />
      {question}
    </Screen>
  );
}
