import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { ChoiceChips, type Choice } from '../Capsules';
import { ClockInput } from './ClockInput';
import { Field, FieldError } from './Field';
import { Input, type InputProps } from './Input';
import { Picker, type PickerOptions } from './Picker';
import { Toggle } from './Toggle';
import type { Form } from './useForm';

export interface FieldProps<Typed extends FieldValues> {
  form: Form<Typed>;
  name: Path<Typed>;
  label: string;
  help?: string;
}

export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
  ...input
}: FieldProps<Typed> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} help={help} error={error?.message}>
      <Input
        onSubmitEditing={input.multiline ? undefined : form.submit}
        {...input}
        ref={ref}
        label={label}
        invalid={!!error}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

export function PasswordField<Typed extends FieldValues>({
  isNew,
  ...field
}: FieldProps<Typed> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const eye = (
    <IconButton
      kind="plain"
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      {...field}
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={eye}
    />
  );
}

export function ClockField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
  mode,
}: FieldProps<Typed> & { mode: 'date' | 'time' }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <ClockInput
        mode={mode}
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={!!fieldState.error}
      />
    </Field>
  );
}

export function ToggleField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
}: FieldProps<Typed>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <Toggle label={label} help={help} value={!!field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function ChipsField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
  choices,
}: FieldProps<Typed> & { choices: readonly Choice<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <ChoiceChips label={label} choices={choices} value={field.value as string} onChange={field.onChange} />
    </Field>
  );
}

/** With `multiple` the field holds a list. Otherwise it holds one value, or null. */
export function PickerField<Typed extends FieldValues>({
  form,
  name,
  label,
  help,
  ...picker
}: FieldProps<Typed> & PickerOptions): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <Picker
        {...picker}
        label={label}
        invalid={!!fieldState.error}
        selected={picker.multiple ? field.value : [field.value ?? '']}
        onChange={(values) => field.onChange(picker.multiple ? values : values[0] || null)}
      />
    </Field>
  );
}
