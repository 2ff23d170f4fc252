import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../services/api/useAttempt';
import { Button } from './Button';
import { Callout } from './Callout';
import { Halves } from './layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  /** For when "Cancel" would be ambiguous. */
  cancelLabel?: string;
  /** The sheet closes if this succeeds, and shows the reason if not. */
  onConfirm: () => Promise<unknown>;
  danger?: boolean;
  /** As a button's, for when a one-tap action may lie under the sheet. */
  guarded?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  danger,
  guarded,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy, error } = useAttempt();
  const confirm = (): void => void attempt(() => onConfirm().then(onClose));
  const footer = (
    <Halves>
      <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={confirm}
        guarded={guarded}
        busy={busy}
      />
    </Halves>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {children}
      {!!error && <Callout tone="danger" message={error} />}
    </Sheet>
  );
}
