import {
  holidayFields,
  workWeekChange,
  type HolidayFields,
  type WorkWeekChange,
} from '@gig/core/leave/workSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ClockField, TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { useAttempt } from '../../services/attempt';
import { clearWorkWeek, removeHoliday, saveHoliday, setWorkWeek } from '../../services/leaveSettings';
import { useMembership } from '../../stores/session';

export type EditedWeek = WorkWeekChange & { title: string; isSaved?: boolean };
export type EditedHoliday = HolidayFields & { id?: string };

function useRecountNote(): string | undefined {
  const { t } = useTranslation();
  return useMembership().organisation.modules.leave ? t('leave.work.recounts') : undefined;
}

function RemoveButton({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => Promise<unknown>;
}): ReactElement {
  const { attempt, busy, error } = useAttempt();
  return (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      <Button kind="softDanger" label={label} busy={busy} onPress={() => void attempt(onRemove)} />
    </>
  );
}

export function WeekSheet({
  week: { title, isSaved, ...week },
  onClose,
}: {
  week: EditedWeek;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { memberId } = week;
  const form = useForm(workWeekChange, week, (change) => setWorkWeek(change).then(onClose));
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      footer={
        isSaved &&
        !!memberId && (
          <RemoveButton
            label={t('leave.work.useShared')}
            onRemove={() => clearWorkWeek(memberId).then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <WeekdaysField form={form} name="weekdays" label={t('leave.work.workingDays')} />
    </FormSheet>
  );
}

export function HolidaySheet({
  holiday: { id, ...fields },
  onClose,
}: {
  holiday: EditedHoliday;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(holidayFields, fields, (changed) => saveHoliday(id, changed).then(onClose));
  return (
    <FormSheet
      form={form}
      title={t(id ? 'leave.work.editHoliday' : 'leave.work.addHoliday')}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      footer={
        !!id && (
          <RemoveButton
            label={t('leave.work.removeHoliday')}
            onRemove={() => removeHoliday(id).then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <ClockField form={form} name="date" mode="date" label={t('leave.date')} />
      <TextField form={form} name="name" label={t('leave.work.name')} />
    </FormSheet>
  );
}
