import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Column } from '../layout';
import { Sheet, type SheetProps } from '../Sheet';
import { ClashChoice, type Clash } from './ClashChoice';
import type { Form } from './useForm';

interface SubmitProps<Typed extends FieldValues> {
  form: Form<Typed>;
  submitLabel: string;
  danger?: boolean;
  /** For a button that may mean something else by the time of a second tap. */
  guarded?: boolean;
}

/** The form's main button, under any failure that belongs to no one field. */
export function Submit<Typed extends FieldValues>({
  form,
  submitLabel,
  danger,
  guarded,
}: SubmitProps<Typed>): ReactElement {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <>
      {!!errors.root?.message && <Callout tone="danger" message={errors.root.message} />}
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={submitLabel}
        onPress={form.submit}
        busy={isSubmitting}
        guarded={guarded}
      />
    </>
  );
}

/** A form in a sheet. It asks before closing on what was typed. */
export function FormSheet<Typed extends FieldValues>({
  form,
  submitLabel,
  danger,
  guarded,
  footer,
  dirty,
  clash,
  children,
  ...sheet
}: SubmitProps<Typed> & SheetProps & { clash?: Clash }): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const buttons = (
    <>
      <Submit form={form} submitLabel={submitLabel} danger={danger} guarded={guarded} />
      {footer}
    </>
  );
  return (
    <Sheet {...sheet} dirty={dirty || isDirty} footer={!clash && buttons}>
      {clash && <ClashChoice {...clash} />}
      {/* Hidden and not removed, so that the fields keep what was typed. */}
      <Column gap="lg" style={clash && { display: 'none' }}>
        {children}
      </Column>
    </Sheet>
  );
}
