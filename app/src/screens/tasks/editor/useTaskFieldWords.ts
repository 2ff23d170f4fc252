import { hasRole } from '@gig/core/permissions';
import type { TaskFields } from '@gig/core/tasks/edits';
import { useTranslation } from 'react-i18next';
import type { FieldWords } from '../../../components/form/ClashChoice';
import { formatMoment, joinFacts } from '../../../locales/format';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useMembership } from '../../../stores/session';
import { demandLabels, windowLabel } from './describeDemands';

/** How the fields of a task or a series read, where an edit of them is shown. */
export function useTaskFieldWords(): Required<FieldWords<TaskFields>> {
  const { t } = useTranslation();
  const zone = useZone();
  const mayEdit = hasRole(useMembership(), 'manager');
  const { data: members = [] } = useMembers(mayEdit);
  const { data: branches = [] } = useBranches(mayEdit);
  const labelOf = usePersonLabels(members);
  function nameOf(id: string): string {
    const member = members.find((each) => each.id === id);
    return member ? labelOf(member) : t('notices.somebody');
  }
  return {
    title: { label: t('tasks.fields.title') },
    description: { label: t('tasks.fields.description') },
    branchId: {
      label: t('tasks.fields.branchId'),
      show: (id) => branches.find((branch) => branch.id === id)?.name ?? t('tasks.form.noBranch'),
    },
    assigneeIds: {
      label: t('tasks.fields.assigneeIds'),
      show: (ids) => ids.map(nameOf).join(', ') || t('tasks.unassigned'),
    },
    priority: { label: t('tasks.fields.priority'), show: (priority) => t(`tasks.priority.${priority}`) },
    dueAt: {
      label: t('tasks.fields.dueAt'),
      show: (dueAt) => (dueAt ? formatMoment(dueAt, zone) : t('tasks.due.undated')),
    },
    windowMin: { label: t('tasks.fields.windowMin'), show: windowLabel },
    checklist: {
      label: t('tasks.fields.checklist'),
      show: (steps) =>
        steps.map((step, index) => `${index + 1}. ${joinFacts(step.text, ...demandLabels(step))}`).join('\n'),
    },
  };
}
