import type { ShiftTimes } from '@gig/core/calendar/shifts';
import { clockTime, typedMinutes } from '@gig/core/fields';
import { shiftBreak } from '@gig/core/schedule/schemas';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ChoiceChips } from '../../../components/Capsules';
import { ClockField, TextField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { Halves } from '../../../components/layout';
import { formatTimes } from '../describe';

export const typedTimes = z.object({
  start: clockTime,
  end: clockTime,
  breakMin: z
    .string()
    .overwrite((typed) => typed.trim() || '0')
    .pipe(typedMinutes(shiftBreak)),
});
export type TypedTimes = z.input<typeof typedTimes>;

export const OFFICE_HOURS = { start: '09:00', end: '17:00', breakMin: 0 };

export function toTypedTimes({ start, end, breakMin }: ShiftTimes): TypedTimes {
  return { start, end, breakMin: breakMin > 0 ? String(breakMin) : '' };
}

export type NamedTimes = ShiftTimes & { name: string };

interface Props<Typed extends FieldValues> {
  form: Form<Typed>;
  /** Where the three fields lie in the form, such as `shifts.0.`. */
  prefix?: string;
  /** One tap on any of these fills in the fields. */
  named: readonly NamedTimes[];
  onNamed?: (chosen: NamedTimes) => void;
  /** With this only the named shifts show, and one more choice that calls it. */
  onUnfold?: () => void;
}

export function TimesFields<Typed extends FieldValues>({
  form,
  prefix = '',
  named,
  onNamed,
  onUnfold,
}: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const path = (name: string): Path<Typed> => (prefix + name) as Path<Typed>;
  const [start, end] = useWatch({ control: form.control, name: [path('start'), path('end')] });

  function fillIn(chosen: NamedTimes): void {
    for (const [name, value] of Object.entries(toTypedTimes(chosen)))
      form.setValue(path(name), value as PathValue<Typed, Path<Typed>>, { shouldDirty: true });
    onNamed?.(chosen);
  }

  const choices = named.map((each, value) => ({ value, label: `${each.name} ${formatTimes(each)}` }));
  if (onUnfold) choices.push({ value: named.length, label: t('schedule.pattern.otherTimes') });
  const chips = named.length > 0 && (
    <ChoiceChips
      label={t('schedule.named.heading')}
      choices={choices}
      value={named.findIndex((each) => each.start === start && each.end === end)}
      onChange={(index) => (named[index] ? fillIn(named[index]) : onUnfold?.())}
    />
  );
  if (onUnfold) return <>{chips}</>;
  return (
    <>
      {chips}
      <Halves>
        <ClockField form={form} name={path('start')} mode="time" label={t('schedule.form.start')} />
        <ClockField form={form} name={path('end')} mode="time" label={t('schedule.form.end')} />
      </Halves>
      <TextField
        form={form}
        name={path('breakMin')}
        label={t('schedule.form.break')}
        inputMode="numeric"
        placeholder="0"
      />
    </>
  );
}
