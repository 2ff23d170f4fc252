import { taskForm, typedSchedule } from '@gig/core/tasks/form';
import { seriesMerges, type Series, type SeriesChanges } from '@gig/core/tasks/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { formatDay } from '../../../locales/format';
import { useZoneOfBranch } from '../../../services/branches/branches';
import type { DraftPhoto } from '../../../services/photos/uploads';
import { changeSeries, stopSeries } from '../../../services/tasks/series';
import { InstructionPhotosField, saveWithPhotos } from '../../photos';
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
  // A list that an earlier release cached lacks these.
  const { toOnShift = false, windowMin = null, everyWeeks = 1, monthDay = null, startsOn = null } = series;
  const opened = { ...series, toOnShift, windowMin, everyWeeks, monthDay, startsOn };
  const initial = { ...typedWork(opened), ...typedSchedule(opened), repeats: true, toOnShift };
  const { save, clash } = useEdit<Required<Omit<SeriesChanges, 'seen'>>>(
    opened,
    {
      ...useTaskFieldWords(),
      toOnShift: {
        label: t('tasks.form.toOnShift'),
        show: (isOn) => t(isOn ? 'tasks.series.onShift' : 'tasks.series.namedOnly'),
      },
      weekdays: { label: t('tasks.form.weekdays'), show: daysLabel },
      everyWeeks: { label: t('tasks.form.everyWeeks') },
      monthDay: { label: t('tasks.form.monthDay') },
      startsOn: { label: t('tasks.form.startsOn'), show: (day) => (day ? formatDay(day) : '') },
      times: { label: t('tasks.form.times'), show: timesLabel },
    },
    seriesMerges,
  );
  const [photos, setPhotos] = useState<readonly DraftPhoto[]>([]);
  const album = { id: series.id, title: series.title, isSeries: true };
  const form = useForm(taskForm(useZoneOfBranch()), initial, ({ work, repeat }) =>
    saveWithPhotos(photos, async () => {
      await save({ ...work, ...repeat }, (edit) => changeSeries(series.id, edit));
      return album;
    }).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('tasks.series.edit')}
      subtitle={t('tasks.series.editHelp')}
      submitLabel={t('common.save')}
      clash={clash}
      dirty={photos.length > 0}
      footer={<StopButton series={series} onClose={onClose} />}
      onClose={onClose}
    >
      <TaskFields form={form} initial={initial}>
        <InstructionPhotosField album={album} photos={photos} onChange={setPhotos} />
      </TaskFields>
    </FormSheet>
  );
}
