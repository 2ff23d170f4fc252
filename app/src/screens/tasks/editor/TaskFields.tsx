import type { TypedTask } from '@gig/core/tasks/form';
import { priorities, type Task } from '@gig/core/tasks/schemas';
import { EVERY_DAY, type Series } from '@gig/core/tasks/series';
import { withoutTicks } from '@gig/core/tasks/steps';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, PickerField, TextField, ToggleField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { useManagedBranches } from '../../../services/branches/branches';
import { useAssigneeOptions } from './assigneeOptions';
import { ChecklistField, DueFields } from './editorFields';
import { ScheduleFields } from './ScheduleFields';

/** What the fields hold for this work, or for none, with no due time and no repeat. */
export function typedWork(from: Task | Series | undefined): TypedTask {
  return {
    title: from?.title ?? '',
    description: from?.description ?? '',
    branchId: from?.branchId ?? null,
    assigneeIds: from?.assigneeIds ?? [],
    priority: from?.priority ?? 'normal',
    checklist: withoutTicks(from?.checklist ?? []),
    dueDay: '',
    dueTime: '',
    repeats: false,
    weekdays: EVERY_DAY,
    times: ['09:00'],
  };
}

interface Props {
  form: Form<TypedTask>;
  initial: TypedTask;
  /** Nothing has been saved or sent yet, so it may still be made to repeat. */
  isFresh?: boolean;
  /** Offers to clear the branch, though there is no other to choose. */
  showsBranch?: boolean;
}

/** The fields that a task and a series share. */
export function TaskFields({ form, initial, isFresh, showsBranch }: Props): ReactElement {
  const { t } = useTranslation();
  const branches = useManagedBranches();
  const [branchId, dueDay, repeats] = useWatch({
    control: form.control,
    name: ['branchId', 'dueDay', 'repeats'],
  });
  const people = useAssigneeOptions(
    { branchId: branchId ?? undefined, day: repeats ? undefined : dueDay },
    initial.assigneeIds,
  );
  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.form.titleHint')}
        autoFocus={isFresh}
      />
      {(branches.length > 0 || showsBranch) && (
        <PickerField
          form={form}
          name="branchId"
          label={t('tasks.fields.branchId')}
          noneLabel={t('tasks.form.noBranch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {!repeats && <DueFields form={form} />}
      {isFresh && (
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
    </>
  );
}
