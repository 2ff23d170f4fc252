import type { Weekday } from '@gig/core/days';
import {
  holidayFields,
  workWeekChange,
  type HolidayFields,
  type WorkWeekChange,
} from '@gig/core/leave/workSchedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ClockField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { WeekdaysField } from '../../../components/form/WeekdaysField';
import { formatDay, formatWeekday } from '../../../locales/format';
import {
  addHoliday,
  changeHoliday,
  clearWorkWeek,
  removeHoliday,
  setWorkWeek,
} from '../../../services/leave/settings';
import { useMembership } from '../../../stores/session';

export type EditedWeek = WorkWeekChange & { title: string; isSaved?: boolean };
export type EditedHoliday = HolidayFields & { id?: string };

function useRecountNote(): string | undefined {
  const { t } = useTranslation();
  return useMembership().organisation.modules.leave ? t('leave.work.recounts') : undefined;
}

interface RemoveProps {
  label: string;
  question: string;
  onRemove: () => Promise<unknown>;
}

function RemoveButton({ label, question, onRemove }: RemoveProps): ReactElement {
  const { t } = useTranslation();
  const note = useRecountNote();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button guarded kind="softDanger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={label}
          message={[question, note].filter(Boolean).join(' ')}
          confirmLabel={t('leave.remove')}
          onConfirm={onRemove}
          onClose={() => setAsking(false)}
        />
      )}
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
  // Somebody with no week of their own gets one, also if it is the same as everybody's for now.
  const edit = useEdit<{ weekdays: Weekday[] | null }>(
    { weekdays: memberId && !isSaved ? null : week.weekdays },
    {
      weekdays: {
        label: t('leave.work.workingDays'),
        show: (days) => days?.map(formatWeekday).join(', ') ?? t('leave.work.sharedWeek'),
      },
    },
  );
  const form = useForm(workWeekChange, week, ({ weekdays }) =>
    edit.save({ weekdays }, ({ seen }) => setWorkWeek({ memberId, weekdays, seen })).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        isSaved &&
        !!memberId && (
          <RemoveButton
            label={t('leave.work.useShared')}
            question={t('leave.work.useSharedQuestion', { name: title })}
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
  const edit = useEdit(fields, {
    date: { label: t('leave.date'), show: (date) => formatDay(date, 'long') },
    name: { label: t('leave.work.name') },
  });
  const form = useForm(holidayFields, fields, async (values) => {
    await (id ? edit.save(values, (changes) => changeHoliday(id, changes)) : addHoliday(values));
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(id ? 'leave.work.editHoliday' : 'leave.work.addHoliday')}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        !!id && (
          <RemoveButton
            label={t('leave.work.removeHoliday')}
            question={t('leave.work.removeQuestion', {
              name: fields.name,
              day: formatDay(fields.date, 'long'),
            })}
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
