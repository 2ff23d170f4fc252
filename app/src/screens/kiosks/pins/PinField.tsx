import { PIN_LENGTH } from '@gig/core/kiosks/schemas';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '../../../components/form/fields';

/** Shown as it is typed, so it needs no second field, and no browser offers to keep it as a password. */
export function PinField<Typed extends FieldValues>(field: FieldProps<Typed>): ReactElement {
  return (
    <TextField
      {...field}
      icon="keypad-outline"
      inputMode="numeric"
      maxLength={PIN_LENGTH}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
