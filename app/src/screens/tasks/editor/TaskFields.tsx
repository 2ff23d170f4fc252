import { readDueAt, typedSchedule, type TypedTask } from '@gig/core/tasks/form';
import { priorities, type Task } from '@gig/core/tasks/schemas';
import { EVERY_DAY, type Series } from '@gig/core/tasks/series';
import { withoutTicks } from '@gig/core/tasks/steps';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, PickerField, TextField, ToggleField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { useManagedBranches, useZoneOfBranch } from '../../../services/branches/branches';
import { useAssigneeHints } from '../../../services/tasks/queries';
import { useAssigneeOptions } from './assigneeOptions';
import { ChecklistField, DueFields, WindowField } from './editorFields';
import { ScheduleFields } from './ScheduleFields';

/** What the fields hold for this work, or for none, with no due time and no repeat. */
export function typedWork(from: Task | Series | undefined): TypedTask {
  return {
    title: from?.title ?? '',
    description: from?.description ?? '',
    branchId: from?.branchId ?? null,
    assigneeIds: from?.assigneeIds ?? [],
    priority: from?.priority ?? 'normal',
    windowMin: from?.windowMin ?? null,
    checklist: withoutTicks(from?.checklist ?? []),
    dueDay: '',
    dueTime: '',
    repeats: false,
    toOnShift: false,
    ...typedSchedule({
      weekdays: EVERY_DAY,
      times: ['09:00'],
      everyWeeks: 1,
      monthDay: null,
      startsOn: null,
    }),
  };
}

interface Props extends PropsWithChildren {
  form: Form<TypedTask>;
  initial: TypedTask;
  /** Nothing has been saved or sent yet, so it may still be made to repeat. */
  isFresh?: boolean;
  /** Offers to clear the branch, though there is no other to choose. */
  showsBranch?: boolean;
}

/** Only an organisation that plans shifts is asked. */
function OnShiftField({
  form,
  branchId,
  isOn,
}: Pick<Props, 'form'> & { branchId: string | null; isOn: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const hints = useAssigneeHints({ branchId: branchId ?? undefined });
  if (!hints?.onShiftIds && !isOn) return null;
  const help = isOn ? t('tasks.form.toOnShiftHelp') : undefined;
  return <ToggleField form={form} name="toOnShift" label={t('tasks.form.toOnShift')} help={help} />;
}

/** The fields that a task and a series share. Its children follow the description. */
export function TaskFields({ form, initial, isFresh, showsBranch, children }: Props): ReactElement {
  const { t } = useTranslation();
  const branches = useManagedBranches();
  const [branchId, dueDay, dueTime, repeats, toOnShift] = useWatch({
    control: form.control,
    name: ['branchId', 'dueDay', 'dueTime', 'repeats', 'toOnShift'],
  });
  const zone = useZoneOfBranch()(branchId);
  const due = repeats ? {} : { day: dueDay, at: readDueAt({ dueDay, dueTime }, zone) ?? undefined };
  const people = useAssigneeOptions({ branchId: branchId ?? undefined, ...due }, initial.assigneeIds);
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
      {!repeats && <DueFields form={form} zone={zone} />}
      {isFresh && (
        <ToggleField
          form={form}
          name="repeats"
          label={t('tasks.form.repeats')}
          help={repeats ? t('tasks.form.repeatsHelp') : undefined}
        />
      )}
      {repeats && <ScheduleFields form={form} zone={zone} />}
      {(repeats || !!dueTime || !!initial.windowMin) && <WindowField form={form} />}
      {repeats && <OnShiftField form={form} branchId={branchId} isOn={toOnShift} />}
      <PickerField
        form={form}
        name="assigneeIds"
        label={t('tasks.fields.assigneeIds')}
        noneLabel={t(repeats && toOnShift ? 'tasks.form.nobodyElse' : 'tasks.unassigned')}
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
      {children}
      <ChecklistField form={form} />
    </>
  );
}
