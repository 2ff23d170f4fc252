import { invalidField } from '@gig/core/errors';
import { inNameOrder } from '@gig/core/names';
import { tasksMessages } from '@gig/core/tasks/messages';
import { workFields, type HintQuery, type Names, type Task } from '@gig/core/tasks/schemas';
import { dayIn } from '@gig/core/zone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/form/Field';
import { Submit } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { OptionList } from '../../../components/PickerSheet';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useZone } from '../../../services/clock';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useAssigneeOptions } from '../editor/assigneeOptions';
import { useChangeMany } from './useChangeMany';

/** Stands for all of a task's assignees. */
const EVERYBODY = 'everybody';
const successors = workFields.pick({ assigneeIds: true });

interface NewAssigneesProps {
  title: string;
  subtitle?: string;
  hints?: HintQuery;
  fromMemberId?: string;
  /** A question that comes first. */
  children?: ReactNode;
  /** It is for this to close the sheet. */
  onChoose: (assigneeIds: string[]) => Promise<void>;
  onClose: () => void;
}

/** Asks who takes some work over. */
export function NewAssigneesSheet({
  hints = {},
  fromMemberId,
  onChoose,
  children,
  ...sheet
}: NewAssigneesProps): ReactElement {
  const { t } = useTranslation();
  const options = useAssigneeOptions(hints).filter(({ value }) => value !== fromMemberId);
  const form = useForm(successors, { assigneeIds: [] }, ({ assigneeIds }) =>
    onChoose(assigneeIds.filter((id) => id !== fromMemberId)),
  );
  const { field, fieldState } = useController({ control: form.control, name: 'assigneeIds' });
  const names = options.filter(({ value }) => field.value.includes(value)).map(({ label }) => label);
  const footer = (
    <>
      <Text variant="secondary" numberOfLines={2} aria-live="polite">
        {names.length > 0 ? t('tasks.bulk.goesTo', { names: names.join(', ') }) : t('tasks.bulk.toNobody')}
      </Text>
      <FieldError message={fieldState.error?.message} />
      <Submit form={form} submitLabel={sheet.title} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer} dirty={fieldState.isDirty}>
      {children}
      <OptionList
        multiple
        title={t('tasks.bulk.to')}
        options={options}
        selected={field.value}
        onChange={field.onChange}
      />
    </Sheet>
  );
}

function shared(values: (string | null)[]): string | undefined {
  return new Set(values).size === 1 ? (values[0] ?? undefined) : undefined;
}

type Listed = Task & { names?: Names };

function WhomToReplace({
  tasks,
  value,
  onChange,
}: {
  tasks: readonly Listed[];
  value: string | undefined;
  onChange: (value?: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  const labelOf = usePersonLabels(members);
  const people = [...new Set(tasks.flatMap(({ assigneeIds }) => assigneeIds))].map((id) => {
    const theirs = tasks.filter(({ assigneeIds }) => assigneeIds.includes(id));
    const member = members?.find((one) => one.id === id);
    return {
      value: id,
      label: member ? labelOf(member) : (theirs[0]?.names?.[id] ?? t('notices.somebody')),
      detail: t('tasks.bulk.onTasks', { count: theirs.length }),
    };
  });
  return (
    <>
      <Text variant="rowTitle">{t('tasks.bulk.from')}</Text>
      <OptionList
        title={t('tasks.bulk.from')}
        options={[
          { value: EVERYBODY, label: t('tasks.bulk.everybody') },
          ...inNameOrder(people, ({ label }) => label),
        ]}
        selected={value ? [value] : []}
        onChange={([chosen]) => onChange(chosen)}
      />
      <Text variant="rowTitle">{t('tasks.bulk.to')}</Text>
    </>
  );
}

interface Props {
  tasks: readonly Listed[];
  /** Only this person is replaced, and the other assignees stay. */
  fromMemberId?: string;
  /** The same, unless the person chooses otherwise. */
  suggestedId?: string;
  onDone?: () => void;
  onClose: () => void;
}

/** Where a task is shared, it asks whose place is taken. */
export function ReassignSheet({ tasks, fromMemberId, suggestedId, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { apply, report } = useChangeMany(tasks, () => {
    onClose();
    onDone?.();
  });
  const isAsked = !fromMemberId && tasks.some(({ assigneeIds }) => assigneeIds.length > 1);
  const [chosen, setChosen] = useState(fromMemberId ?? suggestedId ?? (isAsked ? undefined : EVERYBODY));
  const replacedId = chosen === EVERYBODY ? undefined : chosen;

  async function give(assigneeIds: string[]): Promise<void> {
    if (!chosen) throw invalidField('from', tasksMessages.chooseFrom);
    await apply({ assigneeIds, fromMemberId: replacedId });
  }

  return (
    report ?? (
      <NewAssigneesSheet
        title={t('tasks.bulk.reassign')}
        subtitle={tasks.length === 1 ? tasks[0]?.title : t('tasks.bulk.tasks', { count: tasks.length })}
        hints={{
          branchId: shared(tasks.map(({ branchId }) => branchId)),
          day: shared(tasks.map(({ dueAt }) => dueAt && dayIn(dueAt, zone))),
          at: shared(tasks.map(({ dueAt }) => dueAt)),
        }}
        fromMemberId={replacedId}
        onChoose={give}
        onClose={onClose}
      >
        {isAsked && <WhomToReplace tasks={tasks} value={chosen} onChange={setChosen} />}
      </NewAssigneesSheet>
    )
  );
}
