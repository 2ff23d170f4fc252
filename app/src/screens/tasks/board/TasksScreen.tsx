import { hasRole } from '@gig/core/permissions';
import { isFinished } from '@gig/core/tasks/rules';
import {
  statusFilters,
  unfinishedStatuses,
  type NamedTask,
  type StatusFilter,
} from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../../components/Button';
import { StatusTabs } from '../../../components/Capsules';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { Column, Row } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states';
import { go, useScreenParams } from '../../../navigation/go';
import { useManagedBranches } from '../../../services/branches/branches';
import { useToday } from '../../../services/clock';
import { useTaskCounts, useTasks } from '../../../services/tasks/queries';
import { isStarted, useNoteDraft } from '../../../services/tasks/noteDrafts';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { PeoplePrefetch } from './PeoplePrefetch';
import { Board, CardStack } from './Board';
import { BulkBar } from './BulkBar';
import { ReportButton } from '../problem/ReportButton';
import { RefusedEdits } from '../RefusedEdits';
import { TaskCard } from '../TaskCard';
import { TaskPanel } from '../detail/TaskDetailScreen';
import { TaskEditor } from '../editor/TaskEditor';
import { TaskFilters, toFilter } from './TaskFilters';
import { useSelection } from './useSelection';
import { useNameOf } from '../describe';

const NO_FILTERS = {
  status: undefined,
  branch: undefined,
  assignee: undefined,
  due: undefined,
  date: undefined,
  only: undefined,
  search: undefined,
};

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const isManager = hasRole(useMembership(), 'manager');
  const { isDesktop } = useLayout();
  const [params, setParams] = useScreenParams<'tasks.main'>();
  const filter = toFilter(params, useToday());
  const chosenStatus = statusFilters.find((name) => name === params.status);
  const status = chosenStatus ?? 'unfinished';
  const counts = useTaskCounts(filter);
  const hasNone = !!counts && Object.values(counts).every((count) => count === 0);
  const hasBoard = isDesktop && isManager;
  const isBoard = hasBoard && !chosenStatus && !hasNone;
  const list = useTasks({ ...filter, status }, { enabled: !isBoard });
  const branches = useManagedBranches();
  const nameOf = useNameOf();
  const [isAdding, setAdding] = useState(false);
  const selection = useSelection({ ...filter, status });
  const selected = selection.tasks;
  const [draft, setDraft] = useNoteDraft(params.task);
  const [leaving, setLeaving] = useState<{ task: string | undefined }>();

  const showInPanel = (task?: string): void =>
    isStarted(draft) && task !== params.task ? setLeaving({ task }) : setParams({ task });
  const openTask = (id: string): void => (isDesktop ? showInPanel(id) : go('tasks.detail', { id }));
  const assigneeId = filter.assigneeId === 'none' ? undefined : filter.assigneeId;
  const countOf = (name: StatusFilter): number | undefined =>
    counts &&
    (name === 'unfinished' ? unfinishedStatuses.reduce((sum, each) => sum + counts[each], 0) : counts[name]);

  function drawCard(task: NamedTask): ReactElement {
    const isChecked = selected?.some(({ id }) => id === task.id);
    const checked = isFinished(task.status) && !isChecked ? undefined : isChecked;
    const onPress = (): void => (checked === undefined ? openTask(task.id) : selection.toggle(task));
    return (
      <TaskCard
        task={task}
        nameOf={nameOf}
        checked={checked}
        shape={isBoard ? 'lane' : isDesktop && !params.task ? 'row' : 'card'}
        current={task.id === params.task}
        onPress={onPress}
      />
    );
  }

  const add = { label: t('tasks.add'), onPress: () => setAdding(true) };
  const empty =
    status !== 'unfinished' || Object.values(filter).some(Boolean) ? (
      <EmptyState
        icon="search-outline"
        hint={t('tasks.noMatches')}
        action={{ label: t('tasks.clearFilters'), onPress: () => setParams(NO_FILTERS) }}
      />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        tone="green"
        hint={t(isManager && hasNone ? 'tasks.empty' : 'tasks.emptyOwn')}
        action={isManager ? add : { label: t('tasks.refresh'), onPress: list.retry }}
      />
    );
  const frame = {
    title: t('tasks.title'),
    action: isManager ? add : undefined,
    trailing: !isManager ? (
      <ReportButton size="small" />
    ) : (
      <>
        {hasBoard && (
          <HeaderButton
            icon={chosenStatus ? 'grid-outline' : 'list-outline'}
            label={t(chosenStatus ? 'tasks.showBoard' : 'tasks.showList')}
            onPress={() => setParams({ status: chosenStatus ? undefined : 'unfinished' })}
          />
        )}
        <HeaderButton
          icon="repeat-outline"
          label={t('tasks.series.title')}
          onPress={() => go('tasks.series')}
        />
        {!isFinished(status) && (
          <HeaderButton
            icon={selected ? 'close' : 'checkmark-done-outline'}
            kind={selected ? 'soft' : 'secondary'}
            label={t(selected ? 'tasks.bulk.stop' : 'tasks.bulk.start')}
            onPress={selected ? selection.stop : selection.start}
          />
        )}
      </>
    ),
    footer: selected && (
      <BulkBar
        tasks={selected}
        total={countOf(status)}
        assigneeId={assigneeId}
        onSelectAll={selection.selectAll}
        onDone={selection.stop}
      />
    ),
  };
  const controls = (
    <>
      <RefusedEdits onOpen={openTask} exceptId={isDesktop ? params.task : undefined} />
      <TaskFilters params={params} onChange={setParams} />
      {!isBoard && (
        <StatusTabs
          label={t('tasks.fields.status')}
          value={status}
          onChange={(value) => setParams({ status: value })}
          choices={statusFilters.map((value) => ({
            value,
            label: t(`tasks.status.${value}`),
            count: countOf(value),
            tone: value === 'unfinished' ? undefined : toneOf.task[value],
          }))}
        />
      )}
    </>
  );
  const defaults = {
    branchId: filter.branchId ?? (branches.length === 1 ? branches[0]?.id : null) ?? null,
    assigneeIds: assigneeId ? [assigneeId] : [],
  };

  return (
    <>
      {isDesktop ? (
        <Screen fill {...frame}>
          {controls}
          <Row grow gap="lg" align="stretch">
            <Column grow>
              {isBoard ? (
                <Board filter={filter} counts={counts} openId={params.task} drawCard={drawCard} />
              ) : (
                <CardStack list={list} drawCard={drawCard} empty={empty} />
              )}
            </Column>
            {!!params.task && <TaskPanel key={params.task} id={params.task} onClose={() => showInPanel()} />}
          </Row>
        </Screen>
      ) : (
        <ListScreen {...frame} list={list} renderItem={drawCard} empty={empty}>
          {controls}
        </ListScreen>
      )}
      {leaving && (
        <DiscardSheet
          onDiscard={() => {
            setDraft(undefined);
            setParams(leaving);
          }}
          onClose={() => setLeaving(undefined)}
        />
      )}
      {isManager && <PeoplePrefetch />}
      {isAdding && <TaskEditor defaults={defaults} onClose={() => setAdding(false)} />}
    </>
  );
}
