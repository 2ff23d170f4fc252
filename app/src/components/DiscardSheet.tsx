import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before typed text is lost. */
export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('common.discardQuestion')}
      message={t('common.notSavedYet')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={async () => onDiscard()}
      onClose={onClose}
    />
  );
}
