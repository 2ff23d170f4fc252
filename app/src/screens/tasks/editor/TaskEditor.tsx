import { fieldsOf, taskMerges, type TaskFields as Fields } from '@gig/core/tasks/edits';
import { taskForm, typedDue, type TypedTask } from '@gig/core/tasks/form';
import type { NamedTask, NewTask, Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { useManagedBranches, useZoneOfBranch } from '../../../services/branches/branches';
import { now } from '../../../services/clock';
import type { DraftPhoto } from '../../../services/photos/uploads';
import { createSeries } from '../../../services/tasks/series';
import { createTask, submitEdit } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { InstructionPhotosField, saveWithPhotos } from '../../photos';
import { useTaskFieldWords } from './useTaskFieldWords';
import { TaskFields, typedWork } from './TaskFields';

/** With neither of the first two, it is a new task. */
export interface Editing {
  /** As it was when the editor opened. */
  task?: Task & Pick<NamedTask, 'timeZone'>;
  copyOf?: Task & Pick<NamedTask, 'timeZone'>;
  defaults?: Partial<TypedTask>;
}

interface Props extends Editing {
  /** For a new task that was not accepted: why, and what saves it in place of a second one. */
  fixing?: { reason?: string; onSave: (fields: NewTask) => Promise<void> };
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

export function TaskEditor({ fixing, onClose, ...editing }: Props): ReactElement {
  const { t } = useTranslation();
  const { task } = editing;
  const zoneAt = useZoneOfBranch();
  const from = task ?? editing.copyOf;
  // The branches may not have loaded yet, so a task brings its branch's zone along.
  const zoneOfWork = (branchId: string | null): string =>
    (branchId === from?.branchId && from.timeZone) || zoneAt(branchId);
  const onlyBranchId = useOnlyBranchId();
  const [initial] = useState(() =>
    initialValues(editing, zoneOfWork(from?.branchId ?? null), fixing ? null : onlyBranchId),
  );
  const { save, clash } = useEdit<Fields>(
    task ? fieldsOf(task) : { ...initial, dueAt: null, windowMin: null },
    useTaskFieldWords(),
    taskMerges,
  );
  const [photos, setPhotos] = useState<readonly DraftPhoto[]>([]);

  const form = useForm(taskForm(zoneOfWork), initial, async (values) => {
    const { work, dueDay, dueTime, dueAt, repeat } = values;
    const instructions = { title: work.title, place: { instructions: 'true' } } as const;
    if (task) {
      // The form has no seconds, so a due time that was not touched stays as it is.
      const isDueKept =
        dueDay === initial.dueDay &&
        dueTime === initial.dueTime &&
        zoneOfWork(work.branchId) === zoneOfWork(task.branchId);
      const fields = {
        ...work,
        assigneeIds: [...work.assigneeIds].sort(),
        dueAt: isDueKept ? task.dueAt : dueAt,
      };
      await saveWithPhotos(photos, async () => {
        await save(fields, (edit) => submitEdit(task, edit));
        return { ...instructions, id: task.id };
      });
    } else if (fixing) await fixing.onSave({ ...work, dueAt });
    else {
      await saveWithPhotos(photos, async () =>
        repeat
          ? { id: (await createSeries({ ...work, ...repeat })).id, title: work.title, isSeries: true }
          : { ...instructions, ...(await createTask({ ...work, dueAt })), isNew: true },
      );
      showToast({ tone: 'success', title: t(repeat ? 'tasks.series.created' : 'tasks.created') });
    }
    onClose();
  });
  const repeats = useWatch({ control: form.control, name: 'repeats' });

  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.edit' : repeats ? 'tasks.series.add' : 'tasks.add')}
      submitLabel={t(task ? 'common.save' : 'tasks.create')}
      clash={clash && { ...clash, title: t('tasks.conflict.title') }}
      dirty={photos.length > 0}
      onClose={onClose}
    >
      {!!fixing?.reason && <Callout tone="info" message={fixing.reason} />}
      <TaskFields
        form={form}
        initial={initial}
        isFresh={!task && !fixing}
        showsBranch={!!(fixing && initial.branchId)}
      >
        {!fixing && <InstructionPhotosField album={task} photos={photos} onChange={setPhotos} />}
      </TaskFields>
    </FormSheet>
  );
}
