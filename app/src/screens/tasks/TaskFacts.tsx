import { timingOf } from '@gig/core/tasks/proof';
import { isFinished } from '@gig/core/tasks/rules';
import type { NamedTask } from '@gig/core/tasks/schemas';
import { isMissed, isOverdue } from '@gig/core/tasks/selection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconNote } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { joinFacts } from '../../locales/format';
import { nameOtherZone } from '../../locales/zones';
import { useNow } from '../../services/clock';
import { useMembership } from '../../stores/session';
import type { Tone } from '../../theme/palette';
import { toneOf } from '../../theme/tones';
import { assigneesLabel, dueLabel, timeLabel, zoneOfTask, type NameOf } from './describe';

export interface TaskFact {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

type FactName =
  | 'status'
  | 'timing'
  | 'passed'
  | 'problem'
  | 'address'
  | 'priority'
  | 'due'
  | 'assignees'
  | 'branch'
  | 'progress'
  | 'repeats';

/** A fact that would be no news, such as normal priority or one's own name, is left out. */
export function useTaskFacts(task: NamedTask, nameOf: NameOf): Record<FactName, TaskFact | undefined> {
  const { t } = useTranslation();
  const { organisation, member } = useMembership();
  const now = useNow();
  const { status, priority, assigneeIds, branchId, checklist } = task;
  const standing = isMissed(task) ? 'missed' : status;
  const zone = zoneOfTask(task, organisation);
  const due = task.dueAt && joinFacts(dueLabel(task, now, zone), nameOtherZone(zone, organisation.timeZone));
  const [done, total] = [checklist.filter(({ doneAt }) => doneAt).length, checklist.length];
  const timing = timingOf(task);
  const fact = (label: string | false | null, icon: IconName, tone?: Tone): TaskFact | undefined =>
    label ? { label, icon, tone } : undefined;
  return {
    status: { label: t(`tasks.status.${standing}`), tone: toneOf.task[standing] },
    timing: fact(
      timing &&
        task.finishedAt &&
        t(`tasks.timing.${timing}`, { when: timeLabel(task.finishedAt, task.dueAt, zone) }),
      'timer-outline',
      timing === 'on_time' ? 'success' : 'warning',
    ),
    passed: fact(task.passed && t('tasks.passed'), 'shield-checkmark-outline', 'warning'),
    problem: fact(task.reportedBy && t('tasks.problem'), 'warning-outline', 'warning'),
    priority: fact(
      priority !== 'normal' && t(`tasks.priority.${priority}`),
      'flag-outline',
      toneOf.priority[priority],
    ),
    due: fact(due, 'time-outline', isOverdue(task, now) ? 'danger' : undefined),
    assignees: fact(
      assigneeIds.join() !== member.id && assigneesLabel(task, nameOf),
      assigneeIds.length > 1 ? 'people-outline' : 'person-outline',
      assigneeIds.length === 0 && !isFinished(status) ? 'warning' : undefined,
    ),
    branch: fact(
      organisation.modules.branches && branchId && nameOf(branchId, task.names),
      'business-outline',
    ),
    address: fact(organisation.modules.branches && (task.address ?? null), 'location-outline'),
    progress: fact(
      total > 0 && t('tasks.progress', { done, total }),
      'checkbox-outline',
      done === total ? 'success' : undefined,
    ),
    repeats: fact(task.seriesId && t('tasks.repeats'), 'repeat-outline'),
  };
}

interface Props {
  facts: (TaskFact | undefined)[];
}

export function FactChips({ facts }: Props): ReactElement {
  return <>{facts.map((fact, place) => fact && <Chip key={place} {...fact} />)}</>;
}

export function FactNotes({ facts }: Props): ReactElement {
  return <>{facts.map((fact, place) => fact && <IconNote key={place} {...fact} ink={fact.tone} />)}</>;
}
