import { taskForm } from '@gig/core/tasks/form';
import { seriesMerges, type Series, type SeriesChanges } from '@gig/core/tasks/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { useZoneOfBranch } from '../../../services/branches/branches';
import { changeSeries, stopSeries } from '../../../services/tasks/series';
import { useTaskFieldWords } from '../editor/useTaskFieldWords';
import { daysLabel, timesLabel } from './describeSeries';
import { TaskFields, typedWork } from '../editor/TaskFields';

interface Props {
  series: Series;
  onClose: () => void;
}

function StopButton({ series, onClose }: Props): ReactElement {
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
          onConfirm={() => stopSeries(series.id).then(onClose)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SeriesEditor({ series, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // A list that the last release cached has no `toOnShift`.
  const { weekdays, times, toOnShift = false } = series;
  const initial = { ...typedWork(series), repeats: true, toOnShift, weekdays, times };
  const { save, clash } = useEdit<Required<Omit<SeriesChanges, 'seen'>>>(
    { ...series, toOnShift },
    {
      ...useTaskFieldWords(),
      toOnShift: {
        label: t('tasks.form.toOnShift'),
        show: (isOn) => t(isOn ? 'tasks.series.onShift' : 'tasks.series.namedOnly'),
      },
      weekdays: { label: t('tasks.form.weekdays'), show: daysLabel },
      times: { label: t('tasks.form.times'), show: timesLabel },
    },
    seriesMerges,
  );
  const form = useForm(
    taskForm(useZoneOfBranch()),
    initial,
    ({ dueDay, dueTime, dueAt, repeats, ...values }) =>
      save(values, (edit) => changeSeries(series.id, edit)).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('tasks.series.edit')}
      subtitle={t('tasks.series.editHelp')}
      submitLabel={t('common.save')}
      clash={clash}
      footer={<StopButton series={series} onClose={onClose} />}
      onClose={onClose}
    >
      <TaskFields form={form} initial={initial} />
    </FormSheet>
  );
}
