import type { Task } from '@gig/core/tasks/schemas';
import type { Step } from '@gig/core/tasks/steps';
import { useTranslation } from 'react-i18next';
import type { FieldWords } from '../../components/form/ClashChoice';
import { assigneesLabel, useNameOf } from './wording';

type Work = Pick<Task, 'title' | 'description' | 'branchId' | 'priority' | 'assigneeIds'> & {
  checklist: Step[];
};

/** How a clash words the fields that a task and a series share. */
export function useWorkWords(): FieldWords<Work> {
  const { t } = useTranslation();
  const nameOf = useNameOf({ forSeries: true });
  return {
    title: { label: t('tasks.fields.title') },
    description: { label: t('tasks.fields.description') },
    branchId: {
      label: t('tasks.fields.branchId'),
      show: (id) => (id ? nameOf(id) : t('tasks.form.noBranch')),
    },
    priority: { label: t('tasks.fields.priority'), show: (priority) => t(`tasks.priority.${priority}`) },
    assigneeIds: {
      label: t('tasks.fields.assigneeIds'),
      show: (assigneeIds) => assigneesLabel({ assigneeIds }, nameOf),
    },
    checklist: {
      label: t('tasks.fields.checklist'),
      show: (steps) => steps.map(({ text }) => text).join('\n'),
    },
  };
}
