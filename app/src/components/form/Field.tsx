import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '../layout';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="secondary" ink="danger">
      {message}
    </Text>
  );
}

interface Props extends PropsWithChildren {
  label: string;
  help?: string;
  error?: string;
}

/** A label over an input, with its error or help beneath. The input says the label to screen readers. */
export function Field({ label, help, error, children }: Props): ReactElement {
  return (
    <Column gap="none" style={{ gap: 6 }}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && !!help && <Text variant="secondary">{help}</Text>}
    </Column>
  );
}
