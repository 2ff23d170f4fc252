import type { NamedTask } from '@gig/core/tasks/schemas';
import { TASKS_ON_HOME } from '@gig/core/tasks/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { KeyFigure } from '../../components/KeyFigure';
import { Section } from '../../components/layout';
import { formatCount } from '../../locales/counts';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useHome } from '../../services/home';
import { useWithOwnWrites } from '../../services/tasks/queries';
import { useMembership } from '../../stores/session';
import { ReportButton } from './problem/ReportButton';
import { RefusedEdits } from './RefusedEdits';
import { TaskCard } from './TaskCard';
import { useNameOf } from './describe';

const openTask = (id: string): void => go('tasks.detail', { id });
const openOverdue = (): void => go('tasks.main', { due: 'overdue' });

function Figures(): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useHome().data?.tasks;
  if (!tasks) return null;
  return tasks.overdue ? (
    <KeyFigure
      icon="alarm-outline"
      tone="pink"
      figure={formatCount(tasks.overdue.count)}
      name={t('tasks.home.overdue')}
      onPress={openOverdue}
    />
  ) : (
    <KeyFigure
      icon="checkbox-outline"
      tone="green"
      figure={formatCount(tasks.today.count)}
      name={t('tasks.home.today')}
      onPress={() => go('tasks.main', { due: 'today' })}
    />
  );
}

interface FewProps {
  title: string;
  items?: NamedTask[];
  count?: number;
  onSeeAll: () => void;
}

function FirstFew({ title, items = [], count = 0, onSeeAll }: FewProps): ReactElement | null {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((task) => (
        <TaskCard key={task.id} task={task} nameOf={nameOf} onPress={() => openTask(task.id)} />
      ))}
      {count > TASKS_ON_HOME && (
        <Button
          kind="soft"
          label={t('tasks.home.seeAll', { figure: formatCount(count) })}
          onPress={onSeeAll}
        />
      )}
    </Section>
  );
}

function List(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data, unseen } = useHome();
  const { today, overdue } = data?.tasks ?? {};
  const own = useWithOwnWrites(today?.items, unseen, { due: 'today', assigneeId: member.id });
  const late = useWithOwnWrites(overdue?.items, unseen, { due: 'overdue' });
  return (
    <>
      <RefusedEdits onOpen={openTask} />
      <FirstFew
        title={t('tasks.home.today')}
        items={own}
        count={today?.count}
        onSeeAll={() => go('tasks.main', { due: 'today', assignee: member.id })}
      />
      <FirstFew title={t('tasks.overdue')} items={late} count={overdue?.count} onSeeAll={openOverdue} />
      {member.role === 'worker' && <ReportButton />}
    </>
  );
}

export const tasksHomeParts: HomeParts = {
  order: 30,
  Figures,
  List,
  pendingActions: ({ tasks }) => [
    {
      title: t('tasks.home.problems'),
      count: tasks?.problemCount ?? 0,
      icon: 'warning-outline',
      tone: 'warning',
      onPress: () => go('tasks.main', { status: 'open', assignee: 'none', only: 'problems' }),
    },
    {
      title: t('tasks.home.blocked'),
      count: tasks?.blockedCount ?? 0,
      icon: 'hand-left-outline',
      tone: 'warning',
      onPress: () => go('tasks.main', { status: 'blocked' }),
    },
  ],
};
