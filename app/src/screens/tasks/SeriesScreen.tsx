import { EVERY_DAY, type Series } from '@gig/core/tasks/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconNote } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states';
import { formatWeekday } from '../../locales/format';
import { useSeries } from '../../services/tasks';
import { stopSeries } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { TaskEditor, type Editing } from './TaskEditor';
import { assigneesLabel, useNameOf } from './wording';

function StopButton({ series, onStopped }: { series: Series; onStopped: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const label = t('tasks.series.stop');
  return (
    <>
      <Button kind="softDanger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={series.title}
          message={t('tasks.series.stopWarning')}
          confirmLabel={label}
          onConfirm={() => stopSeries(series.id).then(onStopped)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useSeries();
  const nameOf = useNameOf({ forSeries: true });
  const hasBranches = useMembership().organisation.modules.branches;
  const [editing, setEditing] = useState<Editing>();
  const close = (): void => setEditing(undefined);
  const add = { label: t('tasks.series.add'), onPress: () => setEditing({ defaults: { repeats: true } }) };

  function drawSeries(series: Series): ReactElement {
    const { title, weekdays, times } = series;
    const branch = hasBranches && series.branchId && nameOf(series.branchId);
    const days =
      weekdays.length === EVERY_DAY.length
        ? t('tasks.series.everyDay')
        : weekdays.map(formatWeekday).join(', ');
    return (
      <GroupedList>
        <ListRow
          icon="repeat-outline"
          tone="green"
          title={title}
          subtitle={t('tasks.series.when', { days, times: times.join(', ') })}
          onPress={() => setEditing({ series })}
        >
          <Row wrap>
            <IconNote icon="person-outline" label={assigneesLabel(series, nameOf)} />
            {!!branch && <IconNote icon="business-outline" label={branch} />}
          </Row>
        </ListRow>
      </GroupedList>
    );
  }

  return (
    <>
      <ListScreen
        narrow
        title={t('tasks.series.title')}
        action={add}
        list={list}
        renderItem={drawSeries}
        empty={<EmptyState icon="repeat-outline" tone="green" hint={t('tasks.series.empty')} action={add} />}
      />
      {editing && (
        <TaskEditor
          {...editing}
          footer={editing.series && <StopButton series={editing.series} onStopped={close} />}
          onClose={close}
        />
      )}
    </>
  );
}
