import { typedNumber } from '@gig/core/fields';
import { commonMessages } from '@gig/core/messages';
import { templateFields, type ShiftTemplate } from '@gig/core/schedule/schemas';
import { EVERY_DAY } from '@gig/core/tasks/series';
import { saying } from '@gig/core/wording';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { PickerField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm, type Form } from '../../../components/form/useForm';
import { WeekdaysField } from '../../../components/form/WeekdaysField';
import { formatHours } from '../../../locales/format';
import type { PlanBranch } from '../../../services/schedule/plan';
import { addTemplate, changeTemplate, removeTemplate } from '../../../services/schedule/templates';
import { describeWeekdays } from '../describe';
import { TimesFields, toTypedTimes, typedTimes, type NamedTimes } from '../shift/TimesFields';

const templateForm = templateFields.extend({
  ...typedTimes.shape,
  needed: typedNumber(templateFields.shape.needed),
  /** An empty id stands for no branch. */
  branchIds: z.array(z.string()).min(1, saying(commonMessages.required)),
});
type Typed = z.input<typeof templateForm>;

const usualShifts = [
  ['day', '07:00', '19:00'],
  ['night', '19:00', '07:00'],
  ['early', '06:00', '14:00'],
  ['late', '14:00', '22:00'],
] as const;

function TemplateFields({ form, usual = [] }: { form: Form<Typed>; usual?: NamedTimes[] }): ReactElement {
  const { t } = useTranslation();
  function nameAfter({ name }: NamedTimes): void {
    const typed = form.getValues('name');
    if (!typed || usual.some((each) => each.name === typed)) form.setValue('name', name);
  }
  return (
    <>
      <TextField form={form} name="name" label={t('schedule.named.name')} />
      <TimesFields form={form} named={usual} onNamed={nameAfter} />
      <TextField
        form={form}
        name="needed"
        label={t('schedule.named.needed')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <WeekdaysField form={form} name="weekdays" label={t('schedule.named.weekdays')} />
    </>
  );
}

/** It is added to each chosen branch, and can then be changed there alone. */
export function NewTemplateSheet({
  branches,
  onClose,
}: {
  branches: readonly PlanBranch[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = branches.flatMap(({ id, name }) => (id ? { value: id, label: name } : []));
  const usual = usualShifts.map(([kind, start, end]) => ({
    name: t(`schedule.named.usual.${kind}`),
    start,
    end,
    breakMin: 0,
  }));
  const taken = branches.flatMap(({ templates }) => templates.map(({ name }) => name));
  const suggested = usual.find(({ name }) => !taken.includes(name));
  // If one branch fails, saving again must not add it twice to those before.
  const served = useRef(new Set<string>());
  const initial: Typed = {
    name: suggested?.name ?? '',
    ...toTypedTimes(suggested ?? { start: '', end: '', breakMin: 0 }),
    needed: '1',
    weekdays: [...EVERY_DAY],
    branchIds: options.length > 0 ? options.map(({ value }) => value) : [''],
  };

  async function save({ branchIds, ...fields }: z.output<typeof templateForm>): Promise<void> {
    for (const branchId of branchIds.filter((id) => !served.current.has(id + fields.name))) {
      await addTemplate({ ...fields, branchId: branchId || null });
      served.current.add(branchId + fields.name);
    }
    onClose();
  }

  const form = useForm(templateForm, initial, save);
  return (
    <FormSheet form={form} title={t('schedule.named.add')} submitLabel={t('common.save')} onClose={onClose}>
      <TemplateFields form={form} usual={usual} />
      {options.length > 1 && (
        <PickerField
          form={form}
          name="branchIds"
          label={t('schedule.named.branches')}
          options={options}
          multiple
        />
      )}
    </FormSheet>
  );
}

export function TemplateSheet({
  template,
  branchName,
  onClose,
}: {
  template: ShiftTemplate;
  branchName?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const edit = useEdit(template, {
    name: { label: t('schedule.named.name') },
    start: { label: t('schedule.form.start') },
    end: { label: t('schedule.form.end') },
    breakMin: { label: t('schedule.form.unpaidBreak'), show: formatHours },
    needed: { label: t('schedule.named.needed') },
    weekdays: { label: t('schedule.named.weekdays'), show: describeWeekdays },
  });
  const { id, name, weekdays, needed } = template;
  const initial = { name, weekdays, ...toTypedTimes(template), needed: String(needed), branchIds: [''] };
  const form = useForm(templateForm, initial, ({ branchIds: _branchIds, ...fields }) =>
    edit.save(fields, (changes) => changeTemplate(id, changes)).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={[name, branchName].filter(Boolean).join(', ')}
      subtitle={t('schedule.named.shiftsStay')}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        <Button kind="softDanger" label={t('schedule.named.delete')} onPress={() => setDeleting(true)} />
      }
      onClose={onClose}
    >
      <TemplateFields form={form} />
      {isDeleting && (
        <ConfirmSheet
          danger
          title={t('schedule.named.delete')}
          message={t('schedule.named.shiftsStay')}
          confirmLabel={t('schedule.delete')}
          onConfirm={() => removeTemplate(id).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
