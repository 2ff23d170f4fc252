import { Refusal } from '@gig/core/errors';
import { taskForm, typedDue, type CheckedTask, type TypedTask } from '@gig/core/tasks/form';
import { editBetween } from '@gig/core/tasks/rules';
import type { NewTask, Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches';
import { now, useZone } from '../../services/clock';
import { createSeries, createTask, submitEdit } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { ChangesSince } from './History';
import { TaskFields, typedWork } from './TaskFields';

/** With neither of the first two, it is a new task. */
export interface Editing {
  /** As it was when the editor opened. Saving is checked against that version. */
  task?: Task;
  copyOf?: Task;
  defaults?: Partial<TypedTask>;
}

interface Props extends Editing {
  latestVersion?: number;
  /** For a new task that was not accepted: why, and what saves it in place of a second one. */
  mending?: { reason?: string; onSave: (fields: NewTask) => Promise<void> };
  onClose: () => void;
}

function initialValues(
  { task, copyOf, defaults }: Editing,
  zone: string,
  onlyBranchId: string | null,
): TypedTask {
  const from = task ?? copyOf;
  const copiedDueAt = copyOf?.dueAt && copyOf.dueAt > now() ? copyOf.dueAt : null;
  const values = { ...typedWork(from), ...typedDue(task?.dueAt ?? copiedDueAt, zone), ...defaults };
  return from ? values : { ...values, branchId: values.branchId ?? onlyBranchId };
}

/** New work starts at the one branch that somebody runs, as with none every manager would see it. */
function useOnlyBranchId(): string | null {
  const { member, organisation } = useMembership();
  const managed = useManagedBranches();
  // A manager's are known before the list of branches has loaded.
  const ids =
    member.role === 'manager' && organisation.modules.branches
      ? member.branchIds
      : managed.map(({ id }) => id);
  return (ids.length === 1 && ids[0]) || null;
}

export function TaskEditor({ latestVersion, mending, onClose, ...editing }: Props): ReactElement {
  const { t } = useTranslation();
  const { task } = editing;
  const zone = useZone();
  const onlyBranchId = useOnlyBranchId();
  const [initial] = useState(() => initialValues(editing, zone, mending ? null : onlyBranchId));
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
    if (mending) await mending.onSave({ ...work, dueAt });
    else {
      await (repeats ? createSeries({ ...work, weekdays, times }) : createTask({ ...work, dueAt }));
      showToast({ tone: 'success', title: t(repeats ? 'tasks.series.created' : 'tasks.created') });
    }
    return onClose();
  });
  const repeats = useWatch({ control: form.control, name: 'repeats' });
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
      title={t(task ? 'tasks.edit' : repeats ? 'tasks.series.add' : 'tasks.add')}
      submitLabel={t(!task ? 'tasks.create' : hasLost ? 'tasks.conflict.again' : 'common.save')}
      onClose={onClose}
    >
      {conflict}
      {!!mending?.reason && <Callout tone="info" message={mending.reason} />}
      <TaskFields
        form={form}
        initial={initial}
        isFresh={!task && !mending}
        showsBranch={!!(mending && initial.branchId)}
      />
    </FormSheet>
  );
}
