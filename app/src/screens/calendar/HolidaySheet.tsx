import { holidayFields, type HolidayFields } from '@gig/core/calendar/workSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockField, TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { formatDay } from '../../locales/format';
import { addHoliday, changeHoliday, removeHoliday } from '../../services/calendar/workCalendar';
import { BranchesField, useBranchNames } from './BranchesField';
import { RemoveButton, useRecountNote } from './RemoveButton';

export type EditedHoliday = HolidayFields & { id?: string };

export function HolidaySheet({
  holiday: { id, ...fields },
  onClose,
}: {
  holiday: EditedHoliday;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const describeBranches = useBranchNames();
  const edit = useEdit(fields, {
    date: { label: t('calendar.holidays.date'), show: (date) => formatDay(date, 'long') },
    name: { label: t('calendar.holidays.name') },
    branchIds: {
      label: t('calendar.holidays.branches'),
      show: (ids) => describeBranches(ids) || t('calendar.holidays.allBranches'),
    },
  });
  const form = useForm(holidayFields, fields, async (values) => {
    await (id ? edit.save(values, (changes) => changeHoliday(id, changes)) : addHoliday(values));
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(id ? 'calendar.holidays.edit' : 'calendar.holidays.add')}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        !!id && (
          <RemoveButton
            label={t('calendar.holidays.remove')}
            question={t('calendar.holidays.removeQuestion', {
              name: fields.name,
              day: formatDay(fields.date, 'long'),
            })}
            onRemove={() => removeHoliday(id).then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <ClockField form={form} name="date" mode="date" label={t('calendar.holidays.date')} />
      <TextField form={form} name="name" label={t('calendar.holidays.name')} />
      <BranchesField form={form} name="branchIds" kept={fields.branchIds} />
    </FormSheet>
  );
}
