import type { LeaveDates } from '@gig/core/leave/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { ClashChoice, type Clash } from '../../../components/form/ClashChoice';
import { Submit } from '../../../components/form/FormSheet';
import type { Form } from '../../../components/form/useForm';
import { Column } from '../../../components/layout';
import { Sheet, type SheetProps } from '../../../components/Sheet';

interface Props<Typed extends Partial<LeaveDates>> extends SheetProps {
  form: Form<Typed>;
  submitLabel: string;
  preview: ReactNode;
  clash?: Clash;
}

/** A form sheet whose preview is pinned over the button, and so is seen before sending. */
export function PreviewedSheet<Typed extends Partial<LeaveDates>>({
  form,
  submitLabel,
  preview,
  clash,
  children,
  ...sheet
}: Props<Typed>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <>
      {preview}
      <Submit form={form} submitLabel={submitLabel} />
    </>
  );
  return (
    <Sheet {...sheet} dirty={isDirty} footer={!clash && footer}>
      {clash && <ClashChoice {...clash} />}
      <Column gap="lg" style={clash && { display: 'none' }}>
        {children}
      </Column>
    </Sheet>
  );
}
