import type { Weekday } from '@gig/core/days';
import { EVERY_DAY } from '@gig/core/tasks/series';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatWeekday } from '../../locales/format';
import { Capsule } from '../Capsules';
import { Row } from '../layout';
import { Field } from './Field';
import type { FieldProps } from './fields';

export function WeekdaysField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
}: FieldProps<Typed>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen: Weekday[] = field.value;
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={label}>
        {EVERY_DAY.map((day) => (
          <Capsule
            key={day}
            role="checkbox"
            label={formatWeekday(day)}
            selected={chosen.includes(day)}
            onPress={() =>
              field.onChange(EVERY_DAY.filter((each) => chosen.includes(each) !== (each === day)))
            }
          />
        ))}
      </Row>
    </Field>
  );
}
