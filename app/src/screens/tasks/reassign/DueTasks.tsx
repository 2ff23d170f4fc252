import type { LeaveRequest } from '@gig/core/leave/schemas';
import type { Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../locales/format';
import { useZone } from '../../../services/clock';
import { useTasks } from '../../../services/tasks/queries';
import { useMembership } from '../../../stores/session';
import { ReassignSheet } from './ReassignSheet';

const MAX_NAMED = 5;

interface Props {
  request: LeaveRequest;
}

function DueTaskList({ request: { memberId, startDate, endDate } }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const due = useTasks(
    { status: 'unfinished', assigneeId: memberId, from: startDate, to: endDate },
    { all: true },
  );
  const [moving, setMoving] = useState<readonly Task[]>();

  const drawTask = (task: Task): ReactElement => (
    <ListRow
      key={task.id}
      title={task.title}
      subtitle={task.dueAt ? formatMoment(task.dueAt, zone) : undefined}
      trailing={
        <Button
          kind="soft"
          size="small"
          label={t('tasks.dueOnLeave.reassign')}
          spokenLabel={t('tasks.dueOnLeave.reassignOne', { title: task.title })}
          onPress={() => setMoving([task])}
        />
      }
    />
  );

  return (
    <Section title={t('tasks.dueOnLeave.title')}>
      <Loaded from={due}>
        {(tasks) =>
          tasks.length === 0 ? (
            <Text variant="secondary">{t('tasks.dueOnLeave.none')}</Text>
          ) : (
            <GroupedList>
              {tasks.slice(0, MAX_NAMED).map(drawTask)}
              {tasks.length > 1 && (
                <Button
                  kind="plain"
                  label={t('tasks.dueOnLeave.reassignAll', { count: tasks.length })}
                  onPress={() => setMoving(tasks)}
                />
              )}
            </GroupedList>
          )
        }
      </Loaded>
      {moving && (
        <ReassignSheet tasks={moving} fromMemberId={memberId} onClose={() => setMoving(undefined)} />
      )}
    </Section>
  );
}

/** The person's unfinished tasks that fall due while they would be away. */
export function DueTasks({ request }: Props): ReactElement | null {
  return useMembership().organisation.modules.tasks ? <DueTaskList request={request} /> : null;
}
