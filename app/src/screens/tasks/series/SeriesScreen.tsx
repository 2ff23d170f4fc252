import type { Series } from '@gig/core/tasks/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconNote } from '../../../components/Chip';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Row } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { formatDay, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useZoneOfBranch } from '../../../services/branches/branches';
import { useToday, useZone } from '../../../services/clock';
import { useSeries } from '../../../services/tasks/series';
import { useMembership } from '../../../stores/session';
import { SeriesEditor } from './SeriesEditor';
import { cadenceLabel, timesLabel } from './describeSeries';
import { windowLabel } from '../editor/describeDemands';
import { TaskEditor } from '../editor/TaskEditor';
import { assigneesLabel, useNameOf } from '../describe';

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useSeries();
  const nameOf = useNameOf({ forSeries: true });
  const hasBranches = useMembership().organisation.modules.branches;
  const [zoneAt, ownZone] = [useZoneOfBranch(), useZone()];
  const today = useToday();
  const [editing, setEditing] = useState<Series | 'new'>();
  const close = (): void => setEditing(undefined);
  const add = { label: t('tasks.series.add'), onPress: () => setEditing('new') };

  function drawSeries(series: Series): ReactElement {
    const { title, times, startsOn, windowMin } = series;
    const branch = hasBranches && series.branchId && nameOf(series.branchId);
    const when = t('tasks.series.when', { days: cadenceLabel(series), times: timesLabel(times) });
    const start = startsOn && startsOn > today && t('tasks.series.startsOn', { day: formatDay(startsOn) });
    const isNamed = !series.toOnShift || series.assigneeIds.length > 0;
    return (
      <GroupedList>
        <ListRow
          icon="repeat-outline"
          tone="green"
          title={title}
          subtitle={joinFacts(when, nameOtherZone(zoneAt(series.branchId), ownZone), start)}
          onPress={() => setEditing(series)}
        >
          <Row wrap>
            {series.toOnShift && <IconNote icon="calendar-outline" label={t('tasks.series.onShift')} />}
            {isNamed && <IconNote icon="person-outline" label={assigneesLabel(series, nameOf)} />}
            {!!windowMin && <IconNote icon="timer-outline" label={windowLabel(windowMin)} />}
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
      {editing === 'new' && <TaskEditor defaults={{ repeats: true }} onClose={close} />}
      {editing && editing !== 'new' && <SeriesEditor series={editing} onClose={close} />}
    </>
  );
}
