import { Refusal } from '@gig/core/errors';
import { taskForm, typedDue, type CheckedTask, type TypedTask } from '@gig/core/tasks/form';
import { editBetween } from '@gig/core/tasks/rules';
import { priorities, type NewTask, type Task } from '@gig/core/tasks/schemas';
import { EVERY_DAY, scheduleEditBetween, type Series } from '@gig/core/tasks/series';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ChipsField, PickerField, TextField, ToggleField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches';
import { now, useZone } from '../../services/clock';
import { changeSeries, createSeries, createTask, submitEdit } from '../../services/taskWrites';
import { useAssigneeOptions } from './assigneeOptions';
import { ChecklistField, DueFields, ScheduleFields } from './editorFields';
import { ChangesSince } from './History';

/** With none of the first three, it is a new task. */
export interface Editing {
  /** As it was when the editor opened. Saving is checked against that version. */
  task?: Task;
  series?: Series;
  copyOf?: Task;
  defaults?: Partial<TypedTask>;
}

interface Props extends Editing {
  latestVersion?: number;
  /** For a new task that was not accepted: why, and what saves it in place of a second one. */
  mending?: { reason?: string; onSave: (fields: NewTask) => Promise<void> };
  footer?: ReactNode;
  onClose: () => void;
}

function initialValues({ task, series, copyOf, defaults }: Editing, zone: string): TypedTask {
  const from = task ?? series ?? copyOf;
  const copiedDueAt = copyOf?.dueAt && copyOf.dueAt > now() ? copyOf.dueAt : null;
  return {
    title: from?.title ?? '',
    description: from?.description ?? '',
    branchId: from?.branchId ?? null,
    assigneeIds: from?.assigneeIds ?? [],
    priority: from?.priority ?? 'normal',
    checklist: from?.checklist.map(({ id, text }) => ({ id, text })) ?? [],
    ...typedDue(task?.dueAt ?? copiedDueAt, zone),
    repeats: !!series,
    weekdays: series?.weekdays ?? EVERY_DAY,
    times: series?.times ?? ['09:00'],
    ...defaults,
  };
}

export function TaskEditor({ latestVersion, mending, footer, onClose, ...editing }: Props): ReactElement {
  const { t } = useTranslation();
  const { task, series } = editing;
  const zone = useZone();
  const branches = useManagedBranches();
  const [initial] = useState(() => initialValues(editing, zone));
  const [hasLost, setLost] = useState(false);

  async function saveEdit(opened: Task, values: CheckedTask): Promise<void> {
    // The form has no seconds, so a due time that was not touched is left out.
    const isDueKept = values.dueDay === initial.dueDay && values.dueTime === initial.dueTime;
    const edit = editBetween(opened, { ...values, dueAt: isDueKept ? undefined : values.dueAt });
    const version = hasLost ? (latestVersion ?? opened.version) : opened.version;
    if (Object.keys(edit).length === 0) return onClose();
    await submitEdit({ ...opened, version }, edit).then(onClose, (error: unknown) => {
      if (!(error instanceof Refusal) || error.code !== 'version_conflict') throw error;
      setLost(true);
    });
  }

  const form = useForm(taskForm(zone), initial, async (values) => {
    if (task) return saveEdit(task, values);
    const { dueDay, dueTime, dueAt, repeats, weekdays, times, ...work } = values;
    if (series)
      await changeSeries(series.id, { ...editBetween(series, work), ...scheduleEditBetween(series, values) });
    else if (mending) await mending.onSave({ ...work, dueAt });
    else {
      await (repeats ? createSeries({ ...work, weekdays, times }) : createTask({ ...work, dueAt }));
      showToast({ tone: 'success', title: t(repeats ? 'tasks.series.created' : 'tasks.created') });
    }
    return onClose();
  });
  const [branchId, dueDay, repeats] = useWatch({
    control: form.control,
    name: ['branchId', 'dueDay', 'repeats'],
  });
  const people = useAssigneeOptions(
    { branchId: branchId ?? undefined, day: repeats ? undefined : dueDay },
    initial.assigneeIds,
  );
  const isNew = !task && !series;
  const conflict = task && hasLost && (
    <Callout tone="warning" title={t('tasks.conflict.title')} message={t('tasks.conflict.editor')}>
      <ChangesSince taskId={task.id} version={task.version} />
    </Callout>
  );

  return (
    <FormSheet
      // Starts the sheet from its top again, where the conflict shows.
      key={String(hasLost)}
      form={form}
      title={t(
        task ? 'tasks.edit' : series ? 'tasks.series.edit' : repeats ? 'tasks.series.add' : 'tasks.add',
      )}
      subtitle={series && t('tasks.series.editHelp')}
      submitLabel={t(isNew ? 'tasks.create' : hasLost ? 'tasks.conflict.again' : 'common.save')}
      footer={footer}
      onClose={onClose}
    >
      {conflict}
      {!!mending?.reason && <Callout tone="info" message={mending.reason} />}
      <TextField
        form={form}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.form.titleHint')}
        autoFocus={isNew && !mending}
      />
      {(branches.length > 0 || !!(mending && initial.branchId)) && (
        <PickerField
          form={form}
          name="branchId"
          label={t('tasks.fields.branchId')}
          noneLabel={t('tasks.form.noBranch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {!repeats && <DueFields form={form} />}
      {isNew && !mending && (
        <ToggleField
          form={form}
          name="repeats"
          label={t('tasks.form.repeats')}
          help={repeats ? t('tasks.form.repeatsHelp') : undefined}
        />
      )}
      {repeats && <ScheduleFields form={form} />}
      <PickerField
        form={form}
        name="assigneeIds"
        label={t('tasks.fields.assigneeIds')}
        noneLabel={t('tasks.unassigned')}
        options={people}
        multiple
      />
      <ChipsField
        form={form}
        name="priority"
        label={t('tasks.fields.priority')}
        choices={priorities.map((value) => ({ value, label: t(`tasks.priority.${value}`) }))}
      />
      <TextField form={form} name="description" label={t('tasks.fields.description')} multiline />
      <ChecklistField form={form} />
    </FormSheet>
  );
}
