import { workFields, type BulkOutcome, type HintQuery, type Task } from '@gig/core/tasks/schemas';
import { dayIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { OptionList } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { ruleMessage, t } from '../../locales/i18n';
import { useZone } from '../../services/clock';
import { changeMany } from '../../services/taskWrites';
import { useAssigneeOptions } from './assigneeOptions';

const successors = workFields.pick({ assigneeIds: true });

export function showOutcome({ changedIds, skipped }: BulkOutcome): void {
  const changed = t('tasks.bulk.changed', { count: changedIds.length });
  if (skipped.length === 0) return showToast({ tone: 'success', title: changed });
  const reasons = [...new Set(skipped.map(({ message }) => ruleMessage(message)))];
  showToast({
    tone: 'warning',
    title: t('tasks.bulk.skipped', { count: skipped.length }),
    message: [...reasons, changed].join('\n'),
  });
}

interface GiveProps {
  title: string;
  subtitle?: string;
  hints?: HintQuery;
  fromMemberId?: string;
  onGive: (assigneeIds: string[]) => Promise<void>;
  onClose: () => void;
}

/** Asks who takes some work over. */
export function GiveSheet({ hints = {}, fromMemberId, onGive, ...sheet }: GiveProps): ReactElement {
  const { t } = useTranslation();
  const options = useAssigneeOptions(hints).filter(({ value }) => value !== fromMemberId);
  const form = useForm(successors, { assigneeIds: [] }, ({ assigneeIds }) =>
    onGive(assigneeIds).then(sheet.onClose),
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
    <Sheet {...sheet} footer={footer}>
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

interface Props {
  tasks: readonly Task[];
  /** Only this person is replaced, and the other assignees stay. */
  fromMemberId?: string;
  onDone?: () => void;
  onClose: () => void;
}

export function ReassignSheet({ tasks, fromMemberId, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  return (
    <GiveSheet
      title={t('tasks.bulk.reassign')}
      subtitle={tasks.length === 1 ? tasks[0]?.title : t('tasks.bulk.tasks', { count: tasks.length })}
      hints={{
        branchId: shared(tasks.map(({ branchId }) => branchId)),
        day: shared(tasks.map(({ dueAt }) => dueAt && dayIn(dueAt, zone))),
      }}
      fromMemberId={fromMemberId}
      onGive={(assigneeIds) =>
        changeMany(tasks, { assigneeIds, fromMemberId }).then(showOutcome).then(onDone)
      }
      onClose={onClose}
    />
  );
}
