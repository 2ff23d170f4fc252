import { Refusal } from '@gig/core/errors';
import type { NamedTask, NamedTaskEvent } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/GroupedList';
import { Column, Row, Section } from '../../../components/layout';
import { Slot } from '../../../components/Slot';
import { EmptyState, Loaded, NotLoaded } from '../../../components/states';
import { SyncMark } from '../../../components/SyncMark';
import { Heading, Text } from '../../../components/Text';
import type { Loadable } from '../../../services/api';
import { useTaskHistory } from '../../../services/tasks/queries';
import { PhotoButtons, PhotoStrip } from '../../photos';
import { Checklist } from './Checklist';
import { TaskConflict } from './Conflicts';
import { HistoryEntry } from './History';
import { StatusButtons } from './StatusButtons';
import { useTaskPhotos, type TaskPhotos } from './useTaskPhotos';
import { windowLabel } from '../editor/describeDemands';
import { FactChips, useTaskFacts } from '../TaskFacts';
import { assigneesLabel, iconOfStatus, useNameOf, type NameOf } from '../describe';

interface Shown {
  task: NamedTask;
  nameOf: NameOf;
  photos: TaskPhotos;
}

function Summary({
  task,
  nameOf,
  photos,
  history = [],
}: Shown & { history?: NamedTaskEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { status, timing, passed, problem, priority, due, branch, address, repeats } = useTaskFacts(
    task,
    nameOf,
  );
  const lastMove = history.filter(({ kind }) => kind === 'status').at(-1);
  const isBlock = lastMove?.changes.some(({ field, to }) => field === 'status' && to === 'blocked');
  return (
    <Card>
      <Heading level={2} variant="heroTitle">
        {task.title}
      </Heading>
      <Row wrap gap="xs" aria-live="polite">
        <FactChips facts={[status, timing, passed, problem, priority, due, repeats]} />
        <SyncMark subject={task.id} />
      </Row>
      {!!task.description && <Text selectable>{task.description}</Text>}
      <PhotoStrip photos={photos.at('instructions')} />
      <Column gap="xs">
        <Fact label={t('tasks.fields.assigneeIds')} value={assigneesLabel(task, nameOf)} />
        {branch && <Fact label={t('tasks.fields.branchId')} value={branch.label} />}
        {address && <Fact label={t('tasks.address')} value={address.label} />}
        {!!task.windowMin && <Fact label={t('tasks.fields.windowMin')} value={windowLabel(task.windowMin)} />}
        {!!task.reportedBy && (
          <Fact label={t('tasks.report.by')} value={nameOf(task.reportedBy, task.names)} />
        )}
      </Column>
      {task.lapsed && <Callout tone="info" message={t('tasks.series.lapsed')} />}
      {task.status === 'blocked' && isBlock && !!lastMove?.text && (
        <Callout tone="warning" icon={iconOfStatus.blocked} message={lastMove.text} />
      )}
      <StatusButtons task={task} />
    </Card>
  );
}

function OwnPhotos({ photos }: Pick<Shown, 'photos'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('photos.heading')}>
      <PhotoStrip photos={photos.at('task')} />
      {photos.isOutOfReach && <Text variant="secondary">{t('photos.notListed')}</Text>}
      <PhotoButtons room={photos.room} onPicked={photos.add} />
    </Section>
  );
}

function Details({ task }: { task: NamedTask }): ReactElement {
  const { t } = useTranslation();
  const history = useTaskHistory(task.id);
  const shown = { task, nameOf: useNameOf(), photos: useTaskPhotos(task, history.data) };
  return (
    <>
      <Summary {...shown} history={history.data} />
      {task.checklist.length > 0 && <Checklist {...shown} />}
      <OwnPhotos photos={shown.photos} />
      <Slot name="tasks.aboveHistory" props={{ task }} />
      <Section title={t('tasks.history.title')}>
        <Loaded from={history}>
          {(events) =>
            events.map((event) => (
              <HistoryEntry key={event.id} event={event} isProblem={!!task.reportedBy}>
                <PhotoStrip photos={shown.photos.at(event.id)} />
              </HistoryEntry>
            ))
          }
        </Loaded>
      </Section>
    </>
  );
}

export function TaskBody({ id, read }: { id: string; read: Loadable<NamedTask> }): ReactElement {
  const { t } = useTranslation();
  const task = read.data;
  return (
    <>
      <TaskConflict id={id} task={task} />
      {task ? (
        <Details task={task} />
      ) : read.error instanceof Refusal && read.error.code === 'not_found' ? (
        <EmptyState icon="eye-off-outline" hint={t('tasks.gone')} />
      ) : (
        <NotLoaded error={read.error} retry={read.retry} />
      )}
    </>
  );
}
