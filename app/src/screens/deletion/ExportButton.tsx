import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import { useAttempt } from '../../services/api/useAttempt';

interface Props {
  label: string;
  spokenLabel?: string;
  save: () => Promise<void>;
}

/** Shows a failure beneath itself, as a sheet would cover a toast. */
export function ExportButton({ save, ...labels }: Props): ReactElement {
  const { attempt, busy, error } = useAttempt();
  return (
    <>
      <Button
        {...labels}
        kind="secondary"
        icon="download-outline"
        onPress={() => void attempt(save)}
        busy={busy}
      />
      <FieldError message={error ?? undefined} />
    </>
  );
}
